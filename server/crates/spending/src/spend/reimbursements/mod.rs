//! Paying approved reimbursements in batches.

mod payment_list;
mod queries;
pub mod routes;
mod service;
mod types;

pub use service::pay_batch;
pub use types::NewReimbursementBatch;
