use proptest::prelude::*;

use super::*;
use crate::testing::create_proptest_config;

fn create_base_line(amount: Decimal) -> BalancingLine {
    BalancingLine { amount, currency: Currency::USD, rate: Decimal::ONE, fixed_base_amount: None, is_control: false }
}

fn create_euro_line(amount: Decimal, rate: Decimal) -> BalancingLine {
    BalancingLine { currency: Currency::EUR, rate, ..create_base_line(amount) }
}

fn balance_manual(lines: &[BalancingLine]) -> BalancedAmounts {
    balance_lines(lines, Currency::USD, false)
}

#[test]
fn tenths_balance_exactly() {
    let lines = [dec!(0.10), dec!(0.20), dec!(-0.30)].map(create_base_line);
    assert_eq!(balance_manual(&lines).difference, dec!(0));
}

#[test]
fn a_difference_of_one_cent_is_within_tolerance() {
    assert!(is_within_tolerance(balance_manual(&[dec!(100.00), dec!(-99.99)].map(create_base_line)).difference));
}

#[test]
fn a_difference_of_two_cents_exceeds_the_tolerance() {
    assert!(!is_within_tolerance(balance_manual(&[dec!(99.98), dec!(-100.00)].map(create_base_line)).difference));
}

#[test]
fn residue_goes_to_the_first_of_the_largest_non_control_lines() {
    let mut lines =
        [dec!(100.00), dec!(-33.35), dec!(-33.35), dec!(-33.30)].map(|amount| create_euro_line(amount, dec!(1.10)));
    lines[0].is_control = true;
    let balanced = balance_lines(&lines, Currency::USD, true);
    assert_eq!(balanced.base_amounts, [dec!(110.00), dec!(-36.68), dec!(-36.69), dec!(-36.63)]);
}

#[test]
fn a_manual_entry_balanced_in_a_foreign_currency_needs_no_rounding_line() {
    let lines =
        [dec!(100.00), dec!(-33.35), dec!(-33.35), dec!(-33.30)].map(|amount| create_euro_line(amount, dec!(1.10)));
    assert_eq!(balance_manual(&lines).base_amounts, [dec!(110.01), dec!(-36.69), dec!(-36.69), dec!(-36.63)]);
}

#[test]
fn a_rate_difference_is_not_a_residue() {
    let lines = [create_euro_line(dec!(100), dec!(1.10)), create_euro_line(dec!(-100), dec!(1.20))];
    assert_eq!(balance_lines(&lines, Currency::USD, true).difference, dec!(-10.00));
}

#[test]
fn a_fixed_base_amount_never_takes_the_residue() {
    let mut lines =
        [dec!(100.00), dec!(-33.35), dec!(-33.35), dec!(-33.30)].map(|amount| create_euro_line(amount, dec!(1.10)));
    lines[0].fixed_base_amount = Some(dec!(110.00));
    let balanced = balance_lines(&lines, Currency::USD, true);
    assert_eq!(balanced.base_amounts, [dec!(110.00), dec!(-36.68), dec!(-36.69), dec!(-36.63)]);
}

#[test]
fn a_generated_entry_in_the_base_currency_is_never_adjusted() {
    let lines = [dec!(100.00), dec!(-99.99)].map(create_base_line);
    assert_eq!(balance_lines(&lines, Currency::USD, true).difference, dec!(0.01));
}

fn create_balanced_euro_lines() -> impl Strategy<Value = Vec<BalancingLine>> {
    (prop::collection::vec(1i64..10_000_000, 1..20), 1i64..2_000_000).prop_map(|(cents, rate)| {
        let create_line = |cents: i64| create_euro_line(Decimal::new(cents, 2), Decimal::new(rate, 4));
        let receivable = BalancingLine { is_control: true, ..create_line(cents.iter().sum()) };
        std::iter::once(receivable).chain(cents.iter().map(|cents| create_line(-cents))).collect()
    })
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn lines_balanced_in_a_foreign_currency_balance_in_the_base_currency(lines in create_balanced_euro_lines()) {
        prop_assert_eq!(balance_manual(&lines).base_amounts.iter().sum::<Decimal>(), dec!(0));
    }

    #[test]
    fn a_control_line_keeps_its_own_conversion(lines in create_balanced_euro_lines()) {
        let exact_amount = lines[0].amount * lines[0].rate;
        prop_assert!((balance_manual(&lines).base_amounts[0] - exact_amount).abs() <= dec!(0.005));
    }
}
