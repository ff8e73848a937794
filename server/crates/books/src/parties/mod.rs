//! Customers, vendors, contractors and employees.

mod model;
mod queries;
pub mod routes;
mod service;
mod tax_id;

pub use model::{NewParty, Party, PartyFilter, PartyKind};
pub use queries::{get_party, list_parties};
pub use service::{create_party, read_tax_id};
