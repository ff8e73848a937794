use actix_web::{Responder, get, web};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{
    attention::{self, Attention},
    service::{self, CommandCenter},
};
use crate::{
    access::{Permission, Requirement},
    error::ApiResult,
    http::{EntityQuery, OrganizationPath},
    report::ReportScope,
    transaction::Caller,
};

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(get_command_center).service(get_attention);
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
