//! Exporting and deleting all of an organization's data, and deleting an account.

mod account_deletion;
mod export;
mod organization_deletion;
mod purge;
pub mod routes;
mod schema;
mod summary;

pub use export::ExportLimiter;
pub use purge::purge_due_organizations;
