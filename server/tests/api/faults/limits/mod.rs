//! The limits of `docs/limits.md`. Each test has a new server process, which aborts if it allocates past its cap.

mod counts;
mod entries;
mod files;
mod lists;
mod reports;
mod rows;
mod values;
mod workbooks;

use std::time::{Duration, Instant};

use reqwest::Method;
use serde_json::Value;

use super::{
    company::{Company, Entity},
    deployment::Deployment,
};
use crate::support::{TestDatabase, TestResponse};

const MAX_REFUSAL_TIME: Duration = Duration::from_secs(3);
const MAX_MEGABYTES: u64 = 300;
const MAX_UPLOAD_BYTES: usize = 50 << 20;
const DATE: &str = "2026-03-02";

struct CappedServer {
    company: Company,
    deployment: Deployment,
    _database: TestDatabase,
}

impl CappedServer {
    async fn start() -> Self {
        let server = Self::start_uncapped().await;
        server.deployment.cap_memory(MAX_MEGABYTES);
        server
    }

    /// For a test that loads much data first, and then calls `restart_with_cap`.
    async fn start_uncapped() -> Self {
        let database = TestDatabase::create().await;
        let deployment = Deployment::start(database.get_options()).await;
        Self { company: Company::create(&deployment).await, deployment, _database: database }
    }

    async fn restart_with_cap(&mut self) {
        self.deployment.kill_and_restart().await;
        self.deployment.cap_memory(MAX_MEGABYTES);
    }

    fn get_entity(&self) -> &Entity {
        &self.company.entities[0]
    }

    fn format_import_path(&self, kind: &str) -> String {
        let entity = self.get_entity();
        format!("/imports/{kind}?entity={}&bankAccount={}", entity.books.entity_id, entity.bank_account_id)
    }

    async fn import_file(&self, kind: &str, file: impl Into<Vec<u8>>) -> TestResponse {
        self.send_request(Method::POST, &self.format_import_path(kind), file.into()).await
    }

    /// Sends as the Admin, and checks the resident memory too.
    async fn send_request(&self, method: Method, path: &str, body: Vec<u8>) -> TestResponse {
        assert!(body.len() <= MAX_UPLOAD_BYTES, "the upload limit would hide the tested one: length={}", body.len());
        let start = Instant::now();
        let response = self.company.organization.admin.try_send(method, path, body).await;
        let response = response.expect("the server stays within its memory cap");
        let peak_megabytes = self.deployment.read_peak_megabytes();
        println!("status={} duration={:?} peak_megabytes={peak_megabytes}", response.status, start.elapsed());
        assert!(peak_megabytes <= MAX_MEGABYTES);
        response
    }

    /// `expected` is the status, and a part of the body that tells this refusal from any other.
    async fn assert_refusal(&self, method: Method, path: &str, body: Vec<u8>, expected: (u16, &str)) {
        let start = Instant::now();
        let error = self.send_request(method, path, body).await.expect_status(expected.0);
        assert!(error.to_string().contains(expected.1), "error={error}");
        assert!(start.elapsed() < MAX_REFUSAL_TIME, "refusal is too slow");
    }

    async fn assert_file_refusal(&self, kind: &str, file: impl Into<Vec<u8>>, expected: (u16, &str)) {
        self.assert_refusal(Method::POST, &self.format_import_path(kind), file.into(), expected).await;
    }

    /// Adds the entity's ID and a date to `body`, and expects a 422.
    async fn assert_invalid_post(&self, path: &str, mut body: Value, expected_text: &str) {
        (body["entityId"], body["date"]) = (self.get_entity().books.entity_id.clone().into(), DATE.into());
        self.assert_refusal(Method::POST, path, body.to_string().into(), (422, expected_text)).await;
    }
}

async fn assert_too_large(kind: &str, file: impl Into<Vec<u8>>) {
    CappedServer::start().await.assert_file_refusal(kind, file, (413, "too_large")).await;
}

/// A CSV file with `row_count` rows. `{n}` in `row` stands for the row's index.
fn build_csv(header: &str, row: &str, row_count: usize) -> String {
    let rows = (0..row_count).map(|index| row.replace("{n}", &index.to_string()) + "\n");
    [format!("{header}\n")].into_iter().chain(rows).collect()
}
