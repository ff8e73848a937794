//! Invoices, bills, their credits and payments: the receivable and payable subledgers.

pub mod aging;
pub mod documents;
mod movements;
pub mod payments;
pub mod recurring;
mod search;
mod side;
pub mod tax;

pub use side::DocumentSide;

use ledgerspan_platform::http::RouteRegistry;

pub fn register_routes(config: &mut RouteRegistry) {
    documents::routes::register_routes(config);
    payments::routes::register_routes(config);
    recurring::routes::register_routes(config);
    tax::routes::register_routes(config);
    aging::routes::register_routes(config);
}
