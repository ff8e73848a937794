use actix_web::{HttpResponse, Responder, get, http::header::ContentDisposition, post, web};
use ledgerspan_platform::{
    access::Requirement,
    error::ApiResult,
    http::{EntityQuery, OrganizationPath, PageQuery, RouteRegistry, Upload, define_page},
    progress::Progress,
    transaction::Caller,
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    history::{self, PastImportPage},
    kinds::{ImportKind, ImportKindDescription, dispatch_import},
    query::ImportQuery,
    refusal::ImportRefusalDetails,
    service::{ImportRequest, ImportResponse, ImportResult},
};

const MAX_FILE_MEGABYTES: usize = 50;

define_page!(ImportKindPage, ImportKindDescription);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct ImportPath {
    pub org_id: Uuid,
    #[param(inline)]
    pub kind: ImportKind,
}

/// The error body of a refused import.
#[derive(Serialize, ToSchema)]
pub struct ImportRefusal {
    pub code: String,
    pub message: String,
    pub details: Option<ImportRefusalDetails>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_import_kinds).service(list_imports).service(get_import_template).service(import_file);
}

/// List the kinds of records that the member can import, with their columns.
#[utoipa::path(tag = "imports", params(OrganizationPath), responses((status = 200, body = ImportKindPage)))]
#[get("/import-kinds")]
async fn list_import_kinds(caller: Caller) -> ApiResult<impl Responder> {
    let access = caller.read(Requirement::Membership).await?.access();
    let items = ImportKind::list_permitted(&access).map(ImportKind::describe).collect();
    Ok(web::Json(ImportKindPage { items, next_cursor: None }))
}

/// List past imports, newest first.
#[utoipa::path(
    tag = "imports",
    params(OrganizationPath, EntityQuery, PageQuery),
    responses((status = 200, body = PastImportPage))
)]
#[get("/imports")]
async fn list_imports(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    Ok(web::Json(history::list_imports(&mut tx, scope.entity, &page).await?))
}

/// Download a CSV file with a kind's columns and example rows.
#[utoipa::path(tag = "imports", params(ImportPath), responses((status = 200, body = String, content_type = "text/csv")))]
#[get("/imports/{kind}/template")]
async fn get_import_template(caller: Caller, path: web::Path<ImportPath>) -> ApiResult<HttpResponse> {
    let definition = path.kind.get_definition();
    caller.read(definition.permission).await?;
    Ok(HttpResponse::Ok()
        .content_type("text/csv; charset=utf-8")
        .insert_header(ContentDisposition::attachment(format!("{} template.csv", definition.title)))
        .body(definition.template))
}

/// Import a file, all or nothing. With an `X-Request-Id` header, `/progress/{requestId}` reports progress.
#[utoipa::path(
    tag = "imports",
    params(ImportPath, ImportQuery),
    request_body(content = String, content_type = "application/octet-stream", description = "The file, up to 50 MB"),
    responses(
        (status = 200, body = ImportResult),
        (status = 409, body = ImportRefusal, description = "An entry is unbalanced or in a closed month"),
        (status = 422, body = ImportRefusal, description = "The file has faults, lacks a column or is ambiguous"),
    )
)]
#[post("/imports/{kind}")]
async fn import_file(
    caller: Caller,
    path: web::Path<ImportPath>,
    query: web::Query<ImportQuery>,
    progress: Progress,
    upload: Upload<MAX_FILE_MEGABYTES>,
) -> ApiResult<ImportResponse> {
    let (kind, query, bytes) = (path.kind, query.into_inner(), upload.0);
    dispatch_import(ImportRequest { caller, kind, query, bytes, progress }).await
}
