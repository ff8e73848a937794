//! Spreads the unassigned part of each overhead pool over the rows of the pool's own entity.

use std::collections::BTreeMap;

use ledgerspan_domain::{
    calendar::Month,
    currency::Currency,
    profitability::{
        Figures,
        allocation::{Driver, Share, allocate_pool},
    },
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    dimension::{Field, ProfitDimension},
    line_set::Condition,
    rates::{Period, is_same_group},
    selection::Selection,
    sums::{Grouping, Sum, sum_labor_hours},
    values::{UNASSIGNED_INDEX, Values, build_unassigned_condition},
};
use crate::overhead_pools::OverheadPool;

/// One pool over a period, or over one month of it.
pub struct Allocation {
    /// An index into `Selection::pools`.
    pub pool_index: usize,
    pub month: Option<Month>,
    /// The cost on the pool's accounts that has no value of the dimension.
    pub amount: Decimal,
    /// The part of `amount` that is cost of sales.
    pub cost_of_sales: Decimal,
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
    let conditions = [build_pool_condition(pools), build_unassigned_condition(tx, *dimension).await?];
    let pool_period = period.select_part(period.lines.with_conditions(conditions));
    let costs = pool_period.load_sums(tx, Grouping { is_monthly, ..Grouping::by_account() }).await?;
    let hours = load_driver_hours(tx, pools, period, Grouping { is_monthly, ..selection.get_row_grouping() }).await?;

    let mut allocations = Vec::new();
    for group in sums.chunk_by(is_same_group) {
        let Sum { entity_id, month, .. } = group[0];
        let basis = DriverBasis {
            sums: group.iter().collect(),
            pooled_costs: costs.iter().filter(|cost| is_same_group(cost, &group[0])).collect(),
            hours: hours.iter().filter(|labor| is_same_group(labor, &group[0])).collect(),
            get_value_id: |sum| sum.row_id,
        };
        for (pool_index, pool) in pools.iter().enumerate().filter(|(_, pool)| pool.entity_id == entity_id) {
            let pool_costs = basis.pooled_costs.iter().filter(|cost| is_pool_cost(pool, cost));
            let figures: Figures = pool_costs.map(|cost| cost.figures).sum();
            let amount = figures.get_direct_costs();
            if !amount.is_zero() {
                let shares = basis.spread_pool(pool, amount, *dimension, values, period.currency);
                allocations.push(Allocation {
                    pool_index,
                    month,
                    amount,
                    cost_of_sales: figures.cost_of_sales,
                    shares,
                });
            }
        }
    }
    Ok(allocations)
}

pub fn build_pool_condition(pools: &[OverheadPool]) -> Condition {
    Condition::new(Field::Account, pools.iter().flat_map(|pool| &pool.accounts).map(|account| account.id).collect())
}

/// `cost` is a sum by account.
pub fn is_pool_cost(pool: &OverheadPool, cost: &Sum) -> bool {
    pool.accounts.iter().any(|account| Some(account.id) == cost.account_id)
}

/// Empty unless one of `pools` is spread by labor hours.
pub async fn load_driver_hours(
    tx: &mut ReadTransaction,
    pools: &[OverheadPool],
    period: &Period,
    grouping: Grouping,
) -> ApiResult<Vec<Sum>> {
    if pools.iter().all(|pool| pool.driver != Driver::LaborHours) {
        return Ok(Vec::new());
    }
    Ok(sum_labor_hours(tx.db(), &period.lines, grouping).await?)
}

/// A driver's values by the ID that journal lines carry.
type DriverValues = Vec<(Option<Uuid>, Decimal)>;

/// The sums of one entity that weigh the values of a dimension.
pub struct DriverBasis<'a> {
    pub sums: Vec<&'a Sum>,
    /// The costs of all pools that have no value of the dimension.
    pub pooled_costs: Vec<&'a Sum>,
    pub hours: Vec<&'a Sum>,
    /// The sum's value of the dimension.
    get_value_id: fn(&Sum) -> Option<Uuid>,
}

impl DriverBasis<'_> {
    pub fn new(get_value_id: fn(&Sum) -> Option<Uuid>) -> Self {
        Self { sums: Vec::new(), pooled_costs: Vec::new(), hours: Vec::new(), get_value_id }
    }

    /// The shares are keyed by the row indexes of `values`, which are of `dimension`.
    pub fn spread_pool(
        &self,
        pool: &OverheadPool,
        amount: Decimal,
        dimension: ProfitDimension,
        values: &Values,
        currency: Currency,
    ) -> Vec<Share<usize>> {
        let list_values = |sums: &[&Sum], get_value: fn(&Sum) -> Decimal| {
            sums.iter().map(|sum| ((self.get_value_id)(sum), get_value(sum))).collect()
        };
        let driver_values = match pool.driver {
            Driver::Revenue => list_values(&self.sums, |sum| sum.figures.revenue),
            Driver::Quantity => list_values(&self.sums, |sum| sum.quantity),
            Driver::LaborHours => list_values(&self.hours, |sum| sum.quantity),
            Driver::DirectCost => self.list_direct_costs(values),
            Driver::Fixed => list_fixed_shares(pool, dimension),
        };
        allocate_pool(amount, sum_by_row(driver_values, values), currency)
    }

    /// Of the unassigned costs, only cost of sales outside the pools is direct. The rest is the overhead itself.
    fn list_direct_costs(&self, values: &Values) -> DriverValues {
        let direct_costs = self.sums.iter().map(|sum| {
            let value_id = (self.get_value_id)(sum);
            match values.find_record(value_id) {
                Some(_) => (value_id, sum.figures.get_direct_costs()),
                None => (None, sum.figures.cost_of_sales),
            }
        });
        direct_costs.chain(self.pooled_costs.iter().map(|cost| (None, -cost.figures.cost_of_sales))).collect()
    }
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
