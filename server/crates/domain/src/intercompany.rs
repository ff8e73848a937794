//! Matching the two sides of the balances between entities.

use std::{
    collections::{HashMap, VecDeque},
    hash::Hash,
};

use chrono::NaiveDate;
use rust_decimal::Decimal;

/// A journal line between two entities, in the currency that their lines share. `amount` is positive for a debit.
#[derive(Clone, Copy, Debug)]
pub struct Posting {
    pub date: NaiveDate,
    pub amount: Decimal,
}

/// The ascending indexes of the `postings` that no opposite posting cancels. None remain if all sum to zero.
///
/// Postings of one date cancel first, so that the month that a recurring charge lacks is the one that remains.
pub fn find_unmatched_indexes(postings: &[Posting]) -> Vec<usize> {
    if postings.iter().map(|posting| posting.amount).sum::<Decimal>().is_zero() {
        return Vec::new();
    }
    let indexes = cancel_opposites(postings, (0..postings.len()).collect(), |posting| posting.date);
    cancel_opposites(postings, indexes, |_| ())
}

/// Removes from `indexes` each pair of opposite amounts that has the same key, the earliest first.
fn cancel_opposites<Key: Eq + Hash>(
    postings: &[Posting],
    indexes: Vec<usize>,
    get_key: impl Fn(&Posting) -> Key,
) -> Vec<usize> {
    let mut open_indexes: HashMap<(Key, Decimal), VecDeque<usize>> = HashMap::new();
    for index in indexes {
        let posting = &postings[index];
        let opposite_index = open_indexes.get_mut(&(get_key(posting), -posting.amount)).and_then(VecDeque::pop_front);
        if opposite_index.is_none() {
            open_indexes.entry((get_key(posting), posting.amount)).or_default().push_back(index);
        }
    }
    let mut remaining_indexes: Vec<usize> = open_indexes.into_values().flatten().collect();
    remaining_indexes.sort_unstable();
    remaining_indexes
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_in(postings: &[(&str, i32)]) -> Vec<usize> {
        let build = |(date, amount): &(&str, i32)| Posting { date: date.parse().unwrap(), amount: (*amount).into() };
        find_unmatched_indexes(&postings.iter().map(build).collect::<Vec<_>>())
    }

    #[test]
    fn opposite_amounts_cancel_across_dates() {
        assert_eq!(find_in(&[("2026-01-30", 100), ("2026-02-02", -100), ("2026-02-05", 40)]), [2]);
    }

    #[test]
    fn the_month_that_a_recurring_charge_lacks_remains() {
        assert_eq!(find_in(&[("2026-01-31", 100), ("2026-02-28", 100), ("2026-02-28", -100)]), [0]);
    }

    #[test]
    fn postings_that_sum_to_zero_are_matched() {
        assert!(find_in(&[("2026-01-31", 60), ("2026-02-28", 40), ("2026-03-05", -100)]).is_empty());
    }
}
