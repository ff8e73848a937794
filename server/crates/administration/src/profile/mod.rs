//! The signed-in user's own record, which belongs to no organization.

mod devices;
mod formats;
pub mod routes;
mod service;
