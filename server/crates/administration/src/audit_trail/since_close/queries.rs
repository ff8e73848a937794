use chrono::{DateTime, NaiveDate, Utc};
use ledgerspan_books::ledger::EntrySource;
use ledgerspan_rendering::report::MAX_ROW_COUNT;
use rust_decimal::Decimal;
use sqlx::{PgConnection, Result};
use uuid::Uuid;

use crate::audit_trail::date_filter::DateBounds;

/// An entry that was posted into a month after that month's first close. Its effects are in the base currency.
pub struct LateEntry {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub month: NaiveDate,
    pub number: i64,
    pub memo: Option<String>,
    pub source: EntrySource,
    pub posted_at: DateTime<Utc>,
    pub posted_by: Option<String>,
    pub net_income: Decimal,
    pub assets: Decimal,
    pub liabilities: Decimal,
}

/// An event that touched a month after its first close without posting to it.
pub struct LateEvent {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub month: NaiveDate,
    pub at: DateTime<Utc>,
}

pub async fn list_late_entries(
    db: &mut PgConnection,
    entity_ids: &[Uuid],
    dates: DateBounds,
) -> Result<Vec<LateEntry>> {
    // OFFSET 0 fixes the order of the joins. PostgreSQL could otherwise sum every entry before it tests the dates.
    sqlx::query_as!(
        LateEntry,
        r#"SELECT entry.id, entry.entity_id, period.month, entry.number AS "number!", entry.memo,
                  entry.source AS "source: EntrySource", entry.posted_at AS "posted_at!",
                  (SELECT coalesce(name, email) FROM users WHERE id = entry.posted_by) AS posted_by,
                  effect.net_income AS "net_income!", effect.assets AS "assets!", effect.liabilities AS "liabilities!"
           FROM periods period, LATERAL (
               SELECT id, entity_id, number, memo, source, posted_at, posted_by FROM journal_entries
               WHERE entity_id = period.entity_id AND date >= period.month
                   AND date < (period.month + interval '1 month')::date AND posted_at > period.first_closed_at
               OFFSET 0
           ) entry, LATERAL (
               SELECT coalesce(-sum(base_amount) FILTER (WHERE type IN ('income', 'expense')), 0) AS net_income,
                      coalesce(sum(base_amount) FILTER (WHERE type = 'asset'), 0) AS assets,
                      coalesce(-sum(base_amount) FILTER (WHERE type = 'liability'), 0) AS liabilities
               FROM journal_lines line JOIN accounts account ON account.id = line.account_id WHERE line.entry_id = entry.id
           ) effect
           WHERE period.entity_id = ANY($1)
               AND ($2::date IS NULL OR period.month + interval '1 month' > $2) AND ($3::date IS NULL OR period.month <= $3)
           ORDER BY entry.number LIMIT $4"#,
        entity_ids,
        dates.from,
        dates.to,
        MAX_ROW_COUNT + 1,
    )
    .fetch_all(db)
    .await
}

/// Reopenings and later closes, exchange rates dated in the month, and accounts with postings in the month that moved
/// to another part of the statements.
pub async fn list_late_events(
    db: &mut PgConnection,
    entity_ids: &[Uuid],
    dates: DateBounds,
    record_types: &[&str],
) -> Result<Vec<LateEvent>> {
    // OFFSET 0 keeps the EXISTS a filter. As a merge join it would read every event by record ID, once for each month.
    sqlx::query_as!(
        LateEvent,
        r#"SELECT event.id AS "id!", period.entity_id, period.month, event.at AS "at!"
           FROM periods period, LATERAL (
               SELECT id, at, record_type FROM audit_events
               WHERE chain_id = period.entity_id AND record_type = 'period' AND at > period.first_closed_at
                   AND after ->> 'month' = to_char(period.month, 'YYYY-MM')
               UNION ALL
               SELECT id, at, record_type FROM audit_events
               WHERE chain_id = period.organization_id AND record_type = 'fx_rate' AND at > period.first_closed_at
                   AND left(coalesce(after, before) ->> 'date', 7) = to_char(period.month, 'YYYY-MM')
               UNION ALL
               SELECT id, at, record_type FROM audit_events
               WHERE chain_id = period.entity_id AND record_type = 'account' AND action = 'update'
                   AND at > period.first_closed_at
                   AND (before ->> 'subtype', before ->> 'cashFlowClass') <> (after ->> 'subtype', after ->> 'cashFlowClass')
                   AND EXISTS (
                       SELECT FROM account_period_totals WHERE account_id = record_id AND month = period.month OFFSET 0)
           ) event
           WHERE period.entity_id = ANY($1)
               AND ($2::date IS NULL OR period.month + interval '1 month' > $2) AND ($3::date IS NULL OR period.month <= $3)
               AND event.record_type = ANY($4)
           ORDER BY event.at, event.id LIMIT $5"#,
        entity_ids,
        dates.from,
        dates.to,
        record_types as _,
        MAX_ROW_COUNT + 1,
    )
    .fetch_all(db)
    .await
}
