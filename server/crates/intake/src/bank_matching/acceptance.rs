//! Accepting all of an account's unambiguous matches at once.

use ledgerspan_books::banking::{
    get_bank_account,
    matches::{NewMatch, insert_matches},
};
use ledgerspan_domain::bank_matching::MatchKind;
use ledgerspan_platform::{
    audit::{AuditAction, NewEvent, RecordType},
    database::collect_column,
    error::ApiResult,
    http::AccountingDate,
    transaction::WriteTransaction,
};
use serde::{Deserialize, Serialize};
use serde_json::json;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{
    actions::{BankLineMatch, change_line, match_line},
    suggestions::suggest_for_account,
};

/// Payments and rules post one at a time under the entity's lock, so one request takes only this many.
const MAX_POSTING_COUNT: usize = 200;

#[derive(Deserialize, ToSchema)]
pub struct MatchAcceptance {
    /// Leaves later lines as they are.
    pub to: Option<AccountingDate>,
}

#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AcceptedMatches {
    pub matched_count: usize,
    /// Unambiguous lines that are still unmatched: those that were refused, and any past 200 that would post.
    pub remaining_count: usize,
    /// Why the first refused line was refused.
    pub refusal: Option<String>,
}

pub async fn accept_matches(
    tx: &mut WriteTransaction,
    bank_account_id: Uuid,
    input: &MatchAcceptance,
) -> ApiResult<AcceptedMatches> {
    let account = get_bank_account(tx, bank_account_id).await?;
    let found = suggest_for_account(tx, &account).await?;
    let in_range = found.iter().filter(|item| input.to.is_none_or(|date| item.line.date <= *date));
    let (mut ledger_matches, mut other_matches) = (Vec::new(), Vec::new());
    for (line_id, suggestion) in in_range.filter_map(|item| Some((item.line.id, item.find_unambiguous()?))) {
        let record_ids = collect_column(&suggestion.records, |record| record.id);
        match suggestion.kind {
            MatchKind::Ledger => {
                ledger_matches.push(NewMatch { bank_line_ids: vec![line_id], journal_line_ids: record_ids })
            }
            kind => other_matches.push((
                line_id,
                BankLineMatch { kind, record_ids, other_line_ids: vec![], fee: None, document_amount: None },
            )),
        }
    }
    insert_matches(tx, &account, &ledger_matches).await?;

    let mut result = AcceptedMatches::default();
    for (line_id, input) in &other_matches {
        if result.matched_count == MAX_POSTING_COUNT {
            break;
        }
        let accept_match = async |tx: &mut WriteTransaction| {
            change_line(tx, *line_id, AuditAction::Match, async |tx, account, line| {
                match_line(tx, account, line, input).await
            })
            .await
        };
        match tx.run_in_savepoint(accept_match).await? {
            Ok(_) => result.matched_count += 1,
            Err(error) if error.status.is_server_error() => return Err(error),
            Err(error) => result.refusal = result.refusal.or(Some(error.body.message)),
        }
    }
    result.remaining_count = other_matches.len() - result.matched_count;
    result.matched_count += ledger_matches.len();
    let event = NewEvent::new(AuditAction::AcceptMatches, RecordType::BankAccount, account.id, &account.name);
    tx.record_event(event.with_entity(account.entity_id).with_after(&json!({"matchedCount": result.matched_count})));
    Ok(result)
}
