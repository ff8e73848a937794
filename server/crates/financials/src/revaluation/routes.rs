use actix_web::{Responder, get, post, web};
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{Json, RouteRegistry, SingleEntityQuery},
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::service::{self, Revaluation};

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(get_revaluation).service(post_revaluation);
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct RevaluationPath {
    pub org_id: Uuid,
    /// As in `2026-03`.
    #[param(value_type = String)]
    pub month: Month,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RevaluationRequest {
    entity_id: Uuid,
}

/// Preview a month's revaluation by document, bank account and intercompany balance, with its earlier runs.
#[utoipa::path(
    tag = "revaluations",
    params(RevaluationPath, SingleEntityQuery),
    responses((status = 200, body = Revaluation))
)]
#[get("/revaluations/{month}")]
async fn get_revaluation(
    caller: Caller,
    path: web::Path<RevaluationPath>,
    query: web::Query<SingleEntityQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::RevaluationsView).await?;
    service::get_revaluation(&mut tx, query.entity, path.month).await.map(web::Json)
}

/// Revalue at the month's end, and reverse on the 1st of the next.
///
/// A second run posts only the difference. With none, the answer is 409 `nothing_to_revalue`.
#[utoipa::path(tag = "revaluations", params(RevaluationPath), responses((status = 201, body = Revaluation)))]
#[post("/revaluations/{month}")]
async fn post_revaluation(
    caller: Caller,
    path: web::Path<RevaluationPath>,
    body: Json<RevaluationRequest>,
) -> ApiResult<Reply> {
    caller
        .write(Permission::RevaluationsPost, Lock::Entity(body.entity_id), async |tx| {
            service::post_revaluation(tx, body.entity_id, path.month).await
        })
        .await
        .map(Reply::into_created)
}
