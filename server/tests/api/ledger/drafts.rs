use serde_json::json;

use super::start_books;
use crate::support::{books::*, get_id};

#[tokio::test]
async fn draft_may_be_unbalanced() {
    let (_app, _, books) = start_books().await;
    let draft = books.create_draft("2026-03-05", json!([{"account": RENT, "debit": "100"}])).await;
    assert_eq!(json!([draft["status"], draft["number"], draft["total"]]), json!(["draft", null, "100.00"]));
}

#[tokio::test]
async fn draft_leaves_the_ledger_unchanged() {
    let (_app, _, books) = start_books().await;
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "100")).await;
    assert_eq!(books.get_balance(RENT).await, "0.00");
}

#[tokio::test]
async fn posted_draft_has_each_line_once() {
    let (_app, _, books) = start_books().await;
    let id = get_id(&books.create_draft("2026-03-05", build_lines(RENT, BANK, "100")).await);
    let entry = books.client.post(&format!("/journals/{id}/post"), json!({})).await.expect_status(200);
    assert_eq!(collect_field(&entry["lines"], "side"), json!(["debit", "credit"]));
}

#[tokio::test]
async fn update_replaces_the_lines() {
    let (_app, _, books) = start_books().await;
    let id = get_id(&books.create_draft("2026-03-05", build_lines(RENT, BANK, "100")).await);
    let lines = &books.build_journal("2026-03-05", build_lines(RENT, BANK, "120")).await["lines"];
    let draft =
        books.client.patch(&format!("/journals/{id}"), json!({"version": 1, "lines": lines})).await.expect_status(200);
    assert_eq!(collect_field(&draft["lines"], "baseAmount"), json!(["120.00", "120.00"]));
}

#[tokio::test]
async fn update_with_post_posts_the_changed_entry() {
    let (_app, _, books) = start_books().await;
    let path = format!("/journals/{}", get_id(&books.create_draft("2026-03-05", build_lines(RENT, BANK, "100")).await));
    books.client.patch(&path, json!({"version": 1, "date": "2026-04-01", "post": true})).await.expect_status(200);
    assert_eq!(collect_field(&books.get_ledger(RENT, "").await["items"], "date"), json!(["2026-04-01"]));
}

#[tokio::test]
async fn update_rejects_a_stale_version() {
    let (_app, _, books) = start_books().await;
    let path = format!("/journals/{}", get_id(&books.create_draft("2026-03-05", build_lines(RENT, BANK, "100")).await));
    books.client.patch(&path, json!({"version": 1, "memo": "First"})).await.expect_status(200);
    books.client.patch(&path, json!({"version": 1, "memo": "Second"})).await.expect_error(409, "version_conflict");
}

#[tokio::test]
async fn update_rejects_a_posted_entry() {
    let (_app, _, books) = start_books().await;
    let path = format!("/journals/{}", get_id(&books.post_amount("2026-03-05", RENT, BANK, "100").await));
    books.client.patch(&path, json!({"version": 1, "memo": "Changed"})).await.expect_error(409, "entry_posted");
}

#[tokio::test]
async fn delete_removes_a_draft() {
    let (_app, _, books) = start_books().await;
    let path = format!("/journals/{}", get_id(&books.create_draft("2026-03-05", build_lines(RENT, BANK, "100")).await));
    books.client.delete(&path).await.expect_status(204);
    books.client.get(&path).await.expect_status(404);
}

#[tokio::test]
async fn delete_rejects_a_posted_entry() {
    let (_app, _, books) = start_books().await;
    let path = format!("/journals/{}", get_id(&books.post_amount("2026-03-05", RENT, BANK, "100").await));
    books.client.delete(&path).await.expect_error(409, "entry_posted");
}

#[tokio::test]
async fn post_takes_a_table_rate_corrected_since_the_draft() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "EUR", "USD", "1.10").await;
    let lines = json!([{"account": RENT, "debit": "100", "currency": "EUR"}, {"account": BANK, "credit": "100", "currency": "EUR"}]);
    let id = get_id(&books.create_draft("2026-03-05", lines).await);
    books.save_rate("2026-03-05", "EUR", "USD", "1.20").await;
    assert_eq!(
        books.client.post(&format!("/journals/{id}/post"), json!({})).await.expect_status(200)["total"],
        "120.00"
    );
}

#[tokio::test]
async fn post_keeps_a_rate_entered_on_the_draft() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "EUR", "USD", "1.10").await;
    let lines = json!([{"account": RENT, "debit": "100", "currency": "EUR", "fxRate": "1.25"}, {"account": BANK, "credit": "125"}]);
    let id = get_id(&books.create_draft("2026-03-05", lines).await);
    assert_eq!(
        books.client.post(&format!("/journals/{id}/post"), json!({})).await.expect_status(200)["total"],
        "125.00"
    );
}

#[tokio::test]
async fn duplicate_makes_a_draft_dated_today() {
    let (_app, _, books) = start_books().await;
    let id = get_id(&books.post_amount("2026-03-05", RENT, BANK, "100").await);
    let copy = books.client.post(&format!("/journals/{id}/duplicate"), json!({})).await.expect_status(201);
    assert_eq!(json!([copy["status"], copy["date"], copy["total"]]), json!(["draft", "2026-06-30", "100.00"]));
}

#[tokio::test]
async fn preview_shows_the_difference_in_the_base_currency() {
    let (_app, _, books) = start_books().await;
    books.save_rate("2026-03-05", "EUR", "USD", "1.10").await;
    let lines = json!([{"account": RENT, "debit": "100", "currency": "EUR"}, {"account": BANK, "credit": "100"}]);
    let preview =
        books.client.post("/journals/preview", books.build_journal("2026-03-05", lines).await).await.expect_status(200);
    assert_eq!(
        json!([preview["debit"], preview["difference"], preview["isBalanced"]]),
        json!(["110.00", "10.00", false])
    );
}
