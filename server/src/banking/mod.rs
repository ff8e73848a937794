//! Bank and credit card accounts.

mod bank_accounts;
mod bank_lines;
mod queries;
pub mod routes;

pub use bank_accounts::{BankAccount, BankAccountKind, get_bank_account};
pub use bank_lines::build_bank_lines;
