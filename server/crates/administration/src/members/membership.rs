use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    access::{self, Access, Entity, Permission, RoleId},
    auth::AuthenticatedUser,
    error::ApiResult,
    http::MemberReference,
};
use rust_decimal::Decimal;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;

/// A user's own access to one organization.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Membership {
    pub org_id: Uuid,
    pub organization_name: String,
    /// Absent until the organization has an entity.
    pub group_currency: Option<Currency>,
    pub group_fiscal_start_month: i32,
    /// Present while the organization's deletion is scheduled: the day, in the time zone of its first entity.
    pub deletion_date: Option<NaiveDate>,
    pub role: RoleId,
    pub role_name: String,
    pub is_owner: bool,
    pub permissions: Vec<Permission>,
    pub approval_limit: Option<Decimal>,
    pub entities: Vec<Entity>,
    /// Whether the organization has entities that are not in `entities`.
    pub has_partial_scope: bool,
    /// Whether access extends to entities created later.
    pub has_all_entities: bool,
    /// The last day of access.
    pub end_date: Option<NaiveDate>,
    /// Responses carry the current value in `X-Access-Fingerprint`. When it differs, this membership is out of date.
    pub access_fingerprint: String,
    /// Present when the request named a running preview. The other fields then describe the previewed access.
    pub preview: Option<AccessPreview>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccessPreview {
    /// Send it as `X-Preview-Id`.
    pub id: Uuid,
    pub role_name: String,
    /// Absent in the preview of a role.
    pub member: Option<MemberReference>,
}

impl From<&Access> for Membership {
    fn from(access: &Access) -> Self {
        Self {
            org_id: access.organization_id,
            organization_name: access.organization_name.clone(),
            group_currency: access.group_currency,
            group_fiscal_start_month: access.group_fiscal_start_month,
            deletion_date: access.deletion_due_at.map(|due_at| access.get_group_today(due_at)),
            role: access.role,
            role_name: access.role_name.clone(),
            is_owner: access.owner_id == access.user_id,
            permissions: access.list_permissions().to_vec(),
            approval_limit: access.approval_limit,
            entities: access.list_entities().to_vec(),
            has_partial_scope: access.has_partial_scope(),
            has_all_entities: access.has_all_entities,
            end_date: access.end_date,
            access_fingerprint: access.compute_fingerprint(),
            preview: None,
        }
    }
}

/// Nothing if the user's end date has passed. A preview that has ended gives the user's own membership.
pub async fn find_membership(
    db: &mut PgConnection,
    user: &AuthenticatedUser,
    organization_id: Uuid,
) -> ApiResult<Option<Membership>> {
    let now = user.state.clock.now();
    let Some(own_access) = Access::find(db, organization_id, user.id, now).await? else { return Ok(None) };
    if let Some(preview_id) = user.preview_id
        && let Some(access) = access::find_previewed_access(db, &own_access, preview_id, now).await?
    {
        let preview = describe_preview(db, preview_id, user.id, &access).await?;
        let is_owner = preview.member.is_some() && access.owner_id == access.user_id;
        return Ok(Some(Membership { is_owner, preview: Some(preview), ..Membership::from(&access) }));
    }
    Ok(Some(Membership::from(&own_access)))
}

pub(super) async fn describe_preview(
    db: &mut PgConnection,
    preview_id: Uuid,
    admin_id: Uuid,
    previewed_access: &Access,
) -> ApiResult<AccessPreview> {
    let member = match previewed_access.user_id {
        user_id if user_id == admin_id => None,
        user_id => queries::list_references(db, &[user_id], "%").await?.pop(),
    };
    Ok(AccessPreview { id: preview_id, role_name: previewed_access.role_name.clone(), member })
}
