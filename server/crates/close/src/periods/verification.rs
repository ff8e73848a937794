//! Verifies an entity's summaries and audit chain in full, and stores the dated result that the close checks read.

use std::sync::Arc;

use chrono::{DateTime, TimeDelta, Utc};
use ledgerspan_administration::audit_trail::verification::verify_chains;
use ledgerspan_books::ledger::rebuild_totals;
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    error::ApiResult,
    progress::Progress,
    state::AppState,
    transaction::{Caller, WriteTransaction},
};
use serde_json::json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::summary_comparison::list_mismatched_months;

const VERIFICATION_INTERVAL: TimeDelta = TimeDelta::days(1);

pub async fn verify_for_member(caller: &Caller, entity_id: Uuid, progress: &Progress) -> ApiResult<()> {
    caller.check_not_previewing()?;
    let tx = caller.read(Permission::PeriodsView).await?;
    let (state, organization_id, entity) = (tx.state(), tx.organization_id(), tx.get_entity(entity_id)?);
    // Verification takes connections of its own, for longer than a snapshot should stay open.
    drop(tx);
    let is_intact = verify_entity(&state.pool, organization_id, entity.id, state.clock.now(), progress).await?;

    let event = NewEvent::new(AuditAction::Verify, RecordType::Ledger, entity.id, &entity.name)
        .with_after(&json!({"result": if is_intact { "intact" } else { "problem_found" }}));
    // A chain whose head was tampered with may refuse the event, and the member must still see the stored result.
    match caller.record_read(caller.read(Permission::PeriodsView).await?, event.with_entity(entity.id)).await {
        Err(_) if !is_intact => tracing::error!(%entity_id, "verification event was not appended"),
        result => result?,
    }
    Ok(())
}

/// Repeating a verification changes nothing, so instances do not coordinate.
pub async fn verify_due_entities(state: &Arc<AppState>) -> ApiResult<()> {
    let entities = sqlx::query!(
        "SELECT id, entity.organization_id FROM entities entity LEFT JOIN summary_verifications ON entity_id = id
         WHERE verified_at IS NULL OR verified_at <= $1 ORDER BY verified_at NULLS FIRST",
        state.clock.now() - VERIFICATION_INTERVAL,
    )
    .fetch_all(&state.pool)
    .await?;
    let progress = Progress::default();
    for entity in entities {
        match verify_entity(&state.pool, entity.organization_id, entity.id, state.clock.now(), &progress).await {
            Ok(true) => {}
            Ok(false) => tracing::warn!(entity_id = %entity.id, "verification found a problem"),
            Err(error) => tracing::error!(entity_id = %entity.id, %error, "verification failed"),
        }
    }
    Ok(())
}

/// Recomputes the entity's summaries from its lines.
pub async fn rebuild_summaries(tx: &mut WriteTransaction, entity_id: Uuid) -> ApiResult<()> {
    let (entity, now) = (tx.get_locked_entity(entity_id)?, tx.now());
    let before = list_mismatched_months(tx.db(), entity.id).await?;
    rebuild_totals(tx.db(), entity.id).await?;
    let after = verify_summaries(tx.db(), entity.id, now).await?;
    let event = NewEvent::new(AuditAction::Rebuild, RecordType::Ledger, entity.id, &entity.name)
        .with_before(&json!({"mismatchedMonths": before}))
        .with_after(&json!({"mismatchedMonths": after}));
    tx.record_event(event.with_entity(entity.id));
    Ok(())
}

/// Returns whether the chain and the summaries are both intact.
async fn verify_entity(
    pool: &PgPool,
    organization_id: Uuid,
    entity_id: Uuid,
    now: DateTime<Utc>,
    progress: &Progress,
) -> sqlx::Result<bool> {
    let chains = verify_chains(pool, organization_id, &[entity_id], now, progress).await?;
    progress.report("Checking summaries", 0, 0);
    let mismatched_months = verify_summaries(&mut *pool.acquire().await?, entity_id, now).await?;
    Ok(mismatched_months.is_empty() && chains.iter().all(|(_, problem)| problem.is_none()))
}

async fn verify_summaries(db: &mut PgConnection, entity_id: Uuid, now: DateTime<Utc>) -> sqlx::Result<Vec<Month>> {
    let months = list_mismatched_months(db, entity_id).await?;
    sqlx::query!(
        "INSERT INTO summary_verifications (entity_id, organization_id, verified_at, mismatched_months)
         SELECT id, organization_id, $2, $3 FROM entities WHERE id = $1
         ON CONFLICT (entity_id) DO UPDATE SET verified_at = $2, mismatched_months = $3",
        entity_id,
        now,
        &months.iter().map(|month| month.first_day()).collect::<Vec<_>>(),
    )
    .execute(db)
    .await?;
    Ok(months)
}
