use actix_web::{Responder, get, post, web};
use ledgerspan_domain::calendar::Month;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{
    listing::{self, Period, PeriodPage},
    readiness::{PeriodReadiness, assess_readiness},
    service::{self, CloseRequest, ReopenRequest},
};
use crate::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, SingleEntityQuery},
    transaction::{Caller, Lock, Reply},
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

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(list_periods).service(get_period_readiness).service(close_period).service(reopen_period);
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

/// Check whether a month is ready to close.
#[utoipa::path(tag = "periods", params(MonthPath, SingleEntityQuery), responses((status = 200, body = PeriodReadiness)))]
#[get("/periods/{month}/readiness")]
async fn get_period_readiness(
    caller: Caller,
    path: web::Path<MonthPath>,
    query: web::Query<SingleEntityQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::PeriodsView).await?;
    let entity = tx.get_entity(query.entity)?;
    assess_readiness(&mut tx, &entity, path.month).await.map(web::Json)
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
