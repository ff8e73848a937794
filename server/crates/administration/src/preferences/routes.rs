use actix_web::{Responder, get, patch, web};
use ledgerspan_platform::{
    access::Requirement,
    error::ApiResult,
    http::{Json, OrganizationPath, RouteRegistry},
    transaction::Caller,
};

use super::service::{self, PreferenceChanges, Preferences};

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(get_preferences).service(update_preferences);
}

/// Get the member's own favorite reports and other choices.
#[utoipa::path(tag = "preferences", params(OrganizationPath), responses((status = 200, body = Preferences)))]
#[get("/preferences")]
async fn get_preferences(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    service::get_preferences(&mut tx).await.map(web::Json)
}

/// Change the member's own favorite reports or other choices.
#[utoipa::path(tag = "preferences", params(OrganizationPath), responses((status = 200, body = Preferences)))]
#[patch("/preferences")]
async fn update_preferences(caller: Caller, body: Json<PreferenceChanges>) -> ApiResult<impl Responder> {
    caller.check_not_previewing()?;
    let access = caller.read(Requirement::Membership).await?.access();
    service::update_preferences(&caller.user.state.pool, &access, &body).await.map(web::Json)
}
