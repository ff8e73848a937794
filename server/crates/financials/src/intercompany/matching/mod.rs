//! The lines that keep two entities' balances apart, and the entries that bring them together.
//!
//! Posted lines never change. A correction restates a line with its counterparty and the
//! pair's currency, or posts its missing side, after which the balances agree by themselves.

mod correction;
mod lines;

pub use correction::{NewIntercompanyCorrection, post_correction};
pub use lines::{IntercompanyMatching, get_matching};
