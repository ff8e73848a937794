//! Paying approved reimbursements in batches.

mod payment_list;
mod queries;
pub mod routes;
mod service;
mod types;
