use chrono::TimeDelta;
use serde_json::json;

use super::{OWNER_EMAIL, add_member, change_member, list_field};
use crate::support::TestApp;

const EMAIL: &str = "ada@example.com";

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

#[tokio::test]
async fn owner_cannot_be_demoted() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let owner_id = organization.admin.get_user_id().await;
    change_member(&organization.admin, &owner_id, json!({"role": "viewer"})).await.expect_error(409, "last_admin");
}

#[tokio::test]
async fn owner_cannot_get_an_end_date() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let owner_id = organization.admin.get_user_id().await;
    change_member(&organization.admin, &owner_id, json!({"endDate": "2026-12-31"}))
        .await
        .expect_error(409, "last_admin");
}

#[tokio::test]
async fn owner_cannot_leave() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.admin.post("/leave", json!({})).await.expect_error(409, "last_admin");
}

#[tokio::test]
async fn new_owner_becomes_an_admin_with_no_end_date() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (_, user_id) = add_member(&app, &organization, EMAIL, json!({"endDate": "2026-12-31"})).await;
    let path = format!("/members/{user_id}/transfer-ownership");
    let member = organization.admin.post(&path, json!({"version": 1})).await.expect_status(200);
    assert_eq!(json!([member["isOwner"], member["role"], member["endDate"]]), json!([true, "admin", null]));
}

#[tokio::test]
async fn former_owner_can_leave() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (_, user_id) = add_member(&app, &organization, EMAIL, json!({})).await;
    let path = format!("/members/{user_id}/transfer-ownership");
    organization.admin.post(&path, json!({"version": 1})).await.expect_status(200);
    organization.admin.post("/leave", json!({})).await.expect_status(204);
}

#[tokio::test]
async fn access_lasts_through_the_end_date_in_the_group_time_zone() {
    let (app, organization) = TestApp::start_with_organization().await;
    let changes = json!({"version": 1, "timeZone": "America/Los_Angeles"});
    organization.admin.patch(&format!("/entities/{}", organization.entity_id), changes).await.expect_status(200);
    add_member(&app, &organization, EMAIL, json!({"endDate": "2026-06-30"})).await;
    // To 23:59 in Los Angeles, which is already 1 July in UTC.
    app.clock.advance(TimeDelta::hours(18) + TimeDelta::minutes(59));
    let member = app.sign_in_to(&organization, EMAIL).await;
    member.get("/entities").await.expect_status(200);
    app.clock.advance(TimeDelta::minutes(1));
    member.get("/entities").await.expect_status(404);
}

#[tokio::test]
async fn profile_omits_a_membership_that_has_ended() {
    let (app, organization) = TestApp::start_with_organization().await;
    add_member(&app, &organization, EMAIL, json!({"endDate": "2026-06-30"})).await;
    app.clock.advance(TimeDelta::days(1));
    assert_eq!(app.sign_in(EMAIL).await.get("/me").await.expect_status(200)["memberships"], json!([]));
}

#[tokio::test]
async fn later_end_date_restores_access() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (_, user_id) = add_member(&app, &organization, EMAIL, json!({"endDate": "2026-06-30"})).await;
    app.clock.advance(TimeDelta::days(1));
    let owner = app.sign_in_to(&organization, OWNER_EMAIL).await;
    change_member(&owner, &user_id, json!({"endDate": "2026-07-31"})).await.expect_status(200);
    app.sign_in_to(&organization, EMAIL).await.get("/entities").await.expect_status(200);
}

#[tokio::test]
async fn fingerprint_header_changes_with_the_entities() {
    let (app, organization) = TestApp::start_with_organization().await;
    let other_entity_id = organization.create_entity("GmbH", "EUR").await;
    let (member, user_id) = add_member(&app, &organization, EMAIL, json!({"hasAllEntities": true})).await;
    let before = member.get("/entities").await.headers["x-access-fingerprint"].clone();
    change_member(&organization.admin, &user_id, json!({"entityIds": [other_entity_id]})).await.expect_status(200);
    assert_ne!(member.get("/entities").await.headers["x-access-fingerprint"], before);
}

#[tokio::test]
async fn manager_loop_is_rejected() {
    let (app, organization) = TestApp::start_with_organization().await;
    let owner_id = organization.admin.get_user_id().await;
    let (_, first_id) = add_member(&app, &organization, EMAIL, json!({})).await;
    let (_, second_id) = add_member(&app, &organization, "bo@example.com", json!({})).await;
    change_member(&organization.admin, &first_id, json!({"managerId": owner_id})).await.expect_status(200);
    change_member(&organization.admin, &second_id, json!({"managerId": first_id})).await.expect_status(200);
    change_member(&organization.admin, &owner_id, json!({"managerId": second_id}))
        .await
        .expect_field_error("managerId");
}

#[tokio::test]
async fn revoking_a_manager_leaves_their_reports_without_one() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (_, manager_id) = add_member(&app, &organization, EMAIL, json!({})).await;
    let (_, user_id) = add_member(&app, &organization, "bo@example.com", json!({})).await;
    change_member(&organization.admin, &user_id, json!({"managerId": manager_id})).await.expect_status(200);
    organization.admin.delete(&format!("/members/{manager_id}")).await.expect_status(204);
    assert!(organization.admin.get(&format!("/members/{user_id}")).await.expect_status(200)["managerId"].is_null());
}

#[tokio::test]
async fn member_options_list_only_names_within_the_callers_entities() {
    let (app, organization) = TestApp::start_with_organization().await;
    let other_entity_id = organization.create_entity("GmbH", "EUR").await;
    add_member(&app, &organization, "bo@example.com", json!({"entityIds": [other_entity_id]})).await;
    let (employee, _) = add_member(&app, &organization, EMAIL, json!({"role": "employee"})).await;
    let options = employee.get("/member-options").await.expect_status(200);
    assert_eq!(list_field(&options["items"], "name"), [EMAIL, OWNER_EMAIL]);
}

#[tokio::test]
async fn approval_limit_rejects_more_decimals_than_the_group_currency() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (_, user_id) = add_member(&app, &organization, EMAIL, json!({"role": "approver"})).await;
    let response = change_member(&organization.admin, &user_id, json!({"approvalLimit": "500.001"})).await;
    response.expect_field_error("approvalLimit");
}
