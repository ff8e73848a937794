//! Sessions, and the rotation of their refresh tokens.

use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::{
    queries,
    tokens::{REFRESH_TOKEN_LIFETIME, encode_access_token, generate_refresh_token, hash_refresh_token},
};
use crate::{
    error::{ApiError, ApiResult},
    http::Client,
    state::AppState,
};

/// A client whose refresh response was lost may present the same token again for this long.
const REUSE_GRACE_PERIOD: TimeDelta = TimeDelta::seconds(60);

pub struct TokenPair {
    pub access_token: String,
    pub refresh_token: String,
}

/// Starts a session for `email`, creating the user on a first sign-in.
pub async fn start_session(state: &AppState, client: &Client, email: &str) -> ApiResult<TokenPair> {
    let now = state.clock.now();
    let mut db = state.pool.begin().await?;
    let user_id = queries::upsert_user(&mut db, email, now).await?;
    let session_id = queries::insert_session(&mut db, user_id, client, now).await?;
    let tokens = issue_tokens(state, &mut db, user_id, session_id).await?;
    db.commit().await?;
    Ok(tokens)
}

pub async fn refresh_session(state: &AppState, client: &Client, refresh_token: &str) -> ApiResult<TokenPair> {
    let now = state.clock.now();
    let token_hash = hash_refresh_token(refresh_token);
    let mut db = state.pool.begin().await?;
    let session =
        queries::touch_session(&mut db, &token_hash, client, now).await?.ok_or_else(ApiError::unauthorized)?;
    let rotated_at = queries::rotate_refresh_token(&mut db, &token_hash, now).await?;

    // A rotated token that comes back later was copied, and either holder may be the thief.
    if now - rotated_at > REUSE_GRACE_PERIOD {
        queries::delete_session_by_token(&mut db, &token_hash).await?;
        db.commit().await?;
        return Err(ApiError::unauthorized());
    }
    let tokens = issue_tokens(state, &mut db, session.user_id, session.id).await?;
    db.commit().await?;
    Ok(tokens)
}

pub async fn end_session(state: &AppState, refresh_token: &str) -> ApiResult<()> {
    let mut db = state.pool.acquire().await?;
    Ok(queries::delete_session_by_token(&mut db, &hash_refresh_token(refresh_token)).await?)
}

async fn issue_tokens(
    state: &AppState,
    db: &mut PgConnection,
    user_id: Uuid,
    session_id: Uuid,
) -> ApiResult<TokenPair> {
    let refresh_token = generate_refresh_token()?;
    let expires_at = state.clock.now() + REFRESH_TOKEN_LIFETIME;
    queries::insert_refresh_token(db, &hash_refresh_token(&refresh_token), session_id, expires_at).await?;
    Ok(TokenPair { access_token: encode_access_token(state, user_id, session_id)?, refresh_token })
}
