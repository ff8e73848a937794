//! The package's first pages: each entity's close, and the table of contents.

use chrono::{DateTime, Utc};
use ledgerspan_domain::close::HealthScore;
use ledgerspan_platform::access::Entity;
use ledgerspan_rendering::{
    pdf::{Page, write_document},
    report::{Column, ColumnType, Report, Row, RowKind, draw_footers, draw_report_body},
};

use super::evidence::{format_score, format_signature};
use crate::periods::listing::{Period, PeriodStatus};

pub struct Cover {
    /// A report without rows, which names the package.
    pub heading: Report,
    pub entities: Vec<EntityStatus>,
    pub created_at: DateTime<Utc>,
}

pub struct EntityStatus {
    pub entity: Entity,
    pub period: Period,
    pub health: HealthScore,
}

pub fn write_package(cover: Cover, mut reports: Vec<Report>) -> anyhow::Result<Vec<u8>> {
    let Cover { mut heading, entities, created_at } = cover;
    reports.iter_mut().for_each(Report::normalize_amounts);
    let bodies: Vec<Vec<Page>> = reports.iter().map(draw_report_body).collect();

    heading.columns = vec![Column::new("value", "", ColumnType::Text)];
    let mut draw_cover = |cover_page_count: usize| {
        heading.rows = entities.iter().flat_map(list_status_rows).collect();
        heading.rows.push(Row::new(RowKind::Section, "contents", "Contents"));
        let mut page_number = cover_page_count + 1;
        for (report, body) in reports.iter().zip(&bodies) {
            let location = if report.scope == heading.scope { String::new() } else { format!(", {}", report.scope) };
            heading.rows.push(build_fact(&format!("{}{location}", report.title), format!("Page {page_number}")));
            page_number += body.len();
        }
        draw_report_body(&heading)
    };
    // The page numbers depend on the cover's own length, which they do not change.
    let cover_page_count = draw_cover(1).len();
    let mut pages = draw_cover(cover_page_count);

    pages.extend(bodies.into_iter().flatten());
    draw_footers(&mut pages, created_at);
    write_document(&format!("{}, {}, {}", heading.title, heading.scope, heading.subtitle), created_at, pages)
}

fn list_status_rows(EntityStatus { entity, period, health }: &EntityStatus) -> Vec<Row> {
    let is_closed = matches!(period.status, PeriodStatus::Closed);
    let status = if is_closed { "Closed" } else { "Open. These figures can still change." };
    let confirmation = format!("Closed although not ready. {}", period.failed_checks.join(" "));
    let facts = [
        ("Status", Some(status.to_owned())),
        ("Health score", Some(format_score(*health))),
        ("Closed by", format_signature(entity, &period.closed_by, period.closed_at).filter(|_| is_closed)),
        ("Closing note", period.close_reason.clone().filter(|_| is_closed)),
        ("Confirmation", (is_closed && period.confirmed_not_ready).then_some(confirmation)),
        ("Last reopened by", format_signature(entity, &period.reopened_by, period.reopened_at)),
        ("Reason for reopening", period.reopen_reason.clone()),
    ];
    let facts = facts.into_iter().filter_map(|(label, value)| Some(build_fact(label, value?)));
    std::iter::once(Row::new(RowKind::Section, entity.id, &entity.name)).chain(facts).collect()
}

fn build_fact(label: &str, value: String) -> Row {
    Row::new(RowKind::Detail, label, label).with_level(1).with_value("value", value)
}
