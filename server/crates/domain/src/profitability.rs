//! Profitability by dimension: the figures of a row, and the calculations over rows.

pub mod allocation;
pub mod bridge;
pub mod concentration;

use std::{collections::HashMap, iter::Sum, ops::AddAssign};

use rust_decimal::Decimal;

use crate::{currency::Currency, percentage::calculate_margin_percent};

/// The sums of one row. Costs are positive.
#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Figures {
    /// All income, so that the margins of all rows sum to net income.
    pub revenue: Decimal,
    /// Includes direct labor.
    pub cost_of_sales: Decimal,
    pub other_costs: Decimal,
    /// Positive on a row that receives overhead, and negative on the Unassigned row that gives it up.
    pub overhead: Decimal,
}

impl Figures {
    pub fn get_gross_margin(self) -> Decimal {
        self.revenue - self.cost_of_sales
    }

    pub fn get_direct_costs(self) -> Decimal {
        self.cost_of_sales + self.other_costs
    }

    pub fn get_costs(self) -> Decimal {
        self.get_direct_costs() + self.overhead
    }

    pub fn get_margin(self) -> Decimal {
        self.revenue - self.get_costs()
    }

    pub fn get_margin_percent(self) -> Option<Decimal> {
        calculate_margin_percent(self.get_margin(), self.revenue)
    }

    pub fn is_zero(self) -> bool {
        self == Self::default()
    }
}

impl AddAssign for Figures {
    fn add_assign(&mut self, other: Self) {
        self.revenue += other.revenue;
        self.cost_of_sales += other.cost_of_sales;
        self.other_costs += other.other_costs;
        self.overhead += other.overhead;
    }
}

impl Sum for Figures {
    fn sum<I: Iterator<Item = Self>>(parts: I) -> Self {
        let mut total = Self::default();
        parts.for_each(|part| total += part);
        total
    }
}

/// The row index of each record, given its code. Records with the same non-empty code share a row. Rows are numbered
/// from 0 in the order of their first record.
pub fn merge_by_code<'a>(codes: impl IntoIterator<Item = Option<&'a str>>) -> Vec<usize> {
    let mut indexes_by_code: HashMap<&str, usize> = HashMap::new();
    let mut row_count = 0;
    let assign_row = |code: Option<&'a str>| {
        let row_index = match code.filter(|code| !code.is_empty()) {
            Some(code) => *indexes_by_code.entry(code).or_insert(row_count),
            None => row_count,
        };
        row_count = row_count.max(row_index + 1);
        row_index
    };
    codes.into_iter().map(assign_row).collect()
}

/// Rounds translated amounts so that they sum to their exact total plus `adjustment`, which is what rounding month by
/// month adds to the same total in Profit & Loss. The parts that rounding moved furthest give or take the residue.
pub fn round_parts(exact_parts: &[Decimal], adjustment: Decimal, currency: Currency) -> Vec<Decimal> {
    let mut parts: Vec<Decimal> = exact_parts.iter().map(|part| currency.round(*part)).collect();
    let total = currency.round(exact_parts.iter().sum::<Decimal>() + adjustment);
    let mut residue = total - parts.iter().sum::<Decimal>();
    if residue.is_zero() {
        return parts;
    }
    let step = Decimal::new(if residue > Decimal::ZERO { 1 } else { -1 }, currency.decimal_count());
    let has_amounts = exact_parts.iter().any(|part| !part.is_zero());
    let mut indexes: Vec<usize> =
        (0..parts.len()).filter(|index| !has_amounts || !exact_parts[*index].is_zero()).collect();
    indexes.sort_by_cached_key(|index| (parts[*index] - exact_parts[*index]) * step);
    for index in indexes.into_iter().cycle() {
        if residue.is_zero() {
            break;
        }
        parts[index] += step;
        residue -= step;
    }
    parts
}

#[cfg(test)]
mod tests;
