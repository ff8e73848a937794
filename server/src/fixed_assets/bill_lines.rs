//! The lines of posted bills that can become assets.

use chrono::NaiveDate;
use ledgerspan_domain::currency::Currency;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::{
    access::Permission, error::ApiResult, http::RecordReference, ledger::Dimensions, transaction::ReadTransaction,
};

const MAX_LISTED_LINE_COUNT: i64 = 1_000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AssetBillLine {
    /// The `billLineId` of a new asset.
    pub id: Uuid,
    pub entity_id: Uuid,
    pub bill_id: Uuid,
    pub bill_number: String,
    pub vendor_name: String,
    pub date: NaiveDate,
    pub description: String,
    pub account: RecordReference,
    /// False for a line that was expensed. Its asset moves the cost out of that account.
    pub is_capitalized: bool,
    pub currency: Currency,
    /// What is not in the register yet, in the base currency and with any tax that cannot be recovered.
    pub amount: Decimal,
    #[serde(skip)]
    pub entry_id: Uuid,
    #[serde(skip)]
    pub dimensions: Dimensions,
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
    let rows = sqlx::query!(
        r#"WITH selected AS (
               SELECT line.* FROM accounts JOIN journal_lines line ON line.account_id = accounts.id
               WHERE $2::uuid IS NULL AND $3::uuid IS NULL AND accounts.entity_id = ANY($1) AND subtype = 'fixed_asset'
               UNION ALL SELECT line.* FROM documents JOIN journal_lines line USING (entry_id) WHERE documents.id = $2
               UNION ALL SELECT * FROM journal_lines WHERE id = $3
           )
           SELECT line.id AS "id!", bill.entity_id, bill.id AS bill_id, bill.number AS "bill_number!", bill.date,
               vendor.name AS vendor_name, entry.id AS entry_id, line.memo, account.id AS account_id, account.code,
               account.name, account.subtype = 'fixed_asset' AS "is_capitalized!", unregistered.amount AS "amount!",
               entity.base_currency AS "currency: Currency", line.customer_id, line.job_id, line.product_id, line.class_id
           FROM selected line
           JOIN accounts account ON account.id = line.account_id
           JOIN journal_entries entry ON entry.id = line.entry_id AND entry.source = 'bill' AND entry.status = 'posted'
           JOIN documents bill ON bill.id = entry.source_id AND bill.entry_id = entry.id AND bill.kind = 'standard'
           JOIN parties vendor ON vendor.id = bill.party_id
           JOIN entities entity ON entity.id = bill.entity_id
           CROSS JOIN LATERAL (
               SELECT line.base_amount - coalesce(sum(cost), 0) AS amount FROM fixed_assets
               WHERE bill_line_id = line.id AND status <> 'void'
           ) unregistered
           WHERE bill.entity_id = ANY($1) AND unregistered.amount > 0 AND line.counterparty_entity_id IS NULL
               AND (account.subtype = 'fixed_asset' OR account.type = 'expense')
           ORDER BY bill.date DESC, bill.id, line.line_number LIMIT $4"#,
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
        dimensions: Dimensions {
            customer_id: row.customer_id,
            job_id: row.job_id,
            product_id: row.product_id,
            class_id: row.class_id,
        },
    });
    Ok(lines.collect())
}
