//! Groups the rows of a journal file into entries.

use std::collections::HashMap;

use aws_lc_rs::digest::{Context, SHA256};
use chrono::NaiveDate;
use ledgerspan_books::ledger::MAX_LINE_COUNT;
use ledgerspan_domain::{
    balancing::is_within_tolerance, calendar::format_date, currency::Currency, parsing::text::normalize_name,
};
use ledgerspan_platform::http::{Memo, Name, Quantity};
use rust_decimal::Decimal;

use super::fields::*;
use crate::imports::{
    refusal::{Refusal, RowError, RowErrors},
    table::{Row, Table, quote},
};

pub struct FileEntry {
    pub row_number: u32,
    pub reference: String,
    pub date: NaiveDate,
    /// Never empty, and without lines of zero.
    pub lines: Vec<FileLine>,
    pub content_hash: Vec<u8>,
}

pub struct FileLine {
    pub row_number: u32,
    pub account: String,
    /// Positive for a debit and negative for a credit.
    pub amount: Decimal,
    pub memo: Option<String>,
    /// In the order of `DIMENSION_FIELDS`.
    pub dimension_names: [Option<Box<str>>; 4],
    pub quantity: Option<Decimal>,
}

impl FileEntry {
    pub fn sum_debits(&self) -> Decimal {
        self.lines.iter().map(|line| line.amount.max(Decimal::ZERO)).sum()
    }

    /// Debits less credits.
    pub fn get_difference(&self) -> Decimal {
        self.lines.iter().map(|line| line.amount).sum()
    }
}

#[derive(Default)]
struct EntryGrouper {
    entries: Vec<FileEntry>,
    indexes_by_reference: HashMap<String, usize>,
    previous_index: Option<usize>,
}

/// Returns the entries by date, and in the file's order within a date.
pub fn parse_entries(table: &Table, currency: Currency) -> Result<Vec<FileEntry>, Refusal> {
    let mut grouper = EntryGrouper::default();
    table.parse_rows(|row| {
        let entry = grouper.find_entry(row)?;
        let line = parse_line(row, currency)?;
        if !line.amount.is_zero() {
            entry.lines.push(line);
        }
        if entry.lines.len() == MAX_LINE_COUNT + 1 {
            return Err(row.build_error(&ENTRY, "An entry can have at most 1,000 lines. Split it into smaller ones."));
        }
        Ok(())
    })?;

    let mut entries = grouper.entries;
    entries.retain(|entry| !entry.lines.is_empty());
    check_balances(table, &entries, currency)?;
    entries.sort_by_key(|entry| entry.date);
    for entry in &mut entries {
        entry.lines.shrink_to_fit();
        entry.content_hash = hash_content(entry);
    }
    Ok(entries)
}

impl EntryGrouper {
    /// Journal reports give the number and the date only on an entry's first row.
    fn find_entry(&mut self, row: Row) -> Result<&mut FileEntry, RowError> {
        let reference = row.get_input::<Name>(&ENTRY)?.map(String::from);
        let date = row.get_date(&DATE)?;
        let known_index = match &reference {
            Some(reference) => self.indexes_by_reference.get(reference).copied(),
            None => self.previous_index.filter(|_| date.is_none()),
        };
        let index = match known_index {
            Some(index) => index,
            None => self.add_entry(row, row.require(&ENTRY, reference)?, row.require(&DATE, date)?),
        };
        self.previous_index = Some(index);

        let entry = &mut self.entries[index];
        if date.is_some_and(|date| date != entry.date) {
            let (reference, date, row_number) = (quote(&entry.reference), format_date(entry.date), entry.row_number);
            let cause = format!("Entry {reference} is dated {date} in row {row_number}. An entry has one date.");
            return Err(row.build_error(&DATE, cause));
        }
        Ok(entry)
    }

    fn add_entry(&mut self, row: Row, reference: String, date: NaiveDate) -> usize {
        let index = self.entries.len();
        self.indexes_by_reference.insert(reference.clone(), index);
        self.entries.push(FileEntry {
            row_number: row.number(),
            reference,
            date,
            lines: Vec::with_capacity(2),
            content_hash: vec![],
        });
        index
    }
}

fn parse_line(row: Row, currency: Currency) -> Result<FileLine, RowError> {
    if let Some(row_currency) = row.get_currency(&CURRENCY)?.filter(|row_currency| *row_currency != currency) {
        let cause = format!(
            "This row is in {row_currency}, and entries are imported in {currency}. If its amounts are already in \
             {currency}, don't import this column."
        );
        return Err(row.build_error(&CURRENCY, cause));
    }
    let mut dimension_names: [Option<Box<str>>; 4] = Default::default();
    for (name, (_, field)) in dimension_names.iter_mut().zip(&DIMENSION_FIELDS) {
        *name = row.get_input::<Name>(field)?.map(|name| name.as_str().into());
    }
    Ok(FileLine {
        row_number: row.number(),
        account: row.require_input::<Name>(&ACCOUNT)?.into(),
        amount: parse_amount(row, currency)?,
        memo: row.get_input::<Memo>(&MEMO)?.map(String::from),
        dimension_names,
        quantity: row.get_number::<Quantity>(&QUANTITY)?.map(|quantity| quantity.abs()),
    })
}

pub fn parse_amount(row: Row, currency: Currency) -> Result<Decimal, RowError> {
    if !row.has_column(&DEBIT) || !row.has_column(&CREDIT) {
        return row.require(&AMOUNT, row.get_amount(&AMOUNT, currency)?);
    }
    match (row.get_amount(&DEBIT, currency)?, row.get_amount(&CREDIT, currency)?) {
        (None, None) => Err(row.build_error(&DEBIT, "This row has neither a debit nor a credit.")),
        (Some(debit), Some(credit)) if !debit.is_zero() && !credit.is_zero() => {
            Err(row.build_error(&CREDIT, "This row has both a debit and a credit. Put each on a row of its own."))
        }
        (debit, credit) => Ok(debit.unwrap_or_default() - credit.unwrap_or_default()),
    }
}

fn check_balances(table: &Table, entries: &[FileEntry], currency: Currency) -> Result<(), Refusal> {
    let amount_field = if table.find_column(&DEBIT).is_some() { &DEBIT } else { &AMOUNT };
    let mut errors = RowErrors::default();
    for entry in entries.iter().filter(|entry| !is_within_tolerance(entry.get_difference())) {
        let (debits, difference) = (entry.sum_debits(), entry.get_difference());
        let cause = format!(
            "Entry {} is out of balance by {}: its debits are {} and its credits {}.",
            quote(&entry.reference),
            currency.format_amount(difference.abs()),
            currency.format_amount(debits),
            currency.format_amount(debits - difference),
        );
        errors.push(table.build_error(entry.row_number, amount_field, cause));
    }
    errors.into_conflict("entry_unbalanced")
}

/// Ignores the order of the lines and the spelling of their values, so that another export of the same entry is
/// recognized. Stored hashes depend on this form.
fn hash_content(entry: &FileEntry) -> Vec<u8> {
    let describe_line = |line: &FileLine| {
        let quantity = line.quantity.map(|quantity| quantity.normalize().to_string()).unwrap_or_default();
        let names =
            line.dimension_names.iter().map(Option::as_deref).chain([line.memo.as_deref(), Some(&line.account)]);
        let names: Vec<String> = names.map(|name| normalize_name(name.unwrap_or_default())).collect();
        format!("\n{}\t{quantity}\t{}", line.amount.normalize(), names.join("\t"))
    };
    let mut lines: Vec<String> = entry.lines.iter().map(describe_line).collect();
    lines.sort_unstable();

    let mut hash = Context::new(&SHA256);
    hash.update(entry.date.to_string().as_bytes());
    lines.iter().for_each(|line| hash.update(line.as_bytes()));
    hash.finish().as_ref().to_vec()
}
