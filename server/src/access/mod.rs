//! Who may do what, in which entities. Only this module constructs an `Access`.

mod member_access;
mod permission;
mod queries;
mod role;

pub use member_access::{Access, Entity, Requirement};
pub use permission::Permission;
pub use role::BuiltInRole;
