//! An operation while its lines are being posted.

use chrono::NaiveDate;
use ledgerspan_books::{
    ledger::{EntrySource, MAX_LINE_COUNT, NewEntry, post_entry},
    numbering::take_record_number,
};
use ledgerspan_domain::fifo::Holding;
use ledgerspan_platform::{
    audit::AuditAction,
    database::collect_column,
    error::{ApiError, ApiResult},
    http::{Memo, Quantity},
    transaction::WriteTransaction,
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{OperationKind, StockOperation, get_operation};
use crate::inventory::stock::{StockPosting, StockSource, StockSourceType};

pub struct OperationDraft {
    pub posting: StockPosting,
    pub kind: OperationKind,
    pub warehouse_id: Option<Uuid>,
    pub destination_warehouse_id: Option<Uuid>,
    pub job_id: Option<Uuid>,
    pub order_id: Option<Uuid>,
    pub vendor_id: Option<Uuid>,
    pub lines: Vec<OperationLine>,
}

pub struct OperationLine {
    /// Also the ID of the lot that the line brings in, if it brings one.
    pub id: Uuid,
    pub product_id: Option<Uuid>,
    pub order_line_id: Option<Uuid>,
    pub holding: Holding,
    pub expected_quantity: Option<Decimal>,
}

impl OperationLine {
    pub fn new(product_id: Option<Uuid>, holding: Holding) -> Self {
        Self { id: Uuid::now_v7(), product_id, order_line_id: None, holding, expected_quantity: None }
    }
}

pub fn check_line_count(line_count: usize) -> ApiResult<()> {
    if (1..=MAX_LINE_COUNT).contains(&line_count) {
        return Ok(());
    }
    Err(ApiError::invalid_field("lines", "Enter a quantity on at least 1 and at most 1,000 lines."))
}

pub fn check_quantity(line_index: usize, quantity: Quantity) -> ApiResult<Decimal> {
    if *quantity > Decimal::ZERO {
        return Ok(*quantity);
    }
    Err(ApiError::invalid_field(format!("lines.{line_index}.qty"), "Enter a quantity above zero."))
}

impl OperationDraft {
    pub async fn begin(
        tx: &mut WriteTransaction,
        entity_id: Uuid,
        kind: OperationKind,
        date: NaiveDate,
    ) -> ApiResult<Self> {
        tx.access().require(kind.get_permission())?;
        let number = take_record_number(tx, entity_id, kind.get_number_prefix()).await?;
        let source = StockSource { source_type: StockSourceType::Operation, id: Uuid::now_v7(), number, date };
        Ok(Self {
            posting: StockPosting::begin(tx, entity_id, source)?,
            kind,
            warehouse_id: None,
            destination_warehouse_id: None,
            job_id: None,
            order_id: None,
            vendor_id: None,
            lines: Vec::new(),
        })
    }

    /// Posts the entry and stores the operation. Returns its ID, for `record_operation`.
    pub async fn store(self, tx: &mut WriteTransaction, note: Option<&Memo>) -> ApiResult<Uuid> {
        let (entity_id, lines) = (self.posting.entity_id, &self.lines);
        let StockSource { id, date, .. } = self.posting.source;
        let number = self.posting.source.number.clone();
        let entry = NewEntry {
            reference: Some(number.clone()),
            party_id: self.vendor_id,
            ..NewEntry::new(EntrySource::Inventory, Some(id), date, self.posting.finish(tx).await?)
                .with_memo(format!("{} {number}", self.kind.get_movement_kind().get_name()))
        };
        let entry_id = if entry.is_zero() { None } else { Some(post_entry(tx, entity_id, &entry).await?.id) };
        sqlx::query!(
            "WITH operation AS (
                 INSERT INTO stock_operations (id, organization_id, entity_id, kind, number, date, warehouse_id,
                                               destination_warehouse_id, job_id, order_id, note, value, entry_id)
                 VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
             )
             INSERT INTO stock_operation_lines (operation_id, organization_id, entity_id, id, product_id, order_line_id, quantity,
                                                expected_quantity, value, line_number)
             SELECT $1, $2, $3, *
             FROM unnest($14::uuid[], $15::uuid[], $16::uuid[], $17::numeric[], $18::numeric[], $19::numeric[]) WITH ORDINALITY",
            id,
            tx.organization_id(),
            entity_id,
            self.kind as _,
            number,
            date,
            self.warehouse_id,
            self.destination_warehouse_id,
            self.job_id,
            self.order_id,
            note.map(|note| note.as_str()).filter(|note| !note.is_empty()),
            lines.iter().map(|line| line.holding.value).sum::<Decimal>(),
            entry_id,
            &collect_column(lines, |line| line.id),
            &collect_column(lines, |line| line.product_id) as _,
            &collect_column(lines, |line| line.order_line_id) as _,
            &collect_column(lines, |line| line.holding.quantity),
            &collect_column(lines, |line| line.expected_quantity) as _,
            &collect_column(lines, |line| line.holding.value),
        )
        .execute(tx.db())
        .await?;
        Ok(id)
    }
}

/// Audits the posting of an operation, and returns it.
pub async fn record_operation(tx: &mut WriteTransaction, id: Uuid) -> ApiResult<StockOperation> {
    let operation = get_operation(tx, id).await?;
    tx.record_event(operation.build_event(AuditAction::Post));
    Ok(operation)
}
