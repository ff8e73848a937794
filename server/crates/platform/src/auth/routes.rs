use actix_web::{HttpRequest, HttpResponse, post, web::Data};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{codes, cookie, sessions, sessions::TokenPair};
use crate::{
    error::{ApiError, ApiResult},
    http::{Client, ClientKind, Code, EmailAddress, Json, RouteRegistry},
    state::AppState,
};

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(send_sign_in_code).service(verify_sign_in_code).service(refresh_tokens).service(sign_out);
}

#[derive(Deserialize, ToSchema)]
struct SignInCodeRequest {
    email: EmailAddress,
}

#[derive(Deserialize, ToSchema)]
struct SignInVerification {
    email: EmailAddress,
    code: Code,
    /// With `web`, the refresh token goes in an HttpOnly cookie instead of the body.
    client: Option<ClientKind>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct RefreshTokenBody {
    /// A browser leaves it out and sends its cookie.
    refresh_token: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Tokens {
    access_token: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    refresh_token: Option<String>,
}

/// E-mail a sign-in code.
///
/// The answer is the same whether or not the address is known.
#[utoipa::path(tag = "auth", security(()), responses((status = 204, description = "Sent")))]
#[post("/auth/code")]
async fn send_sign_in_code(
    state: Data<AppState>,
    request: HttpRequest,
    body: Json<SignInCodeRequest>,
) -> ApiResult<HttpResponse> {
    let client = Client::from_request(&request, state.config.trusted_proxy);
    codes::send_code(&state, &client, &body.email).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchange a sign-in code for tokens.
///
/// A wrong or expired code gets 401, and the fifth failure 429.
#[utoipa::path(tag = "auth", security(()), responses((status = 200, body = Tokens)))]
#[post("/auth/verify")]
async fn verify_sign_in_code(
    state: Data<AppState>,
    request: HttpRequest,
    body: Json<SignInVerification>,
) -> ApiResult<HttpResponse> {
    let uses_cookie = body.client == Some(ClientKind::Web);
    if uses_cookie {
        cookie::check_origin(&state.config, &request)?;
    }
    codes::consume_code(&state, &body.email, &body.code).await?;
    let client = Client::from_request(&request, state.config.trusted_proxy);
    let tokens = sessions::start_session(&state, &client, &body.email).await?;
    Ok(build_token_response(&state, tokens, uses_cookie))
}

/// Exchange a refresh token for a new pair.
///
/// Using a token again more than 60 seconds after its first use ends the session.
#[utoipa::path(tag = "auth", security(()), responses((status = 200, body = Tokens)))]
#[post("/auth/refresh")]
async fn refresh_tokens(
    state: Data<AppState>,
    request: HttpRequest,
    body: Json<RefreshTokenBody>,
) -> ApiResult<HttpResponse> {
    let refresh_token = read_refresh_token(&state, &request, &body)?.ok_or_else(ApiError::unauthorized)?;
    let client = Client::from_request(&request, state.config.trusted_proxy);
    let tokens = sessions::refresh_session(&state, &client, &refresh_token).await?;
    Ok(build_token_response(&state, tokens, body.refresh_token.is_none()))
}

/// End the session of a refresh token.
#[utoipa::path(tag = "auth", security(()), responses((status = 204, description = "Signed out")))]
#[post("/auth/sign-out")]
async fn sign_out(
    state: Data<AppState>,
    request: HttpRequest,
    body: Json<RefreshTokenBody>,
) -> ApiResult<HttpResponse> {
    if let Some(refresh_token) = read_refresh_token(&state, &request, &body)? {
        sessions::end_session(&state, &refresh_token).await?;
    }
    Ok(HttpResponse::NoContent().cookie(cookie::build_removal_cookie(&state.config)).finish())
}

fn read_refresh_token(state: &AppState, request: &HttpRequest, body: &RefreshTokenBody) -> ApiResult<Option<String>> {
    match &body.refresh_token {
        Some(token) => Ok(Some(token.clone())),
        None => cookie::read_refresh_cookie(&state.config, request),
    }
}

fn build_token_response(state: &AppState, tokens: TokenPair, uses_cookie: bool) -> HttpResponse {
    let TokenPair { access_token, refresh_token } = tokens;
    if uses_cookie {
        let cookie = cookie::build_refresh_cookie(&state.config, refresh_token);
        HttpResponse::Ok().cookie(cookie).json(Tokens { access_token, refresh_token: None })
    } else {
        HttpResponse::Ok().json(Tokens { access_token, refresh_token: Some(refresh_token) })
    }
}
