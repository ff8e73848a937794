//! What changed: the steps from the prior period's margin to this period's.

use ledgerspan_domain::{
    account::Dimension,
    currency::round_decimal,
    profitability::bridge::{BridgePeriod, Cause, Sales, Step, build_bridge},
    report_period::{Comparison, format_short_range},
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Row, RowKind};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{create_value_row, list_ranges};
use crate::profitability::{
    breakdown::{Breakdown, PeriodBreakdown},
    dimension::{Field, ProfitDimension},
    line_set::Condition,
    rates::{Period, SQL_RATE_DECIMAL_COUNT, load_periods},
    response::ProfitabilityReport,
    selection::Selection,
    sums::{Grouping, Sum},
    values::{UNASSIGNED_INDEX, Values},
};

const MAX_CONTRIBUTOR_COUNT: usize = 5;
const MAX_NAMED_CAUSE_COUNT: usize = 2;
const AMOUNT_KEY: &str = "amount";

/// A period's sums at the constant rates, before products are merged into rows.
struct PeriodSums {
    by_product: Vec<Sum>,
    exchange_result: Decimal,
    reported_margin: Decimal,
}

pub async fn get_bridge(
    tx: &mut ReadTransaction,
    selection: &Selection,
    comparison: Comparison,
) -> ApiResult<ProfitabilityReport> {
    let ranges = list_ranges(selection.range, Some(comparison));
    let (periods, notes) = load_periods(tx, &selection.scope, &selection.list_conditions(), &ranges).await?;
    let constant_periods: Vec<Period> = periods.iter().map(|period| apply_constant_rates(period, &periods)).collect();
    let current = load_period_sums(tx, &periods[0], &constant_periods[0]).await?;
    let prior = load_period_sums(tx, &periods[1], &constant_periods[1]).await?;
    let product_ids = current.by_product.iter().chain(&prior.by_product).filter_map(|sum| sum.row_id);
    let products = Values::load(tx, ProfitDimension::Product, product_ids).await?;
    let mut bridge_periods = [&current, &prior].map(|sums| merge_products(sums, &products));
    let mut allocated = None;
    if !selection.pools.is_empty() {
        let breakdown = Breakdown::load_periods(tx, selection, constant_periods, false).await?;
        for (bridge_period, source) in bridge_periods.iter_mut().zip(&breakdown.periods) {
            separate_overhead(bridge_period, source, breakdown.values.rows.len());
        }
        allocated = Some(breakdown.values);
    }
    let steps = build_bridge(&bridge_periods[1], &bridge_periods[0], selection.scope.currency);

    let [label, prior_label] = [ranges[0], ranges[1]].map(format_short_range);
    let change = current.reported_margin - prior.reported_margin;
    let mut view = ProfitabilityReport::new(selection, "What changed".to_owned(), notes);
    view.headline = Some(describe_change(selection, &steps, change, &prior_label));
    let report = &mut view.report;
    report.label_heading = "Cause".to_owned();
    report.columns = vec![Column::new(AMOUNT_KEY, "Amount", ColumnType::Amount)];
    report.rows.push(Row::new(RowKind::Total, "prior", prior_label).with_value(AMOUNT_KEY, prior.reported_margin));
    report.rows.extend(steps.iter().flat_map(|step| match &allocated {
        Some(values) if step.cause == Cause::Overhead => list_step_rows(step, values, selection.dimension, "overhead:"),
        _ => list_step_rows(step, &products, ProfitDimension::Product, ""),
    }));
    report.rows.push(Row::new(RowKind::Total, "current", label).with_value(AMOUNT_KEY, current.reported_margin));
    report.add_total("change", "Change", change);
    report.add_total("margin", selection.get_total_label(), current.reported_margin);
    report.add_total("priorMargin", "Before", prior.reported_margin);
    Ok(view)
}

fn apply_constant_rates(period: &Period, periods: &[Period]) -> Period {
    let mut constant = period.select_part(period.lines.clone());
    for rate in &mut constant.rates {
        rate.rate = find_constant_rate(periods, rate.entity_id).unwrap_or(rate.rate);
    }
    constant
}

async fn load_period_sums(tx: &mut ReadTransaction, period: &Period, constant: &Period) -> ApiResult<PeriodSums> {
    let grouping = Grouping { has_quantities: true, ..Grouping::by_row(Field::Dimension(Dimension::Product)) };
    let by_product = constant.load_sums(tx, grouping).await?;

    let account_ids = sqlx::query_scalar!(
        "SELECT id FROM accounts WHERE entity_id = ANY($1) AND system_role IN ('realized_fx', 'unrealized_fx')",
        &period.lines.entity_ids,
    )
    .fetch_all(tx.db())
    .await?;
    let exchange = constant.select_part(period.lines.with_conditions([Condition::new(Field::Account, account_ids)]));
    let sum_margins = |sums: Vec<Sum>| sums.iter().map(|sum| sum.figures.get_margin()).sum();
    Ok(PeriodSums {
        by_product,
        exchange_result: sum_margins(exchange.load_sums(tx, Grouping::default()).await?),
        reported_margin: sum_margins(period.load_sums(tx, Grouping::default()).await?),
    })
}

/// The mean of the entity's monthly rates in the prior period, or in the current one if it had no lines before.
fn find_constant_rate(periods: &[Period], entity_id: Uuid) -> Option<Decimal> {
    periods.iter().rev().find_map(|period| {
        let rates: Vec<Decimal> =
            period.rates.iter().filter(|rate| rate.entity_id == entity_id).map(|rate| rate.rate).collect();
        let mean = rates.iter().sum::<Decimal>().checked_div(rates.len().into())?;
        Some(round_decimal(mean, SQL_RATE_DECIMAL_COUNT))
    })
}

fn merge_products(sums: &PeriodSums, products: &Values) -> BridgePeriod {
    let mut sales = vec![Sales::default(); products.rows.len()];
    for sum in &sums.by_product {
        let product = &mut sales[products.get_row_index(sum.row_id)];
        product.quantity += sum.quantity;
        product.revenue += sum.priced_revenue;
    }
    // Quantities of unknown products have no common unit.
    sales[UNASSIGNED_INDEX] = Sales::default();
    let figures = sums.by_product.iter().map(|sum| sum.figures).sum();
    BridgePeriod {
        figures,
        sales,
        exchange_result: sums.exchange_result,
        reported_margin: sums.reported_margin,
        overhead: Vec::new(),
    }
}

/// Takes what the pools give to the rows out of the costs that it was posted as.
fn separate_overhead(period: &mut BridgePeriod, source: &PeriodBreakdown, row_count: usize) {
    period.overhead = vec![Decimal::ZERO; row_count];
    for allocation in &source.allocations {
        let mut allocated = Decimal::ZERO;
        for share in allocation.shares.iter().filter(|share| share.key != UNASSIGNED_INDEX) {
            period.overhead[share.key] += share.amount;
            allocated += share.amount;
        }
        let cost_of_sales = source.period.currency.round(allocation.cost_of_sales * (allocated / allocation.amount));
        period.figures.cost_of_sales -= cost_of_sales;
        period.figures.other_costs -= allocated - cost_of_sales;
        period.figures.overhead += allocated;
    }
}

/// The row's key and label.
fn name_cause(cause: Cause) -> (&'static str, &'static str) {
    match cause {
        Cause::Volume => ("volume", "Volume"),
        Cause::Price => ("price", "Price"),
        Cause::Mix => ("mix", "Mix"),
        Cause::New => ("new", "New products"),
        Cause::Lost => ("lost", "Lost products"),
        Cause::OtherRevenue => ("otherRevenue", "Other revenue"),
        Cause::CostOfSales => ("costOfSales", "Cost of sales"),
        Cause::OtherCosts => ("otherCosts", "Other costs"),
        Cause::Overhead => ("overhead", "Allocated overhead"),
        Cause::Currency => ("currency", "Currency"),
    }
}

/// The step, then its largest contributors one level deeper. A product is in one revenue step at most.
fn list_step_rows(step: &Step, values: &Values, dimension: ProfitDimension, key_prefix: &str) -> Vec<Row> {
    let (key, label) = name_cause(step.cause);
    let mut rows = vec![Row::new(RowKind::Detail, key, label).with_value(AMOUNT_KEY, step.amount)];
    let (largest, others) = step.contributors.split_at(step.contributors.len().min(MAX_CONTRIBUTOR_COUNT));
    for (index, amount) in largest {
        let mut row = create_value_row(values, *index).with_level(1).with_value(AMOUNT_KEY, *amount);
        row.key.insert_str(0, key_prefix);
        rows.push(row);
    }
    if !others.is_empty() {
        let label = format!("Others ({})", dimension.format_count(others.len()));
        let amount: Decimal = others.iter().map(|(_, amount)| amount).sum();
        rows.push(
            Row::new(RowKind::Detail, format!("{key}:others"), label).with_level(1).with_value(AMOUNT_KEY, amount),
        );
    }
    rows
}

fn describe_change(selection: &Selection, steps: &[Step], change: Decimal, prior_label: &str) -> String {
    let (subject, currency) = (selection.get_total_label(), selection.scope.currency);
    if change.is_zero() {
        return format!("{subject} is the same as in {prior_label}.");
    }
    let mut ranked: Vec<&Step> = steps.iter().filter(|step| !step.amount.is_zero()).collect();
    ranked.sort_by_key(|step| -step.amount.abs());
    let (drivers, offsets): (Vec<&Step>, Vec<&Step>) =
        ranked.into_iter().partition(|step| step.amount.is_sign_negative() == change.is_sign_negative());
    let describe_step = |step: &&Step| {
        format!("{} ({})", name_cause(step.cause).1.to_lowercase(), currency.format_amount(step.amount.abs()))
    };
    let causes = drivers.iter().take(MAX_NAMED_CAUSE_COUNT).map(describe_step).collect::<Vec<_>>().join(" and ");
    let offset = offsets.first().map(|step| format!(", partly offset by {}", describe_step(step))).unwrap_or_default();
    let verb = if change.is_sign_negative() { "fell" } else { "rose" };
    let amount = currency.format_amount(change.abs());
    format!("{subject} {verb} by {amount} against {prior_label}, mainly because of {causes}{offset}.")
}
