//! The operations that need no order: opening stock, issues to jobs, transfers and counts.

use std::collections::HashSet;

use ledgerspan_books::accounts::get_system_account_id;
use ledgerspan_domain::{account::SystemRole, currency::Currency, fifo::Holding};
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::{Decimal, dec};
use uuid::Uuid;

use super::{
    NewStockOperation, NewStockOperationLine, OperationDraft, OperationKind, OperationLine, StockOperation,
    check_line_count, check_quantity, record_operation,
};
use crate::inventory::{
    products::load_products,
    stock::{LayerSelection, MovementHeader, Portion, StockPosting},
    warehouses::{check_warehouse, resolve_warehouse_id},
};

const MAX_LINE_VALUE: Decimal = dec!(9_999_999_999_999);

/// `quantity` times `unit_cost`, rounded to `currency`.
pub fn calculate_value(
    line_index: usize,
    quantity: Decimal,
    unit_cost: Decimal,
    currency: Currency,
) -> ApiResult<Decimal> {
    let refuse = |message| Err(ApiError::invalid_field(format!("lines.{line_index}.unitCost"), message));
    match quantity.checked_mul(unit_cost) {
        _ if unit_cost < Decimal::ZERO => refuse("Enter a cost of zero or more."),
        Some(value) if value <= MAX_LINE_VALUE => Ok(currency.round(value)),
        _ => refuse("This amount is too large to record."),
    }
}

pub async fn create_operation(tx: &mut WriteTransaction, input: &NewStockOperation) -> ApiResult<StockOperation> {
    let (entity_id, kind) = (input.entity_id, input.kind);
    let offset_role = match kind {
        OperationKind::Opening => Some(SystemRole::OpeningBalanceEquity),
        OperationKind::JobIssue => Some(SystemRole::JobMaterials),
        OperationKind::Count => Some(SystemRole::InventoryAdjustment),
        OperationKind::Transfer => None,
        OperationKind::Receipt | OperationKind::VendorReturn => {
            return Err(ApiError::invalid_field("kind", "Receive and return goods from their purchase order."));
        }
    };
    let mut draft = OperationDraft::begin(tx, entity_id, kind, *input.date).await?;
    check_products(tx, input).await?;
    let warehouse_id = resolve_warehouse_id(tx, entity_id, input.warehouse_id).await?;
    draft.warehouse_id = Some(warehouse_id);
    let mut customer_id = None;
    if kind == OperationKind::Transfer {
        draft.destination_warehouse_id = Some(check_destination(tx, input, warehouse_id).await?);
    } else if kind == OperationKind::JobIssue {
        (draft.job_id, customer_id) = (input.job_id, load_job_customer_id(tx, input).await?);
    }
    let offset_account_id = match offset_role {
        Some(role) => Some(get_system_account_id(tx, entity_id, role).await?),
        None => None,
    };

    for (index, line) in input.lines.iter().enumerate() {
        let header = MovementHeader {
            customer_id,
            job_id: draft.job_id,
            ..MovementHeader::new(kind.get_movement_kind(), line.product_id, warehouse_id, offset_account_id)
        };
        let posting = &mut draft.posting;
        let posted_line = match kind {
            OperationKind::Opening => add_opening_stock(tx, posting, &header, index, line).await?,
            OperationKind::Count => adjust_to_count(tx, posting, &header, index, line).await?,
            _ => move_stock(tx, posting, &header, draft.destination_warehouse_id, index, line).await?,
        };
        draft.lines.push(posted_line);
    }
    let id = draft.store(tx, input.note.as_ref()).await?;
    record_operation(tx, id).await
}

async fn check_products(tx: &mut ReadTransaction, input: &NewStockOperation) -> ApiResult<()> {
    check_line_count(input.lines.len())?;
    let products = load_products(tx, &[input.entity_id], &collect_column(&input.lines, |line| line.product_id)).await?;
    let mut unused_ids: HashSet<Uuid> =
        products.iter().filter(|product| product.is_stocked()).map(|product| product.id).collect();
    match input.lines.iter().position(|line| !unused_ids.remove(&line.product_id)) {
        Some(index) => Err(ApiError::invalid_field(
            format!("lines.{index}.productId"),
            "Choose a stocked product of this entity that is on no other line.",
        )),
        None => Ok(()),
    }
}

async fn check_destination(tx: &mut ReadTransaction, input: &NewStockOperation, source_id: Uuid) -> ApiResult<Uuid> {
    const FIELD: &str = "destinationWarehouseId";
    let id = input.destination_warehouse_id.filter(|id| *id != source_id);
    let id = id.ok_or_else(|| ApiError::invalid_field(FIELD, "Choose another warehouse to transfer to."))?;
    check_warehouse(tx, input.entity_id, id, FIELD).await.map(|()| id)
}

async fn load_job_customer_id(tx: &mut ReadTransaction, input: &NewStockOperation) -> ApiResult<Option<Uuid>> {
    let query = sqlx::query_scalar!(
        "SELECT customer_id FROM jobs WHERE id = $1 AND entity_id = $2",
        input.job_id,
        input.entity_id
    );
    query.fetch_optional(tx.db()).await?.ok_or_else(|| ApiError::invalid_field("jobId", "Choose a job of this entity."))
}

/// Returns the line that the new lot belongs to.
async fn add_lot(
    tx: &mut WriteTransaction,
    posting: &mut StockPosting,
    header: &MovementHeader,
    holding: Holding,
) -> ApiResult<OperationLine> {
    let line = OperationLine::new(Some(header.product_id), holding);
    posting.add_stock(tx, header, &[Portion { lot_id: line.id, date: posting.source.date, holding }]).await?;
    Ok(line)
}

fn build_missing_cost_error(line_index: usize) -> ApiError {
    ApiError::invalid_field(format!("lines.{line_index}.unitCost"), "Enter what one unit cost.")
}

async fn add_opening_stock(
    tx: &mut WriteTransaction,
    posting: &mut StockPosting,
    header: &MovementHeader,
    index: usize,
    input: &NewStockOperationLine,
) -> ApiResult<OperationLine> {
    let quantity = check_quantity(index, input.qty)?;
    let unit_cost = input.unit_cost.ok_or_else(|| build_missing_cost_error(index))?;
    let value = calculate_value(index, quantity, *unit_cost, posting.currency)?;
    add_lot(tx, posting, header, Holding::new(quantity, value)).await
}

/// Issues the line, or with `destination_id` transfers it.
async fn move_stock(
    tx: &mut WriteTransaction,
    posting: &mut StockPosting,
    header: &MovementHeader,
    destination_id: Option<Uuid>,
    index: usize,
    input: &NewStockOperationLine,
) -> ApiResult<OperationLine> {
    let quantity = check_quantity(index, input.qty)?;
    let owner_id = destination_id.is_none().then_some(posting.source.id);
    let portions = posting.issue_stock(tx, header, quantity, LayerSelection::All, owner_id, index).await?;
    if let Some(warehouse_id) = destination_id {
        posting.add_stock(tx, &MovementHeader { warehouse_id, ..*header }, &portions).await?;
    }
    Ok(OperationLine::new(Some(header.product_id), Portion::sum_holdings(&portions)))
}

async fn adjust_to_count(
    tx: &mut WriteTransaction,
    posting: &mut StockPosting,
    header: &MovementHeader,
    index: usize,
    input: &NewStockOperationLine,
) -> ApiResult<OperationLine> {
    if *input.qty < Decimal::ZERO {
        return Err(ApiError::invalid_field(format!("lines.{index}.qty"), "Enter zero or more."));
    }
    let books = sqlx::query!(
        r#"SELECT (SELECT coalesce(sum(quantity), 0) FROM stock_movements
                   WHERE product_id = $1 AND warehouse_id = $2 AND date <= $3) AS "quantity!",
                  coalesce((SELECT round(value / quantity, 6) FROM stock_movements
                            WHERE product_id = $1 AND date <= $3 AND quantity > 0 AND state = 'posted'
                                AND kind IN ('opening', 'receipt', 'count')
                            ORDER BY date DESC, id DESC LIMIT 1), purchase_cost) AS unit_cost
           FROM products WHERE id = $1"#,
        header.product_id,
        header.warehouse_id,
        posting.source.date,
    )
    .fetch_one(tx.db())
    .await?;

    let difference = *input.qty - books.quantity;
    let mut line = OperationLine::new(Some(header.product_id), Holding::default());
    if difference > Decimal::ZERO {
        let unit_cost =
            input.unit_cost.map(Decimal::from).or(books.unit_cost).ok_or_else(|| build_missing_cost_error(index))?;
        let value = calculate_value(index, difference, unit_cost, posting.currency)?;
        line = add_lot(tx, posting, header, Holding::new(difference, value)).await?;
    } else if difference < Decimal::ZERO {
        let owner_id = Some(posting.source.id);
        let portions = posting.issue_stock(tx, header, -difference, LayerSelection::All, owner_id, index).await?;
        line.holding = -Portion::sum_holdings(&portions);
    }
    (line.holding.quantity, line.expected_quantity) = (*input.qty, Some(books.quantity));
    Ok(line)
}
