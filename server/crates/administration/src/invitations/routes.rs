use actix_web::{HttpResponse, Responder, get, post, web};
use ledgerspan_platform::{
    access::Permission,
    auth::AuthenticatedUser,
    error::ApiResult,
    http::{Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply, join_organization, write_as_outsider},
};
use uuid::Uuid;

use super::{
    model::Invitation,
    receiving,
    sending::{self, NewInvitation},
};
use crate::members::{Membership, routes::VIEW_MEMBERS};

define_page!(InvitationPage, Invitation);

pub fn register_user_routes(config: &mut RouteRegistry) {
    config.service(accept_invitation).service(decline_invitation);
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_invitations).service(create_invitation).service(resend_invitation).service(cancel_invitation);
}

/// List each address's latest invitation unless it was accepted or cancelled, in one page.
#[utoipa::path(tag = "members", params(OrganizationPath), responses((status = 200, body = InvitationPage)))]
#[get("/invitations")]
async fn list_invitations(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(VIEW_MEMBERS).await?;
    Ok(web::Json(InvitationPage { items: sending::list_invitations(&mut tx).await?, next_cursor: None }))
}

/// Invite someone by e-mail. The invitation is open for 14 days.
#[utoipa::path(tag = "members", params(OrganizationPath), responses((status = 201, body = Invitation)))]
#[post("/invitations")]
async fn create_invitation(caller: Caller, body: Json<NewInvitation>) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| sending::create_invitation(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Send an unanswered invitation again, in the caller's name, for another 14 days.
#[utoipa::path(tag = "members", params(RecordPath), responses((status = 200, body = Invitation)))]
#[post("/invitations/{id}/resend")]
async fn resend_invitation(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| sending::resend_invitation(tx, path.id).await)
        .await
}

/// Cancel an invitation, or clear an expired or declined one from the list.
#[utoipa::path(tag = "members", params(RecordPath), responses((status = 200, body = Invitation)))]
#[post("/invitations/{id}/cancel")]
async fn cancel_invitation(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller
        .write(Permission::MembersManage, Lock::Organization, async |tx| sending::cancel_invitation(tx, path.id).await)
        .await
}

/// Accept an invitation that was sent to the caller's address.
#[utoipa::path(tag = "members", responses((status = 200, body = Membership)))]
#[post("/invitations/{id}/accept")]
async fn accept_invitation(user: AuthenticatedUser, id: web::Path<Uuid>) -> ApiResult<Reply> {
    let organization_id = receiving::get_inviting_organization_id(&user, *id).await?;
    join_organization(
        &user,
        organization_id,
        async |db| receiving::redeem_invitation(db, &user, organization_id, *id).await,
        async |tx| receiving::record_acceptance(tx, *id).await,
    )
    .await
}

/// Decline an invitation that was sent to the caller's address.
#[utoipa::path(tag = "members", responses((status = 204, description = "Declined")))]
#[post("/invitations/{id}/decline")]
async fn decline_invitation(user: AuthenticatedUser, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    let organization_id = receiving::get_inviting_organization_id(&user, *id).await?;
    let now = user.state.clock.now();
    write_as_outsider(&user, organization_id, async |db| {
        receiving::decline_invitation(db, organization_id, *id, now).await
    })
    .await?;
    Ok(HttpResponse::NoContent().finish())
}
