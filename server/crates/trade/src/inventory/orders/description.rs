//! Turns stored orders into API records.

use ledgerspan_books::parties::get_party;
use ledgerspan_domain::{currency::Currency, fifo::pad_unit_price};
use ledgerspan_platform::{access::Permission, error::ApiResult, transaction::ReadTransaction};
use strum::IntoEnumIterator;
use uuid::Uuid;

use super::{
    PurchaseOrder,
    approval::find_approval,
    model::{OrderLine, StoredOrder},
    storage::load_order,
    types::{OrderAction, PurchaseOrderDetail, PurchaseOrderLine},
};
use crate::{
    inventory::{
        names::Names,
        operations::{OperationFilter, list_summaries},
    },
    invoicing::documents::{BillApproval, describe_summaries, load_documents},
};

const MAX_OPERATION_COUNT: i64 = 500;

pub async fn get_order(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<PurchaseOrder> {
    let order = load_order(tx, id).await?;
    describe_order(tx, &order).await
}

pub async fn describe_order(tx: &mut ReadTransaction, order: &StoredOrder) -> ApiResult<PurchaseOrder> {
    let content = &order.content;
    let line_ids =
        content.lines.iter().flat_map(|line| [Some(line.account_id), line.product_id, line.job_id, line.class_id]);
    let names =
        Names::load(tx, line_ids.chain([Some(content.vendor_id), content.warehouse_id, content.purchase_request_id]))
            .await?;
    let (approval, access) = (find_approval(tx, order).await?, tx.access());
    let fits_approval = |action: &OrderAction| match action {
        OrderAction::Submit => approval.as_ref().is_some_and(BillApproval::can_submit),
        OrderAction::Send => approval.as_ref().is_none_or(BillApproval::is_approved),
        _ => true,
    };
    Ok(PurchaseOrder {
        id: order.id,
        entity_id: order.entity_id,
        number: order.number.clone(),
        status: order.status,
        vendor_id: content.vendor_id,
        vendor: names.get(content.vendor_id)?,
        warehouse: names.find(content.warehouse_id),
        purchase_request: names.find(content.purchase_request_id),
        date: content.date,
        expected_date: content.expected_date,
        currency: content.currency,
        notes: content.notes.clone(),
        lines: content
            .lines
            .iter()
            .map(|line| describe_line(line, content.currency, &names))
            .collect::<ApiResult<_>>()?,
        total: content.get_total(),
        version: order.version,
        allowed_actions: OrderAction::iter()
            .filter(|action| order.check_action(&access, *action).is_ok())
            .filter(fits_approval)
            .collect(),
        approval,
    })
}

fn describe_line(line: &OrderLine, currency: Currency, names: &Names) -> ApiResult<PurchaseOrderLine> {
    Ok(PurchaseOrderLine {
        id: line.id,
        description: line.description.clone(),
        product_id: line.product_id,
        product: names.find(line.product_id),
        is_stocked: line.is_stocked,
        unit: line.unit.clone(),
        account: names.get(line.account_id)?,
        job: names.find(line.job_id),
        class: names.find(line.class_id),
        qty: line.quantity.normalize(),
        unit_cost: pad_unit_price(line.unit_cost, currency),
        amount: line.get_amount(currency),
        received_qty: line.received_quantity.normalize(),
        returned_qty: line.returned_quantity.normalize(),
        billed_qty: line.billed_quantity.normalize(),
    })
}

pub async fn get_order_detail(tx: &mut ReadTransaction, id: Uuid) -> ApiResult<PurchaseOrderDetail> {
    let order = get_order(tx, id).await?;
    let filter = OperationFilter { order_id: Some(id), ..OperationFilter::default() };
    let mut bills = Vec::new();
    if tx.access().has_permission(Permission::BillsView) {
        let query = sqlx::query_scalar!(
            "SELECT DISTINCT document_id FROM document_lines JOIN purchase_order_lines line ON line.id = order_line_id
             WHERE order_id = $1 ORDER BY 1 DESC",
            id,
        );
        let ids = query.fetch_all(tx.db()).await?;
        let documents = load_documents(tx, &ids).await?;
        bills = describe_summaries(tx, &documents).await?;
    }
    Ok(PurchaseOrderDetail {
        vendor_email: get_party(tx, order.vendor_id).await?.email,
        operations: list_summaries(tx, &[order.entity_id], &filter, None, MAX_OPERATION_COUNT).await?,
        bills,
        order,
    })
}
