//! FIFO costing. A layer stores its remaining value, so rounding never accumulates.

use std::{iter::Sum, ops};

use rust_decimal::Decimal;

use crate::{
    currency::{Currency, round_decimal},
    split::split_amount,
};

/// A quantity with its total value.
#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Holding {
    pub quantity: Decimal,
    pub value: Decimal,
}

impl Holding {
    pub fn new(quantity: Decimal, value: Decimal) -> Self {
        Self { quantity, value }
    }

    /// At most `quantity` units at the average cost. The last unit takes what is left.
    pub fn take_units(self, quantity: Decimal, currency: Currency) -> Self {
        if quantity >= self.quantity {
            return self;
        }
        Self::new(quantity, currency.round(self.value * quantity / self.quantity))
    }

    /// `None` when `quantity` is zero.
    pub fn get_unit_cost(self, currency: Currency) -> Option<Decimal> {
        Some(pad_unit_price(round_decimal(self.value.checked_div(self.quantity)?, 4), currency))
    }
}

/// Gives `price` at least the decimals of `currency`, and no trailing zeros beyond them.
pub fn pad_unit_price(price: Decimal, currency: Currency) -> Decimal {
    if currency.can_represent(price) { currency.round(price) } else { price.normalize() }
}

impl ops::Add for Holding {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self::new(self.quantity + other.quantity, self.value + other.value)
    }
}

impl ops::Neg for Holding {
    type Output = Self;

    fn neg(self) -> Self {
        Self::new(Decimal::ZERO - self.quantity, Decimal::ZERO - self.value)
    }
}

impl Sum for Holding {
    fn sum<Holdings: Iterator<Item = Self>>(holdings: Holdings) -> Self {
        holdings.fold(Self::default(), ops::Add::add)
    }
}

#[derive(Debug, PartialEq)]
pub struct Shortage {
    pub available_quantity: Decimal,
}

/// Takes `quantity` from `layers` in order. Returns one part for each layer up to the last one needed.
pub fn consume_layers(layers: &[Holding], quantity: Decimal, currency: Currency) -> Result<Vec<Holding>, Shortage> {
    let (mut parts, mut missing_quantity) = (Vec::new(), quantity);
    for layer in layers {
        if missing_quantity.is_zero() {
            break;
        }
        let part = layer.take_units(missing_quantity, currency);
        missing_quantity -= part.quantity;
        parts.push(part);
    }
    if missing_quantity.is_zero() {
        Ok(parts)
    } else {
        Err(Shortage { available_quantity: quantity - missing_quantity })
    }
}

/// Shares a change of a lot's cost among the `holdings` of its units. No holding falls below zero, so the shares sum to
/// less than a reduction that exceeds their value.
pub fn allocate_variance(variance: Decimal, holdings: &[Holding], currency: Currency) -> Vec<Decimal> {
    let total_value = holdings.iter().map(|holding| holding.value).sum::<Decimal>();
    let get_weight = |holding: &Holding| if variance < Decimal::ZERO { holding.value } else { holding.quantity };
    let weights: Vec<Decimal> = holdings.iter().map(get_weight).collect();
    split_amount(variance.max(-total_value), &weights, currency).unwrap_or_else(|| vec![Decimal::ZERO; holdings.len()])
}

/// Whether `difference` is more than `tolerance_percent` of `expected`.
pub fn exceeds_tolerance(difference: Decimal, expected: Decimal, tolerance_percent: Decimal) -> bool {
    difference * Decimal::ONE_HUNDRED > expected * tolerance_percent
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use rust_decimal::dec;

    use super::*;
    use crate::testing::create_proptest_config;

    const USD: Currency = Currency::USD;

    #[test]
    fn last_unit_takes_the_remaining_value() {
        let mut layer = Holding::new(dec!(3), dec!(10.00));
        let costs = [(); 3].map(|()| {
            let part = layer.take_units(dec!(1), USD);
            layer = layer + -part;
            part.value
        });
        assert_eq!(costs, [dec!(3.33), dec!(3.34), dec!(3.33)]);
    }

    #[test]
    fn issue_consumes_the_first_layer_first() {
        let layers = [Holding::new(dec!(5), dec!(50)), Holding::new(dec!(5), dec!(60))];
        assert_eq!(consume_layers(&layers, dec!(7), USD), Ok(vec![layers[0], Holding::new(dec!(2), dec!(24))]));
    }

    #[test]
    fn shortage_reports_the_available_quantity() {
        let result = consume_layers(&[Holding::new(dec!(5), dec!(50))], dec!(7), USD);
        assert_eq!(result, Err(Shortage { available_quantity: dec!(5) }));
    }

    #[test]
    fn increase_is_shared_by_quantity() {
        let holdings = [Holding::new(dec!(6), dec!(0)), Holding::new(dec!(4), dec!(0))];
        assert_eq!(allocate_variance(dec!(10), &holdings, USD), [dec!(6), dec!(4)]);
    }

    #[test]
    fn difference_at_the_tolerance_is_accepted() {
        assert!(!exceeds_tolerance(dec!(0.20), dec!(10), dec!(2)));
    }

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn reduction_leaves_no_negative_value(
            cents in 0i64..5_000,
            layers in prop::collection::vec((1i64..50, 0i64..1_000), 1..8),
        ) {
            let holdings: Vec<Holding> =
                layers.into_iter().map(|(quantity, value)| Holding::new(quantity.into(), Decimal::new(value, 2))).collect();
            for (holding, share) in holdings.iter().zip(allocate_variance(Decimal::new(-cents, 2), &holdings, USD)) {
                prop_assert!(holding.value + share >= Decimal::ZERO);
            }
        }
    }
}
