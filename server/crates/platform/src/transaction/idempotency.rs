//! `Idempotency-Key`: a repeated write returns its first response. The key commits or rolls back with the write.

use aws_lc_rs::digest::{SHA256, digest};
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::{
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::get_body_hash,
};

/// Phones can stay offline for weeks before they replay a draft.
const KEY_LIFETIME: TimeDelta = TimeDelta::days(90);
const MAX_KEY_LENGTH: usize = 200;

pub struct IdempotencyKey {
    user_id: Uuid,
    organization_id: Uuid,
    key: String,
    request_hash: Vec<u8>,
    created_at: DateTime<Utc>,
}

impl IdempotencyKey {
    pub fn read_header(user: &AuthenticatedUser, organization_id: Uuid) -> ApiResult<Option<Self>> {
        let Some(value) = user.request.headers().get("idempotency-key") else { return Ok(None) };
        let key = value.to_str().ok().filter(|key| (1..=MAX_KEY_LENGTH).contains(&key.len())).ok_or_else(|| {
            ApiError::invalid(format!("Idempotency-Key must have 1 to {MAX_KEY_LENGTH} ASCII characters."))
        })?;
        let request = &user.request;
        let body_hash = hex::encode(get_body_hash(request));
        let fingerprint = format!("{} {}?{} {body_hash}", request.method(), request.path(), request.query_string());
        Ok(Some(Self {
            user_id: user.id,
            organization_id,
            key: key.to_owned(),
            request_hash: digest(&SHA256, fingerprint.as_bytes()).as_ref().to_vec(),
            created_at: user.state.clock.now(),
        }))
    }

    /// Returns the first response if the key was used before. A concurrent request with the same key waits here.
    pub async fn claim(&self, db: &mut PgConnection) -> ApiResult<Option<String>> {
        let stored = sqlx::query!(
            "INSERT INTO idempotency_keys (user_id, organization_id, key, request_hash, created_at)
             VALUES ($1, $2, $3, $4, $5)
             ON CONFLICT (user_id, organization_id, key) DO UPDATE SET request_hash = idempotency_keys.request_hash
             RETURNING request_hash, response_body",
            self.user_id,
            self.organization_id,
            self.key,
            self.request_hash,
            self.created_at,
        )
        .fetch_one(db)
        .await?;
        if stored.request_hash != self.request_hash {
            let message = "This request was already sent with different content.";
            return Err(ApiError::conflict("idempotency_key_reused", message));
        }
        Ok(stored.response_body)
    }

    pub async fn store_response(&self, db: &mut PgConnection, response_body: &str) -> ApiResult<()> {
        sqlx::query!(
            "UPDATE idempotency_keys SET response_body = $4 WHERE user_id = $1 AND organization_id = $2 AND key = $3",
            self.user_id,
            self.organization_id,
            self.key,
            response_body,
        )
        .execute(db)
        .await?;
        Ok(())
    }
}

pub async fn delete_expired_keys(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM idempotency_keys WHERE created_at < $1", now - KEY_LIFETIME).execute(pool).await?;
    Ok(())
}
