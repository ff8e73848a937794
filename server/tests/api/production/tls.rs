use std::fs;

use ledgerspan_platform::config::TlsPaths;
use reqwest::{Certificate, Client};

use crate::support::{TestApp, TestServer};

/// Returns a server with a self-signed certificate, and a client that trusts only that certificate.
async fn start_tls_instance(app: &TestApp) -> (TestServer, Client) {
    let identity = rcgen::generate_simple_self_signed(["127.0.0.1".to_owned()]).unwrap();
    let directory = tempfile::tempdir().unwrap();
    let paths =
        TlsPaths { certificate_path: directory.path().join("cert.pem"), key_path: directory.path().join("key.pem") };
    fs::write(&paths.certificate_path, identity.cert.pem()).unwrap();
    fs::write(&paths.key_path, identity.signing_key.serialize_pem()).unwrap();
    let instance = app
        .start_instance_with(|config| {
            config.tls = Some(paths);
            config.public_url.set_scheme("https").unwrap();
        })
        .await;
    let certificate = Certificate::from_der(identity.cert.der()).unwrap();
    (instance, Client::builder().no_proxy().tls_certs_only([certificate]).build().unwrap())
}

#[tokio::test]
async fn api_answers_over_a_verified_tls_connection() {
    let (app, organization) = TestApp::start_with_organization().await;
    let (instance, client) = start_tls_instance(&app).await;
    let request = client.get(format!("{}/me", instance.base_url)).headers(organization.admin.headers);
    let profile: serde_json::Value = request.send().await.unwrap().json().await.unwrap();
    assert_eq!(profile["email"], "owner@example.com");
}

#[tokio::test]
async fn tls_port_does_not_answer_plain_http() {
    let app = TestApp::start().await;
    let (instance, client) = start_tls_instance(&app).await;
    assert!(client.get(format!("{}/health", instance.base_url.replace("https:", "http:"))).send().await.is_err());
}

#[tokio::test]
async fn https_origin_sends_hsts_from_behind_a_proxy() {
    let app = TestApp::start().await;
    let instance = app.start_instance_with(|config| config.public_url.set_scheme("https").unwrap()).await;
    let response = instance.adopt_client(&app.create_client()).get("/health").await;
    assert_eq!(response.headers["strict-transport-security"], "max-age=31536000");
}

#[tokio::test]
async fn loopback_http_origin_sends_no_hsts() {
    let app = TestApp::start().await;
    assert!(!app.create_client().get("/health").await.headers.contains_key("strict-transport-security"));
}
