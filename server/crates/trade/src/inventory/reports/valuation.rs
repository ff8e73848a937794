use chrono::NaiveDate;
use ledgerspan_domain::{calendar::format_date, fifo::Holding};
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{ColumnType::*, Report, ReportScope};
use uuid::Uuid;

use super::table::ReportTable;

/// Without `warehouse_id`, the total equals the inventory accounts on `as_of`.
pub async fn build_valuation(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    as_of: NaiveDate,
    warehouse_id: Option<Uuid>,
) -> ApiResult<Report> {
    let columns = [
        ("value", "Value", Amount),
        ("quantity", "On hand", Number),
        ("unitCost", "Average cost", Number),
        ("sku", "SKU", Text),
    ];
    let mut table = ReportTable::new(scope, "Inventory valuation", format!("As of {}", format_date(as_of)), &columns);
    table.name_warehouse(tx, warehouse_id).await?;
    let products = sqlx::query!(
        r#"SELECT id, entity_id, name, code, quantity AS "quantity!", value AS "value!"
           FROM products JOIN (
               SELECT product_id, sum(quantity) AS quantity, sum(value) AS value FROM list_stock_balance_parts($1, $2)
               WHERE $3::uuid IS NULL OR warehouse_id = $3 GROUP BY product_id
           ) balance ON product_id = id
           WHERE entity_id = ANY($1) AND (quantity <> 0 OR value <> 0) ORDER BY lower(name), id"#,
        &scope.list_entity_ids(),
        as_of,
        warehouse_id,
    )
    .fetch_all(tx.db())
    .await?;
    table.load_rates(tx, &collect_column(&products, |product| product.entity_id), as_of).await?;
    for product in products {
        let value = table.translate_amount(product.entity_id, "value", product.value);
        let row = table
            .build_product_row(product.entity_id, product.id, product.name, product.code)
            .with_value("value", value)
            .with_value("quantity", product.quantity.normalize())
            .with_optional_value("unitCost", Holding::new(product.quantity, value).get_unit_cost(scope.currency));
        table.report.rows.push(row);
    }
    Ok(table.finish(&[("value", "Stock value")]))
}
