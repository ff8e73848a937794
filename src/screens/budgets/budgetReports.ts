import Big from 'big.js';
import type { Budget, BudgetRow, Report, ReportColumn, ReportRow } from '../../api/generated/api.schemas';
import { formatShortMonth } from '../../utils/dates';
import { isZero } from '../../utils/money';
import { getMonthRange } from '../../utils/periods';
import { BUDGET_SECTIONS, filterRows, formatAccount, hasFigures, sumCells, sumRows } from './budgetFigures';
import type { BudgetFigures } from './budgetFigures';

type Values = Record<string, string>;

const FIGURE_COLUMNS: ReportColumn[] = [
  { key: 'budget', label: 'Budget', type: 'amount' },
  { key: 'actual', label: 'Actual', type: 'amount' },
  { key: 'committed', label: 'Committed', type: 'amount' },
  { key: 'remaining', label: 'Remaining', type: 'amount' },
];

function toFigureValues({ budget, actual, committed, remaining }: BudgetFigures): Values {
  return {
    ...(budget !== undefined && { budget }),
    ...(!isZero(actual) && { actual }),
    ...(!isZero(committed) && { committed }),
    ...((budget !== undefined || !isZero(remaining)) && { remaining }),
  };
}

function toMonthValues(months: readonly string[], rows: readonly BudgetRow[]): Values {
  const entries = months.map((month, index) => [month, sumCells(rows.map(row => row.cells[index])).budget] as const);
  const allEntries = [...entries, ['amount', sumRows(rows).budget] as const];
  return Object.fromEntries(allEntries.flatMap(([key, amount]) => (amount === undefined ? [] : [[key, amount]])));
}

function createReport({ currency }: Budget, labelHeading: string, columns: ReportColumn[], rows: ReportRow[]): Report {
  const heading = { title: 'Budget', scope: '', subtitle: '' };
  return { ...heading, currency, labelHeading, columns, rows, totals: {}, summary: [], notes: [] };
}

/** An account's row has the account's ID as its key. */
function buildSections(budget: Budget, getValues: (rows: readonly BudgetRow[]) => Values): ReportRow[] {
  const sections = BUDGET_SECTIONS.map(({ accountType, title }) => {
    const rows = filterRows(budget.rows, accountType).filter(hasFigures);
    const totals = getValues(rows);
    const details = rows.map(
      (row): ReportRow => ({
        kind: 'detail',
        key: row.account.id,
        label: formatAccount(row),
        level: 1,
        values: getValues([row]),
      }),
    );
    const reportRows: ReportRow[] = [
      { kind: 'section', key: accountType, label: title, level: 0, values: {} },
      ...details,
      {
        kind: 'subtotal',
        key: `${accountType}:total`,
        label: `Total ${title.toLowerCase()}`,
        level: 0,
        values: totals,
      },
    ];
    return { totals, reportRows: rows.length > 0 ? reportRows : [] };
  });
  const [income, expenses] = sections.map(section => section.totals);
  const keys = Object.keys({ ...income, ...expenses }).filter(key => key !== 'committed' && key !== 'remaining');
  const values = Object.fromEntries(
    keys.map(key => [
      key,
      Big(income[key] ?? 0)
        .minus(expenses[key] ?? 0)
        .toFixed(),
    ]),
  );
  const netIncome: ReportRow = { kind: 'total', key: 'netIncome', label: 'Net income', level: 0, values };
  return [...sections.flatMap(section => section.reportRows), netIncome];
}

/** Each account's budget, actual, committed and remaining amounts for the year. */
export function buildProgressReport(budget: Budget): Report {
  const range = { from: getMonthRange(budget.months[0]).from, to: getMonthRange(budget.months[11]).to };
  const columns = FIGURE_COLUMNS.map(column => (column.key === 'budget' ? { ...column, range } : column));
  const rows = buildSections(budget, accountRows => toFigureValues(sumRows(accountRows)));
  return createReport(budget, 'Account', columns, rows);
}

export function buildMonthlyReport(budget: Budget): Report {
  const columns = budget.months.map((key): ReportColumn => ({ key, label: formatShortMonth(key), type: 'amount' }));
  const rows = buildSections(budget, accountRows => toMonthValues(budget.months, accountRows));
  return createReport(budget, 'Account', [{ key: 'amount', label: 'Year', type: 'amount' }, ...columns], rows);
}
