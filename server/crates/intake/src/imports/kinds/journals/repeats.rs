//! Recognizes entries that an earlier import posted.

use std::collections::HashSet;

use ledgerspan_domain::{calendar::format_date, parsing::number::remove_thousands_marks};
use ledgerspan_platform::{database::collect_column, transaction::WriteTransaction};
use uuid::Uuid;

use super::rows::FileEntry;
use crate::imports::preview::ImportSection;

/// Removes the entries with a known number and content, and lists those that reuse a number for other content.
pub async fn remove_imported_entries(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    entries: &mut Vec<FileEntry>,
) -> sqlx::Result<ImportSection> {
    let rows = sqlx::query!(
        r#"SELECT reference AS "reference!", content_hash AS "content_hash!" FROM imported_entries
           WHERE entity_id = $1 AND reference IN (SELECT unnest($2::text[]))
           UNION ALL
           SELECT reference, content_hash FROM imported_entries WHERE entity_id = $1 AND reference ~ '^[0-9]+[,. ''][0-9]'"#,
        entity_id,
        &collect_column(entries, |entry| normalize_reference(&entry.reference)),
    )
    .fetch_all(tx.db())
    .await?;
    let known_entries: HashSet<(String, &[u8])> =
        rows.iter().map(|row| (normalize_reference(&row.reference), &*row.content_hash)).collect();
    let known_references: HashSet<&String> = known_entries.iter().map(|(reference, _)| reference).collect();
    entries.retain(|entry| !known_entries.contains(&(normalize_reference(&entry.reference), &*entry.content_hash)));

    let mut section = ImportSection::warning(
        "Entry numbers that were imported before",
        "Their date or lines differ from the earlier import, so they are posted as new entries. If they are \
         corrections, void the earlier ones.",
    );
    for entry in entries.iter().filter(|entry| known_references.contains(&normalize_reference(&entry.reference))) {
        section.push(
            format!("Entry {}", entry.reference),
            format!("Row {} | {}", entry.row_number, format_date(entry.date)),
        );
    }
    Ok(section)
}

/// A spreadsheet can save the entry number `9001` as `9,001`. Stored references keep their file's spelling.
fn normalize_reference(reference: &str) -> String {
    remove_thousands_marks(reference).unwrap_or_else(|| reference.to_owned())
}

pub async fn record_imported_entries(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    entries: &[FileEntry],
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO imported_entries (organization_id, entity_id, reference, content_hash)
         SELECT $1, $2, * FROM unnest($3::text[], $4::bytea[])",
        tx.organization_id(),
        entity_id,
        collect_column(entries, |entry| entry.reference.as_str()) as _,
        collect_column(entries, |entry| entry.content_hash.as_slice()) as _,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}
