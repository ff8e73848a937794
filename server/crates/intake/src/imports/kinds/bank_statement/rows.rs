//! Turns the rows of a statement table into lines.

use ledgerspan_domain::{
    bank_statement::{
        Direction, StatedBalance, StatementLine, derive_stated_balance, find_column_sign, join_description,
        parse_direction,
    },
    currency::Currency,
    parsing::text::normalize_keyword,
};
use rust_decimal::Decimal;

use super::fields::*;
use crate::imports::{
    preview::ImportSection,
    refusal::{FileError, Refusal, RowError},
    table::{Field, Row, Table, quote, shorten},
};

const MAX_DESCRIPTION_LENGTH: usize = 1_000;
const MAX_REFERENCE_LENGTH: usize = 199;
const MAX_DISPLAYED_LENGTH: usize = 80;
const UNBOOKED_STATUSES: &str = "pending,declined,failed,reverted,cancelled,canceled,rejected,vorgemerkt,\
                                 umsatz vorgemerkt,en attente,pendiente,in behandeling";
const OPENING_LABELS: &str = "opening balance,beginning balance,starting balance,previous balance,balance brought forward,\
    anfangssaldo,alter kontostand,solde initial,ancien solde,solde precedent,saldo inicial,saldo anterior,beginsaldo";
const CLOSING_LABELS: &str = "closing balance,ending balance,balance carried forward,endsaldo,neuer kontostand,\
                              solde final,nouveau solde,saldo final,eindsaldo";
const BALANCE_WORDS: [&str; 4] = ["balance", "saldo", "solde", "kontostand"];

pub struct FileStatement {
    pub lines: Vec<StatementLine>,
    pub balance: Option<StatedBalance>,
    pub omitted_rows: ImportSection,
}

pub fn parse_statement(table: &Table, currency: Currency) -> Result<FileStatement, Refusal> {
    let get_column_sign =
        |field| find_column_sign(table.list_rows().filter_map(|row| row.get_amount(field, currency).ok().flatten()));
    let mut reader = RowReader {
        currency,
        sign: if table.flips_signs { Decimal::NEGATIVE_ONE } else { Decimal::ONE },
        debit_sign: get_column_sign(&DEBIT),
        credit_sign: get_column_sign(&CREDIT),
        can_continue: false,
        lines: Vec::new(),
        balances: Vec::new(),
        omitted_rows: ImportSection::new(
            "Rows that are not transactions",
            "These are balances, or lines that moved no money.",
        ),
    };
    table.parse_rows(|row| reader.read_row(row))?;
    let RowReader { lines, balances, omitted_rows, .. } = reader;
    if lines.is_empty() {
        return Err(FileError::NoAmounts.into());
    }
    Ok(FileStatement { balance: derive_stated_balance(&lines, &balances), lines, omitted_rows })
}

struct RowReader {
    currency: Currency,
    sign: Decimal,
    debit_sign: Decimal,
    credit_sign: Decimal,
    /// Whether the previous row was part of the last line.
    can_continue: bool,
    lines: Vec<StatementLine>,
    /// One for each line.
    balances: Vec<Option<Decimal>>,
    omitted_rows: ImportSection,
}

impl RowReader {
    fn read_row(&mut self, row: Row) -> Result<(), RowError> {
        if Self::is_omitted(row) {
            self.omit_row(row);
            return Ok(());
        }
        let description = join_description([&PAYEE, &DESCRIPTION].into_iter().filter_map(|field| row.get_text(field)));
        if !has_amount(row) && row.get_text(&DATE).is_none() {
            match self.lines.last_mut().filter(|_| self.can_continue) {
                Some(line) => {
                    line.description =
                        shorten(format!("{} {description}", line.description).trim(), MAX_DESCRIPTION_LENGTH)
                }
                None => self.omit_row(row),
            }
            return Ok(());
        }

        let date = row.require(&DATE, row.get_date(&DATE)?)?;
        if let Some(currency) = row.get_currency(&CURRENCY)?.filter(|currency| *currency != self.currency) {
            let cause = format!("This line is in {currency}, but the account is in {}.", self.currency);
            return Err(row.build_error(&CURRENCY, cause));
        }
        let amount = self.sign * self.read_amount(row)?;
        if amount.is_zero() {
            self.omit_row(row);
            return Ok(());
        }
        let get_code = |field: &Field| row.get_text(field).map(|text| shorten(text, MAX_REFERENCE_LENGTH));
        let description = shorten(&description, MAX_DESCRIPTION_LENGTH);
        self.lines.push(StatementLine {
            date,
            amount,
            description,
            reference: get_code(&REFERENCE),
            external_id: get_code(&BANK_ID),
        });
        // A balance only checks the lines, so one that can't be read does not stop the import.
        self.balances.push(row.get_amount(&BALANCE, self.currency).ok().flatten().map(|balance| self.sign * balance));
        self.can_continue = true;
        Ok(())
    }

    fn read_amount(&self, row: Row) -> Result<Decimal, RowError> {
        if row.has_column(&DEBIT) && row.has_column(&CREDIT) {
            return match (row.get_amount(&DEBIT, self.currency)?, row.get_amount(&CREDIT, self.currency)?) {
                (None, None) => Err(row.build_error(&DEBIT, "This row has neither money out nor money in.")),
                (Some(debit), Some(credit)) if !debit.is_zero() && !credit.is_zero() => {
                    Err(row.build_error(&CREDIT, "This row has both money out and money in. Keep one."))
                }
                (debit, credit) => {
                    Ok(self.credit_sign * credit.unwrap_or_default() - self.debit_sign * debit.unwrap_or_default())
                }
            };
        }
        let amount = row.require(&AMOUNT, row.get_amount(&AMOUNT, self.currency)?)?;
        if !row.has_column(&INDICATOR) || amount.is_zero() {
            return Ok(amount);
        }
        let indicator = row.require(&INDICATOR, row.get_text(&INDICATOR))?;
        let refuse = |cause: &str| Err(row.build_error(&INDICATOR, format!("{} {cause}", quote(indicator))));
        match parse_direction(indicator) {
            Some(Direction::Out) => Ok(-amount.abs()),
            Some(Direction::In) if amount.is_sign_positive() => Ok(amount),
            Some(Direction::In) => refuse("means money in, but the amount is negative."),
            None => refuse("is not a debit or credit mark such as DR or CR."),
        }
    }

    /// Whether the row states a balance, or a line that the bank has not booked.
    fn is_omitted(row: Row) -> bool {
        let is_unbooked = |status| is_listed(status, UNBOOKED_STATUSES);
        let is_incomplete = row.get_date(&DATE).is_err() || row.get_text(&DATE).is_some() != has_amount(row);
        let mentions_balance = || {
            let text = normalize_keyword(&row.join_cells());
            BALANCE_WORDS.iter().any(|word| text.contains(word))
        };
        row.get_text(&STATUS).or(row.get_text(&DATE)).is_some_and(is_unbooked)
            || (is_incomplete && mentions_balance() && !has_unreadable_digits(row))
            || has_label(row, OPENING_LABELS)
            || has_label(row, CLOSING_LABELS)
    }

    fn omit_row(&mut self, row: Row) {
        self.can_continue = false;
        self.omitted_rows.push(format!("Row {}", row.number()), shorten(&row.join_cells(), MAX_DISPLAYED_LENGTH));
    }
}

/// A mistyped date, as opposed to a label in the date's column.
fn has_unreadable_digits(row: Row) -> bool {
    row.get_date(&DATE).is_err() && row.get_text(&DATE).is_some_and(|text| text.starts_with(char::is_numeric))
}

fn has_amount(row: Row) -> bool {
    [&AMOUNT, &DEBIT, &CREDIT].iter().any(|field| row.get_text(field).is_some())
}

fn has_label(row: Row, labels: &str) -> bool {
    [&DESCRIPTION, &PAYEE, &REFERENCE]
        .iter()
        .filter_map(|field| row.get_text(field))
        .any(|text| is_listed(text, labels))
}

/// `phrases` are separated by commas.
fn is_listed(text: &str, phrases: &str) -> bool {
    let keyword = normalize_keyword(text);
    phrases.split(',').any(|phrase| phrase == keyword)
}
