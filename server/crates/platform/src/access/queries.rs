use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_domain::currency::Currency;
use rust_decimal::Decimal;
use serde::Deserialize;
use sqlx::{PgConnection, PgPool, Result, types::Json};
use uuid::Uuid;

use super::{Entity, Permission, RoleDefinition, RoleId};

pub struct OrganizationRow {
    pub id: Uuid,
    pub name: String,
    pub owner_id: Uuid,
    pub group_currency: Option<Currency>,
    pub fiscal_start_month: i32,
    pub deletion_due_at: Option<DateTime<Utc>>,
    pub members: Json<Vec<MemberRow>>,
    pub entities: Json<Vec<Entity>>,
    /// Whether `record_activity` has run for the selected member in the current hour.
    pub has_recent_activity: bool,
}

#[derive(Deserialize)]
pub struct MemberRow {
    pub user_id: Uuid,
    pub user_name: String,
    pub role: RoleId,
    pub custom_role_name: Option<String>,
    pub custom_role_permissions: Option<Vec<String>>,
    pub approval_limit: Option<Decimal>,
    pub has_all_entities: bool,
    pub entity_ids: Vec<Uuid>,
    pub end_date: Option<NaiveDate>,
    pub manager_id: Option<Uuid>,
}

/// The organization with its entities and every member, or only `user_id`. With `session_id`, it lists no member
/// unless that session exists. Every request starts here, so this is one statement.
pub async fn find_organization(
    db: &mut PgConnection,
    organization_id: Uuid,
    user_id: Option<Uuid>,
    session_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> Result<Option<OrganizationRow>> {
    // A range of user IDs lets one plan use the primary key for one member and for all.
    sqlx::query_as!(
        OrganizationRow,
        r#"SELECT id, name, owner_id, group_currency AS "group_currency: Currency", fiscal_start_month, deletion_due_at,
                  to_json(array(
                      SELECT member FROM (
                          SELECT m.user_id, m.role, m.approval_limit::text, m.has_all_entities, m.end_date, m.manager_id,
                                 r.name AS custom_role_name, r.permissions AS custom_role_permissions,
                                 (SELECT coalesce(name, email) FROM users WHERE id = m.user_id) AS user_name,
                                 array(SELECT entity_id FROM member_entities e
                                       WHERE e.organization_id = $1 AND e.user_id = m.user_id) AS entity_ids
                          FROM members m LEFT JOIN custom_roles r ON r.id = m.custom_role_id
                          WHERE m.organization_id = $1 AND m.user_id BETWEEN $2 AND $3
                              AND ($4::uuid IS NULL OR EXISTS (SELECT FROM sessions WHERE id = $4))
                      ) member ORDER BY user_id
                  )) AS "members!: Json<Vec<MemberRow>>",
                  to_json(array(
                      SELECT entity FROM (
                          SELECT id, name, base_currency AS "baseCurrency", fiscal_start_month AS "fiscalStartMonth",
                                 country, time_zone AS "timeZone", closed_through AS "closedThrough",
                                 archived_on AS "archivedOn", version
                          FROM entities WHERE organization_id = $1
                      ) entity ORDER BY id
                  )) AS "entities!: Json<Vec<Entity>>",
                  EXISTS (
                      SELECT FROM member_activity
                      WHERE organization_id = $1 AND user_id = $2 AND hour = date_trunc('hour', $5::timestamptz, 'UTC')
                  ) AS "has_recent_activity!"
           FROM organizations WHERE id = $1"#,
        organization_id,
        user_id.unwrap_or(Uuid::nil()),
        user_id.unwrap_or(Uuid::max()),
        session_id,
        now,
    )
    .fetch_optional(db)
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
