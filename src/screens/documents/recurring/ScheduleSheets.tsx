import { addMonths } from 'date-fns';
import { z } from 'zod';
import { Frequency, type Document, type RecurringSchedule } from '../../../api/generated/api.schemas';
import { createSchedule, deleteSchedule, updateSchedule } from '../../../api/generated/recurring';
import {
  Button,
  ConfirmDialog,
  createDateSchema,
  FormDateField,
  FormRow,
  FormSelectField,
  FormSheet,
  FormSwitch,
  HistoryButton,
  showToast,
  Text,
  useZodForm,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatDate, toDate, toIsoDate } from '../../../utils/dates';
import { getKindName } from '../documentDisplay';
import { FREQUENCY_LABELS } from './frequencies';

const FREQUENCY_OPTIONS = Object.values(Frequency).map(value => ({ value, label: FREQUENCY_LABELS[value] }));

const endDateSchema = createDateSchema({ isOptional: true });
const newScheduleSchema = z.object({
  frequency: z.enum(Frequency),
  startDate: createDateSchema(),
  endDate: endDateSchema,
});
const changesSchema = z.object({ active: z.boolean(), endDate: endDateSchema });

export function NewScheduleSheet({ document, onClose }: { document: Document; onClose: () => void }) {
  const { orgId, today } = useEntityScope(document.entityId);
  const nextMonth = toIsoDate(addMonths(toDate(document.date), 1));
  const startDate = nextMonth < today ? today : nextMonth;
  const form = useZodForm(newScheduleSchema, { frequency: 'monthly', startDate, endDate: '' });
  const name = getKindName(document).toLowerCase();

  async function saveSchedule(values: z.output<typeof newScheduleSchema>) {
    await createSchedule(orgId, { ...values, endDate: values.endDate || undefined, templateId: document.id });
    showToast(`The first draft is made on ${formatDate(values.startDate)}.`);
  }

  return (
    <FormSheet
      title={`Repeat this ${name}`}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Start repeating', onSubmit: saveSchedule }]}
    >
      <Text color="textSecondary">Each date makes a draft copy for you to check. Nothing is posted or sent.</Text>
      <FormSelectField control={form.control} name="frequency" label="Repeats" options={FREQUENCY_OPTIONS} />
      <FormRow>
        <FormDateField control={form.control} name="startDate" label="First draft" />
        <FormDateField control={form.control} name="endDate" label="Until" isOptional />
      </FormRow>
    </FormSheet>
  );
}

export function EditScheduleSheet({ schedule, onClose }: { schedule: RecurringSchedule; onClose: () => void }) {
  const { orgId } = useOrganization();
  const form = useZodForm(changesSchema, { active: schedule.active, endDate: schedule.endDate ?? '' });
  const deleteDialog = useDisclosure();
  const recordType = schedule.side === 'sales' ? 'recurring_invoice' : 'recurring_bill';

  async function saveChanges({ active, endDate }: z.output<typeof changesSchema>) {
    await updateSchedule(orgId, schedule.id, { active, endDate: endDate || null, version: schedule.version });
    showToast('The schedule was saved.');
  }

  async function removeSchedule() {
    await deleteSchedule(orgId, schedule.id);
    showToast('The schedule was deleted.');
    onClose();
  }

  return (
    <FormSheet
      title={schedule.partyName}
      subtitle={`${FREQUENCY_LABELS[schedule.frequency]} from ${formatDate(schedule.startDate)}`}
      headerControl={<HistoryButton record={{ type: recordType, id: schedule.id }} subtitle={schedule.partyName} />}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save', onSubmit: saveChanges }]}
    >
      <FormSwitch
        control={form.control}
        name="active"
        label="Active"
        description="Dates that pass while it is paused are skipped."
      />
      <FormDateField control={form.control} name="endDate" label="Until" isOptional />
      <Button label="Delete schedule" icon="trash-can-outline" variant="dangerOutline" onPress={deleteDialog.open} />
      <ConfirmDialog
        {...deleteDialog.props}
        title="Delete this schedule?"
        message="No more drafts are made. Those made so far stay."
        confirmLabel="Delete"
        variant="danger"
        onConfirm={removeSchedule}
      />
    </FormSheet>
  );
}
