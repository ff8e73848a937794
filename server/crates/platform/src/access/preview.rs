use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{Access, RoleDirectory, RoleId};
use crate::error::ApiResult;

/// The current access of a preview's role or member. Nothing if the preview has ended, belongs to someone else, or
/// `own_access` is no longer an Admin's.
pub async fn find_previewed_access(
    db: &mut PgConnection,
    own_access: &Access,
    preview_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Option<Access>> {
    let organization_id = own_access.organization_id;
    let preview = sqlx::query!(
        r#"SELECT role AS "role: RoleId", member_id FROM access_previews
           WHERE id = $1 AND organization_id = $2 AND admin_id = $3 AND expires_at > $4"#,
        preview_id,
        organization_id,
        own_access.user_id,
        now,
    )
    .fetch_optional(&mut *db)
    .await?;
    let Some(preview) = preview.filter(|_| own_access.is_admin()) else { return Ok(None) };
    if let Some(member_id) = preview.member_id {
        return Access::find(db, organization_id, member_id, now).await;
    }
    let roles = RoleDirectory::load(db, organization_id).await?;
    Ok(preview.role.and_then(|role_id| roles.find(role_id)).map(|role| own_access.clone().with_role(role)))
}
