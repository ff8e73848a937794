use std::collections::BTreeMap;

use proptest::prelude::*;
use rust_decimal::dec;

use super::{FlowItem::*, *};
use crate::{account::default_chart::DEFAULT_CHART, testing::create_proptest_config};

type Account = FlowAccount<&'static str>;

fn get_account(code: &str) -> Account {
    let (key, _, subtype, role) = *DEFAULT_CHART.iter().find(|account| account.0 == code).unwrap();
    FlowAccount { key, subtype, class: subtype.get_default_cash_flow_class(), role }
}

fn allocate_entry(lines: &[(Account, Decimal)]) -> Vec<(FlowItem<&'static str>, Decimal)> {
    let kind = EntryKind::classify(&lines.iter().map(|(account, _)| *account).collect::<Vec<_>>());
    let mut items: BTreeMap<_, Decimal> = BTreeMap::new();
    for (item, amount) in lines.iter().flat_map(|(account, amount)| allocate_line(*account, kind, *amount)) {
        *items.entry(item).or_default() += amount;
    }
    items.into_iter().filter(|(_, amount)| !amount.is_zero()).collect()
}

fn allocate_codes(lines: &[(&str, i64)]) -> Vec<(FlowItem<&'static str>, Decimal)> {
    allocate_entry(&lines.iter().map(|(code, amount)| (get_account(code), Decimal::from(*amount))).collect::<Vec<_>>())
}

#[test]
fn transfer_between_cash_accounts_is_left_out() {
    assert_eq!(allocate_codes(&[("1020", 500), ("1010", -500)]), []);
}

#[test]
fn disposal_shows_its_proceeds_with_the_loss_added_back() {
    let expected = [(NetIncome, dec!(-50)), (DisposalResult, dec!(50)), (DisposalProceeds, dec!(450))];
    assert_eq!(allocate_codes(&[("1010", 450), ("1590", 700), ("7210", 50), ("1500", -1200)]), expected);
}

#[test]
fn scrapping_a_depreciated_asset_moves_nothing() {
    assert_eq!(allocate_codes(&[("1590", 1200), ("1500", -1200)]), []);
}

#[test]
fn depreciation_charged_to_any_expense_is_added_back() {
    assert_eq!(allocate_codes(&[("5010", 200), ("1590", -200)]), [(NetIncome, dec!(-200)), (Depreciation, dec!(200))]);
}

#[test]
fn direct_write_down_is_not_an_investing_inflow() {
    assert_eq!(allocate_codes(&[("6900", 200), ("1500", -200)]), [(NetIncome, dec!(-200)), (Depreciation, dec!(200))]);
}

#[test]
fn revaluation_moves_only_the_gain_on_cash_out_of_operations() {
    let expected = [
        (NetIncome, dec!(80)),
        (ExchangeResultOnCash, dec!(-30)),
        (Account(CashFlowClass::Operating, "1200"), dec!(-50)),
        (ExchangeEffect, dec!(30)),
    ];
    assert_eq!(allocate_codes(&[("1010", 30), ("1200", 50), ("7120", -80)]), expected);
}

#[test]
fn opening_balances_show_only_their_cash() {
    let lines = [("1010", 5000), ("1200", 3000), ("2010", -2000), ("3800", -6000)];
    assert_eq!(allocate_codes(&lines), [(OpeningBalances, dec!(5000))]);
}

#[test]
fn income_of_the_investing_class_moves_out_of_operations() {
    let interest = FlowAccount { class: CashFlowClass::Investing, ..get_account("7010") };
    let expected =
        [(NetIncome, dec!(9)), (Reclassified("7010"), dec!(-9)), (Account(CashFlowClass::Investing, "7010"), dec!(9))];
    assert_eq!(allocate_entry(&[(get_account("1010"), dec!(9)), (interest, dec!(-9))]), expected);
}

fn generate_account() -> impl Strategy<Value = Account> {
    use CashFlowClass::*;
    let special_codes = vec!["1010", "1020", "1500", "1590", "3800", "6900", "7110", "7120", "7210"];
    let all_codes: Vec<&str> = DEFAULT_CHART.iter().map(|account| account.0).collect();
    let code = prop_oneof![prop::sample::select(special_codes), prop::sample::select(all_codes)];
    let class = prop::option::weighted(0.2, prop::sample::select(vec![Cash, Operating, Investing, Financing]));
    (code.prop_map(get_account), class)
        .prop_map(|(account, class)| FlowAccount { class: class.unwrap_or(account.class), ..account })
}

fn generate_entry() -> impl Strategy<Value = Vec<(Account, Decimal)>> {
    let line = (generate_account(), (-1_000_000..1_000_000_i64).prop_map(|cents| Decimal::new(cents, 2)));
    (prop::collection::vec(line, 1..6), generate_account()).prop_map(|(mut lines, last_account)| {
        lines.push((last_account, -lines.iter().map(|(_, amount)| amount).sum::<Decimal>()));
        lines
    })
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn items_sum_to_the_change_in_cash(lines in generate_entry()) {
        let expected: Decimal = lines.iter().filter(|(account, _)| account.is_cash()).map(|(_, amount)| amount).sum();
        prop_assert_eq!(allocate_entry(&lines).iter().map(|(_, amount)| amount).sum::<Decimal>(), expected);
    }
}
