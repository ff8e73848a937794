use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent},
    http::RecordReference,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::invoicing::{DocumentSide, documents::DocumentKind};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PaymentKind {
    /// Money for invoices or bills.
    Payment,
    /// Money back for a credit or an overpayment.
    Refund,
    /// A credit used against invoices or bills.
    Credit,
    WriteOff,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PaymentMethod {
    #[default]
    BankTransfer,
    Check,
    Cash,
    Card,
    /// A third-party network that reports its payments itself.
    PaymentNetwork,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum PaymentStatus {
    Posted,
    Void,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaymentAction {
    Void,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub side: DocumentSide,
    pub kind: PaymentKind,
    pub number: String,
    pub status: PaymentStatus,
    pub party_id: Uuid,
    pub party: RecordReference,
    pub date: NaiveDate,
    /// The currency of the documents.
    pub currency: Currency,
    pub amount: Decimal,
    pub base_amount: Decimal,
    /// Units of the base currency per unit of `currency`.
    pub fx_rate: Decimal,
    /// In the base currency, negative for a loss.
    pub realized_gain: Decimal,
    pub reference: Option<String>,
    /// Absent when no money moved.
    pub bank: Option<PaymentBankDetails>,
    pub allocations: Vec<PaymentAllocation>,
    /// The credit that the unallocated part became.
    pub overpayment: Option<PaymentAllocation>,
    pub entry_id: Uuid,
    pub version: i32,
    pub allowed_actions: Vec<PaymentAction>,
}

impl Payment {
    pub fn build_event(&self, action: AuditAction) -> NewEvent {
        let event = NewEvent::new(action, self.side.get_rules().payment_record_type, self.id, &self.number);
        event.with_entity(self.entity_id).with_after(self)
    }
}

#[derive(Serialize, ToSchema)]
pub struct PaymentBankDetails {
    pub account: RecordReference,
    pub method: PaymentMethod,
    /// The account's currency, which `amount` and `fee` are in.
    pub currency: Currency,
    /// What reached or left the account.
    pub amount: Decimal,
    pub fee: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentAllocation {
    pub doc_id: Uuid,
    pub number: String,
    pub kind: DocumentKind,
    pub amount: Decimal,
}
