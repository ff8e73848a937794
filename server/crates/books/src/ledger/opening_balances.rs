use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_platform::transaction::ReadTransaction;
use rust_decimal::Decimal;
use uuid::Uuid;

/// By account ID, the date and amount of each opening balance that an import posted and nobody has voided.
pub async fn load_opening_balances(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
) -> sqlx::Result<HashMap<Uuid, (NaiveDate, Decimal)>> {
    let query = sqlx::query!(
        "SELECT account_id, entry.date, base_amount
         FROM journal_entries entry JOIN journal_lines ON entry_id = entry.id
         WHERE entry.entity_id = $1 AND entry.source = 'opening' AND source_id IS NULL AND status = 'posted'
             AND reversed_entry_id IS NULL",
        entity_id,
    );
    Ok(query.fetch_all(tx.db()).await?.iter().map(|row| (row.account_id, (row.date, row.base_amount))).collect())
}
