use actix_web::{
    HttpResponse, Responder, delete, get, patch, post,
    web::{self, Query},
};
use ledgerspan_domain::account::AccountSubtype;
use ledgerspan_financials::statements::load_lines;
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, ReadTransaction, Reply},
};
use ledgerspan_rendering::report::{DateRangeQuery, FormatQuery, ReportFormat, ReportScope, respond_with_report};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{
    definition::Definition,
    layout::{CustomReportResult, build_report},
    saved_reports::{self, CustomReport, CustomReportChanges, NewCustomReport},
};

define_page!(CustomReportPage, CustomReport);
define_page!(CustomReportAccountPage, CustomReportAccount);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_custom_reports)
        .service(list_custom_report_accounts)
        .service(preview_custom_report)
        .service(get_custom_report)
        .service(create_custom_report)
        .service(update_custom_report)
        .service(delete_custom_report)
        .service(pin_custom_report)
        .service(run_custom_report);
}

#[derive(Serialize, ToSchema)]
pub struct CustomReportAccount {
    code: String,
    name: String,
    subtype: AccountSubtype,
}

#[derive(Deserialize, ToSchema)]
struct CustomReportPreview {
    definition: Definition,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CustomReportPin {
    is_pinned: bool,
}

async fn run_definition(
    tx: &mut ReadTransaction,
    (entity, dates): (Query<EntityQuery>, Query<DateRangeQuery>),
    title: &str,
    definition: &Definition,
) -> ApiResult<CustomReportResult> {
    let scope = ReportScope::resolve(tx, entity.entity)?;
    let range = match dates.has_date() {
        true => dates.resolve(&scope)?,
        false => definition.period.get_range(scope.today, scope.fiscal_start_month),
    };
    build_report(tx, &scope, title, definition, range).await
}

/// List the member's own custom reports and the shared ones, in one page.
#[utoipa::path(tag = "custom-reports", params(OrganizationPath), responses((status = 200, body = CustomReportPage)))]
#[get("/custom-reports")]
async fn list_custom_reports(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    Ok(web::Json(CustomReportPage { items: saved_reports::list_visible_reports(&mut tx).await?, next_cursor: None }))
}

/// List the accounts that a row can name, merged across entities as in the statements, in one page.
#[utoipa::path(
    tag = "custom-reports",
    params(OrganizationPath, EntityQuery),
    responses((status = 200, body = CustomReportAccountPage))
)]
#[get("/custom-report-accounts")]
async fn list_custom_report_accounts(caller: Caller, query: Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let scope = ReportScope::resolve(&tx, query.entity)?;
    let lines = load_lines(&mut tx, &scope).await?.into_iter().filter(|line| line.calculation.is_none());
    let items =
        lines.map(|line| CustomReportAccount { code: line.code, name: line.name, subtype: line.subtype }).collect();
    Ok(web::Json(CustomReportAccountPage { items, next_cursor: None }))
}

/// Run a definition without saving it. Without dates, it covers its own `period`.
///
/// A fault is a 422 on a field such as `definition.rows.2.formula`.
#[utoipa::path(
    tag = "custom-reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery),
    responses((status = 200, body = CustomReportResult))
)]
#[post("/custom-reports/preview")]
async fn preview_custom_report(
    caller: Caller,
    query: (Query<EntityQuery>, Query<DateRangeQuery>),
    body: Json<CustomReportPreview>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    run_definition(&mut tx, query, "Preview", &body.definition).await.map(web::Json)
}

/// Get a custom report's definition.
#[utoipa::path(tag = "custom-reports", params(RecordPath), responses((status = 200, body = CustomReport)))]
#[get("/custom-reports/{id}")]
async fn get_custom_report(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    saved_reports::get_report(&mut tx, path.id).await.map(web::Json)
}

/// Save a custom report.
#[utoipa::path(tag = "custom-reports", params(OrganizationPath), responses((status = 201, body = CustomReport)))]
#[post("/custom-reports")]
async fn create_custom_report(caller: Caller, body: Json<NewCustomReport>) -> ApiResult<Reply> {
    caller
        .write(Permission::ReportsManage, Lock::Organization, async |tx| saved_reports::create_report(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Change a custom report that is the member's own or shared.
#[utoipa::path(tag = "custom-reports", params(RecordPath), responses((status = 200, body = CustomReport)))]
#[patch("/custom-reports/{id}")]
async fn update_custom_report(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<CustomReportChanges>,
) -> ApiResult<Reply> {
    caller
        .write(Permission::ReportsManage, Lock::Organization, async |tx| {
            saved_reports::update_report(tx, path.id, &body).await
        })
        .await
}

/// Delete a custom report that is the member's own or shared.
#[utoipa::path(tag = "custom-reports", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/custom-reports/{id}")]
async fn delete_custom_report(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(Permission::ReportsManage, Lock::Organization, async |tx| {
            saved_reports::delete_report(tx, path.id).await
        })
        .await
}

/// Pin or unpin a custom report, for this member only.
#[utoipa::path(tag = "custom-reports", params(RecordPath), responses((status = 204, description = "Saved")))]
#[post("/custom-reports/{id}/pin")]
async fn pin_custom_report(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<CustomReportPin>,
) -> ApiResult<HttpResponse> {
    caller.check_not_previewing()?;
    let mut tx = caller.read(Permission::ReportsView).await?;
    let (report, access) = (saved_reports::get_report(&mut tx, path.id).await?, tx.access());
    drop(tx);
    saved_reports::set_pinned(&caller.user.state.pool, &access, report.id, body.is_pinned).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Run a saved custom report over the member's own entities. Without dates, it covers its own `period`.
#[utoipa::path(
    tag = "custom-reports",
    params(RecordPath, EntityQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = CustomReportResult))
)]
#[get("/reports/custom/{id}")]
async fn run_custom_report(
    caller: Caller,
    path: web::Path<RecordPath>,
    query: (Query<EntityQuery>, Query<DateRangeQuery>),
    output: Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let saved = saved_reports::get_report(&mut tx, path.id).await?;
    let result = run_definition(&mut tx, query, &saved.name, &saved.definition).await?;
    match output.format {
        ReportFormat::Json => Ok(HttpResponse::Ok().json(result)),
        format => respond_with_report(&caller, tx, result.report, format).await,
    }
}
