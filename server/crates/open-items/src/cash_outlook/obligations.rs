//! What has to be paid within 30 days.

use chrono::Days;
use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Report, ReportScope, Row, RowKind, check_row_count};
use ledgerspan_trade::invoicing::aging::ClosingRates;
use rust_decimal::Decimal;

use super::flows::{Flow, add_information, load_outflows};

const HORIZON_DAYS: u64 = 30;
const DUE_SOON_DAYS: i64 = 7;
/// The key and label of each section, and the most days from today at which its items are due.
const SECTIONS: [(&str, &str, i64); 3] = [
    ("overdue", "Overdue", -1),
    ("days0To7", "Within 7 days", DUE_SOON_DAYS),
    ("days8To30", "In 8–30 days", HORIZON_DAYS as i64),
];

pub async fn build_obligations(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Report> {
    let last_date = scope.today + Days::new(HORIZON_DAYS);
    let mut report = scope.create_report("Upcoming obligations");
    report.subtitle = format!("Due by {}", format_date(last_date));
    report.label_heading = "Payee".to_owned();
    report.columns =
        vec![Column::new("date", "Due", ColumnType::Date), Column::new("amount", "Amount", ColumnType::Amount)];

    let rates = ClosingRates::load(tx, scope, scope.today).await?;
    let mut flows = load_outflows(tx, scope, &rates, &mut report).await?;
    flows.retain(|flow| flow.date <= last_date);
    flows.sort_by_key(|flow| flow.date);
    check_row_count(flows.len())?;
    let total = sum_amounts(&flows);
    report.add_total("total", "Total to pay", total);

    let mut later_flows = flows.as_slice();
    for (key, label, max_day_count) in SECTIONS {
        let count = later_flows.partition_point(|flow| (flow.date - scope.today).num_days() <= max_day_count);
        let section_flows;
        (section_flows, later_flows) = later_flows.split_at(count);
        let sum = sum_amounts(section_flows);
        report.add_total(key, label, sum);
        if !section_flows.is_empty() {
            report.rows.push(Row::new(RowKind::Section, key, label));
            report.rows.extend(section_flows.iter().map(|flow| flow.build_row(scope, flow.amount).with_level(1)));
            let subtotal =
                Row::new(RowKind::Subtotal, format!("{key}-total"), format!("Total {}", label.to_lowercase()));
            report.rows.push(subtotal.with_value("amount", sum));
        }
    }
    if !flows.is_empty() {
        report.rows.push(Row::new(RowKind::Total, "total", "Total to pay").with_value("amount", total));
    }
    add_information(&mut report, "Approved reimbursements are due today.");
    Ok(report)
}

/// The amounts of the report's "Within 7 days" section.
pub async fn list_payments_due_soon(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Vec<Decimal>> {
    let rates = ClosingRates::load(tx, scope, scope.today).await?;
    let flows = load_outflows(tx, scope, &rates, &mut scope.create_report("")).await?;
    let is_due_soon = |flow: &&Flow| (0..=DUE_SOON_DAYS).contains(&(flow.date - scope.today).num_days());
    Ok(flows.iter().filter(is_due_soon).map(|flow| flow.amount).collect())
}

fn sum_amounts(flows: &[Flow]) -> Decimal {
    flows.iter().map(|flow| flow.amount).sum()
}
