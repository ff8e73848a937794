import type { Reconciliation } from '../../../api/generated/api.schemas';
import { useGetBankOverview } from '../../../api/generated/banking';
import { getListReconciliationsQueryKey, listReconciliations } from '../../../api/generated/reconciliations';
import { Badge, ListScreen, useListQuery, type Column } from '../../../components';
import { useOrganization } from '../../../hooks/useOrganization';
import type { RouteProps } from '../../../navigation/types';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { formatActorAndTime } from '../../../utils/text';
import { useAccountActions } from '../accounts/useAccountActions';
import { formatBalance } from '../bankDisplay';

const COLUMNS: Column<Reconciliation>[] = [
  { key: 'date', title: 'Statement date', slot: 'title', flex: 1, render: item => formatDate(item.periodEnd) },
  {
    key: 'progress',
    title: 'Finished',
    flex: 2,
    render: item =>
      item.status === 'done'
        ? formatActorAndTime(item.finishedBy, item.finishedAt)
        : `Difference ${formatMoney(item.difference, item.currency)}`,
  },
  {
    key: 'status',
    title: 'Status',
    slot: 'badge',
    width: 120,
    render: ({ status }) =>
      status === 'done' ? <Badge label="Finished" tone="success" /> : <Badge label="In progress" tone="warning" />,
  },
  {
    key: 'balance',
    title: 'Statement balance',
    slot: 'amount',
    render: item => formatBalance(item.statementBalance, item.currency, item.accountKind),
  },
];

export default function ReconciliationsScreen({ route: { params }, navigation }: RouteProps<'BankReconciliations'>) {
  const { orgId } = useOrganization();
  const account = useGetBankOverview(orgId, params.id).data;
  const { reconcileAction, sheet } = useAccountActions(account);
  const query = useListQuery({
    queryKey: getListReconciliationsQueryKey(orgId, params.id),
    fetchPage: (cursor, signal) => listReconciliations(orgId, params.id, { cursor }, undefined, signal),
  });
  return (
    <ListScreen
      title="Reconciliations"
      subtitle={account?.name}
      actions={[reconcileAction && { ...reconcileAction, isPrimary: true }]}
      query={query}
      columns={COLUMNS}
      getKey={item => item.id}
      onPressItem={({ id }) => navigation.navigate('Reconciliation', { id })}
      empty={{
        icon: 'scale-balance',
        title: 'Not reconciled yet',
        message: "A reconciliation proves that your books agree with the bank's statement on a date.",
        action: reconcileAction && { label: 'Start first reconciliation', onPress: reconcileAction.onPress },
      }}
    >
      {sheet}
    </ListScreen>
  );
}
