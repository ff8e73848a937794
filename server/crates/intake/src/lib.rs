//! Files that members upload, and the matching of imported bank lines with the subledgers.

pub mod attachments;
pub mod bank_matching;
pub mod imports;
