//! The only code that changes what a receipt line has unbilled. Each accrual mirrors an amount on Goods received not invoiced.

use chrono::NaiveDate;
use ledgerspan_books::accounts::get_system_account_id;
use ledgerspan_domain::{account::SystemRole, fifo::Holding};
use ledgerspan_platform::{
    database::collect_column,
    error::ApiResult,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use crate::inventory::stock::{LotCostChange, MovementHeader, MovementKind};

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum AccrualKind {
    Receipt,
    Return,
    /// A bill or a vendor credit.
    Bill,
}

pub struct Accrual {
    pub receipt_line_id: Uuid,
    pub kind: AccrualKind,
    /// Positive when the liability grows.
    pub change: Holding,
    /// What a bill added to the cost of the goods.
    pub variance: Decimal,
}

pub struct ReceiptLine {
    pub id: Uuid,
    pub date: NaiveDate,
    pub order_line_id: Uuid,
    pub stocked_product_id: Option<Uuid>,
    pub warehouse_id: Option<Uuid>,
    pub received: Holding,
    pub unbilled: Holding,
}

impl ReceiptLine {
    /// Absent for a line that is not stocked.
    pub fn build_header(&self, kind: MovementKind, accrual_account_id: Uuid) -> Option<MovementHeader> {
        Some(MovementHeader::new(kind, self.stocked_product_id?, self.warehouse_id?, Some(accrual_account_id)))
    }

    /// A change of `amount` that takes effect no earlier than the receipt. Absent for a line that is not stocked.
    pub fn build_cost_change(&self, amount: Decimal, accrual_account_id: Uuid) -> Option<LotCostChange> {
        let receipt = self.build_header(MovementKind::Receipt, accrual_account_id)?;
        Some(LotCostChange { lot_id: self.id, receipt, earliest_date: self.date, amount })
    }
}

pub async fn get_accrual_account_id(tx: &mut ReadTransaction, entity_id: Uuid) -> ApiResult<Uuid> {
    get_system_account_id(tx, entity_id, SystemRole::GoodsReceivedNotInvoiced).await
}

/// The lines of receipts that are not void, oldest first, whose ID, receipt or order line is one of `key_ids`.
pub async fn load_receipt_lines(tx: &mut ReadTransaction, key_ids: &[Uuid]) -> ApiResult<Vec<ReceiptLine>> {
    let query = sqlx::query!(
        r#"SELECT line.id, date, order_line_id AS "order_line_id!", warehouse_id, quantity, line.value, unbilled_quantity,
                  unbilled_value, (SELECT id FROM products WHERE id = product_id AND kind = 'stocked') AS stocked_product_id
           FROM stock_operation_lines line JOIN stock_operations receipt ON receipt.id = operation_id
           WHERE (line.id = ANY($1) OR operation_id = ANY($1) OR order_line_id = ANY($1)) AND kind = 'receipt' AND NOT is_void
           ORDER BY date, line.id"#,
        key_ids,
    );
    let lines = query.fetch_all(tx.db()).await?.into_iter().map(|row| ReceiptLine {
        id: row.id,
        date: row.date,
        order_line_id: row.order_line_id,
        stocked_product_id: row.stocked_product_id,
        warehouse_id: row.warehouse_id,
        received: Holding::new(row.quantity, row.value),
        unbilled: Holding::new(row.unbilled_quantity, row.unbilled_value),
    });
    Ok(lines.collect())
}

/// `accruals` has at most one for each receipt line.
pub async fn add_accruals(
    tx: &mut WriteTransaction,
    source_id: Uuid,
    date: NaiveDate,
    accruals: &[Accrual],
) -> ApiResult<()> {
    sqlx::query!(
        "WITH accrual AS (
             SELECT * FROM unnest($3::uuid[], $4::uuid[], $5::text[], $6::numeric[], $7::numeric[], $8::numeric[])
                 AS accrual (id, line_id, kind, quantity, value, variance)
         ), changed AS (
             UPDATE stock_operation_lines line
             SET unbilled_quantity = unbilled_quantity + accrual.quantity, unbilled_value = unbilled_value + accrual.value
             FROM accrual WHERE line.id = line_id
             RETURNING organization_id, entity_id, accrual.*
         )
         INSERT INTO receipt_accruals (organization_id, entity_id, id, receipt_line_id, kind, quantity, value, variance, source_id,
                                       date, is_current)
         SELECT *, $1, $2, true FROM changed",
        source_id,
        date,
        &collect_column(accruals, |_| Uuid::now_v7()),
        &collect_column(accruals, |accrual| accrual.receipt_line_id),
        collect_column(accruals, |accrual| accrual.kind) as _,
        &collect_column(accruals, |accrual| accrual.change.quantity),
        &collect_column(accruals, |accrual| accrual.change.value),
        &collect_column(accruals, |accrual| accrual.variance),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

/// Returns the reversals.
pub async fn reverse_accruals(tx: &mut WriteTransaction, source_id: Uuid, date: NaiveDate) -> ApiResult<Vec<Accrual>> {
    let query = sqlx::query!(
        r#"SELECT receipt_line_id, kind AS "kind: AccrualKind", quantity, value, variance FROM receipt_accruals
           WHERE source_id = $1 AND is_current ORDER BY id"#,
        source_id,
    );
    let reversals = collect_column(&query.fetch_all(tx.db()).await?, |row| Accrual {
        receipt_line_id: row.receipt_line_id,
        kind: row.kind,
        change: -Holding::new(row.quantity, row.value),
        variance: Decimal::ZERO - row.variance,
    });
    add_accruals(tx, source_id, date, &reversals).await?;
    sqlx::query!("UPDATE receipt_accruals SET is_current = false WHERE source_id = $1", source_id)
        .execute(tx.db())
        .await?;
    Ok(reversals)
}
