use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{
    TestApp, TestResponse,
    books::{BANK, TestBooks},
    get_id,
};

/// One bank account, kept by the member of `books`.
pub struct TestBank {
    pub books: TestBooks,
    pub id: String,
}

impl TestBank {
    /// A USD account on the ledger account `BANK` of a new organization.
    pub async fn start() -> (TestApp, Self) {
        let (app, organization) = TestApp::start_with_organization().await;
        (app, Self::create_on(&organization.get_books(), BANK).await)
    }

    pub async fn create_on(books: &TestBooks, account_code: &str) -> Self {
        let body = json!({"name": "Operating", "currency": "USD", "ledgerAccountId": books.get_account_id(account_code).await});
        Self { books: books.clone(), id: books.create("/bank-accounts", body).await }
    }

    pub async fn create_in(books: &TestBooks, currency: &str) -> Self {
        Self {
            books: books.clone(),
            id: books.create("/bank-accounts", json!({"name": currency, "currency": currency})).await,
        }
    }

    /// `parameters` is empty or starts with `&`.
    pub async fn import_file(&self, parameters: &str, file: impl Into<Vec<u8>>) -> TestResponse {
        let path =
            format!("/imports/bank-statement?entity={}&bankAccount={}{parameters}", self.books.entity_id, self.id);
        self.books.client.send(Method::POST, &path, file.into()).await
    }

    /// Imports rows of `date,amount,description`, and returns all of the account's lines.
    pub async fn import_rows(&self, rows: &[&str]) -> Vec<Value> {
        self.import_file("", format!("date,amount,description\n{}\n", rows.join("\n"))).await.expect_status(200);
        self.list_lines().await
    }

    pub async fn import_line(&self, row: &str) -> Value {
        self.import_rows(&[row]).await.pop().unwrap()
    }

    /// Oldest first.
    pub async fn list_lines(&self) -> Vec<Value> {
        self.get("/lines").await["items"].as_array().unwrap().iter().rev().cloned().collect()
    }

    /// `suffix` is empty, or a collection such as `/statements`.
    pub async fn get(&self, suffix: &str) -> Value {
        self.books.client.get(&format!("/bank-accounts/{}{suffix}", self.id)).await.expect_status(200)
    }

    pub async fn act_on_line(&self, line: &Value, verb: &str, body: Value) -> TestResponse {
        self.books.client.post(&format!("/bank-lines/{}/{verb}", get_id(line)), body).await
    }

    pub async fn accept_suggestion(&self, line: &Value) -> TestResponse {
        let suggestion = &line["suggestions"][0];
        let list_ids = |field: &str| suggestion[field].as_array().unwrap().iter().map(get_id).collect::<Vec<_>>();
        let body = json!({"kind": suggestion["kind"], "recordIds": list_ids("records"), "otherLineIds": list_ids("otherLines")});
        self.act_on_line(line, "match", body).await
    }

    pub async fn accept_all(&self) -> Value {
        self.books
            .client
            .post(&format!("/bank-accounts/{}/accept-matches", self.id), json!({}))
            .await
            .expect_status(200)
    }

    /// `parts` are account codes with amounts.
    pub async fn categorize(&self, line: &Value, parts: &[(&str, &str)]) -> TestResponse {
        let mut lines = Vec::new();
        for (code, amount) in parts {
            lines.push(json!({"accountId": self.books.get_account_id(code).await, "amount": amount}));
        }
        self.act_on_line(line, "categorize", json!({"lines": lines})).await
    }

    pub async fn try_start(&self, period_end: &str, balance: &str) -> TestResponse {
        let body = json!({"bankAccountId": self.id, "periodEnd": period_end, "statementBalance": balance});
        self.books.client.post("/reconciliations", body).await
    }

    pub async fn start_reconciliation(&self, period_end: &str, balance: &str) -> Value {
        self.try_start(period_end, balance).await.expect_status(201)
    }

    pub async fn act_on_reconciliation(&self, reconciliation: &Value, verb: &str, body: Value) -> TestResponse {
        self.books.client.post(&format!("/reconciliations/{}/{verb}", get_id(reconciliation)), body).await
    }

    pub async fn reconcile(&self, period_end: &str, balance: &str) -> Value {
        let reconciliation = self.start_reconciliation(period_end, balance).await;
        self.act_on_reconciliation(&reconciliation, "finish", json!({})).await.expect_status(200)
    }
}
