import { useState } from 'react';
import type { CloseTask, CloseTaskAction, MemberReference } from '../../../api/generated/api.schemas';
import { deleteCloseTask, signOffCloseTask, withdrawCloseTaskSignOff } from '../../../api/generated/close-tasks';
import {
  ActionRow,
  ConfirmDialog,
  FactList,
  HistoryButton,
  Sheet,
  showToast,
  Text,
  type Action,
} from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import { formatDate, formatMonth } from '../../../utils/dates';
import { formatActorAndTime } from '../../../utils/text';
import { TaskFormSheet } from './TaskFormSheet';

const ACTION_BUTTONS: Record<CloseTaskAction, Omit<Action, 'onPress'>> = {
  edit: { label: 'Edit', variant: 'secondary' },
  delete: { label: 'Remove', variant: 'dangerOutline' },
  sign_off: { label: 'Sign off', icon: 'check' },
  withdraw_sign_off: { label: 'Withdraw sign-off', variant: 'secondary' },
};

interface TaskSheetProps {
  task: CloseTask;
  owners: MemberReference[];
  onClose: () => void;
}

export function TaskSheet({ task, owners, onClose }: TaskSheetProps) {
  const { orgId } = useOrganization();
  const { id, month, version } = task;
  const [dialog, setDialog] = useState<CloseTaskAction>();
  const closeDialog = () => setDialog(undefined);
  const monthName = formatMonth(month);
  const actions = task.allowedActions.map(action => ({
    ...ACTION_BUTTONS[action],
    needsConnection: true,
    onPress: () => setDialog(action),
  }));

  async function finishWith(request: Promise<unknown>, message: string) {
    await request;
    showToast(message);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={task.title}
      subtitle={`${monthName} close`}
      headerControl={<HistoryButton record={{ type: 'close_task', id }} />}
      footer={actions.length > 0 && <ActionRow actions={actions} />}
      onClose={onClose}
    >
      {task.notes ? <Text>{task.notes}</Text> : null}
      <FactList
        facts={[
          { label: 'Owner', value: task.owner.name },
          { label: 'Due', value: formatDate(task.dueDate) + (task.isOverdue ? ' (overdue)' : '') },
          { label: 'Repeats', value: task.repeats ? 'Every month' : 'No' },
          { label: 'Signed off', value: formatActorAndTime(task.signedOffBy, task.signedOffAt) },
          { label: 'Comment', value: task.signOffComment },
        ]}
      />
      {dialog === 'edit' && <TaskFormSheet subject={task} task={task} owners={owners} onClose={closeDialog} />}
      <ConfirmDialog
        isOpen={dialog === 'sign_off'}
        title="Sign off this task?"
        message={`Your name and the time are recorded for ${monthName}, and printed in the close package.`}
        confirmLabel="Confirm sign-off"
        reason={{ label: 'Comment', isOptional: true }}
        onConfirm={comment =>
          finishWith(signOffCloseTask(orgId, id, { month, version, comment }), 'The task was signed off.')
        }
        onClose={closeDialog}
      />
      <ConfirmDialog
        isOpen={dialog === 'withdraw_sign_off'}
        title="Withdraw the sign-off?"
        message={`The task is open again for ${monthName}.`}
        confirmLabel="Withdraw"
        onConfirm={() => finishWith(withdrawCloseTaskSignOff(orgId, id, { month }), 'The sign-off was withdrawn.')}
        onClose={closeDialog}
      />
      <ConfirmDialog
        isOpen={dialog === 'delete'}
        title="Remove this task?"
        message={`It leaves ${monthName} and every later month. Earlier months keep it.`}
        confirmLabel="Remove task"
        variant="danger"
        onConfirm={() => finishWith(deleteCloseTask(orgId, id, { month }), 'The task was removed.')}
        onClose={closeDialog}
      />
    </Sheet>
  );
}
