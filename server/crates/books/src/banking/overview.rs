//! Where each bank account stands: its balances, its unmatched lines and how far it is reconciled.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_platform::{
    access::Permission, database::collect_column, error::ApiResult, transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{BankAccount, statements::compute_statement_balances};

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum BankAccountAction {
    Edit,
    Import,
    Reconcile,
}

/// Amounts are in the account's currency, and negative for money owed.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankAccountOverview {
    #[serde(flatten)]
    pub account: BankAccount,
    pub ledger_balance: Decimal,
    /// The latest balance that a statement or reconciliation stated, with the lines since. Absent when none did.
    pub statement_balance: Option<Decimal>,
    pub statement_date: Option<NaiveDate>,
    pub has_lines: bool,
    pub unmatched_count: i64,
    pub reconciled_through: Option<NaiveDate>,
    pub open_reconciliation_id: Option<Uuid>,
    pub allowed_actions: Vec<BankAccountAction>,
}

pub async fn describe_accounts(
    tx: &mut ReadTransaction,
    accounts: Vec<BankAccount>,
) -> ApiResult<Vec<BankAccountOverview>> {
    let ids = collect_column(&accounts, |account| account.id);
    let rows = sqlx::query!(
        r#"SELECT
               CASE WHEN account.currency IS NULL
                   THEN (SELECT sum(debit - credit) FROM account_period_totals WHERE account_id = account.id)
                   ELSE (SELECT sum(amount) FROM journal_lines WHERE account_id = account.id)
               END AS ledger_balance,
               EXISTS (SELECT FROM bank_lines WHERE bank_account_id = bank.id) AS "has_lines!",
               (SELECT count(*) FROM bank_lines
                WHERE bank_account_id = bank.id AND match_id IS NULL AND NOT is_excluded) AS "unmatched_count!",
               (SELECT max(period_end) FROM reconciliations
                WHERE bank_account_id = bank.id AND status = 'done') AS reconciled_through,
               (SELECT id FROM reconciliations WHERE bank_account_id = bank.id AND status = 'open') AS open_id
           FROM unnest($1::uuid[]) WITH ORDINALITY requested (id, position)
           JOIN bank_accounts bank USING (id) JOIN accounts account ON account.id = bank.ledger_account_id
           ORDER BY position"#,
        &ids,
    )
    .fetch_all(tx.db())
    .await?;
    let balances = compute_statement_balances(tx, &ids, None).await?;
    let actions = [
        (BankAccountAction::Edit, Permission::BankingManage),
        (BankAccountAction::Import, Permission::ReconciliationsEdit),
        (BankAccountAction::Reconcile, Permission::ReconciliationsEdit),
    ];
    let access = tx.access();
    let allowed_actions: Vec<BankAccountAction> =
        actions.into_iter().filter(|(_, needed)| access.has_permission(*needed)).map(|(action, _)| action).collect();

    let overviews = accounts.into_iter().zip(rows).map(|(account, row)| BankAccountOverview {
        ledger_balance: account.currency.round(row.ledger_balance.unwrap_or_default()),
        statement_balance: balances.get(&account.id).map(|balance| account.currency.round(balance.amount)),
        statement_date: balances.get(&account.id).map(|balance| balance.date),
        has_lines: row.has_lines,
        unmatched_count: row.unmatched_count,
        reconciled_through: row.reconciled_through,
        open_reconciliation_id: row.open_id,
        allowed_actions: allowed_actions.clone(),
        account,
    });
    Ok(overviews.collect())
}

/// The number of unmatched bank lines by entity ID. An entity with none is left out.
pub async fn count_unmatched_lines(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> ApiResult<HashMap<Uuid, i64>> {
    let rows = sqlx::query!(
        r#"SELECT bank.entity_id, count(*) AS "line_count!"
           FROM bank_accounts bank JOIN bank_lines line ON line.bank_account_id = bank.id
           WHERE bank.entity_id = ANY($1) AND match_id IS NULL AND NOT is_excluded GROUP BY 1"#,
        entity_ids,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(rows.into_iter().map(|row| (row.entity_id, row.line_count)).collect())
}
