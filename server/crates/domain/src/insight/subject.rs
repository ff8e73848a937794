//! Journal lines, and the records or descriptions that they are attributed to.

use std::rc::Rc;

use rust_decimal::Decimal;
use uuid::Uuid;

use crate::currency::Currency;

const MAX_DESCRIPTION_LENGTH: usize = 60;
const TRAILING_PREPOSITIONS: [&str; 5] = [" for", " of", " in", " to", " on"];

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub enum SubjectKind {
    Customer,
    Vendor,
    Job,
    Product,
    /// A memo, which identifies a line that names no record.
    Description,
}

#[derive(Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct Subject {
    pub kind: SubjectKind,
    pub name: String,
    /// Records of several entities with one code are one subject. A description has none.
    pub record_ids: Vec<Uuid>,
}

impl Subject {
    /// Keeps the longest run of words without a month or a number, so that "Payroll, May" and "Payroll, June" are one
    /// subject. The name is a substring of `memo`.
    pub fn from_memo(memo: &str) -> Option<Self> {
        let words: Vec<&str> = memo.split_inclusive(char::is_whitespace).collect();
        let runs = words.split(|word| is_period_word(word)).map(|run| trim_description(&run.concat()).to_owned());
        let longest_run = runs.max_by_key(String::len).filter(|run| !run.is_empty())?;
        let name = longest_run.chars().take(MAX_DESCRIPTION_LENGTH).collect();
        Some(Self { kind: SubjectKind::Description, name, record_ids: Vec::new() })
    }
}

fn is_period_word(word: &str) -> bool {
    let letters = word.trim_matches(|character: char| !character.is_alphabetic());
    word.contains(char::is_numeric) || letters.parse::<chrono::Month>().is_ok()
}

fn trim_description(text: &str) -> &str {
    let text = text.trim_matches(|character: char| character.is_whitespace() || ",:;-–—".contains(character));
    TRAILING_PREPOSITIONS.iter().find_map(|preposition| text.strip_suffix(preposition)).unwrap_or(text)
}

/// A journal line of the period or of the prior period.
#[derive(Clone, Debug)]
pub struct Posting {
    pub transaction_id: Uuid,
    pub is_prior: bool,
    /// The currency in which the line was entered.
    pub currency: Currency,
    pub currency_amount: Decimal,
    /// In the report's currency, unrounded.
    pub amount: Decimal,
    pub subjects: Vec<Rc<Subject>>,
}

impl Posting {
    /// The subject of the first of `kinds` that this line has.
    pub fn find_subject(&self, kinds: &[SubjectKind]) -> Option<&Rc<Subject>> {
        kinds.iter().find_map(|kind| self.subjects.iter().find(|subject| subject.kind == *kind))
    }

    /// What `amount`, as a part of this line, adds to the change between the periods.
    pub fn to_change(&self, amount: Decimal) -> Decimal {
        if self.is_prior { -amount } else { amount }
    }
}
