use chrono::NaiveDate;
use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{
    ColumnType::*, DrillDown, MAX_ROW_COUNT, Note, NoteKind, Report, ReportScope, Row, RowKind, check_row_count,
};
use rust_decimal::Decimal;

use super::table::ReportTable;

/// One row per receipt line, oldest first. The total equals Goods received not invoiced on `as_of`.
pub async fn build_unbilled_receipts(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    as_of: NaiveDate,
) -> ApiResult<Report> {
    let columns = [
        ("value", "Value", Amount),
        ("quantity", "Quantity", Number),
        ("date", "Received", Date),
        ("vendor", "Vendor", Text),
        ("order", "Order", Text),
        ("receipt", "Receipt", Text),
    ];
    let mut table =
        ReportTable::new(scope, "Goods received not invoiced", format!("As of {}", format_date(as_of)), &columns);
    table.report.label_heading = "Item".to_owned();
    let lines = sqlx::query!(
        r#"SELECT line.id, line.entity_id, ordered.description, ordered.order_id, purchase.number AS order_number,
                  receipt.number, receipt.date, vendor.name, unbilled.quantity AS "quantity!", unbilled.value AS "value!"
           FROM list_unbilled_receipts($1, $2) unbilled JOIN stock_operation_lines line ON line.id = receipt_line_id
           JOIN stock_operations receipt ON receipt.id = operation_id JOIN purchase_order_lines ordered ON ordered.id = order_line_id
           JOIN purchase_orders purchase ON purchase.id = ordered.order_id JOIN parties vendor ON vendor.id = vendor_id
           ORDER BY receipt.date, line.id LIMIT $3"#,
        &scope.list_entity_ids(),
        as_of,
        MAX_ROW_COUNT + 1,
    )
    .fetch_all(tx.db())
    .await?;
    check_row_count(lines.len())?;
    table.load_rates(tx, &collect_column(&lines, |line| line.entity_id), as_of).await?;
    if lines.iter().any(|line| line.value < Decimal::ZERO) {
        let text = "A negative line was billed before it arrived, or was returned and waits for the vendor's credit.";
        table.report.notes.push(Note { kind: NoteKind::Information, text: text.to_owned() });
    }
    for line in lines {
        let row = Row::new(RowKind::Detail, line.id.to_string(), table.build_label(line.entity_id, line.description))
            .with_drill_down(DrillDown::PurchaseOrder { order_id: line.order_id })
            .with_value("value", table.translate_amount(line.entity_id, "value", line.value))
            .with_value("quantity", line.quantity.normalize())
            .with_value("date", line.date)
            .with_value("vendor", line.name)
            .with_value("order", line.order_number)
            .with_value("receipt", line.number);
        table.report.rows.push(row);
    }
    Ok(table.finish(&[("value", "Received, not invoiced")]))
}
