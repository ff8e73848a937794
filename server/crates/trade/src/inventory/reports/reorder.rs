use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{ColumnType::*, Report, ReportScope};

use super::table::ReportTable;
use crate::inventory::products::{ProductFilter, load_products, load_stock_rows};

/// The active products whose quantity on hand and on order is at or below their reorder point.
pub async fn build_reorder_list(tx: &mut ReadTransaction, scope: &ReportScope) -> ApiResult<Report> {
    let columns = [
        ("shortfall", "Short by", Number),
        ("onHand", "On hand", Number),
        ("onOrder", "On order", Number),
        ("reorderPoint", "Reorder point", Number),
        ("cost", "Cost to restock", Amount),
        ("sku", "SKU", Text),
    ];
    let mut table =
        ReportTable::new(scope, "Items to reorder", format!("As of {}", format_date(scope.today)), &columns);
    let (entity_ids, filter) =
        (scope.list_entity_ids(), ProductFilter { needs_reorder: Some(true), ..ProductFilter::default() });
    let stock_rows = load_stock_rows(tx, &entity_ids, &filter, None).await?;
    let products = load_products(tx, &entity_ids, &collect_column(&stock_rows, |stock| stock.id)).await?;
    table.load_rates(tx, &collect_column(&products, |product| product.entity_id), scope.today).await?;
    for (product, stock) in products.into_iter().zip(stock_rows) {
        let reorder_point = product.reorder_point.unwrap_or_default();
        let shortfall = reorder_point - stock.on_hand - stock.on_order;
        let base_currency = tx.get_entity(product.entity_id)?.base_currency;
        let cost = product
            .purchase_cost
            .map(|cost| table.translate_amount(product.entity_id, "cost", base_currency.round(cost * shortfall)));
        let row = table
            .build_product_row(product.entity_id, product.id, product.name, product.code)
            .with_value("shortfall", shortfall.normalize())
            .with_value("onHand", stock.on_hand.normalize())
            .with_value("onOrder", stock.on_order.normalize())
            .with_value("reorderPoint", reorder_point.normalize())
            .with_optional_value("cost", cost);
        table.report.rows.push(row);
    }
    Ok(table.finish(&[("cost", "Cost to restock")]))
}
