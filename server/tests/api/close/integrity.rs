use chrono::TimeDelta;
use serde_json::json;

use super::{get_check, start_books};
use crate::support::{TestApp, books::*};

const ALTER_SUMMARY: &str = "UPDATE dimension_period_totals SET other_costs = 6 WHERE dimension = 'job'";
const ALTER_LAST_EVENT: &str = "ALTER TABLE audit_events DISABLE TRIGGER USER;
    UPDATE audit_events SET reason = 'Altered'
    WHERE id = (SELECT id FROM audit_events WHERE entity_id IS NOT NULL ORDER BY sequence DESC LIMIT 1)";

async fn start_with_entry() -> (TestApp, TestBooks) {
    let (app, _, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "5").await;
    (app, books)
}

async fn verify_ledger(books: &TestBooks) {
    books.try_create("/ledger/verify", json!({})).await.expect_status(204);
}

async fn run_sql(app: &TestApp, sql: &'static str) {
    sqlx::raw_sql(sql).execute(&app.pool).await.unwrap();
}

#[tokio::test]
async fn audit_chain_is_unverified_before_the_first_verification() {
    let (_app, books) = start_with_entry().await;
    assert_eq!(get_check(&books, "2026-03", "audit_chain").await["status"], "unverified");
}

#[tokio::test]
async fn scheduler_verifies_again_after_a_day() {
    let (app, organization, books) = start_books().await;
    app.run_scheduled_tasks().await;
    for hour_count in [25, 1] {
        app.clock.advance(TimeDelta::hours(hour_count));
        app.run_scheduled_tasks().await;
    }
    let books = books.with_client(app.sign_in_to(&organization, "owner@example.com").await);
    assert_eq!(get_check(&books, "2026-03", "summaries").await["verifiedAt"], "2026-07-01T13:00:00Z");
}

#[tokio::test]
async fn verification_finds_altered_dimension_flags() {
    let (app, books) = start_with_entry().await;
    run_sql(&app, "UPDATE account_period_totals SET dimension_flags = 1").await;
    verify_ledger(&books).await;
    assert_eq!(
        collect_field(&get_check(&books, "2026-03", "summaries").await["records"], "title"),
        json!(["March 2026"])
    );
}

#[tokio::test]
async fn verification_names_the_month_whose_summary_differs() {
    let (app, books) = start_with_entry().await;
    run_sql(&app, ALTER_SUMMARY).await;
    verify_ledger(&books).await;
    assert_eq!(
        collect_field(&get_check(&books, "2026-04", "summaries").await["records"], "title"),
        json!(["March 2026"])
    );
}

#[tokio::test]
async fn rebuild_repairs_the_summaries() {
    let (app, books) = start_with_entry().await;
    run_sql(&app, ALTER_SUMMARY).await;
    verify_ledger(&books).await;
    books.try_create("/ledger/rebuild-summaries", json!({})).await.expect_status(204);
    assert_eq!(get_check(&books, "2026-03", "summaries").await["status"], "passed");
}

#[tokio::test]
async fn verification_finds_an_altered_event() {
    let (app, books) = start_with_entry().await;
    run_sql(&app, ALTER_LAST_EVENT).await;
    verify_ledger(&books).await;
    assert_eq!(get_check(&books, "2026-03", "audit_chain").await["status"], "failed");
}

#[tokio::test]
async fn close_finds_a_summary_altered_since_the_last_verification() {
    let (app, books) = start_with_entry().await;
    verify_ledger(&books).await;
    run_sql(&app, ALTER_SUMMARY).await;
    books.close_month("2026-03").await;
    assert_eq!(get_check(&books, "2026-03", "summaries").await["status"], "failed");
}

#[tokio::test]
async fn close_finds_an_altered_event_after_the_checkpoint() {
    let (app, books) = start_with_entry().await;
    verify_ledger(&books).await;
    run_sql(&app, ALTER_LAST_EVENT).await;
    books.close_month("2026-03").await;
    assert_eq!(get_check(&books, "2026-03", "audit_chain").await["status"], "failed");
}

#[tokio::test]
async fn close_verifies_an_intact_chain() {
    let (_app, books) = start_with_entry().await;
    books.close_month("2026-03").await;
    assert_eq!(get_check(&books, "2026-03", "audit_chain").await["status"], "passed");
}
