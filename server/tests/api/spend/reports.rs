use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{delegations::add_delegate, fixture::*};
use crate::support::{books::collect_field, get_id};

async fn get_report(fixture: &SpendFixture, path: &str) -> Value {
    fixture.admin.get(&format!("/reports/{path}")).await.expect_status(200)
}

/// Backdates the submission, because advancing the clock would expire the access tokens.
async fn approve_after(fixture: &SpendFixture, wait_time: TimeDelta) {
    let request = fixture.submit_request(json!({})).await;
    let sql = "UPDATE spend_activities SET at = at - $2 WHERE request_id = $1::uuid";
    sqlx::query(sql).bind(get_id(&request)).bind(wait_time).execute(&fixture.app.pool).await.unwrap();
    decide_request(&fixture.approver, &request, "approve").await.expect_status(200);
}

#[tokio::test]
async fn purchase_request_and_its_expenses_count_once() {
    let fixture = SpendFixture::start().await;
    let purchase = fixture.create_approved_request(json!({"type": "purchase", "amount": "1000"})).await;
    let build_expense = |amount| json!({"type": "expense", "amount": amount, "purchaseRequestId": purchase["id"]});
    fixture.create_approved_request(build_expense("600")).await;
    fixture.submit_request(build_expense("150")).await;
    let expected = json!({"approved": "600.00", "committed": "250.00", "pending": "150.00", "amount": "1000.00"});
    assert_eq!(get_report(&fixture, "spend?groupBy=account").await["totals"], expected);
}

#[tokio::test]
async fn drafts_and_rejected_requests_are_not_spend() {
    let fixture = SpendFixture::start().await;
    fixture.create_draft(&fixture.employee, json!({})).await;
    decide_request(&fixture.admin, &fixture.submit_request(json!({})).await, "reject").await.expect_status(200);
    assert_eq!(get_report(&fixture, "spend?groupBy=member").await["rows"], json!([]));
}

#[tokio::test]
async fn vendor_names_are_grouped_ignoring_case() {
    let fixture = SpendFixture::start().await;
    for vendor_name in [json!("City Cabs"), json!("city cabs"), json!(null)] {
        fixture.submit_request(json!({"vendorName": vendor_name})).await;
    }
    let report = get_report(&fixture, "spend?groupBy=vendor").await;
    assert_eq!(collect_field(&report["rows"], "label"), json!(["City Cabs", "No vendor", "Total"]));
}

#[tokio::test]
async fn consolidated_spend_is_in_the_group_currency() {
    let fixture = SpendFixture::start().await;
    let books = fixture.organization.create_books("Acme GmbH", "EUR").await;
    books.save_rate("2026-06-15", "EUR", "USD", "1.10").await;
    let account_id = books.get_account_id(TRAVEL).await;
    let fields = json!({"entityId": books.entity_id, "currency": "EUR", "amount": "100", "accountId": account_id});
    fixture.submit_as(&fixture.admin, fields).await;
    fixture.submit_request(json!({})).await;
    assert_eq!(get_report(&fixture, "spend?groupBy=account").await["rows"][0]["values"]["pending"], "410.00");
}

#[tokio::test]
async fn row_drills_down_to_its_requests() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({"vendorName": "Coastal"})).await;
    fixture.submit_request(json!({"amount": "20"})).await;
    let report = get_report(&fixture, "spend?groupBy=vendor").await;
    let group = report["rows"][0]["drillDown"]["group"].as_str().unwrap();
    let requests = get_report(&fixture, &format!("spend-group?groupBy=vendor&group={group}")).await;
    assert_eq!(collect_field(&requests["rows"], "key"), json!([get_id(&request), "total"]));
}

#[tokio::test]
async fn approver_has_a_median_and_a_slowest_time() {
    let fixture = SpendFixture::start().await;
    for hour_count in [1, 2, 9] {
        approve_after(&fixture, TimeDelta::hours(hour_count)).await;
    }
    let report = get_report(&fixture, "approval-times").await;
    assert_eq!(report["rows"][0]["values"], json!({"median": "2.0", "slowest": "9.0", "count": "3"}));
}

#[tokio::test]
async fn approvals_are_listed_slowest_first() {
    let fixture = SpendFixture::start().await;
    approve_after(&fixture, TimeDelta::hours(1)).await;
    approve_after(&fixture, TimeDelta::minutes(150)).await;
    let path = format!("approver-times?approverId={}", fixture.approver.get_user_id().await);
    let values = collect_field(&get_report(&fixture, &path).await["rows"], "values");
    assert_eq!(collect_field(&values, "hours"), json!(["2.5", "1.0"]));
}

/// The amount is above the approver's limit, so the request stays pending.
async fn create_signed_off_request(fixture: &SpendFixture) -> Value {
    let request = fixture.submit_request(json!({"amount": "900"})).await;
    decide_request(&fixture.approver, &request, "approve").await.expect_status(200)
}

#[tokio::test]
async fn sign_off_moves_with_the_date_of_its_request() {
    let fixture = SpendFixture::start().await;
    fixture.edit_request(&create_signed_off_request(&fixture).await, json!({"date": "2026-05-15"})).await;
    let report = get_report(&fixture, "approval-times?from=2026-05-01&to=2026-05-31").await;
    assert_eq!(report["rows"][0]["values"]["count"], "1");
}

#[tokio::test]
async fn sign_off_of_a_withdrawn_request_is_not_timed() {
    let fixture = SpendFixture::start().await;
    let request = create_signed_off_request(&fixture).await;
    fixture.employee.post(&get_path(&request, "/withdraw"), json!({})).await.expect_status(200);
    assert_eq!(get_report(&fixture, "approval-times").await["rows"], json!([]));
}

#[tokio::test]
async fn flagged_request_is_an_exception_once_approved() {
    let fixture = SpendFixture::start().await;
    fixture.submit_request(json!({"amount": "20"})).await;
    fixture.create_approved_request(json!({"amount": "45"})).await;
    assert_eq!(get_report(&fixture, "spend-exceptions").await["totals"]["flagged"], "45.00");
}

#[tokio::test]
async fn rejection_is_an_exception_only_for_a_company_expense() {
    let fixture = SpendFixture::start().await;
    for fields in [json!({"type": "expense", "amount": "70"}), json!({"amount": "20"})] {
        decide_request(&fixture.admin, &fixture.submit_request(fields).await, "reject").await.expect_status(200);
    }
    assert_eq!(get_report(&fixture, "spend-exceptions").await["totals"]["rejected"], "70.00");
}

#[tokio::test]
async fn delegated_approval_names_both_people() {
    let fixture = SpendFixture::start().await;
    let delegate = add_delegate(&fixture, "2026-06-30").await;
    decide_request(&delegate, &fixture.submit_request(json!({})).await, "approve").await.expect_status(200);
    let report = get_report(&fixture, "spend-exceptions").await;
    let is_delegated = |row: &&Value| row["key"].as_str().unwrap().starts_with("delegated:");
    let row = report["rows"].as_array().unwrap().iter().find(is_delegated).unwrap();
    assert_eq!(row["values"]["detail"], "delegate@example.com approved for approver@example.com");
}

#[tokio::test]
async fn escalated_request_is_an_exception() {
    let fixture = SpendFixture::start().await;
    let request = fixture.submit_request(json!({})).await;
    let sql = "UPDATE spend_requests SET escalate_at = submitted_at WHERE id = $1::uuid";
    sqlx::query(sql).bind(get_id(&request)).execute(&fixture.app.pool).await.unwrap();
    fixture.app.run_scheduled_tasks().await;
    assert_eq!(get_report(&fixture, "spend-exceptions").await["totals"]["escalated"], "300.00");
}
