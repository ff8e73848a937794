use actix_web::{Responder, get, web};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{queries, reporter::RequestProgress};
use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::RouteRegistry,
};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
struct ProgressPath {
    /// The `X-Request-Id` header of the running request.
    request_id: Uuid,
}

pub fn register_user_routes(config: &mut RouteRegistry) {
    config.service(get_request_progress);
}

/// Get the progress of one of the caller's running requests. Answers 404 before it starts and after it ends.
#[utoipa::path(tag = "progress", params(ProgressPath), responses((status = 200, body = RequestProgress)))]
#[get("/progress/{requestId}")]
async fn get_request_progress(user: AuthenticatedUser, path: web::Path<ProgressPath>) -> ApiResult<impl Responder> {
    let progress = queries::find_progress(&user.state.pool, user.id, path.request_id).await?;
    progress.map(web::Json).ok_or_else(ApiError::not_found)
}
