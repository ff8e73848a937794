//! A step that nobody decides first reminds its approvers, and later opens to Admins.

use std::sync::Arc;

use ledgerspan_platform::{
    audit::AuditAction,
    error::ApiResult,
    state::AppState,
    transaction::{Lock, WriteTransaction, write_as_system},
};
use uuid::Uuid;

use super::Transition;
use crate::spend::{
    activity::{NewActivity, SpendActivityKind},
    model::SpendStatus,
    storage::load_requests,
};

pub async fn process_overdue_requests(state: &Arc<AppState>) -> ApiResult<()> {
    let overdue = sqlx::query!(
        "SELECT id, organization_id, entity_id FROM spend_requests
         WHERE status = 'submitted' AND least(remind_at, escalate_at) <= $1",
        state.clock.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    for row in overdue {
        let lock = Lock::Entity(row.entity_id);
        // One organization's failure must not hold back the others' reminders.
        if let Err(error) =
            write_as_system(state, row.organization_id, lock, async |tx| remind_or_escalate(tx, row.id).await).await
        {
            tracing::error!(request_id = %row.id, %error, "overdue request processing failed");
        }
    }
    Ok(())
}

async fn remind_or_escalate(tx: &mut WriteTransaction, request_id: Uuid) -> ApiResult<()> {
    let request = load_requests(tx, &[request_id]).await?.pop();
    let Some(request) = request.filter(|request| request.status == SpendStatus::Submitted) else { return Ok(()) };
    let mut transition = Transition::begin_unchecked(tx, request).await?;
    let (progress, now) = (&mut transition.request.progress, tx.now());

    let is_reminder_due = progress.remind_at.take_if(|at| *at <= now).is_some();
    let (kind, action) = if progress.escalate_at.take_if(|at| *at <= now).is_some() {
        progress.route.iter_mut().for_each(|route| route.escalate());
        (SpendActivityKind::Escalated, AuditAction::Escalate)
    } else if is_reminder_due {
        (SpendActivityKind::Reminded, AuditAction::Remind)
    } else {
        return Ok(());
    };
    transition.activity = Some(NewActivity::new(kind, None));
    transition.store(tx, action).await?;
    Ok(())
}
