use std::iter::successors;

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_platform::{
    access::{Access, Permission, RoleDirectory, RoleId},
    audit::{AuditAction, NewEvent, RecordType},
    database::build_search_pattern,
    error::{ApiError, ApiResult, check_version},
    http::{AccountingDate, Amount, EntityScope, MemberReference, Memo, deserialize_present},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Authority, Grant, GrantDetails, queries};

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub user_id: Uuid,
    pub email: String,
    pub name: Option<String>,
    #[serde(flatten)]
    pub access: GrantDetails,
    pub manager_id: Option<Uuid>,
    pub manager: Option<MemberReference>,
    pub is_owner: bool,
    pub version: i32,
    pub allowed_actions: Vec<MemberAction>,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum MemberAction {
    Edit,
    Revoke,
    Preview,
    TransferOwnership,
}

/// An absent field keeps its value, and `null` clears it.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberChanges {
    pub version: i32,
    pub role: Option<RoleId>,
    pub has_all_entities: Option<bool>,
    pub entity_ids: Option<Vec<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<Amount>)]
    pub approval_limit: Option<Option<Amount>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<AccountingDate>)]
    pub end_date: Option<Option<AccountingDate>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<Uuid>)]
    pub manager_id: Option<Option<Uuid>>,
    /// Recorded in the audit trail.
    pub reason: Option<Memo>,
}

/// Every member with all of their entities, whatever the caller's scope. Never return these to a client.
pub async fn list_all_members(tx: &mut ReadTransaction) -> ApiResult<(Vec<Member>, RoleDirectory)> {
    let organization_id = tx.organization_id();
    let roles = RoleDirectory::load(tx.db(), organization_id).await?;
    Ok((queries::list_members(tx, &roles).await?, roles))
}

/// The members who share an entity with the caller, as the caller may see them.
pub async fn list_members(tx: &mut ReadTransaction) -> ApiResult<Vec<Member>> {
    let (mut members, roles) = list_all_members(tx).await?;
    let reader = tx.access();
    let today = reader.get_group_today(tx.now());
    members.retain(|member| member.access.grant.shares_entity_with(&reader));
    for member in &mut members {
        member.allowed_actions = list_allowed_actions(member, &reader, &roles, today);
        member.access.restrict_to(&reader);
    }
    Ok(members)
}

pub async fn get_member(tx: &mut ReadTransaction, user_id: Uuid) -> ApiResult<Member> {
    list_members(tx).await?.into_iter().find(|member| member.user_id == user_id).ok_or_else(ApiError::not_found)
}

pub async fn list_member_options(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    search: &str,
) -> ApiResult<Vec<MemberReference>> {
    let entity_ids = tx.access().resolve_entity_ids(scope)?;
    let (organization_id, now) = (tx.organization_id(), tx.now());
    let mut members = Access::load_all(tx.db(), organization_id, now).await?;
    members.retain(|member| entity_ids.iter().any(|entity_id| member.get_entity(*entity_id).is_ok()));
    let user_ids: Vec<Uuid> = members.iter().map(|member| member.user_id).collect();
    Ok(queries::list_references(tx.db(), &user_ids, &build_search_pattern(search)).await?)
}

/// Whether `user_id` is a member with current access to the entity.
pub async fn is_entity_member(tx: &mut ReadTransaction, entity_id: Uuid, user_id: Uuid) -> ApiResult<bool> {
    let (organization_id, now) = (tx.organization_id(), tx.now());
    let access = Access::find(tx.db(), organization_id, user_id, now).await?;
    Ok(access.is_some_and(|access| access.get_entity(entity_id).is_ok()))
}

pub async fn insert_member(
    db: &mut PgConnection,
    organization_id: Uuid,
    user_id: Uuid,
    grant: &Grant,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    Ok(queries::upsert_member(db, organization_id, user_id, grant, None, now).await?)
}

/// Records the access with which the caller has just joined.
pub async fn record_own_membership(tx: &mut WriteTransaction) -> ApiResult<()> {
    let user_id = tx.user_id();
    let member = get_member(tx, user_id).await?;
    tx.record_event(NewEvent::new(AuditAction::Create, RecordType::Member, user_id, "").with_after(&member));
    Ok(())
}

pub async fn update_member(tx: &mut WriteTransaction, user_id: Uuid, changes: &MemberChanges) -> ApiResult<Member> {
    let (members, roles) = list_all_members(tx).await?;
    let editor = tx.access();
    let today = editor.get_group_today(tx.now());
    let before = get_manageable_member(&members, user_id, &editor, &roles)?;
    check_version(before.version, changes.version)?;

    let old_grant = &before.access.grant;
    let grant = apply_changes(old_grant, changes).validate(&editor, &roles)?;
    if grant.end_date != old_grant.end_date {
        grant.check_not_ended(today)?;
    }
    if before.is_owner && grant != Grant::ADMIN {
        return Err(build_last_admin_error());
    }
    // A change that only takes access away grants nothing, so the editor's own end date does not bind it.
    let authority = Authority::from_grant(&grant, &roles);
    if Authority::from_grant(old_grant, &roles).check_can_grant(&authority).is_err() {
        Authority::from(&*editor).check_can_grant(&authority)?;
    }
    let manager_id = changes.manager_id.unwrap_or(before.manager_id);
    if manager_id != before.manager_id {
        check_manager(&members, user_id, manager_id, &editor, today)?;
    }

    save_member(tx, before, &grant, manager_id, changes.reason.as_ref()).await?;
    // An editor who changed their own access gets the record as they may see it from now on.
    tx.reload_access().await?;
    get_member(tx, user_id).await
}

/// Stores a member's access and records the change.
pub(super) async fn save_member(
    tx: &mut WriteTransaction,
    before: &Member,
    grant: &Grant,
    manager_id: Option<Uuid>,
    reason: Option<&Memo>,
) -> ApiResult<()> {
    let (organization_id, now) = (tx.organization_id(), tx.now());
    queries::upsert_member(tx.db(), organization_id, before.user_id, grant, manager_id, now).await?;
    let (members, _) = list_all_members(tx).await?;
    tx.record_event(
        NewEvent::new(AuditAction::Update, RecordType::Member, before.user_id, "")
            .with_before(before)
            .with_after(find_member(&members, before.user_id).ok_or_else(ApiError::not_found)?)
            .with_reason(reason.map(|reason| reason.as_str())),
    );
    Ok(())
}

pub(super) fn find_member(members: &[Member], user_id: Uuid) -> Option<&Member> {
    members.iter().find(|member| member.user_id == user_id)
}

/// Answers 404 for a member whom `editor` cannot see, and 403 for one who holds anything that `editor` lacks.
pub(super) fn get_manageable_member<'a>(
    members: &'a [Member],
    user_id: Uuid,
    editor: &Access,
    roles: &RoleDirectory,
) -> ApiResult<&'a Member> {
    let member = find_member(members, user_id).filter(|member| member.access.grant.shares_entity_with(editor));
    let member = member.ok_or_else(ApiError::not_found)?;
    if !Authority::from(editor).can_manage(&Authority::from_grant(&member.access.grant, roles)) {
        return Err(ApiError::forbidden(
            "This member has access that you don't, so you can't change it. Ask an Admin.",
        ));
    }
    Ok(member)
}

/// The owner is always an Admin with no end date, so an organization never loses its last one.
pub(super) fn build_last_admin_error() -> ApiError {
    ApiError::conflict("last_admin", "The owner must stay an Admin with no end date. Transfer ownership first.")
}

fn apply_changes(grant: &Grant, changes: &MemberChanges) -> Grant {
    Grant {
        role: changes.role.unwrap_or(grant.role),
        has_all_entities: changes.has_all_entities.unwrap_or(grant.has_all_entities && changes.entity_ids.is_none()),
        entity_ids: changes.entity_ids.clone().unwrap_or_else(|| grant.entity_ids.clone()),
        approval_limit: changes.approval_limit.map_or(grant.approval_limit, |limit| limit.map(Decimal::from)),
        end_date: changes.end_date.map_or(grant.end_date, |date| date.map(NaiveDate::from)),
    }
}

fn check_manager(
    members: &[Member],
    user_id: Uuid,
    manager_id: Option<Uuid>,
    editor: &Access,
    today: NaiveDate,
) -> ApiResult<()> {
    // The manager approves the member's spend, so choosing one's own would be choosing one's approver.
    if user_id == editor.user_id && !editor.is_admin() {
        return Err(ApiError::forbidden("You can't change your own manager. Ask an Admin."));
    }
    let Some(manager_id) = manager_id else { return Ok(()) };
    let is_eligible = |grant: &Grant| grant.shares_entity_with(editor) && !grant.has_ended(today);
    if !find_member(members, manager_id).is_some_and(|manager| is_eligible(&manager.access.grant)) {
        return Err(ApiError::invalid_field("managerId", "Choose a member whose access has not ended."));
    }
    let mut chain = successors(Some(manager_id), |id| find_member(members, *id)?.manager_id).take(members.len());
    if chain.any(|id| id == user_id) {
        return Err(ApiError::invalid_field("managerId", "Choose someone else who doesn't report to this member."));
    }
    Ok(())
}

fn list_allowed_actions(
    member: &Member,
    reader: &Access,
    roles: &RoleDirectory,
    today: NaiveDate,
) -> Vec<MemberAction> {
    let grant = &member.access.grant;
    let can_manage = reader.has_permission(Permission::MembersManage)
        && Authority::from(reader).can_manage(&Authority::from_grant(grant, roles));
    let is_other = member.user_id != reader.user_id;
    let is_other_active = is_other && !grant.has_ended(today);
    [
        (MemberAction::Edit, can_manage),
        (MemberAction::Revoke, can_manage && is_other && !member.is_owner),
        (MemberAction::Preview, reader.is_admin() && is_other_active),
        (MemberAction::TransferOwnership, reader.is_admin() && reader.owner_id == reader.user_id && is_other_active),
    ]
    .into_iter()
    .filter_map(|(action, is_allowed)| is_allowed.then_some(action))
    .collect()
}
