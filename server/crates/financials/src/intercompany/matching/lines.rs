//! Lists the unmatched pairs with the lines that make up their differences.

use std::collections::{BTreeMap, HashSet};

use chrono::NaiveDate;
use ledgerspan_books::ledger::format_entry_number;
use ledgerspan_domain::{
    currency::Currency,
    intercompany::{Posting, find_unmatched_indexes},
};
use ledgerspan_platform::{access::Permission, error::ApiResult, http::RecordReference, transaction::ReadTransaction};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::intercompany::{list_balances, list_unmatched_pairs};

const MAX_LISTED_LINE_COUNT: usize = 200;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IntercompanyMatching {
    pub date: NaiveDate,
    pub pairs: Vec<UnmatchedIntercompanyPair>,
    pub can_correct: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnmatchedIntercompanyPair {
    pub entity: RecordReference,
    /// Absent for lines that name none, and where `isCounterpartyHidden`.
    pub counterparty: Option<RecordReference>,
    /// Whether the counterparty is outside the member's entities. Its lines are then left out.
    pub is_counterparty_hidden: bool,
    pub currency: Currency,
    /// Debits less credits of both entities.
    pub difference: Decimal,
    /// The earliest 200 of `lineCount`.
    pub lines: Vec<UnmatchedIntercompanyLine>,
    pub line_count: usize,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnmatchedIntercompanyLine {
    pub id: Uuid,
    pub entity: RecordReference,
    pub entry_id: Uuid,
    pub entry_label: String,
    pub date: NaiveDate,
    pub description: Option<String>,
    pub account_name: String,
    /// In the pair's currency; positive for a debit.
    pub amount: Decimal,
    /// Whether an entry after the date cancels the line, as for money in transit. It then needs no correction.
    pub is_matched_later: bool,
}

/// A line on an intercompany balance account that was not posted together with its other side.
#[derive(Clone)]
pub struct OpenLine {
    pub id: Uuid,
    pub entity_id: Uuid,
    pub counterparty_id: Option<Uuid>,
    pub entry_id: Uuid,
    pub entry_number: i64,
    pub date: NaiveDate,
    description: Option<String>,
    account_name: String,
    /// The base currency for a line without a counterparty.
    currency: Currency,
    amount: Decimal,
    /// The date from which a reversal cancels the line; for a reversal, its own.
    reversed_on: Option<NaiveDate>,
}

/// The lower entity ID, the higher one and the currency; or the entity, no counterparty and its base currency.
type PairKey = (Uuid, Option<Uuid>, Currency);

fn build_pair_key(entity_id: Uuid, counterparty_id: Option<Uuid>, currency: Currency) -> PairKey {
    match counterparty_id {
        Some(other_id) => (entity_id.min(other_id), Some(entity_id.max(other_id)), currency),
        None => (entity_id, None, currency),
    }
}

pub async fn get_matching(
    tx: &mut ReadTransaction,
    entity_ids: &[Uuid],
    date: NaiveDate,
) -> ApiResult<IntercompanyMatching> {
    let access = tx.access();
    let unmatched_pairs = list_unmatched_pairs(&list_balances(tx, date).await?, entity_ids);
    let involved_ids: Vec<Uuid> =
        unmatched_pairs.iter().flat_map(|pair| [Some(pair.entity_id), pair.counterparty_id]).flatten().collect();
    let lines = list_open_lines(tx, &involved_ids).await?;
    let mut lines_by_pair = select_unmatched_lines(&lines, date);
    let uncorrected_ids: HashSet<Uuid> =
        select_unmatched_lines(&lines, NaiveDate::MAX).values().flatten().map(|line| line.id).collect();

    let describe_line = |line: &OpenLine| {
        Some(UnmatchedIntercompanyLine {
            id: line.id,
            entity: access.get_entity(line.entity_id).ok()?.to_reference(),
            entry_id: line.entry_id,
            entry_label: format_entry_number(line.entry_number),
            date: line.date,
            description: line.description.clone(),
            account_name: line.account_name.clone(),
            amount: line.currency.round(line.amount),
            is_matched_later: !uncorrected_ids.contains(&line.id),
        })
    };
    let (mut pairs, mut listed_keys) = (Vec::new(), HashSet::new());
    for pair in unmatched_pairs {
        let key = build_pair_key(pair.entity_id, pair.counterparty_id, pair.currency);
        if !listed_keys.insert(key) {
            continue;
        }
        let counterparty = pair.counterparty_id.and_then(|id| access.get_entity(id).ok());
        let mut lines: Vec<_> = lines_by_pair.remove(&key).into_iter().flatten().filter_map(describe_line).collect();
        let line_count = lines.len();
        lines.truncate(MAX_LISTED_LINE_COUNT);
        pairs.push(UnmatchedIntercompanyPair {
            entity: access.get_entity(pair.entity_id)?.to_reference(),
            counterparty: counterparty.map(|entity| entity.to_reference()),
            is_counterparty_hidden: pair.counterparty_id.is_some() && counterparty.is_none(),
            currency: pair.currency,
            difference: pair.get_difference(),
            lines,
            line_count,
        });
    }
    Ok(IntercompanyMatching { date, pairs, can_correct: access.has_permission(Permission::IntercompanyPost) })
}

/// The lines of `entity_ids` that no entry of any date cancels.
pub async fn list_uncorrected_lines(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> ApiResult<Vec<OpenLine>> {
    let lines = list_open_lines(tx, entity_ids).await?;
    Ok(select_unmatched_lines(&lines, NaiveDate::MAX).into_values().flatten().cloned().collect())
}

fn select_unmatched_lines(lines: &[OpenLine], date: NaiveDate) -> BTreeMap<PairKey, Vec<&OpenLine>> {
    let mut lines_by_pair: BTreeMap<PairKey, Vec<&OpenLine>> = BTreeMap::new();
    for line in lines.iter().filter(|line| line.date <= date && line.reversed_on.is_none_or(|day| day > date)) {
        lines_by_pair
            .entry(build_pair_key(line.entity_id, line.counterparty_id, line.currency))
            .or_default()
            .push(line);
    }
    for lines in lines_by_pair.values_mut() {
        let postings: Vec<_> = lines.iter().map(|line| Posting { date: line.date, amount: line.amount }).collect();
        *lines = find_unmatched_indexes(&postings).into_iter().map(|index| lines[index]).collect();
    }
    lines_by_pair
}

/// By date. It has both sides of every pair that includes one of `entity_ids`.
async fn list_open_lines(tx: &mut ReadTransaction, entity_ids: &[Uuid]) -> sqlx::Result<Vec<OpenLine>> {
    sqlx::query_as!(
        OpenLine,
        r#"SELECT line.id, line.entity_id, counterparty_entity_id AS counterparty_id, entry_id, entry_number, line.date,
                  coalesce(line.memo, entry.memo) AS description, account.name AS account_name,
                  CASE WHEN counterparty_entity_id IS NULL THEN base_currency ELSE line.currency END AS "currency!: Currency",
                  CASE WHEN counterparty_entity_id IS NULL THEN base_amount ELSE amount END AS "amount!",
                  CASE WHEN entry.reversed_entry_id IS NOT NULL THEN entry.date
                      ELSE (SELECT date FROM journal_entries WHERE reversed_entry_id = entry.id) END AS reversed_on
           FROM entities entity
           JOIN accounts account
               ON account.entity_id = entity.id AND is_intercompany AND account.type IN ('asset', 'liability')
           -- OFFSET keeps the account in the index condition; a plain join reads all of the lines.
           CROSS JOIN LATERAL (SELECT * FROM journal_lines WHERE account_id = account.id OFFSET 0) line
           JOIN journal_entries entry ON entry.id = line.entry_id
           WHERE entity.organization_id = $1 AND (entity.id = ANY($2) OR counterparty_entity_id = ANY($2))
               AND amount <> 0
               AND NOT EXISTS (SELECT FROM intercompany_transactions WHERE id = entry.source_id AND kind <> 'correction')
           ORDER BY line.date, line.id"#,
        tx.organization_id(),
        entity_ids,
    )
    .fetch_all(tx.db())
    .await
}
