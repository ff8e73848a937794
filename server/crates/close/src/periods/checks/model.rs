//! A check's result. A close stores these as JSON, so a field or a variant is never renamed.

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_domain::{
    close::CloseCheckStatus,
    currency::{Currency, group_digits},
};
use ledgerspan_platform::access::{Access, Permission};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub const MAX_RECORD_COUNT: usize = 20;
pub const HIDDEN_ENTITY_NAME: &str = "Another entity";

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CloseCheckKey {
    Drafts,
    Approvals,
    BankAccounts,
    ControlAccounts,
    Intercompany,
    Revaluation,
    Depreciation,
    Suspense,
    UnusualSigns,
    Summaries,
    AuditChain,
}

impl CloseCheckKey {
    fn get_label(self) -> &'static str {
        match self {
            Self::Drafts => "No unposted drafts",
            Self::Approvals => "No pending approvals",
            Self::BankAccounts => "Bank accounts reconciled",
            Self::ControlAccounts => "Control accounts agree",
            Self::Intercompany => "Intercompany matched",
            Self::Revaluation => "Revaluation run",
            Self::Depreciation => "Depreciation run",
            Self::Suspense => "Suspense and opening equity clear",
            Self::UnusualSigns => "No unusual signs",
            Self::Summaries => "Summaries equal lines",
            Self::AuditChain => "Audit chain intact",
        }
    }

    fn is_required(self) -> bool {
        matches!(self, Self::Drafts | Self::Approvals | Self::BankAccounts | Self::ControlAccounts)
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseCheck {
    pub key: CloseCheckKey,
    pub label: String,
    pub status: CloseCheckStatus,
    /// Whether failing it makes the month not ready.
    pub is_required: bool,
    /// The number of records at fault.
    pub failure_count: i64,
    pub message: String,
    /// The first 20 records at fault, without those that the member may not see.
    pub records: Vec<CloseCheckRecord>,
    /// For a check that reads a stored verification, when that ran.
    pub verified_at: Option<DateTime<Utc>>,
}

impl CloseCheck {
    pub fn new(key: CloseCheckKey, status: CloseCheckStatus, message: impl Into<String>) -> Self {
        Self {
            key,
            label: key.get_label().to_owned(),
            status,
            is_required: key.is_required(),
            failure_count: 0,
            message: message.into(),
            records: Vec::new(),
            verified_at: None,
        }
    }

    /// Fails if there are `records`. `format_message` receives their number, which may be zero.
    pub fn from_records(
        key: CloseCheckKey,
        mut records: Vec<CloseCheckRecord>,
        format_message: impl FnOnce(i64) -> String,
    ) -> Self {
        let failure_count = records.len() as i64;
        records.truncate(MAX_RECORD_COUNT);
        Self { records, ..Self::from_count(key, failure_count, format_message) }
    }

    pub fn from_count(key: CloseCheckKey, failure_count: i64, format_message: impl FnOnce(i64) -> String) -> Self {
        let status = if failure_count == 0 { CloseCheckStatus::Passed } else { CloseCheckStatus::Failed };
        Self { failure_count, ..Self::new(key, status, format_message(failure_count)) }
    }

    /// Drops the records that the member may not open, and masks a counterparty outside their entities.
    pub fn restrict_records(&mut self, access: &Access) {
        self.records.retain(|record| access.has_permission(record.kind.get_view_permission()));
        for record in &mut self.records {
            if record.kind == CloseRecordKind::IntercompanyPair && access.get_entity(record.id).is_err() {
                (record.id, record.title) = (Uuid::nil(), HIDDEN_ENTITY_NAME.to_owned());
            }
        }
    }

    pub fn is_failed(&self) -> bool {
        self.status == CloseCheckStatus::Failed
    }
}

/// Decides the screen that a record opens.
#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum CloseRecordKind {
    JournalEntry,
    RecurringJournal,
    Invoice,
    Bill,
    SpendRequest,
    BankAccount,
    Account,
    /// Its `id` is the counterparty's.
    IntercompanyPair,
    FixedAsset,
    Summary,
    AuditChain,
}

impl CloseRecordKind {
    fn get_view_permission(self) -> Permission {
        match self {
            Self::JournalEntry | Self::RecurringJournal => Permission::JournalsView,
            Self::Invoice => Permission::InvoicesView,
            Self::Bill => Permission::BillsView,
            Self::SpendRequest => Permission::SpendView,
            Self::BankAccount => Permission::BankingView,
            Self::Account => Permission::AccountsView,
            Self::IntercompanyPair => Permission::IntercompanyView,
            Self::FixedAsset => Permission::AssetsView,
            Self::Summary => Permission::PeriodsView,
            Self::AuditChain => Permission::AuditView,
        }
    }
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseCheckRecord {
    pub kind: CloseRecordKind,
    /// The entity's ID when the kind has no record of its own.
    pub id: Uuid,
    pub title: String,
    /// What it is, or what is wrong with it.
    pub detail: String,
    pub date: Option<NaiveDate>,
    pub amount: Option<Decimal>,
    pub currency: Option<Currency>,
}

impl CloseCheckRecord {
    pub fn new(kind: CloseRecordKind, id: Uuid, title: impl Into<String>, detail: impl Into<String>) -> Self {
        Self { kind, id, title: title.into(), detail: detail.into(), date: None, amount: None, currency: None }
    }

    pub fn with_amount(self, amount: Decimal, currency: Currency) -> Self {
        Self { amount: Some(currency.round(amount)), currency: Some(currency), ..self }
    }

    pub fn with_date(self, date: NaiveDate) -> Self {
        Self { date: Some(date), ..self }
    }
}

/// The start of a sentence, as in `No drafts are`, `1 draft is` and `1,200 drafts are`.
pub fn format_subject(count: i64, singular: &str, plural: &str) -> String {
    match count {
        0 => format!("No {plural}"),
        1 => format!("1 {singular}"),
        _ => format!("{} {plural}", group_digits(count.into())),
    }
}
