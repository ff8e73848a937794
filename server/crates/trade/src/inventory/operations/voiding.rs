use ledgerspan_books::ledger::{get_first_open_date, is_date_closed, reverse_entry};
use ledgerspan_platform::{
    audit::AuditAction,
    error::{ApiError, ApiResult},
    transaction::WriteTransaction,
};
use uuid::Uuid;

use super::{OperationKind, StockOperation, get_operation, model::StockOperationStatus};
use crate::inventory::{
    orders::reverse_receipt,
    stock::{StockPosting, StockSource, StockSourceType},
};

/// Issued units come back at the cost that left. Units that came in must still be in their layer.
pub async fn void_operation(tx: &mut WriteTransaction, id: Uuid, reason: Option<&str>) -> ApiResult<StockOperation> {
    let before = get_operation(tx, id).await?;
    let summary = &before.summary;
    tx.access().require(summary.kind.get_permission())?;
    if summary.status == StockOperationStatus::Void {
        return Err(ApiError::conflict("invalid_status", format!("{} is already void.", summary.number)));
    }
    if !summary.kind.is_voidable() {
        let message = format!("{} can't be voided. Transfer or receive the goods again instead.", summary.number);
        return Err(ApiError::conflict("invalid_status", message));
    }
    let entity = tx.get_locked_entity(summary.entity_id)?;
    let date = match is_date_closed(&entity, summary.date) {
        true => get_first_open_date(&entity, entity.get_today(tx.now())),
        false => summary.date,
    };
    let source = StockSource { source_type: StockSourceType::Operation, id, number: summary.number.clone(), date };
    let mut posting = StockPosting::begin(tx, entity.id, source)?;
    if let Some(order) = summary.order.as_ref().filter(|_| summary.kind == OperationKind::Receipt) {
        reverse_receipt(tx, order.id, &posting.source).await?;
    }
    if let Some(entry_id) = summary.entry_id {
        reverse_entry(tx, entry_id, Some(date), reason).await?;
    }
    posting.reverse_movements(tx, summary.date, None).await?;
    posting.post_correction(tx).await?;
    sqlx::query!("UPDATE stock_operations SET is_void = true WHERE id = $1", id).execute(tx.db()).await?;

    let after = get_operation(tx, id).await?;
    tx.record_event(after.build_event(AuditAction::Void).with_before(&before).with_reason(reason));
    Ok(after)
}
