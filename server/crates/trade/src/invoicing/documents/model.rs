//! A document as it is stored and as the rules work on it.

use chrono::NaiveDate;
use ledgerspan_books::ledger::Dimensions;
use ledgerspan_domain::{currency::Currency, fx::convert_amount, settlement::CarriedAmount};
use ledgerspan_platform::audit::{AuditAction, NewEvent};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::invoicing::DocumentSide;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DocumentKind {
    /// An invoice or a bill.
    Standard,
    /// A credit note or a vendor credit.
    Credit,
    /// The part of a payment that was not allocated. It is a credit with no lines.
    Overpayment,
}

impl DocumentKind {
    /// 1 for a document that adds to what is owed, and -1 for one that reduces it.
    pub fn get_sign(self) -> Decimal {
        if self == Self::Standard { Decimal::ONE } else { Decimal::NEGATIVE_ONE }
    }

    pub fn get_name(self, side: DocumentSide) -> &'static str {
        match self {
            Self::Standard => side.get_rules().document_name,
            Self::Credit => side.get_rules().credit_name,
            Self::Overpayment => "Overpayment",
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DocumentStatus {
    Draft,
    Open,
    Partial,
    /// Nothing is left open. For a credit, it is used up.
    Paid,
    Void,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Line {
    pub description: String,
    pub quantity: Decimal,
    pub unit_price: Decimal,
    pub discount_percent: Decimal,
    pub account_id: Uuid,
    pub tax_code_id: Option<Uuid>,
    pub dimensions: Dimensions,
    pub net_amount: Decimal,
    pub tax_amount: Decimal,
    pub order_line_id: Option<Uuid>,
    /// The time entries and expense lines that it charges on.
    pub billable_item_ids: Vec<Uuid>,
}

/// What the user entered, with the amounts worked out.
#[derive(Clone, Debug)]
pub struct Content {
    pub kind: DocumentKind,
    pub party_id: Uuid,
    pub reference: Option<String>,
    pub original_id: Option<Uuid>,
    pub purchase_request_id: Option<Uuid>,
    pub warehouse_id: Option<Uuid>,
    pub date: NaiveDate,
    pub due_date: NaiveDate,
    pub currency: Currency,
    pub fx_rate: Decimal,
    /// The date of the table rate. Absent when the rate was entered, and for the base currency.
    pub fx_rate_date: Option<NaiveDate>,
    pub notes: Option<String>,
    pub total: Decimal,
    pub base_total: Decimal,
    pub lines: Vec<Line>,
}

impl Content {
    pub fn set_rate(&mut self, fx_rate: Decimal, fx_rate_date: Option<NaiveDate>, base_currency: Currency) {
        (self.fx_rate, self.fx_rate_date) = (fx_rate, fx_rate_date);
        self.base_total = convert_amount(self.total, fx_rate, base_currency);
    }

    /// Whether both would post the same amounts. Wording and the due date post nothing.
    pub fn posts_same_entry(&self, other: &Self) -> bool {
        let list_facts = |content: &Self| {
            let lines = content.lines.iter().map(|line| Line {
                description: String::new(),
                billable_item_ids: Vec::new(),
                ..line.clone()
            });
            (
                content.party_id,
                content.original_id,
                content.purchase_request_id,
                content.warehouse_id,
                content.date,
                content.currency,
                content.fx_rate,
                lines.collect::<Vec<_>>(),
            )
        };
        list_facts(self) == list_facts(other)
    }
}

#[derive(Clone)]
pub struct StoredDocument {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub side: DocumentSide,
    pub number: Option<String>,
    pub status: DocumentStatus,
    pub content: Content,
    /// Changed only by movements.
    pub balance: CarriedAmount,
    pub entry_id: Option<Uuid>,
    pub approval_request_id: Option<Uuid>,
    pub created_by: Uuid,
    pub version: i32,
}

impl StoredDocument {
    pub fn new_draft(entity_id: Uuid, side: DocumentSide, content: Content, created_by: Uuid) -> Self {
        Self {
            id: Uuid::now_v7(),
            entity_id,
            side,
            number: None,
            status: DocumentStatus::Draft,
            content,
            balance: CarriedAmount { amount: Decimal::ZERO, base_amount: Decimal::ZERO },
            entry_id: None,
            approval_request_id: None,
            created_by,
            version: 1,
        }
    }

    /// 1 when the document is a debit on its control account, and -1 when it is a credit.
    pub fn get_control_sign(&self) -> Decimal {
        self.side.get_rules().sign * self.content.kind.get_sign()
    }

    pub fn get_label(&self) -> String {
        self.number.clone().unwrap_or_else(|| "Draft".to_owned())
    }

    pub fn build_event(&self, action: AuditAction) -> NewEvent {
        NewEvent::new(action, self.side.get_rules().record_type, self.id, self.get_label()).with_entity(self.entity_id)
    }
}
