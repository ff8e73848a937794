use chrono::NaiveDate;
use ledgerspan_domain::{account::SystemRole, calendar::Month};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    IntercompanyKind, IntercompanyTransaction, NewIntercompanyTransaction,
    entries::Terms,
    model::{IntercompanyTransactionSummary, format_transaction_number},
    queries,
};
use crate::{
    access::Entity,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    intercompany::entry::describe_entry,
    ledger::{EntrySource, EntryStatus, NewEntry, get_first_open_date, is_date_closed, post_entry, reverse_entry},
    transaction::{ReadTransaction, WriteTransaction},
};

pub async fn get_transaction(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<IntercompanyTransaction> {
    let summary = queries::get_summary(tx, id).await?;
    let mut entries = Vec::new();
    for entry_id in queries::list_entry_ids(tx, id).await? {
        entries.push(describe_entry(tx, entry_id).await?);
    }
    Ok(IntercompanyTransaction { summary, entries })
}

pub async fn post_transaction(
    tx: &mut WriteTransaction,
    input: &NewIntercompanyTransaction,
) -> ApiResult<IntercompanyTransaction> {
    let sides = input.resolve_sides(tx).await?;
    for side in &sides {
        check_month_open(&side.entity, *input.date)?;
    }
    let terms = Terms { kind: input.kind, date: *input.date, currency: input.currency };
    let mut lines_by_side = vec![Vec::new()];
    for side in &sides[1..] {
        lines_by_side[0].extend(terms.build_lines(tx, &sides[0], side.entity.id, side.amount).await?);
        lines_by_side.push(terms.build_lines(tx, side, sides[0].entity.id, -side.amount).await?);
    }

    let (id, number) = (Uuid::now_v7(), queries::get_next_number(tx).await?);
    let memo = input.memo.as_deref().filter(|memo| !memo.is_empty()).map_or(input.kind.get_label(), String::as_str);
    let mut entry_ids = Vec::new();
    for (side, lines) in sides.iter().zip(lines_by_side) {
        let entry = NewEntry {
            reference: Some(format_transaction_number(number)),
            ..NewEntry::new(EntrySource::Intercompany, Some(id), terms.date, lines).with_memo(memo)
        };
        entry_ids.push(post_entry(tx, side.entity.id, &entry).await?.id);
    }
    queries::insert_transaction(tx, (id, number), input, &sides, &entry_ids).await?;

    let transaction = get_transaction(tx, id).await?;
    tx.record_event(build_event(AuditAction::Post, &transaction.summary));
    Ok(transaction)
}

/// All reversals share one date: the transaction's own, or else the first from today that is open in every entity.
pub async fn void_transaction(
    tx: &mut WriteTransaction,
    id: Uuid,
    reason: Option<&str>,
) -> ApiResult<IntercompanyTransaction> {
    let IntercompanyTransaction { summary: before, entries } = get_transaction(tx, id).await?;
    if before.status == EntryStatus::Void {
        return Err(ApiError::conflict("transaction_void", format!("{} is already void.", before.number)));
    }
    let entities: Vec<Entity> =
        entries.iter().map(|entry| tx.get_locked_entity(entry.entity.id)).collect::<Result<_, _>>()?;
    let mut date = before.date;
    if entities.iter().any(|entity| is_date_closed(entity, before.date)) {
        let open_dates = entities.iter().map(|entity| get_first_open_date(entity, entity.get_today(tx.now())));
        date = open_dates.fold(date, NaiveDate::max);
    }
    for entry in &entries {
        reverse_entry(tx, entry.entry_id, Some(date), reason).await?;
    }
    check_not_settled(tx, &before).await?;
    queries::mark_void(tx, id).await?;

    let transaction = get_transaction(tx, id).await?;
    tx.record_event(build_event(AuditAction::Void, &transaction.summary).with_before(&before).with_reason(reason));
    Ok(transaction)
}

/// Unlike the ledger's refusal, this one names the entity.
fn check_month_open(entity: &Entity, date: NaiveDate) -> ApiResult<()> {
    if !is_date_closed(entity, date) {
        return Ok(());
    }
    let month = Month::containing(date).format_name();
    let message = format!("{} has closed {month}. Choose a date that is open in every entity.", entity.name);
    Err(ApiError::conflict("period_closed", &message).with_field_error("date", message))
}

/// Runs after the reversals: a debit balance on a payable then means that a settlement paid the voided amount.
async fn check_not_settled(tx: &mut WriteTransaction, voided: &IntercompanyTransactionSummary) -> ApiResult<()> {
    if voided.kind == IntercompanyKind::Settlement {
        return Ok(());
    }
    let (creditor_id, currency) = (voided.from_entity.id, voided.currency);
    for debtor_id in voided.shares.iter().map(|share| share.counterparty.id) {
        let role = SystemRole::IntercompanyPayable;
        let payable = queries::get_carried_balance(tx, debtor_id, role, creditor_id, currency, None).await?;
        if payable.amount > Decimal::ZERO
            && let Some(number) = queries::find_last_settlement_number(tx, debtor_id, creditor_id, currency).await?
        {
            let message = format!("{} is settled. Void {} first.", voided.number, format_transaction_number(number));
            return Err(ApiError::conflict("transaction_settled", message));
        }
    }
    Ok(())
}

/// On the organization's chain, since the record belongs to no single entity. Each entry has an event on its own.
fn build_event(action: AuditAction, summary: &IntercompanyTransactionSummary) -> NewEvent {
    NewEvent::new(action, RecordType::IntercompanyTransaction, summary.id, &summary.number).with_after(summary)
}
