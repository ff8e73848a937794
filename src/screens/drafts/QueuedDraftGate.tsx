import { useEffect, useState, type ReactNode } from 'react';
import { EmptyState, ListSkeleton, Screen, ScrollBody } from '../../components';
import { useProfile } from '../../hooks/useOrganization';
import { useServices } from '../../services/ServicesContext';
import type { DurableFileStore, PickedFile } from '../../services/types';
import { lockDraft } from '../../store/drafts/draftQueue';
import { loadDraftFiles, readDraft } from '../../store/drafts/draftStore';
import type { Draft } from '../../store/drafts/types';

interface OpenedDraft {
  draft: Draft;
  files: PickedFile[];
}

async function openDraft(draftId: string, userId: string, fileStore: DurableFileStore): Promise<OpenedDraft | null> {
  const draft = await readDraft(draftId);
  if (draft?.userId !== userId || draft.hasUnknownOutcome) {
    return null;
  }
  return { draft, files: await loadDraftFiles(draft, fileStore) };
}

interface QueuedDraftGateProps<Payload> {
  draftId: string;
  children: (draft: Draft<Payload>, files: PickedFile[]) => ReactNode;
}

/** Opens an editor on an unsent draft and its files, as they stood when the screen opened. */
export function QueuedDraftGate<Payload>({ draftId, children }: QueuedDraftGateProps<Payload>) {
  const { fileStore } = useServices();
  const userId = useProfile().id;
  const [opened, setOpened] = useState<OpenedDraft | null>();
  useEffect(() => {
    openDraft(draftId, userId, fileStore).then(setOpened, () => setOpened(null));
  }, [draftId, userId, fileStore]);
  const isUnavailable = opened === null;
  useEffect(() => (isUnavailable ? undefined : lockDraft(draftId)), [draftId, isUnavailable]);

  if (opened) {
    return children(opened.draft as Draft<Payload>, opened.files);
  }
  return (
    <Screen title="Edit draft" leading="close">
      <ScrollBody isNarrow>
        {isUnavailable ? (
          <EmptyState
            icon="cloud-sync-outline"
            tone="neutral"
            title="This draft can't be edited here"
            message="It has been sent or deleted, or is on its way."
          />
        ) : (
          <ListSkeleton rowCount={4} />
        )}
      </ScrollBody>
    </Screen>
  );
}
