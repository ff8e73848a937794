use actix_web::{HttpResponse, Responder, get, post, web};
use ledgerspan_platform::{
    access::{Permission, Requirement},
    audit::RecordType,
    error::ApiResult,
    http::{EntityQuery, OrganizationPath, PageQuery, RecordPath, RouteRegistry},
    progress::Progress,
    transaction::Caller,
};
use ledgerspan_rendering::report::{FormatQuery, Report, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    date_filter::DateFilter,
    export,
    log::{self, AuditEventPage, AuditFilterOptions, LogFilter, TimeZoneQuery},
    since_close,
    verification::{self, AuditVerification, AuditVerificationStatus},
};

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_audit_events)
        .service(get_audit_filter_options)
        .service(list_record_history)
        .service(verify_audit_trail)
        .service(get_audit_verification)
        .service(get_audit_trail_report)
        .service(get_changed_since_close);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct RecordTypeQuery {
    /// The type of the record.
    entity_type: RecordType,
}

/// List the events of the records that the member may view, newest first.
#[utoipa::path(
    tag = "audit",
    params(OrganizationPath, LogFilter, DateFilter, TimeZoneQuery, PageQuery),
    responses((status = 200, body = AuditEventPage))
)]
#[get("/audit")]
async fn list_audit_events(
    caller: Caller,
    filter: web::Query<LogFilter>,
    dates: web::Query<DateFilter>,
    time_zone: web::Query<TimeZoneQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::AuditView).await?;
    let time_zone = time_zone.resolve(&tx)?;
    log::list_events(&mut tx, &filter, dates.resolve()?, time_zone, &page).await.map(web::Json)
}

/// List the members, record types and actions that the log can be filtered by.
#[utoipa::path(tag = "audit", params(OrganizationPath), responses((status = 200, body = AuditFilterOptions)))]
#[get("/audit/filters")]
async fn get_audit_filter_options(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::AuditView).await?;
    log::list_filter_options(&mut tx).await.map(web::Json)
}

/// List one record's events, newest first. It needs the permission to view that type of record, unless the record is
/// the member's own.
#[utoipa::path(
    tag = "audit",
    params(RecordPath, RecordTypeQuery, TimeZoneQuery, PageQuery),
    responses((status = 200, body = AuditEventPage))
)]
#[get("/audit/records/{id}")]
async fn list_record_history(
    caller: Caller,
    path: web::Path<RecordPath>,
    record: web::Query<RecordTypeQuery>,
    time_zone: web::Query<TimeZoneQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    let time_zone = time_zone.resolve(&tx)?;
    log::list_record_history(&mut tx, record.entity_type, path.id, time_zone, &page).await.map(web::Json)
}

/// Check the organization's chain, and the chain and posted entries of each of the member's entities. It reports
/// progress by request ID.
#[utoipa::path(tag = "audit", params(OrganizationPath), responses((status = 200, body = AuditVerification)))]
#[post("/audit/verify")]
async fn verify_audit_trail(caller: Caller, progress: Progress) -> ApiResult<impl Responder> {
    verification::verify_for_member(&caller, &progress).await.map(web::Json)
}

/// Get the result of the latest verification.
#[utoipa::path(tag = "audit", params(OrganizationPath), responses((status = 200, body = AuditVerificationStatus)))]
#[get("/audit/verification")]
async fn get_audit_verification(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::AuditView).await?;
    verification::get_status(&mut tx).await.map(web::Json)
}

/// Get the filtered log as a report, with the chain heads in its notes.
#[utoipa::path(
    tag = "audit",
    params(OrganizationPath, LogFilter, DateFilter, TimeZoneQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/audit-trail")]
async fn get_audit_trail_report(
    caller: Caller,
    filter: web::Query<LogFilter>,
    dates: web::Query<DateFilter>,
    time_zone: web::Query<TimeZoneQuery>,
    format: web::Query<FormatQuery>,
    progress: Progress,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::AuditView).await?;
    let time_zone = time_zone.resolve(&tx)?;
    let report = export::build_log_report(&mut tx, &filter, dates.resolve()?, time_zone, &progress).await?;
    respond_with_report(&caller, tx, report, format.format).await
}

/// Get what touched each month of the range after it was first closed, with the effect on its figures.
#[utoipa::path(
    tag = "audit",
    params(OrganizationPath, EntityQuery, DateFilter, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/changed-since-close")]
async fn get_changed_since_close(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    dates: web::Query<DateFilter>,
    format: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::AuditView).await?;
    tx.access().require(Permission::JournalsView)?;
    let report = since_close::build_report(&mut tx, entity.entity, dates.resolve()?).await?;
    respond_with_report(&caller, tx, report, format.format).await
}
