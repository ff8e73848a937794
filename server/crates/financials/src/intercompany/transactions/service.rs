use chrono::NaiveDate;
use ledgerspan_books::ledger::{
    EntryStatus, NewLine, get_first_open_date, is_date_closed, remove_void_restrictions, reverse_entry,
};
use ledgerspan_domain::{account::SystemRole, calendar::Month};
use ledgerspan_platform::{
    access::Entity,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    IntercompanyKind, IntercompanyTransaction, NewIntercompanyTransaction,
    entries::Terms,
    input::Side,
    model::{IntercompanyTransactionSummary, format_transaction_number},
    queries,
    recording::{PlannedSide, PlannedTransaction, record_transaction},
};
use crate::intercompany::entry::describe_entry;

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
    let plan_side = |side: &Side, lines: Vec<NewLine>| PlannedSide {
        entity_id: side.entity.id,
        amount: side.amount,
        date: terms.date,
        lines,
    };
    let mut planned_sides = vec![plan_side(&sides[0], Vec::new())];
    for side in &sides[1..] {
        planned_sides[0].lines.extend(terms.build_lines(tx, &sides[0], side.entity.id, side.amount).await?);
        planned_sides.push(plan_side(side, terms.build_lines(tx, side, sides[0].entity.id, -side.amount).await?));
    }
    let plan = PlannedTransaction {
        kind: terms.kind,
        date: terms.date,
        currency: terms.currency,
        amount: *input.amount,
        memo: input.memo.clone().map(String::from).filter(|memo| !memo.is_empty()),
        sides: planned_sides,
    };
    record_transaction(tx, &plan).await
}

/// All reversals share one date: that of the latest entry, or else the first from today that is open in every entity.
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
    let mut date = entries.iter().map(|entry| entry.date).fold(before.date, NaiveDate::max);
    if entities.iter().any(|entity| is_date_closed(entity, date)) {
        let open_dates = entities.iter().map(|entity| get_first_open_date(entity, entity.get_today(tx.now())));
        date = open_dates.fold(date, NaiveDate::max);
    }
    for entry in &entries {
        reverse_entry(tx, entry.entry_id, Some(date), reason).await?;
    }
    check_not_settled(tx, &before).await?;
    remove_void_restrictions(tx, id).await?;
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
pub(super) fn build_event(action: AuditAction, summary: &IntercompanyTransactionSummary) -> NewEvent {
    NewEvent::new(action, RecordType::IntercompanyTransaction, summary.id, &summary.number).with_after(summary)
}
