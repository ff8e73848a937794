//! The statements, their exports and the command center.

mod account_ledger;
mod balance_sheet;
mod command_center;
mod consolidation;
mod exports;
mod profit_and_loss;
mod trial_balance;

use serde_json::{Value, json};

use crate::support::{TestApp, TestClient, TestOrganization, get_id};

const BANK: &str = "1010";
const LOAN: &str = "2700";
const CAPITAL: &str = "3010";
const SALES: &str = "4010";
const SUBCONTRACTORS: &str = "5030";
const RENT: &str = "6110";
const INTEREST_INCOME: &str = "7010";

/// One entity's books, as its Admin sees them.
struct TestBooks {
    client: TestClient,
    entity_id: String,
}

impl TestBooks {
    async fn start() -> (TestApp, TestOrganization, Self) {
        let (app, organization) = TestApp::start_with_organization().await;
        let books = Self { client: organization.admin.clone(), entity_id: organization.entity_id.clone() };
        (app, organization, books)
    }

    async fn add_entity(&self, name: &str, currency: &str, fiscal_start_month: u32) -> Self {
        let body =
            json!({"name": name, "baseCurrency": currency, "fiscalStartMonth": fiscal_start_month, "country": "DE"});
        Self {
            client: self.client.clone(),
            entity_id: get_id(&self.client.post("/entities", body).await.expect_status(201)),
        }
    }

    async fn get_account_id(&self, code: &str) -> String {
        let page = self.client.get(&format!("/accounts?entity={}&limit=200", self.entity_id)).await.expect_status(200);
        get_id(page["items"].as_array().unwrap().iter().find(|account| account["code"] == code).unwrap())
    }

    async fn create_draft(&self, date: &str, debit_code: &str, credit_code: &str, amount: &str) -> String {
        let lines = json!([
            {"accountId": self.get_account_id(debit_code).await, "debit": amount},
            {"accountId": self.get_account_id(credit_code).await, "credit": amount},
        ]);
        let body = json!({"entityId": self.entity_id, "date": date, "memo": "Test entry", "lines": lines});
        get_id(&self.client.post("/journals", body).await.expect_status(201))
    }

    async fn post_entry(&self, date: &str, debit_code: &str, credit_code: &str, amount: &str) -> String {
        let id = self.create_draft(date, debit_code, credit_code, amount).await;
        self.client.post(&format!("/journals/{id}/post"), json!({})).await.expect_status(200);
        id
    }

    async fn add_euro_rate(&self, date: &str, rate: &str) {
        self.client
            .post("/fx", json!({"date": date, "base": "EUR", "quote": "USD", "rate": rate}))
            .await
            .expect_status(201);
    }

    async fn get_report(&self, name: &str, query: &str) -> Value {
        self.client.get(&format!("/reports/{name}?entity={}&{query}", self.entity_id)).await.expect_status(200)
    }

    async fn get_consolidated_report(&self, name: &str, query: &str) -> Value {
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
