import Big from 'big.js';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { compareText } from '../../utils/text';

export interface ColumnLayout {
  key: string;
  title: string;
  /** A fixed width. Columns without one share the remaining space by `flex`. */
  width?: number;
  flex?: number;
  /** Overrides a smaller `width` or share. */
  minWidth?: number;
  align?: 'left' | 'right';
}

/** One description gives a table column on a wide screen and a part of the dense row on a phone. */
export interface Column<TItem> extends ColumnLayout {
  /** Text, or an inline element such as Amount. Only a `badge`, `leading` or `isBlock` column may return a view. */
  render: (item: TItem) => ReactNode;
  /** The table cell is a view of any height. The list then needs `renderItem` for the phone. */
  isBlock?: boolean;
  /**
   * The column's position in the phone row; the default is `fact`. `amount` and `secondaryAmount` are right-aligned,
   * and `hidden` appears only in the table.
   */
  slot?: 'leading' | 'title' | 'amount' | 'fact' | 'secondaryAmount' | 'badge' | 'hidden';
  /** Appears only in the phone row, for example one amount with Dr or Cr in place of two table columns. */
  isPhoneOnly?: boolean;
  /** Shows the whole text in place of its first two lines. */
  isUntruncated?: boolean;
  /** The server can sort by `key`. Needs the list's `sort` and `onSortChange`. */
  isSortable?: boolean;
  /** Sorts on the device once every page is loaded. Return a Big for an amount. */
  getSortValue?: (item: TItem) => string | number | Big;
}

export type ColumnList<TItem> = readonly (Column<TItem> | false | null | undefined)[];

export interface Sort {
  key: string;
  direction: 'asc' | 'desc';
}

export function getPresentColumns<TItem>(columns: ColumnList<TItem> = []): Column<TItem>[] {
  return columns.filter((column): column is Column<TItem> => Boolean(column));
}

export function isRightAligned(column: ColumnLayout & { slot?: string }): boolean {
  return column.align ? column.align === 'right' : column.slot === 'amount' || column.slot === 'secondaryAmount';
}

/** Room for nine digits and a side. */
const MIN_FIGURE_COLUMN_WIDTH = 112;

export function getCellStyle(column: ColumnLayout & { slot?: string }): ViewStyle {
  const width = column.width ?? (column.slot === 'leading' ? 36 : undefined);
  const { minWidth = 0 } = column;
  if (width) {
    return { width: Math.max(width, minWidth) };
  }
  const flex = column.flex ?? (column.slot === 'title' ? 2 : 1);
  return { flex, minWidth: Math.max(minWidth, isRightAligned(column) ? MIN_FIGURE_COLUMN_WIDTH : 0) };
}

function compareValues(first: string | number | Big, second: string | number | Big): number {
  return typeof first === 'string' && typeof second === 'string' ? compareText(first, second) : Big(first).cmp(second);
}

export function sortItems<TItem>(items: readonly TItem[], columns: readonly Column<TItem>[], sort: Sort | undefined) {
  const getSortValue = columns.find(column => column.key === sort?.key)?.getSortValue;
  if (!getSortValue) {
    return items;
  }
  const sign = sort?.direction === 'desc' ? -1 : 1;
  return [...items].sort((first, second) => sign * compareValues(getSortValue(first), getSortValue(second)));
}

/** The sort after choosing `column`: the reverse of the current one, or else largest amounts or A to Z first. */
export function getNextSort(column: ColumnLayout, sort: Sort | undefined): Sort {
  const isDescending = sort?.key === column.key ? sort.direction === 'asc' : isRightAligned(column);
  return { key: column.key, direction: isDescending ? 'desc' : 'asc' };
}

const MIN_FLEX_UNIT_WIDTH = 72;
const CELL_GAP = 16;

/** Whether the columns are legible as a table in `availableWidth`. An unmeasured width of 0 counts as enough. */
export function fitsTable<TItem>(columns: readonly Column<TItem>[], availableWidth: number): boolean {
  const requiredWidth = columns
    .filter(column => !column.isPhoneOnly)
    .map(getCellStyle)
    .reduce(
      (sum, { width, minWidth, flex = 0 }) => sum + CELL_GAP + Number(width || minWidth || flex * MIN_FLEX_UNIT_WIDTH),
      CELL_GAP,
    );
  return availableWidth === 0 || availableWidth >= requiredWidth;
}
