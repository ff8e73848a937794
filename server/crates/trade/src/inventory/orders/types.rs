//! An order as the API returns it.

use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::http::RecordReference;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    inventory::operations::StockOperationSummary,
    invoicing::documents::{BillApproval, DocumentSummary},
};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum OrderStatus {
    Draft,
    Sent,
    Partial,
    Received,
    /// Nothing more is expected, and the rest of its commitment is released.
    Closed,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, strum::EnumIter)]
#[serde(rename_all = "snake_case")]
pub enum OrderAction {
    Edit,
    Delete,
    /// Ask for the approval that the order needs before it is sent.
    Submit,
    Send,
    Receive,
    /// Draft the bill for what was received, or the vendor credit for what was returned.
    Bill,
    Close,
}

/// Amounts are in `currency`, before tax.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseOrder {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    pub status: OrderStatus,
    pub vendor_id: Uuid,
    pub vendor: RecordReference,
    pub warehouse: Option<RecordReference>,
    pub purchase_request: Option<RecordReference>,
    pub date: NaiveDate,
    pub expected_date: Option<NaiveDate>,
    pub currency: Currency,
    pub notes: Option<String>,
    pub lines: Vec<PurchaseOrderLine>,
    pub total: Decimal,
    /// Present when the order needs approval, or had one.
    pub approval: Option<BillApproval>,
    pub version: i32,
    pub allowed_actions: Vec<OrderAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseOrderLine {
    pub id: Uuid,
    pub description: String,
    pub product_id: Option<Uuid>,
    pub product: Option<RecordReference>,
    pub is_stocked: bool,
    pub unit: Option<String>,
    /// The account whose budget it commits. A line that is not stocked is charged to it when received.
    pub account: RecordReference,
    pub job: Option<RecordReference>,
    pub class: Option<RecordReference>,
    pub qty: Decimal,
    pub unit_cost: Decimal,
    pub amount: Decimal,
    pub received_qty: Decimal,
    pub returned_qty: Decimal,
    /// Net of vendor credits.
    pub billed_qty: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PurchaseOrderDetail {
    #[serde(flatten)]
    pub order: PurchaseOrder,
    pub vendor_email: Option<String>,
    /// Its receipts and returns, latest first.
    pub operations: Vec<StockOperationSummary>,
    /// Its bills and vendor credits, for a member who may see bills.
    pub bills: Vec<DocumentSummary>,
}
