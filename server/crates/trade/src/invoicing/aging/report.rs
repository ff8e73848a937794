use chrono::NaiveDate;
use ledgerspan_domain::{aging::AgingBucket, calendar::format_date};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, DrillDown, Report, ReportScope, Row, RowKind};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{OpenItem, OpenItems, load_open_items};
use crate::invoicing::DocumentSide;

/// The key and label of each of `AgingBucket::ALL`.
const BUCKET_COLUMNS: [(&str, &str); 5] = [
    ("notYetDue", "Not yet due"),
    ("days0To30", "0–30 days"),
    ("days31To60", "31–60 days"),
    ("days61To90", "61–90 days"),
    ("daysOver90", "90+ days"),
];

/// One row per party, or with `party_id`, one per document of that party.
pub async fn build_aging(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    side: DocumentSide,
    as_of: NaiveDate,
    party_id: Option<Uuid>,
) -> ApiResult<Report> {
    let OpenItems { mut items, notes } = load_open_items(tx, scope, side, as_of).await?;
    items.retain(|item| party_id.is_none_or(|id| id == item.party_id));

    let (title, party_heading) = match side {
        DocumentSide::Sales => ("Receivables aging", "Customer"),
        DocumentSide::Purchases => ("Payables aging", "Vendor"),
    };
    let mut report = scope.create_report(title);
    report.notes.extend(notes);
    report.subtitle = format!("As of {}", format_date(as_of));
    report.columns.push(Column::new("total", "Total", ColumnType::Amount));
    report.columns.extend(BUCKET_COLUMNS.map(|(key, label)| Column::new(key, label, ColumnType::Amount)));
    if let Some(first) = items.first().filter(|_| party_id.is_some()) {
        report.subtitle = format!("{} · {}", first.party_name, report.subtitle);
        report.label_heading = "Document".to_owned();
        report.columns.insert(1, Column::new("dueDate", "Due", ColumnType::Date));
        report.rows =
            items.chunks(1).map(|item| add_amounts(build_document_row(&item[0], side, scope), item, as_of)).collect();
    } else {
        report.label_heading = party_heading.to_owned();
        for party_items in items.chunk_by(|first, second| first.party_id == second.party_id) {
            report.rows.push(add_amounts(
                build_party_row(tx, &party_items[0], side, scope, as_of)?,
                party_items,
                as_of,
            ));
        }
    }
    if !items.is_empty() {
        report.rows.push(add_amounts(Row::new(RowKind::Total, "total", "Total"), &items, as_of));
    }

    let sums = sum_by_bucket(&items, as_of);
    report.add_total("total", "Total", sums.iter().sum());
    for ((key, label), sum) in BUCKET_COLUMNS.into_iter().zip(sums) {
        report.add_total(key, label, sum);
    }
    Ok(report)
}

fn build_party_row(
    tx: &ReadTransaction,
    item: &OpenItem,
    side: DocumentSide,
    scope: &ReportScope,
    as_of: NaiveDate,
) -> ApiResult<Row> {
    let label = match scope.entities.len() {
        1 => item.party_name.clone(),
        _ => format!("{} ({})", item.party_name, tx.get_entity(item.entity_id)?.name),
    };
    let drill_down =
        DrillDown::PartyAging { is_vendor: side == DocumentSide::Purchases, party_id: item.party_id, as_of };
    Ok(Row::new(RowKind::Detail, item.party_id.to_string(), label).with_drill_down(drill_down))
}

fn build_document_row(item: &OpenItem, side: DocumentSide, scope: &ReportScope) -> Row {
    let mut label = format!("{} {}", item.kind.get_name(side), item.number);
    if item.currency != scope.currency {
        label += &format!(" ({})", item.currency.format_amount(item.amount));
    }
    Row::new(RowKind::Detail, item.document_id.to_string(), label).with_value("dueDate", item.due_date).with_drill_down(
        DrillDown::Document { is_bill: side == DocumentSide::Purchases, document_id: item.document_id },
    )
}

fn add_amounts(row: Row, items: &[OpenItem], as_of: NaiveDate) -> Row {
    let sums = sum_by_bucket(items, as_of);
    let row = row.with_value("total", sums.iter().sum::<Decimal>());
    let cells = BUCKET_COLUMNS.into_iter().zip(sums).filter(|(_, sum)| !sum.is_zero());
    cells.fold(row, |row, ((key, _), sum)| row.with_value(key, sum))
}

fn sum_by_bucket(items: &[OpenItem], as_of: NaiveDate) -> [Decimal; 5] {
    let mut sums = [Decimal::ZERO; AgingBucket::ALL.len()];
    for item in items {
        sums[AgingBucket::from_dates(item.due_date, as_of) as usize] += item.report_amount;
    }
    sums
}
