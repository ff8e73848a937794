use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    http::{
        EntityQuery, EntityScope, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page, split_page,
    },
    transaction::{Caller, Lock, ReadTransaction, Reply},
};

use super::{
    bank_accounts::{self, BankAccount, BankAccountChanges, NewBankAccount},
    overview::{BankAccountOverview, describe_accounts},
    queries,
    statements::{BankStatement, list_statements, undo_statement},
};

define_page!(BankAccountPage, BankAccount);
define_page!(BankAccountOverviewPage, BankAccountOverview);
define_page!(BankStatementPage, BankStatement);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_bank_accounts)
        .service(create_bank_account)
        .service(list_bank_overviews)
        .service(get_bank_overview)
        .service(update_bank_account)
        .service(list_bank_statements)
        .service(undo_bank_statement);
}

/// List bank and credit card accounts, oldest first.
#[utoipa::path(
    tag = "banking",
    params(OrganizationPath, EntityQuery, PageQuery),
    responses((status = 200, body = BankAccountPage))
)]
#[get("/bank-accounts")]
async fn list_bank_accounts(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    load_page(&mut caller.read(Permission::BankingView).await?, scope.entity, &page).await.map(web::Json)
}

/// Add a bank or credit card account.
#[utoipa::path(tag = "banking", params(OrganizationPath), responses((status = 201, body = BankAccount)))]
#[post("/bank-accounts")]
async fn create_bank_account(caller: Caller, body: Json<NewBankAccount>) -> ApiResult<Reply> {
    let lock = Lock::Entity(body.entity_id);
    let reply =
        caller.write(Permission::BankingManage, lock, async |tx| bank_accounts::create_bank_account(tx, &body).await);
    reply.await.map(Reply::into_created)
}

/// List bank and credit card accounts with their balances and unmatched lines, oldest first.
#[utoipa::path(
    tag = "banking",
    params(OrganizationPath, EntityQuery, PageQuery),
    responses((status = 200, body = BankAccountOverviewPage))
)]
#[get("/bank-overview")]
async fn list_bank_overviews(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReconciliationsView).await?;
    let BankAccountPage { items, next_cursor } = load_page(&mut tx, scope.entity, &page).await?;
    Ok(web::Json(BankAccountOverviewPage { items: describe_accounts(&mut tx, items).await?, next_cursor }))
}

/// Get a bank or credit card account with its balances and unmatched lines.
#[utoipa::path(tag = "banking", params(RecordPath), responses((status = 200, body = BankAccountOverview)))]
#[get("/bank-accounts/{id}")]
async fn get_bank_overview(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReconciliationsView).await?;
    let account = bank_accounts::get_bank_account(&mut tx, path.id).await?;
    describe_accounts(&mut tx, vec![account]).await?.pop().map(web::Json).ok_or_else(ApiError::not_found)
}

/// Rename a bank or credit card account.
#[utoipa::path(tag = "banking", params(RecordPath), responses((status = 200, body = BankAccount)))]
#[patch("/bank-accounts/{id}")]
async fn update_bank_account(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<BankAccountChanges>,
) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "bank_accounts", id: path.id };
    caller
        .write(Permission::BankingManage, lock, async |tx| bank_accounts::update_bank_account(tx, path.id, &body).await)
        .await
}

/// List the statements that were imported into a bank account, newest first.
#[utoipa::path(tag = "banking", params(RecordPath, PageQuery), responses((status = 200, body = BankStatementPage)))]
#[get("/bank-accounts/{id}/statements")]
async fn list_bank_statements(
    caller: Caller,
    path: web::Path<RecordPath>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReconciliationsView).await?;
    let account = bank_accounts::get_bank_account(&mut tx, path.id).await?;
    let rows = list_statements(&mut tx, &account, None, page.decode_cursor()?, page.get_fetch_limit()).await?;
    let (items, next_cursor) = split_page(rows, &page, |statement| statement.id)?;
    Ok(web::Json(BankStatementPage { items, next_cursor }))
}

/// Undo the import of a statement.
///
/// Answers 409 `statement_matched` while one of its lines is matched.
#[utoipa::path(tag = "banking", params(RecordPath), responses((status = 204, description = "Undone")))]
#[delete("/bank-statements/{id}")]
async fn undo_bank_statement(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "bank_statements", id: path.id };
    caller.write(Permission::ReconciliationsEdit, lock, async |tx| undo_statement(tx, path.id).await).await
}

async fn load_page(tx: &mut ReadTransaction, scope: EntityScope, page: &PageQuery) -> ApiResult<BankAccountPage> {
    let entity_ids = tx.access().resolve_entity_ids(scope)?;
    let rows =
        queries::select_bank_accounts(tx, &entity_ids, None, page.decode_cursor()?, page.get_fetch_limit()).await?;
    let (items, next_cursor) = split_page(rows, page, |bank_account| bank_account.id)?;
    Ok(BankAccountPage { items, next_cursor })
}
