use std::time::Duration;

use reqwest::{
    Method,
    header::{AUTHORIZATION, HeaderMap, HeaderName},
};
use serde_json::Value;

/// Well below the server's keep-alive of 5 s, so that no request is sent on a connection that it is closing.
const IDLE_TIMEOUT: Duration = Duration::from_secs(2);

/// Sends requests as one user. Paths are relative to `base_url`.
#[derive(Clone)]
pub struct TestClient {
    pub base_url: String,
    pub headers: HeaderMap,
    http: reqwest::Client,
}

pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// Null when the response is not JSON.
    pub body: Value,
}

impl TestClient {
    pub fn new(base_url: &str) -> Self {
        // With no root certificates to load, a client is built in microseconds.
        let http =
            reqwest::Client::builder().no_proxy().tls_certs_only([]).pool_idle_timeout(IDLE_TIMEOUT).build().unwrap();
        Self { base_url: base_url.to_owned(), headers: HeaderMap::new(), http }
    }

    pub fn with_header(&self, name: impl Into<String>, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.insert(HeaderName::try_from(name.into()).unwrap(), value.parse().unwrap());
        client
    }

    pub fn with_tokens(&self, tokens: &Value) -> Self {
        self.with_header(AUTHORIZATION.as_str(), &format!("Bearer {}", tokens["accessToken"].as_str().unwrap()))
    }

    /// The same user, with paths relative to `/orgs/{organization_id}`.
    pub fn with_organization(&self, organization_id: &str) -> Self {
        Self { base_url: format!("{}/orgs/{organization_id}", self.with_root().base_url), ..self.clone() }
    }

    /// The same user, with paths relative to the server's root.
    pub fn with_root(&self) -> Self {
        Self { base_url: self.base_url.split("/orgs/").next().unwrap().to_owned(), ..self.clone() }
    }

    pub async fn get_user_id(&self) -> String {
        get_id(&self.with_root().get("/me").await.expect_status(200))
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send(Method::GET, path, Vec::new()).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send(Method::POST, path, body.to_string().into()).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.send(Method::PATCH, path, body.to_string().into()).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send(Method::DELETE, path, Vec::new()).await
    }

    pub async fn send(&self, method: Method, path: &str, body: Vec<u8>) -> TestResponse {
        self.try_send(method, path, body).await.unwrap()
    }

    /// Fails when the connection does.
    pub async fn try_send(&self, method: Method, path: &str, body: Vec<u8>) -> reqwest::Result<TestResponse> {
        let request = self.http.request(method, format!("{}{path}", self.base_url));
        let response = request.headers(self.headers.clone()).body(body).send().await?;
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let bytes = response.bytes().await?.to_vec();
        Ok(TestResponse { status, headers, body: serde_json::from_slice(&bytes).unwrap_or_default(), bytes })
    }
}

impl TestResponse {
    /// Asserts the status and returns the body.
    #[track_caller]
    pub fn expect_status(self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "body={}", String::from_utf8_lossy(&self.bytes));
        self.body
    }

    /// Asserts the status and the error code, and returns the body.
    #[track_caller]
    pub fn expect_error(self, expected_status: u16, expected_code: &str) -> Value {
        let body = self.expect_status(expected_status);
        assert_eq!(body["code"], expected_code, "body={body}");
        body
    }

    /// Asserts a 422 that marks `field`, and returns the field's message.
    #[track_caller]
    pub fn expect_field_error(self, field: &str) -> String {
        let body = self.expect_status(422);
        body["fieldErrors"][field].as_str().unwrap_or_else(|| panic!("no error for field={field}: {body}")).to_owned()
    }
}

#[track_caller]
pub fn get_id(record: &Value) -> String {
    record["id"].as_str().unwrap_or_else(|| panic!("record has no id: {record}")).to_owned()
}
