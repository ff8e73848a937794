use actix_web::{HttpResponse, Responder, get, post, web};
use chrono::NaiveDate;
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{AccountingDate, EntityQuery, EntityScope, Json, OrganizationPath, RouteRegistry},
    transaction::{Caller, Lock, Reply},
};
use ledgerspan_rendering::report::{DateRangeQuery, FormatQuery, Report, ReportScope, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    conflicts::{DutyConflictReport, build_conflict_report},
    export::{build_conflict_export, build_review_export},
    review::{self, AccessReview, AccessReviewSignOff, NewAccessReviewSignOff},
};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ReviewQuery {
    /// Defaults to today.
    #[param(value_type = Option<NaiveDate>)]
    date: Option<AccountingDate>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_access_review)
        .service(export_access_review)
        .service(sign_off_access_review)
        .service(get_duty_conflicts)
        .service(export_duty_conflicts);
}

/// Get everyone's access and last activity at the end of a day, with the sign-offs.
#[utoipa::path(tag = "access-reviews", params(OrganizationPath, ReviewQuery), responses((status = 200, body = AccessReview)))]
#[get("/access-review")]
async fn get_access_review(caller: Caller, query: web::Query<ReviewQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::AccessReviewsView).await?;
    review::get_review(&mut tx, query.date.map(NaiveDate::from)).await.map(web::Json)
}

/// Get the access review as a report or a file.
#[utoipa::path(
    tag = "access-reviews",
    params(OrganizationPath, ReviewQuery, FormatQuery),
    responses((status = 200, body = Report)),
)]
#[get("/access-review/export")]
async fn export_access_review(
    caller: Caller,
    query: web::Query<ReviewQuery>,
    format: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::AccessReviewsView).await?;
    let scope = ReportScope::resolve(&tx, EntityScope::Consolidated)?;
    let review = review::get_review(&mut tx, query.date.map(NaiveDate::from)).await?;
    let report = build_review_export(&review, &scope, &tx.access());
    respond_with_report(&caller, tx, report, format.format).await
}

/// Record that the caller reviewed everyone's access as of a date.
#[utoipa::path(tag = "access-reviews", params(OrganizationPath), responses((status = 201, body = AccessReviewSignOff)))]
#[post("/access-review/sign-offs")]
async fn sign_off_access_review(caller: Caller, body: Json<NewAccessReviewSignOff>) -> ApiResult<Reply> {
    caller
        .write(Permission::AccessReviewsApprove, Lock::Organization, async |tx| {
            review::sign_off_review(tx, &body).await
        })
        .await
        .map(Reply::into_created)
}

/// Get who holds both duties of each conflict now, and who performed both on one record in a period.
#[utoipa::path(
    tag = "access-reviews",
    params(OrganizationPath, EntityQuery, DateRangeQuery),
    responses((status = 200, body = DutyConflictReport)),
)]
#[get("/duty-conflicts")]
async fn get_duty_conflicts(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    dates: web::Query<DateRangeQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::AccessReviewsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    build_conflict_report(&mut tx, &scope.list_entity_ids(), dates.resolve(&scope)?).await.map(web::Json)
}

/// Get the conflicting duties as a report or a file.
#[utoipa::path(
    tag = "access-reviews",
    params(OrganizationPath, EntityQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = Report)),
)]
#[get("/duty-conflicts/export")]
async fn export_duty_conflicts(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    dates: web::Query<DateRangeQuery>,
    format: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::AccessReviewsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let findings = build_conflict_report(&mut tx, &scope.list_entity_ids(), dates.resolve(&scope)?).await?;
    let report = build_conflict_export(&findings, &scope, &tx.access());
    respond_with_report(&caller, tx, report, format.format).await
}
