use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_domain::{currency::Currency, parsing::text::normalize_name};
use ledgerspan_platform::http::{Name, Rate};
use ledgerspan_trade::invoicing::DocumentSide;
use rust_decimal::Decimal;

use crate::imports::{
    importer::check_record_count,
    lookup::ungroup_digits,
    refusal::{Refusal, RowError},
    table::{Field, Row, Table, ValueType::*},
};

pub const NUMBER: Field = Field::new("number", "Number", Code, "The document keeps it.").with_synonyms(
    "invoice number, invoicenumber, invoice no, bill number, bill no, document number, num, invoice, bill, reference, \
     ref, rechnungsnummer",
);
pub const CUSTOMER: Field = Field::new("customer", "Customer", Code, "A name or code. A new one is created.")
    .with_synonyms("customer name, client, contact name, contact, name, kunde");
pub const VENDOR: Field = Field::new("vendor", "Vendor", Code, "A name or code. A new one is created.")
    .with_synonyms("vendor name, supplier, supplier name, contact name, contact, name, lieferant");
pub const DATE: Field = Field::new("date", "Date", Date, "The document's own date, in an open month.")
    .with_synonyms("invoice date, invoicedate, bill date, document date, issue date, rechnungsdatum, datum");
pub const DUE_DATE: Field = Field::new("due_date", "Due date", Date, "The default follows the party's terms.")
    .with_synonyms("due date, duedate, date due, due");
// A report of open items often has the original amount too, so `amount` ranks last.
pub const AMOUNT: Field = Field::new("amount", "Open amount", Number, "What is still unpaid. A credit is negative.")
    .with_synonyms(
        "open amount, open balance, amount due, balance due, outstanding, amount outstanding, balance, amount, total, \
         betrag",
    );
pub const CURRENCY: Field = Field::new("currency", "Currency", Text, "Of the amount. The default is the entity's.")
    .with_synonyms("currency code, ccy, wahrung");
pub const RATE: Field = Field::new("rate", "Rate", Number, "Entity currency per unit. The default is the table rate.")
    .with_synonyms("exchange rate, fx rate");

const MAX_DOCUMENT_COUNT: usize = 2_000;

pub struct FileDocument {
    pub row_number: u32,
    pub number: Name,
    pub party: Name,
    pub date: NaiveDate,
    pub due_date: Option<NaiveDate>,
    pub currency: Currency,
    pub rate: Option<Rate>,
    /// Negative for a credit, and never zero.
    pub amount: Decimal,
}

pub fn get_party_field(side: DocumentSide) -> &'static Field {
    if side == DocumentSide::Sales { &CUSTOMER } else { &VENDOR }
}

/// Leaves out the documents with nothing open.
pub fn parse_documents(
    table: &Table,
    side: DocumentSide,
    base_currency: Currency,
) -> Result<Vec<FileDocument>, Refusal> {
    check_record_count(table, MAX_DOCUMENT_COUNT)?;
    let mut first_rows = HashMap::new();
    let mut documents = table.parse_rows(|row| {
        let currency = row.get_currency(&CURRENCY)?.unwrap_or(base_currency);
        let document = FileDocument {
            row_number: row.number(),
            number: parse_document_number(row)?,
            party: row.require_input(get_party_field(side))?,
            date: row.require(&DATE, row.get_date(&DATE)?)?,
            due_date: row.get_date(&DUE_DATE)?,
            currency,
            rate: row.get_number(&RATE)?,
            amount: row.require(&AMOUNT, row.get_amount(&AMOUNT, currency)?)?,
        };
        match first_rows.insert((normalize_name(&document.party), document.number.to_string()), row.number()) {
            Some(row_number) => {
                Err(row
                    .build_error(&NUMBER, format!("Row {row_number} has this number too. Give each document one row.")))
            }
            None => Ok(document),
        }
    })?;
    documents.retain(|document| !document.amount.is_zero());
    Ok(documents)
}

/// Drops a spreadsheet's thousands commas. Points and spaces stay, since `25.118` is a plausible number of its own.
fn parse_document_number(row: Row) -> Result<Name, RowError> {
    match row.get_text(&NUMBER).filter(|text| text.contains(',')).and_then(ungroup_digits) {
        Some(digits) => digits.parse().map_err(|cause: String| row.build_error(&NUMBER, cause)),
        None => row.require_input(&NUMBER),
    }
}
