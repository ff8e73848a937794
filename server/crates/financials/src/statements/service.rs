//! Reads the books for each statement and builds it.

use ledgerspan_domain::calendar::{DateRange, format_date};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::EntityScope,
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{Report, ReportScope};
use uuid::Uuid;

use super::{
    balance_sheet::{build_balance_sheet, list_fiscal_years},
    cash_flow::{CASH_FLOW_LINE_PREFIX, get_cash_flow_breakdown},
    chart::Line,
    columns::{Period, PeriodSelection},
    entity_breakdown::{RESERVE_LINE, build_account_breakdown, build_line_breakdown, build_reserve_breakdown},
    loader::{Selection, load_books, load_lines},
    profit_and_loss::build_profit_and_loss,
    trial_balance::build_trial_balance,
};

fn list_ranges(periods: &[Period]) -> Vec<DateRange> {
    periods.iter().map(|period| period.range).collect()
}

pub async fn get_trial_balance(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    dates: PeriodSelection,
) -> ApiResult<Report> {
    let periods = dates.list_cumulative_periods();
    let lines = load_lines(tx, scope).await?;
    let selections = Selection::for_trial_balance(&lines, list_ranges(&periods));
    let report = build_trial_balance(&load_books(tx, scope, lines, &selections).await?, &periods)?;
    Ok(Report { subtitle: dates.format_range_subtitle(), ..report })
}

pub async fn get_profit_and_loss(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    dates: PeriodSelection,
) -> ApiResult<Report> {
    let periods = dates.list_activity_periods();
    let lines = load_lines(tx, scope).await?;
    let selection = Selection::for_income(&lines, list_ranges(&periods));
    let report = build_profit_and_loss(&load_books(tx, scope, lines, &[selection]).await?, &periods)?;
    Ok(Report { subtitle: dates.format_range_subtitle(), ..report })
}

pub async fn get_balance_sheet(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    dates: PeriodSelection,
) -> ApiResult<Report> {
    let periods = dates.list_balance_periods();
    let lines = load_lines(tx, scope).await?;
    let selection = Selection::for_balance_sheet(&lines, list_fiscal_years(&periods, scope.fiscal_start_month));
    let report = build_balance_sheet(&load_books(tx, scope, lines, &[selection]).await?, &periods)?;
    Ok(Report { subtitle: dates.format_subtitle(format!("As of {}", format_date(dates.range.to))), ..report })
}

pub async fn get_entity_breakdown(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    line_key: &str,
    range: DateRange,
) -> ApiResult<Report> {
    if line_key.starts_with(CASH_FLOW_LINE_PREFIX) {
        return get_cash_flow_breakdown(tx, scope, line_key, range).await;
    }
    let lines = load_lines(tx, scope).await?;
    if line_key == RESERVE_LINE {
        let selection = Selection::for_balance_sheet(&lines, vec![range]);
        return Ok(build_reserve_breakdown(&load_books(tx, scope, lines, &[selection]).await?, range)?);
    }
    let line_index = lines.iter().position(|line| line.get_key() == line_key).ok_or_else(ApiError::not_found)?;
    // An income account's rounding depends on the others of its month, so all of them are read.
    let selection = if lines[line_index].account_type.is_profit_and_loss() {
        Selection::for_income(&lines, vec![range])
    } else {
        Selection::for_balances(&lines, vec![range], |line| line.get_key() == line_key)
    };
    Ok(build_line_breakdown(&load_books(tx, scope, lines, &[selection]).await?, line_index, range)?)
}

/// The accounts of one entity that make up the consolidated line `line_key`.
pub async fn get_account_breakdown(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    (line_key, entity_id): (&str, Uuid),
    range: DateRange,
) -> ApiResult<Report> {
    let group_line = load_lines(tx, scope).await?.into_iter().find(|line| line.get_key() == line_key);
    let group_line = group_line.ok_or_else(ApiError::not_found)?;
    let entity_scope = ReportScope::resolve(tx, EntityScope::Entity(entity_id))?;
    let lines = load_lines(tx, &entity_scope).await?;
    let is_mapped =
        |line: &Line| group_line.accounts.iter().any(|account| account.account_id == line.accounts[0].account_id);
    let selection = match group_line.account_type.is_profit_and_loss() {
        true => Selection::new(&lines, vec![range], is_mapped),
        false => Selection::for_balances(&lines, vec![range], is_mapped),
    };
    Ok(build_account_breakdown(&load_books(tx, &entity_scope, lines, &[selection]).await?, &group_line, range))
}
