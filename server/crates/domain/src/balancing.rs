//! Converting the lines of an entry to the base currency so that they balance exactly.

use std::collections::HashMap;

use rust_decimal::{Decimal, dec};

use crate::{currency::Currency, fx::convert_amount};

/// A manual entry that is out by at most this much in the base currency posts with a Rounding line.
const ROUNDING_TOLERANCE: Decimal = dec!(0.01);

/// Amounts are positive for a debit and negative for a credit.
#[derive(Clone, Copy, Debug)]
pub struct BalancingLine {
    pub amount: Decimal,
    pub currency: Currency,
    /// Units of the base currency for one unit of `currency`.
    pub rate: Decimal,
    /// Replaces the conversion, and is never adjusted.
    pub fixed_base_amount: Option<Decimal>,
    pub is_control: bool,
}

#[derive(Debug, PartialEq)]
pub struct BalancedAmounts {
    /// One for each line, in order.
    pub base_amounts: Vec<Decimal>,
    /// Debits less credits after the conversion residue is placed. Zero when the entry balances.
    pub difference: Decimal,
}

/// Whether a Rounding line of `-difference` may complete a manual entry.
pub fn is_within_tolerance(difference: Decimal) -> bool {
    difference.abs() <= ROUNDING_TOLERANCE
}

/// Converts each line, and places the residue that rounding the conversions leaves.
///
/// Foreign lines that balance among themselves at one rate absorb their own residue. With `is_generated`, any
/// further difference small enough to be conversion rounding is placed too.
pub fn balance_lines(lines: &[BalancingLine], base_currency: Currency, is_generated: bool) -> BalancedAmounts {
    let convert = |line: &BalancingLine| match line.fixed_base_amount {
        Some(base_amount) => base_currency.round(base_amount),
        None => convert_amount(line.amount, line.rate, base_currency),
    };
    let mut base_amounts: Vec<Decimal> = lines.iter().map(convert).collect();

    let converted_indexes: Vec<usize> = (0..lines.len())
        .filter(|index| lines[*index].currency != base_currency && lines[*index].fixed_base_amount.is_none())
        .collect();
    let mut groups: HashMap<(Currency, Decimal), Vec<usize>> = HashMap::new();
    for index in &converted_indexes {
        groups.entry((lines[*index].currency, lines[*index].rate)).or_default().push(*index);
    }
    for indexes in groups.values() {
        if indexes.iter().map(|index| lines[*index].amount).sum::<Decimal>().is_zero() {
            let residue = indexes.iter().map(|index| base_amounts[*index]).sum();
            place_residue(residue, indexes, lines, &mut base_amounts);
        }
    }

    if is_generated {
        let residue: Decimal = base_amounts.iter().sum();
        let foreign_line_count = lines.iter().filter(|line| line.currency != base_currency).count();
        let maximum_residue = Decimal::new(5, base_currency.decimal_count() + 1) * Decimal::from(foreign_line_count);
        if residue.abs() <= maximum_residue {
            place_residue(residue, &converted_indexes, lines, &mut base_amounts);
        }
    }
    BalancedAmounts { difference: base_currency.round(base_amounts.iter().sum()), base_amounts }
}

/// Takes `residue` out of the largest non-control line among `indexes`, the first on a tie. A control line must
/// equal its subledger, so it is chosen only when there is no other.
fn place_residue(residue: Decimal, indexes: &[usize], lines: &[BalancingLine], base_amounts: &mut [Decimal]) {
    let largest = indexes.iter().min_by_key(|index| (lines[**index].is_control, -base_amounts[**index].abs()));
    if let Some(index) = largest {
        base_amounts[*index] -= residue;
    }
}

#[cfg(test)]
mod tests;
