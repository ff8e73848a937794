//! Imports a chart of accounts into an entity that already has one.

mod rows;

use std::collections::{HashMap, HashSet};

use actix_web::http::StatusCode;
use ledgerspan_books::accounts::{Account, AccountChanges, NewAccount, create_account, list_accounts, update_account};
use ledgerspan_domain::{
    account::{
        AccountSubtype::{AccumulatedDepreciation, FixedAsset},
        default_chart::DEFAULT_CHART,
        infer_subtype,
    },
    currency::Currency,
    parsing::text::normalize_name,
};
use ledgerspan_platform::{access::Permission, error::ApiError, transaction::WriteTransaction};
use uuid::Uuid;

use self::rows::*;
use crate::imports::{
    importer::{Definition, ImportContext, Importer, Outcome},
    lookup::{Match, RecordLookup},
    preview::ImportSection,
    refusal::{Refusal, RowErrors},
    table::{Schema, Table, quote},
};

/// Marks a default account that gave up its code. A nearby number could be another entity's code for something else,
/// and consolidation would then add the two.
const DISPLACED_CODE_SUFFIX: &str = "-D";

pub struct AccountImporter;

impl Importer for AccountImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Chart of accounts",
        description: "Add your own accounts beside the default ones.",
        record_names: ("account", "accounts"),
        permission: Permission::AccountsCreate,
        is_organization_wide: false,
        schema: Schema {
            fields: &[CODE, NAME, TYPE, SUBTYPE, PARENT, DESCRIPTION],
            required_sets: &[&[CODE, NAME, TYPE]],
            matrix_layout: None,
        },
        template: "code,name,type,subtype,parent\r\n\
                   1030,Payroll account,asset,cash,\r\n\
                   6700,Events,expense,,\r\n\
                   6710,Trade shows,expense,,6700\r\n",
    };
    type Record = FileAccount;

    fn parse_records(table: &Table, _: Currency) -> Result<Vec<FileAccount>, Refusal> {
        parse_accounts(table)
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        rows: Vec<FileAccount>,
    ) -> Result<Outcome, Refusal> {
        let entity_id = context.get_entity(tx)?.id;
        let existing_accounts = list_accounts(tx, &[entity_id]).await?;
        let (new_rows, displaced_accounts) = compare_charts(context.table, &rows, &existing_accounts)?;

        let file_codes = rows.iter().map(|row| row.code.to_string());
        let used_codes = file_codes.chain(existing_accounts.iter().map(|account| account.code.clone())).collect();
        let displaced = displace_accounts(tx, &displaced_accounts, &used_codes).await?;
        let imported_count = new_rows.len();
        let created = create_accounts(tx, context, entity_id, new_rows).await?;
        Ok(Outcome {
            imported_count,
            skipped_count: rows.len() - imported_count,
            sections: vec![displaced, created],
            ..Outcome::default()
        })
    }
}

/// Returns the rows to create, and the default accounts whose codes they take. A row is never merged into an account
/// of another name or type: the entries imported next would silently land in the wrong one.
fn compare_charts<'a>(
    table: &Table,
    rows: &'a [FileAccount],
    existing_accounts: &'a [Account],
) -> Result<(Vec<&'a FileAccount>, Vec<&'a Account>), Refusal> {
    let accounts_by_code: HashMap<String, &Account> =
        existing_accounts.iter().map(|account| (normalize_name(&account.code), account)).collect();
    let (mut new_rows, mut displaced_accounts, mut errors) = (Vec::new(), Vec::new(), RowErrors::default());
    for row in rows {
        match accounts_by_code.get(&normalize_name(&row.code)).copied() {
            None => new_rows.push(row),
            Some(account) if is_same_account(row, account) => {}
            Some(account) if is_unused_default(account) => {
                displaced_accounts.push(account);
                new_rows.push(row);
            }
            Some(account) => {
                let cause = format!(
                    "{} already belongs to {} ({}). Use another code, or edit that account to match this row.",
                    account.code,
                    quote(&account.name),
                    account.subtype.get_label(),
                );
                errors.push(table.build_error(row.row_number, &CODE, cause));
            }
        }
    }
    errors.into_result().map(|()| (new_rows, displaced_accounts))
}

fn is_same_account(row: &FileAccount, account: &Account) -> bool {
    normalize_name(&row.name) == normalize_name(&account.name)
        && row.account_type == account.account_type
        && row.subtype.is_none_or(|subtype| subtype == account.subtype)
}

fn is_unused_default(account: &Account) -> bool {
    !account.has_postings && DEFAULT_CHART.iter().any(|(code, name, ..)| *code == account.code && *name == account.name)
}

/// Only the code changes, so whatever refers to the account by ID or by system role keeps working.
async fn displace_accounts(
    tx: &mut WriteTransaction,
    accounts: &[&Account],
    used_codes: &HashSet<String>,
) -> Result<ImportSection, Refusal> {
    let mut section = ImportSection::warning(
        "Default accounts that get a new code",
        "Your file uses their codes for other accounts. They have no entries, and they keep their names.",
    );
    for account in accounts {
        tx.access().require(Permission::AccountsEdit)?;
        let mut code = account.code.clone();
        while used_codes.contains(&code) {
            code.push_str(DISPLACED_CODE_SUFFIX);
        }
        section.push(account.format_label(), format!("Becomes {code}"));
        let code = Some(code.parse().map_err(ApiError::invalid)?);
        update_account(tx, account.id, &AccountChanges { version: account.version, code, ..Default::default() })
            .await?;
    }
    Ok(section)
}

/// Creates the accounts in passes, so that a parent may come after its sub-accounts in the file.
async fn create_accounts(
    tx: &mut WriteTransaction,
    context: &ImportContext<'_>,
    entity_id: Uuid,
    mut pending_rows: Vec<&FileAccount>,
) -> Result<ImportSection, Refusal> {
    let mut section = ImportSection::new("New accounts", "The subtype decides where an account appears in statements.");
    let mut lookup = RecordLookup::default();
    for account in list_accounts(tx, &[entity_id]).await? {
        lookup.insert(account.id, Some(&account.code), &account.name);
    }
    let total_count = pending_rows.len();
    let mut errors = RowErrors::default();
    loop {
        let pending_keys: HashSet<String> =
            pending_rows.iter().flat_map(|row| [normalize_name(&row.code), normalize_name(&row.name)]).collect();
        let is_waiting =
            |row: &FileAccount| row.parent.as_deref().is_some_and(|text| pending_keys.contains(&normalize_name(text)));
        let ready_rows: Vec<&FileAccount> = pending_rows.extract_if(.., |row| !is_waiting(row)).collect();
        if ready_rows.is_empty() {
            break;
        }
        for row in ready_rows {
            context.progress.report("Creating accounts", section.item_count, total_count);
            match create_row_account(tx, entity_id, row, &lookup).await {
                Ok(account) => {
                    lookup.insert(account.id, Some(&account.code), &account.name);
                    section.push(account.format_label(), account.subtype.get_label());
                }
                Err(error) if error.status == StatusCode::UNPROCESSABLE_ENTITY && row.parent.is_some() => {
                    errors.push(context.table.build_error(row.row_number, &PARENT, error.body.message));
                }
                Err(error) => return Err(error.into()),
            }
        }
    }
    for row in pending_rows {
        let cause = "An account can't be under itself or one of its sub-accounts.";
        errors.push(context.table.build_error(row.row_number, &PARENT, cause));
    }
    errors.into_result().map(|()| section)
}

async fn create_row_account(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    row: &FileAccount,
    lookup: &RecordLookup,
) -> Result<Account, ApiError> {
    let find_parent = |text| match lookup.find(text) {
        Some(Match::One(id)) => Ok(id),
        Some(Match::Several) => {
            Err(ApiError::invalid(format!("Several accounts are named {}. Use the code.", quote(text))))
        }
        None => Err(ApiError::invalid(format!("There is no account {} in the file or the chart.", quote(text)))),
    };
    // A name such as "Accumulated depreciation" says more than the type "Fixed asset".
    let named_subtype = infer_subtype(row.account_type, &row.name);
    let implied_subtype = match row.implied_subtype {
        Some(FixedAsset) if named_subtype == AccumulatedDepreciation => None,
        subtype => subtype,
    };
    let input = NewAccount {
        subtype: row.subtype.or(implied_subtype),
        description: row.description.clone(),
        parent_id: row.parent.as_deref().map(find_parent).transpose()?,
        ..NewAccount::new(entity_id, row.code.clone(), row.name.clone(), row.account_type)
    };
    create_account(tx, &input).await
}
