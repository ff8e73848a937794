//! Matching, unmatching and excluding one bank line.

use ledgerspan_books::{
    banking::{
        BankAccount,
        ledger_lines::load_ledger_lines,
        matches::{NewMatch, insert_matches},
    },
    ledger::MAX_LINE_COUNT,
};
use ledgerspan_domain::{bank_matching::MatchKind, calendar::format_date};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::Amount,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Deserialize;
use serde_json::{Value, json};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    lines::{BankLine, get_bank_line},
    postings::apply_rule,
    settlements::settle_records,
    storage::{BankLineStatus, StoredLine, delete_match, get_line, load_lines, update_line},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankLineMatch {
    /// `document` and `reimbursement` record the payment, `rule` categorizes the line, and `expense` only links it.
    pub kind: MatchKind,
    /// 1 to 1,000 records of that kind. Documents are paid in this order, and any excess becomes the party's credit.
    pub record_ids: Vec<Uuid>,
    /// For `ledger`: further bank lines, which add up to the journal lines together with this one.
    #[serde(default)]
    pub other_line_ids: Vec<Uuid>,
    /// For `document`: the bank's charge that the line includes.
    pub fee: Option<Amount>,
    /// For documents in another currency than the account: how much of them the line pays. Defaults to all.
    pub document_amount: Option<Amount>,
}

/// Runs `change` on a line of a locked entity, and records the event.
pub async fn change_line(
    tx: &mut WriteTransaction,
    id: Uuid,
    action: AuditAction,
    change: impl AsyncFnOnce(&mut WriteTransaction, &BankAccount, &StoredLine) -> ApiResult<()>,
) -> ApiResult<BankLine> {
    let (_, before) = get_bank_line(tx, id).await?;
    let (account, line) = get_line(tx, id).await?;
    change(tx, &account, &line).await?;
    let (_, after) = get_bank_line(tx, id).await?;
    let label = format!("{} on {}", account.currency.format_amount(line.amount), format_date(line.date));
    let event = NewEvent::new(action, RecordType::BankLine, id, label).with_entity(account.entity_id);
    tx.record_event(
        event.with_before(&build_snapshot(&account, &before)).with_after(&build_snapshot(&account, &after)),
    );
    Ok(after)
}

fn build_snapshot(account: &BankAccount, line: &BankLine) -> Value {
    let entry_labels = line.matched_lines.iter().map(|matched| matched.entry_label.as_str());
    let labels: Vec<&str> = entry_labels.chain(line.pending_expense.iter().map(|expense| &*expense.name)).collect();
    json!({
        "bankAccount": account.name,
        "description": line.description,
        "status": line.status,
        "matchedWith": (!labels.is_empty()).then(|| labels.join(", ")),
    })
}

pub async fn match_line(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    line: &StoredLine,
    input: &BankLineMatch,
) -> ApiResult<()> {
    line.check_unmatched()?;
    if !(1..=MAX_LINE_COUNT).contains(&input.record_ids.len()) || input.other_line_ids.len() >= MAX_LINE_COUNT {
        return Err(ApiError::invalid_field("recordIds", "Select 1 to 1,000 records."));
    }
    if input.kind != MatchKind::Ledger && !input.other_line_ids.is_empty() {
        return Err(ApiError::invalid_field("otherLineIds", "Several bank lines can only match posted entries."));
    }
    match input.kind {
        MatchKind::Ledger => match_ledger_lines(tx, account, line, input).await,
        MatchKind::Rule => apply_rule(tx, account, line, input.record_ids[0]).await,
        _ => settle_records(tx, account, line, input).await,
    }
}

async fn match_ledger_lines(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    line: &StoredLine,
    input: &BankLineMatch,
) -> ApiResult<()> {
    let bank_line_ids = [&[line.id], &input.other_line_ids[..]].concat();
    let bank_lines = load_lines(tx, account.id, &bank_line_ids).await?;
    if bank_lines.len() != bank_line_ids.len() {
        return Err(ApiError::invalid_field("otherLineIds", "Select each line once, all from this bank account."));
    }
    bank_lines.iter().try_for_each(StoredLine::check_unmatched)?;
    let bank_total: Decimal = bank_lines.iter().map(|line| line.amount).sum();
    let ledger_total = sum_unmatched_ledger_lines(tx, account, &input.record_ids, "recordIds").await?;
    if bank_total != ledger_total {
        let [bank_total, ledger_total] = [bank_total, ledger_total].map(|total| account.currency.format_amount(total));
        let message =
            format!("The bank shows {bank_total} and the selected entries {ledger_total}. They must be equal.");
        return Err(ApiError::conflict("match_unbalanced", message));
    }
    Ok(insert_matches(tx, account, &[NewMatch { bank_line_ids, journal_line_ids: input.record_ids.clone() }]).await?)
}

/// Refuses an ID that is not an unmatched journal line of the account. `field` holds the IDs in the request.
pub async fn sum_unmatched_ledger_lines(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    ids: &[Uuid],
    field: &str,
) -> ApiResult<Decimal> {
    let lines = load_ledger_lines(tx, account, ids).await?;
    if lines.len() != ids.len() {
        return Err(ApiError::invalid_field(field, "Select each entry once, all posted to this bank account."));
    }
    match lines.iter().find(|line| line.match_id.is_some() || line.is_reconciled) {
        Some(line) => Err(ApiError::conflict(
            "already_matched",
            format!("{} is already matched or reconciled.", line.entry_label),
        )),
        None => Ok(lines.iter().map(|line| line.amount).sum()),
    }
}

/// Releases every line of the match. What the match posted stays in the books.
pub async fn unmatch_line(tx: &mut WriteTransaction, line: &StoredLine) -> ApiResult<()> {
    match line.match_id {
        Some(match_id) if delete_match(tx, match_id).await? => Ok(()),
        Some(_) => Err(ApiError::conflict(
            "line_reconciled",
            "This match is part of a finished reconciliation. An Admin must undo that first.",
        )),
        None if line.expense_id.is_some() => Ok(update_line(tx, line.id, None, false).await?),
        None => Err(ApiError::conflict("invalid_status", "This line is not matched.")),
    }
}

pub async fn exclude_line(tx: &mut WriteTransaction, line: &StoredLine) -> ApiResult<()> {
    line.check_unmatched()?;
    Ok(update_line(tx, line.id, None, true).await?)
}

pub async fn restore_line(tx: &mut WriteTransaction, line: &StoredLine) -> ApiResult<()> {
    if line.status != BankLineStatus::Excluded {
        return Err(ApiError::conflict("invalid_status", "This line is not excluded."));
    }
    Ok(update_line(tx, line.id, None, false).await?)
}
