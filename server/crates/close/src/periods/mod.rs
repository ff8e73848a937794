//! The close center: each month's checks and health score, closing and reopening, and the close package.

mod board;
mod checks;
mod listing;
mod package;
mod queries;
mod readiness;
pub mod routes;
mod service;
mod summary_comparison;
mod verification;

pub use readiness::{CloseHealth, get_close_health};
pub use verification::verify_due_entities;
