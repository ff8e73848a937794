//! The home screen: its key figures, what needs attention, and a new organization's setup checklist.

mod attention;
mod close_health;
pub mod routes;
mod service;
mod setup;
