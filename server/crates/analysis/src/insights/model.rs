//! The API's insight records.

use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::Month,
    currency::Currency,
    insight::{Pattern, SubjectKind},
};
use ledgerspan_rendering::report::Note;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{explanations::InsightExplanation, period::InsightPeriod};

/// Amounts are positive on the account's normal side, as in Profit & Loss.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Insight {
    /// The key of the account's row in Profit & Loss.
    pub line: String,
    pub account_code: String,
    pub account_name: String,
    pub headline: String,
    pub sentence: String,
    pub amount: Decimal,
    /// The amount of the prior period, or the budget.
    pub base_amount: Decimal,
    pub change: Decimal,
    /// Of the absolute `baseAmount`. Null when that is zero, which makes the amount new.
    pub change_percent: Option<Decimal>,
    /// Whether the change adds to net income.
    pub is_favorable: bool,
    /// Oldest first, ending with the period.
    pub trend: Vec<InsightTrendPoint>,
    pub explanations: Vec<InsightExplanation>,
}

#[derive(Serialize, ToSchema)]
pub struct InsightTrendPoint {
    pub month: Month,
    pub amount: Decimal,
    /// The whole month's, when the basis is the budget.
    pub budget: Option<Decimal>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InsightPage {
    /// The largest change first.
    pub items: Vec<Insight>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    pub currency: Currency,
    pub period: InsightPeriod,
    /// The organization's minimum in `currency`. Null when no account has changed by more than 10%.
    pub minimum_amount: Option<Decimal>,
    /// False against the budget when no entity has one for the month.
    pub has_base: bool,
    pub favorable: InsightTotal,
    pub unfavorable: InsightTotal,
    pub notes: Vec<Note>,
}

/// Over all pages.
#[derive(Serialize, ToSchema)]
pub struct InsightTotal {
    pub count: usize,
    /// On net income.
    pub effect: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InsightDetail {
    pub currency: Currency,
    pub period: InsightPeriod,
    pub insight: Insight,
    pub is_income: bool,
    /// The accounts behind the line, the one with the largest change first.
    pub accounts: Vec<InsightAccount>,
    /// Sums to the insight's change.
    pub contributors: Vec<InsightPart>,
    /// Sums to the insight's change. Without `journals.view` it lists no entries.
    pub transactions: Vec<InsightPart>,
    pub notes: Vec<Note>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InsightAccount {
    pub entity_id: Uuid,
    pub account_id: Uuid,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InsightPartKind {
    Customer,
    Vendor,
    Job,
    Product,
    /// Entries that name no record and share a memo.
    Description,
    Transaction,
    Currency,
    Budget,
    Other,
}

impl From<SubjectKind> for InsightPartKind {
    fn from(kind: SubjectKind) -> Self {
        match kind {
            SubjectKind::Customer => Self::Customer,
            SubjectKind::Vendor => Self::Vendor,
            SubjectKind::Job => Self::Job,
            SubjectKind::Product => Self::Product,
            SubjectKind::Description => Self::Description,
        }
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InsightPart {
    pub kind: InsightPartKind,
    pub label: String,
    /// A transaction of the prior period counts against the change.
    pub change: Decimal,
    pub pattern: Option<Pattern>,
    /// The customer, vendor, job, product or journal entry. Null when the part stands for several.
    pub record_id: Option<Uuid>,
    pub entity_id: Option<Uuid>,
    pub date: Option<NaiveDate>,
    /// A transaction's number and party, or a contributor's main job or product.
    pub facts: Vec<String>,
}

impl InsightPart {
    pub fn new(kind: InsightPartKind, label: impl Into<String>, change: Decimal) -> Self {
        let label = label.into();
        Self { kind, label, change, pattern: None, record_id: None, entity_id: None, date: None, facts: Vec::new() }
    }
}
