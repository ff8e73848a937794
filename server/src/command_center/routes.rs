use actix_web::{Responder, get, web};
use utoipa_actix_web::service_config::ServiceConfig;

use super::service::{self, CommandCenter};
use crate::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, OrganizationPath},
    report::ReportScope,
    transaction::Caller,
};

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(get_command_center);
}

/// Get today's key figures with their comparisons, and twelve months of trends.
#[utoipa::path(tag = "reports", params(OrganizationPath, EntityQuery), responses((status = 200, body = CommandCenter)))]
#[get("/command-center")]
async fn get_command_center(caller: Caller, query: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let scope = ReportScope::resolve(&tx, query.entity)?;
    service::get_command_center(&mut tx, &scope).await.map(web::Json)
}
