//! Explaining each bank line with the books: suggestions, matches, the postings that a line can make, and rules.

mod acceptance;
mod actions;
mod candidates;
mod ledger_records;
mod line_filter;
mod lines;
mod postings;
mod record;
mod routes;
mod rule_routes;
mod rules;
mod search;
mod settlements;
mod storage;
mod suggestions;

use ledgerspan_platform::http::RouteRegistry;

pub fn register_routes(config: &mut RouteRegistry) {
    routes::register_routes(config);
    rule_routes::register_routes(config);
}
