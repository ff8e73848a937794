//! Assembles the features into one HTTP server and one scheduler.

mod openapi;
mod routes;
mod scheduler;
mod server;
mod web_client;

pub use openapi::build_openapi_document;
pub use scheduler::{Scheduler, run_frequent_tasks, run_hourly_tasks, start_scheduler};
pub use server::start_server;

pub static MIGRATOR: sqlx::migrate::Migrator = sqlx::migrate!();
