import type {
  CustomReportColumn,
  CustomReportColumnKind,
  CustomReportColumnPeriod,
  CustomReportDefinition,
  CustomReportFormat,
  CustomReportPeriod,
  CustomReportRow,
  CustomReportRowKind,
  CustomReportSplit,
} from '../../api/generated/api.schemas';
import type { IconName, Option } from '../../components';
import { ACCOUNT_SUBTYPES } from '../../constants/accounts';

interface KindWords {
  label: string;
  description: string;
  icon: IconName;
}

// prettier-ignore
export const ROW_KINDS: Record<CustomReportRowKind, KindWords> = {
  accounts: { label: 'Accounts', description: 'One total, or listed by account, entity, customer and more', icon: 'book-open-outline' },
  formula: { label: 'Formula', description: 'Calculated from other rows', icon: 'function-variant' },
  subtotal: { label: 'Subtotal', description: 'Adds up the account rows above it', icon: 'sigma' },
  heading: { label: 'Heading', description: 'Groups the rows below it', icon: 'text' },
};

// prettier-ignore
export const COLUMN_KINDS: Record<CustomReportColumnKind, KindWords> = {
  actual: { label: 'Actual', description: 'A period, or split by month, entity, customer and more', icon: 'calendar-blank-outline' },
  budget: { label: 'Budget', description: 'What was planned for a period', icon: 'target' },
  variance: { label: 'Variance', description: 'One column less another', icon: 'compare-horizontal' },
  variance_percent: { label: 'Variance %', description: 'The difference as a percentage', icon: 'trending-up' },
  percent_of_row: { label: 'Percentage of a row', description: 'Such as each line as a share of revenue', icon: 'percent-outline' },
};

export const PERIODS: Record<CustomReportPeriod, string> = {
  year_to_date: 'Year to date',
  quarter_to_date: 'Quarter to date',
  month_to_date: 'Month to date',
  last_month: 'Last month',
  last_twelve_months: 'Last 12 months',
  last_year: 'Last fiscal year',
};

export const COLUMN_PERIODS: Record<CustomReportColumnPeriod, string> = {
  current: 'Report period',
  prior_period: 'Prior period',
  prior_year: 'Same period last year',
  year_to_date: 'Year to date',
  prior_year_to_date: 'Last year to date',
};

export const FORMATS: Record<CustomReportFormat, string> = {
  amount: 'Amount',
  percent: 'Percentage',
  number: 'Number',
};

export const FILTER_DIMENSIONS = ['customer', 'job', 'project', 'product', 'class'] as const;

export const NO_SPLIT = 'none';

export function listOptions<TValue extends string>(labels: Record<TValue, string>): Option<TValue>[] {
  return (Object.keys(labels) as TValue[]).map(value => ({ value, label: labels[value] }));
}

export function listSplitOptions(splits: readonly CustomReportSplit[]): Option<CustomReportSplit | typeof NO_SPLIT>[] {
  return [{ value: NO_SPLIT, label: 'One total' }, ...splits.map(value => ({ value, label: `By ${value}` }))];
}

export function isDimension(split: string | null | undefined): boolean {
  return FILTER_DIMENSIONS.some(dimension => dimension === split);
}

export function isSourceColumn({ kind }: Pick<CustomReportColumn, 'kind'>): boolean {
  return kind === 'actual' || kind === 'budget';
}

export function listRowFacts(row: CustomReportRow): (string | false | null | undefined)[] {
  const hidden = row.isHidden && 'Hidden';
  if (row.kind === 'formula') {
    return [row.formula, row.format === 'percent' && FORMATS.percent, hidden];
  }
  if (row.kind !== 'accounts') {
    return [ROW_KINDS[row.kind].label, hidden];
  }
  const { subtypes = [], ranges = [], codes = [], splitBy } = row;
  const accounts = [
    ...subtypes.map(subtype => ACCOUNT_SUBTYPES[subtype].label),
    ...ranges.map(({ from, to }) => `${from}–${to}`),
    ...codes,
  ];
  return [splitBy && `By ${splitBy}`, accounts.join(', '), hidden];
}

/** A name that tells the column apart in the builder. The report itself heads it with its dates. */
export function getColumnName({ label, kind, period = 'current' }: CustomReportColumn): string {
  const suffix = isSourceColumn({ kind }) && period !== 'current' ? `, ${COLUMN_PERIODS[period].toLowerCase()}` : '';
  return label || COLUMN_KINDS[kind].label + suffix;
}

export function listColumnFacts(column: CustomReportColumn, { columns, rows }: CustomReportDefinition) {
  const findName = (key: string | null | undefined) => {
    const source = columns.find(other => other.key === key);
    return source ? getColumnName(source) : 'a removed column';
  };
  if (isSourceColumn(column)) {
    return [COLUMN_PERIODS[column.period ?? 'current'], column.splitBy && `By ${column.splitBy}`];
  }
  const baseName = rows.find(row => row.key === column.rowKey)?.label ?? 'a removed row';
  const comparison =
    column.kind === 'percent_of_row' ? `as % of ${baseName}` : `against ${findName(column.againstKey)}`;
  return [`${findName(column.columnKey)} ${comparison}`];
}
