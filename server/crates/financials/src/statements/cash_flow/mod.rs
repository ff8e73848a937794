//! The indirect Cash Flow statement. `domain::cash_flow` decides which item each journal line adds to.

mod figures;
mod flows;
mod layout;

use ledgerspan_domain::{
    calendar::DateRange,
    report_period::{Interval, split_range},
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Report, ReportScope};

use self::{
    figures::CashBooks,
    flows::load_flows,
    layout::{build_breakdown, build_statement},
};
use super::{
    columns::PeriodSelection,
    loader::{Selection, load_books, load_lines},
    scope_rates::load_scope_rates,
    timeline::get_span,
};

/// Starts the `line` of a consolidated row's drill-down.
pub const CASH_FLOW_LINE_PREFIX: &str = "cash-flow:";

pub async fn get_cash_flow(tx: &mut ReadTransaction, scope: &ReportScope, dates: PeriodSelection) -> ApiResult<Report> {
    let periods = dates.list_activity_periods();
    let cash_books = load_cash_books(tx, scope, periods.iter().map(|period| period.range).collect()).await?;
    Ok(Report { subtitle: dates.format_range_subtitle(), ..build_statement(&cash_books, &periods)? })
}

/// Each entity's share of the consolidated row `line_key`.
pub async fn get_cash_flow_breakdown(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    line_key: &str,
    range: DateRange,
) -> ApiResult<Report> {
    build_breakdown(&load_cash_books(tx, scope, vec![range]).await?, line_key, range)
}

async fn load_cash_books<'a>(
    tx: &mut ReadTransaction,
    scope: &'a ReportScope,
    mut ranges: Vec<DateRange>,
) -> ApiResult<CashBooks<'a>> {
    // Flows translate month by month, so no sum may cross the end of a month.
    if scope.entities.iter().any(|entity| entity.base_currency != scope.currency) {
        let months: Vec<_> = ranges.iter().flat_map(|range| split_range(*range, Interval::Month, 1)).collect();
        ranges.extend(months);
    }
    let lines = load_lines(tx, scope).await?;
    let selection = Selection::for_earnings(&lines, ranges.clone());
    let books = load_books(tx, scope, lines, &[selection]).await?;
    Ok(CashBooks {
        flows: load_flows(tx, &books, &ranges).await?,
        rate_table: load_scope_rates(tx, scope, get_span(&ranges)).await?,
        books,
    })
}
