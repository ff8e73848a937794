//! Tells the new lines of a file from those that an earlier file had.

use std::{collections::HashMap, hash::Hash};

use super::StatementLine;
use crate::parsing::text::normalize_keyword;

/// For each of `file_lines`, whether it is new. A stored line accounts for one file line of the same date and amount:
/// first one with the bank's same identifier, and otherwise one with the same description.
pub fn mark_new_lines(stored_lines: &[StatementLine], file_lines: &[StatementLine]) -> Vec<bool> {
    let mut pairing = Pairing { is_new: vec![true; file_lines.len()], is_paired: vec![false; stored_lines.len()] };
    pairing.pair_lines(stored_lines, file_lines, |line| Some((line.date, line.amount, line.external_id.clone()?)));
    pairing.pair_lines(stored_lines, file_lines, |line| {
        Some((line.date, line.amount, normalize_keyword(&line.description).replace(' ', "")))
    });
    pairing.is_new
}

struct Pairing {
    /// By index of the file's lines.
    is_new: Vec<bool>,
    /// By index of the stored lines.
    is_paired: Vec<bool>,
}

impl Pairing {
    fn pair_lines<Key: Eq + Hash>(
        &mut self,
        stored_lines: &[StatementLine],
        file_lines: &[StatementLine],
        get_key: impl Fn(&StatementLine) -> Option<Key>,
    ) {
        let mut stored_indexes: HashMap<Key, Vec<usize>> = HashMap::new();
        for (index, line) in stored_lines.iter().enumerate().filter(|(index, _)| !self.is_paired[*index]) {
            if let Some(key) = get_key(line) {
                stored_indexes.entry(key).or_default().push(index);
            }
        }
        for (line, is_new) in file_lines.iter().zip(&mut self.is_new).filter(|(_, is_new)| **is_new) {
            if let Some(index) = get_key(line).and_then(|key| stored_indexes.get_mut(&key)?.pop()) {
                *is_new = false;
                self.is_paired[index] = true;
            }
        }
    }
}
