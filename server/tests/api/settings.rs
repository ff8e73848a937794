use serde_json::json;

use crate::support::TestApp;

const EMAIL: &str = "ada@example.com";

#[tokio::test]
async fn display_formats_apply_on_another_device() {
    let app = TestApp::start().await;
    let changes = json!({"dateFormat": "iso", "numberFormat": "point_comma"});
    app.sign_in(EMAIL).await.patch("/me", changes).await.expect_status(200);
    let profile = app.sign_in(EMAIL).await.get("/me").await.expect_status(200);
    assert_eq!([&profile["dateFormat"], &profile["numberFormat"]], ["iso", "point_comma"]);
}

#[tokio::test]
async fn profile_change_keeps_omitted_fields() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    user.patch("/me", json!({"name": "Ada", "dateFormat": "iso"})).await.expect_status(200);
    let profile = user.patch("/me", json!({"numberFormat": "space_comma"})).await.expect_status(200);
    assert_eq!([&profile["name"], &profile["dateFormat"]], ["Ada", "iso"]);
}

#[tokio::test]
async fn renamed_organization_appears_in_memberships() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.admin.patch("", json!({"name": "Orchard Group", "version": 1})).await.expect_status(200);
    let profile = organization.admin.with_root().get("/me").await.expect_status(200);
    assert_eq!(profile["memberships"][0]["organizationName"], "Orchard Group");
}

#[tokio::test]
async fn organization_rename_rejects_stale_version() {
    let (_app, organization) = TestApp::start_with_organization().await;
    organization.admin.patch("", json!({"name": "Orchard Group", "version": 1})).await.expect_status(200);
    organization.admin.patch("", json!({"name": "Harbor Group", "version": 1})).await.expect_status(409);
}
