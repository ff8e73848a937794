//! Translation of one entity's books into the group currency.
//!
//! Amounts are debits less credits unless stated. Consolidation sums the results of every entity, and takes out the
//! translation of their intercompany movements.

use std::collections::{BTreeMap, BTreeSet, HashMap};

use chrono::NaiveDate;
use rust_decimal::Decimal;

use crate::{
    account::AccountType,
    calendar::{DateRange, Month, format_date},
    currency::Currency,
    fx::{RateTable, convert_amount},
};

/// The sum of some journal lines in the entity's currency. `key` identifies an account or a dimension value.
///
/// The lines of an income or expense movement lie in the month of `date`, and those of an equity movement on `date`.
#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Movement<K> {
    pub key: K,
    pub account_type: AccountType,
    pub date: NaiveDate,
    pub amount: Decimal,
    /// Intercompany movements are rounded apart from the others, so that eliminating them leaves no residue.
    pub is_intercompany: bool,
}

/// The time that a rate is needed for.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub enum RateTime {
    Day(NaiveDate),
    MonthlyAverage(Month),
}

impl std::fmt::Display for RateTime {
    fn fmt(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
        match self {
            Self::Day(date) => formatter.write_str(&format_date(*date)),
            Self::MonthlyAverage(month) => formatter.write_str(&month.format_name()),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, thiserror::Error)]
#[error("no rate on or before date={date}: base={base} quote={quote}")]
pub struct MissingRate {
    pub base: Currency,
    pub quote: Currency,
    pub date: NaiveDate,
}

/// A rate of `rate_date` that stood in for the missing one of `time`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub struct PriorRate {
    pub base: Currency,
    pub time: RateTime,
    pub rate_date: NaiveDate,
}

/// The translation reserve by cause. A gain is positive.
#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Reserve {
    /// Capital at the closing rate, less capital at the rates of its dates.
    pub on_capital: Decimal,
    /// All earnings to date at the closing rate, less the same at the monthly averages.
    pub on_earnings: Decimal,
    /// What rounding added to each asset and liability, and took from the two parts above.
    pub rounding: Decimal,
}

impl Reserve {
    pub fn get_total(self) -> Decimal {
        self.on_capital + self.on_earnings + self.rounding
    }
}

/// An entity's trial balance in the group currency.
#[derive(Debug, PartialEq)]
pub struct Position<K> {
    /// Balances at the end of the range; for income and expenses, the movement within it.
    pub balances: BTreeMap<K, Decimal>,
    /// Income and expenses before the range.
    pub prior_earnings: Decimal,
    pub reserve: Reserve,
}

/// Translates into one currency, and records where a prior date's rate stood in. An amount of zero needs no rate.
pub struct Translator<'a> {
    rate_table: &'a RateTable,
    target: Currency,
    cached_rates: HashMap<(Currency, RateTime), Decimal>,
    prior_rates: BTreeSet<PriorRate>,
}

impl<'a> Translator<'a> {
    pub fn new(rate_table: &'a RateTable, target: Currency) -> Self {
        Self { rate_table, target, cached_rates: HashMap::new(), prior_rates: BTreeSet::new() }
    }

    /// Every rate that was needed so far, by currency and time.
    pub fn list_used_rates(&self) -> BTreeMap<(Currency, RateTime), Decimal> {
        self.cached_rates.iter().map(|(key, rate)| (*key, *rate)).collect()
    }

    pub fn get_prior_rates(&self) -> &BTreeSet<PriorRate> {
        &self.prior_rates
    }

    /// Translates the income and expense movements in `range` month by month, at each month's average rate.
    ///
    /// A month's income is rounded once and so are its expenses; the keys then share those two totals. Any other
    /// split of the same lines, such as by customer instead of by account, therefore has the same totals.
    pub fn translate_income<K: Copy + Ord>(
        &mut self,
        currency: Currency,
        movements: &[Movement<K>],
        range: DateRange,
    ) -> Result<BTreeMap<K, Decimal>, MissingRate> {
        let selected = movements.iter().filter(|movement| {
            movement.account_type.is_profit_and_loss() && range.contains(movement.date) && !movement.amount.is_zero()
        });
        let mut translated: BTreeMap<K, Decimal> = BTreeMap::new();
        if currency == self.target {
            selected.for_each(|movement| *translated.entry(movement.key).or_default() += movement.amount);
            translated.values_mut().for_each(|amount| *amount = currency.round(*amount));
            return Ok(translated);
        }
        let mut groups: BTreeMap<(Month, AccountType, bool), BTreeMap<K, Decimal>> = BTreeMap::new();
        for movement in selected {
            let group_key = (Month::containing(movement.date), movement.account_type, movement.is_intercompany);
            *groups.entry(group_key).or_default().entry(movement.key).or_default() += movement.amount;
        }
        for ((month, ..), group) in groups {
            let rate = self.find_rate(currency, RateTime::MonthlyAverage(month))?;
            let amounts: Vec<Decimal> = group.values().copied().collect();
            for (key, amount) in group.into_keys().zip(convert_parts(&amounts, rate, self.target)) {
                *translated.entry(key).or_default() += amount;
            }
        }
        Ok(translated)
    }

    /// Translates the balances of assets and liabilities at the rate of `date`.
    pub fn translate_net_assets<K: Copy + Ord>(
        &mut self,
        currency: Currency,
        movements: &[Movement<K>],
        date: NaiveDate,
    ) -> Result<BTreeMap<K, Decimal>, MissingRate> {
        let mut parts: BTreeMap<(K, bool), Decimal> = BTreeMap::new();
        for movement in movements.iter().filter(|movement| is_net_asset(movement.account_type) && movement.date <= date)
        {
            *parts.entry((movement.key, movement.is_intercompany)).or_default() += movement.amount;
        }
        let mut balances: BTreeMap<K, Decimal> = BTreeMap::new();
        for ((key, _), part) in parts {
            *balances.entry(key).or_default() += self.translate_amount(part, currency, RateTime::Day(date))?;
        }
        Ok(balances)
    }

    /// Translates the books at the end of `range`. `movements` must start with the entity's first entry.
    pub fn translate_position<K: Copy + Ord>(
        &mut self,
        currency: Currency,
        movements: &[Movement<K>],
        range: DateRange,
    ) -> Result<Position<K>, MissingRate> {
        let prior_range = DateRange { from: NaiveDate::MIN, to: range.from.pred_opt().unwrap_or(NaiveDate::MIN) };
        let prior_earnings: Decimal = self.translate_income(currency, movements, prior_range)?.values().sum();
        let income = self.translate_income(currency, movements, range)?;
        let capital = self.translate_capital(currency, movements, range.to)?;
        let net_assets = self.translate_net_assets(currency, movements, range.to)?;

        let mut sum_at_closing_rate = |is_included: fn(AccountType) -> bool| {
            let selected =
                movements.iter().filter(|movement| is_included(movement.account_type) && movement.date <= range.to);
            self.multiply_by_rate(selected.map(|movement| movement.amount).sum(), currency, RateTime::Day(range.to))
        };
        let on_capital = capital.values().sum::<Decimal>() - sum_at_closing_rate(|kind| kind == AccountType::Equity)?;
        let on_earnings =
            prior_earnings + income.values().sum::<Decimal>() - sum_at_closing_rate(AccountType::is_profit_and_loss)?;
        let net_asset_rounding = net_assets.values().sum::<Decimal>() - sum_at_closing_rate(is_net_asset)?;

        let get_remainder = |exact: Decimal| exact - self.target.round(exact);
        let reserve = Reserve {
            on_capital: self.target.round(on_capital),
            on_earnings: self.target.round(on_earnings),
            rounding: self.target.round(net_asset_rounding + get_remainder(on_capital) + get_remainder(on_earnings)),
        };
        Ok(Position {
            balances: net_assets.into_iter().chain(capital).chain(income).collect(),
            prior_earnings,
            reserve,
        })
    }

    /// Translates each posting to equity up to `date` at the rate of its own date.
    pub fn translate_capital<K: Copy + Ord>(
        &mut self,
        currency: Currency,
        movements: &[Movement<K>],
        date: NaiveDate,
    ) -> Result<BTreeMap<K, Decimal>, MissingRate> {
        let mut balances: BTreeMap<K, Decimal> = BTreeMap::new();
        let selected =
            movements.iter().filter(|movement| movement.account_type == AccountType::Equity && movement.date <= date);
        for movement in selected {
            *balances.entry(movement.key).or_default() +=
                self.translate_amount(movement.amount, currency, RateTime::Day(movement.date))?;
        }
        Ok(balances)
    }

    pub fn translate_amount(
        &mut self,
        amount: Decimal,
        currency: Currency,
        time: RateTime,
    ) -> Result<Decimal, MissingRate> {
        let exact = self.multiply_by_rate(amount, currency, time)?;
        Ok(self.target.round(exact))
    }

    fn multiply_by_rate(
        &mut self,
        amount: Decimal,
        currency: Currency,
        time: RateTime,
    ) -> Result<Decimal, MissingRate> {
        Ok(if amount.is_zero() { amount } else { amount * self.find_rate(currency, time)? })
    }

    pub fn find_rate(&mut self, base: Currency, time: RateTime) -> Result<Decimal, MissingRate> {
        if base == self.target {
            return Ok(Decimal::ONE);
        }
        if let Some(rate) = self.cached_rates.get(&(base, time)) {
            return Ok(*rate);
        }
        let quote = self.target;
        let (resolved, date) = match time {
            RateTime::Day(date) => (self.rate_table.find_rate(base, quote, date), date),
            RateTime::MonthlyAverage(month) => {
                (self.rate_table.find_average_rate(base, quote, month), month.last_day())
            }
        };
        let resolved = resolved.ok_or(MissingRate { base, quote, date })?;
        if resolved.is_prior {
            self.prior_rates.insert(PriorRate { base, time, rate_date: resolved.date });
        }
        self.cached_rates.insert((base, time), resolved.rate);
        Ok(resolved.rate)
    }
}

fn is_net_asset(account_type: AccountType) -> bool {
    matches!(account_type, AccountType::Asset | AccountType::Liability)
}

/// Converts `amounts` so that the results sum to their converted total. The parts that rounding moved furthest
/// give or take one minor unit each, except that two opposite parts, such as labor and labor absorbed, stay opposite.
fn convert_parts(amounts: &[Decimal], rate: Decimal, target: Currency) -> Vec<Decimal> {
    let exact_parts: Vec<Decimal> = amounts.iter().map(|amount| amount * rate).collect();
    let mut parts: Vec<Decimal> = exact_parts.iter().map(|part| target.round(*part)).collect();
    let mut residue = convert_amount(amounts.iter().sum(), rate, target) - parts.iter().sum::<Decimal>();
    if residue.is_zero() {
        return parts;
    }
    let step = Decimal::new(if residue > Decimal::ZERO { 1 } else { -1 }, target.decimal_count());
    let mut indexes: Vec<usize> = (0..parts.len()).collect();
    indexes.sort_by_cached_key(|index| {
        let rounding_error = parts[*index] - exact_parts[*index];
        if step.is_sign_positive() { rounding_error } else { -rounding_error }
    });
    let has_opposite = |index: &&usize| amounts.contains(&-amounts[**index]);
    for index in indexes.iter().filter(|index| !has_opposite(index)).chain(indexes.iter().filter(has_opposite)) {
        parts[*index] += step;
        residue -= step;
        if residue.is_zero() {
            break;
        }
    }
    parts
}

#[cfg(test)]
mod tests;
