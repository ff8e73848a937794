//! The sums that a statement is built from, and their consolidation.

use chrono::{Days, NaiveDate};
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    currency::Currency,
    fx::RateTable,
    translation::{MissingRate, Movement, Translator},
};
use ledgerspan_rendering::report::{DrillDown, ReportScope};
use rust_decimal::Decimal;

use super::{
    chart::{CalculatedLine, Line, LineAccount, Section},
    eliminations::IntercompanySum,
    timeline::Timeline,
};

/// One entity is consolidated like several: its amounts translate at a rate of 1.
pub struct Books<'a> {
    pub scope: &'a ReportScope,
    pub lines: Vec<Line>,
    /// For each of `scope.entities`, its movements keyed by line index.
    pub movements: Vec<Vec<Movement<usize>>>,
    /// The lines between two entities of the scope.
    pub(super) intercompany_sums: Vec<IntercompanySum>,
    /// The consolidation's own entries, in the scope's currency.
    pub adjustments: Vec<Movement<usize>>,
    pub rate_table: RateTable,
    /// A date after which its month has no entry, as is usual for today.
    pub(super) last_posting_limit: Option<NaiveDate>,
}

/// A translated trial balance: of one entity, of the eliminations, of the adjustments, or of their sum.
pub struct GroupPosition {
    /// Debits less credits, by line index.
    pub balances: Vec<Decimal>,
    /// Net income before the range. For this and the next two, a gain is positive.
    pub prior_earnings: Decimal,
    /// Net income within the range.
    pub earnings: Decimal,
    pub reserve: Decimal,
}

impl Books<'_> {
    pub fn create_translator(&self) -> Translator<'_> {
        Translator::new(&self.rate_table, self.scope.currency)
    }

    /// A range that ends on `last_posting_limit` is read to the end of that month, whose summaries then replace its lines.
    pub(super) fn create_timeline(&self, ranges: &[DateRange]) -> Timeline {
        let extend_range = |range: &DateRange| match self.last_posting_limit == Some(range.to) {
            true => DateRange { to: Month::containing(range.to).last_day(), ..*range },
            false => *range,
        };
        Timeline::new(&ranges.iter().map(extend_range).collect::<Vec<_>>())
    }

    /// Debits less credits of each income and expense line within `range`, by line index.
    pub fn sum_income(&self, translator: &mut Translator, range: DateRange) -> Result<Vec<Decimal>, MissingRate> {
        Ok(self.add_parts(&self.list_income_parts(translator, range)?))
    }

    /// What `sum_income` adds up: each entity, then the eliminations, then the adjustments.
    pub fn list_income_parts(
        &self,
        translator: &mut Translator,
        range: DateRange,
    ) -> Result<Vec<Vec<Decimal>>, MissingRate> {
        let mut parts = Vec::new();
        for (currency, movements) in self.list_movement_sets() {
            parts.push(self.to_line_amounts(translator.translate_income(currency, movements, range)?));
        }
        parts.insert(self.movements.len(), self.eliminate_income(translator, range)?);
        Ok(parts)
    }

    /// Debits less credits of each asset and liability line at `date`, by line index.
    pub fn sum_net_assets(&self, translator: &mut Translator, date: NaiveDate) -> Result<Vec<Decimal>, MissingRate> {
        let mut amounts = self.eliminate_balances(translator, date)?;
        for (currency, movements) in self.list_movement_sets() {
            add_amounts(&mut amounts, translator.translate_net_assets(currency, movements, date)?);
        }
        Ok(amounts)
    }

    pub fn sum_position(&self, translator: &mut Translator, range: DateRange) -> Result<GroupPosition, MissingRate> {
        Ok(self.add_positions(&self.list_position_parts(translator, range)?))
    }

    /// What `sum_position` adds up: each entity, then the eliminations, then the adjustments.
    pub fn list_position_parts(
        &self,
        translator: &mut Translator,
        range: DateRange,
    ) -> Result<Vec<GroupPosition>, MissingRate> {
        let build_position = |balances: Vec<Decimal>, prior_earnings, reserve| GroupPosition {
            earnings: self.sum_net_income(&balances),
            balances,
            prior_earnings,
            reserve,
        };
        let mut parts = Vec::new();
        for (currency, movements) in self.list_movement_sets() {
            let position = translator.translate_position(currency, movements, range)?;
            let balances = self.to_line_amounts(position.balances);
            parts.push(build_position(balances, -position.prior_earnings, position.reserve.get_total()));
        }
        let eliminations = [self.eliminate_balances(translator, range.to)?, self.eliminate_income(translator, range)?];
        // Eliminated income and expenses sum to zero, so of earlier earnings only the remeasurement changes.
        let prior_earnings = -self.remeasure_balances(translator, range.from - Days::new(1))?;
        parts
            .insert(self.movements.len(), build_position(self.add_parts(&eliminations), prior_earnings, Decimal::ZERO));
        Ok(parts)
    }

    pub(super) fn add_positions(&self, parts: &[GroupPosition]) -> GroupPosition {
        let sum = |get_amount: fn(&GroupPosition) -> Decimal| parts.iter().map(get_amount).sum();
        GroupPosition {
            balances: self.add_parts(parts.iter().map(|part| &part.balances)),
            prior_earnings: sum(|part| part.prior_earnings),
            earnings: sum(|part| part.earnings),
            reserve: sum(|part| part.reserve),
        }
    }

    pub(super) fn add_parts<'a>(&self, parts: impl IntoIterator<Item = &'a Vec<Decimal>>) -> Vec<Decimal> {
        self.to_line_amounts(parts.into_iter().flat_map(|part| part.iter().copied().enumerate()))
    }

    pub(super) fn to_line_amounts(&self, amounts: impl IntoIterator<Item = (usize, Decimal)>) -> Vec<Decimal> {
        let mut totals = vec![Decimal::ZERO; self.lines.len()];
        add_amounts(&mut totals, amounts);
        totals
    }

    /// Each entity's movements with their currency, and then the adjustments.
    fn list_movement_sets(&self) -> impl Iterator<Item = (Currency, &Vec<Movement<usize>>)> {
        let currencies = self.scope.entities.iter().map(|entity| entity.base_currency);
        currencies.zip(&self.movements).chain([(self.scope.currency, &self.adjustments)])
    }

    /// Income less expenses of `amounts`, which are by line index.
    pub fn sum_net_income(&self, amounts: &[Decimal]) -> Decimal {
        let income_lines = self.lines.iter().zip(amounts).filter(|(line, _)| line.account_type.is_profit_and_loss());
        income_lines.map(|(_, amount)| -amount).sum()
    }

    /// The subtotal that a statement shows for `section`, from `amounts` by line index.
    pub fn sum_section(&self, amounts: &[Decimal], section: Section) -> Decimal {
        let section_lines = self.lines.iter().zip(amounts).filter(|(line, _)| line.section == section);
        section_lines.map(|(line, amount)| line.account_type.to_normal_balance(*amount)).sum()
    }

    /// From the first movement to the day before `date`.
    pub fn get_range_before(&self, date: NaiveDate) -> DateRange {
        let to = date - Days::new(1);
        DateRange {
            from: self
                .movements
                .iter()
                .flatten()
                .chain(&self.adjustments)
                .map(|movement| movement.date)
                .fold(to, NaiveDate::min),
            to,
        }
    }

    pub fn get_line_drill_down(&self, line: &Line) -> DrillDown {
        match line.calculation {
            Some(CalculatedLine::UnmatchedReceivables | CalculatedLine::UnmatchedPayables) => {
                DrillDown::IntercompanyMatching
            }
            _ if self.scope.is_consolidated => {
                DrillDown::EntityBreakdown { line: line.get_key(), ranges: Default::default() }
            }
            _ => self.get_ledger_drill_down(line.accounts[0]),
        }
    }

    pub fn get_ledger_drill_down(&self, account: LineAccount) -> DrillDown {
        DrillDown::Ledger { entity_id: self.scope.entities[account.entity_index].id, account_id: account.account_id }
    }
}

pub(super) fn add_amounts(totals: &mut [Decimal], amounts: impl IntoIterator<Item = (usize, Decimal)>) {
    for (line_index, amount) in amounts {
        totals[line_index] += amount;
    }
}
