use serde_json::{Value, json};

use super::{Fixture, get_entry_path};
use crate::support::{books::collect_field, get_id};

const NO_RATE: [&Value; 2] = [&Value::Null, &Value::Null];

fn get_rate_fields(entry: &Value) -> [&Value; 2] {
    [&entry["costRate"], &entry["laborCost"]]
}

#[tokio::test]
async fn rate_defaults_to_the_cost_rate() {
    let fixture = Fixture::create().await;
    let entry = fixture.books.client.get(&get_entry_path(&fixture.enter_time(json!({})).await)).await;
    assert_eq!(get_rate_fields(&entry.expect_status(200)), ["40.00", "320.00"]);
}

#[tokio::test]
async fn employee_does_not_see_their_cost_rate() {
    let fixture = Fixture::create().await;
    assert_eq!(get_rate_fields(&fixture.enter_time(json!({})).await), NO_RATE);
    let options = fixture.employee.get("/timesheet/options").await.expect_status(200);
    assert_eq!(options["rateRules"][0]["defaultRate"], Value::Null);
}

#[tokio::test]
async fn employee_cannot_override_their_cost_rate() {
    let fixture = Fixture::create().await;
    fixture.try_enter_time(&fixture.employee, json!({"costRate": "40"})).await.expect_status(403);
}

#[tokio::test]
async fn employee_cannot_change_the_rate_of_entered_time() {
    let fixture = Fixture::create().await;
    let path = get_entry_path(&fixture.enter_time(json!({})).await);
    fixture.employee.patch(&path, json!({"version": 1, "costRate": "40"})).await.expect_status(403);
}

#[tokio::test]
async fn accountant_overrides_a_cost_rate() {
    let fixture = Fixture::create().await;
    let accountant = fixture.app.add_member(&fixture.organization, "accountant").await;
    let fields = json!({"userId": fixture.employee.get_user_id().await, "costRate": "60"});
    assert_eq!(fixture.try_enter_time(&accountant, fields).await.expect_status(201)["laborCost"], "480.00");
}

#[tokio::test]
async fn member_without_a_cost_rate_must_give_one() {
    let fixture = Fixture::create().await;
    fixture.set_employee_rate(Value::Null).await;
    fixture.try_enter_time(&fixture.employee, json!({})).await.expect_field_error("costRate");
}

#[tokio::test]
async fn typed_rate_is_visible_until_a_cost_rate_is_set() {
    let fixture = Fixture::create().await;
    fixture.set_employee_rate(Value::Null).await;
    let entry = fixture.enter_time(json!({"costRate": "25"})).await;
    assert_eq!(get_rate_fields(&entry), ["25.00", "200.00"]);

    fixture.set_employee_rate(json!("40")).await;
    assert_eq!(get_rate_fields(&fixture.employee.get(&get_entry_path(&entry)).await.expect_status(200)), NO_RATE);
}

#[tokio::test]
async fn removing_a_cost_rate_does_not_reveal_it() {
    let fixture = Fixture::create().await;
    let path = get_entry_path(&fixture.enter_time(json!({})).await);
    fixture.set_employee_rate(Value::Null).await;
    assert_eq!(get_rate_fields(&fixture.employee.get(&path).await.expect_status(200)), NO_RATE);
}

#[tokio::test]
async fn entered_time_keeps_its_rate_when_the_cost_rate_changes() {
    let fixture = Fixture::create().await;
    let path = get_entry_path(&fixture.enter_time(json!({})).await);
    fixture.set_employee_rate(json!("50")).await;
    let entry = fixture.books.client.patch(&path, json!({"version": 1, "hours": "2"})).await.expect_status(200);
    assert_eq!(entry["laborCost"], "80.00");
}

#[tokio::test]
async fn history_shows_the_rate_only_with_the_permission() {
    let fixture = Fixture::create().await;
    fixture.set_employee_rate(json!("41.37")).await;
    let path =
        format!("/audit/records/{}?entityType=time_entry", get_id(&fixture.enter_time(json!({"hours": "1"})).await));
    assert!(fixture.books.client.get(&path).await.expect_status(200).to_string().contains("41.37"));
    assert!(!fixture.employee.get(&path).await.expect_status(200).to_string().contains("41.37"));
}

#[tokio::test]
async fn viewer_sees_labor_as_one_anonymous_row_a_month() {
    let fixture = Fixture::create().await;
    let viewer = fixture.app.add_member(&fixture.organization, "viewer").await;
    fixture.enter_time(json!({"date": "2026-06-01"})).await;
    fixture.try_enter_time(&fixture.books.client, json!({"hours": "2", "costRate": "90"})).await.expect_status(201);

    let rows = &viewer.get(&format!("/jobs/{}/transactions", fixture.job_id)).await.expect_status(200)["items"];
    assert_eq!(collect_field(rows, "amount"), json!(["500.00"]));
    assert_eq!(["entryId", "sourceId", "memberName", "memo"].map(|field| &rows[0][field]), [&Value::Null; 4]);
}

#[tokio::test]
async fn viewer_does_not_see_hours_by_person() {
    let fixture = Fixture::create().await;
    let viewer = fixture.app.add_member(&fixture.organization, "viewer").await;
    fixture.enter_time(json!({})).await;
    let performance = viewer.get(&format!("/jobs/{}/performance", fixture.job_id)).await.expect_status(200);
    assert_eq!(performance["memberHours"], json!([]));
}
