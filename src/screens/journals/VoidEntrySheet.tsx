import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { JournalEntry } from '../../api/generated/api.schemas';
import { voidJournalEntry } from '../../api/generated/journals';
import {
  createDateSchema,
  FormDateField,
  FormSheet,
  FormTextField,
  showToast,
  Text,
  useZodForm,
} from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { formatDate, formatMonth, isIsoDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { getFirstOpenDate, isDateClosed } from '../../utils/periods';

const voidSchema = z.object({ date: createDateSchema(), reason: z.string().trim() });

export function VoidEntrySheet({ entry, onClose }: { entry: JournalEntry; onClose: () => void }) {
  const { orgId, entity, today } = useEntityScope(entry.entityId);
  const isClosed = isDateClosed(entry.date, entity);
  const form = useZodForm(voidSchema, { date: isClosed ? getFirstOpenDate(today, entity) : entry.date, reason: '' });
  const date = useWatch({ control: form.control, name: 'date' });

  async function voidEntry(values: z.output<typeof voidSchema>) {
    await voidJournalEntry(orgId, entry.id, { date: values.date, reason: values.reason || undefined });
    showToast(`${entry.label} was voided.`);
  }

  return (
    <FormSheet
      title={`Void ${entry.label}?`}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Void entry', variant: 'danger', onSubmit: voidEntry }]}
    >
      <Text color="textSecondary">
        {`This posts a reversal of ${formatMoney(entry.total, entry.currency)}`}
        {isIsoDate(date) && ` on ${formatDate(date)}`}. Both entries stay in the books, and it can't be undone.
      </Text>
      <FormDateField
        control={form.control}
        name="date"
        label="Reversal date"
        hint={isClosed ? `${formatMonth(entry.date)} is closed, so its figures won't change.` : undefined}
      />
      <FormTextField control={form.control} name="reason" label="Reason" isOptional multiline />
    </FormSheet>
  );
}
