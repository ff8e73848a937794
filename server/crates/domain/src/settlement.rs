//! Clearing an amount that is held in two currencies: an open document, or a foreign bank balance.

use rust_decimal::Decimal;

use crate::{currency::Currency, fx::convert_amount};

/// An amount in its own currency, and what the books carry it at in the base currency.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct CarriedAmount {
    pub amount: Decimal,
    pub base_amount: Decimal,
}

impl CarriedAmount {
    /// The base amount that settling `amount` of a document booked at `rate` clears. The last part takes all that is left.
    pub fn get_cleared_base(self, amount: Decimal, rate: Decimal, base_currency: Currency) -> Decimal {
        if amount == self.amount {
            self.base_amount
        } else {
            convert_amount(amount, rate, base_currency).min(self.base_amount)
        }
    }

    /// The share of the base amount that `amount` stands for.
    pub fn get_base_share(self, amount: Decimal, base_currency: Currency) -> Decimal {
        base_currency.round(self.base_amount * amount.checked_div(self.amount).unwrap_or_default())
    }

    /// The base amount at which `movement` changes this bank balance. What reduces the balance leaves at its average
    /// cost, and the rest keeps its market value. Both are signed, positive for money in.
    pub fn value_movement(self, movement: Self, base_currency: Currency) -> Decimal {
        if self.amount.is_zero() || self.amount.is_sign_negative() == movement.amount.is_sign_negative() {
            return movement.base_amount;
        }
        let reduction = if movement.amount.abs() < self.amount.abs() { movement.amount } else { -self.amount };
        self.get_base_share(reduction, base_currency)
            + movement.get_base_share(movement.amount - reduction, base_currency)
    }
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    const BALANCE: CarriedAmount = CarriedAmount { amount: dec!(2000), base_amount: dec!(2300) };

    #[test]
    fn last_settlement_clears_the_remaining_base_amount() {
        let open = CarriedAmount { amount: dec!(33.34), base_amount: dec!(37.05) };
        assert_eq!(open.get_cleared_base(dec!(33.34), dec!(1.1111), Currency::USD), dec!(37.05));
    }

    #[test]
    fn withdrawal_leaves_at_the_average_cost() {
        let movement = CarriedAmount { amount: dec!(-500), base_amount: dec!(-590) };
        assert_eq!(BALANCE.value_movement(movement, Currency::USD), dec!(-575));
    }

    #[test]
    fn deposit_keeps_its_market_value() {
        let movement = CarriedAmount { amount: dec!(500), base_amount: dec!(590) };
        assert_eq!(BALANCE.value_movement(movement, Currency::USD), dec!(590));
    }

    #[test]
    fn overdraft_beyond_the_balance_keeps_its_market_value() {
        let movement = CarriedAmount { amount: dec!(-2500), base_amount: dec!(-3000) };
        assert_eq!(BALANCE.value_movement(movement, Currency::USD), dec!(-2900));
    }
}
