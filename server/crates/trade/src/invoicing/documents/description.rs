//! Turns stored documents into API records, with names for their references.

use std::collections::{BTreeMap, HashMap};

use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::RecordReference,
    transaction::ReadTransaction,
};
use ledgerspan_spending::spend::list_bill_statuses;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    DocumentKind, DocumentStatus, Line, StoredDocument,
    actions::{find_amounts_lock, list_allowed_actions},
    approval::{BillApproval, find_approval},
    types::{Document, DocumentLine, DocumentSettlement, DocumentSummary, DocumentTax},
};
use crate::invoicing::{DocumentSide, payments::PaymentKind};

struct References(HashMap<Uuid, RecordReference>);

impl References {
    async fn load(tx: &mut ReadTransaction, documents: &[StoredDocument]) -> ApiResult<Self> {
        let mut ids = Vec::new();
        for content in documents.iter().map(|document| &document.content) {
            ids.extend(
                [Some(content.party_id), content.original_id, content.purchase_request_id, content.warehouse_id]
                    .into_iter()
                    .flatten(),
            );
            for line in &content.lines {
                ids.extend([Some(line.account_id), line.tax_code_id].into_iter().flatten());
                ids.extend(line.dimensions.list_values().map(|(_, id)| id));
            }
        }
        let query = sqlx::query_as!(
            RecordReference,
            r#"SELECT id AS "id!", code, name AS "name!"
               FROM (
                   SELECT id, code, name FROM accounts
                   UNION ALL SELECT id, code, name FROM parties WHERE kind <> 'customer'
                   UNION ALL SELECT id, code, name FROM dimension_values
                   UNION ALL SELECT id, NULL, name FROM tax_codes
                   UNION ALL SELECT id, code, name FROM warehouses
                   UNION ALL SELECT id, NULL, number FROM documents
                   UNION ALL SELECT id, number, description FROM spend_requests
               ) records WHERE id = ANY(array(SELECT unnest($1::uuid[])))"#,
            &ids,
        );
        Ok(Self(query.fetch_all(tx.db()).await?.into_iter().map(|reference| (reference.id, reference)).collect()))
    }

    fn find(&self, id: Option<Uuid>) -> Option<RecordReference> {
        self.0.get(&id?).cloned()
    }

    fn get(&self, id: Uuid) -> ApiResult<RecordReference> {
        self.find(Some(id)).ok_or_else(|| ApiError::internal(format!("document refers to a missing record: id={id}")))
    }
}

pub async fn describe_summaries(
    tx: &mut ReadTransaction,
    documents: &[StoredDocument],
) -> ApiResult<Vec<DocumentSummary>> {
    let references = References::load(tx, documents).await?;
    let request_ids: Vec<Uuid> = documents.iter().filter_map(|document| document.approval_request_id).collect();
    let statuses = list_bill_statuses(tx, &request_ids).await?;
    let describe_summary = |document: &StoredDocument| -> ApiResult<DocumentSummary> {
        let approval_status = document.approval_request_id.and_then(|id| statuses.get(&id).copied());
        Ok(DocumentSummary { approval_status, ..build_summary(tx, document, &references, None)? })
    };
    documents.iter().map(describe_summary).collect()
}

pub async fn describe_document(tx: &mut ReadTransaction, document: &StoredDocument) -> ApiResult<Document> {
    let references = References::load(tx, std::slice::from_ref(document)).await?;
    let content = &document.content;
    let lines = content.lines.iter().map(|line| build_line(line, &references)).collect::<ApiResult<Vec<_>>>()?;
    let mut taxes: BTreeMap<&str, Decimal> = BTreeMap::new();
    for (code, line) in lines.iter().filter_map(|line| Some((line.tax_code.as_ref()?, line))) {
        *taxes.entry(&code.name).or_default() += line.tax_amount;
    }
    let taxes: Vec<_> = taxes
        .into_iter()
        .map(|(name, amount)| DocumentTax { name: name.to_owned(), amount: content.currency.round(amount) })
        .collect();
    let approval = find_approval(tx, document).await?;
    Ok(Document {
        summary: build_summary(tx, document, &references, approval.as_ref())?,
        approval,
        purchase_request: references.find(content.purchase_request_id),
        warehouse: references.find(content.warehouse_id),
        notes: content.notes.clone(),
        subtotal: content.currency.round(content.total - taxes.iter().map(|tax| tax.amount).sum::<Decimal>()),
        taxes,
        lines,
        original: references.find(content.original_id),
        possible_duplicate: find_duplicate(tx, document).await?,
        settlements: list_settlements(tx, document).await?,
        entry_id: document.entry_id,
        amounts_locked_reason: find_amounts_lock(document, &tx.get_entity(document.entity_id)?),
    })
}

fn build_summary(
    tx: &ReadTransaction,
    document: &StoredDocument,
    references: &References,
    approval: Option<&BillApproval>,
) -> ApiResult<DocumentSummary> {
    let (access, content) = (tx.access(), &document.content);
    let days_past_due = (access.get_entity(document.entity_id)?.get_today(tx.now()) - content.due_date).num_days();
    let is_overdue = content.kind == DocumentKind::Standard && !document.balance.amount.is_zero() && days_past_due > 0;
    Ok(DocumentSummary {
        id: document.id,
        entity_id: document.entity_id,
        side: document.side,
        kind: content.kind,
        number: document.number.clone(),
        status: document.status,
        approval_status: approval.and_then(|approval| approval.status),
        party_id: content.party_id,
        party: references.get(content.party_id)?,
        reference: content.reference.clone(),
        date: content.date,
        due_date: content.due_date,
        days_overdue: is_overdue.then_some(days_past_due),
        currency: content.currency,
        fx_rate: content.fx_rate,
        fx_rate_date: content.fx_rate_date,
        total: content.total,
        balance: document.balance.amount,
        base_total: content.base_total,
        base_balance: document.balance.base_amount,
        version: document.version,
        allowed_actions: list_allowed_actions(document, &access, approval),
    })
}

fn build_line(line: &Line, references: &References) -> ApiResult<DocumentLine> {
    Ok(DocumentLine {
        description: line.description.clone(),
        qty: line.quantity,
        unit_price: line.unit_price,
        discount_percent: line.discount_percent,
        account_id: line.account_id,
        account: references.get(line.account_id)?,
        tax_code: references.find(line.tax_code_id),
        customer: references.find(line.dimensions.customer_id),
        job: references.find(line.dimensions.job_id),
        product: references.find(line.dimensions.product_id),
        class: references.find(line.dimensions.class_id),
        net_amount: line.net_amount,
        tax_amount: line.tax_amount,
        order_line_id: line.order_line_id,
        billable_item_ids: line.billable_item_ids.clone(),
    })
}

async fn find_duplicate(tx: &mut ReadTransaction, document: &StoredDocument) -> ApiResult<Option<RecordReference>> {
    let content = &document.content;
    if document.side == DocumentSide::Sales || document.status == DocumentStatus::Void || content.reference.is_none() {
        return Ok(None);
    }
    // "INV 0042" and "inv-0042" are the same number.
    let query = sqlx::query_as!(
        RecordReference,
        r#"SELECT id, reference AS code, coalesce(number, 'Draft') AS "name!" FROM documents
           WHERE party_id = $1 AND id <> $2 AND kind = $3 AND status <> 'void'
             AND lower(regexp_replace(reference, '\W', '', 'g')) = lower(regexp_replace($4, '\W', '', 'g'))
           ORDER BY id LIMIT 1"#,
        content.party_id,
        document.id,
        content.kind as _,
        content.reference,
    );
    Ok(query.fetch_optional(tx.db()).await?)
}

async fn list_settlements(tx: &mut ReadTransaction, document: &StoredDocument) -> ApiResult<Vec<DocumentSettlement>> {
    let query = sqlx::query_as!(
        DocumentSettlement,
        r#"SELECT payment.id AS payment_id, number, kind AS "kind: PaymentKind", payment.date, -movement.amount AS "amount!"
           FROM document_movements movement JOIN payments payment ON payment.id = movement.payment_id
           WHERE document_id = $1 AND status = 'posted' AND movement.amount < 0 ORDER BY payment.date, payment.id"#,
        document.id,
    );
    let settlements = query.fetch_all(tx.db()).await?.into_iter();
    let currency = document.content.currency;
    Ok(settlements
        .map(|settlement| DocumentSettlement { amount: currency.round(settlement.amount), ..settlement })
        .collect())
}
