//! The cumulative profit curve: rows from the best margin to the worst, with their running total.

use ledgerspan_domain::{
    percentage::calculate_margin_percent,
    profitability::concentration::{Concentration, measure_concentration},
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Row, RowKind};
use rust_decimal::Decimal;

use super::{TOTAL_KEY, create_value_row};
use crate::profitability::{
    breakdown::{Breakdown, rank_rows},
    response::ProfitabilityReport,
    selection::Selection,
    values::UNASSIGNED_INDEX,
};

pub async fn get_curve(tx: &mut ReadTransaction, selection: &Selection) -> ApiResult<ProfitabilityReport> {
    let breakdown = Breakdown::load(tx, selection, &[selection.range], false).await?;
    let rows = breakdown.sum_rows(0);
    let indexes = rank_rows(&rows, |index| !rows[index].is_zero());
    let margins: Vec<Decimal> = indexes.iter().map(|index| rows[*index].get_margin()).collect();
    let concentration = measure_concentration(&margins);
    let Concentration { profit, losses, .. } = concentration;
    let unassigned_margin = rows[UNASSIGNED_INDEX].get_margin();
    let total_margin = profit + losses + unassigned_margin;

    let title = format!("Profit curve by {}", selection.dimension.get_noun());
    let mut view = ProfitabilityReport::new(selection, title, breakdown.notes);
    view.headline = describe_concentration(selection, &concentration);
    let report = &mut view.report;
    report.columns = vec![
        Column::new("margin", "Margin", ColumnType::Amount),
        Column::new("cumulative", "Cumulative", ColumnType::Amount),
        Column::new("cumulativePercent", "% of peak", ColumnType::Percent),
    ];
    for ((index, margin), cumulative) in indexes.iter().zip(margins).zip(&concentration.cumulative_margins) {
        let row = create_value_row(&breakdown.values, *index).with_value("margin", margin);
        let percent = calculate_margin_percent(*cumulative, profit);
        report.rows.push(row.with_value("cumulative", *cumulative).with_optional_value("cumulativePercent", percent));
    }
    report.rows.push(create_value_row(&breakdown.values, UNASSIGNED_INDEX).with_value("margin", unassigned_margin));
    report.rows.push(Row::new(RowKind::Total, TOTAL_KEY, "Total").with_value("margin", total_margin));
    report.add_total("margin", selection.get_total_label(), total_margin);
    report.add_total("profit", "Peak profit", profit);
    report.add_total("losses", "Losses", losses);
    report.add_total("unassigned", "Unassigned", unassigned_margin);
    Ok(view)
}

fn describe_concentration(selection: &Selection, concentration: &Concentration) -> Option<String> {
    let Concentration { cumulative_margins, profit, losses, loss_count, core_count } = concentration;
    let (dimension, currency) = (selection.dimension, selection.scope.currency);
    let core_percent =
        core_count.checked_sub(1).and_then(|last| calculate_margin_percent(cumulative_margins[last], *profit));
    let core = core_percent.map(|percent| {
        let verb = if *core_count == 1 { "earns" } else { "earn" };
        let all_rows = dimension.format_count(cumulative_margins.len());
        format!("{core_count} of {all_rows} {verb} {percent}% of the {} profit.", currency.format_amount(*profit))
    });
    let loss = (*loss_count > 0).then(|| {
        let verb = if *loss_count == 1 { "loses" } else { "lose" };
        format!("{} {verb} {}.", dimension.format_count(*loss_count), currency.format_amount(-*losses))
    });
    core.into_iter().chain(loss).reduce(|first, second| format!("{first} {second}"))
}
