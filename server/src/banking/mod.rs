//! Bank and credit card accounts.

mod bank_accounts;
mod queries;
pub mod routes;

pub use bank_accounts::{BankAccount, BankAccountKind, get_bank_account};
