//! Time and expenses that an invoice charges on to its customer.

use chrono::NaiveDate;
use ledgerspan_books::parties::get_party;
use ledgerspan_platform::{
    access::Permission,
    database::collect_column,
    error::{ApiError, ApiResult},
    http::RecordReference,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::StoredDocument;
use crate::invoicing::{DocumentSide, documents::DocumentKind};

const MAX_LISTED_COUNT: i64 = 1_000;
const ANONYMOUS_WORKER: &str = "Labor";

/// Has either `hours` or `amount`. Time carries no cost, so that invoicing reveals no cost rate.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillableItem {
    pub id: Uuid,
    pub date: NaiveDate,
    /// Time names its person, and has its note as `description`, only for a member with `cost_rates.view`.
    pub member_name: String,
    pub description: String,
    pub job: Option<RecordReference>,
    pub hours: Option<Decimal>,
    /// An expense's cost, in the base currency.
    pub amount: Option<Decimal>,
}

/// The oldest 1,000 of the customer's items that no invoice holds.
pub async fn list_unbilled_items(tx: &mut ReadTransaction, customer_id: Uuid) -> ApiResult<Vec<BillableItem>> {
    let entity_id = get_party(tx, customer_id).await?.entity_id;
    let currency = tx.get_entity(entity_id)?.base_currency;
    let rows = sqlx::query!(
        r#"SELECT item.id AS "id!", date AS "date!", coalesce(users.name, email) AS "member_name!", description AS "description!",
                  job_id, job.code AS job_code, job.name AS "job_name?", hours, base_amount
           FROM billable_items item JOIN users ON users.id = user_id LEFT JOIN jobs job ON job.id = job_id
           WHERE item.entity_id = $1 AND item.customer_id = $2 AND NOT EXISTS (SELECT FROM billed_items WHERE item_id = item.id)
           ORDER BY date, item.id LIMIT $3"#,
        entity_id,
        customer_id,
        MAX_LISTED_COUNT,
    )
    .fetch_all(tx.db())
    .await?;
    // A person's hours beside the job's labor cost can give their cost rate, and a note can identify them.
    let shows_workers = tx.access().has_permission(Permission::CostRatesView);
    let items = rows.into_iter().map(|row| {
        let (member_name, description) = match shows_workers || row.hours.is_none() {
            true => (row.member_name, row.description),
            false => (ANONYMOUS_WORKER.to_owned(), String::new()),
        };
        BillableItem {
            id: row.id,
            date: row.date,
            member_name,
            description,
            job: row.job_id.zip(row.job_name).map(|(id, name)| RecordReference { id, code: row.job_code, name }),
            hours: row.hours.map(|hours| hours.normalize()),
            amount: row.base_amount.map(|amount| currency.round(amount)),
        }
    });
    Ok(items.collect())
}

/// Call it after the document's lines were replaced, which released the items that it held.
pub async fn hold_billed_items(
    tx: &mut WriteTransaction,
    document: &StoredDocument,
    held_ids: &[Uuid],
) -> ApiResult<()> {
    let numbered_lines = document.content.lines.iter().zip(1..);
    let items: Vec<(Uuid, i32)> =
        numbered_lines.flat_map(|(line, number)| line.billable_item_ids.iter().map(move |id| (*id, number))).collect();
    if items.is_empty() {
        return Ok(());
    }
    if (document.side, document.content.kind) != (DocumentSide::Sales, DocumentKind::Standard) {
        return Err(ApiError::invalid_field("lines", "Only an invoice can charge time and expenses."));
    }
    // An item that the invoice already held stays valid, even if its expense was cancelled since.
    let result = sqlx::query!(
        "INSERT INTO billed_items (organization_id, document_id, item_id, line_number)
         SELECT $1, $2, * FROM unnest($3::uuid[], $4::integer[]) AS line (item_id, line_number)
         WHERE item_id = ANY($5) OR item_id IN (SELECT id FROM billable_items WHERE id = ANY($3) AND customer_id = $6)
         ON CONFLICT DO NOTHING",
        tx.organization_id(),
        document.id,
        &collect_column(&items, |(id, _)| *id),
        &collect_column(&items, |(_, number)| *number),
        held_ids,
        document.content.party_id,
    )
    .execute(tx.db())
    .await?;
    if result.rows_affected() != items.len() as u64 {
        let message =
            "Some of the time or expenses are already on an invoice, or belong to another customer. Select them again.";
        return Err(ApiError::conflict("already_billed", message));
    }
    Ok(())
}

/// Returns the IDs that the documents held.
pub async fn release_billed_items(tx: &mut WriteTransaction, document_ids: &[Uuid]) -> ApiResult<Vec<Uuid>> {
    let query =
        sqlx::query_scalar!("DELETE FROM billed_items WHERE document_id = ANY($1) RETURNING item_id", document_ids);
    Ok(query.fetch_all(tx.db()).await?)
}
