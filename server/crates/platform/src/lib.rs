//! Configuration, errors, HTTP plumbing, identity, authorization and the write path.

pub mod access;
pub mod audit;
pub mod auth;
pub mod bulk_decimal;
pub mod clock;
pub mod config;
pub mod database;
pub mod duties;
pub mod error;
pub mod http;
pub mod live;
pub mod mail;
pub mod notifications;
pub mod progress;
pub mod state;
pub mod transaction;
