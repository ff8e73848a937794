//! A document as the API returns it.

use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::http::RecordReference;
use ledgerspan_spending::spend::SpendStatus;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{DocumentAction, DocumentKind, DocumentStatus, approval::BillApproval};
use crate::invoicing::{DocumentSide, payments::PaymentKind};

/// Amounts are never negative: `kind` says whether the document is a credit.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentSummary {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub side: DocumentSide,
    pub kind: DocumentKind,
    /// Given at posting.
    pub number: Option<String>,
    pub status: DocumentStatus,
    /// Set on a bill that was submitted for approval.
    pub approval_status: Option<SpendStatus>,
    pub party_id: Uuid,
    pub party: RecordReference,
    /// The vendor's invoice number, or the customer's order number.
    pub reference: Option<String>,
    pub date: NaiveDate,
    pub due_date: NaiveDate,
    /// Set while an invoice or bill is open after its due date.
    pub days_overdue: Option<i64>,
    pub currency: Currency,
    /// Units of the base currency per unit of `currency`.
    pub fx_rate: Decimal,
    /// The date of the table rate, which is earlier than `date` when that day had none. Absent for an entered rate.
    pub fx_rate_date: Option<NaiveDate>,
    pub total: Decimal,
    pub balance: Decimal,
    pub base_total: Decimal,
    pub base_balance: Decimal,
    pub version: i32,
    pub allowed_actions: Vec<DocumentAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Document {
    #[serde(flatten)]
    pub summary: DocumentSummary,
    pub notes: Option<String>,
    pub lines: Vec<DocumentLine>,
    pub subtotal: Decimal,
    pub taxes: Vec<DocumentTax>,
    /// The invoice or bill that a credit corrects.
    pub original: Option<RecordReference>,
    /// The purchase request that a bill spends.
    pub purchase_request: Option<RecordReference>,
    /// Where an invoice's goods leave from, or a credit note's come back to.
    pub warehouse: Option<RecordReference>,
    /// Present when a bill needs approval, or had one.
    pub approval: Option<BillApproval>,
    /// Another live bill from the same vendor with the same reference.
    pub possible_duplicate: Option<RecordReference>,
    pub settlements: Vec<DocumentSettlement>,
    pub entry_id: Option<Uuid>,
    /// Why amounts can no longer be edited, if they cannot. Wording and the due date still can.
    pub amounts_locked_reason: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentLine {
    pub description: String,
    pub qty: Decimal,
    pub unit_price: Decimal,
    pub discount_percent: Decimal,
    pub account_id: Uuid,
    pub account: RecordReference,
    pub tax_code: Option<RecordReference>,
    /// On a bill, the customer whose work the cost belongs to.
    pub customer: Option<RecordReference>,
    pub job: Option<RecordReference>,
    pub product: Option<RecordReference>,
    pub class: Option<RecordReference>,
    pub net_amount: Decimal,
    pub tax_amount: Decimal,
    /// The purchase order line that it settles.
    pub order_line_id: Option<Uuid>,
    pub billable_item_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct DocumentTax {
    pub name: String,
    pub amount: Decimal,
}

/// A payment, refund, applied credit or write-off that is not void.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DocumentSettlement {
    pub payment_id: Uuid,
    pub number: String,
    pub kind: PaymentKind,
    pub date: NaiveDate,
    pub amount: Decimal,
}
