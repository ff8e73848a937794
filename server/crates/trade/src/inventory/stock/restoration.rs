//! Returns and reversals, which bring units back at the cost that left.

use chrono::NaiveDate;
use ledgerspan_domain::fifo::{Holding, Shortage, consume_layers};
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{MovementHeader, MovementKind, Portion, StockPosting};

pub(super) struct Consumption {
    pub id: Uuid,
    /// The movement that consumed the units, and its header.
    pub movement_id: Uuid,
    pub header: MovementHeader,
    pub portion: Portion,
}

/// The consumptions of `product_id` whose owner or lot is `key_id` and that have units left, latest first.
pub(super) async fn load_consumptions(
    tx: &mut ReadTransaction,
    key_id: Uuid,
    product_id: Uuid,
) -> sqlx::Result<Vec<Consumption>> {
    let query = sqlx::query!(
        r#"SELECT consumption.id, movement_id, lot_id, layer_date, consumption.quantity, consumption.value,
                  kind AS "kind: MovementKind", warehouse_id, offset_account_id, customer_id, job_id, class_id
           FROM layer_consumptions consumption JOIN stock_movements movement ON movement.id = movement_id
           WHERE (owner_id = $1 OR lot_id = $1) AND product_id = $2 AND consumption.quantity > 0
           ORDER BY consumption.id DESC"#,
        key_id,
        product_id,
    );
    let consumptions = query.fetch_all(tx.db()).await?.into_iter().map(|row| Consumption {
        id: row.id,
        movement_id: row.movement_id,
        header: MovementHeader {
            customer_id: row.customer_id,
            job_id: row.job_id,
            class_id: row.class_id,
            ..MovementHeader::new(row.kind, product_id, row.warehouse_id, row.offset_account_id)
        },
        portion: Portion { lot_id: row.lot_id, date: row.layer_date, holding: Holding::new(row.quantity, row.value) },
    });
    Ok(consumptions.collect())
}

/// Adds each of `changes` to the consumption with the same index in `ids`.
pub(super) async fn change_consumptions(
    tx: &mut WriteTransaction,
    ids: &[Uuid],
    changes: &[Holding],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE layer_consumptions consumption
         SET quantity = consumption.quantity + change.quantity, value = consumption.value + change.value
         FROM unnest($1::uuid[], $2::numeric[], $3::numeric[]) AS change (id, quantity, value) WHERE consumption.id = change.id",
        ids,
        &collect_column(changes, |change| change.quantity),
        &collect_column(changes, |change| change.value),
    )
    .execute(tx.db())
    .await?;
    Ok(())
}

impl StockPosting {
    /// Restores units that `owner_id` consumed, last consumed first, starting with those of the job of `header`. They
    /// keep the account and dimensions of their issue, and take the kind and warehouse of `header`.
    pub async fn restore_stock(
        &mut self,
        tx: &mut WriteTransaction,
        header: &MovementHeader,
        quantity: Decimal,
        owner_id: Uuid,
    ) -> ApiResult<Result<(), Shortage>> {
        let mut consumptions = load_consumptions(tx, owner_id, header.product_id).await?;
        consumptions.sort_by_key(|consumption| consumption.header.job_id != header.job_id);
        let holdings = collect_column(&consumptions, |consumption| consumption.portion.holding);
        let parts = match consume_layers(&holdings, quantity, self.currency) {
            Ok(parts) => parts,
            Err(shortage) => return Ok(Err(shortage)),
        };
        let ids = collect_column(&consumptions[..parts.len()], |consumption| consumption.id);
        change_consumptions(tx, &ids, &collect_column(&parts, |part| -*part)).await?;

        let restored: Vec<_> = consumptions.iter().zip(parts).collect();
        for group in restored.chunk_by(|(first, _), (second, _)| first.header == second.header) {
            let header = MovementHeader { kind: header.kind, warehouse_id: header.warehouse_id, ..group[0].0.header };
            let portions =
                collect_column(group, |(consumption, holding)| Portion { holding: *holding, ..consumption.portion });
            self.add_stock(tx, &header, &portions).await?;
        }
        Ok(Ok(()))
    }

    /// Undoes the source's changes of quantity, after the ledger has reversed its entry of `entry_date`. Follow it with
    /// `post_correction`. `sale_id` is the invoice that a credit note's units go back to.
    pub async fn reverse_movements(
        &mut self,
        tx: &mut WriteTransaction,
        entry_date: NaiveDate,
        sale_id: Option<Uuid>,
    ) -> ApiResult<()> {
        self.is_reversal = true;
        let mut movements = sqlx::query!(
            r#"UPDATE stock_movements SET state = 'reversed' WHERE source_id = $1 AND state = 'posted'
               RETURNING id, date, kind AS "kind: MovementKind", product_id, warehouse_id, offset_account_id, customer_id, job_id,
                         class_id, quantity"#,
            self.source.id,
        )
        .fetch_all(tx.db())
        .await?;
        movements.sort_by_key(|movement| std::cmp::Reverse(movement.id));
        // Price differences of later dates have entries of their own, which the shares of this reversal offset.
        movements.retain(|movement| movement.date == entry_date);
        self.reversed_ids = collect_column(&movements, |movement| movement.id);

        for row in movements.into_iter().filter(|movement| !movement.quantity.is_zero()) {
            let header = MovementHeader {
                customer_id: row.customer_id,
                job_id: row.job_id,
                class_id: row.class_id,
                ..MovementHeader::new(row.kind, row.product_id, row.warehouse_id, row.offset_account_id)
            };
            if row.quantity > Decimal::ZERO {
                self.withdraw_stock(tx, &header, row.id, row.quantity, sale_id).await?;
            } else if self.restore_stock(tx, &header, -row.quantity, self.source.id).await?.is_err() {
                let message = format!("Goods of {} came back on a credit note. Void that first.", self.source.number);
                return Err(ApiError::conflict("stock_in_use", message));
            }
        }
        Ok(())
    }

    /// Finishes a reversal. The ledger reversed the original amounts, so this posts only what bills changed since.
    pub async fn post_correction(mut self, tx: &mut WriteTransaction) -> ApiResult<()> {
        self.post_cost_shares(tx).await?;
        let memo = format!("Cost correction for the reversal of {}", self.source.number);
        self.post_adjustment(tx, memo).await
    }
}
