use serde_json::{Value, json};

use super::fixture::*;
use crate::support::{books::collect_field, get_id};

fn build_admin_step() -> Value {
    json!({"kind": "role", "roleId": "admin"})
}

/// Returns a request that the approver has signed, and that waits for the Admin.
async fn create_half_approved_request(fixture: &SpendFixture) -> Value {
    fixture.create_policy(json!({}), json!([build_member_step(&fixture.approver).await, build_admin_step()])).await;
    decide_request(&fixture.approver, &fixture.submit_request(json!({})).await, "approve").await.expect_status(200)
}

#[tokio::test]
async fn later_step_cannot_be_decided_first() {
    let fixture = SpendFixture::start().await;
    fixture.create_policy(json!({}), json!([build_member_step(&fixture.approver).await, build_admin_step()])).await;
    decide_request(&fixture.admin, &fixture.submit_request(json!({})).await, "approve").await.expect_status(403);
}

#[tokio::test]
async fn one_person_cannot_fill_two_steps() {
    let fixture = SpendFixture::start().await;
    let step = json!({"kind": "role", "roleId": "approver"});
    fixture.create_policy(json!({}), json!([step, step])).await;
    let request = decide_request(&fixture.approver, &fixture.submit_request(json!({})).await, "approve").await;
    decide_request(&fixture.approver, &request.expect_status(200), "approve").await.expect_status(403);
}

#[tokio::test]
async fn changed_amount_restarts_approval() {
    let fixture = SpendFixture::start().await;
    let request = fixture.edit_request(&create_half_approved_request(&fixture).await, json!({"amount": "301"})).await;
    assert_eq!(list_awaited(&request), ["approver@example.com"]);
}

#[tokio::test]
async fn changed_description_keeps_the_sign_offs() {
    let fixture = SpendFixture::start().await;
    let request =
        fixture.edit_request(&create_half_approved_request(&fixture).await, json!({"description": "Rail"})).await;
    assert_eq!(list_awaited(&request), ["owner@example.com"]);
}

#[tokio::test]
async fn request_keeps_its_route_after_the_policy_is_deleted() {
    let fixture = SpendFixture::start().await;
    let policy = fixture.create_policy(json!({}), json!([build_admin_step()])).await;
    let request = fixture.submit_request(json!({})).await;
    fixture.admin.delete(&format!("/approval-policies/{}", get_id(&policy))).await.expect_status(204);
    decide_request(&fixture.approver, &request, "approve").await.expect_status(403);
}

#[tokio::test]
async fn step_says_why_it_is_there() {
    let fixture = SpendFixture::start().await;
    fixture.create_policy(json!({"types": ["reimbursement"], "amountOver": "100"}), json!([build_admin_step()])).await;
    let request = fixture.submit_request(json!({})).await;
    assert_eq!(request["approval"]["steps"][0]["reason"], "“Large spend” covers reimbursements over USD 100.00.");
}

#[tokio::test]
async fn moved_policy_takes_precedence() {
    let fixture = SpendFixture::start().await;
    fixture.create_policy(json!({}), json!([build_member_step(&fixture.approver).await])).await;
    let second = fixture.create_policy(json!({}), json!([build_admin_step()])).await;
    fixture
        .admin
        .post(&format!("/approval-policies/{}/move", get_id(&second)), json!({"position": 1}))
        .await
        .expect_status(200);
    assert_eq!(list_awaited(&fixture.submit_request(json!({})).await), ["owner@example.com"]);
}

#[tokio::test]
async fn manager_step_waits_for_the_requesters_manager() {
    let fixture = SpendFixture::start().await;
    let manager = fixture.add_approver("manager@example.com", "1000").await;
    let path = format!("/members/{}", fixture.employee.get_user_id().await);
    fixture
        .admin
        .patch(&path, json!({"version": 1, "managerId": manager.get_user_id().await}))
        .await
        .expect_status(200);
    fixture.create_policy(json!({}), json!([{"kind": "requester_manager"}])).await;
    assert_eq!(list_awaited(&fixture.submit_request(json!({})).await), ["manager@example.com"]);
}

#[tokio::test]
async fn policy_rejects_a_member_who_cannot_approve() {
    let fixture = SpendFixture::start().await;
    let body = json!({"name": "Peers", "steps": [build_member_step(&fixture.employee).await]});
    fixture.admin.post("/approval-policies", body).await.expect_field_error("steps.0.memberIds");
}

#[tokio::test]
async fn trial_lists_only_the_routes_that_would_change() {
    let fixture = SpendFixture::start().await;
    fixture.submit_request(json!({"amount": "50"})).await;
    fixture.submit_request(json!({"amount": "400"})).await;
    let policy = json!({"name": "Draft", "conditions": {"amountOver": "100"}, "steps": [build_admin_step()]});
    let result = fixture.admin.post("/approval-policies/preview", json!({"policy": policy})).await.expect_status(200);
    assert_eq!(collect_field(&result["changes"], "amount"), json!(["400.00"]));
}
