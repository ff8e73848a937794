use chrono::{Datelike, NaiveDate};
use ledgerspan_domain::calendar::{DateRange, Month, SUPPORTED_YEARS, get_fiscal_year_start};
use ledgerspan_platform::error::{ApiError, ApiResult};

pub const MONTH_COUNT: usize = 12;

/// A fiscal year, numbered by the calendar year in which it starts.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub struct FiscalYear {
    first_month: Month,
}

impl FiscalYear {
    pub fn new(fiscal_start_month: i32, year: i32) -> ApiResult<Self> {
        let last_day = NaiveDate::from_ymd_opt(year, 12, 31).filter(|_| SUPPORTED_YEARS.contains(&year));
        let last_day = last_day.ok_or_else(|| ApiError::invalid_field("year", "Enter a year such as 2026."))?;
        Ok(Self::containing(fiscal_start_month, last_day))
    }

    pub fn containing(fiscal_start_month: i32, date: NaiveDate) -> Self {
        Self { first_month: Month::containing(get_fiscal_year_start(date, fiscal_start_month)) }
    }

    pub fn get_number(self) -> i32 {
        self.first_month.first_day().year()
    }

    pub fn get_previous(self) -> Self {
        Self { first_month: self.first_month.add_months(-12) }
    }

    pub fn to_range(self) -> DateRange {
        DateRange { from: self.first_month.first_day(), to: self.first_month.add_months(11).last_day() }
    }

    pub fn list_months(self) -> Vec<Month> {
        self.to_range().list_months().collect()
    }

    /// `2026`, or `2026–27` for a year that does not start in January.
    pub fn format_name(self) -> String {
        match (self.get_number(), self.to_range().to.year()) {
            (first_year, last_year) if first_year == last_year => first_year.to_string(),
            (first_year, last_year) => format!("{first_year}–{:02}", last_year % 100),
        }
    }
}
