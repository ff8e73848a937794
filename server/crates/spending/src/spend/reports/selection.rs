//! What the spend reports have in common.

use chrono::TimeDelta;
use ledgerspan_domain::{calendar::DateRange, currency::group_digits, report_period::format_range};
use ledgerspan_platform::error::ApiResult;
use ledgerspan_rendering::report::{
    DrillDown, MAX_ROW_COUNT, Note, NoteKind, Report, ReportFormat, ReportScope, Row, RowKind, check_row_count,
};
use uuid::Uuid;

/// The most requests that one list shows on screen.
const MAX_SCREEN_ROW_COUNT: i64 = 500;

/// The requests dated within `range` in the entities of `scope`.
pub struct Selection {
    pub scope: ReportScope,
    pub range: DateRange,
    pub format: ReportFormat,
}

impl Selection {
    pub fn create_report(&self, title: impl Into<String>, label_heading: &str, notes: &[&str]) -> Report {
        let mut report = self.scope.create_report(title);
        report.subtitle = format_range(self.range);
        report.label_heading = label_heading.to_owned();
        report.notes.extend(notes.iter().map(|text| build_note(text)));
        report
    }

    pub fn add_conversion_note(&self, report: &mut Report) {
        if self.scope.entities.iter().any(|entity| entity.base_currency != self.scope.currency) {
            report.notes.push(build_note("Each request is converted at the rate that it was submitted with."));
        }
    }

    /// `range` in thirds, which can be read at once.
    pub fn split_range(&self) -> Vec<DateRange> {
        let DateRange { from, to } = self.range;
        let get_start = |index: i64| from + TimeDelta::days(((to - from).num_days() + 1) * index / 3);
        let parts =
            (0..3).map(|index| DateRange { from: get_start(index), to: get_start(index + 1) - TimeDelta::days(1) });
        parts.filter(|part| part.from <= part.to).collect()
    }

    /// Set when amounts are reported in the group currency.
    pub fn get_group_decimal_count(&self) -> Option<i32> {
        self.scope.is_consolidated.then(|| self.scope.currency.decimal_count() as i32)
    }

    /// An export lists every request.
    pub fn get_row_limit(&self) -> i64 {
        if self.format == ReportFormat::Json { MAX_SCREEN_ROW_COUNT } else { MAX_ROW_COUNT }
    }

    /// The row that stands for those beyond the limit in a list of `row_count`. An export is refused instead.
    pub fn build_overflow_row(&self, key: &str, row_count: i64) -> ApiResult<Option<Row>> {
        if self.format != ReportFormat::Json {
            check_row_count(row_count as usize)?;
        }
        let omitted_count = row_count - self.get_row_limit();
        let label = format!("{} more, listed in the export", group_digits(omitted_count.into()));
        Ok((omitted_count > 0).then(|| Row::new(RowKind::Detail, format!("{key}:overflow"), label)))
    }
}

pub fn build_request_row(key: impl Into<String>, request_id: Uuid, number: &str, description: &str) -> Row {
    Row::new(RowKind::Detail, key, format!("{number} {description}"))
        .with_drill_down(DrillDown::SpendRequest { request_id })
}

fn build_note(text: &str) -> Note {
    Note { kind: NoteKind::Information, text: text.to_owned() }
}
