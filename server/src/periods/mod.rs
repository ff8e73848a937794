//! Closing and reopening months.

mod listing;
mod queries;
pub mod readiness;
pub mod routes;
mod service;
