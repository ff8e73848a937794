//! Every row by descending margin, then Unassigned and the total.

use ledgerspan_domain::{
    percentage::calculate_change_percent,
    profitability::{Figures, allocation::Driver},
    report_period::{Comparison, format_short_range},
};

use super::{TOTAL_KEY, add_main_totals, create_value_row, list_ranges};
use crate::{
    error::ApiResult,
    profitability::{
        breakdown::{Breakdown, rank_rows},
        response::ProfitabilityReport,
        selection::Selection,
        values::UNASSIGNED_INDEX,
    },
    report::{Column, ColumnType, Row, RowKind},
    transaction::ReadTransaction,
};

pub async fn get_ranking(
    tx: &mut ReadTransaction,
    selection: &Selection,
    comparison: Option<Comparison>,
) -> ApiResult<ProfitabilityReport> {
    let ranges = list_ranges(selection.range, comparison);
    let mut breakdown = Breakdown::load(tx, selection, &ranges, false).await?;
    let rows = breakdown.sum_rows(0);
    let prior_rows = comparison.map(|_| breakdown.sum_rows(1));
    let get_prior = |index: usize| prior_rows.as_ref().map(|prior_rows| prior_rows[index]);
    let total: Figures = rows.iter().copied().sum();
    let prior_total = prior_rows.as_ref().map(|prior_rows| prior_rows.iter().copied().sum::<Figures>());

    let title = format!("Profitability by {}", selection.dimension.get_noun());
    let mut view = ProfitabilityReport::new(selection, title, std::mem::take(&mut breakdown.notes));
    let report = &mut view.report;
    report.columns = list_columns(ranges.get(1).map(|range| format_short_range(*range)));
    let is_listed = |index: usize| !rows[index].is_zero() || get_prior(index).is_some_and(|prior| !prior.is_zero());
    for index in rank_rows(&rows, is_listed).into_iter().chain([UNASSIGNED_INDEX]) {
        report.rows.push(fill_row(create_value_row(&breakdown.values, index), rows[index], get_prior(index)));
    }
    report.rows.push(fill_row(Row::new(RowKind::Total, TOTAL_KEY, "Total"), total, prior_total));
    add_main_totals(report, selection.get_total_label(), total);

    note_unallocated_pools(&mut view, selection, &breakdown);
    view.add_note("Revenue includes other income, and cost of sales includes direct labor.");
    if selection.filters.is_empty() {
        view.reconcile(tx, selection, total.get_margin()).await?;
    }
    Ok(view)
}

fn list_columns(prior_label: Option<String>) -> Vec<Column> {
    let amounts = [
        ("revenue", "Revenue"),
        ("costOfSales", "Cost of sales"),
        ("grossMargin", "Gross margin"),
        ("otherCosts", "Other direct costs"),
        ("overhead", "Allocated overhead"),
        ("costs", "Total costs"),
        ("margin", "Margin"),
    ];
    let mut columns = Vec::from(amounts.map(|(key, label)| Column::new(key, label, ColumnType::Amount)));
    columns.push(Column::new("marginPercent", "Margin %", ColumnType::Percent));
    if let Some(label) = prior_label {
        columns.extend([
            Column::new("priorRevenue", format!("Revenue {label}"), ColumnType::Amount),
            Column::new("priorMargin", format!("Margin {label}"), ColumnType::Amount),
            Column::new("change", "Change", ColumnType::Amount),
            Column::new("changePercent", "Change %", ColumnType::Percent),
        ]);
    }
    columns
}

fn fill_row(row: Row, figures: Figures, prior: Option<Figures>) -> Row {
    let margin = figures.get_margin();
    let row = row
        .with_value("revenue", figures.revenue)
        .with_value("costOfSales", figures.cost_of_sales)
        .with_value("grossMargin", figures.get_gross_margin())
        .with_value("otherCosts", figures.other_costs)
        .with_value("overhead", figures.overhead)
        .with_value("costs", figures.get_costs())
        .with_value("margin", margin)
        .with_optional_value("marginPercent", figures.get_margin_percent());
    let Some(prior) = prior else { return row };
    row.with_value("priorRevenue", prior.revenue)
        .with_value("priorMargin", prior.get_margin())
        .with_value("change", margin - prior.get_margin())
        .with_optional_value("changePercent", calculate_change_percent(margin, prior.get_margin()))
}

fn note_unallocated_pools(view: &mut ProfitabilityReport, selection: &Selection, breakdown: &Breakdown) {
    let noun = selection.dimension.get_noun();
    for allocation in breakdown.periods[0].allocations.iter().filter(|allocation| allocation.stays_unassigned()) {
        let pool = &selection.pools[allocation.pool_index];
        let reason = match pool.driver {
            Driver::Fixed => format!("its percentages are not by {noun}"),
            driver => format!("no {noun} has {}", driver.get_label()),
        };
        let amount = selection.scope.currency.format_amount(allocation.amount);
        view.add_note(format!("{} ({amount}) stays unassigned, because {reason}.", selection.get_pool_label(pool)));
    }
}
