//! Pools of overhead accounts, each with the driver that profitability spreads it by.

mod model;
mod queries;
pub mod routes;
mod service;

pub use model::OverheadPool;
pub use queries::list_pools;
