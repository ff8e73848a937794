use serde_json::{Value, json};

use super::start_books;
use crate::support::{TestResponse, books::*, get_id};

async fn void_entry(books: &TestBooks, entry: &Value, body: Value) -> TestResponse {
    books.client.post(&format!("/journals/{}/void", get_id(entry)), body).await
}

#[tokio::test]
async fn void_keeps_both_entries_in_the_ledger() {
    let (_app, _, books) = start_books().await;
    let entry = books.post_amount("2026-03-05", BANK, SALES, "500").await;
    assert_eq!(void_entry(&books, &entry, json!({})).await.expect_status(200)["status"], "void");
    assert_eq!(collect_field(&books.get_ledger(BANK, "").await["items"], "balance"), json!(["500.00", "0.00"]));
}

#[tokio::test]
async fn void_in_an_open_month_reverses_on_the_original_date() {
    let (_app, _, books) = start_books().await;
    void_entry(&books, &books.post_amount("2026-03-05", BANK, SALES, "500").await, json!({})).await.expect_status(200);
    assert_eq!(books.get_ledger(BANK, "").await["items"][1]["date"], "2026-03-05");
}

#[tokio::test]
async fn void_in_a_closed_month_reverses_today() {
    let (_app, _, books) = start_books().await;
    let entry = books.post_amount("2026-03-05", BANK, SALES, "500").await;
    books.close_month("2026-03").await;
    void_entry(&books, &entry, json!({})).await.expect_status(200);
    assert_eq!(collect_field(&books.get_ledger(SALES, "").await["items"], "date"), json!(["2026-03-05", "2026-06-30"]));
}

#[tokio::test]
async fn void_dated_in_april_leaves_closed_march_unchanged() {
    let (_app, _, books) = start_books().await;
    let entry = books.post_amount("2026-03-05", BANK, SALES, "500").await;
    books.close_month("2026-03").await;
    void_entry(&books, &entry, json!({"date": "2026-04-10"})).await.expect_status(200);
    let april = books.get_ledger(SALES, "from=2026-04-01&to=2026-04-30").await;
    assert_eq!(
        april["totals"],
        json!({"openingBalance": "-500.00", "debit": "500.00", "credit": "0.00", "closingBalance": "0.00"})
    );
}

#[tokio::test]
async fn void_rejects_a_date_in_a_closed_month() {
    let (_app, _, books) = start_books().await;
    let entry = books.post_amount("2026-03-05", BANK, SALES, "500").await;
    books.close_month("2026-03").await;
    void_entry(&books, &entry, json!({"date": "2026-03-20"})).await.expect_error(409, "period_closed");
}

#[tokio::test]
async fn void_rejects_a_date_before_the_entry() {
    let (_app, _, books) = start_books().await;
    let entry = books.post_amount("2026-03-05", BANK, SALES, "500").await;
    void_entry(&books, &entry, json!({"date": "2026-03-04"})).await.expect_field_error("date");
}

#[tokio::test]
async fn void_reverses_at_the_original_base_amount() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "EUR", "USD", "1.10").await;
    books.save_rate("2026-04-10", "EUR", "USD", "1.30").await;
    let lines = json!([{"account": RENT, "debit": "100", "currency": "EUR"}, {"account": BANK, "credit": "110"}]);
    let entry = books.post_journal("2026-03-05", lines).await;
    void_entry(&books, &entry, json!({"date": "2026-04-10"})).await.expect_status(200);
    assert_eq!(books.get_balance(RENT).await, "0.00");
}

#[tokio::test]
async fn void_rejects_an_entry_that_is_already_void() {
    let (_app, _, books) = start_books().await;
    let entry = books.post_amount("2026-03-05", BANK, SALES, "500").await;
    void_entry(&books, &entry, json!({})).await.expect_status(200);
    void_entry(&books, &entry, json!({})).await.expect_error(409, "entry_reversed");
}

#[tokio::test]
async fn void_rejects_a_reversal() {
    let (_app, _, books) = start_books().await;
    let entry = books.post_amount("2026-03-05", BANK, SALES, "500").await;
    let voided = void_entry(&books, &entry, json!({})).await.expect_status(200);
    void_entry(&books, &voided["reversal"], json!({})).await.expect_error(409, "entry_is_reversal");
}

#[tokio::test]
async fn void_rejects_a_draft() {
    let (_app, _, books) = start_books().await;
    let draft = books.create_draft("2026-03-05", build_lines(BANK, SALES, "500")).await;
    void_entry(&books, &draft, json!({})).await.expect_error(409, "entry_not_posted");
}
