//! Finds the record that a cell names.

use std::collections::HashMap;

use ledgerspan_domain::parsing::text::normalize_name;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Match {
    One(Uuid),
    Several,
}

/// Records by code and by name, ignoring letter case and typography.
#[derive(Default)]
pub struct RecordLookup {
    by_exact_code: HashMap<String, Uuid>,
    by_code: HashMap<String, Match>,
    by_name: HashMap<String, Match>,
}

impl RecordLookup {
    pub fn insert(&mut self, id: Uuid, code: Option<&str>, name: &str) {
        let add_key = |matches: &mut HashMap<String, Match>, text: &str| {
            matches.entry(normalize_name(text)).and_modify(|found| *found = Match::Several).or_insert(Match::One(id));
        };
        add_key(&mut self.by_name, name);
        if let Some(code) = code {
            self.by_exact_code.insert(code.to_owned(), id);
            add_key(&mut self.by_code, code);
        }
    }

    /// A code wins over a name.
    pub fn find(&self, text: &str) -> Option<Match> {
        self.by_exact_code.get(text).map(|id| Match::One(*id)).or_else(|| {
            let key = normalize_name(text);
            self.by_code.get(&key).or_else(|| self.by_name.get(&key)).copied()
        })
    }
}
