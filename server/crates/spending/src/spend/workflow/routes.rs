use actix_web::{Responder, post, web};
use ledgerspan_platform::{
    access::{
        Permission::{PoliciesManage, SpendApprove, SpendCreate, SpendPay, SpendVoid},
        Requirement,
    },
    database::collect_column,
    error::{ApiError, ApiResult},
    http::{Json, OrganizationPath, RecordPath, RouteRegistry},
    transaction::{Caller, Lock, Reply},
};
use uuid::Uuid;

use super::{
    decisions::{self, BulkDecision, BulkDecisionResults, MAX_BULK_COUNT, SpendDecision, Verdict},
    follow_up::{self, SpendComment},
    policy_trial::{self, PolicyTrial, PolicyTrialResult},
    submission,
};
use crate::spend::requests::{NewSpendRequest, SpendRequestDetail, routes::lock_request};

const COMMENT: Requirement = Requirement::AnyOf(&[SpendCreate, SpendApprove, SpendPay]);
const CANCEL: Requirement = Requirement::AnyOf(&[SpendVoid, SpendCreate]);

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(preview_spend_request)
        .service(submit_spend_request)
        .service(withdraw_spend_request)
        .service(approve_spend_request)
        .service(reject_spend_request)
        .service(return_spend_request)
        .service(decide_spend_requests)
        .service(comment_on_spend_request)
        .service(cancel_spend_request)
        .service(close_spend_request)
        .service(preview_approval_policy);
}

/// Show the route, amounts and flags that a request would have if it were submitted now. Nothing is stored.
#[utoipa::path(tag = "spend", params(OrganizationPath), responses((status = 200, body = SpendRequestDetail)))]
#[post("/spend/preview")]
async fn preview_spend_request(caller: Caller, body: Json<NewSpendRequest>) -> ApiResult<impl Responder> {
    caller
        .preview(SpendCreate, Lock::Entity(body.entity_id), async |tx| submission::submit_new_request(tx, &body).await)
        .await
        .map(web::Json)
}

/// Submit the caller's own draft, or resubmit a request that was sent back.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 200, body = SpendRequestDetail)))]
#[post("/spend/{id}/submit")]
async fn submit_spend_request(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(SpendCreate, lock_request(path.id), async |tx| submission::submit_request(tx, path.id).await).await
}

/// Take the caller's own request back as a draft.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 200, body = SpendRequestDetail)))]
#[post("/spend/{id}/withdraw")]
async fn withdraw_spend_request(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(SpendCreate, lock_request(path.id), async |tx| submission::withdraw_request(tx, path.id).await).await
}

/// Approve the current step. Above the caller's limit it counts as a sign-off, and the request goes on to an Admin.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 200, body = SpendRequestDetail)))]
#[post("/spend/{id}/approve")]
async fn approve_spend_request(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<SpendDecision>,
) -> ApiResult<Reply> {
    write_decision(&caller, path.id, Verdict::Approve, &body).await
}

/// Reject a request. An expense then posts to Employee receivable, unless it was not incurred.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 200, body = SpendRequestDetail)))]
#[post("/spend/{id}/reject")]
async fn reject_spend_request(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<SpendDecision>,
) -> ApiResult<Reply> {
    write_decision(&caller, path.id, Verdict::Reject, &body).await
}

/// Send a request back to its requester for changes.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 200, body = SpendRequestDetail)))]
#[post("/spend/{id}/request-changes")]
async fn return_spend_request(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<SpendDecision>,
) -> ApiResult<Reply> {
    write_decision(&caller, path.id, Verdict::RequestChanges, &body).await
}

async fn write_decision(caller: &Caller, id: Uuid, verdict: Verdict, decision: &SpendDecision) -> ApiResult<Reply> {
    caller
        .write(SpendApprove, lock_request(id), async |tx| decisions::decide_request(tx, id, verdict, decision).await)
        .await
}

/// Decide several requests, with a result for each.
#[utoipa::path(tag = "spend", params(OrganizationPath), responses((status = 200, body = BulkDecisionResults)))]
#[post("/spend/decisions")]
async fn decide_spend_requests(caller: Caller, body: Json<BulkDecision>) -> ApiResult<Reply> {
    let lock = Lock::Records { table: "spend_requests", ids: collect_column(&body.requests, |request| request.id) };
    caller
        .write(SpendApprove, lock, async |tx| {
            if !(1..=MAX_BULK_COUNT).contains(&body.requests.len()) {
                return Err(ApiError::invalid_field("requests", format!("Select 1 to {MAX_BULK_COUNT} requests.")));
            }
            decisions::decide_requests(tx, &body).await
        })
        .await
}

/// Comment on a request.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 200, body = SpendRequestDetail)))]
#[post("/spend/{id}/comment")]
async fn comment_on_spend_request(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<SpendComment>,
) -> ApiResult<Reply> {
    caller.write(COMMENT, lock_request(path.id), async |tx| follow_up::add_comment(tx, path.id, &body).await).await
}

/// Cancel an approved request, or a rejected expense that was not incurred, reversing what it posted.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 200, body = SpendRequestDetail)))]
#[post("/spend/{id}/cancel")]
async fn cancel_spend_request(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<SpendComment>,
) -> ApiResult<Reply> {
    caller.write(CANCEL, lock_request(path.id), async |tx| follow_up::cancel_request(tx, path.id, &body).await).await
}

/// Close an approved purchase request, releasing what is left of its commitment.
#[utoipa::path(tag = "spend", params(RecordPath), responses((status = 200, body = SpendRequestDetail)))]
#[post("/spend/{id}/close")]
async fn close_spend_request(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(CANCEL, lock_request(path.id), async |tx| follow_up::close_request(tx, path.id).await).await
}

/// Replay the last 90 days' requests with a draft policy, and list the routes that would change.
#[utoipa::path(tag = "approval-policies", params(OrganizationPath), responses((status = 200, body = PolicyTrialResult)))]
#[post("/approval-policies/preview")]
async fn preview_approval_policy(caller: Caller, body: Json<PolicyTrial>) -> ApiResult<impl Responder> {
    policy_trial::replay_requests(&mut caller.read(PoliciesManage).await?, &body).await.map(web::Json)
}
