//! One approver deciding for another over a range of dates.

pub(super) mod queries;
pub mod routes;
mod service;
