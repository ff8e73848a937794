//! The only code that writes posted entries and their lines.

use ledgerspan_platform::{database::collect_column, transaction::WriteTransaction};
use uuid::Uuid;

use super::PostedEntry;

/// Numbers `entries`, and writes them and their lines in one statement, as the balance triggers require. An entry that
/// has the ID of a draft replaces that draft. The caller's lock on the entity makes the numbers gapless.
pub async fn insert_entries(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    entries: &mut [PostedEntry],
) -> sqlx::Result<()> {
    let last_number = insert_after_last_number(tx, entity_id, entries).await?;
    for (entry, number) in entries.iter_mut().zip(last_number + 1..) {
        entry.number = number;
    }
    Ok(())
}

/// Returns the entity's last entry number from before the insert.
async fn insert_after_last_number(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    entries: &[PostedEntry],
) -> sqlx::Result<i64> {
    let number_offsets: Vec<i64> = (1..).take(entries.len()).collect();
    let lines: Vec<_> = (entries.iter().zip(&number_offsets))
        .flat_map(|(entry, offset)| {
            entry.lines.iter().zip(1..).map(move |(line, line_number): (_, i32)| (line, entry, *offset, line_number))
        })
        .collect();
    sqlx::query_scalar!(
        r#"WITH last AS (SELECT coalesce(max(number), 0) AS number FROM journal_entries WHERE entity_id = $2),
           entries AS (
               INSERT INTO journal_entries (organization_id, entity_id, created_by, created_at, posted_by, posted_at, status,
                   id, number, date, memo, reference, source, source_id, party_id, reversed_entry_id, total, line_count)
               SELECT $1, $2, $3, $4, $3, $4, 'posted', unnest($5::uuid[]), last.number + unnest($6::bigint[]),
                   unnest($7::date[]), unnest($8::text[]), unnest($9::text[]), unnest($10::text[]), unnest($11::uuid[]),
                   unnest($12::uuid[]), unnest($13::uuid[]), unnest($14::numeric[]), unnest($15::integer[])
               FROM last
               ON CONFLICT (id) DO UPDATE SET status = 'posted', number = excluded.number, total = excluded.total,
                   line_count = excluded.line_count, posted_by = $3, posted_at = $4, version = journal_entries.version + 1
           ), draft_lines AS (DELETE FROM journal_draft_lines WHERE entry_id IN (SELECT unnest((SELECT $5)))),
           lines AS (
               INSERT INTO journal_lines (organization_id, entity_id, id, entry_id, entry_number, line_number, date,
                   account_id, currency, amount, fx_rate, fx_rate_date, base_amount, memo, customer_id, job_id, product_id,
                   class_id, quantity, counterparty_entity_id)
               SELECT $1, $2, unnest($16::uuid[]), unnest($17::uuid[]), last.number + unnest($18::bigint[]),
                   unnest($19::integer[]), unnest($20::date[]), unnest($21::uuid[]), unnest($22::text[]),
                   unnest($23::numeric[]), unnest($24::numeric[]), unnest($25::date[]), unnest($26::numeric[]),
                   unnest($27::text[]), unnest($28::uuid[]), unnest($29::uuid[]), unnest($30::uuid[]), unnest($31::uuid[]),
                   unnest($32::numeric[]), unnest($33::uuid[])
               FROM last
           )
           SELECT number AS "number!" FROM last"#,
        tx.organization_id(),
        entity_id,
        tx.user_id(),
        tx.now(),
        collect_column(entries, |entry| entry.id) as _,
        &number_offsets,
        collect_column(entries, |entry| entry.date) as _,
        collect_column(entries, |entry| entry.memo.as_deref()) as _,
        collect_column(entries, |entry| entry.reference.as_deref()) as _,
        collect_column(entries, |entry| entry.source) as _,
        collect_column(entries, |entry| entry.source_id) as _,
        collect_column(entries, |entry| entry.party_id) as _,
        collect_column(entries, |entry| entry.reversed_entry_id) as _,
        collect_column(entries, PostedEntry::get_total) as _,
        collect_column(entries, |entry| entry.lines.len() as i32) as _,
        collect_column(&lines, |(line, ..)| line.id) as _,
        collect_column(&lines, |(_, entry, ..)| entry.id) as _,
        collect_column(&lines, |(_, _, offset, _)| *offset) as _,
        collect_column(&lines, |(.., line_number)| *line_number) as _,
        collect_column(&lines, |(_, entry, ..)| entry.date) as _,
        collect_column(&lines, |(line, ..)| line.account_id) as _,
        collect_column(&lines, |(line, ..)| line.currency.code()) as _,
        collect_column(&lines, |(line, ..)| line.amount) as _,
        collect_column(&lines, |(line, ..)| line.fx_rate) as _,
        collect_column(&lines, |(line, ..)| line.fx_rate_date) as _,
        collect_column(&lines, |(line, ..)| line.base_amount) as _,
        collect_column(&lines, |(line, ..)| line.memo.as_deref()) as _,
        collect_column(&lines, |(line, ..)| line.dimensions.customer_id) as _,
        collect_column(&lines, |(line, ..)| line.dimensions.job_id) as _,
        collect_column(&lines, |(line, ..)| line.dimensions.product_id) as _,
        collect_column(&lines, |(line, ..)| line.dimensions.class_id) as _,
        collect_column(&lines, |(line, ..)| line.quantity) as _,
        collect_column(&lines, |(line, ..)| line.counterparty_entity_id) as _,
    )
    .fetch_one(tx.db())
    .await
}
