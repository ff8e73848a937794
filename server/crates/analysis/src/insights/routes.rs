use actix_web::{HttpResponse, Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry},
    transaction::{Caller, Lock, ReadTransaction, Reply},
};
use ledgerspan_rendering::report::{FormatQuery, Report, ReportScope, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    explanations::{self, InsightExplanation, InsightExplanationChanges, NewInsightExplanation},
    export::build_insight_report,
    model::{InsightDetail, InsightPage},
    period::{InsightPeriod, InsightQuery},
    service,
    settings::{self, InsightSettings, InsightSettingsChanges},
};

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_insights)
        .service(get_insight)
        .service(get_insight_report)
        .service(get_insight_settings)
        .service(update_insight_settings)
        .service(create_insight_explanation)
        .service(update_insight_explanation)
        .service(delete_insight_explanation);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct InsightLineQuery {
    /// An insight's `line`.
    line: String,
}

async fn begin_read(
    caller: &Caller,
    entity: &EntityQuery,
    query: &InsightQuery,
) -> ApiResult<(ReadTransaction, ReportScope, InsightPeriod)> {
    let tx = caller.read(Permission::ReportsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let period = query.resolve(&tx.access(), &scope)?;
    Ok((tx, scope, period))
}

fn lock_explanation(id: Uuid) -> Lock {
    Lock::Record { table: "insight_explanations", id }
}

/// List the income and expense accounts that changed by more than both 10% and the organization's minimum.
#[utoipa::path(
    tag = "insights",
    params(OrganizationPath, EntityQuery, InsightQuery, PageQuery),
    responses((status = 200, body = InsightPage))
)]
#[get("/insights")]
async fn list_insights(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    query: web::Query<InsightQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let (mut tx, scope, period) = begin_read(&caller, &entity, &query).await?;
    service::list_insights(&mut tx, &scope, period, &page).await.map(web::Json)
}

/// Get one account's change with its contributors, its top transactions and twelve months of trend.
#[utoipa::path(
    tag = "insights",
    params(OrganizationPath, EntityQuery, InsightQuery, InsightLineQuery),
    responses((status = 200, body = InsightDetail))
)]
#[get("/insights/detail")]
async fn get_insight(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    query: web::Query<InsightQuery>,
    selection: web::Query<InsightLineQuery>,
) -> ApiResult<impl Responder> {
    let (mut tx, scope, period) = begin_read(&caller, &entity, &query).await?;
    service::get_insight(&mut tx, &scope, period, &selection.line).await.map(web::Json)
}

/// Get or export all of a month's insights with their explanations.
///
/// `totals` has `favorable` and `unfavorable`.
#[utoipa::path(
    tag = "insights",
    params(OrganizationPath, EntityQuery, InsightQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/insights")]
async fn get_insight_report(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    query: web::Query<InsightQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let (mut tx, scope, period) = begin_read(&caller, &entity, &query).await?;
    let report = build_insight_report(&mut tx, &scope, period).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// Get the organization's minimum change for an insight.
#[utoipa::path(tag = "insights", params(OrganizationPath), responses((status = 200, body = InsightSettings)))]
#[get("/insight-settings")]
async fn get_insight_settings(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    settings::get_settings(&mut tx).await.map(web::Json)
}

/// Set the organization's minimum change for an insight.
#[utoipa::path(tag = "insights", params(OrganizationPath), responses((status = 200, body = InsightSettings)))]
#[patch("/insight-settings")]
async fn update_insight_settings(caller: Caller, body: Json<InsightSettingsChanges>) -> ApiResult<Reply> {
    caller
        .write(Permission::InsightsExplain, Lock::Organization, async |tx| settings::update_settings(tx, &body).await)
        .await
}

/// Explain an account's result in a month, whether or not the month is closed.
#[utoipa::path(tag = "insights", params(OrganizationPath), responses((status = 201, body = InsightExplanation)))]
#[post("/insight-explanations")]
async fn create_insight_explanation(caller: Caller, body: Json<NewInsightExplanation>) -> ApiResult<Reply> {
    caller
        .write(Permission::InsightsExplain, Lock::Entity(body.entity_id), async |tx| {
            explanations::create_explanation(tx, &body).await
        })
        .await
        .map(Reply::into_created)
}

/// Edit one's own explanation.
#[utoipa::path(tag = "insights", params(RecordPath), responses((status = 200, body = InsightExplanation)))]
#[patch("/insight-explanations/{id}")]
async fn update_insight_explanation(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<InsightExplanationChanges>,
) -> ApiResult<Reply> {
    caller
        .write(Permission::InsightsExplain, lock_explanation(path.id), async |tx| {
            explanations::update_explanation(tx, path.id, &body).await
        })
        .await
}

/// Delete one's own explanation, or as an Admin anyone's.
#[utoipa::path(tag = "insights", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/insight-explanations/{id}")]
async fn delete_insight_explanation(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(Permission::InsightsExplain, lock_explanation(path.id), async |tx| {
            explanations::delete_explanation(tx, path.id).await
        })
        .await
}
