//! Reads operations as the API returns them.

use chrono::NaiveDate;
use ledgerspan_platform::{
    database::build_search_pattern,
    error::{ApiError, ApiResult},
    http::{Memo, RecordReference},
    transaction::ReadTransaction,
};
use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use super::{
    OperationKind, StockOperation, StockOperationSummary,
    model::{StockOperationAction, StockOperationLine, StockOperationStatus},
};
use crate::inventory::names::Names;

#[derive(Default, Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct OperationFilter {
    #[param(inline)]
    pub kind: Option<OperationKind>,
    pub order_id: Option<Uuid>,
    /// Part of a number or note.
    #[param(value_type = Option<String>)]
    pub search: Option<Memo>,
}

/// Latest first, after the date and ID of `cursor`.
pub async fn list_summaries(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    filter: &OperationFilter,
    cursor: Option<(NaiveDate, Uuid)>,
    limit: i64,
) -> ApiResult<Vec<StockOperationSummary>> {
    let (before_date, before_id) = cursor.unzip();
    let query = sqlx::query_scalar!(
        "SELECT id FROM stock_operations
         WHERE entity_id = ANY($1) AND ($2::text IS NULL OR kind = $2) AND ($3::uuid IS NULL OR order_id = $3)
             AND ($4::text IS NULL OR concat(number, ' ', note) ILIKE $4) AND ($5::date IS NULL OR (date, id) < ($5, $6))
         ORDER BY date DESC, id DESC LIMIT $7",
        entity_ids,
        filter.kind as _,
        filter.order_id,
        filter.search.as_ref().map(|search| build_search_pattern(search)),
        before_date,
        before_id,
        limit,
    );
    // The best plan depends on which filters are set, so the statement is planned anew each time.
    let ids = query.persistent(false).fetch_all(tx.db()).await?;
    load_summaries(tx, &ids).await
}

/// Returns those of `ids` that are in the member's entities, in the order given.
async fn load_summaries(tx: &mut ReadTransaction, ids: &[Uuid]) -> ApiResult<Vec<StockOperationSummary>> {
    let access = tx.access();
    let rows = sqlx::query!(
        r#"SELECT id, entity_id, kind AS "kind: OperationKind", number, is_void, date, warehouse_id, destination_warehouse_id,
                  job_id, order_id, (SELECT vendor_id FROM purchase_orders WHERE id = order_id), note, value, entry_id
           FROM stock_operations WHERE id = ANY($1) AND entity_id = ANY($2) ORDER BY array_position($1, id)"#,
        ids,
        &access.list_entity_ids(),
    )
    .fetch_all(tx.db())
    .await?;
    let reference_ids = rows
        .iter()
        .flat_map(|row| [row.warehouse_id, row.destination_warehouse_id, row.job_id, row.order_id, row.vendor_id]);
    let names = Names::load(tx, reference_ids).await?;
    let summaries = rows.into_iter().map(|row| {
        let currency = access.get_entity(row.entity_id)?.base_currency;
        Ok(StockOperationSummary {
            id: row.id,
            entity_id: row.entity_id,
            kind: row.kind,
            number: row.number,
            status: if row.is_void { StockOperationStatus::Void } else { StockOperationStatus::Posted },
            date: row.date,
            warehouse: names.find(row.warehouse_id),
            destination_warehouse: names.find(row.destination_warehouse_id),
            job: names.find(row.job_id),
            order: names.find(row.order_id),
            vendor: names.find(row.vendor_id),
            note: row.note,
            currency,
            value: currency.round(row.value),
            entry_id: row.entry_id,
        })
    });
    summaries.collect()
}

pub async fn get_operation(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<StockOperation> {
    let summary = load_summaries(tx, &[id]).await?.pop().ok_or_else(ApiError::not_found)?;
    let lines = load_lines(tx, &summary).await?;
    let mut allowed_actions = Vec::new();
    if summary.status == StockOperationStatus::Posted && tx.access().has_permission(summary.kind.get_permission()) {
        let has_returnable_line =
            lines.iter().any(|line| line.returnable_qty.is_some_and(|quantity| !quantity.is_zero()));
        allowed_actions.extend(has_returnable_line.then_some(StockOperationAction::Return));
        allowed_actions.extend(summary.kind.is_voidable().then_some(StockOperationAction::Void));
    }
    Ok(StockOperation { summary, lines, allowed_actions })
}

async fn load_lines(tx: &mut ReadTransaction, operation: &StockOperationSummary) -> ApiResult<Vec<StockOperationLine>> {
    let query = sqlx::query!(
        r#"SELECT line.id, coalesce(ordered.description, product.name) AS "description!", line.product_id,
                  product.name AS "product_name?", product.code, product.unit, line.quantity, expected_quantity, line.value,
                  CASE WHEN product.kind = 'stocked'
                      THEN (SELECT sum(remaining_quantity) FROM cost_layers WHERE lot_id = line.id AND remaining_quantity > 0)
                      ELSE (SELECT sum(quantity) FROM receipt_accruals WHERE receipt_line_id = line.id AND kind <> 'bill')
                  END AS returnable_quantity
           FROM stock_operation_lines line LEFT JOIN products product ON product.id = line.product_id
           LEFT JOIN purchase_order_lines ordered ON ordered.id = order_line_id
           WHERE operation_id = $1 ORDER BY line.line_number"#,
        operation.id,
    );
    let is_receipt = operation.kind == OperationKind::Receipt;
    let lines = query.fetch_all(tx.db()).await?.into_iter().map(|row| StockOperationLine {
        id: row.id,
        description: row.description,
        product: row.product_id.zip(row.product_name).map(|(id, name)| RecordReference { id, code: row.code, name }),
        unit: row.unit,
        qty: row.quantity.normalize(),
        expected_qty: row.expected_quantity.map(|quantity| quantity.normalize()),
        returnable_qty: is_receipt.then(|| row.returnable_quantity.unwrap_or_default().normalize()),
        value: operation.currency.round(row.value),
    });
    Ok(lines.collect())
}
