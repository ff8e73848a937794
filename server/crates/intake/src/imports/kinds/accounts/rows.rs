//! Reads the rows of a chart of accounts.

use std::collections::HashMap;

use ledgerspan_domain::{
    account::{AccountSubtype, AccountType},
    parsing::{
        account::{parse_subtype, parse_type},
        text::normalize_name,
    },
};
use ledgerspan_platform::http::{Code, Memo, Name};

use crate::imports::{
    refusal::{Refusal, RowError},
    table::{Field, Row, Table, ValueType, quote},
};

const MAX_ACCOUNT_COUNT: usize = 5_000;

pub const CODE: Field = Field::new("code", "Code", ValueType::Code, "The account's number, unique in the entity.")
    .with_synonyms(
        "account code, account number, account no, gl code, nominal code, number, no, kontonummer, konto, account",
    );
pub const NAME: Field = Field::new("name", "Name", ValueType::Text, "The name in reports.")
    .with_synonyms("account name, full name, title, bezeichnung, libelle, nombre, naam, account, description");
pub const TYPE: Field = Field::new("type", "Type", ValueType::Text, "Asset, liability, equity, income or expense.")
    .with_synonyms("account type, kontoart, typ, tipo, category");
pub const SUBTYPE: Field =
    Field::new("subtype", "Subtype", ValueType::Text, "Such as Cash or Cost of sales. Without it, the name decides.")
        .with_synonyms("account subtype");
pub const PARENT: Field = Field::new("parent", "Parent", ValueType::Code, "The code of the account above it.")
    .with_synonyms("parent code, parent account, subaccount of");
pub const DESCRIPTION: Field = Field::new("description", "Description", ValueType::Text, "What the account is for.");

pub struct FileAccount {
    pub row_number: u32,
    pub code: Code,
    pub name: Name,
    pub account_type: AccountType,
    pub subtype: Option<AccountSubtype>,
    /// What a type such as `Bank` or `Revenue` suggests. Unlike `subtype`, it does not have to match an existing account.
    pub implied_subtype: Option<AccountSubtype>,
    pub parent: Option<String>,
    pub description: Option<Memo>,
}

pub fn parse_accounts(table: &Table) -> Result<Vec<FileAccount>, Refusal> {
    if let Some(row) = table.list_rows().nth(MAX_ACCOUNT_COUNT) {
        return Err(row
            .build_error(&CODE, "A file can have at most 5,000 accounts. Split it into smaller files.")
            .into());
    }
    let mut row_numbers_by_code = HashMap::new();
    table.parse_rows(|row| {
        let account = parse_account(row)?;
        match row_numbers_by_code.insert(normalize_name(&account.code), row.number()) {
            Some(other_row) => Err(row.build_error(&CODE, format!("Row {other_row} has the same code."))),
            None => Ok(account),
        }
    })
}

fn parse_account(row: Row) -> Result<FileAccount, RowError> {
    let code = row.require_input(&CODE)?;
    let name = row.require_input(&NAME)?;
    let type_text = row.require(&TYPE, row.get_text(&TYPE))?;
    let (account_type, implied_subtype) = parse_type(type_text).ok_or_else(|| {
        let cause = format!("{} is not a type. Use asset, liability, equity, income or expense.", quote(type_text));
        row.build_error(&TYPE, cause)
    })?;
    let parse_own_subtype = |text| {
        parse_subtype(text).filter(|subtype| subtype.get_type() == account_type).ok_or_else(|| {
            let cause =
                format!("{} is not a subtype of {}. Leave it empty to have one chosen.", quote(text), quote(type_text));
            row.build_error(&SUBTYPE, cause)
        })
    };
    Ok(FileAccount {
        row_number: row.number(),
        code,
        name,
        account_type,
        subtype: row.get_text(&SUBTYPE).map(parse_own_subtype).transpose()?,
        implied_subtype,
        parent: row.get_text(&PARENT).map(str::to_owned),
        description: row.get_input(&DESCRIPTION)?,
    })
}
