//! The dated changes to assets' cost and accumulated depreciation, which mirror their ledger lines.

use chrono::NaiveDate;
use ledgerspan_books::ledger::{get_first_open_date, reverse_entry};
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    database::collect_column,
    error::ApiResult,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum MovementKind {
    /// Brought in from a previous system.
    Opening,
    Addition,
    Depreciation,
    Disposal,
}

pub struct Movement {
    pub asset_id: Uuid,
    pub kind: MovementKind,
    pub date: NaiveDate,
    pub month: Option<Month>,
    pub cost: Decimal,
    pub accumulated: Decimal,
    pub entry_id: Option<Uuid>,
}

pub async fn insert_movements(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    run_id: Option<Uuid>,
    movements: &[Movement],
) -> sqlx::Result<()> {
    let asset_ids = collect_column(movements, |movement| movement.asset_id);
    sqlx::query!(
        "INSERT INTO fixed_asset_movements
             (organization_id, entity_id, run_id, asset_id, kind, date, month, cost, accumulated, entry_id)
         SELECT $1, $2, $3, *
         FROM unnest($4::uuid[], $5::text[], $6::date[], $7::date[], $8::numeric[], $9::numeric[], $10::uuid[])",
        tx.organization_id(),
        entity_id,
        run_id,
        &asset_ids,
        collect_column(movements, |movement| movement.kind) as _,
        &collect_column(movements, |movement| movement.date),
        collect_column(movements, |movement| movement.month.map(Month::first_day)) as _,
        &collect_column(movements, |movement| movement.cost),
        &collect_column(movements, |movement| movement.accumulated),
        collect_column(movements, |movement| movement.entry_id) as _,
    )
    .execute(tx.db())
    .await?;
    refresh_accumulated(tx, &asset_ids).await
}

/// Voids the entry, and offsets its movements on the date of the reversal. That is the first open day from the entry's
/// own, so that whatever replaces it cannot be dated earlier.
pub async fn reverse_posting(tx: &mut WriteTransaction, entry_id: Uuid, reason: Option<&str>) -> ApiResult<()> {
    let entry =
        sqlx::query!("SELECT entity_id, date FROM journal_entries WHERE id = $1", entry_id).fetch_one(tx.db()).await?;
    let date = get_first_open_date(&tx.get_entity(entry.entity_id)?, entry.date);
    let reversal = reverse_entry(tx, entry_id, Some(date), reason).await?;
    let asset_ids = sqlx::query_scalar!(
        "WITH original AS (UPDATE fixed_asset_movements SET is_reversed = true WHERE entry_id = $1 RETURNING *)
         INSERT INTO fixed_asset_movements
             (organization_id, entity_id, run_id, asset_id, kind, date, month, cost, accumulated, entry_id, is_reversed)
         SELECT organization_id, entity_id, run_id, asset_id, kind, $2, month, -cost, -accumulated, $3, true FROM original
         RETURNING asset_id",
        entry_id,
        reversal.date,
        reversal.id,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(refresh_accumulated(tx, &asset_ids).await?)
}

/// Offsets, on `date`, the movement whose amounts another record posted and which therefore has no entry to reverse.
pub async fn reverse_unposted_movement(tx: &mut WriteTransaction, asset_id: Uuid, date: NaiveDate) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH original AS (
             UPDATE fixed_asset_movements SET is_reversed = true WHERE asset_id = $1 AND entry_id IS NULL RETURNING *
         )
         INSERT INTO fixed_asset_movements (organization_id, entity_id, asset_id, kind, date, month, cost, accumulated, is_reversed)
         SELECT organization_id, entity_id, asset_id, kind, $2, month, -cost, -accumulated, true FROM original",
        asset_id,
        date,
    )
    .execute(tx.db())
    .await?;
    refresh_accumulated(tx, &[asset_id]).await
}

/// The asset's movements that are not reversed, in order.
pub async fn list_movements(tx: &mut ReadTransaction, asset_id: Uuid) -> sqlx::Result<Vec<Movement>> {
    sqlx::query_as!(
        Movement,
        r#"SELECT asset_id, kind AS "kind: MovementKind", date, month AS "month: Month", cost, accumulated, entry_id
           FROM fixed_asset_movements WHERE asset_id = $1 AND NOT is_reversed ORDER BY month, date"#,
        asset_id,
    )
    .fetch_all(tx.db())
    .await
}

async fn refresh_accumulated(tx: &mut WriteTransaction, asset_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE fixed_assets asset SET (accumulated, depreciated_through) = (
             SELECT coalesce(sum(accumulated), 0), max(month) FROM fixed_asset_movements
             WHERE asset_id = asset.id AND kind <> 'disposal' AND NOT is_reversed
         )
         WHERE id IN (SELECT unnest($1::uuid[]))",
        asset_ids,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}
