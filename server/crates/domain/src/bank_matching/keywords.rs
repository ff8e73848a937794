//! Recognizes references and names in a bank's description.

use std::collections::BTreeSet;

use crate::parsing::text::normalize_keyword;

const MIN_KEY_LENGTH: usize = 3;
const MAX_WORD_COUNT: usize = 120;
/// A reference such as `INV-2026-0042` has this many words.
const MAX_REFERENCE_WORD_COUNT: usize = 3;
const GENERIC_WORDS: [&str; 20] = [
    "the", "and", "for", "from", "inc", "llc", "llp", "ltd", "gmbh", "sarl", "corp", "company", "limited", "payment",
    "transfer", "deposit", "invoice", "bank", "card", "paid",
];

/// What identifies a candidate in a description.
pub struct CandidateKeys {
    pub(super) references: Vec<String>,
    /// The first two distinctive words.
    pub(super) name_words: Vec<String>,
}

impl CandidateKeys {
    /// `name` is the party's name, or else the memo.
    pub fn new<'a>(references: impl IntoIterator<Item = &'a str>, name: &str) -> Self {
        let references = references.into_iter().map(|reference| normalize_keyword(reference).replace(' ', ""));
        let name = normalize_keyword(name);
        Self {
            references: references.filter(|reference| is_reference(reference)).collect(),
            name_words: name.split(' ').filter(|word| is_name_word(word)).take(2).map(str::to_owned).collect(),
        }
    }
}

/// What a line's description can refer to.
pub struct Keywords {
    pub references: BTreeSet<String>,
    pub name_words: BTreeSet<String>,
}

impl Keywords {
    pub fn new(text: &str) -> Self {
        let text = normalize_keyword(text);
        let words: Vec<&str> = text.split(' ').take(MAX_WORD_COUNT).collect();
        let phrases = (1..=MAX_REFERENCE_WORD_COUNT).flat_map(|length| words.windows(length).map(<[&str]>::concat));
        Self {
            references: phrases.filter(|phrase| is_reference(phrase)).collect(),
            name_words: words.iter().filter(|word| is_name_word(word)).map(|word| (*word).to_owned()).collect(),
        }
    }

    pub fn has_reference(&self, keys: &CandidateKeys) -> bool {
        keys.references.iter().any(|reference| self.references.contains(reference))
    }

    /// Banks cut names short, so the second word can be incomplete.
    pub fn has_name(&self, keys: &CandidateKeys) -> bool {
        let has_start_of = |word: &String| self.name_words.iter().any(|own_word| word.starts_with(own_word));
        keys.name_words.first().is_some_and(|word| self.name_words.contains(word))
            && keys.name_words.get(1).is_none_or(has_start_of)
    }
}

/// Whether a word of `text` starts `phrase`. Both come from `normalize_keyword`.
pub fn contains_phrase(text: &str, phrase: &str) -> bool {
    text.match_indices(phrase).any(|(index, _)| index == 0 || text[..index].ends_with(' '))
}

fn is_reference(text: &str) -> bool {
    text.len() >= MIN_KEY_LENGTH && text.contains(|character: char| character.is_ascii_digit())
}

fn is_name_word(word: &str) -> bool {
    word.len() >= MIN_KEY_LENGTH && word.starts_with(char::is_alphabetic) && !GENERIC_WORDS.contains(&word)
}
