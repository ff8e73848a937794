//! Imports each account's opening balance, against Opening balance equity.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_assets::fixed_assets::list_opened_account_ids;
use ledgerspan_books::{
    accounts::{Account, list_accounts},
    ledger::{EntrySource, MAX_LINE_COUNT, NewEntry, NewLine, load_opening_balances, post_entry},
};
use ledgerspan_domain::{account::SystemRole, calendar::format_date, currency::Currency};
use ledgerspan_platform::{
    access::{Entity, Permission},
    duties::find_second_person_threshold,
    error::ApiError,
    http::{self, Name},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::journals::{
    fields::{ACCOUNT, AMOUNT, CREDIT, DEBIT},
    parse_amount, resolve_accounts,
};
use crate::imports::{
    importer::{Definition, ImportContext, Importer, Outcome, check_record_count, find_date_range},
    preview::{ImportSection, ImportTotal},
    refusal::{Refusal, RowErrors},
    table::{Field, Schema, Table, ValueType::*},
};

const DATE: Field = Field::new("date", "Date", Date, "The day of the balances. The first row is enough.")
    .with_synonyms("as of, as of date, balance date, opening date, datum");
const BALANCE: Field = AMOUNT.with_synonyms("balance, opening balance, closing balance, saldo");
const FOREIGN_AMOUNT: Field = Field::new(
    "foreign_amount",
    "Foreign amount",
    Number,
    "For an account in another currency, its balance in that one.",
)
.with_synonyms("foreign amount, foreign balance");

pub struct FileBalance {
    row_number: u32,
    date: NaiveDate,
    account: String,
    /// Positive for a debit.
    amount: Decimal,
    foreign_amount: Option<Decimal>,
}

pub struct OpeningBalanceImporter;

impl Importer for OpeningBalanceImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Opening balances",
        description: "The trial balance of your previous system on the day you move.",
        record_names: ("balance", "balances"),
        permission: Permission::JournalsPost,
        is_organization_wide: false,
        schema: Schema {
            fields: &[DATE, ACCOUNT, DEBIT, CREDIT, BALANCE, FOREIGN_AMOUNT],
            required_sets: &[&[DATE, ACCOUNT, DEBIT, CREDIT], &[DATE, ACCOUNT, BALANCE]],
            matrix_layout: None,
        },
        template: "date,account,debit,credit\r\n2025-12-31,1010,5000.00,\r\n2025-12-31,3010,,1000.00\r\n",
    };
    type Record = FileBalance;

    fn parse_records(table: &Table, currency: Currency) -> Result<Vec<FileBalance>, Refusal> {
        // One line of the entry is Opening balance equity.
        check_record_count(table, MAX_LINE_COUNT - 1)?;
        let mut first_date = None;
        let mut balances = table.parse_rows(|row| {
            let date = row.require(&DATE, row.get_date(&DATE)?.or(first_date))?;
            let file_date = *first_date.get_or_insert(date);
            if date != file_date {
                return Err(row.build_error(&DATE, format!("The balances above are of {}.", format_date(file_date))));
            }
            // A trial balance lists accounts without a balance too.
            let has_amount = [DEBIT, CREDIT, BALANCE].iter().any(|field| row.get_text(field).is_some());
            Ok(FileBalance {
                row_number: row.number(),
                date,
                account: row.require_input::<Name>(&ACCOUNT)?.into(),
                amount: if has_amount { parse_amount(row, currency)? } else { Decimal::ZERO },
                foreign_amount: row.get_number::<http::Amount>(&FOREIGN_AMOUNT)?.map(|amount| amount.abs()),
            })
        })?;
        balances.retain(|balance| !balance.amount.is_zero());
        Ok(balances)
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        balances: Vec<FileBalance>,
    ) -> Result<Outcome, Refusal> {
        tx.access().require(Permission::JournalsCreate)?;
        let entity = context.get_entity(tx)?;
        let currency = entity.base_currency;
        let plan = plan_lines(tx, context.table, &entity, &balances).await?;
        let amounts = plan.lines.iter().map(|line| line.base_amount.unwrap_or(line.amount));
        let debits: Decimal = amounts.clone().map(|amount| amount.max(Decimal::ZERO)).sum();
        let equity: Decimal = amounts.sum();
        let imported_count = plan.lines.len();
        if let Some(first) = balances.first().filter(|_| imported_count > 0) {
            check_second_person_rule(tx, &entity, debits.max(debits - equity)).await?;
            let lines = [plan.lines, vec![NewLine::credit(SystemRole::OpeningBalanceEquity, equity)]].concat();
            let entry = NewEntry::new(EntrySource::Opening, None, first.date, lines).with_memo("Opening balances");
            post_entry(tx, entity.id, &entry).await?;
        }
        let equity_label = match equity < Decimal::ZERO {
            true => "Debited to Opening balance equity",
            false => "Credited to Opening balance equity",
        };
        Ok(Outcome {
            imported_count,
            skipped_count: balances.len() - imported_count,
            date_range: find_date_range(balances.iter().map(|balance| balance.date)),
            totals: vec![
                ImportTotal::amount("Debits", debits, currency),
                ImportTotal::amount("Credits", debits - equity, currency),
                ImportTotal::amount(equity_label, equity.abs(), currency),
            ],
            sections: vec![plan.left_out, plan.posted],
        })
    }
}

struct Plan {
    lines: Vec<NewLine>,
    posted: ImportSection,
    left_out: ImportSection,
}

async fn plan_lines(
    tx: &mut WriteTransaction,
    table: &Table,
    entity: &Entity,
    balances: &[FileBalance],
) -> Result<Plan, Refusal> {
    let accounts = list_accounts(tx, &[entity.id]).await?;
    let cells = balances.iter().map(|balance| (balance.row_number, balance.account.as_str()));
    let account_ids = resolve_accounts(table, &accounts, cells)?;
    let accounts: HashMap<Uuid, &Account> = accounts.iter().map(|account| (account.id, account)).collect();
    let stored_balances = load_opening_balances(tx, entity.id).await?;
    let register_account_ids = list_opened_account_ids(tx, entity.id).await?;
    let mut plan = Plan {
        lines: Vec::new(),
        posted: ImportSection::new("Balances to post", "Compare them with the trial balance of your other system."),
        left_out: ImportSection::warning(
            "Accounts that are left out",
            "A control account is made up of its own records, such as open invoices, so import those. Imported \
             fixed assets make up their accounts too. Opening balance equity takes whatever is left.",
        ),
    };
    let (mut errors, mut first_rows) = (RowErrors::default(), HashMap::new());
    for balance in balances {
        let account = accounts[&account_ids[balance.account.as_str()]];
        let (label, side) = (account.format_label(), if balance.amount < Decimal::ZERO { "Cr" } else { "Dr" });
        let detail = format!("{} {side}", entity.base_currency.format_amount(balance.amount.abs()));
        let mut refuse =
            |field: &Field, cause: String| errors.push(table.build_error(balance.row_number, field, cause));
        if let Some(row_number) = first_rows.insert(account.id, balance.row_number) {
            refuse(&ACCOUNT, format!("{label} is also in row {row_number}. Give each account once."));
        } else if account.is_control
            || register_account_ids.contains(&account.id)
            || account.system_role == Some(SystemRole::OpeningBalanceEquity)
        {
            plan.left_out.push(label, detail);
        } else if let Some(stored) = stored_balances.get(&account.id) {
            if *stored != (balance.date, balance.amount) {
                refuse(&ACCOUNT, format!("{label} has another opening balance. To replace it, void its entry first."));
            }
        } else {
            match build_line(account, balance) {
                Ok(line) => plan.lines.push(line),
                Err(cause) => refuse(&FOREIGN_AMOUNT, cause),
            }
            plan.posted.push(label, detail);
        }
    }
    errors.into_result().map(|()| plan)
}

fn build_line(account: &Account, balance: &FileBalance) -> Result<NewLine, String> {
    let Some(currency) = account.currency else { return Ok(NewLine::debit(account.id, balance.amount)) };
    let foreign_amount = balance.foreign_amount.filter(|amount| !amount.is_zero() && currency.can_represent(*amount));
    let foreign_amount = foreign_amount
        .ok_or_else(|| format!("{} is held in {currency}. Give its {currency} balance too.", account.format_label()))?;
    let amount = if balance.amount < Decimal::ZERO { -foreign_amount } else { foreign_amount };
    Ok(NewLine { base_amount: Some(balance.amount), ..NewLine::debit(account.id, amount) })
}

/// Without this, a file would be a way round the rule that a colleague posts a large entry.
async fn check_second_person_rule(tx: &mut WriteTransaction, entity: &Entity, total: Decimal) -> Result<(), Refusal> {
    let threshold = find_second_person_threshold(tx, entity.id).await?;
    let Some(threshold) = threshold.filter(|threshold| total > *threshold) else { return Ok(()) };
    let message = format!(
        "An entry above {} must be posted by someone who didn't prepare it. Enter these balances as a draft journal \
         entry for a colleague.",
        entity.base_currency.format_amount(threshold),
    );
    Err(ApiError::conflict("second_person_required", message).into())
}
