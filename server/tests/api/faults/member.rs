//! A simulated member, who retries as the app does.

use std::{cell::RefCell, time::Duration};

use chrono::NaiveDate;
use rand::{RngExt, rngs::StdRng};
use reqwest::Method;
use rust_decimal::Decimal;
use serde_json::Value;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::{
    company::{Company, Entity},
    model::Model,
};
use crate::support::{TestClient, TestResponse};

const ABANDON_PROBABILITY: f64 = 0.05;
const RETRY_INTERVAL: Duration = Duration::from_millis(50);
const ANSWER_TIMEOUT: Duration = Duration::from_secs(120);

pub struct Member<'a> {
    pub client: TestClient,
    pub random: RefCell<StdRng>,
    pub company: &'a Company,
    pub model: &'a RefCell<Model>,
    /// Whether a failed connection or a 503 is expected.
    pub tolerates_outages: bool,
}

/// The values that one run of a scenario works with.
pub struct Input<'a> {
    pub entity: &'a Entity,
    pub date: NaiveDate,
    pub amount: Decimal,
}

/// A request's result is its body, or `None` when the server refused it with 409 or 422.
impl Member<'_> {
    pub async fn get(&self, path: &str) -> Option<Value> {
        self.send(&self.client, Method::GET, path, String::new()).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Option<Value> {
        self.send(&self.client, Method::POST, path, body.to_string()).await
    }

    pub async fn post_as_admin(&self, path: &str, body: Value) -> Option<Value> {
        self.send(&self.company.organization.admin, Method::POST, path, body.to_string()).await
    }

    pub async fn send(&self, client: &TestClient, method: Method, path: &str, body: String) -> Option<Value> {
        self.model.borrow_mut().request_count += 1;
        let client = client.with_header("Idempotency-Key", &Uuid::now_v7().to_string());

        // Dropping the request closes its connection, before or after the server commits.
        if self.random.borrow_mut().random_bool(ABANDON_PROBABILITY) {
            let delay = Duration::from_millis(self.generate_integer(30) as u64);
            timeout(delay, client.try_send(method.clone(), path, body.clone().into())).await.ok();
        }
        let response = self.send_until_answered(&client, method, path, &body).await;
        match response.status {
            200..300 => Some(response.body),
            409 | 422 => None,
            status => panic!("path={path} request={body} status={status} response={}", response.body),
        }
    }

    pub async fn send_until_answered(
        &self,
        client: &TestClient,
        method: Method,
        path: &str,
        body: &str,
    ) -> TestResponse {
        let retry = async {
            loop {
                match client.try_send(method.clone(), path, body.into()).await {
                    Ok(response) if !self.should_retry(&response) => return response,
                    Err(error) if !self.tolerates_outages => panic!("path={path} error={error:?}"),
                    _ => sleep(RETRY_INTERVAL).await,
                }
            }
        };
        timeout(ANSWER_TIMEOUT, retry).await.expect("the server answers again")
    }

    fn should_retry(&self, response: &TestResponse) -> bool {
        response.body["code"] == "entity_locked" || (response.status == 503 && self.tolerates_outages)
    }

    /// From 1 to `maximum`.
    pub fn generate_integer(&self, maximum: i64) -> i64 {
        self.random.borrow_mut().random_range(1..=maximum)
    }

    pub fn generate_bool(&self) -> bool {
        self.random.borrow_mut().random_bool(0.5)
    }
}
