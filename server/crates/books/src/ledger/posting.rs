//! Posting entries. One entry and a batch take the same path.

use ledgerspan_domain::{
    account::{Dimension, SystemRole},
    balancing::is_within_tolerance,
    currency::group_digits,
};
use ledgerspan_platform::{
    access::Entity,
    audit::{AuditAction, NewEvent, RecordType},
    database::discard_plans,
    error::{ApiError, ApiResult},
    transaction::WriteTransaction,
};
use serde_json::json;
use uuid::Uuid;

use super::{
    EntryRefusal, EntrySource, JournalLine, NewEntry, NewLine, PostedEntry, PostedLine, PostingError, References,
    check_period_open, compute_entry_digests,
    context::PostingContext,
    conversion::{convert_line, convert_lines},
    format_entry_number,
    refusal::LineFault,
    storage, totals,
};

const INSERT_BATCH_SIZE: usize = 5_000;
/// From this many entries, a stale query plan costs more than planning again.
const REPLAN_ENTRY_COUNT: usize = 200;

/// Posts `entry` to a locked entity and records its audit event.
pub async fn post_entry(tx: &mut WriteTransaction, entity_id: Uuid, entry: &NewEntry) -> ApiResult<PostedEntry> {
    Ok(post_with_id(tx, entity_id, Uuid::now_v7(), entry).await?.0)
}

/// Posts `entry` under the ID `entry_id`, replacing the draft that has it, and returns its lines as the API shows them.
pub async fn post_draft(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    entry_id: Uuid,
    entry: &NewEntry,
) -> ApiResult<(PostedEntry, Vec<JournalLine>)> {
    let (posted, mut references) = post_with_id(tx, entity_id, entry_id, entry).await?;
    let entity = tx.get_entity(entity_id)?;
    let lines = references.describe_lines(tx, &entity, posted.date, &posted.lines).await?;
    Ok((posted, lines))
}

async fn post_with_id(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    entry_id: Uuid,
    entry: &NewEntry,
) -> ApiResult<(PostedEntry, References)> {
    let entity = tx.get_locked_entity(entity_id)?;
    let context = PostingContext::load(tx, entity, std::slice::from_ref(entry)).await?;
    let mut posted = prepare_entry(&context, entry_id, entry)?;
    let mut references = context.collect_references();
    write_entries(tx, &context.entity, &mut references, std::slice::from_mut(&mut posted)).await?;
    Ok((posted, references))
}

/// Posts all of `entries` or none, numbered in order, each with its audit event.
pub async fn post_entries(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    entries: &[NewEntry],
) -> Result<Vec<PostedEntry>, PostingError> {
    let entity = tx.get_locked_entity(entity_id)?;
    let context = PostingContext::load(tx, entity, entries).await?;
    let (mut posted, mut refusals) = (Vec::with_capacity(entries.len()), Vec::new());
    for (entry_index, entry) in entries.iter().enumerate() {
        match prepare_entry(&context, Uuid::now_v7(), entry) {
            Ok(entry) => posted.push(entry),
            Err(refusal) => refusals.push(EntryRefusal { entry_index, ..refusal }),
        }
    }
    if !refusals.is_empty() {
        return Err(PostingError::Refused(refusals));
    }
    let mut references = context.collect_references();
    for batch in posted.chunks_mut(INSERT_BATCH_SIZE) {
        write_entries(tx, &context.entity, &mut references, batch).await?;
    }
    Ok(posted)
}

/// Applies every posting rule. The result still lacks its number.
fn prepare_entry(context: &PostingContext, id: Uuid, entry: &NewEntry) -> Result<PostedEntry, EntryRefusal> {
    check_period_open(&context.entity, entry.date).map_err(|error| EntryRefusal::for_entry("date", error))?;
    let is_manual = entry.source.is_manual();
    let mut converted = convert_lines(context, entry)?;
    for (index, line) in converted.lines.iter_mut().enumerate() {
        complete_dimensions(context, entry.source, line)
            .map_err(|fault| EntryRefusal::for_line(index, is_manual, fault))?;
    }
    converted.lines.retain(|line| !(line.amount.is_zero() && line.base_amount.is_zero()));

    let difference = converted.difference;
    let takes_rounding_line = is_manual && is_within_tolerance(difference) && converted.lines.len() >= 2;
    if !difference.is_zero() && !takes_rounding_line {
        let message = format!("Out of balance by {}. Debits must equal credits.", group_digits(difference.abs()));
        return Err(EntryRefusal::for_entry("lines", ApiError::conflict("entry_unbalanced", message)));
    }
    if converted.lines.is_empty() {
        return Err(EntryRefusal::for_entry(
            "lines",
            ApiError::invalid("There is nothing to post: every amount is zero."),
        ));
    }
    if !difference.is_zero() {
        let line = NewLine::credit(SystemRole::Rounding, difference).with_memo(Some("Rounding".to_owned()));
        let (line, _) =
            convert_line(context, entry, &line).map_err(|fault| EntryRefusal::for_entry("lines", fault.error))?;
        converted.lines.push(line);
    }
    Ok(PostedEntry {
        id,
        number: 0,
        date: entry.date,
        memo: entry.memo.clone().filter(|memo| !memo.is_empty()),
        reference: entry.reference.clone(),
        source: entry.source,
        source_id: entry.source_id,
        party_id: entry.party_id,
        reversed_entry_id: None,
        lines: converted.lines,
    })
}

/// Gives a line its job's customer, and checks the dimension that its account requires.
fn complete_dimensions(context: &PostingContext, source: EntrySource, line: &mut PostedLine) -> Result<(), LineFault> {
    let dimensions = &mut line.dimensions;
    let job_customer_id = dimensions.job_id.and_then(|id| context.dimension_values[&(Dimension::Job, id)].customer_id);
    // A reclassification must offset a line exactly, even if its job has gained a customer since.
    if source != EntrySource::Reclassification {
        dimensions.customer_id = dimensions.customer_id.or(job_customer_id);
    }

    let account = &context.accounts[&line.account_id.into()];
    match account.required_dimension {
        Some(dimension) if source.has_user_dimensions() && dimensions.get(dimension).is_none() => {
            let message = format!("{} {} needs a {} on every line.", account.code, account.name, dimension.as_str());
            Err(LineFault::new(dimension.get_id_field(), message))
        }
        _ => Ok(()),
    }
}

/// Numbers and stores balanced entries, adds them to the summaries and records their events.
pub(super) async fn write_entries(
    tx: &mut WriteTransaction,
    entity: &Entity,
    references: &mut References,
    entries: &mut [PostedEntry],
) -> ApiResult<()> {
    if entries.len() >= REPLAN_ENTRY_COUNT {
        discard_plans(tx.db()).await?;
    }
    storage::insert_entries(tx, entity.id, entries).await?;

    let entry_ids: Vec<Uuid> = entries.iter().map(|entry| entry.id).collect();
    totals::add_to_totals(tx.db(), &entry_ids).await?;
    totals::add_to_intercompany_totals(tx.db(), entries).await?;
    let digests = compute_entry_digests(tx.db(), &entry_ids).await?;
    for entry in entries {
        record_posting(tx, entity, references, entry, &digests[&entry.id]).await?;
    }
    Ok(())
}

async fn record_posting(
    tx: &mut WriteTransaction,
    entity: &Entity,
    references: &mut References,
    entry: &PostedEntry,
    digest: &str,
) -> ApiResult<()> {
    let mut after = json!({"date": entry.date, "status": "posted", "source": entry.source, "digest": digest});
    // The amount of a time entry would disclose a cost rate.
    if entry.source != EntrySource::Time {
        after["memo"] = json!(entry.memo);
        after["reference"] = json!(entry.reference);
        after["total"] = json!(entry.get_total());
        after["currency"] = json!(entity.base_currency);
    }
    // Any other entry's content is in the event of the document or import that posted it.
    if entry.source == EntrySource::Manual {
        after["lines"] = json!(references.describe_lines(tx, entity, entry.date, &entry.lines).await?);
    }
    let event = NewEvent::new(AuditAction::Post, RecordType::JournalEntry, entry.id, format_entry_number(entry.number));
    tx.record_event(event.with_entity(entity.id).with_after(&after));
    Ok(())
}
