//! Starts the background tasks on their schedules, and waits for them at shutdown.

use std::{sync::Arc, time::Duration};

use anyhow::{Context, Result};
use futures_util::future::BoxFuture;
use ledgerspan_platform::state::AppState;
use tokio::{
    sync::{Mutex, RwLock},
    time::timeout,
};
use tokio_cron_scheduler::{Job, JobScheduler};

use super::tasks::{run_frequent_tasks, run_hourly_tasks};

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
                tracing::error!(schedule, %error, "scheduled run failed");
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
