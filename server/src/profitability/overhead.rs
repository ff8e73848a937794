//! Spreads the unassigned part of each overhead pool over the rows of the pool's own entity.

use std::collections::BTreeMap;

use ledgerspan_domain::{
    calendar::Month,
    profitability::allocation::{Driver, Share, allocate_pool},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    dimension::{Field, ProfitDimension},
    rates::{Period, is_same_group},
    selection::Selection,
    sums::{Condition, Grouping, LaborHours, Sum, sum_labor_hours},
    values::{UNASSIGNED_INDEX, Values, build_unassigned_condition},
};
use crate::{error::ApiResult, overhead_pools::OverheadPool, transaction::ReadTransaction};

/// One pool over a period, or over one month of it.
pub struct Allocation {
    /// An index into `Selection::pools`.
    pub pool_index: usize,
    pub month: Option<Month>,
    /// The cost on the pool's accounts that has no value of the dimension.
    pub amount: Decimal,
    /// Keyed by row index. Empty when the pool stays unassigned.
    pub shares: Vec<Share<usize>>,
}

/// `sums` are the period's, by the selected dimension.
pub async fn allocate_overhead(
    tx: &mut ReadTransaction,
    selection: &Selection,
    period: &Period,
    values: &Values,
    sums: &[Sum],
) -> ApiResult<Vec<Allocation>> {
    let Selection { pools, dimension, .. } = selection;
    if pools.is_empty() || sums.is_empty() {
        return Ok(Vec::new());
    }
    let is_monthly = sums[0].month.is_some();
    let account_ids = pools.iter().flat_map(|pool| &pool.accounts).map(|account| account.id).collect();
    let conditions = [Condition::new(Field::Account, account_ids), build_unassigned_condition(tx, *dimension).await?];
    let pool_period = period.select_part(period.lines.with_conditions(conditions));
    let costs = pool_period.load_sums(tx, Grouping { is_monthly, ..Grouping::by_row(Field::Account) }).await?;
    let mut hours = Vec::new();
    if pools.iter().any(|pool| pool.driver == Driver::LaborHours) {
        hours = sum_labor_hours(tx.db(), &period.lines, dimension.get_field(), is_monthly).await?;
    }

    let mut allocations = Vec::new();
    for group in sums.chunk_by(is_same_group) {
        for (pool_index, pool) in pools.iter().enumerate().filter(|(_, pool)| pool.entity_id == group[0].entity_id) {
            let is_pool_cost = |cost: &&Sum| {
                is_same_group(cost, &group[0]) && pool.accounts.iter().any(|account| Some(account.id) == cost.row_id)
            };
            let amount: Decimal = costs.iter().filter(is_pool_cost).map(|cost| cost.figures.get_direct_costs()).sum();
            if !amount.is_zero() {
                let driver_values = list_driver_values(pool, *dimension, group, &hours);
                let driver_values = sum_by_row(driver_values, pool.driver, values);
                let shares = allocate_pool(amount, driver_values, period.currency);
                allocations.push(Allocation { pool_index, month: group[0].month, amount, shares });
            }
        }
    }
    Ok(allocations)
}

/// The pool's driver by the ID that journal lines carry, within one entity and month.
fn list_driver_values(
    pool: &OverheadPool,
    dimension: ProfitDimension,
    group: &[Sum],
    hours: &[LaborHours],
) -> Vec<(Option<Uuid>, Decimal)> {
    let list_measure = |get_value: fn(&Sum) -> Decimal| group.iter().map(|sum| (sum.row_id, get_value(sum))).collect();
    match pool.driver {
        Driver::Revenue => list_measure(|sum| sum.figures.revenue),
        Driver::DirectCost => list_measure(|sum| sum.figures.get_direct_costs()),
        Driver::Quantity => list_measure(|sum| sum.quantity),
        Driver::LaborHours => (hours.iter())
            .filter(|labor| (labor.entity_id, labor.month) == (pool.entity_id, group[0].month))
            .map(|labor| (labor.row_id, labor.hours))
            .collect(),
        Driver::Fixed if pool.share_dimension == dimension.get_line_dimension() => {
            pool.shares.iter().map(|share| (Some(share.value.id), share.percent)).collect()
        }
        Driver::Fixed => Vec::new(),
    }
}

/// Ordered by record ID, so that an odd cent goes to the same row in every view.
fn sum_by_row(driver_values: Vec<(Option<Uuid>, Decimal)>, driver: Driver, values: &Values) -> Vec<(usize, Decimal)> {
    let mut totals: BTreeMap<Uuid, (usize, Decimal)> = BTreeMap::new();
    for (line_value_id, value) in driver_values {
        // The fixed share of a job without a project stays unassigned, so that the others keep their percentages.
        let fallback = (driver == Driver::Fixed).then_some((UNASSIGNED_INDEX, Uuid::nil()));
        if let Some((row_index, record_id)) = values.find_record(line_value_id).or(fallback) {
            totals.entry(record_id).or_insert((row_index, Decimal::ZERO)).1 += value;
        }
    }
    totals.into_values().collect()
}
