//! Insights, and the command center's KPIs, open items, preferences and search. The clock stands at 30 June 2026.

mod attention;
mod changes;
mod explanations;
mod kpis;
mod parts;
mod search;

use serde_json::{Value, json};

use crate::ledger::start_books;
use crate::support::{
    TestApp, TestClient, TestOrganization,
    books::{BANK, CAPITAL, RENT, SALES, TestBooks, collect_field},
    get_id,
};

const RENT_LINE: &str = "operating-expenses:6110";

/// Rent of 5,000 in May and 8,000 in June.
async fn start_with_rent_rise() -> (TestApp, TestOrganization, TestBooks) {
    let (app, organization, books) = start_books().await;
    books.post_amount("2026-05-01", RENT, BANK, "5000").await;
    books.post_amount("2026-06-01", RENT, BANK, "8000").await;
    (app, organization, books)
}

/// `query` is a query string. Without an `entity`, the result is consolidated.
async fn list_insights(client: &TestClient, query: &str) -> Value {
    client.get(&format!("/insights?{query}")).await.expect_status(200)
}

async fn get_insight(client: &TestClient, line: &str, query: &str) -> Value {
    client.get(&format!("/insights/detail?line={line}&{query}")).await.expect_status(200)
}

/// Each part's label and change.
fn summarize_parts(parts: &Value) -> Value {
    parts.as_array().unwrap().iter().map(|part| json!([part["label"], part["change"]])).collect()
}
