//! An entity's budget: an amount for each income or expense account and month.

mod export;
mod fiscal_year;
mod grid;
mod queries;
pub mod routes;
mod service;
mod suggestions;

pub use fiscal_year::FiscalYear;
pub use queries::load_cells;
pub use service::{CellValue, check_budget_account, store_cells};
