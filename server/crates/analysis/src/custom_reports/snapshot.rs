//! A saved report as its History shows it.

use serde_json::{Value, json};

use super::{
    definition::{ColumnDefinition, Definition, RowDefinition, RowType},
    saved_reports::CustomReport,
};

/// A filter is recorded without its record's name, which can belong to an entity that the reader cannot open.
pub fn take_snapshot(report: &CustomReport) -> Value {
    let definition = &report.definition;
    json!({
        "name": report.name,
        "isShared": report.is_shared,
        "period": definition.period,
        "rows": Vec::from_iter(definition.rows.iter().map(describe_row)),
        "columns": Vec::from_iter(definition.columns.iter().map(|column| describe_column(column, definition))),
        "filters": definition.filters,
    })
}

fn describe_row(row: &RowDefinition) -> Value {
    let subtypes = row.subtypes.iter().map(|subtype| subtype.get_label().to_owned());
    let ranges = row.ranges.iter().map(|range| format!("{}–{}", range.from, range.to));
    let accounts: Vec<String> = subtypes.chain(ranges).chain(row.codes.iter().cloned()).collect();
    json!({
        "id": row.key,
        "name": row.label,
        "kind": row.kind,
        "accounts": accounts,
        "splitBy": row.split_by,
        "limit": row.limit,
        "formula": row.formula,
        "format": (row.kind == RowType::Formula).then_some(row.format),
        "isHidden": row.is_hidden.then_some(true),
    })
}

fn describe_column(column: &ColumnDefinition, definition: &Definition) -> Value {
    let find_number = |key: &Option<String>| Some(definition.find_column_index(key.as_deref()?)? + 1);
    let base_row = column.row_key.as_deref().and_then(|key| definition.find_row_index(key));
    json!({
        "id": column.key,
        "name": column.label,
        "kind": column.kind,
        "period": column.kind.is_source().then_some(column.period),
        "splitBy": column.split_by,
        "ofColumn": find_number(&column.column_key),
        "againstColumn": find_number(&column.against_key),
        "baseRowName": base_row.map(|index| &definition.rows[index].label),
    })
}
