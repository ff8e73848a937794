use chrono::NaiveDate;
use ledgerspan_books::ledger::EntryStatus;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::http::RecordReference;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::intercompany::entry::EntityEntry;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum IntercompanyKind {
    /// Money that the entity lends to the counterparty.
    Loan,
    /// A cost that the entity passes on.
    Recharge,
    Sale,
    /// One cost of the entity, split among it and several counterparties.
    SharedCost,
    /// Money that the entity pays against what it owes the counterparty.
    Settlement,
    /// Matches a line that had no other side. Only `POST /intercompany/corrections` makes one.
    Correction,
}

impl IntercompanyKind {
    pub fn moves_money(self) -> bool {
        matches!(self, Self::Loan | Self::Settlement)
    }

    pub fn get_label(self) -> &'static str {
        match self {
            Self::Loan => "Intercompany loan",
            Self::Recharge => "Intercompany recharge",
            Self::Sale => "Intercompany sale",
            Self::SharedCost => "Shared cost",
            Self::Settlement => "Intercompany settlement",
            Self::Correction => "Intercompany correction",
        }
    }
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum IntercompanyAction {
    Void,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IntercompanyTransactionSummary {
    pub id: Uuid,
    /// As in `IC-0042`.
    pub number: String,
    pub kind: IntercompanyKind,
    pub status: EntryStatus,
    pub date: NaiveDate,
    pub currency: Currency,
    pub amount: Decimal,
    pub memo: Option<String>,
    /// The entity that lends, charges or pays.
    pub from_entity: RecordReference,
    pub shares: Vec<IntercompanyShare>,
    pub allowed_actions: Vec<IntercompanyAction>,
}

/// What one counterparty borrows, is charged or is paid.
#[derive(Serialize, ToSchema)]
pub struct IntercompanyShare {
    pub counterparty: RecordReference,
    pub amount: Decimal,
}

#[derive(Serialize, ToSchema)]
pub struct IntercompanyTransaction {
    #[serde(flatten)]
    pub summary: IntercompanyTransactionSummary,
    /// The entry of `fromEntity`, then that of each share. A side of a correction may have none.
    pub entries: Vec<EntityEntry>,
}

pub fn format_transaction_number(number: i32) -> String {
    format!("IC-{number:04}")
}
