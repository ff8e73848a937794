//! Drafts the bill for an order's receipts, and the vendor credits for its returns.

use std::collections::{BTreeMap, HashMap};

use chrono::NaiveDate;
use ledgerspan_platform::{
    access::Permission,
    database::collect_column,
    error::{ApiError, ApiResult},
    http::{AccountingDate, Name, parse_input},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    accruals::load_receipt_lines,
    model::{OrderLine, StoredOrder},
    storage::load_order,
    types::OrderAction,
};
use crate::invoicing::{
    DocumentSide,
    documents::{Document, DocumentInput, DocumentLineInput, create_document},
};

#[derive(Deserialize, ToSchema)]
pub struct NewOrderBill {
    /// Defaults to today.
    date: Option<AccountingDate>,
    /// The vendor's invoice number.
    reference: Option<Name>,
}

/// A draft for everything that is received and not billed, at the order's prices. When only returned goods are open, it
/// is their vendor credit.
pub async fn draft_bill(tx: &mut WriteTransaction, order_id: Uuid, input: &NewOrderBill) -> ApiResult<Document> {
    let order = load_order(tx, order_id).await?;
    order.check_action(&tx.access(), OrderAction::Bill)?;
    let date = input.date.map_or(tx.get_entity(order.entity_id)?.get_today(tx.now()), NaiveDate::from);
    let quantities = sum_open_quantities(tx, &order, Decimal::ONE).await?;
    if quantities.is_empty() {
        let message = format!("No bill of {} is left to credit.", order.number);
        return draft_credits(tx, &order, date)
            .await?
            .pop()
            .ok_or_else(|| ApiError::conflict("invalid_status", message));
    }
    let lines = order.content.lines.iter().filter_map(|line| Some(build_line(line, *quantities.get(&line.id)?)));
    let bill = DocumentInput {
        reference: input.reference.clone(),
        ..build_input(&order, date, lines.collect::<ApiResult<_>>()?)?
    };
    create_document(tx, DocumentSide::Purchases, &bill).await
}

/// One draft for each bill that charged for returned goods, latest bill first, at that bill's price and tax.
pub async fn draft_credits(
    tx: &mut WriteTransaction,
    order: &StoredOrder,
    date: NaiveDate,
) -> ApiResult<Vec<Document>> {
    let mut quantities = sum_open_quantities(tx, order, Decimal::NEGATIVE_ONE).await?;
    let billed_lines = sqlx::query!(
        r#"SELECT bill.id, bill.date, order_line_id AS "order_line_id!", unit_price, discount_percent, tax_code_id, quantity - (
                  SELECT coalesce(sum(quantity), 0) FROM document_lines JOIN documents credit ON credit.id = document_id
                  WHERE order_line_id = line.order_line_id AND original_id = bill.id AND status NOT IN ('draft', 'void')
               ) AS "creditable_quantity!"
           FROM document_lines line JOIN documents bill ON bill.id = document_id
           WHERE order_line_id = ANY($1) AND kind = 'standard' AND status NOT IN ('draft', 'void') AND net_amount > 0
           ORDER BY bill.date DESC, bill.id DESC, line_number"#,
        &quantities.keys().copied().collect::<Vec<_>>(),
    )
    .fetch_all(tx.db())
    .await?;

    let mut lines_by_bill: BTreeMap<(NaiveDate, Uuid), Vec<DocumentLineInput>> = BTreeMap::new();
    for billed in billed_lines {
        let open_quantity = quantities.entry(billed.order_line_id).or_default();
        let quantity = billed.creditable_quantity.min(*open_quantity);
        if let Some(ordered) = order.find_line(billed.order_line_id).filter(|_| quantity > Decimal::ZERO) {
            *open_quantity -= quantity;
            lines_by_bill.entry((billed.date, billed.id)).or_default().push(DocumentLineInput {
                unit_price: parse_input(billed.unit_price)?,
                discount_percent: Some(parse_input(billed.discount_percent)?),
                tax_code_id: billed.tax_code_id,
                ..build_line(ordered, quantity)?
            });
        }
    }
    let mut credits = Vec::new();
    for ((bill_date, bill_id), lines) in lines_by_bill {
        tx.access().require(Permission::BillsCreate)?;
        let credit = DocumentInput {
            is_credit: true,
            original_id: Some(bill_id),
            ..build_input(order, date.max(bill_date), lines)?
        };
        credits.push(create_document(tx, DocumentSide::Purchases, &credit).await?);
    }
    Ok(credits)
}

/// By order line, the quantities that wait for a bill when `sign` is 1, or for a credit when it is -1.
async fn sum_open_quantities(
    tx: &mut ReadTransaction,
    order: &StoredOrder,
    sign: Decimal,
) -> ApiResult<HashMap<Uuid, Decimal>> {
    let mut quantities = HashMap::new();
    for line in load_receipt_lines(tx, &collect_column(&order.content.lines, |line| line.id)).await? {
        if sign * line.unbilled.quantity > Decimal::ZERO {
            *quantities.entry(line.order_line_id).or_default() += sign * line.unbilled.quantity;
        }
    }
    Ok(quantities)
}

fn build_line(line: &OrderLine, quantity: Decimal) -> ApiResult<DocumentLineInput> {
    Ok(DocumentLineInput {
        description: parse_input(&line.description)?,
        qty: parse_input(quantity)?,
        unit_price: parse_input(line.unit_cost)?,
        discount_percent: None,
        account_id: line.account_id,
        tax_code_id: None,
        customer_id: None,
        job_id: line.job_id,
        product_id: line.product_id,
        class_id: line.class_id,
        order_line_id: Some(line.id),
        billable_item_ids: Vec::new(),
    })
}

fn build_input(order: &StoredOrder, date: NaiveDate, lines: Vec<DocumentLineInput>) -> ApiResult<DocumentInput> {
    Ok(DocumentInput {
        entity_id: order.entity_id,
        party_id: order.content.vendor_id,
        is_credit: false,
        original_id: None,
        purchase_request_id: None,
        warehouse_id: None,
        reference: None,
        date: parse_input(date)?,
        due_date: None,
        currency: Some(order.content.currency),
        fx_rate: None,
        notes: None,
        lines,
        version: None,
    })
}
