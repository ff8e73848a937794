use actix_web::{HttpResponse, Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission::{ReconciliationsEdit, ReconciliationsUndo, ReconciliationsView},
    error::ApiResult,
    http::{Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page, split_page},
    transaction::{Caller, Lock, Reply},
};
use ledgerspan_rendering::report::{FormatQuery, Report, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    build_reconciliation_report,
    clearing::{ClearingChange, change_clearing},
    model::{self, Reconciliation, ReconciliationFilter},
    service::{self, NewReconciliation, ReconciliationChanges, UndoReason},
};
use crate::banking::{
    get_bank_account,
    ledger_lines::{BankLedgerLine, LedgerLineFilter, select_ledger_lines},
};

define_page!(ReconciliationPage, Reconciliation);
define_page!(BankLedgerLinePage, BankLedgerLine);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct ClearedQuery {
    is_cleared: Option<bool>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_reconciliations)
        .service(start_reconciliation)
        .service(get_reconciliation)
        .service(update_reconciliation)
        .service(discard_reconciliation)
        .service(list_reconciliation_lines)
        .service(clear_reconciliation_lines)
        .service(finish_reconciliation)
        .service(undo_reconciliation)
        .service(get_reconciliation_report);
}

fn build_lock(path: &RecordPath) -> Lock {
    Lock::Record { table: "reconciliations", id: path.id }
}

/// List a bank account's reconciliations, latest first.
#[utoipa::path(tag = "reconciliations", params(RecordPath, PageQuery), responses((status = 200, body = ReconciliationPage)))]
#[get("/bank-accounts/{id}/reconciliations")]
async fn list_reconciliations(
    caller: Caller,
    path: web::Path<RecordPath>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(ReconciliationsView).await?;
    let bank_account_id = Some(get_bank_account(&mut tx, path.id).await?.id);
    let filter = ReconciliationFilter { id: None, bank_account_id, before: page.decode_cursor()? };
    let rows = model::select_reconciliations(&mut tx, filter, page.get_fetch_limit()).await?;
    let (items, next_cursor) = split_page(rows, &page, |reconciliation| reconciliation.period_end)?;
    Ok(web::Json(ReconciliationPage { items, next_cursor }))
}

/// Start a reconciliation. An account has one in progress at a time.
#[utoipa::path(tag = "reconciliations", params(OrganizationPath), responses((status = 201, body = Reconciliation)))]
#[post("/reconciliations")]
async fn start_reconciliation(caller: Caller, body: Json<NewReconciliation>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "bank_accounts", id: body.bank_account_id };
    let reply = caller.write(ReconciliationsEdit, lock, async |tx| service::start_reconciliation(tx, &body).await);
    reply.await.map(Reply::into_created)
}

/// Get a reconciliation with its current difference.
#[utoipa::path(tag = "reconciliations", params(RecordPath), responses((status = 200, body = Reconciliation)))]
#[get("/reconciliations/{id}")]
async fn get_reconciliation(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    model::get_reconciliation(&mut caller.read(ReconciliationsView).await?, path.id).await.map(web::Json)
}

/// Change the statement date or balance of a reconciliation in progress.
#[utoipa::path(tag = "reconciliations", params(RecordPath), responses((status = 200, body = Reconciliation)))]
#[patch("/reconciliations/{id}")]
async fn update_reconciliation(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<ReconciliationChanges>,
) -> ApiResult<Reply> {
    let lock = build_lock(&path);
    caller.write(ReconciliationsEdit, lock, async |tx| service::update_reconciliation(tx, path.id, &body).await).await
}

/// Discard a reconciliation in progress. Its matches and cleared lines stay.
#[utoipa::path(tag = "reconciliations", params(RecordPath), responses((status = 204, description = "Discarded")))]
#[delete("/reconciliations/{id}")]
async fn discard_reconciliation(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    let lock = build_lock(&path);
    caller.write(ReconciliationsEdit, lock, async |tx| service::discard_reconciliation(tx, path.id).await).await
}

/// List the journal lines up to the statement date that no finished reconciliation has locked, oldest first.
#[utoipa::path(
    tag = "reconciliations",
    params(RecordPath, ClearedQuery, PageQuery),
    responses((status = 200, body = BankLedgerLinePage))
)]
#[get("/reconciliations/{id}/ledger-lines")]
async fn list_reconciliation_lines(
    caller: Caller,
    path: web::Path<RecordPath>,
    query: web::Query<ClearedQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(ReconciliationsView).await?;
    let reconciliation = model::get_reconciliation(&mut tx, path.id).await?;
    let account = get_bank_account(&mut tx, reconciliation.bank_account_id).await?;
    let filter = LedgerLineFilter {
        ids: None,
        unreconciled_through: Some(reconciliation.period_end),
        is_cleared: query.is_cleared,
        after: page.decode_cursor()?,
        limit: Some(page.get_fetch_limit()),
    };
    let rows = select_ledger_lines(&mut tx, &account, filter).await?;
    let (items, next_cursor) = split_page(rows, &page, |line| (line.date, line.id))?;
    Ok(web::Json(BankLedgerLinePage { items, next_cursor }))
}

/// Clear or unclear journal lines that have no bank line.
#[utoipa::path(tag = "reconciliations", params(RecordPath), responses((status = 200, body = Reconciliation)))]
#[post("/reconciliations/{id}/clear")]
async fn clear_reconciliation_lines(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<ClearingChange>,
) -> ApiResult<Reply> {
    caller.write(ReconciliationsEdit, build_lock(&path), async |tx| change_clearing(tx, path.id, &body).await).await
}

/// Finish a reconciliation and lock its lines.
///
/// Answers 409 `reconciliation_unbalanced` unless the difference is zero.
#[utoipa::path(tag = "reconciliations", params(RecordPath), responses((status = 200, body = Reconciliation)))]
#[post("/reconciliations/{id}/finish")]
async fn finish_reconciliation(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    let lock = build_lock(&path);
    caller.write(ReconciliationsEdit, lock, async |tx| service::finish_reconciliation(tx, path.id).await).await
}

/// Open an account's latest finished reconciliation again.
#[utoipa::path(tag = "reconciliations", params(RecordPath), responses((status = 200, body = Reconciliation)))]
#[post("/reconciliations/{id}/undo")]
async fn undo_reconciliation(caller: Caller, path: web::Path<RecordPath>, body: Json<UndoReason>) -> ApiResult<Reply> {
    let (lock, reason) = (build_lock(&path), body.reason.as_str());
    caller.write(ReconciliationsUndo, lock, async |tx| service::undo_reconciliation(tx, path.id, reason).await).await
}

/// Get or export the report of a finished reconciliation.
#[utoipa::path(tag = "reconciliations", params(RecordPath, FormatQuery), responses((status = 200, body = Report)))]
#[get("/reconciliations/{id}/report")]
async fn get_reconciliation_report(
    caller: Caller,
    path: web::Path<RecordPath>,
    query: web::Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(ReconciliationsView).await?;
    let report = build_reconciliation_report(&mut tx, path.id).await?;
    respond_with_report(&caller, tx, report, query.format).await
}
