//! Exchange rates: conversion, and lookup in a table of stored rates.

use std::{
    collections::{BTreeMap, BTreeSet, HashMap},
    ops::RangeInclusive,
};

use chrono::NaiveDate;
use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::{
    calendar::Month,
    currency::{Currency, round_decimal},
};

/// The decimals that a stored or displayed rate keeps.
pub const RATE_DECIMAL_COUNT: u32 = 10;

/// The range of a stored rate and its inverse. Keeping cross rates within it keeps conversions from overflowing.
const CROSS_RATE_RANGE: RangeInclusive<Decimal> = dec!(0.0000000001)..=dec!(10_000_000_000);

/// Converts `amount` at `rate` and rounds the result to the `target` currency.
pub fn convert_amount(amount: Decimal, rate: Decimal, target: Currency) -> Decimal {
    target.round(amount * rate)
}

/// Rounds a derived rate for storage or display. Calculations use the unrounded rate.
pub fn round_rate(rate: Decimal) -> Decimal {
    round_decimal(rate, RATE_DECIMAL_COUNT).normalize()
}

/// Ordered by precedence: on one date, a manual rate overrides a fetched one.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum RateSource {
    Fetched,
    Manual,
}

/// One unit of `base` buys `rate` units of `quote`. `rate` is positive.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct StoredRate {
    pub date: NaiveDate,
    pub base: Currency,
    pub quote: Currency,
    pub rate: Decimal,
    pub source: RateSource,
}

/// The result of a lookup.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct ResolvedRate {
    /// Unrounded.
    pub rate: Decimal,
    /// The date of the stored rate; for a cross rate, of its older leg.
    pub date: NaiveDate,
    /// Whether `date` is before the requested date or month.
    pub is_prior: bool,
    /// Manual when any stored rate behind this one is.
    pub source: RateSource,
    /// The intermediate currency of a cross rate.
    pub via: Option<Currency>,
}

/// A rate as a fraction, so that deriving one divides only once.
#[derive(Clone, Copy, Debug)]
struct Ratio {
    numerator: Decimal,
    denominator: Decimal,
    source: RateSource,
    is_inverse: bool,
}

/// Stored rates indexed for lookup in either direction and through one intermediate currency.
#[derive(Debug, Default)]
pub struct RateTable {
    series: HashMap<(Currency, Currency), BTreeMap<NaiveDate, Ratio>>,
    currencies: BTreeSet<Currency>,
}

impl RateTable {
    pub fn new(rates: impl IntoIterator<Item = StoredRate>) -> Self {
        let mut table = Self::default();
        for StoredRate { date, base, quote, rate, source } in rates {
            let one = Decimal::ONE;
            table.insert(base, quote, date, Ratio { numerator: rate, denominator: one, source, is_inverse: false });
            table.insert(quote, base, date, Ratio { numerator: one, denominator: rate, source, is_inverse: true });
        }
        table
    }

    fn insert(&mut self, base: Currency, quote: Currency, date: NaiveDate, ratio: Ratio) {
        self.currencies.insert(base);
        let current = self.series.entry((base, quote)).or_default().entry(date).or_insert(ratio);
        if (ratio.source, !ratio.is_inverse) > (current.source, !current.is_inverse) {
            *current = ratio;
        }
    }

    /// The units of `quote` that one `base` buys on `date`, or else on the latest prior date.
    ///
    /// The most recent rate wins. On the same date a rate stored for the pair wins over a cross rate.
    pub fn find_rate(&self, base: Currency, quote: Currency, date: NaiveDate) -> Option<ResolvedRate> {
        if base == quote {
            let source = RateSource::Fetched;
            return Some(ResolvedRate { rate: Decimal::ONE, date, is_prior: false, source, via: None });
        }
        let direct = self.find_ratio(base, quote, date).map(|(rate_date, ratio)| ResolvedRate {
            rate: ratio.numerator / ratio.denominator,
            date: rate_date,
            is_prior: rate_date < date,
            source: ratio.source,
            via: None,
        });
        // No cross rate can be more recent.
        if direct.is_some_and(|found| !found.is_prior) {
            return direct;
        }
        let cross_rates = self.currencies.iter().filter_map(|via| self.find_cross_rate(base, *via, quote, date));
        cross_rates.chain(direct).max_by_key(|found| (found.date, found.via.is_none(), found.source))
    }

    /// The average of the month's daily rates, or else the latest prior rate, flagged.
    pub fn find_average_rate(&self, base: Currency, quote: Currency, month: Month) -> Option<ResolvedRate> {
        let daily_rates: Vec<ResolvedRate> = (month.first_day().iter_days())
            .take_while(|date| *date <= month.last_day())
            .filter_map(|date| self.find_rate(base, quote, date).filter(|found| !found.is_prior))
            .collect();
        let Some(last) = daily_rates.last() else {
            // A cross rate is dated by its older leg, which may be in the month although no day has both legs.
            return self.find_rate(base, quote, month.last_day());
        };
        let rate = daily_rates.iter().map(|found| found.rate).sum::<Decimal>() / Decimal::from(daily_rates.len());
        Some(ResolvedRate { rate, ..*last })
    }

    fn find_ratio(&self, base: Currency, quote: Currency, date: NaiveDate) -> Option<(NaiveDate, Ratio)> {
        let (rate_date, ratio) = self.series.get(&(base, quote))?.range(..=date).next_back()?;
        Some((*rate_date, *ratio))
    }

    fn find_cross_rate(&self, base: Currency, via: Currency, quote: Currency, date: NaiveDate) -> Option<ResolvedRate> {
        let (first_date, first) = self.find_ratio(base, via, date)?;
        let (second_date, second) = self.find_ratio(via, quote, date)?;
        let rate_date = first_date.min(second_date);
        let numerator = first.numerator.checked_mul(second.numerator)?;
        let rate = numerator.checked_div(first.denominator.checked_mul(second.denominator)?)?;
        CROSS_RATE_RANGE.contains(&rate).then_some(ResolvedRate {
            rate,
            date: rate_date,
            is_prior: rate_date < date,
            source: first.source.max(second.source),
            via: Some(via),
        })
    }
}

#[cfg(test)]
mod tests;
