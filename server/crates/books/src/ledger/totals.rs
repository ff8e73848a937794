//! The monthly summary tables. The views `account_lines` and `dimension_lines` define what they hold.

use sqlx::PgConnection;
use uuid::Uuid;

use super::PostedEntry;

/// The groups are sorted, so the keys that differ most come first.
pub(super) async fn add_to_totals(db: &mut PgConnection, entry_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH account_totals AS (
             INSERT INTO account_period_totals AS total
             SELECT organization_id, entity_id, month, account_id, counterparty_entity_id, sum(debit), sum(credit),
                 bit_or(dimension_flags)
             FROM unnest((SELECT $1::uuid[])) entry (id) JOIN account_lines ON entry_id = entry.id
             GROUP BY account_id, month, counterparty_entity_id, entity_id, organization_id
             ON CONFLICT (entity_id, month, account_id, counterparty_entity_id)
             DO UPDATE SET debit = total.debit + excluded.debit, credit = total.credit + excluded.credit,
                 dimension_flags = total.dimension_flags | excluded.dimension_flags
         )
         INSERT INTO dimension_period_totals AS total
         SELECT organization_id, entity_id, dimension, month, value_id, counterparty_entity_id,
             sum(revenue), sum(cost_of_sales), sum(labor), sum(other_costs), sum(quantity),
             coalesce(sum(revenue) FILTER (WHERE quantity <> 0), 0)
         FROM unnest((SELECT $1::uuid[])) entry (id) JOIN dimension_lines ON entry_id = entry.id
         GROUP BY value_id, month, dimension, counterparty_entity_id, entity_id, organization_id
         ON CONFLICT (entity_id, dimension, month, value_id, counterparty_entity_id)
         DO UPDATE SET revenue = total.revenue + excluded.revenue,
             cost_of_sales = total.cost_of_sales + excluded.cost_of_sales, labor = total.labor + excluded.labor,
             other_costs = total.other_costs + excluded.other_costs, quantity = total.quantity + excluded.quantity,
             priced_revenue = total.priced_revenue + excluded.priced_revenue",
        entry_ids,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Most entries name no counterparty, and cost no query here.
pub(super) async fn add_to_intercompany_totals(db: &mut PgConnection, entries: &[PostedEntry]) -> sqlx::Result<()> {
    let has_counterparty = |entry: &&PostedEntry| entry.lines.iter().any(|line| line.counterparty_entity_id.is_some());
    let entry_ids: Vec<Uuid> = entries.iter().filter(has_counterparty).map(|entry| entry.id).collect();
    if entry_ids.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO intercompany_period_totals AS total
         SELECT organization_id, entity_id, month, account_id, counterparty_entity_id, currency, sum(amount), sum(base_amount)
         FROM unnest((SELECT $1::uuid[])) entry (id) JOIN intercompany_lines ON entry_id = entry.id
             GROUP BY 1, 2, 3, 4, 5, 6
         ON CONFLICT (entity_id, month, account_id, counterparty_entity_id, currency)
         DO UPDATE SET amount = total.amount + excluded.amount, base_amount = total.base_amount + excluded.base_amount",
        &entry_ids,
    )
    .execute(db)
    .await?;
    Ok(())
}

/// Recomputes both summaries of an entity from its lines. The caller holds the entity's lock.
pub async fn rebuild_totals(db: &mut PgConnection, entity_id: Uuid) -> sqlx::Result<()> {
    let entry_ids = sqlx::query_scalar!(
        "WITH account_totals AS (DELETE FROM account_period_totals WHERE entity_id = $1),
             dimension_totals AS (DELETE FROM dimension_period_totals WHERE entity_id = $1)
         SELECT id FROM journal_entries WHERE entity_id = $1",
        entity_id,
    )
    .fetch_all(&mut *db)
    .await?;
    add_to_totals(db, &entry_ids).await
}
