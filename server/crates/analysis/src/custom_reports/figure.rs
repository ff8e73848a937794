//! One figure of a saved report, as the command center shows it.

use ledgerspan_domain::calendar::DateRange;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Cell, ColumnType, ReportScope};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{definition::FigureFormat, layout::build_report, saved_reports::find_report};

pub struct CustomReportFigure {
    pub report_name: String,
    pub row_label: String,
    pub column_label: String,
    /// The report's dates. Opened on them, it shows `value`.
    pub range: DateRange,
    /// `None` where the report's cell is empty. A percentage of 41.8 is 41.8%.
    pub value: Option<Decimal>,
    pub format: FigureFormat,
}

/// The cell of `row_key` in the column `column_key`, which defaults to the first. `range` defaults to the dates that
/// the report opens on. Returns `None` if the member cannot open the report, or it no longer has that row or column.
pub async fn evaluate_figure(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    report_id: Uuid,
    row_key: &str,
    column_key: Option<&str>,
    range: Option<DateRange>,
) -> ApiResult<Option<CustomReportFigure>> {
    let Some(saved) = find_report(tx, report_id).await? else { return Ok(None) };
    // Splitting changes no total, and is the slow part.
    let mut definition = saved.definition;
    definition.rows.iter_mut().for_each(|row| row.split_by = None);
    definition.columns.iter_mut().for_each(|column| column.split_by = None);
    let range = range.unwrap_or_else(|| definition.period.get_range(scope.today, scope.fiscal_start_month));
    let report = build_report(tx, scope, &saved.name, &definition, range).await?.report;

    let row = report.rows.iter().find(|row| row.key == row_key);
    let column = report.columns.iter().find(|column| column_key.is_none_or(|key| column.key == key));
    Ok(row.zip(column).map(|(row, column)| CustomReportFigure {
        report_name: saved.name,
        row_label: row.label.clone(),
        column_label: column.label.clone(),
        range,
        value: match row.get_value(&column.key) {
            Some(Cell::Number(number)) => Some(*number),
            _ => None,
        },
        format: match row.get_cell_type(column) {
            ColumnType::Percent => FigureFormat::Percent,
            ColumnType::Number => FigureFormat::Number,
            _ => FigureFormat::Amount,
        },
    }))
}
