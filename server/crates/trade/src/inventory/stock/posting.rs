//! The movements of one record, and the journal lines that mirror them.

use std::collections::HashMap;

use ledgerspan_books::ledger::{Dimensions, NewEntry, NewLine, check_period_open, post_entry};
use ledgerspan_domain::{currency::Currency, fifo::Holding};
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::WriteTransaction};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{MovementHeader, MovementKind, Portion, StockSource, cost_shares::CostShare, summaries::add_to_summaries};

pub struct StockPosting {
    pub entity_id: Uuid,
    pub currency: Currency,
    pub source: StockSource,
    pub(super) is_reversal: bool,
    /// The movements that the ledger has already reversed at their original values.
    pub(super) reversed_ids: Vec<Uuid>,
    /// Posted by `finish`.
    pub(super) cost_shares: Vec<CostShare>,
    movement_ids: Vec<Uuid>,
    debits: Vec<((Uuid, Dimensions), Decimal)>,
}

impl StockPosting {
    /// The period is checked here because stock with no value posts no entry.
    pub fn begin(tx: &WriteTransaction, entity_id: Uuid, source: StockSource) -> ApiResult<Self> {
        let entity = tx.get_locked_entity(entity_id)?;
        check_period_open(&entity, source.date)?;
        Ok(Self {
            entity_id,
            currency: entity.base_currency,
            source,
            is_reversal: false,
            reversed_ids: Vec::new(),
            cost_shares: Vec::new(),
            movement_ids: Vec::new(),
            debits: Vec::new(),
        })
    }

    /// Adds an amount that no movement mirrors. A negative `amount` is a credit.
    pub fn add_debit(&mut self, account_id: Uuid, dimensions: Dimensions, amount: Decimal) {
        self.debits.push(((account_id, dimensions), amount));
    }

    /// `portions` divide the quantity of `change` among lots.
    pub(super) async fn insert_movement(
        &mut self,
        tx: &mut WriteTransaction,
        header: &MovementHeader,
        change: Holding,
        portions: &[Portion],
    ) -> ApiResult<Uuid> {
        let id = Uuid::now_v7();
        sqlx::query!(
            "WITH lots AS (
                 INSERT INTO lot_movements (movement_id, organization_id, entity_id, lot_id, quantity)
                 SELECT $1, $2, $3, lot_id, sum(quantity) FROM unnest($18::uuid[], $19::numeric[]) AS part (lot_id, quantity)
                 GROUP BY lot_id
             )
             INSERT INTO stock_movements (id, organization_id, entity_id, product_id, warehouse_id, date, kind, state, quantity,
                 value, source_type, source_id, source_number, offset_account_id, customer_id, job_id, class_id)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)",
            id,
            tx.organization_id(),
            self.entity_id,
            header.product_id,
            header.warehouse_id,
            self.source.date,
            header.kind as _,
            if self.is_reversal { "reversal" } else { "posted" },
            change.quantity,
            change.value,
            self.source.source_type as _,
            self.source.id,
            self.source.number,
            header.offset_account_id,
            header.customer_id,
            header.job_id,
            header.class_id,
            &collect_column(portions, |portion| portion.lot_id),
            &collect_column(portions, |portion| portion.holding.quantity),
        )
        .execute(tx.db())
        .await?;
        self.movement_ids.push(id);
        Ok(id)
    }

    /// Returns the lines of the source's own entry, and posts the price differences of later dates.
    pub async fn finish(mut self, tx: &mut WriteTransaction) -> ApiResult<Vec<NewLine>> {
        self.post_cost_shares(tx).await?;
        self.summarize_movements(tx).await
    }

    /// Posts the movements in an entry that is separate from the source's own, unless no account changes.
    pub(super) async fn post_adjustment(self, tx: &mut WriteTransaction, memo: String) -> ApiResult<()> {
        let (entity_id, StockSource { source_type, id, number, date }) = (self.entity_id, self.source.clone());
        let lines = self.summarize_movements(tx).await?;
        let entry = NewEntry::new(source_type.get_entry_source(), Some(id), date, lines).with_memo(memo);
        if !entry.is_zero() {
            post_entry(tx, entity_id, &NewEntry { reference: Some(number), ..entry }).await?;
        }
        Ok(())
    }

    /// Updates the summaries, and returns one line in the base currency for each account and set of dimensions.
    async fn summarize_movements(mut self, tx: &mut WriteTransaction) -> ApiResult<Vec<NewLine>> {
        add_to_summaries(tx, &self.movement_ids, self.source.date).await?;
        let movements = sqlx::query!(
            r#"SELECT movement.kind AS "kind: MovementKind", product_id, inventory_account_id AS "inventory_account_id!",
                      offset_account_id, customer_id, job_id, class_id, value
               FROM stock_movements movement JOIN products product ON product.id = product_id
               WHERE movement.id = ANY($1) ORDER BY movement.id"#,
            &[self.reversed_ids.as_slice(), self.movement_ids.as_slice()].concat(),
        )
        .fetch_all(tx.db())
        .await?;
        for movement in movements {
            let product_id = Some(movement.product_id);
            self.add_debit(
                movement.inventory_account_id,
                Dimensions { product_id, ..Dimensions::default() },
                movement.value,
            );
            if let Some(account_id) = movement.offset_account_id {
                let dimensions = Dimensions {
                    customer_id: movement.customer_id,
                    job_id: movement.job_id,
                    product_id: product_id.filter(|_| movement.kind.is_product_cost()),
                    class_id: movement.class_id,
                };
                self.add_debit(account_id, dimensions, -movement.value);
            }
        }
        let mut lines = sum_by_key(self.debits);
        lines.retain(|(_, amount)| !amount.is_zero());
        lines.sort_by_key(|(_, amount)| amount.is_sign_negative());
        let build_line =
            |((account_id, dimensions), amount)| NewLine::debit(account_id, amount).with_dimensions(dimensions);
        Ok(lines.into_iter().map(build_line).collect())
    }
}

/// Keeps the order in which the keys first appear.
pub(super) fn sum_by_key<Key: Copy + Eq + std::hash::Hash>(amounts: Vec<(Key, Decimal)>) -> Vec<(Key, Decimal)> {
    let (mut sums, mut indexes) = (Vec::new(), HashMap::new());
    for (key, amount) in amounts {
        let index = *indexes.entry(key).or_insert_with(|| {
            sums.push((key, Decimal::ZERO));
            sums.len() - 1
        });
        sums[index].1 += amount;
    }
    sums
}
