use chrono::{DateTime, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Grant, queries};
use crate::{
    access::BuiltInRole,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::{Amount, deserialize_present},
    transaction::{ReadTransaction, WriteTransaction},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub user_id: Uuid,
    pub email: String,
    pub name: Option<String>,
    pub role: BuiltInRole,
    pub has_all_entities: bool,
    pub entity_ids: Vec<Uuid>,
    pub approval_limit: Option<Decimal>,
    pub version: i32,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberChanges {
    pub version: i32,
    pub role: Option<BuiltInRole>,
    pub has_all_entities: Option<bool>,
    pub entity_ids: Option<Vec<Uuid>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<Amount>)]
    pub approval_limit: Option<Option<Amount>>,
}

pub async fn list_members(tx: &mut ReadTransaction) -> ApiResult<Vec<Member>> {
    Ok(queries::list_members(tx, None).await?)
}

async fn get_member(tx: &mut ReadTransaction, user_id: Uuid) -> ApiResult<Member> {
    queries::list_members(tx, Some(user_id)).await?.pop().ok_or_else(ApiError::not_found)
}

pub async fn insert_member(
    db: &mut PgConnection,
    organization_id: Uuid,
    user_id: Uuid,
    grant: &Grant,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    Ok(queries::upsert_member(db, organization_id, user_id, grant, now).await?)
}

/// Records the access with which the caller has just joined.
pub async fn record_own_membership(tx: &mut WriteTransaction) -> ApiResult<()> {
    let user_id = tx.user_id();
    let member = get_member(tx, user_id).await?;
    tx.record_event(NewEvent::new(AuditAction::Create, RecordType::Member, user_id, "").with_after(&member));
    Ok(())
}

pub async fn update_member(tx: &mut WriteTransaction, user_id: Uuid, changes: &MemberChanges) -> ApiResult<Member> {
    let before = get_member(tx, user_id).await?;
    check_version(before.version, changes.version)?;
    let grant = Grant {
        role: changes.role.unwrap_or(before.role),
        has_all_entities: changes.has_all_entities.unwrap_or(before.has_all_entities && changes.entity_ids.is_none()),
        entity_ids: changes.entity_ids.clone().unwrap_or_else(|| before.entity_ids.clone()),
        approval_limit: changes.approval_limit.map_or(before.approval_limit, |limit| limit.map(Decimal::from)),
    }
    .validate(&tx.access())?;
    if grant.role != BuiltInRole::Admin {
        check_not_owner(tx, user_id)?;
    }

    let (organization_id, now) = (tx.organization_id(), tx.now());
    queries::upsert_member(tx.db(), organization_id, user_id, &grant, now).await?;
    let member = get_member(tx, user_id).await?;
    tx.record_event(
        NewEvent::new(AuditAction::Update, RecordType::Member, user_id, "").with_before(&before).with_after(&member),
    );
    Ok(member)
}

pub async fn remove_member(tx: &mut WriteTransaction, user_id: Uuid) -> ApiResult<()> {
    let member = get_member(tx, user_id).await?;
    check_not_owner(tx, user_id)?;
    queries::delete_member(tx, user_id).await?;
    tx.record_event(NewEvent::new(AuditAction::Delete, RecordType::Member, user_id, "").with_before(&member));
    Ok(())
}

/// The owner stays an Admin, so an organization always has one.
fn check_not_owner(tx: &ReadTransaction, user_id: Uuid) -> ApiResult<()> {
    if tx.access().owner_id == user_id {
        return Err(ApiError::conflict("last_admin", "The owner of the organization must stay an Admin."));
    }
    Ok(())
}
