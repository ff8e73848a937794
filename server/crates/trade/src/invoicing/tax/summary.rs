use ledgerspan_domain::calendar::{DateRange, format_date};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{Column, ColumnType, Report, ReportScope, Row, RowKind};
use rust_decimal::Decimal;

use crate::invoicing::DocumentSide;

/// The report's sections: title, key of the total, side, and whether the codes are recoverable.
const SECTIONS: [(&str, &str, DocumentSide, Option<bool>); 3] = [
    ("Tax on sales", "salesTax", DocumentSide::Sales, None),
    ("Recoverable tax on purchases", "recoverableTax", DocumentSide::Purchases, Some(true)),
    ("Non-recoverable tax on purchases", "nonRecoverableTax", DocumentSide::Purchases, Some(false)),
];

/// Tax by code, on the dates when documents were posted or reversed.
pub async fn build_tax_summary(tx: &mut ReadTransaction, scope: &ReportScope, range: DateRange) -> ApiResult<Report> {
    if scope.entities.iter().any(|entity| entity.base_currency != scope.currency) {
        return Err(ApiError::invalid("Tax is reported in each entity's own currency. Choose an entity."));
    }
    let rows = sqlx::query!(
        r#"SELECT code.id, code.name, code.percent, code.is_recoverable, movement.side AS "side: DocumentSide",
                  sum(net_amount) AS "net_amount!", sum(tax_amount) AS "tax_amount!"
           FROM tax_movements movement JOIN tax_codes code ON code.id = movement.tax_code_id
           WHERE movement.entity_id = ANY($1) AND date BETWEEN $2 AND $3 GROUP BY code.id, movement.side ORDER BY code.name"#,
        &scope.list_entity_ids(),
        range.from,
        range.to,
    )
    .fetch_all(tx.db())
    .await?;

    let mut report = scope.create_report("Tax summary");
    report.subtitle = format!("{} – {}", format_date(range.from), format_date(range.to));
    report.label_heading = "Tax code".to_owned();
    report.columns = vec![
        Column::new("percent", "Rate %", ColumnType::Number),
        Column::new("net", "Net", ColumnType::Amount),
        Column::new("tax", "Tax", ColumnType::Amount),
    ];
    let totals = SECTIONS.map(|(title, key, side, is_recoverable)| {
        let codes: Vec<_> = rows
            .iter()
            .filter(|row| row.side == side && is_recoverable.is_none_or(|flag| flag == row.is_recoverable))
            .collect();
        let (net, tax): (Decimal, Decimal) =
            (codes.iter().map(|row| row.net_amount).sum(), codes.iter().map(|row| row.tax_amount).sum());
        if !codes.is_empty() {
            report.rows.push(Row::new(RowKind::Section, key, title));
            report.rows.extend(codes.iter().map(|row| {
                let detail = Row::new(RowKind::Detail, format!("{key}:{}", row.id), &row.name).with_level(1);
                detail
                    .with_value("percent", row.percent.normalize())
                    .with_value("net", row.net_amount)
                    .with_value("tax", row.tax_amount)
            }));
            let subtotal =
                Row::new(RowKind::Subtotal, format!("{key}:total"), format!("Total {}", title.to_lowercase()));
            report.rows.push(subtotal.with_value("net", net).with_value("tax", tax));
        }
        tax
    });

    let payable = totals[0] - totals[1];
    if !rows.is_empty() {
        report.rows.push(Row::new(RowKind::Total, "netTax", "Net tax payable").with_value("tax", payable));
    }
    report.add_total("netTax", "Net tax payable", payable);
    for ((title, key, ..), total) in SECTIONS.into_iter().zip(totals) {
        report.add_total(key, title, total);
    }
    Ok(report)
}
