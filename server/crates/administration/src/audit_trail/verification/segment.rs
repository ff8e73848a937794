//! Checks a run of consecutive events. Events never change, so runs are checked independently and concurrently.

use std::ops::RangeInclusive;

use futures_util::TryStreamExt;
use ledgerspan_books::ledger::compute_entry_digests;
use ledgerspan_platform::audit::{AuditAction, HASH_VERSION, HashedEvent, RecordType};
use serde::Deserialize;
use sqlx::{PgConnection, Result, Row, postgres::PgRow};
use uuid::Uuid;

use super::problem::{AuditProblemKind, Problem};

/// Not a checked query, so that each row's text is hashed where it arrived, without a copy.
const SELECT_EVENTS: &str = "
    SELECT id, organization_id, chain_id, sequence, entity_id, user_id, action, record_type, record_id, record_label,
           before::text, after::text, reason, restriction, client, at, hash_version, hash
    FROM audit_events WHERE chain_id = $1 AND sequence BETWEEN $2 AND $3 ORDER BY sequence";

pub enum SegmentOutcome {
    Intact { posting_count: i64 },
    Broken(Problem),
}

struct Posting {
    sequence: i64,
    event_id: Uuid,
    entry_id: Uuid,
    entry_label: String,
    digest: Option<String>,
}

#[derive(Deserialize)]
struct PostingSnapshot {
    digest: String,
}

pub async fn verify_segment(
    db: &mut PgConnection,
    chain_id: Uuid,
    sequences: RangeInclusive<i64>,
) -> Result<SegmentOutcome> {
    // The event before the run supplies the first hash, and is itself checked by the run before.
    let mut previous_hash =
        super::queries::find_event_hash(db, chain_id, sequences.start() - 1).await?.unwrap_or_default();
    let mut next_sequence = *sequences.start();
    let mut postings = Vec::new();

    let mut rows =
        sqlx::query(SELECT_EVENTS).bind(chain_id).bind(sequences.start()).bind(sequences.end()).fetch(&mut *db);
    while let Some(row) = rows.try_next().await? {
        let event = read_event(&row)?;
        if event.sequence != next_sequence || !has_valid_hash(&row, &event, &previous_hash)? {
            break;
        }
        postings.extend(read_posting(&event));
        previous_hash = row.try_get("hash")?;
        next_sequence += 1;
    }
    drop(rows);

    if let Some(problem) = check_postings(db, &postings).await? {
        return Ok(SegmentOutcome::Broken(problem));
    }
    if sequences.contains(&next_sequence) {
        return diagnose_break(db, chain_id, next_sequence, &previous_hash).await.map(SegmentOutcome::Broken);
    }
    Ok(SegmentOutcome::Intact { posting_count: postings.len() as i64 })
}

fn read_event(row: &PgRow) -> Result<HashedEvent<'_>> {
    Ok(HashedEvent {
        id: row.try_get("id")?,
        organization_id: row.try_get("organization_id")?,
        chain_id: row.try_get("chain_id")?,
        sequence: row.try_get("sequence")?,
        entity_id: row.try_get("entity_id")?,
        user_id: row.try_get("user_id")?,
        action: row.try_get("action")?,
        record_type: row.try_get("record_type")?,
        record_id: row.try_get("record_id")?,
        record_label: row.try_get("record_label")?,
        before: row.try_get("before")?,
        after: row.try_get("after")?,
        reason: row.try_get("reason")?,
        restriction: row.try_get("restriction")?,
        client: row.try_get("client")?,
        at: row.try_get("at")?,
    })
}

fn has_valid_hash(row: &PgRow, event: &HashedEvent, previous_hash: &[u8]) -> Result<bool> {
    let (hash_version, hash): (i16, &[u8]) = (row.try_get("hash_version")?, row.try_get("hash")?);
    Ok(hash_version == HASH_VERSION && event.compute_hash(previous_hash) == hash)
}

fn read_posting(event: &HashedEvent) -> Option<Posting> {
    let is_posting =
        event.action == <&str>::from(AuditAction::Post) && event.record_type == <&str>::from(RecordType::JournalEntry);
    is_posting.then(|| Posting {
        sequence: event.sequence,
        event_id: event.id,
        entry_id: event.record_id,
        entry_label: event.record_label.to_owned(),
        digest: event.after.and_then(|after| serde_json::from_str(after).ok()).map(|PostingSnapshot { digest }| digest),
    })
}

async fn check_postings(db: &mut PgConnection, postings: &[Posting]) -> Result<Option<Problem>> {
    let entry_ids: Vec<Uuid> = postings.iter().map(|posting| posting.entry_id).collect();
    let digests = compute_entry_digests(db, &entry_ids).await?;
    Ok(postings.iter().find_map(|posting| {
        let kind = match digests.get(&posting.entry_id) {
            None => AuditProblemKind::EntryRemoved,
            digest if digest != posting.digest.as_ref() => AuditProblemKind::EntryAltered,
            Some(_) => return None,
        };
        Some(
            Problem::new(kind)
                .with_event(posting.sequence, Some(posting.event_id))
                .with_entry(posting.entry_label.clone()),
        )
    }))
}

/// Says why position `sequence` holds no valid event. The events were reordered if a later one is valid there.
async fn diagnose_break(db: &mut PgConnection, chain_id: Uuid, sequence: i64, previous_hash: &[u8]) -> Result<Problem> {
    let mut problem = Problem::new(AuditProblemKind::TailRemoved).with_event(sequence, None);
    let mut rows = sqlx::query(SELECT_EVENTS).bind(chain_id).bind(sequence).bind(i64::MAX).fetch(db);
    while let Some(row) = rows.try_next().await? {
        let event = read_event(&row)?;
        if problem.event_id.is_none() {
            let kind = if event.sequence == sequence {
                AuditProblemKind::EventAltered
            } else {
                AuditProblemKind::EventRemoved
            };
            problem = Problem::new(kind).with_event(sequence, Some(event.id));
        }
        if has_valid_hash(&row, &HashedEvent { sequence, ..event }, previous_hash)? {
            return Ok(Problem { kind: AuditProblemKind::EventReordered, ..problem });
        }
    }
    Ok(problem)
}
