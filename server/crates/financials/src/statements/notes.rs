//! The notes under a consolidated report.

use ledgerspan_domain::{
    calendar::format_date,
    currency::Currency,
    translation::{PriorRate, Translator},
};
use ledgerspan_rendering::report::{Note, NoteKind, ReportScope};

const MAX_LISTED_RATE_COUNT: usize = 3;

pub fn list_prior_rate_notes(scope: &ReportScope, translator: &Translator) -> Vec<Note> {
    let mut notes = Vec::new();
    let prior_rates: Vec<&PriorRate> = translator.get_prior_rates().iter().collect();
    for rates in prior_rates.chunk_by(|first, second| first.base == second.base) {
        notes.push(Note { kind: NoteKind::PriorRate, text: describe_prior_rates(rates, scope.currency) });
    }
    notes
}

pub fn list_translation_notes(scope: &ReportScope, translator: &Translator) -> Vec<Note> {
    let mut notes = list_prior_rate_notes(scope, translator);
    if scope.entities.iter().any(|entity| entity.base_currency != scope.currency) {
        let text = format!(
            "Other currencies are translated into {}: assets and liabilities at the closing rate, income and expenses \
             at each month's average rate, and capital at the rate of its date.",
            scope.currency
        );
        notes.push(Note { kind: NoteKind::Information, text });
    }
    if scope.entities.len() > 1 {
        let text = "Balances, income and expenses between the entities are eliminated.".to_owned();
        notes.push(Note { kind: NoteKind::Information, text });
    }
    notes
}

/// `rates` are of one currency.
fn describe_prior_rates(rates: &[&PriorRate], quote: Currency) -> String {
    let mut uses: Vec<String> = (rates.iter().rev().take(MAX_LISTED_RATE_COUNT))
        .map(|rate| format!("{} for {}", format_date(rate.rate_date), rate.time))
        .collect();
    if rates.len() > MAX_LISTED_RATE_COUNT {
        uses.push(format!("and {} more", rates.len() - MAX_LISTED_RATE_COUNT));
    }
    format!("An earlier {} to {quote} rate was used where none is stored: {}.", rates[0].base, uses.join(", "))
}
