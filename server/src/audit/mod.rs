//! The tamper-evident record of every change: one SHA-256 chain per entity, and one per organization.

mod chain;
mod event;
mod hash;

pub use chain::{Actor, CHANGE_CHANNEL, append_events};
pub use event::{AuditAction, NewEvent, RecordType};
pub use hash::{HASH_VERSION, HashedEvent};
