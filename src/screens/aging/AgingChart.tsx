import { View } from 'react-native';
import type { Report } from '../../api/generated/api.schemas';
import { BarChart, ChartCard, KpiTile, tw } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { formatMoney, sumAmounts } from '../../utils/money';

const PHONE_CHART_HEIGHT = 120;
const WIDE_CHART_HEIGHT = 150;

/** The balance in each bucket. A wide screen also shows the total and its overdue part. */
export function AgingChart({ report: { summary, currency } }: { report: Report }) {
  const isWide = useIsWide();
  const parts = summary.filter(({ key }) => key !== 'total');
  const buckets = parts.filter(({ key }) => key !== 'revaluation');
  const isRevalued = parts.length > buckets.length;
  const overdueBuckets = buckets.filter(({ key }) => key !== 'notYetDue');
  const formatSum = (items: Report['summary']) => formatMoney(sumAmounts(items.map(({ amount }) => amount)), currency);
  const chart = (
    <BarChart
      label="Balance by days past due"
      height={isWide ? WIDE_CHART_HEIGHT : PHONE_CHART_HEIGHT}
      categories={buckets.map(({ key, label }) => (key === 'notYetDue' ? 'Not due' : label.replace(' days', '')))}
      series={[{ label: 'Balance', values: buckets.map(({ amount }) => amount) }]}
      formatValue={value => formatMoney(value, currency)}
    />
  );
  if (!isWide) {
    return <View style={tw`border-b border-border bg-surface px-4 py-2`}>{chart}</View>;
  }
  return (
    <View style={tw`flex-row gap-4`}>
      <View style={tw`w-64 justify-between gap-4`}>
        <KpiTile
          label="Total"
          caption={isRevalued ? 'After credits and revaluation' : 'After unused credits'}
          value={formatSum(parts)}
          color="navy"
        />
        <KpiTile
          label="Past due"
          caption="Due on this date or earlier"
          value={formatSum(overdueBuckets)}
          color="purple"
        />
      </View>
      <View style={tw`flex-1`}>
        <ChartCard title="Days past due" icon="chart-bar">
          {chart}
        </ChartCard>
      </View>
    </View>
  );
}
