import { format } from 'date-fns';
import type { CommandCenter } from '../../api/generated/api.schemas';
import { BarChart, CardGrid, ChartCard, LineChart } from '../../components';
import { useIsWide } from '../../hooks/useIsWide';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { toDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

export function TrendCharts({ figures: { hasEntries, currency, months, range, cash } }: { figures: CommandCenter }) {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  if (!hasEntries) {
    return null;
  }
  const reportParams = { from: months[0].range.from, to: range.to, interval: 'month' };
  const chartProps = {
    categories: months.map(month => format(toDate(month.range.from), 'MMM')),
    formatValue: (value: string) => formatMoney(value, currency),
    height: isWide ? 260 : undefined,
  };
  const description = `Last 12 months, in ${currency}`;
  return (
    <CardGrid minItemWidth={400} maxColumnCount={2}>
      <ChartCard
        title="Revenue and net income"
        icon="chart-bar"
        description={description}
        action={{ label: 'See report', onPress: () => navigation.push('ProfitAndLoss', reportParams) }}
      >
        <BarChart
          {...chartProps}
          label="Revenue and net income by month"
          series={[
            { label: 'Revenue', color: 'primaryMuted', values: months.map(month => month.revenue) },
            { label: 'Net income', color: 'primary', values: months.map(month => month.netIncome) },
          ]}
        />
      </ChartCard>
      <ChartCard
        title="Cash at month end"
        icon="bank-outline"
        description={description}
        action={{ label: 'See report', onPress: () => navigation.push('BalanceSheet', reportParams) }}
      >
        <LineChart {...chartProps} label="Cash by month" series={[{ label: 'Cash', values: cash.trend }]} />
      </ChartCard>
    </CardGrid>
  );
}
