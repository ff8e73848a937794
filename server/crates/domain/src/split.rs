//! Splitting an amount into parts that sum to it exactly.

use rust_decimal::Decimal;

use crate::currency::Currency;

/// Splits `amount` in proportion to `weights` by largest remainder; the earlier part wins a tie.
///
/// `amount` is first rounded to `currency`. Weights may have either sign. Returns `None` when they sum to zero,
/// or so nearly that a part overflows.
pub fn split_amount(amount: Decimal, weights: &[Decimal], currency: Currency) -> Option<Vec<Decimal>> {
    let minor_unit = Decimal::new(1, currency.decimal_count());
    let unit_count = currency.round(amount.abs()) / minor_unit;
    let total_weight: Decimal = weights.iter().sum();
    if total_weight.is_zero() {
        return None;
    }

    let shares = weights.iter().map(|weight| divide_share(unit_count, *weight, total_weight));
    let (mut parts, remainders): (Vec<Decimal>, Vec<Decimal>) = shares.collect::<Option<_>>()?;

    let mut indexes: Vec<usize> = (0..weights.len()).collect();
    indexes.sort_by_key(|index| std::cmp::Reverse(remainders[*index]));
    let undistributed_count = usize::try_from(unit_count - parts.iter().sum::<Decimal>()).ok()?;
    for index in indexes.into_iter().take(undistributed_count) {
        parts[index] += Decimal::ONE;
    }

    let signed_unit = if amount < Decimal::ZERO { -minor_unit } else { minor_unit };
    Some(parts.into_iter().map(|part| currency.round(part * signed_unit)).collect())
}

/// The whole units and the fractional remainder of `unit_count * weight / total_weight`.
fn divide_share(unit_count: Decimal, weight: Decimal, total_weight: Decimal) -> Option<(Decimal, Decimal)> {
    let Some(product) = unit_count.checked_mul(weight) else {
        let share = unit_count.checked_mul(weight.checked_div(total_weight)?)?;
        return Some((share.floor(), share - share.floor()));
    };
    // The remainder comes from the exact product: a quotient keeps fewer decimals as it grows, which breaks ties.
    let units = product.checked_div(total_weight)?.floor();
    Some((units, (product - units * total_weight) / total_weight))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use rust_decimal::dec;

    use super::*;
    use crate::testing::create_proptest_config;

    #[test]
    fn split_gives_the_odd_cent_to_the_first_of_equal_weights() {
        let parts = split_amount(dec!(100.00), &[dec!(1), dec!(1), dec!(1)], Currency::USD);
        assert_eq!(parts, Some(vec![dec!(33.34), dec!(33.33), dec!(33.33)]));
    }

    #[test]
    fn split_gives_the_odd_cent_to_the_largest_remainder() {
        assert_eq!(split_amount(dec!(0.10), &[dec!(1), dec!(2)], Currency::USD), Some(vec![dec!(0.03), dec!(0.07)]));
    }

    #[test]
    fn split_treats_equal_remainders_of_unequal_weights_as_a_tie() {
        let parts = split_amount(dec!(1.00), &[dec!(298), dec!(1), dec!(1)], Currency::USD);
        assert_eq!(parts, Some(vec![dec!(1.00), dec!(0.00), dec!(0.00)]));
    }

    #[test]
    fn split_of_a_negative_amount_mirrors_the_positive_one() {
        let parts = split_amount(dec!(-100.00), &[dec!(1), dec!(1), dec!(1)], Currency::USD);
        assert_eq!(parts, Some(vec![dec!(-33.34), dec!(-33.33), dec!(-33.33)]));
    }

    #[test]
    fn split_returns_none_when_weights_sum_to_zero() {
        assert_eq!(split_amount(dec!(100), &[dec!(5), dec!(-5)], Currency::USD), None);
    }

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn split_parts_sum_to_the_amount(
            cents in -1_000_000_000_000_000i64..1_000_000_000_000_000,
            weights in prop::collection::vec(-1_000_000i64..1_000_000_000_000_000, 1..12),
        ) {
            let weights: Vec<Decimal> = weights.into_iter().map(|weight| Decimal::new(weight, 2)).collect();
            let amount = Decimal::new(cents, 2);
            let parts = split_amount(amount, &weights, Currency::USD).unwrap();
            prop_assert_eq!(parts.iter().sum::<Decimal>(), amount);
        }

        #[test]
        fn split_parts_are_within_a_cent_of_their_exact_share(
            cents in 0i64..10_000_000,
            weights in prop::collection::vec(1i64..1_000, 1..12),
        ) {
            let total: i64 = weights.iter().sum();
            let decimal_weights: Vec<Decimal> = weights.iter().copied().map(Decimal::from).collect();
            let parts = split_amount(Decimal::new(cents, 2), &decimal_weights, Currency::USD).unwrap();
            for (part, weight) in parts.iter().zip(&weights) {
                prop_assert!((part.mantissa() as i64 * total - cents * weight).abs() < total);
            }
        }
    }
}
