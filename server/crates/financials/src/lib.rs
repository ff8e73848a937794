//! Financial statements, and the intercompany and currency work behind their consolidation.

pub mod consolidation;
pub mod intercompany;
pub mod revaluation;
pub mod statements;
