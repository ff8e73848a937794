import { subMonths } from 'date-fns';
import type { JobPerformance } from '../../../api/generated/api.schemas';
import { ChartCard, EmptyState, LineChart, type ChartSeries } from '../../../components';
import { useIsWide } from '../../../hooks/useIsWide';
import { formatShortMonth, toDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

export function CostChartCard({ performance, currency }: { performance: JobPerformance; currency: string }) {
  const isWide = useIsWide();
  const { months, cost } = performance;
  if (months.length === 0) {
    return (
      <ChartCard title="Cumulative cost" icon="chart-line">
        <EmptyState isCompact icon="chart-line" tone="neutral" title="Nothing is posted yet" />
      </ChartCard>
    );
  }
  // The lines start from zero at the end of the month before, so that a job's first month already draws one.
  const categories = [subMonths(toDate(months[0].month), 1), ...months.map(({ month }) => month)];
  const series: ChartSeries[] = [
    { label: 'Cost', color: 'primary', values: ['0', ...months.map(month => month.cumulativeCost)] },
    { label: 'Revenue', color: 'success', values: ['0', ...months.map(month => month.cumulativeRevenue)] },
  ];
  const { budget } = cost;
  if (budget) {
    series.push({ label: 'Cost budget', color: 'danger', isDashed: true, values: categories.map(() => budget) });
  }
  return (
    <ChartCard title="Cumulative cost" icon="chart-line" description="At the end of each month.">
      <LineChart
        label="Cumulative cost and revenue by month"
        height={isWide ? 340 : undefined}
        categories={categories.map(month => formatShortMonth(month))}
        series={series}
        formatValue={value => formatMoney(value, currency)}
      />
    </ChartCard>
  );
}
