//! Time entries, which post labor to jobs, and the cost rates that price them.

mod cost_rates;
mod entries;
mod model;
mod options;
mod queries;
pub mod routes;
mod visibility;
mod week;
