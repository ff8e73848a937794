import type { ConsolidationAdjustment } from '../../api/generated/api.schemas';
import {
  getListConsolidationAdjustmentsQueryKey,
  listConsolidationAdjustments,
} from '../../api/generated/consolidation';
import { Amount, Badge, ListScreen, useListQuery, type Column } from '../../components';
import { useHasPermission, useOrganization } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { formatDate } from '../../utils/dates';
import { ENTRY_STATUS_BADGES } from '../journals/entryDisplay';
import { AdjustmentDetail } from './AdjustmentDetail';

const COLUMNS: Column<ConsolidationAdjustment>[] = [
  { key: 'number', title: 'Number', width: 92, render: ({ number }) => number },
  { key: 'memo', title: 'Description', slot: 'title', render: ({ memo }) => memo },
  { key: 'date', title: 'Date', width: 92, render: ({ date }) => formatDate(date) },
  {
    key: 'status',
    title: 'Status',
    slot: 'badge',
    width: 80,
    render: ({ status }) => <Badge {...ENTRY_STATUS_BADGES[status]} />,
  },
  {
    key: 'total',
    title: 'Amount',
    slot: 'amount',
    render: ({ total, currency }) => <Amount value={total} currency={currency} showsSymbol />,
  },
];

export default function AdjustmentsScreen({ route, navigation }: RouteProps<'ConsolidationAdjustments'>) {
  const { orgId, organizationName, hasPartialScope } = useOrganization();
  const query = useListQuery({
    queryKey: getListConsolidationAdjustmentsQueryKey(orgId),
    fetchPage: (cursor, signal) => listConsolidationAdjustments(orgId, { cursor }, undefined, signal),
  });
  const createAction = useHasPermission('consolidation.manage') &&
    !hasPartialScope && {
      label: 'New adjustment',
      needsConnection: true,
      onPress: () => navigation.navigate('NewConsolidationAdjustment'),
    };
  return (
    <ListScreen
      title="Consolidation adjustments"
      subtitle={organizationName}
      actions={[createAction && { ...createAction, icon: 'plus', isPrimary: true }]}
      query={query}
      columns={COLUMNS}
      getKey={adjustment => adjustment.id}
      onPressItem={({ id }) => navigation.navigate('ConsolidationAdjustment', { id })}
      recordPane={{
        openKey: route.params?.open,
        onChange: open => navigation.setParams({ open }),
        render: id => <AdjustmentDetail id={id} />,
      }}
      empty={{
        icon: 'tune',
        title: 'No adjustments yet',
        message:
          'An adjustment changes only the consolidated statements, for example to eliminate an investment against capital, or profit in unsold stock.',
        action: createAction && { ...createAction, label: 'Create first adjustment' },
      }}
    />
  );
}
