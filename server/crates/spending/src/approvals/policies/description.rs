//! A stored policy with names in place of IDs, and its conditions in words.

use ledgerspan_domain::{
    approval::{ApproverRule, PolicyConditions, PolicyStep, SpendType},
    currency::Currency,
};
use ledgerspan_platform::{error::ApiResult, http::RecordReference, transaction::ReadTransaction};
use uuid::Uuid;

use super::{
    AppliedPolicy, StoredPolicy,
    queries::{self, NamedRecord},
    types::{ApprovalConditions, ApprovalPolicy, ApprovalPolicyAction, ApprovalPolicyStep, ApproverKind},
};
use crate::approvals::{Directory, join_names};

pub async fn describe_policies(tx: &mut ReadTransaction, policies: &[StoredPolicy]) -> ApiResult<Vec<ApprovalPolicy>> {
    let directory = Directory::load(tx).await?;
    let conditions: Vec<_> = policies.iter().map(|policy| &policy.rule.conditions).collect();
    let records = queries::list_named_records(tx, &conditions).await?;
    let currency = tx.access().group_currency.unwrap_or(Currency::USD);
    let describe_policy = |policy: &StoredPolicy| {
        let conditions = describe_conditions(&policy.rule.conditions, &records, &directory, currency);
        ApprovalPolicy {
            id: policy.id,
            position: policy.position,
            name: policy.name.clone(),
            active: policy.active,
            coverage: describe_coverage(&conditions, currency),
            conditions,
            steps: policy.rule.steps.iter().map(|step| describe_step(step, &directory)).collect(),
            remind_after_days: policy.remind_after_days,
            escalate_after_days: policy.escalate_after_days,
            version: policy.version,
            allowed_actions: vec![ApprovalPolicyAction::Edit, ApprovalPolicyAction::Delete],
        }
    };
    Ok(policies.iter().map(describe_policy).collect())
}

/// What a request of `entity_id` keeps of `policy`. Its wording names no other entity's records.
pub async fn apply_policy(
    tx: &mut ReadTransaction,
    policy: &StoredPolicy,
    entity_id: Uuid,
    directory: &Directory,
) -> ApiResult<AppliedPolicy> {
    let mut records = queries::list_named_records(tx, &[&policy.rule.conditions]).await?;
    records.retain(|record| record.entity_id == entity_id);
    let currency = tx.access().group_currency.unwrap_or(Currency::USD);
    Ok(AppliedPolicy {
        id: policy.id,
        name: policy.name.clone(),
        version: policy.version,
        coverage: describe_coverage(
            &describe_conditions(&policy.rule.conditions, &records, directory, currency),
            currency,
        ),
        remind_after_days: policy.remind_after_days,
        escalate_after_days: policy.escalate_after_days,
    })
}

fn describe_conditions(
    conditions: &PolicyConditions,
    records: &[NamedRecord],
    directory: &Directory,
    currency: Currency,
) -> ApprovalConditions {
    let list_references = |ids: &[Uuid]| -> Vec<RecordReference> {
        let named = records.iter().filter(|record| ids.contains(&record.id));
        named
            .map(|record| RecordReference { id: record.id, code: record.code.clone(), name: record.name.clone() })
            .collect()
    };
    ApprovalConditions {
        entities: list_references(&conditions.entity_ids),
        types: conditions.types.clone(),
        amount_over: conditions.amount_over.map(|amount| currency.round(amount)),
        amount_up_to: conditions.amount_up_to.map(|amount| currency.round(amount)),
        accounts: list_references(&conditions.account_ids),
        vendors: list_references(&conditions.vendor_ids),
        jobs: list_references(&conditions.job_ids),
        classes: list_references(&conditions.class_ids),
        requesters: conditions.requester_ids.iter().map(|user_id| directory.get_reference(*user_id)).collect(),
        is_over_budget: conditions.is_over_budget,
    }
}

/// It names no person, because it is kept in audit events.
fn describe_coverage(conditions: &ApprovalConditions, currency: Currency) -> String {
    let get_plural = |spend_type: &SpendType| format!("{}s", spend_type.get_name().to_lowercase());
    let describe_records = |preposition: &str, records: &[RecordReference]| {
        let mut names: Vec<String> = records.iter().map(|record| record.name.clone()).collect();
        names.dedup();
        (!names.is_empty()).then(|| format!("{preposition} {}", join_names(names, "or")))
    };
    let subject = match conditions.types.as_slice() {
        [] => "all requests".to_owned(),
        types => join_names(types.iter().map(get_plural).collect(), "and"),
    };
    let parts = [
        Some(subject),
        conditions.amount_over.map(|amount| format!("over {}", currency.format_amount(amount))),
        conditions.amount_up_to.map(|amount| format!("up to {}", currency.format_amount(amount))),
        describe_records("in", &conditions.entities),
        describe_records("charged to", &conditions.accounts),
        describe_records("from", &conditions.vendors),
        describe_records("for the job", &conditions.jobs),
        describe_records("in the class", &conditions.classes),
        (!conditions.requesters.is_empty()).then(|| "by selected members".to_owned()),
        conditions.is_over_budget.then(|| "that are over budget".to_owned()),
    ];
    parts.into_iter().flatten().collect::<Vec<_>>().join(" ")
}

fn describe_step(step: &PolicyStep, directory: &Directory) -> ApprovalPolicyStep {
    let (kind, user_ids, role): (_, &[Uuid], _) = match &step.approvers {
        ApproverRule::Members(user_ids) => (ApproverKind::Members, user_ids, None),
        ApproverRule::Role(role) => (ApproverKind::Role, &[], Some(role)),
        ApproverRule::RequesterManager => (ApproverKind::RequesterManager, &[], None),
        ApproverRule::JobManager => (ApproverKind::JobManager, &[], None),
    };
    ApprovalPolicyStep {
        kind,
        quorum: step.quorum,
        members: user_ids.iter().map(|user_id| directory.get_reference(*user_id)).collect(),
        role_id: role.cloned(),
        role_name: role.map(|role| directory.get_role_name(role)),
    }
}
