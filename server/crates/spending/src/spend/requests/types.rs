//! A request as the API returns it.

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_domain::{approval::SpendType, currency::Currency};
use ledgerspan_platform::http::{MemberReference, RecordReference};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::SpendAction;
use crate::{
    approvals::ApprovalProgress,
    spend::{
        activity::SpendActivity,
        budget::BudgetEffect,
        model::{Allowance, ReceiptReading, SpendFlag, SpendStatus},
    },
};

/// The request's own facts, which are also its audit snapshot.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendRecord {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    #[serde(rename = "type")]
    pub spend_type: SpendType,
    pub status: SpendStatus,
    pub requester_id: Uuid,
    pub requester: MemberReference,
    /// The member whom a reimbursement pays.
    pub payee: Option<MemberReference>,
    pub date: NaiveDate,
    pub description: String,
    pub amount: Decimal,
    pub currency: Currency,
    pub vendor_id: Option<Uuid>,
    pub vendor_name: Option<String>,
    /// The card or bank account that paid an expense.
    pub payment_account: Option<RecordReference>,
    /// The approved purchase request that this one spends.
    pub purchase_request: Option<RecordReference>,
    pub ocr_data: Option<ReceiptReading>,
    pub lines: Vec<SpendLine>,
    pub submitted_at: Option<DateTime<Utc>>,
    /// Units of the base currency per unit of `currency`, frozen at submission like the two amounts below.
    pub fx_rate: Option<Decimal>,
    /// The date of the rate, when it is earlier than the request's.
    pub prior_rate_date: Option<NaiveDate>,
    pub base_amount: Option<Decimal>,
    /// In the group currency, which limits and policies use.
    pub group_amount: Option<Decimal>,
    /// Who made the latest decision.
    pub approver_id: Option<Uuid>,
    pub approver: Option<MemberReference>,
    pub comment: Option<String>,
    pub decided_at: Option<DateTime<Utc>>,
    pub entry_id: Option<Uuid>,
    /// Later than `date` when that month was already closed.
    pub posting_date: Option<NaiveDate>,
    /// The bill that a request of that type approves.
    pub bill_id: Option<Uuid>,
    /// The payment of a reimbursement.
    pub batch: Option<RecordReference>,
    pub version: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendLine {
    pub description: Option<String>,
    pub account: RecordReference,
    pub customer: Option<RecordReference>,
    pub job: Option<RecordReference>,
    pub class: Option<RecordReference>,
    pub allowance: Option<Allowance>,
    pub amount: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendRequest {
    #[serde(flatten)]
    pub record: SpendRecord,
    pub flags: Vec<SpendFlag>,
    /// Absent in a draft.
    pub approval: Option<ApprovalProgress>,
    /// Whether the caller's approval would count only as a sign-off, because the amount is above their limit.
    pub is_above_own_limit: bool,
    pub allowed_actions: Vec<SpendAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendRequestDetail {
    #[serde(flatten)]
    pub request: SpendRequest,
    /// While the request waits, for members who approve or may see budgets.
    pub budgets: Vec<BudgetEffect>,
    /// What is left to spend of an approved purchase request, in the base currency.
    pub committed_amount: Option<Decimal>,
    pub activity: Vec<SpendActivity>,
}
