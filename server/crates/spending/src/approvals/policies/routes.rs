use actix_web::{Responder, delete, get, patch, post, web};
use ledgerspan_platform::{
    access::Permission::PoliciesManage,
    error::ApiResult,
    http::{Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};
use serde::Deserialize;
use utoipa::ToSchema;

use super::{
    ApprovalPolicyInput,
    service::{self, ApprovalPolicyChanges},
    types::ApprovalPolicy,
};

define_page!(ApprovalPolicyPage, ApprovalPolicy);

#[derive(Deserialize, ToSchema)]
struct ApprovalPolicyMove {
    /// From 1.
    position: usize,
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(list_approval_policies)
        .service(get_approval_policy)
        .service(create_approval_policy)
        .service(update_approval_policy)
        .service(delete_approval_policy)
        .service(move_approval_policy);
}

/// List the policies in the order in which they are tried, in one page.
#[utoipa::path(tag = "approval-policies", params(OrganizationPath), responses((status = 200, body = ApprovalPolicyPage)))]
#[get("/approval-policies")]
async fn list_approval_policies(caller: Caller) -> ApiResult<impl Responder> {
    let mut tx = caller.read(PoliciesManage).await?;
    Ok(web::Json(ApprovalPolicyPage { items: service::list_policies(&mut tx).await?, next_cursor: None }))
}

/// Get a policy.
#[utoipa::path(tag = "approval-policies", params(RecordPath), responses((status = 200, body = ApprovalPolicy)))]
#[get("/approval-policies/{id}")]
async fn get_approval_policy(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<impl Responder> {
    service::get_policy(&mut caller.read(PoliciesManage).await?, path.id).await.map(web::Json)
}

/// Add a policy after the existing ones.
#[utoipa::path(tag = "approval-policies", params(OrganizationPath), responses((status = 201, body = ApprovalPolicy)))]
#[post("/approval-policies")]
async fn create_approval_policy(caller: Caller, body: Json<ApprovalPolicyInput>) -> ApiResult<Reply> {
    caller
        .write(PoliciesManage, Lock::Organization, async |tx| service::create_policy(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// Replace a policy. Requests already submitted keep the version that routed them.
#[utoipa::path(tag = "approval-policies", params(RecordPath), responses((status = 200, body = ApprovalPolicy)))]
#[patch("/approval-policies/{id}")]
async fn update_approval_policy(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<ApprovalPolicyChanges>,
) -> ApiResult<Reply> {
    caller.write(PoliciesManage, Lock::Organization, async |tx| service::update_policy(tx, path.id, &body).await).await
}

/// Delete a policy.
#[utoipa::path(tag = "approval-policies", params(RecordPath), responses((status = 204, description = "Deleted")))]
#[delete("/approval-policies/{id}")]
async fn delete_approval_policy(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(PoliciesManage, Lock::Organization, async |tx| service::delete_policy(tx, path.id).await).await
}

/// Move a policy to another position in the order.
#[utoipa::path(tag = "approval-policies", params(RecordPath), responses((status = 200, body = ApprovalPolicy)))]
#[post("/approval-policies/{id}/move")]
async fn move_approval_policy(
    caller: Caller,
    path: web::Path<RecordPath>,
    body: Json<ApprovalPolicyMove>,
) -> ApiResult<Reply> {
    caller
        .write(PoliciesManage, Lock::Organization, async |tx| service::move_policy(tx, path.id, body.position).await)
        .await
}
