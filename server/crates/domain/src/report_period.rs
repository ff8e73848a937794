//! The date ranges of a report's columns, and their names.

use chrono::{Datelike, Days, Months, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::calendar::{DateRange, Month, format_date, get_fiscal_year_start};

#[derive(Clone, Copy, Debug, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Interval {
    Month,
    /// A quarter of the fiscal year.
    Quarter,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Comparison {
    PriorPeriod,
    PriorYear,
}

/// Splits `range` at the start of every month or fiscal quarter. The first and last parts may be partial.
pub fn split_range(range: DateRange, interval: Interval, fiscal_start_month: i32) -> Vec<DateRange> {
    let month_count = if interval == Interval::Quarter { 3 } else { 1 };
    let first_month = Month::containing(get_fiscal_year_start(range.from, fiscal_start_month));
    std::iter::successors(Some(first_month), |month| Some(month.add_months(month_count)))
        .take_while(|month| month.first_day() <= range.to)
        .map(|month| DateRange {
            from: month.first_day().max(range.from),
            to: month.add_months(month_count - 1).last_day().min(range.to),
        })
        .filter(|part| part.from <= part.to)
        .collect()
}

/// The range that `range` is compared with. A range that starts on the 1st moves back by whole months, so that
/// month to date meets the same days of the month before; any other moves back by its count of days.
pub fn get_comparison_range(range: DateRange, comparison: Comparison) -> DateRange {
    match comparison {
        Comparison::PriorYear => subtract_months(range, 12),
        Comparison::PriorPeriod if range.from.day() == 1 => subtract_months(range, range.list_months().count() as u32),
        Comparison::PriorPeriod => {
            let length = range.to - range.from + chrono::Duration::days(1);
            DateRange { from: range.from - length, to: range.to - length }
        }
    }
}

/// A range that ends with a month still does afterward.
fn subtract_months(range: DateRange, month_count: u32) -> DateRange {
    let to = range.to - Months::new(month_count);
    let to = if is_month_end(range.to) { Month::containing(to).last_day() } else { to };
    DateRange { from: range.from - Months::new(month_count), to }
}

pub fn is_month_end(date: NaiveDate) -> bool {
    (date + Days::new(1)).day() == 1
}

/// Formats both dates without repeating their month or year, as in `1 Jan – 15 Mar 2026`.
pub fn format_range(range: DateRange) -> String {
    let DateRange { from, to } = range;
    if from == to {
        format_date(to)
    } else if Month::containing(from) == Month::containing(to) {
        format!("{}–{}", from.day(), format_date(to))
    } else if from.year() == to.year() {
        format!("{} – {}", from.format("%-d %b"), format_date(to))
    } else {
        format!("{} – {}", format_date(from), format_date(to))
    }
}

/// Like `format_range`, but without days when the range is whole months: `Mar 2026`, `Jan–Mar 2026`, `2026`.
pub fn format_short_range(range: DateRange) -> String {
    let DateRange { from, to } = range;
    if from.day() != 1 || !is_month_end(to) {
        return format_range(range);
    }
    match (from.year() == to.year(), to.month() as i32 - from.month() as i32) {
        (true, 0) => to.format("%b %Y").to_string(),
        (true, 11) => to.year().to_string(),
        (true, _) => format!("{}–{}", from.format("%b"), to.format("%b %Y")),
        (false, _) => format!("{} – {}", from.format("%b %Y"), to.format("%b %Y")),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_range(from: &str, to: &str) -> DateRange {
        DateRange { from: from.parse().unwrap(), to: to.parse().unwrap() }
    }

    fn format_parts(range: DateRange, interval: Interval, fiscal_start_month: i32) -> Vec<String> {
        split_range(range, interval, fiscal_start_month).into_iter().map(format_short_range).collect()
    }

    #[test]
    fn split_by_month_keeps_partial_months() {
        let parts = format_parts(parse_range("2026-01-20", "2026-03-10"), Interval::Month, 1);
        assert_eq!(parts, ["20–31 Jan 2026", "Feb 2026", "1–10 Mar 2026"]);
    }

    #[test]
    fn split_by_quarter_follows_the_fiscal_year() {
        let parts = format_parts(parse_range("2025-11-01", "2026-04-30"), Interval::Quarter, 2);
        assert_eq!(parts, ["Nov 2025 – Jan 2026", "Feb–Apr 2026"]);
    }

    #[test]
    fn prior_period_of_month_to_date_is_the_same_days() {
        let prior = get_comparison_range(parse_range("2026-03-01", "2026-03-10"), Comparison::PriorPeriod);
        assert_eq!(prior, parse_range("2026-02-01", "2026-02-10"));
    }

    #[test]
    fn prior_period_of_whole_months_is_whole_months() {
        let prior = get_comparison_range(parse_range("2026-04-01", "2026-06-30"), Comparison::PriorPeriod);
        assert_eq!(prior, parse_range("2026-01-01", "2026-03-31"));
    }

    #[test]
    fn prior_period_of_other_dates_has_as_many_days() {
        let prior = get_comparison_range(parse_range("2026-03-05", "2026-03-14"), Comparison::PriorPeriod);
        assert_eq!(prior, parse_range("2026-02-23", "2026-03-04"));
    }

    #[test]
    fn prior_year_of_february_includes_the_leap_day() {
        let prior = get_comparison_range(parse_range("2029-02-01", "2029-02-28"), Comparison::PriorYear);
        assert_eq!(prior, parse_range("2028-02-01", "2028-02-29"));
    }
}
