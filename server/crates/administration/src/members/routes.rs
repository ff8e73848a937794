use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::{Permission, Requirement},
    error::ApiResult,
    http::{EntityQuery, Json, MemberReference, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{
    membership::AccessPreview,
    previews::{self, NewAccessPreview},
    removal,
    service::{self, Member, MemberChanges},
};

pub const VIEW_MEMBERS: Requirement = Requirement::AnyOf(&[Permission::MembersView, Permission::MembersManage]);

define_page!(MemberPage, Member);
define_page!(MemberOptionPage, MemberReference);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct MemberPath {
    pub org_id: Uuid,
    pub user_id: Uuid,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct MemberSearchQuery {
    /// Part of the name.
    search: Option<String>,
}

#[derive(Deserialize, ToSchema)]
struct OwnershipTransfer {
    /// The version of the member who becomes the owner.
    version: i32,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_members)
        .service(list_member_options)
        .service(get_member)
        .service(update_member)
        .service(remove_member)
        .service(transfer_ownership)
        .service(leave_organization)
        .service(start_access_preview)
        .service(end_access_preview);
}

/// List the members who share an entity with the caller, in one page.
#[utoipa::path(tag = "members", params(OrganizationPath), responses((status = 200, body = MemberPage)))]
#[get("/members")]
async fn list_members(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(VIEW_MEMBERS).await?;
    Ok(web::Json(MemberPage { items: service::list_members(&mut tx).await?, next_cursor: None }))
}

/// List the names of an entity's active members for a picker, in one page. Any member may call it.
#[utoipa::path(
    tag = "members",
    params(OrganizationPath, EntityQuery, MemberSearchQuery),
    responses((status = 200, body = MemberOptionPage)),
)]
#[get("/member-options")]
async fn list_member_options(
    caller: Caller,
    scope: web::Query<EntityQuery>,
    query: web::Query<MemberSearchQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    let items =
        service::list_member_options(&mut tx, scope.entity, query.search.as_deref().unwrap_or_default()).await?;
    Ok(web::Json(MemberOptionPage { items, next_cursor: None }))
}

/// Get a member.
#[utoipa::path(tag = "members", params(MemberPath), responses((status = 200, body = Member)))]
#[get("/members/{userId}")]
async fn get_member(caller: Caller, path: web::Path<MemberPath>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(VIEW_MEMBERS).await?;
    service::get_member(&mut tx, path.user_id).await.map(web::Json)
}

/// Change a member's access or manager. It takes effect on their next request.
#[utoipa::path(tag = "members", params(MemberPath), responses((status = 200, body = Member)))]
#[patch("/members/{userId}")]
async fn update_member(caller: Caller, path: web::Path<MemberPath>, body: Json<MemberChanges>) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| {
            service::update_member(tx, path.user_id, &body).await
        })
        .await
}

/// Revoke a member's access. Those who reported to them are left without a manager.
#[utoipa::path(tag = "members", params(MemberPath), responses((status = 204, description = "Revoked")))]
#[delete("/members/{userId}")]
async fn remove_member(caller: Caller, path: web::Path<MemberPath>) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| removal::revoke_member(tx, path.user_id).await)
        .await
}

/// Make a member the owner, and an Admin with no end date. Only the owner may call it.
#[utoipa::path(tag = "members", params(MemberPath), responses((status = 200, body = Member)))]
#[post("/members/{userId}/transfer-ownership")]
async fn transfer_ownership(
    caller: Caller,
    path: web::Path<MemberPath>,
    body: Json<OwnershipTransfer>,
) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| {
            removal::transfer_ownership(tx, path.user_id, body.version).await
        })
        .await
}

/// End the caller's own membership. The owner must transfer ownership first.
#[utoipa::path(tag = "members", params(OrganizationPath), responses((status = 204, description = "Left")))]
#[post("/leave")]
async fn leave_organization(caller: Caller) -> ApiResult<Reply> {
    caller.write(Requirement::Membership, Lock::Organization, removal::leave_organization).await
}

/// Start a one-hour preview of a role's or a member's access. Only an Admin may call it.
///
/// A request with the preview's ID in `X-Preview-Id` reads with that access, and cannot write.
#[utoipa::path(tag = "members", params(OrganizationPath), responses((status = 201, body = AccessPreview)))]
#[post("/access-previews")]
async fn start_access_preview(caller: Caller, body: Json<NewAccessPreview>) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| previews::start_preview(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// End a preview. Send this request without `X-Preview-Id`.
#[utoipa::path(tag = "members", params(RecordPath), responses((status = 204, description = "Ended")))]
#[delete("/access-previews/{id}")]
async fn end_access_preview(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| previews::end_preview(tx, path.id).await)
        .await
}
