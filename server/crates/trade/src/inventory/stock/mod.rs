//! The only code that changes cost layers. Callers describe what moves, and get back the journal lines to post.

mod cost_shares;
mod layers;
mod posting;
mod restoration;
mod summaries;
mod types;
mod variance;
mod withdrawal;

pub use layers::LayerSelection;
pub use posting::StockPosting;
pub use types::{MovementHeader, MovementKind, Portion, StockSource, StockSourceType};
pub use variance::{LotCostChange, find_last_cost_change_date};
