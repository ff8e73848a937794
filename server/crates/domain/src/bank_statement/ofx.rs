//! Bank and card statements in OFX 1, OFX 2 and QFX.

use chrono::NaiveDate;
use rust_decimal::Decimal;

use super::{
    AccountStatement, StatedBalance, StatementEntry, StatementError, StatementLine, join_description, markup::Element,
};
use crate::{
    currency::Currency,
    parsing::{
        date::{DateOrder, parse_date},
        number::{DecimalSeparator, parse_number},
    },
};

/// Transaction types that are always money out.
const WITHDRAWAL_TYPES: [&str; 6] = ["DEBIT", "CHECK", "FEE", "SRVCHG", "DIRECTDEBIT", "CASH"];

pub fn read_statements(root: &Element) -> Result<Vec<AccountStatement>, StatementError> {
    root.list_descendants(&["STMTRS", "CCSTMTRS"]).into_iter().map(read_statement).collect()
}

fn read_statement(statement: &Element) -> Result<AccountStatement, StatementError> {
    let currency = statement.find_text(&["CURDEF"]).and_then(|code| code.parse().ok());
    let transactions = statement.list_descendants(&["STMTTRN"]);
    let entries = transactions.iter().zip(1..).map(|(transaction, number)| read_entry(transaction, number, currency));
    let mut entries: Vec<StatementEntry> = entries.collect::<Result<_, _>>()?;

    // Some banks write no signs, and give the direction only by the type.
    if entries.iter().all(|entry| entry.line.amount >= Decimal::ZERO) {
        for (entry, transaction) in entries.iter_mut().zip(&transactions) {
            if transaction.find_text(&["TRNTYPE"]).is_some_and(|kind| WITHDRAWAL_TYPES.contains(&kind)) {
                entry.line.amount = Decimal::ZERO - entry.line.amount;
            }
        }
    }
    Ok(AccountStatement {
        account_number: statement.find_text(&["ACCTID"]).unwrap_or_default().to_owned(),
        entries,
        balance: read_balance(statement, currency),
    })
}

fn read_entry(
    transaction: &Element,
    number: usize,
    statement_currency: Option<Currency>,
) -> Result<StatementEntry, StatementError> {
    let invalid = |field| StatementError::InvalidField { number, line_number: transaction.line_number, field };
    if transaction.find_descendant(&["STMTTRN"]).is_some() {
        return Err(invalid("end tag"));
    }
    let find_value = |name| transaction.find_text(&[name]);
    let line = StatementLine {
        date: find_value("DTPOSTED").and_then(parse_timestamp).ok_or(invalid("date"))?,
        amount: find_value("TRNAMT").and_then(parse_amount).ok_or(invalid("amount"))?,
        description: join_description(["NAME", "MEMO"].into_iter().filter_map(find_value)),
        reference: ["CHECKNUM", "REFNUM"].into_iter().filter_map(find_value).find(|text| *text != "0").map(Into::into),
        external_id: find_value("FITID").map(str::to_owned),
    };
    // `ORIGCURRENCY` marks an amount that is already converted, and `CURRENCY` one that is not.
    let currency = transaction.find_text(&["CURRENCY", "CURSYM"]).and_then(|code| code.parse().ok());
    Ok(StatementEntry { line, currency: currency.or(statement_currency), is_booked: true })
}

fn read_balance(statement: &Element, currency: Option<Currency>) -> Option<StatedBalance> {
    Some(StatedBalance {
        date: parse_timestamp(statement.find_text(&["LEDGERBAL", "DTASOF"])?)?,
        closing: parse_amount(statement.find_text(&["LEDGERBAL", "BALAMT"])?)?,
        opening: None,
        currency,
    })
}

/// The date of `20260331120000.000[-5:EST]`.
fn parse_timestamp(text: &str) -> Option<NaiveDate> {
    parse_date(text.get(..8)?, DateOrder::YearFirst)
}

/// OFX allows either decimal mark, so the last mark starts the decimals.
fn parse_amount(text: &str) -> Option<Decimal> {
    let separator = if text.rfind(',') > text.rfind('.') { DecimalSeparator::Comma } else { DecimalSeparator::Point };
    parse_number(text, separator).map(|number| number.value)
}
