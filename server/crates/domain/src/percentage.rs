//! Margins and changes as percentages with one decimal.

use rust_decimal::Decimal;

use crate::currency::round_decimal;

/// `margin` as a percentage of `revenue`, or `None` when revenue is zero or negative.
pub fn calculate_margin_percent(margin: Decimal, revenue: Decimal) -> Option<Decimal> {
    (revenue > Decimal::ZERO).then(|| round_decimal(margin * Decimal::ONE_HUNDRED / revenue, 1))
}

/// The change as a percentage of the absolute prior value, or `None` when that is zero.
pub fn calculate_change_percent(value: Decimal, prior_value: Decimal) -> Option<Decimal> {
    calculate_margin_percent(value - prior_value, prior_value.abs())
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn margin_is_a_share_of_revenue() {
        assert_eq!(calculate_margin_percent(dec!(140), dec!(1000)), Some(dec!(14)));
    }

    #[test]
    fn negative_revenue_has_no_margin() {
        assert_eq!(calculate_margin_percent(dec!(-50), dec!(-100)), None);
    }

    #[test]
    fn a_smaller_loss_is_a_positive_change() {
        assert_eq!(calculate_change_percent(dec!(-50), dec!(-100)), Some(dec!(50)));
    }

    #[test]
    fn a_change_from_zero_has_no_percentage() {
        assert_eq!(calculate_change_percent(dec!(50), dec!(0)), None);
    }
}
