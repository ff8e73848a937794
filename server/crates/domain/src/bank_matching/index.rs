//! Finds the few candidates that are worth comparing with a line.

use std::hash::Hash;

use chrono::NaiveDate;
use foldhash::{HashMap, HashSet};
use rust_decimal::Decimal;

use super::{MatchCandidate, MatchLine, keywords::Keywords};

/// A lookup gives this many items up to a date, and as many after it.
const NEIGHBOR_COUNT: usize = 6;

/// Item indexes by key, in date order.
pub struct DateIndex<Key>(HashMap<Key, Vec<(NaiveDate, usize)>>);

impl<Key: Eq + Hash> DateIndex<Key> {
    pub fn new(items: impl Iterator<Item = (Key, NaiveDate, usize)>) -> Self {
        let mut buckets: HashMap<Key, Vec<(NaiveDate, usize)>> = HashMap::default();
        for (key, date, index) in items {
            buckets.entry(key).or_default().push((date, index));
        }
        buckets.values_mut().for_each(|bucket| bucket.sort_unstable());
        Self(buckets)
    }

    pub fn list_nearest(&self, key: &Key, date: NaiveDate) -> Vec<usize> {
        let Some(bucket) = self.0.get(key) else { return Vec::new() };
        let position = bucket.partition_point(|(item_date, _)| *item_date <= date);
        let neighbors = &bucket[position.saturating_sub(NEIGHBOR_COUNT)..bucket.len().min(position + NEIGHBOR_COUNT)];
        neighbors.iter().map(|(_, index)| *index).collect()
    }
}

pub struct CandidateIndex {
    /// Keyed by the amount, whether the candidate is a movement, and one of its keywords or the empty text.
    by_amount: DateIndex<(Decimal, bool, String)>,
    by_reference: DateIndex<String>,
    by_name: DateIndex<String>,
}

impl CandidateIndex {
    /// It holds only the keys that one of `lines` can look up. `line_keywords` has the keywords of each line.
    pub fn new(candidates: &[&MatchCandidate], lines: &[MatchLine], line_keywords: &[Keywords]) -> Self {
        let amounts: HashSet<Decimal> = lines.iter().map(|line| line.amount).collect();
        let words: HashSet<&String> =
            line_keywords.iter().flat_map(|keywords| keywords.references.iter().chain(&keywords.name_words)).collect();
        let (mut by_amount, mut by_reference, mut by_name) = (Vec::new(), Vec::new(), Vec::new());
        for (index, candidate) in candidates.iter().enumerate() {
            let name_word = candidate.keys.name_words.first().filter(|word| words.contains(word));
            let references = candidate.keys.references.iter().filter(|reference| words.contains(reference));
            by_reference.extend(references.clone().map(|reference| (reference.clone(), candidate.date, index)));
            by_name.extend(name_word.map(|word| (word.clone(), candidate.date, index)));
            if !candidate.is_foreign && amounts.contains(&candidate.amount) {
                let keywords = references.chain(name_word).cloned().chain([String::new()]);
                let build_key = |keyword| (candidate.amount, candidate.kind.is_movement(), keyword);
                by_amount.extend(keywords.map(|keyword| (build_key(keyword), candidate.date, index)));
            }
        }
        Self {
            by_amount: DateIndex::new(by_amount.into_iter()),
            by_reference: DateIndex::new(by_reference.into_iter()),
            by_name: DateIndex::new(by_name.into_iter()),
        }
    }

    pub fn list_by_amount(&self, line: &MatchLine, keywords: &Keywords) -> Vec<usize> {
        let mut indexes = Vec::new();
        for is_movement in [true, false] {
            let list_nearest =
                |keyword: &str| self.by_amount.list_nearest(&(line.amount, is_movement, keyword.to_owned()), line.date);
            let nearest_indexes = list_nearest("");
            // A shorter list holds every candidate of the amount.
            if nearest_indexes.len() >= NEIGHBOR_COUNT {
                indexes
                    .extend(keywords.references.iter().chain(&keywords.name_words).flat_map(|word| list_nearest(word)));
            }
            indexes.extend(nearest_indexes);
        }
        indexes
    }

    pub fn list_by_reference(&self, line: &MatchLine, keywords: &Keywords) -> Vec<usize> {
        keywords.references.iter().flat_map(|reference| self.by_reference.list_nearest(reference, line.date)).collect()
    }

    /// By the first word of the name only.
    pub fn list_by_name(&self, line: &MatchLine, keywords: &Keywords) -> Vec<usize> {
        keywords.name_words.iter().flat_map(|word| self.by_name.list_nearest(word, line.date)).collect()
    }
}
