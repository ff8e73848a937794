import type { Report, ReportColumn, ReportRow } from '../../../api/generated/api.schemas';
import { colors, type ColorName } from '../../../constants/theme';
import { findLargestMagnitude, listAssignedRows } from '../rows';
import { TOTAL_KEY, UNASSIGNED_KEY } from '../vocabulary';

/** Out of 255. The darkest cell keeps a contrast above 4.5 with the text color. */
const MIN_ALPHA = 12;
const MAX_ALPHA = 112;

/** Shades each cell by its size: `positiveColor` above zero and red below. The sign is in the text as well. */
export function createHeatMap(report: Report, positiveColor: ColorName) {
  const rows = listAssignedRows(report);
  // Unassigned often dwarfs the rest, and would leave every other cell pale.
  const columns = report.columns.filter(({ key }) => key !== TOTAL_KEY && key !== UNASSIGNED_KEY);
  const fullScale = Math.max(0, ...columns.map(({ key }) => findLargestMagnitude(rows, key)));
  return (row: ReportRow, column: ReportColumn): string | undefined => {
    const value = Number(row.values[column.key] ?? 0);
    if (value === 0 || row.key === TOTAL_KEY || column.key === TOTAL_KEY) {
      return undefined;
    }
    const intensity = Math.min(1, Math.sqrt(Math.abs(value) / fullScale));
    const alpha = Math.round(MIN_ALPHA + intensity * (MAX_ALPHA - MIN_ALPHA));
    return colors[value < 0 ? 'danger' : positiveColor] + alpha.toString(16).padStart(2, '0');
  };
}
