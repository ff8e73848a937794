//! Spend requests and the approval workflow that routes them.

pub mod approvals;
pub mod spend;
