//! How much of the profit rests on how few rows.

use rust_decimal::Decimal;

/// The share of the profit whose earners are counted.
pub const CORE_PERCENT: u32 = 80;

#[derive(Debug, PartialEq)]
pub struct Concentration {
    /// The running total after each row.
    pub cumulative_margins: Vec<Decimal>,
    /// The sum of the positive margins, which is the top of the curve.
    pub profit: Decimal,
    /// The sum of the negative margins.
    pub losses: Decimal,
    pub loss_count: usize,
    /// The fewest rows that earn `CORE_PERCENT` of `profit`.
    pub core_count: usize,
}

/// `margins` are in descending order.
pub fn measure_concentration(margins: &[Decimal]) -> Concentration {
    let cumulative_margins: Vec<Decimal> = (margins.iter())
        .scan(Decimal::ZERO, |total, margin| {
            *total += margin;
            Some(*total)
        })
        .collect();
    let profit: Decimal = margins.iter().filter(|margin| **margin > Decimal::ZERO).sum();
    let list_losses = || margins.iter().filter(|margin| **margin < Decimal::ZERO);
    let core_profit = profit * Decimal::from(CORE_PERCENT) / Decimal::ONE_HUNDRED;
    let last_core_index = cumulative_margins.iter().position(|total| *total >= core_profit && !profit.is_zero());
    Concentration {
        profit,
        losses: list_losses().sum(),
        loss_count: list_losses().count(),
        core_count: last_core_index.map_or(0, |index| index + 1),
        cumulative_margins,
    }
}
