use super::*;

/// Budgets `amount` for every month of 2026.
async fn save_budget(books: &TestBooks, code: &str, amount: &str) {
    let account_id = books.get_account_id(code).await;
    let build_cell = |month| json!({"accountId": account_id, "month": format!("2026-{month:02}"), "amount": amount});
    let body =
        json!({"entityId": books.entity_id, "year": 2026, "cells": (1..=12).map(build_cell).collect::<Vec<_>>()});
    books.client.patch("/budgets", body).await.expect_status(200);
}

#[tokio::test]
async fn forecast_takes_the_budget_for_the_current_month() {
    let (_app, _, books) = start_books().await;
    // The clock stands in June, so this entity's fiscal year has two months behind it.
    let books = books.add_sibling_entity("Northgate UK", "USD", 4).await;
    let account_id = books.get_account_id(RENT).await;
    let budget = books.client.get(&format!("/budgets?entity={}", books.entity_id)).await.expect_status(200);
    let build_cell = |month| json!({"accountId": account_id, "month": month, "amount": "100"});
    let cells: Vec<Value> = budget["months"].as_array().unwrap().iter().map(build_cell).collect();
    books
        .client
        .patch("/budgets", json!({"entityId": books.entity_id, "year": 2026, "cells": cells}))
        .await
        .expect_status(200);
    for (date, amount) in [("2026-04-10", "90"), ("2026-05-10", "110"), ("2026-06-10", "40")] {
        books.post_amount(date, RENT, BANK, amount).await;
    }
    let report = books.get_statement("forecast", "").await;
    let values = &get_row(&report, "6110 Rent")["values"];
    assert_eq!([&values["2026-04"], &values["2026-06"], &values["amount"]], ["90.00", "100.00", "1200.00"]);
}

#[tokio::test]
async fn variance_covers_the_month_beside_the_year_to_date() {
    let (_app, _, books) = start_books().await;
    save_budget(&books, SALES, "1000").await;
    books.post_amount("2026-01-10", BANK, SALES, "700").await;
    books.post_amount("2026-02-10", BANK, SALES, "1100").await;
    books.post_amount("2026-03-10", BANK, SALES, "5000").await;
    let report = books.get_statement("budget-variance", "month=2026-02").await;
    let expected = json!({
        "monthActual": "1100.00", "monthBudget": "1000.00", "monthVariance": "100.00", "monthVariancePercent": "10.0",
        "amount": "1800.00", "budget": "2000.00", "variance": "-200.00", "variancePercent": "-10.0",
    });
    assert_eq!(get_row(&report, "4010 Product sales")["values"], expected);
}

#[tokio::test]
async fn spending_over_budget_is_an_unfavorable_variance() {
    let (_app, _, books) = start_books().await;
    save_budget(&books, RENT, "100").await;
    books.post_amount("2026-01-10", RENT, BANK, "130").await;
    let report = books.get_statement("budget-variance", "month=2026-01").await;
    let variances = ["6110 Rent", "Total operating expenses", "Net income"]
        .map(|label| &get_row(&report, label)["values"]["variance"]);
    assert_eq!(variances, ["-30.00"; 3]);
}

#[tokio::test]
async fn consolidated_budget_is_translated_month_by_month() {
    let (_app, _, books) = start_books().await;
    let subsidiary = books.add_sibling_entity("Northgate GmbH", "EUR", 1).await;
    books.save_rate("2026-01-15", "EUR", "USD", "1.10").await;
    books.save_rate("2026-02-15", "EUR", "USD", "1.30").await;
    save_budget(&books, SALES, "100").await;
    save_budget(&subsidiary, SALES, "100").await;
    assert_eq!(
        books.get_consolidated_statement("budget-variance", "month=2026-02").await["totals"]["budget"],
        "440.00"
    );
}

#[tokio::test]
async fn consolidated_budget_leaves_out_intercompany_accounts() {
    let (_app, _, books) = start_books().await;
    books.add_sibling_entity("Northgate West", "USD", 1).await;
    save_budget(&books, SALES, "100").await;
    save_budget(&books, "4800", "50").await;
    assert_eq!(books.get_consolidated_statement("forecast", "year=2026").await["totals"]["budget"], "1200.00");
}

#[tokio::test]
async fn trend_has_each_months_totals() {
    let (_app, _, books) = start_books().await;
    save_budget(&books, RENT, "100").await;
    books.post_amount("2026-06-10", BANK, SALES, "40").await;
    let trend = books.client.get("/budget-trend").await.expect_status(200);
    let expected = json!({
        "month": "2026-06", "isComplete": false,
        "actual": {"income": "40.00", "expenses": "0.00", "netIncome": "40.00"},
        "budget": {"income": "0.00", "expenses": "100.00", "netIncome": "-100.00"},
    });
    assert_eq!(trend["months"][5], expected);
}
