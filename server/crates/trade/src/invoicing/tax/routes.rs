use actix_web::{HttpResponse, Responder, get, patch, post, web};
use ledgerspan_platform::{
    access::{
        Permission::{BillsCreate, BillsView, InvoicesCreate, InvoicesView, ReportsView, TaxCodesManage},
        Requirement,
    },
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};
use ledgerspan_rendering::report::{DateRangeQuery, FormatQuery, Report, ReportScope, respond_with_report};

use super::{
    codes::{self, NewTaxCode, TaxCode, TaxCodeChanges},
    summary::build_tax_summary,
};

const READ: Requirement = Requirement::AnyOf(&[InvoicesView, InvoicesCreate, BillsView, BillsCreate, TaxCodesManage]);

define_page!(TaxCodePage, TaxCode);

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_tax_codes).service(create_tax_code).service(update_tax_code).service(get_tax_summary);
}

/// List tax codes, archived ones included, in one page.
#[utoipa::path(tag = "tax", params(OrganizationPath, EntityQuery), responses((status = 200, body = TaxCodePage)))]
#[get("/tax-codes")]
async fn list_tax_codes(caller: Caller, scope: web::Query<EntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(READ).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    Ok(web::Json(TaxCodePage { items: codes::list_tax_codes(&mut tx, &entity_ids).await?, next_cursor: None }))
}

/// Add a tax code.
#[utoipa::path(tag = "tax", params(OrganizationPath), responses((status = 201, body = TaxCode)))]
#[post("/tax-codes")]
async fn create_tax_code(caller: Caller, body: Json<NewTaxCode>) -> ApiResult<Reply> {
    caller
        .write(TaxCodesManage, Lock::Entity(body.entity_id), async |tx| codes::create_tax_code(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Rename or archive a tax code.
#[utoipa::path(tag = "tax", params(RecordPath), responses((status = 200, body = TaxCode)))]
#[patch("/tax-codes/{id}")]
async fn update_tax_code(caller: Caller, path: web::Path<RecordPath>, body: Json<TaxCodeChanges>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "tax_codes", id: path.id };
    caller.write(TaxCodesManage, lock, async |tx| codes::update_tax_code(tx, path.id, &body).await).await
}

/// Get or export the tax on invoices and bills, by code.
#[utoipa::path(
    tag = "tax",
    params(OrganizationPath, EntityQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/tax-summary")]
async fn get_tax_summary(
    caller: Caller,
    entity: web::Query<EntityQuery>,
    dates: web::Query<DateRangeQuery>,
    output: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(ReportsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let report = build_tax_summary(&mut tx, &scope, dates.resolve(&scope)?).await?;
    respond_with_report(&caller, tx, report, output.format).await
}
