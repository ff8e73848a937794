import { z } from 'zod';
import type { Document } from '../../../api/generated/api.schemas';
import { submitBill } from '../../../api/generated/bills';
import { ConfirmDialog, FormSheet, FormTextField, showSuccess, showToast, Text, useZodForm } from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatDate, formatMonth } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { isDateClosed } from '../../../utils/periods';
import { getKindName } from '../documentDisplay';
import { DOCUMENT_SIDES } from '../documentSides';

const voidSchema = z.object({ reason: z.string().trim() });

interface DialogProps {
  document: Document;
  onClose: () => void;
}

export function PostDocumentDialog({ document, onClose }: DialogProps) {
  const { orgId } = useOrganization();
  const name = getKindName(document).toLowerCase();
  const total = formatMoney(document.total, document.currency);
  const application = document.original ? ` It is applied to what is open on ${document.original.name}.` : '';

  async function postDraft() {
    const { number } = await DOCUMENT_SIDES[document.side].api.postDocument(orgId, document.id);
    showSuccess(`${number} posted`);
  }

  return (
    <ConfirmDialog
      isOpen
      title={`Post this ${name}?`}
      message={`It gets its number, and ${total} goes into the books on ${formatDate(document.date)}.${application}`}
      confirmLabel={`Post ${name}`}
      onConfirm={postDraft}
      onClose={onClose}
    />
  );
}

export function SubmitBillDialog({ document, onClose }: DialogProps) {
  const { orgId } = useOrganization();

  async function submitDraft() {
    await submitBill(orgId, document.id);
    showSuccess('Submitted for approval');
  }

  return (
    <ConfirmDialog
      isOpen
      title="Submit this bill for approval?"
      message="Its approvers get it with its attachments. It can be posted once they approve."
      confirmLabel="Submit bill"
      onConfirm={submitDraft}
      onClose={onClose}
    />
  );
}

export function DeleteDocumentDialog({ document, onClose, onDeleted }: DialogProps & { onDeleted: () => void }) {
  const { orgId } = useOrganization();

  async function deleteDraft() {
    await DOCUMENT_SIDES[document.side].api.deleteDocument(orgId, document.id);
    showToast('The draft was deleted.');
    onDeleted();
  }

  return (
    <ConfirmDialog
      isOpen
      title={`Delete this draft ${getKindName(document).toLowerCase()}?`}
      message="The draft and its attachments are removed. This can't be undone."
      confirmLabel="Delete draft"
      variant="danger"
      onConfirm={deleteDraft}
      onClose={onClose}
    />
  );
}

export function VoidDocumentSheet({ document, onClose }: DialogProps) {
  const { orgId, entity } = useEntityScope(document.entityId);
  const form = useZodForm(voidSchema, { reason: '' });
  const total = formatMoney(document.total, document.currency);
  const voidedAmount = document.kind === 'standard' ? total : `the credit of ${total}`;
  const timing = isDateClosed(document.date, entity)
    ? `in an open month, as ${formatMonth(document.date)} is closed`
    : `on ${formatDate(document.date)}`;

  async function voidDocument({ reason }: z.output<typeof voidSchema>) {
    await DOCUMENT_SIDES[document.side].api.voidDocument(orgId, document.id, { reason: reason || undefined });
    showToast(`${document.number} was voided.`);
  }

  return (
    <FormSheet
      title={`Void ${document.number}?`}
      form={form}
      onClose={onClose}
      submitActions={[
        { label: `Void ${getKindName(document).toLowerCase()}`, variant: 'danger', onSubmit: voidDocument },
      ]}
    >
      <Text color="textSecondary">
        {`This takes ${voidedAmount} off the account of ${document.party.name}, with a reversal ${timing}. `}
        The number stays used, and it can't be undone.
      </Text>
      <FormTextField control={form.control} name="reason" label="Reason" isOptional multiline />
    </FormSheet>
  );
}
