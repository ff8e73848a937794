use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::{
        Permission::{InvoicesCreate, InvoicesEdit, InvoicesPost, InvoicesView, InvoicesVoid},
        Requirement,
    },
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, VoidReason, define_page},
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{PreviewQuery, lock_document};
use crate::invoicing::{
    DocumentSide::Sales,
    documents::{
        Document, DocumentInput,
        billable::{BillableItem, list_unbilled_items},
        listing::{self, DocumentFilter, DocumentPage},
        service,
    },
};

define_page!(BillableItemPage, BillableItem);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct CustomerQuery {
    customer_id: Uuid,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_invoices)
        .service(get_invoice)
        .service(preview_invoice)
        .service(create_invoice)
        .service(update_invoice)
        .service(delete_invoice)
        .service(duplicate_invoice)
        .service(list_billable_items)
        .service(post_invoice)
        .service(void_invoice);
}

/// List invoices, credit notes and overpayments.
#[utoipa::path(
    tag = "invoices",
    params(OrganizationPath, EntityQuery, DocumentFilter, PageQuery),
    responses((status = 200, body = DocumentPage))
)]
#[get("/invoices")]
async fn list_invoices(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<DocumentFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    listing::list_documents(&mut caller.read(InvoicesView).await?, Sales, scope.entity, &filter, &page)
        .await
        .map(web::Json)
}

/// Get an invoice or a credit note.
#[utoipa::path(tag = "invoices", params(RecordPath), responses((status = 200, body = Document)))]
#[get("/invoices/{id}")]
async fn get_invoice(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    service::get_document(&mut caller.read(InvoicesView).await?, Sales, path.id).await.map(web::Json)
}

/// Work out the tax, totals and rate of an invoice without saving it.
#[utoipa::path(tag = "invoices", params(OrganizationPath, PreviewQuery), responses((status = 200, body = Document)))]
#[post("/invoices/preview")]
async fn preview_invoice(
    caller: Caller,
    query: web::Query<PreviewQuery>,
    body: Json<DocumentInput>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::AnyOf(&[InvoicesCreate, InvoicesEdit])).await?;
    service::preview_document(&mut tx, Sales, query.document_id, &body).await.map(web::Json)
}

/// Create a draft invoice or credit note.
#[utoipa::path(tag = "invoices", params(OrganizationPath), responses((status = 201, body = Document)))]
#[post("/invoices")]
async fn create_invoice(caller: Caller, body: Json<DocumentInput>) -> ApiResult<Reply> {
    caller
        .write(InvoicesCreate, Lock::Entity(body.entity_id), async |tx| {
            service::create_document(tx, Sales, &body).await
        })
        .await
        .map(Reply::into_created)
}

/// Replace an invoice. Once posted, its amounts can change only while it is unpaid and its month is open.
#[utoipa::path(tag = "invoices", params(RecordPath), responses((status = 200, body = Document)))]
#[patch("/invoices/{id}")]
async fn update_invoice(caller: Caller, path: web::Path<RecordPath>, body: Json<DocumentInput>) -> ApiResult<Reply> {
    caller
        .write(InvoicesEdit, lock_document(path.id), async |tx| {
            service::update_document(tx, Sales, path.id, &body).await
        })
        .await
}

/// Delete a draft.
#[utoipa::path(tag = "invoices", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/invoices/{id}")]
async fn delete_invoice(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(InvoicesEdit, lock_document(path.id), async |tx| service::delete_document(tx, Sales, path.id).await)
        .await
}

/// Copy an invoice to a new draft dated today.
#[utoipa::path(tag = "invoices", params(RecordPath), responses((status = 201, body = Document)))]
#[post("/invoices/{id}/duplicate")]
async fn duplicate_invoice(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(InvoicesCreate, lock_document(path.id), async |tx| service::duplicate_document(tx, Sales, path.id).await)
        .await
        .map(Reply::into_created)
}

/// Number a draft and post it to the ledger.
#[utoipa::path(tag = "invoices", params(RecordPath), responses((status = 200, body = Document)))]
#[post("/invoices/{id}/post")]
async fn post_invoice(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(InvoicesPost, lock_document(path.id), async |tx| service::post_document(tx, Sales, path.id).await)
        .await
}

/// Void an invoice that has no payments or credits, by posting its reversal.
#[utoipa::path(tag = "invoices", params(RecordPath), responses((status = 200, body = Document)))]
#[post("/invoices/{id}/void")]
async fn void_invoice(caller: Caller, path: web::Path<RecordPath>, body: Json<VoidReason>) -> ApiResult<Reply> {
    caller
        .write(InvoicesVoid, lock_document(path.id), async |tx| {
            service::void_document(tx, Sales, path.id, body.get_text()).await
        })
        .await
}

/// List the oldest 1,000 of a customer's time entries and expenses that no invoice holds, in one page.
#[utoipa::path(tag = "invoices", params(OrganizationPath, CustomerQuery), responses((status = 200, body = BillableItemPage)))]
#[get("/billable-items")]
async fn list_billable_items(caller: Caller, query: web::Query<CustomerQuery>) -> ApiResult<impl Responder> {
    let items = list_unbilled_items(&mut caller.read(InvoicesCreate).await?, query.customer_id).await?;
    Ok(web::Json(BillableItemPage { items, next_cursor: None }))
}
