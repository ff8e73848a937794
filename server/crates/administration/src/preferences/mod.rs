//! A member's personal choices in an organization. They change no record, and are not audited.

pub mod routes;
mod service;
