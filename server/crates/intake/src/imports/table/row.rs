//! Reads typed values from one row. Every error names the row, the column and the cause.

use std::str::FromStr;

use chrono::NaiveDate;
use ledgerspan_domain::{
    currency::Currency,
    parsing::{
        date::{DateOrder, parse_date},
        number::{DecimalSeparator, ParsedNumber, parse_number},
        text::fold_typography,
    },
};
use rust_decimal::{Decimal, dec};

use super::{
    Column, Field, RowError, Table,
    grid::{CellType, GridRow},
};

/// Keeps the sum of a whole file far from the overflow of `Decimal`.
const NUMBER_LIMIT: Decimal = dec!(10_000_000_000_000);
const MAX_QUOTED_LENGTH: usize = 40;

#[derive(Clone, Copy)]
pub struct Row<'a> {
    table: &'a Table,
    cells: GridRow<'a>,
}

impl<'a> Row<'a> {
    pub(super) fn new(table: &'a Table, cells: GridRow<'a>) -> Self {
        Self { table, cells }
    }

    /// The row's number as a spreadsheet shows it.
    pub fn number(self) -> u32 {
        self.cells.number
    }

    pub fn join_cells(self) -> String {
        self.cells.list_cells().map(|cell| cell.text).collect::<Vec<_>>().join(" | ")
    }

    pub fn build_error(self, field: &Field, cause: impl Into<String>) -> RowError {
        self.table.build_error(self.number(), field, cause)
    }

    /// Turns the absence of a value into an error: `row.require(&DATE, row.get_date(&DATE)?)`.
    pub fn require<T>(self, field: &Field, value: Option<T>) -> Result<T, RowError> {
        value.ok_or_else(|| self.build_error(field, format!("The {} is missing.", field.label.to_lowercase())))
    }

    pub fn has_column(self, field: &Field) -> bool {
        self.table.find_column(field).is_some()
    }

    pub fn get_text(self, field: &Field) -> Option<&'a str> {
        self.table.find_column(field).and_then(|column| self.read_text(column))
    }

    /// Validates text with the API's own input types, such as `Name` and `Code`.
    pub fn get_input<T: FromStr<Err = String>>(self, field: &Field) -> Result<Option<T>, RowError> {
        self.get_text(field).map(str::parse).transpose().map_err(|cause| self.build_error(field, cause))
    }

    pub fn require_input<T: FromStr<Err = String>>(self, field: &Field) -> Result<T, RowError> {
        self.require(field, self.get_input(field)?)
    }

    pub fn get_date(self, field: &Field) -> Result<Option<NaiveDate>, RowError> {
        self.table.find_column(field).map_or(Ok(None), |column| self.read_date(column))
    }

    pub fn get_number<T: FromStr<Err = String>>(self, field: &Field) -> Result<Option<T>, RowError> {
        self.table.find_column(field).map_or(Ok(None), |column| self.read_number_as(column))
    }

    /// Refuses an amount that its cell or its column's name marks as another currency.
    pub fn get_amount(self, field: &Field, currency: Currency) -> Result<Option<Decimal>, RowError> {
        self.table.find_column(field).map_or(Ok(None), |column| self.read_amount(column, currency))
    }

    pub fn read_amount(self, column: &Column, currency: Currency) -> Result<Option<Decimal>, RowError> {
        let Some(number) = self.parse_cell_number(column)? else { return Ok(None) };
        self.check_currency_marks(column, &number, currency)?;
        if !currency.can_represent(number.value) {
            let cause = format!("has more decimals than {currency}, which has {}.", currency.decimal_count());
            return Err(self.build_cell_error(column, &cause));
        }
        Ok(Some(number.value))
    }

    /// For a unit price, which is money but may have more decimals than `get_amount` allows.
    pub fn check_currency(self, field: &Field, currency: Currency) -> Result<(), RowError> {
        let Some(column) = self.table.find_column(field) else { return Ok(()) };
        self.parse_cell_number(column)?.map_or(Ok(()), |number| self.check_currency_marks(column, &number, currency))
    }

    fn check_currency_marks(self, column: &Column, number: &ParsedNumber, currency: Currency) -> Result<(), RowError> {
        if column.currency.is_some_and(|column_currency| column_currency != currency)
            || number.currency_mark.is_some_and(|mark| !mark.can_mean(currency))
        {
            return Err(self.build_cell_error(column, &format!("is not an amount in {currency}.")));
        }
        Ok(())
    }

    pub fn get_currency(self, field: &Field) -> Result<Option<Currency>, RowError> {
        let Some(column) = self.table.find_column(field) else { return Ok(None) };
        let parse_code = |text| {
            let currency = fold_typography(text).trim_end_matches('.').parse();
            currency.map_err(|_| self.build_cell_error(column, "is not a currency code such as USD."))
        };
        self.read_text(column).map(parse_code).transpose()
    }

    pub fn read_text(self, column: &Column) -> Option<&'a str> {
        let cell = self.cells.get_cell(column.index)?;
        Some(cell.text.strip_suffix(".0").filter(|_| column.has_float_codes).unwrap_or(cell.text))
    }

    pub fn read_date(self, column: &Column) -> Result<Option<NaiveDate>, RowError> {
        let Some(text) = self.read_text(column) else { return Ok(None) };
        parse_date(text, column.date_order).map(Some).ok_or_else(|| {
            let cause = if DateOrder::ALL.iter().any(|order| parse_date(text, *order).is_some()) {
                "has its day and month in another order than the other dates."
            } else if text.parse::<Decimal>().is_ok() {
                "is a number, not a date. Format the column as dates in your spreadsheet and save it again."
            } else {
                "is not a date. Write it as in 2026-03-31 or 31 Mar 2026."
            };
            self.build_cell_error(column, cause)
        })
    }

    pub fn read_number(self, column: &Column) -> Result<Option<Decimal>, RowError> {
        Ok(self.parse_cell_number(column)?.map(|number| number.value))
    }

    /// Validates a number with the API's own input types, such as `Rate` and `Quantity`.
    pub fn read_number_as<T: FromStr<Err = String>>(self, column: &Column) -> Result<Option<T>, RowError> {
        let input = self.read_number(column)?.map(|value| value.to_string().parse()).transpose();
        input.map_err(|cause| self.build_cell_error(column, &format!("can't be used. {cause}")))
    }

    /// An error whose cause continues a sentence that starts with the cell's text.
    pub fn build_cell_error(self, column: &Column, cause: &str) -> RowError {
        let cause = format!("{} {cause}", quote(self.read_text(column).unwrap_or_default()));
        RowError { row: self.number(), column: Some(column.name.clone()), cause }
    }

    fn parse_cell_number(self, column: &Column) -> Result<Option<ParsedNumber>, RowError> {
        let Some(cell) = self.cells.get_cell(column.index) else { return Ok(None) };
        let separator = match cell.cell_type {
            CellType::Number => DecimalSeparator::Point,
            CellType::Text => column.decimal_separator,
        };
        let cause = match parse_number(cell.text, separator) {
            Some(number) if number.value.abs() < NUMBER_LIMIT => return Ok(Some(number)),
            Some(_) => "is too large.",
            None if DecimalSeparator::ALL.iter().any(|other| parse_number(cell.text, *other).is_some()) => {
                "has another decimal mark than the other numbers."
            }
            None => "is not a number.",
        };
        Err(self.build_cell_error(column, cause))
    }
}

/// Quotes a cell's text for a message, shortened when long.
pub fn quote(text: &str) -> String {
    format!("“{}”", shorten(text, MAX_QUOTED_LENGTH))
}

pub fn shorten(text: &str, max_length: usize) -> String {
    match text.char_indices().nth(max_length) {
        Some((end, _)) => format!("{}…", &text[..end]),
        None => text.to_owned(),
    }
}
