use std::net::Ipv4Addr;

use chrono::TimeDelta;
use serde_json::json;

use super::{delete_with_body, find_rows, schedule_deletion, submit_request};
use crate::support::{TestApp, TestClient, TestOrganization, TestResponse, books::*, get_id};

const EMAIL: &str = "accountant@example.com";
const NAME: &str = "Zora \"Z\" Quillfeather";
const NETWORK_ADDRESS: &str = "203.0.113.7";

async fn delete_account(user: &TestClient, email: &str) -> TestResponse {
    delete_with_body(&user.with_root(), "/me", json!({"email": email})).await
}

/// An Accountant whose name and addresses have reached the books, the trail, notifications and stored responses.
async fn add_active_accountant(app: &TestApp, organization: &TestOrganization) -> TestClient {
    let accountant = app.add_member(organization, "accountant").await;
    app.request_code(EMAIL).await;
    accountant.with_root().patch("/me", json!({"name": NAME})).await.expect_status(200);
    let proxied_instance =
        app.start_instance_with(|config| config.trusted_proxy = Some(Ipv4Addr::LOCALHOST.into())).await;
    let proxied = proxied_instance.adopt_client(&accountant).with_header("x-forwarded-for", NETWORK_ADDRESS);
    organization.get_books().with_client(proxied).post_amount("2026-03-05", RENT, BANK, "100").await;

    let request_id = submit_request(organization, &accountant).await;
    let version = accountant.get(&format!("/spend/{request_id}")).await.expect_status(200)["version"].clone();
    let admin = organization.admin.with_header("idempotency-key", "approve");
    admin.post(&format!("/spend/{request_id}/approve"), json!({"version": version})).await.expect_status(200);
    app.run_scheduled_tasks().await;
    accountant
}

#[tokio::test]
async fn deletion_needs_the_accounts_address() {
    let app = TestApp::start().await;
    delete_account(&app.sign_in(EMAIL).await, "other@example.com").await.expect_field_error("email");
}

#[tokio::test]
async fn sole_admin_is_told_the_remedy() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let error = delete_account(&organization.admin, "owner@example.com").await.expect_error(409, "last_admin");
    let expected = "You own Northgate Group. First transfer ownership to another member, or delete the organization and \
                    wait until it is removed.";
    assert_eq!(error["message"], expected);
}

#[tokio::test]
async fn refused_deletion_keeps_the_other_memberships() {
    let (app, organization) = TestApp::start_with_organization().await;
    let accountant = app.add_member(&organization, "accountant").await;
    app.create_organization(EMAIL).await;
    delete_account(&accountant, EMAIL).await.expect_status(409);
    accountant.get("").await.expect_status(200);
}

#[tokio::test]
async fn owner_can_delete_their_account_after_the_purge() {
    let (app, organization) = TestApp::start_with_organization().await;
    schedule_deletion(&organization.admin).await;
    app.clock.advance(TimeDelta::days(30));
    app.run_scheduled_tasks().await;
    delete_account(&app.sign_in("owner@example.com").await, "owner@example.com").await.expect_status(204);
}

#[tokio::test]
async fn no_table_keeps_the_name_or_an_address() {
    let (app, organization) = TestApp::start_with_organization().await;
    let accountant = add_active_accountant(&app, &organization).await;
    let personal_data = ["Quillfeather", EMAIL, NETWORK_ADDRESS];
    for text in personal_data {
        assert!(!find_rows(&app, text).await.is_empty(), "text={text}");
    }
    delete_account(&accountant, EMAIL).await.expect_status(204);
    for text in personal_data {
        assert_eq!(find_rows(&app, text).await, Default::default());
    }
}

#[tokio::test]
async fn stored_approval_step_loses_the_name() {
    let (app, organization) = TestApp::start_with_organization().await;
    let accountant = add_active_accountant(&app, &organization).await;
    let response = json!({"steps": [{"title": format!("Ada or {NAME}")}, {"title": "An Admin"}]}).to_string();
    sqlx::query("UPDATE idempotency_keys SET response_body = $1").bind(response).execute(&app.pool).await.unwrap();
    delete_account(&accountant, EMAIL).await.expect_status(204);
    let query = sqlx::query_scalar::<_, String>("SELECT response_body FROM idempotency_keys");
    let expected = r#"{"steps":[{"title":"Deleted user"},{"title":"An Admin"}]}"#;
    assert_eq!(query.fetch_one(&app.pool).await.unwrap(), expected);
}

#[tokio::test]
async fn audit_chains_still_verify() {
    let (app, organization) = TestApp::start_with_organization().await;
    delete_account(&add_active_accountant(&app, &organization).await, EMAIL).await.expect_status(204);
    assert_eq!(organization.admin.post("/audit/verify", json!({})).await.expect_status(200)["valid"], true);
}

#[tokio::test]
async fn entries_stay_under_a_placeholder_name() {
    let (app, organization) = TestApp::start_with_organization().await;
    let accountant = app.add_member(&organization, "accountant").await;
    let entry =
        organization.get_books().with_client(accountant.clone()).post_amount("2026-03-05", RENT, BANK, "9").await;
    delete_account(&accountant, EMAIL).await.expect_status(204);
    let entry = organization.admin.get(&format!("/journals/{}", get_id(&entry))).await.expect_status(200);
    assert_eq!(entry["postedBy"]["name"], "Deleted user");
}

#[tokio::test]
async fn deletion_ends_every_session() {
    let app = TestApp::start().await;
    let other_device = app.sign_in(EMAIL).await;
    delete_account(&app.sign_in(EMAIL).await, EMAIL).await.expect_status(204);
    other_device.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn deletion_ends_a_membership_past_its_end_date() {
    let (app, organization) = TestApp::start_with_organization().await;
    let invitation =
        json!({"email": EMAIL, "role": "viewer", "entityIds": [organization.entity_id], "endDate": "2026-07-01"});
    app.add_member_with(&organization, invitation).await;
    app.clock.advance(TimeDelta::days(3));
    delete_account(&app.sign_in(EMAIL).await, EMAIL).await.expect_status(204);
    let members = app.sign_in_to(&organization, "owner@example.com").await.get("/members").await.expect_status(200);
    assert_eq!(collect_field(&members["items"], "email"), json!(["owner@example.com"]));
}

#[tokio::test]
async fn deletion_declines_an_open_invitation() {
    let (app, organization) = TestApp::start_with_organization().await;
    let invitation = json!({"email": EMAIL, "role": "viewer", "entityIds": [organization.entity_id]});
    organization.admin.post("/invitations", invitation).await.expect_status(201);
    delete_account(&app.sign_in(EMAIL).await, EMAIL).await.expect_status(204);
    let log = organization.admin.get("/audit?entity=consolidated&entityType=invitation").await.expect_status(200);
    assert_eq!(collect_field(&log["items"], "action"), json!(["decline", "create"]));
}

#[tokio::test]
async fn address_starts_a_new_account_after_each_deletion() {
    let app = TestApp::start().await;
    let first_account = app.sign_in(EMAIL).await;
    let first_id = first_account.get_user_id().await;
    delete_account(&first_account, EMAIL).await.expect_status(204);
    let second_account = app.sign_in(EMAIL).await;
    assert_ne!(second_account.get_user_id().await, first_id);
    delete_account(&second_account, EMAIL).await.expect_status(204);
}
