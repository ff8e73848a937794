//! Members of an organization, and the rules for granting them access.

mod authority;
mod grant;
mod membership;
mod previews;
mod queries;
mod removal;
pub mod routes;
mod service;

pub use authority::Authority;
pub use grant::{Grant, GrantDetails};
pub use membership::{Membership, find_membership};
pub use removal::remove_deleted_user;
pub use service::{
    Member, insert_member, is_entity_member, list_all_members, list_member_options, list_members, record_own_membership,
};
