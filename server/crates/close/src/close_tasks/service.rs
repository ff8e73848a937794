use chrono::NaiveDate;
use ledgerspan_books::ledger::is_date_closed;
use ledgerspan_domain::calendar::{Month, format_date};
use ledgerspan_platform::{
    access::Entity,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, check_version},
    http::{AccountingDate, Memo, Name},
    notifications::{NewNotification, NotificationCategory, send_notification},
    transaction::WriteTransaction,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    listing::{CloseTask, get_task, list_owners, list_tasks},
    queries::{self, TaskRow},
};

const MAX_TASK_COUNT: usize = 200;
const MAX_DUE_DAY_OFFSET: i64 = 366;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewCloseTask {
    pub entity_id: Uuid,
    /// The first month in which it appears.
    pub month: Month,
    pub title: Name,
    pub notes: Option<Memo>,
    pub owner_id: Uuid,
    /// For `month`. In later months it is due as many days from the month's end.
    pub due_date: AccountingDate,
    pub repeats: bool,
}

/// An absent field keeps its value. The change shows in every month that is not signed off.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CloseTaskChanges {
    pub version: i32,
    /// The month that `dueDate` and `repeats` refer to.
    pub month: Month,
    pub title: Option<Name>,
    pub notes: Option<Memo>,
    pub owner_id: Option<Uuid>,
    pub due_date: Option<AccountingDate>,
    pub repeats: Option<bool>,
}

#[derive(Deserialize, ToSchema)]
pub struct CloseTaskSignOffRequest {
    pub month: Month,
    /// The version that the member read.
    pub version: i32,
    pub comment: Option<Memo>,
}

pub async fn create_task(tx: &mut WriteTransaction, input: &NewCloseTask) -> ApiResult<CloseTask> {
    let (entity, month) = (tx.get_locked_entity(input.entity_id)?, input.month);
    check_month_open(&entity, month)?;
    if list_tasks(tx, &entity, month).await?.len() >= MAX_TASK_COUNT {
        return Err(ApiError::invalid(format!("A month can have at most {MAX_TASK_COUNT} tasks.")));
    }
    check_owner(tx, entity.id, input.owner_id).await?;
    let row = TaskRow {
        id: Uuid::now_v7(),
        entity_id: entity.id,
        title: input.title.to_string(),
        notes: input.notes.as_deref().cloned(),
        owner_id: input.owner_id,
        first_month: month,
        last_month: (!input.repeats).then_some(month),
        due_day_offset: calculate_due_day_offset(month, *input.due_date)?,
        version: 1,
    };
    queries::store_task(tx, &row).await?;
    let task = get_task(tx, &entity, row.id, month).await?;
    notify_owner(tx, &entity, &task).await?;
    tx.record_event(build_event(AuditAction::Create, &task).with_after(&task));
    Ok(task)
}

pub async fn update_task(tx: &mut WriteTransaction, id: Uuid, changes: &CloseTaskChanges) -> ApiResult<CloseTask> {
    let month = changes.month;
    let (entity, mut row, before) = load_task(tx, id, month).await?;
    check_version(row.version, changes.version)?;
    check_month_open(&entity, month)?;
    check_not_signed_off(&before)?;
    if let Some(owner_id) = changes.owner_id.filter(|owner_id| *owner_id != row.owner_id) {
        check_owner(tx, entity.id, owner_id).await?;
        row.owner_id = owner_id;
    }
    if let Some(due_date) = changes.due_date {
        row.due_day_offset = calculate_due_day_offset(month, *due_date)?;
    }
    if let Some(repeats) = changes.repeats.filter(|repeats| *repeats != before.repeats) {
        check_no_later_sign_off(tx, id, month).await?;
        row.last_month = (!repeats).then_some(month);
    }
    row.title = changes.title.as_deref().cloned().unwrap_or(row.title);
    row.notes = changes.notes.as_deref().cloned().or(row.notes);
    row.version += 1;
    queries::store_task(tx, &row).await?;

    let task = get_task(tx, &entity, id, month).await?;
    if task.owner.user_id != before.owner.user_id {
        notify_owner(tx, &entity, &task).await?;
    }
    tx.record_event(build_event(AuditAction::Update, &task).with_before(&before).with_after(&task));
    Ok(task)
}

/// Removes the task from `month` and later months. Earlier months keep it.
pub async fn delete_task(tx: &mut WriteTransaction, id: Uuid, month: Month) -> ApiResult<()> {
    let (entity, row, task) = load_task(tx, id, month).await?;
    check_month_open(&entity, month)?;
    check_not_signed_off(&task)?;
    check_no_later_sign_off(tx, id, month).await?;
    if month == row.first_month {
        queries::delete_task(tx, id).await?;
    } else {
        let last_month = Some(month.add_months(-1));
        queries::store_task(tx, &TaskRow { last_month, version: row.version + 1, ..row }).await?;
    }
    tx.record_event(build_event(AuditAction::Delete, &task).with_before(&task));
    Ok(())
}

pub async fn sign_off_task(
    tx: &mut WriteTransaction,
    id: Uuid,
    request: &CloseTaskSignOffRequest,
) -> ApiResult<CloseTask> {
    let (entity, _, before) = load_task(tx, id, request.month).await?;
    check_version(before.version, request.version)?;
    check_not_signed_off(&before)?;
    let comment = request.comment.as_ref().map(|comment| comment.as_str());
    queries::insert_sign_off(tx, id, request.month, comment).await?;
    let task = get_task(tx, &entity, id, request.month).await?;
    tx.record_event(build_event(AuditAction::SignOff, &task).with_after(&task));
    Ok(task)
}

pub async fn withdraw_sign_off(tx: &mut WriteTransaction, id: Uuid, month: Month) -> ApiResult<CloseTask> {
    let (entity, _, before) = load_task(tx, id, month).await?;
    check_month_open(&entity, month)?;
    if before.signed_off_at.is_none() {
        return Err(ApiError::conflict("task_not_signed_off", "This task isn't signed off."));
    }
    queries::delete_sign_off(tx, id, month).await?;
    let task = get_task(tx, &entity, id, month).await?;
    tx.record_event(build_event(AuditAction::Reopen, &task).with_before(&before).with_after(&task));
    Ok(task)
}

async fn load_task(tx: &mut WriteTransaction, id: Uuid, month: Month) -> ApiResult<(Entity, TaskRow, CloseTask)> {
    let row = queries::find_task_row(tx, id).await?.ok_or_else(ApiError::not_found)?;
    let entity = tx.get_locked_entity(row.entity_id)?;
    let task = get_task(tx, &entity, id, month).await?;
    Ok((entity, row, task))
}

fn calculate_due_day_offset(month: Month, due_date: NaiveDate) -> ApiResult<i32> {
    let offset = (due_date - month.last_day()).num_days();
    if due_date < month.first_day() || offset > MAX_DUE_DAY_OFFSET {
        let message = format!("Choose a date from {} to a year later.", format_date(month.first_day()));
        return Err(ApiError::invalid_field("dueDate", message));
    }
    Ok(offset as i32)
}

fn check_month_open(entity: &Entity, month: Month) -> ApiResult<()> {
    if !is_date_closed(entity, month.last_day()) {
        return Ok(());
    }
    Err(ApiError::conflict("period_closed", format!("{} is closed, so its tasks can't change.", month.format_name())))
}

fn check_not_signed_off(task: &CloseTask) -> ApiResult<()> {
    if task.signed_off_at.is_none() {
        return Ok(());
    }
    Err(ApiError::conflict(
        "task_signed_off",
        format!("This task is already signed off for {}.", task.month.format_name()),
    ))
}

async fn check_no_later_sign_off(tx: &mut WriteTransaction, id: Uuid, month: Month) -> ApiResult<()> {
    let Some(later) = queries::find_last_signed_month(tx, id).await?.filter(|signed| *signed > month) else {
        return Ok(());
    };
    let message = format!("This task is signed off for {}. Withdraw that sign-off first.", later.format_name());
    Err(ApiError::conflict("task_signed_off", message))
}

async fn check_owner(tx: &mut WriteTransaction, entity_id: Uuid, owner_id: Uuid) -> ApiResult<()> {
    if list_owners(tx, entity_id).await?.iter().any(|owner| owner.user_id == owner_id) {
        return Ok(());
    }
    Err(ApiError::invalid_field("ownerId", "Choose a member who can sign off this entity's close tasks."))
}

async fn notify_owner(tx: &mut WriteTransaction, entity: &Entity, task: &CloseTask) -> ApiResult<()> {
    if task.owner.user_id == tx.user_id() {
        return Ok(());
    }
    let notification = NewNotification {
        category: NotificationCategory::Reminders,
        entity_id: Some(entity.id),
        title: format!("Close task for you: {}", task.title),
        body: format!(
            "Due {} for the {} close of {}",
            format_date(task.due_date),
            task.month.format_name(),
            entity.name
        ),
        path: format!("/close/{}/{}", entity.id, task.month),
    };
    send_notification(tx, &[task.owner.user_id], &notification).await
}

fn build_event(action: AuditAction, task: &CloseTask) -> NewEvent {
    NewEvent::new(action, RecordType::CloseTask, task.id, &task.title).with_entity(task.entity_id)
}
