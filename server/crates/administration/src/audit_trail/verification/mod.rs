//! Checks that the chains, and the posted entries that they vouch for, are as they were written.

mod chain;
mod ledger;
mod problem;
mod queries;
mod segment;
mod service;

pub use chain::find_recent_problem;
pub use problem::{AuditProblemKind, Problem, format_chain_name};
pub use queries::{list_chain_heads, list_verifications};
pub use service::{
    AuditVerification, AuditVerificationStatus, get_status, verify_all_chains, verify_chains, verify_for_member,
};
