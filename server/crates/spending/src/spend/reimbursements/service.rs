use std::collections::BTreeMap;

use ledgerspan_books::{
    ledger::{EntrySource, NewEntry, NewLine, post_entry, reverse_entry},
    numbering::take_record_number,
};
use ledgerspan_domain::{account::SystemRole, calendar::format_date};
use ledgerspan_platform::{
    access::Permission,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::{EntityScope, PageQuery, RecordReference, define_page, split_page},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    queries::{self, BatchRow},
    types::{BatchAction, BatchStatus, NewReimbursementBatch, ReimbursementBatch, ReimbursementItem},
};
use crate::{
    approvals::Directory,
    spend::{
        activity::{NewActivity, SpendActivityKind},
        model::{Request, SpendStatus},
        requests::{SpendAction, check_action},
        storage::load_requests,
        workflow::Transition,
    },
};

const MAX_REQUEST_COUNT: usize = 500;

define_page!(ReimbursementBatchPage, ReimbursementBatch);

pub async fn list_batches(
    tx: &mut ReadTransaction,
    scope: EntityScope,
    page: &PageQuery,
) -> ApiResult<ReimbursementBatchPage> {
    let entity_ids = tx.access().resolve_entity_ids(scope)?;
    let rows = queries::list_batches(tx, &entity_ids, None, page.decode_cursor()?, page.get_fetch_limit()).await?;
    let (rows, next_cursor) = split_page(rows, page, |row| row.id)?;
    Ok(ReimbursementBatchPage { items: describe_batches(tx, rows).await?, next_cursor })
}

pub async fn get_batch(tx: &mut ReadTransaction, batch_id: Uuid) -> ApiResult<ReimbursementBatch> {
    let entity_ids = tx.access().list_entity_ids();
    let rows = queries::list_batches(tx, &entity_ids, Some(batch_id), None, 1).await?;
    describe_batches(tx, rows).await?.pop().ok_or_else(ApiError::not_found)
}

/// Posts one entry that clears Employee payable for every request, and marks them paid.
pub async fn pay_batch(tx: &mut WriteTransaction, input: &NewReimbursementBatch) -> ApiResult<ReimbursementBatch> {
    let entity = tx.get_locked_entity(input.entity_id)?;
    let requests = load_payable_requests(tx, input).await?;
    let bank_account_id =
        queries::find_ledger_account_id(tx, entity.id, input.bank_account_id, entity.base_currency).await?;
    let bank_account_id = bank_account_id.ok_or_else(|| {
        ApiError::invalid_field(
            "bankAccountId",
            format!("Choose one of this entity's {} accounts.", entity.base_currency),
        )
    })?;

    let mut lines = Vec::new();
    for request in &requests {
        let amount = request.get_submission()?.get_base_amount();
        lines.push(NewLine::debit(SystemRole::EmployeePayable, amount).with_memo(Some(request.number.clone())));
    }
    lines.push(NewLine::credit(bank_account_id, lines.iter().map(|line| line.amount).sum()));
    let batch_id = Uuid::now_v7();
    let entry = NewEntry {
        reference: Some(take_record_number(tx, entity.id, "RB").await?),
        ..NewEntry::new(EntrySource::Reimbursement, Some(batch_id), *input.date, lines).with_memo("Reimbursements paid")
    };
    let entry_id = post_entry(tx, entity.id, &entry).await?.id;
    queries::insert_batch(tx, batch_id, input, entry_id).await?;
    set_batch_of_requests(tx, requests, Some(batch_id)).await?;

    let batch = get_batch(tx, batch_id).await?;
    tx.record_event(build_event(AuditAction::Create, &batch));
    Ok(batch)
}

/// Reverses the payment, which leaves its requests approved and unpaid.
pub async fn void_batch(
    tx: &mut WriteTransaction,
    batch_id: Uuid,
    reason: Option<&str>,
) -> ApiResult<ReimbursementBatch> {
    let before = get_batch(tx, batch_id).await?;
    if before.status == BatchStatus::Void {
        return Err(ApiError::conflict("invalid_status", format!("{} is already void.", before.number)));
    }
    reverse_entry(tx, before.entry_id, None, reason).await?;
    queries::mark_batch_void(tx, batch_id).await?;
    let requests = load_requests(tx, &before.items.iter().map(|item| item.request.id).collect::<Vec<_>>()).await?;
    set_batch_of_requests(tx, requests, None).await?;

    let batch = get_batch(tx, batch_id).await?;
    tx.record_event(build_event(AuditAction::Void, &batch).with_before(&before).with_reason(reason));
    Ok(batch)
}

async fn load_payable_requests(tx: &mut ReadTransaction, input: &NewReimbursementBatch) -> ApiResult<Vec<Request>> {
    if !(1..=MAX_REQUEST_COUNT).contains(&input.request_ids.len()) {
        return Err(ApiError::invalid_field("requestIds", format!("Select 1 to {MAX_REQUEST_COUNT} reimbursements.")));
    }
    let mut requests = load_requests(tx, &input.request_ids).await?;
    requests.retain(|request| request.entity_id == input.entity_id && request.is_visible_to(&tx.access()));
    if requests.len() != input.request_ids.len() {
        return Err(ApiError::invalid_field("requestIds", "Select each reimbursement once, all from the same entity."));
    }
    for request in &requests {
        check_action(request, &tx.access(), SpendAction::Pay)?;
    }
    match queries::find_latest_posting_date(tx, &input.request_ids).await? {
        Some(date) if *input.date < date => {
            let message = format!("Choose {} or later, when the last of these was posted.", format_date(date));
            Err(ApiError::invalid_field("date", message))
        }
        _ => Ok(requests),
    }
}

async fn set_batch_of_requests(
    tx: &mut WriteTransaction,
    requests: Vec<Request>,
    batch_id: Option<Uuid>,
) -> ApiResult<()> {
    let (status, kind, action) = match batch_id {
        Some(_) => (SpendStatus::Paid, SpendActivityKind::Paid, AuditAction::Pay),
        None => (SpendStatus::Approved, SpendActivityKind::PaymentVoided, AuditAction::Reopen),
    };
    for request in requests {
        let mut transition = Transition::begin_unchecked(tx, request).await?;
        transition.request.status = status;
        transition.request.progress.batch_id = batch_id;
        transition.activity = Some(NewActivity::new(kind, None));
        transition.store(tx, action).await?;
    }
    Ok(())
}

async fn describe_batches(tx: &mut ReadTransaction, rows: Vec<BatchRow>) -> ApiResult<Vec<ReimbursementBatch>> {
    let (access, directory) = (tx.access(), Directory::load(tx).await?);
    let request_ids: Vec<Uuid> = rows.iter().flat_map(|row| row.request_ids.iter().copied()).collect();
    let items: BTreeMap<Uuid, _> =
        queries::list_items(tx, &request_ids).await?.into_iter().map(|item| (item.id, item)).collect();

    let describe_batch = |row: BatchRow| {
        let currency = access.get_entity(row.entity_id)?.base_currency;
        let round = |amount: Decimal| currency.round(amount);
        let batch_items = row.request_ids.iter().filter_map(|id| items.get(id)).map(|item| ReimbursementItem {
            request: RecordReference { id: item.id, code: Some(item.number.clone()), name: item.description.clone() },
            payee: directory.get_reference(item.payee_id),
            amount: round(item.base_amount),
        });
        let can_void = row.status == BatchStatus::Paid && access.has_permission(Permission::SpendVoid);
        Ok(ReimbursementBatch {
            id: row.id,
            entity_id: row.entity_id,
            date: row.date,
            status: row.status,
            currency,
            total: round(row.total),
            items: batch_items.collect(),
            number: row.number,
            bank_account: RecordReference { id: row.bank_account_id, code: None, name: row.bank_account_name },
            entry_id: row.entry_id,
            paid_by: directory.get_reference(row.paid_by),
            version: row.version,
            allowed_actions: Vec::from_iter(can_void.then_some(BatchAction::Void)),
        })
    };
    rows.into_iter().map(describe_batch).collect()
}

fn build_event(action: AuditAction, batch: &ReimbursementBatch) -> NewEvent {
    NewEvent::new(action, RecordType::ReimbursementBatch, batch.id, &batch.number)
        .with_entity(batch.entity_id)
        .with_after(batch)
}
