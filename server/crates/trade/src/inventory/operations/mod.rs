//! Stock operations: opening stock, receipts, returns to vendors, issues to jobs, transfers and counts.

mod description;
mod draft;
mod entry;
mod model;
pub(super) mod routes;
mod voiding;

pub(super) use description::{OperationFilter, get_operation, list_summaries};
pub(super) use draft::{OperationDraft, OperationLine, check_line_count, check_quantity, record_operation};
pub(super) use entry::calculate_value;
pub use entry::create_operation;
pub use model::{NewStockOperation, NewStockOperationLine, OperationKind, StockOperation, StockOperationSummary};
