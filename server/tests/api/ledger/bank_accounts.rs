use serde_json::json;

use super::start_books;
use crate::support::books::*;

#[tokio::test]
async fn create_gives_each_bank_account_a_ledger_account() {
    let (_app, _, books) = start_books().await;
    for name in ["Harbor", "Meridian"] {
        books.create("/bank-accounts", json!({"name": name, "currency": "USD"})).await;
    }
    let page = books.client.get("/bank-accounts").await.expect_status(200);
    assert_eq!(collect_field(&collect_field(&page["items"], "ledgerAccount"), "code"), json!(["1031", "1032"]));
}

#[tokio::test]
async fn create_rejects_a_ledger_account_in_use() {
    let (_app, _, books) = start_books().await;
    let body = json!({"name": "Harbor", "currency": "USD", "ledgerAccountId": books.get_account_id(BANK).await});
    books.create("/bank-accounts", body.clone()).await;
    books.try_create("/bank-accounts", body).await.expect_field_error("ledgerAccountId");
}

#[tokio::test]
async fn create_rejects_a_ledger_account_of_another_entity() {
    let (_app, organization, books) = start_books().await;
    let account_id = organization.create_books("GmbH", "EUR").await.get_account_id(BANK).await;
    let body = json!({"name": "Harbor", "currency": "USD", "ledgerAccountId": account_id});
    books.try_create("/bank-accounts", body).await.expect_field_error("ledgerAccountId");
}

#[tokio::test]
async fn create_rejects_a_currency_that_the_existing_lines_lack() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", BANK, CAPITAL, "100").await;
    let body = json!({"name": "Harbor", "currency": "EUR", "ledgerAccountId": books.get_account_id(BANK).await});
    books.try_create("/bank-accounts", body).await.expect_field_error("currency");
}

#[tokio::test]
async fn foreign_bank_account_rejects_a_line_in_another_currency() {
    let (_app, _, books) = start_books().await;
    books.create("/bank-accounts", json!({"name": "Harbor", "currency": "EUR"})).await;
    let mut lines = build_lines("1031", CAPITAL, "100");
    lines[0]["currency"] = json!("USD");
    books.try_post_journal("2026-03-05", lines).await.expect_field_error("lines.0.currency");
}
