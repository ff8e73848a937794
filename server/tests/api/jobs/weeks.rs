use serde_json::{Value, json};

use super::{Fixture, JOB_LABOR};
use crate::support::{TestResponse, books::collect_field};

/// Fills the week of Monday 29 June 2026.
async fn copy_week(fixture: &Fixture) -> TestResponse {
    fixture
        .employee
        .post("/timesheet/copy", json!({"date": "2026-07-01", "entityIds": [fixture.books.entity_id]}))
        .await
}

async fn get_week(fixture: &Fixture, date: &str) -> Value {
    fixture.employee.get(&format!("/timesheet?date={date}")).await.expect_status(200)
}

#[tokio::test]
async fn week_runs_from_monday_to_sunday() {
    let fixture = Fixture::create().await;
    for date in ["2026-06-21", "2026-06-22", "2026-06-28", "2026-06-29"] {
        fixture.enter_time(json!({"date": date})).await;
    }
    let week = get_week(&fixture, "2026-06-24").await;
    assert_eq!(collect_field(&week["entries"], "date"), json!(["2026-06-22", "2026-06-28"]));
}

#[tokio::test]
async fn week_totals_billable_hours_apart() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({"hours": "6.5"})).await;
    fixture.enter_time(json!({"hours": "1.5", "billable": false})).await;
    let week = get_week(&fixture, "2026-06-22").await;
    assert_eq!([&week["hours"], &week["billableHours"]], ["8", "6.5"]);
}

#[tokio::test]
async fn copy_repeats_each_entry_seven_days_later() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({})).await;
    fixture.enter_time(json!({"date": "2026-06-26", "hours": "4"})).await;
    let entries = &copy_week(&fixture).await.expect_status(201)["entries"];
    assert_eq!(collect_field(entries, "date"), json!(["2026-06-29", "2026-07-03"]));
}

#[tokio::test]
async fn copy_uses_the_current_cost_rate() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({})).await;
    fixture.set_employee_rate(json!("50")).await;
    copy_week(&fixture).await.expect_status(201);
    assert_eq!(fixture.books.get_balance(JOB_LABOR).await, "720.00");
}

#[tokio::test]
async fn second_copy_adds_nothing() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({})).await;
    copy_week(&fixture).await.expect_status(201);
    copy_week(&fixture).await.expect_error(409, "nothing_to_copy");
}

#[tokio::test]
async fn finished_job_is_not_copyable() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({})).await;
    fixture.update_job(json!({"status": "done"})).await;
    assert_eq!(get_week(&fixture, "2026-06-29").await["copyable"], Value::Null);
}

#[tokio::test]
async fn copy_that_overfills_a_day_adds_nothing() {
    let fixture = Fixture::create().await;
    let other_job_id = fixture.books.create("/jobs", json!({"name": "Hillside"})).await;
    fixture.enter_time(json!({})).await;
    fixture.enter_time(json!({"date": "2026-06-23"})).await;
    fixture.enter_time(json!({"jobId": other_job_id, "date": "2026-06-30", "hours": "20"})).await;
    copy_week(&fixture).await.expect_field_error("hours");
    assert_eq!(get_week(&fixture, "2026-06-29").await["hours"], "20");
}

#[tokio::test]
async fn options_list_the_most_recently_used_job_first() {
    let fixture = Fixture::create().await;
    fixture.books.create("/jobs", json!({"name": "Airport"})).await;
    fixture.enter_time(json!({})).await;
    let options = fixture.employee.get("/timesheet/options").await.expect_status(200);
    assert_eq!(collect_field(&options["jobs"], "name"), json!(["Lakeside", "Airport"]));
}
