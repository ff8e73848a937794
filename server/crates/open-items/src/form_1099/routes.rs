use actix_web::{HttpResponse, Responder, get, post, web};
use chrono::Datelike;
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    http::{EntityQuery, Json, OrganizationPath, RouteRegistry},
    transaction::{Caller, Lock, Reply},
};
use ledgerspan_rendering::report::{FormatQuery, ReportFormat, ReportScope, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    filing::build_filing,
    readiness::{Form1099Readiness, get_readiness},
    thresholds::{Form1099Threshold, NewForm1099Threshold, save_threshold},
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct YearQuery {
    /// The calendar year. Defaults to the current one.
    year: Option<i32>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(get_form_1099_readiness).service(export_form_1099_filing).service(save_form_1099_threshold);
}

/// Get each 1099 payee's payments in a year against its threshold, and what is missing to file.
#[utoipa::path(
    tag = "form1099",
    params(OrganizationPath, EntityQuery, YearQuery),
    responses((status = 200, body = Form1099Readiness))
)]
#[get("/1099/readiness")]
async fn get_form_1099_readiness(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    query: web::Query<YearQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::BillsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    get_readiness(&mut tx, &scope, query.year.unwrap_or(scope.today.year())).await.map(web::Json)
}

/// Export the reportable payees with their full tax IDs.
///
/// `format` must name a file format, so that every answer is audited.
#[utoipa::path(
    tag = "form1099",
    params(OrganizationPath, EntityQuery, YearQuery, FormatQuery),
    responses((status = 200, description = "The file"))
)]
#[get("/1099/filing")]
async fn export_form_1099_filing(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    query: web::Query<YearQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::TaxIdsView).await?;
    tx.access().require(Permission::BillsView)?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    if output.format == ReportFormat::Json {
        return Err(ApiError::invalid_field("format", "Choose csv, xlsx or pdf."));
    }
    let report = build_filing(&mut tx, &scope, query.year.unwrap_or(scope.today.year())).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// Set a year's threshold for the whole organization.
#[utoipa::path(tag = "form1099", params(OrganizationPath), responses((status = 200, body = Form1099Threshold)))]
#[post("/1099/thresholds")]
async fn save_form_1099_threshold(caller: Caller, body: Json<NewForm1099Threshold>) -> ApiResult<Reply> {
    caller.write(Permission::TaxThresholdsManage, Lock::Organization, async |tx| save_threshold(tx, &body).await).await
}
