use actix_web::{Responder, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission,
    audit::AuditAction,
    error::{ApiError, ApiResult},
    http::{EntityQuery, Json, OrganizationPath, PageQuery, RecordPath, RouteRegistry, define_page, split_page},
    transaction::{Caller, Lock, Reply},
};
use serde::Serialize;
use utoipa::ToSchema;

use super::{
    model::{NewParty, Party, PartyChanges, PartyFilter},
    queries, service,
};

define_page!(PartyPage, Party);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RevealedTaxId {
    tax_id: String,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_parties).service(create_party).service(get_party).service(update_party).service(reveal_tax_id);
}

/// List parties by name.
#[utoipa::path(
    tag = "parties",
    params(OrganizationPath, EntityQuery, PartyFilter, PageQuery),
    responses((status = 200, body = PartyPage))
)]
#[get("/parties")]
async fn list_parties(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    filter: web::Query<PartyFilter>,
    page: web::Query<PageQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::PartiesView).await?;
    let entity_ids = tx.access().resolve_entity_ids(scope.entity)?;
    let parties = queries::list_parties(&mut tx, &entity_ids, &filter, &page).await?;
    let (items, next_cursor) = split_page(parties, &page, |party| (party.name.clone(), party.id))?;
    Ok(web::Json(PartyPage { items, next_cursor }))
}

/// Add a customer, vendor, contractor or employee.
#[utoipa::path(tag = "parties", params(OrganizationPath), responses((status = 201, body = Party)))]
#[post("/parties")]
async fn create_party(caller: Caller, body: Json<NewParty>) -> ApiResult<Reply> {
    caller
        .write(Permission::PartiesCreate, Lock::Entity(body.entity_id), async |tx| {
            service::create_party(tx, &body).await
        })
        .await
        .map(Reply::into_created)
}

/// Get a party.
#[utoipa::path(tag = "parties", params(RecordPath), responses((status = 200, body = Party)))]
#[get("/parties/{id}")]
async fn get_party(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::PartiesView).await?;
    queries::get_party(&mut tx, path.id).await.map(web::Json)
}

/// Change or archive a party.
#[utoipa::path(tag = "parties", params(RecordPath), responses((status = 200, body = Party)))]
#[patch("/parties/{id}")]
async fn update_party(caller: Caller, path: web::Path<RecordPath>, body: Json<PartyChanges>) -> ApiResult<Reply> {
    let lock = Lock::Record { table: "parties", id: path.id };
    caller.write(Permission::PartiesEdit, lock, async |tx| service::update_party(tx, path.id, &body).await).await
}

/// Show a party's full tax ID.
///
/// Every call is audited, and the answer is not stored under an idempotency key.
#[utoipa::path(tag = "parties", params(RecordPath), responses((status = 200, body = RevealedTaxId)))]
#[post("/parties/{id}/reveal-tax-id")]
async fn reveal_tax_id(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::TaxIdsView).await?;
    let party = queries::get_party(&mut tx, path.id).await?;
    let tax_id = service::read_tax_id(&mut tx, &party).await?.ok_or_else(ApiError::not_found)?;
    caller.record_read(tx, service::build_event(AuditAction::Reveal, &party)).await?;
    Ok(web::Json(RevealedTaxId { tax_id }))
}
