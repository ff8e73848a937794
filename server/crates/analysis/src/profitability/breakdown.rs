//! The selection's figures by row, for one or more periods, with overhead allocated.

use ledgerspan_domain::{
    calendar::{DateRange, Month},
    profitability::Figures,
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::Note;

use super::{
    overhead::{Allocation, allocate_overhead},
    rates::{Period, load_periods},
    selection::Selection,
    sums::{Grouping, Sum},
    values::{UNASSIGNED_INDEX, Values},
};

pub struct Breakdown {
    pub values: Values,
    /// One for each requested range.
    pub periods: Vec<PeriodBreakdown>,
    pub notes: Vec<Note>,
}

pub struct PeriodBreakdown {
    pub period: Period,
    pub sums: Vec<Sum>,
    pub allocations: Vec<Allocation>,
}

/// A part of a row's figures.
pub struct Contribution {
    pub row_index: usize,
    pub month: Option<Month>,
    pub figures: Figures,
}

impl Breakdown {
    pub async fn load(
        tx: &mut ReadTransaction,
        selection: &Selection,
        ranges: &[DateRange],
        is_monthly: bool,
    ) -> ApiResult<Self> {
        let (periods, notes) = load_periods(tx, &selection.scope, &selection.list_conditions(), ranges).await?;
        Ok(Self { notes, ..Self::load_periods(tx, selection, periods, is_monthly).await? })
    }

    pub async fn load_periods(
        tx: &mut ReadTransaction,
        selection: &Selection,
        loaded_periods: Vec<Period>,
        is_monthly: bool,
    ) -> ApiResult<Self> {
        let grouping = Grouping { is_monthly, ..selection.get_row_grouping() };
        let mut periods = Vec::new();
        for period in loaded_periods {
            let sums = period.load_sums(tx, grouping).await?;
            periods.push(PeriodBreakdown { period, sums, allocations: Vec::new() });
        }

        let line_value_ids = periods.iter().flat_map(|period| &period.sums).filter_map(|sum| sum.row_id);
        let values = Values::load(tx, selection.dimension, line_value_ids.chain(selection.list_share_ids())).await?;
        for PeriodBreakdown { period, sums, allocations } in &mut periods {
            *allocations = allocate_overhead(tx, selection, period, &values, sums).await?;
        }
        Ok(Self { values, periods, notes: Vec::new() })
    }

    pub fn list_contributions(&self, period_index: usize) -> impl Iterator<Item = Contribution> {
        let PeriodBreakdown { sums, allocations, .. } = &self.periods[period_index];
        let direct = sums.iter().map(|sum| Contribution {
            row_index: self.values.get_row_index(sum.row_id),
            month: sum.month,
            figures: sum.figures,
        });
        let allocated = allocations.iter().flat_map(|allocation| {
            let transfers = (allocation.shares.iter())
                .flat_map(|share| [(share.key, share.amount), (UNASSIGNED_INDEX, -share.amount)]);
            transfers.map(|(row_index, overhead)| Contribution {
                row_index,
                month: allocation.month,
                figures: Figures { overhead, ..Figures::default() },
            })
        });
        direct.chain(allocated)
    }

    /// The period's figures by row index.
    pub fn sum_rows(&self, period_index: usize) -> Vec<Figures> {
        let mut rows = vec![Figures::default(); self.values.rows.len()];
        self.list_contributions(period_index).for_each(|part| rows[part.row_index] += part.figures);
        rows
    }
}

/// The indexes of the assigned rows that `is_listed` accepts, by descending margin.
pub fn rank_rows(rows: &[Figures], is_listed: impl Fn(usize) -> bool) -> Vec<usize> {
    let mut indexes: Vec<usize> = (UNASSIGNED_INDEX + 1..rows.len()).filter(|index| is_listed(*index)).collect();
    indexes.sort_by_cached_key(|index| -rows[*index].get_margin());
    indexes
}
