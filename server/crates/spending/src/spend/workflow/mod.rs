//! The steps between a draft and its outcome.

mod decisions;
mod flags;
mod follow_up;
mod notices;
mod overdue;
mod policy_trial;
mod posting;
pub mod routes;
mod submission;
mod transition;

pub use overdue::process_overdue_requests;
pub use submission::{freeze_request, start_approval};
pub use transition::Transition;
