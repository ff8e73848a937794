//! One measure for each row and column. The columns are months in the trend, and a second dimension in the pivot.

use std::collections::BTreeMap;

use ledgerspan_domain::{
    calendar::{DateRange, Month},
    profitability::Figures,
    report_period::{Interval, format_short_range, split_range},
};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{Column, ColumnType, Report, Row, RowKind};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{TOTAL_KEY, add_main_totals, create_value_row};
use crate::profitability::{
    breakdown::{Breakdown, rank_rows},
    dimension::ProfitDimension,
    pivot::Pivot,
    rates::load_periods,
    response::ProfitabilityReport,
    selection::Selection,
    values::{UNASSIGNED_INDEX, Values},
};

const MAX_MONTH_COUNT: usize = 60;
/// A pivot adds up the columns with less revenue and cost than these.
const MAX_PIVOT_COLUMN_COUNT: usize = 24;

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProfitMeasure {
    Revenue,
    GrossMargin,
    Costs,
    #[default]
    Margin,
    MarginPercent,
}

impl ProfitMeasure {
    fn get_label(self) -> &'static str {
        match self {
            Self::Revenue => "Revenue",
            Self::GrossMargin => "Gross margin",
            Self::Costs => "Costs",
            Self::Margin => "Margin",
            Self::MarginPercent => "Margin %",
        }
    }

    fn get_value(self, figures: Figures) -> Option<Decimal> {
        match self {
            Self::Revenue => Some(figures.revenue),
            Self::GrossMargin => Some(figures.get_gross_margin()),
            Self::Costs => Some(figures.get_costs()),
            Self::Margin => Some(figures.get_margin()),
            Self::MarginPercent => figures.get_margin_percent(),
        }
    }

    fn create_column(self, key: impl Into<String>, label: impl Into<String>) -> Column {
        Column::new(key, label, if self == Self::MarginPercent { ColumnType::Percent } else { ColumnType::Amount })
    }
}

/// One row's figures by column index. Most rows have few of the columns.
type Cells = BTreeMap<usize, Figures>;

struct Matrix {
    /// By row index.
    rows: Vec<Cells>,
    columns: Vec<Column>,
}

impl Matrix {
    fn new(values: &Values, columns: Vec<Column>) -> Self {
        Self { rows: vec![Cells::new(); values.rows.len()], columns }
    }

    fn add_figures(&mut self, row_index: usize, column_index: usize, figures: Figures) {
        if !figures.is_zero() {
            *self.rows[row_index].entry(column_index).or_default() += figures;
        }
    }

    /// The sum of the cells that `is_included` accepts, with every column present.
    fn sum_columns(&self, is_included: impl Fn(usize, Figures) -> bool) -> Cells {
        let mut totals: Cells = (0..self.columns.len()).map(|index| (index, Figures::default())).collect();
        for (row_index, cells) in self.rows.iter().enumerate() {
            for (column_index, figures) in cells.iter().filter(|(_, figures)| is_included(row_index, **figures)) {
                *totals.entry(*column_index).or_default() += *figures;
            }
        }
        totals
    }

    fn fill_row(&self, row: Row, cells: &Cells, measure: ProfitMeasure) -> Row {
        let row = cells.iter().fold(row, |row, (index, figures)| {
            row.with_optional_value(self.columns[*index].key.clone(), measure.get_value(*figures))
        });
        row.with_optional_value(TOTAL_KEY, measure.get_value(cells.values().copied().sum()))
    }

    /// Every row with figures, then Unassigned and the total.
    fn list_rows(&self, values: &Values, measure: ProfitMeasure) -> Vec<Row> {
        let row_totals: Vec<Figures> = self.rows.iter().map(|cells| cells.values().copied().sum()).collect();
        let indexes = rank_rows(&row_totals, |index| !self.rows[index].is_empty()).into_iter();
        let rows = (indexes.chain([UNASSIGNED_INDEX]))
            .map(|index| self.fill_row(create_value_row(values, index), &self.rows[index], measure));
        let total =
            self.fill_row(Row::new(RowKind::Total, TOTAL_KEY, "Total"), &self.sum_columns(|_, _| true), measure);
        rows.chain([total]).collect()
    }

    /// Series for charts. `losses` adds up the rows that lost money in that column.
    fn list_summary_rows(&self, selection: &Selection) -> Vec<Row> {
        let totals = self.sum_columns(|_, _| true);
        let assigned = self.sum_columns(|index, _| index != UNASSIGNED_INDEX);
        let losses = self.sum_columns(|index, cell| index != UNASSIGNED_INDEX && cell.get_margin() < Decimal::ZERO);
        let series = [
            ("revenue", "Revenue", &totals, ProfitMeasure::Revenue),
            ("assignedMargin", "Assigned margin", &assigned, ProfitMeasure::Margin),
            ("losses", "Losses", &losses, ProfitMeasure::Margin),
            ("margin", selection.get_total_label(), &totals, ProfitMeasure::Margin),
        ];
        Vec::from(
            series.map(|(key, label, cells, measure)| {
                self.fill_row(Row::new(RowKind::Total, key, label), cells, measure)
            }),
        )
    }

    fn write_columns(self, report: &mut Report, selection: &Selection, measure: ProfitMeasure) {
        let total = self.rows.iter().flat_map(|cells| cells.values().copied()).sum();
        add_main_totals(report, selection.get_total_label(), total);
        report.columns = self.columns;
        report.columns.push(measure.create_column(TOTAL_KEY, "Total").with_range(selection.range));
    }
}

/// Without `measure`, the rows are the summary series in place of the dimension's.
pub async fn get_trend(
    tx: &mut ReadTransaction,
    selection: &Selection,
    measure: Option<ProfitMeasure>,
) -> ApiResult<ProfitabilityReport> {
    let ranges = split_range(selection.range, Interval::Month, selection.scope.fiscal_start_month);
    if ranges.len() > MAX_MONTH_COUNT {
        let message = format!("A trend can show at most {MAX_MONTH_COUNT} months. Choose a shorter period.");
        return Err(ApiError::invalid_field("from", message));
    }
    let column_measure = measure.unwrap_or_default();
    let months: Vec<Month> = selection.range.list_months().collect();
    let columns = months.iter().zip(ranges).map(|(month, range)| {
        column_measure.create_column(month.to_string(), format_short_range(range)).with_range(range)
    });
    let breakdown = Breakdown::load(tx, selection, &[selection.range], true).await?;
    let mut matrix = Matrix::new(&breakdown.values, columns.collect());
    for part in breakdown.list_contributions(0) {
        matrix.add_figures(part.row_index, months.partition_point(|month| Some(*month) < part.month), part.figures);
    }

    let title = format!("{} by {} and month", column_measure.get_label(), selection.dimension.get_noun());
    let mut view = ProfitabilityReport::new(selection, title, breakdown.notes);
    if !selection.pools.is_empty() {
        view.add_note("Overhead is allocated month by month here, so a row's total can differ from the ranking.");
    }
    view.report.rows = match measure {
        Some(measure) => matrix.list_rows(&breakdown.values, measure),
        None => matrix.list_summary_rows(selection),
    };
    matrix.write_columns(&mut view.report, selection, column_measure);
    Ok(view)
}

pub async fn get_pivot(
    tx: &mut ReadTransaction,
    selection: &Selection,
    across: ProfitDimension,
    measure: ProfitMeasure,
) -> ApiResult<ProfitabilityReport> {
    if across == selection.dimension {
        return Err(ApiError::invalid_field("across", "Choose two different dimensions."));
    }
    let (periods, notes) = load_periods(tx, &selection.scope, &selection.list_conditions(), &[selection.range]).await?;
    let pivot = Pivot::load(tx, selection, &periods[0], across).await?;
    let cells: Vec<_> = pivot.sums.iter().map(|sum| (pivot.locate_sum(sum), sum.figures)).collect();
    let mut sizes = vec![Decimal::ZERO; pivot.columns.rows.len()];
    for ((_, value_index), figures) in &cells {
        sizes[*value_index] += figures.revenue.abs() + figures.get_costs().abs();
    }
    let (columns, column_indexes) = plan_pivot_columns(&pivot.columns, &sizes, across, measure, selection.range);
    let mut matrix = Matrix::new(&pivot.rows, columns);
    let overhead_cells = (pivot.pools.iter().flat_map(|pool| &pool.overhead))
        .map(|(cell, overhead)| (*cell, Figures { overhead: *overhead, ..Figures::default() }));
    for ((row_index, value_index), figures) in cells.into_iter().chain(overhead_cells) {
        matrix.add_figures(row_index, column_indexes[value_index], figures);
    }

    let (row_noun, column_noun) = (selection.dimension.get_noun(), across.get_noun());
    let title = format!("{} by {row_noun} and {column_noun}", measure.get_label());
    let mut view = ProfitabilityReport::new(selection, title, notes);
    if !selection.pools.is_empty() {
        view.add_note(format!(
            "Overhead goes to each {row_noun} as in the ranking, then to each {column_noun} within it."
        ));
    }
    view.report.rows = matrix.list_rows(&pivot.rows, measure);
    matrix.write_columns(&mut view.report, selection, measure);
    Ok(view)
}

/// The largest values, the others together, then Unassigned. Also returns the column index of each row of `values`.
fn plan_pivot_columns(
    values: &Values,
    sizes: &[Decimal],
    dimension: ProfitDimension,
    measure: ProfitMeasure,
    range: DateRange,
) -> (Vec<Column>, Vec<usize>) {
    let mut ranked: Vec<usize> = (UNASSIGNED_INDEX + 1..sizes.len()).collect();
    ranked.sort_by_key(|index| -sizes[*index]);
    let create_column =
        |index: &usize| measure.create_column(values.rows[*index].key, &values.rows[*index].label).with_range(range);
    let mut columns: Vec<Column> = ranked.iter().take(MAX_PIVOT_COLUMN_COUNT).map(create_column).collect();
    if ranked.len() > MAX_PIVOT_COLUMN_COUNT {
        let label = format!("Others ({})", dimension.format_count(ranked.len() - MAX_PIVOT_COLUMN_COUNT));
        columns.push(measure.create_column("others", label).with_range(range));
    }
    let mut column_indexes = vec![columns.len(); sizes.len()];
    for (rank, index) in ranked.into_iter().enumerate() {
        column_indexes[index] = rank.min(MAX_PIVOT_COLUMN_COUNT);
    }
    columns.push(create_column(&UNASSIGNED_INDEX));
    (columns, column_indexes)
}
