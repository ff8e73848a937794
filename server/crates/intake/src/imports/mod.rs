//! The one import flow. `table` reads a file, a file in `kinds` turns its rows into records, and `service` runs both
//! on the write path.

mod history;
mod importer;
mod kinds;
mod lookup;
mod preview;
mod query;
mod refusal;
pub mod routes;
mod service;
mod table;
