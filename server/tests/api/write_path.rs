use reqwest::Method;
use serde_json::{Value, json};

use crate::support::TestApp;

fn build_entity(name: &str) -> Value {
    json!({"name": name, "baseCurrency": "EUR", "fiscalStartMonth": 1, "country": "DE"})
}

#[tokio::test]
async fn concurrent_repeats_of_a_key_return_one_record() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let client = organization.admin.with_header("idempotency-key", "key-1");
    let (first, second) =
        tokio::join!(client.post("/entities", build_entity("GmbH")), client.post("/entities", build_entity("GmbH")));
    assert_eq!(first.expect_status(201), second.expect_status(201));
}

#[tokio::test]
async fn key_with_another_body_is_rejected() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let client = organization.admin.with_header("idempotency-key", "key-1");
    client.post("/entities", build_entity("GmbH")).await.expect_status(201);
    client.post("/entities", build_entity("AG")).await.expect_error(409, "idempotency_key_reused");
}

#[tokio::test]
async fn refused_write_leaves_its_key_unused() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let client = organization.admin.with_header("idempotency-key", "key-1");
    client.post("/entities", build_entity("Northgate Inc.")).await.expect_status(422);
    client.post("/entities", build_entity("GmbH")).await.expect_status(201);
}

#[tokio::test]
async fn write_gives_up_on_a_held_entity_lock() {
    let (app, organization) = TestApp::start_with_organization().await;
    let mut holder = app.pool.begin().await.unwrap();
    sqlx::query("SELECT FROM entities FOR NO KEY UPDATE").execute(&mut *holder).await.unwrap();
    let path = format!("/entities/{}", organization.entity_id);
    organization.admin.patch(&path, json!({"version": 1, "name": "Renamed"})).await.expect_error(409, "entity_locked");
}

#[tokio::test]
async fn forbidden_write_is_audited() {
    let (app, organization) = TestApp::start_with_organization().await;
    app.add_member(&organization, "viewer").await.post("/entities", build_entity("GmbH")).await.expect_status(403);
    let query = sqlx::query_scalar::<_, String>("SELECT record_label FROM audit_events WHERE action = 'refuse'");
    assert_eq!(query.fetch_all(&app.pool).await.unwrap(), ["create entity"]);
}

#[tokio::test]
async fn database_rejects_a_change_to_an_audit_event() {
    let (app, _organization) = TestApp::start_with_organization().await;
    let error = sqlx::query("UPDATE audit_events SET reason = 'edited'").execute(&app.pool).await.unwrap_err();
    assert!(error.to_string().contains("row is immutable"));
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::start().await;
    app.sign_in("ada@example.com").await.post("/orgs", json!({})).await.expect_field_error("name");
}

#[tokio::test]
async fn nul_in_text_is_rejected() {
    let app = TestApp::start().await;
    app.sign_in("ada@example.com").await.post("/orgs", json!({"name": "a\0b"})).await.expect_status(422);
}

#[tokio::test]
async fn json_body_over_one_megabyte_is_rejected() {
    let app = TestApp::start().await;
    let body = vec![b' '; 1024 * 1024 + 1];
    app.create_client().send(Method::POST, "/auth/code", body).await.expect_error(413, "too_large");
}
