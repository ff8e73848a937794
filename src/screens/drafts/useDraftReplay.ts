import { useCallback, useEffect } from 'react';
import { showErrorToast, showToast } from '../../components';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useProfile } from '../../hooks/useOrganization';
import { useServices } from '../../services/ServicesContext';
import { replayDrafts } from '../../store/drafts/draftQueue';
import { useDraftStore } from '../../store/drafts/draftStore';
import type { SendOutcome } from '../../store/drafts/sendDraft';
import { formatCount } from '../../utils/text';

const RETRY_INTERVAL_MS = 30_000;

function reportOutcomes(outcomes: SendOutcome[]): void {
  const countOutcomes = (status: SendOutcome['status']) => outcomes.filter(item => item.status === status).length;
  if (countOutcomes('refused') > 0) {
    showToast(`${formatCount(countOutcomes('refused'), 'draft')} couldn't be sent. See Unsent drafts.`, 'danger');
  } else if (countOutcomes('sent') > 0) {
    showToast(`${formatCount(countOutcomes('sent'), 'draft')} sent.`);
  }
}

/** Returns a function that replays the queue and reports the result in a toast. */
export function useReplayDrafts(): () => Promise<void> {
  const { fileStore } = useServices();
  return useCallback(() => replayDrafts(fileStore).then(reportOutcomes, showErrorToast), [fileStore]);
}

/** Loads and replays the queue at the start and on reconnecting, and retries while a draft waits. */
export function useAutomaticReplay(): void {
  const replay = useReplayDrafts();
  const userId = useProfile().id;
  const { isOnline } = useConnectionStatus();
  const hasWaitingDraft = useDraftStore(({ drafts }) =>
    drafts.some(draft => draft.userId === userId && !draft.refusalMessage),
  );
  useEffect(() => {
    void replay();
  }, [replay, isOnline]);
  useEffect(() => {
    const timer = isOnline && hasWaitingDraft ? setInterval(replay, RETRY_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [replay, isOnline, hasWaitingDraft]);
}
