//! Returning received goods. Unbilled units clear their accrual, and billed ones get a vendor credit.

use std::collections::HashMap;

use ledgerspan_books::ledger::Dimensions;
use ledgerspan_domain::{calendar::format_date, fifo::Holding};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::{AccountingDate, Memo, Quantity},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    accruals::{Accrual, AccrualKind, ReceiptLine, add_accruals, get_accrual_account_id, load_receipt_lines},
    billing::draft_credits,
    model::OrderLine,
    storage::load_order,
};
use crate::{
    inventory::{
        names::format_quantity,
        operations::{
            OperationDraft, OperationKind, OperationLine, StockOperation, check_line_count, check_quantity,
            get_operation, record_operation,
        },
        stock::{LayerSelection, LotCostChange, MovementHeader, MovementKind, Portion, find_last_cost_change_date},
        warehouses::resolve_warehouse_id,
    },
    invoicing::{DocumentSide, documents::post_document},
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewVendorReturn {
    date: AccountingDate,
    /// Where the goods are now. Defaults to the receipt's warehouse.
    warehouse_id: Option<Uuid>,
    note: Option<Memo>,
    lines: Vec<NewVendorReturnLine>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NewVendorReturnLine {
    receipt_line_id: Uuid,
    qty: Quantity,
}

pub async fn return_goods(
    tx: &mut WriteTransaction,
    receipt_id: Uuid,
    input: &NewVendorReturn,
) -> ApiResult<StockOperation> {
    let receipt = get_operation(tx, receipt_id).await?;
    let (summary, date) = (&receipt.summary, *input.date);
    let mut lines: HashMap<Uuid, ReceiptLine> =
        load_receipt_lines(tx, &[receipt_id]).await?.into_iter().map(|line| (line.id, line)).collect();
    let Some(order) = summary.order.as_ref().filter(|_| !lines.is_empty()) else {
        return Err(ApiError::conflict("invalid_status", format!("{} is void, or is not a receipt.", summary.number)));
    };
    if date < summary.date {
        let message = format!("The goods were received on {}. Choose that or a later date.", format_date(summary.date));
        return Err(ApiError::invalid_field("date", message));
    }
    check_line_count(input.lines.len())?;
    let order = load_order(tx, order.id).await?;
    let mut draft = OperationDraft::begin(tx, order.entity_id, OperationKind::VendorReturn, date).await?;
    (draft.order_id, draft.vendor_id) = (Some(order.id), Some(order.content.vendor_id));
    if let Some(id) = input.warehouse_id.or(summary.warehouse.as_ref().map(|warehouse| warehouse.id)) {
        draft.warehouse_id = Some(resolve_warehouse_id(tx, order.entity_id, Some(id)).await?);
    }

    let mut accruals = Vec::new();
    for (index, returned) in input.lines.iter().enumerate() {
        let refuse = |field: &str, message: String| ApiError::invalid_field(format!("lines.{index}.{field}"), message);
        let line = lines.remove(&returned.receipt_line_id);
        let line =
            line.ok_or_else(|| refuse("receiptLineId", format!("Give each line of {} once.", summary.number)))?;
        let ordered = order.find_line(line.order_line_id).ok_or_else(ApiError::not_found)?;
        let described = receipt.lines.iter().find(|described| described.id == line.id);
        let returnable = described.and_then(|described| described.returnable_qty).unwrap_or_default();
        if check_quantity(index, returned.qty)? > returnable {
            let message =
                format!("Only {} of {} remain from this receipt.", format_quantity(returnable), ordered.description);
            return Err(refuse("qty", message));
        }
        accruals.push(return_line(tx, &mut draft, index, &line, ordered, *returned.qty).await?);
    }
    let id = draft.store(tx, input.note.as_ref()).await?;
    add_accruals(tx, id, date, &accruals).await?;
    let operation = record_operation(tx, id).await?;
    for credit in draft_credits(tx, &order, date).await? {
        post_document(tx, DocumentSide::Purchases, credit.summary.id).await?;
    }
    Ok(operation)
}

async fn return_line(
    tx: &mut WriteTransaction,
    draft: &mut OperationDraft,
    index: usize,
    line: &ReceiptLine,
    ordered: &OrderLine,
    quantity: Decimal,
) -> ApiResult<Accrual> {
    let posting = &mut draft.posting;
    let accrual_account_id = get_accrual_account_id(tx, posting.entity_id).await?;
    let header = line.build_header(MovementKind::VendorReturn, accrual_account_id).zip(draft.warehouse_id);
    let header = header.map(|(header, warehouse_id)| MovementHeader { warehouse_id, ..header });
    let returned = match &header {
        Some(header) => Portion::sum_holdings(
            &posting.issue_stock(tx, header, quantity, LayerSelection::Lot(line.id), None, index).await?,
        ),
        None => line.received.take_units(quantity, posting.currency),
    };
    let unbilled = match line.unbilled.quantity > Decimal::ZERO {
        true => line.unbilled.take_units(quantity, posting.currency),
        false => Holding::default(),
    };
    let cleared = unbilled + returned.take_units(quantity - unbilled.quantity, posting.currency);
    if let Some(receipt) = header {
        // A partial bill at another price changed the cost of these unbilled units too. That share stays with the rest.
        let earliest_date = find_last_cost_change_date(tx, line.id).await?.unwrap_or(line.date);
        let change = LotCostChange { lot_id: line.id, receipt, earliest_date, amount: returned.value - cleared.value };
        posting.adjust_lot_cost(tx, &change).await?;
    } else {
        posting.add_debit(accrual_account_id, Dimensions::default(), cleared.value);
        posting.add_debit(ordered.account_id, ordered.get_dimensions(), -cleared.value);
    }
    draft
        .lines
        .push(OperationLine { order_line_id: Some(ordered.id), ..OperationLine::new(ordered.product_id, cleared) });
    Ok(Accrual { receipt_line_id: line.id, kind: AccrualKind::Return, change: -cleared, variance: Decimal::ZERO })
}
