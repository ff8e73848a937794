//! Turns stored requests into API records, with names for their references.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_domain::approval::SpendType;
use ledgerspan_platform::{
    access::{Access, Permission},
    error::ApiResult,
    http::RecordReference,
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    actions::list_allowed_actions,
    types::{SpendLine, SpendRecord, SpendRequest, SpendRequestDetail},
};
use crate::{
    approvals::{Directory, describe_progress},
    spend::{
        activity::list_activities,
        budget::list_budget_effects,
        model::{Request, SpendFlagKind, SpendStatus, Submission},
    },
};

struct Labels {
    references: HashMap<Uuid, RecordReference>,
    entry_dates: HashMap<Uuid, NaiveDate>,
    bill_ids: HashMap<Uuid, Uuid>,
}

pub async fn describe_record(
    tx: &mut ReadTransaction,
    request: &Request,
    directory: &Directory,
) -> ApiResult<SpendRecord> {
    let labels = load_labels(tx, &[request]).await?;
    Ok(build_record(request, &labels, directory))
}

/// The records of one request before and after a change.
pub async fn describe_change(
    tx: &mut ReadTransaction,
    before: &Request,
    after: &Request,
    directory: &Directory,
) -> ApiResult<(SpendRecord, SpendRecord)> {
    let labels = load_labels(tx, &[before, after]).await?;
    Ok((build_record(before, &labels, directory), build_record(after, &labels, directory)))
}

pub async fn describe_requests(
    tx: &mut ReadTransaction,
    requests: &[Request],
    directory: &Directory,
) -> ApiResult<Vec<SpendRequest>> {
    let labels = load_labels(tx, &Vec::from_iter(requests)).await?;
    let access = tx.access();
    let describe = |request| build_request(request, build_record(request, &labels, directory), &access, directory);
    requests.iter().map(describe).collect()
}

pub async fn describe_request(
    tx: &mut ReadTransaction,
    request: &Request,
    directory: &Directory,
) -> ApiResult<SpendRequestDetail> {
    let record = describe_record(tx, request, directory).await?;
    load_detail(tx, request, record, directory).await
}

/// Completes the `record` of `request` with its route, budgets and activity.
pub async fn load_detail(
    tx: &mut ReadTransaction,
    request: &Request,
    record: SpendRecord,
    directory: &Directory,
) -> ApiResult<SpendRequestDetail> {
    let access = tx.access();
    let budgets = match &request.submission {
        Some(submission) if can_see_budgets(&access) && request.status == SpendStatus::Submitted => {
            list_budget_effects(tx, request, &submission.line_base_amounts).await?
        }
        _ => Vec::new(),
    };
    Ok(SpendRequestDetail {
        request: build_request(request, record, &access, directory)?,
        budgets,
        committed_amount: load_committed_amount(tx, request).await?,
        activity: list_activities(tx, request, directory).await?,
    })
}

fn build_request(
    request: &Request,
    record: SpendRecord,
    access: &Access,
    directory: &Directory,
) -> ApiResult<SpendRequest> {
    let (mut approval, mut candidate) = (None, None);
    if let (Some(submission), Some(route)) = (&request.submission, &request.progress.route) {
        let roster = directory.build_roster(access.get_entity(request.entity_id)?);
        let (subject, is_pending) = (submission.to_subject(), request.status == SpendStatus::Submitted);
        approval = Some(describe_progress(route, submission.policy.as_ref(), &subject, &roster, directory, is_pending));
        let mut candidates = roster.list_candidates(route, &subject).into_iter();
        candidate = candidates.find(|candidate| is_pending && candidate.user_id == access.user_id);
    }
    let mut flags = request.submission.as_ref().map(|submission| submission.flags.clone()).unwrap_or_default();
    // The share of the budget would let a requester work out its amount.
    flags.retain(|flag| flag.kind != SpendFlagKind::NearBudget || can_see_budgets(access));
    Ok(SpendRequest {
        record,
        flags,
        approval,
        is_above_own_limit: candidate.is_some_and(|candidate| !candidate.has_authority),
        allowed_actions: list_allowed_actions(request, access, candidate.is_some()),
    })
}

fn can_see_budgets(access: &Access) -> bool {
    access.has_permission(Permission::SpendApprove) || access.has_permission(Permission::BudgetsView)
}

fn build_record(request: &Request, labels: &Labels, directory: &Directory) -> SpendRecord {
    let (content, progress, submission) = (&request.content, &request.progress, request.submission.as_ref());
    let find_reference = |id: Option<Uuid>| labels.references.get(&id?).cloned();
    let lines = content.lines.iter().filter_map(|line| {
        Some(SpendLine {
            description: line.description.clone(),
            account: find_reference(Some(line.account_id))?,
            customer: find_reference(line.customer_id),
            job: find_reference(line.job_id),
            class: find_reference(line.class_id),
            allowance: line.allowance.clone(),
            amount: content.currency.round(line.amount),
        })
    });
    SpendRecord {
        id: request.id,
        entity_id: request.entity_id,
        number: request.number.clone(),
        spend_type: content.spend_type,
        status: request.status,
        requester_id: request.requester_id,
        requester: directory.get_reference(request.requester_id),
        payee: (content.spend_type == SpendType::Reimbursement).then(|| directory.get_reference(content.payee_id)),
        date: content.date,
        description: content.description.clone(),
        amount: content.amount,
        currency: content.currency,
        vendor_id: content.vendor_id,
        vendor_name: content.vendor_name.clone(),
        payment_account: find_reference(content.payment_account_id),
        purchase_request: find_reference(content.purchase_request_id),
        ocr_data: content.ocr_data.clone(),
        lines: lines.collect(),
        submitted_at: submission.map(|submission| submission.submitted_at),
        fx_rate: submission.map(|submission| submission.fx_rate),
        prior_rate_date: submission.and_then(|submission| submission.prior_rate_date),
        base_amount: submission.map(Submission::get_base_amount),
        group_amount: submission.map(|submission| submission.facts.group_amount),
        approver_id: progress.approver_id,
        approver: progress.approver_id.map(|user_id| directory.get_reference(user_id)),
        comment: progress.comment.clone(),
        decided_at: progress.decided_at,
        entry_id: progress.entry_id,
        posting_date: progress.entry_id.and_then(|entry_id| labels.entry_dates.get(&entry_id).copied()),
        bill_id: labels.bill_ids.get(&request.id).copied(),
        batch: find_reference(progress.batch_id),
        version: request.version,
    }
}

async fn load_labels(tx: &mut ReadTransaction, requests: &[&Request]) -> ApiResult<Labels> {
    let mut ids = Vec::new();
    for Request { content, progress, .. } in requests {
        ids.extend([content.payment_account_id, content.purchase_request_id, progress.batch_id]);
        ids.extend(
            content.lines.iter().flat_map(|line| [Some(line.account_id), line.customer_id, line.job_id, line.class_id]),
        );
    }
    let references = sqlx::query_as!(
        RecordReference,
        r#"SELECT id AS "id!", code, name AS "name!"
           FROM (
               SELECT id, code, name FROM accounts
               UNION ALL SELECT id, code, name FROM dimension_values
               UNION ALL SELECT id, number, description FROM spend_requests
               UNION ALL SELECT id, NULL, number FROM reimbursement_batches
           ) records WHERE id = ANY(array(SELECT unnest($1::uuid[])))"#,
        &ids.into_iter().flatten().collect::<Vec<_>>(),
    )
    .fetch_all(tx.db())
    .await?;

    Ok(Labels {
        references: references.into_iter().map(|reference| (reference.id, reference)).collect(),
        entry_dates: load_entry_dates(tx, requests).await?,
        bill_ids: load_bill_ids(tx, requests).await?,
    })
}

async fn load_entry_dates(tx: &mut ReadTransaction, requests: &[&Request]) -> ApiResult<HashMap<Uuid, NaiveDate>> {
    let entry_ids: Vec<Uuid> = requests.iter().filter_map(|request| request.progress.entry_id).collect();
    if entry_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let query = sqlx::query!(
        "SELECT id, date FROM journal_entries WHERE id = ANY(array(SELECT unnest($1::uuid[])))",
        &entry_ids
    );
    Ok(query.fetch_all(tx.db()).await?.into_iter().map(|entry| (entry.id, entry.date)).collect())
}

async fn load_bill_ids(tx: &mut ReadTransaction, requests: &[&Request]) -> ApiResult<HashMap<Uuid, Uuid>> {
    let document_requests = requests.iter().filter(|request| request.content.spend_type.is_document());
    let request_ids: Vec<Uuid> = document_requests.map(|request| request.id).collect();
    if request_ids.is_empty() {
        return Ok(HashMap::new());
    }
    let query = sqlx::query!(
        r#"SELECT approval_request_id AS "request_id!", id FROM documents WHERE approval_request_id = ANY($1)"#,
        &request_ids,
    );
    Ok(query.fetch_all(tx.db()).await?.into_iter().map(|bill| (bill.request_id, bill.id)).collect())
}

async fn load_committed_amount(tx: &mut ReadTransaction, request: &Request) -> ApiResult<Option<Decimal>> {
    if request.content.spend_type != SpendType::Purchase || request.status != SpendStatus::Approved {
        return Ok(None);
    }
    let amount = sqlx::query_scalar!("SELECT sum(committed_amount) FROM spend_lines WHERE request_id = $1", request.id)
        .fetch_one(tx.db())
        .await?;
    Ok(Some(tx.get_entity(request.entity_id)?.base_currency.round(amount.unwrap_or_default())))
}
