//! Agreeing a bank account's books with a statement balance.

mod clearing;
mod model;
mod report;
pub mod routes;
mod service;
mod state;

pub use report::build_reconciliation_report;
pub use service::find_reconciled_date;
pub use state::{ReconciliationState, list_reconciliation_states};
