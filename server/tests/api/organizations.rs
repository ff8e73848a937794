use serde_json::{Value, json};

use crate::support::TestApp;

fn build_entity(name: &str) -> Value {
    json!({"name": name, "baseCurrency": "EUR", "fiscalStartMonth": 4, "country": "DE"})
}

#[tokio::test]
async fn first_entity_sets_the_group_currency() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.create_entity("Northgate GmbH", "EUR").await;
    assert_eq!(organization.admin.get("").await.expect_status(200)["groupCurrency"], "USD");
}

#[tokio::test]
async fn create_entity_rejects_a_duplicate_name() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.admin.post("/entities", build_entity("NORTHGATE INC.")).await.expect_field_error("name");
}

#[tokio::test]
async fn create_entity_marks_each_invalid_field() {
    let (_app, organization) = TestApp::start_with_organization().await;
    for (field, value) in [
        ("baseCurrency", json!("ZZZ")),
        ("fiscalStartMonth", json!(13)),
        ("country", json!("Germany")),
        ("timeZone", json!("Berlin")),
    ] {
        let mut body = build_entity("Northgate GmbH");
        body[field] = value;
        organization.admin.post("/entities", body).await.expect_field_error(field);
    }
}

#[tokio::test]
async fn update_entity_rejects_a_stale_version() {
    let (_app, organization) = TestApp::start_with_organization().await;
    let path = format!("/entities/{}", organization.entity_id);
    organization.admin.patch(&path, json!({"version": 1, "name": "First"})).await.expect_status(200);
    organization
        .admin
        .patch(&path, json!({"version": 1, "name": "Second"}))
        .await
        .expect_error(409, "version_conflict");
}

#[tokio::test]
async fn list_entities_omits_those_outside_the_members_scope() {
    let (app, organization) = TestApp::start_with_organization().await;
    organization.create_entity("Northgate GmbH", "EUR").await;
    let page = app.add_member(&organization, "viewer").await.get("/entities").await.expect_status(200);
    assert_eq!(page["items"].as_array().unwrap().len(), 1);
}

#[tokio::test]
async fn organization_is_unknown_to_an_outsider() {
    let (app, organization) = TestApp::start_with_organization().await;
    app.sign_in_to(&organization, "outsider@example.com").await.get("/entities").await.expect_status(404);
}
