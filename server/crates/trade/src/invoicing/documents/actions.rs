//! Who may do what to a document in each status. `allowedActions` and the writes use the same rules.

use ledgerspan_books::ledger::is_date_closed;
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{
    access::{Access, Entity, Permission},
    error::{ApiError, ApiResult},
};
use serde::Serialize;
use strum::IntoEnumIterator;
use utoipa::ToSchema;

use super::{DocumentKind, DocumentStatus, StoredDocument, approval::BillApproval};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema, strum::EnumIter)]
#[serde(rename_all = "snake_case")]
pub enum DocumentAction {
    Edit,
    Attach,
    Delete,
    /// Ask for the approval that a bill needs. Only a single bill offers it, in place of `post`.
    Submit,
    Post,
    Duplicate,
    /// Start a credit note or vendor credit against it.
    Credit,
    Pay,
    WriteOff,
    /// Use this credit against open documents.
    Apply,
    Refund,
    Void,
}

pub fn list_allowed_actions(
    document: &StoredDocument,
    access: &Access,
    approval: Option<&BillApproval>,
) -> Vec<DocumentAction> {
    let is_allowed = |action: &DocumentAction| {
        access.has_permission(get_permission(document, *action)) && find_obstacle(document, *action).is_none()
    };
    let fits_approval = |action: &DocumentAction| match action {
        DocumentAction::Submit => approval.is_some_and(BillApproval::can_submit),
        DocumentAction::Post => approval.is_none_or(BillApproval::is_approved),
        _ => true,
    };
    DocumentAction::iter().filter(is_allowed).filter(fits_approval).collect()
}

pub fn check_action(document: &StoredDocument, access: &Access, action: DocumentAction) -> ApiResult<()> {
    access.require(get_permission(document, action))?;
    match find_obstacle(document, action) {
        Some(obstacle) => Err(ApiError::conflict("invalid_status", format!("{} {obstacle}", document.get_label()))),
        None => Ok(()),
    }
}

/// Why an issued document's amounts cannot change, if they cannot.
pub fn find_amounts_lock(document: &StoredDocument, entity: &Entity) -> Option<String> {
    let remedy = format!("Use a {} to change its amounts.", document.side.get_rules().credit_name.to_lowercase());
    match document.status {
        DocumentStatus::Partial | DocumentStatus::Paid => Some(format!("It has payments or credits. {remedy}")),
        DocumentStatus::Open if is_date_closed(entity, document.content.date) => {
            Some(format!("{} is closed. {remedy}", Month::containing(document.content.date).format_name()))
        }
        _ => None,
    }
}

fn get_permission(document: &StoredDocument, action: DocumentAction) -> Permission {
    use DocumentAction::*;
    let rules = document.side.get_rules();
    match action {
        Edit | Delete => rules.edit,
        Attach | Duplicate | Credit | Submit => rules.create,
        Post => rules.post,
        Pay | Apply | Refund => rules.pay,
        WriteOff | Void => rules.void,
    }
}

/// The rest of a sentence that starts with the document's number.
fn find_obstacle(document: &StoredDocument, action: DocumentAction) -> Option<&'static str> {
    use DocumentAction::*;
    use DocumentStatus::{Draft, Paid, Partial};
    let (kind, status) = (document.content.kind, document.status);
    match action {
        Edit | Attach | Duplicate | Void if kind == DocumentKind::Overpayment => Some("belongs to its payment."),
        Duplicate | Attach => None,
        _ if status == DocumentStatus::Void => Some("is void."),
        Edit => None,
        Delete | Submit | Post => (status != Draft).then_some("is already posted."),
        _ if status == Draft => Some("is not posted yet."),
        Credit | Pay | WriteOff if kind != DocumentKind::Standard => Some("is a credit."),
        Apply | Refund if kind == DocumentKind::Standard => Some("is not a credit."),
        Pay | WriteOff | Apply | Refund => (status == Paid).then_some("has nothing left open."),
        Void => matches!(status, Partial | Paid).then_some("has payments or credits. Void those first."),
        Credit => None,
    }
}
