//! Assembles the features into one HTTP server and one scheduler.

mod openapi;
mod request_log;
mod routes;
mod scheduler;
mod security_headers;
mod server;
mod tasks;
mod web_client;

pub use openapi::build_openapi_document;
pub use scheduler::{Scheduler, start_scheduler};
pub use server::start_server;
pub use tasks::{HOURLY_TASKS_LOCK_KEY, run_frequent_tasks, run_hourly_tasks};

pub static MIGRATOR: sqlx::migrate::Migrator = sqlx::migrate!();
