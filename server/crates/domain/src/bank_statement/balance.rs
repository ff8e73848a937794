//! The balances that a statement states.

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::StatementLine;
use crate::currency::Currency;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct StatedBalance {
    /// The date of `closing`.
    pub date: NaiveDate,
    pub closing: Decimal,
    /// The balance before the first line.
    pub opening: Option<Decimal>,
    pub currency: Option<Currency>,
}

impl StatedBalance {
    /// The balances of two consecutive statements as one.
    pub(super) fn join(self, other: Self) -> Self {
        let (earlier, later) = if other.date < self.date { (other, self) } else { (self, other) };
        Self { opening: earlier.opening, ..later }
    }
}

/// Reads a column of running balances, which has one item for each of `lines`. The file runs oldest first or newest
/// first; the order in which the balances follow from the amounts wins, and otherwise the order of the dates.
pub fn derive_stated_balance(lines: &[StatementLine], balances: &[Option<Decimal>]) -> Option<StatedBalance> {
    let date = lines.iter().map(|line| line.date).max()?;
    let total: Decimal = lines.iter().map(|line| line.amount).sum();
    let rows = lines.iter().map(|line| line.amount).zip(balances.iter().copied());
    let mut readings = [list_implied_openings(rows.clone()), list_implied_openings(rows.rev())];
    if lines.first()?.date > lines.last()?.date {
        readings.reverse();
    }
    let openings = readings.iter().find(|openings| openings.first() == openings.last()).unwrap_or(&readings[0]);
    Some(StatedBalance {
        date,
        closing: openings.last()? + total,
        opening: openings.first().copied().filter(|_| openings.len() > 1),
        currency: None,
    })
}

/// For each row that has a balance, the opening balance that it implies.
fn list_implied_openings(rows: impl Iterator<Item = (Decimal, Option<Decimal>)>) -> Vec<Decimal> {
    let mut running_total = Decimal::ZERO;
    let imply_opening = |(amount, balance): (Decimal, Option<Decimal>)| {
        running_total += amount;
        Some(balance? - running_total)
    };
    rows.filter_map(imply_opening).collect()
}
