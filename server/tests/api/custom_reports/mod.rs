mod figures;
mod sharing;

use serde_json::{Value, json};

use crate::support::{
    TestApp, TestClient, TestOrganization, TestResponse,
    books::{BANK, RENT, SALES, TestBooks},
    get_id,
};

const MARCH: &str = "from=2026-03-01&to=2026-03-31";

/// February has sales of 800. In March, Alder buys for 900, sales of 100 have no customer, and the rent is 250.
struct Fixture {
    app: TestApp,
    organization: TestOrganization,
    books: TestBooks,
    alder_id: String,
}

impl Fixture {
    async fn start() -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let books = organization.get_books();
        let alder_id = post_customer_sale(&books, "Alder", "900").await;
        books.post_amount("2026-02-10", BANK, SALES, "800").await;
        books.post_amount("2026-03-10", BANK, SALES, "100").await;
        books.post_amount("2026-03-11", RENT, BANK, "250").await;
        Self { app, organization, books, alder_id }
    }

    /// An entity in EUR with March sales of 1,000, at 1.10.
    async fn add_foreign_entity(&self) -> TestBooks {
        let books = self.organization.create_books("Berlin", "EUR").await;
        books.save_rate("2026-03-01", "EUR", "USD", "1.10").await;
        books.post_amount("2026-03-10", BANK, SALES, "1000").await;
        books
    }

    /// Consolidated, for March.
    async fn try_preview(&self, definition: Value) -> TestResponse {
        self.books.client.post(&format!("/custom-reports/preview?{MARCH}"), json!({"definition": definition})).await
    }

    async fn preview_report(&self, rows: Value, columns: Value) -> Value {
        self.try_preview(json!({"rows": rows, "columns": columns})).await.expect_status(200)
    }
}

/// Returns the ID of the new customer, whose code is its name.
async fn post_customer_sale(books: &TestBooks, name: &str, amount: &str) -> String {
    let id = books.create("/parties", json!({"kind": "customer", "name": name, "code": name})).await;
    let lines = json!([{"account": SALES, "credit": amount, "customerId": id}, {"account": BANK, "debit": amount}]);
    books.post_journal("2026-03-05", lines).await;
    id
}

/// A row of accounts whose key is its label. `fields` add to it or replace its kind.
fn build_row(label: &str, mut fields: Value) -> Value {
    (fields["key"], fields["label"]) = (json!(label), json!(label));
    fields.as_object_mut().unwrap().entry("kind").or_insert(json!("accounts"));
    fields
}

fn build_revenue_row() -> Value {
    build_row("Revenue", json!({"subtypes": ["revenue"]}))
}

fn build_rent_row() -> Value {
    build_row("Rent", json!({"codes": [RENT]}))
}

fn build_actual_column(split_by: Option<&str>) -> Value {
    json!({"key": "actual", "kind": "actual", "splitBy": split_by})
}

/// Each row's label with its value in one column, leaving out rows that have none.
fn list_column<'a>(report: &'a Value, column_key: &str) -> Vec<(&'a str, &'a str)> {
    let rows = report["rows"].as_array().unwrap().iter();
    rows.filter_map(|row| Some((row["label"].as_str()?, row["values"][column_key].as_str()?))).collect()
}

/// Each column's label with its value in one row, leaving out columns that have none.
fn list_row(report: &Value, row_index: usize) -> Vec<(&str, &str)> {
    let (columns, values) = (report["columns"].as_array().unwrap().iter(), &report["rows"][row_index]["values"]);
    columns.filter_map(|column| Some((column["label"].as_str()?, values[column["key"].as_str()?].as_str()?))).collect()
}
