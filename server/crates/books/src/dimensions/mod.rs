//! The values that journal lines are tagged with, and the records that are only a name and a code.

pub mod named_records;
pub mod routes;
mod service;

pub use service::{DimensionValue, NewDimensionValue, create_dimension_value, describe_code_conflict};
