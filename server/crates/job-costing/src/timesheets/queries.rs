use chrono::NaiveDate;
use ledgerspan_books::ledger::format_entry_number;
use ledgerspan_domain::{calendar::DateRange, currency::Currency};
use ledgerspan_platform::{
    database::{build_search_pattern, force_custom_plans},
    error::{ApiError, ApiResult},
    http::{AccountingDate, MemberReference, PageQuery, RecordReference},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    cost_rates::format_rate,
    model::{EntryRate, EntryValues, StoredEntry, TimeEntry, TimeEntryFilter},
    visibility::can_read_all_time,
};

/// Answers 404 for an entry outside the member's entities, or for someone else's that they may not see.
pub async fn get_entry(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<StoredEntry> {
    load_entries(tx, &[id]).await?.pop().ok_or_else(ApiError::not_found)
}

/// Newest first; the cursor is a date and an ID.
pub async fn list_entries(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    filter: &TimeEntryFilter,
    page: &PageQuery,
) -> ApiResult<Vec<StoredEntry>> {
    let (before_date, before_id) = page.decode_cursor::<(AccountingDate, Uuid)>()?.unzip();
    let pattern = filter.search.as_ref().map(|search| build_search_pattern(search));
    let matching_job_ids = match &pattern {
        Some(pattern) => search_job_ids(tx, entity_ids, pattern).await?,
        None => Vec::new(),
    };
    // The filters that are given decide the index. It is scanned once for each entity, and the results are merged.
    force_custom_plans(tx.db()).await?;
    let ids = sqlx::query_scalar!(
        r#"SELECT entry.id AS "id!" FROM unnest($1::uuid[]) scope (entity_id), LATERAL (
               SELECT id, date FROM time_entries
               WHERE entity_id = scope.entity_id AND NOT deleted
                   AND ($2::uuid IS NULL OR user_id = $2) AND ($3::uuid IS NULL OR job_id = $3)
                   AND date BETWEEN coalesce($4::date, '-infinity') AND least($5::date, $8::date, 'infinity')
                   AND ($6::boolean IS NULL OR billable = $6)
                   AND ($7::text IS NULL OR note ILIKE $7 OR job_id = ANY($11))
                   AND ($8 IS NULL OR (date, id) < ($8, $9))
               ORDER BY date DESC, id DESC LIMIT $10
           ) entry ORDER BY entry.date DESC, entry.id DESC LIMIT $10"#,
        entity_ids,
        filter.user_id,
        filter.job_id,
        filter.from.as_deref(),
        filter.to.as_deref(),
        filter.billable,
        pattern,
        before_date.as_deref(),
        before_id,
        page.get_fetch_limit(),
        &matching_job_ids,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(load_entries(tx, &ids).await?.into_iter().rev().collect())
}

async fn search_job_ids(tx: &mut ReadTransaction, entity_ids: &[Uuid], pattern: &str) -> sqlx::Result<Vec<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT id FROM jobs WHERE entity_id = ANY($1) AND concat(code, ' ', name) ILIKE $2",
        entity_ids,
        pattern,
    );
    query.fetch_all(tx.db()).await
}

/// One person's entries, oldest first.
pub async fn list_member_entries(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    user_id: Uuid,
    range: DateRange,
) -> ApiResult<Vec<StoredEntry>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM time_entries WHERE user_id = $1 AND date BETWEEN $2 AND $3 AND entity_id = ANY($4) AND NOT deleted",
        user_id,
        range.from,
        range.to,
        entity_ids,
    )
    .fetch_all(tx.db())
    .await?;
    load_entries(tx, &ids).await
}

async fn load_entries(tx: &mut ReadTransaction, ids: &[Uuid]) -> ApiResult<Vec<StoredEntry>> {
    let access = tx.access();
    let rows = sqlx::query!(
        r#"SELECT entry.id, entry.entity_id, entry.user_id, coalesce(users.name, users.email) AS "member_name!",
                  entry.job_id, job.code AS job_code, job.name AS job_name, job.status = 'active' AS "is_job_active!",
                  entry.class_id, class.code AS class_code, class.name AS "class_name?", entry.date, entry.hours,
                  entry.billable, entry.note, entry.cost_rate, entry.is_rate_self_entered,
                  entry.deleted, entry.version, entry.journal_entry_id, posting.number AS "posting_number!",
                  posting.date AS posting_date, posting.total, entity.base_currency AS "currency: Currency",
                  EXISTS (SELECT FROM cost_rates WHERE entity_id = entry.entity_id AND user_id = entry.user_id)
                      AS "has_cost_rate!"
           FROM time_entries entry
           JOIN entities entity ON entity.id = entry.entity_id
           JOIN users ON users.id = entry.user_id
           JOIN jobs job ON job.id = entry.job_id
           LEFT JOIN classes class ON class.id = entry.class_id
           JOIN journal_entries posting ON posting.id = entry.journal_entry_id
           WHERE entry.id = ANY($1) AND entry.entity_id = ANY($2) AND ($3 OR entry.user_id = $4)
           ORDER BY entry.date, entry.id"#,
        ids,
        &access.list_entity_ids(),
        can_read_all_time(&access),
        access.user_id,
    )
    .fetch_all(tx.db())
    .await?;
    let entries = rows.into_iter().map(|row| StoredEntry {
        record: TimeEntry {
            id: row.id,
            entity_id: row.entity_id,
            user_id: row.user_id,
            member: MemberReference { user_id: row.user_id, name: row.member_name },
            job_id: row.job_id,
            job: RecordReference { id: row.job_id, code: row.job_code, name: row.job_name },
            class: row.class_id.zip(row.class_name).map(|(id, name)| RecordReference {
                id,
                code: row.class_code,
                name,
            }),
            date: row.date,
            hours: row.hours.normalize(),
            billable: row.billable,
            note: row.note,
            currency: row.currency,
            cost_rate: Some(format_rate(row.cost_rate, row.currency)),
            labor_cost: Some(row.currency.round(row.total)),
            posting_date: row.posting_date,
            journal_entry: Some(RecordReference {
                id: row.journal_entry_id,
                code: None,
                name: format_entry_number(row.posting_number),
            }),
            deleted: row.deleted,
            version: row.version,
            allowed_actions: Vec::new(),
        },
        rate: EntryRate { amount: row.cost_rate, is_self_entered: row.is_rate_self_entered },
        journal_entry_id: row.journal_entry_id,
        has_cost_rate: row.has_cost_rate,
        is_job_active: row.is_job_active,
    });
    Ok(entries.collect())
}

pub struct JobRow {
    pub entity_id: Uuid,
    pub name: String,
    pub is_active: bool,
}

pub async fn find_job(tx: &mut ReadTransaction, job_id: Uuid) -> sqlx::Result<Option<JobRow>> {
    sqlx::query_as!(
        JobRow,
        r#"SELECT entity_id, name, status = 'active' AS "is_active!" FROM jobs WHERE id = $1 AND organization_id = $2"#,
        job_id,
        tx.organization_id(),
    )
    .fetch_optional(tx.db())
    .await
}

pub async fn has_class(tx: &mut ReadTransaction, entity_id: Uuid, class_id: Uuid) -> sqlx::Result<bool> {
    let query = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM classes WHERE id = $1 AND entity_id = $2) AS "exists!""#,
        class_id,
        entity_id,
    );
    query.fetch_one(tx.db()).await
}

/// Orders one person's writes across entities, which the entity locks do not. It is taken after those locks.
pub async fn lock_timesheet(tx: &mut WriteTransaction, user_id: Uuid) -> sqlx::Result<()> {
    let key = format!("timesheet:{}:{user_id}", tx.organization_id());
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))", key).execute(tx.db()).await?;
    Ok(())
}

pub struct DayTotals {
    pub hours: Decimal,
    pub entry_count: i64,
}

/// The person's time on `date` in all of the organization's entities, without the entry `excluded_id`.
pub async fn sum_day(
    tx: &mut ReadTransaction,
    user_id: Uuid,
    date: NaiveDate,
    excluded_id: Uuid,
) -> sqlx::Result<DayTotals> {
    sqlx::query_as!(
        DayTotals,
        r#"SELECT coalesce(sum(hours), 0) AS "hours!", count(*) AS "entry_count!" FROM time_entries
           WHERE user_id = $1 AND date = $2 AND organization_id = $3 AND id <> $4 AND NOT deleted"#,
        user_id,
        date,
        tx.organization_id(),
        excluded_id,
    )
    .fetch_one(tx.db())
    .await
}

pub async fn save_entry(tx: &mut WriteTransaction, values: &EntryValues, journal_entry_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO time_entries (id, organization_id, entity_id, user_id, job_id, date, hours, cost_rate,
             is_rate_self_entered, billable, note, journal_entry_id, class_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
         ON CONFLICT (id) DO UPDATE SET job_id = $5, date = $6, hours = $7, cost_rate = $8, is_rate_self_entered = $9,
             billable = $10, note = $11, journal_entry_id = $12, class_id = $13, version = time_entries.version + 1",
        values.id,
        tx.organization_id(),
        values.entity_id,
        values.user_id,
        values.job_id,
        values.date,
        values.hours,
        values.rate.amount,
        values.rate.is_self_entered,
        values.billable,
        values.note.as_deref().filter(|note| !note.is_empty()),
        journal_entry_id,
        values.class_id,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn mark_deleted(tx: &mut WriteTransaction, id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE time_entries SET deleted = true, version = version + 1 WHERE id = $1", id)
        .execute(tx.db())
        .await?;
    Ok(())
}

pub async fn is_billed(tx: &mut ReadTransaction, id: Uuid) -> sqlx::Result<bool> {
    let query = sqlx::query_scalar!(r#"SELECT EXISTS (SELECT FROM billed_items WHERE item_id = $1) AS "exists!""#, id);
    query.fetch_one(tx.db()).await
}
