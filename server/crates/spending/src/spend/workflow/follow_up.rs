//! What can happen to a request besides a decision: a comment, a cancellation, or closing a purchase.

use ledgerspan_books::ledger::reverse_entry;
use ledgerspan_platform::{
    audit::AuditAction,
    error::{ApiError, ApiResult},
    http::Memo,
    transaction::WriteTransaction,
};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::Transition;
use crate::spend::{
    activity::{NewActivity, SpendActivityKind},
    model::SpendStatus,
    requests::{SpendAction, SpendRequestDetail},
};

#[derive(Deserialize, ToSchema)]
pub struct SpendComment {
    pub comment: Memo,
}

impl SpendComment {
    pub fn require_text(&self) -> ApiResult<&str> {
        if self.comment.is_empty() {
            return Err(ApiError::invalid_field("comment", "Fill in this field."));
        }
        Ok(&self.comment)
    }
}

pub async fn add_comment(
    tx: &mut WriteTransaction,
    request_id: Uuid,
    input: &SpendComment,
) -> ApiResult<SpendRequestDetail> {
    let mut transition = Transition::begin(tx, request_id, SpendAction::Comment).await?;
    transition.activity = Some(NewActivity::new(SpendActivityKind::Commented, Some(input.require_text()?)));
    transition.finish(tx, AuditAction::Comment).await
}

/// Reverses whatever the request posted, and releases whatever it committed.
pub async fn cancel_request(
    tx: &mut WriteTransaction,
    request_id: Uuid,
    input: &SpendComment,
) -> ApiResult<SpendRequestDetail> {
    let mut transition = Transition::begin(tx, request_id, SpendAction::Cancel).await?;
    let reason = input.require_text()?;
    if let Some(entry_id) = transition.request.progress.entry_id {
        reverse_entry(tx, entry_id, None, Some(reason)).await?;
    }
    transition.request.status = SpendStatus::Cancelled;
    transition.activity = Some(NewActivity::new(SpendActivityKind::Cancelled, Some(reason)));
    transition.finish(tx, AuditAction::Cancel).await
}

pub async fn close_request(tx: &mut WriteTransaction, request_id: Uuid) -> ApiResult<SpendRequestDetail> {
    let mut transition = Transition::begin(tx, request_id, SpendAction::Close).await?;
    transition.request.status = SpendStatus::Closed;
    transition.activity = Some(NewActivity::new(SpendActivityKind::Closed, None));
    transition.finish(tx, AuditAction::Close).await
}
