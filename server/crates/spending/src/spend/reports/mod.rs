//! Reports on everyone's requests: where the money goes, how long approval takes, and what was irregular.

mod approval_times;
mod exceptions;
mod grouped;
pub mod routes;
mod selection;
