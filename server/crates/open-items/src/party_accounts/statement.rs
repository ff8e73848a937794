//! The statement of account. It is in the currency of the documents, which is what the other party can check.

use ledgerspan_books::parties::Party;
use ledgerspan_domain::{
    calendar::{DateRange, format_date},
    currency::Currency,
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{
    Column, ColumnType, DrillDown, Note, NoteKind, Report, ReportScope, Row, RowKind, check_row_count,
};
use ledgerspan_trade::invoicing::DocumentSide;
use rust_decimal::Decimal;

use super::{
    activity::{PartyActivity, list_currencies, load_activity},
    load_account_items,
};

pub async fn build_statement(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    party: &Party,
    range: DateRange,
    currency: Option<Currency>,
) -> ApiResult<Report> {
    let activity = load_activity(tx, party, Some(range.from), range.to).await?;
    let currencies = list_currencies(tx, party).await?;
    let currency = currency.or(currencies.first().copied()).unwrap_or(party.currency);
    let changes: Vec<&PartyActivity> = activity.iter().rev().filter(|change| change.currency == currency).collect();
    check_row_count(changes.len())?;

    let side = DocumentSide::of_party(party.kind);
    let open_items = load_account_items(tx, party, range.to).await?;
    let sum_closing_balance = |currency: Currency| -> Decimal {
        open_items.iter().filter(|item| item.currency == currency).map(|item| item.amount).sum()
    };

    let mut report = scope.create_report("Statement of account");
    report.currency = currency;
    report.subtitle = format!("{} · {} to {}", party.name, format_date(range.from), format_date(range.to));
    report.label_heading = "Transaction".to_owned();
    report.columns = vec![
        Column::new("date", "Date", ColumnType::Date),
        Column::new("amount", "Amount", ColumnType::Amount),
        Column::new("balance", "Balance", ColumnType::Amount),
    ];
    let opening_balance = sum_closing_balance(currency) - changes.iter().map(|change| change.amount).sum::<Decimal>();
    let mut balance = opening_balance;
    if !changes.is_empty() || !balance.is_zero() {
        report.rows.push(Row::new(RowKind::Subtotal, "opening", "Opening balance").with_value("balance", balance));
        for change in &changes {
            balance += change.amount;
            report.rows.push(build_row(change, side).with_value("balance", balance));
        }
        report.rows.push(Row::new(RowKind::Total, "closing", "Closing balance").with_value("balance", balance));
    }

    let charges: Decimal = changes.iter().map(|change| change.amount.max(Decimal::ZERO)).sum();
    report.add_total("closingBalance", "Closing balance", balance);
    report.add_total("openingBalance", "Opening balance", opening_balance);
    report.add_total("charges", "Charges", charges);
    report.add_total("credits", "Payments and credits", opening_balance + charges - balance);
    for other in currencies.into_iter().filter(|other| *other != currency) {
        report.notes.extend(describe_other_balance(sum_closing_balance(other), other));
    }
    Ok(report)
}

fn build_row(change: &PartyActivity, side: DocumentSide) -> Row {
    let drill_down = match change.payment_id {
        Some(payment_id) => DrillDown::Payment { payment_id },
        None => DrillDown::Document { document_id: change.document_id, is_bill: side == DocumentSide::Purchases },
    };
    Row::new(RowKind::Detail, change.entry_id.to_string(), &change.label)
        .with_value("date", change.date)
        .with_value("amount", change.amount)
        .with_drill_down(drill_down)
}

fn describe_other_balance(balance: Decimal, currency: Currency) -> Option<Note> {
    let text = format!("A further balance of {} has its own statement.", currency.format_amount(balance));
    (!balance.is_zero()).then_some(Note { kind: NoteKind::Information, text })
}
