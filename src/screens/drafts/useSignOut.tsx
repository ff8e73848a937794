import { useEffect } from 'react';
import { ConfirmDialog } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useProfile } from '../../hooks/useOrganization';
import { loadDrafts, useDraftStore } from '../../store/drafts/draftStore';
import type { Draft } from '../../store/drafts/types';
import { signOut } from '../../store/sessionActions';
import { formatCount } from '../../utils/text';

/** What signing out means for the user's unsent drafts in any organization, or undefined when there are none. */
export function useUnsentDraftsWarning(): string | undefined {
  const { id: userId, memberships } = useProfile();
  const canBeSent = (draft: Draft) => draft.userId === userId && memberships.some(({ orgId }) => orgId === draft.orgId);
  const draftCount = useDraftStore(({ drafts }) => drafts.filter(canBeSent).length);
  // After a cold start into the lock screen or onboarding, nothing else has loaded them.
  useEffect(() => {
    if (!useDraftStore.getState().isLoaded) {
      void loadDrafts();
    }
  }, []);
  if (draftCount === 0) {
    return undefined;
  }
  return `You have ${formatCount(
    draftCount,
    'unsent draft',
  )}. Drafts stay on this device, and aren't sent until you sign in here again.`;
}

/** Signs out, asking first when drafts are unsent. Render `signOutDialog` beside the button. */
export function useSignOut() {
  const warning = useUnsentDraftsWarning();
  const dialog = useDisclosure();
  const signOutDialog = (
    <ConfirmDialog
      title="Sign out with unsent drafts?"
      message={warning}
      cancelLabel="Stay signed in"
      confirmLabel="Sign out"
      variant="danger"
      needsConnection={false}
      onConfirm={signOut}
      {...dialog.props}
    />
  );
  return { requestSignOut: warning ? dialog.open : signOut, signOutDialog };
}
