//! The organization's exchange rates.

mod freeze;
mod listing;
mod lookup;
mod rates;
pub mod routes;

pub use lookup::{RateQuote, find_rate, load_rate_table, require_rate};
pub use rates::{UpsertOutcome, upsert_rates};
