mod cash_outlook;
mod collections;
mod form_1099;
mod party_accounts;

use serde_json::{Value, json};

use crate::{invoicing::fixture::InvoicingFixture, support::TestResponse};

/// Gets `path` for the fixture's entity. `path` ends with `?` or `&`.
async fn get_for_entity(fixture: &InvoicingFixture, path: &str) -> Value {
    fixture.books.client.get(&format!("{path}entity={}", fixture.books.entity_id)).await.expect_status(200)
}

async fn log_reminder(fixture: &InvoicingFixture, party_id: &str, body: Value) -> TestResponse {
    fixture.books.client.post(&format!("/parties/{party_id}/reminders"), body).await
}

async fn log_promise(fixture: &InvoicingFixture, promised_date: &str) {
    let body = json!({"note": "Called", "promisedDate": promised_date});
    log_reminder(fixture, &fixture.customer_id, body).await.expect_status(201);
}

fn list_cells(report: &Value, column_key: &str) -> Value {
    let rows = report["rows"].as_array().unwrap();
    rows.iter().map(|row| json!([row["label"], row["values"][column_key]])).collect()
}
