use chrono::{DateTime, Utc};
use ledgerspan_platform::{
    audit::{AuditAction, RecordType},
    database::collect_column,
    http::{ClientKind, MemberReference},
};
use serde_json::Value;
use sqlx::{PgConnection, Result};
use uuid::Uuid;

use super::{selection::EventKey, visibility::Partition};

pub struct StoredEvent {
    pub id: Uuid,
    pub entity_id: Option<Uuid>,
    pub user_id: Option<Uuid>,
    pub action: AuditAction,
    pub record_type: RecordType,
    pub record_id: Uuid,
    pub record_label: String,
    pub before: Option<Value>,
    pub after: Option<Value>,
    pub reason: Option<String>,
    pub client: ClientKind,
    pub client_address: Option<String>,
    pub at: DateTime<Utc>,
}

/// Newest first. The caller has selected `keys` within the member's access.
pub async fn load_events(db: &mut PgConnection, keys: &[EventKey]) -> Result<Vec<StoredEvent>> {
    sqlx::query_as!(
        StoredEvent,
        r#"SELECT id, entity_id, user_id, record_type AS "record_type: RecordType", record_id, record_label, before, after,
                  reason, at, (SELECT client_address FROM audit_event_addresses WHERE event_id = id),
                  -- A value that tampering made unreadable must not keep the log or Verify's result from loading.
                  CASE WHEN action = ANY($2) THEN action ELSE 'update' END AS "action!: AuditAction",
                  CASE WHEN client IN ('web', 'ios', 'android', 'system') THEN client ELSE 'api' END AS "client!: ClientKind"
           FROM audit_events WHERE id = ANY($1) ORDER BY at DESC, id DESC"#,
        &collect_column(keys, |(_, id)| *id),
        &collect_column(AuditAction::ALL, <&str>::from) as _,
    )
    .fetch_all(db)
    .await
}

pub async fn select_record_keys(
    db: &mut PgConnection,
    record_id: Uuid,
    partitions: &[Partition],
    lifted_restrictions: &[&str],
    end_key: Option<EventKey>,
    limit: i64,
) -> Result<Vec<EventKey>> {
    let rows = sqlx::query!(
        r#"WITH event AS MATERIALIZED (
               SELECT at, id, chain_id, record_type, restriction FROM audit_events WHERE record_id = $1
           )
           SELECT at AS "at!", id AS "id!" FROM event
           WHERE (chain_id, record_type) IN (SELECT * FROM unnest($2::uuid[], $3::text[]))
             AND (restriction IS NULL OR restriction = ANY($4))
             AND ($5::timestamptz IS NULL OR (at, id) < ($5, $6))
           ORDER BY at DESC, id DESC LIMIT $7"#,
        record_id,
        &collect_column(partitions, |partition| partition.chain_id),
        &collect_column(partitions, |partition| <&str>::from(partition.record_type)) as _,
        lifted_restrictions as _,
        end_key.map(|(at, _)| at),
        end_key.map(|(_, id)| id),
        limit,
    )
    .fetch_all(db)
    .await?;
    Ok(rows.into_iter().map(|row| (row.at, row.id)).collect())
}

/// The ID of the person that `owner_field` names in the record's latest snapshot that has the field.
pub async fn find_owner_id(
    db: &mut PgConnection,
    organization_id: Uuid,
    record_type: RecordType,
    record_id: Uuid,
    owner_field: &str,
) -> Result<Option<Uuid>> {
    let owner_id = sqlx::query_scalar!(
        r#"WITH event AS MATERIALIZED (
               SELECT at, id, organization_id, record_type, coalesce(after, before) -> $4::text AS owner
               FROM audit_events WHERE record_id = $3
           )
           SELECT coalesce(owner ->> 'userId', owner #>> '{}') FROM event
           WHERE organization_id = $1 AND record_type = $2 AND owner IS NOT NULL
           ORDER BY at DESC, id DESC LIMIT 1"#,
        organization_id,
        record_type as _,
        record_id,
        owner_field,
    )
    .fetch_optional(db)
    .await?;
    Ok(owner_id.flatten().and_then(|id| id.parse().ok()))
}

/// Everyone who is or was a member, by name.
pub async fn list_people(db: &mut PgConnection, organization_id: Uuid) -> Result<Vec<MemberReference>> {
    sqlx::query_as!(
        MemberReference,
        r#"SELECT id AS user_id, coalesce(name, email) AS "name!" FROM users
           WHERE id IN (SELECT record_id FROM audit_events WHERE chain_id = $1 AND record_type = 'member')
           ORDER BY lower(coalesce(name, email))"#,
        organization_id,
    )
    .fetch_all(db)
    .await
}

/// The members and invitations that never had one of `entity_ids`, and those members' delegations and previews.
pub async fn list_unshared_record_ids(
    db: &mut PgConnection,
    organization_id: Uuid,
    entity_ids: &[Uuid],
) -> Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"WITH unshared AS (
               SELECT record_id FROM audit_events
               WHERE chain_id = $1 AND record_type IN ('member', 'invitation')
               GROUP BY record_id
               HAVING bool_or(
                   after::jsonb -> 'hasAllEntities' = 'true' OR after::jsonb -> 'entityIds' ?| $2::uuid[]::text[]
               ) IS NOT TRUE
           )
           SELECT record_id AS "record_id!" FROM unshared
           UNION
           SELECT record_id FROM audit_events
           WHERE chain_id = $1 AND record_type IN ('delegation', 'access_preview')
               AND coalesce(after #>> '{delegator,userId}', after #>> '{member,userId}')
                   IN (SELECT record_id::text FROM unshared)"#,
        organization_id,
        entity_ids,
    )
    .fetch_all(db)
    .await
}

/// The invitations' IDs and addresses.
pub async fn list_invitees(db: &mut PgConnection, organization_id: Uuid) -> Result<Vec<(Uuid, String)>> {
    let query = sqlx::query!("SELECT id, email FROM invitations WHERE organization_id = $1", organization_id);
    Ok(query.fetch_all(db).await?.into_iter().map(|row| (row.id, row.email)).collect())
}

/// A name for each of `ids` that is a person, an invitation, an account, a dimension value or an audited record.
/// Accounts and dimension values are looked up directly, because seeding and imports create them without an event.
pub async fn load_names(
    db: &mut PgConnection,
    organization_id: Uuid,
    chain_ids: &[Uuid],
    ids: &[Uuid],
) -> Result<Vec<(Uuid, String)>> {
    let rows = sqlx::query!(
        r#"SELECT record.id AS "id!", coalesce(
               (SELECT coalesce(name, email) FROM users WHERE id = record.id),
               (SELECT email FROM invitations WHERE id = record.id AND organization_id = $1),
               (SELECT code || ' ' || name FROM accounts WHERE id = record.id AND entity_id = ANY($2)),
               (SELECT name FROM dimension_values WHERE id = record.id AND entity_id = ANY($2)),
               (SELECT record_label FROM (SELECT * FROM audit_events WHERE record_id = record.id OFFSET 0) event
                WHERE chain_id = ANY($2) AND record_type NOT IN ('request', 'attachment') AND record_label <> '' AND restriction IS NULL
                ORDER BY at DESC, event.id DESC LIMIT 1)
           ) AS name
           FROM unnest($3::uuid[]) record (id)"#,
        organization_id,
        chain_ids,
        ids,
    )
    .fetch_all(db)
    .await?;
    Ok(rows.into_iter().filter_map(|row| Some((row.id, row.name?))).collect())
}

pub async fn find_event_key(
    db: &mut PgConnection,
    event_id: Uuid,
    partitions: &[Partition],
    lifted_restrictions: &[&str],
) -> Result<Option<EventKey>> {
    let at = sqlx::query_scalar!(
        "SELECT at FROM audit_events
         WHERE id = $1 AND ((chain_id, record_type) IN (SELECT * FROM unnest($2::uuid[], $3::text[]))) IS TRUE
           AND (restriction IS NULL OR restriction = ANY($4))",
        event_id,
        &collect_column(partitions, |partition| partition.chain_id),
        &collect_column(partitions, |partition| <&str>::from(partition.record_type)) as _,
        lifted_restrictions as _,
    )
    .fetch_optional(db)
    .await?;
    Ok(at.map(|at| (at, event_id)))
}
