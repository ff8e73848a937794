//! The Ledgerspan HTTP API: the crates of the workspace as one server, and the features that read all of them.

pub mod application;
pub mod command_center;
pub mod data_management;
pub mod search;
