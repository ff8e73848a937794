import { z } from 'zod';
import type { PurchaseOrderDetail } from '../../../api/generated/api.schemas';
import {
  billPurchaseOrder,
  closePurchaseOrder,
  deletePurchaseOrder,
  sendPurchaseOrder,
  submitPurchaseOrder,
} from '../../../api/generated/orders';
import {
  ConfirmDialog,
  createDateSchema,
  createTextSchema,
  FormDateField,
  FormSheet,
  FormTextField,
  noteSchema,
  showSuccess,
  showToast,
  Text,
  useZodForm,
} from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { formatMoney } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';

interface DialogProps {
  order: PurchaseOrderDetail;
  onClose: () => void;
  onDeleted: () => void;
}

const dispatchSchema = z.object({
  recipient: z
    .string()
    .trim()
    .pipe(z.email('Enter an e-mail address.').or(z.literal(''))),
  message: noteSchema,
});

function SendSheet({ order, onClose }: DialogProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(dispatchSchema, { recipient: order.vendorEmail ?? '', message: '' });
  const isDraft = order.status === 'draft';

  async function sendOrder(mailing: Partial<z.output<typeof dispatchSchema>>) {
    await sendPurchaseOrder(orgId, order.id, mailing);
    showSuccess(`${order.number} sent`);
  }

  return (
    <FormSheet
      title={`Send ${order.number}`}
      subtitle={joinFacts([order.vendor.name, formatMoney(order.total, order.currency)])}
      form={form}
      onClose={onClose}
      submitActions={[
        isDraft && { label: 'Mark as sent', variant: 'secondary', onSubmit: () => sendOrder({}) },
        { label: 'Send e-mail', icon: 'send-outline', onSubmit: sendOrder },
      ]}
    >
      {isDraft && (
        <Text color="textSecondary">
          Once sent, it counts as committed in budgets and jobs, and its goods can be received.
        </Text>
      )}
      <FormTextField
        control={form.control}
        name="recipient"
        label="To"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="message"
        label="Message"
        hint="The e-mail has the PDF attached."
        isOptional
        multiline
      />
    </FormSheet>
  );
}

const billSchema = z.object({
  date: createDateSchema(),
  reference: createTextSchema(200),
});

function BillSheet({ order, onClose }: DialogProps) {
  const navigation = useAppNavigation();
  const { orgId, today } = useEntityScope(order.entityId);
  const form = useZodForm(billSchema, { date: today, reference: '' });

  async function draftBill({ date, reference }: z.output<typeof billSchema>) {
    const { id } = await billPurchaseOrder(orgId, order.id, { date, reference: reference || undefined });
    navigation.push('Bill', { id });
  }

  return (
    <FormSheet
      title={`Bill ${order.number}`}
      subtitle={order.vendor.name}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Create draft', onSubmit: draftBill }]}
    >
      <Text color="textSecondary">
        The draft has what was received and not yet billed, at the order's prices. Edit it to match the vendor's
        invoice.
      </Text>
      <FormTextField
        control={form.control}
        name="reference"
        label="Vendor's invoice number"
        isOptional
        autoCorrect={false}
      />
      <FormDateField control={form.control} name="date" label="Date" />
    </FormSheet>
  );
}

function SubmitDialog({ order, onClose }: DialogProps) {
  const { orgId } = useOrganization();
  return (
    <ConfirmDialog
      isOpen
      title="Submit this order for approval?"
      message="It can be sent once its approvers agree."
      confirmLabel="Submit order"
      onConfirm={() => submitPurchaseOrder(orgId, order.id).then(() => showSuccess('Submitted for approval'))}
      onClose={onClose}
    />
  );
}

function CloseDialog({ order, onClose }: DialogProps) {
  const { orgId } = useOrganization();
  return (
    <ConfirmDialog
      isOpen
      title={`Close ${order.number}?`}
      message="Nothing more can be received, and the rest is released from budgets and jobs. What has arrived can still be billed or returned. This can't be undone."
      confirmLabel="Close order"
      onConfirm={() => closePurchaseOrder(orgId, order.id).then(() => showToast(`${order.number} was closed.`))}
      onClose={onClose}
    />
  );
}

function DeleteDialog({ order, onClose, onDeleted }: DialogProps) {
  const { orgId } = useOrganization();

  async function deleteDraft() {
    await deletePurchaseOrder(orgId, order.id);
    showToast('The draft was deleted.');
    onDeleted();
  }

  return (
    <ConfirmDialog
      isOpen
      title={`Delete ${order.number}?`}
      message="The draft is removed, and its number stays used. This can't be undone."
      confirmLabel="Delete draft"
      variant="danger"
      onConfirm={deleteDraft}
      onClose={onClose}
    />
  );
}

/** By the action that opens each. */
export const ORDER_DIALOGS = {
  send: SendSheet,
  bill: BillSheet,
  submit: SubmitDialog,
  close: CloseDialog,
  delete: DeleteDialog,
};
