//! How each allocated amount of a statement came about.

use ledgerspan_domain::{
    currency::group_digits, percentage::calculate_margin_percent, profitability::allocation::Driver,
};
use ledgerspan_platform::access::{Access, Permission};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    overhead::Allocation,
    pivot::Pivot,
    selection::Selection,
    values::{Filter, UNASSIGNED_INDEX},
};
use crate::overhead_pools::OverheadPool;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AllocationExplanation {
    /// The key of the report's row that shows this amount.
    pub row_key: String,
    pub pool_id: Uuid,
    pub pool_name: String,
    pub pool_amount: Decimal,
    pub driver: Driver,
    /// Absent, like `driverTotal`, for a pivot's cell, and for labor hours without `cost_rates.view`.
    pub driver_value: Option<Decimal>,
    pub driver_total: Option<Decimal>,
    pub percent: Decimal,
    /// Negative on the Unassigned row, which gives the cost up.
    pub amount: Decimal,
    pub text: String,
}

impl AllocationExplanation {
    /// `text` is the first clause, as in `25.0% of USD 1,000.00, by revenue`.
    fn new(
        selection: &Selection,
        pool: &OverheadPool,
        pool_amount: Decimal,
        percent: Decimal,
        amount: Decimal,
    ) -> Self {
        let currency = selection.scope.currency;
        Self {
            row_key: format!("pool:{}", pool.id),
            pool_id: pool.id,
            pool_name: selection.get_pool_label(pool),
            pool_amount: currency.round(pool_amount),
            driver: pool.driver,
            driver_value: None,
            driver_total: None,
            percent,
            amount: currency.round(amount),
            text: format!("{percent}% of {}, by {}", currency.format_amount(pool_amount), pool.driver.get_label()),
        }
    }
}

/// `None` if the row has no share.
pub fn explain_row_allocation(
    access: &Access,
    selection: &Selection,
    allocation: &Allocation,
    row_index: usize,
) -> Option<AllocationExplanation> {
    let (pool, currency) = (&selection.pools[allocation.pool_index], selection.scope.currency);
    let is_source = row_index == UNASSIGNED_INDEX;
    let shares: Vec<_> = (allocation.shares.iter())
        .filter(|share| if is_source { share.key != UNASSIGNED_INDEX } else { share.key == row_index })
        .collect();
    let driver_value: Decimal = shares.iter().map(|share| share.driver_value).sum();
    let driver_total: Decimal = allocation.shares.iter().map(|share| share.driver_value).sum();
    let percent = calculate_margin_percent(driver_value, driver_total).filter(|_| !shares.is_empty())?;
    let amount = shares.iter().map(|share| if is_source { -share.amount } else { share.amount }).sum();
    let mut explanation = AllocationExplanation::new(selection, pool, allocation.amount, percent, amount);

    // A row's labor cost divided by its hours can be one person's cost rate.
    let shows_driver = pool.driver != Driver::LaborHours || access.has_permission(Permission::CostRatesView);
    (explanation.driver_value, explanation.driver_total) = shows_driver.then_some((driver_value, driver_total)).unzip();
    let format_driver = |value: Decimal| match pool.driver {
        Driver::Revenue | Driver::DirectCost => currency.format_amount(value),
        _ => group_digits(value.normalize()),
    };
    explanation.text += &if is_source {
        format!(", goes to {}.", selection.dimension.format_count(shares.len()))
    } else if pool.driver == Driver::Fixed || !shows_driver {
        ".".to_owned()
    } else {
        format!(": {} of {}.", format_driver(driver_value), format_driver(driver_total))
    };
    Some(explanation)
}

/// One for each pool that changes the cell. Without `row`, the cell is the total of `column`.
pub fn explain_cell_allocations(
    selection: &Selection,
    pivot: &Pivot,
    row: Option<&Filter>,
    column: &Filter,
) -> Vec<AllocationExplanation> {
    let row_indexes = row.map(|row| pivot.rows.list_row_indexes(row));
    let column_indexes = pivot.columns.list_row_indexes(column);
    let is_in_cell = |(row_index, column_index): &(usize, usize)| {
        column_indexes.contains(column_index) && row_indexes.as_ref().is_none_or(|indexes| indexes.contains(row_index))
    };
    let (row_noun, column_noun) = (selection.dimension.get_noun(), column.dimension.get_noun());
    let explanations = selection.pools.iter().zip(&pivot.pools).map(|(pool, spread)| {
        let amount: Decimal = spread.overhead.iter().filter(|(cell, _)| is_in_cell(cell)).map(|(_, part)| part).sum();
        let percent = calculate_margin_percent(amount.abs(), spread.amount.abs()).unwrap_or_default();
        let mut explanation = AllocationExplanation::new(selection, pool, spread.amount, percent, amount);
        explanation.text += &match amount.is_sign_negative() == spread.amount.is_sign_negative() {
            true => format!(": first to each {row_noun}, then to each {column_noun} within it."),
            false => ", goes to other cells of the pivot.".to_owned(),
        };
        explanation
    });
    explanations.filter(|explanation| !explanation.amount.is_zero()).collect()
}
