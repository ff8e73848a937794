//! Aging buckets, by days past the due date.

use chrono::NaiveDate;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum AgingBucket {
    NotYetDue,
    Days0To30,
    Days31To60,
    Days61To90,
    DaysOver90,
}

impl AgingBucket {
    pub const ALL: [Self; 5] = [Self::NotYetDue, Self::Days0To30, Self::Days31To60, Self::Days61To90, Self::DaysOver90];

    pub fn from_dates(due_date: NaiveDate, as_of: NaiveDate) -> Self {
        match (as_of - due_date).num_days() {
            ..0 => Self::NotYetDue,
            0..=30 => Self::Days0To30,
            31..=60 => Self::Days31To60,
            61..=90 => Self::Days61To90,
            _ => Self::DaysOver90,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::{AgingBucket::*, *};

    #[test]
    fn buckets_follow_the_days_past_due() {
        let buckets = ["2026-07-10", "2026-06-30", "2026-05-31", "2026-05-30", "2026-04-01", "2026-03-31"]
            .map(|due_date| AgingBucket::from_dates(due_date.parse().unwrap(), "2026-06-30".parse().unwrap()));
        assert_eq!(buckets, [NotYetDue, Days0To30, Days0To30, Days31To60, Days61To90, DaysOver90]);
    }
}
