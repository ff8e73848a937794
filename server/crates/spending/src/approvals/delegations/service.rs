use chrono::NaiveDate;
use ledgerspan_domain::{approval::creates_delegation_loop, calendar::format_date};
use ledgerspan_platform::{
    access::{Access, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::{AccountingDate, MemberReference},
    notifications::{NewNotification, NotificationCategory, send_notification},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, StoredDelegation};
use crate::approvals::Directory;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApprovalDelegation {
    pub id: Uuid,
    pub delegator: MemberReference,
    pub delegate: MemberReference,
    pub start_date: NaiveDate,
    pub end_date: NaiveDate,
    pub allowed_actions: Vec<DelegationAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DelegationAction {
    Delete,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewApprovalDelegation {
    /// Defaults to the caller. Naming someone else needs the permission to manage policies.
    pub delegator_id: Option<Uuid>,
    pub delegate_id: Uuid,
    pub start_date: AccountingDate,
    pub end_date: AccountingDate,
}

/// The caller's own delegations, or everyone's for a member who manages policies.
pub async fn list_delegations(tx: &mut ReadTransaction) -> ApiResult<Vec<ApprovalDelegation>> {
    let directory = Directory::load(tx).await?;
    let (user_id, sees_all) = (tx.user_id(), can_manage_all(&tx.access()));
    let mut delegations = queries::list_delegations(tx).await?;
    delegations.retain(|stored| sees_all || [stored.delegator_id, stored.delegate_id].contains(&user_id));
    Ok(delegations.iter().map(|stored| describe_delegation(stored, &directory)).collect())
}

pub async fn create_delegation(
    tx: &mut WriteTransaction,
    input: &NewApprovalDelegation,
) -> ApiResult<ApprovalDelegation> {
    let stored = StoredDelegation {
        id: Uuid::now_v7(),
        delegator_id: input.delegator_id.unwrap_or(tx.user_id()),
        delegate_id: input.delegate_id,
        start_date: *input.start_date,
        end_date: *input.end_date,
    };
    if stored.delegator_id != tx.user_id() && !can_manage_all(&tx.access()) {
        return Err(ApiError::forbidden("You can delegate only your own approvals."));
    }
    let directory = Directory::load(tx).await?;
    validate_delegation(tx, &stored, &directory).await?;
    queries::insert_delegation(tx, &stored).await?;

    let delegation = describe_delegation(&stored, &directory);
    tx.record_event(NewEvent::new(AuditAction::Create, RecordType::Delegation, stored.id, "").with_after(&delegation));
    let (name, start, end) = (&delegation.delegator.name, format_date(stored.start_date), format_date(stored.end_date));
    let notification = NewNotification {
        category: NotificationCategory::Approvals,
        entity_id: None,
        title: format!("You approve for {name}"),
        body: format!("From {start} to {end}, requests that wait for {name} also come to you."),
        path: "/approvals".to_owned(),
    };
    send_notification(tx, &[stored.delegate_id], &notification).await?;
    Ok(delegation)
}

pub async fn delete_delegation(tx: &mut WriteTransaction, delegation_id: Uuid) -> ApiResult<()> {
    let delegations = list_delegations(tx).await?;
    let delegation =
        delegations.iter().find(|delegation| delegation.id == delegation_id).ok_or_else(ApiError::not_found)?;
    queries::delete_delegation(tx, delegation_id).await?;
    tx.record_event(
        NewEvent::new(AuditAction::Delete, RecordType::Delegation, delegation_id, "").with_before(delegation),
    );
    Ok(())
}

fn can_manage_all(access: &Access) -> bool {
    access.has_permission(Permission::PoliciesManage) && access.has_all_entities
}

async fn validate_delegation(tx: &mut ReadTransaction, new: &StoredDelegation, directory: &Directory) -> ApiResult<()> {
    if new.end_date < new.start_date.max(queries::get_earliest_today(tx)) {
        return Err(ApiError::invalid_field(
            "endDate",
            "Choose an end date that is not before the start or in the past.",
        ));
    }
    for (field, user_id) in [("delegatorId", new.delegator_id), ("delegateId", new.delegate_id)] {
        if !directory.can_approve(user_id) {
            return Err(ApiError::invalid_field(field, "Choose a member who can approve."));
        }
    }
    let existing: Vec<_> = queries::list_delegations(tx).await?.iter().map(StoredDelegation::to_link).collect();
    let (link, range) = new.to_link();
    let overlaps = existing.iter().any(|(other, other_range)| {
        other.delegator_id == link.delegator_id && other_range.from <= range.to && range.from <= other_range.to
    });
    if overlaps {
        return Err(ApiError::invalid_field("startDate", "Another delegation already covers some of these days."));
    }
    if creates_delegation_loop(&existing, link, range) {
        let message = "On some of these days, approvals would come back to the same person. Choose someone else.";
        return Err(ApiError::invalid_field("delegateId", message));
    }
    Ok(())
}

fn describe_delegation(stored: &StoredDelegation, directory: &Directory) -> ApprovalDelegation {
    ApprovalDelegation {
        id: stored.id,
        delegator: directory.get_reference(stored.delegator_id),
        delegate: directory.get_reference(stored.delegate_id),
        start_date: stored.start_date,
        end_date: stored.end_date,
        allowed_actions: vec![DelegationAction::Delete],
    }
}
