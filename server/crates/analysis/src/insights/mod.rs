//! The income and expense accounts that changed most in a month, why, and what members say about it.
//!
//! `figures` takes the amounts from the statements' loader. `postings` then reads the journal lines of only the
//! accounts that are shown, and `analysis` explains them.

mod analysis;
mod budget;
mod entries;
mod explanations;
mod export;
mod figures;
mod history;
mod model;
mod period;
mod postings;
pub mod routes;
mod service;
mod settings;
mod subjects;

pub use explanations::{InsightExplanation, list_explanations};
