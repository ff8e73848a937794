import { useState } from 'react';
import type { SpendAction, SpendRequestDetail } from '../../../api/generated/api.schemas';
import { useCopySpendRequest } from '../../../api/generated/spend';
import { showErrorToast, showToast, type Action, type ActionList } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { isZero } from '../../../utils/money';
import { useDecisions } from '../decisions/useDecisions';
import { REQUEST_DIALOGS } from './RequestDialogs';

type DialogName = keyof typeof REQUEST_DIALOGS;

function useCopyAction(request: SpendRequestDetail | undefined): Action | undefined {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  const copying = useCopySpendRequest({
    mutation: {
      onSuccess: copy => {
        showToast(`${copy.number} was saved as a draft. It needs its own approval.`);
        navigation.push('SpendRequest', { id: copy.id });
      },
      onError: error => showErrorToast(error),
    },
  });
  if (!request?.allowedActions.includes('copy')) {
    return undefined;
  }
  const onPress = () => copying.mutate({ orgId, id: request.id });
  return {
    label: 'Copy to a new draft',
    icon: 'content-copy',
    needsConnection: true,
    isBusy: copying.isPending,
    onPress,
  };
}

/** The actions that continue on another screen. */
function useLinkActions(request: SpendRequestDetail | undefined): ActionList {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  if (!request) {
    return [];
  }
  const { id, entityId, status, approval, committedAmount, allowedActions } = request;
  const isSpendable = request.type === 'purchase' && status === 'approved' && !isZero(committedAmount ?? '0');
  const canInvite = Boolean(approval?.blockedMessage) && canOpenRoute('InviteMember');
  return [
    allowedActions.includes('edit') && {
      label: 'Edit',
      variant: 'secondary',
      onPress: () => navigation.push('EditSpendRequest', { id }),
    },
    canInvite && { label: 'Invite an approver', onPress: () => navigation.push('InviteMember') },
    allowedActions.includes('pay') && { label: 'Pay', onPress: () => navigation.push('Reimbursements') },
    isSpendable &&
      canOpenRoute('NewBill') && {
        label: 'Enter the bill',
        variant: 'secondary',
        onPress: () => navigation.push('NewBill', { purchaseRequestId: id }),
      },
    isSpendable &&
      canOpenRoute('NewSpendRequest') && {
        label: 'Add an expense',
        onPress: () => navigation.push('NewSpendRequest', { type: 'expense', purchaseRequestId: id, entityId }),
      },
  ];
}

/** The actions that the server allows on `request`, and the dialogs to render beside them. */
export function useRequestActions(request: SpendRequestDetail | undefined, onDeleted: (() => void) | undefined) {
  const [dialogName, setDialogName] = useState<DialogName>();
  const { listDecisionActions, decisionSheets } = useDecisions();
  const linkActions = useLinkActions(request);
  const copyAction = useCopyAction(request);

  function createDialogAction(name: DialogName & SpendAction, action: Omit<Action, 'onPress'>): Action | false {
    const isAllowed = request?.allowedActions.includes(name) ?? false;
    return isAllowed && { ...action, needsConnection: true, onPress: () => setDialogName(name) };
  }

  const pinnedActions: ActionList = [
    createDialogAction('withdraw', { label: 'Withdraw', variant: 'secondary' }),
    createDialogAction('close', { label: 'Close request', variant: 'secondary' }),
    ...linkActions,
    createDialogAction('submit', { label: request?.status === 'changes_requested' ? 'Resubmit' : 'Submit' }),
    ...(request ? listDecisionActions(request) : []),
  ];
  const commentAction = createDialogAction('comment', { label: 'Add comment' });
  const menuActions: ActionList = [
    commentAction && { ...commentAction, icon: 'comment-outline' },
    copyAction,
    createDialogAction('cancel', { label: 'Cancel request', icon: 'cancel', variant: 'danger' }),
    createDialogAction('delete', { label: 'Delete draft', icon: 'trash-can-outline', variant: 'danger' }),
  ];
  const Dialog = dialogName && REQUEST_DIALOGS[dialogName];
  const dialogs = (
    <>
      {Dialog && request && <Dialog request={request} onClose={() => setDialogName(undefined)} onDeleted={onDeleted} />}
      {decisionSheets}
    </>
  );
  return { pinnedActions, menuActions, commentAction, dialogs };
}
