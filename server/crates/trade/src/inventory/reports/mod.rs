//! Valuation, movements, cost of goods sold, goods received not invoiced and items to reorder.

mod cost_of_sales;
mod movements;
mod reorder;
pub(super) mod routes;
mod table;
mod unbilled;
mod valuation;
