import { v4 as createUuid } from 'uuid';
import { getConnectionStatus } from '../../api/connectionStatus';
import { getProfile } from '../../api/generated/profile';
import { getSessionVersion } from '../../api/tokens';
import type { DurableFileStore, PickedFile, StoredFile } from '../../services/types';
import { useSessionStore } from '../sessionStore';
import { loadDrafts, readDraft, updateDraft, useDraftStore, writeDraft } from './draftStore';
import { createDraftError, sendDraft, type SendOutcome } from './sendDraft';
import type { Draft } from './types';

export interface DraftInput
  extends Pick<Draft, 'id' | 'kind' | 'userId' | 'orgId' | 'entityId' | 'summary' | 'payload' | 'record'> {
  files: readonly PickedFile[];
  /** Whether the draft must still be in the queue, because the user is editing it. */
  isReplacement: boolean;
}

/** The drafts that are open in an editor. A replay leaves them alone. */
const editedIds = new Set<string>();
let lastTask: Promise<unknown> = Promise.resolve();

function runSerially<Result>(task: () => Promise<Result>): Promise<Result> {
  const result = lastTask.then(task);
  lastTask = result.catch(() => undefined);
  return result;
}

/** Keeps the draft from being replayed until the returned function is called. */
export function lockDraft(draftId: string): () => void {
  editedIds.add(draftId);
  return () => {
    editedIds.delete(draftId);
  };
}

async function storeFiles(files: readonly PickedFile[], fileStore: DurableFileStore): Promise<StoredFile[]> {
  const storedFiles = files.map(({ name, mimeType, size }) => ({ id: createUuid(), name, mimeType, size }));
  try {
    for (const [index, file] of files.entries()) {
      await fileStore.saveFile(storedFiles[index], file);
    }
    return storedFiles;
  } catch {
    await Promise.allSettled(storedFiles.map(file => fileStore.deleteFile(file)));
    throw createDraftError('storage_failed', "This device couldn't store the files. Free some space and try again.");
  }
}

async function storeDraft({ isReplacement, ...input }: DraftInput, fileStore: DurableFileStore): Promise<void> {
  const previous = await readDraft(input.id);
  if (previous ? previous.hasUnknownOutcome : isReplacement) {
    throw createDraftError('draft_sent', 'This draft was sent while you were editing it. Close it and check the list.');
  }
  // The device's clock can step back, and two drafts can share a millisecond.
  const nextPositionMs = Math.max(Date.now(), (useDraftStore.getState().drafts.at(-1)?.queuedAtMs ?? 0) + 1);
  await writeDraft({
    ...input,
    files: await storeFiles(input.files, fileStore),
    record: previous?.record ?? input.record,
    queuedAtMs: previous?.queuedAtMs ?? nextPositionMs,
    revisionId: createUuid(),
    completedSteps: [],
    hasUnknownOutcome: false,
  });
  await Promise.allSettled((previous?.files ?? []).map(file => fileStore.deleteFile(file)));
}

/** Sends the signed-in user's drafts in order, up to the first that has to wait. `submittedId` overrides its lock. */
async function sendWaitingDrafts(fileStore: DurableFileStore, submittedId?: string) {
  const outcomes = new Map<string, SendOutcome>();
  const sessionVersion = getSessionVersion();
  const userId = useSessionStore.getState().profile?.id;
  const isDue = (draft: Draft) =>
    draft.userId === userId && !draft.refusalMessage && (draft.id === submittedId || !editedIds.has(draft.id));

  await loadDrafts();
  const dueDrafts = useDraftStore.getState().drafts.filter(isDue);
  if (dueDrafts.length === 0 || getConnectionStatus() !== 'online') {
    return outcomes;
  }
  // Browser tabs share a cookie, so only the server knows whose session this is.
  const profile = await getProfile().catch(() => undefined);
  if (!profile || profile.id !== userId) {
    return outcomes;
  }
  for (const { id, orgId } of dueDrafts) {
    const draft = await readDraft(id);
    const isPreviewing = profile.memberships.some(membership => membership.orgId === orgId && membership.preview);
    if (draft && isDue(draft) && !isPreviewing) {
      const outcome = await sendDraft(draft, fileStore, sessionVersion);
      outcomes.set(id, outcome);
      if (outcome.status === 'waiting') {
        break;
      }
    }
  }
  return outcomes;
}

export function replayDrafts(fileStore: DurableFileStore): Promise<SendOutcome[]> {
  return runSerially(async () => [...(await sendWaitingDrafts(fileStore)).values()]);
}

/** Stores the draft before sending it, so that it survives the app being closed halfway. */
export function submitDraft(input: DraftInput, fileStore: DurableFileStore): Promise<SendOutcome> {
  return runSerially(async () => {
    await storeDraft(input, fileStore);
    return (await sendWaitingDrafts(fileStore, input.id)).get(input.id) ?? { status: 'waiting' };
  });
}

/** Puts a refused draft back in the queue unchanged. */
export function retryDraft(draftId: string): Promise<void> {
  return updateDraft(draftId, { refusalMessage: undefined });
}
