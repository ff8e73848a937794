//! The browser's refresh token, kept where scripts cannot read it.

use actix_web::{
    HttpRequest,
    cookie::{Cookie, SameSite, time::Duration},
    http::header,
};
use url::Url;

use super::tokens::REFRESH_TOKEN_LIFETIME;
use crate::{
    config::{Config, is_loopback_url},
    error::{ApiError, ApiResult},
};

const COOKIE_NAME: &str = "ledgerspan_refresh_token";

pub fn build_refresh_cookie(config: &Config, refresh_token: String) -> Cookie<'static> {
    Cookie::build(COOKIE_NAME, refresh_token)
        .path("/auth")
        .http_only(true)
        .same_site(SameSite::Strict)
        .secure(config.public_url.scheme() == "https")
        .max_age(Duration::seconds(REFRESH_TOKEN_LIFETIME.num_seconds()))
        .finish()
}

pub fn build_removal_cookie(config: &Config) -> Cookie<'static> {
    let mut cookie = build_refresh_cookie(config, String::new());
    cookie.make_removal();
    cookie
}

pub fn read_refresh_cookie(config: &Config, request: &HttpRequest) -> ApiResult<Option<String>> {
    check_origin(config, request)?;
    Ok(request.cookie(COOKIE_NAME).map(|cookie| cookie.value().to_owned()))
}

/// Refuses a browser request from another origin. The spellings of loopback count as one host.
pub fn check_origin(config: &Config, request: &HttpRequest) -> ApiResult<()> {
    let Some(origin) = request.headers().get(header::ORIGIN) else { return Ok(()) };
    let is_public_origin = |url: Url| {
        url.origin() == config.public_url.origin() || (is_loopback_url(&url) && is_loopback_url(&config.public_url))
    };
    if origin.to_str().ok().and_then(|origin| origin.parse().ok()).is_some_and(is_public_origin) {
        return Ok(());
    }
    Err(ApiError::forbidden(format!("Open Ledgerspan at {} to sign in.", config.build_link(""))))
}
