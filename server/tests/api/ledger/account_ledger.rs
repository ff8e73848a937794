use serde_json::json;

use super::start_books;
use crate::support::books::*;

async fn post_rent_payments(books: &TestBooks) {
    for (date, amount) in
        [("2026-03-20", "30"), ("2025-12-31", "1000"), ("2026-02-10", "10"), ("2026-03-05", "20"), ("2026-03-20", "40")]
    {
        books.post_amount(date, RENT, BANK, amount).await;
    }
}

#[tokio::test]
async fn totals_cover_a_range_that_starts_inside_a_month() {
    let (_app, _, books) = start_books().await;
    post_rent_payments(&books).await;
    let expected =
        json!({"openingBalance": "-1030.00", "debit": "0.00", "credit": "70.00", "closingBalance": "-1100.00"});
    assert_eq!(books.get_ledger(BANK, "from=2026-03-06&to=2026-03-20").await["totals"], expected);
}

#[tokio::test]
async fn opening_balance_of_an_expense_counts_from_the_fiscal_year() {
    let (_app, _, books) = start_books().await;
    post_rent_payments(&books).await;
    assert_eq!(books.get_ledger(RENT, "from=2026-03-01").await["totals"]["openingBalance"], "10.00");
}

#[tokio::test]
async fn running_balance_continues_on_the_next_page() {
    let (_app, _, books) = start_books().await;
    post_rent_payments(&books).await;
    let first = books.get_ledger(RENT, "from=2026-01-01&limit=3").await;
    let second =
        books.get_ledger(RENT, &format!("from=2026-01-01&cursor={}", first["nextCursor"].as_str().unwrap())).await;
    assert_eq!(collect_field(&first["items"], "balance"), json!(["10.00", "30.00", "60.00"]));
    assert_eq!(collect_field(&second["items"], "balance"), json!(["100.00"]));
}

#[tokio::test]
async fn dimension_filter_applies_to_the_opening_balance() {
    let (_app, _, books) = start_books().await;
    post_rent_payments(&books).await;
    let class_id = books.create("/classes", json!({"name": "Retail"})).await;
    let mut lines = build_lines(RENT, BANK, "7");
    lines[0]["classId"] = json!(class_id);
    books.post_journal("2026-01-15", lines).await;
    for (class, expected) in [(class_id.as_str(), "7.00"), ("unassigned", "10.00")] {
        let ledger = books.get_ledger(RENT, &format!("from=2026-03-01&classId={class}")).await;
        assert_eq!(ledger["totals"]["openingBalance"], expected, "class={class}");
    }
}

#[tokio::test]
async fn dimension_filter_splits_a_month_whose_last_line_has_no_value() {
    let (_app, _, books) = start_books().await;
    let class_id = books.create("/classes", json!({"name": "Retail"})).await;
    let mut lines = build_lines(RENT, BANK, "7");
    lines[0]["classId"] = json!(class_id);
    books.post_journal("2026-02-28", lines).await;
    post_rent_payments(&books).await;
    for (class, expected) in [(class_id.as_str(), "7.00"), ("unassigned", "100.00")] {
        let ledger = books.get_ledger(RENT, &format!("from=2026-01-01&to=2026-04-30&classId={class}")).await;
        assert_eq!(ledger["totals"]["debit"], expected, "class={class}");
    }
}

#[tokio::test]
async fn labor_shows_as_monthly_job_totals_without_the_cost_rate_permission() {
    let (app, organization, books) = start_books().await;
    let mut lines = build_lines("5110", "5190", "40");
    lines[0]["jobId"] = json!(books.create("/jobs", json!({"name": "Lakeside"})).await);
    for date in ["2026-03-05", "2026-03-20"] {
        books.post_journal(date, lines.clone()).await;
    }
    let viewer = books.with_client(app.add_member(&organization, "viewer").await);
    let ledger = viewer.get_ledger("5110", "from=2026-03-05&to=2026-03-05").await;
    assert_eq!(collect_field(&ledger["items"], "debit"), json!(["80.00"]));
}

#[tokio::test]
async fn ledger_rejects_an_account_of_another_organization() {
    let (app, _, books) = start_books().await;
    let other_books = app.create_organization("other@example.com").await.get_books();
    books.client.get(&format!("/accounts/{}/ledger", other_books.get_account_id(BANK).await)).await.expect_status(404);
}

#[tokio::test]
async fn totals_join_whole_months_with_the_days_at_both_ends() {
    let (_app, _, books) = start_books().await;
    post_rent_payments(&books).await;
    books.post_amount("2025-12-30", RENT, BANK, "5").await;
    let expected =
        json!({"openingBalance": "-5.00", "debit": "0.00", "credit": "1030.00", "closingBalance": "-1035.00"});
    assert_eq!(books.get_ledger(BANK, "from=2025-12-31&to=2026-03-19").await["totals"], expected);
}
