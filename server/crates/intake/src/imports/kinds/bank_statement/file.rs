//! Reads a statement file of any format into a table, with the settings that its bank account remembers.

use ledgerspan_domain::{
    bank_statement::{AccountStatement, Direction, StatementEntry, is_markup, parse_direction, parse_statements},
    currency::Currency,
    parsing::{date::DateOrder, number::DecimalSeparator, text::normalize_keyword},
};
use ledgerspan_platform::error::ApiResult;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};

use super::{
    SCHEMA,
    fields::*,
    rows::{FileStatement, parse_statement},
};
use crate::imports::{
    refusal::{FileError, ImportQuestion, ImportQuestionOption, Refusal},
    table::{Column, ReadOptions, Table, decode_text},
};

const DAY_FIRST_WORDS: [&str; 7] = ["buchung", "datum", "wertstellung", "operation", "comptab", "valeur", "fecha"];

/// The user's choices for files whose columns are `column_names`.
#[derive(Clone, Debug, Default, Serialize, Deserialize)]
pub struct ImportSettings {
    column_names: Vec<String>,
    header_row: Option<u32>,
    mapping: Option<Vec<(String, usize)>>,
    date_order: Option<DateOrder>,
    decimal_separator: Option<DecimalSeparator>,
    flips_signs: bool,
}

pub struct StatementFile {
    pub statement: FileStatement,
    /// Absent for OFX and camt.053.
    pub settings: Option<ImportSettings>,
}

pub fn read_statement_file(
    bytes: &[u8],
    options: &ReadOptions,
    currency: Currency,
) -> ApiResult<(Table, StatementFile)> {
    let text = if infer::archive::is_zip(bytes) { None } else { decode_text(bytes).ok() };
    match text.filter(|text| is_markup(text)) {
        Some(text) => read_markup(&text, options, currency).map_err(|refusal| refusal.into_api_error(None)),
        None => read_table(bytes, options, currency),
    }
}

fn read_table(bytes: &[u8], options: &ReadOptions, currency: Currency) -> ApiResult<(Table, StatementFile)> {
    let read =
        |options: &ReadOptions| Table::read(bytes, &SCHEMA, options).map_err(|refusal| refusal.into_api_error(None));
    let mut table = read(&ReadOptions { sheet: options.sheet.clone(), ..ReadOptions::default() })?;
    let column_names: Vec<String> = table.columns().iter().map(|column| column.name.clone()).collect();
    let saved = options.saved_settings.clone().and_then(|value| serde_json::from_value::<ImportSettings>(value).ok());
    let saved = saved.filter(|saved| saved.column_names == column_names).unwrap_or_default();

    // Title rows vary between files, so a header row that was detected is not remembered.
    let header_row = options.header_row.or(saved.header_row).filter(|row| Some(*row) != table.header_row_number());
    let settings = ImportSettings {
        column_names,
        header_row,
        mapping: options.mapping.clone().or(saved.mapping),
        date_order: options.date_order.or(saved.date_order),
        decimal_separator: options.decimal_separator.or(saved.decimal_separator),
        flips_signs: options.flips_signs.unwrap_or(saved.flips_signs),
    };
    if settings.header_row.is_some() || settings.mapping.is_some() {
        let header_row = settings.header_row.or(table.header_row_number());
        // One table can take the whole memory budget.
        drop(table);
        table = read(&ReadOptions { header_row, mapping: settings.mapping.clone(), ..options.clone() })?;
    }
    if settings.mapping.is_none()
        && let Some(index) = find_indicator_column(&table)
    {
        table.assign_column(index, &INDICATOR);
    }
    if settings.mapping.is_none()
        && let Some(index) = find_currency_column(&table)
    {
        table.assign_column(index, &CURRENCY);
    }
    table.flips_signs = settings.flips_signs;

    // An earlier answer settles a question, but never overrides what this file's values show.
    let prepared = match table.prepare(options) {
        Err(Refusal::Questions(questions)) => {
            let date_order = settings.date_order.or(find_language_date_order(&table));
            table.prepare(&answer_questions(options, &ImportSettings { date_order, ..settings.clone() }, &questions))
        }
        other => other,
    };
    match prepared.and_then(|()| parse_statement(&table, currency)) {
        Ok(statement) => Ok((table, StatementFile { statement, settings: Some(settings) })),
        Err(refusal) => Err(refusal.into_api_error(Some(&table))),
    }
}

/// German, French, Spanish and Dutch statements put the day first.
fn find_language_date_order(table: &Table) -> Option<DateOrder> {
    let name = normalize_keyword(&table.find_column(&DATE)?.name);
    DAY_FIRST_WORDS.iter().any(|word| name.contains(word)).then_some(DateOrder::DayFirst)
}

fn answer_questions(options: &ReadOptions, settings: &ImportSettings, questions: &[ImportQuestion]) -> ReadOptions {
    let is_asked = |parameter: &str| questions.iter().any(|question| question.parameter == parameter);
    ReadOptions {
        date_order: options.date_order.or(settings.date_order.filter(|_| is_asked("dateOrder"))),
        decimal_separator: options
            .decimal_separator
            .or(settings.decimal_separator.filter(|_| is_asked("decimalSeparator"))),
        ..options.clone()
    }
}

/// A column of currency codes that its name alone does not settle: two columns have the name, or it is `Valuta`, which
/// is a currency in Dutch and a date in German.
fn find_currency_column(table: &Table) -> Option<usize> {
    let holds_codes = |column: &&Column| {
        let name = normalize_keyword(&column.name);
        let mut names = CURRENCY.synonyms.split(',').map(str::trim).chain([CURRENCY.key, "valuta"]);
        column.field().is_none()
            && names.any(|known_name| known_name == name)
            && table.list_rows().filter_map(|row| row.read_text(column)).any(|text| text.parse::<Currency>().is_ok())
    };
    let column = table.columns().iter().find(holds_codes).filter(|_| table.find_column(&CURRENCY).is_none());
    column.map(|column| column.index)
}

/// When no amount has a sign: a column of any name, such as `Type`, that holds only debit and credit marks.
fn find_indicator_column(table: &Table) -> Option<usize> {
    let amount_column = table.find_column(&AMOUNT).filter(|_| table.find_column(&INDICATOR).is_none())?;
    let rows = table.list_rows().filter(|row| row.read_text(amount_column).is_some());
    if rows.clone().filter_map(|row| row.read_text(amount_column)).any(|text| text.contains(['-', '−', '('])) {
        return None;
    }
    let holds_marks = |column: &&Column| {
        let mut directions = rows.clone().map(|row| row.read_text(column).and_then(parse_direction));
        column.field().is_none()
            && directions.clone().all(|direction| direction.is_some())
            && directions.any(|direction| direction == Some(Direction::Out))
    };
    table.columns().iter().find(holds_marks).map(|column| column.index)
}

/// Each transaction becomes a row, so that it is checked and previewed like a row of any other file.
fn read_markup(text: &str, options: &ReadOptions, currency: Currency) -> Result<(Table, StatementFile), Refusal> {
    let statements = parse_statements(text).map_err(FileError::Statement)?;
    let AccountStatement { entries, mut balance, .. } = choose_statement(statements, options.sheet.as_deref())?;
    let build_row = |StatementEntry { line, currency, is_booked }: StatementEntry| {
        vec![
            line.date.to_string(),
            line.description,
            line.amount.to_string(),
            currency.map(|currency| currency.to_string()).unwrap_or_default(),
            line.reference.unwrap_or_default(),
            if is_booked { "Booked" } else { "Pending" }.to_owned(),
            line.external_id.unwrap_or_default(),
        ]
    };
    if !entries.iter().any(|entry| entry.is_booked) {
        return Err(FileError::NoTransactions.into());
    }
    let fields = &[DATE, DESCRIPTION, AMOUNT, CURRENCY, REFERENCE, STATUS, BANK_ID];
    let mut table = Table::from_rows(&SCHEMA, fields, entries.into_iter().map(build_row))?;
    table.flips_signs = options.flips_signs.unwrap_or_default();
    if let Some(balance) = balance.as_mut().filter(|_| table.flips_signs) {
        balance.closing = Decimal::ZERO - balance.closing;
        balance.opening = balance.opening.map(|opening| Decimal::ZERO - opening);
    }
    let statement = FileStatement { balance, ..parse_statement(&table, currency)? };
    Ok((table, StatementFile { statement, settings: None }))
}

/// Taking the first of several accounts could put its lines into the wrong bank account.
fn choose_statement(mut statements: Vec<AccountStatement>, number: Option<&str>) -> Result<AccountStatement, Refusal> {
    let chosen_index = statements.iter().position(|statement| Some(statement.account_number.as_str()) == number);
    if let Some(index) = chosen_index.or((statements.len() == 1).then_some(0)) {
        return Ok(statements.swap_remove(index));
    }
    let build_option = |statement: AccountStatement| ImportQuestionOption {
        label: format!("Account {}", statement.account_number),
        value: statement.account_number,
        readings: Vec::new(),
    };
    Err(Refusal::Questions(vec![ImportQuestion {
        parameter: "sheet",
        prompt: "Which account do you want to import?".into(),
        explanation: "The file has statements of several accounts. Each is imported on its own.".into(),
        examples: Vec::new(),
        options: statements.into_iter().map(build_option).collect(),
    }]))
}
