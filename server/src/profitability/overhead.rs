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
    /// Keyed by row index. Empty when the driver totals zero.
    pub shares: Vec<Share<usize>>,
}

impl Allocation {
    pub fn stays_unassigned(&self) -> bool {
        self.shares.iter().all(|share| share.key == UNASSIGNED_INDEX)
    }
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
        let group_costs: Vec<&Sum> = costs.iter().filter(|cost| is_same_group(cost, &group[0])).collect();
        for (pool_index, pool) in pools.iter().enumerate().filter(|(_, pool)| pool.entity_id == group[0].entity_id) {
            let pool_costs =
                group_costs.iter().filter(|cost| pool.accounts.iter().any(|account| Some(account.id) == cost.row_id));
            let amount: Decimal = pool_costs.map(|cost| cost.figures.get_direct_costs()).sum();
            if !amount.is_zero() {
                let driver_values = match pool.driver {
                    Driver::Revenue => group.iter().map(|sum| (sum.row_id, sum.figures.revenue)).collect(),
                    Driver::Quantity => group.iter().map(|sum| (sum.row_id, sum.quantity)).collect(),
                    Driver::DirectCost => list_direct_costs(group, &group_costs, values),
                    Driver::LaborHours => list_hours(&hours, &group[0]),
                    Driver::Fixed => list_fixed_shares(pool, *dimension),
                };
                let shares = allocate_pool(amount, sum_by_row(driver_values, values), period.currency);
                allocations.push(Allocation { pool_index, month: group[0].month, amount, shares });
            }
        }
    }
    Ok(allocations)
}

/// A driver's values by the ID that journal lines carry.
type DriverValues = Vec<(Option<Uuid>, Decimal)>;

/// Of the unassigned costs, only cost of sales outside the pools is direct. The rest is the overhead itself.
fn list_direct_costs(group: &[Sum], pooled_costs: &[&Sum], values: &Values) -> DriverValues {
    let direct_costs = group.iter().map(|sum| match values.find_record(sum.row_id) {
        Some(_) => (sum.row_id, sum.figures.get_direct_costs()),
        None => (None, sum.figures.cost_of_sales),
    });
    direct_costs.chain(pooled_costs.iter().map(|cost| (None, -cost.figures.cost_of_sales))).collect()
}

/// The hours in the entity and month of `sum`.
fn list_hours(hours: &[LaborHours], sum: &Sum) -> DriverValues {
    let selected = hours.iter().filter(|labor| (labor.entity_id, labor.month) == (sum.entity_id, sum.month));
    selected.map(|labor| (labor.row_id, labor.hours)).collect()
}

fn list_fixed_shares(pool: &OverheadPool, dimension: ProfitDimension) -> DriverValues {
    let shares = pool.shares.iter().filter(|_| pool.share_dimension == dimension.get_line_dimension());
    shares.map(|share| (Some(share.value.id), share.percent)).collect()
}

/// Unassigned keeps the share of its own activity: otherwise a few jobs would carry the overhead of every sale.
/// Ordered by record ID, so that an odd cent goes to the same row in every view.
fn sum_by_row(driver_values: DriverValues, values: &Values) -> Vec<(usize, Decimal)> {
    let mut totals: BTreeMap<Uuid, (usize, Decimal)> = BTreeMap::new();
    for (line_value_id, value) in driver_values {
        let (row_index, record_id) = values.find_record(line_value_id).unwrap_or((UNASSIGNED_INDEX, Uuid::max()));
        totals.entry(record_id).or_insert((row_index, Decimal::ZERO)).1 += value;
    }
    totals.into_values().collect()
}
