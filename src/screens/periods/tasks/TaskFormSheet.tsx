import { z } from 'zod';
import type { CloseTask, MemberReference } from '../../../api/generated/api.schemas';
import { createCloseTask, updateCloseTask } from '../../../api/generated/close-tasks';
import {
  createDateSchema,
  createNameSchema,
  FormDateField,
  FormRow,
  FormSelectField,
  FormSheet,
  FormSwitch,
  FormTextField,
  showToast,
  untrimmedNoteSchema,
  useZodForm,
} from '../../../components';
import { useOrganization, useProfile } from '../../../hooks/useOrganization';
import { formatMonth } from '../../../utils/dates';
import { shiftMonth } from '../closeDisplay';

const DEFAULT_DUE_DAY = '05';

const taskSchema = z.object({
  title: createNameSchema('Say what has to be done.'),
  notes: untrimmedNoteSchema,
  ownerId: z.string().min(1, 'Choose an owner.'),
  dueDate: createDateSchema(),
  repeats: z.boolean(),
});

interface TaskFormSheetProps {
  subject: Pick<CloseTask, 'entityId' | 'month'>;
  /** The task to edit. Without it, the form adds one. */
  task?: CloseTask;
  owners: MemberReference[];
  onClose: () => void;
}

export function TaskFormSheet({ subject: { entityId, month }, task, owners, onClose }: TaskFormSheetProps) {
  const { orgId } = useOrganization();
  const profile = useProfile();
  const form = useZodForm(taskSchema, {
    title: task?.title ?? '',
    notes: task?.notes ?? '',
    ownerId: task?.owner.userId ?? profile.id,
    dueDate: task?.dueDate ?? `${shiftMonth(month, 1)}-${DEFAULT_DUE_DAY}`,
    repeats: task?.repeats ?? true,
  });
  const { control } = form;

  async function saveTask(values: z.output<typeof taskSchema>) {
    await (task
      ? updateCloseTask(orgId, task.id, { ...values, month, version: task.version })
      : createCloseTask(orgId, { ...values, month, entityId }));
    showToast(task ? 'The task was saved.' : 'The task was added.');
  }

  return (
    <FormSheet
      title={task ? 'Edit task' : 'New close task'}
      subtitle={formatMonth(month)}
      form={form}
      onClose={onClose}
      submitActions={[{ label: 'Save task', onSubmit: saveTask }]}
    >
      <FormTextField
        control={control}
        name="title"
        label="Task"
        placeholder="For example, review the payroll accrual"
      />
      <FormRow>
        <FormSelectField
          control={control}
          name="ownerId"
          label="Owner"
          options={owners.map(({ userId, name }) => ({ value: userId, label: name }))}
        />
        <FormDateField control={control} name="dueDate" label="Due date" />
      </FormRow>
      <FormTextField control={control} name="notes" label="Instructions" multiline isOptional />
      <FormSwitch
        control={control}
        name="repeats"
        label="Repeat every month"
        description="Its due date keeps the same distance from each month's end."
      />
    </FormSheet>
  );
}
