//! What users set up for the consolidation: the mapping of accounts to group codes, and adjustment entries.
//!
//! The consolidated figures themselves are calculated in `statements`.

mod adjustment_queries;
mod adjustments;
mod mapping;
pub mod routes;
