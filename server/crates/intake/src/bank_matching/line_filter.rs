//! Selects the IDs of a bank account's unmatched journal lines.

use ledgerspan_books::banking::BankAccount;
use ledgerspan_domain::calendar::DateRange;
use ledgerspan_platform::{database::build_search_pattern, transaction::ReadTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

/// `Digits` and `Word` can select more lines than match, and take a word from `normalize_keyword`.
#[derive(Clone, Copy)]
pub enum LineFilter<'a> {
    All,
    Amount(Decimal),
    /// The amount or the entry's number contains them.
    Digits(&'a str),
    /// The memo, a reference or the party's name contains it.
    Word(&'a str),
}

/// Reading `void_date` would look up every line's entry, so the result includes the reversals of void entries.
pub async fn list_unmatched_line_ids(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    range: DateRange,
    filter: LineFilter<'_>,
) -> sqlx::Result<Vec<Uuid>> {
    let (mut amount, mut digit_pattern, mut line_ids) = (None, None, None);
    match filter {
        LineFilter::All => {}
        LineFilter::Amount(value) => amount = Some(value),
        // An entry's label is padded with zeros, and an amount's decimals can be.
        LineFilter::Digits(digits) => digit_pattern = Some(build_search_pattern(digits.trim_matches('0'))),
        LineFilter::Word(word) => line_ids = Some(list_line_ids_by_word(tx, account, word).await?),
    }
    let query = sqlx::query_scalar!(
        r#"SELECT array(
               SELECT id FROM bank_ledger_lines
               WHERE bank_account_id = $1 AND date BETWEEN $2 AND $3 AND match_id IS NULL AND reconciliation_id IS NULL
                   AND entry_id NOT IN (
                       SELECT id FROM journal_entries WHERE entity_id = $4 AND status = 'void' AND date BETWEEN $2 AND $3)
                   AND ($5::numeric IS NULL OR amount = $5)
                   AND ($6::text IS NULL OR amount::text LIKE $6 OR entry_number::text LIKE $6)
                   AND ($7::uuid[] IS NULL OR id = ANY($7))
           ) AS "ids!""#,
        account.id,
        range.from,
        range.to,
        account.entity_id,
        amount,
        digit_pattern,
        line_ids.as_deref(),
    );
    // A cached statement would get a generic plan, which ignores the filter and looks the account up for every line.
    query.persistent(false).fetch_one(tx.db()).await
}

/// `ILIKE` does not ignore accents, so a name or a memo that is not ASCII is always selected.
async fn list_line_ids_by_word(tx: &mut ReadTransaction, account: &BankAccount, word: &str) -> sqlx::Result<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        r#"WITH party AS MATERIALIZED (
               SELECT id FROM parties WHERE entity_id = $1 AND (name ILIKE $3 OR octet_length(name) <> length(name))
           ), entry AS (
               SELECT id FROM journal_entries WHERE entity_id = $1 AND (memo ILIKE $3 OR reference ILIKE $3)
               UNION ALL
               SELECT id FROM journal_entries WHERE entity_id = $1 AND (memo IS NULL OR octet_length(memo) <> length(memo))
               UNION ALL
               SELECT id FROM journal_entries WHERE entity_id = $1 AND party_id IN (TABLE party) AND EXISTS (TABLE party)
               UNION ALL
               SELECT entry_id FROM payments WHERE entity_id = $1 AND number || ' ' || coalesce(reference, '') ILIKE $3
               UNION ALL
               SELECT movement.entry_id FROM documents document JOIN document_movements movement ON document_id = document.id
               WHERE document.entity_id = $1 AND payment_id IS NOT NULL
                   AND coalesce(number, '') || ' ' || coalesce(reference, '') ILIKE $3
           )
           SELECT array(
               SELECT line.id FROM entry, LATERAL (SELECT id, account_id FROM journal_lines WHERE entry_id = entry.id OFFSET 0) line
               WHERE account_id = $2
           ) AS "ids!""#,
        account.entity_id,
        account.ledger_account_id,
        build_search_pattern(word),
    );
    query.persistent(false).fetch_one(tx.db()).await
}
