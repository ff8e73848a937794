//! The stored runs of a month's revaluation.

use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_books::ledger::format_entry_number;
use ledgerspan_domain::{calendar::Month, currency::Currency};
use ledgerspan_platform::{
    access::Entity,
    database::collect_column,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::service::RevaluationItem;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevaluationRun {
    pub id: Uuid,
    pub date: NaiveDate,
    pub currency: Currency,
    /// Negative for a loss.
    pub gain: Decimal,
    /// The entry and its reversal are absent when the changes cancel out on every account.
    pub entry_id: Option<Uuid>,
    pub entry_name: Option<String>,
    pub reversal_id: Option<Uuid>,
    pub reversal_name: Option<String>,
    pub created_at: DateTime<Utc>,
}

/// The earliest first.
pub async fn list_runs(tx: &mut ReadTransaction, entity: &Entity, month: Month) -> sqlx::Result<Vec<RevaluationRun>> {
    let query = sqlx::query!(
        "SELECT id, gain, entry_id, reversal_entry_id, created_at,
             (SELECT number FROM journal_entries WHERE id = entry_id) AS entry_number,
             (SELECT number FROM journal_entries WHERE id = reversal_entry_id) AS reversal_number
         FROM revaluations WHERE entity_id = $1 AND month = $2 ORDER BY id",
        entity.id,
        month.first_day(),
    );
    let runs = query.fetch_all(tx.db()).await?.into_iter().map(|row| RevaluationRun {
        id: row.id,
        date: month.last_day(),
        currency: entity.base_currency,
        gain: entity.base_currency.round(row.gain),
        entry_id: row.entry_id,
        entry_name: row.entry_number.map(format_entry_number),
        reversal_id: row.reversal_entry_id,
        reversal_name: row.reversal_number.map(format_entry_number),
        created_at: row.created_at,
    });
    Ok(runs.collect())
}

/// `entry_ids` are those of the entry and its reversal.
pub async fn insert_run(
    tx: &mut WriteTransaction,
    id: Uuid,
    (entity_id, month): (Uuid, Month),
    entry_ids: Option<(Uuid, Uuid)>,
    items: &[&RevaluationItem],
) -> sqlx::Result<()> {
    let (entry_id, reversal_id) = entry_ids.unzip();
    sqlx::query!(
        "WITH run AS (
             INSERT INTO revaluations (organization_id, entity_id, id, month, gain, entry_id, reversal_entry_id, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         )
         INSERT INTO revaluation_items (organization_id, entity_id, revaluation_id, kind, record_id, account_id, currency, base_amount)
         SELECT $1, $2, $3, * FROM unnest($9::text[], $10::uuid[], $11::uuid[], $12::text[], $13::numeric[])",
        tx.organization_id(),
        entity_id,
        id,
        month.first_day(),
        items.iter().map(|item| item.adjustment).sum::<Decimal>(),
        entry_id,
        reversal_id,
        tx.now(),
        collect_column(items, |item| item.kind) as _,
        &collect_column(items, |item| item.key.record_id),
        &collect_column(items, |item| item.key.account_id),
        collect_column(items, |item| item.currency.code()) as _,
        &collect_column(items, |item| item.adjustment),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}
