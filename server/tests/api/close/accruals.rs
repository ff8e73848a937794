use serde_json::{Value, json};

use super::{ACCRUED_EXPENSES, start_books};
use crate::support::{books::*, get_id};

/// An accrual of 400 for rent on 31 March 2026.
pub async fn create_accrual(books: &TestBooks, is_posted: bool) -> Value {
    let mut body = books.build_journal("2026-03-31", build_lines(RENT, ACCRUED_EXPENSES, "400")).await;
    (body["autoReverse"], body["post"]) = (json!(true), json!(is_posted));
    books.client.post("/journals", body).await.expect_status(201)
}

async fn list_rent_dates(books: &TestBooks) -> Value {
    collect_field(&books.get_ledger(RENT, "").await["items"], "date")
}

#[tokio::test]
async fn accrual_reverses_on_the_first_of_the_next_month() {
    let (_app, _, books) = start_books().await;
    create_accrual(&books, true).await;
    assert_eq!(list_rent_dates(&books).await, json!(["2026-03-31", "2026-04-01"]));
}

#[tokio::test]
async fn accrual_saved_as_a_draft_reverses_when_it_is_posted() {
    let (_app, _, books) = start_books().await;
    let id = get_id(&create_accrual(&books, false).await);
    books.client.post(&format!("/journals/{id}/post"), json!({})).await.expect_status(200);
    assert_eq!(books.get_balance(ACCRUED_EXPENSES).await, "0.00");
}

#[tokio::test]
async fn edit_can_turn_the_reversal_off() {
    let (_app, _, books) = start_books().await;
    let id = get_id(&create_accrual(&books, false).await);
    let changes = json!({"version": 1, "autoReverse": false, "post": true});
    books.client.patch(&format!("/journals/{id}"), changes).await.expect_status(200);
    assert_eq!(list_rent_dates(&books).await, json!(["2026-03-31"]));
}

#[tokio::test]
async fn copy_with_swapped_sides_offsets_an_accrual() {
    let (_app, _, books) = start_books().await;
    let path = format!("/journals/{}/duplicate", get_id(&create_accrual(&books, true).await));
    let copy = books.client.post(&path, json!({"date": "2026-03-31", "swapSides": true})).await.expect_status(201);
    books.client.post(&format!("/journals/{}/post", get_id(&copy)), json!({})).await.expect_status(200);
    assert_eq!(books.get_ledger(RENT, "to=2026-03-31").await["totals"]["closingBalance"], "0.00");
}
