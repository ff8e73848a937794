use chrono::TimeDelta;
use serde_json::{Value, json};

use super::{OWNER_EMAIL, add_member, change_member, create_role, list_field};
use crate::support::{TestApp, TestClient, TestOrganization};

const EMAIL: &str = "ada@example.com";

/// Advances the clock from 30 June to 10 July and signs the owner in again.
async fn advance_to_july(app: &TestApp, organization: &TestOrganization) -> TestClient {
    app.clock.advance(TimeDelta::days(10));
    app.sign_in_to(organization, OWNER_EMAIL).await
}

async fn list_reviewed_field(reader: &TestClient, date: &str, field: &str) -> Vec<Value> {
    list_field(&reader.get(&format!("/access-review?date={date}")).await.expect_status(200)["members"], field)
}

async fn sign_off_today(admin: &TestClient, note: &str) {
    let review = admin.get("/access-review").await.expect_status(200);
    let body = json!({"date": review["date"], "version": review["version"], "note": note});
    admin.post("/access-review/sign-offs", body).await.expect_status(201);
}

#[tokio::test]
async fn review_shows_the_role_held_on_its_date() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (_, user_id) = add_member(&app, &organization, EMAIL, json!({"role": "accountant"})).await;
    let owner = advance_to_july(&app, &organization).await;
    change_member(&owner, &user_id, json!({"role": "viewer"})).await.expect_status(200);
    assert_eq!(list_reviewed_field(&owner, "2026-07-09", "roleName").await, ["Accountant", "Admin"]);
    assert_eq!(list_reviewed_field(&owner, "2026-07-10", "roleName").await, ["Viewer", "Admin"]);
}

#[tokio::test]
async fn review_includes_a_member_who_was_revoked_later() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (_, user_id) = add_member(&app, &organization, EMAIL, json!({})).await;
    let owner = advance_to_july(&app, &organization).await;
    owner.delete(&format!("/members/{user_id}")).await.expect_status(204);
    assert_eq!(list_reviewed_field(&owner, "2026-07-09", "email").await, [EMAIL, OWNER_EMAIL]);
    assert_eq!(list_reviewed_field(&owner, "2026-07-10", "email").await, [OWNER_EMAIL]);
}

#[tokio::test]
async fn review_omits_a_member_after_their_end_date() {
    let (app, organization) = TestApp::start_with_organization().await;
    add_member(&app, &organization, EMAIL, json!({"endDate": "2026-07-05"})).await;
    let owner = advance_to_july(&app, &organization).await;
    assert_eq!(list_reviewed_field(&owner, "2026-07-05", "email").await, [EMAIL, OWNER_EMAIL]);
    assert_eq!(list_reviewed_field(&owner, "2026-07-06", "email").await, [OWNER_EMAIL]);
}

#[tokio::test]
async fn review_shows_a_custom_roles_permissions_on_its_date() {
    let (app, organization) = TestApp::start_with_organization().await;
    let role_id = create_role(&organization, "Desk", &["parties.view"]).await;
    add_member(&app, &organization, EMAIL, json!({"role": role_id})).await;
    let owner = advance_to_july(&app, &organization).await;
    let changes = json!({"version": 1, "permissions": ["journals.post"]});
    owner.patch(&format!("/roles/{role_id}"), changes).await.expect_status(200);
    assert_eq!(list_reviewed_field(&owner, "2026-07-09", "permissions").await[0], json!(["parties.view"]));
}

#[tokio::test]
async fn review_names_one_owner_after_a_transfer() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (_, user_id) = add_member(&app, &organization, EMAIL, json!({})).await;
    let path = format!("/members/{user_id}/transfer-ownership");
    organization.admin.post(&path, json!({"version": 1})).await.expect_status(200);
    assert_eq!(list_reviewed_field(&organization.admin, "2026-06-30", "isOwner").await, [true, false]);
}

#[tokio::test]
async fn last_activity_counts_reads_up_to_the_review_date() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (viewer, _) = add_member(&app, &organization, EMAIL, json!({})).await;
    viewer.get("/accounts").await.expect_status(200);
    let owner = advance_to_july(&app, &organization).await;
    app.sign_in_to(&organization, EMAIL).await.get("/accounts").await.expect_status(200);
    assert_eq!(list_reviewed_field(&owner, "2026-07-09", "lastActiveDate").await[0], "2026-06-30");
}

#[tokio::test]
async fn review_rejects_a_future_date() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.admin.get("/access-review?date=2026-07-01").await.expect_field_error("date");
}

#[tokio::test]
async fn sign_off_rejects_a_review_that_changed_after_it_was_read() {
    let (app, organization) = TestApp::start_with_organization().await;
    let review = organization.admin.get("/access-review").await.expect_status(200);
    add_member(&app, &organization, EMAIL, json!({})).await;
    let body = json!({"date": review["date"], "version": review["version"]});
    organization.admin.post("/access-review/sign-offs", body).await.expect_error(409, "version_conflict");
}

#[tokio::test]
async fn export_states_the_sign_off() {
    let (_app, organization) = TestApp::start_with_organization().await;
    sign_off_today(&organization.admin, "Quarterly review").await;
    let csv = String::from_utf8(organization.admin.get("/access-review/export?format=csv").await.bytes).unwrap();
    assert!(csv.contains("Signed off by owner@example.com on 30 Jun 2026. Quarterly review"), "csv={csv}");
}
