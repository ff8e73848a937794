import Big from 'big.js';
import type { Report, ReportRow } from '../../../api/generated/api.schemas';
import { Amount, Text, type Column } from '../../../components';
import { fitsTable } from '../../../components/lists/columns';
import { formatAmount, formatPercent, isNegative } from '../../../utils/money';
import type { Settings } from '../settings';
import { UNASSIGNED_KEY } from '../vocabulary';

const DIGIT_WIDTH = 8;
/** Sorts a row that has no percentage below every row that has one. */
const MISSING_PERCENT = '-1e30';

export function MarginPercent({ row, variant }: { row: ReportRow; variant?: 'secondary' }) {
  // Unassigned sets overhead against stray income, so its percentage would mean nothing.
  const marginPercent = row.key === UNASSIGNED_KEY ? undefined : row.values.marginPercent;
  const signColor = marginPercent && isNegative(marginPercent) ? 'dangerText' : 'success';
  return (
    <Text variant={variant} weight="medium" color={marginPercent ? signColor : 'textSecondary'}>
      {formatPercent(marginPercent)}
    </Text>
  );
}

function createAmountColumn({ rows, currency }: Report, key: string, title: string): Column<ReportRow> {
  const longestValue = rows.reduce(
    (longest, { values }) => (values[key].length > longest.length ? values[key] : longest),
    '0',
  );
  const isChange = key === 'change';
  return {
    key,
    title,
    align: 'right',
    width: Math.max(formatAmount(longestValue, currency, { showsPlus: isChange }).length * DIGIT_WIDTH, 96),
    getSortValue: row => Big(row.values[key]),
    render: row => (
      <Amount
        value={row.values[key]}
        currency={currency}
        weight={key === 'margin' ? 'bold' : 'regular'}
        color={key === 'margin' || isChange ? undefined : 'text'}
        showsPlus={isChange}
        colorsPositive={isChange}
      />
    ),
  };
}

/** Every figure where the table has room, and otherwise the costs as one column. */
export function listRankingColumns(
  report: Report,
  { isAllocated, compare }: Pick<Settings, 'isAllocated' | 'compare'>,
  width: number,
) {
  const listColumns = (costColumns: [key: string, title: string][]): Column<ReportRow>[] => [
    {
      key: 'label',
      title: report.labelHeading,
      slot: 'title',
      render: row => row.label,
      getSortValue: row => row.label,
    },
    createAmountColumn(report, 'revenue', 'Revenue'),
    ...costColumns.map(([key, title]) => createAmountColumn(report, key, title)),
    createAmountColumn(report, 'margin', 'Margin'),
    {
      key: 'marginPercent',
      title: 'Margin %',
      align: 'right',
      width: 72,
      getSortValue: row => Big(row.values.marginPercent ?? MISSING_PERCENT),
      render: row => <MarginPercent row={row} />,
    },
    ...(compare ? [createAmountColumn(report, 'change', 'Change')] : []),
  ];
  const detailedCosts: [string, string][] = [
    ['costOfSales', 'Cost of sales'],
    ['grossMargin', 'Gross margin'],
    ['otherCosts', 'Other costs'],
  ];
  const allColumns = listColumns(isAllocated ? [...detailedCosts, ['overhead', 'Overhead']] : detailedCosts);
  return fitsTable(allColumns, width) ? allColumns : listColumns([['costs', 'Costs']]);
}

export function formatTotals(total: ReportRow, currency: string): Record<string, string> {
  const formatValue = (key: string, value: string) => formatAmount(value, currency, { showsPlus: key === 'change' });
  const amounts = Object.entries(total.values).map(([key, value]) => [key, formatValue(key, value)]);
  return {
    ...Object.fromEntries(amounts),
    label: 'Total of all rows',
    marginPercent: formatPercent(total.values.marginPercent),
  };
}
