//! Requests that left the usual path.

use chrono::NaiveDate;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Report, Row, RowKind};
use rust_decimal::Decimal;
use sqlx::types::Json;
use uuid::Uuid;

use super::selection::{Selection, build_request_row};
use crate::{
    approvals::Directory,
    spend::model::{SpendFlagKind, SpendStatus},
};

/// The `kind` in the query, and the heading of its section.
const SECTIONS: [(&str, &str); 4] = [
    ("flagged", "Approved with a flag"),
    ("escalated", "Escalated"),
    ("delegated", "Approved by a delegate"),
    ("rejected", "Rejected company expenses"),
];

struct Exception {
    kind: String,
    id: Uuid,
    number: String,
    description: String,
    date: NaiveDate,
    status: SpendStatus,
    payee_id: Uuid,
    approver_id: Option<Uuid>,
    delegate_id: Option<Uuid>,
    delegator_id: Option<Uuid>,
    is_posted: bool,
    flag_kinds: Option<Json<Vec<SpendFlagKind>>>,
    amount: Decimal,
    section_amount: Decimal,
    section_row_count: i64,
}

pub async fn get_exceptions(tx: &mut ReadTransaction, selection: &Selection) -> ApiResult<Report> {
    let exceptions = list_exceptions(tx, selection).await?;
    let directory = Directory::load(tx).await?;
    let note = "A request can be in several sections, so the sections have no common total.";
    let mut report = selection.create_report("Spend exceptions", "Request", &[note]);
    selection.add_conversion_note(&mut report);
    report.columns = vec![
        Column::new("amount", "Amount", ColumnType::Amount).with_range(selection.range),
        Column::new("date", "Date", ColumnType::Date),
        Column::new("member", "Member", ColumnType::Text),
        Column::new("detail", "What happened", ColumnType::Text),
    ];
    for (kind, heading) in SECTIONS {
        let section: Vec<&Exception> = exceptions.iter().filter(|exception| exception.kind == kind).collect();
        report.add_total(kind, heading, section.first().map_or(Decimal::ZERO, |first| first.section_amount));
        let Some(first) = section.first() else { continue };
        report.rows.push(Row::new(RowKind::Section, kind, heading));
        let rows = section.iter().map(|exception| build_row(exception, &directory));
        let overflow_row = selection.build_overflow_row(kind, first.section_row_count)?;
        report.rows.extend(rows.chain(overflow_row).map(|row| row.with_level(1)));
        let subtotal =
            Row::new(RowKind::Subtotal, format!("{kind}:total"), format!("Total {}", heading.to_lowercase()));
        report.rows.push(subtotal.with_value("amount", first.section_amount));
    }
    Ok(report)
}

async fn list_exceptions(tx: &mut ReadTransaction, selection: &Selection) -> sqlx::Result<Vec<Exception>> {
    sqlx::query_as!(
        Exception,
        r#"WITH exception (kind, request_id, delegate_id, delegator_id) AS (
               SELECT 'flagged', id, NULL::uuid, NULL::uuid FROM spend_requests
               WHERE entity_id = ANY($1) AND date BETWEEN $2 AND $3 AND status IN ('approved', 'paid', 'closed')
                   AND submission @? '$.flags[*] ? (@.kind != "receipt_matches" && @.kind != "near_budget")'
               UNION ALL
               SELECT DISTINCT 'escalated', request_id, NULL::uuid, NULL::uuid FROM spend_activities
               WHERE entity_id = ANY($1) AND kind = 'escalated'
               UNION ALL
               (SELECT DISTINCT ON (request_id) 'delegated', request_id, user_id, on_behalf_of FROM spend_activities
                WHERE entity_id = ANY($1) AND on_behalf_of IS NOT NULL AND kind IN ('signed_off', 'approved')
                ORDER BY request_id, id DESC)
               UNION ALL
               SELECT 'rejected', id, NULL, NULL FROM spend_requests
               WHERE entity_id = ANY($1) AND date BETWEEN $2 AND $3 AND status = 'rejected' AND type = 'expense'
           ), dated AS (
               SELECT exception.*, request.date, CASE WHEN $4 THEN group_amount ELSE base_amount END AS amount
               FROM exception JOIN spend_requests request ON request.id = exception.request_id
               WHERE request.entity_id = ANY($1) AND request.date BETWEEN $2 AND $3 AND request.status <> 'draft'
           ), ranked AS (
               SELECT *, row_number() OVER (section ORDER BY date DESC, request_id DESC) AS position,
                   sum(amount) OVER section AS section_amount, count(*) OVER section AS section_row_count
               FROM dated WINDOW section AS (PARTITION BY kind)
           )
           SELECT kind AS "kind!", request.id, number, description, request.date, status AS "status: SpendStatus",
               payee_id, approver_id, delegate_id, delegator_id, entry_id IS NOT NULL AS "is_posted!",
               jsonb_path_query_array(submission, '$.flags[*].kind') AS "flag_kinds: Json<Vec<SpendFlagKind>>",
               ranked.amount AS "amount!", section_amount AS "section_amount!", section_row_count AS "section_row_count!"
           FROM ranked JOIN spend_requests request ON request.id = ranked.request_id
           WHERE position <= $5 ORDER BY position"#,
        &selection.scope.list_entity_ids(),
        selection.range.from,
        selection.range.to,
        selection.scope.is_consolidated,
        selection.get_row_limit(),
    )
    .fetch_all(tx.db())
    .await
}

fn build_row(exception: &Exception, directory: &Directory) -> Row {
    let Exception { kind, id, number, description, .. } = exception;
    build_request_row(format!("{kind}:{id}"), *id, number, description)
        .with_value("amount", exception.amount)
        .with_value("date", exception.date)
        .with_value("member", directory.get_reference(exception.payee_id).name)
        .with_value("detail", describe_exception(exception, directory))
}

fn describe_exception(exception: &Exception, directory: &Directory) -> String {
    let get_name = |user_id: Option<Uuid>| user_id.map(|id| directory.get_reference(id).name).unwrap_or_default();
    let approver = get_name(exception.approver_id);
    match exception.kind.as_str() {
        "flagged" => {
            let flag_kinds = exception.flag_kinds.iter().flat_map(|kinds| &kinds.0);
            let mut warnings: Vec<&str> = flag_kinds.filter_map(|kind| get_warning_name(*kind)).collect();
            warnings.dedup();
            format!("{}. Approved by {approver}", warnings.join(". "))
        }
        "delegated" => format!("{} approved for {}", get_name(exception.delegate_id), get_name(exception.delegator_id)),
        "rejected" if exception.is_posted => format!("Charged to the member. Rejected by {approver}"),
        "rejected" => format!("Not incurred. Rejected by {approver}"),
        _ if exception.status == SpendStatus::Submitted => "Overdue and still waiting".to_owned(),
        _ => format!("Overdue. Decided by {approver}"),
    }
}

fn get_warning_name(kind: SpendFlagKind) -> Option<&'static str> {
    match kind {
        SpendFlagKind::Duplicate => Some("Possible duplicate"),
        SpendFlagKind::Split => Some("Possible split"),
        SpendFlagKind::ReceiptMismatch => Some("Receipt differs"),
        SpendFlagKind::MissingReceipt => Some("No receipt"),
        SpendFlagKind::CapExceeded => Some("Over the cap"),
        SpendFlagKind::OverBudget => Some("Over budget"),
        SpendFlagKind::NearBudget | SpendFlagKind::ReceiptMatches => None,
    }
}
