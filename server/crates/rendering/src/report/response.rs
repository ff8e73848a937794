//! Answers a request with a report, as JSON or as a file.

use actix_web::{HttpResponse, web};
use chrono::{DateTime, Utc};
use ledgerspan_domain::currency::group_digits;
use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::respond_with_file,
    progress::Progress,
    transaction::{Caller, ReadTransaction},
};
use serde::Deserialize;
use serde_json::json;
use tokio::sync::Semaphore;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::{Report, csv_export::write_csv, pdf_export::write_pdf, xlsx_export::write_xlsx};

pub const MAX_ROW_COUNT: i64 = 100_000;
const MAX_FILE_STEM_LENGTH: usize = 160;
/// A report of more rows waits for `LARGE_EXPORT_PERMIT`.
const LARGE_ROW_COUNT: usize = 5_000;

/// The longest exports take a few hundred megabytes, so they run one at a time.
static LARGE_EXPORT_PERMIT: Semaphore = Semaphore::const_new(1);

#[derive(Clone, Copy, Debug, Default, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ReportFormat {
    #[default]
    Json,
    Csv,
    Xlsx,
    Pdf,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct FormatQuery {
    /// Any format but `json`, the default, is an export: it needs `reports.export` and is audited.
    #[serde(default)]
    #[param(inline, required = false)]
    pub format: ReportFormat,
}

/// For a report with a row per record: query with a limit of `MAX_ROW_COUNT + 1`, then pass the count here.
pub fn check_row_count(row_count: usize) -> ApiResult<()> {
    if row_count as i64 <= MAX_ROW_COUNT {
        return Ok(());
    }
    let limit = group_digits(MAX_ROW_COUNT.into());
    Err(ApiError::too_large(format!("A report can have at most {limit} lines. Choose a shorter period.")))
}

/// Ends `tx` and answers with `report`. An export also needs the export permission, and records an audit event.
pub async fn respond_with_report(
    caller: &Caller,
    tx: ReadTransaction,
    mut report: Report,
    format: ReportFormat,
) -> ApiResult<HttpResponse> {
    type WriteFile = fn(Report, DateTime<Utc>) -> anyhow::Result<Vec<u8>>;

    report.normalize_amounts();
    let (extension, content_type, write_file): (_, _, WriteFile) = match format {
        ReportFormat::Json => return Ok(HttpResponse::Ok().json(report)),
        ReportFormat::Csv => ("csv", "text/csv; charset=utf-8", |report, _| write_csv(&report)),
        ReportFormat::Xlsx => {
            ("xlsx", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", |report, _| {
                write_xlsx(&report)
            })
        }
        ReportFormat::Pdf => ("pdf", "application/pdf", write_pdf),
    };
    tx.access().require(Permission::ReportsExport)?;
    let now = tx.now();
    caller.record_read(tx, build_export_event(&report, extension)).await?;

    let file_name = format!("{}.{extension}", build_file_stem(&report));
    let progress = Progress::get_or_start(&caller.user.request)?;
    let permit = if report.rows.len() > LARGE_ROW_COUNT {
        progress.report("Waiting for another export to finish", 0, 0);
        Some(LARGE_EXPORT_PERMIT.acquire().await.map_err(ApiError::internal)?)
    } else {
        None
    };
    progress.report(&format!("Writing {} lines", group_digits(report.rows.len().into())), 0, 0);
    let bytes = web::block(move || {
        // Held by the thread, which keeps running if the client disconnects.
        let _permit = permit;
        write_file(report, now)
    })
    .await??;
    Ok(respond_with_file(&file_name, content_type, bytes))
}

pub fn build_export_event(report: &Report, extension: &str) -> NewEvent {
    let details =
        json!({"format": extension.to_uppercase(), "selection": report.subtitle, "rowCount": report.rows.len()});
    let event =
        NewEvent::new(AuditAction::Export, RecordType::Report, Uuid::now_v7(), &report.title).with_after(&details);
    match report.entity_id {
        Some(entity_id) => event.with_entity(entity_id),
        None => event,
    }
}

/// Only letters, digits and hyphens, as in `Profit-Loss_Northgate-Inc_1-Jan-31-Mar-2026`.
pub fn build_file_stem(report: &Report) -> String {
    let join_words = |text: &String| {
        let words = text.split(|character: char| !character.is_alphanumeric()).filter(|word| !word.is_empty());
        words.collect::<Vec<_>>().join("-")
    };
    let parts = [&report.title, &report.scope, &report.subtitle].map(join_words);
    let stem = parts.into_iter().filter(|part| !part.is_empty()).collect::<Vec<_>>().join("_");
    stem[..stem.floor_char_boundary(MAX_FILE_STEM_LENGTH)].to_owned()
}

#[cfg(test)]
mod tests {
    use ledgerspan_domain::currency::Currency;

    use super::*;

    #[test]
    fn file_stem_drops_path_separators_and_quotes() {
        let report = Report::new("Profit & Loss", "../North\"gate\r\nInc.", Currency::USD);
        assert_eq!(build_file_stem(&report), "Profit-Loss_North-gate-Inc");
    }

    #[test]
    fn check_row_count_refuses_a_report_past_the_limit() {
        assert_eq!(check_row_count(100_001).unwrap_err().status, 413);
    }
}
