import type { Party, PartyAccount } from '../../api/generated/api.schemas';
import { updateParty } from '../../api/generated/parties';
import { ConfirmDialog, showErrorToast, showToast, type ActionList } from '../../components';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatMoney, isZero } from '../../utils/money';
import { ReminderSheet } from '../collections/ReminderSheet';
import { getPartySide } from './partyDisplay';

function describeArchiving(account: PartyAccount | undefined): string {
  const effect = 'They leave the pickers and keep their history. You can restore them at any time.';
  if (!account || isZero(account.balance.total)) {
    return effect;
  }
  return `${effect} Their balance of ${formatMoney(account.balance.total, account.balance.currency)} stays open.`;
}

function useDocumentActions(party: Party | undefined, account: PartyAccount | undefined) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const { side, payPermission, paymentLabel, newDocumentRoute, newDocumentLabel } = getPartySide(party);
  const canPay = useHasPermission(payPermission) && Boolean(account?.balance.openCount);
  const params = { partyId: party?.id, entityId: party?.entityId };
  return {
    createAction: party?.active &&
      canOpenRoute(newDocumentRoute) && {
        label: newDocumentLabel,
        icon: 'plus',
        needsConnection: true,
        onPress: () => navigation.push(newDocumentRoute, params),
      },
    payAction: canPay && {
      label: paymentLabel,
      needsConnection: true,
      onPress: () => navigation.push('NewPayment', { ...params, side }),
    },
  } satisfies Record<string, ActionList[number]>;
}

/** A party's buttons and menu, and the dialogs to render beside them. */
export function usePartyActions(party: Party | undefined, account: PartyAccount | undefined) {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const [archiveDialog, reminderSheet] = [useDisclosure(), useDisclosure()];
  const { createAction, payAction } = useDocumentActions(party, account);
  const isOverdueCustomer = party?.kind === 'customer' && account !== undefined && !isZero(account.balance.overdue);
  const canRemind = useHasPermission('invoices.remind') && isOverdueCustomer;
  if (!party) {
    return { pinnedActions: [], menuActions: [], dialogs: null };
  }
  const { id, name, version, active } = party;
  const canEdit = party.allowedActions.includes('edit');

  async function setActive(isActive: boolean) {
    await updateParty(orgId, id, { active: isActive, version });
    showToast(`${name} was ${isActive ? 'restored' : 'archived'}.`);
  }

  const remindAction = { label: 'Log reminder', needsConnection: true, onPress: reminderSheet.open };
  const pinnedActions: ActionList = canRemind
    ? [payAction && { ...payAction, variant: 'secondary' }, remindAction]
    : [createAction && { ...createAction, variant: payAction ? 'secondary' : 'primary' }, payAction];
  // prettier-ignore
  const menuActions: ActionList = [
    canRemind && createAction,
    account && { label: 'Statement of account', icon: 'file-chart-outline', onPress: () => navigation.push('PartyStatement', { id }) },
    canEdit && { label: 'Edit details', icon: 'pencil-outline', needsConnection: true, onPress: () => navigation.push('EditParty', { id }) },
    canEdit && active && { label: 'Archive', icon: 'archive-outline', variant: 'danger', needsConnection: true, onPress: archiveDialog.open },
    canEdit && !active && { label: 'Restore', icon: 'restore', needsConnection: true, onPress: () => setActive(true).catch(showErrorToast) },
  ];
  const dialogs = (
    <>
      <ConfirmDialog
        title={`Archive ${name}?`}
        message={describeArchiving(account)}
        confirmLabel="Archive"
        variant="danger"
        onConfirm={() => setActive(false)}
        {...archiveDialog.props}
      />
      {account && reminderSheet.props.isOpen && (
        <ReminderSheet party={party} balance={account.balance} onClose={reminderSheet.props.onClose} />
      )}
    </>
  );
  return { pinnedActions, menuActions, dialogs };
}
