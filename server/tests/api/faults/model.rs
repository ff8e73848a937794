//! What the books must hold, worked out from the acknowledged requests alone.

use std::collections::{BTreeMap, HashMap};

use chrono::NaiveDate;
use rust_decimal::{Decimal, RoundingStrategy};

use super::company::Entity;

// The keys of the model's other figures, beside the account codes.
pub const STOCK: &str = "stock";
pub const RENT_BUDGET: &str = "rent budget";
pub const SALES_BUDGET: &str = "sales budget";
/// The statement balance of the savings account's latest finished reconciliation.
pub const RECONCILED_BALANCE: &str = "reconciled balance";

/// A change to an account's balance, or to another figure.
#[derive(Clone)]
pub struct Effect {
    entity_id: String,
    key: &'static str,
    change: Decimal,
}

/// A posted record, which any member may void.
#[derive(Clone)]
pub struct Record {
    pub path: String,
    pub effects: Vec<Effect>,
}

#[derive(Default)]
pub struct Model {
    balances: HashMap<(String, &'static str), Decimal>,
    /// The dates and amounts of the savings account's matched statement lines, by entity ID.
    matched_lines: HashMap<String, Vec<(NaiveDate, Decimal)>>,
    pub records: Vec<Record>,
    pub attachment_count: usize,
    pub request_count: usize,
    /// How often each scenario ran to its end.
    pub completion_counts: BTreeMap<String, usize>,
}

impl Entity {
    pub fn build_effect(&self, key: &'static str, change: Decimal) -> Effect {
        let change = change.round_dp_with_strategy(2, RoundingStrategy::MidpointAwayFromZero);
        Effect { entity_id: self.books.entity_id.clone(), key, change }
    }
}

impl Model {
    pub fn apply_effects(&mut self, effects: &[Effect]) {
        self.add_changes(effects, Decimal::ONE);
    }

    pub fn reverse_effects(&mut self, effects: &[Effect]) {
        self.add_changes(effects, Decimal::NEGATIVE_ONE);
    }

    pub fn add_record(&mut self, path: String, effects: Vec<Effect>) {
        self.apply_effects(&effects);
        self.records.push(Record { path, effects });
    }

    pub fn get_balance(&self, entity: &Entity, key: &'static str) -> Decimal {
        self.balances.get(&(entity.books.entity_id.clone(), key)).copied().unwrap_or_default()
    }

    pub fn set_balance(&mut self, entity: &Entity, key: &'static str, balance: Decimal) {
        self.balances.insert((entity.books.entity_id.clone(), key), balance);
    }

    pub fn add_matched_line(&mut self, entity: &Entity, date: NaiveDate, amount: Decimal) {
        self.matched_lines.entry(entity.books.entity_id.clone()).or_default().push((date, amount));
    }

    pub fn sum_matched_lines(&self, entity: &Entity, last_date: NaiveDate) -> Decimal {
        let lines = self.matched_lines.get(&entity.books.entity_id).into_iter().flatten();
        lines.filter(|(date, _)| *date <= last_date).map(|(_, amount)| amount).sum()
    }

    fn add_changes(&mut self, effects: &[Effect], sign: Decimal) {
        for effect in effects {
            *self.balances.entry((effect.entity_id.clone(), effect.key)).or_default() += sign * effect.change;
        }
    }
}
