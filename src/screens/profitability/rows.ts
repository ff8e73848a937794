import type { Report, ReportRow } from '../../api/generated/api.schemas';
import { isNegative, isZero } from '../../utils/money';
import { TOTAL_KEY, UNASSIGNED_KEY } from './vocabulary';

export function findRow(report: Report | undefined, key: string): ReportRow | undefined {
  return report?.rows.find(row => row.key === key);
}

/** Every row but Unassigned and the total. */
export function listAssignedRows(report: Report): ReportRow[] {
  return report.rows.filter(row => row.key !== UNASSIGNED_KEY && row.key !== TOTAL_KEY);
}

export function isLoss(row: ReportRow): boolean {
  return isNegative(row.values.margin);
}

export function hasFigures(report: Report): boolean {
  return report.rows.some(row => Object.values(row.values).some(value => !isZero(value)));
}

/** The value that fills a bar. Only drawing uses it, so a float is precise enough. */
export function findLargestMagnitude(rows: readonly ReportRow[], columnKey: string): number {
  return rows.reduce((largest, row) => Math.max(largest, Math.abs(Number(row.values[columnKey] ?? 0))), 0);
}

/** "Net income", or what the total is called under filters. */
export function getMarginLabel(report: Report): string {
  return report.summary.find(item => item.key === 'margin')?.label ?? 'Margin';
}
