use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_domain::currency::Currency;
use rust_decimal::Decimal;
use sqlx::{PgConnection, PgPool, Result};
use uuid::Uuid;

use super::{Entity, Permission, RoleDefinition, RoleId};

pub struct MemberRow {
    pub organization_name: String,
    pub owner_id: Uuid,
    pub group_currency: Option<Currency>,
    pub fiscal_start_month: i32,
    pub user_id: Uuid,
    pub role: RoleId,
    pub custom_role_name: Option<String>,
    pub custom_role_permissions: Option<Vec<String>>,
    pub approval_limit: Option<Decimal>,
    pub has_all_entities: bool,
    pub entity_ids: Vec<Uuid>,
    pub end_date: Option<NaiveDate>,
    pub manager_id: Option<Uuid>,
}

/// Lists every member, or only `user_id`.
pub async fn list_members(
    db: &mut PgConnection,
    organization_id: Uuid,
    user_id: Option<Uuid>,
) -> Result<Vec<MemberRow>> {
    sqlx::query_as!(
        MemberRow,
        r#"SELECT o.name AS organization_name, o.owner_id, o.group_currency AS "group_currency: Currency",
                  o.fiscal_start_month, m.user_id, m.role AS "role: RoleId", m.approval_limit, m.has_all_entities,
                  m.end_date, m.manager_id, r.name AS "custom_role_name?", r.permissions AS "custom_role_permissions?",
                  array(SELECT entity_id FROM member_entities e
                        WHERE e.organization_id = $1 AND e.user_id = m.user_id) AS "entity_ids!"
           FROM members m
           JOIN organizations o ON o.id = m.organization_id
           LEFT JOIN custom_roles r ON r.id = m.custom_role_id
           WHERE m.organization_id = $1 AND ($2::uuid IS NULL OR m.user_id = $2)
           ORDER BY m.user_id"#,
        organization_id,
        user_id,
    )
    .fetch_all(db)
    .await
}

pub async fn list_custom_roles(db: &mut PgConnection, organization_id: Uuid) -> Result<Vec<RoleDefinition>> {
    sqlx::query!(
        "SELECT id, name, description, permissions, version FROM custom_roles
         WHERE organization_id = $1 ORDER BY lower(name)",
        organization_id,
    )
    .map(|row| RoleDefinition {
        id: RoleId::Custom(row.id),
        name: row.name,
        description: row.description,
        permissions: Permission::parse_keys(&row.permissions),
        version: row.version,
    })
    .fetch_all(db)
    .await
}

/// Notes the hour of a member's request for the access review. It does nothing for a user who is not a member.
pub async fn record_activity(pool: &PgPool, organization_id: Uuid, user_id: Uuid, now: DateTime<Utc>) -> Result<()> {
    sqlx::query!(
        "INSERT INTO member_activity (organization_id, user_id, hour)
         SELECT organization_id, user_id, date_trunc('hour', $3::timestamptz, 'UTC') FROM members
         WHERE organization_id = $1 AND user_id = $2
         ON CONFLICT DO NOTHING",
        organization_id,
        user_id,
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn list_entities(db: &mut PgConnection, organization_id: Uuid) -> Result<Vec<Entity>> {
    sqlx::query_as!(
        Entity,
        r#"SELECT id, name, base_currency AS "base_currency: Currency", fiscal_start_month, country, time_zone,
                  closed_through, archived_on, version
           FROM entities WHERE organization_id = $1 ORDER BY id"#,
        organization_id,
    )
    .fetch_all(db)
    .await
}
