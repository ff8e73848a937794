use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::transaction::{ReadTransaction, WriteTransaction};
use rust_decimal::Decimal;
use sqlx::Result;
use uuid::Uuid;

use super::types::{BatchStatus, NewReimbursementBatch};

pub struct BatchRow {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub number: String,
    pub date: NaiveDate,
    pub status: BatchStatus,
    pub bank_account_id: Uuid,
    pub bank_account_name: String,
    pub total: Decimal,
    pub request_ids: Vec<Uuid>,
    pub entry_id: Uuid,
    pub paid_by: Uuid,
    pub version: i32,
}

pub struct ItemRow {
    pub id: Uuid,
    pub number: String,
    pub description: String,
    pub payee_id: Uuid,
    pub base_amount: Decimal,
}

/// Newest first.
pub async fn list_batches(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    only_id: Option<Uuid>,
    before_id: Option<Uuid>,
    limit: i64,
) -> Result<Vec<BatchRow>> {
    sqlx::query_as!(
        BatchRow,
        r#"SELECT batch.id, batch.entity_id, number, date, status AS "status: BatchStatus", bank_account_id,
                  bank.name AS bank_account_name, total, request_ids, entry_id, paid_by, batch.version
           FROM reimbursement_batches batch JOIN bank_accounts bank ON bank.id = batch.bank_account_id
           WHERE batch.entity_id = ANY($1) AND ($2::uuid IS NULL OR batch.id = $2) AND batch.id < $3
           ORDER BY batch.id DESC LIMIT $4"#,
        entity_ids,
        only_id,
        before_id.unwrap_or(Uuid::max()),
        limit,
    )
    .fetch_all(tx.db())
    .await
}

pub async fn list_items(tx: &mut ReadTransaction, request_ids: &[Uuid]) -> Result<Vec<ItemRow>> {
    sqlx::query_as!(
        ItemRow,
        "SELECT id, number, description, payee_id, base_amount FROM spend_requests WHERE id = ANY($1) ORDER BY payee_id, id",
        request_ids,
    )
    .fetch_all(tx.db())
    .await
}

pub async fn find_ledger_account_id(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    bank_account_id: Uuid,
    currency: Currency,
) -> Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT ledger_account_id FROM bank_accounts WHERE entity_id = $1 AND id = $2 AND currency = $3",
        entity_id,
        bank_account_id,
        currency.code(),
    )
    .fetch_optional(tx.db())
    .await
}

pub async fn find_latest_posting_date(tx: &mut ReadTransaction, request_ids: &[Uuid]) -> Result<Option<NaiveDate>> {
    sqlx::query_scalar!(
        "SELECT max(entry.date) FROM spend_requests request JOIN journal_entries entry ON entry.id = request.entry_id
         WHERE request.id = ANY($1)",
        request_ids,
    )
    .fetch_one(tx.db())
    .await
}

/// Takes the batch's number and total from its journal entry.
pub async fn insert_batch(
    tx: &mut WriteTransaction,
    id: Uuid,
    input: &NewReimbursementBatch,
    entry_id: Uuid,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO reimbursement_batches (id, organization_id, entity_id, number, date, bank_account_id, total, request_ids,
                                            status, entry_id, paid_by)
         SELECT $1, organization_id, entity_id, reference, date, $2, total, $3, 'paid', id, $5 FROM journal_entries WHERE id = $4",
        id,
        input.bank_account_id,
        &input.request_ids,
        entry_id,
        tx.user_id(),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn mark_batch_void(tx: &mut WriteTransaction, id: Uuid) -> Result<()> {
    sqlx::query!("UPDATE reimbursement_batches SET status = 'void', version = version + 1 WHERE id = $1", id)
        .execute(tx.db())
        .await?;
    Ok(())
}
