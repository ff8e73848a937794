//! Appending events to their chains.

use std::collections::{BTreeMap, BTreeSet};

use chrono::{DateTime, Utc};
use serde_json::json;
use sqlx::{AssertSqlSafe, PgConnection, Postgres, Result, Transaction};
use uuid::Uuid;

use super::{HASH_VERSION, HashedEvent, NewEvent};
use crate::{
    access::Permission,
    database::{collect_column, defer_text_indexing},
    http::ClientKind,
};

/// After a commit, each changed chain sends `{organizationId, entityId, recordTypes}` here.
pub const CHANGE_CHANNEL: &str = "ledgerspan_changes";

const INSERT_BATCH_SIZE: usize = 5_000;

/// Who caused a transaction's events, from where and when.
#[derive(Clone, Debug)]
pub struct Actor {
    pub organization_id: Uuid,
    /// Absent for a scheduled task.
    pub user_id: Option<Uuid>,
    pub client: ClientKind,
    pub client_address: Option<String>,
    pub at: DateTime<Utc>,
}

struct ChainHead {
    id: Uuid,
    event_count: i64,
    head_hash: Vec<u8>,
}

/// Appends `events` to their chains, commits, and announces the changes. It locks the chains' heads in ID order.
pub async fn commit_with_events(mut db: Transaction<'_, Postgres>, actor: &Actor, events: &[NewEvent]) -> Result<()> {
    let mut events_by_chain: BTreeMap<Uuid, Vec<&NewEvent>> = BTreeMap::new();
    for event in events {
        events_by_chain.entry(event.entity_id.unwrap_or(actor.organization_id)).or_default().push(event);
    }
    let mut notifications = String::new();
    for (chain_id, events) in events_by_chain {
        let mut head = lock_head(&mut db, actor.organization_id, chain_id).await?;
        let batch_count = events.len().div_ceil(INSERT_BATCH_SIZE);
        for (batch_index, batch) in events.chunks(INSERT_BATCH_SIZE).enumerate() {
            if batch_count > 1 {
                defer_text_indexing(&mut db, batch_index + 1 < batch_count).await?;
            }
            insert_events(&mut db, actor, &mut head, batch).await?;
        }
        notifications += &build_notification(actor.organization_id, chain_id, &events);
    }
    // A transaction that notifies holds a cluster-wide lock while its commit is flushed to disk, which would serialize
    // all writes. So a second transaction, with nothing to flush, notifies. PostgreSQL receives both in one message, and
    // runs the second even if this process dies. CHAIN leaves an empty transaction open, for `db` to end when dropped.
    let sql = format!("COMMIT AND CHAIN; {notifications} COMMIT AND CHAIN");
    sqlx::raw_sql(AssertSqlSafe(sql)).execute(&mut *db).await?;
    Ok(())
}

/// The payload holds only IDs and enum names, so it needs no escaping.
fn build_notification(organization_id: Uuid, chain_id: Uuid, events: &[&NewEvent]) -> String {
    let change = json!({
        "organizationId": organization_id,
        "entityId": (chain_id != organization_id).then_some(chain_id),
        "recordTypes": events.iter().map(|event| event.record_type).collect::<BTreeSet<_>>(),
    });
    format!("NOTIFY {CHANGE_CHANNEL}, '{change}';")
}

async fn lock_head(db: &mut PgConnection, organization_id: Uuid, chain_id: Uuid) -> Result<ChainHead> {
    // The upsert below would do, but it writes a row version.
    let query = sqlx::query_as!(
        ChainHead,
        "SELECT id, event_count, head_hash FROM audit_chains WHERE id = $1 FOR NO KEY UPDATE",
        chain_id,
    );
    if let Some(head) = query.fetch_optional(&mut *db).await? {
        return Ok(head);
    }
    sqlx::query_as!(
        ChainHead,
        "INSERT INTO audit_chains (id, organization_id, event_count, head_hash) VALUES ($1, $2, 0, '')
         ON CONFLICT (id) DO UPDATE SET event_count = audit_chains.event_count
         RETURNING id, event_count, head_hash",
        chain_id,
        organization_id,
    )
    .fetch_one(db)
    .await
}

/// Gives `event` the next position in the chain, and advances `head` to it.
fn link_event<'a>(actor: &Actor, head: &mut ChainHead, event: &'a NewEvent) -> (HashedEvent<'a>, Vec<u8>) {
    head.event_count += 1;
    let row = HashedEvent {
        id: Uuid::now_v7(),
        organization_id: actor.organization_id,
        chain_id: head.id,
        sequence: head.event_count,
        entity_id: event.entity_id,
        user_id: actor.user_id,
        action: event.action.into(),
        record_type: event.record_type.into(),
        record_id: event.record_id,
        record_label: &event.record_label,
        before: event.before.as_deref(),
        after: event.after.as_deref(),
        reason: event.reason.as_deref(),
        restriction: event.restriction.map(Permission::get_key),
        client: actor.client.into(),
        at: actor.at,
    };
    head.head_hash = row.compute_hash(&head.head_hash);
    (row, head.head_hash.clone())
}

async fn insert_events(db: &mut PgConnection, actor: &Actor, head: &mut ChainHead, events: &[&NewEvent]) -> Result<()> {
    let (rows, hashes): (Vec<_>, Vec<_>) = events.iter().map(|event| link_event(actor, head, event)).unzip();
    sqlx::query!(
        "WITH head AS (UPDATE audit_chains SET event_count = $21, head_hash = $22 WHERE id = $2),
         addresses AS (
             INSERT INTO audit_event_addresses (event_id, organization_id, client_address)
             SELECT unnest($8::uuid[]), $1, $7::text WHERE $7 IS NOT NULL
         )
         INSERT INTO audit_events (organization_id, chain_id, user_id, client, at, hash_version, id, sequence, entity_id,
                                   action, record_type, record_id, record_label, before, after, reason, hash, restriction,
                                   search_terms)
         SELECT $1, $2, $3, $4, $5, $6, unnest($8), unnest($9::bigint[]), unnest($10::uuid[]), unnest($11::text[]),
                unnest($12::text[]), unnest($13::uuid[]), unnest($14::text[]), unnest($15::text[])::json,
                unnest($16::text[])::json, unnest($17::text[]), unnest($18::bytea[]), unnest($19::text[]),
                array_to_tsvector(array_remove(string_to_array(unnest($20::text[]), ' '), ''))",
        actor.organization_id,
        head.id,
        actor.user_id,
        actor.client as _,
        actor.at,
        HASH_VERSION,
        actor.client_address,
        &collect_column(&rows, |row| row.id),
        &collect_column(&rows, |row| row.sequence),
        &collect_column(&rows, |row| row.entity_id) as _,
        &collect_column(&rows, |row| row.action) as _,
        &collect_column(&rows, |row| row.record_type) as _,
        &collect_column(&rows, |row| row.record_id),
        &collect_column(&rows, |row| row.record_label) as _,
        &collect_column(&rows, |row| row.before) as _,
        &collect_column(&rows, |row| row.after) as _,
        &collect_column(&rows, |row| row.reason) as _,
        &hashes,
        &collect_column(&rows, |row| row.restriction) as _,
        &collect_column(events, |event| event.search_terms.as_str()) as _,
        head.event_count,
        head.head_hash,
    )
    .execute(db)
    .await?;
    Ok(())
}
