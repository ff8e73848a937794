//! Profit & Loss against the budget, and the forecast, for one entity or consolidated.

mod figures;
mod reports;
pub mod routes;
mod trend;
