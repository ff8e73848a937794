//! Writes a grid as a report, with the columns that are calculated from others.

use ledgerspan_domain::{
    calendar::DateRange,
    currency::round_decimal,
    percentage::{calculate_change_percent, calculate_margin_percent},
    report_period::format_range,
};
use ledgerspan_platform::{
    access::{Access, Permission},
    error::ApiResult,
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{
    Column, ColumnType, Note, NoteKind, Report, ReportScope, Row, RowKind, check_row_count,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    definition::{ColumnDefinition, ColumnKind, Definition, FigureFormat, RowDefinition, RowType},
    details::{Detail, find_line_drill_down, list_details},
    grid::{Cells, Grid},
    plan::Plan,
};
use crate::profitability::ProfitFilterLabel;

const MAX_SUMMARY_COUNT: usize = 3;

#[derive(Serialize, ToSchema)]
pub struct CustomReportResult {
    #[serde(flatten)]
    pub report: Report,
    pub range: DateRange,
    pub filters: Vec<ProfitFilterLabel>,
}

/// The figures are those of `scope`, whoever wrote `definition`.
pub async fn build_report(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    title: &str,
    definition: &Definition,
    range: DateRange,
) -> ApiResult<CustomReportResult> {
    let grid = Grid::load(tx, scope, &Plan::new(definition)?, range).await?;
    let writer = RowWriter { definition, grid: &grid };
    let mut report = scope.create_report(title);
    let filters = &grid.actuals.filters;
    let filter_texts = filters.iter().map(|filter| format!(", {}: {}", filter.dimension.get_noun(), filter.label));
    report.subtitle = [format_range(range)].into_iter().chain(filter_texts).collect();
    report.label_heading = "Line".to_owned();
    report.columns = writer.list_columns();

    let mut is_under_heading = false;
    for (index, row) in definition.rows.iter().enumerate().filter(|(_, row)| !row.is_hidden) {
        report.rows.extend(writer.list_rows(index, list_details(tx, &grid, row, index).await?, is_under_heading));
        check_row_count(report.rows.len())?;
        is_under_heading = row.kind == RowType::Heading || (is_under_heading && !is_result(row));
    }
    writer.add_totals(&mut report);
    report.normalize_amounts();
    report.notes.extend(list_notes(&tx.access(), definition, &grid));
    report.notes.extend(grid.actuals.notes.iter().cloned());
    Ok(CustomReportResult { report, range, filters: filters.iter().map(ProfitFilterLabel::new).collect() })
}

/// A result is emphasized, and ends the rows under a heading.
fn is_result(row: &RowDefinition) -> bool {
    row.kind == RowType::Subtotal || (row.kind == RowType::Formula && row.format == FigureFormat::Amount)
}

struct RowWriter<'a> {
    definition: &'a Definition,
    grid: &'a Grid<'a>,
}

impl RowWriter<'_> {
    fn list_columns(&self) -> Vec<Column> {
        let list_definition_columns = |(index, definition): (usize, &ColumnDefinition)| {
            let (default_label, column_type) = match definition.kind {
                ColumnKind::Actual | ColumnKind::Budget => {
                    let sources = self.grid.columns.iter().filter(|source| source.definition_index == index);
                    let columns = sources.map(|source| {
                        let column = Column::new(&source.key, &source.label, ColumnType::Amount);
                        Column { range: source.range, ..column }
                    });
                    return columns.collect();
                }
                ColumnKind::Variance => ("Variance".to_owned(), ColumnType::Amount),
                ColumnKind::VariancePercent => ("Variance %".to_owned(), ColumnType::Percent),
                ColumnKind::PercentOfRow => {
                    let base_label =
                        self.find_base_index(definition).map(|index| self.definition.rows[index].label.as_str());
                    (format!("% of {}", base_label.unwrap_or_default()), ColumnType::Percent)
                }
            };
            vec![Column::new(&definition.key, definition.label.clone().unwrap_or(default_label), column_type)]
        };
        self.definition.columns.iter().enumerate().flat_map(list_definition_columns).collect()
    }

    fn list_rows(&self, index: usize, details: Vec<Detail>, is_under_heading: bool) -> Vec<Row> {
        let (definition, cells) = (&self.definition.rows[index], &self.grid.rows[index]);
        let (key, label) = (&definition.key, definition.label.trim());
        let level = u8::from(is_under_heading && definition.kind != RowType::Heading && !is_result(definition));
        let kind = match definition.kind {
            RowType::Heading => return vec![Row::new(RowKind::Section, key, label)],
            RowType::Subtotal if is_under_heading => RowKind::Subtotal,
            _ if is_result(definition) => RowKind::Total,
            _ => RowKind::Detail,
        };
        if details.is_empty() {
            let row = Row {
                drill_down: self.find_only_line(index).and_then(|line| find_line_drill_down(self.grid, line)),
                ..Row::new(kind, key, label)
            };
            return vec![self.fill_row(row.with_level(level), cells, definition.get_format())];
        }
        let parts = details.into_iter().map(|detail| {
            let row = Row::new(RowKind::Detail, format!("{key}:{}", detail.key), detail.label).with_level(level + 1);
            self.fill_row(Row { drill_down: detail.drill_down, ..row }, &detail.cells, FigureFormat::Amount)
        });
        let heading = Row::new(RowKind::Section, format!("{key}:section"), label).with_level(level);
        let total = Row::new(RowKind::Subtotal, key, format!("{label} total")).with_level(level);
        [heading].into_iter().chain(parts).chain([self.fill_row(total, cells, FigureFormat::Amount)]).collect()
    }

    /// The index of the row's line, if it has exactly one.
    fn find_only_line(&self, row_index: usize) -> Option<usize> {
        let is_selected = &self.grid.row_lines[row_index].is_selected;
        let first = is_selected.iter().position(|is_selected| *is_selected);
        first.filter(|_| first == is_selected.iter().rposition(|is_selected| *is_selected))
    }

    fn fill_row(&self, mut row: Row, cells: &Cells, format: FigureFormat) -> Row {
        row.value_type = (format != FigureFormat::Amount).then(|| format.get_column_type());
        let figures: Cells = cells.iter().map(|cell| cell.map(|figure| format_figure(figure, format))).collect();
        for (column, figure) in self.grid.columns.iter().zip(&figures) {
            row = row.with_optional_value(column.key.clone(), *figure);
        }
        for column in self.definition.columns.iter().filter(|column| !column.kind.is_source()) {
            row = row.with_optional_value(column.key.clone(), self.calculate_cell(column, &figures, format));
        }
        row
    }

    /// The variance of a percentage is in points.
    fn calculate_cell(&self, column: &ColumnDefinition, figures: &Cells, format: FigureFormat) -> Option<Decimal> {
        let find_index =
            |key: &Option<String>| self.grid.columns.iter().position(|source| Some(&source.key) == key.as_ref());
        let source_index = find_index(&column.column_key)?;
        let (figure, against) =
            (figures[source_index]?, find_index(&column.against_key).and_then(|index| figures[index]));
        match (column.kind, format) {
            (ColumnKind::Variance, _) => Some(figure - against?),
            (ColumnKind::VariancePercent, FigureFormat::Amount | FigureFormat::Number) => {
                calculate_change_percent(figure, against?)
            }
            (ColumnKind::PercentOfRow, FigureFormat::Amount) => {
                let base = self.grid.rows[self.find_base_index(column)?][source_index]?;
                calculate_margin_percent(figure, self.grid.actuals.books.scope.currency.round(base))
            }
            _ => None,
        }
    }

    fn find_base_index(&self, column: &ColumnDefinition) -> Option<usize> {
        self.definition.find_row_index(column.row_key.as_deref()?)
    }

    /// The last results, in the first column that is not a part of another.
    fn add_totals(&self, report: &mut Report) {
        let main_index = self.grid.columns.iter().position(|column| !column.is_part);
        let results =
            self.definition.rows.iter().zip(&self.grid.rows).filter(|(row, _)| is_result(row) && !row.is_hidden);
        let amounts = results.rev().filter_map(|(row, cells)| Some((row, cells[main_index?]?)));
        amounts.take(MAX_SUMMARY_COUNT).for_each(|(row, amount)| report.add_total(&row.key, &row.label, amount));
    }
}

fn format_figure(figure: Decimal, format: FigureFormat) -> Decimal {
    match format {
        FigureFormat::Amount => figure,
        FigureFormat::Percent => round_decimal(figure * Decimal::ONE_HUNDRED, 1),
        FigureFormat::Number => round_decimal(figure, 2),
    }
}

/// Says why cells are empty.
fn list_notes(access: &Access, definition: &Definition, grid: &Grid) -> Vec<Note> {
    let has_budget = definition.columns.iter().any(|column| column.kind == ColumnKind::Budget);
    let has_balances = grid.row_lines.iter().any(|row| row.has_balances());
    let has_dimensions = definition.has_dimensions();
    let notes = [
        (has_balances, "Assets, liabilities and equity are balances on a column's last day."),
        (has_balances && has_dimensions, "They have no figures by customer, job, project, product or class."),
        (has_budget, "A budget counts each month in full."),
        (has_budget && has_dimensions, "It has no figures by customer, job, project, product or class."),
        (has_budget && !access.has_permission(Permission::BudgetsView), "Your role doesn't show budgets."),
    ];
    let texts = notes.into_iter().filter_map(|(applies, text)| applies.then_some(text));
    texts.map(|text| Note { kind: NoteKind::Information, text: text.to_owned() }).collect()
}
