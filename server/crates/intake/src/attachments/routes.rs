use actix_web::{HttpResponse, Responder, delete, get, post, web};
use ledgerspan_platform::{
    error::ApiResult,
    http::{Name, OrganizationPath, RecordPath, RouteRegistry, Upload, define_page, respond_with_file},
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    Attachment, AttachmentRecordType, MAX_ATTACHMENT_MEGABYTES,
    owner::{CHANGE_REQUIREMENT, VIEW_REQUIREMENT},
    service,
};

define_page!(AttachmentPage, Attachment);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct OwnerQuery {
    #[param(inline)]
    record_type: AttachmentRecordType,
    record_id: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct FileQuery {
    #[param(value_type = String)]
    file_name: Name,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_attachments).service(add_attachment).service(download_attachment).service(delete_attachment);
}

/// List a record's attachments, in one page.
#[utoipa::path(tag = "attachments", params(OrganizationPath, OwnerQuery), responses((status = 200, body = AttachmentPage)))]
#[get("/attachments")]
async fn list_attachments(caller: Caller, owner: web::Query<OwnerQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(VIEW_REQUIREMENT).await?;
    let items = service::list_attachments(&mut tx, owner.record_type, owner.record_id).await?;
    Ok(web::Json(AttachmentPage { items, next_cursor: None }))
}

/// Attach the request's body, a file of at most 15 MB, to a record.
#[utoipa::path(
    tag = "attachments",
    params(OrganizationPath, OwnerQuery, FileQuery),
    request_body(content = String, content_type = "application/octet-stream"),
    responses((status = 201, body = Attachment))
)]
#[post("/attachments")]
async fn add_attachment(
    caller: Caller,
    owner: web::Query<OwnerQuery>,
    file: web::Query<FileQuery>,
    content: Upload<MAX_ATTACHMENT_MEGABYTES>,
) -> ApiResult<Reply> {
    let OwnerQuery { record_type, record_id } = *owner;
    caller
        .write(CHANGE_REQUIREMENT, Lock::Record { table: record_type.get_table(), id: record_id }, async |tx| {
            service::add_attachment(tx, record_type, record_id, &file.file_name, &content.0).await
        })
        .await
        .map(Reply::into_created)
}

/// Download an attachment.
#[utoipa::path(
    tag = "attachments",
    params(RecordPath),
    responses((status = 200, description = "The file", content_type = "application/octet-stream"))
)]
#[get("/attachments/{id}/content")]
async fn download_attachment(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(VIEW_REQUIREMENT).await?;
    let (attachment, content) = service::get_content(&mut tx, path.id).await?;
    Ok(respond_with_file(&attachment.file_name, &attachment.content_type, content))
}

/// Delete an attachment.
#[utoipa::path(tag = "attachments", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/attachments/{id}")]
async fn delete_attachment(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "attachments", id: path.id };
    caller.write(CHANGE_REQUIREMENT, lock, async |tx| service::delete_attachment(tx, path.id).await).await
}
