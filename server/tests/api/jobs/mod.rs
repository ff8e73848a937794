mod costing;
mod rates;
mod records;
mod time_entries;
mod weeks;

use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestOrganization, TestResponse, books::TestBooks};

const MATERIALS: &str = "5020";
const JOB_LABOR: &str = "5110";
const LABOR_ABSORBED: &str = "5190";

/// An organization with the job Lakeside, and an employee whose cost rate is 40.
struct Fixture {
    app: TestApp,
    organization: TestOrganization,
    books: TestBooks,
    employee: TestClient,
    job_id: String,
}

impl Fixture {
    async fn create() -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let books = organization.get_books();
        let employee = app.add_member(&organization, "employee").await;
        let job_id = books.create("/jobs", json!({"name": "Lakeside"})).await;
        let fixture = Self { app, organization, books, employee, job_id };
        fixture.set_employee_rate(json!("40")).await;
        fixture
    }

    async fn set_employee_rate(&self, rate: Value) {
        let body = json!({"userId": self.employee.get_user_id().await, "costRate": rate});
        self.books.try_create("/cost-rates", body).await.expect_status(200);
    }

    /// Enters time as `client`. `fields` replace the defaults: 8 hours on Lakeside on Monday 22 June 2026.
    async fn try_enter_time(&self, client: &TestClient, fields: Value) -> TestResponse {
        let mut body = json!({"jobId": self.job_id, "date": "2026-06-22", "hours": "8"});
        body.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
        client.post("/time", body).await
    }

    async fn enter_time(&self, fields: Value) -> Value {
        self.try_enter_time(&self.employee, fields).await.expect_status(201)
    }

    /// Posts `amount` between the bank and the job's line on the account `code`.
    async fn post_to_job(&self, job_id: &str, date: &str, code: &str, amount: &str) {
        let (side, bank_side) = if code.starts_with('4') { ("credit", "debit") } else { ("debit", "credit") };
        let lines = json!([{"account": code, side: amount, "jobId": job_id}, {"account": "1010", bank_side: amount}]);
        self.books.post_journal(date, lines).await;
    }

    async fn update_job(&self, mut changes: Value) -> Value {
        changes["version"] = self.get_job("").await["version"].clone();
        self.books.client.patch(&format!("/jobs/{}", self.job_id), changes).await.expect_status(200)
    }

    /// `suffix` follows the job's path, as in `/performance`.
    async fn get_job(&self, suffix: &str) -> Value {
        self.books.client.get(&format!("/jobs/{}{suffix}", self.job_id)).await.expect_status(200)
    }
}

fn get_entry_path(entry: &Value) -> String {
    format!("/time/{}", entry["id"].as_str().unwrap())
}
