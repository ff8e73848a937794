import { useState } from 'react';
import { View } from 'react-native';
import type { BudgetResult, BudgetTrendMonth } from '../../../api/generated/api.schemas';
import { useGetBudgetTrend } from '../../../api/generated/budgets';
import {
  BarChart,
  Card,
  LineChart,
  mergeClasses,
  QueryBoundary,
  SectionHeading,
  SegmentedTabs,
  Skeleton,
  tw,
  type ChartSeries,
} from '../../../components';
import { useEntityScope } from '../../../hooks/useEntityScope';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatShortMonth } from '../../../utils/dates';
import { formatMoney, sumAmounts } from '../../../utils/money';

const WIDE_CHART_HEIGHT = 140;
const PHONE_CHART_HEIGHT = 220;

const MEASURE_TABS = [
  { value: 'netIncome', label: 'Net income' },
  { value: 'income', label: 'Income' },
  { value: 'expenses', label: 'Expenses' },
] as const;

type Measure = keyof BudgetResult;

function listMonthlySeries(months: BudgetTrendMonth[], measure: Measure): ChartSeries[] {
  return [
    { label: 'Actual', values: months.map(({ actual }) => actual[measure]) },
    { label: 'Budget', values: months.map(({ budget }) => budget[measure]) },
  ];
}

function accumulateAmounts(amounts: string[]): string[] {
  return amounts.map((_, index) => sumAmounts(amounts.slice(0, index + 1)));
}

function listCumulativeSeries(months: BudgetTrendMonth[], measure: Measure): ChartSeries[] {
  const completeCount = months.filter(month => month.isComplete).length;
  const forecast = accumulateAmounts(months.map(month => (month.isComplete ? month.actual : month.budget)[measure]));
  const series: (ChartSeries | false)[] = [
    { label: 'Budget', color: 'primaryMuted', values: accumulateAmounts(months.map(({ budget }) => budget[measure])) },
    completeCount > 0 && {
      label: 'Actual',
      color: 'primary',
      values: forecast.map((value, index) => (index < completeCount ? value : null)),
    },
    completeCount < months.length && {
      label: 'Forecast',
      color: 'success',
      isDashed: true,
      values: forecast.map((value, index) => (index >= completeCount - 1 ? value : null)),
    },
  ];
  return series.filter(entry => entry !== false);
}

interface TrendChartProps {
  year: number;
  /** Draws the year's running totals in place of each month's bars. */
  isCumulative?: boolean;
  onPressMonth?: (month: string) => void;
}

export function TrendChart({ year, isCumulative, onPressMonth }: TrendChartProps) {
  const isWide = useIsWide();
  const { orgId, entityParam } = useEntityScope();
  const query = useGetBudgetTrend(orgId, { entity: entityParam, year });
  const [measure, setMeasure] = useState<Measure>('netIncome');
  const title = isCumulative ? 'Running total for the year' : 'Month by month';
  const height = isWide ? WIDE_CHART_HEIGHT : PHONE_CHART_HEIGHT;
  const Chart = isCumulative ? LineChart : BarChart;
  return (
    <Card>
      <View style={mergeClasses('gap-2', isWide && 'flex-row items-center')}>
        <View style={isWide && tw`flex-1`}>
          <SectionHeading title={title} icon={isCumulative ? 'chart-line' : 'chart-bar'} />
        </View>
        <SegmentedTabs isInset tabs={MEASURE_TABS} value={measure} onChange={setMeasure} />
      </View>
      <QueryBoundary query={query} skeleton={<Skeleton height={height} />} isCompact>
        {({ months, currency }) => (
          <Chart
            label={title}
            height={height}
            categories={months.map(({ month }) => formatShortMonth(month))}
            series={(isCumulative ? listCumulativeSeries : listMonthlySeries)(months, measure)}
            formatValue={value => formatMoney(value, currency)}
            onPressCategory={onPressMonth && (index => onPressMonth(months[index].month))}
          />
        )}
      </QueryBoundary>
    </Card>
  );
}
