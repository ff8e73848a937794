//! The reportable payees with their full tax IDs.

use ledgerspan_books::parties::{get_party, read_tax_id};
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Note, NoteKind, Report, ReportScope, Row, RowKind};

use super::readiness::{Form1099Payee, get_readiness};

pub async fn build_filing(tx: &mut ReadTransaction, scope: &ReportScope, year: i32) -> ApiResult<Report> {
    let readiness = get_readiness(tx, scope, year).await?;
    let mut report = scope.create_report("1099-NEC filing with tax IDs");
    report.currency = Currency::USD;
    report.subtitle = year.to_string();
    report.label_heading = "Recipient".to_owned();
    report.columns = vec![
        Column::new("taxId", "Recipient's TIN", ColumnType::Text),
        Column::new("address", "Address", ColumnType::Text),
        Column::new("payer", "Payer", ColumnType::Text),
        Column::new("amount", "Nonemployee compensation", ColumnType::Amount),
        Column::new("missing", "Missing", ColumnType::Text),
    ];
    for payee in readiness.payees.iter().filter(|payee| payee.is_reportable) {
        report.rows.push(build_row(tx, payee).await?);
    }
    if !readiness.threshold.is_confirmed {
        let amount = Currency::USD.format_amount(readiness.threshold.amount);
        let text = format!("The threshold of {amount} is not confirmed for {year}.");
        report.notes.push(Note { kind: NoteKind::Information, text });
    }
    Ok(report)
}

async fn build_row(tx: &mut ReadTransaction, payee: &Form1099Payee) -> ApiResult<Row> {
    let party = get_party(tx, payee.party_id).await?;
    let missing = match (payee.is_tax_id_missing, payee.is_address_missing) {
        (true, true) => Some("Tax ID and address"),
        (true, false) => Some("Tax ID"),
        (false, true) => Some("Address"),
        (false, false) => None,
    };
    let address = party.address.as_ref().map(|address| address.lines().collect::<Vec<_>>().join(", "));
    Ok(Row::new(RowKind::Detail, party.id.to_string(), &party.name)
        .with_optional_value("taxId", read_tax_id(tx, &party).await?)
        .with_optional_value("address", address)
        .with_value("payer", tx.get_entity(party.entity_id)?.name)
        .with_value("amount", payee.amount)
        .with_optional_value("missing", missing))
}
