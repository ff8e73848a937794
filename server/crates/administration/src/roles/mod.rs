//! The permission catalogue as the role editor shows it, and custom roles.

mod catalogue;
mod queries;
pub mod routes;
mod service;
