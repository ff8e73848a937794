//! Posts each side's entry and stores the transaction that holds them together.

use chrono::NaiveDate;
use ledgerspan_books::ledger::{EntrySource, NewEntry, NewLine, post_entry};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{
    audit::AuditAction,
    duties::find_second_person_threshold,
    error::{ApiError, ApiResult},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    IntercompanyKind, IntercompanyTransaction,
    model::format_transaction_number,
    queries,
    service::{build_event, get_transaction},
};

pub struct PlannedTransaction {
    pub kind: IntercompanyKind,
    pub date: NaiveDate,
    pub currency: Currency,
    pub amount: Decimal,
    pub memo: Option<String>,
    /// The entity that lends, charges or pays comes first.
    pub sides: Vec<PlannedSide>,
}

pub struct PlannedSide {
    pub entity_id: Uuid,
    pub amount: Decimal,
    pub date: NaiveDate,
    /// Without an amount among them, the side posts no entry.
    pub lines: Vec<NewLine>,
}

/// The caller holds the locks of the organization and of every side's entity.
pub async fn record_transaction(
    tx: &mut WriteTransaction,
    plan: &PlannedTransaction,
) -> ApiResult<IntercompanyTransaction> {
    let (id, number) = (Uuid::now_v7(), queries::get_next_number(tx).await?);
    let memo = plan.memo.as_deref().unwrap_or(plan.kind.get_label());
    let mut entry_ids = Vec::new();
    for side in &plan.sides {
        let entry = NewEntry {
            reference: Some(format_transaction_number(number)),
            ..NewEntry::new(EntrySource::Intercompany, Some(id), side.date, side.lines.clone()).with_memo(memo)
        };
        if entry.is_zero() {
            entry_ids.push(None);
            continue;
        }
        let posted = post_entry(tx, side.entity_id, &entry).await?;
        check_second_person_threshold(tx, side.entity_id, posted.get_total()).await?;
        entry_ids.push(Some(posted.id));
    }
    queries::insert_transaction(tx, (id, number), plan, &entry_ids).await?;

    let transaction = get_transaction(tx, id).await?;
    tx.record_event(build_event(AuditAction::Post, &transaction.summary));
    Ok(transaction)
}

/// One person chooses the accounts and posts, as in a manual journal, so the entity's second-person rule applies.
async fn check_second_person_threshold(tx: &mut WriteTransaction, entity_id: Uuid, total: Decimal) -> ApiResult<()> {
    let threshold = find_second_person_threshold(tx, entity_id).await?;
    let Some(threshold) = threshold.filter(|threshold| total > *threshold) else { return Ok(()) };
    let entity = tx.get_entity(entity_id)?;
    let message = format!(
        "{} needs a second person for an entry above {}. Prepare a draft journal entry in each entity that names the \
         other, for a colleague to post.",
        entity.name,
        entity.base_currency.format_amount(threshold),
    );
    Err(ApiError::conflict("second_person_required", message))
}
