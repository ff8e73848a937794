use chrono::{DateTime, SubsecRound, Utc};

/// The source of the current time. Tests inject one that they advance.
pub trait Clock: Send + Sync {
    fn now(&self) -> DateTime<Utc>;
}

pub struct SystemClock;

impl Clock for SystemClock {
    /// Truncated to PostgreSQL's precision, so that a stored time equals the value that was hashed.
    fn now(&self) -> DateTime<Utc> {
        Utc::now().trunc_subsecs(6)
    }
}
