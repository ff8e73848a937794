import type { Report, ReportColumn, ReportRow } from '../../api/generated/api.schemas';
import { formatDate } from '../../utils/dates';
import { localizeText } from '../../utils/localizeText';
import { formatAmount, formatNumber, formatPercent } from '../../utils/money';

export const CELL_PADDING = 8;
/** The width of a bold tabular digit at the body size, rounded up. A separator takes half of it. */
const DIGIT_WIDTH = 8.2;
const HEADING_CHARACTER_WIDTH = 7.5;
const MAX_HEADING_WIDTH = 132;
const MAX_TEXT_COLUMN_WIDTH = 220;
/** Separates left-aligned text from the right-aligned figure before it. */
const TEXT_INDENT = 16;
const DATE_COLUMN_WIDTH = 88;

export interface ColumnLayout {
  column: ReportColumn;
  width: number;
  isNumeric: boolean;
  paddingLeft: number;
}

export interface TableLayout {
  columns: ColumnLayout[];
  /** The label column takes the rest of the row, and at least this. */
  labelWidth: number;
  contentWidth: number;
  scrollsSideways: boolean;
}

interface Viewport {
  width: number;
  gutter: number;
  fontScale: number;
  isWide: boolean;
}

export function formatCell(value: string | undefined, column: ReportColumn, currency: string): string {
  if (value === undefined) {
    return '';
  }
  switch (column.type) {
    case 'amount':
      return formatAmount(value, currency);
    case 'number':
      return formatNumber(value, { decimals: value.split('.')[1]?.length ?? 0 });
    case 'percent':
      return formatPercent(value);
    case 'date':
      return formatDate(value);
    case 'text':
      return localizeText(value);
  }
}

/** A row such as a margin percentage has a type of its own in the amount columns. */
export function formatRowCell(row: ReportRow, column: ReportColumn, currency: string): string {
  const cellColumn = row.valueType && column.type === 'amount' ? { ...column, type: row.valueType } : column;
  return formatCell(row.values[column.key], cellColumn, currency);
}

/** Figures are never cut, so a column is as wide as its longest one, whether or not that row is rendered. */
function measureContent(report: Report, column: ReportColumn): number {
  if (column.type === 'date') {
    return DATE_COLUMN_WIDTH;
  }
  const values = report.rows.map(row => row.values[column.key] ?? '');
  const longestValue = values.reduce((longest, value) => (value.length > longest.length ? value : longest), '0');
  const text = formatCell(longestValue, column, report.currency);
  const separatorCount = text.replace(/[^.,]/g, '').length;
  const headingWidth = Math.min((column.label.length + 0.5) * HEADING_CHARACTER_WIDTH, MAX_HEADING_WIDTH);
  const width = Math.max((text.length - separatorCount / 2 + 0.5) * DIGIT_WIDTH, headingWidth);
  return column.type === 'text' ? Math.min(width + DIGIT_WIDTH, MAX_TEXT_COLUMN_WIDTH) : width;
}

function isNumeric({ type }: ReportColumn): boolean {
  return type !== 'text' && type !== 'date';
}

export function planTableLayout(report: Report, { width, gutter, fontScale, isWide }: Viewport): TableLayout {
  const labelWidth = isWide ? 280 : 148;
  const edgePadding = gutter - CELL_PADDING;
  const leftPaddings = report.columns.map((column, index, columns) =>
    index > 0 && isNumeric(columns[index - 1]) && !isNumeric(column) ? CELL_PADDING + TEXT_INDENT : CELL_PADDING,
  );
  const minimumWidths = report.columns.map((column, index) =>
    Math.ceil(measureContent(report, column) * fontScale + leftPaddings[index] + CELL_PADDING),
  );
  const minimumWidth = minimumWidths.reduce((sum, columnWidth) => sum + columnWidth, labelWidth + edgePadding);
  const remainingWidth = Math.max(width - minimumWidth, 0);
  const extraWidth = isWide ? Math.min(Math.floor(remainingWidth / (report.columns.length + 2)), 56) : 0;
  return {
    columns: report.columns.map((column, index) => ({
      column,
      width: minimumWidths[index] + extraWidth,
      isNumeric: isNumeric(column),
      paddingLeft: leftPaddings[index],
    })),
    labelWidth,
    contentWidth: minimumWidth + extraWidth * report.columns.length,
    scrollsSideways: minimumWidth > width,
  };
}
