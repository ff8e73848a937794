//! A change to the cost of a lot after it was received.

use chrono::NaiveDate;
use ledgerspan_domain::fifo::{Holding, allocate_variance};
use ledgerspan_platform::{
    database::collect_column,
    error::ApiResult,
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    MovementHeader, MovementKind, StockPosting,
    cost_shares::CostShare,
    restoration::{Consumption, change_consumptions, load_consumptions},
};

pub struct LotCostChange {
    pub lot_id: Uuid,
    /// The lot's own movement, whose account takes the credit.
    pub receipt: MovementHeader,
    /// The change takes effect on the later of this and the source's date.
    pub earliest_date: NaiveDate,
    pub amount: Decimal,
}

impl LotCostChange {
    fn build_adjustment_header(&self, warehouse_id: Uuid) -> MovementHeader {
        MovementHeader { kind: MovementKind::CostAdjustment, warehouse_id, ..self.receipt }
    }

    /// The header under which the share of `movement` posts. Those that undo each other get the same one, and cancel.
    fn build_share_header(&self, movement: MovementHeader) -> MovementHeader {
        match movement.kind {
            MovementKind::Transfer => self.build_adjustment_header(movement.warehouse_id),
            MovementKind::CustomerReturn => MovementHeader { kind: MovementKind::Sale, ..movement },
            _ => movement,
        }
    }
}

/// How a change is shared among the units of its lot, where they are now.
struct Allocation {
    /// With the warehouse of each layer.
    stocked: Vec<(Uuid, Decimal)>,
    issued: Vec<(Consumption, Decimal)>,
    unit_amount: Decimal,
    /// The part of a reduction that exceeds the lot's value, or all of a change to a lot with no units.
    unallocated: Decimal,
}

struct LotMovement {
    id: Uuid,
    date: NaiveDate,
    header: MovementHeader,
    quantity: Decimal,
}

/// The date of the lot's latest change of cost, if it has one.
pub async fn find_last_cost_change_date(tx: &mut ReadTransaction, lot_id: Uuid) -> sqlx::Result<Option<NaiveDate>> {
    sqlx::query_scalar!("SELECT max(date) FROM lot_cost_changes WHERE lot_id = $1", lot_id).fetch_one(tx.db()).await
}

impl StockPosting {
    /// Shares `change` among the lot's units. Those on hand change in value, and those issued pass their share on to the
    /// account and dimensions of their issue. A movement that is dated after the change carries its share on its own date.
    pub async fn adjust_lot_cost(&mut self, tx: &mut WriteTransaction, change: &LotCostChange) -> ApiResult<()> {
        if change.amount.is_zero() {
            return Ok(());
        }
        let date = self.source.date.max(change.earliest_date);
        let allocation = self.allocate_change(tx, change, date).await?;
        let mut add_share = |date, header, value| {
            let header = change.build_share_header(header);
            self.cost_shares.push(CostShare { date, lot_id: change.lot_id, header, value });
        };

        for (warehouse_id, share) in &allocation.stocked {
            add_share(date, change.build_adjustment_header(*warehouse_id), *share);
        }
        let mut issued = collect_column(&allocation.issued, |(consumption, share)| (consumption.header, *share));
        if !allocation.unallocated.is_zero() {
            let query =
                sqlx::query_scalar!("SELECT cogs_account_id FROM products WHERE id = $1", change.receipt.product_id);
            let offset_account_id = query.fetch_one(tx.db()).await?;
            let header = MovementHeader { kind: MovementKind::Sale, offset_account_id, ..change.receipt };
            issued.push((header, allocation.unallocated));
        }
        for (header, share) in issued {
            add_share(date, change.build_adjustment_header(header.warehouse_id), share);
            add_share(date, header, -share);
        }

        for movement in load_later_movements(tx, change.lot_id, date).await? {
            // Units that are still issued carry their allocated share, so that no rounding difference stays on `date`.
            let still_issued: Holding = (allocation.issued.iter())
                .filter(|(consumption, _)| consumption.movement_id == movement.id)
                .map(|(consumption, share)| Holding::new(consumption.portion.holding.quantity, *share))
                .sum();
            let other_quantity = movement.quantity + still_issued.quantity;
            let share = self.currency.round(allocation.unit_amount * other_quantity) - still_issued.value;
            add_share(date, movement.header, -share);
            add_share(movement.date, movement.header, share);
        }
        Ok(())
    }

    /// Changes the values of the lot's layers and consumptions, and records the change as of `date`.
    async fn allocate_change(
        &self,
        tx: &mut WriteTransaction,
        change: &LotCostChange,
        date: NaiveDate,
    ) -> ApiResult<Allocation> {
        let layers = sqlx::query!(
            "SELECT id, warehouse_id, remaining_quantity, remaining_value FROM cost_layers
             WHERE lot_id = $1 AND remaining_quantity > 0 ORDER BY id",
            change.lot_id,
        )
        .fetch_all(tx.db())
        .await?;
        let consumptions = load_consumptions(tx, change.lot_id, change.receipt.product_id).await?;
        let mut holdings =
            collect_column(&layers, |layer| Holding::new(layer.remaining_quantity, layer.remaining_value));
        holdings.extend(consumptions.iter().map(|consumption| consumption.portion.holding));
        let shares = allocate_variance(change.amount, &holdings, self.currency);
        let (layer_shares, issued_shares) = shares.split_at(layers.len());
        let allocated: Decimal = shares.iter().sum();
        let quantity = holdings.iter().map(|holding| holding.quantity).sum();
        let unit_amount = allocated.checked_div(quantity).unwrap_or_default().round_dp(12);

        sqlx::query!(
            "WITH layers AS (
                 UPDATE cost_layers SET remaining_value = remaining_value + share
                 FROM unnest($1::uuid[], $2::numeric[]) AS change (id, share) WHERE cost_layers.id = change.id
             )
             INSERT INTO lot_cost_changes (id, organization_id, entity_id, lot_id, date, unit_amount)
             VALUES ($3, $4, $5, $6, $7, $8)",
            &collect_column(&layers, |layer| layer.id),
            layer_shares,
            Uuid::now_v7(),
            tx.organization_id(),
            self.entity_id,
            change.lot_id,
            date,
            unit_amount,
        )
        .execute(tx.db())
        .await?;
        let changes = collect_column(issued_shares, |share| Holding::new(Decimal::ZERO, *share));
        change_consumptions(tx, &collect_column(&consumptions, |consumption| consumption.id), &changes).await?;
        Ok(Allocation {
            stocked: layers.iter().map(|layer| layer.warehouse_id).zip(layer_shares.iter().copied()).collect(),
            issued: consumptions.into_iter().zip(issued_shares.iter().copied()).collect(),
            unit_amount,
            unallocated: change.amount - allocated,
        })
    }
}

/// Units that went back to the vendor have left the lot, and carry no share.
async fn load_later_movements(
    tx: &mut ReadTransaction,
    lot_id: Uuid,
    date: NaiveDate,
) -> sqlx::Result<Vec<LotMovement>> {
    let query = sqlx::query!(
        r#"SELECT id, date, kind AS "kind: MovementKind", product_id, warehouse_id, offset_account_id, customer_id, job_id,
                  class_id, part.quantity
           FROM lot_movements part JOIN stock_movements ON id = movement_id
           WHERE lot_id = $1 AND date > $2 AND kind <> 'vendor_return' ORDER BY date, id"#,
        lot_id,
        date,
    );
    let movements = query.fetch_all(tx.db()).await?.into_iter().map(|row| LotMovement {
        id: row.id,
        date: row.date,
        header: MovementHeader {
            customer_id: row.customer_id,
            job_id: row.job_id,
            class_id: row.class_id,
            ..MovementHeader::new(row.kind, row.product_id, row.warehouse_id, row.offset_account_id)
        },
        quantity: row.quantity,
    });
    Ok(movements.collect())
}
