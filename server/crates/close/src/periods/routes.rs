use actix_web::{HttpResponse, Responder, get, post, web};
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RouteRegistry, SingleEntityQuery},
    progress::Progress,
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    board::{self, CloseBoard},
    listing::{self, Period, PeriodPage},
    package::respond_with_package,
    readiness::{PeriodReadiness, get_readiness},
    service::{self, CloseRequest, ReopenRequest},
    verification,
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct MonthPath {
    pub org_id: Uuid,
    /// As `YYYY-MM`.
    #[param(value_type = String)]
    pub month: Month,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct BoardQuery {
    /// The board's last month, as `YYYY-MM`. Defaults to the current one.
    #[param(value_type = Option<String>)]
    through: Option<Month>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct LedgerSelection {
    entity_id: Uuid,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_periods)
        .service(get_period)
        .service(get_period_readiness)
        .service(get_close_package)
        .service(close_period)
        .service(reopen_period)
        .service(get_close_board)
        .service(verify_ledger)
        .service(rebuild_ledger_summaries);
}

/// Closing freezes exchange rates, which are written under the organization's lock.
fn build_lock(entity_id: Uuid) -> Lock {
    Lock::OrganizationAndEntities(vec![entity_id])
}

/// List months with their status, newest first.
#[utoipa::path(
    tag = "periods",
    params(OrganizationPath, EntityQuery, PageQuery),
    responses((status = 200, body = PeriodPage))
)]
#[get("/periods")]
async fn list_periods(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::PeriodsView).await?;
    listing::list_periods(&mut tx, scope.entity, &page).await.map(web::Json)
}

/// Get one month of an entity.
#[utoipa::path(tag = "periods", params(MonthPath, SingleEntityQuery), responses((status = 200, body = Period)))]
#[get("/periods/{month}")]
async fn get_period(
    caller: Caller,
    path: web::Path<MonthPath>,
    query: web::Query<SingleEntityQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::PeriodsView).await?;
    let entity = tx.get_entity(query.entity)?;
    listing::get_period(&mut tx, &entity, path.month).await.map(web::Json)
}

/// Get a month's checklist, health score and readiness.
#[utoipa::path(tag = "periods", params(MonthPath, SingleEntityQuery), responses((status = 200, body = PeriodReadiness)))]
#[get("/periods/{month}/readiness")]
async fn get_period_readiness(
    caller: Caller,
    path: web::Path<MonthPath>,
    query: web::Query<SingleEntityQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::PeriodsView).await?;
    let entity = tx.get_entity(query.entity)?;
    get_readiness(&mut tx, &entity, path.month).await.map(web::Json)
}

/// Get a month's statements, checklists, reconciliations and audit chain heads as one PDF.
///
/// It also needs `reports.view` and `reports.export`, and is audited.
#[utoipa::path(
    tag = "periods",
    params(MonthPath, EntityQuery),
    responses((status = 200, content_type = "application/pdf", description = "The close package"))
)]
#[get("/periods/{month}/package")]
async fn get_close_package(
    caller: Caller,
    path: web::Path<MonthPath>,
    scope: web::Query<EntityQuery>,
) -> ApiResult<HttpResponse> {
    respond_with_package(&caller, scope.entity, path.month).await
}

/// Close a month and every earlier one.
///
/// Without the confirmation that it needs, answers 409 `period_not_ready` with the readiness in `details`.
#[utoipa::path(tag = "periods", params(MonthPath), responses((status = 200, body = Period)))]
#[post("/periods/{month}/close")]
async fn close_period(caller: Caller, path: web::Path<MonthPath>, body: Json<CloseRequest>) -> ApiResult<Reply> {
    let lock = build_lock(body.entity_id);
    caller.write(Permission::PeriodsClose, lock, async |tx| service::close_period(tx, path.month, &body).await).await
}

/// Reopen the latest closed month.
#[utoipa::path(tag = "periods", params(MonthPath), responses((status = 200, body = Period)))]
#[post("/periods/{month}/reopen")]
async fn reopen_period(caller: Caller, path: web::Path<MonthPath>, body: Json<ReopenRequest>) -> ApiResult<Reply> {
    let lock = build_lock(body.entity_id);
    caller.write(Permission::PeriodsClose, lock, async |tx| service::reopen_period(tx, path.month, &body).await).await
}

/// Get the health score and status of each entity for six months.
#[utoipa::path(
    tag = "periods",
    params(OrganizationPath, EntityQuery, BoardQuery),
    responses((status = 200, body = CloseBoard))
)]
#[get("/close-board")]
async fn get_close_board(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    query: web::Query<BoardQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::PeriodsView).await?;
    board::get_board(&mut tx, scope.entity, query.through).await.map(web::Json)
}

/// Verify an entity's audit chain and summaries in full. The checklists then show the result.
#[utoipa::path(tag = "periods", params(OrganizationPath), responses((status = 204, description = "Verified")))]
#[post("/ledger/verify")]
async fn verify_ledger(caller: Caller, body: Json<LedgerSelection>, progress: Progress) -> ApiResult<HttpResponse> {
    verification::verify_for_member(&caller, body.entity_id, &progress).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Recompute an entity's monthly summaries from its posted lines.
#[utoipa::path(tag = "periods", params(OrganizationPath), responses((status = 204, description = "Rebuilt")))]
#[post("/ledger/rebuild-summaries")]
async fn rebuild_ledger_summaries(caller: Caller, body: Json<LedgerSelection>) -> ApiResult<Reply> {
    let lock = Lock::Entity(body.entity_id);
    caller
        .write(Permission::PeriodsClose, lock, async |tx| verification::rebuild_summaries(tx, body.entity_id).await)
        .await
}
