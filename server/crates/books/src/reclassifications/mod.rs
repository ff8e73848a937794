//! Gives posted lines a dimension that they lack. Posted lines never change, so an entry offsets each one and posts it
//! again with the dimension.

pub mod routes;
mod service;

pub use service::LineState;
