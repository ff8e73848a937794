//! Every row by descending margin, then Unassigned and the total.

use ledgerspan_domain::{
    percentage::calculate_change_percent,
    profitability::{Figures, allocation::Driver},
    report_period::{Comparison, format_short_range},
};
use ledgerspan_financials::statements::load_net_income;
use ledgerspan_platform::{error::ApiResult, http::Memo, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Row, RowKind};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::IntoParams;

use super::{TOTAL_KEY, add_main_totals, create_value_row, list_ranges};
use crate::profitability::{
    breakdown::{Breakdown, rank_rows},
    response::ProfitabilityReport,
    selection::Selection,
    values::{UNASSIGNED_INDEX, Values},
};

/// Narrows the list of rows. Unlike a filter, it changes no figure.
#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ListingQuery {
    /// Lists only the rows whose name has each of these words.
    #[param(value_type = Option<String>)]
    search: Option<Memo>,
    /// Lists only the rows with a negative margin.
    #[serde(default)]
    #[param(required = false)]
    losses_only: bool,
}

impl ListingQuery {
    fn matches_row(&self, label: &str, figures: Figures) -> bool {
        let has_words = |search: &Memo| {
            let label = label.to_lowercase();
            search.to_lowercase().split_whitespace().all(|word| label.contains(word))
        };
        self.search.as_ref().is_none_or(has_words) && (!self.losses_only || figures.get_margin() < Decimal::ZERO)
    }

    fn format_subtitle_suffix(&self) -> String {
        let search =
            self.search.iter().filter(|search| !search.is_empty()).map(|search| format!(", matching “{}”", **search));
        search.chain(self.losses_only.then(|| ", losing money".to_owned())).collect()
    }
}

pub async fn get_ranking(
    tx: &mut ReadTransaction,
    selection: &Selection,
    comparison: Option<Comparison>,
    listing: &ListingQuery,
) -> ApiResult<ProfitabilityReport> {
    let ranges = list_ranges(selection.range, comparison);
    let load_breakdown = async |tx: &mut ReadTransaction| Breakdown::load(tx, selection, &ranges, false).await;
    let load_check = async |tx: &mut ReadTransaction| match selection.filters.is_empty() {
        true => Ok(Some(load_net_income(tx, &selection.scope, selection.range).await?)),
        false => Ok(None),
    };
    let (mut breakdown, net_income) = tx.join_reads(load_breakdown, load_check).await?;
    let rows = breakdown.sum_rows(0);
    let prior_rows = comparison.map(|_| breakdown.sum_rows(1));
    let total: Figures = rows.iter().copied().sum();

    let title = format!("Profitability by {}", selection.dimension.get_noun());
    let mut view = ProfitabilityReport::new(selection, title, std::mem::take(&mut breakdown.notes));
    let report = &mut view.report;
    report.columns = list_columns(ranges.get(1).map(|range| format_short_range(*range)));
    report.subtitle += &listing.format_subtitle_suffix();
    report.rows = list_rows(selection, &breakdown.values, &rows, prior_rows.as_deref(), listing);
    add_main_totals(report, selection.get_total_label(), total);

    note_unallocated_pools(&mut view, selection, &breakdown);
    view.add_note("Revenue includes other income, and cost of sales includes direct labor.");
    if let Some(net_income) = net_income {
        view.reconcile(total.get_margin(), net_income);
    }
    Ok(view)
}

/// The rows that `listing` leaves out are added up in one, so that the list still comes to the total.
fn list_rows(
    selection: &Selection,
    values: &Values,
    rows: &[Figures],
    prior_rows: Option<&[Figures]>,
    listing: &ListingQuery,
) -> Vec<Row> {
    let fill_sum = |row: Row, indexes: &[usize]| {
        let sum_figures = |figures: &[Figures]| indexes.iter().map(|index| figures[*index]).sum();
        fill_row(row, sum_figures(rows), prior_rows.map(sum_figures))
    };
    let create_row = |index: usize| fill_sum(create_value_row(values, index), &[index]);
    let has_figures = |index: usize| !rows[index].is_zero() || prior_rows.is_some_and(|prior| !prior[index].is_zero());
    let (listed, unlisted): (Vec<usize>, Vec<usize>) = (rank_rows(rows, has_figures).into_iter())
        .partition(|index| listing.matches_row(&values.rows[*index].label, rows[*index]));
    let unlisted_row = (!unlisted.is_empty()).then(|| {
        let label = format!("Not listed ({})", selection.dimension.format_count(unlisted.len()));
        fill_sum(Row::new(RowKind::Detail, "unlisted", label), &unlisted)
    });
    let total = fill_sum(Row::new(RowKind::Total, TOTAL_KEY, "Total"), &Vec::from_iter(0..rows.len()));
    listed.into_iter().map(create_row).chain(unlisted_row).chain([create_row(UNASSIGNED_INDEX), total]).collect()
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
