//! The signed-in user's own record, which belongs to no organization.

pub mod routes;
mod service;
