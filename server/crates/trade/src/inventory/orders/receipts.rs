//! Receiving an order. A stocked line adds a cost layer, and any other is charged to its account.

use ledgerspan_books::{fx::require_rate, ledger::Dimensions};
use ledgerspan_domain::{
    calendar::format_date,
    fifo::{Holding, exceeds_tolerance},
};
use ledgerspan_platform::{
    audit::AuditAction,
    database::collect_column,
    error::{ApiError, ApiResult},
    http::{AccountingDate, Memo, Quantity},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    accruals::{Accrual, AccrualKind, add_accruals, get_accrual_account_id, load_receipt_lines, reverse_accruals},
    description::describe_order,
    model::{OrderLine, StoredOrder},
    service::{load_for_action, store_change},
    storage::load_order,
    tolerance::get_tolerance,
    types::OrderAction,
};
use crate::inventory::{
    names::format_quantity,
    operations::{
        OperationDraft, OperationKind, OperationLine, StockOperation, calculate_value, check_line_count,
        check_quantity, record_operation,
    },
    stock::{MovementHeader, MovementKind, Portion, StockSource},
    warehouses::resolve_warehouse_id,
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewGoodsReceipt {
    date: AccountingDate,
    /// Defaults to the order's warehouse.
    warehouse_id: Option<Uuid>,
    /// Such as the number of the delivery note.
    note: Option<Memo>,
    lines: Vec<NewGoodsReceiptLine>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewGoodsReceiptLine {
    order_line_id: Uuid,
    qty: Quantity,
}

/// Goods are valued at the order's cost and the table rate of the receipt's date.
pub async fn receive_order(
    tx: &mut WriteTransaction,
    order_id: Uuid,
    input: &NewGoodsReceipt,
) -> ApiResult<StockOperation> {
    let (mut order, before) = load_for_action(tx, order_id, OrderAction::Receive).await?;
    let (entity_id, currency, date) = (order.entity_id, order.content.currency, *input.date);
    if date < order.content.date {
        let message = format!("The order is dated {}. Choose that or a later date.", format_date(order.content.date));
        return Err(ApiError::invalid_field("date", message));
    }
    check_line_count(input.lines.len())?;
    let mut draft = OperationDraft::begin(tx, entity_id, OperationKind::Receipt, date).await?;
    (draft.order_id, draft.vendor_id) = (Some(order_id), Some(order.content.vendor_id));
    if let Some(id) = input.warehouse_id.or(order.content.warehouse_id) {
        draft.warehouse_id = Some(resolve_warehouse_id(tx, entity_id, Some(id)).await?);
    }
    let rate = require_rate(tx, currency, draft.posting.currency, date).await?.rate;
    let tolerance_percent = get_tolerance(tx, entity_id).await?.quantity_percent;
    let accrual_account_id = get_accrual_account_id(tx, entity_id).await?;

    for (index, received) in input.lines.iter().enumerate() {
        let ordered = check_line(&order, index, received, tolerance_percent)?;
        let amount = calculate_value(index, *received.qty, ordered.unit_cost, currency)?;
        let holding = Holding::new(*received.qty, calculate_value(index, amount, rate, draft.posting.currency)?);
        let line = OperationLine { order_line_id: Some(ordered.id), ..OperationLine::new(ordered.product_id, holding) };
        if let Some((product_id, warehouse_id)) = ordered.get_stocked_product_id().zip(draft.warehouse_id) {
            let header = MovementHeader::new(MovementKind::Receipt, product_id, warehouse_id, Some(accrual_account_id));
            draft.posting.add_stock(tx, &header, &[Portion { lot_id: line.id, date, holding }]).await?;
        } else {
            draft.posting.add_debit(ordered.account_id, ordered.get_dimensions(), holding.value);
            draft.posting.add_debit(accrual_account_id, Dimensions::default(), -holding.value);
        }
        draft.lines.push(line);
        order.add_received_quantity(received.order_line_id, holding.quantity);
    }
    let accruals = collect_column(&draft.lines, |line| Accrual {
        receipt_line_id: line.id,
        kind: AccrualKind::Receipt,
        change: line.holding,
        variance: Decimal::ZERO,
    });
    let id = draft.store(tx, input.note.as_ref()).await?;
    add_accruals(tx, id, date, &accruals).await?;
    store_change(tx, &order, AuditAction::Receive, Some(&before)).await?;
    record_operation(tx, id).await
}

fn check_line<'a>(
    order: &'a StoredOrder,
    index: usize,
    input: &NewGoodsReceiptLine,
    tolerance_percent: Decimal,
) -> ApiResult<&'a OrderLine> {
    let refuse = |field: &str, message: String| ApiError::invalid_field(format!("lines.{index}.{field}"), message);
    let line = order.find_line(input.order_line_id);
    let line = line.ok_or_else(|| refuse("orderLineId", format!("Choose a line of {}.", order.number)))?;
    let excess = check_quantity(index, input.qty)? - line.get_receivable_quantity();
    if exceeds_tolerance(excess, line.quantity, tolerance_percent) {
        let outstanding = format_quantity(line.get_receivable_quantity().max(Decimal::ZERO));
        return Err(refuse("qty", format!("The order expects only {outstanding} more of {}.", line.description)));
    }
    Ok(line)
}

/// The order's part of voiding the receipt `source`.
pub async fn reverse_receipt(tx: &mut WriteTransaction, order_id: Uuid, source: &StockSource) -> ApiResult<()> {
    let lines = load_receipt_lines(tx, &[source.id]).await?;
    if lines.iter().any(|line| line.unbilled != line.received) {
        let message =
            format!("{} has been billed or returned. Void its bill first, or return the goods.", source.number);
        return Err(ApiError::conflict("stock_in_use", message));
    }
    let mut order = load_order(tx, order_id).await?;
    let before = describe_order(tx, &order).await?;
    for line in &lines {
        order.add_received_quantity(line.order_line_id, -line.received.quantity);
    }
    reverse_accruals(tx, source.id, source.date).await?;
    store_change(tx, &order, AuditAction::Update, Some(&before)).await.map(drop)
}
