use actix_web::{Responder, delete, get, post, web};
use ledgerspan_platform::{
    access::{Permission, Requirement},
    error::ApiResult,
    http::{Json, OrganizationPath, RecordPath, RouteRegistry, define_page},
    transaction::{Caller, Lock, Reply},
};

use super::service::{self, ApprovalDelegation, NewApprovalDelegation};
use crate::approvals::{Directory, directory::ApproverOptions};

const DELEGATE: Requirement = Requirement::AnyOf(&[Permission::SpendApprove, Permission::PoliciesManage]);

define_page!(ApprovalDelegationPage, ApprovalDelegation);

pub fn register_routes(config: &mut RouteRegistry) {
    config.service(list_approvers).service(list_delegations).service(create_delegation).service(delete_delegation);
}

/// List the members and roles that can approve, to choose a delegate or a policy's approvers.
#[utoipa::path(tag = "delegations", params(OrganizationPath), responses((status = 200, body = ApproverOptions)))]
#[get("/approvers")]
async fn list_approvers(caller: Caller) -> ApiResult<impl Responder> {
    Ok(web::Json(Directory::load(&mut caller.read(DELEGATE).await?).await?.list_approver_options()))
}

/// List current and future delegations, in one page: the caller's own, or all for a member who manages policies.
#[utoipa::path(tag = "delegations", params(OrganizationPath), responses((status = 200, body = ApprovalDelegationPage)))]
#[get("/delegations")]
async fn list_delegations(caller: Caller) -> ApiResult<impl Responder> {
    let items = service::list_delegations(&mut caller.read(DELEGATE).await?).await?;
    Ok(web::Json(ApprovalDelegationPage { items, next_cursor: None }))
}

/// Delegate approvals for a range of dates. The delegate decides within the lower of the two members' limits.
#[utoipa::path(tag = "delegations", params(OrganizationPath), responses((status = 201, body = ApprovalDelegation)))]
#[post("/delegations")]
async fn create_delegation(caller: Caller, body: Json<NewApprovalDelegation>) -> ApiResult<Reply> {
    caller
        .write(DELEGATE, Lock::Organization, async |tx| service::create_delegation(tx, &body).await)
        .await
        .map(Reply::into_created)
}

/// End a delegation.
#[utoipa::path(tag = "delegations", params(RecordPath), responses((status = 204, description = "Ended")))]
#[delete("/delegations/{id}")]
async fn delete_delegation(caller: Caller, path: web::Path<RecordPath>) -> ApiResult<Reply> {
    caller.write(DELEGATE, Lock::Organization, async |tx| service::delete_delegation(tx, path.id).await).await
}
