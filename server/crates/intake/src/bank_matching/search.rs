//! The records that a member can choose from to match a bank line by hand.

use std::sync::Arc;

use chrono::TimeDelta;
use ledgerspan_books::banking::BankAccount;
use ledgerspan_domain::{
    bank_matching::{MatchKind, get_candidate_range},
    calendar::DateRange,
    parsing::text::normalize_keyword,
};
use ledgerspan_platform::{error::ApiResult, transaction::ReadTransaction};

use super::{
    candidates::{load_records, split_range},
    ledger_records::load_ledger_records,
    line_filter::LineFilter,
    record::{MatchRecord, PreparedRecord},
    storage::StoredLine,
};

const MAX_RESULT_COUNT: usize = 100;

/// Records of the line's amount come first, then those of its direction, each by distance in time. Only a search finds
/// journal lines that are months away.
pub async fn search_records(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    line: &StoredLine,
    search: &str,
) -> ApiResult<Vec<MatchRecord>> {
    let search = normalize_keyword(&search.replace(',', ""));
    let near_range = get_candidate_range(DateRange { from: line.date, to: line.date });
    let mut records = rank_records(load_records(tx, account, near_range).await?, line, &search);
    if !search.is_empty() {
        let far_ranges = list_far_ranges(tx, account, near_range).await?;
        let mut parts = Vec::new();
        for filter in select_far_filters(&records, line, &search, near_range) {
            parts.extend(
                far_ranges.iter().flat_map(|range| split_far_range(*range, filter)).map(|range| (range, filter)),
            );
        }
        let load_part = async |tx: &mut ReadTransaction, (range, filter): &(DateRange, LineFilter)| {
            Ok(load_ledger_records(tx, account, *range, *filter).await?)
        };
        records.extend(tx.read_each(&parts, load_part).await?.into_iter().flatten());
        records = rank_records(records, line, &search);
    }
    Ok(records.iter().map(|prepared| prepared.record.clone()).collect())
}

/// The dates of the account's journal lines before and after `near_range`.
async fn list_far_ranges(
    tx: &mut ReadTransaction,
    account: &BankAccount,
    near_range: DateRange,
) -> sqlx::Result<Vec<DateRange>> {
    let query = sqlx::query!(
        "SELECT min(date) AS first_date, max(date) AS last_date FROM journal_lines WHERE account_id = $1",
        account.ledger_account_id,
    );
    let (row, day) = (query.fetch_one(tx.db()).await?, TimeDelta::days(1));
    let before = row.first_date.map(|from| DateRange { from, to: near_range.from - day });
    let after = row.last_date.map(|to| DateRange { from: near_range.to + day, to });
    Ok(before.into_iter().chain(after).filter(|range| range.from <= range.to).collect())
}

/// Together, the filters select every far line that can enter the result.
fn select_far_filters<'a>(
    near_records: &[Arc<PreparedRecord>],
    line: &StoredLine,
    search: &'a str,
    near_range: DateRange,
) -> Vec<LineFilter<'a>> {
    let precedes_other_amounts = |last: &Arc<PreparedRecord>| {
        let (is_other_amount, is_opposite, distance, _) = get_rank(&last.record, line);
        !is_other_amount || (!is_opposite && distance <= near_range.to - line.date)
    };
    if near_records.get(MAX_RESULT_COUNT - 1).is_some_and(precedes_other_amounts) {
        return vec![LineFilter::Amount(line.amount)];
    }
    let word = search.split(' ').max_by_key(|word| word.len()).unwrap_or_default();
    match word.bytes().all(|byte| byte.is_ascii_digit()) {
        true => vec![LineFilter::Word(word), LineFilter::Digits(word)],
        false => vec![LineFilter::Word(word)],
    }
}

/// A word is found through the text indexes, whose work does not depend on the range.
fn split_far_range(range: DateRange, filter: LineFilter) -> Vec<DateRange> {
    if matches!(filter, LineFilter::Word(_)) { vec![range] } else { split_range(range).collect() }
}

/// `search` comes from `normalize_keyword`.
fn rank_records(mut records: Vec<Arc<PreparedRecord>>, line: &StoredLine, search: &str) -> Vec<Arc<PreparedRecord>> {
    records.retain(|prepared| {
        let record = &prepared.record;
        (record.kind == MatchKind::Ledger || !is_opposite(record, line)) && prepared.search_text.contains(search)
    });
    records.sort_by_cached_key(|prepared| (get_rank(&prepared.record, line), prepared.record.date, prepared.record.id));
    records.dedup_by_key(|prepared| prepared.record.id);
    records.truncate(MAX_RESULT_COUNT);
    records
}

/// Lower is better.
fn get_rank(record: &MatchRecord, line: &StoredLine) -> (bool, bool, TimeDelta, bool) {
    let distance = (record.date - line.date).abs();
    (record.amount != line.amount, is_opposite(record, line), distance, record.kind == MatchKind::Ledger)
}

fn is_opposite(record: &MatchRecord, line: &StoredLine) -> bool {
    record.amount.is_sign_negative() != line.amount.is_sign_negative()
}
