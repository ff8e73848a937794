//! A file is as visible as the record that owns it. Every attachment route asks here first.

use ledgerspan_books::{journals, ledger::EntryStatus};
use ledgerspan_platform::{
    access::{Permission, Requirement},
    audit::RecordType,
    error::ApiResult,
    transaction::ReadTransaction,
};
use ledgerspan_spending::spend;
use ledgerspan_trade::invoicing::{
    DocumentSide,
    documents::{self, DocumentAction, DocumentStatus},
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// The permissions that let a member read the files of some kind of record.
pub const VIEW_REQUIREMENT: Requirement = Requirement::AnyOf(&[
    Permission::JournalsView,
    Permission::SpendView,
    Permission::SpendCreate,
    Permission::SpendApprove,
    Permission::SpendPay,
    Permission::InvoicesView,
    Permission::BillsView,
]);
/// The permissions that let a member change the files of some kind of record.
pub const CHANGE_REQUIREMENT: Requirement = Requirement::AnyOf(&[
    Permission::JournalsCreate,
    Permission::SpendCreate,
    Permission::InvoicesCreate,
    Permission::BillsCreate,
]);

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AttachmentRecordType {
    JournalEntry,
    SpendRequest,
    Invoice,
    Bill,
}

impl AttachmentRecordType {
    pub fn get_audited_type(self) -> RecordType {
        match self {
            Self::JournalEntry => RecordType::JournalEntry,
            Self::SpendRequest => RecordType::SpendRequest,
            Self::Invoice => RecordType::Invoice,
            Self::Bill => RecordType::Bill,
        }
    }

    pub fn get_table(self) -> &'static str {
        match self {
            Self::JournalEntry => "journal_entries",
            Self::SpendRequest => "spend_requests",
            Self::Invoice | Self::Bill => "documents",
        }
    }
}

pub struct Owner {
    pub entity_id: Uuid,
    /// Names the record in audit events.
    pub label: String,
    pub can_add: bool,
    pub can_remove: bool,
}

/// Fails unless the member may see the record.
pub async fn authorize_owner(
    tx: &mut ReadTransaction,
    record_type: AttachmentRecordType,
    id: Uuid,
) -> ApiResult<Owner> {
    let access = tx.access();
    match record_type {
        AttachmentRecordType::JournalEntry => {
            access.require(Permission::JournalsView)?;
            let entry = journals::get_summary(tx, id).await?;
            let can_add = access.has_permission(Permission::JournalsCreate);
            // A posted entry keeps its evidence.
            let can_remove = can_add && entry.status == EntryStatus::Draft;
            Ok(Owner { entity_id: entry.entity_id, label: entry.label, can_add, can_remove })
        }
        AttachmentRecordType::Invoice => authorize_document(tx, DocumentSide::Sales, id).await,
        AttachmentRecordType::Bill => authorize_document(tx, DocumentSide::Purchases, id).await,
        AttachmentRecordType::SpendRequest => {
            let request = spend::load_request(tx, id).await?;
            let can_change = spend::check_action(&request, &access, spend::SpendAction::Attach).is_ok();
            Ok(Owner {
                entity_id: request.entity_id,
                label: request.number,
                can_add: can_change,
                can_remove: can_change,
            })
        }
    }
}

async fn authorize_document(tx: &mut ReadTransaction, side: DocumentSide, id: Uuid) -> ApiResult<Owner> {
    tx.access().require(side.get_rules().view)?;
    let document = documents::load_document(tx, side, id).await?;
    let can_add = documents::check_action(&document, &tx.access(), DocumentAction::Attach).is_ok();
    let can_remove = can_add && document.status == DocumentStatus::Draft;
    Ok(Owner { entity_id: document.entity_id, label: document.get_label(), can_add, can_remove })
}
