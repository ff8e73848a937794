//! Chooses the page orientation and the column widths of a report's PDF.

use std::borrow::Cow;

use ledgerspan_domain::{calendar::format_date, currency::group_digits};

use super::{Cell, Column, ColumnType, Report, Row, RowKind};
use crate::pdf::{INK, NAVY, PageSize, TextStyle};

pub const MARGIN: f32 = 40.0;
pub const CELL_PADDING: f32 = 5.0;
pub const INDENT_WIDTH: f32 = 10.0;
pub const HEADER_STYLE: TextStyle = TextStyle::bold(8.0, NAVY);
const BODY_FONT_SIZE: f32 = 8.5;
/// Text that is wider than these wraps when space is short.
const MIN_LABEL_WIDTH: f32 = 170.0;
const MIN_TEXT_WIDTH: f32 = 110.0;
/// A figure's column grows to fit a heading up to this width.
const MAX_HEADING_WIDTH: f32 = 112.0;

pub struct Layout<'a> {
    pub page_size: PageSize,
    /// One table for each group of columns that fits across a page. Each repeats the labels.
    pub tables: Vec<TableLayout<'a>>,
}

pub struct TableLayout<'a> {
    pub label_width: f32,
    pub columns: Vec<(&'a Column, f32)>,
}

/// The least width that a column can take, and the width at which nothing in it wraps.
#[derive(Clone, Copy)]
struct WidthRange {
    minimum: f32,
    preferred: f32,
}

pub fn get_row_style(kind: RowKind) -> TextStyle {
    match kind {
        RowKind::Detail => TextStyle::regular(BODY_FONT_SIZE, INK),
        RowKind::Subtotal => TextStyle::bold(BODY_FONT_SIZE, INK),
        RowKind::Section | RowKind::Total => TextStyle::bold(BODY_FONT_SIZE, NAVY),
    }
}

pub fn format_cell<'a>(row: &'a Row, column: &Column) -> Cow<'a, str> {
    match row.get_value(&column.key) {
        None => "".into(),
        Some(Cell::Text(text)) => text.into(),
        Some(Cell::Date(date)) => format_date(*date).into(),
        Some(Cell::Number(number)) if row.get_cell_type(column) == ColumnType::Percent => {
            (group_digits(*number) + "%").into()
        }
        Some(Cell::Number(number)) => group_digits(*number).into(),
    }
}

pub fn plan_layout(report: &Report) -> Layout<'_> {
    let label = measure_labels(report);
    let columns: Vec<_> = report.columns.iter().map(|column| (column, measure_column(report, column))).collect();

    let minimum_width = label.minimum + columns.iter().map(|(_, width)| width.minimum).sum::<f32>();
    let fits_portrait = minimum_width <= PageSize::A4_PORTRAIT.width - 2.0 * MARGIN;
    let page_size = if fits_portrait { PageSize::A4_PORTRAIT } else { PageSize::A4_LANDSCAPE };
    let table_width = page_size.width - 2.0 * MARGIN;

    let groups = split_columns(&columns, table_width - label.minimum);
    Layout { page_size, tables: groups.into_iter().map(|group| fit_table(label, group, table_width)).collect() }
}

fn measure_labels(report: &Report) -> WidthRange {
    let widths = (report.rows.iter())
        .map(|row| get_row_style(row.kind).measure_text(&row.label) + f32::from(row.level) * INDENT_WIDTH);
    let preferred = add_padding(widths.fold(HEADER_STYLE.measure_text(&report.label_heading), f32::max));
    WidthRange { minimum: preferred.min(MIN_LABEL_WIDTH), preferred }
}

fn measure_column(report: &Report, column: &Column) -> WidthRange {
    let cell_widths = report.rows.iter().map(|row| get_row_style(row.kind).measure_text(&format_cell(row, column)));
    let longest_word = column.label.split(' ').map(|word| HEADER_STYLE.measure_text(word)).fold(0.0, f32::max);
    let content = add_padding(cell_widths.fold(longest_word.min(MAX_HEADING_WIDTH), f32::max));
    let preferred = content.max(add_padding(HEADER_STYLE.measure_text(&column.label)).min(MAX_HEADING_WIDTH));
    let minimum = if column.column_type == ColumnType::Text { content.min(MIN_TEXT_WIDTH) } else { content };
    WidthRange { minimum, preferred }
}

/// Rounds up, so that floating-point error cannot wrap the text that was measured.
fn add_padding(text_width: f32) -> f32 {
    (text_width + 2.0 * CELL_PADDING + 0.5).ceil()
}

/// Splits `columns` into the fewest groups of about equal count that each fit `available_width`.
fn split_columns<T>(columns: &[(T, WidthRange)], available_width: f32) -> Vec<&[(T, WidthRange)]> {
    let fits =
        |group: &&[(T, WidthRange)]| group.iter().map(|(_, width)| width.minimum).sum::<f32>() <= available_width;
    (1..=columns.len())
        .map(|group_count| columns.chunks(columns.len().div_ceil(group_count)).collect::<Vec<_>>())
        .find(|groups| groups.len() == columns.len() || groups.iter().all(fits))
        .unwrap_or_else(|| vec![columns])
}

/// Grows every column from its minimum toward its preferred width, then shares what is left evenly.
fn fit_table<'a>(label: WidthRange, columns: &[(&'a Column, WidthRange)], table_width: f32) -> TableLayout<'a> {
    const MAX_EXTRA_WIDTH: f32 = 24.0;
    let ranges = || columns.iter().map(|(_, range)| *range).chain([label]);
    let spare_width = (table_width - ranges().map(|range| range.minimum).sum::<f32>()).max(0.0);
    let requested_width = ranges().map(|range| range.preferred - range.minimum).sum::<f32>();
    let growth_ratio = if requested_width > spare_width { spare_width / requested_width } else { 1.0 };
    let extra_width = ((spare_width - requested_width) / (columns.len() + 1) as f32).clamp(0.0, MAX_EXTRA_WIDTH);

    let get_width = |range: WidthRange| range.minimum + (range.preferred - range.minimum) * growth_ratio + extra_width;
    let mut columns: Vec<_> = columns.iter().map(|(column, range)| (*column, get_width(*range))).collect();
    let mut label_width = get_width(label);
    let unused_width = table_width - label_width - columns.iter().map(|(_, width)| width).sum::<f32>();
    match columns.iter_mut().find(|(column, _)| column.column_type == ColumnType::Text) {
        Some((_, text_width)) => *text_width += unused_width,
        None => label_width += unused_width,
    }
    TableLayout { label_width, columns }
}

#[cfg(test)]
mod tests {
    use ledgerspan_domain::currency::Currency;
    use rust_decimal::dec;

    use super::*;

    fn build_report(column_count: usize) -> Report {
        let mut report = Report::new("Profit & Loss", "Northgate", Currency::USD);
        let mut row = Row::new(RowKind::Detail, "row", "4000 Consulting and implementation services revenue");
        for index in 0..column_count {
            report.columns.push(Column::new(index.to_string(), "Jan 2026", ColumnType::Amount));
            row = row.with_value(index.to_string(), dec!(1234567.89));
        }
        report.rows.push(row);
        report
    }

    #[test]
    fn a_narrow_report_is_portrait() {
        assert_eq!(plan_layout(&build_report(4)).page_size, PageSize::A4_PORTRAIT);
    }

    #[test]
    fn a_wide_report_is_landscape() {
        assert_eq!(plan_layout(&build_report(8)).page_size, PageSize::A4_LANDSCAPE);
    }

    #[test]
    fn columns_that_exceed_a_landscape_page_are_split_evenly() {
        let report = build_report(13);
        let column_counts: Vec<_> = plan_layout(&report).tables.iter().map(|table| table.columns.len()).collect();
        assert_eq!(column_counts, [7, 6]);
    }
}
