//! Finds the months in which an entity's summaries differ from its lines. Each summary is compared in one statement, so
//! postings made meanwhile cannot disturb it.

use chrono::NaiveDate;
use ledgerspan_domain::{account::Dimension, calendar::Month};
use sqlx::PgConnection;
use uuid::Uuid;

/// Covers the months after `after` and up to `through`, both month ends.
#[derive(Clone, Copy)]
pub struct SummaryComparison {
    pub entity_id: Uuid,
    pub after: Option<NaiveDate>,
    pub through: Option<NaiveDate>,
}

/// Of all the entity's months, in order.
pub async fn list_mismatched_months(db: &mut PgConnection, entity_id: Uuid) -> sqlx::Result<Vec<Month>> {
    let comparison = SummaryComparison { entity_id, after: None, through: None };
    Ok(merge_months([
        comparison.compare_accounts(db).await?,
        comparison.compare_dimensions(db, &Dimension::ALL).await?,
    ]))
}

pub fn merge_months(lists: impl IntoIterator<Item = Vec<Month>>) -> Vec<Month> {
    let mut months: Vec<Month> = lists.into_iter().flatten().collect();
    months.sort();
    months.dedup();
    months
}

impl SummaryComparison {
    pub async fn compare_accounts(self, db: &mut PgConnection) -> sqlx::Result<Vec<Month>> {
        sqlx::query_scalar!(
            r#"SELECT DISTINCT month AS "month!: Month" FROM (
                   SELECT month, account_id, counterparty_entity_id, debit, credit, dimension_flags AS line_flags,
                       0 AS total_flags
                   FROM account_lines
                   WHERE entity_id = $1 AND date > coalesce($2::date, '-infinity') AND date <= coalesce($3::date, 'infinity')
                   UNION ALL
                   SELECT month, account_id, counterparty_entity_id, -debit, -credit, 0, dimension_flags
                   FROM account_period_totals
                   WHERE entity_id = $1 AND month > coalesce($2, '-infinity') AND month <= coalesce($3, 'infinity')
               ) account GROUP BY month, account_id, counterparty_entity_id
               HAVING sum(debit) <> 0 OR sum(credit) <> 0 OR bit_or(line_flags) <> bit_or(total_flags)"#,
            self.entity_id,
            self.after,
            self.through,
        )
        .fetch_all(db)
        .await
    }

    pub async fn compare_dimensions(self, db: &mut PgConnection, dimensions: &[Dimension]) -> sqlx::Result<Vec<Month>> {
        sqlx::query_scalar!(
            r#"SELECT DISTINCT month AS "month!: Month" FROM (
                   SELECT month, dimension, value_id, counterparty_entity_id, revenue, cost_of_sales, labor, other_costs,
                       quantity, CASE WHEN quantity <> 0 THEN revenue ELSE 0 END AS priced_revenue
                   FROM dimension_lines
                   WHERE entity_id = $1 AND date > coalesce($2::date, '-infinity') AND date <= coalesce($3::date, 'infinity')
                   UNION ALL
                   SELECT month, dimension, value_id, counterparty_entity_id, -revenue, -cost_of_sales, -labor, -other_costs,
                       -quantity, -priced_revenue
                   FROM dimension_period_totals
                   WHERE entity_id = $1 AND month > coalesce($2, '-infinity') AND month <= coalesce($3, 'infinity')
               ) summary WHERE dimension = ANY($4) GROUP BY month, dimension, value_id, counterparty_entity_id
               HAVING (sum(revenue), sum(cost_of_sales), sum(labor), sum(other_costs), sum(quantity), sum(priced_revenue))
                   <> (0, 0, 0, 0, 0, 0)"#,
            self.entity_id,
            self.after,
            self.through,
            dimensions as _,
        )
        .fetch_all(db)
        .await
    }
}
