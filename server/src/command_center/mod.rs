//! The key figures of the home screen.

pub mod routes;
mod service;
