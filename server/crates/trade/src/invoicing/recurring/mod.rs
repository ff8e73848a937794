//! Schedules that copy an invoice or a bill to a new draft at regular dates.

mod generation;
mod queries;
pub mod routes;
mod service;

pub use generation::create_due_drafts;
