//! The package's parts besides the statements, each as a report.

use chrono::{DateTime, Utc};
use ledgerspan_administration::audit_trail::verification::{format_chain_name, list_chain_heads};
use ledgerspan_analysis::insights::InsightExplanation;
use ledgerspan_books::ledger::is_date_closed;
use ledgerspan_domain::{
    calendar::{Month, format_date},
    close::{CloseCheckStatus, HealthScore},
    currency::group_digits,
};
use ledgerspan_platform::{access::Entity, error::ApiResult, http::MemberReference, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Note, NoteKind, Report, ReportScope, Row, RowKind};
use uuid::Uuid;

use crate::{
    close_tasks::CloseTask,
    periods::{checks::CloseCheck, readiness::PeriodReadiness},
};

pub fn format_score(HealthScore { percent, passed_count, failed_count }: HealthScore) -> String {
    format!("{}%, {passed_count} of {} checks passed", percent.unwrap_or_default(), passed_count + failed_count)
}

/// As in `Ada Lee on 5 Apr 2026`, with the date in the entity's time zone.
pub fn format_signature(
    entity: &Entity,
    member: &Option<MemberReference>,
    at: Option<DateTime<Utc>>,
) -> Option<String> {
    Some(format!("{} on {}", member.as_ref()?.name, format_date(entity.get_today(at?))))
}

/// `labels` are the heading of the rows' labels, then those of the text columns, which are also their keys.
fn lay_out_text(mut report: Report, month: Month, labels: &[&str]) -> Report {
    report.subtitle = month.format_name();
    report.label_heading = labels[0].to_owned();
    report.columns = labels[1..].iter().map(|label| Column::new(*label, *label, ColumnType::Text)).collect();
    report
}

fn create_report(title: &str, entity: &Entity, month: Month, labels: &[&str]) -> Report {
    lay_out_text(Report::new(title, &entity.name, entity.base_currency), month, labels)
}

fn add_note(report: &mut Report, text: impl Into<String>) {
    report.notes.push(Note { kind: NoteKind::Information, text: text.into() });
}

pub fn build_explanation_report(entity: &Entity, month: Month, explanations: &[InsightExplanation]) -> Report {
    let mut report = create_report("Explanations", entity, month, &["Account", "Explanation", "Written by"]);
    report.rows.extend(explanations.iter().map(|InsightExplanation { id, account, note, created_by, .. }| {
        Row::new(RowKind::Detail, *id, format!("{} {}", account.code.as_deref().unwrap_or_default(), account.name))
            .with_value("Explanation", note.as_str())
            .with_value("Written by", created_by.name.as_str())
    }));
    report
}

pub fn build_checklist_report(entity: &Entity, readiness: &PeriodReadiness) -> Report {
    let mut report = create_report("Close checklist", entity, readiness.month, &["Check", "Finding", "Result"]);
    report.subtitle = format!("{} · Health score {}", report.subtitle, format_score(readiness.health));
    for (title, is_required) in [("Required to close", true), ("Book health", false)] {
        report.rows.push(Row::new(RowKind::Section, title, title));
        let checks = readiness.checks.iter().filter(|check| check.is_required == is_required);
        report.rows.extend(checks.flat_map(|check| list_check_rows(entity, check)));
    }
    let time = if readiness.is_as_closed { "the month was closed" } else { "this package was prepared" };
    add_note(&mut report, format!("The checks are shown as they stood when {time}. Each lists up to 20 records."));
    report
}

fn list_check_rows(entity: &Entity, check: &CloseCheck) -> Vec<Row> {
    let result = match check.status {
        CloseCheckStatus::Passed => "Passed",
        CloseCheckStatus::Failed => "Failed",
        CloseCheckStatus::NotApplicable => "Not needed",
        CloseCheckStatus::Unverified => "Unverified",
    };
    let verification = check.verified_at.map(|at| format!(" Verified on {}.", format_date(entity.get_today(at))));
    let kind = if check.is_failed() { RowKind::Subtotal } else { RowKind::Detail };
    let row = (Row::new(kind, &check.label, &check.label).with_level(1))
        .with_value("Finding", check.message.clone() + &verification.unwrap_or_default())
        .with_value("Result", result);
    let record_rows = check.records.iter().map(|record| {
        let amount = record.amount.zip(record.currency).map(|(amount, currency)| currency.format_amount(amount));
        let facts = [Some(record.detail.clone()), record.date.map(format_date), amount];
        let finding = facts.into_iter().flatten().collect::<Vec<_>>().join(" · ");
        Row::new(RowKind::Detail, record.id, &record.title).with_level(2).with_value("Finding", finding)
    });
    std::iter::once(row).chain(record_rows).collect()
}

pub fn build_task_report(entity: &Entity, month: Month, tasks: &[CloseTask]) -> Report {
    let mut report = create_report("Close tasks", entity, month, &["Task", "Sign-off", "Owner", "Due"]);
    report.rows.extend(tasks.iter().map(|task| {
        let sign_off = match (format_signature(entity, &task.signed_off_by, task.signed_off_at), &task.sign_off_comment)
        {
            (Some(signature), Some(comment)) => format!("{signature}: {comment}"),
            (Some(signature), None) => signature,
            (None, _) => "Not signed off".to_owned(),
        };
        Row::new(RowKind::Detail, task.id, &task.title)
            .with_value("Sign-off", sign_off)
            .with_value("Owner", task.owner.name.as_str())
            .with_value("Due", format_date(task.due_date))
    }));
    report
}

/// Each chain's present head, and the event that closed the month.
pub async fn build_chain_report(tx: &mut ReadTransaction, scope: &ReportScope, month: Month) -> ApiResult<Report> {
    let access = tx.access();
    let mut report = lay_out_text(scope.create_report("Audit chain heads"), month, &["Event", "SHA-256"]);
    let build_row = |label: &str, sequence: i64, hash: Vec<u8>| {
        let label = format!("{label}, event {}", group_digits(sequence.into()));
        Row::new(RowKind::Detail, &label, &label).with_level(1).with_value("SHA-256", hex::encode(hash))
    };
    let mut chain_ids = scope.list_entity_ids();
    chain_ids.extend(access.has_all_entities.then_some(access.organization_id));
    for head in list_chain_heads(tx.db(), &chain_ids).await? {
        report.rows.push(Row::new(RowKind::Section, head.chain_id, format_chain_name(&access, head.chain_id)));
        if access.get_entity(head.chain_id).is_ok_and(|entity| is_date_closed(entity, month.last_day()))
            && let Some((sequence, hash)) = find_close_event(tx, head.chain_id, month).await?
        {
            report.rows.push(build_row("The close", sequence, hash));
        }
        report.rows.push(build_row("Present head", head.event_count, head.head_hash));
    }
    add_note(
        &mut report,
        "Keep this file. Each hash is a fingerprint of every event up to it, so an audit trail that is rewritten later \
         will no longer contain it.",
    );
    Ok(report)
}

/// The sequence and hash of the latest close that locked `month`, which may be that of a later month.
async fn find_close_event(
    tx: &mut ReadTransaction,
    entity_id: Uuid,
    month: Month,
) -> ApiResult<Option<(i64, Vec<u8>)>> {
    let event = sqlx::query!(
        "SELECT sequence, hash FROM audit_events
         WHERE chain_id = $1 AND record_type = 'period' AND action = 'close'
             AND coalesce((before ->> 'closedThrough')::date, '-infinity') < $2 AND (after ->> 'closedThrough')::date >= $2
         ORDER BY sequence DESC LIMIT 1",
        entity_id,
        month.last_day(),
    );
    Ok(event.fetch_optional(tx.db()).await?.map(|event| (event.sequence, event.hash)))
}
