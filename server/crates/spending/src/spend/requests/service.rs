use ledgerspan_books::{ledger::check_entity_active, numbering::take_record_number};
use ledgerspan_platform::{
    audit::AuditAction,
    error::{ApiError, ApiResult, check_version},
    transaction::{ReadTransaction, WriteTransaction},
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    NewSpendRequest, SpendAction, SpendRequestDetail, check_action,
    description::{describe_record, describe_request},
    input::build_content,
};
use crate::{
    approvals::Directory,
    spend::{
        model::{Content, Progress, Request, SpendStatus},
        storage,
        workflow::{Transition, start_approval},
    },
};

/// The whole request, which replaces the stored one.
#[derive(Deserialize, ToSchema)]
pub struct SpendRequestChanges {
    pub version: i32,
    #[serde(flatten)]
    pub request: NewSpendRequest,
}

pub async fn get_request(tx: &mut ReadTransaction, request_id: Uuid) -> ApiResult<SpendRequestDetail> {
    let request = storage::load_request(tx, request_id).await?;
    let directory = Directory::load(tx).await?;
    describe_request(tx, &request, &directory).await
}

pub async fn create_request(tx: &mut WriteTransaction, input: &NewSpendRequest) -> ApiResult<SpendRequestDetail> {
    let directory = Directory::load(tx).await?;
    let request = insert_draft(tx, input, &directory).await?;
    describe_request(tx, &request, &directory).await
}

pub async fn insert_draft(
    tx: &mut WriteTransaction,
    input: &NewSpendRequest,
    directory: &Directory,
) -> ApiResult<Request> {
    let content = build_content(tx, input, directory).await?;
    store_draft(tx, input.entity_id, content, directory).await
}

/// The copy is a new draft dated today, with no receipt and no approvals.
pub async fn copy_request(tx: &mut WriteTransaction, request_id: Uuid) -> ApiResult<SpendRequestDetail> {
    let original = storage::load_request(tx, request_id).await?;
    check_action(&original, &tx.access(), SpendAction::Copy)?;
    let has_allowance = original.content.lines.iter().any(|line| line.allowance.is_some());
    // An allowance was priced at the rate of the original date.
    let date =
        if has_allowance { original.content.date } else { tx.get_entity(original.entity_id)?.get_today(tx.now()) };
    let content = Content { date, ocr_data: None, purchase_request_id: None, ..original.content };
    let directory = Directory::load(tx).await?;
    let request = store_draft(tx, original.entity_id, content, &directory).await?;
    describe_request(tx, &request, &directory).await
}

pub async fn update_request(
    tx: &mut WriteTransaction,
    request_id: Uuid,
    changes: &SpendRequestChanges,
) -> ApiResult<SpendRequestDetail> {
    let mut transition = Transition::begin(tx, request_id, SpendAction::Edit).await?;
    check_version(transition.request.version, changes.version)?;
    if changes.request.entity_id != transition.request.entity_id {
        return Err(ApiError::invalid_field("entityId", "A request can't move to another entity."));
    }
    let content = build_content(tx, &changes.request, &transition.directory).await?;
    let previous = std::mem::replace(&mut transition.request.content, content);

    let is_reworded_only = transition.request.content
        == Content { description: transition.request.content.description.clone(), ..previous };
    match transition.request.status {
        _ if is_reworded_only => {}
        SpendStatus::Submitted => start_approval(tx, &mut transition).await?,
        // The frozen amounts no longer describe the lines.
        _ => transition.request.submission = None,
    }
    transition.finish(tx, AuditAction::Update).await
}

pub async fn delete_request(tx: &mut WriteTransaction, request_id: Uuid) -> ApiResult<()> {
    let request = storage::load_request(tx, request_id).await?;
    check_action(&request, &tx.access(), SpendAction::Delete)?;
    let directory = Directory::load(tx).await?;
    let record = describe_record(tx, &request, &directory).await?;
    storage::delete_request(tx, request_id).await?;
    tx.record_event(request.build_event(AuditAction::Delete).with_before(&record));
    Ok(())
}

pub async fn store_draft(
    tx: &mut WriteTransaction,
    entity_id: Uuid,
    content: Content,
    directory: &Directory,
) -> ApiResult<Request> {
    check_entity_active(&tx.get_entity(entity_id)?)?;
    let request = Request {
        id: Uuid::now_v7(),
        entity_id,
        number: take_record_number(tx, entity_id, "SR").await?,
        requester_id: tx.user_id(),
        created_at: tx.now(),
        version: 1,
        status: SpendStatus::Draft,
        content,
        submission: None,
        progress: Progress::default(),
    };
    storage::store_request(tx, &request).await?;
    storage::store_lines(tx, &request).await?;
    let record = describe_record(tx, &request, directory).await?;
    tx.record_event(request.build_event(AuditAction::Create).with_after(&record));
    Ok(request)
}
