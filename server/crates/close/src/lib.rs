//! The period close, which checks the subledgers and prints the reports.

pub mod close_tasks;
pub mod periods;
