use chrono::TimeDelta;
use serde_json::json;

use crate::support::{TestApp, TestOrganization, get_id};

const EMAIL: &str = "ada@example.com";

/// Returns the path that accepts the invitation.
async fn invite_viewer(organization: &TestOrganization) -> String {
    let body = json!({"email": EMAIL, "role": "viewer", "entityIds": [organization.entity_id]});
    format!("/invitations/{}/accept", get_id(&organization.admin.post("/invitations", body).await.expect_status(201)))
}

#[tokio::test]
async fn invitation_mail_is_retried_after_a_failure() {
    let (app, organization) = TestApp::start_with_organization().await;
    invite_viewer(&organization).await;
    app.mailer.set_failing(true);
    app.run_scheduled_tasks().await;
    app.mailer.set_failing(false);
    app.clock.advance(TimeDelta::minutes(1));
    app.run_scheduled_tasks().await;
    let subjects: Vec<_> = app.mailer.list_mail(EMAIL).into_iter().map(|mail| mail.subject).collect();
    assert_eq!(subjects, ["Join Northgate Group on Ledgerspan"]);
}

#[tokio::test]
async fn accept_invitation_grants_its_role() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = invite_viewer(&organization).await;
    assert_eq!(app.sign_in(EMAIL).await.post(&path, json!({})).await.expect_status(200)["role"], "viewer");
}

#[tokio::test]
async fn accept_invitation_rejects_another_address() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = invite_viewer(&organization).await;
    app.sign_in("other@example.com").await.post(&path, json!({})).await.expect_status(404);
}

#[tokio::test]
async fn accept_invitation_rejects_an_expired_one() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = invite_viewer(&organization).await;
    app.clock.advance(TimeDelta::days(14));
    app.sign_in(EMAIL).await.post(&path, json!({})).await.expect_error(409, "invitation_closed");
}

#[tokio::test]
async fn create_invitation_rejects_an_entity_of_another_organization() {
    let (app, organization) = TestApp::start_with_organization().await;
    let other = app.create_organization("other@example.com").await;
    let body = json!({"email": EMAIL, "role": "viewer", "entityIds": [other.entity_id]});
    organization.admin.post("/invitations", body).await.expect_field_error("entityIds");
}

#[tokio::test]
async fn role_change_applies_to_the_next_request() {
    let (app, organization) = TestApp::start_with_organization().await;
    let member = app.add_member(&organization, "accountant").await;
    let path = format!("/members/{}", member.get_user_id().await);
    organization.admin.patch(&path, json!({"version": 1, "role": "employee"})).await.expect_status(200);
    member.get("/members").await.expect_status(403);
}

#[tokio::test]
async fn revocation_applies_to_the_next_request() {
    let (app, organization) = TestApp::start_with_organization().await;
    let member = app.add_member(&organization, "viewer").await;
    organization.admin.delete(&format!("/members/{}", member.get_user_id().await)).await.expect_status(204);
    member.get("/entities").await.expect_status(404);
}

#[tokio::test]
async fn remove_member_rejects_the_owner() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let path = format!("/members/{}", organization.admin.get_user_id().await);
    organization.admin.delete(&path).await.expect_error(409, "last_admin");
}
