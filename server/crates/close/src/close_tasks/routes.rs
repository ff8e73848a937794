use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::Permission::{CloseTasksManage, PeriodsView},
    error::ApiResult,
    http::{Json, MemberReference, OrganizationPath, RecordPath, RouteRegistry, SingleEntityQuery},
    transaction::{Caller, Lock, Reply},
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{
    listing::{self, CloseTask},
    service::{self, CloseTaskChanges, CloseTaskSignOffRequest, NewCloseTask},
};

#[derive(Deserialize, IntoParams, ToSchema)]
#[into_params(parameter_in = Query)]
struct CloseTaskMonth {
    #[param(value_type = String)]
    month: Month,
}

#[derive(Serialize, ToSchema)]
struct CloseTaskList {
    items: Vec<CloseTask>,
    /// The members who can own a task.
    owners: Vec<MemberReference>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_close_tasks)
        .service(create_close_task)
        .service(update_close_task)
        .service(delete_close_task)
        .service(sign_off_close_task)
        .service(withdraw_close_task_sign_off);
}

fn build_lock(path: &RecordPath) -> Lock {
    Lock::Record { table: "close_tasks", id: path.id }
}

/// List an entity's close tasks for a month, soonest first.
#[utoipa::path(
    tag = "closeTasks",
    params(OrganizationPath, SingleEntityQuery, CloseTaskMonth),
    responses((status = 200, body = CloseTaskList))
)]
#[get("/close-tasks")]
async fn list_close_tasks(
    caller: Caller,
    scope: web::Query<SingleEntityQuery>,
    query: web::Query<CloseTaskMonth>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(PeriodsView).await?;
    let entity = tx.get_entity(scope.entity)?;
    let items = listing::list_tasks(&mut tx, &entity, query.month).await?;
    Ok(web::Json(CloseTaskList { items, owners: listing::list_owners(&mut tx, entity.id).await? }))
}

/// Add a task to an open month, and to every later one if it repeats.
#[utoipa::path(tag = "closeTasks", params(OrganizationPath), responses((status = 201, body = CloseTask)))]
#[post("/close-tasks")]
async fn create_close_task(caller: Caller, body: Json<NewCloseTask>) -> ApiResult<Reply> {
    let lock = Lock::Entity(body.entity_id);
    caller
        .write(CloseTasksManage, lock, async |tx| service::create_task(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Change a task.
#[utoipa::path(tag = "closeTasks", params(RecordPath), responses((status = 200, body = CloseTask)))]
#[patch("/close-tasks/{id}")]
async fn update_close_task(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<CloseTaskChanges>,
) -> ApiResult<Reply> {
    caller.write(CloseTasksManage, build_lock(&path), async |tx| service::update_task(tx, path.id, &body).await).await
}

/// Remove a task from a month and every later one.
#[utoipa::path(tag = "closeTasks", params(RecordPath, CloseTaskMonth), responses((status = 204, description = "Removed")))]
#[delete("/close-tasks/{id}")]
async fn delete_close_task(
    caller: Caller,
    path: web::Path<RecordPath>,
    query: web::Query<CloseTaskMonth>,
) -> ApiResult<Reply> {
    let lock = build_lock(&path);
    caller.write(CloseTasksManage, lock, async |tx| service::delete_task(tx, path.id, query.month).await).await
}

/// Sign off a task for one month.
#[utoipa::path(tag = "closeTasks", params(RecordPath), responses((status = 200, body = CloseTask)))]
#[post("/close-tasks/{id}/sign-off")]
async fn sign_off_close_task(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<CloseTaskSignOffRequest>,
) -> ApiResult<Reply> {
    caller.write(CloseTasksManage, build_lock(&path), async |tx| service::sign_off_task(tx, path.id, &body).await).await
}

/// Withdraw a task's sign-off for an open month.
#[utoipa::path(tag = "closeTasks", params(RecordPath), responses((status = 200, body = CloseTask)))]
#[post("/close-tasks/{id}/withdraw-sign-off")]
async fn withdraw_close_task_sign_off(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<CloseTaskMonth>,
) -> ApiResult<Reply> {
    let lock = build_lock(&path);
    caller.write(CloseTasksManage, lock, async |tx| service::withdraw_sign_off(tx, path.id, body.month).await).await
}
