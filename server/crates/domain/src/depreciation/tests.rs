use proptest::prelude::*;
use rust_decimal::dec;

use super::{DepreciationMethod::*, *};
use crate::testing::create_proptest_config;

fn parse_month(text: &str) -> Month {
    text.parse().unwrap()
}

fn create_terms(cost: Decimal, life_months: i32, method: DepreciationMethod) -> DepreciationTerms {
    let in_service_month = parse_month("2026-01");
    DepreciationTerms { currency: Currency::USD, cost, salvage: Decimal::ZERO, in_service_month, life_months, method }
}

fn list_amounts(terms: DepreciationTerms) -> Vec<Decimal> {
    terms.list_charges(Decimal::ZERO, None).map(|charge| charge.amount).collect()
}

#[test]
fn straight_line_leaves_the_residue_to_the_last_month() {
    let expected = [vec![dec!(27.78); 35], vec![dec!(27.70)]].concat();
    assert_eq!(list_amounts(create_terms(dec!(1000), 36, Straight)), expected);
}

#[test]
fn declining_balance_switches_to_straight_line() {
    let expected = [dec!(400), dec!(266.67), dec!(177.78), dec!(118.52), dec!(118.52), dec!(118.51)];
    assert_eq!(list_amounts(create_terms(dec!(1200), 6, Declining)), expected);
}

#[test]
fn declining_balance_stops_at_salvage() {
    let terms = DepreciationTerms { salvage: dec!(600), ..create_terms(dec!(1200), 6, Declining) };
    assert_eq!(list_amounts(terms), [dec!(400), dec!(200)]);
}

#[test]
fn depreciation_starts_in_the_in_service_month() {
    let first = create_terms(dec!(1200), 12, Straight).list_charges(Decimal::ZERO, Some(parse_month("2025-06"))).next();
    assert_eq!(first, Some(Charge { month: parse_month("2026-01"), amount: dec!(100) }));
}

#[test]
fn straight_line_spreads_an_imported_remainder_over_the_remaining_life() {
    let charges = create_terms(dec!(1200), 12, Straight).list_charges(dec!(600), Some(parse_month("2026-09")));
    assert_eq!(charges.map(|charge| charge.amount).collect::<Vec<_>>(), [dec!(200); 3]);
}

#[test]
fn remainder_after_the_end_of_life_falls_in_the_next_month() {
    let charges = create_terms(dec!(1200), 12, Straight).list_charges(dec!(1150), Some(parse_month("2027-03")));
    assert_eq!(charges.collect::<Vec<_>>(), [Charge { month: parse_month("2027-04"), amount: dec!(50) }]);
}

fn generate_terms() -> impl Strategy<Value = DepreciationTerms> {
    let minor_units = prop_oneof![1..200_i64, 1..10_000_000_000_i64];
    let currency = prop::sample::select(vec!["USD", "JPY", "KWD"]);
    (minor_units, 0..=100_i64, 1..=240_i32, prop::sample::select(vec![Straight, Declining]), currency).prop_map(
        |(cost, salvage_percent, life_months, method, code)| {
            let currency: Currency = code.parse().unwrap();
            let to_amount = |units| Decimal::new(units, currency.decimal_count());
            let salvage = to_amount(cost * salvage_percent / 100);
            DepreciationTerms { currency, salvage, ..create_terms(to_amount(cost), life_months, method) }
        },
    )
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn charges_total_cost_less_salvage(terms in generate_terms()) {
        prop_assert_eq!(list_amounts(terms).iter().sum::<Decimal>(), terms.cost - terms.salvage);
    }

    #[test]
    fn charges_are_positive_amounts_of_the_currency(terms in generate_terms()) {
        let is_valid = |amount: &Decimal| *amount > Decimal::ZERO && terms.currency.can_represent(*amount);
        prop_assert!(list_amounts(terms).iter().all(is_valid));
    }

    #[test]
    fn resuming_after_any_month_gives_the_same_charges(terms in generate_terms(), posted_count in 1..240_usize) {
        let charges: Vec<Charge> = terms.list_charges(Decimal::ZERO, None).collect();
        let (posted, expected) = charges.split_at(posted_count.min(charges.len()));
        let accumulated = posted.iter().map(|charge| charge.amount).sum();
        let resumed: Vec<Charge> = terms.list_charges(accumulated, posted.last().map(|charge| charge.month)).collect();
        prop_assert_eq!(resumed, expected);
    }
}
