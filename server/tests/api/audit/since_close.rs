use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::{
    TestApp,
    books::{BANK, RENT, SALES, TestBooks, collect_field},
};

/// March has one sale, and was closed and then reopened.
async fn start_with_reopened_march() -> (TestApp, TestBooks) {
    let (app, organization) = TestApp::start_with_organization().await;
    let books = organization.get_books();
    books.post_amount("2026-03-10", BANK, SALES, "900.00").await;
    books.close_month("2026-03").await;
    app.clock.advance(TimeDelta::minutes(1));
    books.try_create("/periods/2026-03/reopen", json!({"reason": "Late rent bill"})).await.expect_status(200);
    app.clock.advance(TimeDelta::minutes(1));
    (app, books)
}

async fn get_report(books: &TestBooks) -> Value {
    books.client.get(&format!("/reports/changed-since-close?entity={}", books.entity_id)).await.expect_status(200)
}

#[tokio::test]
async fn report_lists_what_touched_the_month_after_its_first_close() {
    let (app, books) = start_with_reopened_march().await;
    books.post_amount("2026-03-31", RENT, BANK, "250.00").await;
    books.post_amount("2026-04-01", RENT, BANK, "70.00").await;
    app.clock.advance(TimeDelta::minutes(1));
    books.close_month("2026-03").await;

    let expected = json!(["March 2026", "Reopened: “Late rent bill”", "JE-0002", "Closed again", "Net change"]);
    assert_eq!(collect_field(&get_report(&books).await["rows"], "label"), expected);
}

#[tokio::test]
async fn report_totals_the_effect_on_the_figures() {
    let (_app, books) = start_with_reopened_march().await;
    books.post_amount("2026-03-31", RENT, BANK, "250.00").await;
    books.post_amount("2026-03-31", BANK, SALES, "40.00").await;

    let expected = json!({"netIncome": "-210.00", "assets": "-210.00", "liabilities": "0.00"});
    assert_eq!(get_report(&books).await["totals"], expected);
}

#[tokio::test]
async fn month_that_stayed_closed_is_not_listed() {
    let (app, organization) = TestApp::start_with_organization().await;
    let books = organization.get_books();
    books.post_amount("2026-03-10", BANK, SALES, "900.00").await;
    app.clock.advance(TimeDelta::minutes(1));
    books.close_month("2026-03").await;
    assert_eq!(get_report(&books).await["rows"], json!([]));
}
