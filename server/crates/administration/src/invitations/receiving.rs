//! The recipient's side of an invitation.

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_platform::{
    access::{Access, RoleDirectory, RoleId},
    audit::{AuditAction, NewEvent},
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    transaction::{WriteTransaction, write_as_outsider},
};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    model::{Invitation, InvitationStatus, build_event},
    queries,
};
use crate::members::{self, Membership};

/// An open invitation, as its recipient sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReceivedInvitation {
    pub id: Uuid,
    pub org_id: Uuid,
    pub organization_name: String,
    pub role: RoleId,
    pub role_name: String,
    /// The last day of the offered access.
    pub end_date: Option<NaiveDate>,
    pub invited_by_name: String,
    pub expires_at: DateTime<Utc>,
}

pub async fn list_received_invitations(
    db: &mut PgConnection,
    user: &AuthenticatedUser,
) -> ApiResult<Vec<ReceivedInvitation>> {
    let mut received = Vec::new();
    for key in queries::list_received_keys(db, user.id).await? {
        let open = find_open_invitation(db, key.organization_id, key.id, user.state.clock.now()).await?;
        received.extend(open.map(|(invitation, sender)| ReceivedInvitation {
            id: invitation.id,
            org_id: sender.organization_id,
            organization_name: sender.organization_name,
            role: invitation.access.grant.role,
            role_name: invitation.access.role_name,
            end_date: invitation.access.grant.end_date,
            invited_by_name: invitation.invited_by.name,
            expires_at: invitation.expires_at,
        }));
    }
    Ok(received)
}

/// Answers 404 unless the invitation was sent to the user's address.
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
    let invitation = close_invitation(db, organization_id, invitation_id, InvitationStatus::Accepted, now).await?;
    members::insert_member(db, organization_id, user.id, &invitation.access.grant, now).await
}

pub async fn record_acceptance(tx: &mut WriteTransaction, invitation_id: Uuid) -> ApiResult<Membership> {
    tx.record_event(build_event(AuditAction::Accept, invitation_id));
    members::record_own_membership(tx).await?;
    Ok(Membership::from(&*tx.access()))
}

pub async fn decline_invitation(
    db: &mut PgConnection,
    organization_id: Uuid,
    invitation_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<NewEvent> {
    close_invitation(db, organization_id, invitation_id, InvitationStatus::Declined, now).await?;
    Ok(build_event(AuditAction::Decline, invitation_id))
}

async fn close_invitation(
    db: &mut PgConnection,
    organization_id: Uuid,
    invitation_id: Uuid,
    status: InvitationStatus,
    now: DateTime<Utc>,
) -> ApiResult<Invitation> {
    let (invitation, _) = find_open_invitation(db, organization_id, invitation_id, now).await?.ok_or_else(|| {
        ApiError::conflict("invitation_closed", "This invitation is no longer open. Ask for a new one.")
    })?;
    queries::update_status(db, invitation_id, status).await?;
    Ok(invitation)
}

/// Returns the invitation with its sender's current access, if it can still be accepted.
async fn find_open_invitation(
    db: &mut PgConnection,
    organization_id: Uuid,
    invitation_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Option<(Invitation, Access)>> {
    let roles = RoleDirectory::load(db, organization_id).await?;
    let Some(mut invitation) = queries::list_invitations(db, organization_id, Some(invitation_id), &roles).await?.pop()
    else {
        return Ok(None);
    };
    let sender = Access::find(db, organization_id, invitation.invited_by.user_id, now).await?;
    invitation.refresh_status(sender.as_ref(), &roles, now);
    Ok(sender.filter(|_| invitation.status == InvitationStatus::Pending).map(|sender| (invitation, sender)))
}

/// Declines whatever is addressed to a user who deletes their account, including what could only be resent.
pub async fn decline_all_invitations(user: &AuthenticatedUser) -> ApiResult<()> {
    let invitations = sqlx::query!(
        "SELECT i.id, i.organization_id FROM invitations i
         JOIN users u ON u.email = i.email
         JOIN organizations o ON o.id = i.organization_id
         WHERE u.id = $1 AND i.status IN ('pending', 'expired') AND o.purge_started_at IS NULL",
        user.id,
    )
    .fetch_all(&user.state.pool)
    .await?;
    for invitation in invitations {
        write_as_outsider(user, invitation.organization_id, async |db| {
            sqlx::query!(
                "UPDATE invitations SET status = 'declined', version = version + 1 WHERE id = $1",
                invitation.id
            )
            .execute(db)
            .await?;
            Ok(build_event(AuditAction::Decline, invitation.id))
        })
        .await?;
    }
    Ok(())
}
