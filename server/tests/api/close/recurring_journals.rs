use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{ACCRUED_EXPENSES, accruals::create_accrual, get_check, start_books};
use crate::support::{TestApp, TestOrganization, TestResponse, books::*, get_id};

async fn post_template(books: &TestBooks) -> Value {
    books.post_amount("2026-03-31", RENT, ACCRUED_EXPENSES, "400").await
}

async fn repeat_monthly(books: &TestBooks, template: &Value, start_date: &str) -> TestResponse {
    let body = json!({"templateId": template["id"], "frequency": "monthly", "startDate": start_date});
    books.client.post("/recurring-journals", body).await
}

/// Newest first.
async fn list_drafts(books: &TestBooks, field: &str) -> Value {
    collect_field(&books.client.get("/journals?status=draft").await.expect_status(200)["items"], field)
}

/// Moves to 8 September 2026, and runs the scheduler as two instances would.
async fn advance_to_september(app: &TestApp, organization: &TestOrganization) -> TestBooks {
    app.clock.advance(TimeDelta::days(70));
    tokio::join!(app.run_scheduled_tasks(), app.run_scheduled_tasks());
    organization.get_books().with_client(app.sign_in_to(organization, "owner@example.com").await)
}

#[tokio::test]
async fn new_schedule_creates_the_month_ends_up_to_today() {
    let (_app, _, books) = start_books().await;
    repeat_monthly(&books, &post_template(&books).await, "2026-04-30").await.expect_status(201);
    assert_eq!(list_drafts(&books, "date").await, json!(["2026-06-30", "2026-05-31", "2026-04-30"]));
}

#[tokio::test]
async fn two_instances_create_each_due_draft_once() {
    let (app, organization, books) = start_books().await;
    repeat_monthly(&books, &post_template(&books).await, "2026-07-15").await.expect_status(201);
    let books = advance_to_september(&app, &organization).await;
    assert_eq!(list_drafts(&books, "date").await, json!(["2026-08-15", "2026-07-15"]));
}

#[tokio::test]
async fn draft_of_an_accrual_is_an_accrual() {
    let (_app, _, books) = start_books().await;
    repeat_monthly(&books, &create_accrual(&books, true).await, "2026-06-30").await.expect_status(201);
    assert_eq!(list_drafts(&books, "autoReverse").await, json!([true]));
}

#[tokio::test]
async fn draft_cannot_be_a_template() {
    let (_app, _, books) = start_books().await;
    repeat_monthly(&books, &create_accrual(&books, false).await, "2026-06-30").await.expect_field_error("templateId");
}

#[tokio::test]
async fn schedule_cannot_start_in_a_closed_month() {
    let (_app, _, books) = start_books().await;
    let template = post_template(&books).await;
    books.close_month("2026-04").await;
    repeat_monthly(&books, &template, "2026-04-30").await.expect_field_error("startDate");
}

#[tokio::test]
async fn void_template_stops_its_schedule() {
    let (app, organization, books) = start_books().await;
    let template = post_template(&books).await;
    repeat_monthly(&books, &template, "2026-07-15").await.expect_status(201);
    books.client.post(&format!("/journals/{}/void", get_id(&template)), json!({})).await.expect_status(200);
    assert_eq!(list_drafts(&advance_to_september(&app, &organization).await, "date").await, json!([]));
}

#[tokio::test]
async fn draft_that_cannot_be_created_fails_the_drafts_check() {
    let (app, organization, books) = start_books().await;
    repeat_monthly(&books, &post_template(&books).await, "2026-07-15").await.expect_status(201);
    sqlx::query("UPDATE accounts SET active = false WHERE code = $1").bind(RENT).execute(&app.pool).await.unwrap();
    let check = get_check(&advance_to_september(&app, &organization).await, "2026-07", "drafts").await;
    assert_eq!(collect_field(&check["records"], "kind"), json!(["recurring_journal"]));
}

#[tokio::test]
async fn author_of_a_schedule_counts_as_the_preparer_of_its_drafts() {
    let (app, organization, books) = start_books().await;
    repeat_monthly(&books, &post_template(&books).await, "2026-07-15").await.expect_status(201);
    let rule = json!({"version": 1, "secondPersonThreshold": "100"});
    books.client.patch(&format!("/posting-rules/{}", books.entity_id), rule).await.expect_status(200);
    let books = advance_to_september(&app, &organization).await;
    let path = format!("/journals/{}/post", list_drafts(&books, "id").await[0].as_str().unwrap());
    books.client.post(&path, json!({})).await.expect_error(409, "second_person_required");
}

#[tokio::test]
async fn archived_entity_gets_no_drafts() {
    let (app, organization, books) = start_books().await;
    repeat_monthly(&books, &post_template(&books).await, "2026-07-15").await.expect_status(201);
    organization.archive_entity().await;
    assert_eq!(list_drafts(&advance_to_september(&app, &organization).await, "date").await, json!([]));
}
