//! Nobody grants a permission, an entity or a limit that they lack, by any path.

use serde_json::{Value, json};

use super::{add_member, build_invitation, change_member, create_role, list_field};
use crate::support::{TestApp, TestClient, TestOrganization, TestResponse, get_id};

const EMAIL: &str = "ada@example.com";
const DELEGATE_PERMISSIONS: &[&str] = &["members.manage", "roles.manage", "accounts.view", "parties.view"];

/// A member who manages members and roles in the first entity, with a limit of 500.
struct Delegation {
    app: TestApp,
    organization: TestOrganization,
    delegate: TestClient,
    delegate_id: String,
    delegate_role_id: String,
    /// Holds only `accounts.view`.
    narrow_role_id: String,
}

impl Delegation {
    async fn create() -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let delegate_role_id = create_role(&organization, "Delegate", DELEGATE_PERMISSIONS).await;
        let narrow_role_id = create_role(&organization, "Narrow", &["accounts.view"]).await;
        let grant = json!({"role": delegate_role_id, "approvalLimit": "500"});
        let (delegate, delegate_id) = add_member(&app, &organization, "delegate@example.com", grant).await;
        Self { app, organization, delegate, delegate_id, delegate_role_id, narrow_role_id }
    }

    /// The delegate offers the narrow role, unless `changes` names another.
    async fn invite(&self, mut changes: Value) -> TestResponse {
        changes.as_object_mut().unwrap().entry("role").or_insert(json!(self.narrow_role_id));
        self.delegate.post("/invitations", build_invitation(&self.organization, EMAIL, changes)).await
    }

    async fn change_delegate(&self, changes: Value) {
        change_member(&self.organization.admin, &self.delegate_id, changes).await.expect_status(200);
    }

    async fn accept(&self, invitation: &Value) -> TestResponse {
        self.app.sign_in(EMAIL).await.post(&format!("/invitations/{}/accept", get_id(invitation)), json!({})).await
    }

    async fn change_role(&self, role_id: &str, permissions: &[&str]) -> TestResponse {
        self.delegate.patch(&format!("/roles/{role_id}"), json!({"version": 1, "permissions": permissions})).await
    }
}

#[track_caller]
fn expect_refused_field(response: TestResponse, field: &str) {
    let body = response.expect_status(403);
    assert!(body["fieldErrors"][field].is_string(), "no error for field={field}: {body}");
}

#[tokio::test]
async fn delegate_can_grant_exactly_their_own_access() {
    let delegation = Delegation::create().await;
    let grant = json!({"role": delegation.delegate_role_id, "approvalLimit": "500.00"});
    delegation.accept(&delegation.invite(grant).await.expect_status(201)).await.expect_status(200);
}

#[tokio::test]
async fn invitation_cannot_offer_a_permission_that_the_sender_lacks() {
    expect_refused_field(Delegation::create().await.invite(json!({"role": "viewer"})).await, "role");
}

#[tokio::test]
async fn invitation_cannot_offer_a_higher_limit() {
    expect_refused_field(Delegation::create().await.invite(json!({"approvalLimit": "500.01"})).await, "approvalLimit");
}

#[tokio::test]
async fn invitation_cannot_offer_future_entities() {
    expect_refused_field(Delegation::create().await.invite(json!({"hasAllEntities": true})).await, "entityIds");
}

#[tokio::test]
async fn invitation_cannot_outlast_the_senders_end_date() {
    let delegation = Delegation::create().await;
    delegation.change_delegate(json!({"endDate": "2026-07-31"})).await;
    expect_refused_field(delegation.invite(json!({"endDate": "2026-08-01"})).await, "endDate");
}

#[tokio::test]
async fn holder_of_every_permission_cannot_make_an_admin() {
    let delegation = Delegation::create().await;
    let changes = json!({"version": 1, "permissions": ledgerspan_platform::access::Permission::ALL});
    let path = format!("/roles/{}", delegation.delegate_role_id);
    delegation.organization.admin.patch(&path, changes).await.expect_status(200);
    delegation.change_delegate(json!({"hasAllEntities": true})).await;
    expect_refused_field(delegation.invite(json!({"role": "admin"})).await, "role");
}

#[tokio::test]
async fn invitation_closes_when_its_sender_is_revoked() {
    let delegation = Delegation::create().await;
    let invitation = delegation.invite(json!({})).await.expect_status(201);
    delegation.organization.admin.delete(&format!("/members/{}", delegation.delegate_id)).await.expect_status(204);
    delegation.accept(&invitation).await.expect_error(409, "invitation_closed");
}

#[tokio::test]
async fn invitation_is_suspended_when_its_sender_loses_the_limit() {
    let delegation = Delegation::create().await;
    delegation.invite(json!({"approvalLimit": "500"})).await.expect_status(201);
    delegation.change_delegate(json!({"approvalLimit": "100"})).await;
    let invitations = delegation.organization.admin.get("/invitations").await.expect_status(200);
    assert_eq!(list_field(&invitations["items"], "status"), ["suspended"]);
}

#[tokio::test]
async fn resend_by_an_admin_reopens_a_suspended_invitation() {
    let delegation = Delegation::create().await;
    let invitation = delegation.invite(json!({})).await.expect_status(201);
    delegation.change_delegate(json!({"role": "viewer"})).await;
    let path = format!("/invitations/{}/resend", get_id(&invitation));
    delegation.organization.admin.post(&path, json!({})).await.expect_status(200);
    delegation.accept(&invitation).await.expect_status(200);
}

#[tokio::test]
async fn member_cannot_raise_their_own_limit() {
    let Delegation { app: _app, delegate, delegate_id, .. } = Delegation::create().await;
    expect_refused_field(
        change_member(&delegate, &delegate_id, json!({"approvalLimit": "501"})).await,
        "approvalLimit",
    );
}

#[tokio::test]
async fn admin_cannot_remove_their_own_end_date() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (admin, user_id) =
        add_member(&app, &organization, EMAIL, json!({"role": "admin", "endDate": "2026-07-31"})).await;
    expect_refused_field(change_member(&admin, &user_id, json!({"endDate": null})).await, "endDate");
}

#[tokio::test]
async fn member_cannot_choose_their_own_manager() {
    let delegation = Delegation::create().await;
    let changes = json!({"managerId": delegation.organization.admin.get_user_id().await});
    change_member(&delegation.delegate, &delegation.delegate_id, changes).await.expect_status(403);
}

#[tokio::test]
async fn member_with_more_access_cannot_be_demoted() {
    let delegation = Delegation::create().await;
    let (_, user_id) =
        add_member(&delegation.app, &delegation.organization, EMAIL, json!({"role": "accountant"})).await;
    change_member(&delegation.delegate, &user_id, json!({"role": delegation.narrow_role_id})).await.expect_status(403);
}

#[tokio::test]
async fn member_with_more_access_cannot_be_revoked() {
    let delegation = Delegation::create().await;
    let (_, user_id) = add_member(&delegation.app, &delegation.organization, EMAIL, json!({"role": "admin"})).await;
    delegation.delegate.delete(&format!("/members/{user_id}")).await.expect_status(403);
}

#[tokio::test]
async fn new_role_cannot_hold_a_permission_that_its_author_lacks() {
    let delegation = Delegation::create().await;
    let body = json!({"name": "Poster", "permissions": ["journals.post"]});
    expect_refused_field(delegation.delegate.post("/roles", body).await, "permissions");
}

#[tokio::test]
async fn member_cannot_add_a_permission_to_their_own_role() {
    let delegation = Delegation::create().await;
    let permissions = [DELEGATE_PERMISSIONS, &["journals.post"]].concat();
    expect_refused_field(delegation.change_role(&delegation.delegate_role_id, &permissions).await, "permissions");
}

#[tokio::test]
async fn role_held_in_another_entity_cannot_be_edited() {
    let delegation = Delegation::create().await;
    let other_entity_id = delegation.organization.create_entity("GmbH", "EUR").await;
    let grant = json!({"role": delegation.narrow_role_id, "entityIds": [other_entity_id]});
    add_member(&delegation.app, &delegation.organization, EMAIL, grant).await;
    delegation.change_role(&delegation.narrow_role_id, &["accounts.view", "parties.view"]).await.expect_status(403);
}

#[tokio::test]
async fn role_offered_for_another_entity_cannot_be_edited() {
    let delegation = Delegation::create().await;
    let grant = json!({"role": delegation.narrow_role_id, "hasAllEntities": true});
    let invitation = build_invitation(&delegation.organization, EMAIL, grant);
    delegation.organization.admin.post("/invitations", invitation).await.expect_status(201);
    delegation.change_role(&delegation.narrow_role_id, &["accounts.view", "parties.view"]).await.expect_status(403);
}
