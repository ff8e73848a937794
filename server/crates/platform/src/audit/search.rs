//! The words by which the log's text search finds an event.

use std::collections::BTreeSet;

use chrono::{DateTime, NaiveDate};
use serde_json::Value;
use uuid::Uuid;

use super::RESTRICTED_FIELDS;

/// Bounds the index work for a document of a thousand lines.
const MAX_TERM_COUNT: usize = 300;
/// Longer words are digests rather than language.
const MAX_WORD_LENGTH: usize = 40;

/// Lower-case runs of letters and digits. A comma between digits is dropped, so that `4,650` finds `4650.00`.
pub fn split_words(text: &str) -> Vec<String> {
    let mut words = vec![String::new()];
    let mut characters = text.chars().peekable();
    let mut follows_digit = false;
    while let Some(character) = characters.next() {
        let is_group_separator =
            character == ',' && follows_digit && characters.peek().is_some_and(char::is_ascii_digit);
        match words.last_mut() {
            Some(word) if character.is_alphanumeric() => word.extend(character.to_lowercase()),
            _ if is_group_separator => {}
            _ => words.push(String::new()),
        }
        follows_digit = character.is_ascii_digit();
    }
    words.retain(|word| !word.is_empty() && word.chars().count() <= MAX_WORD_LENGTH);
    words
}

#[derive(Debug, Default)]
pub struct SearchTerms(BTreeSet<String>);

impl SearchTerms {
    pub fn add_text(&mut self, text: &str) {
        let free_count = MAX_TERM_COUNT.saturating_sub(self.0.len());
        self.0.extend(split_words(text).into_iter().take(free_count));
    }

    /// Adds the record's own fields before those of its line items.
    pub fn add_snapshot(&mut self, value: &Value) {
        match value {
            Value::String(text) if !is_id_or_date(text) => self.add_text(text),
            Value::Array(items) => items.iter().for_each(|item| self.add_snapshot(item)),
            Value::Object(fields) => {
                let is_searchable = |key: &str| RESTRICTED_FIELDS.iter().all(|(field, _)| *field != key);
                let (lists, others): (Vec<_>, Vec<_>) =
                    fields.iter().filter(|(key, _)| is_searchable(key)).partition(|(_, value)| value.is_array());
                others.into_iter().chain(lists).for_each(|(_, value)| self.add_snapshot(value));
            }
            _ => {}
        }
    }

    /// The terms, separated by spaces.
    pub fn join(&self) -> String {
        self.0.iter().map(String::as_str).collect::<Vec<_>>().join(" ")
    }
}

fn is_id_or_date(text: &str) -> bool {
    Uuid::try_parse(text).is_ok() || text.parse::<NaiveDate>().is_ok() || DateTime::parse_from_rfc3339(text).is_ok()
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    #[test]
    fn split_words_joins_digit_groups() {
        assert_eq!(split_words("INV-2318, Müller: 4,650.00"), ["inv", "2318", "müller", "4650", "00"]);
    }

    #[test]
    fn restricted_fields_are_not_searchable() {
        let mut terms = SearchTerms::default();
        terms.add_snapshot(&json!({"memo": "Survey", "lines": [{"costRate": "85"}]}));
        assert_eq!(terms.join(), "survey");
    }
}
