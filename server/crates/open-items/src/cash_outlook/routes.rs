use actix_web::{HttpResponse, get, web};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, OrganizationPath, RouteRegistry},
    transaction::Caller,
};
use ledgerspan_rendering::report::{FormatQuery, Report, ReportScope, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    obligations::build_obligations,
    projection::{build_projection, build_week},
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ProjectionQuery {
    /// From 1 to 13. Lists that week's items instead of all weeks.
    week: Option<u64>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(get_upcoming_obligations).service(get_cash_projection);
}

/// Get or export the bills and approved reimbursements that are overdue or due within 30 days.
#[utoipa::path(
    tag = "cash-outlook",
    params(OrganizationPath, EntityQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/upcoming-obligations")]
async fn get_upcoming_obligations(
    caller: Caller,
    query: web::Query<EntityQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::BillsView).await?;
    let scope = ReportScope::resolve(&tx, query.entity)?;
    let report = build_obligations(&mut tx, &scope).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// Get or export cash over the next 13 weeks, from today's cash and open items.
#[utoipa::path(
    tag = "cash-outlook",
    params(OrganizationPath, EntityQuery, ProjectionQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/cash-projection")]
async fn get_cash_projection(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    query: web::Query<ProjectionQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    tx.access().require(Permission::InvoicesView)?;
    tx.access().require(Permission::BillsView)?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let report = match query.week {
        Some(week) => build_week(&mut tx, &scope, week).await?,
        None => build_projection(&mut tx, &scope).await?,
    };
    respond_with_report(&caller, tx, report, output.format).await
}
