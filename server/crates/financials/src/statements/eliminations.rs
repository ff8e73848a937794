//! Takes out what the entities of a consolidation hold with, and earn from, each other.
//!
//! A line is eliminated if it names a counterparty in scope, and its account is an intercompany asset or liability or
//! any income or expense. Where two sides differ in their shared currency, the difference stays as unmatched. What
//! else remains is due to exchange rates alone, and stays in profit. Amounts are debits less credits.

use std::collections::BTreeMap;

use chrono::{Days, NaiveDate};
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    currency::Currency,
    translation::{MissingRate, Movement, RateTime, Translator},
};
use ledgerspan_platform::{bulk_decimal::BulkDecimal, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::ReportScope;
use rust_decimal::Decimal;

use super::{
    books::{Books, add_amounts},
    chart::{CalculatedLine, Line, index_accounts},
    timeline::Timeline,
};

/// The indexes of two entities of the scope, the lower first.
pub type EntityPair = (usize, usize);

/// One entity's lines with one counterparty, on one account and in one currency.
pub struct IntercompanySum {
    pub entity_index: usize,
    pub pair: EntityPair,
    pub currency: Currency,
    /// In `currency`.
    pub amount: Decimal,
    /// In the entity's base currency.
    pub movement: Movement<usize>,
}

/// Balances are summed over each segment of `timeline`, and income and expenses also by month, from `income_start`.
pub async fn load_intercompany_sums(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    lines: &[Line],
    timeline: &Timeline,
    income_start: NaiveDate,
) -> ApiResult<Vec<IntercompanySum>> {
    let entity_ids = scope.list_entity_ids();
    if entity_ids.len() < 2 {
        return Ok(Vec::new());
    }
    let (starts, ends): (Vec<_>, Vec<_>) = timeline.partial_ranges.iter().map(|part| (part.from, part.to)).unzip();
    let query = sqlx::query!(
        r#"SELECT array_position($1, line.entity_id) - 1 AS "entity_index!", account_id AS "account_id!",
                  array_position($1, counterparty_entity_id) - 1 AS "counterparty_index!", line.currency AS "currency!: Currency",
                  min(date) AS "date!", sum(amount) AS "amount!: BulkDecimal", sum(base_amount) AS "base_amount!: BulkDecimal"
           FROM (
               SELECT entity_id, account_id, counterparty_entity_id, currency, month AS date, amount, base_amount
               FROM intercompany_period_totals WHERE entity_id = ANY($1) AND month <= $2 AND month <> ALL($3)
               UNION ALL
               SELECT entity_id, account_id, counterparty_entity_id, currency, start_date, amount, base_amount
               FROM unnest($4::date[], $5::date[]) AS part (start_date, end_date)
               CROSS JOIN LATERAL (
                   -- OFFSET keeps the dates in the index condition; a plain join reads all of the lines.
                   SELECT * FROM intercompany_lines WHERE entity_id = ANY($1) AND date BETWEEN start_date AND end_date OFFSET 0
               ) partial_line
           ) line
           JOIN accounts account ON account.id = account_id
           WHERE counterparty_entity_id = ANY($1)
               AND CASE WHEN type IN ('income', 'expense') THEN date >= $7 ELSE is_intercompany AND type <> 'equity' END
           GROUP BY line.entity_id, account_id, counterparty_entity_id, line.currency, width_bucket(date, $6::date[]),
               CASE WHEN type IN ('income', 'expense') THEN date END"#,
        &entity_ids,
        timeline.span.to,
        &timeline.partial_months as _,
        &starts,
        &ends,
        &timeline.boundaries,
        income_start,
    );
    let line_indexes = index_accounts(lines);
    let sums = query.fetch_all(tx.db()).await?.into_iter().map(|row| {
        let (entity_index, counterparty_index) = (row.entity_index as usize, row.counterparty_index as usize);
        let key = line_indexes[&row.account_id];
        let account_type = lines[key].account_type;
        IntercompanySum {
            entity_index,
            pair: (entity_index.min(counterparty_index), entity_index.max(counterparty_index)),
            currency: row.currency,
            amount: row.amount.0,
            movement: Movement { key, account_type, date: row.date, amount: row.base_amount.0, is_intercompany: true },
        }
    });
    Ok(sums.collect())
}

impl Books<'_> {
    /// The elimination of income and expenses within `range`, by line index. Only the remeasurement changes net income.
    pub fn eliminate_income(&self, translator: &mut Translator, range: DateRange) -> Result<Vec<Decimal>, MissingRate> {
        let mut amounts = self.to_line_amounts([]);
        if self.intercompany_sums.is_empty() {
            return Ok(amounts);
        }
        for (currency, movements) in self.list_intercompany_movements() {
            let translated = translator.translate_income(currency, &movements, range)?;
            add_amounts(&mut amounts, translated.into_iter().map(|(line_index, amount)| (line_index, -amount)));
        }
        let residue = -amounts.iter().sum::<Decimal>();
        let unmatched: Decimal = self.sum_unmatched_activity(translator, range)?.values().sum();
        let remeasurement = self.remeasure_balances(translator, range.to)?
            - self.remeasure_balances(translator, range.from - Days::new(1))?;
        amounts[self.find_calculated_index(CalculatedLine::UnmatchedActivity)] = unmatched;
        amounts[self.find_calculated_index(CalculatedLine::ExchangeDifference)] = residue - unmatched + remeasurement;
        Ok(amounts)
    }

    /// The elimination of the loaded asset and liability lines at `date`, by line index.
    pub fn eliminate_balances(
        &self,
        translator: &mut Translator,
        date: NaiveDate,
    ) -> Result<Vec<Decimal>, MissingRate> {
        let mut amounts = self.to_line_amounts([]);
        for (entity, movements) in self.scope.entities.iter().zip(&self.movements) {
            let movements: Vec<_> = movements.iter().filter(|movement| movement.is_intercompany).copied().collect();
            let translated = translator.translate_net_assets(entity.base_currency, &movements, date)?;
            add_amounts(&mut amounts, translated.into_iter().map(|(line_index, amount)| (line_index, -amount)));
        }
        for amount in self.sum_unmatched_balances(translator, date)?.into_values() {
            let line = if amount > Decimal::ZERO {
                CalculatedLine::UnmatchedReceivables
            } else {
                CalculatedLine::UnmatchedPayables
            };
            amounts[self.find_calculated_index(line)] += amount;
        }
        Ok(amounts)
    }

    /// The exchange loss up to `date` that the entities have not booked: what their translated balances with each
    /// other sum to, beyond the unmatched ones. It is zero once both sides are revalued.
    pub fn remeasure_balances(&self, translator: &mut Translator, date: NaiveDate) -> Result<Decimal, MissingRate> {
        let mut total = -self.sum_unmatched_balances(translator, date)?.values().sum::<Decimal>();
        for (currency, movements) in self.list_intercompany_movements() {
            total += translator.translate_net_assets(currency, &movements, date)?.values().sum::<Decimal>();
        }
        Ok(total)
    }

    /// The income and expenses within `range` that the counterparty did not record in the same month.
    pub fn sum_unmatched_activity(
        &self,
        translator: &mut Translator,
        range: DateRange,
    ) -> Result<BTreeMap<EntityPair, Decimal>, MissingRate> {
        self.sum_unmatched(translator, |Movement { account_type, date, .. }| {
            let is_selected = account_type.is_profit_and_loss() && range.contains(*date);
            is_selected.then(|| RateTime::MonthlyAverage(Month::containing(*date)))
        })
    }

    /// Call it only for a consolidation of several entities, which has every calculated line.
    pub fn find_calculated_index(&self, calculation: CalculatedLine) -> usize {
        self.lines.len() - CalculatedLine::ALL.len() + calculation as usize
    }

    fn sum_unmatched_balances(
        &self,
        translator: &mut Translator,
        date: NaiveDate,
    ) -> Result<BTreeMap<EntityPair, Decimal>, MissingRate> {
        self.sum_unmatched(translator, |movement| {
            (!movement.account_type.is_profit_and_loss() && movement.date <= date).then_some(RateTime::Day(date))
        })
    }

    /// Nets both sides in their shared currency and translates the rest. `get_time` selects a sum and gives its rate.
    fn sum_unmatched(
        &self,
        translator: &mut Translator,
        get_time: impl Fn(&Movement<usize>) -> Option<RateTime>,
    ) -> Result<BTreeMap<EntityPair, Decimal>, MissingRate> {
        let mut differences: BTreeMap<(EntityPair, Currency, RateTime), Decimal> = BTreeMap::new();
        for sum in &self.intercompany_sums {
            if let Some(time) = get_time(&sum.movement) {
                *differences.entry((sum.pair, sum.currency, time)).or_default() += sum.amount;
            }
        }
        let mut amounts: BTreeMap<EntityPair, Decimal> = BTreeMap::new();
        for ((pair, currency, time), difference) in differences {
            *amounts.entry(pair).or_default() += translator.translate_amount(difference, currency, time)?;
        }
        Ok(amounts)
    }

    /// Each entity's base currency and intercompany movements, whether or not their lines were selected.
    fn list_intercompany_movements(&self) -> Vec<(Currency, Vec<Movement<usize>>)> {
        let mut sets: Vec<_> = self.scope.entities.iter().map(|entity| (entity.base_currency, Vec::new())).collect();
        for sum in &self.intercompany_sums {
            sets[sum.entity_index].1.push(sum.movement);
        }
        sets
    }
}
