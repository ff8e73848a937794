use chrono::Days;
use proptest::prelude::*;
use rust_decimal::dec;

use super::{
    RateSource::{Fetched, Manual},
    *,
};
use crate::testing::create_proptest_config;

const EUR: Currency = Currency::EUR;
const GBP: Currency = Currency::GBP;
const USD: Currency = Currency::USD;

fn parse_date(text: &str) -> NaiveDate {
    text.parse().unwrap()
}

fn create_table(rates: &[(&str, Currency, Currency, Decimal, RateSource)]) -> RateTable {
    RateTable::new(rates.iter().map(|&(date, base, quote, rate, source)| StoredRate {
        date: parse_date(date),
        base,
        quote,
        rate,
        source,
    }))
}

#[test]
fn convert_rounds_to_a_currency_without_decimals() {
    assert_eq!(convert_amount(dec!(10.01), dec!(151.37), "JPY".parse().unwrap()).to_string(), "1515");
}

#[test]
fn convert_rounds_to_a_currency_with_three_decimals() {
    assert_eq!(convert_amount(dec!(99.99), dec!(0.30745), "KWD".parse().unwrap()).to_string(), "30.742");
}

#[test]
fn convert_rounds_each_line_before_the_total() {
    let total: Decimal = (0..3).map(|_| convert_amount(dec!(1.5), dec!(0.99), USD)).sum();
    assert_eq!(total, dec!(4.47));
}

#[test]
fn find_rate_prefers_manual_over_fetched_on_the_same_date() {
    let table =
        create_table(&[("2026-03-02", EUR, USD, dec!(1.2), Manual), ("2026-03-02", EUR, USD, dec!(1.1), Fetched)]);
    assert_eq!(table.find_rate(EUR, USD, parse_date("2026-03-02")).unwrap().rate, dec!(1.2));
}

#[test]
fn find_rate_prefers_a_manual_inverse_over_a_fetched_direct_rate() {
    let table =
        create_table(&[("2026-03-02", EUR, USD, dec!(1.1), Fetched), ("2026-03-02", USD, EUR, dec!(0.8), Manual)]);
    assert_eq!(table.find_rate(EUR, USD, parse_date("2026-03-02")).unwrap().rate, dec!(1.25));
}

#[test]
fn find_rate_prefers_a_newer_fetched_rate_over_an_older_manual_one() {
    let table =
        create_table(&[("2026-03-01", EUR, USD, dec!(1.2), Manual), ("2026-03-02", EUR, USD, dec!(1.1), Fetched)]);
    assert_eq!(table.find_rate(EUR, USD, parse_date("2026-03-02")).unwrap().rate, dec!(1.1));
}

#[test]
fn find_rate_flags_the_latest_prior_rate() {
    let table =
        create_table(&[("2026-03-02", EUR, USD, dec!(1.1), Fetched), ("2026-03-09", EUR, USD, dec!(1.3), Fetched)]);
    let found = table.find_rate(EUR, USD, parse_date("2026-03-08")).unwrap();
    assert_eq!((found.rate, found.date, found.is_prior), (dec!(1.1), parse_date("2026-03-02"), true));
}

#[test]
fn find_rate_returns_none_before_the_first_rate() {
    let table = create_table(&[("2026-03-02", EUR, USD, dec!(1.1), Fetched)]);
    assert_eq!(table.find_rate(EUR, USD, parse_date("2026-03-01")), None);
}

#[test]
fn inverse_rate_is_unrounded() {
    let yen: Currency = "JPY".parse().unwrap();
    let table = create_table(&[("2026-03-02", USD, yen, dec!(151.37), Fetched)]);
    let rate = table.find_rate(yen, USD, parse_date("2026-03-02")).unwrap().rate;
    assert_eq!(convert_amount(dec!(1000000), rate, USD), dec!(6606.33));
    assert_eq!(convert_amount(dec!(151370000000), rate, USD), dec!(1000000000.00));
}

#[test]
fn cross_rate_goes_through_a_shared_currency() {
    let table =
        create_table(&[("2026-03-02", EUR, USD, dec!(1.1), Fetched), ("2026-03-02", EUR, GBP, dec!(0.88), Fetched)]);
    let found = table.find_rate(GBP, USD, parse_date("2026-03-02")).unwrap();
    assert_eq!((found.rate, found.via, found.is_prior), (dec!(1.25), Some(EUR), false));
}

#[test]
fn cross_rate_is_flagged_when_one_leg_is_prior() {
    let table =
        create_table(&[("2026-03-02", EUR, USD, dec!(1.1), Fetched), ("2026-03-01", EUR, GBP, dec!(0.88), Fetched)]);
    assert!(table.find_rate(GBP, USD, parse_date("2026-03-02")).unwrap().is_prior);
}

#[test]
fn find_rate_prefers_the_stored_pair_over_a_cross_rate() {
    let table = create_table(&[
        ("2026-03-02", EUR, USD, dec!(1.1), Manual),
        ("2026-03-02", EUR, GBP, dec!(0.88), Fetched),
        ("2026-03-02", GBP, USD, dec!(1.3), Fetched),
    ]);
    assert_eq!(table.find_rate(GBP, USD, parse_date("2026-03-02")).unwrap().rate, dec!(1.3));
}

#[test]
fn average_rate_counts_only_the_stored_days_of_the_month() {
    let table = create_table(&[
        ("2026-02-27", EUR, USD, dec!(2.0), Fetched),
        ("2026-03-02", EUR, USD, dec!(1.1), Fetched),
        ("2026-03-30", EUR, USD, dec!(1.2), Fetched),
    ]);
    let found = table.find_average_rate(EUR, USD, "2026-03".parse().unwrap()).unwrap();
    assert_eq!((found.rate, found.is_prior), (dec!(1.15), false));
}

#[test]
fn average_rate_of_a_month_without_rates_is_the_flagged_prior_rate() {
    let table = create_table(&[("2026-02-27", EUR, USD, dec!(1.1), Fetched)]);
    let found = table.find_average_rate(EUR, USD, "2026-03".parse().unwrap()).unwrap();
    assert_eq!((found.rate, found.is_prior), (dec!(1.1), true));
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn find_rate_equals_a_linear_search(
        rows in prop::collection::btree_map((0u64..20, any::<bool>()), 1i64..100_000, 0..20),
        day_index in 0u64..22,
    ) {
        let get_date = |index| parse_date("2026-03-01") + Days::new(index);
        let table = RateTable::new(rows.iter().rev().map(|(&(index, is_manual), &rate)| StoredRate {
            date: get_date(index),
            base: EUR,
            quote: USD,
            rate: Decimal::new(rate, 4),
            source: if is_manual { Manual } else { Fetched },
        }));
        let expected = rows.iter().rfind(|((index, _), _)| *index <= day_index).map(|(_, rate)| Decimal::new(*rate, 4));
        prop_assert_eq!(table.find_rate(EUR, USD, get_date(day_index)).map(|found| found.rate), expected);
    }
}
