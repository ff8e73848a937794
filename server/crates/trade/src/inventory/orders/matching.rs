//! The three-way match of a bill's lines with their order and its receipts.

use std::collections::{HashMap, HashSet};

use ledgerspan_domain::fifo::{Holding, exceeds_tolerance, pad_unit_price};
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    http::RecordReference,
    transaction::ReadTransaction,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    model::{OrderLine, StoredOrder},
    storage::load_orders_of_lines,
    tolerance::{MatchTolerance, get_tolerance},
};
use crate::invoicing::{
    DocumentSide,
    documents::{Content, DocumentKind, StoredDocument},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct OrderMatch {
    /// One for each of the bill's lines that belongs to an order.
    lines: Vec<OrderMatchLine>,
    tolerance: MatchTolerance,
}

/// Prices are per unit, in the bill's currency, after discount and before tax.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OrderMatchLine {
    order: RecordReference,
    description: String,
    ordered_qty: Decimal,
    /// Net of returns.
    received_qty: Decimal,
    /// What other bills charged, net of their credits.
    previously_billed_qty: Decimal,
    billed_qty: Decimal,
    order_price: Decimal,
    billed_price: Decimal,
    has_quantity_difference: bool,
    has_price_difference: bool,
}

fn list_order_line_ids(content: &Content) -> Vec<Uuid> {
    content.lines.iter().filter_map(|line| line.order_line_id).collect()
}

fn find_order_line(orders: &[StoredOrder], line_id: Uuid) -> Option<(&StoredOrder, &OrderLine)> {
    orders.iter().find_map(|order| Some((order, order.find_line(line_id)?)))
}

/// Checks each line's link to an order, and gives the line that order line's account and dimensions.
pub async fn link_order_lines(
    tx: &mut ReadTransaction,
    side: DocumentSide,
    entity_id: Uuid,
    content: &mut Content,
) -> ApiResult<()> {
    let orders = load_orders_of_lines(tx, entity_id, &list_order_line_ids(content)).await?;
    let mut linked_ids = HashSet::new();
    for (index, line) in content.lines.iter_mut().enumerate() {
        let Some(line_id) = line.order_line_id else { continue };
        let linked = find_order_line(&orders, line_id)
            .filter(|(order, _)| side == DocumentSide::Purchases && order.has_receipts && linked_ids.insert(line_id));
        let Some((order, ordered)) = linked else {
            let message = "Choose a line of an order that has receipts, and use it once.";
            return Err(ApiError::invalid_field(format!("lines.{index}.orderLineId"), message));
        };
        if order.content.vendor_id != content.party_id {
            return Err(ApiError::invalid_field("partyId", format!("{} is from another vendor.", order.number)));
        }
        if order.content.currency != content.currency {
            return Err(ApiError::invalid_field(
                "currency",
                format!("{} is in {}.", order.number, order.content.currency),
            ));
        }
        (line.account_id, line.dimensions) = (ordered.account_id, ordered.get_dimensions());
    }
    Ok(())
}

/// A vendor credit has no match.
pub async fn match_bill(tx: &mut ReadTransaction, bill: &StoredDocument) -> ApiResult<OrderMatch> {
    let content = &bill.content;
    let line_ids = if content.kind == DocumentKind::Standard { list_order_line_ids(content) } else { Vec::new() };
    let orders = load_orders_of_lines(tx, bill.entity_id, &line_ids).await?;
    let tolerance = get_tolerance(tx, bill.entity_id).await?;
    let rows = sqlx::query!(
        r#"SELECT order_line_id AS "order_line_id!", -sum(accrual.quantity) AS "quantity!"
           FROM receipt_accruals accrual JOIN stock_operation_lines line ON line.id = receipt_line_id
           WHERE source_id = $1 GROUP BY 1"#,
        bill.id,
    )
    .fetch_all(tx.db())
    .await?;
    let own_quantities: HashMap<Uuid, Decimal> =
        rows.into_iter().map(|row| (row.order_line_id, row.quantity)).collect();

    let lines = content.lines.iter().filter_map(|line| {
        let (order, ordered) = find_order_line(&orders, line.order_line_id?)?;
        let own_quantity = own_quantities.get(&ordered.id).copied().unwrap_or_default();
        let billable_quantity = (ordered.get_unbilled_quantity() + own_quantity).max(own_quantity);
        let expected_amount = content.currency.round(line.quantity * ordered.unit_cost);
        Some(OrderMatchLine {
            order: RecordReference { id: order.id, code: None, name: order.number.clone() },
            description: ordered.description.clone(),
            ordered_qty: ordered.quantity.normalize(),
            received_qty: (ordered.received_quantity - ordered.returned_quantity).normalize(),
            previously_billed_qty: (ordered.billed_quantity - own_quantity).max(Decimal::ZERO).normalize(),
            billed_qty: line.quantity,
            order_price: pad_unit_price(ordered.unit_cost, content.currency),
            billed_price: Holding::new(line.quantity, line.net_amount).get_unit_cost(content.currency)?,
            has_quantity_difference: exceeds_tolerance(
                line.quantity - billable_quantity,
                billable_quantity,
                tolerance.quantity_percent,
            ),
            has_price_difference: exceeds_tolerance(
                (line.net_amount - expected_amount).abs(),
                expected_amount,
                tolerance.price_percent,
            ),
        })
    });
    Ok(OrderMatch { lines: lines.collect(), tolerance })
}

pub async fn has_match_differences(tx: &mut ReadTransaction, bill: &StoredDocument) -> ApiResult<bool> {
    if list_order_line_ids(&bill.content).is_empty() {
        return Ok(false);
    }
    Ok(match_bill(tx, bill).await?.lines.iter().any(|line| line.has_quantity_difference || line.has_price_difference))
}
