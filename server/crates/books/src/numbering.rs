//! Sequential numbers for an entity's records, such as `SR-0042`. A number is never reused.

use ledgerspan_platform::{error::ApiResult, transaction::WriteTransaction};
use uuid::Uuid;

pub async fn take_record_number(tx: &mut WriteTransaction, entity_id: Uuid, prefix: &str) -> ApiResult<String> {
    let number = sqlx::query_scalar!(
        "INSERT INTO record_numbers (organization_id, entity_id, prefix, last_number) VALUES ($1, $2, $3, 1)
         ON CONFLICT (entity_id, prefix) DO UPDATE SET last_number = record_numbers.last_number + 1
         RETURNING last_number",
        tx.organization_id(),
        entity_id,
        prefix,
    )
    .fetch_one(tx.db())
    .await?;
    Ok(format!("{prefix}-{number:04}"))
}
