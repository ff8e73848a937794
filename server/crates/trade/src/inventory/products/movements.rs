//! A product's movements with the running quantity and value.

use chrono::NaiveDate;
use ledgerspan_domain::{calendar::DateRange, fifo::Holding};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::StoredProduct;
use crate::inventory::stock::{MovementKind, StockSourceType};

/// `quantity` and `value` are negative for stock that leaves.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StockMovement {
    pub id: Uuid,
    pub date: NaiveDate,
    pub kind: MovementKind,
    /// The kind in words, which also says whether it is a reversal or changes only the cost.
    pub description: String,
    pub source_type: StockSourceType,
    pub source_id: Uuid,
    pub source_number: String,
    pub warehouse_name: String,
    pub quantity: Decimal,
    pub value: Decimal,
    pub running_quantity: Decimal,
    pub running_value: Decimal,
}

pub struct MovementSelection {
    pub warehouse_id: Option<Uuid>,
    pub range: DateRange,
    /// On the last day of `range`, only movements with a lower ID.
    pub before_id: Uuid,
    pub limit: i64,
}

/// The latest movements first, and the balance before the earliest of them.
pub async fn load_movements(
    tx: &mut ReadTransaction,
    product: &StoredProduct,
    selection: &MovementSelection,
) -> ApiResult<(Vec<StockMovement>, Holding)> {
    let currency = tx.get_entity(product.entity_id)?.base_currency;
    let closing = sqlx::query!(
        "SELECT sum(quantity) AS quantity, sum(value) AS value FROM stock_movements
         WHERE product_id = $1 AND ($2::uuid IS NULL OR warehouse_id = $2) AND (date, id) < ($3, $4)",
        product.id,
        selection.warehouse_id,
        selection.range.to,
        selection.before_id,
    )
    .fetch_one(tx.db())
    .await?;
    let rows = sqlx::query!(
        r#"SELECT movement.id, date, kind AS "kind: MovementKind", state = 'reversal' AS "is_reversal!", name, quantity, value,
                  source_type AS "source_type: StockSourceType", source_id, source_number
           FROM stock_movements movement JOIN warehouses warehouse ON warehouse.id = warehouse_id
           WHERE product_id = $1 AND ($2::uuid IS NULL OR warehouse_id = $2) AND (date, movement.id) < ($3, $4) AND date >= $5
           ORDER BY date DESC, movement.id DESC LIMIT $6"#,
        product.id,
        selection.warehouse_id,
        selection.range.to,
        selection.before_id,
        selection.range.from,
        selection.limit,
    )
    .fetch_all(tx.db())
    .await?;

    let mut balance = Holding::new(closing.quantity.unwrap_or_default(), closing.value.unwrap_or_default());
    let mut movements = Vec::with_capacity(rows.len());
    for row in rows {
        let name = match row.kind {
            kind if !row.quantity.is_zero() => kind.get_name(),
            MovementKind::Sale | MovementKind::CustomerReturn | MovementKind::JobIssue | MovementKind::Count => {
                "Price difference on issued units"
            }
            _ => MovementKind::CostAdjustment.get_name(),
        };
        movements.push(StockMovement {
            id: row.id,
            date: row.date,
            kind: row.kind,
            description: if row.is_reversal { format!("{name}, reversed") } else { name.to_owned() },
            source_type: row.source_type,
            source_id: row.source_id,
            source_number: row.source_number,
            warehouse_name: row.name,
            quantity: row.quantity.normalize(),
            value: currency.round(row.value),
            running_quantity: balance.quantity.normalize(),
            running_value: currency.round(balance.value),
        });
        balance = balance + -Holding::new(row.quantity, row.value);
    }
    Ok((movements, balance))
}
