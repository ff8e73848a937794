//! Tax codes, and the summary of the tax charged and paid.

mod codes;
pub mod routes;
mod summary;

pub use codes::{TaxCode, list_tax_codes, list_used_tax_codes};
