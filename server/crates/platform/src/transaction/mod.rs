//! The read path and the write path. A handler gets a transaction only from a `Caller`, by naming the permission that
//! it needs, and services take nothing else, so a handler that skips authorization does not compile.

mod caller;
mod concurrency;
mod context;
mod idempotency;
mod lock;
mod reply;
mod scheduled;

pub use caller::{Caller, join_organization, write_as_outsider};
pub use context::{ReadTransaction, WriteTransaction};
pub use idempotency::delete_expired_keys;
pub use lock::Lock;
pub use reply::Reply;
pub use scheduled::write_as_system;
