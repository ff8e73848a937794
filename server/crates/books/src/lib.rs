//! The general ledger and the records that its lines refer to. Only `ledger` writes journal lines.

pub mod accounts;
pub mod banking;
pub mod budgets;
pub mod dimensions;
pub mod fx;
pub mod journals;
pub mod ledger;
pub mod numbering;
pub mod parties;
pub mod reclassifications;
pub mod recurring_journals;
