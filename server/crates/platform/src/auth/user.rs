use std::{
    future::{Ready, ready},
    sync::Arc,
};

use actix_web::{FromRequest, HttpRequest, dev::Payload, http::header, web::Data};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{queries, tokens::decode_access_token};
use crate::{
    error::{ApiError, ApiResult},
    http::Client,
    state::AppState,
};

/// The holder of a valid access token. Routes under `/orgs/{orgId}` take a `Caller` instead.
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub session_id: Uuid,
    /// The `X-Preview-Id` header: the access preview through which an Admin makes this request.
    pub preview_id: Option<Uuid>,
    pub client: Client,
    pub state: Arc<AppState>,
    pub request: HttpRequest,
}

impl AuthenticatedUser {
    pub fn authenticate(request: &HttpRequest) -> ApiResult<Self> {
        let state = request.app_data::<Data<AppState>>().ok_or_else(|| ApiError::internal("AppState is missing"))?;
        let authorization = request.headers().get(header::AUTHORIZATION).and_then(|value| value.to_str().ok());
        let token = authorization.and_then(|value| value.strip_prefix("Bearer "));
        let claims = token.and_then(|token| decode_access_token(state, token)).ok_or_else(ApiError::unauthorized)?;
        // PostgreSQL cannot take NUL in text, and any parameter may reach a query.
        if request.uri().to_string().contains("%00") {
            return Err(ApiError::invalid("The text contains a null character. Remove it and try again."));
        }
        Ok(Self {
            id: claims.user_id,
            session_id: claims.session_id,
            preview_id: read_preview_id(request)?,
            client: Client::from_request(request, state.config.trusted_proxy),
            state: state.clone().into_inner(),
            request: request.clone(),
        })
    }

    /// Refuses a token whose session was ended before the token expired.
    pub async fn check_session(&self, db: &mut PgConnection) -> ApiResult<()> {
        if queries::has_session(db, self.session_id).await? { Ok(()) } else { Err(ApiError::unauthorized()) }
    }
}

fn read_preview_id(request: &HttpRequest) -> ApiResult<Option<Uuid>> {
    let Some(value) = request.headers().get("x-preview-id") else { return Ok(None) };
    Uuid::try_parse_ascii(value.as_bytes()).map(Some).map_err(|_| ApiError::invalid("X-Preview-Id must be a UUID."))
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Self::authenticate(request))
    }
}
