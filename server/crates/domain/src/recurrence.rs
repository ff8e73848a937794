//! The dates of a repeating schedule.

use chrono::{Days, Months, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::calendar::Month;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum Frequency {
    Weekly,
    Monthly,
    Quarterly,
    Yearly,
}

impl Frequency {
    /// The first occurrence on or after `earliest`. Each is counted from `start`, so that the 31st returns after a
    /// shorter month.
    pub fn find_occurrence(self, start: NaiveDate, earliest: NaiveDate) -> NaiveDate {
        let get_occurrence = |index: u32| match self {
            Self::Weekly => start + Days::new(7 * u64::from(index)),
            Self::Monthly => start + Months::new(index),
            Self::Quarterly => start + Months::new(3 * index),
            Self::Yearly => start + Months::new(12 * index),
        };
        (0..).map(get_occurrence).find(|date| *date >= earliest).unwrap_or(start)
    }

    /// Like `find_occurrence`, but a schedule in months that starts on a month's last day stays on month ends.
    pub fn find_month_end_occurrence(self, start: NaiveDate, earliest: NaiveDate) -> NaiveDate {
        if self == Self::Weekly || start != Month::containing(start).last_day() {
            return self.find_occurrence(start, earliest);
        }
        let [start, earliest] = [start, earliest].map(|date| Month::containing(date).first_day());
        Month::containing(self.find_occurrence(start, earliest)).last_day()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn month_end_schedule_moves_from_30_april_to_31_may() {
        let [start, earliest] = ["2026-04-30", "2026-05-01"].map(|date| date.parse().unwrap());
        assert_eq!(Frequency::Monthly.find_month_end_occurrence(start, earliest).to_string(), "2026-05-31");
    }

    #[test]
    fn monthly_schedule_returns_to_the_31st_after_february() {
        let start = "2026-01-31".parse().unwrap();
        let dates = ["2026-02-01", "2026-03-01"]
            .map(|date| Frequency::Monthly.find_occurrence(start, date.parse().unwrap()).to_string());
        assert_eq!(dates, ["2026-02-28", "2026-03-31"]);
    }
}
