//! Finds the record that a cell names.

use std::collections::HashMap;

use ledgerspan_books::accounts::Account;
use ledgerspan_domain::parsing::{
    number::{DecimalSeparator, parse_number},
    text::normalize_name,
};
use uuid::Uuid;

use super::table::quote;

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
    /// Also finds an account by its label, such as `6110 Rent`, which is how exports write it.
    pub fn from_accounts(accounts: &[Account]) -> Self {
        let mut lookup = Self::default();
        for account in accounts {
            lookup.insert(account.id, Some(&account.code), &account.name);
            lookup.insert(account.id, None, &account.format_label());
        }
        lookup
    }

    /// The error is the cause to show beside the row.
    pub fn find_account(&self, text: &str) -> Result<Uuid, String> {
        match self.find(text) {
            Some(Match::One(id)) => Ok(id),
            Some(Match::Several) => Err(format!("Several accounts are named {}. Use the code instead.", quote(text))),
            None => Err(format!("There is no account {}. Add or import it first, or correct the code.", quote(text))),
        }
    }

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

    pub fn find_by_code(&self, code: &str) -> Option<Match> {
        self.by_code.get(&normalize_name(code)).copied()
    }

    /// A code wins over a name.
    pub fn find(&self, text: &str) -> Option<Match> {
        self.by_exact_code.get(text).map(|id| Match::One(*id)).or_else(|| {
            let key = normalize_name(text);
            let find_ungrouped_code = || self.by_code.get(&ungroup_digits(text)?);
            self.by_code.get(&key).or_else(|| self.by_name.get(&key)).or_else(find_ungrouped_code).copied()
        })
    }
}

/// A spreadsheet that formats a column of codes as numbers saves `61010` as `61,010`.
pub fn ungroup_digits(text: &str) -> Option<String> {
    let digits = text.replace([',', '.', ' '], "");
    let is_grouped = |separator| parse_number(text, separator).is_some_and(|number| number.value.to_string() == digits);
    let is_whole_number = digits.bytes().all(|byte| byte.is_ascii_digit());
    (is_whole_number && DecimalSeparator::ALL.into_iter().any(is_grouped)).then_some(digits)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn create_lookup() -> RecordLookup {
        let mut lookup = RecordLookup::default();
        lookup.insert(Uuid::from_u128(1), Some("61010"), "Rent");
        lookup.insert(Uuid::from_u128(2), Some("61020"), "RENT");
        lookup
    }

    #[test]
    fn finds_a_code_with_thousands_marks() {
        assert_eq!(create_lookup().find("61,010"), Some(Match::One(Uuid::from_u128(1))));
    }

    #[test]
    fn does_not_read_a_sub_code_as_thousands() {
        assert_eq!(create_lookup().find("610.10"), None);
    }

    #[test]
    fn a_shared_name_matches_several() {
        assert_eq!(create_lookup().find("rent"), Some(Match::Several));
    }
}
