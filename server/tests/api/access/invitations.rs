use chrono::TimeDelta;
use serde_json::json;

use super::{OWNER_EMAIL, build_invitation, list_event_actions, list_field};
use crate::support::{TestApp, TestOrganization, get_id};

const EMAIL: &str = "ada@example.com";

/// Returns the invitation's path.
async fn invite_viewer(organization: &TestOrganization) -> String {
    let body = build_invitation(organization, EMAIL, json!({}));
    format!("/invitations/{}", get_id(&organization.admin.post("/invitations", body).await.expect_status(201)))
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
    assert_eq!(
        app.sign_in(EMAIL).await.post(&format!("{path}/accept"), json!({})).await.expect_status(200)["role"],
        "viewer"
    );
}

#[tokio::test]
async fn accept_invitation_rejects_another_address() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = invite_viewer(&organization).await;
    app.sign_in("other@example.com").await.post(&format!("{path}/accept"), json!({})).await.expect_status(404);
}

#[tokio::test]
async fn accept_invitation_rejects_an_expired_one() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = invite_viewer(&organization).await;
    app.clock.advance(TimeDelta::days(14));
    app.sign_in(EMAIL).await.post(&format!("{path}/accept"), json!({})).await.expect_error(409, "invitation_closed");
}

#[tokio::test]
async fn create_invitation_rejects_an_entity_of_another_organization() {
    let (app, organization) = TestApp::start_with_organization().await;
    let other = app.create_organization("other@example.com").await;
    let body = json!({"email": EMAIL, "role": "viewer", "entityIds": [other.entity_id]});
    organization.admin.post("/invitations", body).await.expect_field_error("entityIds");
}

#[tokio::test]
async fn create_invitation_rejects_an_address_with_an_open_one() {
    let (_app, organization) = TestApp::start_with_organization().await;
    invite_viewer(&organization).await;
    let body = build_invitation(&organization, "ADA@example.com", json!({}));
    organization.admin.post("/invitations", body).await.expect_field_error("email");
}

#[tokio::test]
async fn create_invitation_rejects_a_past_end_date() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let body = build_invitation(&organization, EMAIL, json!({"endDate": "2026-06-29"}));
    organization.admin.post("/invitations", body).await.expect_field_error("endDate");
}

#[tokio::test]
async fn cancelled_invitation_cannot_be_accepted() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = invite_viewer(&organization).await;
    organization.admin.post(&format!("{path}/cancel"), json!({})).await.expect_status(200);
    app.sign_in(EMAIL).await.post(&format!("{path}/accept"), json!({})).await.expect_error(409, "invitation_closed");
}

#[tokio::test]
async fn declined_invitation_is_listed_as_declined() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = invite_viewer(&organization).await;
    app.sign_in(EMAIL).await.post(&format!("{path}/decline"), json!({})).await.expect_status(204);
    let invitations = organization.admin.get("/invitations").await.expect_status(200);
    assert_eq!(list_field(&invitations["items"], "status"), ["declined"]);
}

#[tokio::test]
async fn resend_reopens_an_expired_invitation() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = invite_viewer(&organization).await;
    app.clock.advance(TimeDelta::days(15));
    let owner = app.sign_in_to(&organization, OWNER_EMAIL).await;
    owner.post(&format!("{path}/resend"), json!({})).await.expect_status(200);
    app.sign_in(EMAIL).await.post(&format!("{path}/accept"), json!({})).await.expect_status(200);
}

#[tokio::test]
async fn expiry_is_audited_once() {
    let (app, organization) = TestApp::start_with_organization().await;
    invite_viewer(&organization).await;
    app.clock.advance(TimeDelta::days(14));
    app.run_scheduled_tasks().await;
    app.run_scheduled_tasks().await;
    assert_eq!(list_event_actions(&app, "invitation").await, ["create", "expire"]);
}

#[tokio::test]
async fn audit_events_omit_the_invited_address() {
    let (app, organization) = TestApp::start_with_organization().await;
    let path = invite_viewer(&organization).await;
    organization.admin.post(&format!("{path}/resend"), json!({})).await.expect_status(200);
    app.sign_in(EMAIL).await.post(&format!("{path}/accept"), json!({})).await.expect_status(200);
    let query = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM audit_events e WHERE e::text LIKE '%@example.com%'");
    assert_eq!(query.fetch_one(&app.pool).await.unwrap(), 0);
}
