//! Who may do what to a request in each status. `allowedActions` and the writes use the same rules.

use ledgerspan_domain::approval::SpendType;
use ledgerspan_platform::{
    access::{Access, Permission},
    error::{ApiError, ApiResult},
};
use serde::Serialize;
use strum::IntoEnumIterator;
use utoipa::ToSchema;

use crate::spend::model::{Request, SpendStatus};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, strum::EnumIter)]
#[serde(rename_all = "snake_case")]
pub enum SpendAction {
    Edit,
    Attach,
    Delete,
    Submit,
    Withdraw,
    Copy,
    Comment,
    Approve,
    Reject,
    RequestChanges,
    Pay,
    Cancel,
    Close,
}

impl SpendAction {
    fn is_decision(self) -> bool {
        matches!(self, Self::Approve | Self::Reject | Self::RequestChanges)
    }
}

/// `is_candidate` is whether the member may decide the current step.
pub fn list_allowed_actions(request: &Request, access: &Access, is_candidate: bool) -> Vec<SpendAction> {
    let is_allowed = |action: &SpendAction| {
        fits_status(request, *action)
            && fits_member(request, access, *action)
            && (is_candidate || !action.is_decision())
    };
    SpendAction::iter().filter(is_allowed).collect()
}

/// A decision also needs the member to be a candidate of the current step, which the caller checks.
pub fn check_action(request: &Request, access: &Access, action: SpendAction) -> ApiResult<()> {
    if !fits_member(request, access, action) {
        return Err(ApiError::forbidden(match action {
            SpendAction::Cancel | SpendAction::Close | SpendAction::Pay => "Ask an Accountant or an Admin to do this.",
            _ => "Only the person who made this request can do that.",
        }));
    }
    if !fits_status(request, action) {
        let message = format!("You can't do that to {}: {}.", request.number, describe_status(request.status));
        return Err(ApiError::conflict("invalid_status", message));
    }
    Ok(())
}

fn fits_member(request: &Request, access: &Access, action: SpendAction) -> bool {
    use SpendAction::*;
    let is_requester = request.requester_id == access.user_id && access.has_permission(Permission::SpendCreate);
    match action {
        Edit | Attach | Delete | Submit | Withdraw | Copy => is_requester,
        Comment => [Permission::SpendCreate, Permission::SpendApprove, Permission::SpendPay]
            .into_iter()
            .any(|permission| access.has_permission(permission)),
        Approve | Reject | RequestChanges => access.has_permission(Permission::SpendApprove),
        Pay => access.has_permission(Permission::SpendPay),
        // A requester may give up a commitment, but not reverse a posting, which could erase what they owe.
        Cancel | Close => {
            access.has_permission(Permission::SpendVoid)
                || (is_requester && request.content.spend_type == SpendType::Purchase)
        }
    }
}

fn fits_status(request: &Request, action: SpendAction) -> bool {
    use SpendAction::*;
    use SpendStatus::*;
    let (status, spend_type) = (request.status, request.content.spend_type);
    match action {
        // Everything else happens on the bill or order.
        _ if spend_type.is_document() && !action.is_decision() && action != Comment => false,
        Edit => matches!(status, Draft | Submitted | ChangesRequested),
        Attach | Submit => matches!(status, Draft | ChangesRequested),
        Delete => status == Draft,
        Withdraw => matches!(status, Submitted | ChangesRequested),
        Copy => true,
        Comment => status != Draft,
        Approve | Reject | RequestChanges => status == Submitted,
        Pay => status == Approved && spend_type == SpendType::Reimbursement,
        Cancel => status == Approved || (status == Rejected && request.progress.entry_id.is_some()),
        Close => status == Approved && spend_type == SpendType::Purchase,
    }
}

fn describe_status(status: SpendStatus) -> &'static str {
    match status {
        SpendStatus::Draft => "it is a draft",
        SpendStatus::Submitted => "it is waiting for approval",
        SpendStatus::ChangesRequested => "it was sent back for changes",
        SpendStatus::Approved => "it is approved",
        SpendStatus::Rejected => "it was rejected",
        SpendStatus::Paid => "it is paid",
        SpendStatus::Cancelled => "it was cancelled",
        SpendStatus::Closed => "it is closed",
    }
}
