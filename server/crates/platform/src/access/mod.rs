//! Who may do what, in which entities. Only this module constructs an `Access`.

mod fingerprint;
mod member_access;
mod permission;
mod preview;
mod queries;
mod role;

pub use fingerprint::{add_fingerprint_header, attach_fingerprint};
pub use member_access::{Access, Entity, Requirement, SessionAccess};
pub use permission::Permission;
pub use preview::find_previewed_access;
pub use queries::record_activity;
pub use role::{BuiltInRole, RoleDefinition, RoleDirectory, RoleId};
