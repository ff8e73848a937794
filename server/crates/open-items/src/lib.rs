//! Reports and follow-up on what customers and vendors owe and are owed.

pub mod cash_outlook;
pub mod collections;
pub mod form_1099;
pub mod party_accounts;
