use actix_web::{Responder, get, post, web};
use ledgerspan_books::banking::BankAccount;
use ledgerspan_platform::{
    access::Permission::{ReconciliationsEdit, ReconciliationsView},
    audit::AuditAction,
    error::ApiResult,
    http::{Json, PageQuery, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply, WriteTransaction},
};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    acceptance::{AcceptedMatches, MatchAcceptance, accept_matches},
    actions::{self, BankLineMatch},
    lines::{self, BankLine, BankLineFilter, BankLinePage},
    postings::{BankLineCategorization, BankLineTransfer, categorize_line, transfer_line},
    record::MatchRecord,
    search::search_records,
    storage::{StoredLine, get_line},
};

define_page!(MatchRecordPage, MatchRecord);

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CandidateQuery {
    /// Matches a number, a name or an amount.
    search: Option<String>,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_bank_lines)
        .service(accept_bank_matches)
        .service(get_bank_line)
        .service(list_match_candidates)
        .service(match_bank_line)
        .service(categorize_bank_line)
        .service(transfer_bank_line)
        .service(unmatch_bank_line)
        .service(exclude_bank_line)
        .service(restore_bank_line);
}

async fn write_line(
    caller: &Caller,
    path: &RecordPath,
    action: AuditAction,
    change: impl AsyncFnOnce(&mut WriteTransaction, &BankAccount, &StoredLine) -> ApiResult<()>,
) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "bank_lines", id: path.id };
    caller.write(ReconciliationsEdit, lock, async |tx| actions::change_line(tx, path.id, action, change).await).await
}

/// List a bank account's lines with their matches or suggestions, newest first.
#[utoipa::path(
    tag = "bank-lines",
    params(RecordPath, BankLineFilter, PageQuery),
    responses((status = 200, body = BankLinePage))
)]
#[get("/bank-accounts/{id}/lines")]
async fn list_bank_lines(
    caller: Caller,
    path: web::Path<RecordPath>,
    filter: web::Query<BankLineFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    lines::list_lines(&mut caller.read(ReconciliationsView).await?, path.id, &filter, &page).await.map(web::Json)
}

/// Accept every unambiguous suggestion of a bank account.
#[utoipa::path(tag = "bank-lines", params(RecordPath), responses((status = 200, body = AcceptedMatches)))]
#[post("/bank-accounts/{id}/accept-matches")]
async fn accept_bank_matches(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<MatchAcceptance>,
) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "bank_accounts", id: path.id };
    caller.write(ReconciliationsEdit, lock, async |tx| accept_matches(tx, path.id, &body).await).await
}

/// Get a bank line with its match or suggestions.
#[utoipa::path(tag = "bank-lines", params(RecordPath), responses((status = 200, body = BankLine)))]
#[get("/bank-lines/{id}")]
async fn get_bank_line(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    lines::get_line_with_suggestions(&mut caller.read(ReconciliationsView).await?, path.id).await.map(web::Json)
}

/// List the 100 likeliest records that a bank line can be matched with.
#[utoipa::path(tag = "bank-lines", params(RecordPath, CandidateQuery), responses((status = 200, body = MatchRecordPage)))]
#[get("/bank-lines/{id}/candidates")]
async fn list_match_candidates(
    caller: Caller,
    path: web::Path<RecordPath>,
    query: web::Query<CandidateQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(ReconciliationsEdit).await?;
    let (account, line) = get_line(&mut tx, path.id).await?;
    let items = search_records(&mut tx, &account, &line, query.search.as_deref().unwrap_or_default()).await?;
    Ok(web::Json(MatchRecordPage { items, next_cursor: None }))
}

/// Match a bank line with journal lines, or record the payment that it is.
///
/// Answers 409 `match_unbalanced` when the two sides differ.
#[utoipa::path(tag = "bank-lines", params(RecordPath), responses((status = 200, body = BankLine)))]
#[post("/bank-lines/{id}/match")]
async fn match_bank_line(caller: Caller, path: web::Path<RecordPath>, body: Json<BankLineMatch>) -> ApiResult<Reply> {
    write_line(&caller, &path, AuditAction::Match, async |tx, account, line| {
        actions::match_line(tx, account, line, &body).await
    })
    .await
}

/// Post a bank line to one or more accounts, and match it with that entry.
#[utoipa::path(tag = "bank-lines", params(RecordPath), responses((status = 200, body = BankLine)))]
#[post("/bank-lines/{id}/categorize")]
async fn categorize_bank_line(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<BankLineCategorization>,
) -> ApiResult<Reply> {
    write_line(&caller, &path, AuditAction::Match, async |tx, account, line| {
        categorize_line(tx, account, line, &body).await
    })
    .await
}

/// Post a bank line as a transfer with another bank account, and match it with that entry.
#[utoipa::path(tag = "bank-lines", params(RecordPath), responses((status = 200, body = BankLine)))]
#[post("/bank-lines/{id}/transfer")]
async fn transfer_bank_line(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<BankLineTransfer>,
) -> ApiResult<Reply> {
    write_line(&caller, &path, AuditAction::Match, async |tx, account, line| {
        transfer_line(tx, account, line, &body).await
    })
    .await
}

/// Undo a match. What it posted stays in the books.
///
/// Answers 409 `line_reconciled` once its reconciliation is finished.
#[utoipa::path(tag = "bank-lines", params(RecordPath), responses((status = 200, body = BankLine)))]
#[post("/bank-lines/{id}/unmatch")]
async fn unmatch_bank_line(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    write_line(&caller, &path, AuditAction::Unmatch, async |tx, _, line| actions::unmatch_line(tx, line).await).await
}

/// Exclude an unmatched line that the books do not need, such as a duplicate.
#[utoipa::path(tag = "bank-lines", params(RecordPath), responses((status = 200, body = BankLine)))]
#[post("/bank-lines/{id}/exclude")]
async fn exclude_bank_line(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    write_line(&caller, &path, AuditAction::Exclude, async |tx, _, line| actions::exclude_line(tx, line).await).await
}

/// Make an excluded line unmatched again.
#[utoipa::path(tag = "bank-lines", params(RecordPath), responses((status = 200, body = BankLine)))]
#[post("/bank-lines/{id}/restore")]
async fn restore_bank_line(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    write_line(&caller, &path, AuditAction::Restore, async |tx, _, line| actions::restore_line(tx, line).await).await
}
