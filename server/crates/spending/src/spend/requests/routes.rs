use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::{
        Permission::{SpendApprove, SpendCreate, SpendPay, SpendView},
        Requirement,
    },
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry},
    transaction::{Caller, Lock, Reply},
};
use uuid::Uuid;

use super::{
    NewSpendRequest, SpendRequestDetail,
    listing::{self, SpendFilter, SpendRequestPage},
    service::{self, SpendRequestChanges},
    summary::{self, DecisionCounts, SpendSummary},
};

const READ: Requirement = Requirement::AnyOf(&[SpendView, SpendCreate, SpendApprove, SpendPay]);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_spend_requests)
        .service(get_spend_summary)
        .service(count_spend_decisions)
        .service(get_spend_request)
        .service(create_spend_request)
        .service(update_spend_request)
        .service(delete_spend_request)
        .service(copy_spend_request);
}

pub fn lock_request(id: Uuid) -> Lock {
    Lock::Record { table: "spend_requests", id }
}

/// List requests. A member who may not see everyone's gets only their own.
#[utoipa::path(
    tag = "spend",
    params(OrganizationPath, EntityQuery, SpendFilter, PageQuery),
    responses((status = 200, body = SpendRequestPage))
)]
#[get("/spend")]
async fn list_spend_requests(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<SpendFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    listing::list_requests(&mut caller.read(READ).await?, scope.entity, &filter, &page).await.map(web::Json)
}

/// Count what waits for the member and what they wait for.
#[utoipa::path(tag = "spend", params(OrganizationPath, EntityQuery), responses((status = 200, body = SpendSummary)))]
#[get("/spend/summary")]
async fn get_spend_summary(caller: Caller, scope: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    summary::get_summary(&mut caller.read(READ).await?, scope.entity).await.map(web::Json)
}

/// Count the approved and the rejected requests.
#[utoipa::path(tag = "spend", params(OrganizationPath, EntityQuery), responses((status = 200, body = DecisionCounts)))]
#[get("/spend/decision-counts")]
async fn count_spend_decisions(caller: Caller, scope: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    summary::count_decisions(&mut caller.read(SpendApprove).await?, scope.entity).await.map(web::Json)
}

/// Get a request with its approval path, budget effect and activity.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 200, body = SpendRequestDetail)))]
#[get("/spend/{id}")]
async fn get_spend_request(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    service::get_request(&mut caller.read(READ).await?, path.id).await.map(web::Json)
}

/// Create a draft.
#[utoipa::path(tag = "spend", params(OrganizationPath), responses((status = 201, body = SpendRequestDetail)))]
#[post("/spend")]
async fn create_spend_request(caller: Caller, body: Json<NewSpendRequest>) -> ApiResult<Reply> {
    caller
        .write(SpendCreate, Lock::Entity(body.entity_id), async |tx| service::create_request(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Replace the caller's own request. Any change to a submitted one, except its description, restarts approval.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 200, body = SpendRequestDetail)))]
#[patch("/spend/{id}")]
async fn update_spend_request(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<SpendRequestChanges>,
) -> ApiResult<Reply> {
    caller.write(SpendCreate, lock_request(path.id), async |tx| service::update_request(tx, path.id, &body).await).await
}

/// Delete the caller's own draft.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/spend/{id}")]
async fn delete_spend_request(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(SpendCreate, lock_request(path.id), async |tx| service::delete_request(tx, path.id).await).await
}

/// Copy the caller's own request to a new draft, which needs its own approval.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 201, body = SpendRequestDetail)))]
#[post("/spend/{id}/copy")]
async fn copy_spend_request(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(SpendCreate, lock_request(path.id), async |tx| service::copy_request(tx, path.id).await)
        .await
        .map(Reply::into_created)
}
