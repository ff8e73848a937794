//! Approval policies, delegations and the members who can approve. `spend` applies them to requests.

pub mod delegations;
mod directory;
mod people;
pub mod policies;
mod progress;

pub use directory::Directory;
pub use people::People;
pub use progress::{ApprovalProgress, describe_progress, join_names};
