//! The period-end revaluation, which is on a control account from a month's last day until its reversal on the next.

use ledgerspan_domain::{calendar::Month, fx::convert_amount};
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;

use super::{ClosingRates, OpenItem};
use crate::invoicing::DocumentSide;

pub struct EntityRevaluation<'a> {
    pub entity: &'a Entity,
    /// In the currency of the scope, and positive when more is owed.
    pub amount: Decimal,
}

/// What each entity's control account holds beyond `items`, which are all those open on the date of `rates`.
pub async fn load_revaluations<'a>(
    tx: &mut ReadTransaction,
    scope: &'a ReportScope,
    side: DocumentSide,
    rates: &ClosingRates,
    items: &[OpenItem],
) -> ApiResult<Vec<EntityRevaluation<'a>>> {
    let month = Month::containing(rates.date);
    if rates.date != month.last_day() {
        return Ok(Vec::new());
    }
    let rows = sqlx::query!(
        r#"SELECT run.entity_id, sum(base_amount) AS "net_debit!"
           FROM revaluations run JOIN revaluation_items item ON item.revaluation_id = run.id
           WHERE run.entity_id = ANY($1) AND month = $2 AND kind = CASE $3 WHEN 'sales' THEN 'invoice' ELSE 'bill' END
           GROUP BY run.entity_id HAVING sum(base_amount) <> 0"#,
        &scope.list_entity_ids(),
        month.first_day(),
        side as _,
    )
    .fetch_all(tx.db())
    .await?;

    let mut revaluations = Vec::new();
    for entity in &scope.entities {
        let Some(row) = rows.iter().find(|row| row.entity_id == entity.id) else { continue };
        let booked: Decimal =
            items.iter().filter(|item| item.entity_id == entity.id).map(|item| item.base_amount).sum();
        let revalued = booked + row.net_debit * side.get_rules().sign;
        // The Balance Sheet rounds the account's whole balance once, so this is a difference of two rounded amounts.
        let rate = rates.get_rate(entity)?;
        let amount = convert_amount(revalued, rate, scope.currency) - convert_amount(booked, rate, scope.currency);
        revaluations.push(EntityRevaluation { entity, amount });
    }
    Ok(revaluations)
}
