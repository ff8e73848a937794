import { z } from 'zod';
import type { SpendRequestDetail } from '../../../api/generated/api.schemas';
import {
  cancelSpendRequest,
  closeSpendRequest,
  commentOnSpendRequest,
  deleteSpendRequest,
  withdrawSpendRequest,
} from '../../../api/generated/spend';
import { ConfirmDialog, FormSheet, FormTextField, showToast, useZodForm } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatMoney } from '../../../utils/money';
import { MAX_COMMENT_LENGTH } from '../decisions/decisionEffects';
import { SubmitDialog } from './SubmitDialog';

export interface RequestDialogProps {
  request: SpendRequestDetail;
  onClose: () => void;
  onDeleted?: () => void;
}

function WithdrawDialog({ request: { id, number }, onClose }: RequestDialogProps) {
  const { orgId } = useOrganization();
  return (
    <ConfirmDialog
      isOpen
      title={`Withdraw ${number}?`}
      message="It becomes a draft that only you can see. If you submit it again, approval starts from the first step."
      confirmLabel="Withdraw"
      onConfirm={() => withdrawSpendRequest(orgId, id).then(() => showToast(`${number} is a draft again.`))}
      onClose={onClose}
    />
  );
}

function DeleteDialog({ request, onClose, onDeleted }: RequestDialogProps) {
  const { orgId } = useOrganization();

  async function deleteDraft() {
    await deleteSpendRequest(orgId, request.id);
    showToast(`${request.number} was deleted.`);
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      isOpen
      title={`Delete ${request.number}?`}
      message="The draft and its attachments are removed. This can't be undone."
      confirmLabel="Delete draft"
      variant="danger"
      onConfirm={deleteDraft}
      onClose={onClose}
    />
  );
}

function CancelDialog({ request, onClose }: RequestDialogProps) {
  const { id, number, entryId, baseAmount, amount } = request;
  const { orgId, currency } = useEntityScope(request.entityId);
  const effect = entryId
    ? `This posts a reversal of ${formatMoney(baseAmount ?? amount, currency)}. Both entries stay in the books.`
    : 'The budget that it holds is released, and nothing more can be spent against it.';
  return (
    <ConfirmDialog
      isOpen
      title={`Cancel ${number}?`}
      message={`${effect} This can't be undone.`}
      reason={{ label: 'Reason', maxLength: MAX_COMMENT_LENGTH }}
      cancelLabel="Keep it"
      confirmLabel="Cancel request"
      variant="danger"
      onConfirm={comment =>
        cancelSpendRequest(orgId, id, { comment }).then(() => showToast(`${number} was cancelled.`))
      }
      onClose={onClose}
    />
  );
}

function CloseDialog({ request: { id, number, entityId, committedAmount }, onClose }: RequestDialogProps) {
  const { orgId, currency } = useEntityScope(entityId);
  const remainder = formatMoney(committedAmount ?? '0', currency);
  return (
    <ConfirmDialog
      isOpen
      title={`Close ${number}?`}
      message={`The unspent ${remainder} goes back to the budget, and nothing more can be spent against this request. This can't be undone.`}
      confirmLabel="Close request"
      onConfirm={() => closeSpendRequest(orgId, id).then(() => showToast(`${number} was closed.`))}
      onClose={onClose}
    />
  );
}

const commentSchema = z.object({ comment: z.string().trim().min(1, 'Write a comment.') });

function CommentSheet({ request, onClose }: RequestDialogProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(commentSchema, { comment: '' });
  return (
    <FormSheet
      title={`Comment on ${request.number}`}
      form={form}
      submitActions={[{ label: 'Send', onSubmit: values => commentOnSpendRequest(orgId, request.id, values) }]}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="comment"
        label="Comment"
        hint="The requester and the approvers are notified."
        maxLength={MAX_COMMENT_LENGTH}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}

/** By the action that each confirms. A dialog is open while mounted. */
export const REQUEST_DIALOGS = {
  submit: SubmitDialog,
  withdraw: WithdrawDialog,
  delete: DeleteDialog,
  cancel: CancelDialog,
  close: CloseDialog,
  comment: CommentSheet,
};
