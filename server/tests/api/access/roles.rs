use ledgerspan_platform::access::{BuiltInRole, Permission};
use serde_json::json;

use super::{add_member, build_invitation, create_role, list_field};
use crate::support::TestApp;

const EMAIL: &str = "ada@example.com";

#[test]
fn viewer_holds_only_view_permissions() {
    let keys = BuiltInRole::Viewer.list_permissions().into_iter().map(Permission::get_key);
    assert_eq!(keys.filter(|key| !key.contains(".view")).collect::<Vec<_>>(), [""; 0]);
}

#[test]
fn only_approvers_and_admins_approve() {
    let roles = [BuiltInRole::Accountant, BuiltInRole::Staff, BuiltInRole::Employee, BuiltInRole::Viewer];
    let keys = roles.into_iter().flat_map(BuiltInRole::list_permissions).map(Permission::get_key);
    assert_eq!(keys.filter(|key| key.ends_with(".approve")).collect::<Vec<_>>(), [""; 0]);
}

#[tokio::test]
async fn catalogue_lists_every_permission() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let catalogue = organization.admin.get("/permissions").await.expect_status(200);
    let areas = list_field(&catalogue["areas"], "permissions");
    assert_eq!(areas.iter().flat_map(|permissions| list_field(permissions, "key")).count(), Permission::ALL.len());
}

#[tokio::test]
async fn custom_role_grants_only_its_permissions() {
    let (app, organization) = TestApp::start_with_organization().await;
    let role_id = create_role(&organization, "Customer desk", &["parties.view"]).await;
    let (member, _) = add_member(&app, &organization, EMAIL, json!({"role": role_id})).await;
    assert_eq!([member.get("/parties").await.status, member.get("/accounts").await.status], [200, 403]);
}

#[tokio::test]
async fn role_edit_applies_to_its_holders_next_request() {
    let (app, organization) = TestApp::start_with_organization().await;
    let role_id = create_role(&organization, "Customer desk", &["parties.view"]).await;
    let (member, _) = add_member(&app, &organization, EMAIL, json!({"role": role_id})).await;
    let changes = json!({"version": 1, "permissions": ["accounts.view"]});
    organization.admin.patch(&format!("/roles/{role_id}"), changes).await.expect_status(200);
    member.get("/parties").await.expect_status(403);
}

#[tokio::test]
async fn built_in_role_cannot_be_edited() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let changes = json!({"version": 1, "permissions": ["journals.post"]});
    organization.admin.patch("/roles/viewer", changes).await.expect_error(409, "role_built_in");
}

#[tokio::test]
async fn role_cannot_take_a_built_in_name() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let body = json!({"name": "admin", "permissions": ["parties.view"]});
    organization.admin.post("/roles", body).await.expect_field_error("name");
}

#[tokio::test]
async fn role_in_use_cannot_be_deleted() {
    let (app, organization) = TestApp::start_with_organization().await;
    let role_id = create_role(&organization, "Customer desk", &["parties.view"]).await;
    add_member(&app, &organization, EMAIL, json!({"role": role_id})).await;
    organization.admin.delete(&format!("/roles/{role_id}")).await.expect_error(409, "role_in_use");
}

#[tokio::test]
async fn invitation_rejects_a_role_of_another_organization() {
    let (app, organization) = TestApp::start_with_organization().await;
    let role_id = create_role(&app.create_organization("other@example.com").await, "Desk", &["parties.view"]).await;
    let body = build_invitation(&organization, EMAIL, json!({"role": role_id}));
    organization.admin.post("/invitations", body).await.expect_field_error("role");
}
