//! A batch as a list of transfers to make: one row per payee.

use std::collections::BTreeMap;

use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::EntityScope,
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{Column, ColumnType, Report, ReportScope, Row, RowKind};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    service::get_batch,
    types::{BatchStatus, ReimbursementItem},
};
use crate::approvals::People;

pub async fn build_payment_list(tx: &mut ReadTransaction, batch_id: Uuid) -> ApiResult<Report> {
    let batch = get_batch(tx, batch_id).await?;
    if batch.status == BatchStatus::Void {
        return Err(ApiError::conflict(
            "invalid_status",
            format!("{} is void, so there is nothing to pay.", batch.number),
        ));
    }
    let people = People::load(tx).await?;
    let mut items_by_payee: BTreeMap<_, Vec<&ReimbursementItem>> = BTreeMap::new();
    for item in &batch.items {
        items_by_payee.entry((&item.payee.name, item.payee.user_id)).or_default().push(item);
    }

    let scope = ReportScope::resolve(tx, EntityScope::Entity(batch.entity_id))?;
    let mut report = scope.create_report(format!("Payment list {}", batch.number));
    report.subtitle = format!("{}, from {}", format_date(batch.date), batch.bank_account.name);
    report.label_heading = "Payee".to_owned();
    report.columns = vec![
        Column::new("email", "E-mail", ColumnType::Text),
        Column::new("reference", "Reference", ColumnType::Text),
        Column::new("amount", "Amount", ColumnType::Amount),
    ];
    for ((name, user_id), items) in items_by_payee {
        let numbers: Vec<&str> = items.iter().filter_map(|item| item.request.code.as_deref()).collect();
        let row = Row::new(RowKind::Detail, user_id.to_string(), name)
            .with_value("email", people.get_email(user_id).to_owned())
            .with_value("reference", numbers.join(", "))
            .with_value("amount", items.iter().map(|item| item.amount).sum::<Decimal>());
        report.rows.push(row);
    }
    report.rows.push(Row::new(RowKind::Total, "total", "Total").with_value("amount", batch.total));
    report.add_total("amount", "Total", batch.total);
    Ok(report)
}
