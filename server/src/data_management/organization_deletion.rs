//! Scheduling an organization's deletion, and canceling it.

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use ledgerspan_administration::members::list_all_members;
use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{
    access::RoleId,
    audit::{AuditAction, NewEvent, RecordType},
    error::{ApiError, ApiResult},
    http::Name,
    mail::Mail,
    transaction::WriteTransaction,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

const GRACE_PERIOD: TimeDelta = TimeDelta::days(30);

#[derive(Deserialize, ToSchema)]
pub struct OrganizationDeletionRequest {
    /// The organization's name, typed as a confirmation.
    pub name: Name,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrganizationDeletion {
    /// In the time zone of the organization's first entity.
    pub deletion_date: NaiveDate,
}

pub async fn schedule_deletion(
    tx: &mut WriteTransaction,
    request: &OrganizationDeletionRequest,
) -> ApiResult<OrganizationDeletion> {
    let access = tx.access();
    let name = &access.organization_name;
    if *request.name != *name {
        return Err(ApiError::invalid_field("name", format!("Type “{name}” to confirm.")));
    }
    if let Some(due_at) = access.deletion_due_at {
        let message = format!("{name} will already be deleted on {}.", format_date(access.get_group_today(due_at)));
        return Err(ApiError::conflict("deletion_scheduled", message));
    }
    let due_at = tx.now() + GRACE_PERIOD;
    store_due_time(tx, Some(due_at)).await?;
    let deletion = OrganizationDeletion { deletion_date: access.get_group_today(due_at) };
    tx.record_event(build_event(tx, AuditAction::ScheduleDeletion).with_after(&deletion));

    let date = format_date(deletion.deletion_date);
    let link = tx.state().config.build_link(&format!("/settings/delete-organization?org={}", access.organization_id));
    let predicate = format!(
        "asked to delete {name} from Ledgerspan. On {date}, its books, attachments and audit trail will be removed for \
         good.\n\nUntil then, any Admin can export the data or cancel the deletion:\n{link}"
    );
    queue_admin_mail(tx, &format!("{name} will be deleted on {date}"), &predicate).await?;
    Ok(deletion)
}

pub async fn cancel_deletion(tx: &mut WriteTransaction) -> ApiResult<()> {
    let access = tx.access();
    let name = &access.organization_name;
    let due_at = access
        .deletion_due_at
        .ok_or_else(|| ApiError::conflict("deletion_not_scheduled", format!("{name} isn't scheduled for deletion.")))?;
    store_due_time(tx, None).await?;
    let deletion = OrganizationDeletion { deletion_date: access.get_group_today(due_at) };
    tx.record_event(build_event(tx, AuditAction::CancelDeletion).with_before(&deletion));

    let predicate = format!("canceled the deletion of {name}. All of its data stays in Ledgerspan.");
    queue_admin_mail(tx, &format!("{name} will not be deleted"), &predicate).await
}

fn build_event(tx: &WriteTransaction, action: AuditAction) -> NewEvent {
    NewEvent::new(action, RecordType::Organization, tx.organization_id(), &tx.access().organization_name)
}

async fn store_due_time(tx: &mut WriteTransaction, due_at: Option<DateTime<Utc>>) -> sqlx::Result<()> {
    sqlx::query!("UPDATE organizations SET deletion_due_at = $2 WHERE id = $1", tx.organization_id(), due_at)
        .execute(tx.db())
        .await?;
    Ok(())
}

/// The body is the caller's name followed by `predicate`. No notification setting turns this mail off.
async fn queue_admin_mail(tx: &mut WriteTransaction, subject: &str, predicate: &str) -> ApiResult<()> {
    let (members, _) = list_all_members(tx).await?;
    let caller = members.iter().find(|member| member.user_id == tx.user_id()).ok_or_else(ApiError::not_found)?;
    let body = format!("{} {predicate}\n", caller.name.as_ref().unwrap_or(&caller.email));
    let today = tx.access().get_group_today(tx.now());
    for member in &members {
        let grant = &member.access.grant;
        if grant.role == RoleId::ADMIN && !grant.has_ended(today) {
            let recipient = member.email.clone();
            tx.queue_mail(&Mail { recipient, subject: subject.to_owned(), body: body.clone(), ..Mail::default() })
                .await?;
        }
    }
    Ok(())
}
