//! Journal entries as users see them, and the life of a manual one: draft, posted, void.

mod drafts;
mod input;
mod listing;
mod model;
pub mod routes;
mod service;

pub use input::NewJournalEntry;
pub use model::{JournalEntry, JournalEntrySummary, get_journal_entry, get_summary};
pub use service::{copy_to_draft, create_journal_entry};
