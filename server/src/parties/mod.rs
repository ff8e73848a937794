//! Customers, vendors, contractors and employees.

mod model;
mod queries;
pub mod routes;
mod service;
mod tax_id;

pub use model::{NewParty, Party, PartyKind};
pub use queries::get_party;
pub use service::{create_party, read_tax_id};
