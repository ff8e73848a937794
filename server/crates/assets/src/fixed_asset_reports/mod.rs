//! The fixed asset register at a date, and its roll-forward beside the ledger.

mod register;
mod roll_forward;
pub mod routes;
