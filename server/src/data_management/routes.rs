use actix_web::{HttpResponse, Responder, delete, get, post, web};
use ledgerspan_platform::{
    access::{Access, Requirement},
    audit::{AuditAction, NewEvent, RecordType},
    auth::AuthenticatedUser,
    error::{ApiError, ApiResult},
    http::{Json, OrganizationPath, RouteRegistry},
    progress::Progress,
    transaction::{Caller, Lock, ReadTransaction, Reply},
};

use super::{
    account_deletion::{self, AccountDeletionRequest},
    export::{self, ExportLimiter},
    organization_deletion::{self, OrganizationDeletion, OrganizationDeletionRequest},
    summary::{self, DataSummary},
};

pub fn register_user_routes(config: &mut RouteRegistry) {
    config.service(delete_user_account);
}

pub fn register_routes(config: &mut RouteRegistry) {
    config
        .service(get_data_summary)
        .service(export_organization)
        .service(delete_organization)
        .service(cancel_organization_deletion);
}

/// Count the organization's main records and attachments. For Admins only.
#[utoipa::path(tag = "data-management", params(OrganizationPath), responses((status = 200, body = DataSummary)))]
#[get("/data-summary")]
async fn get_data_summary(caller: Caller) -> ApiResult<impl Responder> {
    Ok(web::Json(summary::get_summary(&mut read_as_admin(&caller).await?).await?))
}

/// Download all of the organization's data and attachments as one ZIP archive. For Admins only.
///
/// The archive is streamed from one snapshot, and reports progress by request ID. A failure aborts the response.
#[utoipa::path(
    tag = "data-management",
    params(OrganizationPath),
    responses((status = 200, description = "The archive", content_type = "application/zip"))
)]
#[get("/export")]
async fn export_organization(
    caller: Caller,
    limiter: web::Data<ExportLimiter>,
    progress: Progress,
) -> ApiResult<HttpResponse> {
    let tx = read_as_admin(&caller).await?;
    let permit = limiter.acquire_permit()?;
    // Before the first byte leaves, so that an abandoned download is on record too.
    let event = NewEvent::new(
        AuditAction::Export,
        RecordType::Organization,
        tx.organization_id(),
        &tx.access().organization_name,
    );
    caller.record_read(tx, event).await?;
    Ok(export::respond_with_archive(read_as_admin(&caller).await?, permit, progress))
}

/// Schedule the organization's deletion for 30 days from now, and e-mail its Admins. For Admins only.
#[utoipa::path(
    tag = "data-management",
    params(OrganizationPath),
    responses((status = 200, body = OrganizationDeletion))
)]
#[delete("")]
async fn delete_organization(caller: Caller, body: Json<OrganizationDeletionRequest>) -> ApiResult<Reply> {
    caller
        .write(Requirement::Membership, Lock::Organization, async |tx| {
            require_admin(&tx.access())?;
            organization_deletion::schedule_deletion(tx, &body).await
        })
        .await
}

/// Cancel the organization's scheduled deletion, and e-mail its Admins. For Admins only.
#[utoipa::path(tag = "data-management", params(OrganizationPath), responses((status = 204, description = "Canceled")))]
#[post("/cancel-deletion")]
async fn cancel_organization_deletion(caller: Caller) -> ApiResult<Reply> {
    caller
        .write(Requirement::Membership, Lock::Organization, async |tx| {
            require_admin(&tx.access())?;
            organization_deletion::cancel_deletion(tx).await
        })
        .await
}

/// Delete the signed-in user's account, at once. An organization's owner gets 409 `last_admin`.
#[utoipa::path(tag = "data-management", responses((status = 204, description = "Deleted")))]
#[delete("/me")]
async fn delete_user_account(user: AuthenticatedUser, body: Json<AccountDeletionRequest>) -> ApiResult<HttpResponse> {
    account_deletion::delete_account(&user, &body).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn read_as_admin(caller: &Caller) -> ApiResult<ReadTransaction> {
    let tx = caller.read(Requirement::Membership).await?;
    require_admin(&tx.access())?;
    Ok(tx)
}

/// These routes reach every record of every entity, so no permission of a custom role is enough.
fn require_admin(access: &Access) -> ApiResult<()> {
    if access.is_admin() {
        return Ok(());
    }
    Err(ApiError::forbidden("Only an Admin can export or delete the organization's data."))
}
