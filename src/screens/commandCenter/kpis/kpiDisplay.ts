import Big from 'big.js';
import type { CustomReportFormat, Kpi, KpiChoice, KpiKind, KpiSource } from '../../../api/generated/api.schemas';
import { formatDateRange } from '../../../utils/dates';
import { formatMoney, formatNumber, NO_VALUE } from '../../../utils/money';

export type KpiUnit = CustomReportFormat | 'ratio' | 'days' | 'months' | 'turns';

export interface KpiDefinition {
  label: string;
  formula: string;
  unit: KpiUnit;
  /** Why it has no value. */
  missingReason?: string;
}

// prettier-ignore
export const KPI_DEFINITIONS: Record<KpiKind, KpiDefinition> = {
  working_capital: { label: 'Working capital', formula: 'Current assets less current liabilities', unit: 'amount' },
  current_ratio: { label: 'Current ratio', formula: 'Current assets over current liabilities', unit: 'ratio', missingReason: 'No current liabilities' },
  days_sales_outstanding: { label: 'Days sales outstanding', formula: 'Receivables over the daily revenue of this month and the two before', unit: 'days', missingReason: 'No recent revenue' },
  days_payables_outstanding: { label: 'Days payables outstanding', formula: 'Payables over the daily cost of sales of this month and the two before', unit: 'days', missingReason: 'No recent cost of sales' },
  burn: { label: 'Monthly burn', formula: 'The average fall in cash over the last three whole months; negative when cash grew', unit: 'amount', missingReason: 'No whole month yet' },
  runway: { label: 'Runway', formula: 'Cash over monthly burn', unit: 'months', missingReason: 'No cash burn' },
  inventory_turns: { label: 'Inventory turns', formula: 'A year’s cost of sales, at the pace of this month and the two before, over average inventory', unit: 'turns', missingReason: 'No inventory' },
};

export const UNIT_SUFFIXES: Record<KpiUnit, string> = {
  amount: '',
  number: '',
  percent: '%',
  ratio: '',
  days: ' days',
  months: ' months',
  turns: '× a year',
};

const UNAVAILABLE_FIGURE: KpiDefinition = {
  label: 'Custom report figure',
  formula: 'Its report was changed, deleted or unshared, or cannot run for this entity',
  unit: 'number',
  missingReason: 'Not available',
};

export function getKpiDefinition({ source, cell }: Kpi): KpiDefinition {
  if (source.type === 'built_in') {
    return KPI_DEFINITIONS[source.kind];
  }
  if (!cell) {
    return UNAVAILABLE_FIGURE;
  }
  const formula = `The column ${cell.columnLabel} of ${cell.reportName}, for ${formatDateRange(cell.range)}`;
  return { label: cell.rowLabel, formula, unit: cell.format, missingReason: 'No figure' };
}

export function getSourceKey(source: KpiSource): string {
  return source.type === 'built_in' ? source.kind : `${source.reportId}/${source.rowKey}/${source.columnKey}`;
}

export function toKpiChoice({ source, target, isLowerBetter }: Kpi): KpiChoice {
  return { source, target, isLowerBetter };
}

export function formatKpiValue(value: string | null | undefined, unit: KpiUnit, currency: string): string {
  if (value == null) {
    return NO_VALUE;
  }
  if (unit === 'amount') {
    return formatMoney(value, currency, { decimals: 0 });
  }
  const number = formatNumber(value, { decimals: unit === 'ratio' ? 2 : undefined });
  return number === '1' ? `1${UNIT_SUFFIXES[unit].replace(/s$/, '')}` : `${number}${UNIT_SUFFIXES[unit]}`;
}

/** Undefined without a value or a target. */
export function meetsTarget(kpi: Kpi): boolean | undefined {
  if (kpi.value == null || kpi.target == null) {
    return undefined;
  }
  return kpi.isLowerBetter ? Big(kpi.value).lte(kpi.target) : Big(kpi.value).gte(kpi.target);
}
