//! Loads and stores whole requests.

use std::collections::HashMap;

use ledgerspan_domain::{
    approval::{Route, SpendType},
    currency::Currency,
};
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use sqlx::types::Json;
use uuid::Uuid;

use super::model::{Allowance, Content, Line, Progress, ReceiptReading, Request, SpendStatus, Submission};

/// Answers 404 for a request that the member may not see.
pub async fn load_request(tx: &mut ReadTransaction, request_id: Uuid) -> ApiResult<Request> {
    let request = load_requests(tx, &[request_id]).await?.pop();
    request.filter(|request| request.is_visible_to(&tx.access())).ok_or_else(ApiError::not_found)
}

/// Returns those of `request_ids` that are in the member's entities, in the order given.
pub async fn load_requests(tx: &mut ReadTransaction, request_ids: &[Uuid]) -> ApiResult<Vec<Request>> {
    let mut lines_by_request = load_lines(tx, request_ids).await?;
    let rows = sqlx::query!(
        r#"SELECT id, entity_id, number, requester_id, created_at, version, status AS "status: SpendStatus",
                  type AS "spend_type: SpendType", payee_id, date, description, currency AS "currency: Currency", amount,
                  vendor_id, vendor_name, payment_account_id, purchase_request_id, ocr_data AS "ocr_data: Json<ReceiptReading>",
                  submission AS "submission: Json<Submission>", route AS "route: Json<Route>", remind_at, escalate_at,
                  approver_id, comment, decided_at, entry_id, batch_id,
                  (SELECT user_id FROM vendor_users WHERE vendor_id = request.vendor_id) AS vendor_user_id
           FROM spend_requests request WHERE id = ANY($1) AND entity_id = ANY($2) ORDER BY array_position($1, id)"#,
        request_ids,
        &tx.access().list_entity_ids(),
    )
    .fetch_all(tx.db())
    .await?;

    let requests = rows.into_iter().map(|row| Request {
        id: row.id,
        entity_id: row.entity_id,
        number: row.number,
        requester_id: row.requester_id,
        created_at: row.created_at,
        version: row.version,
        status: row.status,
        content: Content {
            spend_type: row.spend_type,
            payee_id: row.payee_id,
            date: row.date,
            description: row.description,
            currency: row.currency,
            amount: row.currency.round(row.amount),
            vendor_id: row.vendor_id,
            vendor_name: row.vendor_name,
            payment_account_id: row.payment_account_id,
            purchase_request_id: row.purchase_request_id,
            ocr_data: row.ocr_data.map(|json| json.0),
            lines: lines_by_request.remove(&row.id).unwrap_or_default(),
        },
        submission: row.submission.map(|json| json.0.with_excluded_user(row.vendor_user_id)),
        progress: Progress {
            route: row.route.map(|json| json.0),
            remind_at: row.remind_at,
            escalate_at: row.escalate_at,
            approver_id: row.approver_id,
            comment: row.comment,
            decided_at: row.decided_at,
            entry_id: row.entry_id,
            batch_id: row.batch_id,
        },
    });
    Ok(requests.collect())
}

async fn load_lines(tx: &mut ReadTransaction, request_ids: &[Uuid]) -> ApiResult<HashMap<Uuid, Vec<Line>>> {
    let rows = sqlx::query!(
        r#"SELECT request_id, description, account_id, customer_id, job_id, class_id,
                  allowance AS "allowance: Json<Allowance>", amount, excluded_base_amount
           FROM spend_lines WHERE request_id = ANY(array(SELECT unnest($1::uuid[]))) ORDER BY request_id, line_number"#,
        request_ids,
    )
    .fetch_all(tx.db())
    .await?;
    let mut lines_by_request: HashMap<Uuid, Vec<Line>> = HashMap::new();
    for row in rows {
        lines_by_request.entry(row.request_id).or_default().push(Line {
            description: row.description,
            account_id: row.account_id,
            customer_id: row.customer_id,
            job_id: row.job_id,
            class_id: row.class_id,
            allowance: row.allowance.map(|json| json.0),
            amount: row.amount,
            excluded_base_amount: row.excluded_base_amount,
        });
    }
    Ok(lines_by_request)
}

/// Inserts or replaces the request's own row. `store_lines` writes its lines.
pub async fn store_request(tx: &mut WriteTransaction, request: &Request) -> ApiResult<()> {
    let (content, progress, submission) = (&request.content, &request.progress, request.submission.as_ref());
    sqlx::query!(
        "INSERT INTO spend_requests (
             id, organization_id, entity_id, number, requester_id, created_at, version, type, payee_id, date, description,
             currency, amount, vendor_id, vendor_name, payment_account_id, purchase_request_id, ocr_data, submitted_at,
             base_amount, group_amount, submission, status, route, remind_at, escalate_at, approver_id, comment, decided_at,
             entry_id, batch_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23,
                 $24, $25, $26, $27, $28, $29, $30, $31)
         ON CONFLICT (id) DO UPDATE
         SET version = $7, type = $8, payee_id = $9, date = $10, description = $11, currency = $12, amount = $13,
             vendor_id = $14, vendor_name = $15, payment_account_id = $16, purchase_request_id = $17, ocr_data = $18,
             submitted_at = $19, base_amount = $20, group_amount = $21, submission = $22, status = $23, route = $24,
             remind_at = $25, escalate_at = $26, approver_id = $27, comment = $28, decided_at = $29, entry_id = $30,
             batch_id = $31",
        request.id,
        tx.organization_id(),
        request.entity_id,
        request.number,
        request.requester_id,
        request.created_at,
        request.version,
        content.spend_type as _,
        content.payee_id,
        content.date,
        content.description,
        content.currency.code(),
        content.amount,
        content.vendor_id,
        content.vendor_name,
        content.payment_account_id,
        content.purchase_request_id,
        content.ocr_data.as_ref().map(Json) as _,
        submission.map(|submission| submission.submitted_at),
        submission.map(Submission::get_base_amount).unwrap_or_default(),
        submission.map(|submission| submission.facts.group_amount).unwrap_or_default(),
        submission.map(Json) as _,
        request.status as _,
        progress.route.as_ref().map(Json) as _,
        progress.remind_at,
        progress.escalate_at,
        progress.approver_id,
        progress.comment,
        progress.decided_at,
        progress.entry_id,
        progress.batch_id,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn store_lines(tx: &mut WriteTransaction, request: &Request) -> ApiResult<()> {
    let lines = &request.content.lines;
    let base_amounts = request.submission.as_ref().map_or(&[][..], |submission| &submission.line_base_amounts);
    sqlx::query!("DELETE FROM spend_lines WHERE request_id = $1", request.id).execute(tx.db()).await?;
    sqlx::query!(
        "INSERT INTO spend_lines (organization_id, entity_id, request_id, line_number, description, account_id, customer_id,
                                  job_id, class_id, allowance, amount, base_amount, excluded_base_amount, request_date)
         SELECT $1, $2, $3, line_number, description, account_id, customer_id, job_id, class_id, allowance, amount,
                coalesce(base_amount, 0), excluded_base_amount, $13
         FROM unnest($4::text[], $5::uuid[], $6::uuid[], $7::uuid[], $8::uuid[], $9::jsonb[], $10::numeric[], $11::numeric[],
                     $12::numeric[]) WITH ORDINALITY
             AS line (description, account_id, customer_id, job_id, class_id, allowance, amount, base_amount,
                      excluded_base_amount, line_number)",
        tx.organization_id(),
        request.entity_id,
        request.id,
        &collect_column(lines, |line| line.description.as_deref()) as _,
        &collect_column(lines, |line| line.account_id),
        &collect_column(lines, |line| line.customer_id) as _,
        &collect_column(lines, |line| line.job_id) as _,
        &collect_column(lines, |line| line.class_id) as _,
        &collect_column(lines, |line| line.allowance.as_ref().map(Json)) as _,
        &collect_column(lines, |line| line.amount),
        base_amounts,
        &collect_column(lines, |line| line.excluded_base_amount),
        request.content.date,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

pub async fn delete_request(tx: &mut WriteTransaction, request_id: Uuid) -> ApiResult<()> {
    sqlx::query!(
        "WITH receipts AS (DELETE FROM attachments WHERE record_id = $1) DELETE FROM spend_requests WHERE id = $1",
        request_id,
    )
    .execute(tx.db())
    .await?;
    Ok(())
}
