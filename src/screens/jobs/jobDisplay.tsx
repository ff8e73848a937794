import Big from 'big.js';
import { View } from 'react-native';
import type { Job, JobActuals, JobCategory } from '../../api/generated/api.schemas';
import { Amount, CardGrid, KpiTile, ProgressBar, Text, tw, type BadgeProps, type Column } from '../../components';
import { useEntityScope } from '../../hooks/useEntityScope';
import { calculatePercent, formatMoney, formatPercent } from '../../utils/money';

export const JOB_CATEGORY_LABELS: Record<JobCategory, string> = {
  revenue: 'Revenue',
  labor: 'Labor',
  materials: 'Materials',
  expenses: 'Expenses',
};

export const OVER_BUDGET_BADGE: BadgeProps = { label: 'Over budget', tone: 'danger', icon: 'alert-outline' };

export function getStatusBadge({ status }: Job): BadgeProps {
  return status === 'done' ? { label: 'Done', tone: 'neutral' } : { label: 'Active', tone: 'success' };
}

/** What a job and a project have in common. */
export interface BudgetedRecord {
  name: string;
  currency: string;
  budgetRevenue?: string | null;
  budgetCost?: string | null;
  actuals: JobActuals;
}

/** `actual` as a percentage of `budget`, or null when there is no budget above zero. */
export function calculateBudgetShare(actual: string, budget: string | null | undefined): string | null {
  return budget ? calculatePercent(actual, budget) : null;
}

/** Rounds towards zero below 100% and away from it above, so that only an exact match reads "100%". */
export function formatBudgetShare(share: string): string {
  const rounding = Big(share).gt(100) ? Big.roundUp : Big.roundDown;
  return formatPercent(Big(share).round(0, rounding), { decimals: 0 });
}

/** A bar of the cost budget that is spent. */
export function BudgetUsage({ record }: { record: BudgetedRecord }) {
  const share = calculateBudgetShare(record.actuals.cost, record.budgetCost);
  if (share === null) {
    return <Text variant="secondary">No cost budget</Text>;
  }
  const isExceeded = Big(record.actuals.cost).gt(record.budgetCost ?? 0);
  return (
    <View style={tw`flex-row items-center gap-2 self-stretch`}>
      <View style={tw`flex-1`}>
        <ProgressBar
          label={`${record.name}: cost budget used`}
          percent={Number(share)}
          color={isExceeded ? 'danger' : 'primary'}
        />
      </View>
      <Text variant="secondary" align="right" color={isExceeded ? 'danger' : undefined} style={tw`min-w-9`}>
        {formatBudgetShare(share)}
      </Text>
    </View>
  );
}

/** The table columns of budget use, revenue, cost and margin. */
export function useFigureColumns<TRecord extends BudgetedRecord>(): Column<TRecord>[] {
  const { isConsolidated } = useEntityScope();
  const createAmountColumn = (key: 'revenue' | 'cost' | 'margin', title: string): Column<TRecord> => ({
    key,
    title,
    width: 112,
    align: 'right',
    render: record => <Amount value={record.actuals[key]} currency={record.currency} showsSymbol={isConsolidated} />,
    // Amounts in different currencies have no order.
    getSortValue: isConsolidated ? undefined : record => Big(record.actuals[key]),
  });
  return [
    {
      key: 'budget',
      title: 'Budget used',
      width: 128,
      isBlock: true,
      render: record => <BudgetUsage record={record} />,
      getSortValue: record => Big(calculateBudgetShare(record.actuals.cost, record.budgetCost) ?? -1),
    },
    createAmountColumn('revenue', 'Revenue'),
    createAmountColumn('cost', 'Cost'),
    createAmountColumn('margin', 'Margin'),
    {
      key: 'marginPercent',
      title: 'Margin %',
      width: 80,
      align: 'right',
      render: record => formatPercent(record.actuals.marginPercent),
      getSortValue: record => Big(record.actuals.marginPercent ?? Number.MIN_SAFE_INTEGER),
    },
  ];
}

export function describeMargin({ marginPercent }: JobActuals): string {
  return marginPercent ? `${formatPercent(marginPercent)} margin` : 'No revenue yet';
}

interface FigureTilesProps {
  record: BudgetedRecord;
  onPressRevenue?: () => void;
  onPressCost?: () => void;
  onPressMargin?: () => void;
  /** A fourth tile. */
  extraTile: Parameters<typeof KpiTile>[0];
}

export function FigureTiles({ record, onPressRevenue, onPressCost, onPressMargin, extraTile }: FigureTilesProps) {
  const { actuals, currency } = record;
  const describeShare = (actual: string, budget: string | null | undefined) => {
    const share = calculateBudgetShare(actual, budget);
    return share === null ? 'No budget' : `${formatBudgetShare(share)} of budget`;
  };
  return (
    <CardGrid minItemWidth={150} maxColumnCount={4}>
      <KpiTile
        label="Revenue"
        value={formatMoney(actuals.revenue, currency)}
        caption={describeShare(actuals.revenue, record.budgetRevenue)}
        onPress={onPressRevenue}
      />
      <KpiTile
        label="Cost"
        color="purple"
        value={formatMoney(actuals.cost, currency)}
        caption={describeShare(actuals.cost, record.budgetCost)}
        onPress={onPressCost}
      />
      <KpiTile
        label="Margin"
        color="green"
        value={formatMoney(actuals.margin, currency)}
        caption={actuals.marginPercent ? `${formatPercent(actuals.marginPercent)} of revenue` : 'No revenue yet'}
        onPress={onPressMargin}
      />
      <KpiTile {...extraTile} />
    </CardGrid>
  );
}
