use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::{Permission, Requirement, RoleId},
    error::ApiResult,
    http::{Json, OrganizationPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    catalogue::{PermissionCatalogue, build_catalogue},
    service::{self, NewRole, Role, RoleChanges},
};

const VIEW_ROLES: Requirement =
    Requirement::AnyOf(&[Permission::MembersView, Permission::MembersManage, Permission::RolesManage]);

define_page!(RolePage, Role);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct RolePath {
    pub org_id: Uuid,
    #[param(value_type = String)]
    pub id: RoleId,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_permission_catalogue)
        .service(list_roles)
        .service(create_role)
        .service(update_role)
        .service(delete_role);
}

/// Get every permission by area and action, with the combinations that conflict.
#[utoipa::path(tag = "roles", params(OrganizationPath), responses((status = 200, body = PermissionCatalogue)))]
#[get("/permissions")]
async fn get_permission_catalogue(caller: Caller) -> ApiResult<impl Responder> {
    caller.read(Requirement::Membership).await?;
    Ok(web::Json(build_catalogue()))
}

/// List the built-in and custom roles, in one page.
#[utoipa::path(tag = "roles", params(OrganizationPath), responses((status = 200, body = RolePage)))]
#[get("/roles")]
async fn list_roles(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(VIEW_ROLES).await?;
    Ok(web::Json(RolePage { items: service::list_roles(&mut tx).await?, next_cursor: None }))
}

/// Create a custom role from permissions that the caller holds.
#[utoipa::path(tag = "roles", params(OrganizationPath), responses((status = 201, body = Role)))]
#[post("/roles")]
async fn create_role(caller: Caller, body: Json<NewRole>) -> ApiResult<Reply> {
    caller
        .write(Permission::RolesManage, Lock::Organization, async |tx| service::create_role(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Change a custom role. It takes effect on each holder's next request.
#[utoipa::path(tag = "roles", params(RolePath), responses((status = 200, body = Role)))]
#[patch("/roles/{id}")]
async fn update_role(caller: Caller, path: web::Path<RolePath>, body: Json<RoleChanges>) -> ApiResult<Reply> {
    caller
        .write(Permission::RolesManage, Lock::Organization, async |tx| service::update_role(tx, path.id, &body).await)
        .await
}

/// Delete a custom role that nobody holds or is invited to.
#[utoipa::path(tag = "roles", params(RolePath), responses((status = 204, description = "Deleted")))]
#[delete("/roles/{id}")]
async fn delete_role(caller: Caller, path: web::Path<RolePath>) -> ApiResult<Reply> {
    caller.write(Permission::RolesManage, Lock::Organization, async |tx| service::delete_role(tx, path.id).await).await
}
