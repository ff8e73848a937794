use ledgerspan_domain::{calendar::DateRange, report_period::format_range};
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{
    ColumnType::*, DrillDown, MAX_ROW_COUNT, Report, ReportScope, Row, RowKind, check_row_count,
};
use uuid::Uuid;

use super::table::ReportTable;
use crate::inventory::{
    products::{MovementSelection, load_movements, load_products},
    stock::StockSourceType,
};

const TITLE: &str = "Stock movements";

/// One row per product. Received and issued are net of returns, and adjusted is counts and transfers.
pub async fn build_movement_summary(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    range: DateRange,
    warehouse_id: Option<Uuid>,
) -> ApiResult<Report> {
    let columns = [
        ("opening", "Opening", Number),
        ("received", "Received", Number),
        ("issued", "Issued", Number),
        ("adjusted", "Adjusted", Number),
        ("closing", "Closing", Number),
        ("openingValue", "Opening value", Amount),
        ("closingValue", "Closing value", Amount),
        ("sku", "SKU", Text),
    ];
    let mut table = ReportTable::new(scope, TITLE, format_range(range), &columns);
    table.name_warehouse(tx, warehouse_id).await?;
    let products = sqlx::query!(
        r#"SELECT id, entity_id, name, code, closing - change AS "opening!", received AS "received!", issued AS "issued!",
                  closing AS "closing!", closing_value - value_change AS "opening_value!", closing_value AS "closing_value!"
           FROM products JOIN (
               SELECT product_id, count(kind) AS movement_count,
                      coalesce(sum(quantity) FILTER (WHERE kind IS NULL), 0) AS closing,
                      coalesce(sum(value) FILTER (WHERE kind IS NULL), 0) AS closing_value,
                      coalesce(sum(quantity) FILTER (WHERE kind IS NOT NULL), 0) AS change,
                      coalesce(sum(value) FILTER (WHERE kind IS NOT NULL), 0) AS value_change,
                      coalesce(sum(quantity) FILTER (WHERE kind IN ('opening', 'receipt', 'vendor_return')), 0) AS received,
                      coalesce(-sum(quantity) FILTER (WHERE kind IN ('sale', 'customer_return', 'job_issue')), 0) AS issued
               FROM (
                   SELECT product_id, warehouse_id, NULL AS kind, quantity, value FROM list_stock_balance_parts($1, $3)
                   UNION ALL
                   SELECT product_id, warehouse_id, kind, quantity, value FROM stock_movements
                   WHERE entity_id = ANY($1) AND date BETWEEN $2 AND $3
               ) parts WHERE $4::uuid IS NULL OR warehouse_id = $4 GROUP BY product_id
           ) sums ON product_id = id
           WHERE entity_id = ANY($1) AND (movement_count > 0 OR closing <> 0) ORDER BY lower(name), id"#,
        &scope.list_entity_ids(),
        range.from,
        range.to,
        warehouse_id,
    )
    .fetch_all(tx.db())
    .await?;
    table.load_rates(tx, &collect_column(&products, |product| product.entity_id), range.to).await?;
    for product in products {
        let mut row = table
            .build_product_row(product.entity_id, product.id, product.name, product.code)
            .with_drill_down(DrillDown::ProductMovements { product_id: product.id, warehouse_id, range });
        let adjusted = product.closing - product.opening - product.received + product.issued;
        let quantities = [product.opening, product.received, product.issued, adjusted, product.closing];
        for ((key, ..), quantity) in columns.into_iter().zip(quantities) {
            row = row.with_value(key, quantity.normalize());
        }
        for (key, value) in [("openingValue", product.opening_value), ("closingValue", product.closing_value)] {
            row = row.with_value(key, table.translate_amount(product.entity_id, key, value));
        }
        table.report.rows.push(row);
    }
    Ok(table.finish(&[("closingValue", "Closing value"), ("openingValue", "Opening value")]))
}

/// One row per movement, in the currency of the product's entity.
pub async fn build_product_movements(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    range: DateRange,
    warehouse_id: Option<Uuid>,
    product_id: Uuid,
) -> ApiResult<Report> {
    let product =
        load_products(tx, &scope.list_entity_ids(), &[product_id]).await?.pop().ok_or_else(ApiError::not_found)?;
    let columns = [
        ("date", "Date", Date),
        ("quantity", "Quantity", Number),
        ("value", "Value", Amount),
        ("runningQuantity", "On hand", Number),
        ("runningValue", "Stock value", Amount),
        ("warehouse", "Warehouse", Text),
    ];
    let mut table = ReportTable::new(scope, TITLE, format!("{} · {}", product.name, format_range(range)), &columns);
    table.name_warehouse(tx, warehouse_id).await?;
    let selection = MovementSelection { warehouse_id, range, before_id: Uuid::max(), limit: MAX_ROW_COUNT + 1 };
    let (movements, opening) = load_movements(tx, &product, &selection).await?;
    check_row_count(movements.len())?;

    let mut report = table.report;
    (report.label_heading, report.currency) = ("Movement".to_owned(), tx.get_entity(product.entity_id)?.base_currency);
    report.add_total(
        "closingValue",
        "Closing value",
        movements.first().map_or(opening.value, |last| last.running_value),
    );
    report.add_total("openingValue", "Opening value", opening.value);
    let opening_row = Row::new(RowKind::Subtotal, "opening", "Opening balance");
    report.rows.push(
        opening_row
            .with_value("runningQuantity", opening.quantity.normalize())
            .with_value("runningValue", opening.value),
    );
    report.rows.extend(movements.into_iter().rev().map(|movement| {
        let drill_down = match movement.source_type {
            StockSourceType::Operation => DrillDown::StockOperation { operation_id: movement.source_id },
            source_type => {
                DrillDown::Document { document_id: movement.source_id, is_bill: source_type == StockSourceType::Bill }
            }
        };
        Row::new(
            RowKind::Detail,
            movement.id.to_string(),
            format!("{} {}", movement.source_number, movement.description),
        )
        .with_drill_down(drill_down)
        .with_value("date", movement.date)
        .with_value("quantity", movement.quantity)
        .with_value("value", movement.value)
        .with_value("runningQuantity", movement.running_quantity)
        .with_value("runningValue", movement.running_value)
        .with_value("warehouse", movement.warehouse_name)
    }));
    Ok(report)
}
