use chrono::{DateTime, TimeDelta, Utc};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Grant, Membership, queries, service};
use crate::{
    access::BuiltInRole,
    audit::{AuditAction, NewEvent, RecordType},
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{Amount, EmailAddress},
    mail::Mail,
    transaction::WriteTransaction,
};

const INVITATION_LIFETIME: TimeDelta = TimeDelta::days(14);

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invitation {
    pub id: Uuid,
    pub email: String,
    pub role: BuiltInRole,
    pub has_all_entities: bool,
    pub entity_ids: Vec<Uuid>,
    pub approval_limit: Option<Decimal>,
    pub expires_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewInvitation {
    pub email: EmailAddress,
    pub role: BuiltInRole,
    #[serde(default)]
    pub entity_ids: Vec<Uuid>,
    /// Covers every present and future entity instead of `entityIds`.
    #[serde(default)]
    pub has_all_entities: bool,
    /// In the group currency.
    pub approval_limit: Option<Amount>,
}

/// An open invitation, as its recipient sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedInvitation {
    pub id: Uuid,
    pub org_id: Uuid,
    pub organization_name: String,
    pub role: BuiltInRole,
    pub invited_by_name: String,
    pub expires_at: DateTime<Utc>,
}

pub async fn create_invitation(tx: &mut WriteTransaction, input: &NewInvitation) -> ApiResult<Invitation> {
    let grant = Grant {
        role: input.role,
        has_all_entities: input.has_all_entities,
        entity_ids: input.entity_ids.clone(),
        approval_limit: input.approval_limit.map(Decimal::from),
    }
    .validate(&tx.access())?;
    if queries::is_member_or_invited(tx, &input.email).await? {
        return Err(ApiError::invalid_field("email", "This person is already a member or has an open invitation."));
    }

    let invitation = Invitation {
        id: Uuid::now_v7(),
        email: input.email.to_string(),
        role: grant.role,
        has_all_entities: grant.has_all_entities,
        entity_ids: grant.entity_ids,
        approval_limit: grant.approval_limit,
        expires_at: tx.now() + INVITATION_LIFETIME,
    };
    queries::insert_invitation(tx, &invitation).await?;
    tx.queue_mail(&build_invitation_mail(tx, &invitation)).await?;
    // The address stays out of the hashed event, so that it can be erased.
    let snapshot = Invitation { email: String::new(), ..invitation.clone() };
    tx.record_event(
        NewEvent::new(AuditAction::Create, RecordType::Invitation, invitation.id, "").with_after(&snapshot),
    );
    Ok(invitation)
}

pub async fn list_received_invitations(
    db: &mut PgConnection,
    user: &AuthenticatedUser,
) -> ApiResult<Vec<ReceivedInvitation>> {
    Ok(queries::list_received_invitations(db, user.id, user.state.clock.now()).await?)
}

pub async fn get_inviting_organization_id(user: &AuthenticatedUser, invitation_id: Uuid) -> ApiResult<Uuid> {
    let organization_id = queries::find_inviting_organization_id(&user.state.pool, invitation_id, user.id).await?;
    organization_id.ok_or_else(ApiError::not_found)
}

pub async fn redeem_invitation(
    db: &mut PgConnection,
    user: &AuthenticatedUser,
    organization_id: Uuid,
    invitation_id: Uuid,
) -> ApiResult<()> {
    let now = user.state.clock.now();
    let grant = queries::mark_invitation_accepted(db, invitation_id, now).await?.ok_or_else(|| {
        ApiError::conflict("invitation_closed", "This invitation is no longer open. Ask for a new one.")
    })?;
    service::insert_member(db, organization_id, user.id, &grant, now).await
}

pub async fn record_acceptance(tx: &mut WriteTransaction, invitation_id: Uuid) -> ApiResult<Membership> {
    tx.record_event(NewEvent::new(AuditAction::Accept, RecordType::Invitation, invitation_id, ""));
    service::record_own_membership(tx).await?;
    Ok(Membership::from(&*tx.access()))
}

fn build_invitation_mail(tx: &WriteTransaction, invitation: &Invitation) -> Mail {
    let organization_name = tx.access().organization_name.clone();
    Mail {
        recipient: invitation.email.clone(),
        subject: format!("Join {organization_name} on Ledgerspan"),
        body: format!(
            "You're invited to join {organization_name} on Ledgerspan with the {} role.\n\n\
             Sign in with this e-mail address within {} days to accept:\n{}\n",
            invitation.role.get_name(),
            INVITATION_LIFETIME.num_days(),
            tx.state().config.build_link("/"),
        ),
    }
}
