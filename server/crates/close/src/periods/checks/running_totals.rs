use std::{collections::HashMap, hash::Hash};

use ledgerspan_domain::calendar::Month;
use rust_decimal::Decimal;

/// Changes by month, from which the balance at any month's end follows.
pub struct RunningTotals<Key>(HashMap<Key, Vec<(Month, Decimal)>>);

impl<Key: Eq + Hash> RunningTotals<Key> {
    pub fn get_total(&self, key: &Key, through: Month) -> Decimal {
        let changes = self.0.get(key).into_iter().flatten();
        changes.filter(|(month, _)| *month <= through).map(|(_, amount)| amount).sum()
    }
}

impl<Key: Eq + Hash> FromIterator<(Key, Month, Decimal)> for RunningTotals<Key> {
    fn from_iter<Changes: IntoIterator<Item = (Key, Month, Decimal)>>(changes: Changes) -> Self {
        let mut totals: HashMap<Key, Vec<_>> = HashMap::new();
        for (key, month, amount) in changes {
            totals.entry(key).or_default().push((month, amount));
        }
        Self(totals)
    }
}
