//! Issues the open documents of a previous system together, with no draft in between.

use ledgerspan_books::ledger::{NewEntry, PostingError, check_entity_active, post_entries};
use ledgerspan_platform::{
    access::Permission,
    audit::AuditAction,
    error::{ApiError, ApiResult},
    transaction::WriteTransaction,
};
use serde_json::json;
use uuid::Uuid;

use super::{
    Content, DocumentAction, StoredDocument,
    approval::check_approved,
    check_action, describe_document, load_documents,
    posting::{prepare_entry, store_issued_documents},
};

pub struct DocumentImport {
    entity_id: Uuid,
    documents: Vec<StoredDocument>,
    /// One for each document.
    entries: Vec<NewEntry>,
}

impl DocumentImport {
    pub fn new(entity_id: Uuid) -> Self {
        Self { entity_id, documents: Vec::new(), entries: Vec::new() }
    }

    /// `draft` is not stored yet. Only a member who could switch the approval policies off may skip them, or an import
    /// would be a way around them.
    pub async fn add_document(&mut self, tx: &mut WriteTransaction, mut draft: StoredDocument) -> ApiResult<()> {
        check_entity_active(&tx.get_entity(draft.entity_id)?)?;
        check_action(&draft, &tx.access(), DocumentAction::Post)?;
        if !tx.access().has_permission(Permission::PoliciesManage) {
            check_approved(tx, &draft).await.map_err(map_approval_error)?;
        }
        self.entries.push(prepare_entry(tx, &mut draft).await?);
        self.documents.push(draft);
        Ok(())
    }

    /// A refusal's `entry_index` counts the documents that were added.
    pub async fn issue_documents(mut self, tx: &mut WriteTransaction) -> Result<(), PostingError> {
        let entries = post_entries(tx, self.entity_id, &self.entries).await?;
        store_issued_documents(tx, &mut self.documents, &entries).await?;

        let ids: Vec<Uuid> = self.documents.iter().map(|document| document.id).collect();
        for (mut issued, draft) in load_documents(tx, &ids).await?.into_iter().zip(self.documents) {
            issued.content.lines = draft.content.lines;
            let after = describe_document(tx, &issued).await?;
            // Preparing is a duty of its own, so it is recorded although the posting event holds the content.
            let Content { date, total, currency, .. } = &issued.content;
            let summary = json!({"number": issued.number, "date": date, "total": total, "currency": currency});
            tx.record_event(issued.build_event(AuditAction::Create).with_after(&summary));
            tx.record_event(issued.build_event(AuditAction::Post).with_after(&after));
        }
        Ok(())
    }
}

fn map_approval_error(error: ApiError) -> ApiError {
    match error.body.code {
        "approval_required" => ApiError::conflict(
            "approval_required",
            "An approval policy covers this bill. Ask someone who manages approval policies to import the file.",
        ),
        _ => error,
    }
}
