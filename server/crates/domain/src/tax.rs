//! Line amounts and tax on invoices and bills.

use std::collections::BTreeMap;

use rust_decimal::Decimal;

use crate::{currency::Currency, split::split_amount};

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct TaxRate {
    pub percent: Decimal,
    /// Whether prices already contain the tax.
    pub is_inclusive: bool,
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct TaxedAmount {
    pub net: Decimal,
    pub tax: Decimal,
}

pub fn calculate_line_amount(
    quantity: Decimal,
    unit_price: Decimal,
    discount_percent: Decimal,
    currency: Currency,
) -> Decimal {
    currency.round(quantity * unit_price * ((Decimal::ONE_HUNDRED - discount_percent) / Decimal::ONE_HUNDRED))
}

/// Tax is rounded once per rate for the whole document, and then shared among that rate's lines.
pub fn calculate_tax(lines: &[(Decimal, Option<TaxRate>)], currency: Currency) -> Vec<TaxedAmount> {
    let zero = currency.round(Decimal::ZERO);
    let mut results: Vec<TaxedAmount> =
        lines.iter().map(|(amount, _)| TaxedAmount { net: *amount, tax: zero }).collect();
    let mut indexes_by_rate: BTreeMap<TaxRate, Vec<usize>> = BTreeMap::new();
    for (index, rate) in lines.iter().enumerate().filter_map(|(index, (_, rate))| Some((index, (*rate)?))) {
        indexes_by_rate.entry(rate).or_default().push(index);
    }

    for (rate, indexes) in indexes_by_rate {
        let amounts: Vec<Decimal> = indexes.iter().map(|index| lines[*index].0).collect();
        let divisor = if rate.is_inclusive { Decimal::ONE_HUNDRED + rate.percent } else { Decimal::ONE_HUNDRED };
        let total_tax = amounts.iter().sum::<Decimal>() * rate.percent / divisor;
        for (index, tax) in indexes.into_iter().zip(split_amount(total_tax, &amounts, currency).unwrap_or_default()) {
            results[index].tax = tax;
            if rate.is_inclusive {
                results[index].net -= tax;
            }
        }
    }
    results
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn inclusive_tax_comes_out_of_the_price() {
        let rate = TaxRate { percent: dec!(20), is_inclusive: true };
        let expected = TaxedAmount { net: dec!(83.33), tax: dec!(16.67) };
        assert_eq!(calculate_tax(&[(dec!(100.00), Some(rate))], Currency::USD), [expected]);
    }

    #[test]
    fn tax_is_rounded_per_rate_and_not_per_line() {
        let rate = TaxRate { percent: dec!(7.5), is_inclusive: false };
        let results = calculate_tax(&[(dec!(0.99), Some(rate)); 10], Currency::USD);
        assert_eq!(results.iter().map(|result| result.tax).sum::<Decimal>(), dec!(0.74));
    }

    #[test]
    fn line_amount_is_rounded_after_the_discount() {
        assert_eq!(calculate_line_amount(dec!(3), dec!(9.99), dec!(12.5), Currency::USD), dec!(26.22));
    }
}
