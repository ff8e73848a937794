//! The formulas of the key performance indicators. One without a meaningful denominator has no value.

use rust_decimal::{Decimal, dec};

use crate::currency::round_decimal;

const DAYS_PER_YEAR: Decimal = dec!(365);

fn divide_by_positive(numerator: Decimal, denominator: Decimal, decimal_count: u32) -> Option<Decimal> {
    let quotient = numerator.checked_div(denominator).filter(|_| denominator > Decimal::ZERO)?;
    Some(round_decimal(quotient, decimal_count))
}

pub fn calculate_current_ratio(current_assets: Decimal, current_liabilities: Decimal) -> Option<Decimal> {
    divide_by_positive(current_assets, current_liabilities, 2)
}

/// How many days of `turnover`, which took `day_count` days, make up `balance`.
pub fn calculate_days_outstanding(balance: Decimal, turnover: Decimal, day_count: i64) -> Option<Decimal> {
    divide_by_positive(balance * Decimal::from(day_count), turnover, 0)
}

/// The average fall in cash a month. It is negative when cash grew.
pub fn calculate_monthly_burn(opening_cash: Decimal, closing_cash: Decimal, month_count: i32) -> Decimal {
    (opening_cash - closing_cash) / Decimal::from(month_count)
}

/// The months until `cash` is used up.
pub fn calculate_runway(cash: Decimal, monthly_burn: Decimal) -> Option<Decimal> {
    divide_by_positive(cash.max(Decimal::ZERO), monthly_burn, 1)
}

/// Turns a year, from the `cost_of_sales` of `day_count` days.
pub fn calculate_inventory_turns(
    cost_of_sales: Decimal,
    opening_inventory: Decimal,
    closing_inventory: Decimal,
    day_count: i64,
) -> Option<Decimal> {
    let average_inventory = (opening_inventory + closing_inventory) / Decimal::TWO;
    divide_by_positive(cost_of_sales * DAYS_PER_YEAR, average_inventory * Decimal::from(day_count), 1)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn current_ratio_needs_liabilities() {
        assert_eq!(calculate_current_ratio(dec!(500), dec!(0)), None);
    }

    #[test]
    fn half_of_a_quarter_is_45_days_outstanding() {
        assert_eq!(calculate_days_outstanding(dec!(45000), dec!(90000), 90), Some(dec!(45)));
    }

    #[test]
    fn runway_is_cash_over_the_average_burn() {
        assert_eq!(calculate_runway(dec!(7000), calculate_monthly_burn(dec!(14000), dec!(8000), 3)), Some(dec!(3.5)));
    }

    #[test]
    fn growing_cash_has_no_runway() {
        assert_eq!(calculate_runway(dec!(7000), dec!(-100)), None);
    }

    #[test]
    fn inventory_turns_are_annualized_over_the_average_stock() {
        assert_eq!(calculate_inventory_turns(dec!(7300), dec!(4000), dec!(6000), 73), Some(dec!(7.3)));
    }
}
