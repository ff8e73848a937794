//! The organization's side of an invitation.

use chrono::{NaiveDate, TimeDelta};
use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{
    access::{Access, Permission, RoleDirectory, RoleId},
    audit::{self, Actor, AuditAction},
    error::{ApiError, ApiResult},
    http::{AccountingDate, Amount, ClientKind, EmailAddress},
    mail::Mail,
    state::AppState,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    model::{Invitation, InvitationAction, InvitationStatus, build_event},
    queries,
};
use crate::members::{Authority, Grant};

const INVITATION_LIFETIME: TimeDelta = TimeDelta::days(14);
const MAX_PENDING_COUNT: usize = 500;
const MAX_SEND_COUNT: i32 = 10;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewInvitation {
    pub email: EmailAddress,
    pub role: RoleId,
    #[serde(default)]
    pub entity_ids: Vec<Uuid>,
    /// Covers every present and future entity instead of `entityIds`.
    #[serde(default)]
    pub has_all_entities: bool,
    /// In the group currency.
    pub approval_limit: Option<Amount>,
    /// The last day of access.
    pub end_date: Option<AccountingDate>,
}

/// The invitations that share an entity with the caller, as the caller may see them.
pub async fn list_invitations(tx: &mut ReadTransaction) -> ApiResult<Vec<Invitation>> {
    let (mut invitations, _) = list_all_invitations(tx).await?;
    let reader = tx.access();
    invitations.retain(|invitation| invitation.access.grant.shares_entity_with(&reader));
    invitations.iter_mut().for_each(|invitation| invitation.access.restrict_to(&reader));
    Ok(invitations)
}

/// The access offered by every invitation that can be accepted now or after a resend, whatever the caller's scope.
pub async fn list_pending_grants(tx: &mut ReadTransaction) -> ApiResult<Vec<Grant>> {
    let (invitations, _) = list_all_invitations(tx).await?;
    Ok(invitations.into_iter().filter(Invitation::is_unanswered).map(|invitation| invitation.access.grant).collect())
}

pub async fn create_invitation(tx: &mut WriteTransaction, input: &NewInvitation) -> ApiResult<Invitation> {
    let (invitations, roles) = list_all_invitations(tx).await?;
    let grant = Grant {
        role: input.role,
        has_all_entities: input.has_all_entities,
        entity_ids: input.entity_ids.clone(),
        approval_limit: input.approval_limit.map(Decimal::from),
        end_date: input.end_date.map(NaiveDate::from),
    }
    .validate(&tx.access(), &roles)?;
    check_can_send(tx, &grant, &roles)?;

    if queries::is_member(tx, &input.email).await? {
        return Err(ApiError::invalid_field("email", "This person is already a member. Change their access instead."));
    }
    let is_open =
        |invitation: &&Invitation| matches!(invitation.status, InvitationStatus::Pending | InvitationStatus::Suspended);
    if invitations.iter().filter(is_open).any(|invitation| invitation.email == *input.email) {
        return Err(ApiError::invalid_field("email", "This person already has an invitation. Resend or cancel it."));
    }
    if invitations.iter().filter(is_open).count() >= MAX_PENDING_COUNT {
        return Err(ApiError::invalid(format!(
            "An organization can have at most {MAX_PENDING_COUNT} open invitations."
        )));
    }

    let expires_at = tx.now() + INVITATION_LIFETIME;
    let invitation_id = queries::insert_invitation(tx, &input.email, &grant, expires_at).await?;
    let invitation = send_invitation(tx, invitation_id).await?;
    tx.record_event(build_event(AuditAction::Create, invitation_id).with_after(&invitation.build_snapshot()));
    Ok(invitation)
}

/// The caller becomes its sender, so it now depends on their access.
pub async fn resend_invitation(tx: &mut WriteTransaction, invitation_id: Uuid) -> ApiResult<Invitation> {
    let (before, roles) = get_manageable_invitation(tx, invitation_id).await?;
    if !before.is_unanswered() || before.send_count >= MAX_SEND_COUNT {
        return Err(ApiError::conflict("invitation_closed", "This invitation can't be sent again. Create a new one."));
    }
    check_can_send(tx, &before.access.grant, &roles)?;

    let expires_at = tx.now() + INVITATION_LIFETIME;
    queries::renew_invitation(tx, invitation_id, expires_at).await?;
    let invitation = send_invitation(tx, invitation_id).await?;
    record_change(tx, AuditAction::Resend, &before, &invitation);
    Ok(invitation)
}

pub async fn cancel_invitation(tx: &mut WriteTransaction, invitation_id: Uuid) -> ApiResult<Invitation> {
    let (before, _) = get_manageable_invitation(tx, invitation_id).await?;
    let status = InvitationStatus::Cancelled;
    queries::update_status(tx.db(), invitation_id, status).await?;
    let invitation = Invitation { status, version: before.version + 1, allowed_actions: Vec::new(), ..before.clone() };
    record_change(tx, AuditAction::Cancel, &before, &invitation);
    Ok(invitation)
}

/// Records the expiry of overdue invitations. They stop working at `expires_at` whether or not this has run.
pub async fn expire_invitations(state: &AppState) -> sqlx::Result<()> {
    let at = state.clock.now();
    loop {
        let mut db = state.pool.begin().await?;
        let Some(key) = queries::expire_next_invitation(&mut db, at).await? else { return Ok(()) };
        let organization_id = key.organization_id;
        let actor = Actor { organization_id, user_id: None, client: ClientKind::System, client_address: None, at };
        audit::commit_with_events(db, &actor, &[build_event(AuditAction::Expire, key.id)]).await?;
    }
}

async fn list_all_invitations(tx: &mut ReadTransaction) -> ApiResult<(Vec<Invitation>, RoleDirectory)> {
    let (reader, now) = (tx.access(), tx.now());
    let roles = RoleDirectory::load(tx.db(), reader.organization_id).await?;
    let members = Access::load_all(tx.db(), reader.organization_id, now).await?;
    let mut invitations = queries::list_invitations(tx.db(), reader.organization_id, None, &roles).await?;
    for invitation in &mut invitations {
        let sender = members.iter().find(|member| member.user_id == invitation.invited_by.user_id);
        invitation.refresh_status(sender, &roles, now);
        invitation.allowed_actions = list_allowed_actions(invitation, &reader, &roles);
    }
    Ok((invitations, roles))
}

async fn get_invitation(tx: &mut ReadTransaction, invitation_id: Uuid) -> ApiResult<(Invitation, RoleDirectory)> {
    let (invitations, roles) = list_all_invitations(tx).await?;
    let reader = tx.access();
    let invitation = invitations
        .into_iter()
        .find(|invitation| invitation.id == invitation_id && invitation.access.grant.shares_entity_with(&reader));
    Ok((invitation.ok_or_else(ApiError::not_found)?, roles))
}

async fn get_manageable_invitation(
    tx: &mut ReadTransaction,
    invitation_id: Uuid,
) -> ApiResult<(Invitation, RoleDirectory)> {
    let (invitation, roles) = get_invitation(tx, invitation_id).await?;
    if invitation.allowed_actions.is_empty() {
        return Err(ApiError::forbidden("This invitation offers access that you don't have. Ask an Admin."));
    }
    Ok((invitation, roles))
}

fn list_allowed_actions(invitation: &Invitation, reader: &Access, roles: &RoleDirectory) -> Vec<InvitationAction> {
    let authority = Authority::from_grant(&invitation.access.grant, roles);
    if !reader.has_permission(Permission::MembersManage) || !Authority::from(reader).can_manage(&authority) {
        Vec::new()
    } else if invitation.is_unanswered() {
        vec![InvitationAction::Resend, InvitationAction::Cancel]
    } else {
        vec![InvitationAction::Cancel]
    }
}

fn check_can_send(tx: &ReadTransaction, grant: &Grant, roles: &RoleDirectory) -> ApiResult<()> {
    let sender = tx.access();
    grant.check_not_ended(sender.get_group_today(tx.now()))?;
    Authority::from(&*sender).check_can_grant(&Authority::from_grant(grant, roles))
}

fn record_change(tx: &mut WriteTransaction, action: AuditAction, before: &Invitation, after: &Invitation) {
    let event = build_event(action, before.id);
    tx.record_event(event.with_before(&before.build_snapshot()).with_after(&after.build_snapshot()));
}

async fn send_invitation(tx: &mut WriteTransaction, invitation_id: Uuid) -> ApiResult<Invitation> {
    let (invitation, _) = get_invitation(tx, invitation_id).await?;
    let organization_name = tx.access().organization_name.clone();
    let end_date = invitation.access.grant.end_date;
    let mail = Mail {
        recipient: invitation.email.clone(),
        subject: format!("Join {organization_name} on Ledgerspan"),
        body: format!(
            "{} invites you to join {organization_name} on Ledgerspan with the {} role{}.\n\n\
             Sign in with this e-mail address within {} days to accept or decline:\n{}\n",
            invitation.invited_by.name,
            invitation.access.role_name,
            end_date.map(|date| format!(", until {}", format_date(date))).unwrap_or_default(),
            INVITATION_LIFETIME.num_days(),
            tx.state().config.build_link("/"),
        ),
        ..Mail::default()
    };
    tx.queue_mail(&mail).await?;
    Ok(invitation)
}
