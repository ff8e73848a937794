//! Bank and credit card accounts, their statements and their reconciliation. `bank_matching` builds on it.

mod bank_accounts;
mod bank_lines;
pub mod ledger_lines;
pub mod matches;
mod overview;
mod queries;
mod reconciliations;
mod routes;
pub mod statements;

pub use bank_accounts::{BankAccount, BankAccountKind, get_bank_account};
pub use bank_lines::build_bank_lines;
pub use overview::count_unmatched_lines;
pub use reconciliations::{
    ReconciliationState, build_reconciliation_report, find_reconciled_date, list_reconciliation_states,
};

use ledgerspan_platform::http::RouteRegistry;

pub fn register_routes(config: &mut RouteRegistry) {
    routes::register_routes(config);
    reconciliations::routes::register_routes(config);
}
