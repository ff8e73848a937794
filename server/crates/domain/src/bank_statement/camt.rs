//! ISO 20022 camt.053 statements, in every version.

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

const UNBOOKED_STATUSES: [&str; 3] = ["PDNG", "INFO", "FUTR"];
/// A batch booking can have thousands of transactions.
const MAX_DETAIL_COUNT: usize = 20;

pub fn read_statements(root: &Element) -> Result<Vec<AccountStatement>, StatementError> {
    root.list_descendants(&["Stmt"]).into_iter().map(read_statement).collect()
}

fn read_statement(statement: &Element) -> Result<AccountStatement, StatementError> {
    let account_number =
        statement.find_text(&["Acct", "Id", "IBAN"]).or_else(|| statement.find_text(&["Acct", "Id", "Othr", "Id"]));
    let entries = statement.list_descendants(&["Ntry"]).into_iter().zip(1..);
    Ok(AccountStatement {
        account_number: account_number.unwrap_or_default().to_owned(),
        entries: entries.map(|(entry, number)| read_entry(entry, number)).collect::<Result<_, _>>()?,
        balance: read_balance(statement),
    })
}

fn read_entry(entry: &Element, number: usize) -> Result<StatementEntry, StatementError> {
    let invalid = |field| StatementError::InvalidField { number, line_number: entry.line_number, field };
    let (amount, currency) = read_amount(entry).ok_or(invalid("amount with its credit or debit mark"))?;
    let status = entry.find_child("Sts").and_then(|status| status.get_text().or_else(|| status.find_text(&["Cd"])));
    let is_booked = status.is_none_or(|status| !UNBOOKED_STATUSES.contains(&status));
    let date = ["BookgDt", "ValDt"].into_iter().find_map(|name| read_date(entry.find_child(name)?));

    let counterparty = if amount < Decimal::ZERO { "Cdtr" } else { "Dbtr" };
    let name = entry.find_text(&["RltdPties", counterparty, "Nm"]);
    let details = entry.list_descendants(&["Ustrd", "AddtlTxInf", "AddtlNtryInf"]);
    let details = details.into_iter().filter_map(Element::get_text).take(MAX_DETAIL_COUNT);
    let reference = entry.find_text(&["CdtrRefInf", "Ref"]).or_else(|| entry.find_text(&["EndToEndId"]));
    let line = StatementLine {
        // An entry that is not booked need not have a date, and is not imported.
        date: if is_booked { date.ok_or(invalid("booking date"))? } else { date.unwrap_or_default() },
        amount,
        description: join_description(name.into_iter().chain(details)),
        reference: reference.filter(|text| *text != "NOTPROVIDED").map(str::to_owned),
        external_id: entry.find_child("AcctSvcrRef").and_then(Element::get_text).map(str::to_owned),
    };
    Ok(StatementEntry { line, currency, is_booked })
}

fn read_balance(statement: &Element) -> Option<StatedBalance> {
    let balances = statement.list_descendants(&["Bal"]);
    let find_balance = |codes: &[&str]| {
        balances.iter().find(|balance| balance.find_text(&["Tp", "Cd"]).is_some_and(|code| codes.contains(&code)))
    };
    let closing_balance = find_balance(&["CLBD"])?;
    let (closing, currency) = read_amount(closing_balance)?;
    Some(StatedBalance {
        date: read_date(closing_balance.find_child("Dt")?)?,
        closing,
        opening: find_balance(&["OPBD", "PRCD"]).and_then(|balance| read_amount(balance)).map(|(amount, _)| amount),
        currency,
    })
}

/// The indicator gives the direction of the booking itself, also for a reversal.
fn read_amount(parent: &Element) -> Option<(Decimal, Option<Currency>)> {
    let element = parent.find_child("Amt")?;
    let magnitude = parse_number(element.get_text()?, DecimalSeparator::Point)?.value.abs();
    let amount = match parent.find_child("CdtDbtInd")?.get_text()? {
        "CRDT" => magnitude,
        "DBIT" => Decimal::ZERO - magnitude,
        _ => return None,
    };
    Some((amount, element.currency_code.as_ref().and_then(|code| code.parse().ok())))
}

fn read_date(parent: &Element) -> Option<NaiveDate> {
    let text = parent.find_text(&["Dt"]).or_else(|| parent.find_text(&["DtTm"]))?;
    parse_date(text.get(..10)?, DateOrder::YearFirst)
}
