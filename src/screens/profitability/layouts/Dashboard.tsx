import { useQuery } from '@tanstack/react-query';
import Big from 'big.js';
import type { Report } from '../../../api/generated/api.schemas';
import { CardGrid, ChartCard, KpiTile, QueryBoundary, Skeleton } from '../../../components';
import { calculatePercent, formatMoney, formatPercent, isNegative, sumAmounts } from '../../../utils/money';
import { formatCount } from '../../../utils/text';
import { getLayoutQueryOptions, getSummaryQueryOptions } from '../queries';
import { findRow, getMarginLabel, isLoss, listAssignedRows } from '../rows';
import { toFlagParam, type SettingsProps } from '../settings';
import { useOpenStatement } from '../useOpenStatement';
import { DIMENSIONS, TOTAL_KEY } from '../vocabulary';
import { BridgeChart, listSeries, MonthlyChart } from './charts';

const CHART_HEIGHT = 132;
const LEGEND_HEIGHT = 26;

interface DashboardProps extends SettingsProps {
  ranking: Report;
}

function getTileColor(margin: string) {
  return isNegative(margin) ? 'purple' : 'green';
}

export function KeyFigures({ ranking, settings, onChange }: DashboardProps) {
  const summary = useQuery(getSummaryQueryOptions(settings)).data;
  const openStatement = useOpenStatement(settings);
  const { label, noun, plural } = DIMENSIONS[settings.dimension];
  const format = (amount: string, showsPlus = false) =>
    formatMoney(amount, ranking.currency, { decimals: 0, showsPlus });
  const { revenue, margin, priorRevenue, change } = findRow(ranking, TOTAL_KEY)?.values ?? {};
  const assignedRows = listAssignedRows(ranking);
  const [assignedMargin, assignedRevenue] = ['margin', 'revenue'].map(key =>
    sumAmounts(assignedRows.map(row => row.values[key])),
  );
  const losses = assignedRows.filter(isLoss).map(row => row.values.margin);
  const priorName = settings.compare === 'prior_period' ? 'prior period' : 'prior year';
  const growth = priorRevenue && calculatePercent(Big(revenue).minus(priorRevenue), Big(priorRevenue).abs());
  const hasRevenue = Big(assignedRevenue).gt(0);
  return (
    <CardGrid minItemWidth={150} maxColumnCount={4}>
      <KpiTile
        label="Revenue"
        value={format(revenue)}
        caption={growth ? `${formatPercent(growth, { showsPlus: true })} on ${priorName}` : 'In this period'}
        trend={listSeries(summary, 'revenue')}
        onPress={() => openStatement(TOTAL_KEY)}
      />
      <KpiTile
        color={getTileColor(assignedMargin)}
        label={`${label} margin`}
        value={format(assignedMargin)}
        caption={
          hasRevenue
            ? `${formatPercent(calculatePercent(assignedMargin, assignedRevenue))} of their revenue`
            : `No revenue has a ${noun}`
        }
        trend={listSeries(summary, 'assignedMargin')}
        onPress={() => onChange({ layout: 'curve' })}
      />
      <KpiTile
        color={getTileColor(margin)}
        label={getMarginLabel(ranking)}
        value={format(margin)}
        caption={change ? `${format(change, true)} on ${priorName}` : 'In this period'}
        trend={listSeries(summary, 'margin')}
        onPress={() => onChange({ layout: 'change' })}
      />
      <KpiTile
        color="purple"
        label="Losing money"
        value={losses.length > 0 ? formatCount(losses.length, noun, plural) : 'None'}
        caption={losses.length > 0 ? `${format(sumAmounts(losses))} in this period` : `No ${noun} makes a loss`}
        trend={listSeries(summary, 'losses')}
        onPress={() => onChange({ layout: 'ranking', lossesOnly: toFlagParam(losses.length > 0) })}
      />
    </CardGrid>
  );
}

export function MonthlyChartCard({ ranking, settings }: Omit<DashboardProps, 'onChange'>) {
  const summary = useQuery(getSummaryQueryOptions(settings));
  return (
    <ChartCard title={`Revenue and ${getMarginLabel(ranking).toLowerCase()} by month`} icon="chart-bar">
      <QueryBoundary isCompact query={summary} skeleton={<Skeleton height={CHART_HEIGHT + 64} />}>
        {data => <MonthlyChart summary={data} height={CHART_HEIGHT} />}
      </QueryBoundary>
    </ChartCard>
  );
}

export function BridgeChartCard({ ranking, settings, onChange }: DashboardProps) {
  const bridge = useQuery(getLayoutQueryOptions('change', settings));
  return (
    <ChartCard
      title={`Why ${getMarginLabel(ranking).toLowerCase()} changed`}
      icon="chart-waterfall"
      action={{ label: 'Details', onPress: () => onChange({ layout: 'change' }) }}
    >
      <QueryBoundary isCompact query={bridge} skeleton={<Skeleton height={CHART_HEIGHT + 64} />}>
        {data => <BridgeChart bridge={data} height={CHART_HEIGHT + LEGEND_HEIGHT} />}
      </QueryBoundary>
    </ChartCard>
  );
}
