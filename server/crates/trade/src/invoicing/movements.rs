//! The only code that changes a document's open amount. Each movement mirrors one line on a control account.

use chrono::NaiveDate;
use ledgerspan_books::ledger::{PostedEntry, reverse_entry};
use ledgerspan_domain::settlement::CarriedAmount;
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::WriteTransaction};
use uuid::Uuid;

#[derive(Clone, Copy)]
pub struct Movement {
    pub document_id: Uuid,
    /// Positive when the open amount grows.
    pub change: CarriedAmount,
}

pub async fn apply_movements(
    tx: &mut WriteTransaction,
    entry: &PostedEntry,
    payment_id: Option<Uuid>,
    movements: &[Movement],
) -> ApiResult<()> {
    apply_entry_movements(tx, payment_id, &collect_column(movements, |movement| (entry, *movement))).await
}

/// Stores `movements`, at most one per document, and brings those documents' balances and statuses up to date.
pub async fn apply_entry_movements(
    tx: &mut WriteTransaction,
    payment_id: Option<Uuid>,
    movements: &[(&PostedEntry, Movement)],
) -> ApiResult<()> {
    sqlx::query!(
        "WITH movement AS (
             SELECT * FROM unnest($2::uuid[], $3::uuid[], $4::numeric[], $5::numeric[], $6::uuid[], $7::date[],
                                  $8::bigint[], $9::uuid[])
                 AS row (id, document_id, amount, base_amount, entry_id, date, entry_number, reversed_entry_id)
         ), changed AS (
             UPDATE documents
             SET balance = balance + amount, base_balance = base_balance + base_amount, version = version + 1,
                 last_movement_date = greatest(last_movement_date, movement.date),
                 status = CASE balance + amount WHEN 0 THEN 'paid' WHEN total THEN 'open' ELSE 'partial' END
             FROM movement WHERE documents.id = document_id
             RETURNING organization_id, entity_id, movement.*
         )
         INSERT INTO document_movements (organization_id, entity_id, id, document_id, amount, base_amount, entry_id, date,
                                         entry_number, reversed_entry_id, payment_id)
         SELECT changed.*, $1 FROM changed",
        payment_id,
        &collect_column(movements, |_| Uuid::now_v7()),
        &collect_column(movements, |(_, movement)| movement.document_id),
        &collect_column(movements, |(_, movement)| movement.change.amount),
        &collect_column(movements, |(_, movement)| movement.change.base_amount),
        &collect_column(movements, |(entry, _)| entry.id),
        &collect_column(movements, |(entry, _)| entry.date),
        &collect_column(movements, |(entry, _)| entry.number),
        &collect_column(movements, |(entry, _)| entry.reversed_entry_id) as _,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// Reverses a document's or a payment's entry together with its movements, all on the date of the reversal, which
/// it returns.
pub async fn reverse_posting(tx: &mut WriteTransaction, entry_id: Uuid, reason: Option<&str>) -> ApiResult<NaiveDate> {
    let reversal = reverse_entry(tx, entry_id, None, reason).await?;
    let rows = sqlx::query!(
        "SELECT document_id, payment_id, amount, base_amount FROM document_movements WHERE entry_id = $1",
        entry_id
    )
    .fetch_all(tx.db())
    .await?;
    let movements = collect_column(&rows, |row| Movement {
        document_id: row.document_id,
        change: CarriedAmount { amount: -row.amount, base_amount: -row.base_amount },
    });
    apply_movements(tx, &reversal, rows.first().and_then(|row| row.payment_id), &movements).await?;
    sqlx::query!(
        "INSERT INTO tax_movements (organization_id, entity_id, entry_id, tax_code_id, side, date, net_amount, tax_amount)
         SELECT organization_id, entity_id, $2, tax_code_id, side, $3, -net_amount, -tax_amount
         FROM tax_movements WHERE entry_id = $1",
        entry_id,
        reversal.id,
        reversal.date,
    )
    .execute(tx.db())
    .await?;
    Ok(reversal.date)
}
