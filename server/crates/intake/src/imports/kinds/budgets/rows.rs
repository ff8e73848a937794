//! Reads both layouts of a budget file.

use std::collections::HashSet;

use ledgerspan_domain::{
    calendar::Month,
    currency::Currency,
    parsing::date::{DateOrder, parse_date, parse_month, parse_month_name},
};
use rust_decimal::Decimal;

use crate::imports::{
    refusal::{FileError, Refusal, RowError},
    table::{Column, ColumnRole, Field, MatrixLayout, Row, Schema, Table, ValueType::*, split_currency},
};

pub const ACCOUNT: Field = Field::new("account", "Account", Code, "The account's code, or its exact name.")
    .with_synonyms("account code, account number, account no, gl code, code, account, konto, account name, category");
const MONTH: Field =
    Field::new("month", "Month", Date, "As in 2026-03 or Mar 2026. Not needed when the months are columns.")
        .with_synonyms("period, date, monat, mois, mes, maand");
const AMOUNT: Field = Field::new("amount", "Amount", Amount, "Positive for both income and expenses.")
    .with_synonyms("budget, budget amount, amount, plan, betrag, montant, importe, bedrag");
const YEAR: Field = Field::new("year", "Year", Code, "The calendar year, for months that are written without one.")
    .with_synonyms("calendar year, jahr, annee, jaar");

pub const SCHEMA: Schema = Schema {
    fields: &[ACCOUNT, MONTH, AMOUNT, YEAR],
    required_sets: &[&[ACCOUNT, MONTH, AMOUNT]],
    matrix_layout: Some(MatrixLayout { required_fields: &[ACCOUNT], is_value_column: is_month_heading }),
};

const MAX_AMOUNT_COUNT: usize = 60_000;
const HEADING_DATE_ORDERS: [DateOrder; 2] = [DateOrder::DayFirst, DateOrder::MonthFirst];

pub struct FileRow {
    pub number: u32,
    pub account: String,
    pub amounts: Vec<(Month, Decimal)>,
}

/// Leaves out rows without an amount, such as headings between the accounts.
pub fn parse_rows(table: &Table, currency: Currency) -> Result<Vec<FileRow>, Refusal> {
    let month_columns: Vec<&Column> =
        table.columns().iter().filter(|column| matches!(column.role, ColumnRole::MatrixValue)).collect();
    let mut amount_count = 0;
    // With a year column, the headings mean other months in each row.
    let heading_months = match table.find_column(&YEAR) {
        Some(_) => None,
        None => Some(parse_headings(&month_columns, None, table.header_row_number().unwrap_or(1))?),
    };
    let rows = table.parse_rows(|row| {
        let amounts = match &heading_months {
            _ if month_columns.is_empty() => read_single_amount(row, currency)?.into_iter().collect(),
            Some(months) => read_month_amounts(row, &month_columns, months, currency)?,
            None if month_columns.iter().all(|column| row.read_text(column).is_none()) => Vec::new(),
            None => {
                let months = parse_headings(&month_columns, row.get_text(&YEAR), row.number())?;
                read_month_amounts(row, &month_columns, &months, currency)?
            }
        };
        amount_count += amounts.len();
        if amount_count > MAX_AMOUNT_COUNT {
            return Err(row.build_error(&ACCOUNT, "A file can have at most 60,000 amounts. Split it by year."));
        }
        if amounts.is_empty() {
            return Ok(None);
        }
        let account = row.require(&ACCOUNT, row.get_text(&ACCOUNT))?.to_owned();
        Ok(Some(FileRow { number: row.number(), account, amounts }))
    })?;
    let rows: Vec<FileRow> = rows.into_iter().flatten().collect();
    if rows.is_empty() { Err(FileError::NoAmounts.into()) } else { Ok(rows) }
}

fn is_month_heading(heading: &str) -> bool {
    let (name, _) = split_currency(heading);
    parse_month(name).is_some()
        || parse_month_name(name).is_some()
        || HEADING_DATE_ORDERS.iter().any(|order| parse_date(name, *order).is_some())
}

fn parse_month_in_year(text: &str, year: Option<&str>) -> Option<Month> {
    parse_month(text).or_else(|| parse_month(&format!("{text} {}", year?)))
}

/// Headings that are whole dates are read in the one order that gives every column its own month.
fn parse_headings(columns: &[&Column], year: Option<&str>, row_number: u32) -> Result<Vec<Month>, RowError> {
    let parse_heading = |column: &Column, order| {
        let (name, _) = split_currency(&column.name);
        parse_month_in_year(name, year).or_else(|| parse_date(name, order).map(Month::containing))
    };
    let refuse = |column: Option<&&Column>, cause: &str| {
        Err(RowError { row: row_number, column: column.map(|column| column.name.clone()), cause: cause.to_owned() })
    };
    let is_unreadable = |column: &&&Column| HEADING_DATE_ORDERS.iter().all(|o| parse_heading(column, *o).is_none());
    if let Some(column) = columns.iter().find(is_unreadable) {
        return refuse(Some(column), "The months have no year. Name them as in Jan 2026, or add a Year column.");
    }
    let mut readings: Vec<Vec<Month>> = (HEADING_DATE_ORDERS.iter())
        .filter_map(|order| columns.iter().map(|column| parse_heading(column, *order)).collect())
        .filter(|months: &Vec<Month>| months.iter().collect::<HashSet<_>>().len() == months.len())
        .collect();
    readings.dedup();
    let needs_year = columns.iter().any(|column| parse_month_name(split_currency(&column.name).0).is_some());
    match readings.as_slice() {
        [months] if needs_year && !months.is_sorted() => {
            refuse(None, "The months run into another calendar year. Name them as in Jan 2026.")
        }
        [months] => Ok(months.clone()),
        [] => refuse(None, "Two columns are for the same month. Keep one column for each month."),
        _ => refuse(columns.first(), "This date can be read as two different months. Name it as in Jan 2026."),
    }
}

fn read_month_amounts(
    row: Row,
    columns: &[&Column],
    months: &[Month],
    currency: Currency,
) -> Result<Vec<(Month, Decimal)>, RowError> {
    let mut amounts = Vec::new();
    for (column, month) in columns.iter().zip(months) {
        amounts.extend(row.read_amount(column, currency)?.map(|amount| (*month, amount)));
    }
    Ok(amounts)
}

fn read_single_amount(row: Row, currency: Currency) -> Result<Option<(Month, Decimal)>, RowError> {
    let Some(amount) = row.get_amount(&AMOUNT, currency)? else { return Ok(None) };
    let text = row.require(&MONTH, row.get_text(&MONTH))?;
    let month = parse_month_in_year(text, row.get_text(&YEAR))
        .or_else(|| row.get_date(&MONTH).ok().flatten().map(Month::containing))
        .ok_or_else(|| row.build_error(&MONTH, "Write the month with its year, as in 2026-03 or Mar 2026."))?;
    Ok(Some((month, amount)))
}
