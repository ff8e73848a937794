//! The filtered log as a report.

use actix_web::web;
use chrono_tz::Tz;
use ledgerspan_domain::currency::group_digits;
use ledgerspan_platform::{error::ApiResult, http::ClientKind, progress::Progress, transaction::ReadTransaction};
use ledgerspan_rendering::report::{
    Column, ColumnType, MAX_ROW_COUNT, Note, NoteKind, Report, ReportScope, Row, RowKind, check_row_count,
};

use super::{
    date_filter::DateBounds,
    description::{AuditChange, AuditEvent, capitalize, describe_events, format_time},
    log::{LogFilter, build_selection, format_action},
    queries,
    selection::EventKey,
    verification::{format_chain_name, list_chain_heads},
    visibility::list_chain_ids,
};

const LOAD_BATCH_SIZE: usize = 200;
/// The batches of a round are read concurrently, and the row limit is checked after it.
const ROUND_SIZE: usize = 10 * LOAD_BATCH_SIZE;
/// More details continue on another row, which keeps a cell within a PDF page and a spreadsheet's limit.
const MAX_DETAILS_LENGTH: usize = 600;

pub async fn build_log_report(
    tx: &mut ReadTransaction,
    filter: &LogFilter,
    dates: DateBounds,
    time_zone: Tz,
    progress: &Progress,
) -> ApiResult<Report> {
    let mut report = ReportScope::resolve(tx, filter.entity)?.create_report("Audit trail");
    let keys = build_selection(tx, filter, dates, time_zone).await?.select_keys(tx.db(), MAX_ROW_COUNT + 1).await?;
    check_row_count(keys.len())?;

    report.subtitle = describe_filter(tx, filter, dates).await?;
    report.label_heading = "Event".to_owned();
    let columns = [("time", "Time"), ("entity", "Entity"), ("source", "Source"), ("details", "Details")];
    report.columns = columns.map(|(key, label)| Column::new(key, label, ColumnType::Text)).into();
    let load_rows = async |tx: &mut ReadTransaction, batch: &&[EventKey]| -> ApiResult<Vec<Row>> {
        let events = describe_events(tx, batch, time_zone).await?;
        Ok(web::block(move || events.iter().flat_map(|event| build_rows(event, time_zone)).collect()).await?)
    };
    for (index, round) in keys.chunks(ROUND_SIZE).enumerate() {
        progress.report("Reading events", index * ROUND_SIZE, keys.len());
        let batches = Vec::from_iter(round.chunks(LOAD_BATCH_SIZE));
        report.rows.extend(tx.read_each(&batches, load_rows).await?.into_iter().flatten());
        check_row_count(report.rows.len())?;
    }
    let notes = build_notes(tx, filter, time_zone).await?;
    report.notes.extend(notes.into_iter().map(|text| Note { kind: NoteKind::Information, text }));
    Ok(report)
}

async fn describe_filter(tx: &mut ReadTransaction, filter: &LogFilter, dates: DateBounds) -> ApiResult<String> {
    let organization_id = tx.organization_id();
    let people = queries::list_people(tx.db(), organization_id).await?;
    let parts = [
        Some(dates.format_label()),
        people.into_iter().find(|person| Some(person.user_id) == filter.user_id).map(|person| person.name),
        filter.entity_type.map(|record_type| capitalize(record_type.get_noun())),
        filter.action.map(format_action),
        filter.search.as_ref().map(|search| format!("“{}”", search.replace(char::is_control, " "))),
    ];
    Ok(parts.into_iter().flatten().collect::<Vec<_>>().join(" · "))
}

fn build_rows(event: &AuditEvent, time_zone: Tz) -> Vec<Row> {
    let reason = event.reason.iter().map(|reason| format!("Reason: {reason}"));
    let is_comparison = event.before.is_some() && event.after.is_some();
    let mut cells = vec![String::new()];
    for detail in reason.chain(event.changes.iter().map(|change| format_change(change, is_comparison))) {
        match cells.last_mut() {
            Some(cell) if cell.is_empty() => *cell = detail,
            Some(cell) if cell.len() + detail.len() <= MAX_DETAILS_LENGTH => cell.push_str(&format!("; {detail}")),
            _ => cells.push(detail),
        }
    }
    let source = [Some(get_client_name(event.client)), event.client_address.as_deref()];
    let source = source.into_iter().flatten().collect::<Vec<_>>().join(", ");
    let build_row = |(index, details): (usize, String)| {
        let label = event.format_sentence() + if index == 0 { "" } else { " (continued)" };
        Row::new(RowKind::Detail, format!("{}-{index}", event.id), label)
            .with_value("time", format_time(event.at, time_zone))
            .with_optional_value("entity", event.entity_name.as_deref())
            .with_value("source", source.as_str())
            .with_value("details", details)
    };
    cells.into_iter().enumerate().map(build_row).collect()
}

fn format_change(AuditChange { label, before, after }: &AuditChange, is_comparison: bool) -> String {
    let [before_text, after_text] = [before, after].map(|value| value.as_deref().unwrap_or("(none)"));
    match (is_comparison, after) {
        (true, _) => format!("{label}: from {before_text} to {after_text}"),
        (false, Some(_)) => format!("{label}: {after_text}"),
        (false, None) => format!("{label}: {before_text}"),
    }
}

fn get_client_name(client: ClientKind) -> &'static str {
    match client {
        ClientKind::Web => "Web",
        ClientKind::Ios => "iPhone",
        ClientKind::Android => "Android",
        ClientKind::Api => "API",
        ClientKind::System => "Automatic",
    }
}

async fn build_notes(tx: &mut ReadTransaction, filter: &LogFilter, time_zone: Tz) -> ApiResult<Vec<String>> {
    let access = tx.access();
    let mut notes = vec![
        format!("Times are in the {time_zone} time zone."),
        "The audit trail is tamper-evident. Keep this file: each chain head below is a fingerprint of every event up to \
         it, so a trail that is rewritten later will no longer contain it."
            .to_owned(),
    ];
    for head in list_chain_heads(tx.db(), &list_chain_ids(&access, filter.entity)?).await? {
        let (name, sequence) = (format_chain_name(&access, head.chain_id), group_digits(head.event_count.into()));
        notes.push(format!("Chain head of {name}, event {sequence}: SHA-256 {}", hex::encode(head.head_hash)));
    }
    Ok(notes)
}
