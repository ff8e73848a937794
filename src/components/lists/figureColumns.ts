import { isValidElement, type ReactNode } from 'react';
import { Amount, type AmountProps } from '../primitives/Amount';
import { isRightAligned, type Column } from './columns';

/** The mean width of a figure's characters at the body size: three tabular digits to one separator. */
const CHARACTER_WIDTH = 7.4;
/** Keeps the cost of a render constant in a list with many pages. */
const MAX_MEASURED_ITEM_COUNT = 200;
const FIGURE_PATTERN = /^\S*\d\S*$/;

/** The length of the decimal string `value` with its separators and two decimals. */
function estimateAmountLength(value: string): number {
  return Math.ceil((value.split('.')[0].length * 4) / 3) + 3;
}

export function estimateAmountWidth(value: string): number {
  return Math.ceil(estimateAmountLength(value) * CHARACTER_WIDTH);
}

/** Text with spaces counts as 0, because it can wrap. */
function estimateFigureLength(content: ReactNode): number {
  if (isValidElement<AmountProps>(content) && content.type === Amount) {
    const { value, showsSymbol, side } = content.props;
    return estimateAmountLength(value ?? '') + (showsSymbol ? 2 : 0) + (side ? 3 : 0);
  }
  return typeof content === 'string' && FIGURE_PATTERN.test(content) ? content.length : 0;
}

/** Gives each right-aligned column the width of its longest figure, so that no figure breaks across lines. */
export function fitFigureColumns<TItem>(
  columns: readonly Column<TItem>[],
  items: readonly TItem[],
  totals?: Record<string, string>,
): Column<TItem>[] {
  const measuredItems = items.slice(0, MAX_MEASURED_ITEM_COUNT);
  return columns.map(column => {
    if (!isRightAligned(column) || column.isPhoneOnly) {
      return column;
    }
    const contents = [totals?.[column.key], ...measuredItems.map(item => column.render(item))];
    return { ...column, minWidth: Math.ceil(Math.max(...contents.map(estimateFigureLength)) * CHARACTER_WIDTH) };
  });
}
