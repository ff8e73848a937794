use chrono::NaiveDate;
use ledgerspan_domain::{
    calendar::{DateRange, format_date},
    report_period::format_range,
};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::AccountingDate,
};
use serde::Deserialize;
use utoipa::IntoParams;

/// Unlike a statement's dates, either end may stay open.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DateFilter {
    #[param(value_type = Option<NaiveDate>)]
    from: Option<AccountingDate>,
    #[param(value_type = Option<NaiveDate>)]
    to: Option<AccountingDate>,
}

#[derive(Clone, Copy)]
pub struct DateBounds {
    pub from: Option<NaiveDate>,
    pub to: Option<NaiveDate>,
}

impl DateFilter {
    pub fn resolve(&self) -> ApiResult<DateBounds> {
        let (from, to) = (self.from.as_deref().copied(), self.to.as_deref().copied());
        if from.zip(to).is_some_and(|(from, to)| from > to) {
            return Err(ApiError::invalid_field("from", "The start date must not be after the end date."));
        }
        Ok(DateBounds { from, to })
    }
}

impl DateBounds {
    pub fn format_label(self) -> String {
        match (self.from, self.to) {
            (Some(from), Some(to)) => format_range(DateRange { from, to }),
            (Some(from), None) => format!("From {}", format_date(from)),
            (None, Some(to)) => format!("Through {}", format_date(to)),
            (None, None) => "All dates".to_owned(),
        }
    }
}
