//! What open items will do to cash: upcoming obligations and the 13-week projection.

mod flows;
mod obligations;
mod projection;
pub mod routes;

pub use obligations::list_payments_due_soon;
