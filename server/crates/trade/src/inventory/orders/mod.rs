//! Purchase orders, from request to receipt, bill and return.

mod accruals;
mod approval;
mod billing;
mod description;
mod input;
mod listing;
mod matching;
mod model;
mod receipts;
mod returns;
pub(super) mod routes;
mod service;
mod settlement;
mod storage;
mod tolerance;
mod types;

pub use description::get_order;
pub use matching::has_match_differences;
pub(super) use matching::link_order_lines;
pub(super) use receipts::reverse_receipt;
pub use settlement::list_ordered_values;
pub(super) use settlement::{reverse_settlement, settle_order_line};
pub use types::{OrderStatus, PurchaseOrder};
