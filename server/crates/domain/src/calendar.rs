//! Accounting months, date ranges and fiscal years. Accounting dates have no time zone.

use std::{fmt, ops::RangeInclusive, str::FromStr};

use chrono::{
    Datelike, Days, Months, NaiveDate,
    format::{Fixed, Item, Numeric, Pad},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Input dates are limited to these years, which keeps month arithmetic far from overflow.
pub const SUPPORTED_YEARS: RangeInclusive<i32> = 1900..=2199;

/// `%B %Y`, already parsed: a page of budget changes names thousands of months.
const NAME_FORMAT: &[Item] =
    &[Item::Fixed(Fixed::LongMonthName), Item::Space(" "), Item::Numeric(Numeric::Year, Pad::Zero)];

/// A calendar month, written `YYYY-MM`. The database stores its first day.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, example = "2026-03")]
#[sqlx(transparent)]
pub struct Month(NaiveDate);

#[derive(Debug, PartialEq, thiserror::Error)]
#[error("Enter a month such as 2026-03.")]
pub struct InvalidMonth;

impl Month {
    pub fn containing(date: NaiveDate) -> Self {
        Self(date - Days::new(date.day0().into()))
    }

    pub fn first_day(self) -> NaiveDate {
        self.0
    }

    pub fn last_day(self) -> NaiveDate {
        self.add_months(1).0 - Days::new(1)
    }

    pub fn add_months(self, month_count: i32) -> Self {
        let distance = Months::new(month_count.unsigned_abs());
        Self(if month_count < 0 { self.0 - distance } else { self.0 + distance })
    }

    pub fn to_range(self) -> DateRange {
        DateRange { from: self.first_day(), to: self.last_day() }
    }

    /// The name that users read, as in `March 2026`.
    pub fn format_name(self) -> String {
        self.0.format_with_items(NAME_FORMAT.iter()).to_string()
    }
}

impl FromStr for Month {
    type Err = InvalidMonth;

    fn from_str(text: &str) -> Result<Self, InvalidMonth> {
        let first_day: NaiveDate = [text, "-01"].concat().parse().map_err(|_| InvalidMonth)?;
        SUPPORTED_YEARS.contains(&first_day.year()).then_some(Self(first_day)).ok_or(InvalidMonth)
    }
}

impl TryFrom<String> for Month {
    type Error = InvalidMonth;

    fn try_from(text: String) -> Result<Self, InvalidMonth> {
        text.parse()
    }
}

impl From<Month> for String {
    fn from(month: Month) -> Self {
        month.to_string()
    }
}

impl fmt::Display for Month {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}", self.0.format("%Y-%m"))
    }
}

/// The days from `from` to `to`, both included.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, ToSchema)]
pub struct DateRange {
    pub from: NaiveDate,
    pub to: NaiveDate,
}

impl DateRange {
    pub fn contains(self, date: NaiveDate) -> bool {
        self.from <= date && date <= self.to
    }

    /// Every month that has at least one day in the range.
    pub fn list_months(self) -> impl Iterator<Item = Month> {
        std::iter::successors(Some(Month::containing(self.from)), |month| Some(month.add_months(1)))
            .take_while(move |month| month.first_day() <= self.to)
    }
}

/// The first day of the fiscal year that contains `date`. `fiscal_start_month` is 1 to 12.
pub fn get_fiscal_year_start(date: NaiveDate, fiscal_start_month: i32) -> NaiveDate {
    let elapsed_month_count = (date.month() as i32 - fiscal_start_month).rem_euclid(12);
    Month::containing(date).add_months(-elapsed_month_count).first_day()
}

/// Formats `date` as users read it, as in `5 Mar 2026`.
pub fn format_date(date: NaiveDate) -> String {
    date.format("%-d %b %Y").to_string()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_date(text: &str) -> NaiveDate {
        text.parse().unwrap()
    }

    #[test]
    fn last_day_follows_leap_years() {
        assert_eq!("2028-02".parse::<Month>().unwrap().last_day(), parse_date("2028-02-29"));
    }

    #[test]
    fn parse_rejects_a_year_outside_the_supported_range() {
        assert_eq!("0026-03".parse::<Month>(), Err(InvalidMonth));
    }

    #[test]
    fn list_months_includes_partial_months() {
        let range = DateRange { from: parse_date("2025-12-31"), to: parse_date("2026-02-01") };
        let months: Vec<String> = range.list_months().map(String::from).collect();
        assert_eq!(months, ["2025-12", "2026-01", "2026-02"]);
    }

    #[test]
    fn fiscal_year_starts_in_the_prior_calendar_year_before_the_start_month() {
        assert_eq!(get_fiscal_year_start(parse_date("2026-03-31"), 4), parse_date("2025-04-01"));
    }

    #[test]
    fn fiscal_year_starts_on_the_first_day_of_the_start_month() {
        assert_eq!(get_fiscal_year_start(parse_date("2026-04-01"), 4), parse_date("2026-04-01"));
    }
}
