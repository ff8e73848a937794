use actix_web::{HttpResponse, Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission::{BillsCreate, BillsView, OrdersManage, OrdersMatch, OrdersReceive, OrdersView},
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry},
    transaction::{Caller, Lock, Reply},
};
use uuid::Uuid;

use super::{
    PurchaseOrder,
    billing::{NewOrderBill, draft_bill},
    description::get_order_detail,
    input::PurchaseOrderInput,
    listing::{OrderFilter, PurchaseOrderPage, list_orders},
    matching::{OrderMatch, match_bill},
    receipts::{NewGoodsReceipt, receive_order},
    returns::{NewVendorReturn, return_goods},
    service::{self, OrderDispatch, OrderFromRequest},
    tolerance::{MatchTolerance, MatchToleranceInput, get_tolerance, update_tolerance},
    types::PurchaseOrderDetail,
};
use crate::{
    inventory::operations::{StockOperation, routes::lock_operation},
    invoice_delivery::respond_with_order_pdf,
    invoicing::{
        DocumentSide,
        documents::{Document, load_document},
    },
};

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_purchase_orders)
        .service(get_purchase_order)
        .service(download_purchase_order_pdf)
        .service(create_purchase_order)
        .service(order_purchase_request)
        .service(update_purchase_order)
        .service(delete_purchase_order)
        .service(submit_purchase_order)
        .service(send_purchase_order)
        .service(close_purchase_order)
        .service(receive_purchase_order)
        .service(return_to_vendor)
        .service(bill_purchase_order)
        .service(get_bill_match)
        .service(get_match_tolerance)
        .service(update_match_tolerance);
}

fn lock_order(id: Uuid) -> Lock {
    Lock::Record { table: "purchase_orders", id }
}

/// List purchase orders, latest first.
#[utoipa::path(
    tag = "orders",
    params(OrganizationPath, EntityQuery, OrderFilter, PageQuery),
    responses((status = 200, body = PurchaseOrderPage))
)]
#[get("/purchase-orders")]
async fn list_purchase_orders(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<OrderFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    list_orders(&mut caller.read(OrdersView).await?, scope.entity, &filter, &page).await.map(web::Json)
}

/// Get a purchase order with its receipts, returns and bills.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 200, body = PurchaseOrderDetail)))]
#[get("/purchase-orders/{id}")]
async fn get_purchase_order(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    get_order_detail(&mut caller.read(OrdersView).await?, path.id).await.map(web::Json)
}

/// Download a purchase order as a PDF. A draft is marked as such.
#[utoipa::path(
    tag = "orders",
    params(RecordPath),
    responses((status = 200, description = "A PDF file", content_type = "application/octet-stream"))
)]
#[get("/purchase-orders/{id}/pdf")]
async fn download_purchase_order_pdf(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<HttpResponse> {
    respond_with_order_pdf(&caller, caller.read(OrdersView).await?, path.id).await
}

/// Create a draft purchase order.
#[utoipa::path(tag = "orders", params(OrganizationPath), responses((status = 201, body = PurchaseOrder)))]
#[post("/purchase-orders")]
async fn create_purchase_order(caller: Caller, body: Json<PurchaseOrderInput>) -> ApiResult<Reply> {
    caller
        .write(OrdersManage, Lock::Entity(body.entity_id), async |tx| service::create_order(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Make a draft order from an approved purchase request.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 201, body = PurchaseOrder)))]
#[post("/spend/{id}/order")]
async fn order_purchase_request(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<OrderFromRequest>,
) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "spend_requests", id: path.id };
    caller
        .write(OrdersManage, lock, async |tx| service::create_order_from_request(tx, path.id, &body).await)
        .await
        .map(Reply::into_created)
}

/// Replace an order that has no receipts. Changing what is ordered makes it a draft again.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 200, body = PurchaseOrder)))]
#[patch("/purchase-orders/{id}")]
async fn update_purchase_order(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<PurchaseOrderInput>,
) -> ApiResult<Reply> {
    caller.write(OrdersManage, lock_order(path.id), async |tx| service::update_order(tx, path.id, &body).await).await
}

/// Delete a draft order.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/purchase-orders/{id}")]
async fn delete_purchase_order(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(OrdersManage, lock_order(path.id), async |tx| service::delete_order(tx, path.id).await).await
}

/// Ask for the approval that a draft order needs before it can be sent.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 200, body = PurchaseOrder)))]
#[post("/purchase-orders/{id}/submit")]
async fn submit_purchase_order(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(OrdersManage, lock_order(path.id), async |tx| service::submit_order(tx, path.id).await).await
}

/// Mark an order as sent, which commits its budget, and e-mail its PDF if there is a recipient.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 200, body = PurchaseOrder)))]
#[post("/purchase-orders/{id}/send")]
async fn send_purchase_order(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<OrderDispatch>,
) -> ApiResult<Reply> {
    caller.write(OrdersManage, lock_order(path.id), async |tx| service::send_order(tx, path.id, &body).await).await
}

/// Close an order, which releases what it still commits.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 200, body = PurchaseOrder)))]
#[post("/purchase-orders/{id}/close")]
async fn close_purchase_order(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(OrdersManage, lock_order(path.id), async |tx| service::close_order(tx, path.id).await).await
}

/// Receive all or part of an order, against Goods received not invoiced.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 201, body = StockOperation)))]
#[post("/purchase-orders/{id}/receipts")]
async fn receive_purchase_order(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<NewGoodsReceipt>,
) -> ApiResult<Reply> {
    caller
        .write(OrdersReceive, lock_order(path.id), async |tx| receive_order(tx, path.id, &body).await)
        .await
        .map(Reply::into_created)
}

/// Return goods of a receipt at their layer's cost, and post the vendor credit for those that were billed.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 201, body = StockOperation)))]
#[post("/stock-operations/{id}/returns")]
async fn return_to_vendor(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<NewVendorReturn>,
) -> ApiResult<Reply> {
    caller
        .write(OrdersReceive, lock_operation(path.id), async |tx| return_goods(tx, path.id, &body).await)
        .await
        .map(Reply::into_created)
}

/// Draft the bill for what an order has received and not billed.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 201, body = Document)))]
#[post("/purchase-orders/{id}/bills")]
async fn bill_purchase_order(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<NewOrderBill>,
) -> ApiResult<Reply> {
    caller
        .write(BillsCreate, lock_order(path.id), async |tx| draft_bill(tx, path.id, &body).await)
        .await
        .map(Reply::into_created)
}

/// Compare a bill's quantities and prices with its order and receipts.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 200, body = OrderMatch)))]
#[get("/bills/{id}/match")]
async fn get_bill_match(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(BillsView).await?;
    let bill = load_document(&mut tx, DocumentSide::Purchases, path.id).await?;
    match_bill(&mut tx, &bill).await.map(web::Json)
}

/// Get how far an entity's bills and deliveries may differ from their orders.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 200, body = MatchTolerance)))]
#[get("/entities/{id}/match-tolerance")]
async fn get_match_tolerance(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    get_tolerance(&mut caller.read(OrdersView).await?, path.id).await.map(web::Json)
}

/// Set an entity's match tolerance.
#[utoipa::path(tag = "orders", params(RecordPath), responses((status = 200, body = MatchTolerance)))]
#[patch("/entities/{id}/match-tolerance")]
async fn update_match_tolerance(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<MatchToleranceInput>,
) -> ApiResult<Reply> {
    caller.write(OrdersMatch, Lock::Entity(path.id), async |tx| update_tolerance(tx, path.id, &body).await).await
}
