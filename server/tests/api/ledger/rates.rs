use serde_json::json;

use super::start_books;
use crate::support::{TestResponse, books::*, get_id};

async fn look_up(books: &TestBooks, date: &str, base: &str, quote: &str) -> TestResponse {
    books.client.get(&format!("/fx?date={date}&base={base}&quote={quote}")).await
}

async fn try_save_rate(books: &TestBooks, date: &str, base: &str, quote: &str) -> TestResponse {
    books.client.post("/fx", json!({"date": date, "base": base, "quote": quote, "rate": "1.5"})).await
}

#[tokio::test]
async fn lookup_answers_404_without_a_rate() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-06", "EUR", "USD", "1.1").await;
    look_up(&books, "2026-03-05", "EUR", "USD").await.expect_error(404, "rate_missing");
}

#[tokio::test]
async fn lookup_flags_the_latest_prior_rate() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-01-02", "EUR", "USD", "1.05").await;
    books.save_rate("2026-02-02", "EUR", "USD", "1.1").await;
    let quote = look_up(&books, "2026-03-05", "EUR", "USD").await.expect_status(200);
    assert_eq!(json!([quote["rate"], quote["date"], quote["isPrior"]]), json!(["1.1", "2026-02-02", true]));
}

#[tokio::test]
async fn lookup_derives_a_cross_rate() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "EUR", "USD", "1.1").await;
    books.save_rate("2026-03-05", "EUR", "GBP", "0.88").await;
    assert_eq!(look_up(&books, "2026-03-05", "GBP", "USD").await.expect_status(200)["rate"], "1.25");
}

#[tokio::test]
async fn lookup_ignores_the_rates_of_another_organization() {
    let (app, _, books) = start_books().await;
    app.create_organization("other@example.com").await.get_books().save_rate("2026-03-05", "EUR", "USD", "1.1").await;
    look_up(&books, "2026-03-05", "EUR", "USD").await.expect_status(404);
}

#[tokio::test]
async fn save_replaces_the_manual_rate_of_the_inverse_pair() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "EUR", "USD", "1.1").await;
    books.save_rate("2026-03-05", "USD", "EUR", "0.8").await;
    assert_eq!(look_up(&books, "2026-03-05", "EUR", "USD").await.expect_status(200)["rate"], "1.25");
}

#[tokio::test]
async fn save_rejects_one_currency_on_both_sides() {
    let (_app, _, books) = start_books().await;
    try_save_rate(&books, "2026-03-05", "USD", "USD").await.expect_field_error("quote");
}

#[tokio::test]
async fn save_rejects_a_date_in_a_closed_month() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "EUR", "USD", "1.1").await;
    books.close_month("2026-03").await;
    try_save_rate(&books, "2026-03-31", "EUR", "USD").await.expect_error(409, "period_closed");
}

#[tokio::test]
async fn closed_month_accepts_the_first_rate_of_a_new_currency() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "EUR", "USD", "1.1").await;
    books.close_month("2026-03").await;
    try_save_rate(&books, "2026-03-31", "CHF", "USD").await.expect_status(201);
}

#[tokio::test]
async fn save_rejects_the_leg_of_a_cross_rate_in_a_closed_month() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "EUR", "USD", "1.1").await;
    books.save_rate("2026-03-05", "EUR", "GBP", "0.88").await;
    books.close_month("2026-03").await;
    try_save_rate(&books, "2026-03-05", "EUR", "GBP").await.expect_error(409, "period_closed");
}

#[tokio::test]
async fn save_rejects_an_earlier_first_rate_that_opens_a_cross_rate_in_a_closed_month() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-02-02", "GBP", "USD", "1.25").await;
    books.save_rate("2026-03-05", "CHF", "GBP", "0.9").await;
    books.close_month("2026-03").await;
    try_save_rate(&books, "2026-02-20", "CHF", "USD").await.expect_error(409, "period_closed");
}

#[tokio::test]
async fn delete_rejects_a_rate_of_a_closed_month() {
    let (_app, _, books) = start_books().await;
    let id = get_id(&books.save_rate("2026-03-05", "EUR", "USD", "1.1").await);
    books.close_month("2026-03").await;
    books.client.delete(&format!("/fx/rates/{id}")).await.expect_error(409, "period_closed");
}

#[tokio::test]
async fn list_pages_newest_first() {
    let (_app, _, books) = start_books().await;
    for date in ["2026-03-05", "2026-03-09", "2026-03-02"] {
        books.save_rate(date, "EUR", "USD", "1.1").await;
    }
    let first = books.client.get("/fx/rates?limit=2").await.expect_status(200);
    let second = books
        .client
        .get(&format!("/fx/rates?cursor={}", first["nextCursor"].as_str().unwrap()))
        .await
        .expect_status(200);
    assert_eq!(collect_field(&first["items"], "date"), json!(["2026-03-09", "2026-03-05"]));
    assert_eq!(collect_field(&second["items"], "date"), json!(["2026-03-02"]));
}

#[tokio::test]
async fn pairs_show_the_latest_two_rates() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-09", "EUR", "USD", "1.2").await;
    books.save_rate("2026-03-05", "EUR", "USD", "1.1").await;
    let pair = &books.client.get("/fx/pairs").await.expect_status(200)["items"][0];
    assert_eq!(json!([pair["rate"], pair["previousRate"]]), json!(["1.2", "1.1"]));
}

#[tokio::test]
async fn history_lists_only_days_with_a_rate() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-02-27", "EUR", "USD", "2").await;
    books.save_rate("2026-03-09", "EUR", "USD", "1.25").await;
    let history =
        books.client.get("/fx/history?base=USD&quote=EUR&from=2026-03-01&to=2026-03-31").await.expect_status(200);
    assert_eq!(collect_field(&history["items"], "rate"), json!(["0.8"]));
}
