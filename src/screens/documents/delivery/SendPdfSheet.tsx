import { z } from 'zod';
import type { Document } from '../../../api/generated/api.schemas';
import { sendInvoice } from '../../../api/generated/invoice-delivery';
import {
  Button,
  FormSheet,
  FormTextField,
  noteSchema,
  showSuccess,
  useZodForm,
  type Action,
} from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatMoney } from '../../../utils/money';
import { joinFacts } from '../../../utils/text';

const mailingSchema = z.object({
  recipient: z.string().trim().pipe(z.email('Enter an e-mail address.')),
  message: noteSchema,
});

interface SendPdfSheetProps {
  document: Document;
  recipient: string;
  exportAction: Action;
  onClose: () => void;
}

export function SendPdfSheet({ document, recipient, exportAction, onClose }: SendPdfSheetProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(mailingSchema, { recipient, message: '' });

  async function sendMail(values: z.output<typeof mailingSchema>) {
    await sendInvoice(orgId, document.id, { ...values, message: values.message || undefined });
    showSuccess(`${document.number} sent`);
  }

  return (
    <FormSheet
      title={`Send ${document.number}`}
      subtitle={joinFacts([document.party.name, formatMoney(document.total, document.currency)])}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Send e-mail', icon: 'send-outline', onSubmit: sendMail }]}
    >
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
        hint="The e-mail also states the amount, and has the PDF attached."
        isOptional
        multiline
      />
      <Button {...exportAction} variant="secondary" />
    </FormSheet>
  );
}
