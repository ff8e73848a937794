use chrono::NaiveDate;
use ledgerspan_domain::{
    balancing::is_within_tolerance,
    calendar::{Month, format_date},
    currency::Currency,
};
use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    duties::check_second_person,
    error::{ApiError, ApiResult, check_version},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Serialize;
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    JournalEntry, JournalEntrySummary,
    drafts::{self, Draft},
    get_journal_entry, get_summary,
    input::{DuplicateRequest, JournalEntryChanges, NewJournalEntry, VoidRequest, parse_lines},
    model::describe_new_entry,
};
use crate::ledger::{self, EntrySource, EntryStatus, JournalLine, NewEntry, NewLine, PostedEntry};

/// What posting an entry would record. Amounts are in the base currency.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JournalPreview {
    pub currency: Currency,
    pub lines: Vec<JournalLine>,
    pub debit: Decimal,
    pub credit: Decimal,
    /// `debit` less `credit`. If the entry `isBalanced` and this is not zero, posting adds a Rounding line.
    pub difference: Decimal,
    pub is_balanced: bool,
    pub is_period_closed: bool,
}

pub async fn preview_journal_entry(tx: &mut ReadTransaction, input: &NewJournalEntry) -> ApiResult<JournalPreview> {
    let entity = tx.get_entity(input.entity_id)?;
    let converted = ledger::convert_entry(tx, entity.id, &input.to_entry()?).await?;
    let (currency, debit) = (entity.base_currency, ledger::sum_debits(&converted.lines));
    Ok(JournalPreview {
        currency,
        lines: ledger::describe_lines(tx, &entity, *input.date, &converted.lines).await?,
        debit: currency.round(debit),
        credit: currency.round(debit - converted.difference),
        difference: converted.difference,
        is_balanced: converted.lines.len() >= 2 && is_within_tolerance(converted.difference),
        is_period_closed: ledger::is_date_closed(&entity, *input.date),
    })
}

pub async fn create_journal_entry(tx: &mut WriteTransaction, input: &NewJournalEntry) -> ApiResult<JournalEntry> {
    let (id, entry, auto_reverse) = (Uuid::now_v7(), input.to_entry()?, input.auto_reverse == Some(true));
    let draft = Draft { entity_id: input.entity_id, id, entry, auto_reverse };
    if input.post != Some(true) {
        return create_draft(tx, &draft, tx.user_id()).await;
    }
    // Preparing is a duty of its own, so it is recorded although the posting event holds the content.
    let entry = &draft.entry;
    let event = NewEvent::new(AuditAction::Create, RecordType::JournalEntry, id, format_draft_label(entry.date));
    tx.record_event(event.with_entity(input.entity_id).with_after(&json!({"date": entry.date, "memo": entry.memo})));
    if auto_reverse {
        // Only a draft can take the flag, since a posted entry never changes.
        save_draft(tx, &draft, tx.user_id()).await?;
        return post_saved_draft(tx, &draft, true).await;
    }
    let (posted, lines) = post_manual_entry(tx, &draft, true).await?;
    describe_new_entry(tx, input.entity_id, posted, lines)
}

pub async fn update_draft(
    tx: &mut WriteTransaction,
    id: Uuid,
    changes: &JournalEntryChanges,
) -> ApiResult<JournalEntry> {
    let before = get_journal_entry(tx, id).await?;
    check_draft(&before.summary)?;
    check_version(before.summary.version, changes.version)?;
    let mut draft = copy_entry(tx, &before.summary).await?;
    draft.auto_reverse = changes.auto_reverse.unwrap_or(draft.auto_reverse);
    let entry = &mut draft.entry;
    entry.date = changes.date.map_or(entry.date, NaiveDate::from);
    entry.memo = changes.memo.as_deref().cloned().or(entry.memo.take());
    if let Some(lines) = &changes.lines {
        entry.lines = parse_lines(lines)?;
    }

    let after = save_draft(tx, &draft, tx.user_id()).await?;
    tx.record_event(build_event(AuditAction::Update, &after).with_before(&before).with_after(&after));
    if changes.post == Some(true) { post_saved_draft(tx, &draft, true).await } else { Ok(after) }
}

pub async fn delete_draft(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let draft = get_journal_entry(tx, id).await?;
    check_draft(&draft.summary)?;
    drafts::delete_draft(tx, id).await?;
    tx.record_event(build_event(AuditAction::Delete, &draft).with_before(&draft));
    Ok(())
}

pub async fn post_draft(tx: &mut WriteTransaction, id: Uuid, version: Option<i32>) -> ApiResult<JournalEntry> {
    let draft = get_summary(tx, id).await?;
    check_draft(&draft)?;
    check_version(draft.version, version.unwrap_or(draft.version))?;
    let draft = copy_entry(tx, &draft).await?;
    post_saved_draft(tx, &draft, false).await
}

pub async fn void_journal_entry(tx: &mut WriteTransaction, id: Uuid, request: &VoidRequest) -> ApiResult<JournalEntry> {
    let entry = get_summary(tx, id).await?;
    if entry.belongs_to_document() {
        let message = format!("{} was posted by another record. Void that record instead.", entry.label);
        return Err(ApiError::conflict("entry_has_document", message));
    }
    let reason = request.reason.as_ref().map(|reason| reason.as_str());
    ledger::reverse_entry(tx, id, request.date.map(NaiveDate::from), reason).await?;
    get_journal_entry(tx, id).await
}

pub async fn duplicate_journal_entry(
    tx: &mut WriteTransaction,
    id: Uuid,
    request: &DuplicateRequest,
) -> ApiResult<JournalEntry> {
    tx.access().require(Permission::JournalsView)?;
    let original = get_summary(tx, id).await?;
    if !original.source.is_manual() {
        return Err(ApiError::conflict("entry_has_document", "Only a manual or imported entry can be duplicated."));
    }
    let today = tx.get_entity(original.entity_id)?.get_today(tx.now());
    let date = request.date.map_or(today, NaiveDate::from);
    if request.swap_sides != Some(true) {
        return copy_to_draft(tx, &original, date, tx.user_id()).await;
    }
    let mut draft = Draft { id: Uuid::now_v7(), ..copy_entry(tx, &original).await? };
    (draft.entry.date, draft.entry.memo) = (date, Some(format!("Offsets {}", original.label)));
    draft.entry.lines.iter_mut().for_each(|line| line.amount = -line.amount);
    create_draft(tx, &draft, tx.user_id()).await
}

pub async fn copy_to_draft(
    tx: &mut WriteTransaction,
    original: &JournalEntrySummary,
    date: NaiveDate,
    created_by: Uuid,
) -> ApiResult<JournalEntry> {
    let mut draft = Draft { id: Uuid::now_v7(), ..copy_entry(tx, original).await? };
    draft.entry.date = date;
    create_draft(tx, &draft, created_by).await
}

/// Every route that posts a manual entry ends here. With `is_edited`, this same request wrote the entry's content.
async fn post_manual_entry(
    tx: &mut WriteTransaction,
    draft: &Draft,
    is_edited: bool,
) -> ApiResult<(PostedEntry, Vec<JournalLine>)> {
    let Draft { entity_id, id, ref entry, auto_reverse } = *draft;
    tx.access().require(Permission::JournalsPost)?;
    let (posted, lines) = ledger::post_draft(tx, entity_id, id, entry).await?;
    check_second_person(tx, entity_id, (!is_edited).then_some(id), posted.get_total()).await?;
    if auto_reverse {
        ledger::post_scheduled_reversal(tx, id, Month::containing(entry.date).add_months(1).first_day()).await?;
    }
    Ok((posted, lines))
}

async fn post_saved_draft(tx: &mut WriteTransaction, draft: &Draft, is_edited: bool) -> ApiResult<JournalEntry> {
    let (_, lines) = post_manual_entry(tx, draft, is_edited).await?;
    Ok(JournalEntry { summary: get_summary(tx, draft.id).await?, lines })
}

async fn create_draft(tx: &mut WriteTransaction, draft: &Draft, created_by: Uuid) -> ApiResult<JournalEntry> {
    ledger::check_entity_active(&tx.get_entity(draft.entity_id)?)?;
    let draft = save_draft(tx, draft, created_by).await?;
    tx.record_event(build_event(AuditAction::Create, &draft).with_after(&draft));
    Ok(draft)
}

async fn save_draft(tx: &mut WriteTransaction, draft: &Draft, created_by: Uuid) -> ApiResult<JournalEntry> {
    let converted = ledger::convert_entry(tx, draft.entity_id, &draft.entry).await?;
    drafts::save_draft(tx, draft, created_by, &converted.lines).await?;
    get_journal_entry(tx, draft.id).await
}

/// The stored entry as input. An entered rate is kept; a table rate is looked up again.
async fn copy_entry(tx: &mut ReadTransaction, summary: &JournalEntrySummary) -> ApiResult<Draft> {
    let lines = ledger::load_lines(tx, summary.id).await?.into_iter().map(|line| NewLine {
        currency: Some(line.currency),
        fx_rate: line.fx_rate_date.is_none().then_some(line.fx_rate),
        memo: line.memo,
        dimensions: line.dimensions,
        quantity: line.quantity,
        counterparty_entity_id: line.counterparty_entity_id,
        ..NewLine::debit(line.account_id, line.amount)
    });
    let entry = NewEntry {
        memo: summary.memo.clone(),
        ..NewEntry::new(EntrySource::Manual, None, summary.date, lines.collect())
    };
    Ok(Draft { entity_id: summary.entity_id, id: summary.id, entry, auto_reverse: summary.auto_reverse })
}

fn check_draft(entry: &JournalEntrySummary) -> ApiResult<()> {
    if entry.status == EntryStatus::Draft {
        return Ok(());
    }
    let message =
        format!("{} is already posted and can't change. To correct it, void it and post a new entry.", entry.label);
    Err(ApiError::conflict("entry_posted", message))
}

fn build_event(action: AuditAction, JournalEntry { summary, .. }: &JournalEntry) -> NewEvent {
    let label = format_draft_label(summary.date);
    NewEvent::new(action, RecordType::JournalEntry, summary.id, label).with_entity(summary.entity_id)
}

fn format_draft_label(date: NaiveDate) -> String {
    format!("Draft of {}", format_date(date))
}
