//! One-time sign-in codes and the limits on sending and guessing them.

use actix_web::{http::StatusCode, web};
use argon2::{
    Argon2, Params,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use chrono::{DateTime, TimeDelta, Utc};
use rand::{RngExt, rand_core::UnwrapErr, rngs::SysRng};
use tokio::sync::Semaphore;

use super::queries::{self, SignInCode};
use crate::{
    error::{ApiError, ApiResult},
    http::Client,
    mail::Mail,
    state::AppState,
};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_FAILURE_COUNT: i32 = 5;
const LOCK_DURATION: TimeDelta = TimeDelta::minutes(15);
const MAX_DAILY_FAILURE_COUNT: i32 = 20;
/// One e-mail address may use this fraction of a client's hourly limit: 10 codes by default.
const ADDRESS_LIMIT_DIVISOR: i64 = 6;
const MIN_ADDRESS_LIMIT: i64 = 10;

/// OWASP's Argon2id setting for one pass. glibc returns a block over 32 MiB to the system when it is freed, whereas the
/// default of 19 MiB fragments its heaps, and the process then grows with every sign-in.
const HASH_MEMORY_KIB: u32 = 46 * 1024;
static HASH_PERMITS: Semaphore = Semaphore::const_new(2);

pub async fn send_code(state: &AppState, client: &Client, email: &str) -> ApiResult<()> {
    let now = state.clock.now();
    claim_send_allowance(state, client, email, now).await?;

    let code = format!("{:06}", UnwrapErr(SysRng).random_range(0..1_000_000));
    let code_hash = hash_code(code.clone()).await?;
    queries::store_code(&state.pool, email, &code_hash, now + CODE_LIFETIME, now).await?;

    let mail = Mail {
        recipient: email.to_owned(),
        subject: "Your Ledgerspan sign-in code".to_owned(),
        body: format!(
            "Your sign-in code is {code}.\n\nIt works once, for {} minutes. If you didn't ask for it, ignore this e-mail.\n",
            CODE_LIFETIME.num_minutes()
        ),
        ..Mail::default()
    };
    state.mailer.send(&mail).await.map_err(|error| {
        tracing::error!(%error, "sign-in code send failed");
        let message = "We couldn't send your code. Try again in a moment.";
        ApiError::new(StatusCode::SERVICE_UNAVAILABLE, "mail_unavailable", message)
    })
}

/// Uses up the code of `email` if `code` matches it, and counts a failure if not.
pub async fn consume_code(state: &AppState, email: &str, code: &str) -> ApiResult<()> {
    let now = state.clock.now();
    let wrong_code = || {
        let message = "That code is wrong or has expired. Check it, or send a new one.";
        ApiError::new(StatusCode::UNAUTHORIZED, "invalid_code", message)
    };

    // The failure is stored before the slow comparison, so parallel guesses cannot exceed the limit.
    let mut db = state.pool.begin().await?;
    let mut stored = queries::lock_code(&mut db, email).await?.ok_or_else(wrong_code)?;
    check_not_locked(&stored, now)?;
    count_failure(&mut stored, now);
    queries::update_failures(&mut db, email, &stored).await?;
    db.commit().await?;

    if let Some(code_hash) = stored.code_hash.clone().filter(|_| stored.expires_at > now)
        && verify_code(code.trim().to_owned(), code_hash.clone()).await?
        && queries::clear_code(&state.pool, email, &code_hash).await?
    {
        return Ok(());
    }
    check_not_locked(&stored, now)?;
    Err(wrong_code())
}

async fn claim_send_allowance(state: &AppState, client: &Client, email: &str, now: DateTime<Utc>) -> ApiResult<()> {
    let window = TimeDelta::hours(1);
    let client_limit = state.config.auth_code_hourly_limit;
    let address_limit = (client_limit / ADDRESS_LIMIT_DIVISOR).max(MIN_ADDRESS_LIMIT);

    let mut db = state.pool.begin().await?;
    let recent = queries::lock_recent_requests(&mut db, email, &client.address, now - window).await?;
    if recent.client_count >= client_limit || recent.address_count >= address_limit {
        let wait_time = recent.oldest_requested_at.unwrap_or(now) + window - now;
        return Err(ApiError::too_many_requests("Too many codes were requested.", wait_time));
    }
    queries::insert_request(&mut db, email, &client.address, now).await?;
    Ok(db.commit().await?)
}

fn check_not_locked(stored: &SignInCode, now: DateTime<Utc>) -> ApiResult<()> {
    match stored.locked_until {
        Some(until) if until > now => Err(ApiError::too_many_requests("Too many wrong codes.", until - now)),
        _ => Ok(()),
    }
}

fn count_failure(stored: &mut SignInCode, now: DateTime<Utc>) {
    if now >= stored.day_started_at + TimeDelta::days(1) {
        stored.day_started_at = now;
        stored.daily_failure_count = 0;
    }
    stored.failure_count += 1;
    stored.daily_failure_count += 1;
    if stored.failure_count >= MAX_FAILURE_COUNT {
        stored.failure_count = 0;
        stored.locked_until = Some(now + LOCK_DURATION);
    }
    if stored.daily_failure_count >= MAX_DAILY_FAILURE_COUNT {
        stored.locked_until = Some(stored.day_started_at + TimeDelta::days(1));
    }
}

async fn hash_code(code: String) -> ApiResult<String> {
    let _permit = HASH_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let params = Params::new(HASH_MEMORY_KIB, 1, 1, None).map_err(ApiError::internal)?;
    let hash = web::block(move || Argon2::from(params).hash_password(code.as_bytes())).await?;
    Ok(hash.map_err(ApiError::internal)?.to_string())
}

async fn verify_code(code: String, code_hash: String) -> ApiResult<bool> {
    let _permit = HASH_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let hash = PasswordHash::new(&code_hash).map_err(ApiError::internal)?;
    Ok(web::block(move || Argon2::default().verify_password(code.as_bytes(), &hash).is_ok()).await?)
}
