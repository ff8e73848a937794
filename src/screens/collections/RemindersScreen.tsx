import type { Reminder } from '../../api/generated/api.schemas';
import { getListRemindersQueryKey, listReminders } from '../../api/generated/collections';
import { Amount, Badge, ListScreen, useListQuery, type ColumnList } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import type { RouteProps } from '../../navigation/types';
import { useCanOpenRoute } from '../../navigation/useAppNavigation';
import { formatDate, formatShortDate } from '../../utils/dates';

const COLUMNS: ColumnList<Reminder> = [
  { key: 'date', title: 'Date', width: 96, render: reminder => formatDate(reminder.date) },
  { key: 'customer', title: 'Customer', slot: 'title', render: reminder => reminder.party.name },
  { key: 'author', title: 'By', render: reminder => reminder.createdBy.name },
  { key: 'email', title: 'E-mail', width: 72, render: reminder => reminder.isEmailed && 'E-mailed' },
  { key: 'note', title: 'Note', flex: 3, isUntruncated: true, render: reminder => reminder.note },
  {
    key: 'promise',
    title: 'Promise',
    slot: 'badge',
    width: 150,
    render: ({ promisedDate }) =>
      promisedDate && <Badge tone="info" label={`Promised ${formatShortDate(promisedDate)}`} />,
  },
  {
    key: 'overdue',
    title: 'Overdue then',
    slot: 'amount',
    render: reminder => <Amount value={reminder.overdueAmount} currency={reminder.currency} showsSymbol />,
  },
];

export default function RemindersScreen({ route, navigation }: RouteProps<'Reminders'>) {
  const { orgId, entityParam } = useEntityScope();
  const partyId = route.params?.partyId;
  const params = partyId ? { partyId } : { entity: entityParam };
  const query = useListQuery({
    queryKey: getListRemindersQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listReminders(orgId, { ...params, cursor }, undefined, signal),
  });
  const canOpenParty = useCanOpenRoute()('Party');
  return (
    <ListScreen
      title="Reminders"
      query={query}
      columns={COLUMNS}
      getKey={reminder => reminder.id}
      onPressItem={canOpenParty ? ({ party }) => navigation.push('Party', { id: party.id }) : undefined}
      empty={{
        icon: 'bell-ring-outline',
        title: 'No reminders yet',
        message: 'Open an overdue customer in Collections and choose Log reminder.',
      }}
    />
  );
}
