import { deleteUserAccount } from '../../api/generated/data-management';
import { showToast, Text } from '../../components';
import { useProfile } from '../../hooks/useOrganization';
import { useServices } from '../../services/ServicesContext';
import { loadDrafts, removeDraft, useDraftStore } from '../../store/drafts/draftStore';
import { signOut } from '../../store/sessionActions';
import { TypedConfirmationSheet } from './TypedConfirmationSheet';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { id, email } = useProfile();
  const { fileStore } = useServices();

  async function deleteAccount() {
    await deleteUserAccount({ email });
    await signOut();
    showToast('Your account was deleted.');
    // Signing out keeps unsent drafts for their author's return.
    await loadDrafts();
    const ownDrafts = useDraftStore.getState().drafts.filter(({ userId }) => userId === id);
    await Promise.all(ownDrafts.map(draft => removeDraft(draft.id, fileStore)));
  }

  return (
    <TypedConfirmationSheet
      title="Delete your account?"
      expectedText={email}
      isEmail
      confirmLabel="Delete my account"
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      <Text color="textSecondary">
        Your name and e-mail address are erased, and you're signed out on every device. This can't be undone.
      </Text>
    </TypedConfirmationSheet>
  );
}
