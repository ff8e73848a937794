use actix_web::{HttpResponse, Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission::{InvoicesPost, InvoicesView, OrganizationManage},
    audit::AuditAction,
    error::{ApiError, ApiResult},
    http::{Json, Name, RecordPath, RouteRegistry, Upload, respond_with_file},
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use serde_json::json;
use utoipa::IntoParams;

use super::{
    details::{self, InvoiceDetails, InvoiceDetailsInput},
    mailings::{self, InvoiceMailing, InvoiceMailings, NewInvoiceMailing},
    pdf::{PDF_CONTENT_TYPE, PrintedInvoice},
};
use crate::invoicing::documents::routes::lock_document;

const MAX_LOGO_MEGABYTES: usize = 5;

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct LogoQuery {
    #[param(value_type = String)]
    file_name: Name,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_invoice_details)
        .service(update_invoice_details)
        .service(download_invoice_logo)
        .service(set_invoice_logo)
        .service(delete_invoice_logo)
        .service(download_invoice_pdf)
        .service(list_invoice_mailings)
        .service(send_invoice);
}

/// Get what an entity prints on its invoices.
#[utoipa::path(tag = "invoice-delivery", params(RecordPath), responses((status = 200, body = InvoiceDetails)))]
#[get("/entities/{id}/invoice-details")]
async fn get_invoice_details(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    details::get_details(&mut caller.read(OrganizationManage).await?, path.id).await.map(web::Json)
}

/// Replace an entity's invoice details, apart from the logo.
#[utoipa::path(tag = "invoice-delivery", params(RecordPath), responses((status = 200, body = InvoiceDetails)))]
#[patch("/entities/{id}/invoice-details")]
async fn update_invoice_details(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<InvoiceDetailsInput>,
) -> ApiResult<Reply> {
    caller
        .write(OrganizationManage, Lock::Entity(path.id), async |tx| details::update_details(tx, path.id, &body).await)
        .await
}

/// Download an entity's logo, as it is printed.
#[utoipa::path(
    tag = "invoice-delivery",
    params(RecordPath),
    responses((status = 200, description = "A JPEG file", content_type = "application/octet-stream"))
)]
#[get("/entities/{id}/invoice-logo")]
async fn download_invoice_logo(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<HttpResponse> {
    let logo = details::find_logo(&mut caller.read(OrganizationManage).await?, path.id).await?;
    Ok(respond_with_file("logo.jpg", "image/jpeg", logo.ok_or_else(ApiError::not_found)?))
}

/// Make the request's body, a PNG or JPEG file of at most 5 MB, an entity's logo.
#[utoipa::path(
    tag = "invoice-delivery",
    params(RecordPath, LogoQuery),
    request_body(content = String, content_type = "application/octet-stream"),
    responses((status = 200, body = InvoiceDetails))
)]
#[post("/entities/{id}/invoice-logo")]
async fn set_invoice_logo(
    caller: Caller,
    path: web::Path<RecordPath>,
    query: web::Query<LogoQuery>,
    content: Upload<MAX_LOGO_MEGABYTES>,
) -> ApiResult<Reply> {
    caller
        .write(OrganizationManage, Lock::Entity(path.id), async |tx| {
            details::set_logo(tx, path.id, &query.file_name, content.0.clone()).await
        })
        .await
}

/// Remove an entity's logo.
#[utoipa::path(tag = "invoice-delivery", params(RecordPath), responses((status = 200, body = InvoiceDetails)))]
#[delete("/entities/{id}/invoice-logo")]
async fn delete_invoice_logo(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(OrganizationManage, Lock::Entity(path.id), async |tx| details::delete_logo(tx, path.id).await).await
}

/// Download an invoice or a credit note as a PDF. A draft or a void one is marked as such.
#[utoipa::path(
    tag = "invoice-delivery",
    params(RecordPath),
    responses((status = 200, description = "A PDF file", content_type = "application/octet-stream"))
)]
#[get("/invoices/{id}/pdf")]
async fn download_invoice_pdf(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(InvoicesView).await?;
    let invoice = PrintedInvoice::load(&mut tx, path.id).await?;
    let (now, file_name) = (tx.now(), invoice.get_file_name());
    caller.record_read(tx, invoice.build_event(AuditAction::Export).with_after(&json!({"format": "PDF"}))).await?;
    Ok(respond_with_file(&file_name, PDF_CONTENT_TYPE, invoice.write_file(now).await?))
}

/// List when and to whom an invoice was e-mailed.
#[utoipa::path(tag = "invoice-delivery", params(RecordPath), responses((status = 200, body = InvoiceMailings)))]
#[get("/invoices/{id}/mailings")]
async fn list_invoice_mailings(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    mailings::list_mailings(&mut caller.read(InvoicesView).await?, path.id).await.map(web::Json)
}

/// E-mail a posted invoice or credit note, with its PDF attached.
#[utoipa::path(tag = "invoice-delivery", params(RecordPath), responses((status = 201, body = InvoiceMailing)))]
#[post("/invoices/{id}/mailings")]
async fn send_invoice(caller: Caller, path: web::Path<RecordPath>, body: Json<NewInvoiceMailing>) -> ApiResult<Reply> {
    caller
        .write(InvoicesPost, lock_document(path.id), async |tx| mailings::send_invoice(tx, path.id, &body).await)
        .await
        .map(Reply::into_created)
}
