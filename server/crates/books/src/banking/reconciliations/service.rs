//! Starting, changing, finishing and undoing a reconciliation.

use chrono::NaiveDate;
use ledgerspan_domain::calendar::{Month, format_date};
use ledgerspan_platform::{
    audit::AuditAction,
    database::violates_constraint,
    error::{ApiError, ApiResult, check_version},
    http::{AccountingDate, Amount, Memo},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{Reconciliation, ReconciliationStatus, get_reconciliation};
use crate::{
    banking::{BankAccount, get_bank_account},
    ledger::{add_void_restriction, remove_void_restrictions},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewReconciliation {
    pub bank_account_id: Uuid,
    /// The statement's date.
    pub period_end: AccountingDate,
    /// Negative for money owed, as on a credit card.
    pub statement_balance: Amount,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReconciliationChanges {
    pub version: i32,
    pub period_end: Option<AccountingDate>,
    pub statement_balance: Option<Amount>,
}

#[derive(Deserialize, ToSchema)]
pub struct UndoReason {
    pub reason: Memo,
}

pub async fn start_reconciliation(tx: &mut WriteTransaction, input: &NewReconciliation) -> ApiResult<Reconciliation> {
    let account = get_bank_account(tx, input.bank_account_id).await?;
    check_statement(tx, &account, *input.period_end, *input.statement_balance).await?;
    let id = Uuid::now_v7();
    let row_count = sqlx::query!(
        "INSERT INTO reconciliations (id, organization_id, entity_id, bank_account_id, period_end, statement_balance, status)
         VALUES ($1, $2, $3, $4, $5, $6, 'open') ON CONFLICT DO NOTHING",
        id,
        tx.organization_id(),
        account.entity_id,
        account.id,
        *input.period_end,
        *input.statement_balance,
    )
    .execute(tx.db())
    .await?
    .rows_affected();
    if row_count == 0 {
        return Err(build_in_progress_error());
    }
    let reconciliation = get_reconciliation(tx, id).await?;
    tx.record_event(reconciliation.build_event(AuditAction::Create).with_after(&reconciliation));
    Ok(reconciliation)
}

pub async fn update_reconciliation(
    tx: &mut WriteTransaction,
    id: Uuid,
    changes: &ReconciliationChanges,
) -> ApiResult<Reconciliation> {
    let before = get_reconciliation(tx, id).await?;
    before.check_open()?;
    check_version(before.version, changes.version)?;
    let period_end = changes.period_end.map_or(before.period_end, NaiveDate::from);
    let balance = changes.statement_balance.map_or(before.statement_balance, Decimal::from);
    let account = get_bank_account(tx, before.bank_account_id).await?;
    check_statement(tx, &account, period_end, balance).await?;
    sqlx::query!(
        "UPDATE reconciliations SET period_end = $2, statement_balance = $3, version = version + 1 WHERE id = $1",
        id,
        period_end,
        balance,
    )
    .execute(tx.db())
    .await?;
    record_change(tx, &before, AuditAction::Update, None).await
}

/// Matches and cleared lines stay, for the next reconciliation.
pub async fn discard_reconciliation(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let reconciliation = get_reconciliation(tx, id).await?;
    reconciliation.check_open()?;
    sqlx::query!("DELETE FROM reconciliations WHERE id = $1", id).execute(tx.db()).await?;
    tx.record_event(reconciliation.build_event(AuditAction::Delete).with_before(&reconciliation));
    Ok(())
}

pub async fn finish_reconciliation(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<Reconciliation> {
    let before = get_reconciliation(tx, id).await?;
    before.check_open()?;
    if !before.difference.is_zero() {
        let difference = before.currency.format_amount(before.difference.abs());
        let message = format!("The difference is {difference}. Match or clear the remaining lines before you finish.");
        return Err(ApiError::conflict("reconciliation_unbalanced", message));
    }
    sqlx::query!(
        "UPDATE reconciliations SET status = 'done', finished_by = $2, finished_at = $3, version = version + 1 WHERE id = $1",
        id,
        tx.user_id(),
        tx.now(),
    )
    .execute(tx.db())
    .await?;
    let entry_ids = lock_lines(tx, &before).await?;
    let message = format!(
        "This is part of the reconciliation of {} to {}. An Admin must undo that first.",
        before.bank_account.name,
        format_date(before.period_end),
    );
    add_void_restriction(tx, before.entity_id, &entry_ids, id, &message).await?;
    record_change(tx, &before, AuditAction::Finish, None).await
}

/// Opens the latest finished reconciliation again, with its matches and cleared lines.
pub async fn undo_reconciliation(tx: &mut WriteTransaction, id: Uuid, reason: &str) -> ApiResult<Reconciliation> {
    let before = get_reconciliation(tx, id).await?;
    if reason.is_empty() {
        return Err(ApiError::invalid_field("reason", "Say why you are undoing it."));
    }
    if before.status != ReconciliationStatus::Done || !before.is_latest {
        return Err(ApiError::conflict("invalid_status", "Only the latest finished reconciliation can be undone."));
    }
    sqlx::query!(
        "WITH bank_side AS (UPDATE bank_lines SET reconciliation_id = NULL WHERE reconciliation_id = $1),
             ledger_side AS (UPDATE bank_clearings SET reconciliation_id = NULL WHERE reconciliation_id = $1)
         UPDATE reconciliations SET status = 'open', finished_by = NULL, finished_at = NULL, version = version + 1
         WHERE id = $1",
        id,
    )
    .execute(tx.db())
    .await
    .map_err(|error| {
        if violates_constraint(&error, "reconciliations_one_open") { build_in_progress_error() } else { error.into() }
    })?;
    remove_void_restrictions(tx, id).await?;
    record_change(tx, &before, AuditAction::Undo, Some(reason)).await
}

/// Assigns the cleared lines to the reconciliation, and returns the IDs of the entries that it depends on.
async fn lock_lines(tx: &mut WriteTransaction, reconciliation: &Reconciliation) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"WITH bank_side AS (
               UPDATE bank_lines SET reconciliation_id = $1
               WHERE bank_account_id = $2 AND date <= $3 AND match_id IS NOT NULL AND reconciliation_id IS NULL
               RETURNING match_id
           ), ledger_side AS (
               UPDATE bank_clearings clearing SET reconciliation_id = $1
               WHERE bank_account_id = $2 AND date <= $3 AND reconciliation_id IS NULL
                   AND NOT EXISTS (SELECT FROM bank_lines WHERE match_id = clearing.match_id AND date > $3)
                   AND NOT EXISTS (SELECT FROM bank_clearings WHERE match_id = clearing.match_id AND date > $3)
               RETURNING entry_id
           )
           SELECT entry_id AS "entry_id!" FROM ledger_side
           UNION SELECT entry_id FROM bank_clearings WHERE match_id IN (SELECT match_id FROM bank_side)"#,
        reconciliation.id,
        reconciliation.bank_account_id,
        reconciliation.period_end,
    )
    .fetch_all(tx.db())
    .await
}

async fn check_statement(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    period_end: NaiveDate,
    balance: Decimal,
) -> ApiResult<()> {
    if !account.currency.can_represent(balance) {
        let message = format!("Use at most {} decimals.", account.currency.decimal_count());
        return Err(ApiError::invalid_field("statementBalance", message));
    }
    if period_end > Month::containing(tx.get_entity(account.entity_id)?.get_today(tx.now())).last_day() {
        return Err(ApiError::invalid_field("periodEnd", "A statement can't be dated after this month."));
    }
    match find_reconciled_date(tx, account.id).await? {
        Some(date) if period_end <= date => {
            let message = format!("This account is reconciled through {}. Choose a later date.", format_date(date));
            Err(ApiError::invalid_field("periodEnd", message))
        }
        _ => Ok(()),
    }
}

/// The date of the account's latest finished reconciliation.
pub async fn find_reconciled_date(tx: &mut ReadTransaction, bank_account_id: Uuid) -> sqlx::Result<Option<NaiveDate>> {
    sqlx::query_scalar!(
        "SELECT max(period_end) FROM reconciliations WHERE bank_account_id = $1 AND status = 'done'",
        bank_account_id,
    )
    .fetch_one(tx.db())
    .await
}

pub async fn record_change(
    tx: &mut WriteTransaction,
    before: &Reconciliation,
    action: AuditAction,
    reason: Option<&str>,
) -> ApiResult<Reconciliation> {
    let after = get_reconciliation(tx, before.id).await?;
    tx.record_event(after.build_event(action).with_before(before).with_after(&after).with_reason(reason));
    Ok(after)
}

fn build_in_progress_error() -> ApiError {
    ApiError::conflict("reconciliation_in_progress", "This account has a reconciliation in progress. Discard it first.")
}
