use chrono::{DateTime, Utc};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult, check_version},
    http::Name,
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries;
use crate::members::{self, Grant};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Organization {
    pub id: Uuid,
    pub name: String,
    pub owner_id: Uuid,
    /// The currency of consolidated figures, taken from the first entity.
    pub group_currency: Option<Currency>,
    pub fiscal_start_month: i32,
    pub created_at: DateTime<Utc>,
    pub version: i32,
}

#[derive(Deserialize, ToSchema)]
pub struct NewOrganization {
    pub name: Name,
}

#[derive(Deserialize, ToSchema)]
pub struct OrganizationChanges {
    pub version: i32,
    pub name: Name,
}

pub async fn get_organization(tx: &mut ReadTransaction) -> ApiResult<Organization> {
    Ok(queries::get_organization(tx).await?)
}

pub async fn rename_organization(tx: &mut WriteTransaction, changes: &OrganizationChanges) -> ApiResult<Organization> {
    if tx.access().has_partial_scope() {
        return Err(ApiError::forbidden("Only a member with access to all entities can rename the organization."));
    }
    let before = get_organization(tx).await?;
    check_version(before.version, changes.version)?;
    queries::update_organization_name(tx, &changes.name).await?;
    let after = get_organization(tx).await?;
    let event = NewEvent::new(AuditAction::Update, RecordType::Organization, after.id, &after.name);
    tx.record_event(event.with_before(&before).with_after(&after));
    Ok(after)
}

/// Inserts the organization with `user` as its owner and first Admin.
pub async fn insert_organization(
    db: &mut PgConnection,
    user: &AuthenticatedUser,
    organization_id: Uuid,
    input: &NewOrganization,
) -> ApiResult<()> {
    let now = user.state.clock.now();
    queries::insert_organization(db, organization_id, &input.name, user.id, now).await?;
    members::insert_member(db, organization_id, user.id, &Grant::ADMIN, now).await
}

pub async fn record_organization_creation(tx: &mut WriteTransaction) -> ApiResult<Organization> {
    let organization = get_organization(tx).await?;
    tx.record_event(
        NewEvent::new(AuditAction::Create, RecordType::Organization, organization.id, &organization.name)
            .with_after(&organization),
    );
    members::record_own_membership(tx).await?;
    Ok(organization)
}
