use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool, Result};
use uuid::Uuid;

use super::tokens::REFRESH_TOKEN_LIFETIME;
use crate::http::Client;

pub struct SignInCode {
    pub code_hash: Option<String>,
    pub expires_at: DateTime<Utc>,
    pub failure_count: i32,
    pub daily_failure_count: i32,
    pub day_started_at: DateTime<Utc>,
    pub locked_until: Option<DateTime<Utc>>,
}

pub struct RecentRequests {
    pub address_count: i64,
    pub client_count: i64,
    pub oldest_requested_at: Option<DateTime<Utc>>,
}

pub struct SessionOwner {
    pub id: Uuid,
    pub user_id: Uuid,
}

/// Counts code requests after `since`, holding off other requests for the same address or client until commit.
pub async fn lock_recent_requests(
    db: &mut PgConnection,
    email: &str,
    client_address: &str,
    since: DateTime<Utc>,
) -> Result<RecentRequests> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(1, hashtext($1)) AS address, pg_advisory_xact_lock(2, hashtext($2)) AS client",
        email,
        client_address,
    )
    .execute(&mut *db)
    .await?;
    sqlx::query_as!(
        RecentRequests,
        r#"SELECT count(*) FILTER (WHERE email = $1) AS "address_count!",
                  count(*) FILTER (WHERE client_address = $2) AS "client_count!",
                  min(requested_at) AS oldest_requested_at
           FROM sign_in_code_requests WHERE (email = $1 OR client_address = $2) AND requested_at > $3"#,
        email,
        client_address,
        since,
    )
    .fetch_one(db)
    .await
}

pub async fn insert_request(
    db: &mut PgConnection,
    email: &str,
    client_address: &str,
    now: DateTime<Utc>,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO sign_in_code_requests (id, email, client_address, requested_at) VALUES ($1, $2, $3, $4)",
        Uuid::now_v7(),
        email,
        client_address,
        now,
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn store_code(
    pool: &PgPool,
    email: &str,
    code_hash: &str,
    expires_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, code_hash, expires_at, day_started_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3",
        email,
        code_hash,
        expires_at,
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn lock_code(db: &mut PgConnection, email: &str) -> Result<Option<SignInCode>> {
    sqlx::query_as!(
        SignInCode,
        "SELECT code_hash, expires_at, failure_count, daily_failure_count, day_started_at, locked_until
         FROM sign_in_codes WHERE email = $1 FOR UPDATE",
        email,
    )
    .fetch_optional(db)
    .await
}

pub async fn update_failures(db: &mut PgConnection, email: &str, code: &SignInCode) -> Result<()> {
    sqlx::query!(
        "UPDATE sign_in_codes SET failure_count = $2, daily_failure_count = $3, day_started_at = $4, locked_until = $5
         WHERE email = $1",
        email,
        code.failure_count,
        code.daily_failure_count,
        code.day_started_at,
        code.locked_until,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Uses up a matched code and takes back the failure counted for that attempt. False if it was already used.
pub async fn clear_code(pool: &PgPool, email: &str, code_hash: &str) -> Result<bool> {
    let result = sqlx::query!(
        "UPDATE sign_in_codes
         SET code_hash = NULL, failure_count = 0, daily_failure_count = daily_failure_count - 1, locked_until = NULL
         WHERE email = $1 AND code_hash = $2",
        email,
        code_hash,
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn upsert_user(db: &mut PgConnection, email: &str, now: DateTime<Utc>) -> Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO users (id, email, created_at) VALUES ($1, $2, $3)
         ON CONFLICT (email) WHERE deleted_at IS NULL DO UPDATE SET name = users.name RETURNING id",
        Uuid::now_v7(),
        email,
        now,
    )
    .fetch_one(db)
    .await
}

pub async fn insert_session(db: &mut PgConnection, user_id: Uuid, client: &Client, now: DateTime<Utc>) -> Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO sessions (id, user_id, client, user_agent, client_address, created_at, last_used_at)
         VALUES ($1, $2, $3, $4, $5, $6, $6) RETURNING id",
        Uuid::now_v7(),
        user_id,
        client.kind as _,
        client.user_agent,
        client.address,
        now,
    )
    .fetch_one(db)
    .await
}

pub async fn has_session(db: &mut PgConnection, session_id: Uuid) -> Result<bool> {
    sqlx::query_scalar!(r#"SELECT EXISTS (SELECT FROM sessions WHERE id = $1) AS "exists!""#, session_id)
        .fetch_one(db)
        .await
}

/// Marks the session of an unexpired refresh token as used, which also locks it.
pub async fn touch_session(
    db: &mut PgConnection,
    token_hash: &[u8],
    client: &Client,
    now: DateTime<Utc>,
) -> Result<Option<SessionOwner>> {
    sqlx::query_as!(
        SessionOwner,
        "UPDATE sessions SET last_used_at = $2, client_address = $3
         WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1 AND expires_at > $2)
         RETURNING id, user_id",
        token_hash,
        now,
        client.address,
    )
    .fetch_optional(db)
    .await
}

pub async fn delete_session_by_token(db: &mut PgConnection, token_hash: &[u8]) -> Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)",
        token_hash
    )
    .execute(db)
    .await?;
    Ok(())
}

pub async fn insert_refresh_token(
    db: &mut PgConnection,
    token_hash: &[u8],
    session_id: Uuid,
    expires_at: DateTime<Utc>,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, expires_at) VALUES ($1, $2, $3)",
        token_hash,
        session_id,
        expires_at,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Returns the time of the token's first use.
pub async fn rotate_refresh_token(
    db: &mut PgConnection,
    token_hash: &[u8],
    now: DateTime<Utc>,
) -> Result<DateTime<Utc>> {
    sqlx::query_scalar!(
        r#"UPDATE refresh_tokens SET rotated_at = coalesce(rotated_at, $2) WHERE token_hash = $1
           RETURNING rotated_at AS "rotated_at!""#,
        token_hash,
        now,
    )
    .fetch_one(db)
    .await
}

pub async fn delete_expired_credentials(pool: &PgPool, now: DateTime<Utc>) -> Result<()> {
    // Two days outlast both the hourly send window and the daily failure window.
    let cutoff = now - TimeDelta::days(2);
    sqlx::query!("DELETE FROM sign_in_code_requests WHERE requested_at < $1", cutoff).execute(pool).await?;
    sqlx::query!("DELETE FROM sign_in_codes WHERE greatest(expires_at, day_started_at) < $1", cutoff)
        .execute(pool)
        .await?;
    sqlx::query!("DELETE FROM sessions WHERE last_used_at < $1", now - REFRESH_TOKEN_LIFETIME).execute(pool).await?;
    sqlx::query!("DELETE FROM refresh_tokens WHERE expires_at < $1", now).execute(pool).await?;
    Ok(())
}
