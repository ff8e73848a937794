//! Policies are ordered rules. The first whose conditions all hold gives a request its steps.

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum SpendType {
    /// A request to buy. It commits budget and posts nothing.
    Purchase,
    /// Already paid by the company.
    Expense,
    /// Paid by a member, whom the company then owes.
    Reimbursement,
    /// A vendor's bill, approved before it is posted.
    Bill,
    /// A purchase order, approved before it is sent.
    Order,
}

impl SpendType {
    pub fn get_name(self) -> &'static str {
        match self {
            Self::Purchase => "Purchase request",
            Self::Expense => "Expense",
            Self::Reimbursement => "Reimbursement",
            Self::Bill => "Bill",
            Self::Order => "Purchase order",
        }
    }

    /// Whether the request only carries the approval of another record, which owns it.
    pub fn is_document(self) -> bool {
        matches!(self, Self::Bill | Self::Order)
    }
}

/// What routing knows about a request, frozen at submission.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct RequestFacts {
    pub entity_id: Uuid,
    pub spend_type: SpendType,
    pub group_amount: Decimal,
    pub requester_id: Uuid,
    pub requester_manager_id: Option<Uuid>,
    pub vendor_id: Option<Uuid>,
    pub account_ids: Vec<Uuid>,
    pub job_ids: Vec<Uuid>,
    pub job_manager_ids: Vec<Uuid>,
    pub class_ids: Vec<Uuid>,
    pub is_over_budget: bool,
}

/// An empty list places no restriction, except that a policy covers bills and orders only by naming their type.
/// A list of accounts, jobs or classes matches when any line has one of them.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize)]
pub struct PolicyConditions {
    pub entity_ids: Vec<Uuid>,
    pub types: Vec<SpendType>,
    /// Exclusive, in the group currency.
    pub amount_over: Option<Decimal>,
    /// Inclusive, in the group currency.
    pub amount_up_to: Option<Decimal>,
    pub account_ids: Vec<Uuid>,
    pub vendor_ids: Vec<Uuid>,
    pub job_ids: Vec<Uuid>,
    pub class_ids: Vec<Uuid>,
    pub requester_ids: Vec<Uuid>,
    pub is_over_budget: bool,
}

impl PolicyConditions {
    pub fn matches(&self, facts: &RequestFacts) -> bool {
        fn accepts<T: PartialEq>(accepted: &[T], values: &[T]) -> bool {
            accepted.is_empty() || values.iter().any(|value| accepted.contains(value))
        }
        accepts(&self.entity_ids, &[facts.entity_id])
            && (self.types.contains(&facts.spend_type) || (self.types.is_empty() && !facts.spend_type.is_document()))
            && self.amount_over.is_none_or(|amount| facts.group_amount > amount)
            && self.amount_up_to.is_none_or(|amount| facts.group_amount <= amount)
            && accepts(&self.account_ids, &facts.account_ids)
            && accepts(&self.vendor_ids, facts.vendor_id.as_slice())
            && accepts(&self.job_ids, &facts.job_ids)
            && accepts(&self.class_ids, &facts.class_ids)
            && accepts(&self.requester_ids, &[facts.requester_id])
            && (!self.is_over_budget || facts.is_over_budget)
    }
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum ApproverRule {
    Members(Vec<Uuid>),
    /// A built-in role's key or a custom role's ID.
    Role(String),
    RequesterManager,
    JobManager,
}

/// Whether a step needs one of its approvers or each of them.
#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Quorum {
    #[default]
    Any,
    All,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct PolicyStep {
    pub approvers: ApproverRule,
    pub quorum: Quorum,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize)]
pub struct PolicyRule {
    pub conditions: PolicyConditions,
    pub steps: Vec<PolicyStep>,
}

/// The first of `policies` that covers the request.
pub fn find_policy<'a, Policy: AsRef<PolicyRule>>(policies: &'a [Policy], facts: &RequestFacts) -> Option<&'a Policy> {
    policies.iter().find(|policy| policy.as_ref().conditions.matches(facts))
}
