//! The progress of a long request. The client sends an `X-Request-Id` header and polls `/progress/{requestId}`.

mod queries;
mod reporter;
pub mod routes;

pub use queries::delete_abandoned_progress;
pub use reporter::Progress;
