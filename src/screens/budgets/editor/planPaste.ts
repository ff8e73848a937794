import type { Budget } from '../../../api/generated/api.schemas';
import { localizeSeparators } from '../../../utils/displayFormats';
import { getCurrencyDecimals } from '../../../utils/money';
import { convertToDecimalPoint, parseAmount } from '../../../utils/parseAmount';
import { formatCount } from '../../../utils/text';
import type { CellUpdate } from './budgetDraft';

export interface CellPosition {
  rowIndex: number;
  monthIndex: number;
}

/** A thousand with a grouping dot, or a number with three decimals. */
const AMBIGUOUS_NUMBER = /^\D*[1-9]\d{0,2}\.\d{3}\D*$/;
/** How a spreadsheet's accounting format shows zero. */
const ZERO_DASH = /^[\s$€£¥]*[-–][\s$€£¥]*$/;

function parseCell(text: string, decimalCount: number): string | null {
  if (text === '' || ZERO_DASH.test(text)) {
    return text && '0';
  }
  return decimalCount < 3 && AMBIGUOUS_NUMBER.test(convertToDecimalPoint(text))
    ? null
    : parseAmount(text, decimalCount);
}

/** Lays spreadsheet cells over the grid from `start`. A block that does not fit or is not all amounts changes nothing. */
export function planPaste(
  budget: Budget,
  start: CellPosition,
  text: string,
): { updates: CellUpdate[] } | { error: string } {
  const lines = text.replace(/\r?\n$/, '').split(/\r\n?|\n/);
  const block = lines.map(line => line.split('\t').map(cell => cell.trim()));
  const freeRowCount = budget.rows.length - start.rowIndex;
  const freeMonthCount = budget.months.length - start.monthIndex;
  if (block.length > freeRowCount || block.some(cells => cells.length > freeMonthCount)) {
    const capacity = `${formatCount(freeRowCount, 'row')} and ${formatCount(freeMonthCount, 'month')}`;
    return { error: `Nothing was pasted. From this cell there is room for ${capacity}.` };
  }
  const updates: CellUpdate[] = [];
  for (const [rowOffset, cells] of block.entries()) {
    for (const [monthOffset, cell] of cells.entries()) {
      const value = parseCell(cell, getCurrencyDecimals(budget.currency));
      if (value === null) {
        const example = localizeSeparators('1250.00');
        return { error: `Nothing was pasted. “${cell.slice(0, 40)}” is not a clear amount like ${example}.` };
      }
      updates.push({ row: budget.rows[start.rowIndex + rowOffset], monthIndex: start.monthIndex + monthOffset, value });
    }
  }
  return { updates };
}
