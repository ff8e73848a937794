use actix_web::{Responder, get, post, web};
use ledgerspan_platform::{
    access::{
        Permission::{InventoryAdjust, InventoryMove, InventoryView, OrdersReceive},
        Requirement::AnyOf,
    },
    error::ApiResult,
    http::{
        AccountingDate, EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, VoidReason,
        define_page, split_page,
    },
    transaction::{Caller, Lock, Reply},
};
use uuid::Uuid;

use super::{
    NewStockOperation, OperationFilter, StockOperation, StockOperationSummary, create_operation, get_operation,
    list_summaries, voiding::void_operation,
};

define_page!(StockOperationPage, StockOperationSummary);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_stock_operations)
        .service(get_stock_operation)
        .service(create_stock_operation)
        .service(void_stock_operation);
}

pub fn lock_operation(id: Uuid) -> Lock {
    Lock::Record { table: "stock_operations", id }
}

/// List receipts, returns, issues to jobs, transfers, counts and opening stock, latest first.
#[utoipa::path(
    tag = "inventory",
    params(OrganizationPath, EntityQuery, OperationFilter, PageQuery),
    responses((status = 200, body = StockOperationPage))
)]
#[get("/stock-operations")]
async fn list_stock_operations(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<OperationFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(InventoryView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let cursor = page.decode_cursor::<(AccountingDate, Uuid)>()?.map(|(date, id)| (*date, id));
    let summaries = list_summaries(&mut tx, &entity_ids, &filter, cursor, page.get_fetch_limit()).await?;
    let (items, next_cursor) = split_page(summaries, &page, |summary| (summary.date, summary.id))?;
    Ok(web::Json(StockOperationPage { items, next_cursor }))
}

/// Get a stock operation with its lines.
#[utoipa::path(tag = "inventory", params(RecordPath), responses((status = 200, body = StockOperation)))]
#[get("/stock-operations/{id}")]
async fn get_stock_operation(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    get_operation(&mut caller.read(AnyOf(&[InventoryView, OrdersReceive])).await?, path.id).await.map(web::Json)
}

/// Post opening stock, an issue to a job, a transfer or a count.
#[utoipa::path(tag = "inventory", params(OrganizationPath), responses((status = 201, body = StockOperation)))]
#[post("/stock-operations")]
async fn create_stock_operation(caller: Caller, body: Json<NewStockOperation>) -> ApiResult<Reply> {
    let requirement = AnyOf(&[InventoryMove, InventoryAdjust]);
    caller
        .write(requirement, Lock::Entity(body.entity_id), async |tx| create_operation(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Void a receipt, an issue to a job, a count or opening stock.
#[utoipa::path(tag = "inventory", params(RecordPath), responses((status = 200, body = StockOperation)))]
#[post("/stock-operations/{id}/void")]
async fn void_stock_operation(caller: Caller, path: web::Path<RecordPath>, body: Json<VoidReason>) -> ApiResult<Reply> {
    let requirement = AnyOf(&[InventoryMove, InventoryAdjust, OrdersReceive]);
    caller
        .write(requirement, lock_operation(path.id), async |tx| void_operation(tx, path.id, body.get_text()).await)
        .await
}
