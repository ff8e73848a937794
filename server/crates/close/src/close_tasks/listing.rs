//! A task as it appears in one month.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use ledgerspan_books::ledger::is_date_closed;
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::{Access, Entity, Permission},
    error::{ApiError, ApiResult},
    http::MemberReference,
    transaction::ReadTransaction,
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::queries::{self, OccurrenceRow};

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum CloseTaskAction {
    Edit,
    Delete,
    SignOff,
    WithdrawSignOff,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseTask {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub month: Month,
    pub title: String,
    pub notes: Option<String>,
    pub owner: MemberReference,
    pub due_date: NaiveDate,
    pub is_overdue: bool,
    /// Whether it also appears in the next month.
    pub repeats: bool,
    pub signed_off_by: Option<MemberReference>,
    pub signed_off_at: Option<DateTime<Utc>>,
    pub sign_off_comment: Option<String>,
    pub version: i32,
    pub allowed_actions: Vec<CloseTaskAction>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseTaskCounts {
    pub total_count: usize,
    pub signed_off_count: usize,
    pub overdue_count: usize,
}

/// Soonest first.
pub async fn list_tasks(tx: &mut ReadTransaction, entity: &Entity, month: Month) -> ApiResult<Vec<CloseTask>> {
    let (access, today) = (tx.access(), entity.get_today(tx.now()));
    let rows = queries::list_occurrences(tx, &[(entity, month)]).await?;
    Ok(rows.into_iter().map(|row| build_task(row, &access, entity, today)).collect())
}

/// Answers 404 if the task does not appear in `month`.
pub async fn get_task(tx: &mut ReadTransaction, entity: &Entity, id: Uuid, month: Month) -> ApiResult<CloseTask> {
    list_tasks(tx, entity, month).await?.into_iter().find(|task| task.id == id).ok_or_else(ApiError::not_found)
}

/// One for each of `keys`, in order.
pub async fn count_tasks(tx: &mut ReadTransaction, keys: &[(&Entity, Month)]) -> ApiResult<Vec<CloseTaskCounts>> {
    let rows = queries::list_occurrences(tx, keys).await?;
    let counts = keys.iter().map(|(entity, month)| {
        let rows = rows.iter().filter(|row| row.entity_id == entity.id && row.month == *month);
        let today = entity.get_today(tx.now());
        CloseTaskCounts {
            total_count: rows.clone().count(),
            signed_off_count: rows.clone().filter(|row| row.signed_off_at.is_some()).count(),
            overdue_count: rows.filter(|row| is_overdue(row, today)).count(),
        }
    });
    Ok(counts.collect())
}

/// The members who can sign off the entity's tasks, by name.
pub async fn list_owners(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<Vec<MemberReference>> {
    let (organization_id, now) = (tx.organization_id(), tx.now());
    let user_ids: Vec<Uuid> = (Access::load_all(tx.db(), organization_id, now).await?.iter())
        .filter(|member| member.has_permission(Permission::CloseTasksManage) && member.get_entity(entity_id).is_ok())
        .map(|member| member.user_id)
        .collect();
    Ok(queries::list_member_references(tx, &user_ids).await?)
}

fn get_due_date(row: &OccurrenceRow) -> NaiveDate {
    row.month.last_day() + TimeDelta::days(row.due_day_offset.into())
}

fn is_overdue(row: &OccurrenceRow, today: NaiveDate) -> bool {
    row.signed_off_at.is_none() && get_due_date(row) < today
}

/// A closed month keeps its tasks and sign-offs, but work that follows the close can still be signed off.
fn list_allowed_actions(row: &OccurrenceRow, access: &Access, entity: &Entity) -> Vec<CloseTaskAction> {
    use CloseTaskAction::*;

    if !access.has_permission(Permission::CloseTasksManage) {
        return Vec::new();
    }
    match (row.signed_off_at.is_some(), is_date_closed(entity, row.month.last_day())) {
        (false, false) => vec![Delete, Edit, SignOff],
        (false, true) => vec![SignOff],
        (true, false) => vec![WithdrawSignOff],
        (true, true) => Vec::new(),
    }
}

fn build_task(row: OccurrenceRow, access: &Access, entity: &Entity, today: NaiveDate) -> CloseTask {
    CloseTask {
        id: row.id,
        entity_id: row.entity_id,
        month: row.month,
        due_date: get_due_date(&row),
        is_overdue: is_overdue(&row, today),
        allowed_actions: list_allowed_actions(&row, access, entity),
        repeats: row.repeats,
        title: row.title,
        notes: row.notes,
        owner: MemberReference { user_id: row.owner_id, name: row.owner_name },
        signed_off_by: row.signed_off_by.zip(row.signer_name).map(|(user_id, name)| MemberReference { user_id, name }),
        signed_off_at: row.signed_off_at,
        sign_off_comment: row.comment,
        version: row.version,
    }
}
