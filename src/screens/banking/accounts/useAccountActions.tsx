import type { BankAccountOverview } from '../../../api/generated/api.schemas';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { StartSheet } from '../reconciliation/StatementSheets';

/** Importing into an account and reconciling it. Render `sheet` once. */
export function useAccountActions(account: BankAccountOverview | undefined) {
  const navigation = useAppNavigation();
  const startSheet = useDisclosure();
  const openId = account?.openReconciliationId;
  const importAction = account?.allowedActions.includes('import') && {
    label: 'Import statement',
    icon: 'file-import-outline' as const,
    onPress: () =>
      navigation.navigate('ImportFile', {
        kind: 'bank-statement',
        entityId: account.entityId,
        bankAccountId: account.id,
      }),
  };
  const reconcileAction = account?.allowedActions.includes('reconcile') && {
    label: openId ? 'Continue' : 'Reconcile',
    icon: 'scale-balance' as const,
    onPress: openId ? () => navigation.navigate('Reconciliation', { id: openId }) : startSheet.open,
  };
  const sheet = account && startSheet.isOpen && <StartSheet account={account} onClose={startSheet.close} />;
  return { importAction, reconcileAction, sheet };
}
