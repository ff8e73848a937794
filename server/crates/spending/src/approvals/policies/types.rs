use ledgerspan_domain::approval::{PolicyRule, Quorum, SpendType};
use ledgerspan_platform::http::{MemberReference, RecordReference};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

pub const DEFAULT_REMINDER_DAYS: i32 = 2;
pub const DEFAULT_ESCALATION_DAYS: i32 = 5;

/// A row of `approval_policies`.
#[derive(Clone)]
pub struct StoredPolicy {
    pub id: Uuid,
    pub position: i32,
    pub name: String,
    pub active: bool,
    pub rule: Json<PolicyRule>,
    pub remind_after_days: i32,
    pub escalate_after_days: i32,
    pub version: i32,
}

impl AsRef<PolicyRule> for StoredPolicy {
    fn as_ref(&self) -> &PolicyRule {
        &self.rule
    }
}

/// What a request keeps of the policy that it was submitted under.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct AppliedPolicy {
    pub id: Uuid,
    pub name: String,
    pub version: i32,
    /// The conditions in words, as in `purchase requests over USD 1,000.00`.
    pub coverage: String,
    pub remind_after_days: i32,
    pub escalate_after_days: i32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalPolicy {
    pub id: Uuid,
    /// From 1. The first active policy whose conditions all hold applies.
    pub position: i32,
    pub name: String,
    pub active: bool,
    /// The conditions in words, as in `purchase requests over USD 1,000.00`.
    pub coverage: String,
    pub conditions: ApprovalConditions,
    pub steps: Vec<ApprovalPolicyStep>,
    pub remind_after_days: i32,
    pub escalate_after_days: i32,
    pub version: i32,
    pub allowed_actions: Vec<ApprovalPolicyAction>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ApprovalPolicyAction {
    Edit,
    Delete,
}

/// An empty list places no restriction. Amounts are in the group currency.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalConditions {
    pub entities: Vec<RecordReference>,
    pub types: Vec<SpendType>,
    pub amount_over: Option<Decimal>,
    pub amount_up_to: Option<Decimal>,
    pub accounts: Vec<RecordReference>,
    pub vendors: Vec<RecordReference>,
    pub jobs: Vec<RecordReference>,
    pub classes: Vec<RecordReference>,
    pub requesters: Vec<MemberReference>,
    pub is_over_budget: bool,
}

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ApproverKind {
    Members,
    Role,
    RequesterManager,
    JobManager,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalPolicyStep {
    pub kind: ApproverKind,
    pub quorum: Quorum,
    pub members: Vec<MemberReference>,
    /// A built-in role's key or a custom role's ID.
    pub role_id: Option<String>,
    pub role_name: Option<String>,
}
