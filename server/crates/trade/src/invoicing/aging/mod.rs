//! What was open on a date, and the aging reports built from it.

mod closing_rates;
mod open_items;
mod report;
mod revaluations;
pub mod routes;

pub use closing_rates::ClosingRates;
pub use open_items::{OpenItem, OpenItems, load_open_items, load_party_items};
pub use report::build_aging;
