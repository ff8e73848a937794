//! What was open on a date, and the aging reports built from it.

mod open_items;
mod report;
pub mod routes;

pub use open_items::{OpenItem, OpenItems, load_open_items};
