//! Form 1099-NEC: who was paid enough to be reported, what is missing, and the file to report from.

mod filing;
mod readiness;
pub mod routes;
mod thresholds;
