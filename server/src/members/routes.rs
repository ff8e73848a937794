use actix_web::{Responder, delete, get, patch, post, web};
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;
use uuid::Uuid;

use super::{
    Membership,
    invitations::{self, Invitation, NewInvitation},
    service::{self, Member, MemberChanges},
};
use crate::{
    access::Permission,
    auth::AuthenticatedUser,
    error::ApiResult,
    http::{Json, OrganizationPath, define_page},
    transaction::{Caller, Lock, Reply, join_organization},
};

define_page!(MemberPage, Member);

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct MemberPath {
    pub org_id: Uuid,
    pub user_id: Uuid,
}

pub fn register_user_routes(config: &mut ServiceConfig) {
    config.service(accept_invitation);
}

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(list_members).service(update_member).service(remove_member).service(create_invitation);
}

/// List the members, in one page.
#[utoipa::path(tag = "members", params(OrganizationPath), responses((status = 200, body = MemberPage)))]
#[get("/members")]
async fn list_members(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Permission::MembersView).await?;
    Ok(web::Json(MemberPage { items: service::list_members(&mut tx).await?, next_cursor: None }))
}

/// Change a member's access. It takes effect on their next request.
#[utoipa::path(tag = "members", params(MemberPath), responses((status = 200, body = Member)))]
#[patch("/members/{userId}")]
async fn update_member(caller: Caller, path: web::Path<MemberPath>, body: Json<MemberChanges>) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| {
            service::update_member(tx, path.user_id, &body).await
        })
        .await
}

/// Revoke a member's access.
#[utoipa::path(tag = "members", params(MemberPath), responses((status = 204, description = "Revoked")))]
#[delete("/members/{userId}")]
async fn remove_member(caller: Caller, path: web::Path<MemberPath>) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| service::remove_member(tx, path.user_id).await)
        .await
}

/// Invite someone by e-mail.
#[utoipa::path(tag = "members", params(OrganizationPath), responses((status = 201, body = Invitation)))]
#[post("/invitations")]
async fn create_invitation(caller: Caller, body: Json<NewInvitation>) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| {
            invitations::create_invitation(tx, &body).await
        })
        .await
        .map(Reply::into_created)
}

/// Accept an invitation that was sent to the caller's address.
#[utoipa::path(tag = "members", responses((status = 200, body = Membership)))]
#[post("/invitations/{id}/accept")]
async fn accept_invitation(user: AuthenticatedUser, id: web::Path<Uuid>) -> ApiResult<Reply> {
    let organization_id = invitations::get_inviting_organization_id(&user, *id).await?;
    join_organization(
        &user,
        organization_id,
        async |db| invitations::redeem_invitation(db, &user, organization_id, *id).await,
        async |tx| invitations::record_acceptance(tx, *id).await,
    )
    .await
}
