//! Each view lays out the shared figures as a report.

pub mod bridge;
pub mod curve;
pub mod matrix;
pub mod ranking;
pub mod statement;

use ledgerspan_domain::{
    calendar::DateRange,
    profitability::Figures,
    report_period::{Comparison, get_comparison_range},
};
use ledgerspan_rendering::report::{Report, Row, RowKind};

use super::values::{RowName, Values};

const TOTAL_KEY: &str = "total";

/// `range`, then the range that it is compared with.
fn list_ranges(range: DateRange, comparison: Option<Comparison>) -> Vec<DateRange> {
    [range].into_iter().chain(comparison.map(|comparison| get_comparison_range(range, comparison))).collect()
}

fn create_value_row(values: &Values, row_index: usize) -> Row {
    let RowName { key, label } = &values.rows[row_index];
    Row::new(RowKind::Detail, *key, label)
}

fn add_main_totals(report: &mut Report, margin_label: &str, total: Figures) {
    report.add_total("margin", margin_label, total.get_margin());
    report.add_total("revenue", "Revenue", total.revenue);
    report.add_total("costs", "Costs", total.get_costs());
}
