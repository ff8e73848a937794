//! Trial Balance, Profit & Loss, Balance Sheet and Cash Flow, for one entity or consolidated.
//!
//! `loader` reads sums into `Books`, which translates and adds them; each statement then lays out its rows.
//! `eliminations` and `adjustments` are what a consolidation adds to the entities' own figures.

mod account_ledger;
mod adjustments;
mod balance_sheet;
mod books;
pub mod budget_outlook;
mod cash_flow;
mod chart;
mod columns;
mod consolidation_amounts;
mod eliminations;
mod entity_breakdown;
mod exchange_gains;
mod loader;
mod notes;
mod profit_and_loss;
mod queries;
pub mod routes;
mod scope_rates;
mod service;
mod timeline;
mod trial_balance;
mod worksheet;
mod writer;

pub use books::Books;
pub use cash_flow::get_cash_flow;
pub use chart::{CalculatedLine, Line, Section, index_accounts};
pub use columns::PeriodSelection;
pub use consolidation_amounts::{
    ConsolidationAmount, has_intercompany_lines, list_consolidation_amounts, load_net_income,
};
pub use loader::{Selection, load_books, load_lines};
pub use notes::{list_prior_rate_notes, list_translation_notes};
pub use queries::has_posted_lines;
pub use scope_rates::load_scope_rates;
pub use service::{get_balance_sheet, get_profit_and_loss, get_trial_balance};
pub use timeline::Timeline;
