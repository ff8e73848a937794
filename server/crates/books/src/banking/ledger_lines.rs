//! The ledger's side of a bank account.

use chrono::NaiveDate;
use ledgerspan_platform::transaction::ReadTransaction;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::BankAccount;
use crate::ledger::format_entry_number;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BankLedgerLine {
    pub id: Uuid,
    pub entry_id: Uuid,
    /// As in `JE-0042`.
    pub entry_label: String,
    pub date: NaiveDate,
    /// In the bank account's currency, and positive for money in.
    pub amount: Decimal,
    pub memo: Option<String>,
    pub reference: Option<String>,
    pub party_name: Option<String>,
    pub is_cleared: bool,
    /// Absent on a line that was cleared by hand.
    pub match_id: Option<Uuid>,
    #[serde(skip)]
    pub is_reconciled: bool,
    /// Whether categorizing or transferring a bank line posted its entry.
    #[serde(skip)]
    pub is_from_bank_line: bool,
}

/// Every condition that is given must hold. Void entries and their reversals are always left out.
#[derive(Default)]
pub struct LedgerLineFilter<'a> {
    pub ids: Option<&'a [Uuid]>,
    /// Selects the lines up to this date that no reconciliation has locked.
    pub unreconciled_through: Option<NaiveDate>,
    pub is_cleared: Option<bool>,
    pub after: Option<(NaiveDate, Uuid)>,
    pub limit: Option<i64>,
}

/// Oldest first.
pub async fn select_ledger_lines(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    filter: LedgerLineFilter<'_>,
) -> sqlx::Result<Vec<BankLedgerLine>> {
    let (after_date, after_id) = filter.after.unzip();
    sqlx::query!(
        r#"SELECT line.id AS "id!", entry_id AS "entry_id!", entry_number AS "entry_number!", date AS "date!",
                  amount AS "amount!", memo, reference, (SELECT name FROM parties WHERE id = party_id) AS party_name,
                  is_cleared AS "is_cleared!", match_id, reconciliation_id IS NOT NULL AS "is_reconciled!",
                  source = 'bank' AND source_id IS NULL AS "is_from_bank_line!"
           FROM bank_ledger_lines line
           WHERE bank_account_id = $1 AND void_date IS NULL AND ($2::uuid[] IS NULL OR line.id = ANY($2))
               AND ($3::date IS NULL OR (date <= $3 AND reconciliation_id IS NULL))
               AND ($4::boolean IS NULL OR is_cleared = $4) AND ($5::date IS NULL OR (date, line.id) > ($5, $6))
           ORDER BY date, line.id LIMIT $7"#,
        account.id,
        filter.ids,
        filter.unreconciled_through,
        filter.is_cleared,
        after_date,
        after_id,
        filter.limit,
    )
    .map(|row| BankLedgerLine {
        id: row.id,
        entry_id: row.entry_id,
        entry_label: format_entry_number(row.entry_number),
        date: row.date,
        amount: account.currency.round(row.amount),
        memo: row.memo,
        reference: row.reference,
        party_name: row.party_name,
        is_cleared: row.is_cleared,
        match_id: row.match_id,
        is_reconciled: row.is_reconciled,
        is_from_bank_line: row.is_from_bank_line,
    })
    .fetch_all(tx.db())
    .await
}

pub async fn load_ledger_lines(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    ids: &[Uuid],
) -> sqlx::Result<Vec<BankLedgerLine>> {
    if ids.is_empty() {
        return Ok(Vec::new());
    }
    select_ledger_lines(tx, account, LedgerLineFilter { ids: Some(ids), ..LedgerLineFilter::default() }).await
}
