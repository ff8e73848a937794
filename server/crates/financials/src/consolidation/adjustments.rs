//! Entries that exist only in the consolidation, such as investment against capital or profit in unsold stock.

use chrono::NaiveDate;
use ledgerspan_books::{
    accounts::list_accounts,
    ledger::{EntryStatus, is_date_closed},
};
use ledgerspan_domain::{calendar::Month, currency::Currency};
use ledgerspan_platform::{
    access::Access,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::{AccountingDate, Amount, Name, RecordReference},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::adjustment_queries as queries;

const MAX_LINE_COUNT: usize = 100;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AdjustmentAction {
    Void,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConsolidationAdjustment {
    pub id: Uuid,
    /// As in `ADJ-0042`.
    pub number: String,
    pub date: NaiveDate,
    pub memo: String,
    pub status: EntryStatus,
    /// The group currency.
    pub currency: Currency,
    /// The sum of the debits.
    pub total: Decimal,
    pub lines: Vec<ConsolidationAdjustmentLine>,
    pub allowed_actions: Vec<AdjustmentAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConsolidationAdjustmentLine {
    pub account_entity: RecordReference,
    pub account: RecordReference,
    pub debit: Decimal,
    pub credit: Decimal,
}

#[derive(Deserialize, ToSchema)]
pub struct NewConsolidationAdjustment {
    pub date: AccountingDate,
    pub memo: Name,
    pub lines: Vec<NewConsolidationAdjustmentLine>,
}

/// Has either a debit or a credit, in the group currency.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewConsolidationAdjustmentLine {
    /// An account of any entity. It decides the line of the consolidated statements, and its own books do not change.
    pub account_id: Uuid,
    pub debit: Option<Amount>,
    pub credit: Option<Amount>,
}

/// A validated line. `amount` is positive for a debit.
pub struct StoredLine {
    pub entity_id: Uuid,
    pub account_id: Uuid,
    pub amount: Decimal,
}

/// Adjustments belong to the whole group, so they need access to all of it.
pub fn require_group_currency(access: &Access) -> ApiResult<Currency> {
    if access.has_partial_scope() {
        return Err(ApiError::forbidden(
            "Consolidation adjustments need access to all entities. Ask an Admin for access.",
        ));
    }
    access.group_currency.ok_or_else(|| ApiError::conflict("no_entity", "There is no entity to consolidate yet."))
}

pub async fn post_adjustment(
    tx: &mut WriteTransaction,
    input: &NewConsolidationAdjustment,
) -> ApiResult<ConsolidationAdjustment> {
    let currency = require_group_currency(&tx.access())?;
    check_group_month_open(&tx.access(), *input.date, "Choose a date in an open month.")?;
    let lines = resolve_lines(tx, &input.lines, currency).await?;
    let id = queries::insert_adjustment(tx, input, &lines).await?;
    let adjustment = queries::get_adjustment(tx, id).await?;
    tx.record_event(build_event(AuditAction::Post, &adjustment));
    Ok(adjustment)
}

pub async fn void_adjustment(
    tx: &mut WriteTransaction,
    id: Uuid,
    reason: Option<&str>,
) -> ApiResult<ConsolidationAdjustment> {
    let before = queries::get_adjustment(tx, id).await?;
    if before.status == EntryStatus::Void {
        return Err(ApiError::conflict("adjustment_void", format!("{} is already void.", before.number)));
    }
    check_group_month_open(&tx.access(), before.date, "Post an opposite adjustment in an open month.")?;
    queries::mark_void(tx, id).await?;
    let adjustment = queries::get_adjustment(tx, id).await?;
    tx.record_event(build_event(AuditAction::Void, &adjustment).with_before(&before).with_reason(reason));
    Ok(adjustment)
}

/// The group's month is closed once every active entity has closed it.
fn check_group_month_open(access: &Access, date: NaiveDate, advice: &str) -> ApiResult<()> {
    if access.list_entities().iter().any(|entity| entity.archived_on.is_none() && !is_date_closed(entity, date)) {
        return Ok(());
    }
    let message = format!("Every entity has closed {}. {advice}", Month::containing(date).format_name());
    Err(ApiError::conflict("period_closed", &message).with_field_error("date", message))
}

async fn resolve_lines(
    tx: &mut WriteTransaction,
    inputs: &[NewConsolidationAdjustmentLine],
    currency: Currency,
) -> ApiResult<Vec<StoredLine>> {
    if !(2..=MAX_LINE_COUNT).contains(&inputs.len()) {
        return Err(ApiError::invalid_field("lines", format!("Use from 2 to {MAX_LINE_COUNT} lines.")));
    }
    let entity_ids = tx.access().list_entity_ids();
    let accounts = list_accounts(tx, &entity_ids).await?;
    let mut lines = Vec::new();
    for (index, input) in inputs.iter().enumerate() {
        let refuse = |field: &str, message: &str| ApiError::invalid_field(format!("lines.{index}.{field}"), message);
        let account = accounts.iter().find(|account| account.id == input.account_id);
        let account = account.ok_or_else(|| refuse("accountId", "Choose an account of this organization."))?;
        let [debit, credit] = [input.debit, input.credit].map(|amount| amount.map_or(Decimal::ZERO, Decimal::from));
        if debit.min(credit) != Decimal::ZERO || debit == credit {
            return Err(refuse("debit", "Enter either a debit or a credit above zero."));
        }
        if !currency.can_represent(debit - credit) {
            let message = format!("{currency} amounts have at most {} decimals.", currency.decimal_count());
            return Err(refuse(if credit.is_zero() { "debit" } else { "credit" }, &message));
        }
        lines.push(StoredLine { entity_id: account.entity_id, account_id: account.id, amount: debit - credit });
    }
    let difference: Decimal = lines.iter().map(|line| line.amount).sum();
    if !difference.is_zero() {
        let message =
            format!("Out of balance by {}. Debits must equal credits.", currency.format_amount(difference.abs()));
        return Err(ApiError::conflict("entry_unbalanced", message));
    }
    Ok(lines)
}

fn build_event(action: AuditAction, adjustment: &ConsolidationAdjustment) -> NewEvent {
    NewEvent::new(action, RecordType::ConsolidationAdjustment, adjustment.id, &adjustment.number).with_after(adjustment)
}
