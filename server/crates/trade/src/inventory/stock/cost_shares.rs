//! A price difference follows its units. Its share of a movement posts on the later of the two dates, whichever was
//! entered first.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use ledgerspan_domain::fifo::Holding;
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::WriteTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{MovementHeader, Portion, StockPosting, StockSource, posting::sum_by_key};

/// A movement of value alone, dated no earlier than its source.
pub(super) struct CostShare {
    pub date: NaiveDate,
    pub lot_id: Uuid,
    pub header: MovementHeader,
    pub value: Decimal,
}

impl StockPosting {
    /// Inserts the movement of `portions`, which are negative for an issue. What later bills added to their value is
    /// left out, and follows on the dates of those bills.
    pub(super) async fn move_portions(
        &mut self,
        tx: &mut WriteTransaction,
        header: &MovementHeader,
        portions: &[Portion],
    ) -> ApiResult<Uuid> {
        let later_changes = sqlx::query!(
            r#"SELECT lot_id, date, sum(unit_amount) AS "unit_amount!" FROM lot_cost_changes
               WHERE lot_id = ANY(array(SELECT unnest($1::uuid[]))) AND date > $2 GROUP BY lot_id, date"#,
            &collect_column(portions, |portion| portion.lot_id),
            self.source.date,
        )
        .fetch_all(tx.db())
        .await?;
        let mut total = Portion::sum_holdings(portions);
        for change in later_changes {
            let lot_portions = portions.iter().filter(|portion| portion.lot_id == change.lot_id);
            let quantity: Decimal = lot_portions.map(|portion| portion.holding.quantity).sum();
            let value = self.currency.round(change.unit_amount * quantity);
            total.value -= value;
            self.cost_shares.push(CostShare { date: change.date, lot_id: change.lot_id, header: *header, value });
        }
        self.insert_movement(tx, header, total, portions).await
    }

    /// The shares of the source's date join its own entry. Each later date gets an entry, and its month is open because
    /// the source's is.
    pub(super) async fn post_cost_shares(&mut self, tx: &mut WriteTransaction) -> ApiResult<()> {
        let mut shares_by_date: BTreeMap<NaiveDate, Vec<CostShare>> = BTreeMap::new();
        for share in self.cost_shares.drain(..) {
            shares_by_date.entry(share.date).or_default().push(share);
        }
        let own_shares = shares_by_date.remove(&self.source.date).unwrap_or_default();
        self.insert_cost_shares(tx, &own_shares).await?;
        for (date, shares) in shares_by_date {
            let mut posting = Self::begin(tx, self.entity_id, StockSource { date, ..self.source.clone() })?;
            posting.is_reversal = self.is_reversal;
            posting.insert_cost_shares(tx, &shares).await?;
            posting.post_adjustment(tx, format!("Price difference for {}", self.source.number)).await?;
            self.defer_accruals(tx, date, &shares).await?;
        }
        Ok(())
    }

    async fn insert_cost_shares(&mut self, tx: &mut WriteTransaction, shares: &[CostShare]) -> ApiResult<()> {
        let values = sum_by_key(collect_column(shares, |share| (share.header, share.value)));
        for (header, value) in values.into_iter().filter(|(_, value)| !value.is_zero()) {
            self.insert_movement(tx, &header, Holding::new(Decimal::ZERO, value), &[]).await?;
        }
        Ok(())
    }

    /// Mirrors in the subledger what `shares` leave on Goods received not invoiced from the source's date until `date`.
    async fn defer_accruals(&self, tx: &mut WriteTransaction, date: NaiveDate, shares: &[CostShare]) -> ApiResult<()> {
        let accrued: Vec<&CostShare> = shares.iter().filter(|share| share.header.kind.is_accrued()).collect();
        sqlx::query!(
            "INSERT INTO receipt_accruals (id, organization_id, entity_id, receipt_line_id, kind, source_id, is_current, date,
                                           quantity, value, variance)
             SELECT gen_random_uuid(), $1, $2, lot_id, 'deferral', $3, false, side.date, 0, side.sign * sum(value), 0
             FROM unnest($6::uuid[], $7::numeric[]) AS share (lot_id, value), (VALUES ($4::date, -1), ($5::date, 1)) AS side (date, sign)
             GROUP BY lot_id, side.date, side.sign HAVING sum(value) <> 0",
            tx.organization_id(),
            self.entity_id,
            self.source.id,
            self.source.date,
            date,
            &collect_column(&accrued, |share| share.lot_id),
            &collect_column(&accrued, |share| share.value),
        )
        .execute(tx.db())
        .await?;
        Ok(())
    }
}
