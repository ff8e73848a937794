//! A change to the cost of a lot after it was received.

use ledgerspan_domain::fifo::{Holding, allocate_variance};
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::WriteTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    MovementHeader, MovementKind, StockPosting,
    posting::sum_by_key,
    restoration::{change_consumptions, load_consumptions},
};

impl StockPosting {
    /// Shares `variance` among the lot's units. Those on hand change in value, and those issued pass their share on to
    /// the account and dimensions of their issue. `receipt` is the lot's own movement, whose account takes the credit.
    pub async fn adjust_lot_cost(
        &mut self,
        tx: &mut WriteTransaction,
        receipt: &MovementHeader,
        lot_id: Uuid,
        variance: Decimal,
    ) -> ApiResult<()> {
        if variance.is_zero() {
            return Ok(());
        }
        let layers = sqlx::query!(
            "SELECT id, warehouse_id, remaining_quantity, remaining_value FROM cost_layers
             WHERE lot_id = $1 AND remaining_quantity > 0 ORDER BY id",
            lot_id,
        )
        .fetch_all(tx.db())
        .await?;
        let consumptions = load_consumptions(tx, lot_id, receipt.product_id).await?;
        let mut holdings =
            collect_column(&layers, |layer| Holding::new(layer.remaining_quantity, layer.remaining_value));
        holdings.extend(consumptions.iter().map(|consumption| consumption.portion.holding));
        let shares = allocate_variance(variance, &holdings, self.currency);
        let (layer_shares, issued_shares) = shares.split_at(layers.len());

        sqlx::query!(
            "UPDATE cost_layers SET remaining_value = remaining_value + share
             FROM unnest($1::uuid[], $2::numeric[]) AS change (id, share) WHERE cost_layers.id = change.id",
            &collect_column(&layers, |layer| layer.id),
            layer_shares,
        )
        .execute(tx.db())
        .await?;
        let changes = collect_column(issued_shares, |share| Holding::new(Decimal::ZERO, *share));
        change_consumptions(tx, &collect_column(&consumptions, |consumption| consumption.id), &changes).await?;

        let mut issued: Vec<_> =
            consumptions.iter().zip(issued_shares).map(|(issue, share)| (issue.header, *share)).collect();
        let unallocated = variance - shares.iter().sum::<Decimal>();
        if !unallocated.is_zero() {
            let query = sqlx::query_scalar!("SELECT cogs_account_id FROM products WHERE id = $1", receipt.product_id);
            let offset_account_id = query.fetch_one(tx.db()).await?;
            issued.push((MovementHeader { kind: MovementKind::Sale, offset_account_id, ..*receipt }, unallocated));
        }

        let adjust_in = |warehouse_id| MovementHeader { kind: MovementKind::CostAdjustment, warehouse_id, ..*receipt };
        let mut values: Vec<_> =
            layers.iter().zip(layer_shares).map(|(layer, share)| (adjust_in(layer.warehouse_id), *share)).collect();
        values.extend(issued.iter().map(|(header, share)| (adjust_in(header.warehouse_id), *share)));
        values.extend(issued.iter().map(|(header, share)| (*header, -share)));
        for (header, value) in sum_by_key(values).into_iter().filter(|(_, value)| !value.is_zero()) {
            self.insert_movement(tx, &header, Holding::new(Decimal::ZERO, value)).await?;
        }
        Ok(())
    }
}
