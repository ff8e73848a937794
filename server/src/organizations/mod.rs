//! Organizations and their legal entities.

mod entities;
mod queries;
pub mod routes;
mod service;
