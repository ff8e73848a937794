use actix_web::{
    HttpResponse, Responder, get,
    web::{self, Query},
};
use chrono::NaiveDate;
use ledgerspan_books::budgets::FiscalYear;
use ledgerspan_domain::calendar::{DateRange, Month};
use ledgerspan_platform::{
    access::Permission::BudgetsView,
    error::ApiResult,
    http::{EntityQuery, OrganizationPath, RouteRegistry},
    transaction::Caller,
};
use ledgerspan_rendering::report::{FormatQuery, Report, ReportScope, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;

use super::{
    figures::load_budget_year,
    reports::{build_forecast_report, build_variance_report},
    trend::{BudgetTrend, build_trend},
};

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(get_budget_variance).service(get_forecast).service(get_budget_trend);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct MonthQuery {
    /// Defaults to the current month.
    #[param(value_type = Option<String>)]
    month: Option<Month>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct YearQuery {
    /// The calendar year in which the fiscal year starts. Defaults to the current fiscal year.
    year: Option<i32>,
}

impl YearQuery {
    fn resolve(&self, scope: &ReportScope) -> ApiResult<DateRange> {
        match self.year {
            Some(year) => Ok(FiscalYear::new(scope.fiscal_start_month, year)?.to_range()),
            None => Ok(get_year_range(scope, scope.today)),
        }
    }
}

fn get_year_range(scope: &ReportScope, date: NaiveDate) -> DateRange {
    FiscalYear::containing(scope.fiscal_start_month, date).to_range()
}

/// Get actuals against the budget, for a month and for the fiscal year through it.
///
/// `totals` has the year to date's `netIncome`, its `budget` and their `variance`.
#[utoipa::path(
    tag = "budgets",
    params(OrganizationPath, EntityQuery, MonthQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/budget-variance")]
async fn get_budget_variance(
    caller: Caller,
    entity: Query<EntityQuery>,
    query: Query<MonthQuery>,
    output: Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(BudgetsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let month = query.month.unwrap_or(Month::containing(scope.today));
    let year = load_budget_year(&mut tx, &scope, get_year_range(&scope, month.first_day())).await?;
    respond_with_report(&caller, tx, build_variance_report(&year, month), output.format).await
}

/// Get a fiscal year's forecast: the actuals of the months that have ended, and the budget of the others.
///
/// `totals` has the forecast's `netIncome`, its `budget` and their `variance`.
#[utoipa::path(
    tag = "budgets",
    params(OrganizationPath, EntityQuery, YearQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/forecast")]
async fn get_forecast(
    caller: Caller,
    entity: Query<EntityQuery>,
    query: Query<YearQuery>,
    output: Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(BudgetsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let range = query.resolve(&scope)?;
    let year = load_budget_year(&mut tx, &scope, range).await?;
    respond_with_report(&caller, tx, build_forecast_report(&year, range), output.format).await
}

/// Get each month's actual and budgeted income, expenses and net income.
#[utoipa::path(
    tag = "budgets",
    params(OrganizationPath, EntityQuery, YearQuery),
    responses((status = 200, body = BudgetTrend))
)]
#[get("/budget-trend")]
async fn get_budget_trend(
    caller: Caller,
    entity: Query<EntityQuery>,
    query: Query<YearQuery>,
) -> ApiResult<impl Responder> {
    let mut tx = caller.read(BudgetsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    Ok(web::Json(build_trend(&load_budget_year(&mut tx, &scope, query.resolve(&scope)?).await?)))
}
