use actix_web::{HttpResponse, get, web::Query};
use ledgerspan_domain::spend::SpendGrouping;
use ledgerspan_platform::{
    access::Permission,
    database::force_custom_plans,
    error::ApiResult,
    http::{EntityQuery, Memo, OrganizationPath, RouteRegistry},
    transaction::{Caller, ReadTransaction},
};
use ledgerspan_rendering::report::{DateRangeQuery, FormatQuery, Report, ReportScope, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{approval_times, exceptions, grouped, selection::Selection};

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_spend_report)
        .service(get_spend_group_report)
        .service(get_approval_times_report)
        .service(get_approver_times_report)
        .service(get_spend_exceptions_report);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct GroupingQuery {
    #[param(inline)]
    group_by: SpendGrouping,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct GroupQuery {
    #[param(inline)]
    group_by: SpendGrouping,
    /// The `group` of a row's drill-down.
    #[param(value_type = String)]
    group: Memo,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ApproverQuery {
    approver_id: Uuid,
}

type CommonQuery = (Query<EntityQuery>, Query<DateRangeQuery>, Query<FormatQuery>);

async fn respond_with_spend_report(
    caller: Caller,
    (entity, dates, output): CommonQuery,
    get_report: impl AsyncFnOnce(&mut ReadTransaction, &Selection) -> ApiResult<Report>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::SpendView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let selection = Selection { range: dates.resolve(&scope)?, scope, format: output.format };
    // The best plan depends on the number of requests in the dates, so a cached generic plan must not be used.
    force_custom_plans(tx.db()).await?;
    let report = get_report(&mut tx, &selection).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// Get spend by account, vendor, member or job.
///
/// `totals` has `approved`, `committed`, `pending` and their sum, `amount`.
#[utoipa::path(
    tag = "spend-reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery, GroupingQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/spend")]
async fn get_spend_report(caller: Caller, common: CommonQuery, query: Query<GroupingQuery>) -> ApiResult<HttpResponse> {
    respond_with_spend_report(caller, common, async |tx, selection| {
        grouped::get_grouped_spend(tx, selection, query.group_by).await
    })
    .await
}

/// List the requests behind one row of the spend report.
#[utoipa::path(
    tag = "spend-reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery, GroupQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/spend-group")]
async fn get_spend_group_report(
    caller: Caller,
    common: CommonQuery,
    query: Query<GroupQuery>,
) -> ApiResult<HttpResponse> {
    respond_with_spend_report(caller, common, async |tx, selection| {
        grouped::get_group_requests(tx, selection, query.group_by, &query.group).await
    })
    .await
}

/// Get each approver's median and slowest time to approve.
#[utoipa::path(
    tag = "spend-reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/approval-times")]
async fn get_approval_times_report(caller: Caller, common: CommonQuery) -> ApiResult<HttpResponse> {
    respond_with_spend_report(caller, common, approval_times::get_approval_times).await
}

/// List one approver's approvals with their times.
#[utoipa::path(
    tag = "spend-reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery, ApproverQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/approver-times")]
async fn get_approver_times_report(
    caller: Caller,
    common: CommonQuery,
    query: Query<ApproverQuery>,
) -> ApiResult<HttpResponse> {
    respond_with_spend_report(caller, common, async |tx, selection| {
        approval_times::get_approver_times(tx, selection, query.approver_id).await
    })
    .await
}

/// List the requests that left the usual path.
///
/// `totals` has `flagged`, `escalated`, `delegated` and `rejected`.
#[utoipa::path(
    tag = "spend-reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/spend-exceptions")]
async fn get_spend_exceptions_report(caller: Caller, common: CommonQuery) -> ApiResult<HttpResponse> {
    respond_with_spend_report(caller, common, exceptions::get_exceptions).await
}
