use serde_json::{Value, json};

use crate::support::{
    TestApp, TestOrganization, TestResponse,
    books::{BANK, RENT, SALES, TestBooks},
    get_id,
};

pub const PAYABLE: &str = "2010";
pub const REALIZED_FX: &str = "7110";

/// A USD entity with a customer, a vendor and a USD bank account, kept by its Admin.
pub struct InvoicingFixture {
    pub app: TestApp,
    pub organization: TestOrganization,
    pub books: TestBooks,
    pub customer_id: String,
    pub vendor_id: String,
    pub bank_account_id: String,
}

pub fn merge_fields(mut body: Value, fields: Value) -> Value {
    body.as_object_mut().unwrap().extend(fields.as_object().unwrap().clone());
    body
}

/// `suffix` is empty, or an action such as `/void`.
pub fn get_path(document: &Value, suffix: &str) -> String {
    format!("/{}/{}{suffix}", if document["side"] == "sales" { "invoices" } else { "bills" }, get_id(document))
}

impl InvoicingFixture {
    pub async fn start() -> Self {
        let (app, organization) = TestApp::start_with_organization().await;
        let books = organization.get_books();
        let bank = json!({"name": "Operating", "currency": "USD", "ledgerAccountId": books.get_account_id(BANK).await});
        Self {
            customer_id: books.create("/parties", json!({"kind": "customer", "name": "Alder Clinics"})).await,
            vendor_id: books.create("/parties", json!({"kind": "vendor", "name": "Kestrel Properties"})).await,
            bank_account_id: books.create("/bank-accounts", bank).await,
            app,
            organization,
            books,
        }
    }

    pub async fn build_line(&self, account_code: &str, unit_price: &str, fields: Value) -> Value {
        let account_id = self.books.get_account_id(account_code).await;
        merge_fields(
            json!({"description": "Work", "qty": "1", "unitPrice": unit_price, "accountId": account_id}),
            fields,
        )
    }

    /// A one-line USD document of 1 March 2026. `collection` is `invoices` or `bills`, and `fields` replace the defaults.
    pub async fn build_document(&self, collection: &str, amount: &str, fields: Value) -> Value {
        let (party_id, account_code) =
            if collection == "invoices" { (&self.customer_id, SALES) } else { (&self.vendor_id, RENT) };
        let lines = [self.build_line(account_code, amount, json!({})).await];
        merge_fields(
            json!({"entityId": self.books.entity_id, "partyId": party_id, "date": "2026-03-01", "lines": lines}),
            fields,
        )
    }

    pub async fn create_draft(&self, collection: &str, amount: &str, fields: Value) -> Value {
        let body = self.build_document(collection, amount, fields).await;
        self.books.client.post(&format!("/{collection}"), body).await.expect_status(201)
    }

    pub async fn post_document(&self, collection: &str, amount: &str, fields: Value) -> Value {
        self.act_on(&self.create_draft(collection, amount, fields).await, "/post").await.expect_status(200)
    }

    pub async fn post_invoice(&self, amount: &str, fields: Value) -> Value {
        self.post_document("invoices", amount, fields).await
    }

    pub async fn act_on(&self, document: &Value, suffix: &str) -> TestResponse {
        self.books.client.post(&get_path(document, suffix), json!({})).await
    }

    pub async fn reload_document(&self, document: &Value) -> Value {
        self.books.client.get(&get_path(document, "")).await.expect_status(200)
    }

    pub async fn edit_invoice(&self, invoice: &Value, amount: &str, fields: Value) -> TestResponse {
        let version = self.reload_document(invoice).await["version"].clone();
        let body = self.build_document("invoices", amount, merge_fields(json!({"version": version}), fields)).await;
        self.books.client.patch(&get_path(invoice, ""), body).await
    }

    /// Pays `amount` of `document` on 10 April 2026, with `fields` replacing those values.
    pub async fn pay_document(&self, document: &Value, amount: &str, fields: Value) -> TestResponse {
        let body = json!({
            "date": "2026-04-10", "amount": amount, "currency": document["currency"], "bankAccountId": self.bank_account_id,
            "allocations": [{"docId": document["id"], "amount": amount}],
        });
        self.books.try_create("/payments", merge_fields(body, fields)).await
    }

    pub async fn void_payment(&self, payment: &Value) -> TestResponse {
        self.books.client.post(&format!("/payments/{}/void", get_id(payment)), json!({})).await
    }

    pub async fn get_report(&self, name: &str, query: &str) -> Value {
        self.books
            .client
            .get(&format!("/reports/{name}?entity={}&{query}", self.books.entity_id))
            .await
            .expect_status(200)
    }
}
