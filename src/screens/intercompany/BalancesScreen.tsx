import type { IntercompanyPosition, IntercompanyPositions } from '../../api/generated/api.schemas';
import { useGetIntercompanyMatrix, useGetIntercompanyPositions } from '../../api/generated/intercompany';
import {
  Amount,
  Badge,
  ContextDate,
  DataTable,
  QueryBoundary,
  ScrollBody,
  Section,
  Text,
  type ColumnList,
} from '../../components';
import { ReportScreen, useReportPeriod } from '../../components/report';
import { useEntityScope } from '../../hooks/useEntityScope';
import { useHasPermission } from '../../hooks/useOrganization';
import type { RouteProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { BalanceMatrix } from './BalanceMatrix';
import { useCreateAction } from './useCreateAction';

function createAmountColumn(key: 'receivable' | 'payable', title: string) {
  const render = (position: IntercompanyPosition) => (
    <Amount value={position[key]} currency={position.currency} showsSymbol />
  );
  return { key, title, width: 140, align: 'right', slot: key === 'receivable' ? 'amount' : 'hidden', render } as const;
}

const COLUMNS: ColumnList<IntercompanyPosition> = [
  { key: 'debtor', title: 'Owed by', slot: 'title', flex: 1, render: ({ debtor }) => debtor.name },
  { key: 'creditor', title: 'Owed to', slot: 'hidden', flex: 1, render: ({ creditor }) => creditor.name },
  {
    key: 'facts',
    title: '',
    isPhoneOnly: true,
    render: ({ creditor, isMatched, payable, currency }) =>
      `Owes ${creditor.name}${isMatched ? '' : `, but records ${formatMoney(payable, currency)}`}`,
  },
  {
    key: 'status',
    title: 'Status',
    slot: 'badge',
    width: 112,
    render: ({ isMatched }) =>
      isMatched ? <Badge label="Matched" tone="success" /> : <Badge label="Unmatched" tone="warning" />,
  },
  createAmountColumn('payable', 'Payable'),
  createAmountColumn('receivable', 'Receivable'),
];

function PositionTable({ date, positions }: IntercompanyPositions) {
  const navigation = useAppNavigation();
  const canPost = useHasPermission('intercompany.post');

  function openPosition({ isMatched, debtor, creditor, currency, payable }: IntercompanyPosition) {
    if (isMatched) {
      const params = { kind: 'settlement', fromId: debtor.id, toId: creditor.id, currency, amount: payable };
      navigation.push('NewIntercompanyTransaction', params);
    } else {
      navigation.push('IntercompanyMatching', { to: date });
    }
  }

  return (
    <>
      <DataTable
        items={positions}
        columns={COLUMNS}
        getKey={({ debtor, creditor, currency }) => `${debtor.id}:${creditor.id}:${currency}`}
        onPressItem={canPost ? openPosition : undefined}
      />
      {canPost && (
        <Text variant="secondary">Choose a matched balance to settle it, or an unmatched one to see why.</Text>
      )}
    </>
  );
}

export default function BalancesScreen({ route, navigation }: RouteProps<'IntercompanyBalances'>) {
  const { orgId, entityParam } = useEntityScope();
  const { to } = useReportPeriod(route.params);
  const params = { entity: entityParam, to };
  const query = useGetIntercompanyMatrix(orgId, params);
  const positionsQuery = useGetIntercompanyPositions(orgId, params);
  const { createAction, singleEntityState } = useCreateAction();
  return (
    <ReportScreen
      title="Who owes whom"
      query={query}
      exportRequest={{ url: `/orgs/${orgId}/reports/intercompany-matrix`, params }}
      controls={<ContextDate value={to} onChange={date => navigation.setParams({ to: date })} />}
      empty={
        singleEntityState ?? {
          icon: 'table-pivot',
          title: 'Nothing is owed',
          message: `The entities have no balances with each other as of ${formatDate(to)}.`,
          action: createAction,
        }
      }
      renderBody={report => (
        <ScrollBody isNarrow onRefresh={() => Promise.all([query.refetch(), positionsQuery.refetch()])}>
          <Section title={`In ${report.currency} at the closing rate`} icon="table-pivot">
            <BalanceMatrix report={report} />
          </Section>
          <Section title="In the currency that is owed" icon="compare-horizontal">
            <QueryBoundary query={positionsQuery} isCompact>
              {data => <PositionTable {...data} />}
            </QueryBoundary>
          </Section>
        </ScrollBody>
      )}
    />
  );
}
