//! Organizations and their legal entities.

mod entities;
mod group_settings;
mod queries;
pub mod routes;
mod service;
