import type { CustomReportColumn, CustomReportDefinition, CustomReportRow } from '../../../api/generated/api.schemas';

const REFERENCE_PATTERN = /\[([^\]]*)\]/g;

/** Replaces the item with the same key, or else appends it. */
function putItem<TItem extends { key: string }>(items: readonly TItem[], item: TItem): TItem[] {
  const exists = items.some(({ key }) => key === item.key);
  return exists ? items.map(other => (other.key === item.key ? item : other)) : [...items, item];
}

/** Formulas follow a row that is renamed. */
export function putRow(definition: CustomReportDefinition, row: CustomReportRow): CustomReportDefinition {
  const previousRow = definition.rows.find(({ key, kind }) => key === row.key && kind !== 'heading');
  const renameReference = (reference: string, name: string) =>
    name.trim().toLowerCase() === previousRow?.label.toLowerCase() ? `[${row.label}]` : reference;
  const rows = definition.rows.map(other =>
    other.formula ? { ...other, formula: other.formula.replace(REFERENCE_PATTERN, renameReference) } : other,
  );
  return { ...definition, rows: putItem(rows, row) };
}

export function putColumn(definition: CustomReportDefinition, column: CustomReportColumn): CustomReportDefinition {
  return { ...definition, columns: putItem(definition.columns, column) };
}

export function moveItem<TItem>(items: readonly TItem[], index: number, targetIndex: number): TItem[] {
  const moved = items.filter((_, otherIndex) => otherIndex !== index);
  moved.splice(targetIndex, 0, items[index]);
  return moved;
}
