use chrono::{DateTime, Utc};
use ledgerspan_platform::{
    access::{RoleDirectory, RoleId},
    http::MemberReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use sqlx::{PgConnection, Result};
use uuid::Uuid;

use super::{Grant, GrantDetails, Member};

pub async fn list_members(tx: &mut ReadTransaction, roles: &RoleDirectory) -> Result<Vec<Member>> {
    sqlx::query!(
        r#"SELECT m.user_id, u.email, u.name, m.role AS "role: RoleId", m.has_all_entities, m.approval_limit, m.end_date,
                  m.manager_id, coalesce(manager.name, manager.email) AS manager_name, m.version,
                  m.user_id = o.owner_id AS "is_owner!",
                  coalesce(scope.ids, '{}') AS "entity_ids!", coalesce(scope.names, '{}') AS "entity_names!"
           FROM members m
           JOIN organizations o ON o.id = m.organization_id
           JOIN users u ON u.id = m.user_id
           LEFT JOIN users manager ON manager.id = m.manager_id,
           LATERAL (SELECT array_agg(e.id ORDER BY e.id) AS ids, array_agg(e.name ORDER BY e.id) AS names
                    FROM member_entities me JOIN entities e ON e.id = me.entity_id
                    WHERE me.organization_id = $1 AND me.user_id = m.user_id) scope
           WHERE m.organization_id = $1
           ORDER BY lower(coalesce(u.name, u.email))"#,
        tx.organization_id(),
    )
    .map(|row| Member {
        user_id: row.user_id,
        email: row.email,
        name: row.name,
        access: GrantDetails {
            grant: Grant {
                role: row.role,
                has_all_entities: row.has_all_entities,
                entity_ids: row.entity_ids,
                approval_limit: row.approval_limit,
                end_date: row.end_date,
            },
            role_name: roles.get_name(row.role),
            entity_names: row.entity_names,
        },
        manager_id: row.manager_id,
        manager: row.manager_id.zip(row.manager_name).map(|(user_id, name)| MemberReference { user_id, name }),
        is_owner: row.is_owner,
        version: row.version,
        allowed_actions: Vec::new(),
    })
    .fetch_all(tx.db())
    .await
}

/// The users among `user_ids` whose displayed name matches the `ILIKE` pattern, by name.
pub async fn list_references(db: &mut PgConnection, user_ids: &[Uuid], pattern: &str) -> Result<Vec<MemberReference>> {
    sqlx::query_as!(
        MemberReference,
        r#"SELECT id AS user_id, coalesce(name, email) AS "name!" FROM users
           WHERE id = ANY($1) AND coalesce(name, email) ILIKE $2 ORDER BY lower(coalesce(name, email)), id"#,
        user_ids,
        pattern,
    )
    .fetch_all(db)
    .await
}

pub async fn upsert_member(
    db: &mut PgConnection,
    organization_id: Uuid,
    user_id: Uuid,
    grant: &Grant,
    manager_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO members (organization_id, user_id, role, has_all_entities, approval_limit, end_date, manager_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (organization_id, user_id) DO UPDATE
         SET role = $3, has_all_entities = $4, approval_limit = $5, end_date = $6, manager_id = $7,
             version = members.version + 1",
        organization_id,
        user_id,
        grant.role.to_string(),
        grant.has_all_entities,
        grant.approval_limit,
        grant.end_date,
        manager_id,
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

pub async fn update_owner(tx: &mut WriteTransaction, user_id: Uuid) -> Result<()> {
    sqlx::query!(
        "UPDATE organizations SET owner_id = $2, version = version + 1 WHERE id = $1",
        tx.organization_id(),
        user_id,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}
