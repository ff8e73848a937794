use serde_json::{Value, json};

use super::{Fixture, get_entry_path};
use crate::support::{
    TestClient,
    {books::collect_field, get_id},
};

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

#[tokio::test]
async fn viewer_does_not_see_the_hours_behind_a_labor_total() {
    let fixture = Fixture::create().await;
    let viewer = fixture.app.add_member(&fixture.organization, "viewer").await;
    fixture.enter_time(json!({})).await;
    let performance = viewer.get(&format!("/jobs/{}/performance", fixture.job_id)).await.expect_status(200);
    let rows = viewer.get(&format!("/jobs/{}/transactions", fixture.job_id)).await.expect_status(200);
    assert_eq!([&performance["hours"], &performance["billableHours"], &rows["items"][0]["hours"]], [&Value::Null; 3]);
}

/// The value under `column` of the row whose label ends with `label`, or null without such a row.
async fn get_report_value(client: &TestClient, query: &str, label: &str, column: &str) -> Value {
    let report = client.get(&format!("/reports/{query}")).await.expect_status(200);
    let row = report["rows"].as_array().unwrap().iter().find(|row| row["label"].as_str().unwrap().ends_with(label));
    row.map_or(Value::Null, |row| row["values"][column].clone())
}

/// Enters 8 hours on 2 June and 1 hour on 22 June, and returns a Viewer.
async fn enter_two_days(fixture: &Fixture) -> TestClient {
    fixture.enter_time(json!({"date": "2026-06-02"})).await;
    fixture.enter_time(json!({"hours": "1"})).await;
    fixture.app.add_member(&fixture.organization, "viewer").await
}

#[tokio::test]
async fn viewers_profitability_counts_labor_on_the_first_of_its_month() {
    let fixture = Fixture::create().await;
    let viewer = enter_two_days(&fixture).await;
    let mut margins = Vec::new();
    for dates in ["from=2026-06-01&to=2026-06-05", "from=2026-06-22&to=2026-06-22"] {
        margins.push(
            get_report_value(&viewer, &format!("profitability?dimension=job&{dates}"), "Lakeside", "margin").await,
        );
    }
    assert_eq!(margins, [json!("-360.00"), Value::Null]);
}

#[tokio::test]
async fn viewers_statement_counts_labor_on_the_first_of_its_month() {
    let fixture = Fixture::create().await;
    let viewer = enter_two_days(&fixture).await;
    let query = "profit-and-loss?from=2026-06-01&to=2026-06-05";
    assert_eq!(get_report_value(&viewer, query, "Job labor", "amount").await, "360.00");
}

#[tokio::test]
async fn admins_statement_counts_labor_on_its_own_day() {
    let fixture = Fixture::create().await;
    enter_two_days(&fixture).await;
    let query = "profit-and-loss?from=2026-06-01&to=2026-06-05";
    assert_eq!(get_report_value(&fixture.books.client, query, "Job labor", "amount").await, "320.00");
}

async fn get_labor_balance(client: &TestClient, date: &str) -> Value {
    client.get(&format!("/accounts?search=5110&asOf={date}")).await.expect_status(200)["items"][0]["balance"].take()
}

#[tokio::test]
async fn viewers_chart_of_accounts_counts_labor_on_the_first_of_its_month() {
    let fixture = Fixture::create().await;
    let viewer = enter_two_days(&fixture).await;
    assert_eq!(get_labor_balance(&viewer, "2026-06-05").await, "360.00");
}

#[tokio::test]
async fn admins_chart_of_accounts_counts_labor_on_its_own_day() {
    let fixture = Fixture::create().await;
    enter_two_days(&fixture).await;
    assert_eq!(get_labor_balance(&fixture.books.client, "2026-06-05").await, "320.00");
}
