//! Invitations to become a member: sending them, and answering them.

mod model;
mod queries;
mod receiving;
pub mod routes;
mod sending;

pub use receiving::{ReceivedInvitation, decline_all_invitations, list_received_invitations};
pub use sending::{expire_invitations, list_pending_grants};
