//! The organization's ordered approval policies.

mod description;
mod input;
mod queries;
pub mod routes;
mod service;
mod types;

pub use description::apply_policy;
pub use input::{ApprovalPolicyInput, build_policy};
pub use queries::list_policies;
pub use service::require_all_entities;
pub use types::{AppliedPolicy, DEFAULT_ESCALATION_DAYS, DEFAULT_REMINDER_DAYS, StoredPolicy};
