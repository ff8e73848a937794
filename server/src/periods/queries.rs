use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_domain::calendar::Month;
use serde_json::Value;
use sqlx::Result;
use uuid::Uuid;

use crate::{
    access::Entity,
    transaction::{ReadTransaction, WriteTransaction},
};

pub struct PeriodRow {
    pub entry_count: i64,
    pub draft_count: i64,
    pub closed_at: Option<DateTime<Utc>>,
    pub closed_by: Option<Uuid>,
    pub closed_by_name: Option<String>,
    pub close_reason: Option<String>,
    pub failed_check_messages: Vec<String>,
    pub reopened_at: Option<DateTime<Utc>>,
    pub reopened_by: Option<Uuid>,
    pub reopened_by_name: Option<String>,
    pub reopen_reason: Option<String>,
}

/// One row for each entity and month of the two parallel arrays, in order.
pub async fn list_period_rows(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    months: &[NaiveDate],
) -> Result<Vec<PeriodRow>> {
    sqlx::query_as!(
        PeriodRow,
        r#"SELECT (SELECT count(*) FROM journal_entries
                   WHERE entity_id = key.entity_id AND date >= key.month AND date < next_month) AS "entry_count!",
                  (SELECT count(*) FROM journal_entries WHERE entity_id = key.entity_id AND status = 'draft'
                       AND date >= key.month AND date < next_month) AS "draft_count!",
                  closed_at AS "closed_at?", closed_by, close_reason, reopened_at, reopened_by, reopen_reason,
                  (SELECT coalesce(name, email) FROM users WHERE id = closed_by) AS closed_by_name,
                  (SELECT coalesce(name, email) FROM users WHERE id = reopened_by) AS reopened_by_name,
                  array(SELECT jsonb_array_elements(failed_checks) ->> 'message') AS "failed_check_messages!"
           FROM unnest($1::uuid[], $2::date[]) WITH ORDINALITY key (entity_id, month, position)
           CROSS JOIN LATERAL (SELECT (key.month + interval '1 month')::date AS next_month) bounds
           LEFT JOIN periods ON periods.entity_id = key.entity_id AND periods.month = key.month
           ORDER BY position"#,
        entity_ids,
        months,
    )
    .fetch_all(tx.db())
    .await
}

/// The date of the entity's first entry or first closed month.
pub async fn find_first_date(tx: &mut ReadTransaction, entity_id: Uuid) -> Result<Option<NaiveDate>> {
    sqlx::query_scalar!(
        "SELECT least((SELECT min(date) FROM journal_entries WHERE entity_id = $1),
                      (SELECT min(month) FROM periods WHERE entity_id = $1))",
        entity_id,
    )
    .fetch_one(tx.db())
    .await
}

pub async fn count_drafts(tx: &mut ReadTransaction, entity_id: Uuid, through: NaiveDate) -> Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM journal_entries WHERE entity_id = $1 AND status = 'draft' AND date <= $2"#,
        entity_id,
        through,
    )
    .fetch_one(tx.db())
    .await
}

pub async fn list_open_months_with_entries(
    tx: &mut ReadTransaction,
    entity: &Entity,
    before: Month,
) -> Result<Vec<Month>> {
    sqlx::query_scalar!(
        r#"SELECT DISTINCT month AS "month: Month" FROM account_period_totals
           WHERE entity_id = $1 AND month > coalesce($2::date, '-infinity') AND month < $3 ORDER BY 1"#,
        entity.id,
        entity.closed_through,
        before.first_day(),
    )
    .fetch_all(tx.db())
    .await
}

pub async fn set_closed_through(tx: &mut WriteTransaction, entity_id: Uuid, month: Month) -> Result<()> {
    sqlx::query!("UPDATE entities SET closed_through = $2 WHERE id = $1", entity_id, month.last_day())
        .execute(tx.db())
        .await?;
    Ok(())
}

pub async fn record_close(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    months: &[NaiveDate],
    reason: Option<&str>,
    failed_checks: &Value,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO periods (organization_id, entity_id, month, first_closed_at, closed_at, closed_by, close_reason, failed_checks)
         SELECT $1, $2, unnest($3::date[]), $4, $4, $5, $6, $7
         ON CONFLICT (entity_id, month) DO UPDATE SET closed_at = $4, closed_by = $5, close_reason = $6, failed_checks = $7",
        tx.organization_id(),
        entity_id,
        months,
        tx.now(),
        tx.user_id(),
        reason,
        failed_checks,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// A month before the first entry was closed without a row of its own, so the month that becomes the latest closed
/// one takes the history of the reopened month if it has none.
pub async fn record_reopen(tx: &mut WriteTransaction, entity_id: Uuid, month: Month, reason: &str) -> Result<()> {
    sqlx::query!(
        "WITH reopened AS (
             UPDATE periods SET reopened_at = $3, reopened_by = $4, reopen_reason = $5
             WHERE entity_id = $1 AND month = $2 RETURNING *
         )
         INSERT INTO periods (organization_id, entity_id, month, first_closed_at, closed_at, closed_by, failed_checks)
         SELECT organization_id, entity_id, $6, first_closed_at, first_closed_at, closed_by, '[]' FROM reopened
         ON CONFLICT DO NOTHING",
        entity_id,
        month.first_day(),
        tx.now(),
        tx.user_id(),
        reason,
        month.add_months(-1).first_day(),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn count_pending_requests(tx: &mut ReadTransaction, entity_id: Uuid, last_day: NaiveDate) -> Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM spend_requests WHERE entity_id = $1 AND status = 'submitted' AND date <= $2"#,
        entity_id,
        last_day,
    )
    .fetch_one(tx.db())
    .await
}
