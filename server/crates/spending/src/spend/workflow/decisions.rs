//! Approve, reject and ask for changes. Every path to a decision ends in `decide_request`.

use ledgerspan_domain::approval::{Candidate, SpendType};
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult, ErrorBody, check_version},
    http::Memo,
    transaction::WriteTransaction,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Transition, posting};
use crate::spend::{
    activity::{NewActivity, SpendActivityKind},
    model::SpendStatus,
    requests::{SpendAction, SpendRequestDetail, check_action},
    storage::load_request,
};

pub const MAX_BULK_COUNT: usize = 100;

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Verdict {
    Approve,
    Reject,
    RequestChanges,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SpendDecision {
    pub version: i32,
    /// Required, except to approve.
    pub comment: Option<Memo>,
    /// When rejecting an expense: the company was not charged, so the requester owes nothing.
    #[serde(default)]
    pub is_not_incurred: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BulkDecision {
    pub verdict: Verdict,
    pub comment: Option<Memo>,
    #[serde(default)]
    pub is_not_incurred: bool,
    /// At most 100.
    pub requests: Vec<RequestVersion>,
}

#[derive(Deserialize, ToSchema)]
pub struct RequestVersion {
    pub id: Uuid,
    pub version: i32,
}

#[derive(Serialize, ToSchema)]
pub struct BulkDecisionResults {
    pub results: Vec<BulkDecisionResult>,
}

/// Has either the request's new `status` or the `error` that refused it.
#[derive(Serialize, ToSchema)]
pub struct BulkDecisionResult {
    pub id: Uuid,
    pub status: Option<SpendStatus>,
    pub error: Option<ErrorBody>,
}

pub async fn decide_request(
    tx: &mut WriteTransaction,
    request_id: Uuid,
    verdict: Verdict,
    decision: &SpendDecision,
) -> ApiResult<SpendRequestDetail> {
    let request = load_request(tx, request_id).await?;
    // First, so that the loser of two simultaneous decisions is told that the request changed.
    check_version(request.version, decision.version)?;
    check_action(&request, &tx.access(), SpendAction::Approve)?;
    let mut transition = Transition::begin_unchecked(tx, request).await?;
    let candidate = find_candidate(&transition, tx.user_id())?;

    let comment = decision.comment.as_deref().map(String::as_str).filter(|comment| !comment.is_empty());
    if comment.is_none() && verdict != Verdict::Approve {
        return Err(ApiError::invalid_field("comment", "Give a reason, so that the requester knows what to do."));
    }
    let (kind, action) = match verdict {
        Verdict::Approve => (approve_step(tx, &mut transition, &candidate).await?, AuditAction::Approve),
        Verdict::Reject => {
            reject_request(tx, &mut transition, decision.is_not_incurred).await?;
            (SpendActivityKind::Rejected, AuditAction::Reject)
        }
        Verdict::RequestChanges => {
            transition.request.status = SpendStatus::ChangesRequested;
            (SpendActivityKind::ChangesRequested, AuditAction::Return)
        }
    };
    let progress = &mut transition.request.progress;
    progress.approver_id = Some(tx.user_id());
    progress.comment = comment.map(str::to_owned);
    progress.decided_at = Some(tx.now());
    transition.activity = Some(NewActivity { kind, comment, on_behalf_of: candidate.on_behalf_of });
    transition.finish(tx, action).await
}

/// Decides each request on its own: a refusal undoes only that one.
pub async fn decide_requests(tx: &mut WriteTransaction, input: &BulkDecision) -> ApiResult<BulkDecisionResults> {
    let mut results = Vec::new();
    for RequestVersion { id, version } in &input.requests {
        let decision =
            SpendDecision { version: *version, comment: input.comment.clone(), is_not_incurred: input.is_not_incurred };
        let outcome = tx.run_in_savepoint(async |tx| decide_request(tx, *id, input.verdict, &decision).await).await?;
        results.push(match outcome {
            Ok(detail) => BulkDecisionResult { id: *id, status: Some(detail.request.record.status), error: None },
            Err(error) => {
                let mut event = NewEvent::new(AuditAction::Refuse, RecordType::Request, *id, "decide spend requests");
                if let Ok(request) = load_request(tx, *id).await {
                    event = event.with_entity(request.entity_id);
                }
                tx.record_event(event.with_reason(Some(&error.body.message)));
                BulkDecisionResult { id: *id, status: None, error: Some(*error.body) }
            }
        });
    }
    Ok(BulkDecisionResults { results })
}

fn find_candidate(transition: &Transition, user_id: Uuid) -> ApiResult<Candidate> {
    if let Some(candidate) = transition.list_candidates().into_iter().find(|candidate| candidate.user_id == user_id) {
        return Ok(candidate);
    }
    let request = &transition.request;
    let has_signed = request.progress.route.as_ref().is_some_and(|route| route.has_signed(user_id));
    Err(ApiError::forbidden(match request.get_submission()?.excluded_user_ids.contains(&user_id) {
        true => "You can't decide a request that you made or that pays you.",
        false if has_signed => "You already approved an earlier step, so someone else must decide this one.",
        false => "This request is waiting for someone else.",
    }))
}

async fn approve_step(
    tx: &mut WriteTransaction,
    transition: &mut Transition<'_>,
    candidate: &Candidate,
) -> ApiResult<SpendActivityKind> {
    let route = transition.request.progress.route.as_mut().ok_or_else(|| ApiError::internal("request has no route"))?;
    route.approve(candidate, tx.now());
    match route.get_current_step_index() {
        Some(step_index) => {
            if step_index != candidate.step_index {
                transition.open_step(tx.now());
            }
            Ok(SpendActivityKind::SignedOff)
        }
        None => {
            transition.request.status = SpendStatus::Approved;
            transition.request.progress.entry_id =
                posting::post_approval(tx, &transition.entity, &transition.request).await?;
            Ok(SpendActivityKind::Approved)
        }
    }
}

async fn reject_request(
    tx: &mut WriteTransaction,
    transition: &mut Transition<'_>,
    is_not_incurred: bool,
) -> ApiResult<()> {
    transition.request.status = SpendStatus::Rejected;
    if transition.request.content.spend_type == SpendType::Expense && !is_not_incurred {
        let entry_id = posting::post_rejected_expense(tx, &transition.entity, &transition.request).await?;
        transition.request.progress.entry_id = Some(entry_id);
    }
    Ok(())
}
