use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::{
        Permission::{BillsCreate, BillsEdit, BillsPost, BillsView, BillsVoid},
        Requirement,
    },
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, VoidReason},
    transaction::{Caller, Lock, Reply},
};

use super::{PreviewQuery, lock_document};
use crate::invoicing::{
    DocumentSide::Purchases,
    documents::{
        Document, DocumentInput,
        listing::{self, DocumentFilter, DocumentPage},
        service,
    },
};

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_bills)
        .service(get_bill)
        .service(preview_bill)
        .service(create_bill)
        .service(update_bill)
        .service(delete_bill)
        .service(duplicate_bill)
        .service(submit_bill)
        .service(post_bill)
        .service(void_bill);
}

/// List bills, vendor credits and overpayments.
#[utoipa::path(
    tag = "bills",
    params(OrganizationPath, EntityQuery, DocumentFilter, PageQuery),
    responses((status = 200, body = DocumentPage))
)]
#[get("/bills")]
async fn list_bills(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<DocumentFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    listing::list_documents(&mut caller.read(BillsView).await?, Purchases, scope.entity, &filter, &page)
        .await
        .map(web::Json)
}

/// Get a bill or a vendor credit.
#[utoipa::path(tag = "bills", params(RecordPath), responses((status = 200, body = Document)))]
#[get("/bills/{id}")]
async fn get_bill(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    service::get_document(&mut caller.read(BillsView).await?, Purchases, path.id).await.map(web::Json)
}

/// Work out the tax, totals and rate of a bill without saving it.
#[utoipa::path(tag = "bills", params(OrganizationPath, PreviewQuery), responses((status = 200, body = Document)))]
#[post("/bills/preview")]
async fn preview_bill(
    caller: Caller,
    query: web::Query<PreviewQuery>,
    body: Json<DocumentInput>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::AnyOf(&[BillsCreate, BillsEdit])).await?;
    service::preview_document(&mut tx, Purchases, query.document_id, &body).await.map(web::Json)
}

/// Create a draft bill or vendor credit.
#[utoipa::path(tag = "bills", params(OrganizationPath), responses((status = 201, body = Document)))]
#[post("/bills")]
async fn create_bill(caller: Caller, body: Json<DocumentInput>) -> ApiResult<Reply> {
    caller
        .write(BillsCreate, Lock::Entity(body.entity_id), async |tx| {
            service::create_document(tx, Purchases, &body).await
        })
        .await
        .map(Reply::into_created)
}

/// Replace a bill. Once posted, its amounts can change only while it is unpaid and its month is open.
#[utoipa::path(tag = "bills", params(RecordPath), responses((status = 200, body = Document)))]
#[patch("/bills/{id}")]
async fn update_bill(caller: Caller, path: web::Path<RecordPath>, body: Json<DocumentInput>) -> ApiResult<Reply> {
    caller
        .write(BillsEdit, lock_document(path.id), async |tx| {
            service::update_document(tx, Purchases, path.id, &body).await
        })
        .await
}

/// Delete a draft.
#[utoipa::path(tag = "bills", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/bills/{id}")]
async fn delete_bill(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(BillsEdit, lock_document(path.id), async |tx| service::delete_document(tx, Purchases, path.id).await)
        .await
}

/// Copy a bill to a new draft dated today.
#[utoipa::path(tag = "bills", params(RecordPath), responses((status = 201, body = Document)))]
#[post("/bills/{id}/duplicate")]
async fn duplicate_bill(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(BillsCreate, lock_document(path.id), async |tx| {
            service::duplicate_document(tx, Purchases, path.id).await
        })
        .await
        .map(Reply::into_created)
}

/// Ask for the approval that a draft bill needs before it can be posted.
#[utoipa::path(tag = "bills", params(RecordPath), responses((status = 200, body = Document)))]
#[post("/bills/{id}/submit")]
async fn submit_bill(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(BillsCreate, lock_document(path.id), async |tx| service::submit_document(tx, Purchases, path.id).await)
        .await
}

/// Number a draft and post it to the ledger.
#[utoipa::path(tag = "bills", params(RecordPath), responses((status = 200, body = Document)))]
#[post("/bills/{id}/post")]
async fn post_bill(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(BillsPost, lock_document(path.id), async |tx| service::post_document(tx, Purchases, path.id).await)
        .await
}

/// Void a bill that has no payments or credits, by posting its reversal.
#[utoipa::path(tag = "bills", params(RecordPath), responses((status = 200, body = Document)))]
#[post("/bills/{id}/void")]
async fn void_bill(caller: Caller, path: web::Path<RecordPath>, body: Json<VoidReason>) -> ApiResult<Reply> {
    caller
        .write(BillsVoid, lock_document(path.id), async |tx| {
            service::void_document(tx, Purchases, path.id, body.get_text()).await
        })
        .await
}
