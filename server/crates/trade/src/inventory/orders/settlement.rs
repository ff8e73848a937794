//! What a posted bill or vendor credit does to its receipts: it clears their accruals and corrects their cost.

use ledgerspan_books::ledger::Dimensions;
use ledgerspan_domain::{
    currency::Currency,
    fifo::{Holding, consume_layers},
    split::split_amount,
};
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::accruals::{
    Accrual, AccrualKind, add_accruals, get_accrual_account_id, load_receipt_lines, reverse_accruals,
};
use crate::{
    inventory::{names::format_quantity, stock::StockPosting},
    invoicing::documents::Line,
};

/// Debits `base_amount` in place of the line `index`, clearing the oldest receipts first. `sign` is 1 for a bill and -1
/// for a vendor credit, whose `base_amount` is negative.
pub async fn settle_order_line(
    tx: &mut WriteTransaction,
    posting: &mut StockPosting,
    (index, line): (usize, &Line),
    order_line_id: Uuid,
    sign: Decimal,
    base_amount: Decimal,
) -> ApiResult<()> {
    let apply_sign = |holding: Holding| Holding::new(sign * holding.quantity, sign * holding.value);
    let mut receipts = load_receipt_lines(tx, &[order_line_id]).await?;
    receipts.retain(|receipt| sign * receipt.unbilled.quantity > Decimal::ZERO);
    let holdings = collect_column(&receipts, |receipt| apply_sign(receipt.unbilled));
    let parts = match consume_layers(&holdings, line.quantity, posting.currency) {
        Ok(parts) => parts,
        Err(shortage) => {
            check_excess(tx, index, line, order_line_id, sign, shortage.available_quantity).await?;
            holdings
        }
    };
    let amounts =
        split_amount(base_amount, &collect_column(&parts, |part| part.quantity), posting.currency).unwrap_or_default();

    let accrual_account_id = get_accrual_account_id(tx, posting.entity_id).await?;
    let mut accruals = Vec::new();
    for ((receipt, part), amount) in receipts.iter().zip(parts).zip(amounts) {
        let cleared = apply_sign(part);
        let variance = amount - cleared.value;
        if let Some(change) = receipt.build_cost_change(variance, accrual_account_id) {
            posting.add_debit(accrual_account_id, Dimensions::default(), amount);
            posting.adjust_lot_cost(tx, &change).await?;
        } else {
            posting.add_debit(accrual_account_id, Dimensions::default(), cleared.value);
            posting.add_debit(line.account_id, line.dimensions, variance);
        }
        accruals.push(Accrual { receipt_line_id: receipt.id, kind: AccrualKind::Bill, change: -cleared, variance });
    }
    add_accruals(tx, posting.source.id, posting.source.date, &accruals).await
}

/// For each of a bill's `lines`, the value in `base_currency` that its order already counts in the budget: that of the
/// unbilled receipts first, and then of what the order still expects.
pub async fn list_ordered_values(
    tx: &mut ReadTransaction,
    lines: &[Line],
    base_currency: Currency,
) -> ApiResult<Vec<Decimal>> {
    let order_line_ids: Vec<Uuid> = lines.iter().filter_map(|line| line.order_line_id).collect();
    if order_line_ids.is_empty() {
        return Ok(vec![Decimal::ZERO; lines.len()]);
    }
    let receipts = load_receipt_lines(tx, &order_line_ids).await?;
    let commitments = sqlx::query!(
        "SELECT id, outstanding_quantity, committed_amount FROM purchase_order_lines WHERE id = ANY($1)",
        &order_line_ids,
    )
    .fetch_all(tx.db())
    .await?;
    let received = receipts.iter().map(|receipt| (receipt.order_line_id, receipt.unbilled));
    let expected = commitments
        .iter()
        .map(|row| (row.id, Holding { quantity: row.outstanding_quantity, value: row.committed_amount }));
    let holdings: Vec<(Uuid, Holding)> =
        received.chain(expected).filter(|(_, holding)| holding.quantity > Decimal::ZERO).collect();
    Ok(collect_column(lines, |line| {
        let own_holdings: Vec<Holding> =
            holdings.iter().filter(|(id, _)| Some(*id) == line.order_line_id).map(|(_, holding)| *holding).collect();
        let parts = consume_layers(&own_holdings, line.quantity, base_currency).unwrap_or(own_holdings);
        parts.iter().map(|part| part.value).sum()
    }))
}

/// A bill for more than arrived adds the excess to the cost of what did. That is right only when nothing more will come.
async fn check_excess(
    tx: &mut WriteTransaction,
    index: usize,
    line: &Line,
    order_line_id: Uuid,
    sign: Decimal,
    open_quantity: Decimal,
) -> ApiResult<()> {
    let query =
        sqlx::query_scalar!("SELECT outstanding_quantity FROM purchase_order_lines WHERE id = $1", order_line_id);
    let expects_more = !query.fetch_one(tx.db()).await?.is_zero();
    let (quantity, description) = (format_quantity(open_quantity), &line.description);
    let message = if sign < Decimal::ZERO {
        format!("Only {quantity} of {description} were returned and not yet credited.")
    } else if open_quantity.is_zero() {
        format!("Everything received of {description} is already billed.")
    } else if expects_more {
        format!(
            "Only {quantity} of {description} are received and not billed. Receive the rest or close the order first."
        )
    } else {
        return Ok(());
    };
    Err(ApiError::conflict("quantity_not_received", &message).with_field_error(format!("lines.{index}.qty"), message))
}

/// Reopens the accruals that the source cleared, and takes its price differences out of the stock again.
pub async fn reverse_settlement(tx: &mut WriteTransaction, posting: &mut StockPosting) -> ApiResult<()> {
    let reversals = reverse_accruals(tx, posting.source.id, posting.source.date).await?;
    let receipts = load_receipt_lines(tx, &collect_column(&reversals, |reversal| reversal.receipt_line_id)).await?;
    let accrual_account_id = get_accrual_account_id(tx, posting.entity_id).await?;
    for reversal in reversals {
        let receipt = receipts.iter().find(|receipt| receipt.id == reversal.receipt_line_id);
        if let Some(change) =
            receipt.and_then(|receipt| receipt.build_cost_change(reversal.variance, accrual_account_id))
        {
            posting.adjust_lot_cost(tx, &change).await?;
        }
    }
    Ok(())
}
