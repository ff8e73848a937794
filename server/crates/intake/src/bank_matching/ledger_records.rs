//! The unmatched journal lines of a bank account, as records for the matcher.
//!
//! The app lists suggestions again after each match, and a backlog can have tens of thousands of lines. So each request
//! reads which lines are unmatched, and a cache holds their records.

use std::sync::{Arc, LazyLock};

use ledgerspan_books::{banking::BankAccount, ledger::format_entry_number};
use ledgerspan_domain::{bank_matching::MatchKind, calendar::DateRange};
use ledgerspan_platform::transaction::ReadTransaction;
use quick_cache::{Weighter, sync::Cache};
use uuid::Uuid;

use super::record::{MatchRecord, PreparedRecord};

const MAX_CACHE_BYTE_COUNT: usize = 32 << 20;
/// Estimates of the memory of a record, and of one of its texts, apart from their characters.
const RECORD_BYTE_COUNT: usize = 400;
const TEXT_BYTE_COUNT: usize = 80;

static CACHE: LazyLock<Cache<CacheKey, Arc<PreparedRecord>, RecordWeighter>> = LazyLock::new(|| {
    Cache::with_weighter(MAX_CACHE_BYTE_COUNT / RECORD_BYTE_COUNT, MAX_CACHE_BYTE_COUNT as u64, RecordWeighter)
});

#[derive(Clone, PartialEq, Eq, Hash)]
struct CacheKey {
    /// The bank account's `ledger_text_version`, which triggers renew when a text of its records changes.
    text_version: Uuid,
    line_id: Uuid,
}

#[derive(Clone)]
struct RecordWeighter;

impl Weighter<CacheKey, Arc<PreparedRecord>> for RecordWeighter {
    fn weight(&self, _: &CacheKey, prepared: &Arc<PreparedRecord>) -> u64 {
        let MatchRecord { label, name, references, .. } = &prepared.record;
        // A text is held as written, as a key and in the search text.
        let text_sizes = references.iter().chain([label, name]).map(|text| TEXT_BYTE_COUNT + 3 * text.len());
        (RECORD_BYTE_COUNT + text_sizes.sum::<usize>()) as u64
    }
}

/// The lines in `range`, or only those among `ids`, by date and ID.
pub async fn load_ledger_records(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    range: DateRange,
    ids: Option<&[Uuid]>,
) -> sqlx::Result<Vec<Arc<PreparedRecord>>> {
    let line_ids = list_unmatched_line_ids(tx, account, range, ids).await?;
    let query = sqlx::query_scalar!("SELECT ledger_text_version FROM bank_accounts WHERE id = $1", account.id);
    let text_version = query.fetch_one(tx.db()).await?;
    let (mut records, mut missing_ids) = (Vec::new(), Vec::new());
    for line_id in line_ids {
        match CACHE.get(&CacheKey { text_version, line_id }) {
            Some(prepared) => records.push(prepared),
            None => missing_ids.push(line_id),
        }
    }
    for record in select_records(tx, account, &missing_ids).await? {
        let prepared = Arc::new(PreparedRecord::new(record, account.currency));
        CACHE.insert(CacheKey { text_version, line_id: prepared.record.id }, Arc::clone(&prepared));
        records.push(prepared);
    }
    records.sort_by_cached_key(|prepared| (prepared.record.date, prepared.record.id));
    Ok(records)
}

/// `bank_ledger_lines` would look up every line's entry. So the result includes lines that move no money and the reversals
/// of void entries. Neither can change, so `select_records` always leaves them out and they are never cached.
async fn list_unmatched_line_ids(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    range: DateRange,
    ids: Option<&[Uuid]>,
) -> sqlx::Result<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        r#"SELECT array(
               SELECT id FROM journal_lines line
               WHERE account_id = $1 AND date BETWEEN $2 AND $3 AND ($4::uuid[] IS NULL OR id = ANY($4))
                   AND NOT EXISTS (
                       SELECT FROM bank_clearings
                       WHERE journal_line_id = line.id AND (match_id IS NOT NULL OR reconciliation_id IS NOT NULL))
                   AND entry_id NOT IN (
                       SELECT id FROM journal_entries WHERE entity_id = $5 AND status = 'void' AND date BETWEEN $2 AND $3)
           ) AS "ids!""#,
        account.ledger_account_id,
        range.from,
        range.to,
        ids,
        account.entity_id,
    );
    // A cached statement would get a generic plan, which ignores `ids`.
    query.persistent(false).fetch_one(tx.db()).await
}

async fn select_records(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    line_ids: &[Uuid],
) -> sqlx::Result<Vec<MatchRecord>> {
    if line_ids.is_empty() {
        return Ok(Vec::new());
    }
    sqlx::query!(
        r#"SELECT id AS "id!", entry_number AS "entry_number!", date AS "date!", amount AS "amount!", reference,
                  coalesce((SELECT name FROM parties WHERE id = party_id), memo, '') AS "name!",
                  CASE WHEN source = 'payment' THEN array_remove(array(
                      SELECT unnest(ARRAY[document.number, document.reference, payment.reference])
                      FROM document_movements movement JOIN documents document ON document.id = document_id
                      JOIN payments payment ON payment.id = payment_id WHERE movement.entry_id = line.entry_id
                  ), NULL) END AS document_references
           FROM unnest((SELECT $1::uuid[])) requested (id) JOIN bank_ledger_lines line USING (id)
           WHERE void_date IS NULL"#,
        line_ids,
    )
    .map(|row| MatchRecord {
        id: row.id,
        kind: MatchKind::Ledger,
        label: format_entry_number(row.entry_number),
        name: row.name,
        date: row.date,
        amount: account.currency.round(row.amount),
        currency: account.currency,
        party_id: None,
        references: row.document_references.into_iter().flatten().chain(row.reference).collect(),
    })
    .fetch_all(tx.db())
    .await
}
