import { z } from 'zod';
import { Frequency } from '../../api/generated/api.schemas';
import { useDisclosure } from '../../hooks/useDisclosure';
import { formatDate } from '../../utils/dates';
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
} from '..';
import type { RecordKey } from '../history/HistorySheet';
import { FREQUENCY_LABELS, type Schedule } from './scheduleDisplay';

const FREQUENCY_OPTIONS = Object.values(Frequency).map(value => ({ value, label: FREQUENCY_LABELS[value] }));

const endDateSchema = createDateSchema({ isOptional: true });
const newScheduleSchema = z.object({
  frequency: z.enum(Frequency),
  startDate: createDateSchema(),
  endDate: endDateSchema,
});
const changesSchema = z.object({ active: z.boolean(), endDate: endDateSchema });

interface NewScheduleSheetProps {
  title: string;
  defaultStartDate: string;
  onCreate: (schedule: { frequency: Frequency; startDate: string; endDate?: string }) => Promise<unknown>;
  onClose: () => void;
}

export function NewScheduleSheet({ title, defaultStartDate, onCreate, onClose }: NewScheduleSheetProps) {
  const form = useZodForm(newScheduleSchema, { frequency: 'monthly', startDate: defaultStartDate, endDate: '' });

  async function saveSchedule(values: z.output<typeof newScheduleSchema>) {
    await onCreate({ ...values, endDate: values.endDate || undefined });
    showToast(`The first draft is dated ${formatDate(values.startDate)}.`);
  }

  return (
    <FormSheet
      title={title}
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

interface EditScheduleSheetProps {
  title: string;
  schedule: Schedule;
  history: RecordKey;
  onSave: (changes: { active: boolean; endDate: string | null; version: number }) => Promise<unknown>;
  onDelete: () => Promise<unknown>;
  onClose: () => void;
}

export function EditScheduleSheet({ title, schedule, history, onSave, onDelete, onClose }: EditScheduleSheetProps) {
  const form = useZodForm(changesSchema, { active: schedule.active, endDate: schedule.endDate ?? '' });
  const deleteDialog = useDisclosure();

  async function saveChanges({ active, endDate }: z.output<typeof changesSchema>) {
    await onSave({ active, endDate: endDate || null, version: schedule.version });
    showToast('The schedule was saved.');
  }

  async function removeSchedule() {
    await onDelete();
    showToast('The schedule was deleted.');
    onClose();
  }

  return (
    <FormSheet
      title={title}
      subtitle={`${FREQUENCY_LABELS[schedule.frequency]} from ${formatDate(schedule.startDate)}`}
      headerControl={<HistoryButton record={history} subtitle={title} />}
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
