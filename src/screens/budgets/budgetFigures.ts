import Big from 'big.js';
import type { BudgetCell, BudgetRow } from '../../api/generated/api.schemas';
import { isZero, sumAmounts } from '../../utils/money';
import { getFiscalYear } from '../../utils/periods';

export const BUDGET_SECTIONS = [
  { accountType: 'income', title: 'Income' },
  { accountType: 'expense', title: 'Expenses' },
] as const;

export interface BudgetFigures {
  /** Undefined when none of the cells has a budget. */
  budget: string | undefined;
  actual: string;
  committed: string;
  remaining: string;
}

export function sumCells(cells: readonly BudgetCell[]): BudgetFigures {
  const budget = sumAmounts(cells.map(cell => cell.amount));
  const actual = sumAmounts(cells.map(cell => cell.actual));
  const committed = sumAmounts(cells.map(cell => cell.committed));
  const remaining = Big(budget).minus(actual).minus(committed).toFixed();
  return { budget: cells.some(cell => cell.amount != null) ? budget : undefined, actual, committed, remaining };
}

export function filterRows(rows: readonly BudgetRow[], accountType: BudgetRow['accountType']): BudgetRow[] {
  return rows.filter(row => row.accountType === accountType);
}

export function sumRows(rows: readonly BudgetRow[]): BudgetFigures {
  return sumCells(rows.flatMap(row => row.cells));
}

export function hasFigures(row: BudgetRow): boolean {
  return row.cells.some(cell => cell.amount != null || !isZero(cell.actual) || !isZero(cell.committed));
}

/** "6310 Travel" */
export function formatAccount({ account }: BudgetRow): string {
  return `${account.code} ${account.name}`;
}

/** "2026", or "2026–27" for a fiscal year that does not start in January. */
export function formatFiscalYear(year: number, fiscalStartMonth: number): string {
  return fiscalStartMonth === 1 ? String(year) : `${year}–${String(year + 1).slice(-2)}`;
}

/** The calendar year in which the fiscal year of `date` starts. */
export function getFiscalYearNumber(date: string, fiscalStartMonth: number): number {
  return Number(getFiscalYear(date, fiscalStartMonth).from.slice(0, 4));
}
