//! Taking back the units that a movement brought in, when its record is voided or edited.

use ledgerspan_domain::fifo::Holding;
use ledgerspan_platform::{
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    MovementHeader, Portion, StockPosting,
    layers::{LayerPortion, load_header_names},
};

impl StockPosting {
    /// Removes the `quantity` units that `movement_id` added. The warehouse must have held them, lot by lot, on every
    /// date since the source's, or its stock would be negative on that date.
    pub(super) async fn withdraw_stock(
        &mut self,
        tx: &mut WriteTransaction,
        header: &MovementHeader,
        movement_id: Uuid,
        quantity: Decimal,
        owner_id: Option<Uuid>,
    ) -> ApiResult<()> {
        // `later_gain` is how far the lot's present quantity is above its lowest since the source's date.
        let lots = sqlx::query!(
            r#"SELECT lot_id, quantity, (
                   SELECT greatest(max(gain), 0) FROM (
                       SELECT sum(part.quantity) OVER (ORDER BY date DESC) AS gain
                       FROM lot_movements part JOIN stock_movements ON id = part.movement_id
                       WHERE part.lot_id = own.lot_id AND warehouse_id = $2 AND date > $3
                   ) gains
               ) AS "later_gain!"
               FROM lot_movements own WHERE movement_id = $1"#,
            movement_id,
            header.warehouse_id,
            self.source.date,
        )
        .fetch_all(tx.db())
        .await?;

        let mut parts = Vec::new();
        for lot in lots {
            let layers = self.load_lot_layers(tx, header, lot.lot_id, movement_id).await?;
            if sum_quantities(&layers) - lot.later_gain >= lot.quantity {
                parts.extend(self.select_units(&layers, lot.quantity).unwrap_or_default());
            }
        }
        if sum_quantities(&parts) != quantity {
            let (product, warehouse) = load_header_names(tx, header).await?;
            let message =
                format!("{} can't be reversed: its {product} has left {warehouse} since.", self.source.number);
            return Err(ApiError::conflict("stock_in_use", message));
        }
        parts.sort_by_key(|part| (part.portion.date, part.portion.lot_id));
        self.consume_units(tx, header, &parts, owner_id).await.map(drop)
    }

    /// Layers that entered later come last, so that those left over were in the warehouse from their entry dates on.
    /// Among the others, those of `movement_id` come first, because they have its exact value.
    async fn load_lot_layers(
        &self,
        tx: &mut ReadTransaction,
        header: &MovementHeader,
        lot_id: Uuid,
        movement_id: Uuid,
    ) -> sqlx::Result<Vec<LayerPortion>> {
        let query = sqlx::query!(
            "SELECT id, date, remaining_quantity, remaining_value FROM cost_layers
             WHERE lot_id = $1 AND warehouse_id = $2 AND remaining_quantity > 0
             ORDER BY greatest(entry_date, $3), movement_id <> $4, id",
            lot_id,
            header.warehouse_id,
            self.source.date,
            movement_id,
        );
        let layers = query.fetch_all(tx.db()).await?.into_iter().map(|row| {
            let holding = Holding::new(row.remaining_quantity, row.remaining_value);
            LayerPortion { layer_id: row.id, portion: Portion { lot_id, date: row.date, holding } }
        });
        Ok(layers.collect())
    }
}

fn sum_quantities(layers: &[LayerPortion]) -> Decimal {
    layers.iter().map(|layer| layer.portion.holding.quantity).sum()
}
