import { useState } from 'react';
import { updateAccount } from '../../api/generated/accounts';
import type { Account } from '../../api/generated/api.schemas';
import { ConfirmDialog, showErrorToast, showToast, type ActionList } from '../../components';
import { formatAccountName } from '../../components/records';
import { useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** The menu of an account, and the dialogs to render beside it. */
export function useAccountActions() {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const [accountToDeactivate, setAccountToDeactivate] = useState<Account>();

  async function setActive(account: Account, active: boolean) {
    await updateAccount(orgId, account.id, { active, version: account.version });
    showToast(`${formatAccountName(account)} is now ${active ? 'active' : 'inactive'}.`);
  }

  const getAccountActions = (account: Account): ActionList => [
    account.allowedActions.includes('edit') && {
      label: 'Edit account',
      icon: 'pencil-outline',
      needsConnection: true,
      onPress: () => navigation.push('EditAccount', { id: account.id }),
    },
    account.allowedActions.includes('activate') && {
      label: 'Reactivate',
      icon: 'restore',
      needsConnection: true,
      onPress: () => setActive(account, true).catch(showErrorToast),
    },
    account.active &&
      account.allowedActions.includes('edit') && {
        label: 'Deactivate',
        icon: 'archive-outline',
        variant: 'danger',
        needsConnection: true,
        disabledReason: account.allowedActions.includes('deactivate') ? undefined : 'Ledgerspan posts to this account.',
        onPress: () => setAccountToDeactivate(account),
      },
  ];

  const dialogs = accountToDeactivate && (
    <ConfirmDialog
      isOpen
      title={`Deactivate ${formatAccountName(accountToDeactivate)}?`}
      message="Nothing more can be posted to it. Its entries stay in every report, and you can reactivate it."
      confirmLabel="Deactivate"
      variant="danger"
      onConfirm={() => setActive(accountToDeactivate, false)}
      onClose={() => setAccountToDeactivate(undefined)}
    />
  );
  return { getAccountActions, dialogs };
}
