import { Fragment, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import type { Budget, ReportColumn, ReportRow } from '../../api/generated/api.schemas';
import { CardGrid, KpiTile, ListSectionHeader, tw, useRefreshControl } from '../../components';
import { ReportTable } from '../../components/report';
import { colors } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { formatMoney, isNegative } from '../../utils/money';
import { BUDGET_SECTIONS, filterRows, formatAccount, hasFigures, sumRows } from './budgetFigures';
import { buildMonthlyReport, buildProgressReport } from './budgetReports';
import { ProgressRow } from './ProgressRow';

interface BudgetBodyProps {
  budget: Budget;
  isMonthly: boolean;
  onOpenAccount: (accountId: string) => void;
  onRefresh: () => Promise<unknown>;
}

function SummaryTiles({ budget: { rows, currency } }: { budget: Budget }) {
  const [income, expenses] = BUDGET_SECTIONS.map(({ accountType }) => sumRows(filterRows(rows, accountType)));
  const format = (amount = '0') => formatMoney(amount, currency);
  return (
    <CardGrid minItemWidth={200}>
      <KpiTile label="Budgeted income" value={format(income.budget)} caption={`${format(income.actual)} earned`} />
      <KpiTile label="Budgeted expenses" value={format(expenses.budget)} caption={`${format(expenses.actual)} spent`} />
      <KpiTile
        label="Left to spend"
        value={format(expenses.remaining)}
        caption={`After ${format(expenses.committed)} committed`}
        color={isNegative(expenses.remaining) ? 'purple' : 'green'}
      />
    </CardGrid>
  );
}

function ProgressList({ budget, onOpenAccount, onRefresh }: BudgetBodyProps) {
  return (
    <ScrollView refreshControl={useRefreshControl(onRefresh)}>
      {BUDGET_SECTIONS.map(({ accountType, title }) => {
        const rows = filterRows(budget.rows, accountType).filter(hasFigures);
        return (
          <Fragment key={accountType}>
            {rows.length > 0 && <ListSectionHeader title={title} />}
            {rows.map(row => (
              <ProgressRow
                key={row.account.id}
                title={formatAccount(row)}
                figures={sumRows([row])}
                currency={budget.currency}
                isIncome={accountType === 'income'}
                onPress={() => onOpenAccount(row.account.id)}
              />
            ))}
          </Fragment>
        );
      })}
    </ScrollView>
  );
}

export function BudgetBody(props: BudgetBodyProps) {
  const { budget, isMonthly, onOpenAccount, onRefresh } = props;
  const isWide = useIsWide();
  const report = useMemo(() => (isMonthly ? buildMonthlyReport : buildProgressReport)(budget), [budget, isMonthly]);
  const expenseIds = new Set(filterRows(budget.rows, 'expense').map(row => row.account.id));
  const getCellBackground = ({ key, values }: ReportRow, column: ReportColumn) => {
    const isOverBudget = expenseIds.has(key) && isNegative(values.remaining ?? '0');
    return column.key === 'remaining' && isOverBudget ? colors.dangerSurface : undefined;
  };
  const table = (
    <ReportTable
      report={report}
      getCellBackground={getCellBackground}
      canOpen={row => row.kind === 'detail'}
      onOpen={row => onOpenAccount(row.key)}
      onRefresh={onRefresh}
    />
  );
  if (!isWide) {
    return isMonthly ? table : <ProgressList {...props} />;
  }
  return (
    <View style={tw`flex-1 gap-4 px-6 py-5`}>
      <SummaryTiles budget={budget} />
      {table}
    </View>
  );
}
