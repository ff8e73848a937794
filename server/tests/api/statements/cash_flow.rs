use rand::{RngExt, SeedableRng, rngs::StdRng, seq::IndexedRandom};
use rust_decimal::Decimal;

use super::*;

const SAVINGS: &str = "1020";
const ACCRUED_INCOME: &str = "1420";
const ACCRUED_EXPENSES: &str = "2300";
const UNREALIZED_FX: &str = "7120";
const JUNE: &str = "from=2026-06-01&to=2026-06-30";

fn parse_amount(value: &Value) -> Decimal {
    value.as_str().unwrap().parse().unwrap()
}

#[tokio::test]
async fn statement_splits_the_change_in_cash_by_activity() {
    let (_app, _, books) = start_books().await;
    let sold = books.create_asset(json!({"inServiceDate": "2025-11-01"})).await;
    books.create_asset(json!({"cost": "2000", "inServiceDate": "2026-06-01", "lifeMonths": 10})).await;
    books.sell_asset(&sold, "2026-06-10", "450").await.expect_status(200);
    books.depreciate("2026-06").await;
    for (debit, credit, amount) in [
        (BANK, SALES, "970"),
        (ACCRUED_INCOME, SALES, "300"),
        (RENT, ACCRUED_EXPENSES, "100"),
        (BANK, UNREALIZED_FX, "30"),
        (BANK, LOAN, "1000"),
        (SAVINGS, BANK, "400"),
    ] {
        books.post_amount("2026-06-15", debit, credit, amount).await;
    }
    let report = books.get_statement("cash-flow", JUNE).await;
    let expected = json!({
        "operating": "970.00", "investing": "-1550.00", "financing": "1000.00", "exchangeEffect": "30.00", "netChange": "450.00",
    });
    assert_eq!(report["totals"], expected);
    let labels =
        ["Net income", "Depreciation", "Loss or gain on disposals", "Proceeds from disposals", "1500 Equipment"];
    let amounts = labels.map(|label| &get_row(&report, label)["values"]["amount"]);
    assert_eq!(amounts, ["950.00", "200.00", "50.00", "450.00", "-2000.00"]);
}

#[tokio::test]
async fn translation_of_foreign_cash_is_the_effect_of_exchange_rates() {
    let (_app, _, books) = start_books().await;
    let subsidiary = books.add_sibling_entity("Northgate GmbH", "EUR", 1).await;
    for (date, rate) in [("2026-05-31", "1.10"), ("2026-06-10", "1.10"), ("2026-06-30", "1.20")] {
        books.save_rate(date, "EUR", "USD", rate).await;
    }
    subsidiary.post_amount("2026-05-31", BANK, CAPITAL, "1000").await;
    subsidiary.post_amount("2026-06-10", BANK, SALES, "500").await;
    let expected = json!({
        "operating": "575.00", "investing": "0.00", "financing": "0.00", "exchangeEffect": "125.00", "netChange": "700.00",
    });
    assert_eq!(books.get_consolidated_statement("cash-flow", JUNE).await["totals"], expected);
}

/// The parent lends USD 1,100 on 10 June.
async fn post_loan(parent: &TestBooks, subsidiary: &TestBooks, received: Value) {
    let lent = json!([
        {"account": "1280", "debit": "1100", "counterpartyEntityId": subsidiary.entity_id},
        {"account": BANK, "credit": "1100"},
    ]);
    parent.post_journal("2026-06-10", lent).await;
    let owed =
        json!({"account": "2280", "credit": "1100", "currency": "USD", "counterpartyEntityId": parent.entity_id});
    subsidiary.post_journal("2026-06-10", json!([received, owed])).await;
}

#[tokio::test]
async fn loan_between_entities_is_eliminated() {
    let (_app, _, books) = start_books().await;
    let subsidiary = books.add_sibling_entity("Northgate West", "USD", 1).await;
    books.post_amount("2026-06-01", BANK, SALES, "2000").await;
    post_loan(&books, &subsidiary, json!({"account": BANK, "debit": "1100"})).await;
    let report = books.get_consolidated_statement("cash-flow", JUNE).await;
    let expected =
        ["Operating activities", "Net income", "Total operating activities", "Net change in cash", "Cash at the end"];
    assert_eq!(list_labels(&report, "rows"), expected);
}

#[tokio::test]
async fn exchange_gain_on_a_loan_between_entities_is_not_operating_cash() {
    let (_app, _, books) = start_books().await;
    let subsidiary = books.add_sibling_entity("Northgate GmbH", "EUR", 1).await;
    books.save_rate("2026-06-10", "EUR", "USD", "1.10").await;
    books.save_rate("2026-07-31", "EUR", "USD", "1.25").await;
    post_loan(&books, &subsidiary, json!({"account": BANK, "debit": "1000"})).await;
    let report = books.get_consolidated_statement("cash-flow", "from=2026-06-01&to=2026-07-31").await;
    assert_eq!(get_row(&report, "Net income")["values"]["amount"], "150.00");
    assert_eq!([&report["totals"]["operating"], &report["totals"]["exchangeEffect"]], ["0.00", "150.00"]);
}

#[tokio::test]
async fn consolidated_row_opens_each_entitys_share() {
    let (_app, _, books) = start_books().await;
    let subsidiary = books.add_sibling_entity("Northgate West", "USD", 1).await;
    books.post_amount("2026-05-10", BANK, LOAN, "900").await;
    books.post_amount("2026-06-10", LOAN, BANK, "100").await;
    subsidiary.post_amount("2026-06-10", BANK, LOAN, "300").await;
    let report = books.get_consolidated_statement("cash-flow", JUNE).await;
    let line = get_row(&report, "2700 Loans payable")["drillDown"]["line"].as_str().unwrap();
    let breakdown = books.get_consolidated_statement("entity-breakdown", &format!("line={line}&{JUNE}")).await;
    let amounts =
        ["Northgate Inc.", "Northgate West", "Total"].map(|label| &get_row(&breakdown, label)["values"]["amount"]);
    assert_eq!(amounts, ["-100.00", "300.00", "200.00"]);
}

async fn post_random_entries(books: &TestBooks, counterparty: &TestBooks, rng: &mut StdRng) {
    let codes = [
        BANK, BANK, SAVINGS, "1280", "1500", "1590", "2280", LOAN, CAPITAL, "3800", SALES, RENT, "6900", "7110",
        "7120", "7210",
    ];
    for _ in 0..25 {
        let [first, second] = [(); 2].map(|()| Decimal::new(rng.random_range(1..500_000), 2));
        let lines = [("debit", first), ("debit", second), ("credit", first + second)].map(|(side, amount)| {
            let code = *codes.choose(rng).unwrap();
            let counterparty_id = matches!(code, "1280" | "2280").then_some(&counterparty.entity_id);
            json!({"account": code, side: amount, "counterpartyEntityId": counterparty_id})
        });
        let date = format!("2026-{:02}-{:02}", rng.random_range(1..=6), rng.random_range(1..=28));
        books.post_journal(&date, json!(lines)).await;
    }
}

#[tokio::test]
async fn random_books_agree_with_the_other_statements() {
    let (_app, _, books) = start_books().await;
    let (subsidiary, mut rng) = (books.add_sibling_entity("Northgate GmbH", "EUR", 1).await, StdRng::seed_from_u64(7));
    for month in 1..=6 {
        for day in ["01", "20"] {
            let rate = Decimal::new(rng.random_range(9_000..14_000), 4).to_string();
            books.save_rate(&format!("2026-{month:02}-{day}"), "EUR", "USD", &rate).await;
        }
    }
    post_random_entries(&books, &subsidiary, &mut rng).await;
    post_random_entries(&subsidiary, &books, &mut rng).await;

    let ranges = [
        ("2026-01-31", "2026-02-01", "2026-06-30"),
        ("2026-02-11", "2026-02-12", "2026-05-17"),
        ("2026-04-04", "2026-04-05", "2026-04-25"),
    ];
    for entity in [books.entity_id.as_str(), &subsidiary.entity_id, "consolidated"] {
        let get_report = async |name: &str, dates: String| {
            books.client.get(&format!("/reports/{name}?entity={entity}&{dates}")).await.expect_status(200)
        };
        let get_cash = async |date: &str| {
            parse_amount(
                &get_row(&get_report("balance-sheet", format!("to={date}")).await, "Total cash and bank")["values"]["amount"],
            )
        };
        for (prior_date, from, to) in ranges {
            let report = get_report("cash-flow", format!("from={from}&to={to}&interval=month")).await;
            let profit = get_report("profit-and-loss", format!("from={from}&to={to}")).await;
            let expected =
                (get_cash(to).await - get_cash(prior_date).await, parse_amount(&profit["totals"]["netIncome"]));
            // A statement leaves out a row of zeros.
            let net_income_row = report["rows"].as_array().unwrap().iter().find(|row| row["label"] == "Net income");
            let net_income = net_income_row.map(|row| parse_amount(&row["values"]["amount"])).unwrap_or_default();
            let actual = (parse_amount(&report["totals"]["netChange"]), net_income);
            assert_eq!(actual, expected, "entity={entity} from={from} to={to}");
        }
    }
}
