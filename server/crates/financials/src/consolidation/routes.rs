use actix_web::{Responder, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission,
    error::ApiResult,
    http::{Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, SingleEntityQuery, VoidReason},
    transaction::{Caller, Lock, Reply},
};

use super::{
    adjustment_queries::{self, ConsolidationAdjustmentPage},
    adjustments::{self, ConsolidationAdjustment, NewConsolidationAdjustment},
    mapping::{self, AccountMapping, AccountMappingChange},
};

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_account_mapping)
        .service(map_account_to_group)
        .service(list_consolidation_adjustments)
        .service(post_consolidation_adjustment)
        .service(get_consolidation_adjustment)
        .service(void_consolidation_adjustment);
}

/// List an entity's accounts with the consolidated line that each is on.
#[utoipa::path(
    tag = "consolidation",
    params(OrganizationPath, SingleEntityQuery),
    responses((status = 200, body = AccountMapping))
)]
#[get("/account-mapping")]
async fn get_account_mapping(caller: Caller, query: web::Query<SingleEntityQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::AccountsView).await?;
    mapping::get_mapping(&mut tx, query.entity).await.map(web::Json)
}

/// Set or clear the group code of the account `id`.
#[utoipa::path(tag = "consolidation", params(RecordPath), responses((status = 204, description = "Mapped")))]
#[patch("/account-mapping/{id}")]
async fn map_account_to_group(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<AccountMappingChange>,
) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "accounts", id: path.id };
    caller.write(Permission::ConsolidationManage, lock, async |tx| mapping::map_account(tx, path.id, &body).await).await
}

/// List the consolidation's adjustment entries, the latest first. It needs access to all entities.
#[utoipa::path(
    tag = "consolidation",
    params(OrganizationPath, PageQuery),
    responses((status = 200, body = ConsolidationAdjustmentPage))
)]
#[get("/consolidation-adjustments")]
async fn list_consolidation_adjustments(caller: Caller, page: web::Query<PageQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    adjustment_queries::list_adjustments(&mut tx, &page).await.map(web::Json)
}

/// Post an entry that changes the consolidated statements and no entity's books.
#[utoipa::path(tag = "consolidation", params(OrganizationPath), responses((status = 201, body = ConsolidationAdjustment)))]
#[post("/consolidation-adjustments")]
async fn post_consolidation_adjustment(caller: Caller, body: Json<NewConsolidationAdjustment>) -> ApiResult<Reply> {
    caller
        .write(Permission::ConsolidationManage, Lock::Organization, async |tx| {
            adjustments::post_adjustment(tx, &body).await
        })
        .await
        .map(Reply::into_created)
}

/// Get a consolidation adjustment.
#[utoipa::path(tag = "consolidation", params(RecordPath), responses((status = 200, body = ConsolidationAdjustment)))]
#[get("/consolidation-adjustments/{id}")]
async fn get_consolidation_adjustment(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    adjustment_queries::get_adjustment(&mut tx, path.id).await.map(web::Json)
}

/// Take an adjustment out of the consolidated statements, unless every entity has closed its month.
#[utoipa::path(tag = "consolidation", params(RecordPath), responses((status = 200, body = ConsolidationAdjustment)))]
#[post("/consolidation-adjustments/{id}/void")]
async fn void_consolidation_adjustment(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<VoidReason>,
) -> ApiResult<Reply> {
    caller
        .write(Permission::ConsolidationManage, Lock::Organization, async |tx| {
            adjustments::void_adjustment(tx, path.id, body.get_text()).await
        })
        .await
}
