use actix_web::{Responder, get, patch, web};
use utoipa_actix_web::service_config::ServiceConfig;

use super::service::{self, Profile, ProfileChanges};
use crate::{auth::AuthenticatedUser, error::ApiResult, http::Json};

pub fn register_user_routes(config: &mut ServiceConfig) {
    config.service(get_profile).service(update_profile);
}

/// Get the signed-in user, with their memberships and open invitations.
#[utoipa::path(tag = "profile", responses((status = 200, body = Profile)))]
#[get("/me")]
async fn get_profile(user: AuthenticatedUser) -> ApiResult<impl Responder> {
    service::get_profile(&user).await.map(web::Json)
}

/// Change the signed-in user's name.
#[utoipa::path(tag = "profile", responses((status = 200, body = Profile)))]
#[patch("/me")]
async fn update_profile(user: AuthenticatedUser, body: Json<ProfileChanges>) -> ApiResult<impl Responder> {
    service::update_profile(&user, &body).await?;
    service::get_profile(&user).await.map(web::Json)
}
