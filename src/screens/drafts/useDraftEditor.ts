import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useOrganization, useProfile } from '../../hooks/useOrganization';
import { useServices } from '../../services/ServicesContext';
import type { PickedFile } from '../../services/types';
import { lockDraft, submitDraft } from '../../store/drafts/draftQueue';
import { loadDraftFiles, readDraft, removeDraft } from '../../store/drafts/draftStore';
import { createDraftError } from '../../store/drafts/sendDraft';
import type { Draft, DraftKindName, SavedRecord } from '../../store/drafts/types';
import { useSessionStore } from '../../store/sessionStore';
import { useReplayDrafts } from './useDraftReplay';

interface DraftContent<Payload> extends Pick<Draft<Payload>, 'entityId' | 'summary' | 'payload' | 'record'> {
  files?: readonly PickedFile[];
  /** Receives what is left to upload after a refusal. These must replace the form's `files`. */
  onFilesChange?: (files: PickedFile[]) => void;
}

/** Saves a form through the queue, online or not. With `queuedId`, the form edits that unsent draft. */
export function useDraftEditor<Payload>(kind: DraftKindName, queuedId?: string) {
  const { fileStore } = useServices();
  const { orgId, preview } = useOrganization();
  const userId = useProfile().id;
  const replay = useReplayDrafts();
  const [draftId] = useState(() => queuedId ?? createUuid());
  const isRefused = useRef(false);

  useEffect(() => {
    const unlockDraft = lockDraft(draftId);
    const { cacheVersion } = useSessionStore.getState();
    return () => {
      unlockDraft();
      // An expired session or a loss of access unmounts the form without asking the user.
      const isClosedByUser = useSessionStore.getState().cacheVersion === cacheVersion;
      if (queuedId) {
        void replay();
      } else if (isRefused.current && isClosedByUser) {
        // The user saw the refusal on the form, and then chose to discard the input.
        void removeDraft(draftId, fileStore);
      }
    };
  }, [draftId, queuedId, fileStore, replay]);

  /** Resolves to the saved record, or to null when the draft waits for a connection. A refusal rejects. */
  async function saveDraft({
    files = [],
    onFilesChange,
    ...content
  }: DraftContent<Payload>): Promise<SavedRecord | null> {
    if (preview) {
      throw createDraftError('preview_read_only', "Nothing can be saved while you preview someone's access.");
    }
    isRefused.current = false;
    const input = { ...content, id: draftId, kind, userId, orgId, files, isReplacement: queuedId !== undefined };
    const outcome = await submitDraft(input, fileStore);
    if (outcome.status === 'refused') {
      isRefused.current = true;
      const draft = await readDraft(draftId);
      onFilesChange?.(draft ? await loadDraftFiles(draft, fileStore) : []);
      throw outcome.error;
    }
    return outcome.status === 'sent' ? outcome.record : null;
  }

  return { draftId, saveDraft };
}
