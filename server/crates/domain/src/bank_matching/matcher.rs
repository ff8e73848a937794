//! Finds, ranks and explains the suggestions.

use std::borrow::Borrow;

use chrono::TimeDelta;

use super::{
    MatchCandidate, MatchKind, MatchLine, MatchReason, Suggestion,
    index::{CandidateIndex, DateIndex},
    keywords::Keywords,
    subsets::find_subset,
};
use crate::calendar::DateRange;

/// A record of a bank movement is near a line from this many days before it.
const NEAR_DAYS_BEFORE: i64 = 10;
const NEAR_DAYS_AFTER: i64 = 5;
/// A check can stay uncashed for this long.
const MAX_DAYS_BEFORE: i64 = 180;
const MAX_DAYS_AFTER: i64 = 31;
const MAX_SUGGESTION_COUNT: usize = 3;

/// The dates of the journal lines that bank lines in `range` can be matched with.
pub fn get_candidate_range(range: DateRange) -> DateRange {
    DateRange { from: range.from - TimeDelta::days(MAX_DAYS_BEFORE), to: range.to + TimeDelta::days(MAX_DAYS_AFTER) }
}

/// The suggestions for each of `lines`, best first.
pub fn suggest_matches(lines: &[MatchLine], candidates: &[impl Borrow<MatchCandidate>]) -> Vec<Vec<Suggestion>> {
    let candidates: Vec<&MatchCandidate> = candidates.iter().map(Borrow::borrow).collect();
    let keywords: Vec<Keywords> = lines.iter().map(|line| Keywords::new(line.text)).collect();
    let index = CandidateIndex::new(&candidates, lines, &keywords);
    let matcher = Matcher { lines, keywords, candidates, index };
    let mut suggestions: Vec<Vec<Suggestion>> = (0..lines.len()).map(|index| matcher.suggest_direct(index)).collect();
    matcher.mark_unambiguous(&mut suggestions);
    matcher.suggest_sums(&mut suggestions);
    for line_suggestions in &mut suggestions {
        line_suggestions.sort_by_key(|suggestion| std::cmp::Reverse(suggestion.get_score()));
        line_suggestions.truncate(MAX_SUGGESTION_COUNT);
    }
    suggestions
}

struct Matcher<'a> {
    lines: &'a [MatchLine<'a>],
    /// One for each line.
    keywords: Vec<Keywords>,
    candidates: Vec<&'a MatchCandidate>,
    index: CandidateIndex,
}

impl Matcher<'_> {
    /// Records of the line's amount, and the records that it names by their references.
    fn suggest_direct(&self, line_index: usize) -> Vec<Suggestion> {
        let (line, keywords) = (&self.lines[line_index], &self.keywords[line_index]);
        let same_amount_indexes = self.keep_possible(line, self.index.list_by_amount(line, keywords));
        let mut suggestions: Vec<Suggestion> = (same_amount_indexes.into_iter())
            .map(|index| self.explain(line_index, vec![index], MatchReason::Amount))
            .collect();

        if !suggestions.iter().any(|suggestion| suggestion.has_reason(MatchReason::Reference)) {
            let named_indexes = self.keep_possible(line, self.index.list_by_reference(line, keywords));
            match self.find_candidate_sum(line, &named_indexes) {
                Some(indexes) => suggestions.push(self.explain(line_index, indexes, MatchReason::Sum)),
                None => suggestions.extend(
                    (named_indexes.into_iter())
                        .filter(|index| self.candidates[*index].kind == MatchKind::Document)
                        .map(|index| self.explain(line_index, vec![index], MatchReason::OtherAmount)),
                ),
            }
        }
        suggestions.sort_by_key(|suggestion| std::cmp::Reverse(suggestion.get_score()));
        suggestions
    }

    /// A suggestion is unambiguous when its evidence suffices, the line has none as good, and no other line has as good
    /// a claim to its records.
    fn mark_unambiguous(&self, suggestions: &mut [Vec<Suggestion>]) {
        let mut claim_scores: Vec<Vec<u8>> = vec![Vec::new(); self.candidates.len()];
        for suggestion in suggestions.iter().flatten() {
            suggestion.candidate_indexes.iter().for_each(|index| claim_scores[*index].push(suggestion.get_score()));
        }
        for line_suggestions in suggestions {
            let Some((best, others)) = line_suggestions.split_first_mut() else { continue };
            let score = best.get_score();
            let is_only_claim =
                |index: &usize| claim_scores[*index].iter().filter(|claim| **claim >= score).nth(1).is_none();
            let has_evidence = if self.get_kind(best).is_movement() {
                best.is_near() || best.has_reason(MatchReason::Reference)
            } else {
                // Recording a payment that the ledger may already have would count the money twice.
                let has_movement = others.iter().any(|other| self.get_kind(other).is_movement());
                score > 0 && !best.has_reason(MatchReason::OtherAmount) && !has_movement
            };
            best.is_unambiguous = has_evidence
                && others.iter().all(|other| other.get_score() < score)
                && best.candidate_indexes.iter().all(is_only_claim);
        }
    }

    /// Searches what is left for amounts that add up. They can do so by chance, so none is unambiguous.
    fn suggest_sums(&self, suggestions: &mut [Vec<Suggestion>]) {
        let mut is_claimed = vec![false; self.candidates.len()];
        for suggestion in suggestions.iter().flatten().filter(|suggestion| suggestion.get_score() > 0) {
            suggestion.candidate_indexes.iter().for_each(|index| is_claimed[*index] = true);
        }
        let is_free = |index: &usize| suggestions[*index].iter().all(|suggestion| suggestion.get_score() == 0);
        let free_line_indexes: Vec<usize> = (0..self.lines.len()).filter(is_free).collect();
        let free_ledger_indexes: Vec<usize> = (0..self.candidates.len())
            .filter(|index| !is_claimed[*index] && self.candidates[*index].kind == MatchKind::Ledger)
            .collect();

        let free_ledger_lines = DateIndex::new(free_ledger_indexes.iter().map(|index| {
            let candidate = &self.candidates[*index];
            (candidate.amount.is_sign_negative(), candidate.date, *index)
        }));
        for &line_index in &free_line_indexes {
            let (line, keywords) = (&self.lines[line_index], &self.keywords[line_index]);
            let mut named_indexes = self.keep_possible(line, self.index.list_by_name(line, keywords));
            named_indexes.retain(|index| !is_claimed[*index] && keywords.has_name(&self.candidates[*index].keys));
            let mut near_indexes = free_ledger_lines.list_nearest(&line.amount.is_sign_negative(), line.date);
            near_indexes.retain(|index| is_near(line, self.candidates[*index]));
            let indexes = [named_indexes, near_indexes].iter().find_map(|pool| self.find_candidate_sum(line, pool));
            suggestions[line_index].extend(indexes.map(|indexes| self.explain(line_index, indexes, MatchReason::Sum)));
        }

        let free_lines = DateIndex::new(free_line_indexes.iter().map(|index| {
            let line = &self.lines[*index];
            (line.amount.is_sign_negative(), line.date, *index)
        }));
        for candidate_index in free_ledger_indexes {
            self.suggest_line_sum(candidate_index, &free_lines, suggestions);
        }
    }

    fn suggest_line_sum(&self, candidate_index: usize, lines: &DateIndex<bool>, suggestions: &mut [Vec<Suggestion>]) {
        let candidate = self.candidates[candidate_index];
        let mut pool = lines.list_nearest(&candidate.amount.is_sign_negative(), candidate.date);
        pool.retain(|index| is_near(&self.lines[*index], candidate));
        let line_indexes = find_subset(&pool, |index| self.lines[index].amount, candidate.amount).unwrap_or_default();
        for &line_index in &line_indexes {
            suggestions[line_index].push(Suggestion {
                other_line_indexes: line_indexes.iter().copied().filter(|index| *index != line_index).collect(),
                ..self.explain(line_index, vec![candidate_index], MatchReason::Sum)
            });
        }
    }

    /// Two or more of `pool` that can be matched together and add up to the line.
    fn find_candidate_sum(&self, line: &MatchLine, pool: &[usize]) -> Option<Vec<usize>> {
        let get_group = |index: &usize| {
            let candidate = &self.candidates[*index];
            (candidate.kind, candidate.party_id.filter(|_| candidate.kind == MatchKind::Document))
        };
        let mut pool: Vec<usize> = pool.to_vec();
        pool.retain(|index| !self.candidates[*index].is_foreign && self.candidates[*index].kind != MatchKind::Expense);
        pool.sort_by_key(|index| (get_group(index).0 as u8, get_group(index).1));
        pool.chunk_by(|first, second| get_group(first) == get_group(second))
            .find_map(|group| find_subset(group, |index| self.candidates[index].amount, line.amount))
    }

    fn keep_possible(&self, line: &MatchLine, mut indexes: Vec<usize>) -> Vec<usize> {
        indexes.retain(|index| {
            let candidate = &self.candidates[*index];
            let day_count = (line.date - candidate.date).num_days();
            let is_in_time = if candidate.kind.is_movement() {
                (-MAX_DAYS_AFTER..=MAX_DAYS_BEFORE).contains(&day_count)
            } else {
                day_count >= 0
            };
            is_in_time && candidate.amount.is_sign_negative() == line.amount.is_sign_negative()
        });
        indexes.sort_by_key(|index| ((line.date - self.candidates[*index].date).abs(), *index));
        indexes.dedup();
        indexes
    }

    /// Lists the reasons that hold for every one of the candidates.
    fn explain(&self, line_index: usize, candidate_indexes: Vec<usize>, amount_reason: MatchReason) -> Suggestion {
        let (line, keywords) = (&self.lines[line_index], &self.keywords[line_index]);
        let holds_for_all = |is_true: &dyn Fn(usize) -> bool| candidate_indexes.iter().copied().all(is_true);
        let mut reasons = vec![amount_reason];
        if holds_for_all(&|index| keywords.has_reference(&self.candidates[index].keys)) {
            reasons.push(MatchReason::Reference);
        }
        if holds_for_all(&|index| keywords.has_name(&self.candidates[index].keys)) {
            reasons.push(MatchReason::Name);
        }
        if holds_for_all(&|index| is_near(line, self.candidates[index])) {
            let is_same_date = holds_for_all(&|index| self.candidates[index].date == line.date);
            reasons.push(if is_same_date { MatchReason::SameDate } else { MatchReason::NearDate });
        }
        Suggestion::new(candidate_indexes, reasons)
    }

    fn get_kind(&self, suggestion: &Suggestion) -> MatchKind {
        self.candidates[suggestion.candidate_indexes[0]].kind
    }
}

fn is_near(line: &MatchLine, candidate: &MatchCandidate) -> bool {
    candidate.kind.is_movement()
        && (-NEAR_DAYS_AFTER..=NEAR_DAYS_BEFORE).contains(&(line.date - candidate.date).num_days())
}
