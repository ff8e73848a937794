use actix_web::{HttpResponse, Responder, get, post, web};
use ledgerspan_platform::{
    access::{
        Permission::{SpendPay, SpendView, SpendVoid},
        Requirement,
    },
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, VoidReason},
    transaction::{Caller, Lock, Reply},
};
use ledgerspan_rendering::report::{FormatQuery, Report, respond_with_report};

use super::{
    payment_list::build_payment_list,
    service::{self, ReimbursementBatchPage},
    types::{NewReimbursementBatch, ReimbursementBatch},
};

const READ: Requirement = Requirement::AnyOf(&[SpendView, SpendPay]);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_reimbursement_batches)
        .service(get_reimbursement_batch)
        .service(get_payment_list)
        .service(pay_reimbursements)
        .service(void_reimbursement_batch);
}

/// List reimbursement payments, newest first.
#[utoipa::path(
    tag = "reimbursements",
    params(OrganizationPath, EntityQuery, PageQuery),
    responses((status = 200, body = ReimbursementBatchPage))
)]
#[get("/reimbursement-batches")]
async fn list_reimbursement_batches(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    service::list_batches(&mut caller.read(READ).await?, scope.entity, &page).await.map(web::Json)
}

/// Get a reimbursement payment.
#[utoipa::path(tag = "reimbursements", params(RecordPath), responses((status = 200, body = ReimbursementBatch)))]
#[get("/reimbursement-batches/{id}")]
async fn get_reimbursement_batch(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    service::get_batch(&mut caller.read(READ).await?, path.id).await.map(web::Json)
}

/// Get or export a payment's transfers, one per payee.
#[utoipa::path(tag = "reimbursements", params(RecordPath, FormatQuery), responses((status = 200, body = Report)))]
#[get("/reimbursement-batches/{id}/payment-list")]
async fn get_payment_list(
    caller: Caller,
    path: web::Path<RecordPath>,
    query: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(SpendPay).await?;
    let report = build_payment_list(&mut tx, path.id).await?;
    respond_with_report(&caller, tx, report, query.format).await
}

/// Record the payment of approved reimbursements, and notify their payees.
#[utoipa::path(tag = "reimbursements", params(OrganizationPath), responses((status = 201, body = ReimbursementBatch)))]
#[post("/reimbursement-batches")]
async fn pay_reimbursements(caller: Caller, body: Json<NewReimbursementBatch>) -> ApiResult<Reply> {
    caller
        .write(SpendPay, Lock::Entity(body.entity_id), async |tx| service::pay_batch(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Void a payment, which leaves its reimbursements approved and unpaid.
#[utoipa::path(tag = "reimbursements", params(RecordPath), responses((status = 200, body = ReimbursementBatch)))]
#[post("/reimbursement-batches/{id}/void")]
async fn void_reimbursement_batch(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<VoidReason>,
) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "reimbursement_batches", id: path.id };
    caller.write(SpendVoid, lock, async |tx| service::void_batch(tx, path.id, body.get_text()).await).await
}
