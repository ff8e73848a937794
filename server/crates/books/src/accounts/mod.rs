//! The chart of accounts.

mod chart;
mod copy;
mod model;
mod queries;
pub mod routes;
mod service;

pub use copy::copy_missing_accounts;
pub use model::{Account, AccountChanges, NewAccount};
pub use queries::{get_account, get_system_account_id, list_accounts};
pub use service::{create_account, create_default_chart, set_account_currency, update_account};
