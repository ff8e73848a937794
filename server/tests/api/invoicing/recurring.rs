use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixture::*;
use crate::support::{books::collect_field, get_id};

/// Repeats a posted invoice monthly from 31 July 2026, with `fields` replacing those values.
async fn create_schedule(fixture: &InvoicingFixture, fields: Value) -> Value {
    let body = json!({"templateId": fixture.post_invoice("90", json!({})).await["id"], "frequency": "monthly", "startDate": "2026-07-31"});
    fixture.books.client.post("/recurring-schedules", merge_fields(body, fields)).await.expect_status(201)
}

/// Moves to 8 October 2026, and runs the scheduler as two instances would.
async fn list_draft_dates_in_october(fixture: &InvoicingFixture) -> Value {
    fixture.app.clock.advance(TimeDelta::days(100));
    tokio::join!(fixture.app.run_scheduled_tasks(), fixture.app.run_scheduled_tasks());
    let admin = fixture.app.sign_in_to(&fixture.organization, "owner@example.com").await;
    collect_field(&admin.get("/invoices?status=draft&sort=oldest").await.expect_status(200)["items"], "date")
}

#[tokio::test]
async fn two_instances_create_each_due_draft_once() {
    let fixture = InvoicingFixture::start().await;
    create_schedule(&fixture, json!({})).await;
    assert_eq!(list_draft_dates_in_october(&fixture).await, json!(["2026-07-31", "2026-08-31", "2026-09-30"]));
}

#[tokio::test]
async fn schedule_stops_at_its_end_date() {
    let fixture = InvoicingFixture::start().await;
    create_schedule(&fixture, json!({"endDate": "2026-08-30"})).await;
    assert_eq!(list_draft_dates_in_october(&fixture).await, json!(["2026-07-31"]));
}

#[tokio::test]
async fn paused_schedule_creates_nothing() {
    let fixture = InvoicingFixture::start().await;
    let path = format!("/recurring-schedules/{}", get_id(&create_schedule(&fixture, json!({})).await));
    fixture.books.client.patch(&path, json!({"version": 1, "active": false})).await.expect_status(200);
    assert_eq!(list_draft_dates_in_october(&fixture).await, json!([]));
}

#[tokio::test]
async fn schedule_of_an_archived_entity_creates_nothing() {
    let fixture = InvoicingFixture::start().await;
    create_schedule(&fixture, json!({})).await;
    fixture.organization.archive_entity().await;
    assert_eq!(list_draft_dates_in_october(&fixture).await, json!([]));
}

#[tokio::test]
async fn draft_that_repeats_cannot_be_deleted() {
    let fixture = InvoicingFixture::start().await;
    let draft = fixture.create_draft("bills", "40", json!({})).await;
    create_schedule(&fixture, json!({"templateId": draft["id"]})).await;
    fixture.books.client.delete(&get_path(&draft, "")).await.expect_error(409, "in_use");
}
