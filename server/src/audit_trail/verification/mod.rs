//! Checks that the chains, and the posted entries that they vouch for, are as they were written.

mod chain;
mod ledger;
mod problem;
mod queries;
mod segment;
mod service;

pub use problem::format_chain_name;
pub use queries::list_chain_heads;
pub use service::{AuditVerification, AuditVerificationStatus, get_status, verify_all_chains, verify_for_member};
