//! Adding layers and consuming them.

use ledgerspan_domain::{
    calendar::format_date,
    fifo::{Holding, Shortage, consume_layers},
};
use ledgerspan_platform::{
    database::collect_column,
    error::{ApiError, ApiResult},
    transaction::{ReadTransaction, WriteTransaction},
};
use rust_decimal::Decimal;
use serde_json::json;
use uuid::Uuid;

use super::{MovementHeader, Portion, StockPosting};
use crate::inventory::names::{Names, format_quantity};

/// The layers of a product and warehouse that an issue may consume.
#[derive(Clone, Copy, PartialEq)]
pub enum LayerSelection {
    All,
    Lot(Uuid),
}

/// Units that remain in a layer, or that are taken from it.
#[derive(Clone, Copy)]
pub(super) struct LayerPortion {
    pub layer_id: Uuid,
    pub portion: Portion,
}

impl StockPosting {
    /// Adds one layer for each of `portions`.
    pub async fn add_stock(
        &mut self,
        tx: &mut WriteTransaction,
        header: &MovementHeader,
        portions: &[Portion],
    ) -> ApiResult<()> {
        self.check_date(tx, header, Portion::sum_holdings(portions).quantity).await?;
        let movement_id = self.move_portions(tx, header, portions).await?;
        sqlx::query!(
            "INSERT INTO cost_layers (organization_id, entity_id, product_id, warehouse_id, movement_id, entry_date, id, lot_id,
                                      date, remaining_quantity, remaining_value)
             SELECT $1, $2, $3, $4, $5, $6, * FROM unnest($7::uuid[], $8::uuid[], $9::date[], $10::numeric[], $11::numeric[])",
            tx.organization_id(),
            self.entity_id,
            header.product_id,
            header.warehouse_id,
            movement_id,
            self.source.date,
            &collect_column(portions, |_| Uuid::now_v7()),
            &collect_column(portions, |portion| portion.lot_id),
            &collect_column(portions, |portion| portion.date),
            &collect_column(portions, |portion| portion.holding.quantity),
            &collect_column(portions, |portion| portion.holding.value),
        )
        .execute(tx.db())
        .await?;
        Ok(())
    }

    /// Consumes the oldest layers first. A return or void of `owner_id` can restore the units; without one they leave
    /// their lot. A shortage is a 409 `insufficient_stock` that marks the quantity of the line `line_index`.
    pub async fn issue_stock(
        &mut self,
        tx: &mut WriteTransaction,
        header: &MovementHeader,
        quantity: Decimal,
        selection: LayerSelection,
        owner_id: Option<Uuid>,
        line_index: usize,
    ) -> ApiResult<Vec<Portion>> {
        self.check_date(tx, header, -quantity).await?;
        let layers = self.load_layers(tx, header, selection).await?;
        match self.select_units(&layers, quantity) {
            Ok(parts) => self.consume_units(tx, header, &parts, owner_id).await,
            Err(shortage) => Err(self.describe_shortage(tx, header, selection, shortage, line_index).await?),
        }
    }

    /// The first `quantity` units of `layers`.
    pub(super) fn select_units(
        &self,
        layers: &[LayerPortion],
        quantity: Decimal,
    ) -> Result<Vec<LayerPortion>, Shortage> {
        let holdings = consume_layers(&collect_column(layers, |layer| layer.portion.holding), quantity, self.currency)?;
        let parts = layers.iter().zip(holdings);
        Ok(parts
            .map(|(layer, holding)| LayerPortion { portion: Portion { holding, ..layer.portion }, ..*layer })
            .collect())
    }

    pub(super) async fn consume_units(
        &mut self,
        tx: &mut WriteTransaction,
        header: &MovementHeader,
        parts: &[LayerPortion],
        owner_id: Option<Uuid>,
    ) -> ApiResult<Vec<Portion>> {
        let portions = collect_column(parts, |part| part.portion);
        let issued = collect_column(&portions, |portion| Portion { holding: -portion.holding, ..*portion });
        let movement_id = self.move_portions(tx, header, &issued).await?;
        sqlx::query!(
            "WITH part AS (
                 SELECT * FROM unnest($5::uuid[], $6::uuid[], $7::numeric[], $8::numeric[]) AS part (id, layer_id, quantity, value)
             ), consumed AS (
                 UPDATE cost_layers
                 SET remaining_quantity = remaining_quantity - quantity, remaining_value = remaining_value - value
                 FROM part WHERE cost_layers.id = layer_id
                 RETURNING part.id, lot_id, date, quantity, value
             )
             INSERT INTO layer_consumptions (organization_id, entity_id, movement_id, owner_id, id, lot_id, layer_date, quantity, value)
             SELECT $1, $2, $3, $4, * FROM consumed WHERE $4::uuid IS NOT NULL",
            tx.organization_id(),
            self.entity_id,
            movement_id,
            owner_id,
            &collect_column(&portions, |_| Uuid::now_v7()),
            &collect_column(parts, |part| part.layer_id),
            &collect_column(&portions, |portion| portion.holding.quantity),
            &collect_column(&portions, |portion| portion.holding.value),
        )
        .execute(tx.db())
        .await?;
        Ok(portions)
    }

    /// The layers that were in the warehouse on the source's date, in FIFO order.
    async fn load_layers(
        &self,
        tx: &mut ReadTransaction,
        header: &MovementHeader,
        selection: LayerSelection,
    ) -> sqlx::Result<Vec<LayerPortion>> {
        let lot_id = match selection {
            LayerSelection::All => None,
            LayerSelection::Lot(id) => Some(id),
        };
        let query = sqlx::query!(
            "SELECT id, lot_id, date, remaining_quantity, remaining_value FROM cost_layers
             WHERE product_id = $1 AND warehouse_id = $2 AND remaining_quantity > 0 AND entry_date <= $3
                 AND ($4::uuid IS NULL OR lot_id = $4)
             ORDER BY date, lot_id, id",
            header.product_id,
            header.warehouse_id,
            self.source.date,
            lot_id,
        );
        let layers = query.fetch_all(tx.db()).await?.into_iter().map(|row| {
            let holding = Holding::new(row.remaining_quantity, row.remaining_value);
            LayerPortion { layer_id: row.id, portion: Portion { lot_id: row.lot_id, date: row.date, holding } }
        });
        Ok(layers.collect())
    }

    /// A movement before the last issue would change that issue's cost. A reversal is exempt, and so is an edited
    /// document that moves no more than its last reversal undid, on the same date.
    /// `quantity` is negative for an issue.
    async fn check_date(&self, tx: &mut ReadTransaction, header: &MovementHeader, quantity: Decimal) -> ApiResult<()> {
        if self.is_reversal {
            return Ok(());
        }
        let query = sqlx::query_scalar!(
            "SELECT max(date) FROM stock_movements
             WHERE product_id = $1 AND warehouse_id = $2 AND quantity < 0 AND state = 'posted' AND date > $3 AND (
                 SELECT abs($5::numeric + coalesce(sum(quantity) FILTER (WHERE state = 'posted'), 0))
                     > abs(coalesce(sum(quantity) FILTER (WHERE state = 'reversal'), 0))
                 FROM stock_movements own
                 WHERE source_id = $4 AND product_id = $1 AND warehouse_id = $2 AND date = $3 AND NOT EXISTS (
                     SELECT FROM stock_movements WHERE source_id = $4 AND state = 'reversed' AND id > own.id))",
            header.product_id,
            header.warehouse_id,
            self.source.date,
            self.source.id,
            quantity,
        );
        let Some(last_date) = query.fetch_one(tx.db()).await? else { return Ok(()) };
        let (product, warehouse) = load_header_names(tx, header).await?;
        let date = format_date(last_date);
        let message = format!("{product} was last issued from {warehouse} on {date}. Choose {date} or a later date.");
        let error = ApiError::conflict("stock_date_too_early", &message).with_field_error("date", message);
        Err(error.with_details(json!({"earliestDate": last_date})))
    }

    async fn describe_shortage(
        &self,
        tx: &mut ReadTransaction,
        header: &MovementHeader,
        selection: LayerSelection,
        shortage: Shortage,
        line_index: usize,
    ) -> ApiResult<ApiError> {
        let (product, warehouse) = load_header_names(tx, header).await?;
        let (available, date) = (format_quantity(shortage.available_quantity), format_date(self.source.date));
        let message = match selection {
            LayerSelection::All => format!("Not enough {product}: {available} available in {warehouse} on {date}."),
            LayerSelection::Lot(_) => format!("Not enough {product}: {available} left of this receipt in {warehouse}."),
        };
        Ok(ApiError::conflict("insufficient_stock", &message)
            .with_field_error(format!("lines.{line_index}.qty"), message)
            .with_details(json!({"availableQuantity": shortage.available_quantity.normalize()})))
    }
}

pub(super) async fn load_header_names(
    tx: &mut ReadTransaction,
    header: &MovementHeader,
) -> ApiResult<(String, String)> {
    let names = Names::load(tx, [Some(header.product_id), Some(header.warehouse_id)]).await?;
    Ok((names.get(header.product_id)?.name, names.get(header.warehouse_id)?.name))
}
