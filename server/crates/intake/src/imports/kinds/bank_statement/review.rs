//! What the preview says about a statement's new lines and its balance.

use std::collections::HashSet;

use chrono::NaiveDate;
use ledgerspan_books::banking::{BankAccount, BankAccountKind};
use ledgerspan_domain::{
    bank_statement::{StatedBalance, StatementLine},
    calendar::format_date,
    currency::Currency,
};
use rust_decimal::Decimal;

use crate::imports::preview::{ImportSection, ImportTotal};

/// With fewer lines, their directions say nothing about the file.
const MIN_SIGN_CHECK_LINE_COUNT: usize = 3;

pub fn sum_directions(lines: &[StatementLine], currency: Currency) -> Vec<ImportTotal> {
    let amounts = lines.iter().map(|line| line.amount);
    vec![
        ImportTotal::amount("Money in", amounts.clone().filter(Decimal::is_sign_positive).sum(), currency),
        ImportTotal::amount("Money out", amounts.filter(Decimal::is_sign_negative).sum::<Decimal>().abs(), currency),
    ]
}

pub fn check_signs(lines: &[StatementLine], account: &BankAccount) -> ImportSection {
    let mut section = ImportSection::warning(
        "Check the signs",
        "If the file shows money out as positive, flip the signs or choose the column with the debit or credit mark.",
    );
    let inflow_count = lines.iter().filter(|line| line.amount.is_sign_positive()).count();
    let is_unusual = match account.kind {
        BankAccountKind::Bank => inflow_count == lines.len(),
        BankAccountKind::CreditCard => 2 * inflow_count > lines.len(),
    };
    if is_unusual && lines.len() >= MIN_SIGN_CHECK_LINE_COUNT {
        section.push("Read as money in", format!("{inflow_count} of {} lines", lines.len()));
    }
    section
}

/// `is_new` has one item for each of `file_lines`.
pub fn list_possible_duplicates(
    stored_lines: &[StatementLine],
    file_lines: &[StatementLine],
    is_new: &[bool],
    currency: Currency,
) -> ImportSection {
    let mut section = ImportSection::warning(
        "Possible duplicates",
        "The account has lines of the same date and amount with another description. These are added; exclude any duplicate.",
    );
    let lines = file_lines.iter().zip(is_new);
    let mut keys: HashSet<_> = stored_lines.iter().map(|line| (line.date, line.amount)).collect();
    for (line, _) in lines.clone().filter(|(_, is_new)| !**is_new) {
        keys.remove(&(line.date, line.amount));
    }
    for (line, _) in lines.filter(|(line, is_new)| **is_new && keys.contains(&(line.date, line.amount))) {
        push_line(&mut section, line, currency);
    }
    section
}

pub fn list_reconciled_period_lines(
    lines: &[StatementLine],
    reconciled_date: Option<NaiveDate>,
    currency: Currency,
) -> ImportSection {
    let mut section = ImportSection::warning(
        "Lines in a reconciled period",
        "They are added as unmatched. Exclude any that the finished reconciliation already covers.",
    );
    for line in lines.iter().filter(|line| reconciled_date.is_some_and(|date| line.date <= date)) {
        push_line(&mut section, line, currency);
    }
    section
}

/// Has items when `stated` can't be adopted. `expected` is the balance that the lines give, if that is known.
pub fn check_balance(stated: StatedBalance, expected: Option<Decimal>, currency: Currency) -> ImportSection {
    let mut section = ImportSection::warning(
        "The closing balance disagrees with the lines",
        "The lines are imported, but this balance is not used. Check that no line is missing and that the signs are right.",
    );
    let stated_currency = stated.currency.unwrap_or(currency);
    if stated_currency != currency || expected.is_some_and(|expected| expected != stated.closing) {
        section.push(format!("Stated for {}", format_date(stated.date)), stated_currency.format_amount(stated.closing));
        if let Some(expected) = expected {
            section.push("From the lines", currency.format_amount(expected));
        }
    }
    section
}

fn push_line(section: &mut ImportSection, line: &StatementLine, currency: Currency) {
    section.push(&line.description, format!("{} | {}", format_date(line.date), currency.format_amount(line.amount)));
}
