//! The tamper-evident record of every change: one SHA-256 chain per entity, and one per organization.

mod chain;
mod event;
mod hash;
mod search;
mod snapshot;
mod vocabulary;

pub use chain::{Actor, CHANGE_CHANNEL, commit_with_events};
pub use event::NewEvent;
pub use hash::{HASH_VERSION, HashedEvent};
pub use search::split_words;
pub use vocabulary::{AuditAction, RESTRICTED_FIELDS, RecordType};
