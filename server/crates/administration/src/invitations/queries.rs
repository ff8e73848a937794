use chrono::{DateTime, Utc};
use ledgerspan_platform::{
    access::{RoleDirectory, RoleId},
    http::MemberReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use sqlx::{PgConnection, PgPool, Result};
use uuid::Uuid;

use super::model::{Invitation, InvitationStatus};
use crate::members::{Grant, GrantDetails};

pub struct InvitationKey {
    pub id: Uuid,
    pub organization_id: Uuid,
}

/// Lists `invitation_id` whatever its status, or else each address's latest invitation unless it was accepted or
/// cancelled.
pub async fn list_invitations(
    db: &mut PgConnection,
    organization_id: Uuid,
    invitation_id: Option<Uuid>,
    roles: &RoleDirectory,
) -> Result<Vec<Invitation>> {
    sqlx::query!(
        r#"SELECT i.id, i.email, i.role AS "role: RoleId", i.has_all_entities, i.entity_ids, i.approval_limit, i.end_date,
                  i.status AS "status: InvitationStatus", i.invited_by, coalesce(u.name, u.email) AS "sender_name!",
                  i.expires_at, i.send_count, i.version,
                  array(SELECT name FROM entities WHERE id = ANY(i.entity_ids) ORDER BY id) AS "entity_names!"
           FROM invitations i JOIN users u ON u.id = i.invited_by
           WHERE i.organization_id = $1
             AND (i.id = $2 OR ($2 IS NULL AND i.status NOT IN ('accepted', 'cancelled') AND NOT EXISTS (
                 SELECT FROM invitations later WHERE later.organization_id = $1 AND later.email = i.email AND later.id > i.id)))
           ORDER BY i.id DESC"#,
        organization_id,
        invitation_id,
    )
    .map(|row| Invitation {
        id: row.id,
        email: row.email,
        access: GrantDetails {
            role_name: roles.get_name(row.role),
            entity_names: row.entity_names,
            grant: Grant {
                role: row.role,
                has_all_entities: row.has_all_entities,
                entity_ids: row.entity_ids,
                approval_limit: row.approval_limit,
                end_date: row.end_date,
            },
        },
        status: row.status,
        invited_by: MemberReference { user_id: row.invited_by, name: row.sender_name },
        expires_at: row.expires_at,
        version: row.version,
        allowed_actions: Vec::new(),
        send_count: row.send_count,
    })
    .fetch_all(db)
    .await
}

pub async fn is_member(tx: &mut ReadTransaction, email: &str) -> Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM members m JOIN users u ON u.id = m.user_id
                          WHERE m.organization_id = $1 AND u.email = $2) AS "exists!""#,
        tx.organization_id(),
        email,
    )
    .fetch_one(tx.db())
    .await
}

pub async fn insert_invitation(
    tx: &mut WriteTransaction,
    email: &str,
    grant: &Grant,
    expires_at: DateTime<Utc>,
) -> Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO invitations (id, organization_id, email, role, has_all_entities, entity_ids, approval_limit, end_date,
                                  status, invited_by, expires_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, 'pending', $9, $10, $11) RETURNING id",
        Uuid::now_v7(),
        tx.organization_id(),
        email,
        grant.role.to_string(),
        grant.has_all_entities,
        &grant.entity_ids,
        grant.approval_limit,
        grant.end_date,
        tx.user_id(),
        expires_at,
        tx.now(),
    )
    .fetch_one(tx.db())
    .await
}

pub async fn renew_invitation(tx: &mut WriteTransaction, invitation_id: Uuid, expires_at: DateTime<Utc>) -> Result<()> {
    sqlx::query!(
        "UPDATE invitations
         SET status = 'pending', invited_by = $2, expires_at = $3, send_count = send_count + 1, version = version + 1
         WHERE id = $1",
        invitation_id,
        tx.user_id(),
        expires_at,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn update_status(db: &mut PgConnection, invitation_id: Uuid, status: InvitationStatus) -> Result<()> {
    sqlx::query!("UPDATE invitations SET status = $2, version = version + 1 WHERE id = $1", invitation_id, status as _)
        .execute(db)
        .await?;
    Ok(())
}

/// Marks one overdue invitation as expired.
pub async fn expire_next_invitation(db: &mut PgConnection, now: DateTime<Utc>) -> Result<Option<InvitationKey>> {
    sqlx::query_as!(
        InvitationKey,
        "UPDATE invitations SET status = 'expired', version = version + 1
         WHERE id = (SELECT id FROM invitations WHERE status = 'pending' AND expires_at <= $1 LIMIT 1 FOR UPDATE SKIP LOCKED)
         RETURNING id, organization_id",
        now,
    )
    .fetch_optional(db)
    .await
}

pub async fn list_received_keys(db: &mut PgConnection, user_id: Uuid) -> Result<Vec<InvitationKey>> {
    sqlx::query_as!(
        InvitationKey,
        "SELECT i.id, i.organization_id FROM invitations i JOIN users u ON u.email = i.email
         WHERE u.id = $1 AND i.status = 'pending' ORDER BY i.id",
        user_id,
    )
    .fetch_all(db)
    .await
}

pub async fn find_inviting_organization_id(pool: &PgPool, invitation_id: Uuid, user_id: Uuid) -> Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT i.organization_id FROM invitations i JOIN users u ON u.email = i.email WHERE i.id = $1 AND u.id = $2",
        invitation_id,
        user_id,
    )
    .fetch_optional(pool)
    .await
}
