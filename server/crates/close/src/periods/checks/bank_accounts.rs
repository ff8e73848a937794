//! Whether every bank and card account is reconciled.

use ledgerspan_books::banking::ReconciliationState;
use ledgerspan_domain::{
    calendar::{Month, format_date},
    close::CloseCheckStatus,
};
use ledgerspan_platform::access::Entity;

use super::model::{CloseCheck, CloseCheckKey, CloseCheckRecord, CloseRecordKind, format_subject};

pub fn check_bank_accounts(states: &[ReconciliationState], entity: &Entity, month: Month) -> CloseCheck {
    let (key, last_day) = (CloseCheckKey::BankAccounts, month.last_day());
    let states: Vec<_> = states.iter().filter(|state| state.entity_id == entity.id && state.is_in_use(month)).collect();
    if states.is_empty() {
        return CloseCheck::new(key, CloseCheckStatus::NotApplicable, "No bank account is in use.");
    }
    let records = states.iter().filter(|state| state.find_reconciliation_id(last_day).is_none()).map(|state| {
        let detail = match state.period_ends.last() {
            Some(date) => format!("Reconciled through {}", format_date(*date)),
            None => "Never reconciled".to_owned(),
        };
        CloseCheckRecord::new(CloseRecordKind::BankAccount, state.bank_account_id, &state.name, detail)
    });
    CloseCheck::from_records(key, records.collect(), |count| {
        let subject = match count {
            0 => "Every bank account is".to_owned(),
            _ => format_subject(count, "bank account isn't", "bank accounts aren't"),
        };
        format!("{subject} reconciled through {}.", format_date(last_day))
    })
}
