import type { Report, ReportColumn } from '../../../api/generated/api.schemas';
import { BarChart, WaterfallChart, type WaterfallStep } from '../../../components';
import { formatShortMonth } from '../../../utils/dates';
import { formatMoney, isZero, sumAmounts } from '../../../utils/money';
import { findRow, getMarginLabel } from '../rows';
import { TOTAL_KEY } from '../vocabulary';

/** The keys of the causes that each bar adds up. */
const WATERFALL_BARS = {
  Volume: ['volume'],
  Price: ['price'],
  Mix: ['mix'],
  'New/lost': ['new', 'lost'],
  Other: ['otherRevenue'],
  Cost: ['costOfSales', 'otherCosts'],
  Overhead: ['overhead'],
  FX: ['currency'],
};
const MAX_AXIS_LABEL_LENGTH = 8;

export function listMonthColumns(trend: Report): ReportColumn[] {
  return trend.columns.filter(column => column.key !== TOTAL_KEY);
}

/** "Mar", or "Mar 26" once a month's name would repeat. */
export function listMonthLabels(trend: Report): string[] {
  const months = listMonthColumns(trend).map(column => column.key);
  return months.map(month => formatShortMonth(month) + (months.length > 12 ? ` ${month.slice(2, 4)}` : ''));
}

export function listSeries(summary: Report | undefined, rowKey: string): string[] {
  const row = findRow(summary, rowKey);
  return summary && row ? listMonthColumns(summary).map(column => row.values[column.key]) : [];
}

export function MonthlyChart({ summary, height }: { summary: Report; height?: number }) {
  return (
    <BarChart
      isOverlaid
      label={`Revenue and ${getMarginLabel(summary).toLowerCase()} by month`}
      height={height}
      categories={listMonthLabels(summary)}
      series={[
        { label: 'Revenue', values: listSeries(summary, 'revenue'), color: 'primaryBorder' },
        { label: getMarginLabel(summary), values: listSeries(summary, 'margin'), color: 'primary' },
      ]}
      formatValue={value => formatMoney(value, summary.currency)}
    />
  );
}

export function BridgeChart({ bridge, height }: { bridge: Report; height?: number }) {
  const getAmount = (key: string) => findRow(bridge, key)?.values.amount ?? '0';
  const createTotal = (key: string, shortLabel: string): WaterfallStep => {
    const label = findRow(bridge, key)?.label ?? shortLabel;
    return { label: label.length > MAX_AXIS_LABEL_LENGTH ? shortLabel : label, value: getAmount(key), isTotal: true };
  };
  const changes = Object.entries(WATERFALL_BARS)
    .map(([label, keys]) => ({ label, value: sumAmounts(keys.map(getAmount)) }))
    .filter(step => !isZero(step.value));
  return (
    <WaterfallChart
      label={`Why ${getMarginLabel(bridge).toLowerCase()} changed`}
      height={height}
      steps={[createTotal('prior', 'Before'), ...changes, createTotal('current', 'Now')]}
      formatValue={value => formatMoney(value, bridge.currency)}
    />
  );
}
