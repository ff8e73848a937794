//! What the books must hold, worked out from the acknowledged requests alone.

use std::collections::{BTreeMap, HashMap};

use rust_decimal::{Decimal, RoundingStrategy};

use super::company::Entity;

/// The key of the product's quantity on hand, beside the account codes.
pub const STOCK: &str = "stock";

/// A change to an account's balance, or to `STOCK`.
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
    pub records: Vec<Record>,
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

    fn add_changes(&mut self, effects: &[Effect], sign: Decimal) {
        for effect in effects {
            *self.balances.entry((effect.entity_id.clone(), effect.key)).or_default() += sign * effect.change;
        }
    }
}
