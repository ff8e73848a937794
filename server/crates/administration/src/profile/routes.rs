use actix_web::{HttpResponse, Responder, delete, get, patch, web};
use ledgerspan_platform::{
    auth::AuthenticatedUser,
    error::ApiResult,
    http::{Json, RouteRegistry, define_page},
};
use uuid::Uuid;

use super::{
    devices::{self, Device},
    service::{self, Profile, ProfileChanges},
};

define_page!(DevicePage, Device);

pub fn register_user_routes(config: &mut RouteRegistry) {
    config
        .service(get_profile)
        .service(update_profile)
        .service(list_devices)
        .service(sign_out_device)
        .service(sign_out_other_devices);
}

/// Get the signed-in user, with their memberships and open invitations.
#[utoipa::path(tag = "profile", responses((status = 200, body = Profile)))]
#[get("/me")]
async fn get_profile(user: AuthenticatedUser) -> ApiResult<impl Responder> {
    service::get_profile(&user).await.map(web::Json)
}

/// Change the signed-in user's name, date format or number format.
#[utoipa::path(tag = "profile", responses((status = 200, body = Profile)))]
#[patch("/me")]
async fn update_profile(user: AuthenticatedUser, body: Json<ProfileChanges>) -> ApiResult<impl Responder> {
    service::update_profile(&user, &body).await?;
    service::get_profile(&user).await.map(web::Json)
}

/// List the signed-in user's devices, in one page.
#[utoipa::path(tag = "profile", responses((status = 200, body = DevicePage)))]
#[get("/me/devices")]
async fn list_devices(user: AuthenticatedUser) -> ApiResult<impl Responder> {
    Ok(web::Json(DevicePage { items: devices::list_devices(&user).await?, next_cursor: None }))
}

/// Sign one of the user's devices out. Its next request is refused.
#[utoipa::path(tag = "profile", responses((status = 204, description = "Signed out")))]
#[delete("/me/devices/{id}")]
async fn sign_out_device(user: AuthenticatedUser, id: web::Path<Uuid>) -> ApiResult<HttpResponse> {
    devices::sign_out_device(&user, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Sign out every device of the user except this one.
#[utoipa::path(tag = "profile", responses((status = 204, description = "Signed out")))]
#[delete("/me/devices")]
async fn sign_out_other_devices(user: AuthenticatedUser) -> ApiResult<HttpResponse> {
    devices::sign_out_other_devices(&user).await?;
    Ok(HttpResponse::NoContent().finish())
}
