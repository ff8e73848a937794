//! Which rates a closed month depends on.

use std::collections::{BTreeSet, HashMap};

use chrono::NaiveDate;
use ledgerspan_domain::{calendar::Month, currency::Currency, fx::StoredRate};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};

pub struct RateFreeze {
    /// The last closed day, if any, of the books that are kept in, or translated into, each currency.
    closed_through: HashMap<Currency, Option<NaiveDate>>,
    /// For each currency, the month of its first stored rate with each other currency.
    first_rate_months: HashMap<Currency, Vec<(Currency, Month)>>,
}

impl RateFreeze {
    /// Covers every entity of the organization, including those outside the member's scope.
    pub async fn load(tx: &mut ReadTransaction) -> ApiResult<Self> {
        let (organization_id, group_currency) = (tx.organization_id(), tx.access().group_currency);
        let books = sqlx::query!(
            r#"SELECT currency AS "currency!: Currency", max(closed_through) AS closed_through
               FROM entities, unnest(ARRAY[base_currency, nullif($2, base_currency)]) AS currency
               WHERE organization_id = $1 AND currency IS NOT NULL GROUP BY currency"#,
            organization_id,
            group_currency as _,
        )
        .fetch_all(tx.db())
        .await?;
        let pairs = sqlx::query!(
            r#"SELECT base AS "base: Currency", quote AS "quote: Currency",
                      (SELECT min(date) FROM fx_rates
                       WHERE organization_id = $1 AND base = pair.base AND quote = pair.quote) AS first_date
               FROM fx_pairs pair WHERE organization_id = $1"#,
            organization_id,
        )
        .fetch_all(tx.db())
        .await?;

        let mut first_rate_months: HashMap<Currency, Vec<_>> = HashMap::new();
        for pair in pairs {
            let Some(month) = pair.first_date.map(Month::containing) else { continue };
            first_rate_months.entry(pair.base).or_default().push((pair.quote, month));
            first_rate_months.entry(pair.quote).or_default().push((pair.base, month));
        }
        let closed_through = books.iter().map(|row| (row.currency, row.closed_through)).collect();
        Ok(Self { closed_through, first_rate_months })
    }

    /// A pair in which no books are kept can be a leg of any entity's cross rate, so every close freezes it.
    pub fn is_frozen(&self, base: Currency, quote: Currency, date: NaiveDate) -> bool {
        let own_last_day = [base, quote].iter().filter_map(|currency| self.closed_through.get(currency).copied()).max();
        Some(date) <= own_last_day.unwrap_or_else(|| self.get_last_closed_day())
    }

    fn get_last_closed_day(&self) -> Option<NaiveDate> {
        self.closed_through.values().flatten().max().copied()
    }

    /// The currencies with which `currency` has a stored rate in or before `month`.
    fn list_partners(&self, currency: Currency, month: Month) -> impl Iterator<Item = Currency> {
        let pairs = self.first_rate_months.get(&currency).into_iter().flatten();
        pairs.filter(move |(_, first_month)| *first_month <= month).map(|(partner, _)| *partner)
    }

    /// Leaves out of `rates` those that could change a figure of a closed month.
    ///
    /// A currency with no rate up to a closed month may still get its first ones, since no figure used any. It must
    /// not join two currencies that have rates, or it would open a new cross rate between them.
    pub fn select_writable(&self, rates: &[StoredRate]) -> Vec<StoredRate> {
        let Some(last_closed_day) = self.get_last_closed_day() else { return rates.to_vec() };
        let has_rate = |currency, month| self.list_partners(currency, month).next().is_some();
        let list_sides = |rate: &StoredRate| [(rate.base, rate.quote), (rate.quote, rate.base)];
        let is_frozen = |rate: &StoredRate| self.is_frozen(rate.base, rate.quote, rate.date);

        let mut rated_partners: HashMap<Currency, BTreeSet<Currency>> = HashMap::new();
        for rate in rates.iter().filter(|rate| rate.date <= last_closed_day) {
            let month = Month::containing(rate.date);
            for (currency, partner) in list_sides(rate) {
                if !has_rate(currency, month) && has_rate(partner, month) {
                    // A rate stays in effect in later months, where it meets the currency's stored rates.
                    let later_partners = self.list_partners(currency, Month::containing(last_closed_day));
                    rated_partners.entry(currency).or_default().extend(later_partners.chain([partner]));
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
