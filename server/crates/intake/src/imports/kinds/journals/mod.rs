//! Imports posted journal entries.

pub mod fields;
mod references;
mod repeats;
mod rows;

use ledgerspan_books::ledger::{EntryRefusal, EntrySource, NewEntry, PostingError, is_date_closed, post_entries};
use ledgerspan_domain::{calendar::Month, currency::Currency};
use ledgerspan_platform::{
    access::{Entity, Permission},
    database::defer_text_indexing,
    duties::find_second_person_threshold,
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;

use self::{
    fields::*,
    references::References,
    rows::{FileEntry, parse_entries},
};
pub use self::{references::resolve_accounts, rows::parse_amount};
use crate::imports::{
    importer::{Definition, ImportContext, Importer, Outcome, find_date_range},
    preview::{ImportSection, ImportTotal},
    refusal::{Refusal, RowError, RowErrors},
    table::{Schema, Table},
};

const POSTING_BATCH_SIZE: usize = 2_500;

pub struct JournalImporter;

impl Importer for JournalImporter {
    const DEFINITION: &'static Definition = &Definition {
        title: "Journal entries",
        description: "Post history from another system, one row for each line.",
        record_names: ("entry", "entries"),
        permission: Permission::JournalsPost,
        is_organization_wide: false,
        schema: Schema {
            fields: &[
                ENTRY, DATE, ACCOUNT, DEBIT, CREDIT, MEMO, CUSTOMER, JOB, PRODUCT, CLASS, QUANTITY, AMOUNT, CURRENCY,
            ],
            required_sets: &[&[ENTRY, DATE, ACCOUNT, DEBIT, CREDIT], &[ENTRY, DATE, ACCOUNT, AMOUNT]],
            matrix_layout: None,
        },
        template: "entry,date,account,debit,credit,memo,customer,job,product,class,quantity\r\n\
                   1,2026-03-02,6110,2400.00,,March rent,,,,,\r\n\
                   1,2026-03-02,1010,,2400.00,March rent,,,,,\r\n\
                   2,2026-03-18,1010,950.00,,Workshop,,,,,\r\n\
                   2,2026-03-18,4020,,950.00,Workshop,Alder Clinics,,,Training,\r\n",
    };
    type Record = FileEntry;

    fn parse_records(table: &Table, currency: Currency) -> Result<Vec<FileEntry>, Refusal> {
        parse_entries(table, currency)
    }

    async fn store_records(
        tx: &mut WriteTransaction,
        context: &ImportContext<'_>,
        mut entries: Vec<FileEntry>,
    ) -> Result<Outcome, Refusal> {
        // An import prepares entries as well as posting them.
        tx.access().require(Permission::JournalsCreate)?;
        let entity = context.get_entity(tx)?;
        let file_entry_count = entries.len();
        context.progress.report("Checking entries", 0, 0);
        let reused_numbers = repeats::remove_imported_entries(tx, entity.id, &mut entries).await?;
        check_open_periods(context.table, &entity, &entries)?;
        check_second_person_rule(tx, context.table, &entity, &entries).await?;
        let references = References::resolve(tx, context.table, &entity, &entries).await?;
        if entries.len() > POSTING_BATCH_SIZE {
            refresh_statistics(tx).await?;
        }
        post_in_batches(tx, context, &entity, &entries, &references).await?;
        repeats::record_imported_entries(tx, entity.id, &entries).await?;

        let currency = entity.base_currency;
        let debits: Decimal = entries.iter().map(FileEntry::sum_debits).sum();
        let difference: Decimal = entries.iter().map(FileEntry::get_difference).sum();
        Ok(Outcome {
            imported_count: entries.len(),
            skipped_count: file_entry_count - entries.len(),
            date_range: find_date_range(entries.iter().map(|entry| entry.date)),
            totals: vec![
                ImportTotal::amount("Debits", debits, currency),
                ImportTotal::amount("Credits", debits - difference, currency),
                ImportTotal::count("Lines", entries.iter().map(|entry| entry.lines.len()).sum()),
            ],
            sections: [reused_numbers, list_rounded_entries(&entries, currency)]
                .into_iter()
                .chain(references.into_sections())
                .collect(),
        })
    }
}

fn check_open_periods(table: &Table, entity: &Entity, entries: &[FileEntry]) -> Result<(), Refusal> {
    let mut errors = RowErrors::default();
    for entry in entries.iter().filter(|entry| is_date_closed(entity, entry.date)) {
        let month_name = Month::containing(entry.date).format_name();
        let cause = format!("{month_name} is closed. Change the date, or have an Admin reopen the month.");
        errors.push(table.build_error(entry.row_number, &DATE, cause));
    }
    errors.into_conflict("period_closed")
}

/// Without this, a file would be a way round the rule that a colleague posts a large entry.
async fn check_second_person_rule(
    tx: &mut WriteTransaction,
    table: &Table,
    entity: &Entity,
    entries: &[FileEntry],
) -> Result<(), Refusal> {
    let Some(threshold) = find_second_person_threshold(tx, entity.id).await? else { return Ok(()) };
    let cause = format!(
        "An entry above {} must be posted by someone who didn't prepare it. Enter it as a draft for a colleague.",
        entity.base_currency.format_amount(threshold),
    );
    let mut errors = RowErrors::default();
    for entry in entries.iter().filter(|entry| entry.sum_debits() > threshold) {
        errors.push(table.build_error(entry.row_number, &ENTRY, &cause));
    }
    errors.into_conflict("second_person_required")
}

/// With statistics from before the file's accounts and customers existed, a lookup by entity and ID reads all of the
/// entity's rows through an index on their names.
async fn refresh_statistics(tx: &mut WriteTransaction) -> sqlx::Result<()> {
    sqlx::query!("ANALYZE (SKIP_LOCKED) accounts, parties, jobs, products, classes").execute(tx.db()).await?;
    Ok(())
}

/// Goes on after a refused batch, so that the refusal counts every faulty entry.
async fn post_in_batches(
    tx: &mut WriteTransaction,
    context: &ImportContext<'_>,
    entity: &Entity,
    entries: &[FileEntry],
    references: &References<'_>,
) -> Result<(), Refusal> {
    let build_entry = |entry: &FileEntry| {
        let lines = entry.lines.iter().map(|line| references.build_line(line)).collect();
        NewEntry {
            memo: entry.lines.iter().find_map(|line| line.memo.clone()),
            reference: Some(entry.reference.clone()),
            ..NewEntry::new(EntrySource::Import, None, entry.date, lines)
        }
    };
    let mut errors = RowErrors::default();
    for (batch_index, batch) in entries.chunks(POSTING_BATCH_SIZE).enumerate() {
        context.progress.report("Entries", batch_index * POSTING_BATCH_SIZE, entries.len());
        defer_text_indexing(tx.db(), (batch_index + 1) * POSTING_BATCH_SIZE < entries.len()).await?;
        match post_entries(tx, entity.id, &batch.iter().map(build_entry).collect::<Vec<_>>()).await {
            Ok(_) => {}
            Err(PostingError::Failed(error)) => return Err(error.into()),
            Err(PostingError::Refused(refusals)) => {
                refusals.into_iter().for_each(|refusal| errors.push(locate_refusal(context.table, batch, refusal)));
            }
        }
    }
    errors.into_result()
}

fn locate_refusal(table: &Table, batch: &[FileEntry], refusal: EntryRefusal) -> RowError {
    let entry = &batch[refusal.entry_index];
    let line = refusal.line_index.map(|index| &entry.lines[index]);
    let dimension_field = DIMENSION_FIELDS.iter().find(|(dimension, _)| dimension.get_id_field() == refusal.field);
    let field = dimension_field.map_or(if line.is_some() { &ACCOUNT } else { &ENTRY }, |(_, field)| field);
    table.build_error(line.map_or(entry.row_number, |line| line.row_number), field, refusal.error.body.message)
}

fn list_rounded_entries(entries: &[FileEntry], currency: Currency) -> ImportSection {
    let description = "Their debits and credits differ by 0.01 or less. The difference is posted to Rounding.";
    let mut section = ImportSection::warning("Entries that get a rounding line", description);
    for entry in entries.iter().filter(|entry| !entry.get_difference().is_zero()) {
        section.push(format!("Entry {}", entry.reference), currency.format_amount(entry.get_difference().abs()));
    }
    section
}
