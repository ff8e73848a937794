use std::{net::TcpListener, sync::Arc, thread::available_parallelism};

use anyhow::{Context, Result};
use clap::Parser;
use ledgerspan_administration::audit_trail::verification::verify_all_chains;
use ledgerspan_platform::{
    clock::{Clock, SystemClock},
    config::{Config, Environment, load_database_options},
    database::connect_pool,
    mail::SmtpMailer,
    state::AppState,
};
use ledgerspan_server::application::{MIGRATOR, build_openapi_document, start_scheduler, start_server};
use sqlx::{PgPool, postgres::PgConnectOptions};
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

/// The Ledgerspan server. Settings come from the environment.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Apply pending migrations and listen
    Serve,
    /// Apply pending migrations
    Migrate,
    /// Print the OpenAPI document
    Openapi,
    /// Check every audit chain and posted entry; exits with 1 if one was tampered with
    VerifyAudit,
}

#[tokio::main]
async fn main() -> std::process::ExitCode {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn,ledgerspan=info".into());
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .init();
    match run_command(Command::parse()).await {
        Ok(()) => std::process::ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            std::process::ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> Result<()> {
    match command {
        Command::Serve => serve_api(Config::load(&Environment::PROCESS)?).await?,
        Command::Migrate => connect_and_migrate(load_database_options(&Environment::PROCESS)?).await?.close().await,
        Command::Openapi => print!("{}", build_openapi_document()?),
        Command::VerifyAudit => verify_audit(load_database_options(&Environment::PROCESS)?).await?,
    }
    Ok(())
}

async fn connect_and_migrate(options: PgConnectOptions) -> Result<PgPool> {
    let pool = connect_pool(options).await.context("cannot connect to DATABASE_URL")?;
    MIGRATOR.run(&pool).await.context("migration failed")?;
    Ok(pool)
}

async fn verify_audit(options: PgConnectOptions) -> Result<()> {
    let pool = connect_pool(options).await.context("cannot connect to DATABASE_URL")?;
    let is_intact = verify_all_chains(&pool, SystemClock.now(), &mut std::io::stdout()).await?;
    anyhow::ensure!(is_intact, "audit verification failed: see the lines that start with FAILED");
    Ok(())
}

async fn serve_api(config: Config) -> Result<()> {
    let pool = connect_and_migrate(config.database.clone()).await?;
    let listener = TcpListener::bind(config.bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS={}", config.bind_address))?;
    let mailer = Arc::new(SmtpMailer::new(&config)?);
    let state = Arc::new(AppState { config, pool, clock: Arc::new(SystemClock), mailer });

    let scheduler = start_scheduler(&state).await?;
    let shutdown_signal = listen_for_shutdown_signal()?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    start_server(state, listener, available_parallelism()?.get(), shutdown_signal)?.await?;
    scheduler.stop().await?;
    tracing::info!("stopped");
    Ok(())
}

fn listen_for_shutdown_signal() -> Result<impl Future<Output = ()>> {
    let (mut terminate, mut interrupt) = (signal(SignalKind::terminate())?, signal(SignalKind::interrupt())?);
    Ok(async move {
        tokio::select! {
            _ = terminate.recv() => {}
            _ = interrupt.recv() => {}
        }
        tracing::info!("stopping");
    })
}
