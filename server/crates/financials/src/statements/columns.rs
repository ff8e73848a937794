//! The periods that a statement shows side by side.

use chrono::Days;
use ledgerspan_domain::{
    calendar::{DateRange, Month, format_date},
    report_period::{Comparison, Interval, format_range, format_short_range, get_comparison_range, split_range},
};

pub const MAIN_KEY: &str = "amount";
pub const PRIOR_KEY: &str = "prior";

/// The dates that a statement is asked for.
#[derive(Clone, Copy)]
pub struct PeriodSelection {
    pub range: DateRange,
    pub interval: Option<Interval>,
    pub comparison: Option<Comparison>,
    pub fiscal_start_month: i32,
}

pub struct Period {
    pub key: String,
    pub label: String,
    pub range: DateRange,
}

impl Period {
    fn for_activity(key: impl Into<String>, range: DateRange) -> Self {
        Self { key: key.into(), label: format_short_range(range), range }
    }

    fn for_balance(key: impl Into<String>, range: DateRange) -> Self {
        Self { key: key.into(), label: format_date(range.to), range }
    }
}

impl PeriodSelection {
    /// Each part, then the whole range, then the range that it is compared with.
    pub fn list_activity_periods(self) -> Vec<Period> {
        let mut periods: Vec<_> =
            self.list_parts().map(|part| Period::for_activity(get_part_key(part), part)).collect();
        let main = Period::for_activity(MAIN_KEY, self.range);
        periods.push(if self.interval.is_some() { Period { label: "Total".to_owned(), ..main } } else { main });
        periods.extend(self.get_prior_range().map(|range| Period::for_activity(PRIOR_KEY, range)));
        periods
    }

    /// Balances at the end of each part. The prior period ends on the day before the range starts.
    pub fn list_balance_periods(self) -> Vec<Period> {
        let prior_range = self.get_prior_range().map(|range| match self.comparison {
            Some(Comparison::PriorPeriod) => DateRange { to: self.range.from - Days::new(1), ..range },
            _ => range,
        });
        self.list_period_ends(self.list_parts().collect(), prior_range)
    }

    /// From the start of the range to the end of each part.
    pub fn list_cumulative_periods(self) -> Vec<Period> {
        let parts = self.list_parts().map(|part| DateRange { from: self.range.from, to: part.to });
        self.list_period_ends(parts.collect(), self.get_prior_range())
    }

    /// Appends the interval and the comparison to `dates`, as in `…, by month, against the prior year`.
    pub fn format_subtitle(self, dates: String) -> String {
        let interval = self.interval.map(|interval| match interval {
            Interval::Month => "by month",
            Interval::Quarter => "by quarter",
        });
        let comparison = self.comparison.map(|comparison| match comparison {
            Comparison::PriorPeriod => "against the prior period",
            Comparison::PriorYear => "against the prior year",
        });
        [Some(dates.as_str()), interval, comparison].into_iter().flatten().collect::<Vec<_>>().join(", ")
    }

    pub fn format_range_subtitle(self) -> String {
        self.format_subtitle(format_range(self.range))
    }

    pub fn list_parts(self) -> impl Iterator<Item = DateRange> {
        self.interval.into_iter().flat_map(move |interval| split_range(self.range, interval, self.fiscal_start_month))
    }

    fn get_prior_range(self) -> Option<DateRange> {
        self.comparison.map(|comparison| get_comparison_range(self.range, comparison))
    }

    /// The last part ends with the range, so it is the main period.
    fn list_period_ends(self, mut parts: Vec<DateRange>, prior_range: Option<DateRange>) -> Vec<Period> {
        let main_range = parts.pop().unwrap_or(self.range);
        (parts.into_iter().map(|part| Period::for_balance(get_part_key(part), part)))
            .chain([Period::for_balance(MAIN_KEY, main_range)])
            .chain(prior_range.map(|range| Period::for_balance(PRIOR_KEY, range)))
            .collect()
    }
}

fn get_part_key(part: DateRange) -> String {
    Month::containing(part.to).to_string()
}

pub fn find_main_index(periods: &[Period]) -> usize {
    periods.iter().position(|period| period.key == MAIN_KEY).unwrap_or_default()
}
