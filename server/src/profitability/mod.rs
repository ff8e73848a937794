//! Profitability by customer, job, project, product, class or entity.
//!
//! Every view takes the same steps: `selection` resolves the request, `sums` reads the ledger at the `rates` of each
//! month, `values` merges records into rows, and `breakdown` adds `overhead`. A file in `views` lays out the result.

mod breakdown;
mod dimension;
mod lines;
mod overhead;
mod rates;
mod response;
pub mod routes;
mod saved_views;
mod selection;
mod sums;
mod values;
mod views;
