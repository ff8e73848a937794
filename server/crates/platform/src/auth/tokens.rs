//! Access and refresh tokens. An access token names a user and a session, never a role.

use anyhow::Result;
use aws_lc_rs::digest::{SHA256, digest};
use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::TimeDelta;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use rand::{TryRng, rngs::SysRng};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::state::AppState;

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
pub const REFRESH_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(90);

#[derive(Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub user_id: Uuid,
    #[serde(rename = "sid")]
    pub session_id: Uuid,
    #[serde(rename = "exp")]
    expires_at: i64,
}

pub fn encode_access_token(state: &AppState, user_id: Uuid, session_id: Uuid) -> Result<String> {
    let claims = Claims { user_id, session_id, expires_at: (state.clock.now() + ACCESS_TOKEN_LIFETIME).timestamp() };
    let key = EncodingKey::from_secret(state.config.jwt_secret.as_bytes())?;
    Ok(jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &key)?)
}

pub fn decode_access_token(state: &AppState, token: &str) -> Option<Claims> {
    let mut validation = Validation::new(Algorithm::HS256);
    validation.set_required_spec_claims(&["sub", "exp"]);
    // Expiry is compared below, with no leeway, against the injected clock instead of the system's.
    validation.validate_exp = false;
    let key = DecodingKey::from_secret(state.config.jwt_secret.as_bytes()).ok()?;
    let claims: Claims = jsonwebtoken::decode(token, &key, &validation).ok()?.claims;
    (claims.expires_at > state.clock.now().timestamp()).then_some(claims)
}

pub fn generate_refresh_token() -> Result<String> {
    let mut bytes = [0; 32];
    SysRng.try_fill_bytes(&mut bytes)?;
    Ok(BASE64_URL_SAFE_NO_PAD.encode(bytes))
}

pub fn hash_refresh_token(token: &str) -> Vec<u8> {
    digest(&SHA256, token.as_bytes()).as_ref().to_vec()
}
