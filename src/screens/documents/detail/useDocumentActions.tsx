import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { Document, DocumentAction } from '../../../api/generated/api.schemas';
import { showErrorToast, showToast, type ActionList } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation, useCanOpenRoute } from '../../../navigation/useAppNavigation';
import { useSettlementActions } from '../../payments/adjustments/useSettlementActions';
import { DOCUMENT_SIDES } from '../documentSides';
import { RepeatDocumentSheet } from '../recurring/RepeatDocumentSheet';
import { DeleteDocumentDialog, PostDocumentDialog, SubmitBillDialog, VoidDocumentSheet } from './DocumentDialogs';

type DocumentDialog = 'submit' | 'post' | 'repeat' | 'void' | 'delete';

function useDuplication() {
  const { orgId } = useOrganization();
  const navigation = useAppNavigation();
  return useMutation({
    mutationFn: ({ side, id }: Document) => DOCUMENT_SIDES[side].api.duplicateDocument(orgId, id),
    onSuccess: ({ side, id }) => {
      showToast('A copy was saved as a draft, dated today.');
      navigation.push(DOCUMENT_SIDES[side].routes.detail, { id });
    },
    onError: error => showErrorToast(error),
  });
}

/** The actions that the server allows on `document`, and the dialogs to render beside them. */
export function useDocumentActions(document: Document | undefined, onDeleted: () => void) {
  const navigation = useAppNavigation();
  const canOpenRoute = useCanOpenRoute();
  const [dialog, setDialog] = useState<DocumentDialog>();
  const duplication = useDuplication();
  const settlement = useSettlementActions(document);
  if (!document) {
    return { pinnedActions: [], menuActions: [], dialogs: null };
  }
  const { id } = document;
  const { creditName, routes } = DOCUMENT_SIDES[document.side];
  const allows = (action: DocumentAction) => document.allowedActions.includes(action);
  const openDialog = (name: DocumentDialog) => ({ needsConnection: true, onPress: () => setDialog(name) });
  const isPostedBill = document.side === 'purchases' && document.kind === 'standard' && allows('credit');
  const pinnedActions: ActionList = [
    allows('edit') && { label: 'Edit', variant: 'secondary', onPress: () => navigation.push(routes.edit, { id }) },
    allows('submit') && { label: 'Submit for approval', ...openDialog('submit') },
    allows('post') && { label: 'Post', ...openDialog('post') },
    ...settlement.pinnedActions,
  ];
  const menuActions: ActionList = [
    ...settlement.menuActions,
    allows('credit') && {
      label: `Create ${creditName.toLowerCase()}`,
      icon: 'arrow-u-left-top',
      needsConnection: true,
      onPress: () => navigation.push(routes.create, { originalId: id }),
    },
    allows('duplicate') && {
      label: 'Duplicate',
      icon: 'content-copy',
      needsConnection: true,
      isBusy: duplication.isPending,
      onPress: () => duplication.mutate(document),
    },
    allows('duplicate') && document.kind === 'standard' && { label: 'Repeat', icon: 'repeat', ...openDialog('repeat') },
    isPostedBill &&
      canOpenRoute('AssetBillLines') && {
        label: 'Create fixed asset',
        icon: 'truck-outline',
        needsConnection: true,
        onPress: () => navigation.push('AssetBillLines', { billId: id }),
      },
    allows('void') && { label: 'Void', icon: 'cancel', variant: 'danger', ...openDialog('void') },
    allows('delete') && {
      label: 'Delete draft',
      icon: 'trash-can-outline',
      variant: 'danger',
      ...openDialog('delete'),
    },
  ];
  const dialogProps = { document, onClose: () => setDialog(undefined) };
  const dialogs = (
    <>
      {dialog === 'submit' && <SubmitBillDialog {...dialogProps} />}
      {dialog === 'repeat' && <RepeatDocumentSheet {...dialogProps} />}
      {dialog === 'post' && <PostDocumentDialog {...dialogProps} />}
      {dialog === 'void' && <VoidDocumentSheet {...dialogProps} />}
      {dialog === 'delete' && <DeleteDocumentDialog {...dialogProps} onDeleted={onDeleted} />}
      {settlement.sheets}
    </>
  );
  return { pinnedActions, menuActions, dialogs };
}
