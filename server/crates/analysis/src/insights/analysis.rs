//! Explains changed lines: their contributors, their sentence and their top transactions.

use ledgerspan_books::ledger::format_entry_number;
use ledgerspan_domain::{
    insight::{
        Breakdown, Contributor, TransactionEffect, Wording, break_down_change, list_top_transactions,
        write_budget_headline, write_change_headline,
    },
    percentage::calculate_change_percent,
};
use ledgerspan_platform::{database::collect_column, error::ApiResult, transaction::ReadTransaction};
use rust_decimal::Decimal;

use super::{
    explanations::InsightExplanation,
    figures::{Figures, LineChange},
    history::classify_contributors,
    model::{Insight, InsightAccount, InsightPart, InsightPartKind},
    period::InsightBasis,
    postings::{LinePostings, load_postings},
};

const LABOR_ABSORBED_SENTENCE: &str = "This offsets the labor charged to jobs, so the two leave net income unchanged.";

pub struct Analysis<'a> {
    figures: &'a Figures<'a>,
    line_change: LineChange,
    line_postings: LinePostings,
    breakdown: Breakdown,
}

pub async fn analyze_changes<'a>(
    tx: &mut ReadTransaction,
    figures: &'a Figures<'a>,
    changes: &[LineChange],
) -> ApiResult<Vec<Analysis<'a>>> {
    let postings = load_postings(tx, figures, &collect_column(changes, |change| change.line_index)).await?;
    let build_analysis = |(line_change, line_postings): (LineChange, LinePostings)| {
        // A budget has no postings, so against it the postings make up the amount and not the change.
        let posted_change =
            if figures.period.basis == InsightBasis::Budget { line_change.amount } else { line_change.change };
        let account_type = figures.lines[line_change.line_index].account_type;
        let breakdown = break_down_change(account_type, posted_change, &line_postings.postings, figures.scope.currency);
        Analysis { figures, line_change, line_postings, breakdown }
    };
    let mut analyses: Vec<Analysis> = changes.iter().copied().zip(postings).map(build_analysis).collect();

    let contributors = analyses.iter_mut().flat_map(|analysis| {
        let line_index = analysis.line_change.line_index;
        analysis.breakdown.contributors.iter_mut().map(move |contributor| (line_index, contributor))
    });
    classify_contributors(tx, figures, contributors.collect()).await?;
    Ok(analyses)
}

impl Analysis<'_> {
    /// `explanations` are those of the whole month.
    pub fn build_insight(&self, explanations: &[InsightExplanation]) -> Insight {
        let LineChange { line_index, amount, base_amount, change, income_effect } = self.line_change;
        let Figures { scope, period, lines, .. } = self.figures;
        let line = &lines[line_index];
        let wording = Wording { account_type: line.account_type, currency: scope.currency, range: period.range };
        let (headline, sentence) = match period.basis {
            InsightBasis::PriorPeriod => (
                write_change_headline(&line.name, amount, base_amount),
                wording.describe_change(change, &self.breakdown),
            ),
            InsightBasis::Budget => (
                write_budget_headline(&line.name, amount, base_amount),
                wording.describe_variance(
                    amount,
                    base_amount,
                    self.figures.get_month_budget(line_index),
                    &self.breakdown,
                ),
            ),
        };
        let sentence = if self.figures.is_labor_absorbed(line) { LABOR_ABSORBED_SENTENCE.to_owned() } else { sentence };
        let is_of_line = |explanation: &&InsightExplanation| {
            line.accounts.iter().any(|account| account.account_id == explanation.account.id)
        };
        Insight {
            line: line.get_key(),
            account_code: line.code.clone(),
            account_name: line.name.clone(),
            headline,
            sentence,
            amount,
            base_amount,
            change,
            change_percent: calculate_change_percent(amount, base_amount),
            is_favorable: income_effect >= Decimal::ZERO,
            trend: self.figures.list_trend(line_index),
            explanations: explanations.iter().filter(is_of_line).cloned().collect(),
        }
    }

    pub fn list_accounts(&self) -> Vec<InsightAccount> {
        let entities = &self.figures.scope.entities;
        let mut changes = vec![Decimal::ZERO; entities.len()];
        for (posting, entity_index) in self.line_postings.postings.iter().zip(&self.line_postings.entity_indexes) {
            changes[*entity_index] += posting.to_change(posting.amount);
        }
        let mut accounts = self.figures.lines[self.line_change.line_index].accounts.clone();
        accounts.sort_by_key(|account| std::cmp::Reverse(changes[account.entity_index].abs()));
        let accounts = accounts.into_iter();
        accounts
            .map(|account| InsightAccount {
                entity_id: entities[account.entity_index].id,
                account_id: account.account_id,
            })
            .collect()
    }

    pub fn list_contributors(&self) -> Vec<InsightPart> {
        let mut parts: Vec<InsightPart> = self.breakdown.contributors.iter().map(describe_contributor).collect();
        parts.push(InsightPart::new(InsightPartKind::Currency, "Exchange rates", self.breakdown.currency_effect));
        self.complete_parts(parts)
    }

    pub fn list_transactions(&self, shows_entries: bool) -> Vec<InsightPart> {
        let postings = if shows_entries { &self.line_postings.postings[..] } else { &[] };
        let effects = list_top_transactions(postings, self.figures.scope.currency);
        self.complete_parts(effects.iter().map(|effect| self.describe_transaction(effect)).collect())
    }

    /// Adds the budget and the remainder, so that `parts` sum to the change.
    fn complete_parts(&self, mut parts: Vec<InsightPart>) -> Vec<InsightPart> {
        let currency = self.figures.scope.currency;
        let budget = if self.figures.period.basis == InsightBasis::Budget {
            self.line_change.base_amount
        } else {
            Decimal::ZERO
        };
        let other = self.line_change.change + budget - parts.iter().map(|part| part.change).sum::<Decimal>();
        parts.push(InsightPart::new(InsightPartKind::Other, "Other", currency.round(other)));
        parts.push(InsightPart::new(InsightPartKind::Budget, "Less budget", -budget));
        parts.retain(|part| !part.change.is_zero());
        parts
    }

    fn describe_transaction(&self, effect: &TransactionEffect) -> InsightPart {
        let LinePostings { postings, rows, entity_indexes } = &self.line_postings;
        let row = &rows[effect.posting_index];
        let record = postings[effect.posting_index].subjects.iter().find(|subject| !subject.record_ids.is_empty());
        let number = row.entry_id.map(|_| format_entry_number(row.entry_number));
        let mut texts = [record.map(|record| record.name.clone()), row.memo.clone(), number].into_iter().flatten();
        let label = texts.next().unwrap_or_default();
        InsightPart {
            record_id: row.entry_id,
            entity_id: Some(self.figures.scope.entities[entity_indexes[effect.posting_index]].id),
            date: Some(row.date),
            facts: texts.filter(|text| *text != label).collect(),
            ..InsightPart::new(InsightPartKind::Transaction, label, effect.change)
        }
    }
}

fn describe_contributor(contributor: &Contributor) -> InsightPart {
    let subject = &contributor.subject;
    InsightPart {
        pattern: contributor.pattern,
        record_id: subject.record_ids.first().copied().filter(|_| subject.record_ids.len() == 1),
        facts: contributor.focus.iter().map(|focus| format!("Mostly {}", focus.name)).collect(),
        ..InsightPart::new(subject.kind.into(), &subject.name, contributor.get_change())
    }
}
