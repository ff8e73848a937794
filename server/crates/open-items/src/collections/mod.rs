//! Chasing overdue invoices: the worklist, reminders and the dates that customers promise.

mod promises;
mod reminder_mail;
mod reminders;
pub mod routes;
mod worklist;

pub use promises::{Promise, load_promises};
