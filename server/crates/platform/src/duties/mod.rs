//! Separation of duties: the combinations that conflict, and the rule that makes a second person post a journal.

mod conflicts;
mod posting_rules;
pub mod routes;

pub use conflicts::{DUTY_CONFLICTS, Duty, DutyConflict};
pub use posting_rules::{check_second_person, find_second_person_threshold};
