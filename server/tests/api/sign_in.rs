use chrono::TimeDelta;
use serde_json::{Value, json};

use crate::support::{TestApp, TestResponse};

const EMAIL: &str = "ada@example.com";

async fn verify_code(app: &TestApp, code: &str) -> TestResponse {
    app.create_client().post("/auth/verify", json!({"email": EMAIL, "code": code})).await
}

async fn submit_wrong_codes(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        verify_code(app, "wrong").await;
    }
}

async fn refresh_tokens(app: &TestApp, tokens: &Value) -> TestResponse {
    app.create_client().post("/auth/refresh", json!({"refreshToken": tokens["refreshToken"]})).await
}

async fn sign_in_with_cookie(app: &TestApp) -> TestResponse {
    let code = app.request_code(EMAIL).await;
    app.create_client().post("/auth/verify", json!({"email": EMAIL, "code": code, "client": "web"})).await
}

#[tokio::test]
async fn verify_creates_a_user_without_memberships() {
    let app = TestApp::start().await;
    let profile = app.sign_in(EMAIL).await.get("/me").await.expect_status(200);
    assert_eq!((&profile["email"], &profile["memberships"]), (&json!(EMAIL), &json!([])));
}

#[tokio::test]
async fn verify_rejects_a_used_code() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    verify_code(&app, &code).await.expect_status(200);
    verify_code(&app, &code).await.expect_error(401, "invalid_code");
}

#[tokio::test]
async fn verify_rejects_a_code_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    app.clock.advance(TimeDelta::minutes(10));
    verify_code(&app, &code).await.expect_error(401, "invalid_code");
}

#[tokio::test]
async fn verify_accepts_the_code_on_the_fifth_attempt() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    submit_wrong_codes(&app, 4).await;
    verify_code(&app, &code).await.expect_status(200);
}

#[tokio::test]
async fn verify_states_the_wait_time_after_five_failures() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    submit_wrong_codes(&app, 5).await;
    let response = verify_code(&app, &code).await;
    assert_eq!((response.status, response.headers["retry-after"].to_str().unwrap()), (429, "900"));
}

#[tokio::test]
async fn failure_count_survives_a_resend() {
    let app = TestApp::start().await;
    app.request_code(EMAIL).await;
    submit_wrong_codes(&app, 4).await;
    app.request_code(EMAIL).await;
    verify_code(&app, "wrong").await.expect_status(429);
}

#[tokio::test]
async fn twenty_failures_lock_the_address_for_the_day() {
    let app = TestApp::start().await;
    app.request_code(EMAIL).await;
    for _ in 0..4 {
        submit_wrong_codes(&app, 5).await;
        app.clock.advance(TimeDelta::hours(1));
    }
    let code = app.request_code(EMAIL).await;
    let error = verify_code(&app, &code).await.expect_status(429);
    assert_eq!(error["message"], "Too many wrong codes. Try again in 20 hours.");
}

#[tokio::test]
async fn send_code_is_limited_per_address() {
    let app = TestApp::start().await;
    for _ in 0..10 {
        app.request_code(EMAIL).await;
    }
    app.create_client().post("/auth/code", json!({"email": EMAIL})).await.expect_status(429);
}

#[tokio::test]
async fn send_code_reports_a_mail_failure() {
    let app = TestApp::start().await;
    app.mailer.set_failing(true);
    app.create_client().post("/auth/code", json!({"email": EMAIL})).await.expect_error(503, "mail_unavailable");
}

#[tokio::test]
async fn access_token_expires_after_fifteen_minutes() {
    let app = TestApp::start().await;
    let user = app.sign_in(EMAIL).await;
    app.clock.advance(TimeDelta::minutes(15));
    user.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn refresh_accepts_a_repeat_within_the_grace_period() {
    let app = TestApp::start().await;
    let tokens = app.request_tokens(EMAIL).await;
    refresh_tokens(&app, &tokens).await.expect_status(200);
    app.clock.advance(TimeDelta::seconds(60));
    refresh_tokens(&app, &tokens).await.expect_status(200);
}

#[tokio::test]
async fn refresh_token_reuse_ends_the_session() {
    let app = TestApp::start().await;
    let first_tokens = app.request_tokens(EMAIL).await;
    let second_tokens = refresh_tokens(&app, &first_tokens).await.expect_status(200);
    app.clock.advance(TimeDelta::seconds(61));
    refresh_tokens(&app, &first_tokens).await.expect_status(401);
    refresh_tokens(&app, &second_tokens).await.expect_status(401);
}

#[tokio::test]
async fn sign_out_invalidates_the_access_token() {
    let app = TestApp::start().await;
    let tokens = app.request_tokens(EMAIL).await;
    let user = app.create_client().with_tokens(&tokens);
    user.post("/auth/sign-out", json!({"refreshToken": tokens["refreshToken"]})).await.expect_status(204);
    user.get("/me").await.expect_status(401);
}

#[tokio::test]
async fn web_sign_in_hides_the_refresh_token_from_scripts() {
    let app = TestApp::start().await;
    let response = sign_in_with_cookie(&app).await;
    assert!(response.headers["set-cookie"].to_str().unwrap().contains("HttpOnly; SameSite=Strict"));
    assert!(response.body.get("refreshToken").is_none());
}

#[tokio::test]
async fn cookie_refresh_rejects_another_origin() {
    let app = TestApp::start().await;
    let response = sign_in_with_cookie(&app).await;
    let cookie = response.headers["set-cookie"].to_str().unwrap().split(';').next().unwrap();
    let browser = app.create_client().with_header("cookie", cookie);
    browser.with_header("origin", "https://other.example").post("/auth/refresh", json!({})).await.expect_status(403);
    browser.with_header("origin", &app.base_url).post("/auth/refresh", json!({})).await.expect_status(200);
}
