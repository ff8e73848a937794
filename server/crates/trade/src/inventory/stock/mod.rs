//! The only code that changes cost layers. Callers describe what moves, and get back the journal lines to post.

mod layers;
mod posting;
mod restoration;
mod summaries;
mod types;
mod variance;

pub use layers::LayerSelection;
pub use posting::StockPosting;
pub use types::{MovementHeader, MovementKind, Portion, StockSource, StockSourceType};
