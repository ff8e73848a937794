//! Decides which days are read from the monthly summaries and which from the journal lines.

use std::collections::BTreeSet;

use chrono::{Days, NaiveDate};
use ledgerspan_domain::calendar::{DateRange, Month};

/// Time cut at both ends of every range that a statement needs, so that no sum crosses the end of a range.
#[derive(Debug, PartialEq)]
pub struct Timeline {
    /// From the first day of any range to the last.
    pub span: DateRange,
    /// The first day of each segment, ascending. The last one is the day after the timeline ends.
    pub boundaries: Vec<NaiveDate>,
    /// The months that a boundary divides, whose summaries cannot be used.
    pub partial_months: Vec<Month>,
    /// The needed parts of those months.
    pub partial_ranges: Vec<DateRange>,
}

impl Timeline {
    pub fn new(ranges: &[DateRange]) -> Self {
        let boundaries: BTreeSet<NaiveDate> =
            ranges.iter().flat_map(|range| [range.from, range.to + Days::new(1)]).collect();
        let partial_months: BTreeSet<Month> = (boundaries.iter())
            .map(|date| (Month::containing(*date), *date))
            .filter_map(|(month, date)| (month.first_day() != date).then_some(month))
            .collect();

        let mut partial_ranges = Vec::new();
        for month in &partial_months {
            let (start, end) = (month.first_day(), month.add_months(1).first_day());
            let mut starts: Vec<NaiveDate> =
                [start].into_iter().chain(boundaries.range(start..end).copied()).chain([end]).collect();
            starts.dedup();
            let parts = starts.windows(2).map(|pair| DateRange { from: pair[0], to: pair[1] - Days::new(1) });
            partial_ranges.extend(parts.filter(|part| ranges.iter().any(|range| range.contains(part.from))));
        }
        Self {
            span: get_span(ranges),
            boundaries: Vec::from_iter(boundaries),
            partial_months: Vec::from_iter(partial_months),
            partial_ranges,
        }
    }
}

pub fn get_span(ranges: &[DateRange]) -> DateRange {
    DateRange {
        from: ranges.iter().map(|range| range.from).min().unwrap_or_default(),
        to: ranges.iter().map(|range| range.to).max().unwrap_or_default(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_range(from: &str, to: &str) -> DateRange {
        DateRange { from: from.parse().unwrap(), to: to.parse().unwrap() }
    }

    #[test]
    fn whole_months_need_no_lines() {
        assert_eq!(Timeline::new(&[parse_range("2026-01-01", "2026-03-31")]).partial_ranges, []);
    }

    #[test]
    fn only_the_edge_days_need_lines() {
        let timeline = Timeline::new(&[parse_range("2026-01-20", "2026-03-10")]);
        let expected = [parse_range("2026-01-20", "2026-01-31"), parse_range("2026-03-01", "2026-03-10")];
        assert_eq!(timeline.partial_ranges, expected);
    }

    #[test]
    fn two_ranges_in_one_month_are_summed_apart() {
        let ranges = [parse_range("2026-03-01", "2026-03-10"), parse_range("2026-03-11", "2026-03-20")];
        assert_eq!(Timeline::new(&ranges).partial_ranges, ranges);
    }
}
