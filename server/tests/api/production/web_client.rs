use std::fs;

use crate::support::{TestApp, TestResponse};

const INDEX: &str = "<title>Ledgerspan</title>";

/// Requests `path` from a server whose `WEB_ROOT` holds a page, a hashed script and a service worker.
async fn request_file(path: &str, header_name: &str, header_value: &str) -> TestResponse {
    let web_root = tempfile::tempdir().unwrap();
    fs::create_dir(web_root.path().join("assets")).unwrap();
    fs::write(web_root.path().join("index.html"), INDEX).unwrap();
    for name in ["assets/index-4f2a.js", "service-worker.js"] {
        fs::write(web_root.path().join(name), "start();\n".repeat(1000)).unwrap();
    }
    let app = TestApp::start().await;
    let instance = app.start_instance_with(|config| config.web_root = Some(web_root.path().to_owned())).await;
    instance.adopt_client(&app.create_client()).with_header(header_name, header_value).get(path).await
}

#[tokio::test]
async fn address_of_a_screen_serves_the_page() {
    assert_eq!(request_file("/reports/balance-sheet", "accept", "text/html").await.bytes, INDEX.as_bytes());
}

#[tokio::test]
async fn page_allows_scripts_from_its_own_origin_only() {
    let response = request_file("/", "accept", "text/html").await;
    let policy = response.headers["content-security-policy"].to_str().unwrap();
    assert!(policy.contains("; script-src 'self' 'wasm-unsafe-eval';"), "policy={policy}");
}

#[tokio::test]
async fn only_hashed_assets_are_cached_without_revalidation() {
    for (path, expected) in [
        ("/assets/index-4f2a.js", "public, max-age=31536000, immutable"),
        ("/", "no-cache"),
        ("/service-worker.js", "no-cache"),
        ("/assets/index-0000.js", "no-store"),
        ("/health", "no-store"),
    ] {
        assert_eq!(request_file(path, "accept", "*/*").await.headers["cache-control"], expected, "path={path}");
    }
}

#[tokio::test]
async fn script_is_compressed() {
    let response = request_file("/assets/index-4f2a.js", "accept-encoding", "gzip").await;
    assert_eq!(response.headers["content-encoding"], "gzip");
}
