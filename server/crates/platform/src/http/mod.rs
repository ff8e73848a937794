//! The request and response conventions that every route shares.

mod body;
mod client;
mod download;
mod input;
mod page;
mod parameters;
mod reference;
mod route_registry;
mod void_reason;

pub use crate::define_page;
pub use body::{Json, Upload, get_body_hash};
pub use client::{Client, ClientKind};
pub use download::respond_with_file;
pub use input::{
    AccountingDate, Amount, Code, EmailAddress, Memo, Name, Quantity, Rate, deserialize_present, parse_input,
};
pub use page::{PageQuery, split_page};
pub use parameters::{EntityQuery, EntityScope, OrganizationPath, RecordPath, SingleEntityQuery};
pub use reference::{MemberReference, RecordReference};
pub use route_registry::RouteRegistry;
pub use void_reason::VoidReason;
