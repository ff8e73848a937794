//! The team's own tasks for a month's close. A repeating task is one row that appears in every month.

mod listing;
mod queries;
pub mod routes;
mod service;

pub use listing::{CloseTask, CloseTaskCounts, count_tasks, list_tasks};
