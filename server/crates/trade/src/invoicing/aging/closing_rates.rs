use chrono::NaiveDate;
use ledgerspan_books::fx::load_rate_table;
use ledgerspan_domain::{
    calendar::{DateRange, format_date},
    currency::Currency,
    fx::{RateTable, ResolvedRate},
    translation::MissingRate,
};
use ledgerspan_platform::{access::Entity, error::ApiResult, transaction::ReadTransaction};
use ledgerspan_rendering::report::{Note, NoteKind, ReportScope};
use rust_decimal::Decimal;

/// The rates of one date from the base currency of each of a scope's entities to the scope's currency.
pub struct ClosingRates {
    pub date: NaiveDate,
    currency: Currency,
    table: RateTable,
}

impl ClosingRates {
    pub async fn load(tx: &mut ReadTransaction, scope: &ReportScope, date: NaiveDate) -> ApiResult<Self> {
        let mut currencies: Vec<Currency> = scope.entities.iter().map(|entity| entity.base_currency).collect();
        currencies.push(scope.currency);
        currencies.sort();
        currencies.dedup();
        let table = load_rate_table(tx, &currencies, DateRange { from: date, to: date }).await?;
        Ok(Self { date, currency: scope.currency, table })
    }

    pub fn get_rate(&self, entity: &Entity) -> Result<Decimal, MissingRate> {
        let missing_rate = MissingRate { base: entity.base_currency, quote: self.currency, date: self.date };
        self.find_rate(entity).map(|found| found.rate).ok_or(missing_rate)
    }

    /// A note if the rate of `entity` is that of an earlier date.
    pub(super) fn describe_prior_rate(&self, entity: &Entity) -> Option<Note> {
        let rate_date = format_date(self.find_rate(entity).filter(|found| found.is_prior)?.date);
        let text = format!("{} is translated at the {} rate of {rate_date}.", entity.name, entity.base_currency);
        Some(Note { kind: NoteKind::PriorRate, text })
    }

    fn find_rate(&self, entity: &Entity) -> Option<ResolvedRate> {
        self.table.find_rate(entity.base_currency, self.currency, self.date)
    }
}
