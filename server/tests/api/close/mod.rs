//! The close center, close tasks, recurring journals and accruals.

mod accruals;
mod board;
mod checks;
mod integrity;
mod package;
mod periods;
mod recurring_journals;
mod tasks;

use serde_json::Value;

use crate::{ledger::start_books, support::books::TestBooks};

const ACCRUED_EXPENSES: &str = "2300";

async fn get_readiness(books: &TestBooks, month: &str) -> Value {
    books.client.get(&format!("/periods/{month}/readiness?entity={}", books.entity_id)).await.expect_status(200)
}

async fn get_check(books: &TestBooks, month: &str, key: &str) -> Value {
    let readiness = get_readiness(books, month).await;
    readiness["checks"].as_array().unwrap().iter().find(|check| check["key"] == key).expect("key exists").clone()
}
