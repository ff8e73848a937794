//! Reading the audit trail: the log, a record's history, verification, and what changed after a close.

mod date_filter;
mod description;
mod export;
mod log;
mod queries;
pub mod routes;
mod selection;
mod since_close;
pub mod verification;
mod visibility;
