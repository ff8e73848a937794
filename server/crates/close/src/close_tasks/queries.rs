use chrono::{DateTime, Utc};
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::Entity,
    database::collect_column,
    http::MemberReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use sqlx::Result;
use uuid::Uuid;

/// A row of `close_tasks`.
pub struct TaskRow {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub title: String,
    pub notes: Option<String>,
    pub owner_id: Uuid,
    pub first_month: Month,
    pub last_month: Option<Month>,
    pub due_day_offset: i32,
    pub version: i32,
}

/// A task in one month, as it read when it was signed off, or else as it reads now.
pub struct OccurrenceRow {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub month: Month,
    pub title: String,
    pub notes: Option<String>,
    pub owner_id: Uuid,
    pub owner_name: String,
    pub due_day_offset: i32,
    pub repeats: bool,
    pub signed_off_by: Option<Uuid>,
    pub signer_name: Option<String>,
    pub signed_off_at: Option<DateTime<Utc>>,
    pub comment: Option<String>,
    pub version: i32,
}

pub async fn list_occurrences(tx: &mut ReadTransaction, keys: &[(&Entity, Month)]) -> Result<Vec<OccurrenceRow>> {
    sqlx::query_as!(
        OccurrenceRow,
        r#"SELECT task.id, task.entity_id, key.month AS "month!: Month", coalesce(signed.title, task.title) AS "title!",
                  CASE WHEN signed.task_id IS NULL THEN task.notes ELSE signed.notes END AS notes,
                  owner.id AS owner_id, coalesce(owner.name, owner.email) AS "owner_name!",
                  coalesce(signed.due_day_offset, task.due_day_offset) AS "due_day_offset!",
                  last_month IS DISTINCT FROM key.month AS "repeats!", signed_off_by AS "signed_off_by?",
                  (SELECT coalesce(name, email) FROM users WHERE id = signed_off_by) AS signer_name,
                  signed_off_at AS "signed_off_at?", comment, task.version
           FROM unnest($1::uuid[], $2::date[]) key (entity_id, month)
           JOIN close_tasks task
               ON task.entity_id = key.entity_id AND key.month BETWEEN first_month AND coalesce(last_month, 'infinity')
           LEFT JOIN close_task_sign_offs signed ON signed.task_id = task.id AND signed.month = key.month
           JOIN users owner ON owner.id = coalesce(signed.owner_id, task.owner_id)
           ORDER BY coalesce(signed.due_day_offset, task.due_day_offset), task.id"#,
        &collect_column(keys, |(entity, _)| entity.id),
        &collect_column(keys, |(_, month)| month.first_day()),
    )
    .fetch_all(tx.db())
    .await
}

pub async fn list_member_references(tx: &mut ReadTransaction, user_ids: &[Uuid]) -> Result<Vec<MemberReference>> {
    sqlx::query_as!(
        MemberReference,
        r#"SELECT id AS user_id, coalesce(name, email) AS "name!" FROM users WHERE id = ANY($1) ORDER BY 2"#,
        user_ids,
    )
    .fetch_all(tx.db())
    .await
}

/// The `Lock::Record` of the write has checked that the task is within the member's entities.
pub async fn find_task_row(tx: &mut WriteTransaction, id: Uuid) -> Result<Option<TaskRow>> {
    sqlx::query_as!(
        TaskRow,
        r#"SELECT id, entity_id, title, notes, owner_id, first_month AS "first_month: Month",
                  last_month AS "last_month: Month", due_day_offset, version
           FROM close_tasks WHERE id = $1"#,
        id,
    )
    .fetch_optional(tx.db())
    .await
}

pub async fn store_task(tx: &mut WriteTransaction, task: &TaskRow) -> Result<()> {
    sqlx::query!(
        "INSERT INTO close_tasks (id, organization_id, entity_id, title, notes, owner_id, first_month, last_month,
             due_day_offset, version)
         VALUES ($1, $2, $3, $4, nullif($5, ''), $6, $7, $8, $9, $10)
         ON CONFLICT (id) DO UPDATE SET title = $4, notes = excluded.notes, owner_id = $6, last_month = $8,
             due_day_offset = $9, version = $10",
        task.id,
        tx.organization_id(),
        task.entity_id,
        task.title,
        task.notes,
        task.owner_id,
        task.first_month.first_day(),
        task.last_month.map(Month::first_day),
        task.due_day_offset,
        task.version,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn delete_task(tx: &mut WriteTransaction, id: Uuid) -> Result<()> {
    sqlx::query!("DELETE FROM close_tasks WHERE id = $1", id).execute(tx.db()).await?;
    Ok(())
}

pub async fn find_last_signed_month(tx: &mut WriteTransaction, id: Uuid) -> Result<Option<Month>> {
    sqlx::query_scalar!(r#"SELECT max(month) AS "month: Month" FROM close_task_sign_offs WHERE task_id = $1"#, id)
        .fetch_one(tx.db())
        .await
}

pub async fn insert_sign_off(tx: &mut WriteTransaction, id: Uuid, month: Month, comment: Option<&str>) -> Result<()> {
    sqlx::query!(
        "INSERT INTO close_task_sign_offs (organization_id, entity_id, task_id, title, notes, owner_id, due_day_offset,
             month, signed_off_by, signed_off_at, comment)
         SELECT organization_id, entity_id, id, title, notes, owner_id, due_day_offset, $2, $3, $4, nullif($5, '')
         FROM close_tasks WHERE id = $1",
        id,
        month.first_day(),
        tx.user_id(),
        tx.now(),
        comment,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn delete_sign_off(tx: &mut WriteTransaction, id: Uuid, month: Month) -> Result<()> {
    sqlx::query!("DELETE FROM close_task_sign_offs WHERE task_id = $1 AND month = $2", id, month.first_day())
        .execute(tx.db())
        .await?;
    Ok(())
}
