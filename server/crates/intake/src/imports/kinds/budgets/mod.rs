//! Imports budget amounts, with one column a month or one row an account and month.

mod rows;

use std::collections::{BTreeMap, HashMap};

use ledgerspan_books::{
    accounts::{Account, list_accounts},
    budgets::{CellValue, check_budget_account, load_cells, store_cells},
};
use ledgerspan_domain::{account::AccountType, currency::Currency};
use ledgerspan_platform::{access::Permission, transaction::WriteTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use self::rows::{ACCOUNT, FileRow, SCHEMA};
use crate::imports::{
    importer::{Definition, ImportContext, Importer, Outcome, find_date_range},
    lookup::RecordLookup,
    preview::{ImportSection, ImportTotal},
    refusal::{Refusal, RowErrors},
    table::Table,
};

pub struct BudgetImporter;

impl Importer for BudgetImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Budget",
        description: "A row for each account with a column for each month, or a row for each account and month.",
        record_names: ("budget amount", "budget amounts"),
        permission: Permission::BudgetsEdit,
        is_organization_wide: false,
        schema: SCHEMA,
        template: "account,Jan 2026,Feb 2026,Mar 2026\r\n4010,50000.00,52000.00,55000.00\r\n6110,2400.00,2400.00,2400.00\r\n",
    };
    type Record = FileRow;

    fn parse_records(table: &Table, currency: Currency) -> Result<Vec<FileRow>, Refusal> {
        rows::parse_rows(table, currency)
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        rows: Vec<FileRow>,
    ) -> Result<Outcome, Refusal> {
        let entity = context.get_entity(tx)?;
        let currency = entity.base_currency;
        let accounts = list_accounts(tx, &[entity.id]).await?;
        let cells = resolve_cells(context.table, &accounts, &rows)?;
        let dates = cells.iter().flat_map(|cell| [cell.month.first_day(), cell.month.last_day()]);
        let Some(date_range) = find_date_range(dates) else { return Ok(Outcome::default()) };
        let totals = [(AccountType::Income, "Income"), (AccountType::Expense, "Expenses")].map(|(kind, label)| {
            let cells = cells.iter().filter(|cell| cell.account.account_type == kind);
            ImportTotal::amount(label, cells.filter_map(|cell| cell.amount).sum(), currency)
        });
        let account_totals = list_account_totals(&cells, currency);

        let stored = load_cells(tx, entity.id, date_range).await?;
        let get_stored_amount = |cell: &CellValue| stored.get(&(cell.account.id, cell.month)).copied();
        let (unchanged, changed): (Vec<_>, Vec<_>) =
            cells.into_iter().partition(|cell| get_stored_amount(cell) == cell.amount);
        store_cells(tx, &entity, &changed, &stored).await?;

        let mut replaced =
            ImportSection::warning("Amounts that will be replaced", "These months already have another budget.");
        for cell in &changed {
            if let Some(amounts) = get_stored_amount(cell).zip(cell.amount) {
                let [before, after] = [amounts.0, amounts.1].map(|amount| currency.format_amount(amount));
                let label = format!("{}, {}", cell.account.format_label(), cell.month.format_name());
                replaced.push(label, format!("Stored {before}, file {after}"));
            }
        }
        Ok(Outcome {
            imported_count: changed.len(),
            skipped_count: unchanged.len(),
            date_range: Some(date_range),
            totals: totals.into(),
            sections: vec![replaced, account_totals],
        })
    }
}

fn resolve_cells<'a>(table: &Table, accounts: &'a [Account], rows: &[FileRow]) -> Result<Vec<CellValue<'a>>, Refusal> {
    let accounts_by_id: HashMap<Uuid, &Account> = accounts.iter().map(|account| (account.id, account)).collect();
    let lookup = RecordLookup::from_accounts(accounts);
    let (mut cells, mut first_row_numbers, mut errors) = (Vec::new(), HashMap::new(), RowErrors::default());
    let mut add_row = |row: &FileRow| {
        let account = accounts_by_id[&lookup.find_account(&row.account)?];
        check_budget_account(account)?;
        for &(month, amount) in &row.amounts {
            let first_row_number = *first_row_numbers.entry((account.id, month)).or_insert(row.number);
            if first_row_number != row.number {
                let (account, month) = (account.format_label(), month.format_name());
                return Err(format!("Row {first_row_number} already has {account} for {month}. Combine the rows."));
            }
            cells.push(CellValue { account, month, amount: Some(amount) });
        }
        Ok(())
    };
    for row in rows {
        errors.collect(add_row(row).map_err(|cause: String| table.build_error(row.number, &ACCOUNT, cause)));
    }
    errors.into_result().map(|()| cells)
}

fn list_account_totals(cells: &[CellValue], currency: Currency) -> ImportSection {
    let mut totals: BTreeMap<String, Decimal> = BTreeMap::new();
    for cell in cells {
        *totals.entry(cell.account.format_label()).or_default() += cell.amount.unwrap_or_default();
    }
    let mut section = ImportSection::new("Total by account", "Income and expenses are both positive amounts.");
    for (label, total) in totals {
        section.push(label, currency.format_amount(total));
    }
    section
}
