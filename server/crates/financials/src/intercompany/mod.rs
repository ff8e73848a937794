//! Transactions and balances between the entities of a group.
//!
//! An intercompany balance is what the asset and liability accounts flagged as intercompany hold with one counterparty
//! in one currency. Two entities are matched in a currency when their balances with each other sum to zero.

mod balances;
mod entry;
mod matching;
mod positions;
pub mod routes;
mod transactions;

pub use balances::{Balance, BalanceHistory, UnmatchedPair, list_balances, list_unmatched_pairs};
