import { ApiError, getErrorMessage, isApiError } from '../../api/ApiError';
import { uploadFile } from '../../api/fileTransfer';
import { assertSameSession } from '../../api/tokens';
import type { DurableFileStore, StoredFile } from '../../services/types';
import { DRAFT_SENDERS } from './draftSenders';
import { removeDraft, updateDraft, useDraftStore } from './draftStore';
import type { Draft, DraftSteps, SavedRecord } from './types';

export type SendOutcome =
  | { status: 'sent'; record: SavedRecord }
  | { status: 'refused'; error: unknown }
  | { status: 'waiting' };

/** An error raised on the device, in the form that screens show. */
export function createDraftError(code: string, message: string): ApiError {
  return new ApiError({ status: 0, code, message });
}

/** Whether the same request can succeed later with no change by the user. */
function isTransient(error: unknown): boolean {
  return (
    isApiError(error) &&
    (error.isConnectionFailure || [401, 429, 503].includes(error.status) || error.code === 'entity_locked')
  );
}

function createSteps(initialDraft: Draft, fileStore: DurableFileStore, sessionVersion: number): DraftSteps {
  let draft = initialDraft;

  async function saveProgress(changes: Partial<Draft>) {
    draft = { ...draft, ...changes };
    await updateDraft(draft.id, changes);
  }

  async function beginRequest() {
    await saveProgress({ hasUnknownOutcome: true });
    assertSameSession(sessionVersion);
  }

  function loadFile(file: StoredFile) {
    const message = `${file.name} is no longer on this device. Edit the draft and add it again.`;
    return fileStore.loadFile(file).catch(() => Promise.reject(createDraftError('file_missing', message)));
  }

  return {
    async runStep(name, request) {
      if (draft.record && draft.completedSteps.includes(name)) {
        return draft.record;
      }
      await beginRequest();
      const { id, version } = await request({ idempotencyKey: `${draft.revisionId}:${name}` });
      const record = { id, version };
      await saveProgress({ record, completedSteps: [...draft.completedSteps, name], hasUnknownOutcome: false });
      return record;
    },

    async uploadFiles(recordType, recordId) {
      for (const storedFile of initialDraft.files) {
        const file = await loadFile(storedFile);
        await beginRequest();
        await uploadFile({
          url: `/orgs/${draft.orgId}/attachments`,
          params: { recordType, recordId, fileName: file.name },
          idempotencyKey: `${draft.revisionId}:${storedFile.id}`,
          file,
        });
        await saveProgress({ files: draft.files.slice(1), hasUnknownOutcome: false });
        await Promise.allSettled([fileStore.deleteFile(storedFile)]);
      }
    },
  };
}

/** Makes one attempt. `sessionVersion` is the session in which the caller checked the draft's author. */
export async function sendDraft(
  draft: Draft,
  fileStore: DurableFileStore,
  sessionVersion: number,
): Promise<SendOutcome> {
  useDraftStore.setState({ sendingId: draft.id });
  try {
    const record = await DRAFT_SENDERS[draft.kind].sendDraft(draft, createSteps(draft, fileStore, sessionVersion));
    await removeDraft(draft.id, fileStore);
    return { status: 'sent', record };
  } catch (error) {
    if (isTransient(error)) {
      return { status: 'waiting' };
    }
    // Any other error than the API's, such as a full disk, leaves open whether the request was applied.
    const outcome = isApiError(error) && { hasUnknownOutcome: false };
    await updateDraft(draft.id, { ...outcome, refusalMessage: getErrorMessage(error) });
    return { status: 'refused', error };
  } finally {
    useDraftStore.setState({ sendingId: null });
  }
}
