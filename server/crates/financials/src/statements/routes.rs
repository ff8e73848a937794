use actix_web::{HttpResponse, get, web::Query};
use ledgerspan_books::ledger::LedgerFilter;
use ledgerspan_domain::report_period::{Comparison, Interval};
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    http::{EntityQuery, EntityScope, OrganizationPath, RouteRegistry},
    transaction::{Caller, ReadTransaction},
};
use ledgerspan_rendering::report::{DateRangeQuery, FormatQuery, Report, ReportScope, respond_with_report};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    account_ledger, cash_flow,
    columns::PeriodSelection,
    exchange_gains, service,
    worksheet::{self, WorksheetView},
};

const MAX_INTERVAL_COUNT: usize = 60;

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_trial_balance)
        .service(get_profit_and_loss)
        .service(get_balance_sheet)
        .service(get_cash_flow)
        .service(get_entity_breakdown)
        .service(get_consolidation_worksheet)
        .service(get_exchange_gains)
        .service(get_account_ledger_report);
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ColumnsQuery {
    /// Adds a column for each month or fiscal quarter.
    #[param(inline)]
    interval: Option<Interval>,
    /// Adds the prior period or year.
    #[param(inline)]
    compare: Option<Comparison>,
}

type StatementQuery = (Query<EntityQuery>, Query<DateRangeQuery>, Query<ColumnsQuery>, Query<FormatQuery>);

async fn respond_with_statement(
    caller: Caller,
    (entity, dates, columns, output): StatementQuery,
    get_statement: impl AsyncFnOnce(&mut ReadTransaction, &ReportScope, PeriodSelection) -> ApiResult<Report>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let selection = PeriodSelection {
        range: dates.resolve(&scope)?,
        interval: columns.interval,
        comparison: columns.compare,
        fiscal_start_month: scope.fiscal_start_month,
    };
    if selection.list_parts().count() > MAX_INTERVAL_COUNT {
        let message =
            format!("A report can show at most {MAX_INTERVAL_COUNT} months or quarters. Choose a shorter period.");
        return Err(ApiError::invalid_field("interval", message));
    }
    let report = get_statement(&mut tx, &scope, selection).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// Get the Trial Balance at `to`, with income and expenses from `from`.
///
/// `totals` has `debit` and `credit`.
#[utoipa::path(
    tag = "reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery, ColumnsQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/trial-balance")]
async fn get_trial_balance(caller: Caller, query: StatementQuery) -> ApiResult<HttpResponse> {
    respond_with_statement(caller, query, service::get_trial_balance).await
}

/// Get Profit & Loss.
///
/// `totals` has `income`, `expenses`, `grossProfit` and `netIncome`.
#[utoipa::path(
    tag = "reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery, ColumnsQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/profit-and-loss")]
async fn get_profit_and_loss(caller: Caller, query: StatementQuery) -> ApiResult<HttpResponse> {
    respond_with_statement(caller, query, service::get_profit_and_loss).await
}

/// Get the Balance Sheet at `to`.
///
/// `totals` has `assets`, `liabilities` and `equity`, and when consolidated `translationReserve`, a part of `equity`.
#[utoipa::path(
    tag = "reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery, ColumnsQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/balance-sheet")]
async fn get_balance_sheet(caller: Caller, query: StatementQuery) -> ApiResult<HttpResponse> {
    respond_with_statement(caller, query, service::get_balance_sheet).await
}

/// Get the Cash Flow statement, by the indirect method.
///
/// `totals` has `operating`, `investing`, `financing`, `exchangeEffect` and their sum, `netChange`.
#[utoipa::path(
    tag = "reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery, ColumnsQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/cash-flow")]
async fn get_cash_flow(caller: Caller, query: StatementQuery) -> ApiResult<HttpResponse> {
    respond_with_statement(caller, query, cash_flow::get_cash_flow).await
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct LineQuery {
    /// The `line` of a consolidated row's drill-down.
    line: String,
    /// Lists this entity's accounts on the line instead.
    accounts_of: Option<Uuid>,
}

/// Get each entity's share of one line of a consolidated statement.
#[utoipa::path(
    tag = "reports",
    params(OrganizationPath, LineQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/entity-breakdown")]
async fn get_entity_breakdown(
    caller: Caller,
    query: Query<LineQuery>,
    dates: Query<DateRangeQuery>,
    output: Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let scope = ReportScope::resolve(&tx, EntityScope::Consolidated)?;
    let range = dates.resolve(&scope)?;
    let report = match query.accounts_of {
        Some(entity_id) => service::get_account_breakdown(&mut tx, &scope, (&query.line, entity_id), range).await?,
        None => service::get_entity_breakdown(&mut tx, &scope, &query.line, range).await?,
    };
    respond_with_report(&caller, tx, report, output.format).await
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct WorksheetQuery {
    #[serde(default)]
    #[param(inline, required = false)]
    view: WorksheetView,
}

/// Get the consolidation worksheet: a column for each entity, the eliminations, the adjustments and their total.
///
/// The views `rates` and `reserve` list the rates that it used and prove the translation reserve.
#[utoipa::path(
    tag = "reports",
    params(OrganizationPath, WorksheetQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/consolidation-worksheet")]
async fn get_consolidation_worksheet(
    caller: Caller,
    query: Query<WorksheetQuery>,
    dates: Query<DateRangeQuery>,
    output: Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let scope = ReportScope::resolve(&tx, EntityScope::Consolidated)?;
    let report = worksheet::get_worksheet(&mut tx, &scope, query.view, dates.resolve(&scope)?).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

/// Get the realized and unrealized exchange gains and losses, entry by entry.
///
/// `totals` has `net`, `realized` and `unrealized`, and for several entities `intercompany`. A loss is negative.
#[utoipa::path(
    tag = "reports",
    params(OrganizationPath, EntityQuery, DateRangeQuery, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/exchange-gains")]
async fn get_exchange_gains(
    caller: Caller,
    entity: Query<EntityQuery>,
    dates: Query<DateRangeQuery>,
    output: Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::ReportsView).await?;
    let scope = ReportScope::resolve(&tx, entity.entity)?;
    let report = exchange_gains::get_exchange_gains(&mut tx, &scope, dates.resolve(&scope)?).await?;
    respond_with_report(&caller, tx, report, output.format).await
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct AccountQuery {
    account: Uuid,
}

/// Get all of an account's lines in a date range, with a running balance.
#[utoipa::path(
    tag = "reports",
    params(OrganizationPath, AccountQuery, LedgerFilter, FormatQuery),
    responses((status = 200, body = Report))
)]
#[get("/reports/account-ledger")]
async fn get_account_ledger_report(
    caller: Caller,
    query: Query<AccountQuery>,
    filter: Query<LedgerFilter>,
    output: Query<FormatQuery>,
) -> ApiResult<HttpResponse> {
    let mut tx = caller.read(Permission::JournalsView).await?;
    let report = account_ledger::get_account_ledger(&mut tx, query.account, &filter).await?;
    respond_with_report(&caller, tx, report, output.format).await
}
