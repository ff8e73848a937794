//! Requests that left the usual path.

use chrono::NaiveDate;
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Column, ColumnType, Report, Row, RowKind};
use rust_decimal::Decimal;
use sqlx::types::Json;
use uuid::Uuid;

use super::selection::{Selection, build_request_row};
use crate::{
    approvals::People,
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
    let sections =
        tx.read_each(&SECTIONS, async |tx, (kind, _)| Ok(list_exceptions(tx, selection, kind).await?)).await?;
    let people = People::load(tx).await?;
    let note = "A request can be in several sections, so the sections have no common total.";
    let mut report = selection.create_report("Spend exceptions", "Request", &[note]);
    selection.add_conversion_note(&mut report);
    report.columns = vec![
        Column::new("amount", "Amount", ColumnType::Amount).with_range(selection.range),
        Column::new("date", "Date", ColumnType::Date),
        Column::new("member", "Member", ColumnType::Text),
        Column::new("detail", "What happened", ColumnType::Text),
    ];
    for ((kind, heading), section) in SECTIONS.into_iter().zip(sections) {
        report.add_total(kind, heading, section.first().map_or(Decimal::ZERO, |first| first.section_amount));
        let Some(first) = section.first() else { continue };
        report.rows.push(Row::new(RowKind::Section, kind, heading));
        let rows = section.iter().map(|exception| build_row(exception, &people));
        let overflow_row = selection.build_overflow_row(kind, first.section_row_count)?;
        report.rows.extend(rows.chain(overflow_row).map(|row| row.with_level(1)));
        let subtotal =
            Row::new(RowKind::Subtotal, format!("{kind}:total"), format!("Total {}", heading.to_lowercase()));
        report.rows.push(subtotal.with_value("amount", first.section_amount));
    }
    Ok(report)
}

/// The section `kind` reads its own branch of `exception` twice, for its totals and for its newest rows, which is faster than
/// numbering all of them.
async fn list_exceptions(tx: &mut ReadTransaction, selection: &Selection, kind: &str) -> sqlx::Result<Vec<Exception>> {
    // Starting PostgreSQL's workers takes longer than a section does, and the sections already run at once.
    sqlx::query!("SET LOCAL max_parallel_workers_per_gather = 0").execute(tx.db()).await?;
    sqlx::query_as!(
        Exception,
        r#"WITH activity (kind, request_id, delegate_id, delegator_id) AS (
               SELECT DISTINCT 'escalated', request_id, NULL::uuid, NULL::uuid FROM spend_activities
               WHERE entity_id = ANY($1) AND request_date BETWEEN $2 AND $3 AND kind = 'escalated'
               UNION ALL
               (SELECT DISTINCT ON (request_id) 'delegated', request_id, user_id, on_behalf_of FROM spend_activities
                WHERE entity_id = ANY($1) AND request_date BETWEEN $2 AND $3 AND on_behalf_of IS NOT NULL
                    AND kind IN ('signed_off', 'approved')
                ORDER BY request_id, id DESC)
           ), request AS NOT MATERIALIZED (
               SELECT id, date, status, type, submission, CASE WHEN $4 THEN group_amount ELSE base_amount END AS amount
               FROM spend_requests WHERE entity_id = ANY($1) AND date BETWEEN $2 AND $3
           ), exception (kind, request_id, date, amount, delegate_id, delegator_id) AS NOT MATERIALIZED (
               SELECT 'flagged', id, date, amount, NULL::uuid, NULL::uuid FROM request
               WHERE status IN ('approved', 'paid', 'closed')
                   AND submission @? '$.flags[*] ? (@.kind != "receipt_matches" && @.kind != "near_budget")'
               UNION ALL
               SELECT 'rejected', id, date, amount, NULL, NULL FROM request WHERE status = 'rejected' AND type = 'expense'
               UNION ALL
               SELECT kind, id, date, amount, delegate_id, delegator_id FROM activity JOIN request ON id = request_id
               WHERE status <> 'draft'
           )
           SELECT kind AS "kind!", id, number, description, spend_requests.date, status AS "status: SpendStatus",
               payee_id, approver_id, delegate_id, delegator_id, entry_id IS NOT NULL AS "is_posted!",
               jsonb_path_query_array(submission, '$.flags[*].kind') AS "flag_kinds: Json<Vec<SpendFlagKind>>",
               newest.amount AS "amount!", total.amount AS "section_amount!", total.row_count AS "section_row_count!"
           FROM (SELECT sum(amount) AS amount, count(*) AS row_count FROM exception WHERE kind = $6) total,
               (SELECT * FROM exception WHERE kind = $6 ORDER BY date DESC, request_id DESC LIMIT $5) newest
               JOIN spend_requests ON id = newest.request_id
           ORDER BY newest.date DESC, id DESC"#,
        &selection.scope.list_entity_ids(),
        selection.range.from,
        selection.range.to,
        selection.scope.is_consolidated,
        selection.get_row_limit(),
        kind,
    )
    .fetch_all(tx.db())
    .await
}

fn build_row(exception: &Exception, people: &People) -> Row {
    let Exception { kind, id, number, description, .. } = exception;
    build_request_row(format!("{kind}:{id}"), *id, number, description)
        .with_value("amount", exception.amount)
        .with_value("date", exception.date)
        .with_value("member", people.get_reference(exception.payee_id).name)
        .with_value("detail", describe_exception(exception, people))
}

fn describe_exception(exception: &Exception, people: &People) -> String {
    let get_name = |user_id: Option<Uuid>| user_id.map(|id| people.get_reference(id).name).unwrap_or_default();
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
