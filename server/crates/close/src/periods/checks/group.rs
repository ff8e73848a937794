//! Intercompany matching and revaluation.

use std::collections::HashMap;

use chrono::{DateTime, Days, Utc};
use ledgerspan_domain::{
    calendar::{Month, format_date},
    close::CloseCheckStatus,
};
use ledgerspan_financials::{
    intercompany::{BalanceHistory, UnmatchedPair, list_unmatched_pairs},
    revaluation::{RevaluationState, RevaluationStatus, get_revaluation_states},
};
use ledgerspan_platform::{
    access::{Access, Entity},
    error::ApiResult,
    transaction::ReadTransaction,
};
use uuid::Uuid;

use super::{
    Span,
    balances::Balances,
    model::{CloseCheck, CloseCheckKey, CloseCheckRecord, CloseRecordKind, HIDDEN_ENTITY_NAME, format_subject},
};

/// Rates are not published on weekends and holidays, so one of these last days can be the closing rate.
const MAX_CLOSING_RATE_AGE: Days = Days::new(7);

#[derive(Default)]
pub struct GroupFacts {
    unmatched_pairs: HashMap<(Uuid, Month), Vec<CloseCheckRecord>>,
    revaluations: HashMap<(Uuid, Month), RevaluationState>,
    now: DateTime<Utc>,
}

impl GroupFacts {
    pub async fn load(tx: &mut ReadTransaction, span: &Span) -> ApiResult<Self> {
        let (access, mut facts) = (tx.access(), Self { now: tx.now(), ..Self::default() });
        let history = BalanceHistory::load(tx, span.first_month, span.last_month.last_day()).await?;
        for (&month, entities) in &span.entities_by_month {
            let balances = history.list_balances(month);
            for pair in list_unmatched_pairs(&balances, &span.entity_ids) {
                facts.unmatched_pairs.entry((pair.entity_id, month)).or_default().push(describe_pair(&access, &pair));
            }
            let states = get_revaluation_states(tx, entities, month, &balances).await?;
            facts.revaluations.extend(states.into_iter().map(|(entity_id, state)| ((entity_id, month), state)));
        }
        Ok(facts)
    }

    pub fn check_intercompany(&self, balances: &Balances, entity: &Entity, month: Month) -> CloseCheck {
        let key = CloseCheckKey::Intercompany;
        let records = self.unmatched_pairs.get(&(entity.id, month)).cloned().unwrap_or_default();
        let has_balance =
            balances.list_balances(entity, month).any(|(account, amount)| account.is_intercompany && !amount.is_zero());
        if records.is_empty() && !has_balance {
            return CloseCheck::new(key, CloseCheckStatus::NotApplicable, "Nothing is owed to or by another entity.");
        }
        CloseCheck::from_records(key, records, |count| match count {
            0 => "Every intercompany balance equals the other side's.".to_owned(),
            _ => {
                let subject = format_subject(count, "intercompany balance differs", "intercompany balances differ");
                format!("{subject} from the other side.")
            }
        })
    }

    pub fn check_revaluation(&self, entity: &Entity, month: Month) -> CloseCheck {
        let key = CloseCheckKey::Revaluation;
        let state = self.revaluations.get(&(entity.id, month));
        let first_valid_date = month.last_day().min(entity.get_today(self.now)) - MAX_CLOSING_RATE_AGE;
        let stale_date = state.and_then(|state| state.oldest_rate_date).filter(|date| *date < first_valid_date);
        match (state.map(|state| state.status), stale_date) {
            (None | Some(RevaluationStatus::NotApplicable), _) => {
                CloseCheck::new(key, CloseCheckStatus::NotApplicable, "Nothing is open in another currency.")
            }
            (Some(RevaluationStatus::UpToDate), Some(date)) => CloseCheck::from_count(key, 1, |_| {
                format!("There is no closing rate. Foreign balances are carried at a rate from {}.", format_date(date))
            }),
            (Some(RevaluationStatus::UpToDate), None) => {
                CloseCheck::new(key, CloseCheckStatus::Passed, "Foreign balances are carried at the closing rate.")
            }
            (Some(RevaluationStatus::Needed), _) => CloseCheck::from_count(key, 1, |_| {
                "Foreign balances aren't carried at the closing rate yet.".to_owned()
            }),
        }
    }
}

fn describe_pair(access: &Access, pair: &UnmatchedPair) -> CloseCheckRecord {
    let title = match pair.counterparty_id {
        Some(id) => access.get_entity(id).map_or(HIDDEN_ENTITY_NAME, |counterparty| &counterparty.name),
        None => "No counterparty",
    };
    let id = pair.counterparty_id.unwrap_or(pair.entity_id);
    CloseCheckRecord::new(CloseRecordKind::IntercompanyPair, id, title, format!("Difference in {}", pair.currency))
        .with_amount(pair.get_difference().abs(), pair.currency)
}
