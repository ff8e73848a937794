use ledgerspan_platform::{
    access::Access,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    ApprovalPolicyInput, StoredPolicy, build_policy, description::describe_policies, queries, types::ApprovalPolicy,
};

const MAX_POLICY_COUNT: usize = 100;

/// The whole policy, which replaces the stored one.
#[derive(Deserialize, ToSchema)]
pub struct ApprovalPolicyChanges {
    pub version: i32,
    #[serde(flatten)]
    pub policy: ApprovalPolicyInput,
}

/// A policy can name any entity's records and route any entity's money.
pub fn require_all_entities(access: &Access) -> ApiResult<()> {
    if access.has_all_entities {
        return Ok(());
    }
    Err(ApiError::forbidden("Approval policies apply to every entity, so they need access to all of them."))
}

pub async fn list_policies(tx: &mut ReadTransaction) -> ApiResult<Vec<ApprovalPolicy>> {
    require_all_entities(&tx.access())?;
    let policies = queries::list_policies(tx).await?;
    describe_policies(tx, &policies).await
}

pub async fn get_policy(tx: &mut ReadTransaction, policy_id: Uuid) -> ApiResult<ApprovalPolicy> {
    list_policies(tx).await?.into_iter().find(|policy| policy.id == policy_id).ok_or_else(ApiError::not_found)
}

pub async fn create_policy(tx: &mut WriteTransaction, input: &ApprovalPolicyInput) -> ApiResult<ApprovalPolicy> {
    let policy_count = list_policies(tx).await?.len();
    if policy_count >= MAX_POLICY_COUNT {
        return Err(ApiError::invalid(format!("An organization can have at most {MAX_POLICY_COUNT} policies.")));
    }
    let stored = StoredPolicy { position: policy_count as i32 + 1, ..build_policy(tx, input).await? };
    queries::upsert_policy(tx, &stored).await?;
    let policy = get_policy(tx, stored.id).await?;
    tx.record_event(build_event(AuditAction::Create, &policy).with_after(&policy));
    Ok(policy)
}

pub async fn update_policy(
    tx: &mut WriteTransaction,
    policy_id: Uuid,
    changes: &ApprovalPolicyChanges,
) -> ApiResult<ApprovalPolicy> {
    let before = get_policy(tx, policy_id).await?;
    check_version(before.version, changes.version)?;
    let stored =
        StoredPolicy { id: policy_id, version: before.version + 1, ..build_policy(tx, &changes.policy).await? };
    queries::upsert_policy(tx, &stored).await?;
    let policy = get_policy(tx, policy_id).await?;
    tx.record_event(build_event(AuditAction::Update, &policy).with_before(&before).with_after(&policy));
    Ok(policy)
}

pub async fn delete_policy(tx: &mut WriteTransaction, policy_id: Uuid) -> ApiResult<()> {
    let policy = get_policy(tx, policy_id).await?;
    queries::delete_policy(tx, policy_id).await?;
    let remaining_ids = list_policy_ids(tx).await?;
    queries::store_order(tx, &remaining_ids).await?;
    tx.record_event(build_event(AuditAction::Delete, &policy).with_before(&policy));
    Ok(())
}

pub async fn move_policy(tx: &mut WriteTransaction, policy_id: Uuid, position: usize) -> ApiResult<ApprovalPolicy> {
    let before = get_policy(tx, policy_id).await?;
    let mut policy_ids = list_policy_ids(tx).await?;
    if !(1..=policy_ids.len()).contains(&position) {
        return Err(ApiError::invalid_field("position", format!("Choose a position from 1 to {}.", policy_ids.len())));
    }
    policy_ids.retain(|id| *id != policy_id);
    policy_ids.insert(position - 1, policy_id);
    queries::store_order(tx, &policy_ids).await?;
    let policy = get_policy(tx, policy_id).await?;
    tx.record_event(build_event(AuditAction::Update, &policy).with_before(&before).with_after(&policy));
    Ok(policy)
}

async fn list_policy_ids(tx: &mut ReadTransaction) -> ApiResult<Vec<Uuid>> {
    Ok(queries::list_policies(tx).await?.iter().map(|policy| policy.id).collect())
}

fn build_event(action: AuditAction, policy: &ApprovalPolicy) -> NewEvent {
    NewEvent::new(action, RecordType::ApprovalPolicy, policy.id, &policy.name)
}
