use std::sync::Arc;

use chrono::Days;
use ledgerspan_platform::{
    audit::AuditAction,
    error::ApiResult,
    state::AppState,
    transaction::{Lock, WriteTransaction, write_as_system},
};
use uuid::Uuid;

use super::model::{RecurringJournal, get_schedule, store_schedule};
use crate::{
    journals::{copy_to_draft, get_summary},
    ledger::get_first_open_date,
};

/// The next date moves in the transaction that creates the draft, under the entity's lock, so each is created once.
pub async fn create_due_drafts(state: &Arc<AppState>) -> ApiResult<()> {
    // It is already tomorrow in some time zones.
    let latest_today = state.clock.now().date_naive() + Days::new(1);
    let rows = sqlx::query!(
        "SELECT id, organization_id, entity_id FROM recurring_journals WHERE active AND next_date <= least($1, end_date)",
        latest_today,
    )
    .fetch_all(&state.pool)
    .await?;
    for row in rows {
        let run = async |tx: &mut WriteTransaction| run_stored_schedule(tx, row.id).await;
        if let Err(error) = write_as_system(state, row.organization_id, Lock::Entity(row.entity_id), run).await {
            tracing::error!(schedule_id = %row.id, %error, "recurring journal failed");
        }
    }
    Ok(())
}

async fn run_stored_schedule(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let before = get_schedule(tx, id).await?;
    let schedule = run_schedule(tx, before.clone()).await?;
    if schedule.failure_message != before.failure_message {
        tx.record_event(schedule.build_event(AuditAction::Update).with_before(&before).with_after(&schedule));
    }
    Ok(())
}

/// Creates the drafts that are due and stores `schedule`. A draft due in a closed month takes the first open day.
pub async fn run_schedule(tx: &mut WriteTransaction, mut schedule: RecurringJournal) -> ApiResult<RecurringJournal> {
    let entity = tx.get_locked_entity(schedule.entity_id)?;
    let template = get_summary(tx, schedule.template.id).await?;
    schedule.failure_message = None;
    while entity.archived_on.is_none() && schedule.is_due(entity.get_today(tx.now())) {
        let date = get_first_open_date(&entity, schedule.next_date);
        match copy_to_draft(tx, &template, date, schedule.created_by).await {
            Ok(_) => schedule.next_date = schedule.find_occurrence(schedule.next_date + Days::new(1)),
            // The ledger refuses a copy, as for an archived account or a missing rate, before anything is written.
            Err(error) if error.status.is_client_error() => {
                schedule.failure_message = Some(error.body.message);
                break;
            }
            Err(error) => return Err(error),
        }
    }
    store_schedule(tx, &schedule).await?;
    Ok(schedule)
}
