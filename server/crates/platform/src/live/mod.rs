//! Live updates: tells connected apps that something in their scope changed, so that they refetch.

mod feed;
mod messages;
pub mod routes;
mod socket;

pub use feed::ChangeFeed;
