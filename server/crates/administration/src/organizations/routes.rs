use actix_web::{Responder, get, patch, post, web};
use ledgerspan_platform::{
    access::{Entity, Permission, Requirement},
    auth::AuthenticatedUser,
    error::ApiResult,
    http::{Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply, join_organization},
};
use uuid::Uuid;

use super::{
    entities::{self, ChartSource, CopiedChart, EntityChanges, NewEntity},
    group_settings::{self, GroupSettings, GroupSettingsChanges},
    service::{self, NewOrganization, Organization, OrganizationChanges},
};

define_page!(EntityPage, Entity);

pub fn register_user_routes(config: &mut RouteRegistry) {
    config.service(create_organization);
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_organization)
        .service(rename_organization)
        .service(list_entities)
        .service(create_entity)
        .service(update_entity)
        .service(copy_chart_of_accounts)
        .service(get_group_settings)
        .service(update_group_settings);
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

/// Change the organization's name.
#[utoipa::path(tag = "organizations", params(OrganizationPath), responses((status = 200, body = Organization)))]
#[patch("")]
async fn rename_organization(caller: Caller, body: Json<OrganizationChanges>) -> ApiResult<Reply> {
    caller
        .write(Permission::OrganizationManage, Lock::Organization, async |tx| {
            service::rename_organization(tx, &body).await
        })
        .await
}

/// List the entities that the member can open, in one page.
#[utoipa::path(tag = "organizations", params(OrganizationPath), responses((status = 200, body = EntityPage)))]
#[get("/entities")]
async fn list_entities(caller: Caller) -> ApiResult<impl Responder> {
    let tx = caller.read(Requirement::Membership).await?;
    Ok(web::Json(EntityPage { items: tx.access().list_entities().to_vec(), next_cursor: None }))
}

/// Create an entity with the default chart of accounts, or a copy of another entity's.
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

/// Change an entity's details, or archive or restore it.
#[utoipa::path(tag = "organizations", params(RecordPath), responses((status = 200, body = Entity)))]
#[patch("/entities/{id}")]
async fn update_entity(caller: Caller, path: web::Path<RecordPath>, body: Json<EntityChanges>) -> ApiResult<Reply> {
    caller
        .write(Permission::OrganizationManage, Lock::OrganizationAndEntities(vec![path.id]), async |tx| {
            entities::update_entity(tx, path.id, &body).await
        })
        .await
}

/// Add the accounts of another entity whose codes this one lacks.
#[utoipa::path(tag = "organizations", params(RecordPath), responses((status = 200, body = CopiedChart)))]
#[post("/entities/{id}/copy-chart")]
async fn copy_chart_of_accounts(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<ChartSource>,
) -> ApiResult<Reply> {
    caller
        .write(Permission::AccountsCreate, Lock::Entity(path.id), async |tx| {
            entities::copy_chart(tx, path.id, &body).await
        })
        .await
}

/// Get the currency and fiscal year of consolidated reports.
#[utoipa::path(tag = "organizations", params(OrganizationPath), responses((status = 200, body = GroupSettings)))]
#[get("/group-settings")]
async fn get_group_settings(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    group_settings::get_settings(&mut tx).await.map(web::Json)
}

/// Change the currency or fiscal year of consolidated reports.
#[utoipa::path(tag = "organizations", params(OrganizationPath), responses((status = 200, body = GroupSettings)))]
#[patch("/group-settings")]
async fn update_group_settings(caller: Caller, body: Json<GroupSettingsChanges>) -> ApiResult<Reply> {
    caller
        .write(Permission::OrganizationManage, Lock::Organization, async |tx| {
            group_settings::update_settings(tx, &body).await
        })
        .await
}
