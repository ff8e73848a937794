//! Loans, recharges, sales, shared costs and settlements. All sides post together and are voided together.

mod entries;
mod input;
mod model;
mod queries;
mod recording;
mod service;

pub use input::NewIntercompanyTransaction;
pub use model::{IntercompanyKind, IntercompanyTransaction};
pub use queries::{IntercompanyFilter, IntercompanyTransactionPage, list_transactions};
pub use recording::{PlannedSide, PlannedTransaction, record_transaction};
pub use service::{get_transaction, post_transaction, void_transaction};
