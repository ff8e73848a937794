//! Bank statements: the OFX and camt.053 formats, and the rules that every format shares.

mod balance;
mod camt;
mod direction;
mod duplicates;
mod markup;
mod ofx;
#[cfg(test)]
mod tests;

use chrono::NaiveDate;
use rust_decimal::Decimal;

pub use self::{
    balance::{StatedBalance, derive_stated_balance},
    direction::{Direction, find_column_sign, parse_direction},
    duplicates::mark_new_lines,
};
use crate::{currency::Currency, parsing::text::normalize_keyword};

/// Each statement is compared with every account before it, and the user chooses among them.
const MAX_ACCOUNT_COUNT: usize = 200;

#[derive(Clone, Debug, Default, PartialEq)]
pub struct StatementLine {
    pub date: NaiveDate,
    /// Positive for money in.
    pub amount: Decimal,
    pub description: String,
    pub reference: Option<String>,
    /// The bank's identifier of the transaction.
    pub external_id: Option<String>,
}

/// What an OFX or camt.053 file holds for one account.
#[derive(Debug, Default, PartialEq)]
pub struct AccountStatement {
    pub account_number: String,
    pub entries: Vec<StatementEntry>,
    pub balance: Option<StatedBalance>,
}

#[derive(Debug, PartialEq)]
pub struct StatementEntry {
    pub line: StatementLine,
    pub currency: Option<Currency>,
    pub is_booked: bool,
}

#[derive(Debug, PartialEq, thiserror::Error)]
pub enum StatementError {
    #[error("Line {line_number} of this file is not valid OFX or XML. Download the statement again.")]
    Malformed { line_number: usize },
    #[error("This file ends before the statement does. Download it again.")]
    Truncated,
    #[error("This statement holds too much to import at once. Download it for a shorter period.")]
    TooLarge,
    #[error("This file holds no bank or card statement. Choose a CSV, XLSX, OFX, QFX or camt.053 statement.")]
    NoStatement,
    #[error("Transaction {number}, at line {line_number} of the file, has no valid {field}.")]
    InvalidField { number: usize, line_number: usize, field: &'static str },
}

/// Whether `text` is OFX or XML instead of delimited text.
pub fn is_markup(text: &str) -> bool {
    let text = text.trim_start();
    text.starts_with('<') || text.starts_with("OFXHEADER")
}

/// Reads an OFX, QFX or camt.053 file. Consecutive statements of one account are joined.
pub fn parse_statements(text: &str) -> Result<Vec<AccountStatement>, StatementError> {
    let root = markup::parse_markup(text)?;
    let mut statements: Vec<AccountStatement> = Vec::new();
    for statement in ofx::read_statements(&root)?.into_iter().chain(camt::read_statements(&root)?) {
        match statements.iter_mut().find(|known| known.account_number == statement.account_number) {
            Some(known) => {
                known.entries.extend(statement.entries);
                known.balance = known.balance.into_iter().chain(statement.balance).reduce(StatedBalance::join);
            }
            None => statements.push(statement),
        }
        if statements.len() > MAX_ACCOUNT_COUNT {
            return Err(StatementError::TooLarge);
        }
    }
    if statements.is_empty() { Err(StatementError::NoStatement) } else { Ok(statements) }
}

/// Joins a name and its details, without a part that another part repeats.
pub fn join_description<'a>(parts: impl IntoIterator<Item = &'a str>) -> String {
    let mut kept_parts: Vec<(&str, String)> = Vec::new();
    for part in parts {
        let keyword = normalize_keyword(part);
        if !part.is_empty() && !kept_parts.iter().any(|(_, kept)| kept.contains(&keyword)) {
            kept_parts.retain(|(_, kept)| !keyword.contains(kept));
            kept_parts.push((part, keyword));
        }
    }
    kept_parts.iter().map(|(part, _)| *part).collect::<Vec<_>>().join(" ")
}
