use actix_web::{HttpResponse, get, web};
use chrono::NaiveDate;
use ledgerspan_platform::{
    error::ApiResult,
    http::{AccountingDate, EntityQuery, EntityScope, OrganizationPath, RouteRegistry},
    transaction::Caller,
};
use ledgerspan_rendering::report::{FormatQuery, Report, ReportFormat, ReportScope, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::report::build_aging;
use crate::invoicing::DocumentSide;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct AgingQuery {
    /// The date that the aging is as of. Defaults to today.
    #[param(value_type = Option<NaiveDate>)]
    to: Option<AccountingDate>,
    /// Lists this party's documents instead of all parties.
    party_id: Option<Uuid>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(get_receivables_aging).service(get_payables_aging);
}

/// Get or export what customers owe, by days past due.
#[utoipa::path(
    tag = "aging",
    params(OrganizationPath, EntityQuery, AgingQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/ar-aging")]
async fn get_receivables_aging(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    query: web::Query<AgingQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    respond_with_aging(&caller, DocumentSide::Sales, entity.entity, &query, output.format).await
}

/// Get or export what is owed to vendors, by days past due.
#[utoipa::path(
    tag = "aging",
    params(OrganizationPath, EntityQuery, AgingQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/ap-aging")]
async fn get_payables_aging(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    query: web::Query<AgingQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    respond_with_aging(&caller, DocumentSide::Purchases, entity.entity, &query, output.format).await
}

async fn respond_with_aging(
    caller: &Caller,
    side: DocumentSide,
    entity: EntityScope,
    query: &AgingQuery,
    format: ReportFormat,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(side.get_rules().view).await?;
    let scope = ReportScope::resolve(&tx, entity)?;
    let report =
        build_aging(&mut tx, &scope, side, query.to.map_or(scope.today, NaiveDate::from), query.party_id).await?;
    respond_with_report(caller, tx, report, format).await
}
