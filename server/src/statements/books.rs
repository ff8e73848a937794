//! The sums that a statement is built from, and their consolidation.

use chrono::{Days, NaiveDate};
use ledgerspan_domain::{
    calendar::DateRange,
    fx::RateTable,
    translation::{MissingRate, Movement, Translator},
};
use rust_decimal::Decimal;

use super::chart::{Line, LineAccount, Section};
use crate::report::{DrillDown, ReportScope};

/// One entity is consolidated like several: its amounts translate at a rate of 1.
pub struct Books<'a> {
    pub scope: &'a ReportScope,
    pub lines: Vec<Line>,
    /// For each of `scope.entities`, its movements keyed by line index.
    pub movements: Vec<Vec<Movement<usize>>>,
    pub rate_table: RateTable,
}

/// The sum of the entities' translated positions.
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

    /// Debits less credits of each income and expense line within `range`, by line index.
    pub fn sum_income(&self, translator: &mut Translator, range: DateRange) -> Result<Vec<Decimal>, MissingRate> {
        let mut amounts = vec![Decimal::ZERO; self.lines.len()];
        for (entity, movements) in self.scope.entities.iter().zip(&self.movements) {
            add_amounts(&mut amounts, translator.translate_income(entity.base_currency, movements, range)?);
        }
        Ok(amounts)
    }

    /// Debits less credits of each asset and liability line at `date`, by line index.
    pub fn sum_net_assets(&self, translator: &mut Translator, date: NaiveDate) -> Result<Vec<Decimal>, MissingRate> {
        let mut amounts = vec![Decimal::ZERO; self.lines.len()];
        for (entity, movements) in self.scope.entities.iter().zip(&self.movements) {
            add_amounts(&mut amounts, translator.translate_net_assets(entity.base_currency, movements, date)?);
        }
        Ok(amounts)
    }

    pub fn sum_position(&self, translator: &mut Translator, range: DateRange) -> Result<GroupPosition, MissingRate> {
        let mut balances = vec![Decimal::ZERO; self.lines.len()];
        let (mut prior_earnings, mut reserve) = (Decimal::ZERO, Decimal::ZERO);
        for (entity, movements) in self.scope.entities.iter().zip(&self.movements) {
            let position = translator.translate_position(entity.base_currency, movements, range)?;
            add_amounts(&mut balances, position.balances);
            prior_earnings -= position.prior_earnings;
            reserve += position.reserve.get_total();
        }
        let earnings = self.sum_net_income(&balances);
        Ok(GroupPosition { balances, prior_earnings, earnings, reserve })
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
        DateRange { from: self.movements.iter().flatten().map(|movement| movement.date).fold(to, NaiveDate::min), to }
    }

    pub fn get_ledger_drill_down(&self, account: LineAccount) -> DrillDown {
        DrillDown::Ledger { entity_id: self.scope.entities[account.entity_index].id, account_id: account.account_id }
    }
}

fn add_amounts(totals: &mut [Decimal], amounts: impl IntoIterator<Item = (usize, Decimal)>) {
    for (line_index, amount) in amounts {
        totals[line_index] += amount;
    }
}
