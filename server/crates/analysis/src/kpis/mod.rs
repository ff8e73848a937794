//! The key performance indicators that each member chooses for their command center.

mod measures;
pub mod routes;
mod selection;
mod service;
