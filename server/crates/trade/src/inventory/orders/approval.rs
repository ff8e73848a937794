//! An order needs approval when a policy covers it, or when it goes beyond the purchase request that it replaces.

use ledgerspan_books::parties::get_party;
use ledgerspan_domain::approval::SpendType;
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use ledgerspan_spending::spend::{self, BillContent, BillLine};
use rust_decimal::Decimal;

use super::{OrderStatus, model::StoredOrder};
use crate::invoicing::documents::{BillApproval, find_request_reason};

/// Absent when the order needs no approval, and for a sent order that had none.
pub async fn find_approval(tx: &mut ReadTransaction, order: &StoredOrder) -> ApiResult<Option<BillApproval>> {
    if let Some(request_id) = order.approval_request_id {
        return BillApproval::load(tx, request_id).await.map(Some);
    }
    let base_total = order.content.get_base_total(tx.get_entity(order.entity_id)?.base_currency);
    if order.status != OrderStatus::Draft || base_total.is_zero() {
        return Ok(None);
    }
    let content = build_request_content(tx, order).await?;
    Ok(find_request_reason(tx, content, base_total).await?.map(BillApproval::from_reason))
}

pub async fn check_approved(tx: &mut ReadTransaction, order: &StoredOrder) -> ApiResult<()> {
    match find_approval(tx, order).await? {
        Some(approval) if !approval.is_approved() => {
            Err(ApiError::conflict("approval_required", "This order needs approval before it can be sent."))
        }
        _ => Ok(()),
    }
}

pub async fn request_approval(tx: &mut WriteTransaction, order: &mut StoredOrder) -> ApiResult<()> {
    if !find_approval(tx, order).await?.is_some_and(|approval| approval.can_submit()) {
        let message = "This order needs no approval, or already has one or waits for one.";
        return Err(ApiError::conflict("invalid_status", message));
    }
    discard_approval(tx, order).await?;
    let content = build_request_content(tx, order).await?;
    order.approval_request_id = Some(spend::submit_bill(tx, content).await?);
    Ok(())
}

/// An approval holds only for the content that was submitted.
pub async fn discard_approval(tx: &mut WriteTransaction, order: &mut StoredOrder) -> ApiResult<()> {
    match order.approval_request_id.take() {
        Some(request_id) => spend::cancel_bill(tx, request_id).await,
        None => Ok(()),
    }
}

/// A sent order replaces the whole commitment of its request. Back in draft, it gives that commitment back.
pub async fn synchronize_request(tx: &mut WriteTransaction, order: &StoredOrder) -> ApiResult<()> {
    let Some(request_id) = order.content.purchase_request_id else { return Ok(()) };
    let query = sqlx::query_scalar!("SELECT base_amount FROM spend_requests WHERE id = $1", request_id);
    let base_amount = if order.status == OrderStatus::Draft { Decimal::ZERO } else { query.fetch_one(tx.db()).await? };
    spend::consume_commitment(tx, request_id, order.id, base_amount).await
}

async fn build_request_content(tx: &mut ReadTransaction, order: &StoredOrder) -> ApiResult<BillContent> {
    let content = &order.content;
    let lines = content.lines.iter().map(|line| BillLine {
        description: Some(format!("{} × {}", line.quantity.normalize(), line.description)),
        account_id: line.account_id,
        customer_id: None,
        job_id: line.job_id,
        class_id: line.class_id,
        allowance: None,
        amount: line.get_amount(content.currency),
        excluded_base_amount: Decimal::ZERO,
    });
    Ok(BillContent {
        spend_type: SpendType::Order,
        bill_id: order.id,
        entity_id: order.entity_id,
        author_id: order.created_by,
        vendor: get_party(tx, content.vendor_id).await?,
        reference: Some(order.number.clone()),
        purchase_request_id: content.purchase_request_id,
        date: content.date,
        currency: content.currency,
        amount: content.get_total(),
        lines: lines.filter(|line| !line.amount.is_zero()).collect(),
    })
}
