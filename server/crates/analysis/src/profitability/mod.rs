//! Profitability by customer, job, project, product, class or entity.
//!
//! Every view takes the same steps: `selection` resolves the request, `sums` reads the ledger at the `rates` of each
//! month, `values` merges records into rows, and `breakdown` or `pivot` adds `overhead`. A file in `views` lays out the
//! result.

mod account_sums;
mod breakdown;
mod consolidation;
mod dimension;
mod explanation;
mod line_set;
mod lines;
mod overhead;
mod pivot;
mod rates;
mod response;
pub mod routes;
mod saved_views;
mod selection;
mod sums;
mod values;
mod views;

pub use dimension::ProfitDimension;
pub use rates::{Period, load_periods};
pub use response::ProfitFilterLabel;
pub use sums::Grouping;
pub use values::{Filter, UNASSIGNED_INDEX, Values};
