use std::io::Write;

use chrono::{DateTime, Utc};
use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::EntityScope,
    progress::Progress,
    transaction::{Caller, ReadTransaction},
};
use serde::Serialize;
use serde_json::json;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    chain::verify_chain,
    problem::{AuditProblemKind, Problem, format_chain_name},
    queries,
};
use crate::audit_trail::{description::AuditEvent, log::find_visible_event, visibility::list_chain_ids};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditVerification {
    valid: bool,
    event_count: i64,
    /// The event of the first problem that has one.
    #[serde(skip_serializing_if = "Option::is_none")]
    first_invalid_event_id: Option<Uuid>,
    /// When the chain that has gone longest without a check was checked.
    verified_at: DateTime<Utc>,
    /// The first problem of each chain that has one.
    problems: Vec<AuditProblem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuditProblem {
    kind: AuditProblemKind,
    message: String,
    /// For a removed event, the one after the gap. For a journal entry, its posting event.
    event_id: Option<Uuid>,
    /// That event as it reads now, if the member may see it.
    event: Option<AuditEvent>,
}

#[derive(Serialize, ToSchema)]
pub struct AuditVerificationStatus {
    /// Absent before the first verification.
    latest: Option<AuditVerification>,
}

pub async fn get_status(tx: &mut ReadTransaction) -> ApiResult<AuditVerificationStatus> {
    let access = tx.access();
    let chain_ids = list_member_chain_ids(tx).await?;
    let verifications = queries::list_verifications(tx.db(), &chain_ids).await?;
    let mut problems = Vec::new();
    for verification in &verifications {
        let Some(problem) = &verification.problem else { continue };
        let event = match problem.event_id {
            Some(event_id) => find_visible_event(tx, event_id).await?,
            None => None,
        };
        let message = problem.format_message(format_chain_name(&access, verification.chain_id));
        problems.push(AuditProblem { kind: problem.kind, message, event_id: problem.event_id, event });
    }
    let verified_at = verifications.iter().map(|verification| verification.verified_at).min();
    let latest = verified_at.map(|verified_at| AuditVerification {
        valid: problems.is_empty(),
        event_count: verifications.iter().map(|verification| verification.event_count).sum(),
        first_invalid_event_id: problems.iter().find_map(|problem| problem.event_id),
        verified_at,
        problems,
    });
    Ok(AuditVerificationStatus { latest })
}

pub async fn verify_for_member(caller: &Caller, progress: &Progress) -> ApiResult<AuditVerification> {
    caller.check_not_previewing()?;
    let mut tx = caller.read(Permission::AuditView).await?;
    let (state, organization_id) = (tx.state(), tx.organization_id());
    let chain_ids = list_member_chain_ids(&mut tx).await?;
    // Verification takes connections of its own, for longer than a snapshot should stay open.
    drop(tx);
    verify_chains(&state.pool, organization_id, &chain_ids, state.clock.now(), progress).await?;

    let mut tx = caller.read(Permission::AuditView).await?;
    let verification = get_status(&mut tx).await?.latest.ok_or_else(|| {
        ApiError::internal(format!("verification stored no result: organization_id={organization_id}"))
    })?;
    let result = if verification.valid { "intact" } else { "tampering_found" };
    let event = NewEvent::new(AuditAction::Verify, RecordType::AuditTrail, organization_id, "")
        .with_after(&json!({"result": result, "eventCount": verification.event_count}))
        .with_reason((!verification.valid).then_some("Tampering was found."));
    match caller.record_read(tx, event).await {
        // A chain whose head was tampered with may refuse the event, and the member must still learn why.
        Err(_) if !verification.valid => tracing::error!(%organization_id, "verification event was not appended"),
        result => result?,
    }
    Ok(verification)
}

/// A member with every entity also sees chains whose entity no longer exists.
async fn list_member_chain_ids(tx: &mut ReadTransaction) -> ApiResult<Vec<Uuid>> {
    let access = tx.access();
    if access.has_all_entities {
        return Ok(queries::list_expected_chain_ids(tx.db(), access.organization_id).await?);
    }
    list_chain_ids(&access, EntityScope::Consolidated)
}

/// Verifies every organization, and writes a line for each chain to `output`. Returns whether all are intact.
pub async fn verify_all_chains(pool: &PgPool, now: DateTime<Utc>, output: &mut impl Write) -> anyhow::Result<bool> {
    let mut is_intact = true;
    for organization_id in queries::list_organization_ids(pool).await? {
        let chain_ids = queries::list_expected_chain_ids(&mut *pool.acquire().await?, organization_id).await?;
        for (chain, problem) in verify_chains(pool, organization_id, &chain_ids, now, &Progress::default()).await? {
            let status = problem.as_ref().map_or("ok", |_| "FAILED");
            let (chain_id, event_count, head) = (chain.chain_id, chain.event_count, hex::encode(&chain.head_hash));
            write!(
                output,
                "{status} organization_id={organization_id} chain_id={chain_id} event_count={event_count} head={head}"
            )?;
            writeln!(output, "{}", problem.as_ref().map(format_problem_fields).unwrap_or_default())?;
            is_intact &= problem.is_none();
        }
    }
    Ok(is_intact)
}

fn format_problem_fields(problem: &Problem) -> String {
    let fields = [
        Some(format!(" problem={}", <&str>::from(problem.kind))),
        problem.sequence.map(|sequence| format!(" sequence={sequence}")),
        problem.event_id.map(|event_id| format!(" event_id={event_id}")),
        problem.entry_label.as_ref().map(|label| format!(" entry={label}")),
        problem.month.map(|month| format!(" month={}", month.format("%Y-%m"))),
    ];
    fields.into_iter().flatten().collect()
}

/// Verifies each chain and stores its result.
pub async fn verify_chains(
    pool: &PgPool,
    organization_id: Uuid,
    chain_ids: &[Uuid],
    now: DateTime<Utc>,
    progress: &Progress,
) -> sqlx::Result<Vec<(queries::ChainState, Option<Problem>)>> {
    let chains = queries::load_chain_states(&mut *pool.acquire().await?, chain_ids).await?;
    let total_count = chains.iter().fold(0, |count: i64, chain| count.saturating_add(chain.event_count));
    let mut completed_count: i64 = 0;
    let mut results = Vec::new();
    for chain in chains {
        let report_progress = |count| {
            progress.report("Checking events", completed_count.saturating_add(count) as usize, total_count as usize)
        };
        report_progress(0);
        let problem = verify_chain(pool, &chain, report_progress).await?;
        queries::store_verification(pool, organization_id, &chain, problem.as_ref(), now).await?;
        completed_count = completed_count.saturating_add(chain.event_count);
        results.push((chain, problem));
    }
    Ok(results)
}
