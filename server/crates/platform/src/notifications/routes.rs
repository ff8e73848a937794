use actix_web::{HttpResponse, Responder, get, patch, post, web};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    NotificationCategory, queries,
    service::{self, NotificationPage},
};
use crate::{
    access::Requirement,
    auth::AuthenticatedUser,
    error::ApiResult,
    http::{Json, OrganizationPath, PageQuery, RouteRegistry},
    transaction::Caller,
};

pub fn register_user_routes(config: &mut RouteRegistry) {
    config.service(get_notification_settings).service(update_notification_settings);
}

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_notifications).service(mark_notifications_read);
}

#[derive(Deserialize, ToSchema)]
struct NotificationSelection {
    /// All of the member's notifications when absent.
    ids: Option<Vec<Uuid>>,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NotificationSettings {
    /// The categories that the user gets in the app only.
    muted_mail_categories: Vec<NotificationCategory>,
}

/// List the member's notifications of the last 180 days, newest first.
#[utoipa::path(
    tag = "notifications",
    params(OrganizationPath, PageQuery),
    responses((status = 200, body = NotificationPage))
)]
#[get("/notifications")]
async fn list_notifications(caller: Caller, page: web::Query<PageQuery>) -> ApiResult<impl Responder> {
    let mut tx = caller.read(Requirement::Membership).await?;
    service::list_notifications(&mut tx, &page).await.map(web::Json)
}

/// Mark notifications as read.
#[utoipa::path(tag = "notifications", params(OrganizationPath), responses((status = 204, description = "Marked")))]
#[post("/notifications/read")]
async fn mark_notifications_read(caller: Caller, body: Json<NotificationSelection>) -> ApiResult<HttpResponse> {
    caller.check_not_previewing()?;
    let access = caller.read(Requirement::Membership).await?.access();
    let state = &caller.user.state;
    queries::mark_read(&state.pool, &access, body.ids.as_deref(), state.clock.now()).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Get the user's notification choices.
#[utoipa::path(tag = "notifications", responses((status = 200, body = NotificationSettings)))]
#[get("/me/notification-settings")]
async fn get_notification_settings(user: AuthenticatedUser) -> ApiResult<impl Responder> {
    let mut db = user.state.pool.acquire().await?;
    user.check_session(&mut db).await?;
    let muted_mail_categories = queries::get_muted_categories(&mut db, user.id).await?;
    Ok(web::Json(NotificationSettings { muted_mail_categories }))
}

/// Change the user's notification choices.
#[utoipa::path(tag = "notifications", responses((status = 200, body = NotificationSettings)))]
#[patch("/me/notification-settings")]
async fn update_notification_settings(
    user: AuthenticatedUser,
    body: Json<NotificationSettings>,
) -> ApiResult<impl Responder> {
    let mut db = user.state.pool.acquire().await?;
    user.check_session(&mut db).await?;
    queries::set_muted_categories(&mut db, user.id, &body.muted_mail_categories).await?;
    Ok(web::Json(body.0))
}
