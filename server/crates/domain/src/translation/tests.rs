use proptest::prelude::*;
use rust_decimal::dec;

use super::*;
use crate::{
    account::AccountType::{Asset, Equity, Expense, Income, Liability},
    fx::{RateSource, StoredRate},
    testing::create_proptest_config,
};

fn parse_date(text: &str) -> NaiveDate {
    text.parse().unwrap()
}

fn parse_range(from: &str, to: &str) -> DateRange {
    DateRange { from: parse_date(from), to: parse_date(to) }
}

fn build_euro_rates(rates: &[(&str, Decimal)]) -> RateTable {
    RateTable::new(rates.iter().map(|(date, rate)| StoredRate {
        date: parse_date(date),
        base: Currency::EUR,
        quote: Currency::USD,
        rate: *rate,
        source: RateSource::Manual,
    }))
}

fn build_movement(key: &'static str, account_type: AccountType, date: &str, amount: Decimal) -> Movement<&'static str> {
    Movement { key, account_type, date: parse_date(date), amount, is_intercompany: false }
}

fn translate_income(rates: &RateTable, movements: &[Movement<&'static str>]) -> BTreeMap<&'static str, Decimal> {
    let year = parse_range("2026-01-01", "2026-12-31");
    Translator::new(rates, Currency::USD).translate_income(Currency::EUR, movements, year).unwrap()
}

/// Capital of 1,000 at 1.10, then profits of 500 at 1.15 in 2025 and 200 at 1.22 in 2026.
fn build_subsidiary() -> (RateTable, Vec<Movement<&'static str>>) {
    let rates = build_euro_rates(&[
        ("2025-01-02", dec!(1.10)),
        ("2025-06-15", dec!(1.15)),
        ("2025-12-31", dec!(1.20)),
        ("2026-06-15", dec!(1.22)),
        ("2026-12-31", dec!(1.25)),
    ]);
    let movements = vec![
        build_movement("bank", Asset, "2025-01-02", dec!(1000)),
        build_movement("capital", Equity, "2025-01-02", dec!(-1000)),
        build_movement("bank", Asset, "2025-06-20", dec!(500)),
        build_movement("sales", Income, "2025-06-20", dec!(-500)),
        build_movement("bank", Asset, "2026-06-20", dec!(200)),
        build_movement("sales", Income, "2026-06-20", dec!(-200)),
    ];
    (rates, movements)
}

fn translate_year(rates: &RateTable, movements: &[Movement<&'static str>], year: i32) -> Position<&'static str> {
    let range = parse_range(&format!("{year}-01-01"), &format!("{year}-12-31"));
    Translator::new(rates, Currency::USD).translate_position(Currency::EUR, movements, range).unwrap()
}

#[test]
fn income_translates_month_by_month() {
    let rates = build_euro_rates(&[("2026-01-15", dec!(1.10)), ("2026-02-15", dec!(1.30))]);
    let movements = [
        build_movement("sales", Income, "2026-01-10", dec!(-100)),
        build_movement("sales", Income, "2026-02-10", dec!(-900)),
    ];
    assert_eq!(translate_income(&rates, &movements)["sales"], dec!(-1280));
}

#[test]
fn income_translates_at_the_average_of_the_daily_rates() {
    let rates = build_euro_rates(&[("2026-01-05", dec!(1.10)), ("2026-01-30", dec!(1.20))]);
    let movements = [build_movement("sales", Income, "2026-01-05", dec!(-100))];
    assert_eq!(translate_income(&rates, &movements)["sales"], dec!(-115));
}

#[test]
fn accounts_share_the_rounded_total_of_their_month() {
    let rates = build_euro_rates(&[("2026-01-15", dec!(1.10))]);
    let movements = [
        build_movement("rent", Expense, "2026-01-10", dec!(33.35)),
        build_movement("travel", Expense, "2026-01-10", dec!(33.35)),
        build_movement("wages", Expense, "2026-01-10", dec!(33.30)),
    ];
    let expected = BTreeMap::from([("rent", dec!(36.68)), ("travel", dec!(36.69)), ("wages", dec!(36.63))]);
    assert_eq!(translate_income(&rates, &movements), expected);
}

#[test]
fn opposite_amounts_stay_opposite() {
    let rates = build_euro_rates(&[("2026-01-15", dec!(1.10))]);
    let movements = [
        build_movement("labor", Expense, "2026-01-10", dec!(10.05)),
        build_movement("labor absorbed", Expense, "2026-01-10", dec!(-10.05)),
        build_movement("rent", Expense, "2026-01-10", dec!(10.04)),
        build_movement("travel", Expense, "2026-01-10", dec!(20.04)),
    ];
    let amounts = translate_income(&rates, &movements);
    assert_eq!([amounts["labor"], amounts["labor absorbed"]], [dec!(11.06), dec!(-11.06)]);
}

#[test]
fn first_year_has_a_reserve_of_125() {
    let (rates, movements) = build_subsidiary();
    let expected = Position {
        balances: BTreeMap::from([("bank", dec!(1800)), ("capital", dec!(-1100)), ("sales", dec!(-575))]),
        prior_earnings: dec!(0),
        reserve: Reserve { on_capital: dec!(100), on_earnings: dec!(25), rounding: dec!(0) },
    };
    assert_eq!(translate_year(&rates, &movements, 2025), expected);
}

#[test]
fn second_year_keeps_prior_earnings_at_their_historical_rate() {
    let (rates, movements) = build_subsidiary();
    let expected = Position {
        balances: BTreeMap::from([("bank", dec!(2125)), ("capital", dec!(-1100)), ("sales", dec!(-244))]),
        prior_earnings: dec!(-575),
        reserve: Reserve { on_capital: dec!(150), on_earnings: dec!(56), rounding: dec!(0) },
    };
    assert_eq!(translate_year(&rates, &movements, 2026), expected);
}

#[test]
fn reserve_does_not_absorb_an_imbalance_in_the_books() {
    let (rates, mut movements) = build_subsidiary();
    movements.push(build_movement("bank", Asset, "2025-07-01", dec!(999)));
    assert_eq!(translate_year(&rates, &movements, 2025).reserve.get_total(), dec!(125));
}

#[test]
fn rounding_of_balances_is_a_part_of_the_reserve() {
    let rates = build_euro_rates(&[("2026-01-15", dec!(1.10))]);
    let movements = [
        build_movement("bank", Asset, "2026-01-15", dec!(33.35)),
        build_movement("cash", Asset, "2026-01-15", dec!(33.35)),
        build_movement("capital", Equity, "2026-01-15", dec!(-66.70)),
    ];
    let expected = Reserve { on_capital: dec!(0), on_earnings: dec!(0), rounding: dec!(0.01) };
    assert_eq!(translate_year(&rates, &movements, 2026).reserve, expected);
}

#[test]
fn a_missing_rate_is_named() {
    let rates = build_euro_rates(&[("2026-04-01", dec!(1.10))]);
    let movements = [build_movement("sales", Income, "2026-03-10", dec!(-100))];
    let range = parse_range("2026-01-01", "2026-12-31");
    let error = Translator::new(&rates, Currency::USD).translate_income(Currency::EUR, &movements, range).unwrap_err();
    assert_eq!(error, MissingRate { base: Currency::EUR, quote: Currency::USD, date: parse_date("2026-03-31") });
}

#[test]
fn an_entity_without_entries_needs_no_rate() {
    assert_eq!(translate_year(&RateTable::default(), &[], 2026).reserve, Reserve::default());
}

#[test]
fn a_month_without_rates_takes_a_flagged_prior_rate() {
    let rates = build_euro_rates(&[("2026-01-30", dec!(1.10))]);
    let mut translator = Translator::new(&rates, Currency::USD);
    let movements = [build_movement("sales", Income, "2026-03-10", dec!(-100))];
    translator.translate_income(Currency::EUR, &movements, parse_range("2026-01-01", "2026-12-31")).unwrap();
    let time = RateTime::MonthlyAverage("2026-03".parse().unwrap());
    let expected = PriorRate { base: Currency::EUR, time, rate_date: parse_date("2026-01-30") };
    assert_eq!(translator.get_prior_rates(), &BTreeSet::from([expected]));
}

const CURRENCY_CODES: [&str; 4] = ["USD", "EUR", "JPY", "KWD"];
const ACCOUNT_TYPES: [AccountType; 5] = [Asset, Liability, Equity, Income, Expense];

fn get_date(day_index: u64) -> NaiveDate {
    parse_date("2025-01-01") + chrono::Days::new(day_index)
}

fn generate_currency() -> impl Strategy<Value = Currency> {
    prop::sample::select(&CURRENCY_CODES[..]).prop_map(|code| code.parse().unwrap())
}

/// Every currency against USD on the first day and on some later days, so that most lookups derive their rate.
fn generate_rates() -> impl Strategy<Value = Vec<StoredRate>> {
    let generate_day = |days: std::ops::Range<u64>| (days, prop::array::uniform3(3_000i64..2_000_000));
    (generate_day(0..1), prop::collection::vec(generate_day(1..730), 0..20)).prop_map(|(first_day, later_days)| {
        let build_day = |(day_index, rates): (u64, [i64; 3])| {
            CURRENCY_CODES[1..].iter().zip(rates).map(move |(code, rate)| StoredRate {
                date: get_date(day_index),
                base: Currency::USD,
                quote: code.parse().unwrap(),
                rate: Decimal::new(rate, 4),
                source: RateSource::Fetched,
            })
        };
        std::iter::once(first_day).chain(later_days).flat_map(build_day).collect()
    })
}

/// An entity's currency and balanced entries over 15 accounts.
fn generate_books() -> impl Strategy<Value = (Currency, Vec<Movement<usize>>)> {
    let entries = prop::collection::vec((0u64..730, 0usize..15, 0usize..15, 1i64..10_000_000_000), 0..40);
    (generate_currency(), entries).prop_map(|(currency, entries)| {
        let build_lines = |(day_index, debit_key, credit_key, unit_count): (u64, usize, usize, i64)| {
            [(debit_key, unit_count), (credit_key, -unit_count)].map(|(key, unit_count)| Movement {
                key,
                is_intercompany: key % 3 == 0,
                account_type: ACCOUNT_TYPES[key % 5],
                date: get_date(day_index),
                amount: Decimal::new(unit_count, currency.decimal_count()),
            })
        };
        (currency, entries.into_iter().flat_map(build_lines).collect())
    })
}

fn generate_range() -> impl Strategy<Value = DateRange> {
    (0u64..730, 0u64..400).prop_map(|(start, length)| DateRange { from: get_date(start), to: get_date(start + length) })
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn consolidated_balance_sheet_balances(
        rates in generate_rates(),
        group_currency in generate_currency(),
        entities in prop::collection::vec(generate_books(), 1..4),
        range in generate_range(),
    ) {
        let rates = RateTable::new(rates);
        let mut translator = Translator::new(&rates, group_currency);
        let mut difference = Decimal::ZERO;
        for (currency, movements) in &entities {
            let position = translator.translate_position(*currency, movements, range).unwrap();
            difference += position.balances.values().sum::<Decimal>() + position.prior_earnings;
            difference -= position.reserve.get_total();
        }
        prop_assert_eq!(difference, Decimal::ZERO);
    }

    #[test]
    fn net_income_does_not_depend_on_how_lines_are_split(
        rates in generate_rates(),
        (currency, by_account) in generate_books(),
        range in generate_range(),
    ) {
        let rates = RateTable::new(rates);
        let mut translator = Translator::new(&rates, Currency::EUR);
        let by_customer: Vec<_> =
            by_account.iter().enumerate().map(|(index, movement)| Movement { key: index % 7, ..*movement }).collect();
        let mut sum_income = |movements| translator.translate_income(currency, movements, range).unwrap().values().sum();
        let totals: [Decimal; 2] = [sum_income(&by_account), sum_income(&by_customer)];
        prop_assert_eq!(totals[0], totals[1]);
    }
}
