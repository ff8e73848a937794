//! The statements, their exports and the command center.

mod account_ledger;
mod balance_sheet;
mod budget_outlook;
mod cash_flow;
mod command_center;
mod consolidation;
mod exports;
mod profit_and_loss;
mod trial_balance;

use serde_json::{Value, json};

use crate::ledger::start_books;
use crate::support::{
    TestApp,
    books::{BANK, CAPITAL, RENT, SALES, TestBooks, build_lines},
    get_id,
};

const LOAN: &str = "2700";
const SUBCONTRACTORS: &str = "5030";
const INTEREST_INCOME: &str = "7010";

impl TestBooks {
    async fn add_sibling_entity(&self, name: &str, currency: &str, fiscal_start_month: u32) -> Self {
        let body =
            json!({"name": name, "baseCurrency": currency, "fiscalStartMonth": fiscal_start_month, "country": "DE"});
        Self { entity_id: get_id(&self.client.post("/entities", body).await.expect_status(201)), ..self.clone() }
    }

    pub async fn get_statement(&self, name: &str, query: &str) -> Value {
        self.client.get(&format!("/reports/{name}?entity={}&{query}", self.entity_id)).await.expect_status(200)
    }

    async fn get_consolidated_statement(&self, name: &str, query: &str) -> Value {
        self.client.get(&format!("/reports/{name}?entity=consolidated&{query}")).await.expect_status(200)
    }
}

#[track_caller]
fn get_row<'a>(report: &'a Value, label: &str) -> &'a Value {
    let rows = report["rows"].as_array().unwrap();
    rows.iter().rfind(|row| row["label"] == label).unwrap_or_else(|| panic!("no row with label={label}: {report}"))
}

fn list_labels<'a>(report: &'a Value, field: &str) -> Vec<&'a str> {
    report[field].as_array().unwrap().iter().map(|item| item["label"].as_str().unwrap()).collect()
}
