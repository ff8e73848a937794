//! The work that the scheduler runs. An instance can stop at any point, so each task is safe to repeat.

use std::{panic::AssertUnwindSafe, sync::Arc};

use anyhow::{Result, anyhow, ensure};
use futures_util::{FutureExt, TryFutureExt, future::BoxFuture};
use ledgerspan_administration::invitations;
use ledgerspan_books::recurring_journals;
use ledgerspan_close::periods;
use ledgerspan_platform::{auth, mail::outbox, notifications, progress, state::AppState, transaction};
use ledgerspan_spending::spend;
use ledgerspan_trade::invoicing;
use sqlx::{Connection, PgConnection};

use crate::data_management;

/// The key of the advisory lock that the instance running the hourly tasks holds.
pub const HOURLY_TASKS_LOCK_KEY: i64 = i64::from_be_bytes(*b"LSHOURLY");

struct Task<'a> {
    name: &'static str,
    run: BoxFuture<'a, Result<()>>,
}

impl<'a> Task<'a> {
    fn new<E: Into<anyhow::Error> + 'a>(
        name: &'static str,
        run: impl Future<Output = Result<(), E>> + Send + 'a,
    ) -> Self {
        Self { name, run: run.map_err(Into::into).boxed() }
    }
}

/// Every instance sends mail; each message is claimed by one.
pub async fn run_frequent_tasks(state: Arc<AppState>) -> Result<()> {
    outbox::send_due_mail(&state).await
}

/// Does nothing while another instance is running them.
pub async fn run_hourly_tasks(state: Arc<AppState>) -> Result<()> {
    // Outside the pool, so that the lock ends with the connection however this function ends.
    let mut db = PgConnection::connect_with(&state.pool.connect_options()).await?;
    let try_lock = sqlx::query_scalar!(r#"SELECT pg_try_advisory_lock($1) AS "is_locked!""#, HOURLY_TASKS_LOCK_KEY);
    let is_locked = try_lock.fetch_one(&mut db).await?;
    let result = if is_locked { run_tasks(list_hourly_tasks(&state)).await } else { Ok(()) };
    // Closing alone would release the lock only after this function has returned.
    sqlx::raw_sql("SELECT pg_advisory_unlock_all()").execute(&mut db).await?;
    db.close().await?;
    result
}

fn list_hourly_tasks(state: &Arc<AppState>) -> Vec<Task<'_>> {
    let (pool, now) = (&state.pool, state.clock.now());
    vec![
        // First, so that the others do no work for an organization that is being removed.
        Task::new("purge_organizations", data_management::purge_due_organizations(state)),
        Task::new("delete_expired_credentials", auth::delete_expired_credentials(pool, now)),
        Task::new("delete_expired_notifications", notifications::delete_expired_notifications(pool, now)),
        Task::new("delete_expired_keys", transaction::delete_expired_keys(pool, now)),
        Task::new("expire_invitations", invitations::expire_invitations(state)),
        Task::new("create_recurring_documents", invoicing::recurring::create_due_drafts(state)),
        Task::new("create_recurring_journals", recurring_journals::create_due_drafts(state)),
        Task::new("process_overdue_requests", spend::process_overdue_requests(state)),
        Task::new("delete_abandoned_progress", progress::delete_abandoned_progress(pool, now)),
        Task::new("verify_entities", periods::verify_due_entities(state)),
    ]
}

/// Runs all of `tasks` in order, whether or not some fail or panic.
async fn run_tasks(tasks: Vec<Task<'_>>) -> Result<()> {
    let mut failed_names = Vec::new();
    for Task { name, run } in tasks {
        let result = AssertUnwindSafe(run).catch_unwind().await.unwrap_or_else(|_| Err(anyhow!("task panicked")));
        if let Err(error) = result {
            tracing::error!(task = name, cause = format!("{error:#}"), "scheduled task failed");
            failed_names.push(name);
        }
    }
    ensure!(failed_names.is_empty(), "failed_tasks={}", failed_names.join(","));
    Ok(())
}
