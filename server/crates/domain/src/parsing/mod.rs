//! Reads text, dates and numbers as people and spreadsheets write them in files.

pub mod account;
pub mod date;
pub mod inference;
pub mod number;
pub mod text;
