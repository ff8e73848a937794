use ledgerspan_books::{ledger::check_entity_active, numbering::take_record_number};
use ledgerspan_platform::{
    audit::AuditAction,
    error::{ApiError, ApiResult, check_version},
    http::{EmailAddress, Memo, parse_input},
    transaction::{ReadTransaction, WriteTransaction},
};
use ledgerspan_spending::spend::load_request;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    OrderStatus, PurchaseOrder, approval,
    description::{describe_order, get_order},
    input::{PurchaseOrderInput, PurchaseOrderLineInput, build_content},
    model::StoredOrder,
    storage::{load_order, store_order},
    types::OrderAction,
};
use crate::invoice_delivery::mail_order;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderFromRequest {
    /// Required when the request names no vendor of the books.
    vendor_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
pub struct OrderDispatch {
    /// Who gets the PDF. Without one, the order is only marked as sent.
    recipient: Option<EmailAddress>,
    message: Option<Memo>,
}

pub async fn create_order(tx: &mut WriteTransaction, input: &PurchaseOrderInput) -> ApiResult<PurchaseOrder> {
    check_entity_active(&tx.get_entity(input.entity_id)?)?;
    let order = StoredOrder {
        id: Uuid::now_v7(),
        entity_id: input.entity_id,
        content: build_content(tx, input).await?,
        number: take_record_number(tx, input.entity_id, "PO").await?,
        status: OrderStatus::Draft,
        approval_request_id: None,
        has_receipts: false,
        created_by: tx.user_id(),
        version: 1,
    };
    store_change(tx, &order, AuditAction::Create, None).await
}

/// A draft dated today, with one line for each of the request's.
pub async fn create_order_from_request(
    tx: &mut WriteTransaction,
    request_id: Uuid,
    input: &OrderFromRequest,
) -> ApiResult<PurchaseOrder> {
    let request = load_request(tx, request_id).await?;
    let content = &request.content;
    let lines = content.lines.iter().map(|line| {
        Ok(PurchaseOrderLineInput {
            product_id: None,
            description: Some(parse_input(line.description.as_ref().unwrap_or(&content.description))?),
            qty: parse_input(1)?,
            unit_cost: parse_input(line.amount)?,
            account_id: Some(line.account_id),
            job_id: line.job_id,
            class_id: line.class_id,
        })
    });
    let vendor_id = input.vendor_id.or(content.vendor_id);
    let input = PurchaseOrderInput {
        entity_id: request.entity_id,
        vendor_id: vendor_id.ok_or_else(|| ApiError::invalid_field("vendorId", "Choose the vendor to order from."))?,
        warehouse_id: None,
        purchase_request_id: Some(request_id),
        date: parse_input(tx.get_entity(request.entity_id)?.get_today(tx.now()))?,
        expected_date: None,
        currency: Some(content.currency),
        notes: None,
        lines: lines.collect::<ApiResult<_>>()?,
        version: None,
    };
    create_order(tx, &input).await
}

/// Changing what is ordered discards the approval, and makes a sent order a draft again.
pub async fn update_order(tx: &mut WriteTransaction, id: Uuid, input: &PurchaseOrderInput) -> ApiResult<PurchaseOrder> {
    let (mut order, before) = load_for_action(tx, id, OrderAction::Edit).await?;
    check_version(
        order.version,
        input.version.ok_or_else(|| ApiError::invalid_field("version", "Fill in this field."))?,
    )?;
    if input.entity_id != order.entity_id {
        return Err(ApiError::invalid_field("entityId", "An order can't move to another entity."));
    }
    let content = build_content(tx, input).await?;
    if !content.orders_same_goods(&order.content) {
        order.status = OrderStatus::Draft;
        approval::discard_approval(tx, &mut order).await?;
        approval::synchronize_request(tx, &order).await?;
    }
    order.content = content;
    store_change(tx, &order, AuditAction::Update, Some(&before)).await
}

pub async fn delete_order(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<()> {
    let (mut order, before) = load_for_action(tx, id, OrderAction::Delete).await?;
    approval::discard_approval(tx, &mut order).await?;
    sqlx::query!("DELETE FROM purchase_orders WHERE id = $1", id).execute(tx.db()).await?;
    tx.record_event(order.build_event(AuditAction::Delete).with_before(&before));
    Ok(())
}

pub async fn submit_order(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<PurchaseOrder> {
    let (mut order, before) = load_for_action(tx, id, OrderAction::Submit).await?;
    approval::request_approval(tx, &mut order).await?;
    store_change(tx, &order, AuditAction::Submit, Some(&before)).await
}

pub async fn send_order(tx: &mut WriteTransaction, id: Uuid, input: &OrderDispatch) -> ApiResult<PurchaseOrder> {
    let (mut order, mut record) = load_for_action(tx, id, OrderAction::Send).await?;
    if order.status == OrderStatus::Draft {
        approval::check_approved(tx, &order).await?;
        order.status = OrderStatus::Sent;
        approval::synchronize_request(tx, &order).await?;
        record = store_change(tx, &order, AuditAction::Issue, Some(&record)).await?;
    } else if input.recipient.is_none() {
        return Err(ApiError::invalid_field(
            "recipient",
            "This order was already sent. Enter an address to send it again.",
        ));
    }
    if let Some(recipient) = &input.recipient {
        mail_order(tx, id, recipient, &input.message).await?;
    }
    Ok(record)
}

pub async fn close_order(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<PurchaseOrder> {
    let (mut order, before) = load_for_action(tx, id, OrderAction::Close).await?;
    order.status = OrderStatus::Closed;
    store_change(tx, &order, AuditAction::Close, Some(&before)).await
}

/// Returns the order with its API record, which is the audit event's `before`.
pub async fn load_for_action(
    tx: &mut ReadTransaction,
    id: Uuid,
    action: OrderAction,
) -> ApiResult<(StoredOrder, PurchaseOrder)> {
    let order = load_order(tx, id).await?;
    order.check_action(&tx.access(), action)?;
    let record = describe_order(tx, &order).await?;
    Ok((order, record))
}

pub async fn store_change(
    tx: &mut WriteTransaction,
    order: &StoredOrder,
    action: AuditAction,
    before: Option<&PurchaseOrder>,
) -> ApiResult<PurchaseOrder> {
    store_order(tx, order).await?;
    let after = get_order(tx, order.id).await?;
    let event = order.build_event(action).with_after(&after);
    tx.record_event(match before {
        Some(before) => event.with_before(before),
        None => event,
    });
    Ok(after)
}
