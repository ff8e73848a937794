use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{OWNER_EMAIL, add_member, change_member, list_event_actions, list_field};
use crate::support::{TestApp, TestClient, get_id};

const EMAIL: &str = "ada@example.com";
const PREVIEW_HEADER: &str = "x-preview-id";

async fn start_preview(admin: &TestClient, subject: Value) -> String {
    get_id(&admin.post("/access-previews", subject).await.expect_status(201))
}

#[tokio::test]
async fn role_preview_reads_with_the_roles_permissions() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let preview_id = start_preview(&organization.admin, json!({"role": "employee"})).await;
    organization.admin.with_header(PREVIEW_HEADER, &preview_id).get("/accounts").await.expect_error(403, "forbidden");
}

#[tokio::test]
async fn member_preview_reads_only_the_members_entities() {
    let (app, organization) = TestApp::start_with_organization().await;
    organization.create_entity("GmbH", "EUR").await;
    let (_, user_id) = add_member(&app, &organization, EMAIL, json!({})).await;
    let preview_id = start_preview(&organization.admin, json!({"userId": user_id})).await;
    let entities =
        organization.admin.with_header(PREVIEW_HEADER, &preview_id).get("/entities").await.expect_status(200);
    assert_eq!(list_field(&entities["items"], "name"), ["Northgate Inc."]);
}

#[tokio::test]
async fn profile_describes_the_previewed_access() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let preview_id = start_preview(&organization.admin, json!({"role": "viewer"})).await;
    let client = organization.admin.with_root().with_header(PREVIEW_HEADER, &preview_id);
    assert_eq!(client.get("/me").await.expect_status(200)["memberships"][0]["role"], "viewer");
}

#[tokio::test]
async fn preview_refuses_a_write_that_the_role_allows() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let preview_id = start_preview(&organization.admin, json!({"role": "staff"})).await;
    let body = json!({"entityId": organization.entity_id, "kind": "customer", "name": "Acme"});
    let client = organization.admin.with_header(PREVIEW_HEADER, &preview_id);
    client.post("/parties", body).await.expect_error(403, "preview_read_only");
}

#[tokio::test]
async fn preview_id_is_useless_to_another_member() {
    let (app, organization) = TestApp::start_with_organization().await;
    let preview_id = start_preview(&organization.admin, json!({"role": "accountant"})).await;
    let employee = app.add_member(&organization, "employee").await;
    employee.with_header(PREVIEW_HEADER, &preview_id).get("/accounts").await.expect_error(403, "preview_ended");
}

#[tokio::test]
async fn preview_ends_when_its_admin_is_demoted() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (admin, user_id) = add_member(&app, &organization, EMAIL, json!({"role": "admin"})).await;
    let preview_id = start_preview(&admin, json!({"role": "accountant"})).await;
    change_member(&organization.admin, &user_id, json!({"role": "employee"})).await.expect_status(200);
    admin.with_header(PREVIEW_HEADER, &preview_id).get("/accounts").await.expect_error(403, "preview_ended");
}

#[tokio::test]
async fn preview_ends_after_an_hour() {
    let (app, organization) = TestApp::start_with_organization().await;
    let preview_id = start_preview(&organization.admin, json!({"role": "viewer"})).await;
    app.clock.advance(TimeDelta::hours(1));
    let owner = app.sign_in_to(&organization, OWNER_EMAIL).await;
    owner.with_header(PREVIEW_HEADER, &preview_id).get("/entities").await.expect_error(403, "preview_ended");
}

#[tokio::test]
async fn preview_is_audited_from_start_to_end() {
    let (app, organization) = TestApp::start_with_organization().await;
    let preview_id = start_preview(&organization.admin, json!({"role": "viewer"})).await;
    organization.admin.delete(&format!("/access-previews/{preview_id}")).await.expect_status(204);
    assert_eq!(list_event_actions(&app, "access_preview").await, ["preview", "close"]);
}
