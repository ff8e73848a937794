use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};

use super::{
    model::{NewOverheadPool, OverheadPool, OverheadPoolChanges},
    queries, service,
};

define_page!(OverheadPoolPage, OverheadPool);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_overhead_pools)
        .service(get_overhead_pool)
        .service(create_overhead_pool)
        .service(update_overhead_pool)
        .service(delete_overhead_pool);
}

/// List overhead pools, in one page.
#[utoipa::path(
    tag = "overhead-pools",
    params(OrganizationPath, EntityQuery),
    responses((status = 200, body = OverheadPoolPage))
)]
#[get("/overhead-pools")]
async fn list_overhead_pools(caller: Caller, scope: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    Ok(web::Json(OverheadPoolPage { items: queries::list_pools(&mut tx, &entity_ids).await?, next_cursor: None }))
}

/// Get an overhead pool.
#[utoipa::path(tag = "overhead-pools", params(RecordPath), responses((status = 200, body = OverheadPool)))]
#[get("/overhead-pools/{id}")]
async fn get_overhead_pool(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    Ok(web::Json(service::get_pool(&mut tx, path.id).await?))
}

/// Create an overhead pool.
#[utoipa::path(tag = "overhead-pools", params(OrganizationPath), responses((status = 201, body = OverheadPool)))]
#[post("/overhead-pools")]
async fn create_overhead_pool(caller: Caller, body: Json<NewOverheadPool>) -> ApiResult<Reply> {
    caller
        .write(Permission::ReportsManage, Lock::Entity(body.entity_id), async |tx| {
            service::create_pool(tx, &body).await
        })
        .await
        .map(Reply::into_created)
}

/// Replace an overhead pool's definition.
#[utoipa::path(tag = "overhead-pools", params(RecordPath), responses((status = 200, body = OverheadPool)))]
#[patch("/overhead-pools/{id}")]
async fn update_overhead_pool(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<OverheadPoolChanges>,
) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "overhead_pools", id: path.id };
    caller.write(Permission::ReportsManage, lock, async |tx| service::update_pool(tx, path.id, &body).await).await
}

/// Delete an overhead pool. Its accounts stay unassigned in reports.
#[utoipa::path(tag = "overhead-pools", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/overhead-pools/{id}")]
async fn delete_overhead_pool(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "overhead_pools", id: path.id };
    caller.write(Permission::ReportsManage, lock, async |tx| service::delete_pool(tx, path.id).await).await
}
