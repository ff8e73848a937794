use actix_web::{Responder, get, patch, post, web};
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{
    entities::{self, EntityChanges, NewEntity},
    service::{self, NewOrganization, Organization},
};
use crate::{
    access::{Entity, Permission, Requirement},
    auth::AuthenticatedUser,
    error::ApiResult,
    http::{Json, OrganizationPath, RecordPath, define_page},
    transaction::{Caller, Lock, Reply, join_organization},
};

define_page!(EntityPage, Entity);

pub fn register_user_routes(config: &mut ServiceConfig) {
    config.service(create_organization);
}

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(get_organization).service(list_entities).service(create_entity).service(update_entity);
}

/// Create an organization, with the caller as its owner and first Admin.
#[utoipa::path(tag = "organizations", responses((status = 201, body = Organization)))]
#[post("/orgs")]
async fn create_organization(user: AuthenticatedUser, body: Json<NewOrganization>) -> ApiResult<Reply> {
    let organization_id = Uuid::now_v7();
    join_organization(
        &user,
        organization_id,
        async |db| service::insert_organization(db, &user, organization_id, &body).await,
        service::record_organization_creation,
    )
    .await
    .map(Reply::into_created)
}

/// Get the organization.
#[utoipa::path(tag = "organizations", params(OrganizationPath), responses((status = 200, body = Organization)))]
#[get("")]
async fn get_organization(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    service::get_organization(&mut tx).await.map(web::Json)
}

/// List the entities that the member can open, in one page.
#[utoipa::path(tag = "organizations", params(OrganizationPath), responses((status = 200, body = EntityPage)))]
#[get("/entities")]
async fn list_entities(caller: Caller) -> ApiResult<impl Responder> {
    let tx = caller.read(Requirement::Membership).await?;
    Ok(web::Json(EntityPage { items: tx.access().list_entities().to_vec(), next_cursor: None }))
}

/// Create an entity with the default chart of accounts.
///
/// The first entity sets the group's currency and fiscal year.
#[utoipa::path(tag = "organizations", params(OrganizationPath), responses((status = 201, body = Entity)))]
#[post("/entities")]
async fn create_entity(caller: Caller, body: Json<NewEntity>) -> ApiResult<Reply> {
    caller
        .write(Permission::OrganizationManage, Lock::Organization, async |tx| entities::create_entity(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Change an entity's details.
#[utoipa::path(tag = "organizations", params(RecordPath), responses((status = 200, body = Entity)))]
#[patch("/entities/{id}")]
async fn update_entity(caller: Caller, path: web::Path<RecordPath>, body: Json<EntityChanges>) -> ApiResult<Reply> {
    caller
        .write(Permission::OrganizationManage, Lock::OrganizationAndEntities(vec![path.id]), async |tx| {
            entities::update_entity(tx, path.id, &body).await
        })
        .await
}
