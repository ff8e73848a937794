import { useState } from 'react';
import { View } from 'react-native';
import type { CloseTask, CloseTaskList, Period } from '../../../api/generated/api.schemas';
import {
  Avatar,
  Badge,
  Card,
  ListRow,
  ListSkeleton,
  QueryBoundary,
  Section,
  tw,
  type QueryState,
} from '../../../components';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useHasPermission } from '../../../hooks/useOrganization';
import { formatShortDate } from '../../../utils/dates';
import { TaskFormSheet } from './TaskFormSheet';
import { TaskSheet } from './TaskSheet';

function TaskRow({ task, onPress }: { task: CloseTask; onPress: () => void }) {
  const { signedOffBy, isOverdue } = task;
  return (
    <ListRow
      leading={
        signedOffBy ? <Avatar icon="check" tone="success" size={32} /> : <Avatar name={task.owner.name} size={32} />
      }
      title={task.title}
      facts={
        signedOffBy ? [`Signed off by ${signedOffBy.name}`] : [task.owner.name, `Due ${formatShortDate(task.dueDate)}`]
      }
      badge={isOverdue && <Badge label="Overdue" tone="danger" />}
      onPress={onPress}
      showsChevron
    />
  );
}

export function TaskSection({ period, query }: { period: Period; query: QueryState<CloseTaskList> }) {
  const canAdd = useHasPermission('close_tasks.manage') && period.status === 'open';
  const [openTaskId, setOpenTaskId] = useState<string>();
  const newTaskSheet = useDisclosure();
  const { items: tasks = [], owners = [] } = query.data ?? {};
  const openTask = tasks.find(task => task.id === openTaskId);
  const signedOffCount = tasks.filter(task => task.signedOffAt).length;
  return (
    <Section
      title={tasks.length > 0 ? `Tasks (${signedOffCount} of ${tasks.length})` : 'Tasks'}
      icon="clipboard-check-outline"
      action={canAdd && tasks.length > 0 && { label: 'Add task', icon: 'plus', onPress: newTaskSheet.open }}
    >
      <Card isPadded={false}>
        <QueryBoundary
          query={query}
          skeleton={<ListSkeleton rowCount={3} />}
          isEmpty={list => list.items.length === 0}
          empty={{
            icon: 'clipboard-check-outline',
            title: canAdd ? 'No tasks yet' : 'No tasks',
            message: "Your team's own steps, each with an owner, a due date and a sign-off.",
            action: canAdd && { label: 'Create first task', needsConnection: true, onPress: newTaskSheet.open },
          }}
          isCompact
        >
          {list => (
            <View style={tw`-mb-px`}>
              {list.items.map(task => (
                <TaskRow key={task.id} task={task} onPress={() => setOpenTaskId(task.id)} />
              ))}
            </View>
          )}
        </QueryBoundary>
      </Card>
      {openTask && <TaskSheet task={openTask} owners={owners} onClose={() => setOpenTaskId(undefined)} />}
      {newTaskSheet.isOpen && <TaskFormSheet subject={period} owners={owners} onClose={newTaskSheet.close} />}
    </Section>
  );
}
