//! What invoices, bills and their credits do to stock. Invoicing calls these when it saves, posts and reverses one.

use chrono::NaiveDate;
use ledgerspan_books::ledger::NewLine;
use ledgerspan_domain::split::split_amount;
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use uuid::Uuid;

use super::{
    names::format_quantity,
    orders::{link_order_lines, reverse_settlement, settle_order_line},
    products::{StoredProduct, load_products},
    stock::{LayerSelection, MovementHeader, MovementKind, StockPosting, StockSource, StockSourceType},
    warehouses::{check_warehouse, resolve_warehouse_id},
};
use crate::invoicing::{
    DocumentSide,
    documents::{Content, DocumentKind, StoredDocument},
};

/// Validates the warehouse and the links to orders of a document that is being saved.
pub async fn check_stock_links(
    tx: &mut ReadTransaction,
    side: DocumentSide,
    entity_id: Uuid,
    content: &mut Content,
) -> ApiResult<()> {
    if let Some(warehouse_id) = content.warehouse_id {
        if side == DocumentSide::Purchases || (content.kind == DocumentKind::Credit && content.original_id.is_none()) {
            let message = "Only an invoice, or a credit note that corrects one, moves goods in or out of a warehouse.";
            return Err(ApiError::invalid_field("warehouseId", message));
        }
        check_warehouse(tx, entity_id, warehouse_id, "warehouseId").await?;
    }
    link_order_lines(tx, side, entity_id, content).await
}

/// Moves the document's stock, and completes `entry_lines` with the cost. They are all but the control line, and start
/// with one for each line of the document.
pub async fn post_stock(
    tx: &mut WriteTransaction,
    document: &mut StoredDocument,
    entry_lines: &mut Vec<NewLine>,
) -> ApiResult<()> {
    let lines = &document.content.lines;
    let product_ids: Vec<Uuid> = lines.iter().filter_map(|line| line.dimensions.product_id).collect();
    let mut products = load_products(tx, &[document.entity_id], &product_ids).await?;
    products.retain(StoredProduct::is_stocked);
    if products.is_empty() && lines.iter().all(|line| line.order_line_id.is_none()) {
        return Ok(());
    }
    let mut posting = begin_posting(tx, document, document.content.date)?;
    match document.side {
        DocumentSide::Sales => move_sold_goods(tx, &mut posting, document, &products).await?,
        DocumentSide::Purchases => settle_receipts(tx, &mut posting, document, &products, entry_lines).await?,
    }
    entry_lines.extend(posting.finish(tx).await?);
    Ok(())
}

/// Undoes `post_stock`, after the ledger has reversed the document's entry on `date`.
pub async fn reverse_stock(tx: &mut WriteTransaction, document: &StoredDocument, date: NaiveDate) -> ApiResult<()> {
    let content = &document.content;
    if content.warehouse_id.is_none() && content.lines.iter().all(|line| line.order_line_id.is_none()) {
        return Ok(());
    }
    let mut posting = begin_posting(tx, document, date)?;
    posting.reverse_movements(tx, content.date, content.original_id).await?;
    if document.side == DocumentSide::Purchases {
        reverse_settlement(tx, &mut posting).await?;
    }
    posting.post_correction(tx).await
}

fn begin_posting(tx: &WriteTransaction, document: &StoredDocument, date: NaiveDate) -> ApiResult<StockPosting> {
    let source_type =
        if document.side == DocumentSide::Sales { StockSourceType::Invoice } else { StockSourceType::Bill };
    StockPosting::begin(
        tx,
        document.entity_id,
        StockSource { source_type, id: document.id, number: document.get_label(), date },
    )
}

/// An invoice issues its stocked lines. A credit note takes them back only if it names a warehouse.
async fn move_sold_goods(
    tx: &mut WriteTransaction,
    posting: &mut StockPosting,
    document: &mut StoredDocument,
    products: &[StoredProduct],
) -> ApiResult<()> {
    let content = &mut document.content;
    if content.kind == DocumentKind::Standard {
        content.warehouse_id = Some(resolve_warehouse_id(tx, document.entity_id, content.warehouse_id).await?);
    }
    let Some(warehouse_id) = content.warehouse_id else { return Ok(()) };
    for (index, line) in content.lines.iter().enumerate() {
        let Some(product) = products.iter().find(|product| Some(product.id) == line.dimensions.product_id) else {
            continue;
        };
        let header = MovementHeader {
            customer_id: Some(content.party_id),
            job_id: line.dimensions.job_id,
            class_id: line.dimensions.class_id,
            ..MovementHeader::new(MovementKind::Sale, product.id, warehouse_id, product.cogs_account_id)
        };
        let Some(invoice_id) = content.original_id else {
            posting.issue_stock(tx, &header, line.quantity, LayerSelection::All, Some(document.id), index).await?;
            continue;
        };
        let header = MovementHeader { kind: MovementKind::CustomerReturn, ..header };
        if let Err(shortage) = posting.restore_stock(tx, &header, line.quantity, invoice_id).await? {
            let quantity = format_quantity(shortage.available_quantity);
            let message = format!("Only {quantity} of {} left on that invoice and can come back.", product.name);
            return Err(ApiError::invalid_field(format!("lines.{index}.qty"), message));
        }
    }
    Ok(())
}

/// Replaces the entry lines that belong to an order with the clearing of their receipts.
async fn settle_receipts(
    tx: &mut WriteTransaction,
    posting: &mut StockPosting,
    document: &StoredDocument,
    products: &[StoredProduct],
    entry_lines: &mut Vec<NewLine>,
) -> ApiResult<()> {
    let (content, sign) = (&document.content, document.content.kind.get_sign());
    // The replacements are in the base currency, so every line's base amount is fixed first.
    let weights = collect_column(entry_lines, |line| line.amount);
    let base_amounts = split_amount(sign * content.base_total, &weights, posting.currency).unwrap_or_default();
    for (entry_line, base_amount) in entry_lines.iter_mut().zip(&base_amounts) {
        entry_line.base_amount = Some(*base_amount);
    }
    for ((index, line), base_amount) in content.lines.iter().enumerate().zip(base_amounts) {
        let product = products.iter().find(|product| Some(product.id) == line.dimensions.product_id);
        if let Some(order_line_id) = line.order_line_id {
            settle_order_line(tx, posting, (index, line), order_line_id, sign, base_amount).await?;
        } else if let Some(product) =
            product.filter(|_| content.kind == DocumentKind::Standard || content.original_id.is_some())
        {
            let remedy = if content.kind == DocumentKind::Standard {
                "Receive it on a purchase order, and bill it from there."
            } else {
                "Return it from its receipt, which posts the credit. To credit only the price, remove the product."
            };
            let message = format!("{} is stocked. {remedy}", product.name);
            return Err(ApiError::invalid_field(format!("lines.{index}.productId"), message));
        }
    }
    let mut links = content.lines.iter().map(|line| line.order_line_id);
    entry_lines.retain(|_| links.next().flatten().is_none());
    Ok(())
}
