//! The account ledger as a report, so that it can be exported.

use ledgerspan_books::ledger::{AccountLedger, LedgerFilter, LedgerLine, LedgerTotals};
use ledgerspan_domain::{
    calendar::{DateRange, format_date},
    report_period::format_range,
};
use ledgerspan_platform::{
    error::ApiResult,
    http::{EntityScope, RecordReference},
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{
    Column, ColumnType, DrillDown, Note, NoteKind, Report, ReportScope, Row, RowKind, check_row_count,
};
use rust_decimal::Decimal;
use uuid::Uuid;

const BATCH_SIZE: i64 = 10_000;

pub async fn get_account_ledger(
    tx: &mut ReadTransaction,
    account_id: Uuid,
    filter: &LedgerFilter,
) -> ApiResult<Report> {
    let ledger = AccountLedger::open(tx, account_id, filter).await?;
    let scope = ReportScope::resolve(tx, EntityScope::Entity(ledger.entity.id))?;
    let mut report = scope.create_report(format!("Ledger of {} {}", ledger.account.code, ledger.account.name));
    report.label_heading = "Entry".to_owned();
    report.columns = vec![
        Column::new("date", "Date", ColumnType::Date),
        Column::new("description", "Description", ColumnType::Text),
        Column::new("debit", "Debit", ColumnType::Amount),
        Column::new("credit", "Credit", ColumnType::Amount),
        Column::new("balance", "Balance", ColumnType::Amount),
    ];

    let LedgerTotals { opening_balance, debit, credit, closing_balance } = ledger.totals;
    report.rows.push(Row::new(RowKind::Subtotal, "opening", "Opening balance").with_value("balance", opening_balance));
    let mut lines = ledger.fetch_lines(tx, None, BATCH_SIZE).await?;
    report.subtitle = describe_filter(filter, lines.first());
    while let Some(position) = lines.last().map(|line| line.position) {
        report.rows.extend(lines.into_iter().map(build_row));
        check_row_count(report.rows.len() - 1)?;
        lines = ledger.fetch_lines(tx, Some(position), BATCH_SIZE).await?;
    }
    let closing_row = Row::new(RowKind::Total, "closing", "Closing balance");
    report.rows.push(
        closing_row.with_value("debit", debit).with_value("credit", credit).with_value("balance", closing_balance),
    );

    report.add_total("closingBalance", "Closing balance", closing_balance);
    report.add_total("openingBalance", "Opening balance", opening_balance);
    report.add_total("debit", "Debits", debit);
    report.add_total("credit", "Credits", credit);
    let notes = [
        Some("A negative balance is a credit balance."),
        ledger.is_summarized.then_some("Labor is shown as totals by job for whole months."),
    ];
    report
        .notes
        .extend(notes.into_iter().flatten().map(|text| Note { kind: NoteKind::Information, text: text.to_owned() }));
    Ok(report)
}

fn build_row(line: LedgerLine) -> Row {
    let names = [line.customer, line.job, line.product, line.class].into_iter().flatten().map(|record| record.name);
    let description: Vec<String> = line.reference.into_iter().chain(line.memo).chain(names).collect();
    let get_if_nonzero = |amount: Decimal| (!amount.is_zero()).then_some(amount);
    let row = Row::new(RowKind::Detail, line.id, line.entry_label.unwrap_or_default())
        .with_value("date", line.date)
        .with_value("description", description.join(" | "))
        .with_optional_value("debit", get_if_nonzero(line.debit))
        .with_optional_value("credit", get_if_nonzero(line.credit))
        .with_value("balance", line.balance);
    Row { drill_down: line.entry_id.map(|entry_id| DrillDown::JournalEntry { entry_id }), ..row }
}

/// Every line has the filtered dimension values, so `first_line` supplies their names.
fn describe_filter(filter: &LedgerFilter, first_line: Option<&LedgerLine>) -> String {
    let dates = match (filter.from.as_deref(), filter.to.as_deref()) {
        (Some(from), Some(to)) => format_range(DateRange { from: *from, to: *to }),
        (Some(from), None) => format!("From {}", format_date(*from)),
        (None, Some(to)) => format!("Up to {}", format_date(*to)),
        (None, None) => "All dates".to_owned(),
    };
    let dimensions: [(_, _, Option<&RecordReference>); 4] = [
        ("customer", filter.customer_id, first_line.and_then(|line| line.customer.as_ref())),
        ("job", filter.job_id, first_line.and_then(|line| line.job.as_ref())),
        ("product", filter.product_id, first_line.and_then(|line| line.product.as_ref())),
        ("class", filter.class_id, first_line.and_then(|line| line.class.as_ref())),
    ];
    let filters = dimensions.into_iter().filter_map(|(dimension, value, record)| {
        Some(match record {
            _ if value?.0.is_nil() => format!("no {dimension}"),
            Some(record) => format!("{dimension} {}", record.name),
            None => format!("one {dimension}"),
        })
    });
    std::iter::once(dates).chain(filters).collect::<Vec<_>>().join(", ")
}
