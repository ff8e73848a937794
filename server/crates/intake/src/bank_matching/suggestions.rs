//! Runs the matcher and the rules over a bank account. Whether a match is ambiguous depends on all of its lines.

use std::sync::Arc;

use actix_web::web;
use chrono::NaiveDate;
use ledgerspan_books::banking::BankAccount;
use ledgerspan_domain::{
    bank_matching::{MatchKind, MatchLine, MatchReason, Suggestion, get_candidate_range, suggest_matches},
    calendar::DateRange,
    currency::Currency,
};
use ledgerspan_platform::{access::Permission, error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    candidates::load_records,
    record::{MatchRecord, PreparedRecord},
    rules::{RuleSet, select_rules},
    storage::{BankLineStatus, LineSelection, StoredLine, select_lines},
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MatchSuggestion {
    pub kind: MatchKind,
    pub records: Vec<MatchRecord>,
    /// The bank lines that are matched together with this one.
    pub other_lines: Vec<BankLineSummary>,
    pub reasons: Vec<MatchReason>,
    /// Whether accepting all matches takes this one.
    pub is_unambiguous: bool,
}

#[derive(Serialize, ToSchema)]
pub struct BankLineSummary {
    pub id: Uuid,
    pub date: NaiveDate,
    pub amount: Decimal,
    pub description: String,
}

pub struct LineSuggestions {
    pub line: StoredLine,
    /// Best first.
    pub suggestions: Vec<MatchSuggestion>,
}

impl LineSuggestions {
    pub fn find_unambiguous(&self) -> Option<&MatchSuggestion> {
        self.suggestions.first().filter(|suggestion| suggestion.is_unambiguous)
    }
}

/// One item for each unmatched line that does not wait for an expense, oldest first.
pub async fn suggest_for_account(tx: &mut ReadTransaction, account: &BankAccount) -> ApiResult<Vec<LineSuggestions>> {
    let selection = LineSelection { status: Some(BankLineStatus::Unmatched), ..LineSelection::default() };
    let mut lines = select_lines(tx, account.id, selection).await?;
    lines.retain(|line| line.expense_id.is_none());
    lines.reverse();
    let Some((first, last)) = lines.first().zip(lines.last()) else { return Ok(Vec::new()) };
    let range = get_candidate_range(DateRange { from: first.date, to: last.date });
    let records = load_records(tx, account, range).await?;
    let can_post = tx.access().has_permission(Permission::JournalsPost);
    let rules = if can_post { select_rules(tx, &[account.entity_id], None).await? } else { Vec::new() };
    let currency = account.currency;
    Ok(web::block(move || build_suggestions(lines, &records, &RuleSet::new(rules), currency)).await?)
}

fn build_suggestions(
    lines: Vec<StoredLine>,
    records: &[Arc<PreparedRecord>],
    rules: &RuleSet,
    currency: Currency,
) -> Vec<LineSuggestions> {
    let join_text =
        |line: &StoredLine| format!("{} {}", line.reference.as_deref().unwrap_or_default(), line.description);
    let texts: Vec<String> = lines.iter().map(join_text).collect();
    let match_lines: Vec<MatchLine> =
        lines.iter().zip(&texts).map(|(line, text)| MatchLine { date: line.date, amount: line.amount, text }).collect();
    let candidates: Vec<_> = records.iter().map(|prepared| &prepared.candidate).collect();

    let summarize_line = |index: usize| {
        let StoredLine { id, date, amount, ref description, .. } = lines[index];
        BankLineSummary { id, date, amount, description: description.clone() }
    };
    let describe_suggestion = |suggestion: Suggestion| MatchSuggestion {
        kind: records[suggestion.candidate_indexes[0]].record.kind,
        records: suggestion.candidate_indexes.iter().map(|index| records[*index].record.clone()).collect(),
        other_lines: suggestion.other_line_indexes.into_iter().map(summarize_line).collect(),
        reasons: suggestion.reasons,
        is_unambiguous: suggestion.is_unambiguous,
    };
    let describe_line = |(line, found): (&StoredLine, Vec<Suggestion>)| {
        let mut suggestions: Vec<MatchSuggestion> = found.into_iter().map(describe_suggestion).collect();
        suggestions.extend(suggest_rule(rules, line, currency, suggestions.is_empty()));
        LineSuggestions { line: line.clone(), suggestions }
    };
    lines.iter().zip(suggest_matches(&match_lines, &candidates)).map(describe_line).collect()
}

fn suggest_rule(rules: &RuleSet, line: &StoredLine, currency: Currency, is_only: bool) -> Option<MatchSuggestion> {
    let matching_rules = rules.list_matching(line);
    let rule = matching_rules.first()?;
    let record = MatchRecord {
        id: rule.id,
        kind: MatchKind::Rule,
        label: rule.phrase.clone(),
        name: rule.account.name.clone(),
        date: line.date,
        amount: line.amount,
        currency,
        party_id: None,
        references: Vec::new(),
    };
    Some(MatchSuggestion {
        kind: MatchKind::Rule,
        records: vec![record],
        other_lines: Vec::new(),
        reasons: vec![MatchReason::Rule],
        is_unambiguous: is_only && matching_rules.len() == 1,
    })
}
