use ledgerspan_domain::{calendar::DateRange, fifo::Holding, report_period::format_range};
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{ColumnType::*, Report, ReportScope};

use super::table::ReportTable;

/// Sales less returns, with the price differences that bills added to them. The highest cost comes first.
pub async fn build_cost_of_sales(tx: &mut ReadTransaction, scope: &ReportScope, range: DateRange) -> ApiResult<Report> {
    let columns = [
        ("cost", "Cost", Amount),
        ("quantity", "Sold", Number),
        ("unitCost", "Average cost", Number),
        ("sku", "SKU", Text),
    ];
    let mut table = ReportTable::new(scope, "Cost of goods sold by product", format_range(range), &columns);
    let products = sqlx::query!(
        r#"SELECT id, entity_id, name, code, quantity AS "quantity!", cost AS "cost!"
           FROM products JOIN (
               SELECT product_id, -sum(quantity) AS quantity, -sum(value) AS cost FROM stock_movements
               WHERE entity_id = ANY($1) AND date BETWEEN $2 AND $3 AND kind IN ('sale', 'customer_return') GROUP BY product_id
           ) sold ON product_id = id
           WHERE entity_id = ANY($1) AND (quantity <> 0 OR cost <> 0) ORDER BY cost DESC, id"#,
        &scope.list_entity_ids(),
        range.from,
        range.to,
    )
    .fetch_all(tx.db())
    .await?;
    table.load_rates(tx, &collect_column(&products, |product| product.entity_id), range.to).await?;
    for product in products {
        let cost = table.translate_amount(product.entity_id, "cost", product.cost);
        let row = table
            .build_product_row(product.entity_id, product.id, product.name, product.code)
            .with_value("cost", cost)
            .with_value("quantity", product.quantity.normalize())
            .with_optional_value("unitCost", Holding::new(product.quantity, cost).get_unit_cost(scope.currency));
        table.report.rows.push(row);
    }
    Ok(table.finish(&[("cost", "Cost of goods sold")]))
}
