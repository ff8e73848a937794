import Big from 'big.js';
import type { Kpi, KpiKind } from '../../../api/generated/api.schemas';
import { formatMoney, formatNumber, NO_VALUE } from '../../../utils/money';

export type KpiUnit = 'amount' | 'ratio' | 'days' | 'months' | 'turns';

export interface KpiDefinition {
  label: string;
  formula: string;
  unit: KpiUnit;
  /** Whether a target is a floor or a ceiling. */
  isHigherBetter: boolean;
  /** Why it has no value. */
  missingReason?: string;
}

// prettier-ignore
export const KPI_DEFINITIONS: Record<KpiKind, KpiDefinition> = {
  working_capital: { label: 'Working capital', formula: 'Current assets less current liabilities', unit: 'amount', isHigherBetter: true },
  current_ratio: { label: 'Current ratio', formula: 'Current assets over current liabilities', unit: 'ratio', isHigherBetter: true, missingReason: 'No current liabilities' },
  days_sales_outstanding: { label: 'Days sales outstanding', formula: 'Receivables over the daily revenue of this month and the two before', unit: 'days', isHigherBetter: false, missingReason: 'No recent revenue' },
  days_payables_outstanding: { label: 'Days payables outstanding', formula: 'Payables over the daily cost of sales of this month and the two before', unit: 'days', isHigherBetter: false, missingReason: 'No recent cost of sales' },
  burn: { label: 'Monthly burn', formula: 'The average fall in cash over the last three whole months; negative when cash grew', unit: 'amount', isHigherBetter: false },
  runway: { label: 'Runway', formula: 'Cash over monthly burn', unit: 'months', isHigherBetter: true, missingReason: 'Cash is not falling' },
  inventory_turns: { label: 'Inventory turns', formula: 'A year’s cost of sales, at the pace of this month and the two before, over average inventory', unit: 'turns', isHigherBetter: true, missingReason: 'No inventory' },
};

export const UNIT_SUFFIXES: Record<KpiUnit, string> = {
  amount: '',
  ratio: '',
  days: ' days',
  months: ' months',
  turns: '× a year',
};

export function getKpiDefinition(kpi: Kpi): KpiDefinition {
  return KPI_DEFINITIONS[kpi.kind];
}

export function getKpiKey(kpi: Pick<Kpi, 'kind'>): string {
  return kpi.kind;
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
  return getKpiDefinition(kpi).isHigherBetter ? Big(kpi.value).gte(kpi.target) : Big(kpi.value).lte(kpi.target);
}
