use super::*;

/// A EUR subsidiary with capital of 1,000 at 1.10, and profits of 500 at 1.15 in 2024 and 200 at 1.22 in 2025.
async fn start_group() -> (TestApp, TestBooks) {
    let (app, _, parent) = start_books().await;
    let subsidiary = parent.add_sibling_entity("Northgate GmbH", "EUR", 1).await;
    let rates = [
        ("2024-01-15", "1.10"),
        ("2024-01-31", "1.40"),
        ("2024-06-14", "1.15"),
        ("2024-12-31", "1.20"),
        ("2025-06-13", "1.22"),
        ("2025-12-31", "1.25"),
    ];
    for (date, rate) in rates {
        parent.save_rate(date, "EUR", "USD", rate).await;
    }
    subsidiary.post_amount("2024-01-15", BANK, CAPITAL, "1000").await;
    subsidiary.post_amount("2024-06-20", BANK, SALES, "500").await;
    subsidiary.post_amount("2025-06-20", BANK, SALES, "200").await;
    (app, parent)
}

#[tokio::test]
async fn the_first_year_balances_with_a_reserve_of_125() {
    let (_app, parent) = start_group().await;
    let expected =
        json!({"assets": "1800.00", "liabilities": "0.00", "equity": "1800.00", "translationReserve": "125.00"});
    assert_eq!(parent.get_consolidated_statement("balance-sheet", "to=2024-12-31").await["totals"], expected);
}

#[tokio::test]
async fn equity_keeps_its_historical_rates_in_the_second_year() {
    let (_app, parent) = start_group().await;
    let report = parent.get_consolidated_statement("balance-sheet", "to=2025-12-31").await;
    let labels = ["3010 Share capital", "Retained earnings", "Current year earnings", "Translation reserve"];
    assert_eq!(
        labels.map(|label| &get_row(&report, label)["values"]["amount"]),
        ["1100.00", "575.00", "244.00", "206.00"]
    );
}

#[tokio::test]
async fn the_trial_balance_balances_with_the_reserve() {
    let (_app, parent) = start_group().await;
    let report = parent.get_consolidated_statement("trial-balance", "to=2025-12-31").await;
    assert_eq!(report["totals"], json!({"debit": "2125.00", "credit": "2125.00"}));
}

#[tokio::test]
async fn accounts_with_one_code_are_one_row() {
    let (_app, parent) = start_group().await;
    parent.post_amount("2025-02-01", BANK, SALES, "50").await;
    let report = parent.get_consolidated_statement("profit-and-loss", "from=2024-01-01&to=2025-12-31").await;
    assert_eq!(get_row(&report, "4010 Product sales")["values"]["amount"], "869.00");
}

#[tokio::test]
async fn a_consolidated_figure_breaks_down_by_entity() {
    let (_app, parent) = start_group().await;
    parent.post_amount("2025-02-01", BANK, SALES, "50").await;
    let statement = parent.get_consolidated_statement("balance-sheet", "to=2025-12-31").await;
    let line = get_row(&statement, "1010 Operating account")["drillDown"]["line"].as_str().unwrap();

    let report = parent.get_consolidated_statement("entity-breakdown", &format!("line={line}&to=2025-12-31")).await;
    let values: Vec<_> = report["rows"].as_array().unwrap().iter().map(|row| row["values"].clone()).collect();
    let expected = [
        json!({"localAmount": "50.00", "amount": "50.00"}),
        json!({"localAmount": "1700.00", "amount": "2125.00"}),
        json!({"amount": "2175.00"}),
    ];
    assert_eq!(values, expected);
}

#[tokio::test]
async fn the_reserve_breaks_down_into_its_parts() {
    let (_app, parent) = start_group().await;
    let report = parent.get_consolidated_statement("entity-breakdown", "line=translation-reserve&to=2025-12-31").await;
    let expected = json!({"amount": "206.00", "onCapital": "150.00", "onEarnings": "56.00", "rounding": "0.00"});
    assert_eq!(get_row(&report, "Northgate GmbH (EUR)")["values"], expected);
}

#[tokio::test]
async fn a_prior_dates_rate_is_flagged() {
    let (_app, parent) = start_group().await;
    let report = parent.get_consolidated_statement("balance-sheet", "to=2025-01-05").await;
    let text = "An earlier EUR to USD rate was used where none is stored: 31 Dec 2024 for 5 Jan 2025.";
    assert_eq!(report["notes"][0], json!({"kind": "priorRate", "text": text}));
}

#[tokio::test]
async fn a_missing_rate_is_named() {
    let (_app, _, parent) = start_books().await;
    parent.add_sibling_entity("Northgate GmbH", "EUR", 1).await.post_amount("2026-03-05", BANK, SALES, "100").await;
    let error =
        parent.client.get("/reports/profit-and-loss?entity=consolidated").await.expect_error(422, "rate_missing");
    assert_eq!(error["details"], json!({"base": "EUR", "quote": "USD", "date": "2026-03-31"}));
}

#[tokio::test]
async fn current_year_earnings_follow_the_groups_fiscal_year() {
    let (_app, _, parent) = start_books().await;
    let april_books = parent.add_sibling_entity("Northgate Ltd", "USD", 4).await;
    for month in ["2025-12", "2026-01", "2026-02", "2026-03", "2026-04", "2026-05", "2026-06"] {
        april_books.post_amount(&format!("{month}-15"), BANK, SALES, "100").await;
    }
    let report = parent.get_consolidated_statement("balance-sheet", "to=2026-06-30").await;
    assert_eq!(get_row(&report, "Current year earnings")["values"]["amount"], "600.00");
}

async fn get_partial_consolidation() -> Value {
    let (app, organization, parent) = start_books().await;
    parent.post_amount("2026-03-05", BANK, SALES, "100").await;
    parent.add_sibling_entity("Northgate Ltd", "USD", 1).await.post_amount("2026-03-05", BANK, SALES, "20").await;
    let viewer = app.add_member(&organization, "viewer").await;
    viewer.get("/reports/profit-and-loss?entity=consolidated").await.expect_status(200)
}

#[tokio::test]
async fn consolidation_covers_only_the_members_entities() {
    assert_eq!(get_partial_consolidation().await["totals"]["income"], "100.00");
}

#[tokio::test]
async fn a_partial_consolidation_says_so() {
    let text = "This is a partial consolidation. It covers only Northgate Inc.";
    assert_eq!(get_partial_consolidation().await["notes"][0], json!({"kind": "partialScope", "text": text}));
}
