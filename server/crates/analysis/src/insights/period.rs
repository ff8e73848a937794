//! The month that insights cover, and what it is compared with.

use ledgerspan_domain::{
    calendar::{DateRange, Month},
    report_period::{Comparison, get_comparison_range},
};
use ledgerspan_platform::{
    access::{Access, Permission},
    error::{ApiError, ApiResult},
};
use ledgerspan_rendering::report::ReportScope;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

#[derive(Clone, Copy, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum InsightBasis {
    #[default]
    PriorPeriod,
    /// Needs `budgets.view`. The current month's budget is prorated by days.
    Budget,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct InsightQuery {
    /// Defaults to the current month, which runs to today.
    #[param(value_type = Option<String>)]
    month: Option<Month>,
    /// Defaults to `prior_period`.
    #[param(inline)]
    basis: Option<InsightBasis>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InsightPeriod {
    pub month: Month,
    pub basis: InsightBasis,
    pub range: DateRange,
    /// The same days of the month before. Null against the budget.
    pub prior_range: Option<DateRange>,
}

impl InsightQuery {
    pub fn resolve(&self, access: &Access, scope: &ReportScope) -> ApiResult<InsightPeriod> {
        let month = self.month.unwrap_or(Month::containing(scope.today));
        if month.first_day() > scope.today {
            return Err(ApiError::invalid_field("month", "Choose a month that has started."));
        }
        let basis = self.basis.unwrap_or_default();
        if basis == InsightBasis::Budget {
            access.require(Permission::BudgetsView)?;
        }
        let range = DateRange { from: month.first_day(), to: month.last_day().min(scope.today) };
        let prior_range =
            (basis == InsightBasis::PriorPeriod).then(|| get_comparison_range(range, Comparison::PriorPeriod));
        Ok(InsightPeriod { month, basis, range, prior_range })
    }
}

impl InsightPeriod {
    /// `month_count` months, oldest first, ending with `range`.
    pub fn list_trend_ranges(&self, month_count: i32) -> Vec<DateRange> {
        (1 - month_count..0).map(|offset| self.month.add_months(offset).to_range()).chain([self.range]).collect()
    }

    pub fn list_compared_ranges(&self) -> Vec<DateRange> {
        [self.range].into_iter().chain(self.prior_range).collect()
    }
}
