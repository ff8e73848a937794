//! Tells the new lines of a file from those that an earlier file had.

use std::{collections::HashMap, hash::Hash};

use super::StatementLine;
use crate::parsing::text::normalize_keyword;

/// Bounds the search among stored lines that have one date, amount and description.
const MAX_COMPARED_COUNT: usize = 100;

/// For each of `file_lines`, whether it is new. A stored line accounts for one file line of the same date and amount:
/// first one with the bank's same identifier, and otherwise one with the same description. Lines whose references or
/// identifiers contradict each other are never the same.
pub fn mark_new_lines(stored_lines: &[StatementLine], file_lines: &[StatementLine]) -> Vec<bool> {
    let get_text_key = |line: &StatementLine| (line.date, line.amount, compact_text(&line.description));
    let mut pairing = Pairing { is_new: vec![true; file_lines.len()], is_paired: vec![false; stored_lines.len()] };
    pairing.pair_lines(stored_lines, file_lines, |line| Some((line.date, line.amount, line.external_id.clone()?)));
    pairing.pair_lines(stored_lines, file_lines, |line| Some((get_text_key(line), line.reference.clone()?)));
    pairing.pair_lines(stored_lines, file_lines, |line| Some(get_text_key(line)));
    pairing.is_new
}

fn compact_text(text: &str) -> String {
    normalize_keyword(text).replace(' ', "")
}

fn can_be_same(first: &StatementLine, second: &StatementLine) -> bool {
    // A spreadsheet drops the leading zeros of a number.
    let normalize_code = |code: &String| compact_text(code).trim_start_matches('0').to_owned();
    [(&first.reference, &second.reference), (&first.external_id, &second.external_id)].into_iter().all(|codes| {
        match codes {
            (Some(first), Some(second)) => normalize_code(first) == normalize_code(second),
            _ => true,
        }
    })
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
            let Some(indexes) = get_key(line).and_then(|key| stored_indexes.get_mut(&key)) else { continue };
            if let Some(position) =
                indexes.iter().take(MAX_COMPARED_COUNT).position(|index| can_be_same(&stored_lines[*index], line))
            {
                *is_new = false;
                self.is_paired[indexes.swap_remove(position)] = true;
            }
        }
    }
}
