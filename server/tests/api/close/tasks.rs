use serde_json::{Value, json};

use super::start_books;
use crate::{
    invoicing::fixture::merge_fields,
    support::{TestResponse, books::*, get_id},
};

/// A repeating task of the caller's from April 2026, due on 5 May, with `fields` replacing those values.
async fn try_create_task(books: &TestBooks, fields: Value) -> TestResponse {
    let owner_id = books.client.get_user_id().await;
    let body = json!({"month": "2026-04", "title": "Review payroll", "ownerId": owner_id, "dueDate": "2026-05-05", "repeats": true});
    books.try_create("/close-tasks", merge_fields(body, fields)).await
}

/// Returns the task's path.
async fn create_task(books: &TestBooks, fields: Value) -> String {
    format!("/close-tasks/{}", get_id(&try_create_task(books, fields).await.expect_status(201)))
}

async fn sign_off_task(books: &TestBooks, path: &str, month: &str) -> TestResponse {
    books.client.post(&format!("{path}/sign-off"), json!({"month": month, "version": 1})).await
}

/// One field of the only task of April, May and June, or null for a month without one.
async fn list_by_month(books: &TestBooks, field: &str) -> Value {
    let mut values = Vec::new();
    for month in ["2026-04", "2026-05", "2026-06"] {
        let list = books.client.get(&format!("/close-tasks?entity={}&month={month}", books.entity_id)).await;
        values.push(list.expect_status(200)["items"][0][field].clone());
    }
    json!(values)
}

#[tokio::test]
async fn repeating_task_is_due_as_long_after_each_month_end() {
    let (_app, _, books) = start_books().await;
    create_task(&books, json!({})).await;
    assert_eq!(list_by_month(&books, "dueDate").await, json!(["2026-05-05", "2026-06-05", "2026-07-05"]));
}

#[tokio::test]
async fn single_task_appears_in_one_month() {
    let (_app, _, books) = start_books().await;
    create_task(&books, json!({"repeats": false})).await;
    assert_eq!(list_by_month(&books, "title").await, json!(["Review payroll", null, null]));
}

#[tokio::test]
async fn task_is_overdue_until_its_own_month_is_signed_off() {
    let (_app, _, books) = start_books().await;
    sign_off_task(&books, &create_task(&books, json!({})).await, "2026-04").await.expect_status(200);
    assert_eq!(list_by_month(&books, "isOverdue").await, json!([false, true, false]));
}

#[tokio::test]
async fn edit_leaves_a_signed_month_as_it_was() {
    let (_app, _, books) = start_books().await;
    let path = create_task(&books, json!({})).await;
    sign_off_task(&books, &path, "2026-04").await.expect_status(200);
    books
        .client
        .patch(&path, json!({"version": 1, "month": "2026-05", "title": "Review pay"}))
        .await
        .expect_status(200);
    assert_eq!(list_by_month(&books, "title").await, json!(["Review payroll", "Review pay", "Review pay"]));
}

#[tokio::test]
async fn removal_keeps_the_earlier_months() {
    let (_app, _, books) = start_books().await;
    let path = create_task(&books, json!({})).await;
    books.client.delete(&format!("{path}?month=2026-05")).await.expect_status(204);
    assert_eq!(list_by_month(&books, "title").await, json!(["Review payroll", null, null]));
}

#[tokio::test]
async fn removal_cannot_drop_a_later_sign_off() {
    let (_app, _, books) = start_books().await;
    let path = create_task(&books, json!({})).await;
    sign_off_task(&books, &path, "2026-05").await.expect_status(200);
    books.client.delete(&format!("{path}?month=2026-04")).await.expect_error(409, "task_signed_off");
}

#[tokio::test]
async fn sign_off_of_a_closed_month_cannot_be_withdrawn() {
    let (_app, _, books) = start_books().await;
    let path = create_task(&books, json!({})).await;
    sign_off_task(&books, &path, "2026-04").await.expect_status(200);
    books.close_month("2026-04").await;
    let response = books.client.post(&format!("{path}/withdraw-sign-off"), json!({"month": "2026-04"})).await;
    response.expect_error(409, "period_closed");
}

#[tokio::test]
async fn owner_must_be_able_to_sign_off() {
    let (app, organization, books) = start_books().await;
    let owner_id = app.add_member(&organization, "viewer").await.get_user_id().await;
    try_create_task(&books, json!({"ownerId": owner_id})).await.expect_field_error("ownerId");
}

#[tokio::test]
async fn new_owner_is_notified() {
    let (app, organization, books) = start_books().await;
    let accountant = app.add_member(&organization, "accountant").await;
    create_task(&books, json!({"ownerId": accountant.get_user_id().await})).await;
    let page = accountant.get("/notifications").await.expect_status(200);
    assert_eq!(collect_field(&page["items"], "title"), json!(["Close task for you: Review payroll"]));
}
