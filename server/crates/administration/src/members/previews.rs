//! "Preview as": an Admin reads with the access of a role or of another member.

use chrono::TimeDelta;
use ledgerspan_platform::{
    access::{self, Access, RoleId},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    transaction::WriteTransaction,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::membership::{AccessPreview, describe_preview};

const PREVIEW_LIFETIME: TimeDelta = TimeDelta::hours(1);

/// Give either `role` or `userId`.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewAccessPreview {
    pub role: Option<RoleId>,
    pub user_id: Option<Uuid>,
}

pub async fn start_preview(tx: &mut WriteTransaction, input: &NewAccessPreview) -> ApiResult<AccessPreview> {
    let (own_access, now) = (tx.access(), tx.now());
    check_is_admin(&own_access)?;
    if input.role.is_some() == input.user_id.is_some() {
        return Err(ApiError::invalid_field("role", "Choose either a role or a member to preview."));
    }
    if let Some(user_id) = input.user_id
        && (user_id == own_access.user_id
            || Access::find(tx.db(), own_access.organization_id, user_id, now).await?.is_none())
    {
        return Err(ApiError::invalid_field("userId", "Choose another member whose access has not ended."));
    }

    let preview_id = Uuid::now_v7();
    sqlx::query!(
        "WITH expired AS (DELETE FROM access_previews WHERE organization_id = $2 AND expires_at <= $6)
         INSERT INTO access_previews (id, organization_id, admin_id, role, member_id, expires_at)
         VALUES ($1, $2, $3, $4, $5, $7)",
        preview_id,
        own_access.organization_id,
        own_access.user_id,
        input.role.map(String::from),
        input.user_id,
        now,
        now + PREVIEW_LIFETIME,
    )
    .execute(tx.db())
    .await?;
    let preview = find_preview(tx, preview_id).await?;
    let preview = preview.ok_or_else(|| ApiError::invalid_field("role", "Choose one of this organization's roles."))?;
    tx.record_event(build_event(AuditAction::Preview, &preview).with_after(&preview));
    Ok(preview)
}

pub async fn end_preview(tx: &mut WriteTransaction, preview_id: Uuid) -> ApiResult<()> {
    check_is_admin(&tx.access())?;
    let preview = find_preview(tx, preview_id).await?.ok_or_else(ApiError::not_found)?;
    sqlx::query!("DELETE FROM access_previews WHERE id = $1", preview_id).execute(tx.db()).await?;
    tx.record_event(build_event(AuditAction::Close, &preview).with_before(&preview));
    Ok(())
}

async fn find_preview(tx: &mut WriteTransaction, preview_id: Uuid) -> ApiResult<Option<AccessPreview>> {
    let (own_access, now) = (tx.access(), tx.now());
    let Some(access) = access::find_previewed_access(tx.db(), &own_access, preview_id, now).await? else {
        return Ok(None);
    };
    describe_preview(tx.db(), preview_id, own_access.user_id, &access).await.map(Some)
}

/// A preview shows other people's own records, so no custom role can be given it.
fn check_is_admin(access: &Access) -> ApiResult<()> {
    if access.is_admin() { Ok(()) } else { Err(ApiError::forbidden("Only an Admin can preview someone's access.")) }
}

fn build_event(action: AuditAction, preview: &AccessPreview) -> NewEvent {
    NewEvent::new(action, RecordType::AccessPreview, preview.id, &preview.role_name)
}
