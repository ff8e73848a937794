use chrono::NaiveDate;
use ledgerspan_books::{fx::find_rate, ledger::check_entity_active};
use ledgerspan_domain::calendar::format_date;
use ledgerspan_platform::{
    audit::AuditAction,
    error::{ApiError, ApiResult, check_version},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    Content, Document, DocumentAction, DocumentInput, DocumentStatus, StoredDocument,
    actions::find_amounts_lock,
    approval,
    billable::release_billed_items,
    build_content, check_action, describe_document,
    input::apply_table_rate,
    posting::issue_document,
    storage::{self, load_document, store_document},
};
use crate::{
    inventory::documents::reverse_stock,
    invoicing::{DocumentSide, movements::reverse_posting},
};

pub async fn get_document(tx: &mut ReadTransaction, side: DocumentSide, id: Uuid) -> ApiResult<Document> {
    let document = load_document(tx, side, id).await?;
    describe_document(tx, &document).await
}

/// The totals, rate and duplicate warning of a document that is not saved. `id` is that of the one being edited.
pub async fn preview_document(
    tx: &mut ReadTransaction,
    side: DocumentSide,
    id: Option<Uuid>,
    input: &DocumentInput,
) -> ApiResult<Document> {
    let draft = StoredDocument::new_draft(input.entity_id, side, build_content(tx, side, input).await?, tx.user_id());
    describe_document(tx, &StoredDocument { id: id.unwrap_or(draft.id), ..draft }).await
}

pub async fn create_document(
    tx: &mut WriteTransaction,
    side: DocumentSide,
    input: &DocumentInput,
) -> ApiResult<Document> {
    let content = build_content(tx, side, input).await?;
    let draft = StoredDocument::new_draft(input.entity_id, side, content, tx.user_id());
    insert_draft(tx, &draft).await
}

async fn insert_draft(tx: &mut WriteTransaction, draft: &StoredDocument) -> ApiResult<Document> {
    check_entity_active(&tx.get_entity(draft.entity_id)?)?;
    store_document(tx, draft).await?;
    record_change(tx, draft, AuditAction::Create, None, None).await
}

pub async fn duplicate_document(tx: &mut WriteTransaction, side: DocumentSide, id: Uuid) -> ApiResult<Document> {
    let original = load_for_action(tx, side, id, DocumentAction::Duplicate).await?;
    let (today, user_id) = (tx.get_entity(original.entity_id)?.get_today(tx.now()), tx.user_id());
    copy_document(tx, &original, today, user_id).await
}

/// A new draft with the same lines and terms and the table rate of `date`. It links to nothing that the original does.
pub async fn copy_document(
    tx: &mut WriteTransaction,
    original: &StoredDocument,
    date: NaiveDate,
    author_id: Uuid,
) -> ApiResult<Document> {
    let entity = tx.get_entity(original.entity_id)?;
    let due_date = date + (original.content.due_date - original.content.date);
    let mut content = Content {
        date,
        due_date,
        reference: None,
        original_id: None,
        purchase_request_id: None,
        warehouse_id: original.content.warehouse_id.filter(|_| original.content.original_id.is_none()),
        ..original.content.clone()
    };
    for line in &mut content.lines {
        line.billable_item_ids.clear();
        line.order_line_id = None;
    }
    // With no table rate at all, the draft keeps the original's.
    if find_rate(tx, content.currency, entity.base_currency, date).await?.is_some() {
        apply_table_rate(tx, &entity, &mut content).await?;
    }
    insert_draft(tx, &StoredDocument::new_draft(entity.id, original.side, content, author_id)).await
}

pub async fn submit_document(tx: &mut WriteTransaction, side: DocumentSide, id: Uuid) -> ApiResult<Document> {
    let mut document = load_for_action(tx, side, id, DocumentAction::Submit).await?;
    let before = describe_document(tx, &document).await?;
    let request_id = approval::request_approval(tx, &document).await?;
    approval::discard_approval(tx, &mut document).await?;
    document.approval_request_id = Some(request_id);
    store_document(tx, &document).await?;
    record_change(tx, &document, AuditAction::Submit, Some(&before), None).await
}

/// Changing an issued document's amounts reverses its entry and posts a new one.
pub async fn update_document(
    tx: &mut WriteTransaction,
    side: DocumentSide,
    id: Uuid,
    input: &DocumentInput,
) -> ApiResult<Document> {
    let mut document = load_for_action(tx, side, id, DocumentAction::Edit).await?;
    check_version(
        document.version,
        input.version.ok_or_else(|| ApiError::invalid_field("version", "Fill in this field."))?,
    )?;
    let content = build_edited_content(tx, &document, input).await?;
    let before = describe_document(tx, &document).await?;

    let changes_amounts = !content.posts_same_entry(&document.content);
    if changes_amounts {
        approval::discard_approval(tx, &mut document).await?;
    }
    match document.entry_id.filter(|_| changes_amounts) {
        Some(entry_id) => {
            tx.access().require(side.get_rules().post)?;
            if let Some(reason) = find_amounts_lock(&document, &tx.get_entity(document.entity_id)?) {
                return Err(ApiError::conflict("amounts_locked", reason));
            }
            let reversal_date = reverse_posting(tx, entry_id, None).await?;
            reverse_stock(tx, &document, reversal_date).await?;
            approval::consume_purchase(tx, &document, Decimal::ZERO).await?;
            document.content = content;
            approval::check_approved(tx, &document).await?;
            issue_document(tx, &mut document).await?;
            check_no_earlier_balance(tx, &document).await?;
        }
        None => {
            document.content = content;
            store_document(tx, &document).await?;
        }
    }
    record_change(tx, &document, AuditAction::Update, Some(&before), None).await
}

/// A payment that was voided in a later month stays on the books until then, and no aging lists a document before its date.
async fn check_no_earlier_balance(tx: &mut WriteTransaction, document: &StoredDocument) -> ApiResult<()> {
    let earliest_date = sqlx::query_scalar!(
        "SELECT date FROM document_movements WHERE document_id = $1 AND date < $2
         GROUP BY date HAVING sum(amount) <> 0 OR sum(base_amount) <> 0 ORDER BY date LIMIT 1",
        document.id,
        document.content.date,
    )
    .fetch_optional(tx.db())
    .await?;
    let Some(date) = earliest_date else { return Ok(()) };
    let message =
        format!("A payment or credit of {} was applied to it. Choose that date or an earlier one.", format_date(date));
    Err(ApiError::invalid_field("date", message))
}

pub async fn post_document(tx: &mut WriteTransaction, side: DocumentSide, id: Uuid) -> ApiResult<Document> {
    let mut document = load_for_action(tx, side, id, DocumentAction::Post).await?;
    let before = describe_document(tx, &document).await?;
    // A better table rate may have arrived since the draft was saved.
    if document.content.fx_rate_date.is_some() {
        let entity = tx.get_entity(document.entity_id)?;
        apply_table_rate(tx, &entity, &mut document.content).await?;
    }
    approval::check_approved(tx, &document).await?;
    issue_document(tx, &mut document).await?;
    record_change(tx, &document, AuditAction::Post, Some(&before), None).await
}

pub async fn void_document(
    tx: &mut WriteTransaction,
    side: DocumentSide,
    id: Uuid,
    reason: Option<&str>,
) -> ApiResult<Document> {
    let document = load_for_action(tx, side, id, DocumentAction::Void).await?;
    let before = describe_document(tx, &document).await?;
    let entry_id =
        document.entry_id.ok_or_else(|| ApiError::internal(format!("posted document has no entry: id={id}")))?;
    let reversal_date = reverse_posting(tx, entry_id, reason).await?;
    reverse_stock(tx, &document, reversal_date).await?;
    storage::mark_void(tx, id).await?;
    release_billed_items(tx, &[id]).await?;
    approval::consume_purchase(tx, &document, Decimal::ZERO).await?;
    record_change(tx, &document, AuditAction::Void, Some(&before), reason).await
}

pub async fn delete_document(tx: &mut WriteTransaction, side: DocumentSide, id: Uuid) -> ApiResult<()> {
    let mut document = load_for_action(tx, side, id, DocumentAction::Delete).await?;
    let before = describe_document(tx, &document).await?;
    approval::discard_approval(tx, &mut document).await?;
    storage::delete_draft(tx, id).await?;
    tx.record_event(document.build_event(AuditAction::Delete).with_before(&before));
    Ok(())
}

async fn load_for_action(
    tx: &mut ReadTransaction,
    side: DocumentSide,
    id: Uuid,
    action: DocumentAction,
) -> ApiResult<StoredDocument> {
    let document = load_document(tx, side, id).await?;
    check_action(&document, &tx.access(), action)?;
    Ok(document)
}

async fn build_edited_content(
    tx: &mut ReadTransaction,
    document: &StoredDocument,
    input: &DocumentInput,
) -> ApiResult<Content> {
    if input.entity_id != document.entity_id {
        return Err(ApiError::invalid_field("entityId", "A document can't move to another entity."));
    }
    let (stored, mut content) = (&document.content, build_content(tx, document.side, input).await?);
    if content.kind != stored.kind {
        return Err(ApiError::invalid_field("isCredit", "A document can't change to or from a credit."));
    }
    if content.original_id.is_none() && stored.original_id.is_none() && document.entry_id.is_some() {
        content.warehouse_id = content.warehouse_id.or(stored.warehouse_id);
    }
    // An issued document keeps its booked rate, even if the table has changed since.
    let is_issued = document.status != DocumentStatus::Draft;
    let keeps_rate = input.fx_rate.is_none_or(|rate| *rate == stored.fx_rate) && content.original_id.is_none();
    if is_issued && keeps_rate && (content.date, content.currency) == (stored.date, stored.currency) {
        content.set_rate(stored.fx_rate, stored.fx_rate_date, tx.get_entity(document.entity_id)?.base_currency);
    }
    Ok(content)
}

/// Rereads the document, whose balance and status movements may have changed, and audits it.
async fn record_change(
    tx: &mut WriteTransaction,
    document: &StoredDocument,
    action: AuditAction,
    before: Option<&Document>,
    reason: Option<&str>,
) -> ApiResult<Document> {
    let after = get_document(tx, document.side, document.id).await?;
    let event = document.build_event(action).with_after(&after).with_reason(reason);
    tx.record_event(match before {
        Some(before) => event.with_before(before),
        None => event,
    });
    Ok(after)
}
