import type { ReportRow } from '../../api/generated/api.schemas';

/** The rows to show. A collapsed section hides its deeper rows, and takes over the figures of its subtotal. */
export function listVisibleRows(rows: readonly ReportRow[], collapsedKeys: ReadonlySet<string>): ReportRow[] {
  const visibleRows: ReportRow[] = [];
  let index = 0;
  while (index < rows.length) {
    const row = rows[index++];
    if (row.kind !== 'section' || !collapsedKeys.has(row.key)) {
      visibleRows.push(row);
      continue;
    }
    while (index < rows.length && rows[index].level > row.level) {
      index++;
    }
    const hasSubtotal = rows[index]?.kind === 'subtotal' && rows[index].level === row.level;
    visibleRows.push(hasSubtotal ? { ...row, values: rows[index++].values } : row);
  }
  return visibleRows;
}

/** The sections that hold figures directly. Collapsing them gives a statement's summary. */
export function listSummarySectionKeys(rows: readonly ReportRow[]): string[] {
  const sections = rows.filter((row, index) => row.kind === 'section' && rows[index + 1]?.kind !== 'section');
  return sections.map(row => row.key);
}
