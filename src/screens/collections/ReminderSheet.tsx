import { useFormContext, useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Party, PartyBalance } from '../../api/generated/api.schemas';
import { createReminder } from '../../api/generated/collections';
import {
  createDateSchema,
  FormDateField,
  FormSheet,
  FormSwitch,
  FormTextField,
  showToast,
  useZodForm,
} from '../../components';
import { useOrganization } from '../../hooks/useOrganization';
import { formatMoney } from '../../utils/money';
import { joinFacts } from '../../utils/text';

const reminderSchema = z
  .object({
    note: z.string().trim(),
    promisedDate: createDateSchema({ isOptional: true }),
    sendsEmail: z.boolean(),
    emailMessage: z.string().trim(),
  })
  .refine(({ note, sendsEmail }) => note !== '' || sendsEmail, {
    path: ['note'],
    message: 'Write down what was said, or send the e-mail.',
  });

type ReminderValues = z.output<typeof reminderSchema>;

function EmailFields({ email }: Pick<Party, 'email'>) {
  const { control } = useFormContext<ReminderValues>();
  const sendsEmail = useWatch({ control, name: 'sendsEmail' });
  return (
    <>
      <FormSwitch
        control={control}
        name="sendsEmail"
        label="E-mail the overdue invoices"
        description={
          email ? `Sends the list and its total to ${email}.` : 'Add an e-mail address to this customer first.'
        }
        isDisabled={!email}
      />
      {sendsEmail && (
        <FormTextField
          control={control}
          name="emailMessage"
          label="Message to the customer"
          placeholder="Our records show that the following is past due. Please arrange payment."
          multiline
          isOptional
        />
      )}
    </>
  );
}

interface ReminderSheetProps {
  party: Party;
  balance: PartyBalance;
  onClose: () => void;
}

/** It is open while mounted. */
export function ReminderSheet({ party, balance, onClose }: ReminderSheetProps) {
  const { orgId } = useOrganization();
  const form = useZodForm(reminderSchema, { note: '', promisedDate: '', sendsEmail: false, emailMessage: '' });

  async function submitReminder(values: ReminderValues) {
    await createReminder(orgId, party.id, { ...values, promisedDate: values.promisedDate || undefined });
    showToast(values.sendsEmail ? `The reminder is on its way to ${party.email}.` : 'The reminder was logged.');
  }

  return (
    <FormSheet
      title="Log reminder"
      subtitle={joinFacts([party.name, `${formatMoney(balance.overdue, balance.currency)} overdue`])}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save reminder', onSubmit: submitReminder }]}
    >
      <FormTextField control={form.control} name="note" label="Note" hint="Only your team sees it." multiline />
      <FormDateField
        control={form.control}
        name="promisedDate"
        label="Promised date"
        hint="The cash projection expects the overdue amount on this day."
        isOptional
      />
      <EmailFields email={party.email} />
    </FormSheet>
  );
}
