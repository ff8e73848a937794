use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool, Result};
use uuid::Uuid;

use super::{Grant, ReceivedInvitation, invitations::Invitation, service::Member};
use crate::{
    access::BuiltInRole,
    transaction::{ReadTransaction, WriteTransaction},
};

/// Lists every member, or only `user_id`.
pub async fn list_members(tx: &mut ReadTransaction, user_id: Option<Uuid>) -> Result<Vec<Member>> {
    sqlx::query_as!(
        Member,
        r#"SELECT m.user_id, u.email, u.name, m.role AS "role: BuiltInRole", m.has_all_entities, m.approval_limit, m.version,
                  array(SELECT entity_id FROM member_entities e
                        WHERE e.organization_id = $1 AND e.user_id = m.user_id ORDER BY 1) AS "entity_ids!"
           FROM members m JOIN users u ON u.id = m.user_id
           WHERE m.organization_id = $1 AND ($2::uuid IS NULL OR m.user_id = $2)
           ORDER BY lower(coalesce(u.name, u.email))"#,
        tx.organization_id(),
        user_id,
    )
    .fetch_all(tx.db())
    .await
}

pub async fn upsert_member(
    db: &mut PgConnection,
    organization_id: Uuid,
    user_id: Uuid,
    grant: &Grant,
    now: DateTime<Utc>,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO members (organization_id, user_id, role, has_all_entities, approval_limit, created_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (organization_id, user_id)
         DO UPDATE SET role = $3, has_all_entities = $4, approval_limit = $5, version = members.version + 1",
        organization_id,
        user_id,
        grant.role as _,
        grant.has_all_entities,
        grant.approval_limit,
        now,
    )
    .execute(&mut *db)
    .await?;
    sqlx::query!(
        "WITH removed AS (DELETE FROM member_entities WHERE organization_id = $1 AND user_id = $2 AND entity_id <> ALL($3))
         INSERT INTO member_entities (organization_id, user_id, entity_id) SELECT $1, $2, unnest($3::uuid[])
         ON CONFLICT DO NOTHING",
        organization_id,
        user_id,
        &grant.entity_ids,
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn delete_member(tx: &mut WriteTransaction, user_id: Uuid) -> Result<()> {
    sqlx::query!("DELETE FROM members WHERE organization_id = $1 AND user_id = $2", tx.organization_id(), user_id)
        .execute(tx.db())
        .await?;
    Ok(())
}

pub async fn is_member_or_invited(tx: &mut ReadTransaction, email: &str) -> Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM members m JOIN users u ON u.id = m.user_id WHERE m.organization_id = $1 AND u.email = $2)
               OR EXISTS (SELECT FROM invitations
                          WHERE organization_id = $1 AND email = $2 AND status = 'pending' AND expires_at > $3) AS "exists!""#,
        tx.organization_id(),
        email,
        tx.now(),
    )
    .fetch_one(tx.db())
    .await
}

pub async fn insert_invitation(tx: &mut WriteTransaction, invitation: &Invitation) -> Result<()> {
    sqlx::query!(
        "INSERT INTO invitations (id, organization_id, email, role, has_all_entities, entity_ids, approval_limit, status,
                                  invited_by, expires_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, 'pending', $8, $9, $10)",
        invitation.id,
        tx.organization_id(),
        invitation.email,
        invitation.role as _,
        invitation.has_all_entities,
        &invitation.entity_ids,
        invitation.approval_limit,
        tx.user_id(),
        invitation.expires_at,
        tx.now(),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn list_received_invitations(
    db: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> Result<Vec<ReceivedInvitation>> {
    sqlx::query_as!(
        ReceivedInvitation,
        r#"SELECT i.id, o.id AS org_id, o.name AS organization_name, i.role AS "role: BuiltInRole", i.expires_at,
                  coalesce(inviter.name, inviter.email) AS "invited_by_name!"
           FROM invitations i
           JOIN users recipient ON recipient.email = i.email
           JOIN users inviter ON inviter.id = i.invited_by
           JOIN organizations o ON o.id = i.organization_id
           WHERE recipient.id = $1 AND i.status = 'pending' AND i.expires_at > $2
           ORDER BY i.id"#,
        user_id,
        now,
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

/// Returns the offered access, or nothing if the invitation is no longer open.
pub async fn mark_invitation_accepted(
    db: &mut PgConnection,
    invitation_id: Uuid,
    now: DateTime<Utc>,
) -> Result<Option<Grant>> {
    sqlx::query_as!(
        Grant,
        r#"UPDATE invitations SET status = 'accepted', version = version + 1
           WHERE id = $1 AND status = 'pending' AND expires_at > $2
           RETURNING role AS "role: BuiltInRole", has_all_entities, entity_ids, approval_limit"#,
        invitation_id,
        now,
    )
    .fetch_optional(db)
    .await
}
