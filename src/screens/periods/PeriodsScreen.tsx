import type { Period } from '../../api/generated/api.schemas';
import { getListPeriodsQueryKey, listPeriods } from '../../api/generated/periods';
import { Avatar, Badge, Banner, ListScreen, useListQuery, type ColumnList } from '../../components';
import { useEntityColumn } from '../../components/records';
import { useEntityScope } from '../../hooks/useEntityScope';
import type { RouteProps } from '../../navigation/types';
import { formatDate, formatMonth } from '../../utils/dates';
import { formatActorAndTime, formatCount } from '../../utils/text';

const STATUS_STYLES = {
  open: { label: 'Open', tone: 'success', icon: 'lock-open-variant-outline' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'lock-outline' },
} as const;

function useColumns(): ColumnList<Period> {
  return [
    {
      key: 'icon',
      title: '',
      slot: 'leading',
      render: ({ status }) => <Avatar icon={STATUS_STYLES[status].icon} tone={STATUS_STYLES[status].tone} />,
    },
    { key: 'month', title: 'Month', slot: 'title', flex: 1.2, render: period => formatMonth(period.month) },
    useEntityColumn(),
    { key: 'entries', title: 'Entries', render: period => formatCount(period.entryCount, 'entry', 'entries') },
    { key: 'drafts', title: 'Drafts', render: ({ draftCount }) => draftCount > 0 && formatCount(draftCount, 'draft') },
    {
      key: 'closedBy',
      title: 'Closed by',
      slot: 'hidden',
      flex: 2,
      render: period => period.status === 'closed' && formatActorAndTime(period.closedBy, period.closedAt),
    },
    {
      key: 'status',
      title: 'Status',
      slot: 'badge',
      width: 80,
      render: ({ status }) => <Badge label={STATUS_STYLES[status].label} tone={STATUS_STYLES[status].tone} />,
    },
  ];
}

export default function PeriodsScreen({ navigation }: RouteProps<'Periods'>) {
  const { orgId, entityParam, entity } = useEntityScope();
  const params = { entity: entityParam };
  const query = useListQuery({
    queryKey: getListPeriodsQueryKey(orgId, params),
    fetchPage: (cursor, signal) => listPeriods(orgId, { ...params, cursor }, undefined, signal),
  });
  const closingMessage = entity?.closedThrough
    ? `The books are closed through ${formatDate(entity.closedThrough)}.`
    : 'No month is closed yet. Closing one locks its figures.';
  return (
    <ListScreen
      title="Periods"
      history={entity !== null && { type: 'period', id: entity.id }}
      header={
        <Banner icon="calendar-lock-outline" message={entity ? closingMessage : 'Each entity closes its own months.'} />
      }
      query={query}
      columns={useColumns()}
      getKey={period => `${period.entityId}:${period.month}`}
      onPressItem={({ entityId, month }) => navigation.navigate('CloseChecklist', { entityId, month })}
      empty={{ icon: 'calendar-lock-outline', title: 'No months yet', message: 'Months appear with your first entry.' }}
    />
  );
}
