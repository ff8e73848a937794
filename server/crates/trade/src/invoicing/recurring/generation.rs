use std::sync::Arc;

use chrono::Days;
use ledgerspan_platform::{
    error::ApiResult,
    state::AppState,
    transaction::{Lock, WriteTransaction, write_as_system},
};
use uuid::Uuid;

use super::queries;
use crate::invoicing::documents::{copy_document, load_document};

/// The next date moves in the transaction that creates the draft, under the entity's lock, so each is created once.
pub async fn create_due_drafts(state: &Arc<AppState>) -> ApiResult<()> {
    // It is already tomorrow in some time zones.
    let latest_today = state.clock.now().date_naive() + Days::new(1);
    let rows = sqlx::query!(
        "SELECT id, organization_id, entity_id FROM recurring_schedules WHERE active AND next_date <= least($1, end_date)",
        latest_today,
    )
    .fetch_all(&state.pool)
    .await?;
    for row in rows {
        let lock = Lock::Entity(row.entity_id);
        if let Err(error) =
            write_as_system(state, row.organization_id, lock, async |tx| run_schedule(tx, row.id).await).await
        {
            tracing::error!(schedule_id = %row.id, %error, "recurring schedule failed");
        }
    }
    Ok(())
}

async fn run_schedule(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let mut schedule = queries::get_schedule(tx, id).await?;
    let entity = tx.get_entity(schedule.entity_id)?;
    let template = load_document(tx, schedule.side, schedule.template_id).await?;
    while entity.archived_on.is_none() && schedule.is_due(entity.get_today(tx.now())) {
        copy_document(tx, &template, schedule.next_date, template.created_by).await?;
        schedule.next_date = schedule.frequency.find_occurrence(schedule.start_date, schedule.next_date + Days::new(1));
    }
    queries::store_schedule(tx, &schedule).await
}
