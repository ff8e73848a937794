//! Which rates a closed month depends on.

use std::collections::{BTreeSet, HashMap};

use chrono::NaiveDate;
use ledgerspan_domain::{calendar::Month, currency::Currency, fx::StoredRate};

use crate::{error::ApiResult, transaction::ReadTransaction};

pub struct RateFreeze {
    /// The last closed day of the books that are kept in, or translated into, each currency.
    closed_through: HashMap<Currency, NaiveDate>,
    first_rate_months: HashMap<Currency, Month>,
}

impl RateFreeze {
    /// Covers every entity of the organization, including those outside the member's scope.
    pub async fn load(tx: &mut ReadTransaction) -> ApiResult<Self> {
        let rows = sqlx::query!(
            r#"SELECT currency AS "currency!: Currency", max(closed_through) AS closed_through, min(rate_date) AS first_date
               FROM (
                   SELECT unnest(ARRAY[base_currency, nullif($2, base_currency)]) AS currency, closed_through,
                          NULL::date AS rate_date
                   FROM entities WHERE organization_id = $1
                   UNION ALL
                   SELECT unnest(ARRAY[base, quote]), NULL,
                          (SELECT min(date) FROM fx_rates WHERE organization_id = $1 AND base = pair.base AND quote = pair.quote)
                   FROM fx_pairs pair WHERE organization_id = $1
               ) facts
               WHERE currency IS NOT NULL GROUP BY currency"#,
            tx.organization_id(),
            tx.access().group_currency as _,
        )
        .fetch_all(tx.db())
        .await?;
        Ok(Self {
            closed_through: rows.iter().filter_map(|row| Some((row.currency, row.closed_through?))).collect(),
            first_rate_months: rows
                .iter()
                .filter_map(|row| Some((row.currency, Month::containing(row.first_date?))))
                .collect(),
        })
    }

    pub fn is_frozen(&self, base: Currency, quote: Currency, date: NaiveDate) -> bool {
        [base, quote].iter().any(|currency| self.closed_through.get(currency).is_some_and(|last_day| date <= *last_day))
    }

    /// Leaves out of `rates` those that could change a figure of a closed month.
    ///
    /// A currency with no rate up to a closed month may still get its first ones, since no figure used any. It must
    /// not join two currencies that have rates, or it would open a new cross rate between them.
    pub fn select_writable(&self, rates: &[StoredRate]) -> Vec<StoredRate> {
        let has_rate = |currency, month| self.first_rate_months.get(&currency).is_some_and(|first| *first <= month);
        let list_sides = |rate: &StoredRate| [(rate.base, rate.quote), (rate.quote, rate.base)];
        let is_frozen = |rate: &StoredRate| self.is_frozen(rate.base, rate.quote, rate.date);

        let mut rated_partners: HashMap<Currency, BTreeSet<Currency>> = HashMap::new();
        let last_closed_day = self.closed_through.values().max();
        for rate in rates.iter().filter(|rate| Some(&rate.date) <= last_closed_day) {
            let month = Month::containing(rate.date);
            for (currency, partner) in list_sides(rate) {
                if !has_rate(currency, month) && has_rate(partner, month) {
                    rated_partners.entry(currency).or_default().insert(partner);
                }
            }
        }
        let is_first_rate = |rate: &StoredRate| {
            list_sides(rate).iter().any(|(currency, _)| {
                !has_rate(*currency, Month::containing(rate.date))
                    && rated_partners.get(currency).is_none_or(|partners| partners.len() == 1)
            })
        };
        rates.iter().filter(|rate| !is_frozen(rate) || is_first_rate(rate)).copied().collect()
    }
}
