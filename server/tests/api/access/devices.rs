use serde_json::json;

use super::list_field;
use crate::support::{TestApp, get_id};

const EMAIL: &str = "ada@example.com";

#[tokio::test]
async fn device_list_starts_with_the_current_device() {
    let app = TestApp::start().await;
    let first = app.sign_in(EMAIL).await;
    app.sign_in(EMAIL).await;
    let devices = first.get("/me/devices").await.expect_status(200);
    assert_eq!(list_field(&devices["items"], "isCurrent"), [true, false]);
}

#[tokio::test]
async fn signed_out_device_loses_its_access_token() {
    let app = TestApp::start().await;
    let (first, second) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);
    let device_id = get_id(&first.get("/me/devices").await.expect_status(200)["items"][1]);
    first.delete(&format!("/me/devices/{device_id}")).await.expect_status(204);
    second.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn signed_out_device_loses_its_refresh_token() {
    let app = TestApp::start().await;
    let tokens = app.request_tokens(EMAIL).await;
    app.sign_in(EMAIL).await.delete("/me/devices").await.expect_status(204);
    app.create_client().post("/auth/refresh", json!({"refreshToken": tokens["refreshToken"]})).await.expect_status(401);
}

#[tokio::test]
async fn signing_out_other_devices_keeps_the_current_one() {
    let app = TestApp::start().await;
    let client = app.sign_in(EMAIL).await;
    client.delete("/me/devices").await.expect_status(204);
    client.get("/me").await.expect_status(200);
}
