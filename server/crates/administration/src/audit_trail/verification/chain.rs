//! Checks one chain from its first event to its head.

use std::ops::RangeInclusive;

use futures_util::{StreamExt, TryStreamExt, stream};
use sqlx::{PgConnection, PgPool, Result};
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::{
    ledger,
    problem::{AuditProblemKind, Problem},
    queries::{self, ChainState},
    segment::{SegmentOutcome, verify_segment},
};

const SEGMENT_EVENT_COUNT: i64 = 2_000;
const MAX_CONNECTION_COUNT: usize = 4;

/// Shared by all running verifications, so that they leave connections for other requests.
static CONNECTION_PERMITS: Semaphore = Semaphore::const_new(MAX_CONNECTION_COUNT);

/// Returns the chain's first problem. `report_progress` receives the number of events checked so far.
pub async fn verify_chain(pool: &PgPool, chain: &ChainState, report_progress: impl Fn(i64)) -> Result<Option<Problem>> {
    let (event_outcome, ledger_problem) = tokio::try_join!(
        verify_events(pool, chain, report_progress),
        run_with_connection(pool, async |db| ledger::check_ledger(db, chain.chain_id).await),
    )?;
    let posting_count = match event_outcome {
        SegmentOutcome::Broken(problem) => return Ok(Some(problem)),
        SegmentOutcome::Intact { posting_count } => posting_count,
    };
    let mut db = pool.acquire().await?;
    if let Some(problem) = check_ends(&mut db, chain).await? {
        return Ok(Some(problem));
    }
    // Every posting event has its entry, so only an entry without an event can make the counts differ.
    if posting_count != chain.posted_entry_count {
        return ledger::describe_added_entry(&mut db, chain.chain_id).await.map(Some);
    }
    Ok(ledger_problem)
}

/// Checks only the events after the chain's checkpoint, with the entries that they posted, and stores nothing.
pub async fn find_recent_problem(db: &mut PgConnection, chain_id: Uuid) -> Result<Option<Problem>> {
    let chain = queries::load_chain_states(db, &[chain_id]).await?.pop().ok_or(sqlx::Error::RowNotFound)?;
    for sequences in list_segments(chain.checkpoint_sequence.unwrap_or(0) + 1, chain.event_count) {
        if let SegmentOutcome::Broken(problem) = verify_segment(db, chain_id, sequences).await? {
            return Ok(Some(problem));
        }
    }
    check_ends(db, &chain).await
}

fn list_segments(first_sequence: i64, last_sequence: i64) -> impl Iterator<Item = RangeInclusive<i64>> {
    let starts = (first_sequence..=last_sequence).step_by(SEGMENT_EVENT_COUNT as usize);
    starts.map(move |start| start..=last_sequence.min(start + SEGMENT_EVENT_COUNT - 1))
}

async fn run_with_connection<T>(pool: &PgPool, query: impl AsyncFnOnce(&mut PgConnection) -> Result<T>) -> Result<T> {
    let _permit = CONNECTION_PERMITS.acquire().await.map_err(|_| sqlx::Error::PoolClosed)?;
    query(&mut *pool.acquire().await?).await
}

async fn verify_events(pool: &PgPool, chain: &ChainState, report_progress: impl Fn(i64)) -> Result<SegmentOutcome> {
    let mut outcomes = stream::iter(list_segments(1, chain.event_count))
        .map(|sequences| async move {
            let last_sequence = *sequences.end();
            let verify = async |db: &mut PgConnection| verify_segment(db, chain.chain_id, sequences).await;
            run_with_connection(pool, verify).await.map(|outcome| (last_sequence, outcome))
        })
        .buffered(MAX_CONNECTION_COUNT);

    let mut total_posting_count = 0;
    while let Some((last_sequence, outcome)) = outcomes.try_next().await? {
        let SegmentOutcome::Intact { posting_count } = outcome else { return Ok(outcome) };
        total_posting_count += posting_count;
        report_progress(last_sequence);
    }
    Ok(SegmentOutcome::Intact { posting_count: total_posting_count })
}

/// Checks that an unbroken run of events starts and ends where it should.
async fn check_ends(db: &mut PgConnection, chain: &ChainState) -> Result<Option<Problem>> {
    let ChainState { chain_id, event_count, .. } = *chain;
    let build_problem = |kind, sequence, event_id| Ok(Some(Problem::new(kind).with_event(sequence, event_id)));

    if let (Some(sequence), Some(event_id)) = (chain.outside_sequence, chain.outside_event_id) {
        return build_problem(AuditProblemKind::EventAdded, sequence, Some(event_id));
    }
    // A chain that was removed starts again with its next event, but without the creation of its owner.
    if !queries::has_creation_event(db, chain_id).await? {
        return Ok(Some(Problem::new(AuditProblemKind::ChainRemoved)));
    }
    if queries::find_event_hash(db, chain_id, event_count).await?.as_ref() != Some(&chain.head_hash) {
        let event_id = queries::find_event_id(db, chain_id, event_count).await?;
        return build_problem(AuditProblemKind::EventAltered, event_count, event_id);
    }
    match chain.checkpoint_sequence {
        Some(sequence) if sequence > event_count => build_problem(AuditProblemKind::TailRemoved, event_count + 1, None),
        Some(sequence) if queries::find_event_hash(db, chain_id, sequence).await? != chain.checkpoint_hash => {
            build_problem(AuditProblemKind::ChainRewritten, sequence, None)
        }
        _ => Ok(None),
    }
}
