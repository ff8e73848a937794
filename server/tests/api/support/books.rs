//! Short ways to keep books in a test. Accounts are named by their codes in the default chart.

use serde_json::{Value, json};

use super::{TestClient, TestOrganization, TestResponse, get_id};

pub const BANK: &str = "1010";
pub const RECEIVABLE: &str = "1200";
pub const CAPITAL: &str = "3010";
pub const SALES: &str = "4010";
pub const RENT: &str = "6110";

/// One entity's books, kept by one member.
#[derive(Clone)]
pub struct TestBooks {
    pub client: TestClient,
    pub entity_id: String,
}

impl TestOrganization {
    /// The first entity's books, kept by the Admin.
    pub fn get_books(&self) -> TestBooks {
        TestBooks { client: self.admin.clone(), entity_id: self.entity_id.clone() }
    }

    /// Archives the first entity. It adds a second, because the last active entity cannot be archived.
    pub async fn archive_entity(&self) {
        self.create_entity("Northgate West", "USD").await;
        let changes = json!({"version": 1, "isArchived": true});
        self.admin.patch(&format!("/entities/{}", self.entity_id), changes).await.expect_status(200);
    }

    pub async fn create_books(&self, entity_name: &str, currency: &str) -> TestBooks {
        TestBooks { client: self.admin.clone(), entity_id: self.create_entity(entity_name, currency).await }
    }
}

impl TestBooks {
    pub fn with_client(&self, client: TestClient) -> Self {
        Self { client, ..self.clone() }
    }

    pub async fn get_account_id(&self, code: &str) -> String {
        let page = self.client.get(&format!("/pickers/accounts?entity={}&search={code}", self.entity_id)).await;
        let page = page.expect_status(200);
        get_id(page["items"].as_array().unwrap().iter().find(|account| account["code"] == code).expect("code exists"))
    }

    pub async fn get_account(&self, code: &str) -> Value {
        self.client.get(&format!("/accounts/{}", self.get_account_id(code).await)).await.expect_status(200)
    }

    /// The account's ledger page; `query` is a query string such as `from=2026-03-01`.
    pub async fn get_ledger(&self, code: &str, query: &str) -> Value {
        self.client
            .get(&format!("/accounts/{}/ledger?{query}", self.get_account_id(code).await))
            .await
            .expect_status(200)
    }

    /// Debits less credits over all dates.
    pub async fn get_balance(&self, code: &str) -> String {
        self.get_ledger(code, "").await["totals"]["closingBalance"].as_str().unwrap().to_owned()
    }

    /// A journal request. A line may give an account's code as `account` in place of `accountId`.
    pub async fn build_journal(&self, date: &str, mut lines: Value) -> Value {
        for line in lines.as_array_mut().unwrap() {
            if let Some(code) = line.as_object_mut().unwrap().remove("account") {
                line["accountId"] = json!(self.get_account_id(code.as_str().unwrap()).await);
            }
        }
        json!({"entityId": self.entity_id, "date": date, "lines": lines})
    }

    pub async fn create_draft(&self, date: &str, lines: Value) -> Value {
        self.client.post("/journals", self.build_journal(date, lines).await).await.expect_status(201)
    }

    pub async fn try_post_journal(&self, date: &str, lines: Value) -> TestResponse {
        let mut body = self.build_journal(date, lines).await;
        body["post"] = json!(true);
        self.client.post("/journals", body).await
    }

    pub async fn post_journal(&self, date: &str, lines: Value) -> Value {
        self.try_post_journal(date, lines).await.expect_status(201)
    }

    pub async fn post_amount(&self, date: &str, debit_code: &str, credit_code: &str, amount: &str) -> Value {
        self.post_journal(date, build_lines(debit_code, credit_code, amount)).await
    }

    /// Posts `body` with this entity's ID to a collection such as `/jobs`.
    pub async fn try_create(&self, path: &str, mut body: Value) -> TestResponse {
        body["entityId"] = json!(self.entity_id);
        self.client.post(path, body).await
    }

    /// Returns the new record's ID.
    pub async fn create(&self, path: &str, body: Value) -> String {
        get_id(&self.try_create(path, body).await.expect_status(201))
    }

    pub async fn save_rate(&self, date: &str, base: &str, quote: &str, rate: &str) -> Value {
        self.client
            .post("/fx", json!({"date": date, "base": base, "quote": quote, "rate": rate}))
            .await
            .expect_status(201)
    }

    /// Closes `month` whether or not it is ready.
    pub async fn close_month(&self, month: &str) -> Value {
        self.try_create(&format!("/periods/{month}/close"), json!({"confirmNotReady": true})).await.expect_status(200)
    }
}

pub fn build_lines(debit_code: &str, credit_code: &str, amount: &str) -> Value {
    json!([{"account": debit_code, "debit": amount}, {"account": credit_code, "credit": amount}])
}

/// One field of every element of a JSON array, as a JSON array.
#[track_caller]
pub fn collect_field(items: &Value, field: &str) -> Value {
    items.as_array().expect("items is an array").iter().map(|item| item[field].clone()).collect()
}
