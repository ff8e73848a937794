use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_books::ledger::is_date_closed;
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::Entity,
    database::collect_column,
    transaction::{ReadTransaction, WriteTransaction},
};
use sqlx::{Result, types::Json};
use uuid::Uuid;

use super::{
    checks::{CloseCheck, EntityMonth},
    readiness::Checklist,
};

pub struct PeriodRow {
    pub entry_count: i64,
    pub draft_count: i64,
    pub closed_at: Option<DateTime<Utc>>,
    pub closed_by: Option<Uuid>,
    pub closed_by_name: Option<String>,
    pub close_reason: Option<String>,
    pub confirmed_not_ready: bool,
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
                  confirmed_not_ready IS TRUE AS "confirmed_not_ready!",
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

/// For each of `entities`, in order, the date of its first entry or first closed month.
pub async fn list_first_dates(tx: &mut ReadTransaction, entities: &[Entity]) -> Result<Vec<Option<NaiveDate>>> {
    sqlx::query_scalar!(
        "SELECT least((SELECT min(date) FROM journal_entries WHERE entity_id = key.id),
                      (SELECT min(month) FROM periods WHERE entity_id = key.id))
         FROM unnest($1::uuid[]) WITH ORDINALITY key (id, position) ORDER BY position",
        &collect_column(entities, |entity| entity.id),
    )
    .fetch_all(tx.db())
    .await
}

/// For each of `keys`, in order, the checks that its close stored. An open month has none.
pub async fn list_stored_checks(
    tx: &mut ReadTransaction,
    keys: &[EntityMonth<'_>],
) -> Result<Vec<Option<Vec<CloseCheck>>>> {
    let rows = sqlx::query_scalar!(
        r#"SELECT (SELECT checks FROM periods WHERE entity_id = key.entity_id AND month = key.month AND is_closed)
                      AS "checks: Json<Vec<CloseCheck>>"
           FROM unnest($1::uuid[], $2::date[], $3::boolean[]) WITH ORDINALITY key (entity_id, month, is_closed, position)
           ORDER BY position"#,
        &collect_column(keys, |(entity, _)| entity.id),
        &collect_column(keys, |(_, month)| month.first_day()),
        &collect_column(keys, |(entity, month)| is_date_closed(entity, month.last_day())),
    );
    Ok(rows.fetch_all(tx.db()).await?.into_iter().map(|checks| checks.map(|json| json.0)).collect())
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

/// `checklist` is that of the last of `months`, which alone stores it in full.
pub async fn record_close(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    months: &[NaiveDate],
    reason: Option<&str>,
    checklist: &Checklist,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO periods (organization_id, entity_id, month, first_closed_at, closed_at, closed_by, close_reason,
             failed_checks, confirmed_not_ready, checks)
         SELECT $1, $2, month, $4, $4, $5, $6, $7, $8, CASE WHEN month >= ALL($3) THEN $9::jsonb END
         FROM unnest($3::date[]) month
         ON CONFLICT (entity_id, month) DO UPDATE SET closed_at = $4, closed_by = $5, close_reason = $6,
             failed_checks = $7, confirmed_not_ready = $8, checks = excluded.checks",
        tx.organization_id(),
        entity_id,
        months,
        tx.now(),
        tx.user_id(),
        reason,
        Json(checklist.list_failed_checks().collect::<Vec<_>>()) as _,
        !checklist.is_ready(),
        Json(&checklist.checks) as _,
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
