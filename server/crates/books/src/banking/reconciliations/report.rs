//! The report of a finished reconciliation: from the statement balance, over the outstanding items, to the ledger.

use chrono::NaiveDate;
use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::EntityScope,
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{
    Column, ColumnType, DrillDown, MAX_ROW_COUNT, Report, ReportScope, Row, RowKind, check_row_count,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::model::{Reconciliation, ReconciliationStatus, get_reconciliation};
use crate::ledger::format_entry_number;

struct Item {
    id: Uuid,
    date: NaiveDate,
    /// What the item adds to the statement balance to reach the ledger's.
    amount: Decimal,
    description: Option<String>,
    reference: Option<String>,
    /// Absent for a bank line.
    entry_id: Option<Uuid>,
    entry_number: Option<i64>,
}

/// An entry that was posted into the period afterwards counts as outstanding, so the report always agrees with the ledger.
pub async fn build_reconciliation_report(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<Report> {
    let reconciliation = get_reconciliation(tx, id).await?;
    if reconciliation.status != ReconciliationStatus::Done {
        return Err(ApiError::conflict("invalid_status", "Finish the reconciliation to get its report."));
    }
    let items = list_items(tx, &reconciliation).await?;
    check_row_count(items.len())?;
    let ledger_balance = sum_ledger_lines(tx, &reconciliation).await?;
    let Reconciliation { statement_balance, previous_balance, cleared_amount, .. } = reconciliation;

    let scope = ReportScope::resolve(tx, EntityScope::Entity(reconciliation.entity_id))?;
    let mut report = scope.create_report("Bank reconciliation");
    report.currency = reconciliation.currency;
    report.subtitle = format!("{}, {}", reconciliation.bank_account.name, format_date(reconciliation.period_end));
    report.label_heading = "Item".to_owned();
    report.columns = vec![
        Column::new("amount", "Amount", ColumnType::Amount),
        Column::new("date", "Date", ColumnType::Date),
        Column::new("reference", "Reference", ColumnType::Text),
    ];
    let build_row =
        |kind, key: &str, label: &str, amount: Decimal| Row::new(kind, key, label).with_value("amount", amount);
    report.rows = vec![
        build_row(RowKind::Detail, "previous", "Previous reconciled balance", previous_balance),
        build_row(RowKind::Detail, "cleared", "Cleared in this period", cleared_amount),
        build_row(RowKind::Total, "statement", "Statement balance", statement_balance),
    ];
    report.add_total("ledgerBalance", "Ledger balance", ledger_balance);
    report.add_total("statementBalance", "Statement balance", statement_balance);

    let (ledger_items, bank_items): (Vec<&Item>, Vec<&Item>) = items.iter().partition(|item| item.entry_id.is_some());
    let (deposits, payments): (Vec<&Item>, Vec<&Item>) =
        ledger_items.iter().partition(|item| item.amount > Decimal::ZERO);
    add_section(&mut report, "outstandingDeposits", "Outstanding deposits", &deposits);
    add_section(&mut report, "outstandingPayments", "Outstanding payments", &payments);
    add_section(&mut report, "settledLater", "Statement lines settled after this date", &bank_items);
    report.rows.push(build_row(RowKind::Total, "ledger", "Ledger balance", ledger_balance));
    Ok(report)
}

fn add_section(report: &mut Report, key: &str, label: &str, items: &[&Item]) {
    if items.is_empty() {
        return;
    }
    report.rows.push(Row::new(RowKind::Section, key, label));
    for item in items {
        let entry_label = item.entry_number.map(format_entry_number);
        let description = item.description.clone().or(entry_label.clone()).unwrap_or_default();
        let mut row = Row::new(RowKind::Detail, item.id.to_string(), description)
            .with_level(1)
            .with_value("amount", item.amount)
            .with_value("date", item.date)
            .with_optional_value("reference", item.reference.clone().or(entry_label));
        row.drill_down = item.entry_id.map(|entry_id| DrillDown::JournalEntry { entry_id });
        report.rows.push(row);
    }
    let total: Decimal = items.iter().map(|item| item.amount).sum();
    let subtotal = Row::new(RowKind::Subtotal, format!("{key}Total"), format!("Total {}", label.to_lowercase()));
    report.rows.push(subtotal.with_value("amount", total));
    report.add_total(key, label, total);
}

/// A match with lines on both sides of the date gives its journal lines and its bank lines up to that date.
async fn list_items(tx: &mut ReadTransaction, reconciliation: &Reconciliation) -> sqlx::Result<Vec<Item>> {
    sqlx::query_as!(
        Item,
        r#"WITH covering AS (SELECT id FROM reconciliations WHERE bank_account_id = $1 AND period_end <= $2)
           SELECT id AS "id!", date AS "date!", amount AS "amount!", description, reference, entry_id, entry_number FROM (
               SELECT id, date, amount, coalesce((SELECT name FROM parties WHERE id = party_id), memo) AS description,
                   reference, entry_id, entry_number
               FROM bank_ledger_lines
               WHERE bank_account_id = $1 AND date <= $2 AND (void_date IS NULL OR void_date > $2)
                   AND (reconciliation_id IS NULL OR reconciliation_id NOT IN (SELECT id FROM covering))
               UNION ALL
               SELECT id, date, -amount, description, reference, NULL, NULL FROM bank_lines line
               WHERE reconciliation_id IN (SELECT id FROM covering) AND NOT EXISTS (
                   SELECT FROM bank_clearings WHERE match_id = line.match_id AND reconciliation_id IN (SELECT id FROM covering))
           ) item ORDER BY date, id LIMIT $3"#,
        reconciliation.bank_account_id,
        reconciliation.period_end,
        MAX_ROW_COUNT + 1,
    )
    .fetch_all(tx.db())
    .await
}

async fn sum_ledger_lines(tx: &mut ReadTransaction, reconciliation: &Reconciliation) -> sqlx::Result<Decimal> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(amount), 0) AS "amount!" FROM bank_ledger_lines WHERE bank_account_id = $1 AND date <= $2"#,
        reconciliation.bank_account_id,
        reconciliation.period_end,
    )
    .fetch_one(tx.db())
    .await
}
