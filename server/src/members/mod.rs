//! Members of an organization, and invitations to become one.

mod grant;
mod invitations;
mod membership;
mod queries;
pub mod routes;
mod service;

pub use grant::Grant;
pub use invitations::{ReceivedInvitation, list_received_invitations};
pub use membership::Membership;
pub use service::{insert_member, record_own_membership};
