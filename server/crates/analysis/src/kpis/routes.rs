use actix_web::{HttpResponse, Responder, get, patch, web};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, RouteRegistry},
    transaction::Caller,
};

use super::{
    selection::{self, KpiSelection},
    service::{self, KpiList},
};

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_kpis).service(update_kpis);
}

/// List the member's KPIs with today's values, their targets and their trends.
#[utoipa::path(tag = "command-center", params(OrganizationPath, EntityQuery), responses((status = 200, body = KpiList)))]
#[get("/kpis")]
async fn list_kpis(caller: Caller, query: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    service::list_kpis(&mut tx, query.entity).await.map(web::Json)
}

/// Replace the member's own KPIs, and their targets for `entity`. Like every personal preference, it is not audited.
#[utoipa::path(
    tag = "command-center",
    params(OrganizationPath, EntityQuery),
    responses((status = 204, description = "Saved"))
)]
#[patch("/kpis")]
async fn update_kpis(
    caller: Caller,
    query: web::Query<EntityQuery>,
    body: Json<KpiSelection>,
) -> ApiResult<HttpResponse> {
    caller.check_not_previewing()?;
    let access = caller.read(Permission::ReportsView).await?.access();
    access.resolve_entity_ids(query.entity)?;
    selection::store_selection(&caller.user.state.pool, &access, query.entity, &body).await?;
    Ok(HttpResponse::NoContent().finish())
}
