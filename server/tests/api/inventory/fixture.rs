use serde_json::{Value, json};

use crate::{
    invoicing::fixture::{InvoicingFixture, get_path, merge_fields},
    support::{
        TestClient, TestResponse,
        books::{SALES, TestBooks},
        get_id,
    },
};

pub const INVENTORY: &str = "1300";
pub const UNBILLED: &str = "2050";
pub const COGS: &str = "5010";

/// A USD entity with a customer, a vendor, the warehouse Main and the stocked product Bracket, kept by its Admin.
pub struct InventoryFixture {
    pub invoicing: InvoicingFixture,
    pub books: TestBooks,
    pub client: TestClient,
    pub warehouse_id: String,
    pub product_id: String,
    sales_account_id: String,
}

pub fn get_order_path(order: &Value, suffix: &str) -> String {
    format!("/purchase-orders/{}{suffix}", get_id(order))
}

impl InventoryFixture {
    pub async fn start() -> Self {
        let invoicing = InvoicingFixture::start().await;
        let books = invoicing.books.clone();
        let product =
            json!({"name": "Bracket", "code": "BR-1", "kind": "stocked", "reorderPoint": "4", "purchaseCost": "10"});
        Self {
            warehouse_id: books.create("/warehouses", json!({"name": "Main"})).await,
            product_id: books.create("/products", product).await,
            sales_account_id: books.get_account_id(SALES).await,
            client: books.client.clone(),
            invoicing,
            books,
        }
    }

    /// Has 5 at 10 from 1 March 2026 and 5 at 12 from 2 March.
    pub async fn start_with_two_layers() -> Self {
        let fixture = Self::start().await;
        fixture.add_opening_stock("2026-03-01", "5", "10").await;
        fixture.add_opening_stock("2026-03-02", "5", "12").await;
        fixture
    }

    pub async fn add_opening_stock(&self, date: &str, quantity: &str, unit_cost: &str) -> Value {
        let lines = [json!({"productId": self.product_id, "qty": quantity, "unitCost": unit_cost})];
        self.post_operation("opening", quantity, json!({"date": date, "lines": lines})).await.expect_status(201)
    }

    /// An operation on `quantity` of Bracket on 10 March 2026, with `fields` replacing those values.
    pub async fn post_operation(&self, kind: &str, quantity: &str, fields: Value) -> TestResponse {
        let body =
            json!({"kind": kind, "date": "2026-03-10", "lines": [{"productId": self.product_id, "qty": quantity}]});
        self.books.try_create("/stock-operations", merge_fields(body, fields)).await
    }

    pub async fn void_operation(&self, operation: &Value) -> TestResponse {
        self.client.post(&format!("/stock-operations/{}/void", get_id(operation)), json!({})).await
    }

    pub fn build_sale_line(&self, quantity: &str) -> Value {
        json!({"description": "Bracket", "qty": quantity, "unitPrice": "20", "accountId": self.sales_account_id, "productId": self.product_id})
    }

    /// An invoice for `quantity` at 20 on 10 March 2026, with `fields` replacing those values.
    pub fn build_sale(&self, quantity: &str, fields: Value) -> Value {
        let (entity_id, party_id) = (&self.books.entity_id, &self.invoicing.customer_id);
        let lines = [self.build_sale_line(quantity)];
        merge_fields(json!({"entityId": entity_id, "partyId": party_id, "date": "2026-03-10", "lines": lines}), fields)
    }

    pub async fn try_sell(&self, quantity: &str, fields: Value) -> TestResponse {
        let draft = self.client.post("/invoices", self.build_sale(quantity, fields)).await.expect_status(201);
        self.invoicing.act_on(&draft, "/post").await
    }

    pub async fn sell_stock(&self, quantity: &str) -> Value {
        self.try_sell(quantity, json!({})).await.expect_status(200)
    }

    /// Posts a credit note that brings `quantity` back to Main.
    pub async fn take_back(&self, invoice: &Value, quantity: &str, date: &str) -> TestResponse {
        let fields =
            json!({"isCredit": true, "originalId": invoice["id"], "warehouseId": self.warehouse_id, "date": date});
        self.try_sell(quantity, fields).await
    }

    /// A draft for Bracket dated 1 March 2026, with `fields` replacing those values.
    pub async fn create_order(&self, quantity: &str, unit_cost: &str, fields: Value) -> Value {
        self.client.post("/purchase-orders", self.build_order(quantity, unit_cost, fields)).await.expect_status(201)
    }

    pub fn build_order(&self, quantity: &str, unit_cost: &str, fields: Value) -> Value {
        let lines = [json!({"productId": self.product_id, "qty": quantity, "unitCost": unit_cost})];
        let body = json!({"entityId": self.books.entity_id, "vendorId": self.invoicing.vendor_id, "date": "2026-03-01", "lines": lines});
        merge_fields(body, fields)
    }

    pub async fn act_on_order(&self, order: &Value, suffix: &str) -> TestResponse {
        self.client.post(&get_order_path(order, suffix), json!({})).await
    }

    pub async fn send_order(&self, quantity: &str, unit_cost: &str, fields: Value) -> Value {
        self.act_on_order(&self.create_order(quantity, unit_cost, fields).await, "/send").await.expect_status(200)
    }

    pub async fn reload_order(&self, order: &Value) -> Value {
        self.client.get(&get_order_path(order, "")).await.expect_status(200)
    }

    pub async fn receive_order(&self, order: &Value, quantity: &str, date: &str) -> TestResponse {
        let lines = [json!({"orderLineId": order["lines"][0]["id"], "qty": quantity})];
        self.client.post(&get_order_path(order, "/receipts"), json!({"date": date, "lines": lines})).await
    }

    /// Orders 10 at 10 and receives them on 2 March 2026. Returns the order and the receipt.
    pub async fn receive_ten(&self) -> (Value, Value) {
        let order = self.send_order("10", "10", json!({})).await;
        let receipt = self.receive_order(&order, "10", "2026-03-02").await.expect_status(201);
        (order, receipt)
    }

    /// Drafts the order's bill, then edits its line with `line_fields`.
    pub async fn draft_bill(&self, order: &Value, date: &str, line_fields: Value) -> Value {
        let mut bill =
            self.client.post(&get_order_path(order, "/bills"), json!({"date": date})).await.expect_status(201);
        bill["lines"] = json!([merge_fields(bill["lines"][0].clone(), line_fields)]);
        self.client.patch(&get_path(&bill, ""), bill.clone()).await.expect_status(200)
    }

    pub async fn post_bill(&self, order: &Value, date: &str, line_fields: Value) -> Value {
        self.invoicing.act_on(&self.draft_bill(order, date, line_fields).await, "/post").await.expect_status(200)
    }

    pub async fn return_to_vendor(&self, receipt: &Value, quantity: &str, date: &str) -> TestResponse {
        let lines = [json!({"receiptLineId": receipt["lines"][0]["id"], "qty": quantity})];
        self.client
            .post(&format!("/stock-operations/{}/returns", get_id(receipt)), json!({"date": date, "lines": lines}))
            .await
    }

    pub async fn get_product(&self, suffix: &str) -> Value {
        self.client.get(&format!("/products/{}{suffix}", self.product_id)).await.expect_status(200)
    }

    /// Debits less credits of Inventory, Goods received not invoiced and Cost of goods sold.
    pub async fn list_balances(&self) -> Vec<String> {
        self.list_balances_on("2026-12-31").await
    }

    pub async fn list_balances_on(&self, date: &str) -> Vec<String> {
        let mut balances = Vec::new();
        for code in [INVENTORY, UNBILLED, COGS] {
            let ledger = self.books.get_ledger(code, &format!("to={date}")).await;
            balances.push(ledger["totals"]["closingBalance"].as_str().unwrap().to_owned());
        }
        balances
    }
}
