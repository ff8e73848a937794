//! Schedules that copy a posted journal entry to a new draft at regular dates.

mod generation;
mod model;
pub mod routes;
mod service;

pub use generation::create_due_drafts;
