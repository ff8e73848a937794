//! A bill needs approval when a policy covers it, or when it goes beyond its purchase request or its order.

use ledgerspan_books::parties::get_party;
use ledgerspan_domain::{approval::SpendType, fx::convert_amount};
use ledgerspan_platform::{
    access::Permission,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use ledgerspan_spending::spend::{self, BillContent, BillLine, SpendStatus};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{DocumentKind, DocumentStatus, StoredDocument};
use crate::{
    inventory::orders::{has_match_differences, list_ordered_values},
    invoicing::{DocumentSide, tax::list_tax_codes},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BillApproval {
    /// Why the bill needs approval.
    pub reason: String,
    /// The spend request that approvers decide. Absent until the bill is submitted.
    pub request_id: Option<Uuid>,
    pub status: Option<SpendStatus>,
}

impl BillApproval {
    pub fn from_reason(reason: String) -> Self {
        Self { reason, request_id: None, status: None }
    }

    pub async fn load(tx: &mut ReadTransaction, request_id: Uuid) -> ApiResult<Self> {
        let status = Some(spend::get_bill_status(tx, request_id).await?);
        Ok(Self { reason: "It was submitted for approval.".to_owned(), request_id: Some(request_id), status })
    }

    pub fn is_approved(&self) -> bool {
        self.status == Some(SpendStatus::Approved)
    }

    pub fn can_submit(&self) -> bool {
        !matches!(self.status, Some(SpendStatus::Submitted | SpendStatus::Approved))
    }
}

/// Absent when the document needs no approval, and for a posted bill that had none.
pub async fn find_approval(tx: &mut ReadTransaction, document: &StoredDocument) -> ApiResult<Option<BillApproval>> {
    if let Some(request_id) = document.approval_request_id {
        return BillApproval::load(tx, request_id).await.map(Some);
    }
    let reason =
        if document.status == DocumentStatus::Draft { find_approval_reason(tx, document).await? } else { None };
    Ok(reason.map(BillApproval::from_reason))
}

/// Refuses to post a bill whose present content needs an approval that it lacks.
pub async fn check_approved(tx: &mut ReadTransaction, document: &StoredDocument) -> ApiResult<()> {
    let is_approved = match document.approval_request_id {
        Some(request_id) => spend::get_bill_status(tx, request_id).await? == SpendStatus::Approved,
        None => find_approval_reason(tx, document).await?.is_none(),
    };
    let message = match document.status {
        _ if is_approved => return Ok(()),
        DocumentStatus::Draft => "This bill needs approval before it can be posted.",
        _ => "The changed bill would need approval. Void it and enter a new one.",
    };
    Err(ApiError::conflict("approval_required", message))
}

/// Returns the ID of the new request.
pub async fn request_approval(tx: &mut WriteTransaction, document: &StoredDocument) -> ApiResult<Uuid> {
    if !find_approval(tx, document).await?.is_some_and(|approval| approval.can_submit()) {
        return Err(ApiError::conflict(
            "invalid_status",
            "This bill needs no approval, or already has one or waits for one.",
        ));
    }
    let bill = build_bill_content(tx, document).await?;
    spend::submit_bill(tx, bill).await
}

/// An approval holds only for the content that was submitted.
pub async fn discard_approval(tx: &mut WriteTransaction, document: &mut StoredDocument) -> ApiResult<()> {
    match document.approval_request_id.take() {
        Some(request_id) => spend::cancel_bill(tx, request_id).await,
        None => Ok(()),
    }
}

/// Sets what the bill uses up of its purchase request, in the base currency.
pub async fn consume_purchase(
    tx: &mut WriteTransaction,
    document: &StoredDocument,
    base_amount: Decimal,
) -> ApiResult<()> {
    match document.content.purchase_request_id {
        Some(request_id) => spend::consume_commitment(tx, request_id, document.id, base_amount).await,
        None => Ok(()),
    }
}

async fn find_approval_reason(tx: &mut ReadTransaction, document: &StoredDocument) -> ApiResult<Option<String>> {
    let content = &document.content;
    if (document.side, content.kind) != (DocumentSide::Purchases, DocumentKind::Standard)
        || content.base_total.is_zero()
    {
        return Ok(None);
    }
    if !tx.access().has_permission(Permission::OrdersMatch) && has_match_differences(tx, document).await? {
        return Ok(Some("It differs from its order or receipts by more than the tolerance.".to_owned()));
    }
    let bill = build_bill_content(tx, document).await?;
    find_request_reason(tx, bill, content.base_total).await
}

/// Why a bill or an order of `base_total` needs approval, if it does.
pub async fn find_request_reason(
    tx: &mut ReadTransaction,
    bill: BillContent,
    base_total: Decimal,
) -> ApiResult<Option<String>> {
    if let Some(request_id) = bill.purchase_request_id
        && let Some(excess) = spend::describe_purchase_excess(tx, request_id, bill.vendor.id, base_total).await?
    {
        return Ok(Some(excess));
    }
    Ok(spend::find_bill_policy(tx, bill).await?.map(|name| format!("The policy “{name}” covers it.")))
}

/// For each line, the base amount that the budget already counts, or that posting would not charge to its account.
async fn list_excluded_amounts(tx: &mut ReadTransaction, document: &StoredDocument) -> ApiResult<Vec<Decimal>> {
    let (content, base_currency) = (&document.content, tx.get_entity(document.entity_id)?.base_currency);
    let mut amounts = list_ordered_values(tx, &content.lines, base_currency).await?;
    if content.lines.iter().any(|line| !line.tax_amount.is_zero()) {
        let tax_codes = list_tax_codes(tx, &[document.entity_id]).await?;
        for (line, amount) in content.lines.iter().zip(&mut amounts) {
            if tax_codes.iter().any(|code| Some(code.id) == line.tax_code_id && code.is_recoverable) {
                *amount += convert_amount(line.tax_amount, content.fx_rate, base_currency);
            }
        }
    }
    Ok(amounts)
}

async fn build_bill_content(tx: &mut ReadTransaction, document: &StoredDocument) -> ApiResult<BillContent> {
    let content = &document.content;
    let excluded_amounts = list_excluded_amounts(tx, document).await?;
    let lines = content.lines.iter().zip(excluded_amounts).map(|(line, excluded_base_amount)| BillLine {
        description: Some(line.description.clone()).filter(|description| !description.is_empty()),
        account_id: line.account_id,
        customer_id: line.dimensions.customer_id,
        job_id: line.dimensions.job_id,
        class_id: line.dimensions.class_id,
        allowance: None,
        amount: line.net_amount + line.tax_amount,
        excluded_base_amount,
    });
    Ok(BillContent {
        spend_type: SpendType::Bill,
        bill_id: document.id,
        entity_id: document.entity_id,
        author_id: document.created_by,
        vendor: get_party(tx, content.party_id).await?,
        reference: content.reference.clone(),
        purchase_request_id: content.purchase_request_id,
        date: content.date,
        currency: content.currency,
        amount: content.total,
        lines: lines.filter(|line| !line.amount.is_zero()).collect(),
    })
}
