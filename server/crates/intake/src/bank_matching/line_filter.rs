//! Narrows a search over all of a bank account's journal lines by index, so that few records need to be loaded.

use ledgerspan_books::banking::BankAccount;
use ledgerspan_domain::calendar::DateRange;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

/// A filter can select more lines than match it.
pub enum LineFilter {
    Amount(DateRange, Decimal),
    /// A `LIKE` pattern for the amount or the entry's number.
    Number(DateRange, String),
    /// `ILIKE` patterns, of which the memo, a reference or the party's name matches any.
    Text(Vec<String>),
}

impl LineFilter {
    pub async fn list_line_ids(&self, tx: &mut ReadTransaction, account: &BankAccount) -> ApiResult<Vec<Uuid>> {
        match self {
            Self::Amount(range, amount) => list_by_number(tx, account, *range, Some(*amount), None).await,
            Self::Number(range, pattern) => list_by_number(tx, account, *range, None, Some(pattern)).await,
            Self::Text(patterns) => list_by_text(tx, account, patterns).await,
        }
    }
}

/// For an account in the base currency, the scan reads only `journal_lines_by_account`, which lacks the ID.
async fn list_by_number(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    range: DateRange,
    amount: Option<Decimal>,
    pattern: Option<&str>,
) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        r#"SELECT array(
               SELECT (SELECT id FROM journal_lines
                       WHERE (account_id, date, entry_number, line_number) = ($1, line.date, line.entry_number, line.line_number))
               FROM (
                   SELECT date, entry_number, line_number, CASE WHEN $4 THEN base_amount ELSE amount END AS amount
                   FROM journal_lines WHERE account_id = $1 AND date BETWEEN $2 AND $3
               ) line
               WHERE amount = $5 OR round(amount, $6)::text LIKE $7
                   OR (strpos($7, '.') = 0 AND '000' || entry_number::text LIKE $7)
           ) AS "ids!""#,
        account.ledger_account_id,
        range.from,
        range.to,
        account.currency == tx.get_entity(account.entity_id)?.base_currency,
        amount,
        account.currency.decimal_count() as i32,
        pattern,
    );
    // A cached statement would get a generic plan, which ignores the filter's values.
    Ok(query.persistent(false).fetch_one(tx.db()).await?)
}

/// `ILIKE` does not ignore accents, so a name or a memo that is not ASCII is always selected.
async fn list_by_text(tx: &mut ReadTransaction, account: &BankAccount, patterns: &[String]) -> ApiResult<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        r#"WITH party AS MATERIALIZED (
               SELECT id FROM parties WHERE entity_id = $1 AND (name ILIKE ANY($3) OR octet_length(name) <> length(name))
           ), entry AS (
               SELECT id FROM journal_entries WHERE entity_id = $1 AND (memo ILIKE ANY($3) OR reference ILIKE ANY($3))
               UNION ALL
               SELECT id FROM journal_entries
               WHERE entity_id = $1 AND (memo IS NULL OR sign(octet_length(memo) - length(memo)) = 1)
               UNION ALL
               SELECT id FROM journal_entries WHERE entity_id = $1 AND party_id IN (TABLE party) AND EXISTS (TABLE party)
               UNION ALL
               SELECT entry_id FROM payments WHERE entity_id = $1 AND number || ' ' || coalesce(reference, '') ILIKE ANY($3)
               UNION ALL
               SELECT movement.entry_id FROM documents document JOIN document_movements movement ON document_id = document.id
               WHERE document.entity_id = $1 AND payment_id IS NOT NULL
                   AND coalesce(number, '') || ' ' || coalesce(reference, '') ILIKE ANY($3)
           )
           SELECT array(
               SELECT line.id
               FROM entry, LATERAL (SELECT id, account_id FROM journal_lines WHERE entry_id = entry.id OFFSET 0) line
               WHERE account_id = $2
           ) AS "ids!""#,
        account.entity_id,
        account.ledger_account_id,
        patterns,
    );
    Ok(query.persistent(false).fetch_one(tx.db()).await?)
}
