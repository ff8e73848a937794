//! The current and month-end balances that lists and reports read.

use chrono::NaiveDate;
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::transaction::WriteTransaction;
use uuid::Uuid;

/// All of `movement_ids` are dated `date`.
pub async fn add_to_summaries(tx: &mut WriteTransaction, movement_ids: &[Uuid], date: NaiveDate) -> sqlx::Result<()> {
    if movement_ids.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "WITH change AS (
             SELECT organization_id, entity_id, product_id, warehouse_id, sum(quantity) AS quantity, sum(value) AS value
             FROM stock_movements WHERE id = ANY($1) GROUP BY 1, 2, 3, 4
         ), levels AS (
             INSERT INTO stock_levels AS level SELECT * FROM change
             ON CONFLICT (product_id, warehouse_id) DO UPDATE
             SET quantity = level.quantity + excluded.quantity, value = level.value + excluded.value
         ), later_months AS (
             UPDATE stock_month_balances balance
             SET quantity = balance.quantity + change.quantity, value = balance.value + change.value
             FROM change WHERE (balance.product_id, balance.warehouse_id) = (change.product_id, change.warehouse_id) AND month > $2
         )
         INSERT INTO stock_month_balances (organization_id, entity_id, product_id, warehouse_id, month, quantity, value)
         SELECT organization_id, entity_id, product_id, warehouse_id, $2,
                change.quantity + coalesce(latest.quantity, 0), change.value + coalesce(latest.value, 0)
         FROM change LEFT JOIN LATERAL (
             SELECT quantity, value FROM stock_month_balances
             WHERE product_id = change.product_id AND warehouse_id = change.warehouse_id AND month <= $2
             ORDER BY month DESC LIMIT 1
         ) latest ON true
         ON CONFLICT (product_id, warehouse_id, month) DO UPDATE SET quantity = excluded.quantity, value = excluded.value",
        movement_ids,
        Month::containing(date).first_day(),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}
