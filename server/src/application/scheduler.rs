//! Background tasks. Every instance runs every task, so each must claim its rows or be safe to repeat.

use std::{sync::Arc, time::Duration};

use anyhow::{Context, Result};
use futures_util::future::BoxFuture;
use ledgerspan_administration::invitations;
use ledgerspan_books::recurring_journals;
use ledgerspan_close::periods;
use ledgerspan_platform::{auth, mail::outbox, notifications, progress, state::AppState, transaction};
use ledgerspan_spending::spend;
use ledgerspan_trade::invoicing;
use tokio::{
    sync::{Mutex, RwLock},
    time::timeout,
};
use tokio_cron_scheduler::{Job, JobScheduler};

const EVERY_TWO_SECONDS: &str = "*/2 * * * * *";
const EVERY_HOUR: &str = "0 0 * * * *";
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(30);

pub struct Scheduler {
    jobs: JobScheduler,
    run_gate: RunGate,
}

impl Scheduler {
    /// Waits for the running tasks, so that a mail which was just sent is not left in the outbox and sent again.
    pub async fn stop(mut self) -> Result<()> {
        self.jobs.shutdown().await?;
        timeout(SHUTDOWN_TIMEOUT, self.run_gate.close())
            .await
            .with_context(|| format!("scheduled tasks did not finish within timeout={SHUTDOWN_TIMEOUT:?}"))
    }
}

/// Holds whether it is closed. Each run holds the read lock, so closing waits for all of them.
#[derive(Clone, Default)]
struct RunGate(Arc<RwLock<bool>>);

impl RunGate {
    async fn run_unless_closed(&self, tasks: impl Future<Output = Result<()>>) -> Result<()> {
        let is_closed = self.0.read().await;
        if *is_closed { Ok(()) } else { tasks.await }
    }

    async fn close(&self) {
        *self.0.write().await = true;
    }
}

pub async fn start_scheduler(state: &Arc<AppState>) -> Result<Scheduler> {
    let (jobs, run_gate) = (JobScheduler::new().await?, RunGate::default());
    jobs.add(build_job(EVERY_TWO_SECONDS, state, &run_gate, |state| Box::pin(run_frequent_tasks(state)))?).await?;
    jobs.add(build_job(EVERY_HOUR, state, &run_gate, |state| Box::pin(run_hourly_tasks(state)))?).await?;
    jobs.start().await?;
    Ok(Scheduler { jobs, run_gate })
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
    invoicing::recurring::create_due_drafts(&state).await?;
    recurring_journals::create_due_drafts(&state).await?;
    spend::process_overdue_requests(&state).await?;
    progress::delete_abandoned_progress(&state.pool, now).await?;
    periods::verify_due_entities(&state).await?;
    Ok(())
}

/// A tick is skipped while the previous one is still running.
fn build_job(
    schedule: &'static str,
    state: &Arc<AppState>,
    run_gate: &RunGate,
    run_tasks: fn(Arc<AppState>) -> BoxFuture<'static, Result<()>>,
) -> Result<Job> {
    let (state, run_gate) = (Arc::clone(state), run_gate.clone());
    let running = Arc::new(Mutex::new(()));
    Ok(Job::new_async(schedule, move |_, _| {
        let (state, running, run_gate) = (Arc::clone(&state), Arc::clone(&running), run_gate.clone());
        Box::pin(async move {
            if let Ok(_guard) = running.try_lock()
                && let Err(error) = run_gate.run_unless_closed(run_tasks(state)).await
            {
                tracing::error!(schedule, %error, "scheduled task failed");
            }
        })
    })?)
}

#[cfg(test)]
mod tests {
    use std::future::{pending, ready};

    use anyhow::anyhow;
    use futures_util::FutureExt;

    use super::*;

    #[tokio::test]
    async fn close_waits_for_a_running_task() {
        let run_gate = RunGate::default();
        let mut run = Box::pin(run_gate.run_unless_closed(pending()));
        assert!(run.as_mut().now_or_never().is_none());
        assert!(run_gate.close().now_or_never().is_none());
    }

    #[tokio::test]
    async fn closed_gate_starts_no_task() {
        let run_gate = RunGate::default();
        run_gate.close().await;
        assert!(run_gate.run_unless_closed(ready(Err(anyhow!("the task ran")))).await.is_ok());
    }
}
