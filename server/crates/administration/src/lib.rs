//! Organizations, their members and roles, and the audit trail that reviewers read.

pub mod access_reviews;
pub mod audit_trail;
pub mod invitations;
pub mod members;
pub mod organizations;
pub mod pickers;
pub mod preferences;
pub mod profile;
pub mod roles;
