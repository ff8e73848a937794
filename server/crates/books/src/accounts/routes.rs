use actix_web::{Responder, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry},
    transaction::{Caller, Lock, Reply},
};

use super::{
    Account, AccountChanges, NewAccount,
    chart::{self, ChartAccount, ChartAccountPage, ChartFilter},
    service,
};

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_accounts).service(create_account).service(get_account).service(update_account);
}

/// List accounts with their balances, by entity, type and code, each after its parent.
#[utoipa::path(
    tag = "accounts",
    params(OrganizationPath, EntityQuery, ChartFilter, PageQuery),
    responses((status = 200, body = ChartAccountPage))
)]
#[get("/accounts")]
async fn list_accounts(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<ChartFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::AccountsView).await?;
    chart::list_chart(&mut tx, scope.entity, &filter, &page).await.map(web::Json)
}

/// Add an account.
#[utoipa::path(tag = "accounts", params(OrganizationPath), responses((status = 201, body = Account)))]
#[post("/accounts")]
async fn create_account(caller: Caller, body: Json<NewAccount>) -> ApiResult<Reply> {
    caller
        .write(Permission::AccountsCreate, Lock::Entity(body.entity_id), async |tx| {
            service::create_account(tx, &body).await
        })
        .await
        .map(Reply::into_created)
}

/// Get an account with today's balance.
#[utoipa::path(tag = "accounts", params(RecordPath), responses((status = 200, body = ChartAccount)))]
#[get("/accounts/{id}")]
async fn get_account(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::AccountsView).await?;
    chart::get_chart_account(&mut tx, path.id).await.map(web::Json)
}

/// Change, deactivate or reactivate an account.
#[utoipa::path(tag = "accounts", params(RecordPath), responses((status = 200, body = Account)))]
#[patch("/accounts/{id}")]
async fn update_account(caller: Caller, path: web::Path<RecordPath>, body: Json<AccountChanges>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "accounts", id: path.id };
    caller.write(Permission::AccountsEdit, lock, async |tx| service::update_account(tx, path.id, &body).await).await
}
