//! Entities, intercompany activity, revaluation and eliminations.

mod adjustments;
mod archiving;
mod eliminations;
mod entities;
mod mapping;
mod matching;
mod properties;
mod revaluation;
mod transactions;

use serde_json::{Value, json};

use crate::support::{
    TestApp, TestOrganization, TestResponse,
    books::{BANK, CAPITAL, RENT, SALES, TestBooks, collect_field},
    get_id,
};

const INTERCOMPANY_RECEIVABLE: &str = "1280";
const INTERCOMPANY_PAYABLE: &str = "2280";
const INTERCOMPANY_INCOME: &str = "4800";
const INTERCOMPANY_EXPENSE: &str = "6800";
const REALIZED_FX: &str = "7110";
const UNREALIZED_FX: &str = "7120";

/// A USD parent and a EUR subsidiary. A euro costs 1.10 from 1 March 2026, and 1.25 from 31 March.
struct Group {
    app: TestApp,
    organization: TestOrganization,
    parent: TestBooks,
    subsidiary: TestBooks,
}

impl Group {
    async fn start() -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let (parent, subsidiary) = (organization.get_books(), organization.create_books("Northgate GmbH", "EUR").await);
        parent.save_rate("2026-03-01", "EUR", "USD", "1.10").await;
        parent.save_rate("2026-03-31", "EUR", "USD", "1.25").await;
        Self { app, organization, parent, subsidiary }
    }

    /// The parent lends USD 1,100 on 1 March, which the subsidiary books as EUR 1,000.
    async fn post_loan(&self) -> Value {
        post_transfer("loan", &self.parent, &self.subsidiary, "2026-03-01", "USD", "1100").await.expect_status(201)
    }

    async fn get_report(&self, name: &str, query: &str) -> Value {
        self.parent.client.get(&format!("/reports/{name}?{query}")).await.expect_status(200)
    }

    async fn void_transaction(&self, transaction: &Value) -> TestResponse {
        self.parent.client.post(&format!("/intercompany/transactions/{}/void", get_id(transaction)), json!({})).await
    }
}

/// A loan or settlement moves money between the bank accounts. Other kinds use the default accounts.
async fn build_transfer(
    kind: &str,
    from: &TestBooks,
    to: &TestBooks,
    date: &str,
    currency: &str,
    amount: &str,
) -> Value {
    let build_side = async |books: &TestBooks| match kind {
        "loan" | "settlement" => json!({"entityId": books.entity_id, "accountId": books.get_account_id(BANK).await}),
        _ => json!({"entityId": books.entity_id}),
    };
    json!({
        "kind": kind, "date": date, "currency": currency, "amount": amount,
        "from": build_side(from).await, "to": [build_side(to).await],
    })
}

async fn post_transfer(
    kind: &str,
    from: &TestBooks,
    to: &TestBooks,
    date: &str,
    currency: &str,
    amount: &str,
) -> TestResponse {
    from.client.post("/intercompany/transactions", build_transfer(kind, from, to, date, currency, amount).await).await
}

async fn post_revaluation(books: &TestBooks, month: &str) -> TestResponse {
    books.try_create(&format!("/revaluations/{month}"), json!({})).await
}

fn find_row<'a>(report: &'a Value, label: &str) -> Option<&'a Value> {
    report["rows"].as_array().unwrap().iter().rfind(|row| row["label"] == label)
}

#[track_caller]
fn get_values<'a>(report: &'a Value, label: &str) -> &'a Value {
    &find_row(report, label).unwrap_or_else(|| panic!("no row with label={label}: {report}"))["values"]
}

/// The label and amount of every detail row.
fn list_details(report: &Value) -> Value {
    let rows = report["rows"].as_array().unwrap().iter().filter(|row| row["kind"] == "detail");
    rows.map(|row| (row["label"].as_str().unwrap(), row["values"]["amount"].clone())).collect()
}
