//! The record of each depreciation run, and its void.

use chrono::{DateTime, Utc};
use ledgerspan_books::numbering::take_record_number;
use ledgerspan_domain::{calendar::Month, currency::Currency};
use ledgerspan_platform::{
    access::{Entity, Permission},
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::PageQuery,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{depreciation::DueAsset, movements::reverse_posting};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum DepreciationRunStatus {
    Posted,
    Void,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DepreciationRunAction {
    Void,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DepreciationRun {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    /// The last month that the run covers.
    pub month: Month,
    pub status: DepreciationRunStatus,
    pub currency: Currency,
    pub total: Decimal,
    pub asset_count: i32,
    pub created_at: DateTime<Utc>,
    pub allowed_actions: Vec<DepreciationRunAction>,
}

impl DepreciationRun {
    fn build_event(&self, action: AuditAction) -> NewEvent {
        let event = NewEvent::new(action, RecordType::DepreciationRun, self.id, &self.number);
        event.with_entity(self.entity_id).with_after(self)
    }
}

/// Newest first; the cursor is an ID.
pub async fn list_runs(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    page: &PageQuery,
) -> ApiResult<Vec<DepreciationRun>> {
    Ok(select_runs(tx, entity_ids, None, page.decode_cursor()?, page.get_fetch_limit()).await?)
}

pub async fn insert_run(
    tx: &mut WriteTransaction,
    entity: &Entity,
    month: Month,
    due_assets: &[DueAsset],
) -> ApiResult<DepreciationRun> {
    let (id, number) = (Uuid::now_v7(), take_record_number(tx, entity.id, "DEP").await?);
    sqlx::query!(
        "INSERT INTO depreciation_runs (id, organization_id, entity_id, number, month, status, total, asset_count, created_at)
         VALUES ($1, $2, $3, $4, $5, 'posted', $6, $7, $8)",
        id,
        tx.organization_id(),
        entity.id,
        number,
        month.first_day(),
        due_assets.iter().map(DueAsset::sum_charges).sum::<Decimal>(),
        due_assets.len() as i32,
        tx.now(),
    )
    .execute(tx.db())
    .await?;
    let run = get_run(tx, id).await?;
    tx.record_event(run.build_event(AuditAction::Post));
    Ok(run)
}

/// Reverses the run's entries, which makes its charges due again.
pub async fn void_run(tx: &mut WriteTransaction, id: Uuid, reason: Option<&str>) -> ApiResult<DepreciationRun> {
    let before = get_run(tx, id).await?;
    if before.status == DepreciationRunStatus::Void {
        return Err(ApiError::conflict("invalid_status", format!("{} is already void.", before.number)));
    }
    check_nothing_follows(tx, id).await?;
    let query = sqlx::query_scalar!(
        r#"SELECT DISTINCT entry_id AS "entry_id!" FROM fixed_asset_movements WHERE run_id = $1 ORDER BY 1"#,
        id
    );
    for entry_id in query.fetch_all(tx.db()).await? {
        reverse_posting(tx, entry_id, reason).await?;
    }
    sqlx::query!("UPDATE depreciation_runs SET status = 'void' WHERE id = $1", id).execute(tx.db()).await?;
    let run = get_run(tx, id).await?;
    tx.record_event(run.build_event(AuditAction::Void).with_before(&before).with_reason(reason));
    Ok(run)
}

/// Later charges and disposals were calculated from this run's.
async fn check_nothing_follows(tx: &mut ReadTransaction, run_id: Uuid) -> ApiResult<()> {
    let dependent = sqlx::query!(
        r#"SELECT number, status = 'disposed' AS "is_disposed!"
           FROM (SELECT asset_id, max(month) AS month FROM fixed_asset_movements WHERE run_id = $1 GROUP BY asset_id) charged
           JOIN fixed_assets ON id = asset_id
           WHERE status = 'disposed' OR depreciated_through > charged.month ORDER BY id LIMIT 1"#,
        run_id,
    )
    .fetch_optional(tx.db())
    .await?;
    let message = match dependent {
        None => return Ok(()),
        Some(asset) if asset.is_disposed => format!("{} has since been disposed of. Undo that first.", asset.number),
        Some(asset) => format!("{} has later depreciation. Void the later runs first.", asset.number),
    };
    Err(ApiError::conflict("invalid_status", message))
}

async fn get_run(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<DepreciationRun> {
    let entity_ids = tx.access().list_entity_ids();
    select_runs(tx, &entity_ids, Some(id), None, 1).await?.pop().ok_or_else(ApiError::not_found)
}

async fn select_runs(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    id: Option<Uuid>,
    before_id: Option<Uuid>,
    limit: i64,
) -> sqlx::Result<Vec<DepreciationRun>> {
    let can_void = tx.access().has_permission(Permission::AssetsDepreciate);
    let rows = sqlx::query!(
        r#"SELECT run.id, entity_id, number, month AS "month: Month", status AS "status: DepreciationRunStatus",
                  base_currency AS "currency: Currency", total, asset_count, run.created_at
           FROM depreciation_runs run JOIN entities ON entities.id = entity_id
           WHERE entity_id = ANY($1) AND ($2::uuid IS NULL OR run.id = $2) AND ($3::uuid IS NULL OR run.id < $3)
           ORDER BY run.id DESC LIMIT $4"#,
        entity_ids,
        id,
        before_id,
        limit,
    )
    .fetch_all(tx.db())
    .await?;
    let runs = rows.into_iter().map(|row| DepreciationRun {
        id: row.id,
        entity_id: row.entity_id,
        number: row.number,
        month: row.month,
        status: row.status,
        currency: row.currency,
        total: row.currency.round(row.total),
        asset_count: row.asset_count,
        created_at: row.created_at,
        allowed_actions: Vec::from_iter(
            (can_void && row.status == DepreciationRunStatus::Posted).then_some(DepreciationRunAction::Void),
        ),
    });
    Ok(runs.collect())
}
