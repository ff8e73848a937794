use actix_web::{
    Responder, get, patch, post,
    web::{self, Path, Query},
};
use ledgerspan_platform::{
    access::Permission::{AssetsDepreciate, AssetsManage, AssetsView},
    error::ApiResult,
    http::{
        EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, VoidReason, define_page, split_page,
    },
    transaction::{Caller, Lock, Reply},
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    acquisition::{self, NewFixedAsset},
    bill_lines::{self, AssetBillLine, BillLineSelection},
    depreciation::{self, DepreciationInput, DepreciationPreview},
    description::{self, FixedAsset, FixedAssetSchedule},
    disposal::{self, DisposalInput, DisposalPreview},
    runs::{self, DepreciationRun},
    service::{self, FixedAssetChanges, FixedAssetCounts},
    storage::{self, FixedAssetFilter},
};

define_page!(FixedAssetPage, FixedAsset);
define_page!(DepreciationRunPage, DepreciationRun);

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_fixed_assets).service(count_fixed_assets).service(list_asset_bill_lines);
    config.service(create_fixed_asset).service(get_fixed_asset).service(get_fixed_asset_schedule);
    config.service(update_fixed_asset).service(void_fixed_asset);
    config.service(preview_fixed_asset_disposal).service(dispose_fixed_asset).service(reinstate_fixed_asset);
    config.service(list_depreciation_runs).service(preview_depreciation_run);
    config.service(create_depreciation_run).service(void_depreciation_run);
}

fn lock_asset(path: &RecordPath) -> Lock {
    Lock::Record { table: "fixed_assets", id: path.id }
}

/// List fixed assets, newest first.
#[utoipa::path(
    tag = "fixed-assets",
    params(OrganizationPath, EntityQuery, FixedAssetFilter, PageQuery),
    responses((status = 200, body = FixedAssetPage))
)]
#[get("/fixed-assets")]
async fn list_fixed_assets(
    caller: Caller,
    scope: Query<EntityQuery>,
    filter: Query<FixedAssetFilter>,
    page: Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(AssetsView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let assets = storage::list_asset_page(&mut tx, &entity_ids, &filter, &page).await?;
    let (assets, next_cursor) = split_page(assets, &page, |asset| asset.id)?;
    Ok(web::Json(FixedAssetPage { items: description::describe_assets(&mut tx, &assets).await?, next_cursor }))
}

/// Count the assets by status, and those that need attention.
#[utoipa::path(
    tag = "fixed-assets",
    params(OrganizationPath, EntityQuery),
    responses((status = 200, body = FixedAssetCounts))
)]
#[get("/fixed-asset-counts")]
async fn count_fixed_assets(caller: Caller, scope: Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(AssetsView).await?;
    let entities = tx.access().resolve_entities(scope.entity)?;
    service::count_assets(&mut tx, &entities).await.map(web::Json)
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct BillQuery {
    /// Lists this bill's lines, its expensed ones too, instead of every bill's lines on fixed asset accounts.
    bill_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
struct AssetBillLineList {
    /// The newest 1,000.
    items: Vec<AssetBillLine>,
}

/// List the lines of posted bills that can become assets.
///
/// Also needs `bills.view`.
#[utoipa::path(
    tag = "fixed-assets",
    params(OrganizationPath, EntityQuery, BillQuery),
    responses((status = 200, body = AssetBillLineList))
)]
#[get("/fixed-asset-bill-lines")]
async fn list_asset_bill_lines(
    caller: Caller,
    scope: Query<EntityQuery>,
    query: Query<BillQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(AssetsManage).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let selection = query.bill_id.map_or(BillLineSelection::Capitalized, BillLineSelection::Bill);
    Ok(web::Json(AssetBillLineList { items: bill_lines::list_bill_lines(&mut tx, &entity_ids, selection).await? }))
}

/// Add an asset to the register.
#[utoipa::path(tag = "fixed-assets", params(OrganizationPath), responses((status = 201, body = FixedAsset)))]
#[post("/fixed-assets")]
async fn create_fixed_asset(caller: Caller, body: Json<NewFixedAsset>) -> ApiResult<Reply> {
    caller
        .write(AssetsManage, Lock::Entity(body.entity_id), async |tx| acquisition::create_asset(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Get an asset.
#[utoipa::path(tag = "fixed-assets", params(RecordPath), responses((status = 200, body = FixedAsset)))]
#[get("/fixed-assets/{id}")]
async fn get_fixed_asset(caller: Caller, path: Path<RecordPath>) -> ApiResult<impl Responder> {
    description::get_asset(&mut caller.read(AssetsView).await?, path.id).await.map(web::Json)
}

/// Get an asset's posted and planned depreciation, month by month.
#[utoipa::path(tag = "fixed-assets", params(RecordPath), responses((status = 200, body = FixedAssetSchedule)))]
#[get("/fixed-assets/{id}/schedule")]
async fn get_fixed_asset_schedule(caller: Caller, path: Path<RecordPath>) -> ApiResult<impl Responder> {
    description::get_schedule(&mut caller.read(AssetsView).await?, path.id).await.map(web::Json)
}

/// Change an asset's details or estimates.
#[utoipa::path(tag = "fixed-assets", params(RecordPath), responses((status = 200, body = FixedAsset)))]
#[patch("/fixed-assets/{id}")]
async fn update_fixed_asset(caller: Caller, path: Path<RecordPath>, body: Json<FixedAssetChanges>) -> ApiResult<Reply> {
    caller.write(AssetsManage, lock_asset(&path), async |tx| service::update_asset(tx, path.id, &body).await).await
}

/// Void an asset that has no posted depreciation.
#[utoipa::path(tag = "fixed-assets", params(RecordPath), responses((status = 200, body = FixedAsset)))]
#[post("/fixed-assets/{id}/void")]
async fn void_fixed_asset(caller: Caller, path: Path<RecordPath>, body: Json<VoidReason>) -> ApiResult<Reply> {
    caller
        .write(AssetsManage, lock_asset(&path), async |tx| service::void_asset(tx, path.id, body.get_text()).await)
        .await
}

/// Calculate the gain or loss of a disposal.
#[utoipa::path(tag = "fixed-assets", params(RecordPath), responses((status = 200, body = DisposalPreview)))]
#[post("/fixed-assets/{id}/dispose/preview")]
async fn preview_fixed_asset_disposal(
    caller: Caller,
    path: Path<RecordPath>,
    body: Json<DisposalInput>,
) -> ApiResult<impl Responder> {
    disposal::preview_disposal(&mut caller.read(AssetsManage).await?, path.id, &body).await.map(web::Json)
}

/// Sell or scrap an asset.
///
/// First posts its depreciation through the month before.
#[utoipa::path(tag = "fixed-assets", params(RecordPath), responses((status = 200, body = FixedAsset)))]
#[post("/fixed-assets/{id}/dispose")]
async fn dispose_fixed_asset(caller: Caller, path: Path<RecordPath>, body: Json<DisposalInput>) -> ApiResult<Reply> {
    caller.write(AssetsManage, lock_asset(&path), async |tx| disposal::dispose_asset(tx, path.id, &body).await).await
}

/// Undo an asset's disposal.
#[utoipa::path(tag = "fixed-assets", params(RecordPath), responses((status = 200, body = FixedAsset)))]
#[post("/fixed-assets/{id}/reinstate")]
async fn reinstate_fixed_asset(caller: Caller, path: Path<RecordPath>, body: Json<VoidReason>) -> ApiResult<Reply> {
    let reason = body.get_text();
    caller.write(AssetsManage, lock_asset(&path), async |tx| disposal::reinstate_asset(tx, path.id, reason).await).await
}

/// List depreciation runs, newest first.
#[utoipa::path(
    tag = "fixed-assets",
    params(OrganizationPath, EntityQuery, PageQuery),
    responses((status = 200, body = DepreciationRunPage))
)]
#[get("/depreciation-runs")]
async fn list_depreciation_runs(
    caller: Caller,
    scope: Query<EntityQuery>,
    page: Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(AssetsView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let (items, next_cursor) = split_page(runs::list_runs(&mut tx, &entity_ids, &page).await?, &page, |run| run.id)?;
    Ok(web::Json(DepreciationRunPage { items, next_cursor }))
}

/// Show what a depreciation run would post.
#[utoipa::path(tag = "fixed-assets", params(OrganizationPath), responses((status = 200, body = DepreciationPreview)))]
#[post("/depreciation-runs/preview")]
async fn preview_depreciation_run(caller: Caller, body: Json<DepreciationInput>) -> ApiResult<impl Responder> {
    depreciation::preview_depreciation(&mut caller.read(AssetsDepreciate).await?, &body).await.map(web::Json)
}

/// Post every charge through a month that is not posted yet.
///
/// Answers 409 `nothing_due` when there is none.
#[utoipa::path(tag = "fixed-assets", params(OrganizationPath), responses((status = 201, body = DepreciationRun)))]
#[post("/depreciation-runs")]
async fn create_depreciation_run(caller: Caller, body: Json<DepreciationInput>) -> ApiResult<Reply> {
    let lock = Lock::Entity(body.entity_id);
    let reply = caller.write(AssetsDepreciate, lock, async |tx| depreciation::run_depreciation(tx, &body).await);
    reply.await.map(Reply::into_created)
}

/// Void a depreciation run that no later run or disposal builds on.
#[utoipa::path(tag = "fixed-assets", params(RecordPath), responses((status = 200, body = DepreciationRun)))]
#[post("/depreciation-runs/{id}/void")]
async fn void_depreciation_run(caller: Caller, path: Path<RecordPath>, body: Json<VoidReason>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "depreciation_runs", id: path.id };
    caller.write(AssetsDepreciate, lock, async |tx| runs::void_run(tx, path.id, body.get_text()).await).await
}
