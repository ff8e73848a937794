//! The global search over records and amounts.

pub mod routes;
mod service;
mod sources;
