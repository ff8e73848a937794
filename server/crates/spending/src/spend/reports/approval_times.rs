//! How long each approver takes, and the approvals behind one approver's figures.

use ledgerspan_domain::currency::round_decimal;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, DrillDown, Report, Row, RowKind};
use rust_decimal::{Decimal, dec};
use uuid::Uuid;

use super::selection::{Selection, build_request_row};
use crate::approvals::People;

const WAIT_NOTE: &str = "An approver's time runs from the submission, or from the previous sign-off, to their approval. \
                         Nights and weekends count.";
const TOTAL_NOTE: &str = "Whole requests are timed from their last submission to their final approval.";

/// The approver with the longest median is first.
pub async fn get_approval_times(tx: &mut ReadTransaction, selection: &Selection) -> ApiResult<Report> {
    let (entity_ids, range) = (selection.scope.list_entity_ids(), selection.range);
    let approver_query = sqlx::query!(
        r#"SELECT user_id AS "user_id!", count(*) AS "count!", extract(epoch FROM max(wait_time)) AS slowest_seconds,
                  extract(epoch FROM percentile_cont(0.5) WITHIN GROUP (ORDER BY wait_time)) AS median_seconds
           FROM list_approval_waits($1, $2, $3) GROUP BY user_id ORDER BY median_seconds DESC, user_id"#,
        &entity_ids,
        range.from,
        range.to,
    );
    let total_query = sqlx::query!(
        r#"SELECT count(*) AS "count!", extract(epoch FROM max(decided_at - submitted_at)) AS slowest_seconds,
                  extract(epoch FROM percentile_cont(0.5) WITHIN GROUP (ORDER BY decided_at - submitted_at)) AS median_seconds
           FROM spend_requests
           WHERE entity_id = ANY($1) AND date BETWEEN $2 AND $3 AND status IN ('approved', 'paid', 'closed')"#,
        &entity_ids,
        range.from,
        range.to,
    );
    let (approvers, total) = tx
        .join_reads(
            async |tx| Ok(approver_query.fetch_all(tx.db()).await?),
            async |tx| Ok(total_query.fetch_one(tx.db()).await?),
        )
        .await?;

    let people = People::load(tx).await?;
    let mut report = selection.create_report("Time to approve", "Approver", &[WAIT_NOTE, TOTAL_NOTE]);
    report.columns = [("median", "Median hours"), ("slowest", "Slowest hours"), ("count", "Approvals")]
        .map(|(key, label)| Column::new(key, label, ColumnType::Number).with_range(range))
        .into();
    for approver in approvers {
        let row = Row::new(RowKind::Detail, approver.user_id, people.get_reference(approver.user_id).name)
            .with_drill_down(DrillDown::ApproverTimes { approver_id: approver.user_id });
        report.rows.push(fill_row(row, approver.count, approver.median_seconds, approver.slowest_seconds));
    }
    if total.count > 0 {
        let row = Row::new(RowKind::Total, "total", "Whole requests");
        report.rows.push(fill_row(row, total.count, total.median_seconds, total.slowest_seconds));
    }
    Ok(report)
}

/// The slowest approval is first.
pub async fn get_approver_times(
    tx: &mut ReadTransaction,
    selection: &Selection,
    approver_id: Uuid,
) -> ApiResult<Report> {
    let approvals = sqlx::query!(
        r#"SELECT approval.id AS "id!", request.id AS request_id, request.number, request.description, request.date,
                  extract(epoch FROM approval.wait_time) AS seconds, approval.row_count AS "row_count!"
           FROM (SELECT *, count(*) OVER () AS row_count FROM list_approval_waits($1, $2, $3) WHERE user_id = $4
                 ORDER BY wait_time DESC, id LIMIT $5) approval
           JOIN spend_requests request ON request.id = approval.request_id
           ORDER BY approval.wait_time DESC, approval.id"#,
        &selection.scope.list_entity_ids(),
        selection.range.from,
        selection.range.to,
        approver_id,
        selection.get_row_limit(),
    )
    .fetch_all(tx.db())
    .await?;

    let mut report = selection.create_report("Approvals", "Request", &[WAIT_NOTE]);
    report.columns = vec![
        Column::new("hours", "Hours", ColumnType::Number).with_range(selection.range),
        Column::new("date", "Date", ColumnType::Date),
    ];
    for approval in &approvals {
        let row = build_request_row(approval.id, approval.request_id, &approval.number, &approval.description);
        let hours = approval.seconds.map(convert_to_hours);
        report.rows.push(row.with_optional_value("hours", hours).with_value("date", approval.date));
    }
    if let Some(approval) = approvals.first() {
        report.title = format!("Approvals by {}", People::load(tx).await?.get_reference(approver_id).name);
        report.rows.extend(selection.build_overflow_row("approvals", approval.row_count)?);
    }
    Ok(report)
}

fn fill_row(row: Row, count: i64, median_seconds: Option<Decimal>, slowest_seconds: Option<Decimal>) -> Row {
    row.with_optional_value("median", median_seconds.map(convert_to_hours))
        .with_optional_value("slowest", slowest_seconds.map(convert_to_hours))
        .with_value("count", Decimal::from(count))
}

fn convert_to_hours(seconds: Decimal) -> Decimal {
    let mut hours = round_decimal(seconds / dec!(3600), 1);
    hours.rescale(1);
    hours
}
