//! Storage of draft entries.

use ledgerspan_platform::{database::collect_column, transaction::WriteTransaction};
use sqlx::Result;
use uuid::Uuid;

use crate::ledger::{NewEntry, PostedLine, sum_debits};

/// A manual entry before it is posted.
pub struct Draft {
    pub entity_id: Uuid,
    pub id: Uuid,
    pub entry: NewEntry,
    pub auto_reverse: bool,
}

/// Inserts `draft`, or replaces its content.
pub async fn save_draft(
    tx: &mut WriteTransaction,
    Draft { entity_id, id, entry, auto_reverse }: &Draft,
    created_by: Uuid,
    lines: &[PostedLine],
) -> Result<()> {
    sqlx::query!("DELETE FROM journal_draft_lines WHERE entry_id = $1", id).execute(tx.db()).await?;
    sqlx::query!(
        "WITH entry AS (
             INSERT INTO journal_entries (organization_id, entity_id, id, created_by, created_at, date, memo, total,
                 line_count, status, source, auto_reverse)
             VALUES ($1, $2, $3, $4, $5, $6, nullif($7, ''), $8, cardinality($9::uuid[]), 'draft', 'manual', $23)
             ON CONFLICT (id) DO UPDATE SET date = excluded.date, memo = excluded.memo, total = excluded.total,
                 line_count = excluded.line_count, auto_reverse = $23, version = journal_entries.version + 1
         )
         INSERT INTO journal_draft_lines (organization_id, entity_id, entry_id, id, account_id, currency, amount, fx_rate,
             fx_rate_date, base_amount, memo, customer_id, job_id, product_id, class_id, quantity,
             counterparty_entity_id, line_number)
         SELECT $1, $2, $3, * FROM unnest($9, $10::uuid[], $11::text[], $12::numeric[], $13::numeric[], $14::date[],
             $15::numeric[], $16::text[], $17::uuid[], $18::uuid[], $19::uuid[], $20::uuid[], $21::numeric[], $22::uuid[])
             WITH ORDINALITY",
        tx.organization_id(),
        entity_id,
        id,
        created_by,
        tx.now(),
        entry.date,
        entry.memo,
        sum_debits(lines),
        &collect_column(lines, |line| line.id),
        &collect_column(lines, |line| line.account_id),
        collect_column(lines, |line| line.currency.code()) as _,
        &collect_column(lines, |line| line.amount),
        &collect_column(lines, |line| line.fx_rate),
        collect_column(lines, |line| line.fx_rate_date) as _,
        &collect_column(lines, |line| line.base_amount),
        collect_column(lines, |line| line.memo.as_deref()) as _,
        collect_column(lines, |line| line.dimensions.customer_id) as _,
        collect_column(lines, |line| line.dimensions.job_id) as _,
        collect_column(lines, |line| line.dimensions.product_id) as _,
        collect_column(lines, |line| line.dimensions.class_id) as _,
        collect_column(lines, |line| line.quantity) as _,
        collect_column(lines, |line| line.counterparty_entity_id) as _,
        auto_reverse,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// Deletes the draft with its lines and attachments.
pub async fn delete_draft(tx: &mut WriteTransaction, id: Uuid) -> Result<()> {
    sqlx::query!(
        "WITH files AS (DELETE FROM attachments WHERE record_id = $1) DELETE FROM journal_entries WHERE id = $1",
        id,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}
