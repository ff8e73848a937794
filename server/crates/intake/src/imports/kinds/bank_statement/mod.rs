//! Imports a bank or card statement into one bank account.

mod fields;
mod file;
mod review;
mod rows;

use ledgerspan_books::banking::{
    BankAccount, find_reconciled_date, get_bank_account,
    statements::{DatedBalance, adopt_balance, compute_statement_balances, insert_statement, load_stored_lines},
};
use ledgerspan_domain::{
    bank_statement::{StatementLine, mark_new_lines},
    currency::Currency,
};
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use self::{
    fields::*,
    file::{StatementFile, read_statement_file},
    rows::{FileStatement, parse_statement},
};
use crate::imports::{
    importer::{Definition, ImportContext, ImportTarget, Importer, Outcome, find_date_range},
    preview::ImportTotal,
    query::ImportQuery,
    refusal::{FileError, Refusal},
    table::{ReadOptions, Schema, Table},
};

const SCHEMA: Schema = Schema {
    fields: &[
        DATE,
        AMOUNT,
        DESCRIPTION,
        DEBIT,
        CREDIT,
        INDICATOR,
        PAYEE,
        REFERENCE,
        CURRENCY,
        BALANCE,
        STATUS,
        BANK_ID,
    ],
    required_sets: &[
        &[DATE, AMOUNT, DESCRIPTION],
        &[DATE, DEBIT, CREDIT, DESCRIPTION],
        &[DATE, AMOUNT, PAYEE],
        &[DATE, DEBIT, CREDIT, PAYEE],
    ],
    matrix_layout: None,
};

pub struct StatementImporter;

impl Importer for StatementImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Bank statement",
        description: "A bank or card statement as CSV, XLSX, OFX, QFX or camt.053.",
        record_names: ("bank line", "bank lines"),
        permission: Permission::ReconciliationsEdit,
        is_organization_wide: false,
        schema: SCHEMA,
        template: "date,amount,description\r\n2026-03-02,-2400.00,Office rent\r\n2026-03-05,1250.00,Alder Clinics INV-1042\r\n",
    };
    /// A file gives exactly one.
    type Record = StatementFile;

    async fn resolve_target(
        tx: &mut ReadTransaction,
        entity_id: Option<Uuid>,
        query: &ImportQuery,
    ) -> ApiResult<ImportTarget> {
        let account = get_account(tx, entity_id, query).await?;
        let query = sqlx::query_scalar!("SELECT import_settings FROM bank_accounts WHERE id = $1", account.id);
        Ok(ImportTarget { currency: account.currency, saved_settings: query.fetch_one(tx.db()).await? })
    }

    fn read_file(bytes: &[u8], options: &ReadOptions, currency: Currency) -> ApiResult<(Table, Vec<StatementFile>)> {
        read_statement_file(bytes, options, currency).map(|(table, file)| (table, vec![file]))
    }

    fn parse_records(table: &Table, currency: Currency) -> Result<Vec<StatementFile>, Refusal> {
        Ok(vec![StatementFile { statement: parse_statement(table, currency)?, settings: None }])
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        mut files: Vec<StatementFile>,
    ) -> Result<Outcome, Refusal> {
        let account = get_account(tx, context.entity_id, context.query).await?;
        let StatementFile { statement, settings } = files.pop().ok_or(FileError::NoRows)?;
        context.progress.report("Saving lines", 0, 0);
        if let Some(settings) = settings {
            let settings = serde_json::to_value(settings).map_err(ApiError::from)?;
            sqlx::query!("UPDATE bank_accounts SET import_settings = $2 WHERE id = $1", account.id, settings)
                .execute(tx.db())
                .await?;
        }
        store_statement(tx, &account, context.query.get_file_name().as_deref(), statement).await
    }
}

async fn get_account(tx: &mut ReadTransaction, entity_id: Option<Uuid>, query: &ImportQuery) -> ApiResult<BankAccount> {
    let refuse = || ApiError::invalid_field("bankAccount", "Choose a bank account of this entity.");
    let account = get_bank_account(tx, query.bank_account.ok_or_else(refuse)?).await?;
    if Some(account.entity_id) == entity_id { Ok(account) } else { Err(refuse()) }
}

async fn store_statement(
    tx: &mut WriteTransaction,
    account: &BankAccount,
    file_name: Option<&str>,
    FileStatement { lines, balance, omitted_rows }: FileStatement,
) -> Result<Outcome, Refusal> {
    let currency = account.currency;
    let range = find_date_range(lines.iter().map(|line| line.date)).ok_or(FileError::NoAmounts)?;
    let stored_lines = load_stored_lines(tx, account.id, range).await?;
    let is_new = mark_new_lines(&stored_lines, &lines);
    let new_lines: Vec<StatementLine> =
        lines.iter().zip(&is_new).filter(|(_, is_new)| **is_new).map(|(line, _)| line.clone()).collect();
    let mut outcome = Outcome {
        imported_count: new_lines.len(),
        skipped_count: lines.len() - new_lines.len(),
        date_range: Some(range),
        totals: review::sum_directions(&new_lines, currency),
        sections: vec![
            review::check_signs(&lines, account),
            review::list_possible_duplicates(&stored_lines, &lines, &is_new, currency),
            review::list_reconciled_period_lines(&new_lines, find_reconciled_date(tx, account.id).await?, currency),
            omitted_rows,
        ],
    };
    if new_lines.is_empty() {
        return Ok(outcome);
    }
    let statement_id = insert_statement(tx, account, file_name, &new_lines).await?;
    let Some(stated) = balance else { return Ok(outcome) };

    // A file without an opening balance is checked against the account's earlier balances.
    let expected = match stated.opening {
        Some(opening) => Some(opening + lines.iter().map(|line| line.amount).sum::<Decimal>()),
        None => compute_statement_balances(tx, &[account.id], Some(stated.date))
            .await?
            .remove(&account.id)
            .map(|known| known.amount),
    };
    let disagreement = review::check_balance(stated, expected, currency);
    if disagreement.item_count == 0 {
        adopt_balance(tx, statement_id, DatedBalance { date: stated.date.max(range.to), amount: stated.closing })
            .await?;
        outcome.totals.push(ImportTotal::amount("Closing balance", stated.closing, currency));
    }
    outcome.sections.insert(0, disagreement);
    Ok(outcome)
}
