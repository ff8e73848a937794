//! The close center, close tasks, recurring journals and accruals.

mod accruals;
mod board;
mod checks;
mod integrity;
mod package;
mod periods;
mod recurring_journals;
mod tasks;

use serde_json::{Value, json};

use crate::{
    invoicing::fixture::InvoicingFixture,
    ledger::start_books,
    support::{books::TestBooks, get_id},
};

const ACCRUED_EXPENSES: &str = "2300";

async fn get_readiness(books: &TestBooks, month: &str) -> Value {
    books.client.get(&format!("/periods/{month}/readiness?entity={}", books.entity_id)).await.expect_status(200)
}

pub async fn get_check(books: &TestBooks, month: &str, key: &str) -> Value {
    let readiness = get_readiness(books, month).await;
    readiness["checks"].as_array().unwrap().iter().find(|check| check["key"] == key).expect("key exists").clone()
}

async fn list_statuses(books: &TestBooks, months: &[&str], key: &str) -> Value {
    let mut statuses = Vec::new();
    for month in months {
        statuses.push(get_check(books, month, key).await["status"].clone());
    }
    json!(statuses)
}

async fn reconcile_bank(fixture: &InvoicingFixture, period_end: &str, balance: &str) {
    let client = &fixture.books.client;
    let body = json!({"bankAccountId": fixture.bank_account_id, "periodEnd": period_end, "statementBalance": balance});
    let path = format!("/reconciliations/{}", get_id(&client.post("/reconciliations", body).await.expect_status(201)));
    client.post(&format!("{path}/clear"), json!({"isCleared": true, "through": period_end})).await.expect_status(200);
    client.post(&format!("{path}/finish"), json!({})).await.expect_status(200);
}
