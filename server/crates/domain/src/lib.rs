//! Pure accounting calculations. Nothing in this crate performs I/O or reads the clock.

pub mod account;
pub mod aging;
pub mod approval;
pub mod balancing;
pub mod bank_matching;
pub mod bank_statement;
pub mod calendar;
pub mod cash_flow;
pub mod close;
pub mod currency;
pub mod depreciation;
pub mod fifo;
pub mod formula;
pub mod fx;
pub mod insight;
pub mod intercompany;
pub mod kpi;
pub mod parsing;
pub mod percentage;
pub mod profitability;
pub mod recurrence;
pub mod report_period;
pub mod settlement;
pub mod spend;
pub mod split;
pub mod tax;
#[cfg(test)]
mod testing;
pub mod translation;
