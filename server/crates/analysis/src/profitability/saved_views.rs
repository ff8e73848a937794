//! Named settings of the profitability screen, shared by the organization. A view holds no figures and no entity.

use chrono::NaiveDate;
use ledgerspan_domain::report_period::Comparison;
use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    database::violates_constraint,
    error::{ApiError, ApiResult},
    http::Name,
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{dimension::ProfitDimension, selection::ProfitFilters, views::matrix::ProfitMeasure};

const MAX_VIEW_COUNT: usize = 200;

#[derive(Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ProfitLayout {
    #[default]
    Ranking,
    Trend,
    Change,
    Pivot,
    Curve,
}

#[derive(Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", default)]
pub struct ProfitViewSettings {
    layout: ProfitLayout,
    dimension: ProfitDimension,
    across: Option<ProfitDimension>,
    measure: ProfitMeasure,
    /// Without dates, the view opens on the fiscal year to date.
    from: Option<NaiveDate>,
    to: Option<NaiveDate>,
    compare: Option<Comparison>,
    allocate: bool,
    excluded_pool_ids: Vec<Uuid>,
    losses_only: bool,
    filters: ProfitFilters,
}

#[derive(Deserialize, ToSchema)]
pub struct NewProfitView {
    name: Name,
    settings: ProfitViewSettings,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProfitView {
    id: Uuid,
    name: String,
    settings: ProfitViewSettings,
    allowed_actions: Vec<ProfitViewAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ProfitViewAction {
    Delete,
}

pub async fn list_views(tx: &mut ReadTransaction) -> ApiResult<Vec<ProfitView>> {
    let can_delete = tx.access().has_permission(Permission::ReportsManage);
    let rows = sqlx::query!(
        r#"SELECT id, name, settings AS "settings: Json<ProfitViewSettings>" FROM profitability_views
           WHERE organization_id = $1 ORDER BY lower(name), id"#,
        tx.organization_id(),
    )
    .fetch_all(tx.db())
    .await?;
    let views = rows.into_iter().map(|row| ProfitView {
        id: row.id,
        name: row.name,
        settings: row.settings.0,
        allowed_actions: can_delete.then_some(ProfitViewAction::Delete).into_iter().collect(),
    });
    Ok(views.collect())
}

pub async fn create_view(tx: &mut WriteTransaction, request: &NewProfitView) -> ApiResult<ProfitView> {
    if list_views(tx).await?.len() >= MAX_VIEW_COUNT {
        let message = format!("An organization can have {MAX_VIEW_COUNT} saved views. Delete one first.");
        return Err(ApiError::conflict("view_limit", message));
    }
    request.settings.filters.resolve(tx).await?;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO profitability_views (id, organization_id, name, settings) VALUES ($1, $2, $3, $4)",
        id,
        tx.organization_id(),
        *request.name,
        Json(&request.settings) as _,
    )
    .execute(tx.db())
    .await
    .map_err(|error| match violates_constraint(&error, "profitability_views_unique_name") {
        true => ApiError::invalid_field("name", "Another view has this name."),
        false => error.into(),
    })?;
    let view = get_view(tx, id).await?;
    tx.record_event(NewEvent::new(AuditAction::Create, RecordType::SavedView, id, &view.name).with_after(&view));
    Ok(view)
}

pub async fn delete_view(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let view = get_view(tx, id).await?;
    sqlx::query!("DELETE FROM profitability_views WHERE id = $1", id).execute(tx.db()).await?;
    tx.record_event(NewEvent::new(AuditAction::Delete, RecordType::SavedView, id, &view.name).with_before(&view));
    Ok(())
}

async fn get_view(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<ProfitView> {
    list_views(tx).await?.into_iter().find(|view| view.id == id).ok_or_else(ApiError::not_found)
}
