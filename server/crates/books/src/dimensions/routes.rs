use actix_web::{Responder, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};

use super::{
    NewDimensionValue,
    named_records::{CLASSES, NamedRecord, NamedRecordChanges, NamedRecordFilter},
};

define_page!(ClassPage, NamedRecord);

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_classes).service(create_class).service(update_class);
}

/// List classes by name.
#[utoipa::path(
    tag = "dimensions",
    params(OrganizationPath, EntityQuery, NamedRecordFilter, PageQuery),
    responses((status = 200, body = ClassPage))
)]
#[get("/classes")]
async fn list_classes(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<NamedRecordFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::JobsView).await?;
    let (items, next_cursor) = CLASSES.list_records(&mut tx, scope.entity, &filter, &page).await?;
    Ok(web::Json(ClassPage { items, next_cursor }))
}

/// Add a class, which is a business activity.
#[utoipa::path(tag = "dimensions", params(OrganizationPath), responses((status = 201, body = NamedRecord)))]
#[post("/classes")]
async fn create_class(caller: Caller, body: Json<NewDimensionValue>) -> ApiResult<Reply> {
    let lock = Lock::Entity(body.entity_id);
    let reply = caller.write(Permission::JobsCreate, lock, async |tx| CLASSES.create_record(tx, &body).await).await?;
    Ok(reply.into_created())
}

/// Change or archive a class.
#[utoipa::path(tag = "dimensions", params(RecordPath), responses((status = 200, body = NamedRecord)))]
#[patch("/classes/{id}")]
async fn update_class(caller: Caller, path: web::Path<RecordPath>, body: Json<NamedRecordChanges>) -> ApiResult<Reply> {
    let lock = CLASSES.build_lock(path.id);
    caller.write(Permission::JobsEdit, lock, async |tx| CLASSES.update_record(tx, path.id, &body).await).await
}
