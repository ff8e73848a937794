//! The selection's figures by two dimensions, with overhead allocated.
//!
//! A pool is first spread over the rows, exactly as the ranking spreads it. Within each row, what has no value of the
//! column dimension is then spread over that row's columns by the same driver.

use std::collections::{BTreeMap, HashMap};

use ledgerspan_domain::{currency::Currency, profitability::allocation::distribute_shares};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    dimension::ProfitDimension,
    overhead::{Allocation, DriverBasis, allocate_overhead, build_pool_condition, is_pool_cost, load_driver_hours},
    rates::Period,
    selection::Selection,
    sums::{Grouping, Sum},
    values::{UNASSIGNED_INDEX, Values},
};
use crate::overhead_pools::OverheadPool;

pub struct Pivot {
    pub rows: Values,
    pub columns: Values,
    pub sums: Vec<Sum>,
    /// One for each of `Selection::pools`.
    pub pools: Vec<PivotPool>,
}

/// Amounts by row index and column index.
type CellAmounts = BTreeMap<(usize, usize), Decimal>;

pub struct PivotPool {
    /// The cost on the pool's accounts.
    pub amount: Decimal,
    /// Positive in a cell that receives cost, and negative in one that gives it up.
    pub overhead: CellAmounts,
}

impl Pivot {
    pub async fn load(
        tx: &mut ReadTransaction,
        selection: &Selection,
        period: &Period,
        across: ProfitDimension,
    ) -> ApiResult<Self> {
        let grouping = Grouping { column: Some(across.get_field()), ..selection.get_row_grouping() };
        let sums = period.load_sums(tx, grouping).await?;
        let row_ids = sums.iter().filter_map(|sum| sum.row_id).chain(selection.list_share_ids());
        let rows = Values::load(tx, selection.dimension, row_ids).await?;
        let column_ids = sums.iter().filter_map(|sum| sum.column_id).chain(selection.list_share_ids());
        let columns = Values::load(tx, across, column_ids).await?;
        let mut pivot = Self { rows, columns, sums, pools: Vec::new() };
        if selection.pools.is_empty() {
            return Ok(pivot);
        }

        let row_sums = period.load_sums(tx, selection.get_row_grouping()).await?;
        let allocations = allocate_overhead(tx, selection, period, &pivot.rows, &row_sums).await?;
        let pool_period = period.select_part(period.lines.with_conditions([build_pool_condition(&selection.pools)]));
        let pooled_costs = pool_period.load_sums(tx, Grouping { is_by_account: true, ..grouping }).await?;
        let hours = load_driver_hours(tx, &selection.pools, period, grouping).await?;
        let bases = pivot.list_row_bases(&pooled_costs, &hours);
        let pools = selection.pools.iter().enumerate().map(|(pool_index, pool)| {
            let allocation = allocations.iter().find(|allocation| allocation.pool_index == pool_index);
            let costs = pivot.sum_pool_costs(pool, &pooled_costs);
            let mut overhead = move_to_rows(&costs, allocation, period.currency);
            for (row_index, amount) in sum_unassigned_column(&costs, &overhead) {
                let empty_basis = DriverBasis::new(|sum| sum.column_id);
                let basis = bases.get(&(pool.entity_id, row_index)).unwrap_or(&empty_basis);
                for share in basis.spread_pool(pool, amount, across, &pivot.columns, period.currency) {
                    move_amount(&mut overhead, (row_index, UNASSIGNED_INDEX), (row_index, share.key), share.amount);
                }
            }
            PivotPool { amount: costs.values().sum(), overhead }
        });
        pivot.pools = pools.collect();
        Ok(pivot)
    }

    /// The row index and column index of `sum`.
    pub fn locate_sum(&self, sum: &Sum) -> (usize, usize) {
        (self.rows.get_row_index(sum.row_id), self.columns.get_row_index(sum.column_id))
    }

    fn sum_pool_costs(&self, pool: &OverheadPool, pooled_costs: &[Sum]) -> CellAmounts {
        let mut costs = CellAmounts::new();
        for cost in pooled_costs.iter().filter(|cost| is_pool_cost(pool, cost)) {
            *costs.entry(self.locate_sum(cost)).or_default() += cost.figures.get_direct_costs();
        }
        costs
    }

    /// What weighs the columns, by entity ID and row index.
    fn list_row_bases<'a>(
        &'a self,
        pooled_costs: &'a [Sum],
        hours: &'a [Sum],
    ) -> HashMap<(Uuid, usize), DriverBasis<'a>> {
        let mut bases = HashMap::new();
        let get_key = |sum: &Sum| (sum.entity_id, self.rows.get_row_index(sum.row_id));
        let create_basis = || DriverBasis::new(|sum| sum.column_id);
        for sum in &self.sums {
            bases.entry(get_key(sum)).or_insert_with(create_basis).sums.push(sum);
        }
        for cost in pooled_costs.iter().filter(|cost| self.columns.find_record(cost.column_id).is_none()) {
            bases.entry(get_key(cost)).or_insert_with(create_basis).pooled_costs.push(cost);
        }
        for labor in hours {
            bases.entry(get_key(labor)).or_insert_with(create_basis).hours.push(labor);
        }
        bases
    }
}

/// Moves each row's share out of the Unassigned row. A cost stays in its column.
fn move_to_rows(costs: &CellAmounts, allocation: Option<&Allocation>, currency: Currency) -> CellAmounts {
    let mut overhead = CellAmounts::new();
    let Some(Allocation { amount, shares, .. }) = allocation else { return overhead };
    let mut sources: BTreeMap<usize, Decimal> = (costs.iter())
        .filter(|((row_index, _), _)| *row_index == UNASSIGNED_INDEX)
        .map(|((_, column_index), cost)| (*column_index, *cost))
        .collect();
    // A translated pool is rounded once for the ranking, and here for each cell.
    let residue = amount - sources.values().sum::<Decimal>();
    *sources.entry(UNASSIGNED_INDEX).or_default() += residue;

    let share_amounts: Vec<Decimal> = shares.iter().map(|share| share.amount).collect();
    let parts = distribute_shares(&share_amounts, sources.values().copied().collect(), currency);
    for (share, share_parts) in shares.iter().zip(parts) {
        for (column_index, part) in sources.keys().zip(share_parts) {
            move_amount(&mut overhead, (UNASSIGNED_INDEX, *column_index), (share.key, *column_index), part);
        }
    }
    overhead
}

/// The pool's cost in the Unassigned column, by row index.
fn sum_unassigned_column(costs: &CellAmounts, overhead: &CellAmounts) -> BTreeMap<usize, Decimal> {
    let mut amounts = BTreeMap::new();
    for ((row_index, column_index), amount) in costs.iter().chain(overhead) {
        if *column_index == UNASSIGNED_INDEX {
            *amounts.entry(*row_index).or_default() += *amount;
        }
    }
    amounts
}

fn move_amount(overhead: &mut CellAmounts, source: (usize, usize), target: (usize, usize), amount: Decimal) {
    *overhead.entry(source).or_default() -= amount;
    *overhead.entry(target).or_default() += amount;
}
