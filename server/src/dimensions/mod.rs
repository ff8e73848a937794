//! Jobs, products and classes as values that journal lines are tagged with.

pub mod routes;
mod service;

pub use service::{DimensionValue, NewDimensionValue, create_dimension_value};
