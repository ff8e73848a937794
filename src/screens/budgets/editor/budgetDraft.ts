import Big from 'big.js';
import type { Budget, BudgetCellChange, BudgetRow } from '../../../api/generated/api.schemas';
import { findAmountError } from '../../../components';
import { getCurrencyDecimals, isDecimal } from '../../../utils/money';

/** A value is a decimal string, an empty string for no budget, or typed text that is not a number. */
export interface CellEdit {
  value: string;
  /** The saved value that the user saw when they first changed the cell. */
  previousValue: string;
}

/** By month index. */
export type RowEdits = Partial<Record<number, CellEdit>>;
/** The unsaved edits by account ID. */
export type BudgetDraft = Partial<Record<string, RowEdits>>;

export interface CellUpdate {
  row: BudgetRow;
  monthIndex: number;
  value: string;
}

export type EditedCell = CellUpdate & CellEdit;

const AMOUNT_LIMIT = '1e13';

function isSameValue(first: string, second: string): boolean {
  return isDecimal(first) && isDecimal(second) ? Big(first).eq(second) : first === second;
}

export function getSavedValue(row: BudgetRow, monthIndex: number): string {
  return row.cells[monthIndex].amount ?? '';
}

export function listValues(row: BudgetRow, edits: RowEdits | undefined): string[] {
  return row.cells.map((_, monthIndex) => edits?.[monthIndex]?.value ?? getSavedValue(row, monthIndex));
}

export function findValueError(value: string, currency: string): string | undefined {
  const error = findAmountError(value, { isOptional: true, sign: 'any', maxDecimals: getCurrencyDecimals(currency) });
  return error ?? (value !== '' && Big(value).abs().gte(AMOUNT_LIMIT) ? 'Enter a smaller amount.' : undefined);
}

/** A value that equals the saved one is no edit. */
export function applyUpdates(draft: BudgetDraft, updates: readonly CellUpdate[]): BudgetDraft {
  const nextDraft = { ...draft };
  for (const { row, monthIndex, value } of updates) {
    const edits = nextDraft[row.account.id];
    const savedValue = getSavedValue(row, monthIndex);
    const previousValue = edits?.[monthIndex]?.previousValue ?? savedValue;
    const edit = isSameValue(value, savedValue) ? undefined : { value, previousValue };
    nextDraft[row.account.id] = { ...edits, [monthIndex]: edit };
  }
  return nextDraft;
}

export function listEditedCells(budget: Budget, draft: BudgetDraft): EditedCell[] {
  return budget.rows.flatMap(row =>
    row.cells.flatMap((_, monthIndex) => {
      const edit = draft[row.account.id]?.[monthIndex];
      return edit && !isSameValue(edit.value, getSavedValue(row, monthIndex)) ? [{ row, monthIndex, ...edit }] : [];
    }),
  );
}

/** Whether someone else saved the cell after the user changed it. */
export function isConflicting({ row, monthIndex, previousValue }: EditedCell): boolean {
  return !isSameValue(previousValue, getSavedValue(row, monthIndex));
}

/** Bases `conflicts` on the values that are saved now, with either the user's edits or none. */
export function resolveConflicts(
  draft: BudgetDraft,
  conflicts: readonly EditedCell[],
  keepsEdits: boolean,
): BudgetDraft {
  const resets = conflicts.map(cell => ({ ...cell, value: getSavedValue(cell.row, cell.monthIndex) }));
  return applyUpdates(draft, keepsEdits ? [...resets, ...conflicts] : resets);
}

export function toCellChange(budget: Budget, { row, monthIndex, value, previousValue }: EditedCell): BudgetCellChange {
  return {
    accountId: row.account.id,
    month: budget.months[monthIndex],
    amount: value || null,
    previousAmount: previousValue || null,
  };
}
