//! The report of what touched a month after it was first closed.

mod queries;

use std::collections::{BTreeMap, HashMap};

use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use ledgerspan_books::ledger::{EntrySource, format_entry_number};
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::{Entity, Permission},
    audit::{AuditAction, RecordType},
    error::ApiResult,
    http::EntityScope,
    transaction::ReadTransaction,
};
use ledgerspan_rendering::report::{
    Column, ColumnType, DrillDown, Note, NoteKind, Report, ReportScope, Row, RowKind, check_row_count,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use self::queries::LateEntry;
use super::{
    date_filter::DateBounds,
    description::{AuditEvent, capitalize, describe_events},
    visibility::list_viewable_types,
};

const EFFECT_COLUMNS: [(&str, &str); 3] =
    [("netIncome", "Net income"), ("assets", "Assets"), ("liabilities", "Liabilities")];

type Effects = [Decimal; EFFECT_COLUMNS.len()];

#[derive(Default)]
struct MonthChanges<'a> {
    entries: Vec<&'a LateEntry>,
    events: Vec<&'a AuditEvent>,
}

pub async fn build_report(tx: &mut ReadTransaction, entity: EntityScope, dates: DateBounds) -> ApiResult<Report> {
    let access = tx.access();
    let scope = ReportScope::resolve(tx, entity)?;
    let entity_ids = scope.list_entity_ids();
    let record_types: Vec<&str> = list_viewable_types(&access).into_iter().map(Into::into).collect();
    let entries = queries::list_late_entries(tx.db(), &entity_ids, dates).await?;
    let late_events = queries::list_late_events(tx.db(), &entity_ids, dates, &record_types).await?;
    check_row_count(entries.len() + late_events.len())?;
    let keys: Vec<_> = late_events.iter().map(|event| (event.at, event.id)).collect();
    let events = describe_events(tx, &keys, access.group_time_zone).await?;
    let events: HashMap<Uuid, &AuditEvent> = events.iter().map(|event| (event.id, event)).collect();

    let mut months: BTreeMap<(Uuid, NaiveDate), MonthChanges> = BTreeMap::new();
    for entry in &entries {
        months.entry((entry.entity_id, entry.month)).or_default().entries.push(entry);
    }
    for event in &late_events {
        months.entry((event.entity_id, event.month)).or_default().events.extend(events.get(&event.id));
    }

    // Amounts stay in each entity's currency, so they add up only if all have the report's.
    let has_one_currency = scope.entities.iter().all(|entity| entity.base_currency == scope.currency);
    let mut report = create_report(&scope, has_one_currency);
    report.subtitle = dates.format_label();
    let shows_labor = access.has_permission(Permission::CostRatesView);
    for ((entity_id, month), changes) in &months {
        let entity = access.get_entity(*entity_id)?;
        let month_name = Month::containing(*month).format_name();
        let heading = match scope.is_consolidated {
            true => format!("{month_name} · {} ({})", entity.name, entity.base_currency),
            false => month_name,
        };
        let key = format!("{entity_id}-{month}");
        report.rows.push(Row::new(RowKind::Section, &key, heading));
        report.rows.extend(build_detail_rows(&key, entity, changes, shows_labor));
        let subtotal = Row::new(RowKind::Subtotal, format!("{key}-total"), "Net change");
        report.rows.push(add_effects(subtotal, entity, sum_effects(changes.entries.iter().copied())));
    }
    if has_one_currency {
        for ((key, label), amount) in EFFECT_COLUMNS.into_iter().zip(sum_effects(&entries)) {
            report.add_total(key, &format!("Change in {}", label.to_lowercase()), amount);
        }
    }
    Ok(report)
}

fn create_report(scope: &ReportScope, has_one_currency: bool) -> Report {
    let mut report = scope.create_report("Changed since close");
    report.label_heading = "Change".to_owned();
    let amount_type = if has_one_currency { ColumnType::Amount } else { ColumnType::Number };
    report.columns = EFFECT_COLUMNS.map(|(key, label)| Column::new(key, label, amount_type)).into();
    report.columns.push(Column::new("changedOn", "Changed on", ColumnType::Date));
    report.columns.push(Column::new("changedBy", "By", ColumnType::Text));
    let text = "Each figure is the increase or decrease since the month was first closed. A reclassified account moves \
                amounts between statement lines, and an exchange rate changes only consolidated figures.";
    report.notes.push(Note { kind: NoteKind::Information, text: text.to_owned() });
    report
}

/// In the order in which they happened. Without `shows_labor`, time entries are one row, which hides cost rates.
fn build_detail_rows(month_key: &str, entity: &Entity, changes: &MonthChanges, shows_labor: bool) -> Vec<Row> {
    let time_zone = entity.time_zone.parse().unwrap_or(Tz::UTC);
    let add_origin = |row: Row, at: DateTime<Utc>, name: Option<&str>| {
        let date = at.with_timezone(&time_zone).date_naive();
        (at, row.with_value("changedOn", date).with_optional_value("changedBy", name))
    };
    let (labor_entries, entries): (Vec<_>, Vec<_>) =
        changes.entries.iter().copied().partition(|entry| entry.source == EntrySource::Time && !shows_labor);

    let event_rows = changes.events.iter().map(|event| {
        let row = Row::new(RowKind::Detail, format!("{month_key}-{}", event.id), format_event(event));
        add_origin(row, event.at, Some(&event.actor_name))
    });
    let entry_rows = entries.into_iter().map(|entry| {
        let label = format!("{} {}", format_entry_number(entry.number), entry.memo.as_deref().unwrap_or_default());
        let row = Row::new(RowKind::Detail, entry.id, label.trim_end())
            .with_drill_down(DrillDown::JournalEntry { entry_id: entry.id });
        add_origin(add_effects(row, entity, sum_effects([entry])), entry.posted_at, entry.posted_by.as_deref())
    });
    let mut timed_rows: Vec<_> = event_rows.chain(entry_rows).collect();
    timed_rows.sort_by_key(|(at, _)| *at);

    let labor_row = (!labor_entries.is_empty()).then(|| {
        let row = Row::new(RowKind::Detail, format!("{month_key}-labor"), "Labor from time entries");
        add_effects(row, entity, sum_effects(labor_entries))
    });
    timed_rows.into_iter().map(|(_, row)| row).chain(labor_row).map(|row| row.with_level(1)).collect()
}

fn format_event(event: &AuditEvent) -> String {
    let label = match (event.entity_type, event.action) {
        (RecordType::Period, AuditAction::Close) => "Closed again".to_owned(),
        (RecordType::Period, _) => capitalize(&event.predicate),
        _ => capitalize(&format!("{} {}", event.predicate, event.record_name.as_deref().unwrap_or_default())),
    };
    let changes = event.changes.iter().filter(|_| event.entity_type != RecordType::Period).filter_map(|change| {
        Some(format!("{} from {} to {}", change.label, change.before.as_ref()?, change.after.as_ref()?))
    });
    let details: Vec<_> = event.reason.iter().map(|reason| format!("“{reason}”")).chain(changes).collect();
    if details.is_empty() { label } else { format!("{label}: {}", details.join("; ")) }
}

fn sum_effects<'a>(entries: impl IntoIterator<Item = &'a LateEntry>) -> Effects {
    entries.into_iter().fold(Effects::default(), |[net_income, assets, liabilities], entry| {
        [net_income + entry.net_income, assets + entry.assets, liabilities + entry.liabilities]
    })
}

fn add_effects(row: Row, entity: &Entity, effects: Effects) -> Row {
    let cells = EFFECT_COLUMNS.into_iter().zip(effects);
    cells.fold(row, |row, ((key, _), amount)| row.with_value(key, entity.base_currency.round(amount)))
}
