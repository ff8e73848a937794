use serde_json::json;

use super::fixture::*;
use crate::support::{TestClient, TestResponse};

async fn delegate_approvals(delegator: &TestClient, delegate: &TestClient, start_date: &str) -> TestResponse {
    let body = json!({"delegateId": delegate.get_user_id().await, "startDate": start_date, "endDate": "2026-07-10"});
    delegator.post("/delegations", body).await
}

/// Routes everything to the approver, who delegates to the returned member from `start_date`.
pub async fn add_delegate(fixture: &SpendFixture, start_date: &str) -> TestClient {
    fixture.create_policy(json!({}), json!([build_member_step(&fixture.approver).await])).await;
    let delegate = fixture.add_approver("delegate@example.com", "5000").await;
    delegate_approvals(&fixture.approver, &delegate, start_date).await.expect_status(201);
    delegate
}

#[tokio::test]
async fn delegated_approval_records_both_people() {
    let fixture = SpendFixture::start().await;
    let delegate = add_delegate(&fixture, "2026-06-30").await;
    let request =
        decide_request(&delegate, &fixture.submit_request(json!({})).await, "approve").await.expect_status(200);
    let sign_off = &request["approval"]["steps"][0]["signOffs"][0];
    assert_eq!(
        [&sign_off["member"]["name"], &sign_off["onBehalfOf"]["name"]],
        ["delegate@example.com", "approver@example.com"]
    );
}

#[tokio::test]
async fn delegate_cannot_approve_before_the_start_date() {
    let fixture = SpendFixture::start().await;
    let delegate = add_delegate(&fixture, "2026-07-01").await;
    decide_request(&delegate, &fixture.submit_request(json!({})).await, "approve").await.expect_status(403);
}

#[tokio::test]
async fn delegate_cannot_approve_their_own_request() {
    let fixture = SpendFixture::start().await;
    let delegate = add_delegate(&fixture, "2026-06-30").await;
    decide_request(&delegate, &fixture.submit_as(&delegate, json!({})).await, "approve").await.expect_status(403);
}

#[tokio::test]
async fn delegate_cannot_approve_the_delegators_request_for_them() {
    let fixture = SpendFixture::start().await;
    let delegate = add_delegate(&fixture, "2026-06-30").await;
    decide_request(&delegate, &fixture.submit_as(&fixture.approver, json!({})).await, "approve")
        .await
        .expect_status(403);
}

#[tokio::test]
async fn delegation_back_to_the_delegator_is_rejected() {
    let fixture = SpendFixture::start().await;
    let delegate = add_delegate(&fixture, "2026-06-30").await;
    delegate_approvals(&delegate, &fixture.approver, "2026-07-05").await.expect_field_error("delegateId");
}

#[tokio::test]
async fn approver_cannot_delegate_for_someone_else() {
    let fixture = SpendFixture::start().await;
    let body = json!({
        "delegatorId": fixture.admin.get_user_id().await, "delegateId": fixture.approver.get_user_id().await,
        "startDate": "2026-06-30", "endDate": "2026-07-10",
    });
    fixture.approver.post("/delegations", body).await.expect_status(403);
}
