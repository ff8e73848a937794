//! The lines of posted bills and purchase order receipts that can become assets.

use chrono::NaiveDate;
use ledgerspan_books::ledger::Dimensions;
use ledgerspan_domain::currency::Currency;
use ledgerspan_platform::{access::Permission, error::ApiResult, http::RecordReference, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

const MAX_LISTED_LINE_COUNT: i64 = 1_000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssetBillLine {
    /// The `billLineId` of a new asset.
    pub id: Uuid,
    pub entity_id: Uuid,
    /// Absent for a purchase order's receipt, which posts the cost before the bill does.
    pub bill_id: Option<Uuid>,
    /// Of the bill or the receipt.
    pub bill_number: String,
    pub vendor_name: String,
    pub date: NaiveDate,
    pub description: String,
    pub account: RecordReference,
    /// False for a line that was expensed. Its asset moves the cost out of that account.
    pub is_capitalized: bool,
    pub currency: Currency,
    /// What is neither credited nor in the register yet, in the base currency and with any tax that cannot be recovered.
    pub amount: Decimal,
    #[serde(skip)]
    pub entry_id: Uuid,
    #[serde(skip)]
    pub dimensions: Dimensions,
    /// Whether a reclassification has moved the line to other dimensions.
    #[serde(skip)]
    pub is_assigned: bool,
}

pub enum BillLineSelection {
    /// The lines on fixed asset accounts.
    Capitalized,
    Bill(Uuid),
    Line(Uuid),
}

/// Newest first. A line that assets account for in full is left out.
pub async fn list_bill_lines(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    selection: BillLineSelection,
) -> ApiResult<Vec<AssetBillLine>> {
    tx.access().require(Permission::BillsView)?;
    let (bill_id, line_id) = match selection {
        BillLineSelection::Capitalized => (None, None),
        BillLineSelection::Bill(id) => (Some(id), None),
        BillLineSelection::Line(id) => (None, Some(id)),
    };
    // Each OFFSET 0 keeps an index lookup. The planner expects average accounts, and would read every line and entry.
    let rows = sqlx::query!(
        r#"WITH selected AS (
               SELECT line.* FROM accounts, LATERAL (SELECT * FROM journal_lines WHERE account_id = accounts.id OFFSET 0) line
               WHERE $2::uuid IS NULL AND $3::uuid IS NULL AND accounts.entity_id = ANY($1) AND subtype = 'fixed_asset'
               UNION ALL SELECT line.* FROM documents JOIN journal_lines line USING (entry_id) WHERE documents.id = $2
               UNION ALL SELECT * FROM journal_lines WHERE id = $3
           )
           SELECT line.id AS "id!", entry.entity_id AS "entity_id!", bill.id AS "bill_id?", entry.date AS "date!",
               entry.reference AS "bill_number!", vendor.name AS "vendor_name!", entry.id AS "entry_id!", line.memo,
               account.id AS "account_id!", account.code AS "code!", account.name AS "name!",
               account.subtype = 'fixed_asset' AS "is_capitalized!", unregistered.amount AS "amount!",
               entity.base_currency AS "currency!: Currency", line.customer_id, line.job_id, line.product_id, line.class_id,
               EXISTS (
                   SELECT FROM reclassified_lines moved JOIN journal_entries mover ON mover.id = moved.entry_id
                   WHERE moved.line_id = line.id AND mover.status <> 'void'
               ) AS "is_assigned!"
           FROM selected line
           JOIN accounts account ON account.id = line.account_id
           CROSS JOIN LATERAL (
               SELECT * FROM journal_entries
               WHERE id = line.entry_id AND status = 'posted' AND reversed_entry_id IS NULL AND party_id IS NOT NULL
               OFFSET 0
           ) entry
           LEFT JOIN documents bill ON bill.id = entry.source_id AND bill.side = 'purchases' AND bill.kind = 'standard'
           JOIN parties vendor ON vendor.id = entry.party_id
           JOIN entities entity ON entity.id = entry.entity_id
           CROSS JOIN LATERAL (
               SELECT least(
                   line.base_amount - coalesce(sum(asset.cost) FILTER (WHERE used.id = line.id), 0),
                   -- A vendor credit names no line, so it limits all of the bill's lines on its account together.
                   (SELECT sum(base_amount) FROM journal_lines WHERE account_id = line.account_id AND entry_id = ANY(
                       entry.id || array(SELECT entry_id FROM documents WHERE original_id = bill.id AND status NOT IN ('draft', 'void'))
                   )) - coalesce(sum(asset.cost), 0)
               ) AS amount
               FROM journal_lines used JOIN fixed_assets asset ON asset.bill_line_id = used.id AND asset.status <> 'void'
               WHERE used.entry_id = entry.id AND used.account_id = line.account_id
           ) unregistered
           WHERE entry.entity_id = ANY($1) AND entry.reference IS NOT NULL AND unregistered.amount > 0
               AND line.counterparty_entity_id IS NULL
               AND (bill.id IS NOT NULL AND (account.subtype = 'fixed_asset' OR account.type = 'expense')
                   OR entry.source = 'inventory' AND account.subtype = 'fixed_asset')
           ORDER BY entry.date DESC, entry.id, line.line_number LIMIT $4"#,
        entity_ids,
        bill_id,
        line_id,
        MAX_LISTED_LINE_COUNT,
    )
    .fetch_all(tx.db())
    .await?;
    let lines = rows.into_iter().map(|row| AssetBillLine {
        id: row.id,
        entity_id: row.entity_id,
        bill_id: row.bill_id,
        bill_number: row.bill_number,
        vendor_name: row.vendor_name,
        date: row.date,
        description: row.memo.unwrap_or_default(),
        account: RecordReference { id: row.account_id, code: Some(row.code), name: row.name },
        is_capitalized: row.is_capitalized,
        currency: row.currency,
        amount: row.currency.round(row.amount),
        entry_id: row.entry_id,
        is_assigned: row.is_assigned,
        dimensions: Dimensions {
            customer_id: row.customer_id,
            job_id: row.job_id,
            product_id: row.product_id,
            class_id: row.class_id,
        },
    });
    Ok(lines.collect())
}
