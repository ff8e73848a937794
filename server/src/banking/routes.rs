use actix_web::{Responder, get, post, web};
use utoipa_actix_web::service_config::ServiceConfig;

use super::{
    bank_accounts::{self, BankAccount, NewBankAccount},
    queries,
};
use crate::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, define_page, split_page},
    transaction::{Caller, Lock, Reply},
};

define_page!(BankAccountPage, BankAccount);

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(list_bank_accounts).service(create_bank_account);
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
    let mut tx = caller.read(Permission::BankingView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let rows = queries::select_bank_accounts(&mut tx, &entity_ids, None, page.decode_cursor()?, page.get_fetch_limit())
        .await?;
    let (items, next_cursor) = split_page(rows, &page, |bank_account| bank_account.id)?;
    Ok(web::Json(BankAccountPage { items, next_cursor }))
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
