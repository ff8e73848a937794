//! The transactions that moved an account most.

use std::{
    cmp::Reverse,
    collections::{BTreeMap, HashMap},
};

use rust_decimal::Decimal;
use uuid::Uuid;

use super::Posting;
use crate::currency::Currency;

const MAX_TRANSACTION_COUNT: usize = 8;

#[derive(Debug, PartialEq)]
pub struct TransactionEffect {
    /// The index of the transaction's first posting.
    pub posting_index: usize,
    /// Negative for an ordinary transaction of the prior period.
    pub change: Decimal,
}

/// The largest effect first. Two transactions that cancel out, such as the same rent in both periods or an entry and
/// its reversal, explain nothing and are left out.
pub fn list_top_transactions(postings: &[Posting], currency: Currency) -> Vec<TransactionEffect> {
    let mut transactions: BTreeMap<(Uuid, bool), (TransactionEffect, Decimal)> = BTreeMap::new();
    for (posting_index, posting) in postings.iter().enumerate() {
        let (effect, currency_change) = (transactions.entry((posting.transaction_id, posting.is_prior)))
            .or_insert((TransactionEffect { posting_index, change: Decimal::ZERO }, Decimal::ZERO));
        effect.change += posting.to_change(posting.amount);
        *currency_change += posting.to_change(posting.currency_amount);
    }

    let mut unpaired: HashMap<_, Vec<TransactionEffect>> = HashMap::new();
    for (effect, currency_change) in transactions.into_values() {
        let posting = &postings[effect.posting_index];
        let get_key = |change: Decimal| (posting.subjects.first(), posting.currency, change);
        let opposite = unpaired.get_mut(&get_key(-currency_change)).filter(|_| !currency_change.is_zero());
        if opposite.and_then(Vec::pop).is_none() {
            let change = currency.round(effect.change);
            unpaired.entry(get_key(currency_change)).or_default().push(TransactionEffect { change, ..effect });
        }
    }

    let mut effects: Vec<_> = unpaired.into_values().flatten().filter(|effect| !effect.change.is_zero()).collect();
    effects.sort_by_key(|effect| (Reverse(effect.change.abs()), effect.posting_index));
    effects.truncate(MAX_TRANSACTION_COUNT);
    effects
}
