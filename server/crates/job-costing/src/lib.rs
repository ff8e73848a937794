//! Jobs, their budgets and the time that members record on them.

pub mod jobs;
pub mod timesheets;
