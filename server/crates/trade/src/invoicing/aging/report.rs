use chrono::NaiveDate;
use ledgerspan_domain::{
    aging::AgingBucket,
    calendar::{Month, format_date},
};
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, DrillDown, Note, NoteKind, Report, ReportScope, Row, RowKind};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    ClosingRates, OpenItem, OpenItems, load_open_items,
    revaluations::{EntityRevaluation, load_revaluations},
};
use crate::invoicing::DocumentSide;

/// The key and label of each of `AgingBucket::ALL`.
const BUCKET_COLUMNS: [(&str, &str); 5] = [
    ("notYetDue", "Not yet due"),
    ("days0To30", "0–30 days"),
    ("days31To60", "31–60 days"),
    ("days61To90", "61–90 days"),
    ("daysOver90", "90+ days"),
];

const REVALUATION_NOTE: &str = "Documents are at their booked exchange rates. The revaluation brings those in other \
                                currencies to the month-end rate, and reverses the next day.";

/// One row per party and the date's revaluation, or with `party_id`, one row per document of that party.
pub async fn build_aging(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    side: DocumentSide,
    as_of: NaiveDate,
    party_id: Option<Uuid>,
) -> ApiResult<Report> {
    let rates = ClosingRates::load(tx, scope, as_of).await?;
    let OpenItems { mut items, notes } = load_open_items(tx, scope, side, &rates).await?;
    let revaluations = match party_id {
        Some(_) => Vec::new(),
        None => load_revaluations(tx, scope, side, &rates, &items).await?,
    };
    items.retain(|item| party_id.is_none_or(|id| id == item.party_id));

    let (title, party_heading) = match side {
        DocumentSide::Sales => ("Receivables aging", "Customer"),
        DocumentSide::Purchases => ("Payables aging", "Vendor"),
    };
    let mut report = scope.create_report(title);
    report.notes.extend(notes);
    // `notes` covers only the entities that have an open item.
    for EntityRevaluation { entity, .. } in &revaluations {
        if items.iter().all(|item| item.entity_id != entity.id) {
            report.notes.extend(rates.describe_prior_rate(entity));
        }
    }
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
    add_totals(&mut report, &items, &revaluations, scope, as_of);
    Ok(report)
}

/// A revaluation has no due date, so it is in the total and in no bucket.
fn add_totals(
    report: &mut Report,
    items: &[OpenItem],
    revaluations: &[EntityRevaluation],
    scope: &ReportScope,
    as_of: NaiveDate,
) {
    let sums = sum_by_bucket(items, as_of);
    let revaluation_total: Decimal = revaluations.iter().map(|revaluation| revaluation.amount).sum();
    let total = sums.iter().sum::<Decimal>() + revaluation_total;
    report.add_total("total", "Total", total);
    for ((key, label), sum) in BUCKET_COLUMNS.into_iter().zip(sums) {
        report.add_total(key, label, sum);
    }

    let total_row = Row::new(RowKind::Total, "total", "Total");
    if !revaluations.is_empty() {
        report.add_total("revaluation", "Revaluation", revaluation_total);
        report.rows.push(add_amounts(Row::new(RowKind::Subtotal, "booked", "Open documents"), items, as_of));
        report.rows.extend(revaluations.iter().map(|revaluation| build_revaluation_row(revaluation, scope, as_of)));
        report.rows.push(total_row.with_value("total", total));
        report.notes.push(Note { kind: NoteKind::Information, text: REVALUATION_NOTE.to_owned() });
    } else if !items.is_empty() {
        report.rows.push(add_amounts(total_row, items, as_of));
    }
}

fn build_party_row(
    tx: &ReadTransaction,
    item: &OpenItem,
    side: DocumentSide,
    scope: &ReportScope,
    as_of: NaiveDate,
) -> ApiResult<Row> {
    let label = format_label(&item.party_name, &tx.get_entity(item.entity_id)?, scope);
    let drill_down =
        DrillDown::PartyAging { is_vendor: side == DocumentSide::Purchases, party_id: item.party_id, as_of };
    Ok(Row::new(RowKind::Detail, item.party_id.to_string(), label).with_drill_down(drill_down))
}

/// Names `entity` when the scope has several.
fn format_label(name: &str, entity: &Entity, scope: &ReportScope) -> String {
    if scope.entities.len() == 1 { name.to_owned() } else { format!("{name} ({})", entity.name) }
}

fn build_revaluation_row(revaluation: &EntityRevaluation, scope: &ReportScope, as_of: NaiveDate) -> Row {
    let EntityRevaluation { entity, amount } = *revaluation;
    Row::new(RowKind::Detail, format!("revaluation-{}", entity.id), format_label("Revaluation", entity, scope))
        .with_value("total", amount)
        .with_drill_down(DrillDown::Revaluation { entity_id: entity.id, month: Month::containing(as_of) })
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
