//! Revaluation of what an entity holds or owes in other currencies at a month's end.

mod exposures;
pub mod routes;
mod runs;
mod service;
mod status;

pub use status::{RevaluationState, RevaluationStatus, get_revaluation_states, sum_revaluations_by_account};
