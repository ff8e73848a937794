use serde_json::json;

use super::{get_check, start_books};
use crate::support::{TestResponse, books::*, get_id};

async fn close_unconfirmed(books: &TestBooks, month: &str) -> TestResponse {
    books.try_create(&format!("/periods/{month}/close"), json!({})).await
}

async fn reopen_month(books: &TestBooks, month: &str, reason: &str) -> TestResponse {
    books.try_create(&format!("/periods/{month}/reopen"), json!({"reason": reason})).await
}

#[tokio::test]
async fn post_rejects_a_closed_month() {
    let (_app, _, books) = start_books().await;
    let id = get_id(&books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await);
    books.close_month("2026-03").await;
    let error = books.client.post(&format!("/journals/{id}/post"), json!({})).await.expect_error(409, "period_closed");
    assert_eq!(error["message"], "March 2026 is closed. Choose a date in an open month.");
}

#[tokio::test]
async fn close_also_closes_earlier_months() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-02-05", RENT, BANK, "5").await;
    books.close_month("2026-03").await;
    let page = books.client.get("/periods").await.expect_status(200);
    assert_eq!(collect_field(&page["items"], "status"), json!(["open", "open", "open", "closed", "closed"]));
}

#[tokio::test]
async fn ready_month_closes_without_confirmation() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-03-05", RENT, BANK, "5").await;
    assert_eq!(close_unconfirmed(&books, "2026-03").await.expect_status(200)["status"], "closed");
}

#[tokio::test]
async fn month_with_a_draft_needs_confirmation() {
    let (_app, _, books) = start_books().await;
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await;
    close_unconfirmed(&books, "2026-03").await.expect_error(409, "period_not_ready");
}

#[tokio::test]
async fn closing_an_earlier_month_with_entries_needs_confirmation() {
    let (_app, _, books) = start_books().await;
    books.post_amount("2026-02-05", RENT, BANK, "5").await;
    close_unconfirmed(&books, "2026-03").await.expect_error(409, "period_not_ready");
}

#[tokio::test]
async fn readiness_counts_drafts_up_to_the_month_end() {
    let (_app, _, books) = start_books().await;
    for date in ["2026-02-20", "2026-03-15", "2026-04-02"] {
        books.create_draft(date, build_lines(RENT, BANK, "5")).await;
    }
    let readiness =
        books.client.get(&format!("/periods/2026-03/readiness?entity={}", books.entity_id)).await.expect_status(200);
    assert_eq!(readiness["checks"][0]["failureCount"], 2);
}

#[tokio::test]
async fn confirmed_close_stores_the_failed_checks() {
    let (_app, _, books) = start_books().await;
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await;
    assert_eq!(
        books.close_month("2026-03").await["failedChecks"],
        json!(["1 draft is dated on or before 31 Mar 2026."])
    );
}

#[tokio::test]
async fn close_rejects_a_month_more_than_a_year_away() {
    let (_app, _, books) = start_books().await;
    close_unconfirmed(&books, "2062-03").await.expect_status(422);
}

#[tokio::test]
async fn accountant_cannot_close() {
    let (app, organization, books) = start_books().await;
    let accountant = books.with_client(app.add_member(&organization, "accountant").await);
    close_unconfirmed(&accountant, "2026-03").await.expect_status(403);
}

#[tokio::test]
async fn reopen_opens_only_that_month() {
    let (_app, _, books) = start_books().await;
    books.close_month("2026-03").await;
    reopen_month(&books, "2026-03", "Late bill").await.expect_status(200);
    books.post_amount("2026-03-01", RENT, BANK, "5").await;
    books.try_post_journal("2026-02-28", build_lines(RENT, BANK, "5")).await.expect_error(409, "period_closed");
}

#[tokio::test]
async fn reopen_needs_a_reason() {
    let (_app, _, books) = start_books().await;
    books.close_month("2026-03").await;
    reopen_month(&books, "2026-03", " ").await.expect_field_error("reason");
}

#[tokio::test]
async fn months_reopen_latest_first() {
    let (_app, _, books) = start_books().await;
    books.close_month("2026-03").await;
    reopen_month(&books, "2026-02", "Late bill").await.expect_error(409, "later_period_closed");
}

#[tokio::test]
async fn posting_that_waited_for_a_close_is_rejected() {
    let (app, _, books) = start_books().await;
    let mut close = app.pool.begin().await.unwrap();
    sqlx::query("UPDATE entities SET closed_through = '2026-03-31'").execute(&mut *close).await.unwrap();
    let commit_once_posting_waits = async {
        let sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        while sqlx::query(sql).fetch_optional(&app.pool).await.unwrap().is_none() {}
        close.commit().await.unwrap();
    };
    let (response, ()) =
        tokio::join!(books.try_post_journal("2026-03-05", build_lines(RENT, BANK, "5")), commit_once_posting_waits);
    response.expect_error(409, "period_closed");
}

#[tokio::test]
async fn no_posting_lands_in_a_month_after_its_close() {
    let (_app, _, books) = start_books().await;
    let mut entry = books.build_journal("2026-03-05", build_lines(RENT, BANK, "5")).await;
    entry["post"] = json!(true);
    books.client.post("/journals", entry.clone()).await.expect_status(201);
    let post_until_refused = async || {
        while books.client.post("/journals", entry.clone()).await.body["code"] != "period_closed" {}
    };

    let (period, ..) =
        tokio::join!(books.close_month("2026-03"), post_until_refused(), post_until_refused(), post_until_refused());

    let path = format!("/periods/2026-03?entity={}", books.entity_id);
    assert_eq!(books.client.get(&path).await.expect_status(200)["entryCount"], period["entryCount"]);
}

#[tokio::test]
async fn confirmed_close_is_marked_as_not_ready() {
    let (_app, _, books) = start_books().await;
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await;
    assert_eq!(books.close_month("2026-03").await["confirmedNotReady"], true);
}

#[tokio::test]
async fn closed_month_keeps_the_checks_of_its_close() {
    let (_app, _, books) = start_books().await;
    let draft_id = get_id(&books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await);
    books.close_month("2026-03").await;
    books.client.delete(&format!("/journals/{draft_id}")).await.expect_status(204);
    assert_eq!(get_check(&books, "2026-03", "drafts").await["records"][0]["id"], draft_id);
}

#[tokio::test]
async fn reopened_month_is_checked_afresh() {
    let (_app, _, books) = start_books().await;
    books.close_month("2026-03").await;
    reopen_month(&books, "2026-03", "Late bill").await.expect_status(200);
    books.create_draft("2026-03-05", build_lines(RENT, BANK, "5")).await;
    assert_eq!(get_check(&books, "2026-03", "drafts").await["status"], "failed");
}
