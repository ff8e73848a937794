use uuid::Uuid;

use crate::support::TestApp;

#[tokio::test]
async fn health_check_needs_no_token() {
    TestApp::start().await.create_client().get("/health").await.expect_status(200);
}

#[tokio::test]
async fn progress_of_an_unknown_request_is_not_found() {
    let app = TestApp::start().await;
    app.sign_in("ada@example.com").await.get(&format!("/progress/{}", Uuid::now_v7())).await.expect_status(404);
}

#[tokio::test]
async fn health_check_fails_without_the_database() {
    let app = TestApp::start().await;
    app.pool.close().await;
    assert!(app.create_client().get("/health").await.status >= 500);
}

#[tokio::test]
async fn liveness_check_passes_without_the_database() {
    let app = TestApp::start().await;
    app.pool.close().await;
    app.create_client().get("/health/live").await.expect_status(200);
}
