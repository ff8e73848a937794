use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::reporter::RequestProgress;

const MAX_REPORT_AGE: TimeDelta = TimeDelta::hours(1);

pub async fn find_progress(pool: &PgPool, user_id: Uuid, request_id: Uuid) -> sqlx::Result<Option<RequestProgress>> {
    sqlx::query_as!(
        RequestProgress,
        "SELECT stage, completed_count, total_count FROM request_progress WHERE user_id = $1 AND request_id = $2",
        user_id,
        request_id,
    )
    .fetch_optional(pool)
    .await
}

pub async fn upsert_progress(
    pool: &PgPool,
    user_id: Uuid,
    request_id: Uuid,
    progress: &RequestProgress,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO request_progress (user_id, request_id, stage, completed_count, total_count, updated_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (user_id, request_id)
         DO UPDATE SET stage = $3, completed_count = $4, total_count = $5, updated_at = $6",
        user_id,
        request_id,
        progress.stage,
        progress.completed_count,
        progress.total_count,
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_progress(pool: &PgPool, user_id: Uuid, request_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM request_progress WHERE user_id = $1 AND request_id = $2", user_id, request_id)
        .execute(pool)
        .await?;
    Ok(())
}

/// Removes the rows that a stopped server instance left.
pub async fn delete_abandoned_progress(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM request_progress WHERE updated_at < $1", now - MAX_REPORT_AGE).execute(pool).await?;
    Ok(())
}
