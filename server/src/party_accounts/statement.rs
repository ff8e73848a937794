//! The statement of account. It is in the currency of the documents, which is what the other party can check.

use ledgerspan_domain::{
    calendar::{DateRange, format_date},
    currency::Currency,
};
use rust_decimal::Decimal;

use super::activity::{PartyActivity, list_currencies, load_activity};
use crate::{
    error::ApiResult,
    invoicing::DocumentSide,
    parties::Party,
    report::{Column, ColumnType, DrillDown, Note, NoteKind, Report, ReportScope, Row, RowKind, check_row_count},
    transaction::ReadTransaction,
};

pub async fn build_statement(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    party: &Party,
    range: DateRange,
    currency: Option<Currency>,
) -> ApiResult<Report> {
    let activity = load_activity(tx, party, range.to).await?;
    let currencies = list_currencies(&activity, party);
    let currency = currency.or(currencies.first().copied()).unwrap_or(party.currency);
    let (earlier, changes): (Vec<&PartyActivity>, Vec<_>) =
        activity.iter().filter(|change| change.currency == currency).partition(|change| change.date < range.from);
    check_row_count(changes.len())?;

    let mut report = scope.create_report("Statement of account");
    report.currency = currency;
    report.subtitle = format!("{} · {} to {}", party.name, format_date(range.from), format_date(range.to));
    report.label_heading = "Transaction".to_owned();
    report.columns = vec![
        Column::new("date", "Date", ColumnType::Date),
        Column::new("amount", "Amount", ColumnType::Amount),
        Column::new("balance", "Balance", ColumnType::Amount),
    ];
    let opening_balance: Decimal = earlier.iter().map(|change| change.amount).sum();
    let mut balance = opening_balance;
    if !changes.is_empty() || !balance.is_zero() {
        report.rows.push(Row::new(RowKind::Subtotal, "opening", "Opening balance").with_value("balance", balance));
        for change in &changes {
            balance += change.amount;
            report.rows.push(build_row(change, DocumentSide::of_party(party.kind)).with_value("balance", balance));
        }
        report.rows.push(Row::new(RowKind::Total, "closing", "Closing balance").with_value("balance", balance));
    }

    let charges: Decimal = changes.iter().map(|change| change.amount.max(Decimal::ZERO)).sum();
    report.add_total("closingBalance", "Closing balance", balance);
    report.add_total("openingBalance", "Opening balance", opening_balance);
    report.add_total("charges", "Charges", charges);
    report.add_total("credits", "Payments and credits", opening_balance + charges - balance);
    let other_currencies = currencies.into_iter().filter(|other| *other != currency);
    report.notes.extend(other_currencies.filter_map(|other| describe_other_balance(&activity, other)));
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

fn describe_other_balance(activity: &[PartyActivity], currency: Currency) -> Option<Note> {
    let balance: Decimal =
        activity.iter().filter(|change| change.currency == currency).map(|change| change.amount).sum();
    let text = format!("A further balance of {} has its own statement.", currency.format_amount(balance));
    (!balance.is_zero()).then_some(Note { kind: NoteKind::Information, text })
}
