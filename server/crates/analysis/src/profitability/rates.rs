//! Reads sums in the report's currency, rounded so that they add up to the totals of Profit & Loss.

use ledgerspan_books::fx;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    currency::{Currency, round_decimal},
    fx::convert_amount,
    profitability::round_parts,
    translation::{RateTime, Translator},
};
use ledgerspan_financials::statements::{
    ConsolidationAmount, Timeline, list_consolidation_amounts, list_translation_notes,
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Note, ReportScope};
use rust_decimal::Decimal;
use uuid::Uuid;

use super::{
    consolidation::list_consolidation_sums,
    line_set::{Condition, LineSet},
    sums::{Grouping, Sum, merge_sums, sum_lines},
};

/// An average rate has 28 digits, which would slow every multiplication in SQL. The adjustments absorb the cut.
pub const SQL_RATE_DECIMAL_COUNT: u32 = 12;

/// The rate of a month in which a foreign entity has selected lines.
#[derive(Clone)]
pub struct MonthlyRate {
    pub entity_id: Uuid,
    pub month: Month,
    pub rate: Decimal,
    /// The month's income as Profit & Loss rounds it, less its income times `rate`.
    pub income_adjustment: Decimal,
    /// The same for its expenses.
    pub expense_adjustment: Decimal,
}

/// The selected lines of one date range, with the rates that translate them.
#[derive(Clone)]
pub struct Period {
    pub lines: LineSet,
    pub rates: Vec<MonthlyRate>,
    pub currency: Currency,
    /// What the consolidated Profit & Loss has besides the lines, whatever the conditions.
    pub consolidation_amounts: Vec<ConsolidationAmount>,
}

/// One period for each of `ranges`, and the notes on their translation.
pub async fn load_periods(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    conditions: &[Condition],
    ranges: &[DateRange],
) -> ApiResult<(Vec<Period>, Vec<Note>)> {
    if !scope.is_consolidated {
        return load_line_periods(tx, scope, conditions, ranges).await;
    }
    let load_amounts = async |tx: &mut ReadTransaction| {
        tx.read_each(ranges, async |tx, range| list_consolidation_amounts(tx, scope, *range).await).await
    };
    let (amounts, (mut periods, notes)) =
        tx.join_reads(load_amounts, async |tx| load_line_periods(tx, scope, conditions, ranges).await).await?;
    for (period, consolidation_amounts) in periods.iter_mut().zip(amounts) {
        period.consolidation_amounts = consolidation_amounts;
    }
    Ok((periods, notes))
}

/// Like `load_periods`, without the consolidation amounts.
async fn load_line_periods(
    tx: &mut ReadTransaction,
    scope: &ReportScope,
    conditions: &[Condition],
    ranges: &[DateRange],
) -> ApiResult<(Vec<Period>, Vec<Note>)> {
    let foreign_entities: Vec<_> =
        scope.entities.iter().filter(|entity| entity.base_currency != scope.currency).collect();
    let currencies: Vec<_> =
        foreign_entities.iter().map(|entity| entity.base_currency).chain([scope.currency]).collect();
    let span = Timeline::new(ranges).span;
    let rate_range =
        DateRange { from: Month::containing(span.from).first_day(), to: Month::containing(span.to).last_day() };
    let rate_table = fx::load_rate_table(tx, &currencies, rate_range).await?;
    let mut translator = Translator::new(&rate_table, scope.currency);

    let mut periods = Vec::new();
    for range in ranges {
        let lines = LineSet::select(tx, scope, *range, conditions.to_vec()).await?;
        let mut rates = Vec::new();
        if !foreign_entities.is_empty() {
            let entity_ids = foreign_entities.iter().map(|entity| entity.id).collect();
            let grouping = Grouping { is_monthly: true, ..Grouping::default() };
            for sum in sum_lines(tx.db(), &LineSet { entity_ids, ..lines.clone() }, grouping, &[]).await? {
                let Some(month) = sum.month else { continue };
                let base_currency = tx.get_entity(sum.entity_id)?.base_currency;
                let average_rate = translator.find_rate(base_currency, RateTime::MonthlyAverage(month))?;
                rates.push(build_monthly_rate(&sum, month, average_rate, scope.currency));
            }
        }
        periods.push(Period { lines, rates, currency: scope.currency, consolidation_amounts: Vec::new() });
    }
    Ok((periods, list_translation_notes(scope, &translator)))
}

fn build_monthly_rate(total: &Sum, month: Month, average_rate: Decimal, currency: Currency) -> MonthlyRate {
    let rate = round_decimal(average_rate, SQL_RATE_DECIMAL_COUNT);
    let get_adjustment = |amount: Decimal| convert_amount(amount, average_rate, currency) - amount * rate;
    MonthlyRate {
        entity_id: total.entity_id,
        month,
        rate,
        income_adjustment: get_adjustment(total.figures.revenue),
        expense_adjustment: get_adjustment(total.figures.get_direct_costs()),
    }
}

impl Period {
    /// The same rates for a part of the lines. A part has no total in Profit & Loss to adjust to.
    pub fn select_part(&self, lines: LineSet) -> Self {
        let clear_adjustments = |rate: &MonthlyRate| MonthlyRate {
            income_adjustment: Decimal::ZERO,
            expense_adjustment: Decimal::ZERO,
            ..rate.clone()
        };
        Self {
            lines,
            rates: self.rates.iter().map(clear_adjustments).collect(),
            currency: self.currency,
            consolidation_amounts: self.consolidation_amounts.clone(),
        }
    }

    /// Ordered by entity and month.
    pub async fn load_sums(&self, tx: &mut ReadTransaction, grouping: Grouping) -> ApiResult<Vec<Sum>> {
        let has_rates = |entity_id: &Uuid| self.rates.iter().any(|rate| rate.entity_id == *entity_id);
        let (foreign_ids, domestic_ids): (Vec<_>, Vec<_>) = self.lines.entity_ids.iter().copied().partition(has_rates);
        let mut parts = vec![(domestic_ids, &[][..]), (foreign_ids, &self.rates[..])];
        parts.retain(|(entity_ids, _)| !entity_ids.is_empty());
        let part_sums = tx.read_each(&parts, async |tx, (entity_ids, rates)| {
            let lines = LineSet { entity_ids: entity_ids.clone(), ..self.lines.clone() };
            let mut sums = sum_lines(tx.db(), &lines, grouping, rates).await?;
            if !rates.is_empty() {
                sums.chunk_by_mut(is_same_group).for_each(|group| self.round_group(group));
            }
            Ok(sums)
        });
        let mut sums: Vec<Sum> = part_sums.await?.into_iter().flatten().collect();
        sums.extend(list_consolidation_sums(&self.consolidation_amounts, &self.lines.conditions, grouping));
        Ok(merge_sums(sums))
    }

    fn round_group(&self, group: &mut [Sum]) {
        let (entity_id, month) = (group[0].entity_id, group[0].month);
        let rates = (self.rates.iter())
            .filter(|rate| rate.entity_id == entity_id && month.is_none_or(|month| month == rate.month));
        let income: Vec<Decimal> = group.iter().map(|sum| sum.figures.revenue).collect();
        let income = round_parts(&income, rates.clone().map(|rate| rate.income_adjustment).sum(), self.currency);
        let expenses: Vec<Decimal> =
            group.iter().flat_map(|sum| [sum.figures.cost_of_sales, sum.figures.other_costs]).collect();
        let expenses = round_parts(&expenses, rates.map(|rate| rate.expense_adjustment).sum(), self.currency);

        for ((sum, revenue), costs) in group.iter_mut().zip(income).zip(expenses.chunks(2)) {
            let is_fully_priced = sum.priced_revenue == sum.figures.revenue;
            sum.priced_revenue = if is_fully_priced { revenue } else { self.currency.round(sum.priced_revenue) };
            (sum.figures.revenue, sum.figures.cost_of_sales, sum.figures.other_costs) = (revenue, costs[0], costs[1]);
        }
    }
}

/// Whether two sums are of the same entity and month. Such a group is rounded, and shares overhead, on its own.
pub fn is_same_group(first: &Sum, second: &Sum) -> bool {
    (first.entity_id, first.month) == (second.entity_id, second.month)
}
