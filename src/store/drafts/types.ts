import type { AttachmentRecordType } from '../../api/generated/api.schemas';
import type { StoredFile } from '../../services/types';

export type DraftKindName = 'spend' | 'time';

export interface SavedRecord {
  id: string;
  version: number;
}

/** What the list of unsent drafts shows. All of it is formatted text. */
export interface DraftSummary {
  title: string;
  facts: string[];
  /** An amount or a number of hours. */
  figure?: string;
}

/** A write that waits on the device until the server has all of it. */
export interface Draft<Payload = unknown> {
  id: string;
  kind: DraftKindName;
  userId: string;
  orgId: string;
  entityId: string;
  /** Orders the queue. */
  queuedAtMs: number;
  /** The prefix of the steps' idempotency keys. An edit changes the request bodies, and so gets a new one. */
  revisionId: string;
  summary: DraftSummary;
  payload: Payload;
  /** The files that are not uploaded yet. */
  files: StoredFile[];
  /** The server's record, once a step has created it, or when the draft edits one. */
  record?: SavedRecord;
  completedSteps: string[];
  /** A request was sent and not answered. Editing the draft now could apply it twice. */
  hasUnknownOutcome: boolean;
  /** The server's message. A refused draft is skipped until the user edits or retries it. */
  refusalMessage?: string;
}

type StepRequest = (options: { idempotencyKey: string }) => Promise<SavedRecord>;

export interface DraftSteps {
  /** Sends `request` unless an earlier attempt completed the step `name`. Resolves to the record as last saved. */
  runStep(name: string, request: StepRequest): Promise<SavedRecord>;
  uploadFiles(recordType: AttachmentRecordType, recordId: string): Promise<void>;
}
