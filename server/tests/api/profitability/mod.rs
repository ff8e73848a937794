//! Profitability views, overhead pools and reclassifications.

mod allocation;
mod assignment;
mod bridge;
mod drill_down;
mod pivot;
mod properties;
pub mod random_books;
mod ranking;
mod saved_views;

use serde_json::{Value, json};

use crate::support::{
    TestApp, TestOrganization,
    books::{BANK, RENT, SALES, TestBooks},
};

const MATERIALS: &str = "5020";
const JOB_LABOR: &str = "5110";
const LABOR_ABSORBED: &str = "5190";
const SALARIES: &str = "6010";
const MARCH: &str = "from=2026-03-01&to=2026-03-31";

/// In March, Alder buys for 9,000 and Birch for 3,000, and rent of 1,000 has no customer.
struct Fixture {
    app: TestApp,
    organization: TestOrganization,
    books: TestBooks,
    alder_id: String,
    birch_id: String,
    rent_entry: Value,
}

impl Fixture {
    async fn start() -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let books = organization.get_books();
        let alder_id = create_customer(&books, "Alder", Some("C1")).await;
        let birch_id = create_customer(&books, "Birch", None).await;
        post_income(&books, "2026-03-05", "9000", json!({"customerId": alder_id})).await;
        post_income(&books, "2026-03-20", "3000", json!({"customerId": birch_id})).await;
        let rent_entry = post_cost(&books, "2026-03-10", RENT, "1000", json!({})).await;
        Self { app, organization, books, alder_id, birch_id, rent_entry }
    }

    /// A pool of the rent. `definition` has at least `driver`.
    async fn create_rent_pool(&self, mut definition: Value) -> String {
        definition["name"] = json!("Premises");
        definition["accountIds"] = json!([self.books.get_account_id(RENT).await]);
        self.books.create("/overhead-pools", definition).await
    }
}

async fn create_customer(books: &TestBooks, name: &str, code: Option<&str>) -> String {
    books.create("/parties", json!({"kind": "customer", "name": name, "code": code})).await
}

/// `line` has the dimensions and the quantity.
async fn post_income(books: &TestBooks, date: &str, amount: &str, mut line: Value) -> Value {
    (line["account"], line["credit"]) = (json!(SALES), json!(amount));
    books.post_journal(date, json!([line, {"account": BANK, "debit": amount}])).await
}

async fn post_cost(books: &TestBooks, date: &str, account: &str, amount: &str, mut line: Value) -> Value {
    (line["account"], line["debit"]) = (json!(account), json!(amount));
    books.post_journal(date, json!([line, {"account": BANK, "credit": amount}])).await
}

async fn post_labor(books: &TestBooks, date: &str, job_id: &str, hours: &str, amount: &str) -> Value {
    let labor = json!({"account": JOB_LABOR, "debit": amount, "jobId": job_id, "quantity": hours});
    books.post_journal(date, json!([labor, {"account": LABOR_ABSORBED, "credit": amount}])).await
}

async fn void_entry(books: &TestBooks, entry: &Value) {
    books.client.post(&format!("/journals/{}/void", entry["id"].as_str().unwrap()), json!({})).await.expect_status(200);
}

/// `view` is empty for the ranking, or a path such as `/trend`.
async fn get_view(books: &TestBooks, view: &str, query: &str) -> Value {
    let path = format!("/reports/profitability{view}?entity={}&{query}", books.entity_id);
    books.client.get(&path).await.expect_status(200)
}

async fn get_consolidated_view(books: &TestBooks, view: &str, query: &str) -> Value {
    books.client.get(&format!("/reports/profitability{view}?{query}")).await.expect_status(200)
}

async fn list_lines(books: &TestBooks, query: &str) -> Value {
    let page = books.client.get(&format!("/profitability-lines?entity={}&{query}", books.entity_id)).await;
    page.expect_status(200)["items"].take()
}

/// Each row's label with its value in one column, leaving out rows that have none.
fn list_values<'a>(report: &'a Value, column_key: &str) -> Vec<(&'a str, &'a str)> {
    let rows = report["rows"].as_array().unwrap().iter();
    rows.filter_map(|row| Some((row["label"].as_str()?, row["values"][column_key].as_str()?))).collect()
}
