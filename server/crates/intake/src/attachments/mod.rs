//! Files attached to records. A new kind of owning record is a variant and a match arm in `owner`.

mod file_type;
mod owner;
pub mod routes;
mod service;

pub use owner::AttachmentRecordType;
pub use service::{Attachment, MAX_ATTACHMENT_MEGABYTES, add_attachment, list_attachments};
