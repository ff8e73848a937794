//! Entering, reading and listing requests.

mod actions;
mod description;
mod inbox;
mod input;
mod line_input;
mod listing;
pub mod routes;
mod service;
mod summary;
mod types;

pub use actions::{SpendAction, check_action};
pub use description::{describe_change, load_detail};
pub use input::{NewSpendRequest, check_content};
pub use service::{insert_draft, store_draft};
pub use types::{SpendRecord, SpendRequestDetail};
