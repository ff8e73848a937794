//! A report as CSV: one header row, the rows, then any notes.

use std::iter;

use super::{Cell, Column, ColumnType, Report, Row};

/// Excel reads a file without this mark in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";

pub fn write_csv(report: &Report) -> anyhow::Result<Vec<u8>> {
    let mut writer =
        csv::WriterBuilder::new().terminator(csv::Terminator::CRLF).from_writer(Vec::from(BYTE_ORDER_MARK));

    let headings = report.columns.iter().map(|column| escape_formula(&format_heading(report, column)));
    writer.write_record(iter::once(escape_formula(&report.label_heading)).chain(headings))?;
    for row in &report.rows {
        let cells = report.columns.iter().map(|column| format_row_cell(row, column));
        writer.write_record(iter::once(escape_formula(&row.label)).chain(cells))?;
    }
    for note in &report.notes {
        let padding = iter::repeat_n(String::new(), report.columns.len());
        writer.write_record(iter::once(format!("Note: {}", note.text)).chain(padding))?;
    }
    Ok(writer.into_inner()?)
}

fn format_heading(report: &Report, column: &Column) -> String {
    match column.column_type {
        ColumnType::Amount => format!("{} ({})", column.label, report.currency),
        _ => column.label.clone(),
    }
}

/// The heading gives a column's unit, so a percentage under a currency carries its own.
fn format_row_cell(row: &Row, column: &Column) -> String {
    let has_own_unit = column.column_type == ColumnType::Amount && row.get_cell_type(column) == ColumnType::Percent;
    let unit = if has_own_unit { "%" } else { "" };
    row.get_value(&column.key).map(|cell| format_cell(cell) + unit).unwrap_or_default()
}

fn format_cell(cell: &Cell) -> String {
    match cell {
        Cell::Text(text) => escape_formula(text),
        Cell::Date(date) => date.to_string(),
        Cell::Number(number) => number.to_string(),
    }
}

/// Keeps a spreadsheet from evaluating `text` as a formula.
fn escape_formula(text: &str) -> String {
    if text.starts_with(['=', '+', '-', '@', '\t', '\r']) { format!("'{text}") } else { text.to_owned() }
}

#[cfg(test)]
mod tests {
    use ledgerspan_domain::currency::Currency;
    use rust_decimal::dec;

    use super::*;
    use crate::report::{Note, NoteKind, RowKind};

    fn build_report(label: &str) -> Report {
        let mut report = Report::new("Ledger", "Northgate", Currency::USD);
        report.label_heading = "Account".to_owned();
        report.columns = vec![Column::new("amount", "Balance", ColumnType::Amount)];
        report.rows = vec![Row::new(RowKind::Detail, "row", label).with_value("amount", dec!(-1250.50))];
        report
    }

    fn write_text(report: &Report) -> String {
        String::from_utf8(write_csv(report).unwrap()).unwrap()
    }

    #[test]
    fn amounts_are_plain_numbers() {
        assert_eq!(write_text(&build_report("Rent")), "\u{feff}Account,Balance (USD)\r\nRent,-1250.50\r\n");
    }

    #[test]
    fn text_that_starts_like_a_formula_is_escaped() {
        assert!(write_text(&build_report("=SUM(A1)")).contains("\r\n'=SUM(A1),"));
    }

    #[test]
    fn notes_follow_the_rows() {
        let mut report = build_report("Rent");
        report.notes.push(Note { kind: NoteKind::PartialScope, text: "Covers 1 of 2 entities.".to_owned() });
        assert!(write_text(&report).ends_with("Note: Covers 1 of 2 entities.,\r\n"));
    }
}
