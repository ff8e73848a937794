//! A report as an Excel workbook, with figures as numbers and dates as dates.

use rust_decimal::Decimal;
use rust_xlsxwriter::{Format, FormatAlign, FormatBorder, Workbook, Worksheet};

use super::{Cell, ColumnType, Report, Row, RowKind};

const NAVY: u32 = 0x1f3a89;
const PALE_BLUE: u32 = 0xe6ecfd;
const GRAY: u32 = 0x566074;
const HEADER_ROW_INDEX: u32 = 4;
/// Excel's limit on the text of one cell, in UTF-16 code units. A UTF-8 byte count is never below that count.
const MAX_CELL_LENGTH: usize = 32_767;

pub fn write_xlsx(report: &Report) -> anyhow::Result<Vec<u8>> {
    let mut workbook = Workbook::new();
    // Constant-memory mode ignores a write to an earlier row, so everything is written from top to bottom.
    let sheet = workbook.add_worksheet_with_constant_memory()?;
    sheet.set_name("Report")?;
    write_heading(sheet, report)?;

    let mut row_index = HEADER_ROW_INDEX + 1;
    for row in &report.rows {
        write_row(sheet, row_index, report, row)?;
        row_index += 1;
    }
    for (note_index, note) in (row_index + 1..).zip(&report.notes) {
        sheet.write_string_with_format(note_index, 0, &note.text, &Format::new().set_font_color(GRAY))?;
    }
    Ok(workbook.save_to_buffer()?)
}

fn write_heading(sheet: &mut Worksheet, report: &Report) -> anyhow::Result<()> {
    let title_format = Format::new().set_bold().set_font_size(15).set_font_color(NAVY);
    sheet.write_string_with_format(0, 0, &report.title, &title_format)?;
    sheet.write_string_with_format(1, 0, &report.scope, &Format::new().set_bold())?;
    sheet.write_string_with_format(2, 0, report.format_caption(), &Format::new().set_font_color(GRAY))?;

    let header_format = Format::new().set_bold().set_text_wrap().set_background_color(PALE_BLUE).set_font_color(NAVY);
    let longest_label = report.rows.iter().map(|row| row.label.chars().count() + 2 * usize::from(row.level)).max();
    sheet.set_column_width(0, (longest_label.unwrap_or(0) + 2).clamp(18, 60) as f64)?;
    sheet.write_string_with_format(HEADER_ROW_INDEX, 0, &report.label_heading, &header_format)?;
    for (column_index, column) in (1..).zip(&report.columns) {
        let (width, alignment) = match column.column_type {
            ColumnType::Text => (36, FormatAlign::Left),
            ColumnType::Date => (13, FormatAlign::Left),
            ColumnType::Percent => (12, FormatAlign::Right),
            ColumnType::Amount | ColumnType::Number => (20, FormatAlign::Right),
        };
        sheet.set_column_width(column_index, width)?;
        let format = header_format.clone().set_align(alignment);
        sheet.write_string_with_format(HEADER_ROW_INDEX, column_index, &column.label, &format)?;
    }
    sheet.set_freeze_panes(HEADER_ROW_INDEX + 1, 1)?;
    sheet.set_repeat_rows(HEADER_ROW_INDEX, HEADER_ROW_INDEX)?;
    Ok(())
}

fn write_row(sheet: &mut Worksheet, row_index: u32, report: &Report, row: &Row) -> anyhow::Result<()> {
    let row_format = match row.kind {
        RowKind::Detail => Format::new(),
        RowKind::Section => Format::new().set_bold().set_font_color(NAVY),
        RowKind::Subtotal => Format::new().set_bold().set_border_top(FormatBorder::Thin),
        RowKind::Total => Format::new().set_bold().set_border_top(FormatBorder::Thin).set_background_color(PALE_BLUE),
    };
    sheet.write_string_with_format(row_index, 0, limit_text(&row.label), &row_format.clone().set_indent(row.level))?;

    for (column_index, column) in (1..).zip(&report.columns) {
        let format = row_format.clone();
        match row.get_value(&column.key) {
            None => sheet.write_blank(row_index, column_index, &format)?,
            Some(Cell::Text(text)) => {
                sheet.write_string_with_format(row_index, column_index, limit_text(text), &format)?
            }
            Some(Cell::Date(date)) => {
                let format = format.set_num_format("d mmm yyyy").set_align(FormatAlign::Left);
                sheet.write_with_format(row_index, column_index, date, &format)?
            }
            Some(Cell::Number(number)) => {
                let (value, pattern) = convert_number(*number, row.get_cell_type(column));
                sheet.write_with_format(row_index, column_index, value, &format.set_num_format(pattern))?
            }
        };
    }
    Ok(())
}

/// Returns the cell's value, and a number format with the decimals that `number` has.
fn convert_number(number: Decimal, column_type: ColumnType) -> (Decimal, String) {
    let pattern = match number.scale() as usize {
        0 => "#,##0".to_owned(),
        decimal_count => format!("#,##0.{}", "0".repeat(decimal_count)),
    };
    match column_type {
        ColumnType::Percent => (number / Decimal::ONE_HUNDRED, pattern + "%"),
        _ => (number, pattern),
    }
}

fn limit_text(text: &str) -> &str {
    &text[..text.floor_char_boundary(MAX_CELL_LENGTH)]
}

#[cfg(test)]
mod tests {
    use std::io::Cursor;

    use calamine::{Data, Reader, Xlsx};
    use ledgerspan_domain::currency::Currency;
    use rust_decimal::dec;

    use super::*;
    use crate::report::Column;

    fn export_cell(column_type: ColumnType, cell: impl Into<Cell>) -> Data {
        let mut report = Report::new("Ledger", "Northgate", Currency::USD);
        report.columns = vec![Column::new("value", "Value", column_type)];
        report.rows = vec![Row::new(RowKind::Detail, "row", "Rent").with_value("value", cell)];
        let mut workbook = Xlsx::new(Cursor::new(write_xlsx(&report).unwrap())).unwrap();
        workbook.worksheet_range("Report").unwrap().get_value((HEADER_ROW_INDEX + 1, 1)).unwrap().clone()
    }

    #[test]
    fn an_amount_is_a_numeric_cell() {
        assert_eq!(export_cell(ColumnType::Amount, dec!(-1250.50)), Data::Float(-1250.5));
    }

    #[test]
    fn a_percentage_is_stored_as_a_fraction() {
        assert_eq!(export_cell(ColumnType::Percent, dec!(12.5)), Data::Float(0.125));
    }

    #[test]
    fn text_that_starts_like_a_formula_stays_text() {
        assert_eq!(export_cell(ColumnType::Text, "=1+1"), Data::String("=1+1".to_owned()));
    }
}
