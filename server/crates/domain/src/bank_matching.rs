//! Suggests which records of the books the lines of a bank statement stand for.
//!
//! A line looks at a bounded number of records, found through hash indexes, so the work grows with the line count.

mod index;
mod keywords;
mod matcher;
mod subsets;
#[cfg(test)]
mod tests;

use chrono::NaiveDate;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::{
    keywords::{CandidateKeys, contains_phrase},
    matcher::{get_candidate_range, suggest_matches},
};

pub struct MatchLine<'a> {
    pub date: NaiveDate,
    /// Positive for money in.
    pub amount: Decimal,
    /// The description and the reference.
    pub text: &'a str,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum MatchKind {
    /// A posted journal line on the bank's ledger account.
    Ledger,
    /// An open invoice, bill or credit.
    Document,
    /// An approved reimbursement that is not paid yet.
    Reimbursement,
    /// A company-paid expense that waits for approval.
    Expense,
    /// A bank rule. It is never a candidate.
    Rule,
}

impl MatchKind {
    /// Whether the record is dated when the money moved, as opposed to being a debt that is paid on any later date.
    fn is_movement(self) -> bool {
        matches!(self, Self::Ledger | Self::Expense)
    }
}

pub struct MatchCandidate {
    pub kind: MatchKind,
    pub date: NaiveDate,
    /// Positive for money in.
    pub amount: Decimal,
    /// A record in another currency than the account is found only by its reference.
    pub is_foreign: bool,
    pub keys: CandidateKeys,
    /// Debts are paid together only when they have the same party.
    pub party_id: Option<Uuid>,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MatchReason {
    Amount,
    /// Several records or lines add up to the amount.
    Sum,
    /// The line pays a part of the document, or more than it, or in another currency.
    OtherAmount,
    Reference,
    Name,
    SameDate,
    NearDate,
    Rule,
}

#[derive(Clone, Debug, PartialEq)]
pub struct Suggestion {
    /// The other lines that are matched together with this one.
    pub other_line_indexes: Vec<usize>,
    pub candidate_indexes: Vec<usize>,
    pub reasons: Vec<MatchReason>,
    /// Whether it can be accepted unseen. Only a line's first suggestion can be.
    pub is_unambiguous: bool,
}

impl Suggestion {
    fn new(candidate_indexes: Vec<usize>, reasons: Vec<MatchReason>) -> Self {
        Self { other_line_indexes: Vec::new(), candidate_indexes, reasons, is_unambiguous: false }
    }

    /// The number of days apart does not count: of two records that differ only in it, either can be right.
    fn get_score(&self) -> u8 {
        let get_weight = |reason: &MatchReason| match reason {
            MatchReason::Reference => 4,
            MatchReason::Name => 2,
            MatchReason::SameDate | MatchReason::NearDate => 1,
            _ => 0,
        };
        self.reasons.iter().map(get_weight).sum()
    }

    fn has_reason(&self, reason: MatchReason) -> bool {
        self.reasons.contains(&reason)
    }

    fn is_near(&self) -> bool {
        self.has_reason(MatchReason::SameDate) || self.has_reason(MatchReason::NearDate)
    }
}
