//! One entity's journal entry, as a transaction or a correction shows it beside the others.

use chrono::NaiveDate;
use ledgerspan_books::ledger::{JournalLine, describe_lines, format_entry_number, load_lines};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{error::ApiResult, http::RecordReference, transaction::ReadTransaction};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntityEntry {
    pub entity: RecordReference,
    pub base_currency: Currency,
    pub entry_id: Uuid,
    /// As in `JE-0042`.
    pub entry_label: String,
    pub date: NaiveDate,
    pub lines: Vec<JournalLine>,
}

/// `entry_id` names a posted entry of one of the member's entities.
pub async fn describe_entry(tx: &mut ReadTransaction, entry_id: Uuid) -> ApiResult<EntityEntry> {
    let query =
        sqlx::query!(r#"SELECT entity_id, number AS "number!", date FROM journal_entries WHERE id = $1"#, entry_id);
    let entry = query.fetch_one(tx.db()).await?;
    let entity = tx.get_entity(entry.entity_id)?;
    let lines = load_lines(tx, entry_id).await?;
    Ok(EntityEntry {
        entity: entity.to_reference(),
        base_currency: entity.base_currency,
        entry_id,
        entry_label: format_entry_number(entry.number),
        date: entry.date,
        lines: describe_lines(tx, &entity, entry.date, &lines).await?,
    })
}
