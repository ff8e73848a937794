//! Ending a membership, and the transfer of ownership that lets an owner end theirs.

use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    transaction::WriteTransaction,
};
use serde_json::json;
use uuid::Uuid;

use super::{
    Grant, Member, queries,
    service::{build_last_admin_error, find_member, get_manageable_member, get_member, list_all_members, save_member},
};

pub async fn revoke_member(tx: &mut WriteTransaction, user_id: Uuid) -> ApiResult<()> {
    let (members, roles) = list_all_members(tx).await?;
    let member = get_manageable_member(&members, user_id, &tx.access(), &roles)?;
    delete_member(tx, &members, member, AuditAction::Delete, None).await
}

pub async fn leave_organization(tx: &mut WriteTransaction) -> ApiResult<()> {
    let (members, _) = list_all_members(tx).await?;
    let member = find_member(&members, tx.user_id()).ok_or_else(ApiError::not_found)?;
    delete_member(tx, &members, member, AuditAction::Leave, None).await
}

/// Ends the membership of a user who deletes their account, unless it has ended meanwhile.
pub async fn remove_deleted_user(tx: &mut WriteTransaction, user_id: Uuid) -> ApiResult<()> {
    let (members, _) = list_all_members(tx).await?;
    let Some(member) = find_member(&members, user_id) else { return Ok(()) };
    delete_member(tx, &members, member, AuditAction::Delete, Some("The member deleted their account.")).await
}

/// The new owner becomes an Admin with no end date. The former owner stays an Admin.
pub async fn transfer_ownership(tx: &mut WriteTransaction, user_id: Uuid, version: i32) -> ApiResult<Member> {
    let owner = tx.access();
    if owner.owner_id != owner.user_id {
        return Err(ApiError::forbidden("Only the owner can transfer ownership."));
    }
    let member = get_member(tx, user_id).await?;
    check_version(member.version, version)?;
    if member.is_owner || member.access.grant.has_ended(owner.get_group_today(tx.now())) {
        return Err(ApiError::invalid("Choose another member whose access has not ended."));
    }

    queries::update_owner(tx, user_id).await?;
    tx.record_event(
        NewEvent::new(AuditAction::Transfer, RecordType::Organization, owner.organization_id, &owner.organization_name)
            .with_before(&json!({"owner": {"userId": owner.user_id}}))
            .with_after(&json!({"owner": {"userId": user_id}})),
    );
    save_member(tx, &member, &Grant::ADMIN, member.manager_id, None).await?;
    tx.reload_access().await?;
    get_member(tx, user_id).await
}

async fn delete_member(
    tx: &mut WriteTransaction,
    members: &[Member],
    member: &Member,
    action: AuditAction,
    reason: Option<&str>,
) -> ApiResult<()> {
    if member.is_owner {
        return Err(build_last_admin_error());
    }
    for direct_report in members.iter().filter(|other| other.manager_id == Some(member.user_id)) {
        save_member(tx, direct_report, &direct_report.access.grant, None, None).await?;
    }
    queries::delete_member(tx, member.user_id).await?;
    tx.record_event(
        NewEvent::new(action, RecordType::Member, member.user_id, "").with_before(member).with_reason(reason),
    );
    Ok(())
}
