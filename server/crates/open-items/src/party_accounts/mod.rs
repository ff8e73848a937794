//! What each customer owes and each vendor is owed: balances, activity and the statement of account.

mod activity;
mod balances;
pub mod routes;
mod statement;

pub use balances::{is_overdue, load_account_items, sum_overdue};
