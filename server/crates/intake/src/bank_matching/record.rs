//! A record that a bank line can stand for, as the API shows it and as the matcher reads it.

use chrono::NaiveDate;
use ledgerspan_domain::{
    bank_matching::{CandidateKeys, MatchCandidate, MatchKind},
    currency::Currency,
    parsing::text::normalize_keyword,
};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchRecord {
    /// The ID of the journal line, document, spend request or rule.
    pub id: Uuid,
    pub kind: MatchKind,
    /// The record's number, or a rule's phrase.
    pub label: String,
    /// The party, the payee or the memo; for a rule, its account.
    pub name: String,
    pub date: NaiveDate,
    /// What is open, positive for money in.
    pub amount: Decimal,
    pub currency: Currency,
    #[serde(skip)]
    pub party_id: Option<Uuid>,
    /// Other numbers that a bank's description may quote.
    #[serde(skip)]
    pub references: Vec<String>,
}

pub struct PreparedRecord {
    pub record: MatchRecord,
    pub candidate: MatchCandidate,
    /// From `normalize_keyword`.
    pub search_text: String,
}

impl PreparedRecord {
    pub fn new(record: MatchRecord, account_currency: Currency) -> Self {
        let references = record.references.iter().chain([&record.label]).map(String::as_str);
        let candidate = MatchCandidate {
            kind: record.kind,
            date: record.date,
            amount: record.amount,
            is_foreign: record.currency != account_currency,
            keys: CandidateKeys::new(references, &record.name),
            party_id: record.party_id,
        };
        let text = format!("{} {} {} {}", record.label, record.name, record.references.join(" "), record.amount);
        Self { record, candidate, search_text: normalize_keyword(&text) }
    }
}
