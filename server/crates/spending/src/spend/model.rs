//! A request as it is stored and as the rules work on it.

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_domain::{
    approval::{RequestFacts, Route, SpendType, Subject},
    currency::Currency,
};
use ledgerspan_platform::{
    access::{Access, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::approvals::policies::AppliedPolicy;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum SpendStatus {
    Draft,
    Submitted,
    ChangesRequested,
    Approved,
    Rejected,
    /// A reimbursement that was paid out.
    Paid,
    /// Whatever it posted was reversed.
    Cancelled,
    /// A purchase request whose remaining commitment was released.
    Closed,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AllowanceKind {
    Mileage,
    PerDiem,
}

/// A distance or a number of days, at the entity's rate on the request's date.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Allowance {
    pub kind: AllowanceKind,
    pub quantity: Decimal,
    pub unit: String,
    pub rate: Decimal,
}

/// What text recognition read from the receipt, before the user confirmed it.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct ReceiptReading {
    pub vendor: Option<String>,
    pub date: Option<NaiveDate>,
    pub total: Option<Decimal>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SpendFlagKind {
    Duplicate,
    Split,
    ReceiptMismatch,
    MissingReceipt,
    CapExceeded,
    OverBudget,
    NearBudget,
    ReceiptMatches,
}

/// Something that an approver should know, as it stood at submission.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendFlag {
    pub kind: SpendFlagKind,
    pub message: String,
    pub related_request_id: Option<Uuid>,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Line {
    pub description: Option<String>,
    pub account_id: Uuid,
    pub customer_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub class_id: Option<Uuid>,
    pub allowance: Option<Allowance>,
    pub amount: Decimal,
    /// The part of a bill's line that budgets do not count: the receipts that it clears, and tax that is claimed back.
    pub excluded_base_amount: Decimal,
}

/// What the requester entered.
#[derive(Clone, Debug, PartialEq)]
pub struct Content {
    pub spend_type: SpendType,
    /// The member whom a reimbursement pays. Otherwise the requester.
    pub payee_id: Uuid,
    pub date: NaiveDate,
    pub description: String,
    pub currency: Currency,
    pub amount: Decimal,
    pub vendor_id: Option<Uuid>,
    pub vendor_name: Option<String>,
    pub payment_account_id: Option<Uuid>,
    pub purchase_request_id: Option<Uuid>,
    pub ocr_data: Option<ReceiptReading>,
    pub lines: Vec<Line>,
}

/// What submitting freezes.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct Submission {
    pub submitted_at: DateTime<Utc>,
    /// Units of the base currency per unit of the request's.
    pub fx_rate: Decimal,
    /// The date of the rate, when it is earlier than the request's.
    pub prior_rate_date: Option<NaiveDate>,
    /// One per line. They sum to the converted total.
    pub line_base_amounts: Vec<Decimal>,
    pub facts: RequestFacts,
    /// The requester and anyone whom the request pays.
    pub excluded_user_ids: Vec<Uuid>,
    pub policy: Option<AppliedPolicy>,
    pub flags: Vec<SpendFlag>,
}

impl Submission {
    pub fn get_base_amount(&self) -> Decimal {
        self.line_base_amounts.iter().sum()
    }

    /// The vendor's e-mail address can change, or its owner can join, after the submission.
    pub fn with_excluded_user(mut self, user_id: Option<Uuid>) -> Self {
        self.excluded_user_ids.extend(user_id.filter(|user_id| !self.excluded_user_ids.contains(user_id)));
        self
    }

    pub fn to_subject(&self) -> Subject {
        Subject { group_amount: self.facts.group_amount, excluded_user_ids: self.excluded_user_ids.clone() }
    }
}

#[derive(Clone, Default)]
pub struct Progress {
    pub route: Option<Route>,
    pub remind_at: Option<DateTime<Utc>>,
    pub escalate_at: Option<DateTime<Utc>>,
    /// Who made the latest decision, with what comment, and when.
    pub approver_id: Option<Uuid>,
    pub comment: Option<String>,
    pub decided_at: Option<DateTime<Utc>>,
    pub entry_id: Option<Uuid>,
    pub batch_id: Option<Uuid>,
}

#[derive(Clone)]
pub struct Request {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    pub requester_id: Uuid,
    pub created_at: DateTime<Utc>,
    pub version: i32,
    pub status: SpendStatus,
    pub content: Content,
    pub submission: Option<Submission>,
    pub progress: Progress,
}

impl Request {
    /// A draft is private to its requester. Others need the permission, or to be its payee.
    pub fn is_visible_to(&self, access: &Access) -> bool {
        let is_shared = self.content.payee_id == access.user_id || can_view_all(access);
        self.requester_id == access.user_id || (self.status != SpendStatus::Draft && is_shared)
    }

    pub fn get_submission(&self) -> ApiResult<&Submission> {
        self.submission.as_ref().ok_or_else(|| ApiError::internal(format!("request has no submission: id={}", self.id)))
    }

    /// As in `Expense SR-0042`.
    pub fn get_title(&self) -> String {
        format!("{} {}", self.content.spend_type.get_name(), self.number)
    }

    pub fn build_event(&self, action: AuditAction) -> NewEvent {
        NewEvent::new(action, RecordType::SpendRequest, self.id, &self.number).with_entity(self.entity_id)
    }
}

/// Approving or paying implies seeing the requests.
pub const VIEW_ALL_PERMISSIONS: &[Permission] =
    &[Permission::SpendView, Permission::SpendApprove, Permission::SpendPay];

pub fn can_view_all(access: &Access) -> bool {
    VIEW_ALL_PERMISSIONS.iter().any(|permission| access.has_permission(*permission))
}
