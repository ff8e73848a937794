use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool, Result, types::Json};
use uuid::Uuid;

use super::problem::Problem;

/// A chain's head and what must agree with it, read at one instant.
pub struct ChainState {
    pub chain_id: Uuid,
    pub event_count: i64,
    pub head_hash: Vec<u8>,
    pub posted_entry_count: i64,
    /// The first event whose sequence is not from 1 to `event_count`.
    pub outside_sequence: Option<i64>,
    pub outside_event_id: Option<Uuid>,
    pub checkpoint_sequence: Option<i64>,
    pub checkpoint_hash: Option<Vec<u8>>,
}

pub struct ChainHead {
    pub chain_id: Uuid,
    pub event_count: i64,
    pub head_hash: Vec<u8>,
}

pub struct StoredVerification {
    pub chain_id: Uuid,
    pub verified_at: DateTime<Utc>,
    pub event_count: i64,
    pub problem: Option<Json<Problem>>,
}

pub async fn list_organization_ids(pool: &PgPool) -> Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM organizations WHERE purge_started_at IS NULL ORDER BY id").fetch_all(pool).await
}

/// Every chain that the organization has or should have, its own first.
pub async fn list_expected_chain_ids(db: &mut PgConnection, organization_id: Uuid) -> Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM (
               SELECT $1::uuid AS id
               UNION SELECT id FROM entities WHERE organization_id = $1
               UNION SELECT id FROM audit_chains WHERE organization_id = $1
               UNION SELECT chain_id FROM audit_verifications WHERE organization_id = $1
           ) chain ORDER BY id <> $1, id"#,
        organization_id,
    )
    .fetch_all(db)
    .await
}

/// A chain whose head is missing has no events by this account.
pub async fn load_chain_states(db: &mut PgConnection, chain_ids: &[Uuid]) -> Result<Vec<ChainState>> {
    sqlx::query_as!(
        ChainState,
        r#"SELECT chain.id AS "chain_id!", coalesce(head.event_count, 0) AS "event_count!",
                  coalesce(head.head_hash, '') AS "head_hash!",
                  (SELECT count(*) FROM journal_entries WHERE entity_id = chain.id AND status <> 'draft')
                      AS "posted_entry_count!",
                  outside.sequence AS "outside_sequence?", outside.id AS "outside_event_id?",
                  verification.checkpoint_sequence, verification.checkpoint_hash
           FROM unnest($1::uuid[]) WITH ORDINALITY chain (id, index)
           LEFT JOIN audit_chains head ON head.id = chain.id
           LEFT JOIN audit_verifications verification ON verification.chain_id = chain.id
           LEFT JOIN LATERAL (
               (SELECT sequence, id FROM audit_events WHERE chain_id = chain.id AND sequence < 1 ORDER BY sequence LIMIT 1)
               UNION ALL
               (SELECT sequence, id FROM audit_events
                WHERE chain_id = chain.id AND sequence > coalesce(head.event_count, 0) ORDER BY sequence LIMIT 1)
               LIMIT 1
           ) outside ON true
           ORDER BY chain.index"#,
        chain_ids,
    )
    .fetch_all(db)
    .await
}

pub async fn list_chain_heads(db: &mut PgConnection, chain_ids: &[Uuid]) -> Result<Vec<ChainHead>> {
    sqlx::query_as!(
        ChainHead,
        "SELECT id AS chain_id, event_count, head_hash FROM audit_chains WHERE id = ANY($1) ORDER BY id",
        chain_ids,
    )
    .fetch_all(db)
    .await
}

pub async fn find_event_hash(db: &mut PgConnection, chain_id: Uuid, sequence: i64) -> Result<Option<Vec<u8>>> {
    sqlx::query_scalar!(
        "SELECT hash FROM audit_events WHERE chain_id = $1 AND sequence = $2 AND sequence > 0",
        chain_id,
        sequence,
    )
    .fetch_optional(db)
    .await
}

pub async fn find_event_id(db: &mut PgConnection, chain_id: Uuid, sequence: i64) -> Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM audit_events WHERE chain_id = $1 AND sequence = $2", chain_id, sequence)
        .fetch_optional(db)
        .await
}

pub async fn has_creation_event(db: &mut PgConnection, chain_id: Uuid) -> Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM audit_events
               WHERE chain_id = $1 AND record_type IN ('organization', 'entity') AND action = 'create' AND record_id = $1
           ) AS "exists!""#,
        chain_id,
    )
    .fetch_one(db)
    .await
}

/// The checkpoint advances only when the chain is intact, so a problem is found again by the next verification.
pub async fn store_verification(
    pool: &PgPool,
    organization_id: Uuid,
    chain: &ChainState,
    problem: Option<&Problem>,
    now: DateTime<Utc>,
) -> Result<()> {
    let is_intact = problem.is_none();
    sqlx::query!(
        "INSERT INTO audit_verifications AS stored VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (chain_id) DO UPDATE SET verified_at = $3, event_count = $4, problem = $5,
             checkpoint_sequence = coalesce($6, stored.checkpoint_sequence),
             checkpoint_hash = coalesce($7, stored.checkpoint_hash)",
        chain.chain_id,
        organization_id,
        now,
        chain.event_count,
        problem.map(Json) as _,
        is_intact.then_some(chain.event_count),
        is_intact.then_some(chain.head_hash.as_slice()),
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// In the order of `chain_ids`.
pub async fn list_verifications(db: &mut PgConnection, chain_ids: &[Uuid]) -> Result<Vec<StoredVerification>> {
    sqlx::query_as!(
        StoredVerification,
        r#"SELECT chain_id, verified_at, event_count, problem AS "problem: Json<Problem>" FROM audit_verifications
           WHERE chain_id = ANY($1) ORDER BY array_position($1, chain_id)"#,
        chain_ids,
    )
    .fetch_all(db)
    .await
}
