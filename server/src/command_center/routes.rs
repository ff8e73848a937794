use actix_web::{Responder, get, web};
use ledgerspan_close::periods::CloseHealth;
use ledgerspan_platform::{
    access::{Permission, Requirement},
    error::ApiResult,
    http::{EntityQuery, OrganizationPath, RouteRegistry},
    transaction::Caller,
};
use ledgerspan_rendering::report::ReportScope;

use super::{
    attention::{self, Attention},
    close_health::get_current_health,
    service::{self, CommandCenter},
};

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(get_command_center).service(get_attention).service(get_close_health);
}

/// Get today's key figures with their comparisons, and twelve months of trends.
#[utoipa::path(tag = "reports", params(OrganizationPath, EntityQuery), responses((status = 200, body = CommandCenter)))]
#[get("/command-center")]
async fn get_command_center(caller: Caller, query: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let scope = ReportScope::resolve(&tx, query.entity)?;
    service::get_command_center(&mut tx, &scope).await.map(web::Json)
}

/// Count the overdue and due items that the member may see.
#[utoipa::path(tag = "command-center", params(OrganizationPath, EntityQuery), responses((status = 200, body = Attention)))]
#[get("/attention")]
async fn get_attention(caller: Caller, query: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    let scope = ReportScope::resolve(&tx, query.entity)?;
    attention::get_attention(&mut tx, &scope).await.map(web::Json)
}

/// Get the health score of last month, or of the current one once every entity has closed last month.
#[utoipa::path(tag = "command-center", params(OrganizationPath, EntityQuery), responses((status = 200, body = CloseHealth)))]
#[get("/close-health")]
async fn get_close_health(caller: Caller, query: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let scope = ReportScope::resolve(&tx, query.entity)?;
    get_current_health(&mut tx, &scope).await.map(web::Json)
}
