use serde_json::json;

use super::{Fixture, JOB_LABOR, LABOR_ABSORBED, get_entry_path};
use crate::support::books::collect_field;

#[tokio::test]
async fn time_debits_job_labor_with_the_job_customer_and_hours() {
    let fixture = Fixture::create().await;
    let customer_id = fixture.books.create("/parties", json!({"kind": "customer", "name": "Acme"})).await;
    fixture.update_job(json!({"customerId": customer_id})).await;
    let path = get_entry_path(&fixture.enter_time(json!({"hours": "7.5"})).await);

    let admin = &fixture.books.client;
    let journal_id = admin.get(&path).await.expect_status(200)["journalEntry"]["id"].as_str().unwrap().to_owned();
    let lines = &admin.get(&format!("/journals/{journal_id}")).await.expect_status(200)["lines"];
    assert_eq!(collect_field(&collect_field(lines, "account"), "code"), json!([JOB_LABOR, LABOR_ABSORBED]));
    assert_eq!(collect_field(lines, "debit"), json!(["300.00", "0.00"]));
    assert_eq!(collect_field(lines, "jobId"), json!([fixture.job_id, null]));
    assert_eq!(collect_field(lines, "customerId"), json!([customer_id, null]));
    assert_eq!(lines[0]["quantity"].as_str().unwrap().trim_end_matches('0'), "7.5");
}

#[tokio::test]
async fn labor_cost_rounds_half_away_from_zero() {
    let fixture = Fixture::create().await;
    let entry = fixture.try_enter_time(&fixture.books.client, json!({"hours": "1.5", "costRate": "33.33"})).await;
    assert_eq!(entry.expect_status(201)["laborCost"], "50.00");
}

#[tokio::test]
async fn changing_hours_reverses_and_reposts() {
    let fixture = Fixture::create().await;
    let path = get_entry_path(&fixture.enter_time(json!({})).await);
    fixture.employee.patch(&path, json!({"version": 1, "hours": "6"})).await.expect_status(200);
    let page = fixture.get_job("/transactions").await;
    assert_eq!(collect_field(&page["items"], "amount"), json!(["240.00", "-320.00", "320.00"]));
}

#[tokio::test]
async fn changing_the_note_posts_nothing() {
    let fixture = Fixture::create().await;
    let path = get_entry_path(&fixture.enter_time(json!({})).await);
    fixture.employee.patch(&path, json!({"version": 1, "note": "Wiring", "hours": "8.0"})).await.expect_status(200);
    assert_eq!(collect_field(&fixture.get_job("/transactions").await["items"], "amount"), json!(["320.00"]));
}

#[tokio::test]
async fn deleting_time_takes_its_hours_and_cost_off_the_job() {
    let fixture = Fixture::create().await;
    fixture.employee.delete(&get_entry_path(&fixture.enter_time(json!({})).await)).await.expect_status(204);
    let performance = fixture.get_job("/performance").await;
    assert_eq!([&performance["hours"], &performance["labor"]["actual"]], ["0", "0.00"]);
}

#[tokio::test]
async fn deleted_time_cannot_be_changed() {
    let fixture = Fixture::create().await;
    let path = get_entry_path(&fixture.enter_time(json!({})).await);
    fixture.employee.delete(&path).await.expect_status(204);
    fixture.employee.patch(&path, json!({"version": 2, "hours": "1"})).await.expect_error(409, "time_entry_deleted");
}

#[tokio::test]
async fn time_in_a_closed_month_posts_on_the_first_open_day() {
    let fixture = Fixture::create().await;
    fixture.books.close_month("2026-04").await;
    let entry = fixture.enter_time(json!({"date": "2026-03-10"})).await;
    assert_eq!([&entry["date"], &entry["postingDate"]], ["2026-03-10", "2026-05-01"]);
}

#[tokio::test]
async fn change_after_the_close_posts_its_difference_on_the_first_open_day() {
    let fixture = Fixture::create().await;
    let path = get_entry_path(&fixture.enter_time(json!({"date": "2026-03-10"})).await);
    fixture.books.close_month("2026-03").await;
    fixture.employee.patch(&path, json!({"version": 1, "hours": "6"})).await.expect_status(200);
    let page = fixture.get_job("/transactions").await;
    assert_eq!(collect_field(&page["items"], "date"), json!(["2026-04-01", "2026-04-01", "2026-03-10"]));
}

#[tokio::test]
async fn day_takes_24_hours_and_no_more() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({"hours": "16"})).await;
    fixture.enter_time(json!({"hours": "8"})).await;
    let message = fixture.try_enter_time(&fixture.employee, json!({"hours": "0.25"})).await.expect_field_error("hours");
    assert_eq!(message, "That makes 24.25 hours on 22 Jun 2026. A day has at most 24.");
}

#[tokio::test]
async fn changed_entry_does_not_count_against_itself() {
    let fixture = Fixture::create().await;
    let path = get_entry_path(&fixture.enter_time(json!({"hours": "20"})).await);
    fixture.employee.patch(&path, json!({"version": 1, "hours": "24"})).await.expect_status(200);
}

#[tokio::test]
async fn moving_time_to_a_full_day_is_refused() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({"date": "2026-06-23", "hours": "20"})).await;
    let path = get_entry_path(&fixture.enter_time(json!({})).await);
    fixture.employee.patch(&path, json!({"version": 1, "date": "2026-06-23"})).await.expect_field_error("hours");
}

#[tokio::test]
async fn concurrent_entries_in_several_entities_share_the_24_hours() {
    let fixture = Fixture::create().await;
    let mut bodies = Vec::new();
    for name in ["North", "South", "East", "West"] {
        let job_id = fixture.organization.create_books(name, "USD").await.create("/jobs", json!({"name": name})).await;
        bodies.push(json!({"jobId": job_id, "date": "2026-06-22", "hours": "13", "costRate": "40"}));
    }
    let mut requests = tokio::task::JoinSet::new();
    for body in bodies {
        let admin = fixture.organization.admin.clone();
        requests.spawn(async move { admin.post("/time", body).await.status });
    }
    let mut statuses = requests.join_all().await;
    statuses.sort();
    assert_eq!(statuses, [201, 422, 422, 422]);
}

#[tokio::test]
async fn zero_hours_are_refused() {
    let fixture = Fixture::create().await;
    fixture.try_enter_time(&fixture.employee, json!({"hours": "0"})).await.expect_field_error("hours");
}

#[tokio::test]
async fn hours_below_the_minimum_are_refused_even_if_they_have_a_cost() {
    let fixture = Fixture::create().await;
    let response = fixture.try_enter_time(&fixture.employee, json!({"hours": "0.0002"})).await;
    assert_eq!(response.expect_field_error("hours"), "Enter at least 0.01 hours.");
}

#[tokio::test]
async fn time_far_ahead_is_refused() {
    let fixture = Fixture::create().await;
    fixture.try_enter_time(&fixture.employee, json!({"date": "2062-06-22"})).await.expect_field_error("date");
}

#[tokio::test]
async fn finished_job_takes_no_new_time() {
    let fixture = Fixture::create().await;
    fixture.update_job(json!({"status": "done"})).await;
    fixture.try_enter_time(&fixture.employee, json!({})).await.expect_field_error("jobId");
}

#[tokio::test]
async fn replayed_entry_posts_once() {
    let fixture = Fixture::create().await;
    let client = fixture.employee.with_header("idempotency-key", "queued-draft-1");
    for _ in 0..2 {
        fixture.try_enter_time(&client, json!({})).await.expect_status(201);
    }
    assert_eq!(fixture.books.get_balance(JOB_LABOR).await, "320.00");
}

#[tokio::test]
async fn employee_lists_only_their_own_time() {
    let fixture = Fixture::create().await;
    fixture.enter_time(json!({"hours": "3"})).await;
    fixture.try_enter_time(&fixture.books.client, json!({"costRate": "90"})).await.expect_status(201);
    let page = fixture.employee.get("/time").await.expect_status(200);
    assert_eq!(collect_field(&page["items"], "hours"), json!(["3"]));
}

#[tokio::test]
async fn employee_cannot_enter_time_for_someone_else() {
    let fixture = Fixture::create().await;
    let fields = json!({"userId": fixture.books.client.get_user_id().await, "costRate": "10"});
    fixture.try_enter_time(&fixture.employee, fields).await.expect_status(403);
}

#[tokio::test]
async fn time_list_pages_newest_first() {
    let fixture = Fixture::create().await;
    for date in ["2026-06-02", "2026-06-03", "2026-06-01"] {
        fixture.enter_time(json!({"date": date})).await;
    }
    let first_page = fixture.employee.get("/time?limit=1").await.expect_status(200);
    let page = fixture.employee.get(&format!("/time?cursor={}", first_page["nextCursor"].as_str().unwrap())).await;
    assert_eq!(collect_field(&page.expect_status(200)["items"], "date"), json!(["2026-06-02", "2026-06-01"]));
}

#[tokio::test]
async fn changing_the_class_moves_the_labor_cost() {
    let fixture = Fixture::create().await;
    let design_id = fixture.books.create("/classes", json!({"name": "Design"})).await;
    let repair_id = fixture.books.create("/classes", json!({"name": "Repair"})).await;
    let entry = fixture.enter_time(json!({"classId": design_id})).await;
    fixture
        .employee
        .patch(&get_entry_path(&entry), json!({"version": 1, "classId": repair_id}))
        .await
        .expect_status(200);
    let report = fixture.books.client.get("/reports/profitability?dimension=class").await.expect_status(200);
    assert_eq!([&report["rows"][0]["label"], &report["rows"][0]["values"]["costs"]], ["Repair", "320.00"]);
}

#[tokio::test]
async fn time_rejects_a_class_of_another_entity() {
    let fixture = Fixture::create().await;
    let other_books = fixture.organization.create_books("Berlin", "EUR").await;
    let class_id = other_books.create("/classes", json!({"name": "Design"})).await;
    fixture.try_enter_time(&fixture.employee, json!({"classId": class_id})).await.expect_field_error("classId");
}
