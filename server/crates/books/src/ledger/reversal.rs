//! Reversing posted entries at their original base amounts.

use chrono::NaiveDate;
use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{
    access::Entity,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use serde_json::json;
use uuid::Uuid;

use super::{
    EntrySource, PostedEntry, PostedLine, References, check_period_open, format_entry_number, get_first_open_date,
    is_date_closed, load_lines, posting::write_entries,
};

struct OriginalEntry {
    id: Uuid,
    entity_id: Uuid,
    number: Option<i64>,
    date: NaiveDate,
    memo: Option<String>,
    reference: Option<String>,
    source: EntrySource,
    source_id: Option<Uuid>,
    party_id: Option<Uuid>,
    is_reversal: bool,
    is_reversed: bool,
    restriction_message: Option<String>,
}

/// Voids an entry of a locked entity: posts its reversal and marks it void. Returns the reversal.
///
/// Without `date`, the reversal takes the entry's own date, or today's if that month is closed.
pub async fn reverse_entry(
    tx: &mut WriteTransaction,
    entry_id: Uuid,
    date: Option<NaiveDate>,
    reason: Option<&str>,
) -> ApiResult<PostedEntry> {
    let (original, label) = load_reversible_entry(tx, entry_id).await?;
    if let Some(message) = &original.restriction_message {
        return Err(ApiError::conflict("entry_in_use", message));
    }
    let entity = tx.get_locked_entity(original.entity_id)?;
    let default_date = if is_date_closed(&entity, original.date) {
        get_first_open_date(&entity, entity.get_today(tx.now()))
    } else {
        original.date
    };
    let reversal = post_reversal(tx, &entity, original, &label, date.unwrap_or(default_date)).await?;

    sqlx::query!("UPDATE journal_entries SET status = 'void', version = version + 1 WHERE id = $1", entry_id)
        .execute(tx.db())
        .await?;
    // A void entry no longer depends on others, such as those whose lines it reclassified.
    remove_void_restrictions(tx, entry_id).await?;
    release_bank_clearings(tx, entry_id).await?;
    let event = NewEvent::new(AuditAction::Void, RecordType::JournalEntry, entry_id, label)
        .with_entity(entity.id)
        .with_before(&json!({"status": "posted"}))
        .with_after(&json!({"status": "void", "reversal": format_entry_number(reversal.number)}))
        .with_reason(reason);
    tx.record_event(event);
    Ok(reversal)
}

/// Posts the reversal of an accrual or revaluation on `date`. The entry stays posted, and can no longer be voided.
pub async fn post_scheduled_reversal(
    tx: &mut WriteTransaction,
    entry_id: Uuid,
    date: NaiveDate,
) -> ApiResult<PostedEntry> {
    let (original, label) = load_reversible_entry(tx, entry_id).await?;
    let entity = tx.get_locked_entity(original.entity_id)?;
    post_reversal(tx, &entity, original, &label, date).await
}

/// Makes `reverse_entry` refuse each of `entry_ids` with `message`, for as long as `record_id` depends on them.
pub async fn add_void_restriction(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    entry_ids: &[Uuid],
    record_id: Uuid,
    message: &str,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO journal_void_restrictions (organization_id, entity_id, entry_id, record_id, message)
         SELECT $1, $2, unnest($3::uuid[]), $4, $5 ON CONFLICT DO NOTHING",
        tx.organization_id(),
        entity_id,
        entry_ids,
        record_id,
        message,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn remove_void_restrictions(tx: &mut WriteTransaction, record_id: Uuid) -> ApiResult<()> {
    sqlx::query!("DELETE FROM journal_void_restrictions WHERE record_id = $1", record_id).execute(tx.db()).await?;
    Ok(())
}

/// A void entry explains no bank line. A finished reconciliation's restriction has refused the void before this.
async fn release_bank_clearings(tx: &mut WriteTransaction, entry_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH clearing AS (DELETE FROM bank_clearings WHERE entry_id = $1 RETURNING match_id)
         DELETE FROM bank_matches WHERE id IN (SELECT match_id FROM clearing)",
        entry_id,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// Returns the entry with its label.
async fn load_reversible_entry(tx: &mut WriteTransaction, entry_id: Uuid) -> ApiResult<(OriginalEntry, String)> {
    let entry = sqlx::query_as!(
        OriginalEntry,
        r#"SELECT id, entity_id, number, date, memo, reference, source AS "source: EntrySource", source_id, party_id,
                  reversed_entry_id IS NOT NULL AS "is_reversal!",
                  EXISTS (SELECT FROM journal_entries WHERE reversed_entry_id = $1) AS "is_reversed!",
                  (SELECT min(message) FROM journal_void_restrictions WHERE entry_id = $1) AS restriction_message
           FROM journal_entries WHERE id = $1 AND organization_id = $2"#,
        entry_id,
        tx.organization_id(),
    )
    .fetch_optional(tx.db())
    .await?
    .ok_or_else(ApiError::not_found)?;

    let Some(label) = entry.number.map(format_entry_number) else {
        return Err(ApiError::conflict("entry_not_posted", "This entry is a draft. Delete it instead."));
    };
    if entry.is_reversed {
        return Err(ApiError::conflict("entry_reversed", format!("{label} has already been reversed.")));
    }
    if entry.is_reversal {
        return Err(ApiError::conflict(
            "entry_is_reversal",
            format!("{label} is a reversal. Post a new entry instead."),
        ));
    }
    Ok((entry, label))
}

async fn post_reversal(
    tx: &mut WriteTransaction,
    entity: &Entity,
    original: OriginalEntry,
    label: &str,
    date: NaiveDate,
) -> ApiResult<PostedEntry> {
    check_period_open(entity, date)?;
    if date < original.date {
        return Err(ApiError::invalid_field("date", format!("Choose {} or a later date.", format_date(original.date))));
    }
    let lines = load_lines(tx, original.id).await?.into_iter().map(|line| PostedLine {
        id: Uuid::now_v7(),
        amount: Decimal::ZERO - line.amount,
        base_amount: Decimal::ZERO - line.base_amount,
        // The rate comes from the original entry, not from the table.
        fx_rate_date: None,
        ..line
    });
    let memo = match original.memo {
        Some(memo) => format!("Reversal of {label}: {memo}"),
        None => format!("Reversal of {label}"),
    };
    let mut reversal = PostedEntry {
        id: Uuid::now_v7(),
        number: 0,
        date,
        memo: Some(memo),
        reference: original.reference,
        source: original.source,
        source_id: original.source_id,
        party_id: original.party_id,
        reversed_entry_id: Some(original.id),
        lines: lines.collect(),
    };
    write_entries(tx, entity, &mut References::default(), std::slice::from_mut(&mut reversal)).await?;
    Ok(reversal)
}
