//! Loads and stores whole orders.

use ledgerspan_domain::{currency::Currency, fx::convert_amount};
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use uuid::Uuid;

use super::{
    OrderStatus,
    model::{OrderContent, OrderLine, StoredOrder},
};

/// Answers 404 for an order outside the member's entities.
pub async fn load_order(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<StoredOrder> {
    let query = sqlx::query!(
        r#"SELECT entity_id, number, status AS "status: OrderStatus", vendor_id, warehouse_id, purchase_request_id,
                  approval_request_id, date, expected_date, currency AS "currency: Currency", fx_rate, notes, created_by, version,
                  EXISTS (SELECT FROM stock_operations WHERE order_id = $1) AS "has_receipts!"
           FROM purchase_orders WHERE id = $1 AND entity_id = ANY($2)"#,
        id,
        &tx.access().list_entity_ids(),
    );
    let row = query.fetch_optional(tx.db()).await?.ok_or_else(ApiError::not_found)?;
    let lines = sqlx::query_as!(
        OrderLine,
        r#"SELECT line.id, description, product_id, product.kind IS NOT DISTINCT FROM 'stocked' AS "is_stocked!", unit, account_id,
                  job_id, class_id, quantity, unit_cost, received_quantity, coalesce(returned, 0) AS "returned_quantity!",
                  coalesce(billed, 0) AS "billed_quantity!"
           FROM purchase_order_lines line LEFT JOIN products product ON product.id = product_id, LATERAL (
               SELECT sum(-accrual.quantity) FILTER (WHERE accrual.kind = 'return') AS returned,
                      sum(-accrual.quantity) FILTER (WHERE accrual.kind = 'bill') AS billed
               FROM stock_operation_lines receipt JOIN receipt_accruals accrual ON receipt_line_id = receipt.id
               WHERE order_line_id = line.id
           ) sums
           WHERE order_id = $1 ORDER BY line_number"#,
        id,
    )
    .fetch_all(tx.db())
    .await?;
    Ok(StoredOrder {
        id,
        entity_id: row.entity_id,
        number: row.number,
        status: row.status,
        content: OrderContent {
            vendor_id: row.vendor_id,
            warehouse_id: row.warehouse_id,
            purchase_request_id: row.purchase_request_id,
            date: row.date,
            expected_date: row.expected_date,
            currency: row.currency,
            fx_rate: row.fx_rate,
            notes: row.notes,
            lines,
        },
        approval_request_id: row.approval_request_id,
        has_receipts: row.has_receipts,
        created_by: row.created_by,
        version: row.version,
    })
}

/// The entity's orders that have one of `line_ids`.
pub async fn load_orders_of_lines(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    line_ids: &[Uuid],
) -> ApiResult<Vec<StoredOrder>> {
    let mut orders = Vec::new();
    if line_ids.is_empty() {
        return Ok(orders);
    }
    let query = sqlx::query_scalar!(
        "SELECT DISTINCT order_id FROM purchase_order_lines WHERE id = ANY($1) AND entity_id = $2",
        line_ids,
        entity_id,
    );
    for id in query.fetch_all(tx.db()).await? {
        orders.push(load_order(tx, id).await?);
    }
    Ok(orders)
}

/// Inserts or replaces the order, and brings what it has on order and committed in line with its status.
pub async fn store_order(tx: &mut WriteTransaction, order: &StoredOrder) -> ApiResult<()> {
    let content = &order.content;
    sqlx::query!(
        "INSERT INTO purchase_orders (id, organization_id, entity_id, number, created_by, version, status, vendor_id, warehouse_id,
                                      purchase_request_id, approval_request_id, date, expected_date, currency, fx_rate, notes, total)
         VALUES ($1, $2, $3, $4, $5, 1, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)
         ON CONFLICT (id) DO UPDATE
         SET version = purchase_orders.version + 1, status = $6, vendor_id = $7, warehouse_id = $8, purchase_request_id = $9,
             approval_request_id = $10, date = $11, expected_date = $12, currency = $13, fx_rate = $14, notes = $15, total = $16",
        order.id,
        tx.organization_id(),
        order.entity_id,
        order.number,
        order.created_by,
        order.status as _,
        content.vendor_id,
        content.warehouse_id,
        content.purchase_request_id,
        order.approval_request_id,
        content.date,
        content.expected_date,
        content.currency.code(),
        content.fx_rate,
        content.notes,
        content.get_total(),
    )
    .execute(tx.db())
    .await?;
    store_lines(tx, order).await
}

/// An edit gives every line a new ID, so a stored line changes only in its quantities.
async fn store_lines(tx: &mut WriteTransaction, order: &StoredOrder) -> ApiResult<()> {
    let (content, base_currency) = (&order.content, tx.get_entity(order.entity_id)?.base_currency);
    let lines = &content.lines;
    let get_committed_amount = |line: &OrderLine| {
        let amount = content.currency.round(order.get_outstanding_quantity(line) * line.unit_cost);
        convert_amount(amount, content.fx_rate, base_currency)
    };
    sqlx::query!(
        "WITH replaced AS (DELETE FROM purchase_order_lines WHERE order_id = $3 AND id <> ALL($4))
         INSERT INTO purchase_order_lines (organization_id, entity_id, order_id, id, description, product_id, account_id, job_id,
             class_id, quantity, unit_cost, received_quantity, outstanding_quantity, committed_amount, line_number)
         SELECT $1, $2, $3, *
         FROM unnest($4::uuid[], $5::text[], $6::uuid[], $7::uuid[], $8::uuid[], $9::uuid[], $10::numeric[], $11::numeric[],
                     $12::numeric[], $13::numeric[], $14::numeric[]) WITH ORDINALITY
         ON CONFLICT (id) DO UPDATE
         SET received_quantity = excluded.received_quantity, outstanding_quantity = excluded.outstanding_quantity,
             committed_amount = excluded.committed_amount",
        tx.organization_id(),
        order.entity_id,
        order.id,
        &collect_column(lines, |line| line.id),
        &collect_column(lines, |line| line.description.as_str()) as _,
        &collect_column(lines, |line| line.product_id) as _,
        &collect_column(lines, |line| line.account_id),
        &collect_column(lines, |line| line.job_id) as _,
        &collect_column(lines, |line| line.class_id) as _,
        &collect_column(lines, |line| line.quantity),
        &collect_column(lines, |line| line.unit_cost),
        &collect_column(lines, |line| line.received_quantity),
        &collect_column(lines, |line| order.get_outstanding_quantity(line)),
        &collect_column(lines, get_committed_amount),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}
