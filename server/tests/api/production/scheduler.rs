use chrono::TimeDelta;
use ledgerspan_server::application::{HOURLY_TASKS_LOCK_KEY, run_frequent_tasks, run_hourly_tasks};
use serde_json::json;

use crate::support::{TestApp, books::*};

const INVITEE: &str = "invitee@example.com";

/// After 20 days, an invitation's mail and expiry and a recurring journal's draft are all due.
async fn start_with_due_work() -> TestApp {
    let (app, organization) = TestApp::start_with_organization().await;
    let invitation = json!({"email": INVITEE, "role": "viewer", "entityIds": [organization.entity_id]});
    organization.admin.post("/invitations", invitation).await.expect_status(201);
    let template = organization.get_books().post_amount("2026-06-15", RENT, BANK, "400").await;
    let schedule = json!({"templateId": template["id"], "frequency": "monthly", "startDate": "2026-07-15"});
    organization.admin.post("/recurring-journals", schedule).await.expect_status(201);
    app.clock.advance(TimeDelta::days(20));
    app
}

/// The number of expired invitations in the trail, and of drafts.
async fn count_results(app: &TestApp) -> (i64, i64) {
    let sql = "SELECT (SELECT count(*) FROM audit_events WHERE action = 'expire'),
                      (SELECT count(*) FROM journal_entries WHERE status = 'draft')";
    sqlx::query_as(sql).fetch_one(&app.pool).await.unwrap()
}

#[tokio::test]
async fn two_instances_do_the_hourly_work_once() {
    let app = start_with_due_work().await;
    let second_instance = app.start_second_instance().await;
    // The second round stands for an instance whose clock is a little behind.
    for _ in 0..2 {
        tokio::try_join!(run_hourly_tasks(app.state.clone()), run_hourly_tasks(second_instance.state.clone())).unwrap();
    }
    assert_eq!(count_results(&app).await, (1, 1));
}

#[tokio::test]
async fn two_instances_send_a_mail_once() {
    let app = start_with_due_work().await;
    let second_instance = app.start_second_instance().await;
    tokio::try_join!(run_frequent_tasks(app.state.clone()), run_frequent_tasks(second_instance.state.clone())).unwrap();
    assert_eq!(app.mailer.list_mail(INVITEE).len(), 1);
}

#[tokio::test]
async fn instance_skips_the_hourly_tasks_while_another_runs_them() {
    let app = start_with_due_work().await;
    let mut other_instance = app.pool.acquire().await.unwrap();
    sqlx::query("SELECT pg_advisory_lock($1)").bind(HOURLY_TASKS_LOCK_KEY).execute(&mut *other_instance).await.unwrap();
    run_hourly_tasks(app.state.clone()).await.unwrap();
    assert_eq!(count_results(&app).await, (0, 0));
}

#[tokio::test]
async fn failing_task_does_not_skip_the_later_ones() {
    let app = start_with_due_work().await;
    sqlx::raw_sql("DROP TABLE sign_in_codes").execute(&app.pool).await.unwrap();
    let error = run_hourly_tasks(app.state.clone()).await.unwrap_err();
    assert_eq!(error.to_string(), "failed_tasks=delete_expired_credentials");
    assert_eq!(count_results(&app).await, (1, 1));
}
