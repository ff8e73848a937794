//! What the month-end close asks about revaluation.

use std::collections::HashMap;

use chrono::NaiveDate;
use ledgerspan_domain::calendar::Month;
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::exposures::{Exposures, load_exposures};
use crate::intercompany;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RevaluationStatus {
    /// Nothing is open in another currency at the month's end.
    NotApplicable,
    /// A run would post something, or lacks a rate.
    Needed,
    /// Everything open is carried at the month's closing rate.
    UpToDate,
}

impl Exposures {
    pub fn get_status(&self, entity: &Entity, month: Month) -> RevaluationStatus {
        let mut status = RevaluationStatus::NotApplicable;
        for (key, exposure) in self.items.iter().filter(|(key, _)| key.entity_id == entity.id) {
            let found = self.rate_table.find_rate(key.currency, entity.base_currency, month.last_day());
            if found.is_none_or(|found| !exposure.get_adjustment(found.rate, entity.base_currency).is_zero()) {
                return RevaluationStatus::Needed;
            }
            status = RevaluationStatus::UpToDate;
        }
        status
    }

    fn find_oldest_rate_date(&self, entity: &Entity, month: Month) -> Option<NaiveDate> {
        let currencies = self.items.keys().filter(|key| key.entity_id == entity.id).map(|key| key.currency);
        let rates = currencies
            .filter_map(|currency| self.rate_table.find_rate(currency, entity.base_currency, month.last_day()));
        rates.map(|found| found.date).min()
    }
}

pub struct RevaluationState {
    pub status: RevaluationStatus,
    /// The date of the oldest rate that stands for a closing rate.
    pub oldest_rate_date: Option<NaiveDate>,
}

/// The state of `month` for each of `entities`, by entity ID. The number of queries does not depend on their count.
pub async fn get_revaluation_states(
    tx: &mut ReadTransaction,
    entities: &[Entity],
    month: Month,
    intercompany_balances: &[intercompany::Balance],
) -> ApiResult<HashMap<Uuid, RevaluationState>> {
    let exposures = load_exposures(tx, entities, month, intercompany_balances).await?;
    let build_state = |entity: &Entity| RevaluationState {
        status: exposures.get_status(entity, month),
        oldest_rate_date: exposures.find_oldest_rate_date(entity, month),
    };
    Ok(entities.iter().map(|entity| (entity.id, build_state(entity))).collect())
}

/// The debits less credits that revaluation has on each account at the end of `date`, by account ID. A control account
/// equals its subledger plus this. It is empty on any day but a month's last, since every run reverses on the 1st.
pub async fn sum_revaluations_by_account(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    date: NaiveDate,
) -> ApiResult<HashMap<Uuid, Decimal>> {
    let month = Month::containing(date);
    if date != month.last_day() {
        return Ok(HashMap::new());
    }
    let query = sqlx::query!(
        r#"SELECT account_id, sum(base_amount) AS "amount!"
           FROM revaluations run JOIN revaluation_items item ON item.revaluation_id = run.id
           WHERE run.entity_id = ANY($1) AND run.month = $2 GROUP BY account_id"#,
        entity_ids,
        month.first_day(),
    );
    Ok(query.fetch_all(tx.db()).await?.into_iter().map(|row| (row.account_id, row.amount)).collect())
}
