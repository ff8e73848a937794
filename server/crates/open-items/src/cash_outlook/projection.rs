//! Cash over 13 weeks of seven days, the first of which starts today.

use chrono::{Days, NaiveDate};
use ledgerspan_domain::calendar::{DateRange, format_date};
use ledgerspan_financials::statements::{Section, Selection, list_translation_notes, load_books, load_lines};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{
    Column, ColumnType, Note, NoteKind, Report, ReportScope, Row, RowKind, check_row_count,
};
use ledgerspan_trade::invoicing::aging::ClosingRates;
use rust_decimal::Decimal;

use super::flows::{Flow, FlowKind, add_information, add_note, load_outflows, load_receipts};

const WEEK_COUNT: u64 = 13;
const WEEK_DAYS: u64 = 7;
const FLOW_COLUMNS: [(FlowKind, &str, &str); 3] = [
    (FlowKind::Receipt, "receipts", "Receipts"),
    (FlowKind::Bill, "bills", "Bills"),
    (FlowKind::Reimbursement, "reimbursements", "Reimbursements"),
];

/// One row a week, whose key is the week's number.
pub async fn build_projection(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Report> {
    let mut report = scope.create_report("Cash projection");
    report.subtitle = format!("13 weeks from {}", format_date(scope.today));
    report.label_heading = "Week".to_owned();
    report.columns.push(Column::new("from", "From", ColumnType::Date));
    report.columns.extend(FLOW_COLUMNS.map(|(_, key, label)| Column::new(key, label, ColumnType::Amount)));
    report.columns.push(Column::new("net", "Net change", ColumnType::Amount));
    report.columns.push(Column::new("cash", "Closing cash", ColumnType::Amount));

    let ((flows, unscheduled), (opening_cash, cash_notes)) = tx
        .join_reads(async |tx| load_expected_flows(tx, scope, &mut report).await, async |tx| load_cash(tx, scope).await)
        .await?;
    cash_notes.into_iter().for_each(|note| add_note(&mut report, note));
    let (mut cash, mut lowest_cash) = (opening_cash, opening_cash);
    report.rows.push(Row::new(RowKind::Subtotal, "opening", "Cash today").with_value("cash", cash));
    for week in 1..=WEEK_COUNT {
        let range = get_week_range(scope.today, week);
        let mut row =
            Row::new(RowKind::Detail, week.to_string(), format!("Week {week}")).with_value("from", range.from);
        let mut net = Decimal::ZERO;
        for (kind, key, _) in FLOW_COLUMNS {
            let week_flows = flows.iter().filter(|flow| flow.kind == kind && is_expected_in(flow, range, scope.today));
            let change: Decimal = week_flows.map(Flow::get_cash_change).sum();
            row = row.with_value(key, change);
            net += change;
        }
        cash += net;
        lowest_cash = lowest_cash.min(cash);
        report.rows.push(row.with_value("net", net).with_value("cash", cash));
    }

    report.add_total("closingCash", "In 13 weeks", cash);
    report.add_total("openingCash", "Cash today", opening_cash);
    report.add_total("lowestCash", "Lowest", lowest_cash);
    report.add_total("unscheduled", "Overdue, not counted", unscheduled);
    add_information(
        &mut report,
        "Only open invoices, open bills and approved reimbursements count, so payroll and future sales don't. Overdue \
         bills are paid in week 1. An overdue invoice counts only with a promised date that is still to come.",
    );
    Ok(report)
}

/// The items that make up one week of the projection.
pub async fn build_week(tx: &mut ReadTransaction, scope: &ReportScope, week: u64) -> ApiResult<Report> {
    if !(1..=WEEK_COUNT).contains(&week) {
        return Err(ApiError::invalid_field("week", "Choose a week from 1 to 13."));
    }
    let range = get_week_range(scope.today, week);
    let mut report = scope.create_report(format!("Cash projection, week {week}"));
    report.subtitle = format!("{} to {}", format_date(range.from), format_date(range.to));
    report.label_heading = "Item".to_owned();
    report.columns =
        vec![Column::new("date", "Due", ColumnType::Date), Column::new("amount", "Amount", ColumnType::Amount)];

    let (mut flows, _) = load_expected_flows(tx, scope, &mut report).await?;
    flows.retain(|flow| is_expected_in(flow, range, scope.today));
    flows.sort_by_key(|flow| flow.date);
    check_row_count(flows.len())?;
    report.add_total("net", "Net change", flows.iter().map(Flow::get_cash_change).sum());
    for (kind, key, label) in FLOW_COLUMNS {
        report.add_total(key, label, flows.iter().filter(|flow| flow.kind == kind).map(Flow::get_cash_change).sum());
    }
    report.rows = flows.iter().map(|flow| flow.build_row(scope, flow.get_cash_change())).collect();
    Ok(report)
}

fn get_week_range(today: NaiveDate, week: u64) -> DateRange {
    let from = today + Days::new((week - 1) * WEEK_DAYS);
    DateRange { from, to: from + Days::new(WEEK_DAYS - 1) }
}

fn is_expected_in(flow: &Flow, range: DateRange, today: NaiveDate) -> bool {
    range.contains(flow.date.max(today))
}

/// Also returns the sum of the receipts that are left out because their date has passed.
async fn load_expected_flows(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    report: &mut Report,
) -> ApiResult<(Vec<Flow>, Decimal)> {
    let rates = ClosingRates::load(tx, scope, scope.today).await?;
    let receipts = load_receipts(tx, scope, &rates, report).await?;
    let (late_receipts, mut flows): (Vec<_>, Vec<_>) = receipts.into_iter().partition(|flow| flow.date < scope.today);
    flows.extend(load_outflows(tx, scope, &rates, report).await?);
    Ok((flows, late_receipts.iter().map(|flow| flow.amount).sum()))
}

/// The Balance Sheet's cash today, and a note for each earlier rate that it uses.
async fn load_cash(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<(Decimal, Vec<Note>)> {
    let lines = load_lines(tx, scope).await?;
    let selection = Selection::for_net_assets(&lines, scope.today, |line| line.section == Section::Cash);
    let books = load_books(tx, scope, lines, &[selection]).await?;
    let mut translator = books.create_translator();
    let cash = books.sum_section(&books.sum_net_assets(&mut translator, scope.today)?, Section::Cash);
    let notes = list_translation_notes(scope, &translator).into_iter().filter(|note| note.kind == NoteKind::PriorRate);
    Ok((cash, notes.collect()))
}
