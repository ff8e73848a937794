//! Validation of a policy as the builder sends it.

use ledgerspan_domain::approval::{ApproverRule, PolicyConditions, PolicyRule, PolicyStep, Quorum, SpendType};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::{Amount, Name},
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    DEFAULT_ESCALATION_DAYS, DEFAULT_REMINDER_DAYS, StoredPolicy,
    queries::{self, NamedRecord},
    types::ApproverKind,
};
use crate::approvals::Directory;

const MAX_STEP_COUNT: usize = 10;
const MAX_ESCALATION_DAYS: i32 = 90;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalPolicyInput {
    pub name: Name,
    /// Defaults to true.
    pub active: Option<bool>,
    #[serde(default)]
    pub conditions: ApprovalConditionsInput,
    /// 1 to 10 steps, taken in order.
    pub steps: Vec<ApprovalPolicyStepInput>,
    /// Days after a step opens. Defaults to 2.
    pub remind_after_days: Option<i32>,
    /// Days after a step opens. Defaults to 5.
    pub escalate_after_days: Option<i32>,
}

/// An empty list places no restriction. Amounts are in the group currency.
#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalConditionsInput {
    #[serde(default)]
    entity_ids: Vec<Uuid>,
    #[serde(default)]
    types: Vec<SpendType>,
    amount_over: Option<Amount>,
    amount_up_to: Option<Amount>,
    #[serde(default)]
    account_ids: Vec<Uuid>,
    #[serde(default)]
    vendor_ids: Vec<Uuid>,
    #[serde(default)]
    job_ids: Vec<Uuid>,
    #[serde(default)]
    class_ids: Vec<Uuid>,
    #[serde(default)]
    requester_ids: Vec<Uuid>,
    #[serde(default)]
    is_over_budget: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalPolicyStepInput {
    kind: ApproverKind,
    #[serde(default)]
    quorum: Quorum,
    /// For the kind `members`.
    #[serde(default)]
    member_ids: Vec<Uuid>,
    /// For the kind `role`: a built-in role's key or a custom role's ID.
    role_id: Option<String>,
}

/// The result has a new ID and no position yet.
pub async fn build_policy(tx: &mut ReadTransaction, input: &ApprovalPolicyInput) -> ApiResult<StoredPolicy> {
    let remind_after_days = input.remind_after_days.unwrap_or(DEFAULT_REMINDER_DAYS);
    let escalate_after_days = input.escalate_after_days.unwrap_or(DEFAULT_ESCALATION_DAYS);
    if remind_after_days < 1 {
        return Err(ApiError::invalid_field("remindAfterDays", "Remind after at least 1 day."));
    }
    if escalate_after_days <= remind_after_days || escalate_after_days > MAX_ESCALATION_DAYS {
        let message = format!("Escalate later than the reminder, and within {MAX_ESCALATION_DAYS} days.");
        return Err(ApiError::invalid_field("escalateAfterDays", message));
    }
    if !(1..=MAX_STEP_COUNT).contains(&input.steps.len()) {
        return Err(ApiError::invalid_field("steps", format!("A policy needs 1 to {MAX_STEP_COUNT} steps.")));
    }

    let directory = Directory::load(tx).await?;
    let conditions = build_conditions(&input.conditions)?;
    check_references(&conditions, &queries::list_named_records(tx, &[&conditions]).await?)?;
    // A policy that names someone who has left must still be able to be switched off.
    let active = input.active.unwrap_or(true);
    if active && !conditions.requester_ids.iter().all(|user_id| directory.find_member(*user_id).is_some()) {
        return Err(ApiError::invalid_field("conditions.requesterIds", "Choose current members."));
    }
    let steps = input.steps.iter().enumerate().map(|(index, step)| build_step(index, step, &directory, active));
    Ok(StoredPolicy {
        id: Uuid::now_v7(),
        position: 0,
        name: input.name.to_string(),
        active,
        rule: Json(PolicyRule { conditions, steps: steps.collect::<ApiResult<_>>()? }),
        remind_after_days,
        escalate_after_days,
        version: 1,
    })
}

fn build_conditions(input: &ApprovalConditionsInput) -> ApiResult<PolicyConditions> {
    let (amount_over, amount_up_to) = (input.amount_over.map(Decimal::from), input.amount_up_to.map(Decimal::from));
    if amount_over.is_some_and(|amount| amount < Decimal::ZERO) {
        return Err(ApiError::invalid_field("conditions.amountOver", "Enter an amount of zero or more."));
    }
    if amount_up_to.is_some_and(|amount| amount <= amount_over.unwrap_or_default()) {
        return Err(ApiError::invalid_field("conditions.amountUpTo", "The upper amount must be above the lower one."));
    }
    Ok(PolicyConditions {
        entity_ids: input.entity_ids.clone(),
        types: input.types.clone(),
        amount_over,
        amount_up_to,
        account_ids: input.account_ids.clone(),
        vendor_ids: input.vendor_ids.clone(),
        job_ids: input.job_ids.clone(),
        class_ids: input.class_ids.clone(),
        requester_ids: input.requester_ids.clone(),
        is_over_budget: input.is_over_budget,
    })
}

fn check_references(conditions: &PolicyConditions, records: &[NamedRecord]) -> ApiResult<()> {
    for (kind, ids) in [
        ("entity", &conditions.entity_ids),
        ("account", &conditions.account_ids),
        ("vendor", &conditions.vendor_ids),
        ("job", &conditions.job_ids),
        ("class", &conditions.class_ids),
    ] {
        if !ids.iter().all(|id| records.iter().any(|record| record.id == *id && record.kind == kind)) {
            return Err(ApiError::invalid_field(
                format!("conditions.{kind}Ids"),
                format!("Choose each {kind} from the list."),
            ));
        }
    }
    Ok(())
}

fn build_step(
    index: usize,
    input: &ApprovalPolicyStepInput,
    directory: &Directory,
    is_active: bool,
) -> ApiResult<PolicyStep> {
    let approvers = match input.kind {
        ApproverKind::RequesterManager => ApproverRule::RequesterManager,
        ApproverKind::JobManager => ApproverRule::JobManager,
        ApproverKind::Role => {
            let role = input.role_id.clone().filter(|role| !is_active || directory.is_approving_role(role));
            let field = format!("steps.{index}.roleId");
            ApproverRule::Role(role.ok_or_else(|| ApiError::invalid_field(field, "Choose a role that can approve."))?)
        }
        ApproverKind::Members => {
            let mut user_ids = input.member_ids.clone();
            user_ids.sort();
            user_ids.dedup();
            if user_ids.is_empty() || (is_active && !user_ids.iter().all(|user_id| directory.can_approve(*user_id))) {
                return Err(ApiError::invalid_field(
                    format!("steps.{index}.memberIds"),
                    "Choose members who can approve.",
                ));
            }
            ApproverRule::Members(user_ids)
        }
    };
    Ok(PolicyStep { approvers, quorum: input.quorum })
}
