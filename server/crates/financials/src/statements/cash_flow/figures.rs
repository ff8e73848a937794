//! The statement's figures for one range, in the report's currency.

use std::collections::BTreeMap;

use chrono::Days;
use ledgerspan_domain::{
    calendar::{DateRange, Month},
    currency::Currency,
    fx::RateTable,
    translation::{MissingRate, RateTime, Translator},
};
use rust_decimal::Decimal;

use super::flows::{Flows, Item, PartFlows};
use crate::statements::books::Books;

pub struct CashBooks<'a> {
    /// Has only the earnings, from which net income comes as it does in Profit & Loss.
    pub books: Books<'a>,
    pub flows: Flows,
    pub rate_table: RateTable,
}

#[derive(Default)]
pub struct Figures {
    pub items: BTreeMap<Item, Decimal>,
    pub opening_cash: Decimal,
    pub closing_cash: Decimal,
}

impl Figures {
    pub fn get_amount(&self, item: Item) -> Decimal {
        self.items.get(&item).copied().unwrap_or_default()
    }

    fn add_amount(&mut self, item: Item, amount: Decimal) {
        *self.items.entry(item).or_default() += amount;
    }
}

impl CashBooks<'_> {
    pub fn create_translator(&self) -> Translator<'_> {
        Translator::new(&self.rate_table, self.books.scope.currency)
    }

    pub fn sum_figures(&self, translator: &mut Translator, range: DateRange) -> Result<Figures, MissingRate> {
        let mut total = Figures::default();
        for part in self.list_parts(translator, range)? {
            part.items.into_iter().for_each(|(item, amount)| total.add_amount(item, amount));
            total.opening_cash += part.opening_cash;
            total.closing_cash += part.closing_cash;
        }
        Ok(total)
    }

    /// Each entity, then the eliminations, then the adjustments.
    pub fn list_parts(&self, translator: &mut Translator, range: DateRange) -> Result<Vec<Figures>, MissingRate> {
        let (books, scope) = (&self.books, self.books.scope);
        let income_parts = books.list_income_parts(&mut books.create_translator(), range)?;
        let net_incomes: Vec<Decimal> = income_parts.iter().map(|amounts| books.sum_net_income(amounts)).collect();
        let entity_count = scope.entities.len();

        let mut parts = Vec::new();
        for ((entity, flows), net_income) in scope.entities.iter().zip(&self.flows.entities).zip(&net_incomes) {
            let mut figures = translate_flows(translator, entity.base_currency, flows, range, *net_income)?;
            if entity.base_currency != scope.currency {
                // The opening cash and each month's flows, at the closing rate less at the rates that they are shown at.
                let flows: Decimal = figures.items.values().sum();
                figures.add_amount(Item::ExchangeEffect, figures.closing_cash - figures.opening_cash - flows);
            }
            parts.push(figures);
        }
        // Remeasuring the balances between entities changes net income, and moves no cash.
        let remeasurement = net_incomes[entity_count];
        let items = BTreeMap::from([(Item::NetIncome, remeasurement), (Item::Intercompany, -remeasurement)]);
        parts.push(Figures { items, ..Figures::default() });
        let adjusted_income = net_incomes[entity_count + 1];
        parts.push(translate_flows(translator, scope.currency, &self.flows.adjustments, range, adjusted_income)?);
        Ok(parts)
    }
}

/// Flows translate at their month's average rate, and cash at the rate of its date. `net_income` is translated already.
fn translate_flows(
    translator: &mut Translator,
    currency: Currency,
    flows: &PartFlows,
    range: DateRange,
    net_income: Decimal,
) -> Result<Figures, MissingRate> {
    let mut monthly_amounts: BTreeMap<(Month, Item), Decimal> = BTreeMap::new();
    for (date, item, amount) in flows.items.iter().filter(|(date, ..)| range.contains(*date)) {
        *monthly_amounts.entry((Month::containing(*date), *item)).or_default() += amount;
    }
    let mut figures = Figures {
        items: BTreeMap::from([(Item::NetIncome, net_income)]),
        opening_cash: translator.translate_net_assets(currency, &flows.cash, range.from - Days::new(1))?.values().sum(),
        closing_cash: translator.translate_net_assets(currency, &flows.cash, range.to)?.values().sum(),
    };
    for ((month, item), amount) in monthly_amounts {
        figures.add_amount(item, translator.translate_amount(amount, currency, RateTime::MonthlyAverage(month))?);
    }
    Ok(figures)
}
