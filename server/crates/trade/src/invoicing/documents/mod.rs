//! Invoices, bills, credit notes and vendor credits, from draft to void.

mod actions;
mod approval;
mod billable;
mod description;
mod import;
mod input;
mod line_input;
mod listing;
mod model;
mod posting;
pub mod routes;
mod service;
mod storage;
mod types;

pub use actions::{DocumentAction, check_action};
pub use approval::{BillApproval, find_request_reason};
pub use description::{describe_document, describe_summaries};
pub use import::DocumentImport;
pub use input::{DocumentInput, build_content};
pub use line_input::{DocumentLineInput, check_line_references};
pub use model::{Content, DocumentKind, DocumentStatus, Line, StoredDocument};
pub use service::{copy_document, create_document, get_document, post_document};
pub use storage::{load_document, load_documents, mark_void, store_document};
pub use types::{Document, DocumentSummary};
