use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_platform::transaction::ReadTransaction;
use ledgerspan_trade::invoicing::aging::OpenItem;
use uuid::Uuid;

use crate::party_accounts::is_overdue;

/// A customer's word to pay, by `promised_date`, the invoices that were overdue on `date`.
#[derive(Clone, Copy)]
pub struct Promise {
    pub date: NaiveDate,
    pub promised_date: NaiveDate,
}

impl Promise {
    pub fn covers(&self, item: &OpenItem) -> bool {
        is_overdue(item, self.date)
    }
}

/// Each customer's latest promise, by party ID.
pub async fn load_promises(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> sqlx::Result<HashMap<Uuid, Promise>> {
    let query = sqlx::query!(
        r#"SELECT DISTINCT ON (party_id) party_id, date, promised_date AS "promised_date!" FROM reminders
           WHERE entity_id = ANY($1) AND promised_date IS NOT NULL ORDER BY party_id, id DESC"#,
        entity_ids,
    );
    let rows = query.fetch_all(tx.db()).await?;
    Ok(rows.iter().map(|row| (row.party_id, Promise { date: row.date, promised_date: row.promised_date })).collect())
}
