//! Background tasks. Every instance runs every task, so each must claim its rows or be safe to repeat.

use std::sync::Arc;

use anyhow::Result;
use futures_util::future::BoxFuture;
use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::{auth, invitations, mail::outbox, notifications, progress, spend, state::AppState, transaction};

const EVERY_TWO_SECONDS: &str = "*/2 * * * * *";
const EVERY_HOUR: &str = "0 0 * * * *";

pub async fn start_scheduler(state: &Arc<AppState>) -> Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    scheduler.add(build_job(EVERY_TWO_SECONDS, state, |state| Box::pin(run_frequent_tasks(state)))?).await?;
    scheduler.add(build_job(EVERY_HOUR, state, |state| Box::pin(run_hourly_tasks(state)))?).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

pub async fn run_frequent_tasks(state: Arc<AppState>) -> Result<()> {
    outbox::send_due_mail(&state).await
}

pub async fn run_hourly_tasks(state: Arc<AppState>) -> Result<()> {
    let now = state.clock.now();
    auth::delete_expired_credentials(&state.pool, now).await?;
    notifications::delete_expired_notifications(&state.pool, now).await?;
    transaction::delete_expired_keys(&state.pool, now).await?;
    invitations::expire_invitations(&state).await?;
    spend::process_overdue_requests(&state).await?;
    progress::delete_abandoned_progress(&state.pool, now).await?;
    Ok(())
}

/// A tick is skipped while the previous one is still running.
fn build_job(
    schedule: &'static str,
    state: &Arc<AppState>,
    run_tasks: fn(Arc<AppState>) -> BoxFuture<'static, Result<()>>,
) -> Result<Job> {
    let state = Arc::clone(state);
    let running = Arc::new(Mutex::new(()));
    Ok(Job::new_async(schedule, move |_, _| {
        let (state, running) = (Arc::clone(&state), Arc::clone(&running));
        Box::pin(async move {
            if let Ok(_guard) = running.try_lock()
                && let Err(error) = run_tasks(state).await
            {
                tracing::error!(schedule, %error, "scheduled task failed");
            }
        })
    })?)
}
