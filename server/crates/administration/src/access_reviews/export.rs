//! The access review and the conflicting duties as reports, for the exporters.

use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::access::Access;
use ledgerspan_rendering::report::{Column, ColumnType, Note, NoteKind, Report, ReportScope, Row, RowKind};
use rust_decimal::Decimal;

use super::{
    conflicts::DutyConflictReport,
    review::{AccessReview, ReviewedMember},
};

pub fn build_review_export(review: &AccessReview, scope: &ReportScope, reader: &Access) -> Report {
    let mut report = scope.create_report("Access review");
    report.scope = reader.organization_name.clone();
    report.subtitle = format!("As of {}", format_date(review.date));
    report.label_heading = "Member".to_owned();
    report.columns = vec![
        Column::new("email", "E-mail", ColumnType::Text),
        Column::new("role", "Role", ColumnType::Text),
        Column::new("entities", "Entities", ColumnType::Text),
        Column::new("approvalLimit", "Approval limit", ColumnType::Amount),
        Column::new("manager", "Manager", ColumnType::Text),
        Column::new("endDate", "Access ends", ColumnType::Date),
        Column::new("lastActive", "Last active", ColumnType::Date),
        Column::new("conflicts", "Conflicting duties", ColumnType::Text),
    ];
    report.rows = review.members.iter().map(build_member_row).collect();
    let notes = list_sign_off_notes(review, reader).into_iter().chain(list_role_notes(review));
    report.notes.extend(notes.map(|text| Note { kind: NoteKind::Information, text }));
    report
}

pub fn build_conflict_export(findings: &DutyConflictReport, scope: &ReportScope, reader: &Access) -> Report {
    let mut report = scope.create_report("Conflicting duties");
    report.subtitle = format!("Used from {} to {}", format_date(findings.range.from), format_date(findings.range.to));
    report.label_heading = "Member".to_owned();
    report.columns = vec![
        Column::new("role", "Role", ColumnType::Text),
        Column::new("holdsBoth", "Holds both", ColumnType::Text),
        Column::new("useCount", "Times used", ColumnType::Number),
        Column::new("lastUsed", "Last used", ColumnType::Date),
        Column::new("records", "Latest records", ColumnType::Text),
    ];
    for finding in &findings.conflicts {
        report.rows.push(Row::new(RowKind::Section, finding.conflict.key, finding.conflict.name));
        report.rows.extend(finding.people.iter().map(|person| {
            Row::new(RowKind::Detail, format!("{}:{}", finding.conflict.key, person.user_id), &person.name)
                .with_level(1)
                .with_value("role", person.role_name.as_deref().unwrap_or("Former member"))
                .with_value("holdsBoth", if person.holds_both { "Yes" } else { "No" })
                .with_value("useCount", Decimal::from(person.use_count))
                .with_optional_value("lastUsed", person.last_used_at.map(|time| reader.get_group_today(time)))
                .with_value("records", person.record_labels.join(", "))
        }));
    }
    report
}

fn build_member_row(member: &ReviewedMember) -> Row {
    let (access, grant) = (&member.access, &member.access.grant);
    let role_name = if member.is_owner { format!("{} (owner)", access.role_name) } else { access.role_name.clone() };
    let entities = if grant.has_all_entities { "All entities".to_owned() } else { access.entity_names.join(", ") };
    Row::new(RowKind::Detail, member.user_id, &member.name)
        .with_value("email", member.email.as_str())
        .with_value("role", role_name)
        .with_value("entities", entities)
        .with_optional_value("approvalLimit", grant.approval_limit)
        .with_optional_value("manager", member.manager.as_ref().map(|manager| manager.name.as_str()))
        .with_optional_value("endDate", grant.end_date)
        .with_optional_value("lastActive", member.last_active_date)
        .with_value("conflicts", member.conflict_names.join("; "))
}

fn list_sign_off_notes(review: &AccessReview, reader: &Access) -> Vec<String> {
    let sign_offs = review.sign_offs.iter().filter(|sign_off| sign_off.date == review.date);
    let notes: Vec<String> = sign_offs
        .map(|sign_off| {
            let date = format_date(reader.get_group_today(sign_off.signed_at));
            let caveat = if sign_off.review_version == review.version { "" } else { ", before later changes that day" };
            format!("Signed off by {} on {date}{caveat}. {}", sign_off.signed_by.name, sign_off.note).trim().to_owned()
        })
        .collect();
    if notes.is_empty() { vec!["This review has not been signed off.".to_owned()] } else { notes }
}

/// Spells out each role, since a custom role's name tells an auditor nothing.
fn list_role_notes(review: &AccessReview) -> Vec<String> {
    let mut notes: Vec<String> = review
        .members
        .iter()
        .map(|member| {
            let descriptions: Vec<_> =
                member.permissions.iter().map(|permission| permission.get_description()).collect();
            format!("{} can {}.", member.access.role_name, descriptions.join("; "))
        })
        .collect();
    notes.sort();
    notes.dedup();
    notes
}
