//! A route admits members of either side. The service then requires the permission of the payment's own side.

use actix_web::{Responder, get, post, web};
use ledgerspan_platform::{
    access::{
        Permission::{BillsPay, BillsView, BillsVoid, InvoicesPay, InvoicesView, InvoicesVoid},
        Requirement,
    },
    database::collect_column,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, VoidReason},
    transaction::{Caller, Lock, Reply},
};

use super::{
    NewPayment, Payment,
    adjustments::{self, NewCreditApplication, NewWriteOff},
    cash,
    service::{self, NewPaymentRun, PaymentFilter, PaymentPage, PaymentRun},
};
use crate::invoicing::documents::routes::lock_document;

const VIEW: Requirement = Requirement::AnyOf(&[InvoicesView, BillsView]);
const PAY: Requirement = Requirement::AnyOf(&[InvoicesPay, BillsPay]);
const VOID: Requirement = Requirement::AnyOf(&[InvoicesVoid, BillsVoid]);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_payments)
        .service(get_payment)
        .service(create_payment)
        .service(preview_payment)
        .service(create_payment_run)
        .service(apply_credit)
        .service(write_off_document)
        .service(void_payment);
}

/// List one side's payments, refunds, applied credits and write-offs, newest first.
#[utoipa::path(
    tag = "payments",
    params(OrganizationPath, EntityQuery, PaymentFilter, PageQuery),
    responses((status = 200, body = PaymentPage))
)]
#[get("/payments")]
async fn list_payments(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<PaymentFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(filter.side.get_rules().view).await?;
    service::list_payments(&mut tx, scope.entity, &filter, &page).await.map(web::Json)
}

/// Get a payment.
#[utoipa::path(tag = "payments", params(RecordPath), responses((status = 200, body = Payment)))]
#[get("/payments/{id}")]
async fn get_payment(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(VIEW).await?;
    let payment = service::get_payment(&mut tx, path.id).await?;
    tx.access().require(payment.side.get_rules().view)?;
    Ok(web::Json(payment))
}

/// Record a payment or a refund.
#[utoipa::path(tag = "payments", params(OrganizationPath), responses((status = 201, body = Payment)))]
#[post("/payments")]
async fn create_payment(caller: Caller, body: Json<NewPayment>) -> ApiResult<Reply> {
    caller
        .write(PAY, Lock::Entity(body.entity_id), async |tx| cash::create_payment(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Show a payment's bank amount and realized exchange difference without recording it.
#[utoipa::path(tag = "payments", params(OrganizationPath), responses((status = 200, body = Payment)))]
#[post("/payments/preview")]
async fn preview_payment(caller: Caller, body: Json<NewPayment>) -> ApiResult<impl Responder> {
    caller
        .preview(PAY, Lock::Entity(body.entity_id), async |tx| cash::create_payment(tx, &body).await)
        .await
        .map(web::Json)
}

/// Record several payments at once.
#[utoipa::path(tag = "payments", params(OrganizationPath), responses((status = 201, body = PaymentRun)))]
#[post("/payment-runs")]
async fn create_payment_run(caller: Caller, body: Json<NewPaymentRun>) -> ApiResult<Reply> {
    let lock = Lock::Entities(collect_column(&body.payments, |payment| payment.entity_id));
    caller.write(PAY, lock, async |tx| service::create_payment_run(tx, &body).await).await.map(Reply::into_created)
}

/// Use a credit against open invoices or bills.
#[utoipa::path(tag = "payments", params(OrganizationPath), responses((status = 201, body = Payment)))]
#[post("/credit-applications")]
async fn apply_credit(caller: Caller, body: Json<NewCreditApplication>) -> ApiResult<Reply> {
    caller
        .write(PAY, lock_document(body.credit_id), async |tx| adjustments::apply_credit(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Write off an open amount: an invoice's to Bad debts, and a bill's against General expenses.
#[utoipa::path(tag = "payments", params(OrganizationPath), responses((status = 201, body = Payment)))]
#[post("/write-offs")]
async fn write_off_document(caller: Caller, body: Json<NewWriteOff>) -> ApiResult<Reply> {
    caller
        .write(VOID, lock_document(body.doc_id), async |tx| adjustments::write_off_document(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Void a payment, refund, applied credit or write-off, which reopens its documents.
#[utoipa::path(tag = "payments", params(RecordPath), responses((status = 200, body = Payment)))]
#[post("/payments/{id}/void")]
async fn void_payment(caller: Caller, path: web::Path<RecordPath>, body: Json<VoidReason>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "payments", id: path.id };
    caller.write(VOID, lock, async |tx| service::void_payment(tx, path.id, body.get_text()).await).await
}
